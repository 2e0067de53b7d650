import jStat from 'jstat';

import { math, tex } from '#authoring/format.js';
import { sortAscending, sumProducts, sumValues } from '#authoring/numerics.js';

export function drawIntegers(random, count, minimum, maximum) {
  return Array.from({ length: count }, () => random.drawInteger(minimum, maximum));
}

export function getWeightedMean(values, weights) {
  return sumProducts(values, weights) / sumValues(weights);
}

/** Returns the raw data of a frequency table: each value repeated by its frequency. */
export function expandFrequencies(values, frequencies) {
  return values.flatMap((value, index) => Array(frequencies[index]).fill(value));
}

/** Returns the medians of the lower and upper halves, which exclude a middle value. */
export function getQuartiles(values) {
  const sorted = sortAscending(values);
  const halfLength = Math.floor(sorted.length / 2);
  return [sorted.slice(0, halfLength), sorted.slice(-halfLength)].map((half) => jStat.median(half));
}

/** Sets each value as its own formula, so that a long list wraps. */
export function formatList(values) {
  return values.map((value) => math`${value}`).join(', ');
}

/** Formats the expansion of `sumProducts` as LaTeX. */
export function formatProducts(values, weights) {
  return values.map((value, index) => tex`${value} \times ${weights[index]}`).join(' + ');
}

/** Returns the first number of each displayed table cell, by row, without the heading column. */
export function readTable({ rows }) {
  return rows.map((row) => row.slice(1).map((cell) => cell.numbers[0]));
}
