import { formatStudentProgress } from '@/Components/Teacher/assignmentText';
import { formatPlainText } from '@/utils/formatPlainText';
import { listGridBlocks } from '@/utils/heatGrid';
import { parseTimeOfDay } from '@/utils/parseTimeOfDay';

describe('formatPlainText', () => {
  it.each([
    [
      String.raw`Find $f'(x)$ when $$f(x) = (3x - 1)^{4}$$`,
      "Find f'(x) when f(x) = (3\u202Fx − 1)⁴",
    ],
    [String.raw`$\frac{1}{2x}$`, '1/(2\u202Fx)'],
    [String.raw`$\dfrac{\sqrt{x^{2} + 1}}{\mathrm{e}^{3x}}$`, '(√(x² + 1))/(e³ˣ)'],
    [String.raw`$2^{k + 1}$`, '2^(k + 1)'],
    [String.raw`$\theta = 30^\circ$ costs \$5`, 'θ = 30° costs $5'],
    ['Use the **table**.\n\n| $x$ | 1 |\n|---|---|', 'Use the table.'],
  ])('converts %s', (markdown, expected) => {
    expect(formatPlainText(markdown)).toBe(expected);
  });
});

describe('formatStudentProgress for closed homework', () => {
  const homework = { state: 'closed', questionCount: 10 };

  it('gives no score to work that was entirely late', () => {
    const result = { state: 'submitted', correct: 0, lateCount: 10, scorePercent: null };
    expect(formatStudentProgress(result, homework)).toBe('Handed in late · not scored');
  });

  it('says that the score of partly late work excludes the late answers', () => {
    const result = { state: 'submitted', correct: 2, lateCount: 6, scorePercent: 20 };
    expect(formatStudentProgress(result, homework)).toBe('2 of 10 correct · 6 late, not scored');
  });

  it('calls started work unfinished', () => {
    const result = { state: 'in_progress', answered: 4, lateCount: 0, scorePercent: null };
    expect(formatStudentProgress(result, homework)).toBe('Unfinished · 4 of 10 answered');
  });
});

describe('parseTimeOfDay', () => {
  it.each([
    ['9', { hours: 9, minutes: 0 }],
    ['130', { hours: 1, minutes: 30 }],
    ['0830', { hours: 8, minutes: 30 }],
    ['23:59', { hours: 23, minutes: 59 }],
    ['24:00', null],
    ['', null],
  ])('parses "%s"', (text, expected) => {
    expect(parseTimeOfDay(text)).toEqual(expected);
  });
});

describe('listGridBlocks with 10 concepts and 30 misconceptions', () => {
  const concepts = Array.from({ length: 10 }, (_, index) => ({ id: `concept-${index}` }));
  const misconceptions = Array.from({ length: 30 }, (_, index) => ({ id: `row-${index}` }));
  const cells = misconceptions.map(({ id }, index) => ({
    conceptId: concepts[index % 10].id,
    misconceptionId: id,
  }));
  const blocks = listGridBlocks({ concepts, misconceptions, cells });

  it('puts every cell in exactly one block', () => {
    expect(blocks.flatMap((block) => block.cells)).toEqual(cells);
  });

  it('gives a block only its non-empty columns', () => {
    expect(blocks[0].columns).toEqual(concepts.slice(0, 6));
  });
});

it('puts the column with the highest count first in a small map', () => {
  const concepts = [{ id: 'empty' }, { id: 'highest' }];
  const cells = [{ conceptId: 'highest', misconceptionId: 'row' }];
  const [block] = listGridBlocks({ concepts, misconceptions: [{ id: 'row' }], cells });
  expect(block.columns).toEqual([{ id: 'highest' }, { id: 'empty' }]);
});
