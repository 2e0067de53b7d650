import {
  createFraction,
  formatMonomial,
  formatSum,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { integrate, sumValues } from '#authoring/numerics.js';
import { evaluateTerms, formatTerms, integrateTerms } from '#authoring/powerTerms.js';

import {
  ALTERNATING_FUNCTIONS,
  formatSeries,
  listMaclaurinTerms,
  measureMaclaurinTerms,
} from './series.js';

export default {
  id: 'bc-integrals-from-series',
  title: 'Integrals and sums from series',
  syllabusCodes: ['BC 10.15'],
  misconceptions: {
    notIntegrated: {
      label: 'Series used without integrating',
      explanation: tex`You put the upper limit into the series of the integrand. Integrate each term first, then substitute the limit.`,
    },
    endpointsSubtracted: {
      label: 'Integrand evaluated at both limits',
      explanation: tex`You subtracted the values of the integrand at the two limits. It is the antiderivative that is evaluated there, so integrate each term first.`,
    },
    firstTermMissed: {
      label: 'The n = 0 term left out',
      explanation: tex`You summed the geometric series from $n = 1$. This one starts at $n = 0$, so that term is the first term in $\frac{a}{1 - r}$.`,
    },
    ratioSignWrong: {
      label: 'Sign of the ratio reversed',
      explanation: tex`You used the geometric series with the wrong sign in its denominator. A series with ratio $r$ sums to $\frac{a}{1 - r}$, so alternating terms give a plus sign.`,
    },
    geometricSumGiven: {
      label: 'Summed as a geometric series',
      explanation: tex`You ignored the factor $n$ in the denominator and summed a geometric series. That factor comes from integrating a geometric series, so the sum is a logarithm.`,
    },
    logarithmSignWrong: {
      label: 'Sign lost in the logarithm',
      explanation: tex`You gave the logarithm the wrong sign. An antiderivative of $\frac{1}{1 - x}$ is $-\ln(1 - x)$, and one of $\frac{1}{1 + x}$ is $+\ln(1 + x)$.`,
    },
    lastTermAsBound: {
      label: 'Last term kept used as the bound',
      explanation: tex`You bounded the error by the last term that you kept. The alternating series bound is the first term left out.`,
    },
    alternationLost: {
      label: 'Alternating signs lost',
      explanation: tex`You made every term positive. This series alternates in sign, and integrating does not change the signs.`,
    },
  },
  templates: [
    {
      id: 'integrate-given-terms',
      level: 1,
      generate(random) {
        const terms = [
          [random.drawInteger(1, 5), 0],
          [random.drawSigned(1, 4), 1],
          [random.drawSigned(1, 5), 2],
        ];
        const end = createFraction(1, random.drawInteger(1, 2));
        const estimate = evaluateTerms(integrateTerms(terms), end);
        return {
          stem: tex`The Maclaurin series for $f$ begins $$${formatTerms(terms)}$$ Use these terms to estimate the integral of $f$ from $x = 0$ to $x = ${end}$.`,
          answer: math`${estimate}`,
          distractors: {
            notIntegrated: math`${evaluateTerms(terms, end)}`,
            endpointsSubtracted: math`${evaluateTerms(terms.slice(1), end)}`,
            'bc-term-by-term-integration.notDivided': math`${evaluateTerms(terms, end).mul(end)}`,
          },
          solution: [
            tex`Integrate each term: $${formatTerms(integrateTerms(terms))}$.`,
            tex`This is $0$ at $x = 0$ and $${estimate}$ at $x = ${end}$.`,
          ],
        };
      },
      verify: ({ formula, formulas }, option) =>
        option.formula.isEqualTo(integrate(formula.toFunction(), 0, formulas.at(-1).value)),
    },
    {
      id: 'two-term-estimate',
      level: 2,
      generate(random) {
        const [outer, k, a] = [
          random.drawItem(ALTERNATING_FUNCTIONS.slice(0, 2)),
          random.drawInteger(2, 5),
          random.drawInteger(1, 3),
        ];
        const scaleTerms = (list) =>
          list.map(([coefficient, exponent]) => [coefficient.mul(a), exponent]);
        const terms = scaleTerms(listMaclaurinTerms(outer, [1, k], 2));
        const formatEstimate = (list) => math`${evaluateTerms(integrateTerms(list), 1)}`;
        return {
          stem: tex`Use the first two non-zero terms of the Maclaurin series for $$${formatTerm(a, outer.format(`x^{${k}}`))}$$ to estimate its integral from $x = 0$ to $x = 1$.`,
          answer: formatEstimate(terms),
          distractors: {
            notIntegrated: math`${evaluateTerms(terms, 1)}`,
            alternationLost: formatEstimate(
              terms.map(([coefficient, exponent]) => [coefficient.abs(), exponent]),
            ),
            'bc-term-by-term-integration.factorialOmitted': formatEstimate(
              scaleTerms(listMaclaurinTerms(outer, [1, k], 2, () => 1)),
            ),
          },
          solution: [
            tex`The series begins $${formatTerms(terms)}$.`,
            tex`Integrating gives $${formatTerms(integrateTerms(terms))}$, which is ${formatEstimate(terms)} at $x = 1$.`,
          ],
        };
      },
      verify({ formula }, option) {
        const terms = measureMaclaurinTerms(formula, 'x', 15).slice(0, 2);
        return option.formula.isEqualTo(
          integrate(
            (x) => sumValues(terms.map(([coefficient, exponent]) => coefficient * x ** exponent)),
            0,
            1,
          ),
        );
      },
    },
    {
      id: 'exact-integral-of-series',
      level: 3,
      generate(random) {
        const [radius, sign] = [random.drawInteger(3, 9), random.drawItem([-1, 1])];
        const end = random.drawInteger(2, radius - 1);
        if (end > 0.75 * radius) return null;
        const ratio = createFraction(sign * end, radius);
        const sum = createFraction(end).div(ratio.neg().add(1));
        const signFactor = sign < 0 ? '(-1)^{n}' : '';
        return {
          stem: tex`Find the integral from $x = 0$ to $x = ${end}$ of $$${formatSeries(0, tex`\frac{${signFactor}(n + 1)x^{n}}{${radius}^{n}}`)}$$`,
          answer: math`${sum}`,
          distractors: {
            notIntegrated: math`${ratio.neg().add(1).pow(-2)}`,
            firstTermMissed: math`${sum.sub(end)}`,
            endpointsSubtracted: math`${ratio.neg().add(1).pow(-2).sub(1)}`,
          },
          solution: [
            tex`Integrating cancels the factor $n + 1$, leaving the general term $\dfrac{${signFactor}x^{n + 1}}{${radius}^{n}}$.`,
            tex`At $x = ${end}$ this is geometric, with first term $${end}$ and ratio $${ratio}$.`,
            tex`Its sum is $${sum}$.`,
          ],
        };
      },
      // Uses Simpson's rule on partial sums, which needs few evaluations of the series.
      verify({ formula, formulas: [, end] }, option) {
        const weights = [1, 4, 2, 4, 2, 4, 2, 4, 2, 4, 2, 4, 1];
        const step = end.value / (weights.length - 1);
        const estimate =
          (step / 3) *
          sumValues(
            weights.map((weight, index) => weight * formula.evaluate({ x: index * step + 1e-12 })),
          );
        return Math.abs(option.formula.value / estimate - 1) < 5e-3;
      },
    },
    {
      id: 'logarithmic-sum',
      level: 4,
      generate(random) {
        const [radius, sign] = [random.drawInteger(3, 10), random.drawItem([-1, 1])];
        const formatLogarithm = (factor, direction) =>
          math`${formatTerm(factor, tex`\ln\left(${createFraction(radius + direction, radius)}\right)`)}`;
        const integrand = tex`\frac{1}{${formatSum(1, [sign, 'x'])}}`;
        return {
          stem: tex`By integrating a geometric series, find $$${formatSeries(1, tex`\frac{${sign > 0 ? '(-1)^{n + 1}' : '1'}}{n \cdot ${radius}^{n}}`)}$$`,
          answer: formatLogarithm(sign, sign),
          distractors: {
            geometricSumGiven: math`${createFraction(1, radius + sign)}`,
            logarithmSignWrong: formatLogarithm(-sign, sign),
            ratioSignWrong: formatLogarithm(-sign, -sign),
          },
          solution: [
            tex`Start from $${integrand} = ${formatTerms([
              [1, 0],
              [-sign, 1],
              [1, 2],
            ])} ${sign > 0 ? '-' : '+'} \cdots$`,
            tex`Integrating each term from $0$ to $\frac{1}{${radius}}$ gives the required series.`,
            tex`So the sum is $\int_{0}^{1/${radius}}${integrand}\,dx$, which is ${formatLogarithm(sign, sign)}.`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(stem.formula.value),
    },
    {
      id: 'error-bound',
      level: 5,
      generate(random) {
        const [outer, k, count] = [
          random.drawItem(ALTERNATING_FUNCTIONS),
          random.drawInteger(2, 4),
          random.drawInteger(2, 3),
        ];
        const terms = listMaclaurinTerms(outer, [1, k], count + 1);
        const [lastKept, firstOmitted] = integrateTerms(terms).slice(-2);
        return {
          stem: tex`The integral of $$${outer.format(formatMonomial(1, k))}$$ from $x = 0$ to $x = 1$ is estimated from the first $${count}$ non-zero terms of its Maclaurin series. What bound on the error does the alternating series error bound give?`,
          answer: math`${firstOmitted[0].abs()}`,
          distractors: {
            lastTermAsBound: math`${lastKept[0].abs()}`,
            notIntegrated: math`${terms.at(-1)[0].abs()}`,
            'bc-term-by-term-integration.factorialOmitted': math`${createFraction(1, firstOmitted[1])}`,
          },
          solution: [
            tex`The first term left out of the integrand is $${formatTerms(terms.slice(-1))}$, which integrates to $${formatTerms([firstOmitted])}$.`,
            tex`At $x = 1$ the integrated terms alternate and decrease in size to $0$, so the error is at most $${firstOmitted[0].abs()}$.`,
          ],
        };
      },
      verify({ formula, formulas }, option) {
        const [coefficient, exponent] = measureMaclaurinTerms(formula, 'x', 30)[
          formulas.at(-1).value
        ];
        return option.formula.isEqualTo(
          integrate((x) => Math.abs(coefficient) * x ** exponent, 0, 1),
        );
      },
    },
  ],
};
