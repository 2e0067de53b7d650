import { createFaultyStepVariant, isFirstErrorCorrected } from '#authoring/faultySteps.js';
import {
  createFraction,
  formatMonomial,
  formatSum,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import {
  differentiate,
  integrate,
  isSameFunction,
  listIntegers,
  sumValues,
} from '#authoring/numerics.js';
import { differentiateTerms, formatTerms, integrateTerms } from '#authoring/powerTerms.js';

import {
  ALTERNATING_FUNCTIONS,
  formatSeries,
  listMaclaurinTerms,
  measureMaclaurinTerms,
  readGeneralTerm,
} from './series.js';

const raiseExponents = (terms) =>
  terms.map(([coefficient, exponent]) => [coefficient, exponent + 1]);

export default {
  id: 'bc-term-by-term-integration',
  title: 'Integrating a power series',
  syllabusCodes: ['BC 10.15'],
  misconceptions: {
    differentiated: {
      label: 'Terms differentiated',
      explanation: tex`You differentiated each term. To integrate, raise the power by one and divide by the new power.`,
    },
    notDivided: {
      label: 'Not divided by the new power',
      explanation: tex`You raised each power by one but kept the coefficients of the integrand. Each term must also be divided by its new power.`,
    },
    dividedByIndex: {
      label: 'Divided by n + 1 whatever the power',
      explanation: tex`You divided the terms by $1, 2, 3, \ldots$, as if the powers went up in ones. Divide each term by its own new exponent.`,
    },
    constantOmitted: {
      label: 'Constant of integration left out',
      explanation: tex`You integrated the terms but left out the constant. The other terms vanish at $0$, so the constant term is the given value there.`,
    },
    coefficientNotRaised: {
      label: 'Coefficient not raised to the power',
      explanation: tex`When substituting into the standard series, you raised only the variable to each power. The whole expression is raised, including its coefficient.`,
    },
    factorialOmitted: {
      label: 'Factorials left out',
      explanation: tex`You used the standard series without its factorials. In the series for $e^{u}$, $\sin u$ and $\cos u$, the term in $u^{m}$ is divided by $m!$.`,
    },
    endpointsUnchanged: {
      label: 'Endpoints assumed unchanged',
      explanation: tex`You kept the interval of the original series. Integration keeps the radius but can change what happens at the endpoints, so test each one again.`,
    },
    bothEndpointsGained: {
      label: 'Harmonic series taken to converge',
      explanation: tex`You included both endpoints because the new terms tend to $0$. At one endpoint the series is a multiple of the harmonic series, which diverges.`,
    },
    endpointsExchanged: {
      label: 'Alternating endpoint misidentified',
      explanation: tex`You included the endpoint where the terms all have the same sign. Substitute each endpoint and combine the signs: only the alternating series converges.`,
    },
  },
  templates: [
    {
      id: 'general-term',
      level: 1,
      generate(random) {
        const [a, k] = [random.drawInteger(2, 7), random.drawInteger(2, 5)];
        const [factor, term] = [`(${k}n + 1)`, `${a}^{n}x^{${k}n + 1}`];
        return {
          stem: tex`This series is integrated term by term. $$${formatSeries(0, `${factor}${a}^{n}x^{${k}n}`)}$$ What is the general term of the new series?`,
          answer: math`${term}`,
          distractors: {
            differentiated: math`${k}n${factor}${a}^{n}x^{${k}n - 1}`,
            notDivided: math`${factor}${term}`,
            dividedByIndex: math`\dfrac{${factor}${term}}{n + 1}`,
          },
          solution: [
            tex`Everything except the power of $x$ is a constant.`,
            tex`Raise the power of $x$ to $${k}n + 1$ and divide by $${k}n + 1$, which cancels the bracket.`,
          ],
        };
      },
      verify: ({ formula }, option) =>
        isSameFunction(
          differentiate(option.formula.toFunction('x', { n: 2 })),
          readGeneralTerm(formula).toFunction('x', { n: 2 }),
          [0.8, 1.3],
        ),
    },
    {
      id: 'series-from-derivative',
      level: 2,
      generate(random) {
        const [start, a, b, c] = [
          random.drawInteger(1, 9),
          random.drawSigned(1, 5),
          random.drawSigned(1, 4),
          random.drawSigned(1, 3),
        ];
        const terms = [
          [a, 0],
          [2 * b, 1],
          [3 * c, 2],
        ];
        const formatOption = (...list) => math`${formatTerms(list)} + \cdots`;
        return {
          stem: tex`Given that $f(0) = ${start}$ and $$f'(x) = ${formatTerms(terms)} + \cdots$$ how does the Maclaurin series for $f$ begin?`,
          answer: formatOption([start, 0], ...integrateTerms(terms)),
          distractors: {
            constantOmitted: formatOption(...integrateTerms(terms)),
            notDivided: formatOption([start, 0], ...raiseExponents(terms)),
            differentiated: formatOption(...differentiateTerms(terms)),
          },
          solution: [
            tex`Integrate term by term: $C + \left(${formatTerms(integrateTerms(terms))} + \cdots\right)$.`,
            tex`At $x = 0$ only $C$ remains, so $C = ${start}$.`,
          ],
        };
      },
      verify({ formula, formulas: [start] }, option) {
        const [rate, f] = [formula, option.formula].map(({ latex }) =>
          new formula.constructor(latex.replace('+ \\cdots', '')).toFunction(),
        );
        return isSameFunction(f, (x) => start.value + integrate(rate, 0, x));
      },
    },
    {
      id: 'integrate-geometric-series',
      level: 3,
      generate(random) {
        const [a, k] = [random.drawInteger(2, 6), random.drawInteger(2, 4)];
        const listTerms = (...coefficients) =>
          coefficients.map((coefficient, n) => [coefficient, k * n]);
        const terms = listTerms(1, -a, a * a);
        const formatOption = (list) => math`${formatTerms(list)}`;
        return {
          stem: tex`Given that $g(0) = 0$ and $$g'(x) = \frac{1}{1 + ${a}x^{${k}}}$$ find the first three non-zero terms of the Maclaurin series for $g$.`,
          answer: formatOption(integrateTerms(terms)),
          distractors: {
            notDivided: formatOption(raiseExponents(terms)),
            dividedByIndex: formatOption(
              terms.map(([coefficient, exponent], n) => [
                createFraction(coefficient, n + 1),
                exponent + 1,
              ]),
            ),
            differentiated: formatOption(differentiateTerms(listTerms(1, -a, a * a, -(a ** 3)))),
          },
          solution: [
            tex`$g'(x)$ is a geometric series with ratio $-${a}x^{${k}}$: $${formatTerms(terms)} - \cdots$`,
            tex`Integrate each term. The constant is $0$, leaving ${formatOption(integrateTerms(terms))}.`,
          ],
        };
      },
      // By the alternating series bound, the error must be smaller than the first omitted term.
      verify({ formula }, option) {
        const [, , a, k] = formula.numbers;
        const x = (0.02 / a) ** (1 / k);
        return (
          Math.abs(option.formula.evaluate({ x }) - integrate(formula.toFunction(), 0, x)) <
          (x * 0.02 ** 3) / (3 * k + 1)
        );
      },
    },
    {
      id: 'find-faulty-step',
      level: 3,
      generate(random) {
        const outer = random.drawItem(ALTERNATING_FUNCTIONS.slice(0, 2));
        const [a, k, start] = [
          random.drawInteger(2, 3),
          random.drawInteger(2, 3),
          random.drawInteger(2, 9),
        ];
        return createFaultyStepVariant(random, {
          task: tex`Given that $g(0) = ${start}$, a student finds the first terms of the Maclaurin series for $g$ from $$g'(x) = ${outer.format(formatMonomial(a, k))}$$`,
          misconceptions: ['coefficientNotRaised', 'notDivided', 'constantOmitted'],
          listLines([isCoefficientUnraised, isDivisionOmitted, isConstantOmitted]) {
            const terms = isCoefficientUnraised
              ? listMaclaurinTerms(outer, [1, k], 2).map(([value, exponent]) => [
                  exponent === 0 ? value : value.mul(a),
                  exponent,
                ])
              : listMaclaurinTerms(outer, [a, k], 2);
            const integral = formatTerms(
              isDivisionOmitted ? raiseExponents(terms) : integrateTerms(terms),
            );
            return [
              tex`g'(x) \approx ${formatTerms(terms)}`,
              tex`g(x) \approx C + ${integral}`,
              tex`g(x) \approx ${formatSum(isConstantOmitted ? 0 : start, integral)}`,
            ];
          },
          reasons: [
            tex`Put $u = ${a}x^{${k}}$ in the series for $${outer.format('u')}$`,
            'Raise each power by one and divide by the new power',
            tex`At $x = 0$ only $C$ remains, so $C = ${start}$`,
          ],
        });
      },
      verify: (stem, option) =>
        isFirstErrorCorrected(stem, option, (line, index) => {
          const terms = measureMaclaurinTerms(stem.formula, 'x', 9).slice(0, 2);
          const [start] = stem.formulas;
          const getRate = (x) => sumValues(terms.map(([value, exponent]) => value * x ** exponent));
          const expected = index === 0 ? getRate : (x) => start.value + integrate(getRate, 0, x);
          return isSameFunction(line.toFunction('x', { C: start.value }), expected);
        }),
    },
    {
      id: 'coefficient-of-antiderivative',
      level: 4,
      generate(random) {
        const [outer, a, k] = [
          random.drawItem(ALTERNATING_FUNCTIONS),
          random.drawInteger(2, 3),
          random.drawInteger(2, 4),
        ];
        const index = random.drawInteger(1, 3);
        const power = outer.getPower(index);
        if (power < 2 || power > 5) return null;
        const term = listMaclaurinTerms(outer, [a, k], index + 1).at(-1);
        const [[coefficient, exponent]] = integrateTerms([term]);
        return {
          stem: tex`Let $g$ be an antiderivative of $$${outer.format(formatMonomial(a, k))}$$ Find the coefficient of $x^{${exponent}}$ in the Maclaurin series for $g$.`,
          answer: math`${coefficient}`,
          distractors: {
            notDivided: math`${term[0]}`,
            coefficientNotRaised: math`${coefficient.div(a ** (power - 1))}`,
            factorialOmitted: math`${createFraction((-1) ** index * a ** power, exponent)}`,
          },
          solution: [
            tex`Put $u = ${a}x^{${k}}$ in the series for $${outer.format('u')}$. The term in $u^{${power}}$ becomes $${formatTerms([term])}$.`,
            tex`Integrating it gives $${formatTerms([[coefficient, exponent]])}$.`,
          ],
        };
      },
      verify({ formula, formulas }, option) {
        const [exponent] = formulas[2].numbers;
        const [coefficient] = measureMaclaurinTerms(formula, 'x', exponent - 1).at(-1);
        return option.formula.isEqualTo(coefficient / exponent);
      },
    },
    {
      id: 'interval-after-integration',
      level: 5,
      generate(random) {
        const [center, radius, isAlternating] = [
          random.drawSigned(1, 5),
          random.drawInteger(2, 5),
          random.drawItem([true, false]),
        ];
        const [base, sign] = [formatSum('x', -center), isAlternating ? '(-1)^{n}' : ''];
        const [left, right] = [center - radius, center + radius];
        const formatInterval = (...areIncluded) => {
          const [first, second] = areIncluded.map((isIncluded) => (isIncluded ? tex`\le` : '<'));
          return math`${left} ${first} x ${second} ${right}`;
        };
        return {
          stem: tex`The series $$${formatSeries(0, tex`\frac{${sign}(${base})^{n}}{${radius}^{n}}`)}$$ is integrated term by term. Find the interval of convergence of the new series.`,
          answer: formatInterval(!isAlternating, isAlternating),
          distractors: {
            endpointsUnchanged: formatInterval(false, false),
            bothEndpointsGained: formatInterval(true, true),
            endpointsExchanged: formatInterval(isAlternating, !isAlternating),
          },
          solution: [
            tex`The new general term is $\dfrac{${sign}(${base})^{n + 1}}{(n + 1)${radius}^{n}}$, and the radius is still $${radius}$.`,
            tex`At $x = ${isAlternating ? right : left}$ the terms are $${formatTerm(isAlternating ? radius : -radius, tex`\cdot\frac{(-1)^{n}}{n + 1}`)}$. This alternating series converges.`,
            tex`At $x = ${isAlternating ? left : right}$ the series is a multiple of the harmonic series, which diverges.`,
          ],
        };
      },
      // Applies the Cauchy criterion to terms 40 to 79 of the integrated series at each endpoint.
      verify({ formula }, option) {
        const [left, , right] = option.formula.sides.map((side) => side.evaluate({ x: 0 }));
        const term = readGeneralTerm(formula);
        const sumTerms = (x) =>
          sumValues(listIntegers(40, 79).map((n) => term.evaluate({ x, n }) / (n + 1)));
        return [left, right].every(
          (x) => option.formula.isSatisfiedBy({ x }) === Math.abs(sumTerms(x)) < 0.1,
        );
      },
    },
  ],
};
