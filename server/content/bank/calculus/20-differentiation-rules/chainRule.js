import { createGraph } from '#authoring/figures.js';
import {
  createFraction,
  formatMonomial,
  formatOperand,
  formatPolynomial,
  formatPower,
  formatTable,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { differentiate } from '#authoring/numerics.js';
import { isDerivativeOfStem } from '#authoring/verifiers.js';

export default {
  id: 'chain-rule',
  title: 'Chain rule',
  syllabusCodes: ['SL 5.6'],
  misconceptions: {
    innerDerivativeOmitted: {
      label: 'Inner derivative left out',
      explanation: tex`You differentiated the outer function and stopped. The inside is changing too, so multiply by its derivative.`,
    },
    insideReplaced: {
      label: 'Inside replaced by its derivative',
      explanation: tex`You put the inner derivative inside the outer function. The inside stays as it is, and its derivative multiplies the result: $f'(g(x))\,g'(x)$.`,
    },
    outerUnchanged: {
      label: 'Outer function not differentiated',
      explanation: tex`You multiplied by the inner derivative but left the outer function as it was. Both layers need differentiating: the outer one first, then the inner one.`,
    },
    innerFunctionMultiplied: {
      label: 'Multiplied by the inside itself',
      explanation: tex`You multiplied by the inner function, not by its derivative. The extra factor is the rate at which the inside changes, $g'(x)$.`,
    },
    dividedByInnerDerivative: {
      label: 'Divided by the inner derivative',
      explanation: tex`You divided by the inner derivative, as you would when integrating. When you differentiate, the two rates of change multiply.`,
    },
    derivativesAdded: {
      label: 'The two derivatives added',
      explanation: tex`You added the outer and inner derivatives. One rate scales the other, so they multiply: $\frac{dy}{dx} = \frac{dy}{du} \times \frac{du}{dx}$.`,
    },
    outerEvaluatedAtInput: {
      label: 'Outer derivative taken at x',
      explanation: tex`You evaluated the outer derivative at $x$. The outer function receives $g(x)$, so find $g(x)$ first and evaluate $f'$ there.`,
    },
  },
  templates: [
    {
      id: 'combine-rates',
      level: 1,
      generate(random) {
        const [innerRate, quotient] = [random.drawInteger(2, 5), random.drawSigned(2, 6)];
        const outerRate = innerRate * quotient;
        return {
          stem: tex`At a certain point, $\dfrac{dy}{du} = ${outerRate}$ and $\dfrac{du}{dx} = ${innerRate}$. Find $\dfrac{dy}{dx}$ there.`,
          answer: math`${outerRate * innerRate}`,
          distractors: {
            innerDerivativeOmitted: math`${outerRate}`,
            dividedByInnerDerivative: math`${quotient}`,
            derivativesAdded: math`${outerRate + innerRate}`,
          },
          solution: [
            math`\frac{dy}{dx} = \frac{dy}{du} \times \frac{du}{dx}`,
            math`= ${outerRate} \times ${innerRate} = ${outerRate * innerRate}`,
          ],
        };
      },
      // Composes two linear functions with the displayed gradients and differentiates the result.
      verify: ({ formulas: [outer, inner] }, option) =>
        option.formula.isEqualTo(differentiate((x) => outer.value * (inner.value * x + 1))(0)),
    },
    {
      id: 'power-of-linear',
      level: 2,
      generate(random) {
        const [a, b, n] = [
          random.drawInteger(2, 5),
          random.drawSigned(1, 7),
          random.drawInteger(3, 6),
        ];
        const inner = formatPolynomial([a, b]);
        const formatMultipleOfPower = (coefficient, exponent) =>
          formatTerm(coefficient, formatPower(`(${inner})`, exponent));
        return {
          stem: tex`Find $f'(x)$ when $$f(x) = (${inner})^{${n}}$$`,
          answer: math`${formatMultipleOfPower(a * n, n - 1)}`,
          distractors: {
            innerDerivativeOmitted: math`${formatMultipleOfPower(n, n - 1)}`,
            outerUnchanged: math`${formatMultipleOfPower(a, n)}`,
            innerFunctionMultiplied: math`${formatMultipleOfPower(n, n)}`,
            derivativesAdded: math`${formatMultipleOfPower(n, n - 1)} + ${a}`,
          },
          solution: [
            tex`Let $u = ${inner}$, so $u' = ${a}$.`,
            math`f'(x) = ${formatMonomial(n, n - 1, 'u')} \times ${a} = ${formatMultipleOfPower(a * n, n - 1)}`,
          ],
        };
      },
      verify: isDerivativeOfStem,
    },
    {
      id: 'sine-of-power',
      level: 3,
      generate(random) {
        const [a, n] = [random.drawInteger(2, 7), random.drawInteger(2, 4)];
        const [inner, innerDerivative] = [formatMonomial(a, n), formatMonomial(a * n, n - 1)];
        return {
          stem: tex`Find $f'(x)$ when $$f(x) = \sin(${inner})$$`,
          answer: math`${innerDerivative}\cos(${inner})`,
          distractors: {
            innerDerivativeOmitted: math`\cos(${inner})`,
            insideReplaced: math`\cos(${innerDerivative})`,
            innerFunctionMultiplied: math`${inner}\cos(${inner})`,
          },
          solution: [
            tex`Let $u = ${inner}$, so $u' = ${innerDerivative}$.`,
            math`f'(x) = u'\cos(u) = ${innerDerivative}\cos(${inner})`,
          ],
        };
      },
      verify: isDerivativeOfStem,
    },
    {
      id: 'composite-from-table',
      level: 4,
      generate(random) {
        const inputs = [1, 2, 3];
        const [x, innerValue] = random.drawSample(inputs, 2);
        const g = inputs.map((input) => (input === x ? innerValue : random.drawInteger(1, 3)));
        const fSlopes = random.drawSample([-5, -4, -3, -2, 2, 3, 4, 5, 6], 3);
        const gSlopes = random.drawSample([-4, -3, -2, 2, 3, 4, 5], 3);
        const [outerRate, innerRate] = [fSlopes[innerValue - 1], gSlopes[x - 1]];
        const table = formatTable([
          ['$x$', ...inputs],
          ['$g(x)$', ...g],
          ["$g'(x)$", ...gSlopes],
          ["$f'(x)$", ...fSlopes],
        ]);
        return {
          stem: tex`Let $h(x) = f(g(x))$. Use the table to find $h'(${x})$.${table}`,
          answer: math`${outerRate * innerRate}`,
          distractors: {
            innerDerivativeOmitted: math`${outerRate}`,
            outerEvaluatedAtInput: math`${fSlopes[x - 1] * innerRate}`,
            innerFunctionMultiplied: math`${outerRate * innerValue}`,
            derivativesAdded: math`${outerRate + innerRate}`,
          },
          solution: [
            tex`$h'(${x}) = f'(g(${x})) \times g'(${x})$, and $g(${x}) = ${innerValue}$.`,
            math`f'(${innerValue}) \times g'(${x}) = ${outerRate} \times ${formatOperand(innerRate)} = ${outerRate * innerRate}`,
          ],
        };
      },
      // Replaces f and g by their tangent lines from the table and differentiates the composite.
      verify(stem, option) {
        const [x] = stem.formulas[1].numbers;
        const readCell = (rowIndex, input) => stem.rows[rowIndex][input].formula.value;
        const g = (t) => readCell(1, x) + readCell(2, x) * (t - x);
        const f = (u) => readCell(3, readCell(1, x)) * u;
        return option.formula.isEqualTo(differentiate((t) => f(g(t)))(x));
      },
    },
    {
      id: 'constant-from-graph',
      level: 5,
      generate(random) {
        const [x, slope, height] = [
          random.drawInteger(2, 3),
          random.drawItem([-2, 2]),
          random.drawInteger(3, 5),
        ];
        const k = 6 * random.drawSigned(1, 4);
        const gradient = 3 * k * height ** 2 * slope;
        const points = [
          [0, height - slope * x],
          [x + 1, height + slope],
          [6, height + slope],
        ];
        if (points.some(([, y]) => y < 0 || y > 9)) return null;
        return {
          stem: tex`The graph of $y = g(x)$ is shown. The curve $$y = k\left(g(x)\right)^{3}$$ has gradient $${gradient}$ at $x = ${x}$. Find $k$.`,
          figure: createGraph({
            description: `Line segments joining ${points.map((point) => `(${point.join(', ')})`).join(', ')}.`,
            xRange: [0, 6],
            yRange: [0, 9],
            hasGrid: true,
            elements: [{ type: 'curve', points }],
          }),
          answer: math`${k}`,
          distractors: {
            innerDerivativeOmitted: math`${k * slope}`,
            dividedByInnerDerivative: math`${k * slope ** 2}`,
            insideReplaced: math`${createFraction(k * height ** 2, slope)}`,
            outerUnchanged: math`${createFraction(3 * k, height)}`,
            innerFunctionMultiplied: math`${createFraction(k * slope, height)}`,
          },
          solution: [
            math`\frac{dy}{dx} = 3k\left(g(x)\right)^{2}g'(x)`,
            tex`From the graph, $g(${x}) = ${height}$ and $g'(${x}) = ${slope}$.`,
            tex`$3k \times ${height ** 2} \times ${formatOperand(slope)} = ${gradient}$, so $k = ${k}$.`,
          ],
        };
      },
      verify({ formulas: [, , gradient, x], figure }, option) {
        const [[x1, y1], [x2, y2]] = figure.elements[0].points;
        const g = (t) => y1 + ((y2 - y1) * (t - x1)) / (x2 - x1);
        return gradient.isEqualTo(differentiate((t) => option.formula.value * g(t) ** 3)(x.value));
      },
    },
  ],
};
