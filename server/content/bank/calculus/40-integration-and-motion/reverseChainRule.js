import {
  createFraction,
  formatMonomial,
  formatPower,
  formatSurd,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { differentiate, isSameFunction } from '#authoring/numerics.js';
import { isAntiderivativeOfStem, isValueOfStem, readIntegrand } from '#authoring/verifiers.js';

import {
  formatAntiderivative,
  formatDefiniteIntegral,
  formatIntegral,
  isSolutionOfStem,
} from './integralText.js';

export default {
  id: 'reverse-chain-rule',
  title: 'Reverse chain rule',
  syllabusCodes: ['SL 5.10'],
  misconceptions: {
    constantNotAdjusted: {
      label: 'Constant not adjusted',
      explanation: tex`You absorbed the power of $x$ but ignored the number in the inner derivative. For $u = x^{2} + 1$, $x\,\mathrm{d}x$ is $\frac{1}{2}\,\mathrm{d}u$, so that number divides the result.`,
    },
    constantMultiplied: {
      label: 'Constant adjusted the wrong way',
      explanation: tex`You multiplied by the number in the inner derivative. Differentiating would produce that number again, so divide by it.`,
    },
    outerFactorKept: {
      label: 'Outside factor carried along',
      explanation: tex`You kept the factor in $x$ as if it were a constant. It is part of the inner derivative, and is used up when $\mathrm{d}x$ becomes $\mathrm{d}u$.`,
    },
    factorsIntegratedSeparately: {
      label: 'Factors integrated separately',
      explanation: tex`You integrated each factor and multiplied the results. Products do not integrate that way; look for an inner function whose derivative is the other factor.`,
    },
    outerNotIntegrated: {
      label: 'Outer function not integrated',
      explanation: tex`You changed the variable to $u$ but did not then integrate. The power of $u$ still has to be raised by one and divided by the new power.`,
    },
    limitsNotChanged: {
      label: 'Limits for x used for u',
      explanation: tex`You put the original limits into an expression in $u$. They are values of $x$, so convert them to values of $u$ first.`,
    },
  },
  templates: [
    {
      id: 'rewrite-in-u',
      level: 1,
      generate(random) {
        const [a, n, b, m] = [
          random.drawInteger(2, 5),
          random.drawInteger(2, 4),
          random.drawInteger(1, 7),
          random.drawInteger(3, 6),
        ];
        const [factor, inner] = [formatMonomial(a * n, n - 1), `x^{${n}} + ${b}`];
        return {
          stem: tex`With $u = ${inner}$, $$${formatIntegral(`${factor}(${inner})^{${m}}`)}$$ becomes $\int g(u)\,\mathrm{d}u$. What is $g(u)$?`,
          answer: math`${a}u^{${m}}`,
          distractors: {
            constantNotAdjusted: math`${a * n}u^{${m}}`,
            constantMultiplied: math`${a * n ** 2}u^{${m}}`,
            outerFactorKept: math`${factor}u^{${m}}`,
          },
          solution: [
            tex`$\mathrm{d}u = ${formatMonomial(n, n - 1)}\,\mathrm{d}x$, so $${factor}\,\mathrm{d}x = ${a}\,\mathrm{d}u$.`,
            math`g(u) = ${a}u^{${m}}`,
          ],
        };
      },
      verify({ formulas: [substitution, integral] }, option) {
        const u = substitution.toFunction();
        return isSameFunction(
          (x) => option.formula.evaluate({ x, u: u(x) }) * differentiate(u)(x),
          readIntegrand(integral).toFunction(),
        );
      },
    },
    {
      id: 'power-of-quadratic',
      level: 2,
      generate(random) {
        const [a, b, n] = [
          random.drawInteger(1, 4),
          random.drawInteger(1, 7),
          random.drawInteger(2, 5),
        ];
        const [coefficient, inner] = [2 * a * (n + 1), `(x^{2} + ${b})`];
        const power = formatPower(inner, n + 1);
        return {
          stem: tex`Find $$${formatIntegral(`${coefficient}x${inner}^{${n}}`)}$$`,
          answer: formatAntiderivative(a, power),
          distractors: {
            constantNotAdjusted: formatAntiderivative(2 * a, power),
            factorsIntegratedSeparately: formatAntiderivative(a, `x^{2}${power}`),
            outerFactorKept: formatAntiderivative(2 * a, `x${power}`),
          },
          solution: [
            tex`Let $u = x^{2} + ${b}$, so $\mathrm{d}u = 2x\,\mathrm{d}x$.`,
            math`\int ${coefficient / 2}u^{${n}}\,\mathrm{d}u = ${formatMonomial(a, n + 1, 'u')} + C`,
            formatAntiderivative(a, power),
          ],
        };
      },
      verify: isAntiderivativeOfStem,
    },
    {
      id: 'logarithm-by-inspection',
      level: 3,
      generate(random) {
        const [a, n, b] = [
          random.drawInteger(2, 9),
          random.drawItem([2, 4]),
          random.drawInteger(1, 9),
        ];
        const [factor, inner] = [formatPower('x', n - 1), `x^{${n}} + ${b}`];
        const logarithm = tex`\ln(${inner})`;
        return {
          stem: tex`Find $$${formatIntegral(tex`\frac{${a}${factor}}{${inner}}`)}$$`,
          answer: formatAntiderivative(createFraction(a, n), logarithm),
          distractors: {
            constantNotAdjusted: formatAntiderivative(a, logarithm),
            constantMultiplied: formatAntiderivative(a * n, logarithm),
            outerFactorKept: formatAntiderivative(a, `${factor}${logarithm}`),
          },
          solution: [
            tex`Let $u = ${inner}$, so $\mathrm{d}u = ${n}${factor}\,\mathrm{d}x$.`,
            tex`The integral is $${formatTerm(createFraction(a, n), tex`\int \frac{1}{u}\,\mathrm{d}u`)}$.`,
            formatAntiderivative(createFraction(a, n), logarithm),
          ],
        };
      },
      verify: isAntiderivativeOfStem,
    },
    {
      id: 'definite-power-of-sine',
      level: 4,
      generate(random) {
        const [a, n] = [random.drawInteger(1, 6), random.drawInteger(2, 4)];
        const coefficient = a * (n + 1);
        return {
          stem: tex`Find the exact value of $$${formatDefiniteIntegral(tex`${coefficient}\sin^{${n}}(x)\cos(x)`, 0, tex`\frac{\pi}{6}`)}$$`,
          answer: math`${createFraction(a, 2 ** (n + 1))}`,
          distractors: {
            limitsNotChanged: math`${formatTerm(a, tex`\left(\frac{\pi}{6}\right)^{${n + 1}}`)}`,
            outerNotIntegrated: math`${createFraction(coefficient, 2 ** n)}`,
            'antiderivatives.divisionOmitted': math`${createFraction(coefficient, 2 ** (n + 1))}`,
          },
          solution: [
            tex`Let $u = \sin(x)$, so $\mathrm{d}u = \cos(x)\,\mathrm{d}x$ and $u$ runs from $0$ to $\frac{1}{2}$.`,
            math`\left[${formatMonomial(a, n + 1, 'u')}\right]_{0}^{\frac{1}{2}} = ${createFraction(a, 2 ** (n + 1))}`,
          ],
        };
      },
      verify: isValueOfStem,
    },
    {
      id: 'upper-limit-from-logarithm',
      level: 5,
      generate(random) {
        const [a, b, root] = [
          random.drawInteger(1, 4),
          random.drawInteger(1, 3),
          random.drawInteger(2, 4),
        ];
        const ratio = root ** 2;
        const square = ratio * (1 + b) - b;
        const value = formatTerm(a, tex`\ln(${ratio})`);
        return {
          stem: tex`Find $k > 0$ such that $$${formatDefiniteIntegral(tex`\frac{${2 * a}x}{x^{2} + ${b}}`, 1, 'k')} = ${value}$$`,
          answer: math`${formatSurd(square)}`,
          distractors: {
            constantNotAdjusted: math`${formatSurd(root * (1 + b) - b)}`,
            limitsNotChanged: math`${ratio}`,
            'definite-integrals.lowerLimitIgnored': math`${formatSurd(ratio - b)}`,
          },
          solution: [
            tex`An antiderivative is $${formatTerm(a, tex`\ln(x^{2} + ${b})`)}$.`,
            math`${formatTerm(a, tex`\ln\left(\frac{k^{2} + ${b}}{${1 + b}}\right)`)} = ${value}`,
            tex`$k^{2} + ${b} = ${ratio * (1 + b)}$, so $k = ${formatSurd(square)}$.`,
          ],
        };
      },
      verify: isSolutionOfStem,
    },
  ],
};
