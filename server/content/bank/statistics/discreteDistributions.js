import jStat from 'jstat';

import { formatTable } from '#authoring/format.js';
import { listIntegers, sortAscending, sumValues } from '#authoring/numerics.js';

import { expandFrequencies } from './dataSets.js';

/** Draws four values from `minimum` to `maximum`, with probabilities in multiples of 0.05. */
export function drawDistribution(random, minimum = 0, maximum = 8) {
  const cuts = [0, ...sortAscending(random.drawSample(listIntegers(1, 19), 3)), 20];
  return {
    values: sortAscending(random.drawSample(listIntegers(minimum, maximum), 4)),
    probabilities: jStat.diff(cuts).map((count) => count / 20),
  };
}

export function formatDistribution(values, probabilities) {
  return formatTable([
    ['$x$', '$\\mathrm{P}(X = x)$'],
    ...values.map((value, index) => [value, probabilities[index]]),
  ]);
}

/**
 * For `verify`: returns 100 equally likely outcomes with the displayed distribution. `unknowns`
 * fills the cells that hold a letter, and the last such cell takes the remaining probability.
 */
export function readOutcomes({ rows }, unknowns = []) {
  const pending = [...unknowns];
  const probabilities = rows.slice(1).map(([, cell]) => cell.numbers[0] ?? pending.shift());
  const remainder = 1 - sumValues(probabilities.map((probability) => probability ?? 0));
  return expandFrequencies(
    rows.slice(1).map(([cell]) => cell.numbers[0]),
    probabilities.map((probability) => Math.max(0, Math.round(100 * (probability ?? remainder)))),
  );
}

/** Like `readOutcomes`, for a table with two unknowns: searches for the given `mean`. */
export function findOutcomesWithMean(stem, mean) {
  return listIntegers(0, 100)
    .map((percentage) => readOutcomes(stem, [percentage / 100]))
    .find((outcomes) => outcomes.length === 100 && sumValues(outcomes) === Math.round(100 * mean));
}
