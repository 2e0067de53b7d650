import katex from 'katex';
import renderA11yString from 'katex/contrib/render-a11y-string';
import MarkdownIt from 'markdown-it';

import { gradeAnswer, isValidAnswer } from '../questions/gradeAnswer.js';
import { createTextRenderer } from '../questions/rendering/createTextRenderer.js';
import { selectNextQuestion } from '../questions/selectNextQuestion.js';
import { checkFigure } from '../questions/validation/checkFigure.js';

describe('a unit-circle answer', () => {
  const question = {
    kind: 'unit_circle',
    correctAnswer: { angleDegrees: 0 },
    tolerance: 2,
    params: { rules: [{ angleDegrees: 90, misconceptionId: 'swapped' }] },
  };

  it.each([
    [359, { correct: true, misconceptionId: null }],
    [92, { correct: false, misconceptionId: 'swapped' }],
    [3, { correct: false, misconceptionId: null }],
  ])('of %i degrees is graded as %j', (angleDegrees, expectedGrade) => {
    expect(gradeAnswer(question, { angleDegrees })).toEqual(expectedGrade);
  });

  it.each([{ angleDegrees: 360 }, { angleDegrees: '30' }, { optionId: 'a' }])(
    '%j is invalid',
    (answer) => {
      expect(isValidAnswer(question, answer)).toBe(false);
    },
  );
});

describe('selectNextQuestion', () => {
  const createQuestion = (id, level = 1, misconceptionId = 'other') => ({
    id,
    level,
    kind: 'mcq',
    options: [{ misconceptionId }],
  });
  const selectId = (questions, state) =>
    selectNextQuestion(questions, {
      level: 1,
      recentQuestionIds: [],
      openMistakeQuestionIds: [],
      lastMisconceptionId: null,
      getRandom: () => 0.99,
      ...state,
    }).id;
  const pair = [createQuestion('a'), createQuestion('b')];

  it('never repeats the previous question, even when the other has an open mistake', () => {
    expect(selectId(pair, { recentQuestionIds: ['a'], openMistakeQuestionIds: ['b'] })).toBe('b');
  });

  it('prefers a question without an open mistake', () => {
    expect(selectId(pair, { openMistakeQuestionIds: ['a'] })).toBe('b');
  });

  it('prefers the question seen least recently', () => {
    expect(selectId(pair, { recentQuestionIds: ['b', 'a', 'c'] })).toBe('b');
  });

  it('prefers a question that can expose the last misconception again', () => {
    expect(
      selectId([...pair, createQuestion('c', 1, 'held')], { lastMisconceptionId: 'held' }),
    ).toBe('c');
  });

  it('serves level 5 for a mastered concept', () => {
    expect(selectId([createQuestion('a', 4), createQuestion('b', 5)], { level: 6 })).toBe('b');
  });
});

describe('checkFigure', () => {
  const checkTicks = (ticks) => {
    const elements = [{ type: 'point', at: [0, 0] }];
    const figure = { description: 'A point.', xRange: [0, 1], yRange: [0, 1], elements };
    return checkFigure({ params: { figure: { ...figure, xAxis: { ticks } } } });
  };

  it('accepts an axis with an empty list of ticks', () => {
    expect(checkTicks([])).toEqual([]);
  });

  it('reports a tick without a label', () => {
    expect(checkTicks([[1]])).toMatchObject([{ field: 'params.figure.xAxis.ticks' }]);
  });
});

describe('text rendering', () => {
  const renderer = createTextRenderer({ MarkdownIt, katex, renderA11yString });

  it.each([
    '<script>alert(1)</script>',
    '[x](https://example.com)',
    '$\\href{https://example.com}{x}$',
  ])('creates no script or link from %s', (text) => {
    expect(renderer.renderBlock(text)).not.toMatch(/<(script|a)\b/);
  });

  it('shows an escaped dollar sign as currency', () => {
    expect(renderer.renderInline('\\$5 or \\$6')).toBe('$5 or $6');
  });

  it('speaks formulas in words', () => {
    expect(['$\\frac{1}{2}$', '$x^{2}$', '$\\sqrt{x}$', '$-x$'].map(renderer.speak)).toEqual([
      'start fraction 1 divided by 2 end fraction',
      'x squared',
      'square root of x end square root',
      'minus x',
    ]);
  });
});
