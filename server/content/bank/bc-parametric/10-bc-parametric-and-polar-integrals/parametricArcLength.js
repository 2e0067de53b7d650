import { formatDecimal, formatIntegral } from '#authoring/apNotation.js';
import { createFaultyStepVariant, isFirstErrorCorrected } from '#authoring/faultySteps.js';
import { plotParametric } from '#authoring/figures.js';
import {
  createFraction,
  formatFixed,
  formatMonomial,
  formatPolynomial,
  formatSum,
  formatSurd,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { findRoots, integrate } from '#authoring/numerics.js';
import { isDecimalOf } from '#authoring/verifiers.js';

import { createCurveGraph, measureLength, toVectorFunction } from './planeCurves.js';

/** Reads x(t), y(t) and the interval of t from the first three formulas of the stem. */
function measureStemCurve({ formulas: [x, y, interval] }) {
  const [from, , to] = interval.sides;
  return measureLength(toVectorFunction([x, y]), [from.value, to.value]);
}

const isLengthOfStemCurve = (stem, option) => option.formula.isEqualTo(measureStemCurve(stem));
const describeCurve = (x, y, from, to) =>
  tex`the curve $x = ${x}$, $y = ${y}$ for $${from} \le t \le ${to}$`;

export default {
  id: 'bc-parametric-arc-length',
  title: 'Length of a parametric curve',
  syllabusCodes: ['BC 9.3'],
  misconceptions: {
    notDifferentiated: {
      label: 'Coordinates used instead of derivatives',
      explanation: tex`You put $x$ and $y$ under the square root, which gives the distance from the origin. Length adds up small changes in position, so use $x'(t)$ and $y'(t)$.`,
    },
    squareRootOmitted: {
      label: 'Square root left out',
      explanation: tex`You integrated $(x')^{2} + (y')^{2}$. That is the square of the speed, so take the square root before integrating.`,
    },
    functionFormulaUsed: {
      label: 'Formula for y = f(x) used',
      explanation: tex`You integrated $\sqrt{1 + (y'(t))^{2}}$. The $1$ is right only when $x = t$. For a parametric curve it is replaced by $(x'(t))^{2}$.`,
    },
    rootTakenTermByTerm: {
      label: 'Root of a sum split up',
      explanation: tex`You simplified $\sqrt{(x')^{2} + (y')^{2}}$ to $|x'| + |y'|$. That adds the horizontal and vertical distances, but a square root does not split over a sum.`,
    },
    chordMeasured: {
      label: 'Straight line between the ends',
      explanation: tex`You found the straight-line distance from start to finish. The path bends, so it is longer: integrate $\sqrt{(x')^{2} + (y')^{2}}$.`,
    },
    lowerLimitIgnored: {
      label: 'Lower limit ignored',
      explanation: tex`You evaluated the antiderivative only at the upper limit. It is not zero at the lower limit, so subtract its value there.`,
    },
    halfLoopMeasured: {
      label: 'Only half the loop measured',
      explanation: tex`You started at $t = 0$, which is halfway round the loop. The loop runs between the two values of $t$ that give the crossing point.`,
    },
    coordinatesAsLimits: {
      label: 'x-values used as limits',
      explanation: tex`You used the $x$-coordinates of the loop as the limits. The integral is with respect to $t$, so the limits are values of $t$.`,
    },
  },
  templates: [
    {
      id: 'choose-integral',
      level: 1,
      generate(random) {
        const [a, b, end] = [
          random.drawInteger(2, 5),
          random.drawInteger(2, 4),
          random.drawInteger(2, 4),
        ];
        const formatOption = (integrand) => math`${formatIntegral(integrand, [0, end], 't')}`;
        const squares = tex`${4 * a * a}t^{2} + ${9 * b * b}t^{4}`;
        return {
          stem: tex`Which integral gives the length of ${describeCurve(`${a}t^{2}`, `${b}t^{3}`, 0, end)}?`,
          answer: formatOption(tex`\sqrt{${squares}}`),
          distractors: {
            notDifferentiated: formatOption(tex`\sqrt{${a * a}t^{4} + ${b * b}t^{6}}`),
            squareRootOmitted: formatOption(`(${squares})`),
            rootTakenTermByTerm: formatOption(tex`(${2 * a}t + ${3 * b}t^{2})`),
          },
          solution: [
            tex`$x'(t) = ${2 * a}t$ and $y'(t) = ${3 * b}t^{2}$.`,
            tex`Square, add and take the square root: ${formatOption(tex`\sqrt{${squares}}`)}.`,
          ],
        };
      },
      verify: isLengthOfStemCurve,
    },
    {
      id: 'constant-speed',
      level: 2,
      generate(random) {
        const [a, b, duration] = [
          random.drawInteger(2, 6),
          random.drawSigned(2, 6),
          random.drawInteger(2, 5),
        ];
        const [x, y] = [a, b].map((rate) => formatPolynomial([rate, random.drawSigned(1, 5)], 't'));
        const square = a * a + b * b;
        return {
          stem: tex`Find the length of ${describeCurve(x, y, 0, duration)}.`,
          answer: math`${formatSurd(square, duration)}`,
          distractors: {
            squareRootOmitted: math`${square * duration}`,
            rootTakenTermByTerm: math`${(a + Math.abs(b)) * duration}`,
            functionFormulaUsed: math`${formatSurd(1 + b * b, duration)}`,
          },
          solution: [
            tex`$x'(t) = ${a}$ and $y'(t) = ${b}$.`,
            math`${formatIntegral(tex`\sqrt{${a * a} + ${b * b}}`, [0, duration], 't')} = ${formatSurd(square, duration)}`,
          ],
        };
      },
      verify: isLengthOfStemCurve,
    },
    {
      id: 'length-by-calculator',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [a, b, end] = [
          random.drawInteger(1, 3),
          random.drawInteger(2, 5),
          random.drawInteger(2, 4),
        ];
        const getYRate = (t) => b * Math.cos(t);
        const length = integrate((t) => Math.hypot(2 * a * t, getYRate(t)), 0, end, 8);
        return {
          stem: tex`Find the length of ${describeCurve(formatMonomial(a, 2, 't'), tex`${b}\sin(t)`, 0, end)}.`,
          answer: formatDecimal(length),
          distractors: {
            notDifferentiated: formatDecimal(
              integrate((t) => Math.hypot(a * t * t, b * Math.sin(t)), 0, end),
            ),
            functionFormulaUsed: formatDecimal(
              integrate((t) => Math.hypot(1, getYRate(t)), 0, end, 8),
            ),
            chordMeasured: formatDecimal(Math.hypot(a * end * end, b * Math.sin(end))),
          },
          solution: [
            tex`$x'(t) = ${2 * a}t$ and $y'(t) = ${b}\cos(t)$.`,
            math`${formatIntegral(tex`\sqrt{${4 * a * a}t^{2} + ${b * b}\cos^{2}(t)}`, [0, end], 't')} \approx ${formatFixed(length, 3)}`,
          ],
        };
      },
      verify: (stem, option) => isDecimalOf(option, measureStemCurve(stem)),
    },
    {
      id: 'find-faulty-step',
      level: 3,
      generate(random) {
        const [a, b, hypotenuse] = random.drawItem([
          [3, 4, 5],
          [4, 3, 5],
          [5, 12, 13],
          [12, 5, 13],
        ]);
        const [n, end] = [random.drawInteger(2, 3), random.drawInteger(2, 3)];
        const formatPowerOfT = (coefficient, exponent) =>
          formatMonomial(coefficient, exponent, 't');
        return createFaultyStepVariant(random, {
          task: tex`A student finds the length of ${describeCurve(formatPowerOfT(a, n), formatPowerOfT(b, n), 1, end)}.`,
          misconceptions: ['notDifferentiated', 'rootTakenTermByTerm', 'lowerLimitIgnored'],
          listLines([areCoordinatesUsed, isRootSplit, isLowerLimitIgnored]) {
            const [factor, exponent] = areCoordinatesUsed ? [1, n] : [n, n - 1];
            const [x, y] = [a, b].map((value) => formatPowerOfT(factor * value, exponent));
            const coefficient = factor * (isRootSplit ? a + b : hypotenuse);
            const change = end ** (exponent + 1) - (isLowerLimitIgnored ? 0 : 1);
            return [
              formatIntegral(tex`\sqrt{(${x})^{2} + (${y})^{2}}`, [1, end], 't'),
              formatIntegral(formatPowerOfT(coefficient, exponent), [1, end], 't'),
              tex`${createFraction(coefficient * change, exponent + 1)}`,
            ];
          },
          reasons: [
            tex`Put $x'(t)$ and $y'(t)$ in the length formula`,
            'Add the squares before taking the root',
            tex`Subtract the values of $${formatPowerOfT(hypotenuse, n)}$ at the two limits`,
          ],
        });
      },
      verify: (stem, option) =>
        isFirstErrorCorrected(stem, option, (line) => isLengthOfStemCurve(stem, { formula: line })),
    },
    {
      id: 'exact-length',
      level: 4,
      generate(random) {
        const [a, root] = [random.drawInteger(1, 5), random.drawInteger(2, 4)];
        const square = root * root - 1;
        const length = 2 * a * (root ** 3 - 1);
        return {
          stem: tex`Find the length of ${describeCurve(`${3 * a}t^{2}`, `${2 * a}t^{3}`, 0, formatSurd(square))}.`,
          answer: math`${length}`,
          distractors: {
            lowerLimitIgnored: math`${2 * a * root ** 3}`,
            rootTakenTermByTerm: math`${3 * a * square} + ${formatSurd(square, 2 * a * square)}`,
            squareRootOmitted: math`${formatSurd(square, createFraction(12 * a * a * square * (5 + 3 * square), 5))}`,
            chordMeasured: math`${formatSurd(9 + 4 * square, a * square)}`,
          },
          solution: [
            math`\sqrt{(${6 * a}t)^{2} + (${6 * a}t^{2})^{2}} = ${6 * a}t\sqrt{1 + t^{2}}`,
            tex`With $u = 1 + t^{2}$, an antiderivative is $${2 * a}(1 + t^{2})^{3/2}$.`,
            tex`The length is $${2 * a}(${root ** 3} - 1) = ${length}$.`,
          ],
        };
      },
      verify: isLengthOfStemCurve,
    },
    {
      id: 'length-of-loop',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [a, c] = [random.drawInteger(1, 3), random.drawInteger(2, 6)];
        const end = Math.sqrt(c);
        const getSpeed = (t) => Math.hypot(2 * a * t, 3 * t * t - c);
        const length = integrate(getSpeed, -end, end, 8);
        const curve = plotParametric((t) => [a * t * t, t ** 3 - c * t], [-1.15 * end, 1.15 * end]);
        return {
          stem: tex`The curve $x = ${formatMonomial(a, 2, 't')}$, $y = t^{3} - ${c}t$ crosses itself on the $x$-axis, forming a loop. Find the length of the loop.`,
          figure: createCurveGraph(
            'A curve with a loop that passes through the origin and closes on the positive x-axis.',
            [curve],
          ),
          answer: formatDecimal(length),
          distractors: {
            halfLoopMeasured: formatDecimal(length / 2),
            coordinatesAsLimits: formatDecimal(integrate(getSpeed, 0, a * c, 8)),
            functionFormulaUsed: formatDecimal(
              integrate((t) => Math.hypot(1, 3 * t * t - c), -end, end, 10),
            ),
            squareRootOmitted: formatDecimal(integrate((t) => getSpeed(t) ** 2, -end, end)),
          },
          solution: [
            tex`$y = 0$ at $t = 0$ and $t = \pm ${formatSurd(c)}$. The last two give the same point, $(${a * c}, 0)$.`,
            math`${formatIntegral(tex`\sqrt{(${formatTerm(2 * a, 't')})^{2} + (${formatSum('3t^{2}', -c)})^{2}}`, [formatSurd(c, -1), formatSurd(c)], 't')}`,
            tex`The length is ${formatDecimal(length)}.`,
          ],
        };
      },
      verify({ formulas: [x, y] }, option) {
        const roots = findRoots(y.toFunction('t'), -5, 5, 41);
        return isDecimalOf(
          option,
          measureLength(toVectorFunction([x, y]), [roots[0], roots.at(-1)]),
        );
      },
    },
  ],
};
