import { createFaultyStepVariant, isFirstErrorCorrected } from '#authoring/faultySteps.js';
import {
  createFraction,
  formatMonomial,
  formatPower,
  formatSum,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import {
  differentiate,
  findRoots,
  integrate,
  isClose,
  isSameFunction,
  listIntegers,
} from '#authoring/numerics.js';

import { formatSeries, readGeneralTerm } from './series.js';

const DIVERGENT_CONCLUSION = 'Diverges: the integral is infinite';

const describeConvergence = (value) => tex`Converges: the integral is $${value}$`;

function createConvergentOptions(value, otherDistractors) {
  return {
    answer: describeConvergence(value),
    distractors: {
      integralAsSum: 'Converges: the sum equals the integral',
      nonZeroIntegralDiverges: tex`Diverges: the integral is not $0$`,
      ...otherDistractors,
    },
  };
}

function createDivergentOptions(lowerLimitValue) {
  return {
    answer: DIVERGENT_CONCLUSION,
    distractors: {
      termsTendToZero: tex`Converges: the terms tend to $0$`,
      upperLimitDropped: describeConvergence(lowerLimitValue),
      divergenceInconclusive: 'The test is inconclusive',
    },
  };
}

/** The displayed terms decay like a power, so the integral converges when n f(n) tends to 0. */
function isConclusionCorrect({ formula }, option) {
  const f = readGeneralTerm(formula).toFunction('n');
  if (1e8 * f(1e8) > 1e-2) return option.text === DIVERGENT_CONCLUSION;
  return (
    option.text.startsWith('Converges: the integral') &&
    option.formula.isEqualTo(integrate(f, 1, Infinity))
  );
}

const formatTestStem = (term) =>
  tex`Apply the integral test on $[1, \infty)$ to $$${formatSeries(1, term)}$$ Which conclusion is correct?`;

export default {
  id: 'bc-integral-test',
  title: 'The integral test',
  syllabusCodes: ['BC 10.4'],
  misconceptions: {
    positivityUnchecked: {
      label: 'Sign of the function not checked',
      explanation: tex`You chose a function that keeps changing sign. The test compares the terms with areas, so the function must be positive.`,
    },
    decreaseUnchecked: {
      label: 'Decrease not checked',
      explanation: tex`You applied the test on an interval where the function increases. It must be decreasing there, so check the sign of $f'$ first.`,
    },
    continuityUnchecked: {
      label: 'Continuity not checked',
      explanation: tex`You chose a function with a vertical asymptote inside the interval. The test needs it to be continuous on the whole interval.`,
    },
    integralAsSum: {
      label: 'Integral taken as the sum',
      explanation: tex`You took the value of the integral to be the sum of the series. The test says only that both converge or both diverge. Their values differ.`,
    },
    nonZeroIntegralDiverges: {
      label: 'Non-zero integral taken as divergence',
      explanation: tex`You required the integral to be $0$, as the terms must be in the limit. Any finite value of the integral means that the series converges.`,
    },
    termsTendToZero: {
      label: 'Terms tending to 0 taken as convergence',
      explanation: tex`You concluded convergence because the terms tend to $0$. That is necessary but not enough, as $\sum\frac{1}{n}$ shows. The improper integral must be finite.`,
    },
    upperLimitDropped: {
      label: 'Value at infinity taken as 0',
      explanation: tex`You assumed that the antiderivative vanishes at infinity. Take the limit: here it grows without bound, so the integral diverges.`,
    },
    divergenceInconclusive: {
      label: 'Divergent integral taken as inconclusive',
      explanation: tex`You treated the test as working in one direction only. When its conditions hold, a divergent integral proves that the series diverges.`,
    },
    constantFactorLost: {
      label: 'Constant factor lost in antiderivative',
      explanation: tex`You did not divide by the constant that comes from the new power or the inner derivative. Differentiate your antiderivative to check it.`,
    },
    lowerLimitNotSubtracted: {
      label: 'Value at the lower limit not subtracted',
      explanation: tex`You took the value of the antiderivative at the lower limit as the integral. Subtract it from the limit at infinity: a positive function has a positive integral.`,
    },
    boundaryIncluded: {
      label: 'Exponent 1 counted as convergent',
      explanation: tex`You included the case where the exponent is $1$. The integral of $\frac{1}{u}$ is a logarithm, which is unbounded, so the exponent must be greater than $1$.`,
    },
    conditionReversed: {
      label: 'Convergence condition reversed',
      explanation: tex`You required the exponent to be less than $1$, which is the condition near $0$. On an infinite interval, the integral of $u^{-q}$ converges when $q > 1$.`,
    },
    remainingIntegralDropped: {
      label: 'Second term of parts left out',
      explanation: tex`You kept only $uv$ when integrating by parts. The remaining integral $-\int v\,du$ also contributes.`,
    },
    infiniteIntervalDiverges: {
      label: 'Infinite interval taken as infinite area',
      explanation: tex`You assumed that a positive function has infinite area over an infinite interval. If it falls quickly enough the area is finite, so find the limit of the antiderivative.`,
    },
  },
  templates: [
    {
      id: 'check-conditions',
      level: 1,
      generate(random) {
        const [a, b, c] = random.drawSample([2, 3, 4, 5, 6, 7], 3);
        const power = formatPower('x', random.drawInteger(1, 3));
        return {
          stem: tex`Which function meets the conditions of the integral test for $x \ge 1$?`,
          answer: math`\dfrac{${a}}{${power} + ${b}}`,
          distractors: {
            positivityUnchecked: math`\dfrac{\cos(x)}{x^{2} + ${c}}`,
            decreaseUnchecked: math`\dfrac{x^{2}}{x^{2} + ${c}}`,
            continuityUnchecked: math`\dfrac{${b}}{(x - ${c})^{2}}`,
          },
          solution: [
            'The function must be continuous, positive and decreasing on the interval.',
            tex`For $x \ge 1$, the denominator $${power} + ${b}$ is positive and increasing, so $\dfrac{${a}}{${power} + ${b}}$ meets all three conditions.`,
          ],
        };
      },
      verify(stem, option) {
        const values = listIntegers(4, 80).map((index) =>
          option.formula.evaluate({ x: index / 4 }),
        );
        return values.every((value, index) => value > 0 && value < (values[index - 1] ?? Infinity));
      },
    },
    {
      id: 'power-terms',
      level: 2,
      generate(random) {
        const [a, k] = [random.drawInteger(2, 9), random.drawInteger(3, 5)];
        if (random.drawItem([true, false])) {
          const value = createFraction(a, k - 1);
          return {
            stem: formatTestStem(tex`\frac{${a}}{n^{${k}}}`),
            ...createConvergentOptions(value, { infiniteIntervalDiverges: DIVERGENT_CONCLUSION }),
            solution: [
              tex`$f(x) = ${a}x^{${-k}}$ is continuous, positive and decreasing, with antiderivative $${formatMonomial(value.neg(), 1 - k)}$.`,
              tex`This tends to $0$ as $x \to \infty$, so the integral is $${value}$ and the series converges. Its sum is not equal to the integral.`,
            ],
          };
        }
        const coefficient = createFraction(a * k, k - 1);
        return {
          stem: formatTestStem(tex`\frac{${a}}{\sqrt[${k}]{n}}`),
          ...createDivergentOptions(coefficient.neg()),
          solution: [
            tex`$f(x) = ${a}x^{-1/${k}}$ is continuous, positive and decreasing, with antiderivative $${coefficient}x^{${k - 1}/${k}}$.`,
            'This grows without bound, so the integral and the series both diverge.',
          ],
        };
      },
      verify: isConclusionCorrect,
    },
    {
      id: 'substitution-terms',
      level: 3,
      generate(random) {
        const [a, b, k] = [
          random.drawInteger(1, 9),
          random.drawInteger(1, 2),
          random.drawInteger(3, 4),
        ];
        const [numerator, inner] = [formatMonomial(a, k - 1, 'n'), `n^{${k}} + ${b}`];
        const [factor, substitution] = [
          createFraction(a, k),
          tex`For $x \ge 1$ the matching function is continuous, positive and decreasing. Substitute $u = x^{${k}} + ${b}$.`,
        ];
        if (random.drawItem([true, false])) {
          const value = factor.div(1 + b);
          // The function decreases from x = 1 only under this condition.
          if (b * (k - 1) > k + 1) return null;
          return {
            stem: formatTestStem(tex`\frac{${numerator}}{(${inner})^{2}}`),
            ...createConvergentOptions(value, {
              constantFactorLost: describeConvergence(value.mul(k)),
            }),
            solution: [
              substitution,
              tex`The integral becomes $\int_{${1 + b}}^{\infty}${formatMonomial(factor, -2, 'u')}\,du = ${value}$, so the series converges.`,
            ],
          };
        }
        const shift = random.drawInteger(1, 9);
        const linear = `${k}n + ${shift}`;
        return {
          stem: formatTestStem(tex`\frac{${a}}{${linear}}`),
          ...createDivergentOptions(formatTerm(factor.neg(), tex`\ln(${k + shift})`)),
          solution: [
            tex`The matching function is continuous, positive and decreasing, with antiderivative $${formatTerm(factor, tex`\ln(${k}x + ${shift})`)}$.`,
            'This grows without bound, so the integral and the series both diverge.',
          ],
        };
      },
      verify: isConclusionCorrect,
    },
    {
      id: 'find-faulty-step',
      level: 3,
      generate(random) {
        const [a, k, shift] = [
          random.drawInteger(1, 5),
          random.drawInteger(2, 5),
          random.drawInteger(1, 4),
        ];
        const coefficient = a * k;
        return createFaultyStepVariant(random, {
          task: tex`A student applies the integral test on $[1, \infty)$ to $$${formatSeries(1, tex`\frac{${coefficient}}{(${k}n + ${shift})^{2}}`)}$$`,
          misconceptions: ['constantFactorLost', 'lowerLimitNotSubtracted', 'integralAsSum'],
          listLines([isFactorLost, isSubtractionOmitted, isIntegralTakenAsSum]) {
            const numerator = isFactorLost ? coefficient : a;
            const value = createFraction(isSubtractionOmitted ? -numerator : numerator, k + shift);
            return [
              tex`\text{Antiderivative} = -\frac{${numerator}}{${k}x + ${shift}}`,
              tex`\text{Integral} = ${value}`,
              isIntegralTakenAsSum ? tex`\text{Converges to } ${value}` : tex`\text{Converges}`,
            ];
          },
          reasons: [
            tex`Divide by the new power, $-1$, and by the inner derivative, $${k}$`,
            tex`It tends to $0$ as $x \to \infty$, so subtract its value at $x = 1$ from $0$`,
            'The test gives convergence, but not the sum',
          ],
        });
      },
      verify: (stem, option) =>
        isFirstErrorCorrected(stem, option, (line, index) => {
          const f = readGeneralTerm(stem.formula).toFunction('n');
          if (index === 0) return isSameFunction(differentiate(line.toFunction()), f);
          if (index === 1) return line.isEqualTo(integrate(f, 1, Infinity));
          // The sum of decreasing terms exceeds the integral, so line 3 must state no value.
          return line.numbers.length === 0;
        }),
    },
    {
      id: 'logarithmic-series',
      level: 4,
      generate(random) {
        const [a, b] = [random.drawInteger(2, 5), random.drawSigned(2, 6)];
        const [exponent, boundary] = [formatSum([a, 'p'], b), createFraction(1 - b, a)];
        return {
          stem: tex`Find all values of $p$ for which this series converges. $$${formatSeries(2, tex`\frac{1}{n(\ln(n))^{${exponent}}}`)}$$`,
          answer: math`p > ${boundary}`,
          distractors: {
            boundaryIncluded: math`p \ge ${boundary}`,
            conditionReversed: math`p < ${boundary}`,
            termsTendToZero: tex`All values of $p$`,
          },
          solution: [
            tex`The terms are positive and eventually decreasing. With $u = \ln(x)$, the integral becomes $\int_{\ln(2)}^{\infty}\frac{du}{u^{${exponent}}}$.`,
            tex`This converges exactly when $${exponent} > 1$, that is, $p > ${boundary}$.`,
          ],
        };
      },
      // Measures the power at which the integrand decays in u = ln(n), at and around the boundary.
      verify({ formula }, option) {
        if (option.formula.sides.length === 1) return false;
        const term = readGeneralTerm(formula);
        const getIntegrand = (u, p) => Math.exp(u) * term.evaluate({ n: Math.exp(u), p });
        const isConvergent = (p) => Math.log2(getIntegrand(10, p) / getIntegrand(20, p)) > 1 + 1e-9;
        return [-0.01, 0, 0.01]
          .map((offset) => option.formula.value + offset)
          .every((p) => option.formula.isSatisfiedBy({ p }) === isConvergent(p));
      },
    },
    {
      id: 'eventually-decreasing',
      level: 5,
      generate(random) {
        const [a, k] = [random.drawInteger(1, 4), random.drawInteger(2, 6)];
        const formatOption = (coefficient, power = '-1') => math`${coefficient}e^{${power}}`;
        return {
          stem: tex`The integral test is to be applied to $$${formatSeries(1, formatTerm(a, tex`ne^{-n/${k}}`))}$$ Let $f$ be the matching function, and $N$ the least positive integer for which the conditions hold on $[N, \infty)$. Find $\int_{N}^{\infty}f(x)\,dx$.`,
          answer: formatOption(2 * a * k * k),
          distractors: {
            decreaseUnchecked: formatOption(a * k * (k + 1), `-1/${k}`),
            remainingIntegralDropped: formatOption(a * k * k),
            constantFactorLost: formatOption(a * (k + 1)),
          },
          solution: [
            tex`$f'(x) = ${formatTerm(a, tex`e^{-x/${k}}`)}\left(1 - \frac{x}{${k}}\right)$, so $f$ decreases for $x \ge ${k}$ and $N = ${k}$.`,
            tex`By parts, an antiderivative is $-(${a * k}x + ${a * k * k})e^{-x/${k}}$, which tends to $0$.`,
            tex`The integral is ${formatOption(2 * a * k * k)}. It is finite, so the series converges.`,
          ],
        };
      },
      verify({ formula }, option) {
        const f = readGeneralTerm(formula).toFunction('n');
        const [peak] = findRoots(differentiate(f), 1, 10, 7);
        return isClose(option.formula.value, integrate(f, Math.round(peak), 300, 4));
      },
    },
  ],
};
