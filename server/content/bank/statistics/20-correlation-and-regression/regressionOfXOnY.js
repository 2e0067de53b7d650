import jStat from 'jstat';

import { formatPolynomial, formatSignificant, formatSum, math, tex } from '#authoring/format.js';
import { findRoots, isClose } from '#authoring/numerics.js';
import { createOptions, createRoundedOptions } from '#authoring/options.js';

import { readTable } from '../dataSets.js';
import {
  drawPairs,
  fitLine,
  formatRoundedLine,
  isRoundedPrediction,
  isRoundedRegressionLine,
} from './pairedData.js';

/** Pairs of gradients whose product, r squared, is below 1. */
const GRADIENT_PAIRS = [
  [2, 0.4],
  [2, 0.3],
  [2.5, 0.3],
  [4, 0.2],
  [1.25, 0.6],
  [1.6, 0.5],
];

/** Draws y = ax + b and x = cy + d, which meet at the mean point. */
function drawLines(random) {
  const [a, c] = random.drawItem(GRADIENT_PAIRS);
  const [meanX, meanY] = [2 * random.drawInteger(6, 14), 5 * random.drawInteger(7, 14)];
  const [b, d] = [meanY - a * meanX, meanX - c * meanY];
  if (Math.min(Math.abs(b), Math.abs(d)) < 1) return drawLines(random);
  return {
    a,
    b,
    c,
    d,
    meanX,
    meanY,
    yOnX: `y = ${formatPolynomial([a, b])}`,
    xOnY: `x = ${formatPolynomial([c, d], 'y')}`,
  };
}

export default {
  id: 'regression-x-on-y',
  title: 'The regression line of x on y',
  syllabusCodes: ['SL 4.10'],
  misconceptions: {
    otherLineRearranged: {
      label: 'Line of y on x rearranged',
      explanation: tex`You rearranged the line of $y$ on $x$. That line minimises errors in $y$; to estimate $x$, use the line of $x$ on $y$, which is a different line.`,
    },
    inputsNotSwapped: {
      label: 'y fed into the line of y on x',
      explanation: tex`You kept the coefficients of the line of $y$ on $x$ and used $y$ as its input. The line of $x$ on $y$ has its own coefficients, found with $y$ as the first list.`,
    },
    valueGivenToX: {
      label: 'Values of x and y interchanged',
      explanation: tex`You used a value of $y$ as $x$, or the other way round. In $x = cy + d$, the value of $y$ is the one multiplied by $c$.`,
    },
    interceptAsMean: {
      label: 'Intercept taken as the mean',
      explanation: tex`You treated the constant term as the mean of $x$. It is the value of $x$ at $y = 0$; the line passes through $(\bar{x}, \bar{y})$.`,
    },
    rightSidesEquated: {
      label: 'Right-hand sides equated',
      explanation: tex`You set the right-hand sides equal, as if both lines began $y =$. One gives $y$ and the other gives $x$, so substitute one into the other.`,
    },
    termNotSubtracted: {
      label: 'Term moved without changing sign',
      explanation: tex`You added $c\bar{y}$ to $\bar{x}$. From $\bar{x} = c\bar{y} + d$, subtract it to find $d$.`,
    },
    coefficientsSwapped: {
      label: 'Gradient and intercept swapped',
      explanation: tex`You swapped the two coefficients. In $x = cy + d$, the gradient $c$ multiplies $y$, and $d$ stands alone.`,
    },
  },
  templates: [
    {
      id: 'choose-line',
      level: 1,
      allowsCalculator: true,
      generate(random) {
        const { a, b, c, d, meanY, yOnX, xOnY } = drawLines(random);
        const y = meanY + random.drawSigned(4, 12);
        return {
          stem: tex`The regression lines of $y$ on $x$ and of $x$ on $y$ are $$${yOnX}$$ $$${xOnY}$$ Estimate $x$ when $y = ${y}$, to 3 significant figures.`,
          ...createRoundedOptions(c * y + d, {
            otherLineRearranged: (y - b) / a,
            inputsNotSwapped: a * y + b,
            valueGivenToX: (y - d) / c,
          }),
          solution: [
            tex`To estimate $x$, use the line of $x$ on $y$.`,
            math`x = ${formatSum(tex`${c} \times ${y}`, d)} = ${c * y + d}`,
          ],
        };
      },
      verify: ({ formulas }, option) =>
        option.formula.isRoundedFrom(formulas[5].evaluate({ y: formulas.at(-1).value })),
    },
    {
      id: 'intercept-from-means',
      level: 2,
      generate(random) {
        const { c, d, meanX, meanY } = drawLines(random);
        return {
          stem: tex`The regression line of $x$ on $y$ is $$x = ${c}y + d$$ The means are $\bar{x} = ${meanX}$ and $\bar{y} = ${meanY}$. Find $d$.`,
          ...createOptions(d, {
            valueGivenToX: meanY - c * meanX,
            interceptAsMean: meanX,
            termNotSubtracted: meanX + c * meanY,
          }),
          solution: [
            tex`The line passes through $(\bar{x}, \bar{y})$.`,
            tex`$${meanX} = ${c} \times ${meanY} + d$, so $d = ${d}$.`,
          ],
        };
      },
      verify: ({ formula, numbers: [, x, y] }, option) =>
        formula.isSatisfiedBy({ x, y, d: option.formula.value }),
    },
    {
      id: 'fit-line',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const { xs, ys, gradient, intercept, table } = drawPairs(random);
        const line = fitLine(ys, xs);
        if (Math.abs(line.intercept) < 0.1) return null;
        return {
          stem: tex`Find the equation of the regression line of $x$ on $y$.${table}`,
          ...createOptions(
            line,
            {
              otherLineRearranged: { gradient: 1 / gradient, intercept: -intercept / gradient },
              inputsNotSwapped: { gradient, intercept },
              coefficientsSwapped: { gradient: line.intercept, intercept: line.gradient },
            },
            (optionLine) => math`${formatRoundedLine(optionLine, 'x', 'y')}`,
          ),
          solution: [
            tex`Run a linear regression with $y$ as the first list and $x$ as the second.`,
            math`${formatRoundedLine(line, 'x', 'y')}`,
          ],
        };
      },
      verify: (stem, option) => isRoundedRegressionLine(option, ...readTable(stem).toReversed()),
    },
    {
      id: 'predict-from-data',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const { xs, ys, gradient, intercept, table } = drawPairs(random);
        const line = fitLine(ys, xs);
        const y = random.drawInteger(Math.min(...ys) + 1, Math.max(...ys) - 1);
        if (Math.abs(y - jStat.mean(ys)) < 4 || ys.includes(y)) return null;
        const x = line.gradient * y + line.intercept;
        return {
          stem: tex`Use an appropriate regression line to estimate $x$ when $y = ${y}$.${table}`,
          ...createRoundedOptions(x, {
            otherLineRearranged: (y - intercept) / gradient,
            inputsNotSwapped: gradient * y + intercept,
            coefficientsSwapped: line.intercept * y + line.gradient,
          }),
          solution: [
            tex`To estimate $x$, fit the line of $x$ on $y$: $${formatRoundedLine(line, 'x', 'y')}$.`,
            tex`With the unrounded coefficients, $y = ${y}$ gives $x \approx ${formatSignificant(x)}$.`,
          ],
        };
      },
      verify: (stem, option) =>
        isRoundedPrediction(option, ...readTable(stem).toReversed(), stem.numbers[0]),
    },
    {
      id: 'mean-from-both-lines',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const { a, b, c, d, meanX, meanY, yOnX, xOnY } = drawLines(random);
        return {
          stem: tex`The two regression lines for a set of paired data are $$${yOnX}$$ $$${xOnY}$$ Find the mean of the $x$-values, to 3 significant figures.`,
          ...createRoundedOptions(meanX, {
            valueGivenToX: meanY,
            interceptAsMean: d,
            rightSidesEquated: (d - b) / (a - c),
          }),
          solution: [
            tex`Both lines pass through $(\bar{x}, \bar{y})$.`,
            math`x = ${formatSum(tex`${c}(${formatPolynomial([a, b])})`, d)}`,
            tex`$${1 - a * c}x = ${c * b + d}$, so $\bar{x} = ${meanX}$.`,
          ],
        };
      },
      verify: ({ formulas: [yOnX, xOnY] }, { formula: { value: x } }) =>
        xOnY.isSatisfiedBy({ x, y: yOnX.evaluate({ x }) }),
    },
    {
      id: 'predict-with-unknown-intercept',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const { a, b, c, d, meanX, meanY, yOnX } = drawLines(random);
        const y = meanY + random.drawSigned(4, 12);
        return {
          stem: tex`The two regression lines for a set of paired data are $$${yOnX}$$ $$x = ${c}y + d$$ Given that $\bar{x} = ${meanX}$, estimate $x$ when $y = ${y}$, to 3 significant figures.`,
          ...createRoundedOptions(c * y + d, {
            otherLineRearranged: (y - b) / a,
            inputsNotSwapped: a * y + b,
            interceptAsMean: c * y + meanX,
            termNotSubtracted: c * y + meanX + c * meanY,
          }),
          solution: [
            tex`Both lines pass through the mean point, and the first gives $\bar{y} = ${meanY}$.`,
            tex`$${meanX} = ${c} \times ${meanY} + d$, so $d = ${d}$.`,
            math`x = ${formatSum(tex`${c} \times ${y}`, d)} = ${c * y + d}`,
          ],
        };
      },
      verify({ formulas: [yOnX, xOnY, meanX, , y] }, option) {
        const meanPoint = { x: meanX.value, y: yOnX.evaluate({ x: meanX.value }) };
        const [d] = findRoots(xOnY.toResidual('d', meanPoint), -100, 100, 7);
        return isClose(option.formula.value, xOnY.evaluate({ d, y: y.value }));
      },
    },
  ],
};
