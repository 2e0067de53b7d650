import { readCurve } from '#authoring/drawnCurves.js';
import { plotFunction } from '#authoring/figures.js';
import { formatPolynomial, formatSignificant, math, tex } from '#authoring/format.js';
import { findRoots, sortAscending } from '#authoring/numerics.js';
import { createOptions, formatRoundedOption } from '#authoring/options.js';

import {
  expandRoots,
  formatExterior,
  formatFactor,
  formatFactored,
  formatInterval,
  formatLinear,
  formatQuotient,
} from '../formatting.js';
import { createFunctionGraph, describePoints, markPoints } from '../functionGraphs.js';
import { describesSet, findZeros, solvesStemInequality } from '../verifiers.js';

const drawThreeRoots = (random) =>
  sortAscending(random.drawSample([-4, -3, -2, -1, 1, 2, 3, 4], 3));

/** Formats where a cubic with three ascending roots and a positive leading term is positive. */
const formatPositiveSet = ([p, q, r]) => tex`${formatInterval([p, q])} or $x > ${r}$`;

const formatNegativeSet = ([p, q, r]) => tex`$x < ${p}$ or ${formatInterval([q, r])}`;

export default {
  id: 'inequalities-between-functions',
  title: 'Inequalities between functions',
  syllabusCodes: ['AHL 2.15'],
  misconceptions: {
    wrongRegions: {
      label: 'Opposite regions chosen',
      explanation: tex`You found the critical values but chose the regions where the inequality fails. Test one value in each region, or check which graph is on top.`,
    },
    comparedWithAxis: {
      label: 'Compared with the x-axis',
      explanation: tex`You compared one function with zero. The inequality compares two sides, so the critical values are where their graphs meet.`,
    },
    heightsUsed: {
      label: 'y-coordinates used as bounds',
      explanation: tex`You used the heights of the intersections. The solution is a set of inputs, so use their $x$-coordinates.`,
    },
    treatedAsQuadratic: {
      label: 'Middle critical value ignored',
      explanation: tex`You used only the outer critical values, as for a quadratic. The sign changes at the middle one too, so there are four regions to test.`,
    },
    eachFactorPositive: {
      label: 'Every factor required to be positive',
      explanation: tex`You made all the factors positive. A product is also positive when exactly two of its factors are negative.`,
    },
    dividedByVariable: {
      label: 'Divided by an expression in x',
      explanation: tex`You divided both sides by an expression that can be negative or zero, and lost a critical value. Collect the terms on one side and factorise.`,
    },
    signChangesAtDoubleRoot: {
      label: 'Sign changed at a repeated root',
      explanation: tex`You changed sign at every root. A squared factor is positive on both sides of its zero, so the sign stays the same there.`,
    },
    doubleRootIncluded: {
      label: 'Repeated root not excluded',
      explanation: tex`You ignored the squared factor because it is never negative. It is zero at its root, where a strict inequality fails.`,
    },
    multipliedByDenominator: {
      label: 'Multiplied by the denominator',
      explanation: tex`You multiplied by a denominator that can be negative, which would reverse the inequality. Collect everything into one fraction and use a sign diagram.`,
    },
    poleIgnored: {
      label: 'Asymptote treated as part of the solution',
      explanation: tex`You included the value that makes the denominator zero. It is a critical value, but the function is not defined there.`,
    },
    negativeIntersectionMissed: {
      label: 'Negative values of x missed',
      explanation: tex`You started the interval at $x = 0$. The graphs also cross to the left of the $y$-axis, so widen the window and find both intersections.`,
    },
    criticalSignsCopied: {
      label: 'Critical values with the wrong signs',
      explanation: tex`You copied the numbers from the brackets with their signs. The factor $(x + 3)$ changes sign at $x = -3$.`,
    },
  },
  templates: [
    {
      id: 'inequality-from-graph',
      level: 1,
      generate(random) {
        const zeros = [random.drawInteger(-3, -1), random.drawInteger(0, 3)];
        const inputs = [random.drawInteger(-3, 0), random.drawInteger(1, 3)];
        const f = (x) => (x - zeros[0]) * (x - zeros[1]);
        const points = inputs.map((x) => [x, f(x)]);
        const heights = inputs.map(f);
        const gradient = (heights[1] - heights[0]) / (inputs[1] - inputs[0]);
        if (
          gradient === 0 ||
          inputs[1] - inputs[0] < 3 ||
          zeros[1] - zeros[0] > 5 ||
          heights.some((y) => Math.abs(y) > 6)
        )
          return null;
        const g = (x) => heights[0] + gradient * (x - inputs[0]);
        return {
          stem: tex`The parabola $y = f(x)$ and the line $y = g(x)$ are shown. Solve $f(x) < g(x)$.`,
          figure: createFunctionGraph(f, {
            description: `A parabola that opens upwards, with zeros ${zeros.join(' and ')}, meets a line at ${describePoints(points)}.`,
            xRange: [-4, 4],
            yRange: [-7, 7],
            elements: [plotFunction(g, [-4, 4], [-7, 7], { tone: 'info' }), markPoints(points)],
          }),
          answer: formatInterval(inputs),
          distractors: {
            wrongRegions: formatExterior(inputs),
            comparedWithAxis: formatInterval(zeros),
            heightsUsed: formatInterval(heights),
          },
          solution: [
            tex`The graphs meet at $x = ${inputs[0]}$ and $x = ${inputs[1]}$.`,
            tex`The parabola is below the line between them: ${formatInterval(inputs)}.`,
          ],
        };
      },
      verify({ figure }, option) {
        const [f, g] = [readCurve(figure, 0), readCurve(figure, 1)];
        return describesSet(option, (x) => g(x) - f(x) > 0.05);
      },
    },
    {
      id: 'factored-cubic',
      level: 2,
      generate(random) {
        const roots = drawThreeRoots(random);
        return {
          stem: tex`Solve $$${formatFactored(1, roots)} > 0$$`,
          answer: formatPositiveSet(roots),
          distractors: {
            wrongRegions: formatNegativeSet(roots),
            treatedAsQuadratic: formatExterior([roots[0], roots[2]]),
            criticalSignsCopied: formatPositiveSet(sortAscending(roots.map((root) => -root))),
            eachFactorPositive: math`x > ${roots[2]}`,
          },
          solution: [
            tex`The critical values are $${roots.join(', ')}$.`,
            tex`The product is positive on the far right, and it changes sign at each one.`,
            formatPositiveSet(roots),
          ],
        };
      },
      verify: solvesStemInequality,
    },
    {
      id: 'inequality-by-calculator',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [base, c] = [random.drawInteger(2, 4), random.drawInteger(5, 12)];
        const inputs = findRoots((x) => base ** x + x ** 2 - c, -5, 5);
        const [lower, upper] = inputs;
        const bounds = inputs.map((x) => formatSignificant(x));
        return {
          stem: tex`Find the length of the interval on which $$${base}^{x} < ${c} - x^{2}$$`,

          ...createOptions(
            upper - lower,
            {
              comparedWithAxis: 2 * Math.sqrt(c),
              heightsUsed: base ** upper - base ** lower,
              negativeIntersectionMissed: upper,
            },
            formatRoundedOption,
          ),
          solution: [
            tex`Graph both sides. They cross at $x = ${bounds[0]}$ and $x = ${bounds[1]}$.`,
            tex`The exponential is below the parabola between them: ${formatInterval(bounds)}.`,
            tex`Subtracting the unrounded bounds gives ${formatRoundedOption(upper - lower)}.`,
          ],
        };
      },
      verify(stem, { formula }) {
        const [lower, upper] = findZeros(stem.formula.toResidual());

        return formula.isRoundedFrom(upper - lower);
      },
    },
    {
      id: 'cubic-against-line',
      level: 4,
      generate(random) {
        const [p, r] = [-random.drawInteger(1, 6), random.drawInteger(1, 6)];
        const roots = [p, 0, r];
        if (p === -r) return null;
        return {
          stem: tex`Solve $$${formatPolynomial([1, -p - r, 0, 0])} < ${-p * r}x$$`,
          answer: formatNegativeSet(roots),
          distractors: {
            wrongRegions: formatPositiveSet(roots),
            dividedByVariable: formatInterval([p, r]),
            comparedWithAxis:
              p + r > 0 ? tex`$x < 0$ or ${formatInterval([0, p + r])}` : math`x < ${p + r}`,
          },
          solution: [
            math`${formatPolynomial(expandRoots(roots))} < 0`,
            math`${formatFactored(1, [0, p, r])} < 0`,
            tex`From the left, the signs are negative, positive, negative, positive, so ${formatNegativeSet(roots)}.`,
          ],
        };
      },
      verify: solvesStemInequality,
    },
    {
      id: 'cubic-with-repeated-root',
      level: 5,
      generate(random) {
        const [single, double] = [-random.drawInteger(1, 5), random.drawInteger(1, 3)];
        const [, b, c, d] = expandRoots([single, double, double]);
        if (c === 0) return null;
        return {
          stem: tex`The two sides of this inequality are equal at $x = ${single}$. Solve it. $$${formatPolynomial([1, b, 0, 0])} > ${formatLinear(-c, -d)}$$`,
          answer: formatPositiveSet([single, double, double]),
          distractors: {
            signChangesAtDoubleRoot: formatExterior([single, double]),
            doubleRootIncluded: math`x > ${single}`,
            wrongRegions: math`x < ${single}`,
          },
          solution: [
            math`${formatPolynomial([1, b, c, d])} > 0`,
            tex`Take out the factor $${formatFactor(single)}$ to get $${formatFactor(single)}${formatFactor(double)}^{2} > 0$.`,
            tex`The square is positive except at $x = ${double}$, so ${formatPositiveSet([single, double, double])}.`,
          ],
        };
      },
      verify: solvesStemInequality,
    },
    {
      id: 'rational-inequality',
      level: 5,
      generate(random) {
        const [pole, gap, level] = [
          random.drawSigned(1, 4),
          random.drawInteger(1, 5),
          random.drawInteger(2, 4),
        ];
        const bound = pole + gap;
        const b = (level - 1) * bound - level * pole;
        return {
          stem: tex`Solve $$${formatQuotient([1, b], [1, -pole])} \ge ${level}$$`,
          answer: math`${pole} < x \le ${bound}`,
          distractors: {
            comparedWithAxis: tex`$x \le ${-b}$ or $x > ${pole}$`,
            multipliedByDenominator: math`x \le ${bound}`,
            poleIgnored: formatInterval([pole, bound], { isClosed: true }),
            wrongRegions: tex`$x < ${pole}$ or $x \ge ${bound}$`,
          },
          solution: [
            tex`Subtract $${level}$: $${formatQuotient([1 - level, (level - 1) * bound], [1, -pole])} \ge 0$.`,
            tex`The critical values are $${pole}$ and $${bound}$, and the fraction is positive between them.`,
            tex`It is zero at $${bound}$ and not defined at $${pole}$, so $${pole} < x \le ${bound}$.`,
          ],
        };
      },
      verify: solvesStemInequality,
    },
  ],
};
