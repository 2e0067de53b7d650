import { DX, E, formatExponential } from '#authoring/calculusNotation.js';
import {
  createFraction,
  formatMonomial,
  formatOperand,
  formatPolynomial,
  formatSum,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { integrate } from '#authoring/numerics.js';
import { createAntiderivativeOptions, createOptions } from '#authoring/options.js';
import { isAntiderivativeOfStem, isValueOfStem } from '#authoring/verifiers.js';

export default {
  id: 'integration-by-parts',
  title: 'Integration by parts',
  syllabusCodes: ['AHL 5.16'],
  misconceptions: {
    integralAdded: {
      label: 'The new integral added',
      explanation: tex`You added the new integral, as in the product rule. Rearranging that rule gives a subtraction: $\int uv'${DX} = uv - \int u'v${DX}$.`,
    },
    integralOmitted: {
      label: 'Stopped at uv',
      explanation: tex`You kept only the $uv$ term. Differentiating $uv$ gives an extra $u'v$, so $\int u'v${DX}$ must be subtracted.`,
    },
    termsReversed: {
      label: 'Subtracted in the wrong order',
      explanation: tex`You subtracted $uv$ from the new integral. The product comes first: $uv - \int u'v${DX}$.`,
    },
    factorsIntegratedSeparately: {
      label: 'Factors integrated separately',
      explanation: tex`You integrated each factor and multiplied the results. Differentiating that does not return the integrand, so use $uv - \int u'v${DX}$.`,
    },
    differentiatedInsteadOfIntegrated: {
      label: 'Exponential differentiated to find v',
      explanation: tex`You multiplied by $k$ each time you integrated $${E}^{kx}$. Only $u$ is differentiated; integrating the other factor divides by $k$.`,
    },
    lowerLimitIgnored: {
      label: 'Lower limit assumed to give zero',
      explanation: tex`You substituted only the upper limit. The antiderivative is not zero at the lower limit, so evaluate it there and subtract.`,
    },
    bracketSignLost: {
      label: 'Sign lost on the second application',
      explanation: tex`You applied the sign in front of the second integral to only the first of its two parts. Put the whole second application in brackets, then expand.`,
    },
  },
  templates: [
    {
      id: 'apply-formula',
      level: 1,
      generate(random) {
        const [u, v] = [random.drawInteger(2, 6), random.drawInteger(2, 7)];
        const [end, known] = [random.drawInteger(1, 4), random.drawSigned(2, 15)];
        return {
          stem: tex`Given that $u(0) = 0$, $u(${end}) = ${u}$, $v(${end}) = ${v}$ and $\int_{0}^{${end}} u'v${DX} = ${known}$, find $$\int_{0}^{${end}} uv'${DX}$$`,
          ...createOptions(u * v - known, {
            integralAdded: u * v + known,
            integralOmitted: u * v,
            termsReversed: known - u * v,
          }),
          solution: [
            math`\int_{0}^{${end}} uv'${DX} = [uv]_{0}^{${end}} - \int_{0}^{${end}} u'v${DX}`,
            math`= ${u} \times ${v} - ${formatOperand(known)} = ${u * v - known}`,
          ],
        };
      },
      // Builds linear u and v that fit the displayed facts, and integrates u v' numerically.
      verify({ formulas: [, uEnd, vEnd, known] }, option) {
        const [end] = uEnd.numbers;
        const vSlope = (2 * (vEnd.value - known.value / uEnd.value)) / end;
        return option.formula.isEqualTo(integrate((x) => (uEnd.value * x * vSlope) / end, 0, end));
      },
    },
    {
      id: 'linear-times-exponential',
      level: 2,
      generate(random) {
        const [k, m] = [random.drawSigned(2, 4), random.drawInteger(1, 3)];
        const [a, exponential] = [m * k ** 2, formatExponential(k)];
        const formatResult = (slope, constant) =>
          `(${formatPolynomial([slope, constant])})${exponential}`;
        return {
          stem: tex`Find $$\int ${a}x${exponential}${DX}$$`,
          ...createAntiderivativeOptions(formatResult(m * k, -m), {
            integralOmitted: `${m * k}x${exponential}`,
            factorsIntegratedSeparately: formatTerm(
              createFraction(m * k, 2),
              `x^{2}${exponential}`,
            ),
            differentiatedInsteadOfIntegrated: formatResult(a * k, -a * k ** 2),
          }),
          solution: [
            tex`Let $u = ${a}x$ and $v' = ${exponential}$, so $u' = ${a}$ and $v = ${createFraction(1, k)}${exponential}$.`,
            math`${m * k}x${exponential} - \int ${formatOperand(m * k)}${exponential}${DX}`,
            math`= ${formatResult(m * k, -m)} + C`,
          ],
        };
      },
      verify: isAntiderivativeOfStem,
    },
    {
      id: 'power-times-logarithm',
      level: 3,
      generate(random) {
        const [n, m] = [random.drawInteger(1, 4), random.drawInteger(1, 4)];
        const power = formatExponential(n + 1, '');
        const formatResult = (coefficient, constant) =>
          formatSum([m * coefficient, power], m * constant);
        const v = formatMonomial(m * (n + 1), n + 1);
        return {
          stem: tex`Find $$\int_{1}^{${E}} ${formatMonomial(m * (n + 1) ** 2, n)}\ln(x)${DX}$$`,
          ...createOptions(formatResult(n, 1), {
            integralAdded: formatResult(n + 2, -1),
            integralOmitted: formatResult(n + 1, 0),
            lowerLimitIgnored: formatResult(n, 0),
          }),
          solution: [
            tex`Let $u = \ln(x)$, so $u' = \frac{1}{x}$ and $v = ${v}$.`,
            tex`An antiderivative is $${v}\ln(x) - ${formatMonomial(m, n + 1)}$.`,
            tex`It is $${formatResult(n, 0)}$ at $${E}$ and $${-m}$ at $1$, so the integral is $${formatResult(n, 1)}$.`,
          ],
        };
      },
      verify: isValueOfStem,
    },
    {
      id: 'parts-twice',
      level: 4,
      generate(random) {
        const [k, m] = [random.drawInteger(2, 5), random.drawInteger(1, 4)];
        const [a, exponential] = [m * k ** 3, formatExponential(k)];
        const formatResult = (coefficient, constant) =>
          formatSum([createFraction(coefficient).mul(m), formatExponential(k, '')], m * constant);
        const endCoefficient = k ** 2 - 2 * k + 2;
        return {
          stem: tex`Find $$\int_{0}^{1} ${a}x^{2}${exponential}${DX}$$`,
          ...createOptions(formatResult(endCoefficient, -2), {
            integralAdded: formatResult(k ** 2 + 2 * k + 2, -2),
            integralOmitted: formatResult(k ** 2, 0),
            bracketSignLost: formatResult(k ** 2 - 2 * k - 2, 2),
          }),
          solution: [
            tex`By parts with $u = x^{2}$: $${m * k ** 2}x^{2}${exponential} - \int ${2 * m * k ** 2}x${exponential}${DX}$.`,
            tex`By parts again with $u = x$: $(${formatPolynomial([m * k ** 2, -2 * m * k, 2 * m])})${exponential}$.`,
            tex`From $0$ to $1$ this gives $${formatResult(endCoefficient, -2)}$.`,
          ],
        };
      },
      verify: isValueOfStem,
    },
    {
      id: 'returning-integral',
      level: 5,
      generate(random) {
        const [a, b] = [random.drawSigned(1, 4), random.drawItem([3, 5])];
        if (Math.abs(a) === b) return null;
        const [exponential, endValue] = [formatExponential(a), formatExponential(a, '\\pi')];
        const formatResult = (numerator, denominator) =>
          formatTerm(createFraction(numerator, denominator), `(${endValue} + 1)`);
        return {
          stem: tex`Integrate by parts twice, with $u$ as the exponential each time, to find $$I = \int_{0}^{\pi} ${exponential}\sin(${b}x)${DX}$$`,
          ...createOptions(formatResult(b, a ** 2 + b ** 2), {
            integralOmitted: formatResult(1, b),
            factorsIntegratedSeparately: formatResult(1, a * b),
            bracketSignLost: formatResult(b, b ** 2 - a ** 2),
          }),
          solution: [
            tex`Once: $I = ${formatSum(formatResult(1, b), [createFraction(a, b), 'J'])}$, where $J = \int_{0}^{\pi} ${exponential}\cos(${b}x)${DX}$.`,
            tex`Again: $J = ${formatTerm(createFraction(-a, b), 'I')}$, because $\sin(${b}x)$ is zero at both limits.`,
            tex`So $${createFraction(a ** 2 + b ** 2, b ** 2)}I = ${formatResult(1, b)}$ and $I = ${formatResult(b, a ** 2 + b ** 2)}$.`,
          ],
        };
      },
      verify: isValueOfStem,
    },
  ],
};
