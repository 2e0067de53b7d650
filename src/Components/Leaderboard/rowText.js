import { formatOrdinal } from '@/utils/formatRanking';
import { formatCount } from '@/utils/formatText';

export const isSchoolRow = (row) => row.studentCount !== undefined;

export function formatRowName(row) {
  return row.isCurrentUser && !isSchoolRow(row) ? `${row.name} (you)` : row.name;
}

export function formatPoints(row) {
  return isSchoolRow(row) ? row.points.toFixed(1) : String(row.points);
}

export function formatRowPoints(row) {
  return isSchoolRow(row) ? `${formatPoints(row)} average` : formatCount(row.points, 'point');
}

/** Returns what a screen reader says for the whole row. */
export function describeRow(row, detail) {
  const rank = row.rank ? formatOrdinal(row.rank) : 'Not ranked yet';
  return [rank, formatRowName(row), detail, formatRowPoints(row)].filter(Boolean).join(', ');
}
