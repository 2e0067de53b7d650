import { checkWidgetParams } from '@secantly/domain/questions/validation/checkWidgetParams.js';

import { ANGLE_QUESTION, SECANT_QUESTION, SOLID_QUESTION } from '../fixtures/questions';

/** Returns a copy of `question` with `value` at a dotted `path`. */
function replaceField(question, path, value) {
  const copy = JSON.parse(JSON.stringify(question));
  const keys = path.split('.');
  keys.slice(0, -1).reduce((object, key) => object[key], copy)[keys.at(-1)] = value;
  return copy;
}

describe('checkWidgetParams', () => {
  it.each([ANGLE_QUESTION, SECANT_QUESTION, SOLID_QUESTION])(
    'accepts a valid $kind',
    (question) => {
      expect(checkWidgetParams(question)).toEqual([]);
    },
  );

  it.each([
    ['kind', 'matrix', ANGLE_QUESTION],
    ['tolerance', 0, ANGLE_QUESTION],
    ['correctAnswer.angleDegrees', 360, ANGLE_QUESTION],
    ['params.showsAngle', undefined, ANGLE_QUESTION],
    ['params.rules', [], ANGLE_QUESTION],
    ['params.rules.0.angleDegrees', 357, ANGLE_QUESTION],
    ['params.rules.0.misconceptionId', '', ANGLE_QUESTION],
    ['params.secant', null, SECANT_QUESTION],
    ['params.secant.x', '1', SECANT_QUESTION],
    ['params.secant.maxStep', 0, SECANT_QUESTION],
    ['params.secant.curve', 'x^2', SECANT_QUESTION],
    ['params.secant.curve', [{ type: 'ln' }], SECANT_QUESTION],
    ['params.solid.axis', 'z', SOLID_QUESTION],
    ['params.solid.axisOffset', null, SOLID_QUESTION],
    ['params.solid.range', [2, 2], SOLID_QUESTION],
    ['params.solid.outerCurve', [{ type: 'power', exponent: -1 }], SOLID_QUESTION],
    ['params.solid.innerCurve', [{ type: 'tan' }], SOLID_QUESTION],
    ['params.solid.sliceAt', 'middle', SOLID_QUESTION],
    ['params.solid.sliceAt', 3, SOLID_QUESTION],
  ])('names %s when it is %j', (field, value, question) => {
    expect(checkWidgetParams(replaceField(question, field, value))).toEqual([
      { field, message: expect.any(String) },
    ]);
  });
});
