import {
  createFraction,
  formatMonomial,
  formatOperand,
  formatPolynomial,
  formatPower,
  formatSum,
  formatTable,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { differentiate } from '#authoring/numerics.js';
import { isDerivativeOfStem } from '#authoring/verifiers.js';

import {
  isConstantForGradient,
  isGradientOfStem,
  readTangentLines,
} from './derivativeVerifiers.js';

/** Returns the distractors for a product uv, from the values and gradients at one point. */
function listProductDistractors(u, uSlope, v, vSlope) {
  return {
    derivativesMultiplied: math`${uSlope * vSlope}`,
    secondFactorHeldConstant: math`${uSlope * v}`,
    termsSubtracted: math`${uSlope * v - u * vSlope}`,
    derivativesAdded: math`${uSlope + vSlope}`,
  };
}

export default {
  id: 'product-rule',
  title: 'Product rule',
  syllabusCodes: ['SL 5.6'],
  misconceptions: {
    derivativesMultiplied: {
      label: 'The two derivatives multiplied',
      explanation: tex`You differentiated each factor and multiplied the results. Each factor changes while the other keeps its value, so $(uv)' = u'v + uv'$.`,
    },
    secondFactorHeldConstant: {
      label: 'Only the first factor differentiated',
      explanation: tex`You differentiated the first factor and treated the second as a constant. Both depend on $x$, so add the term $uv'$ to your $u'v$.`,
    },
    termsSubtracted: {
      label: 'The two terms subtracted',
      explanation: tex`You worked out $u'v - uv'$. That minus sign belongs to the quotient rule; for a product the terms are added.`,
    },
    derivativesAdded: {
      label: 'Product treated as a sum',
      explanation: tex`You worked out $u' + v'$, which is the derivative of a sum. In a product each derivative is multiplied by the other factor: $u'v + uv'$.`,
    },
    chainFactorOmitted: {
      label: 'Chain rule missed inside a factor',
      explanation: tex`You used the product rule but left out the inner derivative of the composite factor. Differentiate that factor with the chain rule before you combine the terms.`,
    },
  },
  templates: [
    {
      id: 'product-from-values',
      level: 1,
      generate(random) {
        const x = random.drawInteger(1, 5);
        const values = random.drawSample([-3, -2, 2, 3, 4, 5, 6, 7], 4);
        const [u, uSlope, v, vSlope] = values;
        const table = formatTable([
          ['f', "f'", 'g', "g'"].map((name) => math`${name}(${x})`),
          values,
        ]);
        return {
          stem: tex`Let $h(x) = f(x)g(x)$. Find $h'(${x})$.${table}`,
          answer: math`${uSlope * v + u * vSlope}`,
          distractors: listProductDistractors(...values),
          solution: [
            math`h' = f'g + fg'`,
            math`${uSlope} \times ${formatOperand(v)} + ${formatOperand(u)} \times ${formatOperand(vSlope)} = ${uSlope * v + u * vSlope}`,
          ],
        };
      },
      verify(stem, option) {
        const [f, g] = readTangentLines(stem);
        return option.formula.isEqualTo(differentiate((step) => f(step) * g(step))(0));
      },
    },
    {
      id: 'power-times-sine',
      level: 2,
      generate(random) {
        const [a, n] = [random.drawInteger(1, 6), random.drawInteger(2, 5)];
        const [u, uSlope] = [formatMonomial(a, n), formatMonomial(a * n, n - 1)];
        return {
          stem: tex`Find $f'(x)$ when $$f(x) = ${u}\sin(x)$$`,
          answer: math`${uSlope}\sin(x) + ${u}\cos(x)`,
          distractors: {
            derivativesMultiplied: math`${uSlope}\cos(x)`,
            secondFactorHeldConstant: math`${uSlope}\sin(x)`,
            derivativesAdded: math`${uSlope} + \cos(x)`,
          },
          solution: [
            tex`Let $u = ${u}$ and $v = \sin(x)$, so $u' = ${uSlope}$ and $v' = \cos(x)$.`,
            math`u'v + uv' = ${uSlope}\sin(x) + ${u}\cos(x)`,
          ],
        };
      },
      verify: isDerivativeOfStem,
    },
    {
      id: 'linear-times-exponential',
      level: 3,
      generate(random) {
        const [a, b, k] = [
          random.drawInteger(2, 5),
          random.drawSigned(1, 5),
          random.drawSigned(2, 4),
        ];
        const exponential = tex`\mathrm{e}^{${k}x}`;
        const formatProduct = (...coefficients) =>
          `(${formatPolynomial(coefficients)})${exponential}`;
        if (a + k * b === 0 || a === k * b || a + b === 0) return null;
        return {
          stem: tex`Find $f'(x)$ when $$f(x) = ${formatProduct(a, b)}$$`,
          answer: math`${formatProduct(a * k, a + k * b)}`,
          distractors: {
            derivativesMultiplied: math`${a * k}${exponential}`,
            secondFactorHeldConstant: math`${a}${exponential}`,
            chainFactorOmitted: math`${formatProduct(a, a + b)}`,
            termsSubtracted: math`${formatProduct(-a * k, a - k * b)}`,
          },
          solution: [
            tex`The factors have derivatives $${a}$ and $${k}${exponential}$.`,
            math`f'(x) = ${formatSum([a, exponential], [k, formatProduct(a, b)])}`,
            math`= ${formatProduct(a * k, a + k * b)}`,
          ],
        };
      },
      verify: isDerivativeOfStem,
    },
    {
      id: 'gradient-with-chain-rule',
      level: 4,
      generate(random) {
        const [x, a, n, innerValue] = [
          random.drawInteger(1, 3),
          random.drawInteger(2, 4),
          random.drawInteger(3, 4),
          random.drawItem([-2, -1, 2]),
        ];
        if (innerValue === a * x) return null;
        const inner = `(${formatPolynomial([a, innerValue - a * x])})`;
        const [u, uSlope, v, vSlope] = [
          x ** 2,
          2 * x,
          innerValue ** n,
          a * n * innerValue ** (n - 1),
        ];
        return {
          stem: tex`Find $f'(${x})$ when $$f(x) = x^{2}${inner}^{${n}}$$`,
          answer: math`${uSlope * v + u * vSlope}`,
          distractors: {
            ...listProductDistractors(u, uSlope, v, vSlope),
            chainFactorOmitted: math`${uSlope * v + (u * vSlope) / a}`,
          },
          solution: [
            tex`Let $u = x^{2}$ and $v = ${inner}^{${n}}$, so $v' = ${a * n}${formatPower(inner, n - 1)}$.`,
            tex`At $x = ${x}$: $u = ${u}$, $u' = ${uSlope}$, $v = ${v}$ and $v' = ${vSlope}$.`,
            math`u'v + uv' = ${formatSum(uSlope * v, u * vSlope)} = ${uSlope * v + u * vSlope}`,
          ],
        };
      },
      verify: isGradientOfStem,
    },
    {
      id: 'constant-with-square-root',
      level: 5,
      generate(random) {
        const [x, root, a, k] = [
          random.drawInteger(1, 4),
          random.drawInteger(2, 4),
          random.drawItem([2, 4, 6]),
          random.drawSigned(1, 7),
        ];
        if (root ** 2 === a * x) return null;
        const inner = formatPolynomial([a, root ** 2 - a * x]);
        const rootSlope = createFraction(a, 2 * root);
        // The gradient is 2x * root + (x^2 + k) * rootSlope.
        const gradient = rootSlope.mul(x ** 2 + k).add(2 * x * root);
        return {
          stem: tex`The curve $$y = (x^{2} + k)\sqrt{${inner}}$$ has gradient $${gradient}$ at $x = ${x}$. Find $k$.`,
          answer: math`${k}`,
          distractors: {
            chainFactorOmitted: math`${a * (x ** 2 + k) - x ** 2}`,
            termsSubtracted: math`${-k - 2 * x ** 2}`,
            'standard-derivatives.fractionalMultiplierOmitted': math`${createFraction(k - x ** 2, 2)}`,
          },
          solution: [
            tex`With $v = \sqrt{${inner}}$, the chain rule gives $v' = \frac{${a / 2}}{\sqrt{${inner}}}$.`,
            tex`At $x = ${x}$, $v = ${root}$ and $v' = ${rootSlope}$.`,
            tex`$${2 * x} \times ${root} + ${formatTerm(rootSlope, `(${x ** 2} + k)`)} = ${gradient}$, so $k = ${k}$.`,
          ],
        };
      },
      verify: isConstantForGradient,
    },
  ],
};
