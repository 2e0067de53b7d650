import {
  createFraction,
  formatOperand,
  formatPolynomial,
  formatSum,
  formatTable,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { differentiate, isClose } from '#authoring/numerics.js';
import { isDerivativeOfStem } from '#authoring/verifiers.js';

import {
  isConstantForGradient,
  isGradientOfStem,
  readTangentLines,
} from './derivativeVerifiers.js';

/** Returns the answer and distractors for u/v, from the values and gradients at one point. */
function createQuotientOptions(u, uSlope, v, vSlope) {
  const numerator = uSlope * v - u * vSlope;
  return {
    answer: math`${createFraction(numerator, v ** 2)}`,
    distractors: {
      numeratorReversed: math`${createFraction(-numerator, v ** 2)}`,
      termsAdded: math`${createFraction(uSlope * v + u * vSlope, v ** 2)}`,
      denominatorNotSquared: math`${createFraction(numerator, v)}`,
      derivativesDivided: math`${createFraction(uSlope, vSlope)}`,
      denominatorHeldConstant: math`${createFraction(uSlope, v)}`,
    },
  };
}

export default {
  id: 'quotient-rule',
  title: 'Quotient rule',
  syllabusCodes: ['SL 5.6'],
  misconceptions: {
    numeratorReversed: {
      label: 'Numerator in the wrong order',
      explanation: tex`You worked out $uv' - vu'$ on top, which changes the sign. Start with the bottom times the derivative of the top: $\frac{vu' - uv'}{v^{2}}$.`,
    },
    termsAdded: {
      label: 'Numerator terms added',
      explanation: tex`You put $vu' + uv'$ on top, as in the product rule. A growing denominator makes a positive fraction smaller, so its term is subtracted: $vu' - uv'$.`,
    },
    denominatorNotSquared: {
      label: 'Denominator not squared',
      explanation: tex`You divided $vu' - uv'$ by $v$. The quotient rule divides by $v^{2}$.`,
    },
    derivativesDivided: {
      label: 'Top and bottom differentiated separately',
      explanation: tex`You worked out $\frac{u'}{v'}$. The derivative of a quotient is not the quotient of the derivatives; use $\frac{vu' - uv'}{v^{2}}$.`,
    },
    denominatorHeldConstant: {
      label: 'Denominator treated as a constant',
      explanation: tex`You differentiated the top only and got $\frac{u'}{v}$. The bottom depends on $x$ too, so use $\frac{vu' - uv'}{v^{2}}$.`,
    },
  },
  templates: [
    {
      id: 'quotient-from-values',
      level: 1,
      generate(random) {
        const x = random.drawInteger(1, 5);
        const values = random.drawSample([-3, -2, 2, 3, 4, 5], 4);
        const [u, uSlope, v, vSlope] = values;
        const table = formatTable([
          ['f', "f'", 'g', "g'"].map((name) => math`${name}(${x})`),
          values,
        ]);
        return {
          stem: tex`Let $h(x) = \dfrac{f(x)}{g(x)}$. Find $h'(${x})$.${table}`,
          ...createQuotientOptions(...values),
          solution: [
            math`h' = \frac{gf' - fg'}{g^{2}}`,
            math`\frac{${v} \times ${formatOperand(uSlope)} - ${formatOperand(u)} \times ${formatOperand(vSlope)}}{${v ** 2}} = ${createFraction(uSlope * v - u * vSlope, v ** 2)}`,
          ],
        };
      },
      verify(stem, option) {
        const [f, g] = readTangentLines(stem);
        return option.formula.isEqualTo(differentiate((step) => f(step) / g(step))(0));
      },
    },
    {
      id: 'linear-over-linear',
      level: 2,
      generate(random) {
        const [a, b, d] = [
          random.drawInteger(2, 5),
          random.drawSigned(1, 7),
          random.drawInteger(1, 6),
        ];
        const [top, bottom] = [formatPolynomial([a, b]), `x + ${d}`];
        const numerator = a * d - b;
        if (numerator === 0) return null;
        return {
          stem: tex`Find $f'(x)$ when $$f(x) = \frac{${top}}{${bottom}}$$`,
          answer: math`\dfrac{${numerator}}{(${bottom})^{2}}`,
          distractors: {
            numeratorReversed: math`\dfrac{${-numerator}}{(${bottom})^{2}}`,
            termsAdded: math`\dfrac{${formatPolynomial([2 * a, a * d + b])}}{(${bottom})^{2}}`,
            derivativesDivided: math`${a}`,
            denominatorHeldConstant: math`\dfrac{${a}}{${bottom}}`,
          },
          solution: [
            math`f'(x) = \frac{${a}(${bottom}) - (${top})}{(${bottom})^{2}}`,
            math`= \frac{${numerator}}{(${bottom})^{2}}`,
          ],
        };
      },
      verify: isDerivativeOfStem,
    },
    {
      id: 'gradient-of-rational-function',
      level: 3,
      generate(random) {
        const [b, c, d, x] = [
          random.drawSigned(1, 6),
          random.drawInteger(2, 3),
          random.drawSigned(1, 5),
          random.drawInteger(1, 3),
        ];
        const [u, v] = [x ** 2 + b, c * x + d];
        if (Math.abs(v) < 2 || Math.abs(v) > 7) return null;
        return {
          stem: tex`Find $f'(${x})$ when $$f(x) = \frac{${formatPolynomial([1, 0, b])}}{${formatPolynomial([c, d])}}$$`,
          ...createQuotientOptions(u, 2 * x, v, c),
          solution: [
            tex`At $x = ${x}$ the top is $u = ${u}$ with $u' = ${2 * x}$, and the bottom is $v = ${v}$ with $v' = ${c}$.`,
            math`\frac{vu' - uv'}{v^{2}} = \frac{${formatSum(2 * x * v, -u * c)}}{${v ** 2}} = ${createFraction(2 * x * v - u * c, v ** 2)}`,
          ],
        };
      },
      verify: isGradientOfStem,
    },
    {
      id: 'horizontal-tangent',
      level: 4,
      generate(random) {
        const [n, a, b] = [
          random.drawInteger(2, 5),
          random.drawInteger(2, 4),
          random.drawInteger(1, 5),
        ];
        const inner = `(x + ${b})`;
        const x = createFraction(n, a).sub(b);
        return {
          stem: tex`The curve $$y = \frac{\mathrm{e}^{${a}x}}{${inner}^{${n}}}$$ has one horizontal tangent. Find the $x$-coordinate of the point where it touches.`,
          answer: math`${x}`,
          distractors: {
            termsAdded: math`${createFraction(-n, a).sub(b)}`,
            'chain-rule.innerDerivativeOmitted': math`${n - b}`,
            'power-rule.multiplierOmitted': math`${createFraction(1, a).sub(b)}`,
          },
          solution: [
            tex`The derivative is zero when $vu' - uv' = 0$, with $x \ne ${-b}$.`,
            tex`Divide by $\mathrm{e}^{${a}x}$ and the common power of $${inner}$ to get $${a}${inner} - ${n} = 0$.`,
            math`x = ${x}`,
          ],
        };
      },
      verify(stem, option) {
        const f = stem.formula.toFunction();
        const x = option.formula.value;
        // The gradient is taken relative to f(x), which can be very small.
        return isClose(1 + differentiate(f)(x) / f(x), 1);
      },
    },
    {
      id: 'constant-with-logarithm',
      level: 5,
      generate(random) {
        const [a, c, d, k] = [
          random.drawInteger(1, 5),
          random.drawInteger(1, 3),
          random.drawInteger(1, 3),
          random.drawSigned(1, 8),
        ];
        const [v, vSlope] = [c + d, 2 * c];
        const numerator = a * v - k * vSlope;
        const solveForConstant = (requiredNumerator) =>
          math`${createFraction(a * v)
            .sub(requiredNumerator)
            .div(vSlope)}`;
        const gradient = createFraction(numerator, v ** 2);
        return {
          stem: tex`The curve $$y = \frac{k + ${formatTerm(a, tex`\ln(x)`)}}{${formatPolynomial([c, 0, d])}}$$ has gradient $${gradient}$ at $x = 1$. Find $k$.`,
          answer: math`${k}`,
          distractors: {
            numeratorReversed: solveForConstant(-numerator),
            termsAdded: math`${-k}`,
            denominatorNotSquared: solveForConstant(gradient.mul(v)),
          },
          solution: [
            tex`At $x = 1$ the top is $u = k$ with $u' = ${a}$, and the bottom is $v = ${v}$ with $v' = ${vSlope}$.`,
            math`\frac{${a * v} - ${vSlope}k}{${v ** 2}} = ${gradient}`,
            tex`$${a * v} - ${vSlope}k = ${numerator}$, so $k = ${k}$.`,
          ],
        };
      },
      verify: isConstantForGradient,
    },
  ],
};
