import { describe, expect, it } from 'vitest';

import chainRule from '../../content/bank/calculus/20-differentiation-rules/chainRule.js';
import { checkQuestion, checkVariantsAreDistinct } from '../../content/checks/checkConcept.js';
import { MAX_GUESS_RATE, measureGuessRates } from '../../content/checks/measureGuessRates.js';
import { generateQuestions } from '../../content/generation/generateQuestions.js';
import { differentiate, isSameFunction } from '../../content/authoring/numerics.js';

const TEMPLATE = {
  verify: (stem, option) =>
    isSameFunction(option.formula.toFunction(), differentiate(stem.formula.toFunction())),
};

/** The first option is marked as correct. */
function createQuestion(optionTexts, overrides) {
  return {
    kind: 'mcq',
    stem: 'Differentiate $x^{3}$.',
    solution: 'Use the power rule.',
    params: {},
    options: optionTexts.map((text, index) => ({ text, isCorrect: index === 0 })),
    ...overrides,
  };
}

const check = (optionTexts, overrides) =>
  checkQuestion(createQuestion(optionTexts, overrides), TEMPLATE).join('\n');

describe('checkQuestion', () => {
  it('accepts a sound question', () => {
    expect(check(['$3x^{2}$', '$x^{2}$', '$3x^{3}$', '$3x$'])).toBe('');
  });

  it.each([
    ['a wrong correct answer', ['$x^{2}$', '$3x$'], 'refuses the correct answer'],
    ['a second correct option', ['$3x^{2}$', '$3x \\times x$'], 'accepts the distractor'],
    ['distractors equal in value', ['$3x^{2}$', '$2x$', '$x + x$'], 'equal in value'],
    ['an option that is not finite', ['$3x^{2}$', '$\\ln(0)$'], 'is not finite'],
    ['invalid LaTeX', ['$3x^{2}$', '$\\fraq{1}{2}$'], 'invalid LaTeX'],
    ['an unclosed formula', ['$3x^{2}$', '$x$ or $y'], 'without its closing'],
    ['a coefficient of 1', ['$3x^{2}$', '$1x$'], '"1x"'],
    ['two signs in a row', ['$3x^{2}$', '$x + -3$'], 'two signs'],
    ['an exponent of 1', ['$3x^{2}$', '$3x^{1}$'], '"x^1"'],
    ['NaN', ['$3x^{2}$', '$NaN$'], 'JavaScript value'],
    ['undefined', ['$3x^{2}$', '$undefined$'], 'JavaScript value'],
    ['floating-point residue', ['$3x^{2}$', '$0.30000000000000004$'], 'residue'],
    ['an unreduced fraction', ['$3x^{2}$', '$\\frac{2}{4}$'], 'unreduced fraction'],
  ])('reports %s', (name, optionTexts, expectedMessage) => {
    expect(check(optionTexts)).toContain(expectedMessage);
  });

  it('reports a template that records no kind of verification', () => {
    expect(checkQuestion(createQuestion(['$1$', '$2$']), {})).toEqual([
      expect.stringContaining('neither verify'),
    ]);
  });
});

describe('checkVariantsAreDistinct', () => {
  it('reports an exam-only variant that equals a practice one', () => {
    const questions = ['practice', 'exam'].map((questionPool) =>
      createQuestion(['$1$', '$2$'], { questionPool }),
    );
    expect(checkVariantsAreDistinct(questions)).toHaveLength(1);
  });
});

describe('measureGuessRates', () => {
  it.each([
    ['longest', ['$1234$', '$1$', '$2$', '$3$']],
    ['shortest', ['$1$', '$22$', '$33$', '$44$']],
    ['middleValue', ['$2$', '$1$', '$3$', '$4$']],
    ['mostSimilar', ['$2x + 3$', '$5x + 3$', '$2y + 3$', '$2x + 7$']],
  ])('exceeds the limit when picking the %s option works', (strategy, optionTexts) => {
    expect(measureGuessRates([createQuestion(optionTexts)])[strategy]).toBeGreaterThan(
      MAX_GUESS_RATE,
    );
  });
});

describe('generateQuestions', () => {
  it('gives the same ids on every run', () => {
    const listIds = () => generateQuestions(chainRule).map(({ id }) => id);
    expect(listIds()).toEqual(listIds());
  });

  it('names a template that cannot produce enough variants', () => {
    const concept = { id: 'concept', templates: [{ id: 'empty', level: 1, generate: () => null }] };
    expect(() => generateQuestions(concept)).toThrow('Template concept/empty');
  });
});
