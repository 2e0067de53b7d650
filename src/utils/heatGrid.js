const ROWS_PER_BLOCK = 6;
const MAX_UNFILTERED_COLUMN_COUNT = 3;

/** The label of the row for widget answers that match no misconception. */
const GENERIC_ROW_LABEL = 'Other wrong positions';

export const getRowLabel = (misconception) => misconception?.label ?? GENERIC_ROW_LABEL;

export function findRowLabel(insights, misconceptionId) {
  return getRowLabel(insights.misconceptions.find(({ id }) => id === misconceptionId));
}

function listColumns(concepts, blockCells) {
  const conceptIds = new Set(blockCells.map(({ conceptId }) => conceptId));
  if (concepts.length <= MAX_UNFILTERED_COLUMN_COUNT)
    concepts.forEach(({ id }) => conceptIds.add(id));
  return [...conceptIds].map((conceptId) => concepts.find(({ id }) => id === conceptId));
}

/**
 * Splits the map into blocks of rows, so that column headings stay in view. The highest count comes
 * first, where a narrow phone shows it. A large map is sparse, so its blocks have no empty columns.
 * @returns {{ id: string, rows: object[], columns: object[], cells: object[] }[]}
 */
export function listGridBlocks({ concepts, misconceptions, cells }) {
  return Array.from({ length: Math.ceil(misconceptions.length / ROWS_PER_BLOCK) }, (_, index) => {
    const rows = misconceptions.slice(index * ROWS_PER_BLOCK, (index + 1) * ROWS_PER_BLOCK);
    const blockCells = cells.filter((cell) => rows.some(({ id }) => id === cell.misconceptionId));
    return {
      id: `block-${index}`,
      rows,
      columns: listColumns(concepts, blockCells),
      cells: blockCells,
    };
  });
}

export function findCell({ cells }, row, concept) {
  return cells.find(
    ({ conceptId, misconceptionId }) => conceptId === concept.id && misconceptionId === row.id,
  );
}

export function listCellFollowUps(followUps, cell) {
  return followUps.filter(
    ({ conceptId, misconceptionId }) =>
      conceptId === cell.conceptId && misconceptionId === cell.misconceptionId,
  );
}

/** Returns the cell with the most students that has had no follow-up, or undefined. */
export function findFollowUpCell({ assignment, cells, followUps }) {
  if (assignment.type === 'exam' && assignment.state !== 'closed') return undefined;
  return cells.find(
    (cell) => cell.misconceptionId !== null && listCellFollowUps(followUps, cell).length === 0,
  );
}
