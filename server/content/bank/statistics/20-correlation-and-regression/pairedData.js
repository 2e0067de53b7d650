import jStat from 'jstat';

import { createGraph } from '#authoring/figures.js';
import { formatSignificant, formatSum, formatTable } from '#authoring/format.js';
import {
  differentiate,
  isClose,
  listIntegers,
  sortAscending,
  sumProducts,
  sumValues,
} from '#authoring/numerics.js';

/** Returns the least-squares line of `outputs` on `inputs`, and Pearson's r. */
export function fitLine(inputs, outputs) {
  const sumDeviationProducts = (first, second) =>
    sumProducts(first, second) - sumValues(first) * jStat.mean(second);
  const inputSquareSum = sumDeviationProducts(inputs, inputs);
  const gradient = sumDeviationProducts(inputs, outputs) / inputSquareSum;
  return {
    gradient,
    intercept: jStat.mean(outputs) - gradient * jStat.mean(inputs),
    r: gradient * Math.sqrt(inputSquareSum / sumDeviationProducts(outputs, outputs)),
  };
}

/** For `verify`: returns `[gradient, intercept]` at the numerical minimum of the squared error. */
export function minimizeSquaredError(inputs, outputs) {
  const listResiduals = (gradient) =>
    outputs.map((output, index) => output - gradient * inputs[index]);
  const errorDerivative = differentiate((gradient) => jStat.variance(listResiduals(gradient)), 1);
  const gradient = errorDerivative(0) / (errorDerivative(0) - errorDerivative(1));
  return [gradient, jStat.mean(listResiduals(gradient))];
}

export function isRoundedPrediction(option, inputs, outputs, input) {
  const [gradient, intercept] = minimizeSquaredError(inputs, outputs);
  return option.formula.isRoundedFrom(gradient * input + intercept);
}

export function isRoundedRegressionLine(option, inputs, outputs) {
  return minimizeSquaredError(inputs, outputs).every((coefficient, index) =>
    isClose(option.numbers[index], Number(formatSignificant(coefficient))),
  );
}

export const formatPairs = (xs, ys) =>
  formatTable([
    ['$x$', ...xs],
    ['$y$', ...ys],
  ]);

/** Draws strongly but imperfectly correlated pairs, with x from 1 to 12 and y from 1 to 50. */
export function drawPairs(random, count = 5) {
  const xs = sortAscending(random.drawSample(listIntegers(1, 12), count));
  const gradient = random.drawSigned(15, 30) / 10;
  const ys = xs.map((x) => Math.round(26 + gradient * (x - 6.5)) + random.drawInteger(-6, 6));
  const line = fitLine(xs, ys);
  const isSuitable = Math.abs(line.r) > 0.8 && Math.abs(line.r) < 0.96 && line.intercept > 1;
  return isSuitable ? { xs, ys, ...line, table: formatPairs(xs, ys) } : drawPairs(random, count);
}

/** Formats a line with its coefficients rounded to 3 significant figures. */
export function formatRoundedLine({ gradient, intercept }, output = 'y', input = 'x') {
  return `${output} = ${formatSum([formatSignificant(gradient), input], formatSignificant(intercept))}`;
}

export function createScatterPlot(xs, ys) {
  const points = xs.map((x, index) => [x, ys[index]]);
  return createGraph({
    description: `A scatter plot of the points ${points.map((point) => `(${point.join(', ')})`).join(', ')}.`,
    xRange: [0, 13],
    yRange: [0, 50],
    height: 210,
    hasGrid: true,
    elements: points.map((at) => ({ type: 'point', at, tone: 'primary' })),
  });
}

/** Returns `[xs, ys]` of the displayed scatter plot. */
export function readScatterPlot({ elements }) {
  return [0, 1].map((axisIndex) => elements.map(({ at }) => at[axisIndex]));
}
