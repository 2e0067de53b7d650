import jStat from 'jstat';

import { formatPolynomial, formatSignificant, math, tex } from '#authoring/format.js';
import { isClose, listIntegers, sumValues } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import { readTable } from '../dataSets.js';
import {
  createScatterPlot,
  drawPairs,
  fitLine,
  formatPairs,
  formatRoundedLine,
  isRoundedRegressionLine,
  minimizeSquaredError,
  readScatterPlot,
} from './pairedData.js';

/** Residuals that sum to 0 and are uncorrelated with 5 equally spaced inputs. */
const RESIDUAL_PATTERNS = [
  [1, -2, 0, 2, -1],
  [2, -1, -2, -1, 2],
  [3, -3, -2, 1, 1],
  [1, 1, -2, -3, 3],
];

export default {
  id: 'regression-y-on-x',
  title: 'The regression line of y on x',
  syllabusCodes: ['SL 4.4'],
  misconceptions: {
    coefficientsSwapped: {
      label: 'Gradient and intercept swapped',
      explanation: tex`You swapped the roles of the two coefficients. In $y = ax + b$, the gradient $a$ multiplies $x$, and $b$ is the value of $y$ at $x = 0$.`,
    },
    variablesSwapped: {
      label: 'x and y swapped',
      explanation: tex`You used the $x$-values as $y$-values and the other way round. In the line of $y$ on $x$, the input is $x$ and the output is $y$.`,
    },
    interceptOmitted: {
      label: 'Intercept left out',
      explanation: tex`You multiplied by the gradient and stopped. The line does not pass through the origin, so add the intercept.`,
    },
    valueForChange: {
      label: 'Predicted value given for a change',
      explanation: tex`You substituted the change into the whole equation. The intercept cancels in a difference, so multiply the change in $x$ by the gradient only.`,
    },
    interceptAsChange: {
      label: 'Intercept read as the change',
      explanation: tex`You gave the intercept, which is the value of $y$ at $x = 0$. It is the gradient that says how fast $y$ changes.`,
    },
    endPointsJoined: {
      label: 'Line drawn through the end points',
      explanation:
        'You used the line through the first and last points. The regression line depends on all the points, and need not pass through any.',
    },
    extrapolationTrusted: {
      label: 'Extrapolation trusted',
      explanation: tex`You trusted the line far beyond the data. A strong correlation says nothing about what happens outside the observed values of $x$.`,
    },
    rangesConfused: {
      label: 'Input checked against the wrong range',
      explanation: tex`You chose a value of $x$ that lies within the range of the $y$-values. It must lie within the range of the $x$-values.`,
    },
    lineUsedBackwards: {
      label: 'Line used to predict x',
      explanation: tex`You used the line of $y$ on $x$ to estimate $x$. It minimises errors in $y$ only, so use it only to estimate $y$.`,
    },
    pointAssumedOnLine: {
      label: 'Data point assumed to be on the line',
      explanation: tex`You put this data point on the line. Data points scatter around it; the one point sure to be on it is $(\bar{x}, \bar{y})$.`,
    },
    meanAsMissingValue: {
      label: 'Mean given as the missing value',
      explanation: tex`You found $\bar{y}$ and stopped. Use it to get the total of the $y$-values, then subtract the known ones.`,
    },
  },
  templates: [
    {
      id: 'predict-from-equation',
      level: 1,
      generate(random) {
        const [a, b] = [random.drawItem([2, 2.5, 4, 5]), random.drawInteger(3, 9)];
        const x = random.drawInteger(10, 20);
        return {
          stem: tex`The regression line of $y$ on $x$ is $$y = ${formatPolynomial([a, b])}$$ Estimate $y$ when $x = ${x}$.`,
          ...createOptions(a * x + b, {
            coefficientsSwapped: b * x + a,
            variablesSwapped: (x - b) / a,
            interceptOmitted: a * x,
          }),
          solution: [tex`Substitute $x = ${x}$.`, math`y = ${a} \times ${x} + ${b} = ${a * x + b}`],
        };
      },
      verify: (stem, option) =>
        stem.formula.isSatisfiedBy({ x: stem.numbers.at(-1), y: option.formula.value }),
    },
    {
      id: 'interpret-gradient',
      level: 2,
      generate(random) {
        const [a, b, change] = [
          random.drawItem([1.25, 1.6, 2.5, 4]),
          random.drawInteger(12, 35),
          random.drawInteger(2, 8),
        ];
        return {
          stem: tex`The height, $y$ cm, of a plant after $x$ weeks has the regression line $$y = ${formatPolynomial([a, b])}$$ By how many centimetres is the plant predicted to grow in $${change}$ weeks?`,
          ...createOptions(a * change, {
            valueForChange: a * change + b,
            coefficientsSwapped: b * change,
            variablesSwapped: change / a,
            interceptAsChange: b,
          }),
          solution: [
            tex`The gradient means a growth of $${a}$ cm each week.`,
            math`${a} \times ${change} = ${a * change}`,
          ],
        };
      },
      verify(stem, option) {
        const getHeight = stem.formula.toFunction();
        return option.formula.isEqualTo(getHeight(1 + stem.numbers.at(-1)) - getHeight(1));
      },
    },
    {
      id: 'fit-line',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const { xs, ys, gradient, intercept, table } = drawPairs(random);
        const endLine = fitLine([xs[0], xs.at(-1)], [ys[0], ys.at(-1)]);
        if (Math.abs(endLine.intercept) < 1) return null;
        return {
          stem: tex`Find the equation of the regression line of $y$ on $x$.${table}`,
          ...createOptions(
            { gradient, intercept },
            {
              coefficientsSwapped: { gradient: intercept, intercept: gradient },
              variablesSwapped: fitLine(ys, xs),
              endPointsJoined: endLine,
            },
            (line) => math`${formatRoundedLine(line)}`,
          ),
          solution: [
            tex`Run a linear regression with $x$ as the first list and $y$ as the second.`,
            tex`For $y = ax + b$, it gives $a \approx ${formatSignificant(gradient)}$ and $b \approx ${formatSignificant(intercept)}$.`,
          ],
        };
      },
      verify: (stem, option) => isRoundedRegressionLine(option, ...readTable(stem)),
    },
    {
      id: 'reliable-estimate',
      level: 4,
      generate(random) {
        const { xs, ys, r } = drawPairs(random, 9);
        const x = random.drawInteger(xs[1], xs.at(-2));
        const formatEstimate = (output, input, value) =>
          tex`$${output}$ when $${input} = ${value}$`;
        return {
          stem: tex`For these data, $r = ${formatSignificant(r)}$. Which estimate is it valid to make with the regression line of $y$ on $x$?`,
          figure: createScatterPlot(xs, ys),
          answer: formatEstimate('y', 'x', x),
          distractors: {
            extrapolationTrusted: formatEstimate('y', 'x', random.drawItem([-15, -10, 60, 75, 90])),
            rangesConfused: formatEstimate('y', 'x', jStat.median(ys)),
            lineUsedBackwards: formatEstimate('x', 'y', jStat.median(ys)),
          },
          solution: [
            tex`The line of $y$ on $x$ estimates $y$ from $x$, within the data.`,
            tex`The $x$-values run from $${xs[0]}$ to $${xs.at(-1)}$, which includes $${x}$.`,
          ],
        };
      },
      verify({ figure }, { formulas: [output, input] }) {
        const [xs] = readScatterPlot(figure);
        return (
          output.latex === 'y' && input.value >= Math.min(...xs) && input.value <= Math.max(...xs)
        );
      },
    },
    {
      id: 'missing-data-value',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [a, b, step, start] = [
          random.drawInteger(2, 4),
          random.drawInteger(5, 15),
          random.drawInteger(2, 3),
          random.drawInteger(1, 5),
        ];
        const [residuals, sign] = [random.drawItem(RESIDUAL_PATTERNS), random.drawItem([-1, 1])];
        const xs = listIntegers(0, 4).map((index) => start + step * index);
        const ys = xs.map((x, index) => a * x + b + sign * residuals[index]);
        const index = random.drawItem([0, 1, 3, 4]);
        const [meanY, knownTotal] = [a * xs[2] + b, sumValues(ys) - ys[index]];
        return {
          stem: tex`The regression line of $y$ on $x$ for these data is exactly $$y = ${formatPolynomial([a, b])}$$ Find $k$.${formatPairs(xs, ys.with(index, '$k$'))}`,
          ...createOptions(ys[index], {
            pointAssumedOnLine: a * xs[index] + b,
            meanAsMissingValue: meanY,
            coefficientsSwapped: 5 * (b * xs[2] + a) - knownTotal,
          }),
          solution: [
            tex`The line passes through $(\bar{x}, \bar{y})$, and $\bar{x} = ${xs[2]}$.`,
            math`\bar{y} = ${a} \times ${xs[2]} + ${b} = ${meanY}`,
            tex`$${knownTotal} + k = 5 \times ${meanY}$, so $k = ${ys[index]}$.`,
          ],
        };
      },
      verify(stem, option) {
        const [xs, ys] = readTable(stem);
        return minimizeSquaredError(
          xs,
          ys.map((y) => y ?? option.formula.value),
        ).every((coefficient, index) => isClose(coefficient, stem.formula.numbers[index]));
      },
    },
  ],
};
