import {
  createFraction,
  formatMonomial,
  formatPolynomial,
  formatPower,
  math,
  tex,
} from '#authoring/format.js';

import { createExpressionVerifier, hasStemValue } from '../stemVerifiers.js';

export default {
  id: 'integer-exponents',
  title: 'Laws of exponents',
  syllabusCodes: ['SL 1.5'],
  misconceptions: {
    negativeExponentNegates: {
      label: 'Negative exponent read as negative number',
      explanation: tex`You let the minus sign in the exponent make the result negative. It means a reciprocal: $a^{-n} = \frac{1}{a^{n}}$.`,
    },
    reciprocalAlsoNegated: {
      label: 'Reciprocal taken and minus sign kept',
      explanation: tex`You took the reciprocal and also made the result negative. The reciprocal is all that the minus sign means, so a positive base gives a positive result.`,
    },
    baseTimesExponent: {
      label: 'Number multiplied by its exponent',
      explanation: tex`You multiplied a number by its exponent. An exponent counts repeated factors: $5^{3} = 5 \times 5 \times 5$, not $5 \times 3$.`,
    },
    coefficientNotRaised: {
      label: 'Coefficient not raised to the power',
      explanation: tex`You applied the outer exponent to the letter only. It applies to every factor in the bracket: $(ax)^{n} = a^{n}x^{n}$.`,
    },
    nestedExponentsAdded: {
      label: 'Exponents added in a power of a power',
      explanation: tex`You added the inner and outer exponents. A power of a power multiplies them: $(a^{m})^{n} = a^{mn}$.`,
    },
    negativeExponentSubtracted: {
      label: 'Sign lost when subtracting an exponent',
      explanation: tex`You lost a minus sign when you subtracted the denominator's exponent. Subtract all of it, in brackets: $m - (p - q) = m - p + q$.`,
    },
    basesIgnored: {
      label: 'Different bases combined',
      explanation: tex`You combined the exponents of powers with different bases. The laws need one base, so rewrite each number as a power of that base first.`,
    },
    exponentPartlyMultiplied: {
      label: 'Only part of the exponent multiplied',
      explanation: tex`When you changed the base, you multiplied only the first term of the exponent. Use brackets: $(a^{2})^{n+3} = a^{2n+6}$.`,
    },
    lawAppliedToDifference: {
      label: 'Exponent law used on a difference',
      explanation: tex`You treated $a^{m} - a^{n}$ as $a^{m-n}$. That law is for division; for a difference, take out a common factor.`,
    },
    oneTermDivided: {
      label: 'Only one term divided',
      explanation: tex`You divided only the first term of the numerator. The denominator divides every term, so factorise the numerator or split the fraction.`,
    },
    productExponentsMultiplied: {
      label: 'Exponents multiplied in a product',
      explanation: tex`You multiplied the exponents of two powers that are multiplied together. Their factors join into one list, so the exponents add: $a^{m} \times a^{n} = a^{m+n}$.`,
    },
    exponentRaised: {
      label: 'Exponent raised to the outer power',
      explanation: tex`You raised the inner exponent to the outer one. $(a^{m})^{n}$ is $n$ copies of $a^{m}$ multiplied together, which is $a^{mn}$.`,
    },
  },
  templates: [
    {
      id: 'negative-exponent',
      level: 1,
      generate(random) {
        const [a, n] = [random.drawInteger(2, 10), random.drawInteger(2, 4)];
        if (a ** n > 1000) return null;
        return {
          stem: tex`Find the value of $${a}^{-${n}}$.`,
          answer: math`${createFraction(1, a ** n)}`,
          distractors: {
            negativeExponentNegates: math`${-(a ** n)}`,
            reciprocalAlsoNegated: math`${createFraction(-1, a ** n)}`,
            baseTimesExponent: math`${-a * n}`,
          },
          solution: [
            'A negative exponent means a reciprocal.',
            math`${a}^{-${n}} = \frac{1}{${a}^{${n}}} = \frac{1}{${a ** n}}`,
          ],
        };
      },
      verify: hasStemValue,
    },
    {
      id: 'product-and-power',
      level: 2,
      generate(random) {
        const p = random.drawInteger(2, 7);
        const [m, n] = [random.drawInteger(3, 6), random.drawInteger(2, 3)];
        return {
          stem: tex`Simplify $$x^{${p}} \times (x^{${m}})^{${n}}$$`,
          answer: math`x^{${p + m * n}}`,
          distractors: {
            nestedExponentsAdded: math`x^{${p + m + n}}`,
            productExponentsMultiplied: math`x^{${p * m * n}}`,
            exponentRaised: math`x^{${p + m ** n}}`,
          },
          solution: [
            math`(x^{${m}})^{${n}} = x^{${m} \times ${n}} = x^{${m * n}}`,
            math`x^{${p}} \times x^{${m * n}} = x^{${p} + ${m * n}} = x^{${p + m * n}}`,
          ],
        };
      },
      verify: createExpressionVerifier('x', [0.9, 1.5]),
    },
    {
      id: 'quotient',
      level: 3,
      generate(random) {
        const [a, n] = [random.drawItem([3, 4, 6]), random.drawInteger(2, 3)];
        const [m, p] = [random.drawInteger(3, 5), random.drawInteger(2, 5)];
        const b = random.drawItem([2, 3, 4, 6].filter((divisor) => a % divisor === 0));
        return {
          stem: tex`Simplify $$\frac{(${a}x^{${m}})^{${n}}}{${b}x^{-${p}}}$$`,
          answer: math`${formatMonomial(a ** n / b, m * n + p)}`,
          distractors: {
            coefficientNotRaised: math`${formatMonomial(a / b, m * n + p)}`,
            nestedExponentsAdded: math`${formatMonomial(a ** n / b, m + n + p)}`,
            negativeExponentSubtracted: math`${formatMonomial(a ** n / b, m * n - p)}`,
            baseTimesExponent: math`${formatMonomial((a * n) / b, m * n + p)}`,
          },
          solution: [
            tex`The numerator is $${formatMonomial(a ** n, m * n)}$.`,
            math`\frac{${a ** n}}{${b}}x^{${m * n} - (-${p})} = ${formatMonomial(a ** n / b, m * n + p)}`,
          ],
        };
      },
      verify: createExpressionVerifier('x', [0.9, 1.5]),
    },
    {
      id: 'common-base',
      level: 4,
      generate(random) {
        const [base, m] = [random.drawItem([2, 3, 5]), random.drawInteger(3, 4)];
        const [p, q] = [random.drawInteger(2, 5), random.drawInteger(1, 4)];
        const formatOption = (...coefficients) =>
          math`${base}^{${formatPolynomial(coefficients, 'n')}}`;
        return {
          stem: tex`Write as a single power of $${base}$. $$\frac{${base ** m}^{n + ${p}}}{${base}^{n - ${q}}}$$`,
          answer: formatOption(m - 1, m * p + q),
          distractors: {
            basesIgnored: formatOption(p + q),
            nestedExponentsAdded: formatOption(m + p + q),
            exponentPartlyMultiplied: formatOption(m - 1, p + q),
            negativeExponentSubtracted: formatOption(m - 1, m * p - q),
          },
          solution: [
            tex`$${base ** m} = ${base}^{${m}}$, so the numerator is ${formatOption(m, m * p)}.`,
            tex`Subtract the exponents: $${m}n + ${m * p} - (n - ${q})$.`,
            tex`The result is ${formatOption(m - 1, m * p + q)}.`,
          ],
        };
      },
      verify: createExpressionVerifier('n'),
    },
    {
      id: 'factorise-powers',
      level: 5,
      generate(random) {
        const base = random.drawInteger(2, 5);
        const [p, q] = [random.drawInteger(2, 4), random.drawInteger(1, 2)];
        const result = base ** (p + q) - base ** q;
        if (result > 750) return null;
        return {
          stem: tex`Simplify, for $n \in \mathbb{Z}$, $$\frac{${base}^{n + ${p}} - ${base}^{n}}{${base}^{n - ${q}}}$$`,
          answer: math`${result}`,
          distractors: {
            lawAppliedToDifference: math`${base}^{${p + q} - n}`,
            oneTermDivided: math`${base ** (p + q)} - ${base}^{n}`,
            negativeExponentSubtracted: math`${createFraction(base ** p - 1, base ** q)}`,
          },
          solution: [
            tex`The numerator is $${base}^{n}(${base}^{${p}} - 1) = ${base ** p - 1} \times ${base}^{n}$.`,
            math`${base}^{n} \div ${base}^{n - ${q}} = ${formatPower(base, q)}`,
            math`${base ** p - 1} \times ${base ** q} = ${result}`,
          ],
        };
      },
      verify: createExpressionVerifier('n'),
    },
  ],
};
