import {
  formatAntiderivative,
  formatIndefiniteIntegral,
  formatIntegral,
  formatLogarithm,
} from '#authoring/apNotation.js';
import { createFaultyStepVariant, isFirstErrorCorrected } from '#authoring/faultySteps.js';
import {
  createFraction,
  formatInline,
  formatMonomial,
  formatPolynomial,
  formatSum,
  formatTable,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { differentiate, integrate, isSameFunction, listIntegers } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';
import { isAntiderivativeOfStem, isValueOfStem, readIntegrand } from '#authoring/verifiers.js';

import { fitCubic } from '../integralChecks.js';

const formatParts = ([u, dv]) => tex`$u = ${u}$, $dv = ${dv}\,dx$`;

export default {
  id: 'bc-integration-by-parts',
  title: 'Integration by parts',
  syllabusCodes: ['BC 6.11'],
  misconceptions: {
    partsSwapped: {
      label: 'u and dv the wrong way round',
      explanation: tex`You chose to integrate the power of $x$, which raises it and makes the new integral harder. Let $u$ be the factor that gets simpler when differentiated.`,
    },
    antiderivativeAsDv: {
      label: 'v written in place of dv',
      explanation: tex`You integrated the second factor before calling it $dv$. The product $u\,dv$ must be the integrand as it stands, and $v$ comes afterwards.`,
    },
    innerFunctionAsU: {
      label: 'u chosen as for substitution',
      explanation: tex`You took the inner function as $u$, as in a substitution. For parts, $u$ and $dv$ are two factors whose product is the integrand.`,
    },
    plusSign: {
      label: 'Plus in the parts formula',
      explanation: tex`You used $uv + \int v\,du$. The formula is the product rule rearranged, so the remaining integral is subtracted.`,
    },
    factorsIntegratedSeparately: {
      label: 'Factors integrated separately',
      explanation: tex`You multiplied the antiderivatives of the two factors. Differentiating that product gives two terms, so it does not work. Use $uv - \int v\,du$.`,
    },
    innerConstantIgnored: {
      label: 'Inner constant ignored when integrating',
      explanation: tex`You integrated a function of $kx$ without dividing by $k$. Each integration of that factor brings another $\frac{1}{k}$.`,
    },
    remainingIntegralDropped: {
      label: 'Last integral left out',
      explanation: tex`You stopped after a $uv$ term. Every use of parts leaves an integral $\int v\,du$, which still has to be worked out and subtracted.`,
    },
    lowerBoundIgnored: {
      label: 'Lower bound not substituted',
      explanation: tex`You evaluated the antiderivative at the upper bound only. Subtract its value at the lower bound, for every term.`,
    },
    minusNotDistributed: {
      label: 'Minus not carried through the second step',
      explanation: tex`You applied the first minus sign to only the first term from the second use of parts. Put that whole result in brackets, so that its last term becomes positive.`,
    },
  },
  templates: [
    {
      id: 'choose-u-and-dv',
      level: 1,
      generate(random) {
        const [k, n] = [random.drawInteger(2, 7), random.drawInteger(1, 2)];
        const [factor, integrated] = random.drawItem([
          [`e^{${k}x}`, `e^{${k}x}`],
          [tex`\cos(${k}x)`, tex`\sin(${k}x)`],
        ]);
        const [power, v] = [formatMonomial(1, n), tex`\frac{1}{${k}}${integrated}`];
        return {
          stem: tex`Which choice leads to a simpler integral by parts? $$${formatIndefiniteIntegral(power + factor)}$$`,
          ...createOptions(
            [power, factor],
            {
              partsSwapped: [factor, power],
              antiderivativeAsDv: [power, v],
              innerFunctionAsU: [`${k}x`, power + factor],
            },
            formatParts,
          ),
          solution: [
            tex`Differentiating $u = ${power}$ lowers the power.`,
            tex`The rest is $dv = ${factor}\,dx$, and $v = ${v}$ is no harder to integrate.`,
          ],
        };
      },
      verification: 'independent-solve',
    },
    {
      id: 'parts-once',
      level: 2,
      generate(random) {
        const [k, m] = [random.drawInteger(2, 5), random.drawInteger(1, 3)];
        const a = m * k ** 2;
        const [sine, cosine] = [tex`\sin(${k}x)`, tex`\cos(${k}x)`];
        const formatResult = (first, second) => formatSum([first, `x${sine}`], [second, cosine]);
        return {
          stem: tex`Apart from a constant, what is this integral? $$${formatIndefiniteIntegral(`${a}x${cosine}`)}$$`,
          ...createOptions(formatResult(m * k, m), {
            plusSign: formatResult(m * k, -m),
            innerConstantIgnored: formatResult(a, a),
            factorsIntegratedSeparately: formatTerm(createFraction(m * k, 2), `x^{2}${sine}`),
            remainingIntegralDropped: formatResult(m * k, 0),
          }),
          solution: [
            tex`Take $u = ${a}x$ and $v = \frac{1}{${k}}${sine}$.`,
            math`${m * k}x${sine} - ${formatIndefiniteIntegral(`${m * k}${sine}`)}`,
            math`= ${formatResult(m * k, m)} + C`,
          ],
        };
      },
      verify: isAntiderivativeOfStem,
    },
    {
      id: 'logarithm-with-bounds',
      level: 3,
      generate(random) {
        const [n, b, m] = [
          random.drawInteger(1, 3),
          random.drawInteger(2, 3),
          random.drawInteger(1, 3),
        ];
        const v = formatMonomial(m * (n + 1), n + 1);
        const boundaryTerm = formatLogarithm(m * (n + 1) * b ** (n + 1), b);
        const remainder = m * (b ** (n + 1) - 1);
        const formatResult = (constant) => formatInline(formatSum(boundaryTerm, constant));
        return {
          stem: tex`Evaluate $$${formatIntegral(tex`${formatMonomial(m * (n + 1) ** 2, n)}\ln(x)`, [1, b])}$$`,
          ...createOptions(
            -remainder,
            {
              plusSign: remainder,
              remainingIntegralDropped: 0,
              lowerBoundIgnored: -remainder - m,
            },
            formatResult,
          ),
          solution: [
            tex`Take $u = \ln(x)$ and $v = ${v}$. Between the bounds, $uv$ gives $${boundaryTerm}$.`,
            tex`The remaining integral is $${formatIntegral(formatMonomial(m * (n + 1), n), [1, b])} = ${remainder}$.`,
            tex`Subtracting gives ${formatResult(-remainder)}.`,
          ],
        };
      },
      verify: isValueOfStem,
    },
    {
      id: 'faulty-step-in-parts',
      level: 3,
      generate(random) {
        const rate = random.drawInteger(2, 5);
        const coefficient = random.drawInteger(1, 3) * rate ** 2;
        const [sine, cosine] = [tex`\sin(${rate}x)`, tex`\cos(${rate}x)`];
        return createFaultyStepVariant(random, {
          task: tex`A student takes $u = ${coefficient}x$ to find $$I = ${formatIndefiniteIntegral(tex`${coefficient}x${cosine}`)}$$`,
          misconceptions: [
            'innerConstantIgnored',
            'plusSign',
            'bc-basic-antiderivatives.sineSignLost',
          ],
          listLines([isRateIgnored, hasPlusSign, isSineSignLost]) {
            const divisor = isRateIgnored ? 1 : rate;
            const factor = coefficient / divisor;
            const product = formatTerm(factor, `x${sine}`);
            const cosineSign = hasPlusSign === isSineSignLost ? 1 : -1;
            return [
              tex`v = ${formatTerm(createFraction(1, divisor), sine)}`,
              tex`I = ${product} ${hasPlusSign ? '+' : '-'} ${formatIndefiniteIntegral(formatTerm(factor, sine))}`,
              tex`I = ${formatSum(product, [(cosineSign * factor) / rate, cosine], 'C')}`,
            ];
          },
          reasons: [
            tex`Integrate $${cosine}$`,
            tex`Use $uv - \int v\,du$`,
            'Sine integrates to minus cosine',
          ],
        });
      },
      verify(stem, option) {
        const [u, integrand] = [
          stem.formulas[0].toFunction(),
          readIntegrand(stem.formula).toFunction(),
        ];
        return isFirstErrorCorrected(stem, option, (line, index) => {
          // An indefinite integral in the line is evaluated from 0 to x, with t as its variable.
          const latex = line.latex.replace(
            /\\int (.*)\\,dx/,
            (_, body) => tex`\int_{0}^{x} ${body.replaceAll('x', 't')}\,dt`,
          );
          const derivative = differentiate(new line.constructor(latex).toFunction('x', { C: 0 }));
          return isSameFunction(derivative, (x) => integrand(x) / (index === 0 ? u(x) : 1));
        });
      },
    },
    {
      id: 'parts-twice',
      level: 4,
      generate(random) {
        const [a, b] = [random.drawInteger(1, 4), random.drawSigned(1, 7)];
        const formatProduct = (coefficients) => `(${formatPolynomial(coefficients)})e^{x}`;
        const antiderivative = formatProduct([a, b - 2 * a, 2 * a - b]);
        if (b === 2 * a) return null;
        return {
          stem: tex`Find $$${formatIndefiniteIntegral(formatProduct([a, b, 0]))}$$`,
          ...createOptions(
            antiderivative,
            {
              plusSign: formatProduct([a, b + 2 * a, b + 2 * a]),
              minusNotDistributed: formatProduct([a, b - 2 * a, -b - 2 * a]),
              remainingIntegralDropped: formatProduct([a, b - 2 * a, -b]),
            },
            formatAntiderivative,
          ),
          solution: [
            tex`Parts once gives $${formatProduct([a, b, 0])}$ minus the integral of $${formatProduct([2 * a, b])}$.`,
            tex`By parts again, that integral is $${formatProduct([2 * a, b])} - ${2 * a}e^{x}$.`,
            tex`Subtract all of it: ${formatAntiderivative(antiderivative)}.`,
          ],
        };
      },
      verify: isAntiderivativeOfStem,
    },
    {
      id: 'parts-from-table',
      level: 5,
      generate(random) {
        const [k, b] = [random.drawInteger(2, 3), random.drawInteger(2, 4)];
        const values = random.drawSample(listIntegers(-2, 4), 2).map((value) => value * k ** 2);
        const slopes = random.drawSample([-3, -2, -1, 1, 2, 3, 4], 2).map((slope) => slope * k);
        const boundaryTerm = (b * slopes[1] - slopes[0]) / k;
        const remainder = (values[1] - values[0]) / k ** 2;
        const table = formatTable([
          ['$x$', k, k * b],
          ['$f(x)$', ...values],
          ["$f'(x)$", ...slopes],
        ]);
        return {
          stem: tex`The function $f$ has a continuous second derivative. Find $$${formatIntegral(tex`x\,f''(${k}x)`, [1, b])}$$${table}`,
          ...createOptions(boundaryTerm - remainder, {
            plusSign: boundaryTerm + remainder,
            innerConstantIgnored: k * boundaryTerm - k ** 2 * remainder,
            remainingIntegralDropped: boundaryTerm,
            lowerBoundIgnored: (b * slopes[1]) / k - values[1] / k ** 2,
          }),
          solution: [
            tex`Take $u = x$ and $v = \frac{1}{${k}}f'(${k}x)$. An antiderivative is $$\frac{x}{${k}}f'(${k}x) - \frac{1}{${k ** 2}}f(${k}x)$$`,
            tex`From $x = 1$ to $x = ${b}$, the first term changes by $${boundaryTerm}$, and $\frac{1}{${k ** 2}}f(${k}x)$ by $${remainder}$.`,
            math`${formatSum(boundaryTerm, -remainder)} = ${boundaryTerm - remainder}`,
          ],
        };
      },
      verify({ formula, rows }, option) {
        const [from, to, k] = formula.numbers;
        const secondDerivative = differentiate(differentiate(fitCubic(rows), 0.1), 0.1);
        return option.formula.isEqualTo(integrate((x) => x * secondDerivative(k * x), from, to));
      },
    },
  ],
};
