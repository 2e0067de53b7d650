import { formatPoints, readCurve } from '#authoring/drawnCurves.js';
import { createGraph } from '#authoring/figures.js';
import { createFraction, formatPolynomial, formatSum, math, tex } from '#authoring/format.js';
import { differentiate, isClose, listIntegers } from '#authoring/numerics.js';

import { differentiateTwice, drawCubic, formatPoint } from './curveShapes.js';

const getExtremumName = (bendSign) => (bendSign > 0 ? 'minimum' : 'maximum');
const readBendSign = (text) => (text.includes('minimum') ? 1 : -1);

/** Whether (x, y) is on `f` and below (`bendSign` 1) or above (-1) both of its neighbours. */
function isLocalExtremum(f, [x, y], bendSign) {
  return isClose(f(x), y) && [x - 0.01, x + 0.01].every((input) => bendSign * (f(input) - y) > 0);
}

export default {
  id: 'stationary-points',
  title: 'Stationary points',
  syllabusCodes: ['SL 5.8'],
  misconceptions: {
    testReversed: {
      label: 'Maximum and minimum swapped',
      explanation: tex`You read the test backwards. At a maximum $f'$ goes from positive to negative, so $f'' \le 0$; at a minimum it goes from negative to positive, so $f'' \ge 0$.`,
    },
    heightFromGradient: {
      label: 'Height confused with gradient',
      explanation: tex`You treated the point's $y$-coordinate as the value of $f'$. At a stationary point $f'(x) = 0$, and the $y$-coordinate is $f(x)$.`,
    },
    heightFromSecondDerivative: {
      label: 'Height taken from the second derivative',
      explanation: tex`You used $f''(x)$ as the $y$-coordinate. Its sign only tells you the type of point; the $y$-coordinate is $f(x)$.`,
    },
    zeroGradientAsInflexion: {
      label: 'Zero gradient taken as an inflexion',
      explanation: tex`You read $f'(x) = 0$ as the sign of an inflexion. An inflexion needs $f''$ to change sign; a stationary point with $f'' \ne 0$ is a maximum or a minimum.`,
    },
    functionSetToZero: {
      label: 'Function set to zero',
      explanation: tex`You used $f(x) = 0$, which holds only on the $x$-axis. At a stationary point it is the gradient that is zero, and the height can be anything.`,
    },
    secondDerivativeSetToZero: {
      label: 'Second derivative set to zero',
      explanation: tex`You used $f''(x) = 0$, which looks for a point of inflexion. A stationary point has $f'(x) = 0$.`,
    },
    derivativeGraphReadAsFunction: {
      label: 'Turning point of the derivative used',
      explanation: tex`You picked a turning point of the graph shown, but that is the graph of $f'$. The function $f$ turns where $f'$ crosses the $x$-axis.`,
    },
    signChangeNotChecked: {
      label: 'Sign change not checked',
      explanation: tex`You picked a zero of $f'$ where the sign stays the same. There $f$ only pauses; it turns where $f'$ changes sign.`,
    },
  },
  templates: [
    {
      id: 'second-derivative-test',
      level: 1,
      generate(random) {
        const [x, y, bend] = [
          random.drawInteger(1, 6),
          random.drawSigned(1, 9),
          random.drawSigned(2, 8),
        ];
        return {
          stem: tex`Given $f(${x}) = ${y}$, $f'(${x}) = 0$ and $f''(${x}) = ${bend}$, what does the graph of $f$ have at $x = ${x}$?`,
          answer: `A local ${getExtremumName(bend)}`,
          distractors: {
            testReversed: `A local ${getExtremumName(-bend)}`,
            heightFromGradient: 'An $x$-intercept',
            zeroGradientAsInflexion: 'A point of inflexion',
          },
          solution: [
            tex`$f'(${x}) = 0$, so ${formatPoint(x, y)} is a stationary point.`,
            tex`$f''(${x})$ is ${bend > 0 ? 'positive' : 'negative'}, so it is a local ${getExtremumName(bend)}.`,
          ],
        };
      },
      verify({ numbers: [x, y, , slope, , bend] }, option) {
        const f = (input) => y + slope * (input - x) + (bend * (input - x) ** 2) / 2;
        if (option.text.includes('intercept')) return f(x) === 0;
        if (option.text.includes('inflexion')) return isClose(differentiateTwice(f)(x), 0);
        return isLocalExtremum(f, [x, y], readBendSign(option.text));
      },
    },
    {
      id: 'stationary-point-of-quadratic',
      level: 2,
      generate(random) {
        const [a, x] = [random.drawSigned(1, 4), random.drawSigned(2, 5)];
        const b = -2 * a * x;
        return {
          stem: tex`Find the stationary point of $$f(x) = ${formatPolynomial([a, b, 0])}$$`,
          answer: formatPoint(x, -a * x ** 2),
          distractors: {
            heightFromGradient: formatPoint(x, 0),
            heightFromSecondDerivative: formatPoint(x, 2 * a),
            functionSetToZero: formatPoint(2 * x, 0),
          },
          solution: [
            tex`$f'(x) = ${formatPolynomial([2 * a, b])}$, which is zero at $x = ${x}$.`,
            tex`$f(${x}) = ${-a * x ** 2}$, so the point is ${formatPoint(x, -a * x ** 2)}.`,
          ],
        };
      },
      verify: ({ formula }, option) =>
        [-1, 1].some((bendSign) => isLocalExtremum(formula.toFunction(), option.numbers, bendSign)),
    },
    {
      id: 'classify-for-cubic',
      level: 3,
      generate(random) {
        const { p, q, middle, f, latex, derivativeLatex, secondDerivativeLatex } =
          drawCubic(random);
        const [x, otherX] = random.drawSample([p, q]);
        const bend = 6 * (x - middle);
        return {
          stem: tex`Find the local ${getExtremumName(bend)} point of $$f(x) = ${latex}$$`,
          answer: formatPoint(x, f(x)),
          distractors: {
            testReversed: formatPoint(otherX, f(otherX)),
            heightFromSecondDerivative: formatPoint(x, bend),
            secondDerivativeSetToZero: formatPoint(middle, f(middle)),
          },
          solution: [
            tex`$f'(x) = ${derivativeLatex}$, which is zero at $x = ${p}$ and $x = ${q}$.`,
            tex`$f''(x) = ${secondDerivativeLatex}$, so $f''(${x}) = ${bend}$, which gives the ${getExtremumName(bend)}.`,
            math`f(${x}) = ${f(x)}`,
          ],
        };
      },
      verify: ({ formula, text }, option) =>
        isLocalExtremum(formula.toFunction(), option.numbers, readBendSign(text)),
    },
    {
      id: 'extremum-from-derivative-graph',
      level: 4,
      generate(random) {
        const sign = random.drawItem([-1, 1]);
        const inputs = random
          .drawSample(listIntegers(1, 7), 5)
          .toSorted((first, second) => first - second);
        const drawHeight = () => sign * random.drawInteger(1, 3);
        const heights = [drawHeight(), 0, -drawHeight(), 0, drawHeight(), 0, drawHeight()];
        const points = [0, ...inputs, 8].map((x, index) => [x, heights[index]]);
        const [firstCrossing, turningInput, secondCrossing, , touchingInput] = inputs;
        return {
          stem: tex`The graph of the derivative $y = f'(x)$ is shown. Where in $0 < x < 8$ does $f$ have a local ${getExtremumName(sign)}?`,
          figure: createGraph({
            description: `Line segments joining ${formatPoints(points)}.`,
            xRange: [0, 8],
            yRange: [-4, 4],
            hasGrid: true,
            elements: [{ type: 'curve', points }],
          }),
          answer: math`x = ${secondCrossing}`,
          distractors: {
            testReversed: math`x = ${firstCrossing}`,
            derivativeGraphReadAsFunction: math`x = ${turningInput}`,
            signChangeNotChecked: math`x = ${touchingInput}`,
          },
          solution: [
            tex`At a local ${getExtremumName(sign)}, $f'$ changes from ${sign > 0 ? 'negative to positive' : 'positive to negative'}.`,
            tex`The graph crosses the axis in that direction only at $x = ${secondCrossing}$.`,
          ],
        };
      },
      verify({ figure, text }, option) {
        const [derivative, x, sign] = [readCurve(figure), option.formula.value, readBendSign(text)];
        return sign * derivative(x - 0.1) < 0 && sign * derivative(x + 0.1) > 0;
      },
    },
    {
      id: 'constants-from-stationary-point',
      level: 5,
      generate(random) {
        const [x, a] = [random.drawItem([-3, -2, 2, 3]), random.drawSigned(1, 7)];
        const b = -3 * x ** 2 - 2 * a * x;
        const y = x ** 3 + a * x ** 2 + b * x;
        if (y === 0 || b === 0) return null;
        // Each method keeps f(x) = y as one equation, so b follows from a.
        const formatConstants = (valueOfA) =>
          tex`$a = ${valueOfA}$, $b = ${createFraction(valueOfA)
            .mul(-x)
            .add(y / x - x ** 2)}$`;
        return {
          stem: tex`The graph of $$f(x) = x^{3} + ax^{2} + bx$$ has a stationary point at ${formatPoint(x, y)}. Find $a$ and $b$.`,
          answer: formatConstants(a),
          distractors: {
            secondDerivativeSetToZero: formatConstants(-3 * x),
            heightFromGradient: formatConstants(createFraction(y - y / x - 2 * x ** 2, x)),
            functionSetToZero: tex`$a = ${-2 * x}$, $b = ${x ** 2}$`,
          },
          solution: [
            tex`$f(${x}) = ${y}$ gives $${formatSum([x ** 2, 'a'], [x, 'b'])} = ${y - x ** 3}$.`,
            tex`$f'(${x}) = 0$ gives $${formatSum([2 * x, 'a'], 'b')} = ${-3 * x ** 2}$.`,
            tex`Solving together, ${formatConstants(a)}.`,
          ],
        };
      },
      verify({ formulas: [curve, point] }, { formulas: [a, b] }) {
        const [f, [x, y]] = [curve.toFunction('x', { a: a.value, b: b.value }), point.values];
        return isClose(f(x), y) && isClose(differentiate(f)(x), 0);
      },
    },
  ],
};
