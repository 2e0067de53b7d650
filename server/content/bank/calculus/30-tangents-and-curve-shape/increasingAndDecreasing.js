import { readCurve } from '#authoring/drawnCurves.js';
import { createFraction, formatMonomial, formatSurd, math, tex } from '#authoring/format.js';
import { differentiate } from '#authoring/numerics.js';

import {
  createCurveGraph,
  differentiateTwice,
  drawCubic,
  formatInside,
  formatOutside,
  formatRay,
  formatRootFactor,
  isPositiveSet,
} from './curveShapes.js';

function drawParabola(random) {
  const [middle, halfWidth, sign] = [
    random.drawInteger(-3, 3),
    random.drawInteger(1, 2),
    random.drawItem([-1, 1]),
  ];
  const [p, q] = [middle - halfWidth, middle + halfWidth];
  const f = (x) => sign * (x - p) * (x - q);
  const description = `A parabola with its ${sign > 0 ? 'lowest' : 'highest'} point at (${middle}, ${f(middle)}), crossing the x-axis at ${p} and ${q}.`;
  return {
    p,
    q,
    middle,
    opensUpwards: sign > 0,
    f,
    figure: createCurveGraph(f, description, [p, middle, q]),
  };
}

export default {
  id: 'increasing-and-decreasing',
  title: 'Increasing and decreasing functions',
  syllabusCodes: ['SL 5.2'],
  misconceptions: {
    signMeaningReversed: {
      label: 'Sign of the derivative read backwards',
      explanation: tex`You chose where the derivative has the opposite sign. A function increases where $f'(x) > 0$ and decreases where $f'(x) < 0$; test one value to be sure.`,
    },
    functionSignUsed: {
      label: 'Sign of the function used',
      explanation: tex`You looked at whether $f$ is above or below the axis. The sign of $f'$ is about whether the graph rises or falls, wherever it lies.`,
    },
    positivePartOnly: {
      label: 'Rising part below the axis left out',
      explanation: tex`You counted only the part that rises and is above the $x$-axis. A graph that rises below the axis has a positive gradient too.`,
    },
    heightAsBoundary: {
      label: 'Interval given with a y-value',
      explanation: tex`You used the $y$-coordinate of the turning point as the boundary. These intervals are sets of $x$-values.`,
    },
    derivativeTrendUsed: {
      label: 'Trend of the derivative used',
      explanation: tex`You found where $f'$ itself rises or falls, which is the sign of $f''$. Whether $f$ rises or falls depends on whether $f'$ is positive or negative.`,
    },
    oneIntervalOnly: {
      label: 'Only one interval given',
      explanation: tex`You gave the right-hand interval only. The derivative has the same sign on the far left, so that interval belongs in the answer too.`,
    },
    rootSignsFlipped: {
      label: 'Roots read with the wrong sign',
      explanation: tex`You read a factor $(x - a)$ as giving $x = -a$. It is zero at $x = a$.`,
    },
    signAssumedToAlternate: {
      label: 'Sign assumed to change at every root',
      explanation: tex`You switched the sign of $f'$ at each of its zeros. A squared factor is never negative, so the sign does not change there.`,
    },
    discriminantSignReversed: {
      label: 'Discriminant made positive',
      explanation: tex`You made the discriminant positive because $f'$ must be positive. A quadratic that is always positive has no real roots, so its discriminant is negative.`,
    },
    functionDiscriminantUsed: {
      label: 'Discriminant taken before differentiating',
      explanation: tex`You used the coefficients of the curve itself in the discriminant. The condition is about the gradient, so differentiate first.`,
    },
    negativeBoundOmitted: {
      label: 'Negative square root missed',
      explanation: tex`You went from $k^{2} < a^{2}$ to $k < a$. Large negative values also have large squares, so $-a < k < a$.`,
    },
  },
  templates: [
    {
      id: 'sign-from-graph',
      level: 1,
      generate(random) {
        const { p, q, middle, opensUpwards, f, figure } = drawParabola(random);
        return {
          stem: tex`The graph of $y = f(x)$ is shown. For which values of $x$ is $f'(x) > 0$?`,
          figure,
          answer: formatRay(opensUpwards, middle),
          distractors: {
            positivePartOnly: opensUpwards ? formatRay(true, q) : formatInside(p, middle),
            functionSignUsed: opensUpwards ? formatOutside(p, q) : formatInside(p, q),
            heightAsBoundary: formatRay(opensUpwards, f(middle)),
          },
          solution: [
            tex`$f'(x) > 0$ where the graph rises from left to right.`,
            tex`It turns at $x = ${middle}$ and rises for ${formatRay(opensUpwards, middle)}.`,
          ],
        };
      },
      verify: ({ figure }, option) => isPositiveSet(option, differentiate(readCurve(figure))),
    },
    {
      id: 'intervals-from-derivative-graph',
      level: 2,
      generate(random) {
        const { p, q, middle, opensUpwards, figure } = drawParabola(random);
        const trend = opensUpwards ? 'increasing' : 'decreasing';
        return {
          stem: tex`The graph of the derivative $y = f'(x)$ is shown. Find all the values of $x$ for which $f$ is ${trend}.`,
          figure,
          answer: formatOutside(p, q),
          distractors: {
            signMeaningReversed: formatInside(p, q),
            derivativeTrendUsed: formatRay(true, middle),
            oneIntervalOnly: formatRay(true, q),
          },
          solution: [
            tex`$f$ is ${trend} where the graph of $f'$ is ${opensUpwards ? 'above' : 'below'} the $x$-axis.`,
            tex`That is for ${formatOutside(p, q)}.`,
          ],
        };
      },
      verify({ figure, text }, option) {
        const sign = text.includes('increasing') ? 1 : -1;
        return isPositiveSet(option, (x) => sign * readCurve(figure)(x));
      },
    },
    {
      id: 'decreasing-cubic',
      level: 3,
      generate(random) {
        const { p, q, middle, latex, derivativeLatex } = drawCubic(random);
        return {
          stem: tex`Find all the values of $x$ for which $f$ is decreasing. $$f(x) = ${latex}$$`,
          answer: formatInside(p, q),
          distractors: {
            signMeaningReversed: formatOutside(p, q),
            derivativeTrendUsed: formatRay(false, middle),
            rootSignsFlipped: formatInside(-q, -p),
          },
          solution: [
            tex`$f'(x) = ${derivativeLatex}$, which is zero at $x = ${p}$ and $x = ${q}$.`,
            tex`This parabola opens upwards, so $f'(x) < 0$ for ${formatInside(p, q)}.`,
          ],
        };
      },
      verify: ({ formula }, option) =>
        isPositiveSet(
          option,
          differentiate((x) => -formula.evaluate({ x })),
        ),
    },
    {
      id: 'repeated-root',
      level: 4,
      generate(random) {
        const [simpleRoot, doubleRoot] = [random.drawSigned(1, 5), random.drawSigned(1, 6)];
        if (doubleRoot <= simpleRoot) return null;
        return {
          stem: tex`Find all the values of $x$ for which $f$ is decreasing, given $$f'(x) = ${formatRootFactor(simpleRoot)}${formatRootFactor(doubleRoot)}^{2}$$`,
          answer: formatRay(false, simpleRoot),
          distractors: {
            signAssumedToAlternate: formatInside(simpleRoot, doubleRoot),
            signMeaningReversed: formatRay(true, simpleRoot),
            derivativeTrendUsed: formatInside(
              createFraction(2 * simpleRoot + doubleRoot, 3),
              doubleRoot,
            ),
          },
          solution: [
            tex`The squared factor is never negative, so the sign of $f'$ comes from $${formatRootFactor(simpleRoot)}$.`,
            tex`$f'(x) < 0$ for ${formatRay(false, simpleRoot)}.`,
          ],
        };
      },
      verify: ({ formula }, option) => isPositiveSet(option, (x) => -formula.evaluate({ x })),
    },
    {
      id: 'always-increasing',
      level: 5,
      generate(random) {
        const [a, c] = [random.drawInteger(1, 4), 3 * random.drawInteger(1, 4)];
        const [lower, upper] = [formatSurd(3 * a * c, -1), formatSurd(3 * a * c)];
        return {
          stem: tex`Find all the values of $k$ for which the curve $$y = ${formatMonomial(a, 3)} + kx^{2} + ${c}x$$ has a positive gradient at every point.`,
          answer: formatInside(lower, upper, 'k'),
          distractors: {
            discriminantSignReversed: formatOutside(lower, upper, 'k'),
            negativeBoundOmitted: math`k < ${upper}`,
            functionDiscriminantUsed: formatInside(
              formatSurd(4 * a * c, -1),
              formatSurd(4 * a * c),
              'k',
            ),
          },
          solution: [
            tex`The gradient is $${3 * a}x^{2} + 2kx + ${c}$, which must have no real roots.`,
            tex`$4k^{2} - ${12 * a * c} < 0$, so $k^{2} < ${3 * a * c}$.`,
            formatInside(lower, upper, 'k'),
          ],
        };
      },
      // The least gradient is where the second derivative, a linear function, is zero.
      verify({ formula }, option) {
        const getLeastGradient = (k) => {
          const f = formula.toFunction('x', { k });
          const [atZero, atOne] = [0, 1].map(differentiateTwice(f));
          return differentiate(f)(atZero / (atZero - atOne));
        };
        return isPositiveSet(option, getLeastGradient, 'k');
      },
    },
  ],
};
