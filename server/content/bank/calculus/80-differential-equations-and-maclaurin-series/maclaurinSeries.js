import { DY_DX, E, formatExponential } from '#authoring/calculusNotation.js';
import { computeFactorial } from '#authoring/combinatorics.js';
import {
  createFraction,
  formatMonomial,
  formatOperand,
  formatSum,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import {
  differentiate,
  integrate,
  isClose,
  listIntegers,
  solveDifferentialEquation,
} from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';
import { estimateHigherDerivative, readSlopeFunction } from '#authoring/verifiers.js';

const TOLERANCE = 0.02;

/** `exponents` lists the terms that are asked for. The signs alternate from `firstExponent`. */
const STANDARD_SERIES = [
  { latex: '\\sin(x)', firstExponent: 1, gap: 2, exponents: [3, 5], hasFactorials: true },
  { latex: '\\cos(x)', firstExponent: 0, gap: 2, exponents: [4, 6], hasFactorials: true },
  { latex: '\\ln(1 + x)', firstExponent: 1, gap: 1, exponents: [3, 4, 5], hasFactorials: false },
  { latex: '\\arctan(x)', firstExponent: 1, gap: 2, exponents: [3, 5], hasFactorials: false },
];

const estimateCoefficient = (f, exponent) =>
  estimateHigherDerivative(f, exponent, 0) / computeFactorial(exponent);

function isCoefficientOfStem(stem, option) {
  const [exponent] = stem.formulas[0].numbers;
  const expected = estimateCoefficient(stem.formula.toFunction(), exponent);
  return isClose(option.formula.value, expected, TOLERANCE);
}

const formatCoefficientStem = (exponent, latex) =>
  tex`Find the coefficient of $x^{${exponent}}$ in the Maclaurin series of $$${latex}$$`;

export default {
  id: 'maclaurin-series',
  title: 'Maclaurin series',
  syllabusCodes: ['AHL 5.19'],
  misconceptions: {
    signPatternWrong: {
      label: 'Alternating signs misplaced',
      explanation: tex`You gave a term of a standard series the wrong sign. These series start with a positive term and then alternate, so count along from the first.`,
    },
    factorialsConfused: {
      label: 'n and n! confused',
      explanation: tex`You mixed up the two kinds of denominator. The series for $${E}^{x}$, $\sin x$ and $\cos x$ divide by $n!$; those for $\ln(1 + x)$ and $\arctan x$ divide by $n$.`,
    },
    derivativeGiven: {
      label: 'Derivative not divided by n!',
      explanation: tex`You gave the value of the derivative at $0$. The coefficient of $x^{n}$ is $\frac{f^{(n)}(0)}{n!}$.`,
    },
    coefficientNotRaised: {
      label: 'Coefficient of x not raised to the power',
      explanation: tex`You raised only the $x$ part to the power when substituting. The number in front is raised too: $(kx)^{n} = k^{n}x^{n}$.`,
    },
    binomialFactorsIncreased: {
      label: 'Binomial factors go up',
      explanation: tex`You used $p(p + 1)(p + 2)$ in the series for $(1 + x)^{p}$. Each derivative lowers the exponent by $1$, so the factors go down: $p(p - 1)(p - 2)$.`,
    },
    likeTermsMultiplied: {
      label: 'Series multiplied term by term',
      explanation: tex`You multiplied the two coefficients of the same power. Expand as you would two brackets, and collect every pair whose exponents add up to the one you need.`,
    },
    crossTermOmitted: {
      label: 'Only one product collected',
      explanation: tex`You used only the constant term of the first series. Its later terms also pair with terms of the second series to give this power.`,
    },
    termNotIntegrated: {
      label: 'Not divided by the new exponent',
      explanation: tex`You raised the power of $x$ and kept its coefficient. Integrating $x^{n}$ also divides by $n + 1$.`,
    },
    exponentNotBroughtDown: {
      label: 'Exponent not brought down',
      explanation: tex`You lowered the power of $x$ and kept its coefficient. Differentiating $x^{n}$ also multiplies by $n$.`,
    },
    chainFactorOmitted: {
      label: 'y² differentiated as 2y',
      explanation: tex`You differentiated $y$ as if it were $x$. Since $y$ depends on $x$, $y^{2}$ gives $2yy'$, and the next step needs the product rule.`,
    },
    productRuleOmitted: {
      label: 'Product rule left out',
      explanation: tex`You differentiated $2yy'$ as $2y'y''$. It is a product, so its derivative is $2(y')^{2} + 2yy''$.`,
    },
  },
  templates: [
    {
      id: 'standard-series',
      level: 1,
      generate(random) {
        const series = random.drawItem(STANDARD_SERIES);
        const [a, n] = [random.drawInteger(1, 3), random.drawItem(series.exponents)];
        const getSign = (exponent) => (-1) ** ((exponent - series.firstExponent) / series.gap);
        const getCoefficient = (exponent, hasFactorials = series.hasFactorials) =>
          createFraction(getSign(exponent), hasFactorials ? computeFactorial(exponent) : exponent);
        const terms = listIntegers(series.firstExponent, n)
          .filter((exponent) => (exponent - series.firstExponent) % series.gap === 0)
          .map((exponent) => formatMonomial(getCoefficient(exponent), exponent));
        const coefficient = getCoefficient(n).mul(a);
        return {
          stem: formatCoefficientStem(n, formatTerm(a, series.latex)),
          ...createOptions(coefficient, {
            signPatternWrong: coefficient.neg(),
            factorialsConfused: getCoefficient(n, !series.hasFactorials).mul(a),
            derivativeGiven: coefficient.mul(computeFactorial(n)),
          }),
          solution: [
            math`${series.latex} = ${formatSum(...terms)} + \dots`,
            tex`So the coefficient of $x^{${n}}$ in $${formatTerm(a, series.latex)}$ is $${coefficient}$.`,
          ],
        };
      },
      verify: isCoefficientOfStem,
    },
    {
      id: 'substitute-into-series',
      level: 2,
      generate(random) {
        const [k, n] = [random.drawSigned(2, 5), random.drawInteger(3, 4)];
        const coefficient = createFraction(k ** n, computeFactorial(n));
        return {
          stem: formatCoefficientStem(n, formatExponential(k)),
          ...createOptions(coefficient, {
            coefficientNotRaised: createFraction(k, computeFactorial(n)),
            factorialsConfused: createFraction(k ** n, n),
            derivativeGiven: k ** n,
          }),
          solution: [
            tex`Put $u = ${k}x$ in the series for $${E}^{u}$.`,
            math`\dfrac{(${k}x)^{${n}}}{${n}!} = ${formatMonomial(coefficient, n)}`,
          ],
        };
      },
      verify: isCoefficientOfStem,
    },
    {
      id: 'binomial-series',
      level: 3,
      generate(random) {
        const p = createFraction(random.drawItem([-1, 1, 5]), random.drawInteger(2, 3));
        const k = random.drawSigned(2, 3);
        const [fallingFactors, risingFactors] = [-1, 1].map((step) =>
          [0, 1, 2].map((index) => p.add(step * index)),
        );
        const getCoefficient = (factors) =>
          factors.reduce((product, factor) => product.mul(factor), createFraction(k ** 3, 6));
        const coefficient = getCoefficient(fallingFactors);
        return {
          stem: formatCoefficientStem(3, tex`(${formatSum(1, [k, 'x'])})^{${p}}`),
          ...createOptions(coefficient, {
            binomialFactorsIncreased: getCoefficient(risingFactors),
            coefficientNotRaised: coefficient.div(k ** 2),
            derivativeGiven: coefficient.mul(6),
          }),
          solution: [
            tex`The $u^{3}$ term of $(1 + u)^{p}$ is $\frac{p(p - 1)(p - 2)}{3!}u^{3}$.`,
            tex`Put $p = ${p}$ and $u = ${k}x$.`,
            math`${fallingFactors.map(formatOperand).join('')} \times \frac{(${k}x)^{3}}{6} = ${formatMonomial(coefficient, 3)}`,
          ],
        };
      },
      verify: isCoefficientOfStem,
    },
    {
      id: 'multiply-series',
      level: 3,
      generate(random) {
        const [a, b] = [random.drawSigned(2, 4), random.drawInteger(2, 4)];
        const [crossTerm, cubicTerm] = [
          createFraction(a ** 2 * b, 2),
          createFraction(-(b ** 3), 6),
        ];
        const coefficient = crossTerm.add(cubicTerm);
        return {
          stem: formatCoefficientStem(3, tex`${formatExponential(a)}\sin(${b}x)`),
          ...createOptions(coefficient, {
            likeTermsMultiplied: cubicTerm.mul(a ** 3, 6),
            crossTermOmitted: cubicTerm,
            coefficientNotRaised: createFraction(3 * a * b - b, 6),
            derivativeGiven: coefficient.mul(6),
          }),
          solution: [
            math`${formatExponential(a)} = ${formatSum(1, [a, 'x'], [createFraction(a ** 2, 2), 'x^{2}'])} + \dots`,
            math`\sin(${b}x) = ${formatSum([b, 'x'], [cubicTerm, 'x^{3}'])} + \dots`,
            tex`Two products give $x^{3}$: $${formatSum(crossTerm, cubicTerm)} = ${coefficient}$.`,
          ],
        };
      },
      verify: isCoefficientOfStem,
    },
    {
      id: 'integrate-series',
      level: 4,
      generate(random) {
        const [a, k] = [10 * random.drawInteger(1, 3), random.drawSigned(2, 3)];
        const integrandCoefficient = createFraction(a * k ** 2, 2);
        const coefficient = integrandCoefficient.div(5);
        return {
          stem: tex`Find the coefficient of $x^{5}$ in the Maclaurin series of $f(x)$, given that $$f'(x) = ${formatTerm(a, formatExponential(k, 'x^{2}'))}$$`,
          ...createOptions(coefficient, {
            termNotIntegrated: integrandCoefficient,
            coefficientNotRaised: coefficient.div(k),
            derivativeGiven: coefficient.mul(120),
          }),
          solution: [
            math`f'(x) = ${formatSum(a, [a * k, 'x^{2}'], [integrandCoefficient, 'x^{4}'])} + \dots`,
            tex`Integrating the $x^{4}$ term gives $${formatMonomial(coefficient, 5)}$.`,
          ],
        };
      },
      verify(stem, option) {
        const f = (x) => integrate(stem.formula.toFunction(), 0, x, 1);
        return isClose(option.formula.value, estimateCoefficient(f, 5), TOLERANCE);
      },
    },
    {
      id: 'differentiate-series',
      level: 4,
      generate(random) {
        const [a, k] = [6 * random.drawInteger(1, 4), random.drawInteger(2, 3)];
        const coefficient = -a * k ** 3;
        const cubicCoefficient = createFraction(coefficient, 3);
        return {
          stem: tex`Find the coefficient of $x^{2}$ in the Maclaurin series of $f'(x)$, given that $$f(x) = ${formatTerm(a, tex`\arctan(${k}x)`)}$$`,
          ...createOptions(coefficient, {
            exponentNotBroughtDown: cubicCoefficient,
            coefficientNotRaised: -a * k,
            factorialsConfused: createFraction(coefficient, 2),
          }),
          solution: [
            math`f(x) = ${formatSum([a * k, 'x'], [cubicCoefficient, 'x^{3}'])} + \dots`,
            tex`Differentiating the $x^{3}$ term gives $${coefficient}x^{2}$.`,
          ],
        };
      },
      verify(stem, option) {
        const derivative = differentiate(stem.formula.toFunction());
        return isClose(option.formula.value, estimateCoefficient(derivative, 2), TOLERANCE);
      },
    },
    {
      id: 'series-from-equation',
      level: 5,
      generate(random) {
        const [a, start] = [random.drawSigned(1, 5), random.drawSigned(1, 2)];
        const first = start ** 2;
        const second = a + 2 * start * first;
        const third = 2 * first ** 2 + 2 * start * second;
        if (third === 0) return null;
        return {
          stem: tex`Find the coefficient of $x^{3}$ in the Maclaurin series of the solution of $$${DY_DX} = ${formatSum('y^{2}', [a, 'x'])}$$ with $y(0) = ${start}$.`,
          ...createOptions(createFraction(third, 6), {
            derivativeGiven: third,
            chainFactorOmitted: createFraction(2, 6),
            productRuleOmitted: createFraction(2 * first * second, 6),
          }),
          solution: [
            tex`At $x = 0$, $y' = ${first}$.`,
            tex`$y'' = ${formatSum("2yy'", a)}$, which is $${second}$.`,
            tex`$y''' = 2(y')^{2} + 2yy''$, which is $${third}$.`,
            tex`The coefficient is $${third} \div 3! = ${createFraction(third, 6)}$.`,
          ],
        };
      },
      verify({ formula, formulas }, option) {
        const [getSlope, start] = [readSlopeFunction(formula), formulas.at(-1).numbers];
        const f = (x) => solveDifferentialEquation(getSlope, start, x, 10);
        return isClose(option.formula.value, estimateCoefficient(f, 3), TOLERANCE);
      },
    },
  ],
};
