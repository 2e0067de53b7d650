import { formatPoints, readCurve } from '#authoring/drawnCurves.js';
import { createFraction, formatPolynomial, formatSum, math, tex } from '#authoring/format.js';
import { findRoots, isClose, isSameSet } from '#authoring/numerics.js';

import {
  createCurveGraph,
  differentiateTwice,
  drawCubic,
  drawPlottedCubic,
  formatInside,
  formatOutside,
  formatPoint,
  formatRay,
  formatRootFactor,
  isPositiveSet,
} from './curveShapes.js';

function hasInflexion(f, x) {
  const bend = differentiateTwice(f);
  return bend(x - 0.02) * bend(x + 0.02) < 0;
}

export default {
  id: 'concavity-and-inflexion',
  title: 'Concavity and inflexion',
  syllabusCodes: ['SL 5.8'],
  misconceptions: {
    concavityReversed: {
      label: 'Concave-up and concave-down swapped',
      explanation: tex`You chose the opposite bend. Concave-up is shaped like a cup and has $f''(x) > 0$; concave-down is like a cap and has $f''(x) < 0$.`,
    },
    firstDerivativeUsed: {
      label: 'First derivative used',
      explanation: tex`You used $f'$, which tells you where the graph rises, falls or is stationary. Concavity and inflexion depend on the sign of $f''$.`,
    },
    functionUsed: {
      label: 'The function itself used',
      explanation: tex`You used $f$, which tells you where the graph is above, below or on the axis. Concavity and inflexion depend on the sign of $f''$.`,
    },
    turningPointAsBoundary: {
      label: 'Bend thought to change at a turning point',
      explanation: tex`You let the cup stretch all the way to the local maximum. The graph is already bending downwards there; concavity changes at the point of inflexion.`,
    },
    heightFromDerivative: {
      label: 'Height taken from a derivative',
      explanation: tex`You found the right $x$ but substituted it into $f'$ or $f''$. The $y$-coordinate of any point on the curve is $f(x)$.`,
    },
    zeroSubstituted: {
      label: 'Zero substituted for x',
      explanation: tex`You put $x = 0$, which finds the $y$-intercept. It is $f''(x)$ that equals zero at a point of inflexion, so solve that equation for $x$.`,
    },
    everyZeroAccepted: {
      label: 'Every zero taken as an inflexion',
      explanation: tex`You accepted every solution of $f''(x) = 0$. The concavity must also change, and a squared factor does not change sign.`,
    },
    differentiatedAgain: {
      label: 'Second derivative differentiated again',
      explanation: tex`You differentiated the given function and set that to zero. It is already $f''$, so look at where it changes sign.`,
    },
    rootSignFlipped: {
      label: 'Root read with the wrong sign',
      explanation: tex`You read the factor $(x - a)$ as giving $x = -a$. It is zero at $x = a$.`,
    },
    chainFactorOmitted: {
      label: 'Inner derivative of the exponential lost',
      explanation: tex`You treated $\mathrm{e}^{ax}$ as its own derivative. Each differentiation multiplies it by $a$.`,
    },
  },
  templates: [
    {
      id: 'concavity-from-graph',
      level: 1,
      generate(random) {
        const { p, q, middle, height, sign, f } = drawPlottedCubic(random);
        return {
          stem: tex`The graph of $y = f(x)$ is shown, with its point of inflexion marked. Where is it concave-up?`,
          figure: createCurveGraph(
            f,
            `A cubic with turning points at ${formatPoints([
              [p, f(p)],
              [q, f(q)],
            ])} and a marked point at (${middle}, ${height}).`,
            [middle],
          ),
          answer: formatRay(sign > 0, middle),
          distractors: {
            concavityReversed: formatRay(sign < 0, middle),
            firstDerivativeUsed: sign > 0 ? formatOutside(p, q) : formatInside(p, q),
            turningPointAsBoundary: formatRay(sign > 0, sign > 0 ? p : q),
          },
          solution: [
            tex`The bend changes at the point of inflexion, where $x = ${middle}$.`,
            tex`The graph is shaped like a cup for ${formatRay(sign > 0, middle)}.`,
          ],
        };
      },
      verify({ figure }, option) {
        const f = readCurve(figure);
        return isPositiveSet(option, (x) => f(x - 0.6) + f(x + 0.6) - 2 * f(x));
      },
    },
    {
      id: 'inflexion-of-cubic',
      level: 2,
      generate(random) {
        const { p, q, middle, f, latex, secondDerivativeLatex } = drawCubic(
          random,
          random.drawItem([-1, 1]),
        );
        const stationaryX = random.drawItem([p, q]);
        return {
          stem: tex`Find the point of inflexion of $$f(x) = ${latex}$$`,
          answer: formatPoint(middle, f(middle)),
          distractors: {
            firstDerivativeUsed: formatPoint(stationaryX, f(stationaryX)),
            heightFromDerivative: formatPoint(middle, 0),
            zeroSubstituted: formatPoint(0, f(0)),
          },
          solution: [
            tex`$f''(x) = ${secondDerivativeLatex}$, which changes sign at $x = ${middle}$.`,
            tex`$f(${middle}) = ${f(middle)}$, so the point is ${formatPoint(middle, f(middle))}.`,
          ],
        };
      },
      verify({ formula }, { numbers: [x, y] }) {
        const f = formula.toFunction();
        return isClose(f(x), y) && hasInflexion(f, x);
      },
    },
    {
      id: 'concave-down-quartic',
      level: 3,
      generate(random) {
        const [a, root] = [random.drawInteger(1, 3), random.drawSigned(1, 6)];
        const orderWithZero = (end) => [Math.min(0, end), Math.max(0, end)];
        return {
          stem: tex`Find all the values of $x$ for which the graph is concave-down. $$f(x) = ${formatPolynomial([a, -2 * a * root, 0, 0, 0])}$$`,
          answer: formatInside(...orderWithZero(root)),
          distractors: {
            concavityReversed: formatOutside(...orderWithZero(root)),
            firstDerivativeUsed: formatRay(false, createFraction(3 * root, 2)),
            functionUsed: formatInside(...orderWithZero(2 * root)),
          },
          solution: [
            math`f''(x) = ${12 * a}x${formatRootFactor(root)}`,
            tex`This is negative between its zeros, for ${formatInside(...orderWithZero(root))}.`,
          ],
        };
      },
      verify: ({ formula }, option) =>
        isPositiveSet(
          option,
          differentiateTwice((x) => -formula.evaluate({ x })),
        ),
    },
    {
      id: 'inflexion-needs-sign-change',
      level: 4,
      generate(random) {
        const [simpleRoot, doubleRoot] = [random.drawSigned(1, 6), random.drawSigned(1, 6)];
        if (Math.abs(simpleRoot) === Math.abs(doubleRoot)) return null;
        const formatInputs = (...inputs) =>
          inputs
            .toSorted((first, second) => first - second)
            .map((x) => math`x = ${x}`)
            .join(' and ');
        return {
          stem: tex`Find every $x$ at which the graph of $f$ has a point of inflexion, given $$f''(x) = ${formatRootFactor(simpleRoot)}${formatRootFactor(doubleRoot)}^{2}$$`,
          answer: formatInputs(simpleRoot),
          distractors: {
            everyZeroAccepted: formatInputs(simpleRoot, doubleRoot),
            differentiatedAgain: formatInputs(
              createFraction(2 * simpleRoot + doubleRoot, 3),
              doubleRoot,
            ),
            rootSignFlipped: formatInputs(-simpleRoot),
          },
          solution: [
            tex`$f''(x) = 0$ at ${formatInputs(simpleRoot, doubleRoot)}.`,
            tex`The squared factor keeps its sign, so $f''$ changes sign only at $x = ${simpleRoot}$.`,
          ],
        };
      },
      verify: ({ formula }, option) =>
        isSameSet(
          findRoots(formula.toFunction(), -7.1, 7.2, 37),
          option.formulas.map(({ value }) => value),
        ),
    },
    {
      id: 'constant-from-inflexion',
      level: 5,
      generate(random) {
        const [a, x] = [random.drawSigned(3, 5), random.drawSigned(1, 3)];
        const k = createFraction(-2, a).sub(x);
        const exponential = tex`\mathrm{e}^{${a}x}`;
        return {
          stem: tex`The graph of $$f(x) = (x + k)${exponential}$$ has a point of inflexion at $x = ${x}$. Find $k$.`,
          answer: math`${k}`,
          distractors: {
            firstDerivativeUsed: math`${createFraction(-1, a).sub(x)}`,
            functionUsed: math`${-x}`,
            chainFactorOmitted: math`${-2 - x}`,
          },
          solution: [
            math`f'(x) = (${formatSum(1, [a, '(x + k)'])})${exponential}`,
            math`f''(x) = (${formatSum(2 * a, [a ** 2, '(x + k)'])})${exponential}`,
            tex`This changes sign where $x + k = ${createFraction(-2, a)}$, so $k = ${k}$.`,
          ],
        };
      },
      verify: ({ formulas: [curve, x] }, option) =>
        hasInflexion(curve.toFunction('x', { k: option.formula.value }), x.value),
    },
  ],
};
