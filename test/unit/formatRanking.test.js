import { formatOrdinal, formatTimeToReset } from '@/utils/formatRanking';

it.each([
  [1, '1st'],
  [2, '2nd'],
  [11, '11th'],
  [23, '23rd'],
  [112, '112th'],
  [5001, '5,001st'],
])('formatOrdinal(%i) returns %s', (rank, expected) => {
  expect(formatOrdinal(rank)).toBe(expected);
});

it.each([
  ['2027-01-07T12:00:00Z', '3 days left'],
  ['2027-01-10T22:30:00Z', '1 hour left'],
  ['2027-01-10T23:59:30Z', '1 min left'],
  ['2027-01-11T00:00:00Z', 'Week ended'],
])('formatTimeToReset at %s returns %s', (now, expected) => {
  expect(formatTimeToReset('2027-01-11T00:00:00Z', new Date(now))).toBe(expected);
});
