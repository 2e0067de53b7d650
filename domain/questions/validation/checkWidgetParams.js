import { CURVE_TERM_TYPES, evaluateCurve, listSamples } from '../curves.js';
import { getCircularDistance } from '../gradeAnswer.js';
import { checkProperties, isListOf, isOptional, isRange, isText } from './valueChecks.js';

const MAX_TOLERANCE_DEGREES = 10;
const CURVE_SAMPLE_COUNT = 40;

const isAngle = (value) => Number.isFinite(value) && value >= 0 && value < 360;
const isTerm = (term) =>
  CURVE_TERM_TYPES.includes(term?.type) &&
  [term.coefficient, term.rate, term.shift, term.exponent].every(isOptional(Number.isFinite));

const ANGLE = [isAngle, 'must be at least 0 and less than 360'];
const NUMBER = [Number.isFinite, 'must be a number'];
const RANGE = [isRange, 'must be [minimum, maximum] with minimum < maximum'];
const CURVE = [isListOf(isTerm), `must be a list of terms of type ${CURVE_TERM_TYPES.join(', ')}`];

function checkCurveIsFinite(terms, [from, to], field) {
  const isFinite = listSamples(from, to, CURVE_SAMPLE_COUNT).every((x) =>
    Number.isFinite(evaluateCurve(terms, x)),
  );
  return isFinite ? [] : [{ field, message: `must be finite from ${from} to ${to}` }];
}

function checkUnitCircle({ correctAnswer, tolerance, params }) {
  const problems = [
    ...checkProperties(correctAnswer, 'correctAnswer', { angleDegrees: ANGLE }),
    ...checkProperties(params, 'params', {
      showsAngle: [(value) => typeof value === 'boolean', 'must be true or false'],
      rules: [isListOf(Boolean), 'must have at least 1 rule'],
    }),
  ];
  if (!(tolerance >= 1 && tolerance <= MAX_TOLERANCE_DEGREES)) {
    problems.push({ field: 'tolerance', message: `must be from 1 to ${MAX_TOLERANCE_DEGREES}` });
  }
  if (problems.length > 0) return problems;

  return params.rules.flatMap((rule, index) => {
    const isDistinct = (angle) =>
      [correctAnswer, ...params.rules.slice(0, index)].every(
        (other) => getCircularDistance(other.angleDegrees, angle) > 2 * tolerance,
      );
    return checkProperties(rule, `params.rules.${index}`, {
      angleDegrees: [
        (angle) => isAngle(angle) && isDistinct(angle),
        `${ANGLE[1]}, and more than twice the tolerance from the other angles`,
      ],
      misconceptionId: [isText, 'is required'],
    });
  });
}

function checkSecant({ params: { secant } }) {
  const problems = checkProperties(secant, 'params.secant', {
    curve: CURVE,
    x: NUMBER,
    maxStep: [(value) => Number.isFinite(value) && value >= 0.1, 'must be at least 0.1'],
  });
  if (problems.length > 0) return problems;
  const range = [secant.x - secant.maxStep, secant.x + secant.maxStep];
  return checkCurveIsFinite(secant.curve, range, 'params.secant.curve');
}

function checkSolid({ params: { solid } }) {
  const problems = checkProperties(solid, 'params.solid', {
    axis: [(axis) => axis === 'x' || axis === 'y', 'must be "x" or "y"'],
    axisOffset: NUMBER,
    range: RANGE,
    outerCurve: CURVE,
    innerCurve: [isOptional(CURVE[0]), CURVE[1]],
    sliceAt: [isOptional(NUMBER[0]), NUMBER[1]],
  });
  if (problems.length > 0) return problems;
  if (solid.sliceAt < solid.range[0] || solid.sliceAt > solid.range[1]) {
    return [{ field: 'params.solid.sliceAt', message: 'must be within range' }];
  }
  return ['outerCurve', 'innerCurve']
    .filter((name) => solid[name])
    .flatMap((name) => checkCurveIsFinite(solid[name], solid.range, `params.solid.${name}`));
}

const CHECKS_BY_KIND = {
  mcq: () => [],
  unit_circle: checkUnitCircle,
  secant: checkSecant,
  solid: checkSolid,
};

export function checkWidgetParams(question) {
  if (!Object.hasOwn(CHECKS_BY_KIND, question.kind)) {
    return [{ field: 'kind', message: `must be one of ${Object.keys(CHECKS_BY_KIND).join(', ')}` }];
  }
  return CHECKS_BY_KIND[question.kind](question);
}
