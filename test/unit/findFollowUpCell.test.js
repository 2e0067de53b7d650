import { findFollowUpCell } from '@/utils/heatGrid';

const genericCell = { conceptId: 'unit-circle', misconceptionId: null };
const largerCell = { conceptId: 'unit-circle', misconceptionId: 'clockwise' };
const smallerCell = { conceptId: 'unit-circle', misconceptionId: 'wrong-quadrant' };

function createInsights(overrides) {
  return {
    assignment: { type: 'homework', state: 'published' },
    cells: [largerCell, smallerCell],
    followUps: [],
    ...overrides,
  };
}

it('offers no cell while an exam is open', () => {
  const insights = createInsights({ assignment: { type: 'exam', state: 'published' } });
  expect(findFollowUpCell(insights)).toBeUndefined();
});

it('offers the largest cell of a closed exam', () => {
  const insights = createInsights({ assignment: { type: 'exam', state: 'closed' } });
  expect(findFollowUpCell(insights)).toBe(largerCell);
});

it('skips a cell that has a follow-up', () => {
  expect(findFollowUpCell(createInsights({ followUps: [largerCell] }))).toBe(smallerCell);
});

it('skips the cell of generic widget misses', () => {
  expect(findFollowUpCell(createInsights({ cells: [genericCell, smallerCell] }))).toBe(smallerCell);
});
