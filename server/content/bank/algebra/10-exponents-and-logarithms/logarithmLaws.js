import { createFaultyStepVariant, isFirstErrorCorrected } from '#authoring/faultySteps.js';
import { formatPolynomial, formatSum, formatSurd, math, tex } from '#authoring/format.js';

import { createSolutionVerifier, hasStemValue } from '../stemVerifiers.js';

export default {
  id: 'laws-of-logarithms',
  title: 'Laws of logarithms',
  syllabusCodes: ['SL 1.7'],
  misconceptions: {
    logarithmTreatedAsLinear: {
      label: 'Insides added or subtracted',
      explanation: tex`You added or subtracted the numbers inside the logarithms. Adding logarithms multiplies the insides, and subtracting logarithms divides them.`,
    },
    logarithmsDivided: {
      label: 'Logarithms divided',
      explanation: tex`You divided one logarithm by the other. The division belongs inside a single logarithm: $\ln(a) - \ln(b) = \ln\left(\frac{a}{b}\right)$.`,
    },
    quotientInverted: {
      label: 'Quotient upside down',
      explanation: tex`You matched the subtracted logarithm with the numerator. The one that is subtracted goes with the denominator: $\ln(a) - \ln(b) = \ln\left(\frac{a}{b}\right)$.`,
    },
    coefficientMultipliesInside: {
      label: 'Coefficient multiplied into the inside',
      explanation: tex`You multiplied the inside by the number in front. That number becomes an exponent: $n\ln(a) = \ln(a^{n})$.`,
    },
    coefficientAppliedToAll: {
      label: 'Coefficient applied to both logarithms',
      explanation: tex`You combined the logarithms first and then applied the coefficient to the result. It belongs to one logarithm only, so use the power law first.`,
    },
    logarithmRaised: {
      label: 'Power applied to the logarithm',
      explanation: tex`You wrote $\ln(a^{n})$ as $(\ln(a))^{n}$. An exponent inside a logarithm comes out as a factor: $n\ln(a)$.`,
    },
    baseChangeInverted: {
      label: 'Change of base multiplied, not divided',
      explanation: tex`You multiplied by the logarithm of the old base. Divide by it: $\log_{a}(x) = \frac{\log_{b}(x)}{\log_{b}(a)}$.`,
    },
    basesIgnored: {
      label: 'Different bases combined',
      explanation: tex`You combined the logarithms as if both had the smaller base. The laws need one base, so change the base first.`,
    },
    basesMultiplied: {
      label: 'Bases multiplied',
      explanation: tex`You added two logarithms by multiplying their bases. The product law multiplies the insides of logarithms with the same base, so change the base first.`,
    },
    invalidRootKept: {
      label: 'Root outside the domain kept',
      explanation: tex`You kept both roots of the quadratic. One makes the inside of a logarithm negative, so check each root in the original equation.`,
    },
    constantNotConverted: {
      label: 'Logarithm dropped from one side only',
      explanation: tex`You removed the logarithm and left the other side as it was. $\log_{a}(y) = n$ gives $y = a^{n}$, not $y = n$.`,
    },
  },
  templates: [
    {
      id: 'difference',
      level: 1,
      generate(random) {
        const [b, quotient] = random.drawSample([2, 3, 5, 6, 7], 2);
        const a = b * quotient;
        return {
          stem: tex`Which of these is equal to $\ln(${a}) - \ln(${b})$?`,
          answer: math`\ln(${quotient})`,
          distractors: {
            logarithmTreatedAsLinear: math`\ln(${a - b})`,
            logarithmsDivided: math`\frac{\ln(${a})}{\ln(${b})}`,
            quotientInverted: math`\ln\left(\frac{1}{${quotient}}\right)`,
          },
          solution: [
            'Subtracting logarithms divides the insides.',
            math`\ln\left(\frac{${a}}{${b}}\right) = \ln(${quotient})`,
          ],
        };
      },
      verify: hasStemValue,
    },
    {
      id: 'single-logarithm',
      level: 2,
      generate(random) {
        const [a, b] = random.drawSample([2, 3, 4, 5, 7], 2);
        const n = random.drawInteger(2, 3);
        return {
          stem: tex`Write as a single logarithm. $$${n}\ln(${a}) + \ln(${b})$$`,
          answer: math`\ln(${a ** n * b})`,
          distractors: {
            logarithmTreatedAsLinear: math`\ln(${a ** n + b})`,
            coefficientMultipliesInside: math`\ln(${n * a * b})`,
            coefficientAppliedToAll: math`\ln(${(a * b) ** n})`,
          },
          solution: [
            math`${n}\ln(${a}) = \ln(${a}^{${n}}) = \ln(${a ** n})`,
            math`\ln(${a ** n}) + \ln(${b}) = \ln(${a ** n * b})`,
          ],
        };
      },
      verify: hasStemValue,
    },
    {
      id: 'express-in-letters',
      level: 3,
      generate(random) {
        const [a, b] = random.drawSample([2, 3, 5, 7], 2);
        const [m, n] = random.drawSample([2, 3, 4, 5], 2);
        if (Math.max(a ** m, b ** n) > 350) return null;
        return {
          stem: tex`Let $p = \ln(${a})$ and $q = \ln(${b})$. Write in terms of $p$ and $q$: $$\ln\left(\frac{${a ** m}}{${b ** n}}\right)$$`,
          answer: math`${m}p - ${n}q`,
          distractors: {
            logarithmRaised: math`p^{${m}} - q^{${n}}`,
            logarithmsDivided: math`\frac{${m}p}{${n}q}`,
            quotientInverted: math`${n}q - ${m}p`,
          },
          solution: [
            tex`By the quotient law, this is $\ln(${a}^{${m}}) - \ln(${b}^{${n}})$.`,
            math`${m}\ln(${a}) - ${n}\ln(${b}) = ${m}p - ${n}q`,
          ],
        };
      },
      verify: ({ formula, formulas: [p, q] }, option) =>
        formula.isEqualTo(option.formula.evaluate({ p: p.value, q: q.value })),
    },
    {
      id: 'find-faulty-step',
      level: 3,
      generate(random) {
        const [a, b] = random.drawSample([3, 4, 6, 8, 10], 2);
        const [n, c] = [random.drawInteger(2, 3), random.drawInteger(2, 6)];
        if (
          c === b ||
          a ** n > 220 ||
          [a ** n * b, n * a * b, a ** n + b].some((value) => value % c !== 0)
        )
          return null;
        return createFaultyStepVariant(random, {
          task: tex`A student writes this as a single logarithm. $$${n}\ln(${a}) + \ln(${b}) - \ln(${c})$$`,
          misconceptions: [
            'coefficientMultipliesInside',
            'logarithmTreatedAsLinear',
            'logarithmsDivided',
          ],
          listLines([isCoefficientMultiplied, areInsidesAdded, areLogarithmsDivided]) {
            const first = isCoefficientMultiplied ? n * a : a ** n;
            const combined = areInsidesAdded ? first + b : first * b;
            return [
              tex`\ln(${first}) + \ln(${b}) - \ln(${c})`,
              tex`\ln(${combined}) - \ln(${c})`,
              areLogarithmsDivided
                ? tex`\dfrac{\ln(${combined})}{\ln(${c})}`
                : tex`\ln(${combined / c})`,
            ];
          },
          reasons: [
            'The coefficient becomes an exponent',
            'Adding logarithms multiplies the insides',
            'Subtracting logarithms divides the insides',
          ],
        });
      },
      verify: (stem, option) =>
        isFirstErrorCorrected(stem, option, (line) => hasStemValue(stem, { formula: line })),
    },
    {
      id: 'change-base',
      level: 4,
      generate(random) {
        const [base, m] = [random.drawItem([2, 3, 5]), random.drawInteger(2, 3)];
        const multiple = 2 * random.drawInteger(1, 3);
        const total = multiple * (m + 1);
        return {
          stem: tex`Solve $$\log_{${base}}(x) + \log_{${base ** m}}(x) = ${total}$$`,
          answer: math`${base}^{${multiple * m}}`,
          distractors: {
            baseChangeInverted: math`${base}^{${multiple}}`,
            basesIgnored: math`${base}^{${total / 2}}`,
            basesMultiplied: math`${base}^{${total * (m + 1)}}`,
          },
          solution: [
            math`\log_{${base ** m}}(x) = \frac{\log_{${base}}(x)}{\log_{${base}}(${base ** m})} = \frac{1}{${m}}\log_{${base}}(x)`,
            tex`$\frac{${m + 1}}{${m}}\log_{${base}}(x) = ${total}$, so $\log_{${base}}(x) = ${multiple * m}$.`,
            math`x = ${base}^{${multiple * m}}`,
          ],
        };
      },
      verify: createSolutionVerifier(),
    },
    {
      id: 'logarithmic-equation',
      level: 5,
      generate(random) {
        const base = random.drawInteger(2, 3);
        const [m, n] = random.drawSample([0, 1, 2, 3], 2);
        const x = random.drawInteger(2, 7);
        const [p, q] = [base ** m - x, base ** n - x];
        const [total, product, otherRoot] = [m + n, base ** (m + n), -p - q - x];
        if (p * q === 0 || total < 2 || product > 81 || (p + q) % 2 !== 0) return null;
        const [first, second] = [formatPolynomial([1, p]), formatPolynomial([1, q])];
        const radicand = ((p - q) / 2) ** 2 + total;
        if (Number.isInteger(Math.sqrt(radicand))) return null;
        return {
          stem: tex`Find all solutions of $$\log_{${base}}(${first}) = ${total} - \log_{${base}}(${second})$$`,
          answer: math`${x}`,
          distractors: {
            invalidRootKept: math`${otherRoot},\ ${x}`,
            logarithmTreatedAsLinear: math`${(product - p - q) / 2}`,
            constantNotConverted: math`${formatSum(-(p + q) / 2, formatSurd(radicand))}`,
          },
          solution: [
            tex`Collect the logarithms and use the product law: $(${first})(${second}) = ${base}^{${total}}$.`,
            tex`$${formatPolynomial([1, p + q, p * q - product])} = 0$, so $x = ${x}$ or $x = ${otherRoot}$.`,
            tex`$x = ${otherRoot}$ makes the insides negative, so $x = ${x}$.`,
          ],
        };
      },
      verify: (stem, option) =>
        option.formula.values.every((x) => stem.formula.isSatisfiedBy({ x })),
    },
  ],
};
