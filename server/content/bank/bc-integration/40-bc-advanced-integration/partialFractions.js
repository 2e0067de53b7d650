import {
  formatAntiderivative,
  formatIndefiniteIntegral,
  formatIntegral,
  formatLogarithm,
} from '#authoring/apNotation.js';
import {
  createFraction,
  formatPolynomial,
  formatSum,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { isSameFunction } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';
import { isAntiderivativeOfStem, isValueOfStem } from '#authoring/verifiers.js';

const formatFactor = (constant) => formatPolynomial([1, constant]);

/** Takes `[numerator, denominator]` pairs, each with a number as its numerator. */
function formatFractionSum(...fractions) {
  return formatSum(
    ...fractions.map(
      ([numerator, denominator]) =>
        tex`${numerator < 0 ? '-' : ''}\frac{${Math.abs(numerator)}}{${denominator}}`,
    ),
  );
}

export default {
  id: 'bc-partial-fractions',
  title: 'Integrating with partial fractions',
  syllabusCodes: ['BC 6.12'],
  misconceptions: {
    numeratorsSwapped: {
      label: 'Numerators over the wrong factors',
      explanation: tex`You paired each constant with the other factor. The value of $x$ that makes a factor zero gives the constant that sits over that same factor.`,
    },
    rootSignReversed: {
      label: 'Root substituted with the wrong sign',
      explanation: tex`You covered up the factor $x + a$ and substituted $x = a$. That factor is zero at $x = -a$, so use that value.`,
    },
    otherFactorIgnored: {
      label: 'Not divided by the other factor',
      explanation: tex`You substituted the root into the numerator and stopped. Divide by the value of the other factor there as well.`,
    },
    logOfDenominator: {
      label: 'Log of the whole denominator',
      explanation: tex`You multiplied the numerator by the logarithm of the denominator. That needs the denominator's derivative on top. Split the fraction so that each denominator is linear.`,
    },
    logarithmsMultiplied: {
      label: 'Each factor integrated separately',
      explanation: tex`You integrated the reciprocal of each factor and multiplied the logarithms. Integrals split over sums and not over products, so write the fraction as a sum first.`,
    },
    linearCoefficientIgnored: {
      label: 'Coefficient of x ignored in the log',
      explanation: tex`You integrated $\frac{1}{ax + b}$ to $\ln|ax + b|$. The chain rule would bring out a factor $a$, so divide by $a$.`,
    },
    divisionSkipped: {
      label: 'Decomposed without dividing first',
      explanation: tex`You covered up factors straight away, which loses the quotient. When the numerator's degree is at least the denominator's, divide first.`,
    },
  },
  templates: [
    {
      id: 'find-one-numerator',
      level: 1,
      generate(random) {
        const [a, b] = random.drawSample([-4, -3, -2, -1, 1, 2, 3, 5], 2);
        const [first, second] = [random.drawInteger(1, 5), random.drawInteger(1, 5)];
        if (a + b === 0) return null;
        const [p, q] = [first + second, first * b + second * a];
        return {
          stem: tex`Find $A$ when $$\frac{${formatPolynomial([p, q])}}{(${formatFactor(a)})(${formatFactor(b)})}$$ is written as $\frac{A}{${formatFactor(a)}} + \frac{B}{${formatFactor(b)}}$.`,
          ...createOptions(first, {
            numeratorsSwapped: second,
            rootSignReversed: createFraction(p * a + q, a + b),
            otherFactorIgnored: q - p * a,
          }),
          solution: [
            math`${formatPolynomial([p, q])} = A(${formatFactor(b)}) + B(${formatFactor(a)})`,
            tex`Put $x = ${-a}$: $${q - p * a} = ${formatTerm(b - a, 'A')}$, so $A = ${first}$.`,
          ],
        };
      },
      // With the correct A, solving for B gives the same value at every x.
      verify({ formulas: [, fraction, decomposition] }, option) {
        const solveForB = (x) =>
          (fraction.evaluate({ x }) -
            decomposition.evaluate({ x, A: option.formula.value, B: 0 })) /
          decomposition.evaluate({ x, A: 0, B: 1 });
        return isSameFunction(solveForB, () => solveForB(0.1), [0.2, 0.8]);
      },
    },
    {
      id: 'constant-numerator',
      level: 2,
      generate(random) {
        const [a, gap, m] = [
          random.drawSigned(1, 4),
          random.drawInteger(2, 5),
          random.drawInteger(1, 3),
        ];
        const [b, k] = [a + gap, m * gap];
        if (b === 0 || a + b === 0) return null;
        const [first, second] = [a, b].map(formatFactor);
        const product = `(${first})(${second})`;
        const formatLogOfRatio = (top, bottom) =>
          formatTerm(m, tex`\ln\left|\frac{${top}}{${bottom}}\right|`);
        return {
          stem: tex`Find $$${formatIndefiniteIntegral(tex`\frac{${k}}{${product}}`)}$$`,
          ...createOptions(
            formatLogOfRatio(first, second),
            {
              numeratorsSwapped: formatLogOfRatio(second, first),
              logOfDenominator: tex`${k}\ln\left|${product}\right|`,
              logarithmsMultiplied: tex`${k}\ln|${first}| \cdot \ln|${second}|`,
            },
            formatAntiderivative,
          ),
          solution: [
            tex`The integrand is $${formatFractionSum([m, first], [-m, second])}$.`,
            tex`Integrate each term and combine the logarithms: ${formatAntiderivative(formatLogOfRatio(first, second))}.`,
          ],
        };
      },
      verify: isAntiderivativeOfStem,
    },
    {
      id: 'factor-the-denominator',
      level: 3,
      generate(random) {
        const [a, b] = [random.drawItem([1, 3, 5]), random.drawSigned(1, 4)];
        const [first, second] = [2 * random.drawInteger(1, 3), 2 * random.drawSigned(1, 2)];
        const coefficients = [first + 2 * second, first * b + second * a];
        if (coefficients.includes(0)) return null;
        const [numerator, denominator] = [coefficients, [2, a + 2 * b, a * b]].map((list) =>
          formatPolynomial(list),
        );
        const factors = [`2x + ${a}`, formatFactor(b)];
        const formatLogs = (...multiples) =>
          formatSum(...multiples.map((multiple, index) => [multiple, tex`\ln|${factors[index]}|`]));
        return {
          stem: tex`Apart from a constant, what is this integral? $$${formatIndefiniteIntegral(tex`\frac{${numerator}}{${denominator}}`)}$$`,
          ...createOptions(formatLogs(first / 2, second), {
            linearCoefficientIgnored: formatLogs(first, second),
            numeratorsSwapped: formatLogs(second / 2, first),
            logOfDenominator: tex`(${numerator})\ln|${denominator}|`,
          }),
          solution: [
            tex`The denominator is $(${factors[0]})(${factors[1]})$, and the integrand is $${formatFractionSum([first, factors[0]], [second, factors[1]])}$.`,
            tex`The first logarithm needs a factor $\frac{1}{2}$: ${formatAntiderivative(formatLogs(first / 2, second))}.`,
          ],
        };
      },
      verify: isAntiderivativeOfStem,
    },
    {
      id: 'single-logarithm',
      level: 4,
      generate(random) {
        const [a, m, end] = [
          random.drawInteger(2, 5),
          random.drawInteger(1, 3),
          random.drawInteger(2, 6),
        ];
        const [upperRatio, lowerRatio] = [end, 1].map((x) => createFraction(x, x + a));
        const ratio = upperRatio.div(lowerRatio);
        return {
          stem: tex`Evaluate $$${formatIntegral(tex`\frac{${m * a}}{x^{2} + ${a}x}`, [1, end])}$$`,
          ...createOptions(formatLogarithm(m, ratio), {
            numeratorsSwapped: formatLogarithm(m, ratio.inverse()),
            logOfDenominator: formatLogarithm(m * a, createFraction(end * (end + a), 1 + a)),
            'bc-integration-by-parts.lowerBoundIgnored': formatLogarithm(m, upperRatio),
          }),
          solution: [
            tex`The integrand is $${formatFractionSum([m, 'x'], [-m, `x + ${a}`])}$, with antiderivative $${formatTerm(m, tex`\ln\left|\frac{x}{x + ${a}}\right|`)}$.`,
            math`${formatLogarithm(m, upperRatio)} - ${formatLogarithm(m, lowerRatio)} = ${formatLogarithm(m, ratio)}`,
          ],
        };
      },
      verify: isValueOfStem,
    },
    {
      id: 'divide-then-decompose',
      level: 5,
      generate(random) {
        const [m, q, end] = [
          random.drawInteger(1, 3),
          random.drawInteger(1, 5),
          random.drawItem([2, 4, 6]),
        ];
        const [first, second] = [m + q, -4 * m - q];
        const formatResult = (
          constant,
          firstMultiple,
          secondMultiple,
          secondArgument = end / 2 + 1,
        ) =>
          formatSum(
            constant,
            formatLogarithm(firstMultiple, end + 1),
            formatLogarithm(secondMultiple, secondArgument),
          );
        const value = formatResult(m * end, first, second);
        return {
          stem: tex`Evaluate $$${formatIntegral(tex`\frac{${formatPolynomial([m, 0, q])}}{x^{2} + 3x + 2}`, [0, end])}$$`,
          ...createOptions(value, {
            divisionSkipped: formatResult(0, first, second),
            numeratorsSwapped: formatResult(m * end, second, first),
            'bc-integration-by-parts.lowerBoundIgnored': formatResult(
              m * end,
              first,
              second,
              end + 2,
            ),
          }),
          solution: [
            tex`The degrees are equal, so divide: the quotient is $${m}$ and the remainder is $${formatPolynomial([-3 * m, q - 2 * m])}$.`,
            tex`The integrand is $${m} + ${formatFractionSum([first, 'x + 1'], [second, 'x + 2'])}$.`,
            tex`Integrating from $0$ to $${end}$ gives $${value}$.`,
          ],
        };
      },
      verify: isValueOfStem,
    },
  ],
};
