import {
  formatAntiderivative,
  formatDisplayStyle,
  formatIndefiniteIntegral,
  formatIntegral,
} from '#authoring/apNotation.js';
import {
  evaluateLine,
  EVALUATION_MISCONCEPTIONS,
  listEvaluationLines,
} from '#authoring/evaluationLines.js';
import { createFaultyStepVariant, isFirstErrorCorrected } from '#authoring/faultySteps.js';
import {
  createFraction,
  formatMonomial,
  formatPolynomial,
  formatSum,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { differentiate, isClose, isSameFunction } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';
import { isAntiderivativeOfStem, isValueOfStem, readIntegrand } from '#authoring/verifiers.js';

import { isValueForFittedLine } from '../integralChecks.js';

export default {
  id: 'bc-substitution',
  title: 'Integrating by substitution',
  syllabusCodes: ['BC 6.9'],
  misconceptions: {
    derivativeChosen: {
      label: 'Outside factor chosen as u',
      explanation: tex`You chose the factor that should become part of $du$. Let $u$ be the inner function, whose derivative is that factor up to a constant.`,
    },
    outerFunctionIncluded: {
      label: 'Outer function included in u',
      explanation: tex`You put the whole composite function into $u$. Its derivative is not in the integrand. Take only what is inside the brackets.`,
    },
    wholeIntegrandChosen: {
      label: 'Whole integrand chosen as u',
      explanation: tex`You called the whole integrand $u$, which leaves nothing to make up $du$. Look for an inner function whose derivative is another factor.`,
    },
    constantNotAdjusted: {
      label: 'Constant in du ignored',
      explanation: tex`You changed to $du$ without allowing for the constant factor in it. If $du = 2x\,dx$, then $x\,dx = \frac{1}{2}\,du$.`,
    },
    constantMultiplied: {
      label: 'Multiplied by the constant in du',
      explanation: tex`You multiplied by the constant in $du$, as the chain rule does for a derivative. Integration undoes that, so divide by it.`,
    },
    factorsIntegratedSeparately: {
      label: 'Factors integrated separately',
      explanation: tex`You integrated the outside factor and the outer function separately and multiplied. The outside factor is used up by $du$, so it does not appear in the answer.`,
    },
    boundsNotConverted: {
      label: 'Bounds left as x-values',
      explanation: tex`You kept the original bounds after changing to $u$. They are values of $x$, so put each into the formula for $u$.`,
    },
    onlyUpperBoundConverted: {
      label: 'Only the upper bound converted',
      explanation: tex`You converted the upper bound and left the lower one as it was. Both are values of $x$, so both need converting.`,
    },
    leftoverRenamed: {
      label: 'Leftover x renamed u',
      explanation: tex`You changed the remaining $x$ into $u$, but they are not equal. Solve the substitution for $x$ and use that expression.`,
    },
    ...EVALUATION_MISCONCEPTIONS,
  },
  templates: [
    {
      id: 'choose-u',
      level: 1,
      generate(random) {
        const [n, c] = [random.drawInteger(3, 6), random.drawSigned(1, 7)];
        const [inner, factor] = [formatSum(`x^{${n}}`, c), `x^{${n - 1}}`];
        const composite = tex`\cos(${inner})`;
        return {
          stem: tex`Which substitution turns this into a basic integral? $$${formatIndefiniteIntegral(factor + composite)}$$`,
          ...createOptions(
            inner,
            {
              derivativeChosen: factor,
              outerFunctionIncluded: composite,
              wholeIntegrandChosen: factor + composite,
            },
            (latex) => math`u = ${latex}`,
          ),
          solution: [
            tex`The inner function is $u = ${inner}$, with $du = ${n}${factor}\,dx$.`,
            tex`The integral becomes $\frac{1}{${n}}\int \cos(u)\,du$.`,
          ],
        };
      },
      // The integrand must be a constant multiple of cos(u) du/dx.
      verify({ formula }, option) {
        const [f, u] = [readIntegrand(formula).toFunction(), option.formula.toFunction()];
        const getRatio = (x) => f(x) / (Math.cos(u(x)) * differentiate(u)(x));
        return isSameFunction(getRatio, () => getRatio(1), [0.6, 1.1]);
      },
    },
    {
      id: 'adjust-the-constant',
      level: 2,
      generate(random) {
        const [a, n, k] = [
          random.drawInteger(2, 4),
          random.drawInteger(2, 4),
          random.drawInteger(1, 7),
        ];
        if (k === a * n) return null;
        const exponential = `e^{${formatMonomial(a, n)}}`;
        const coefficient = createFraction(k, a * n);
        return {
          stem: tex`Find $$${formatIndefiniteIntegral(formatMonomial(k, n - 1) + exponential)}$$`,
          ...createOptions(
            formatTerm(coefficient, exponential),
            {
              constantNotAdjusted: formatTerm(k, exponential),
              constantMultiplied: formatTerm(k * a * n, exponential),
              factorsIntegratedSeparately: formatMonomial(createFraction(k, n), n) + exponential,
            },
            formatAntiderivative,
          ),
          solution: [
            tex`Let $u = ${formatMonomial(a, n)}$, so $du = ${formatMonomial(a * n, n - 1)}\,dx$.`,
            math`${formatTerm(coefficient, tex`\int e^{u}\,du`)} = ${formatTerm(coefficient, exponential)} + C`,
          ],
        };
      },
      verify: isAntiderivativeOfStem,
    },
    {
      id: 'evaluate-with-new-bounds',
      level: 3,
      generate(random) {
        const [k, c, b] = [
          random.drawItem([1, 3, 4, 5, 6]),
          random.drawInteger(1, 5),
          random.drawInteger(2, 3),
        ];
        const integrateInU = (from, to) => createFraction(k * (to - from), 2 * from * to);
        const range = [1 + c, b ** 2 + c];
        const value = integrateInU(...range);
        return {
          stem: tex`Evaluate $$${formatIntegral(tex`\frac{${formatTerm(k, 'x')}}{(x^{2} + ${c})^{2}}`, [1, b])}$$`,
          ...createOptions(value, {
            boundsNotConverted: integrateInU(1, b),
            constantNotAdjusted: value.mul(2),
            constantMultiplied: value.mul(4),
            onlyUpperBoundConverted: integrateInU(1, range[1]),
          }),
          solution: [
            tex`Let $u = x^{2} + ${c}$, so $x\,dx = \frac{1}{2}\,du$. The bounds become $${range[0]}$ and $${range[1]}$.`,
            tex`$$${formatTerm(createFraction(k, 2), formatIntegral('u^{-2}', range, 'u'))} = ${value}$$`,
          ],
        };
      },
      verify: isValueOfStem,
    },
    {
      id: 'faulty-step-in-substitution',
      level: 3,
      generate(random) {
        const [multiplier, constant] = [random.drawInteger(1, 4), random.drawInteger(1, 4)];
        const bounds = [random.drawInteger(0, 1), 2];
        const inner = formatPolynomial([1, 0, constant]);
        const setUpError = random.drawItem(['boundsNotConverted', 'constantNotAdjusted']);
        return createFaultyStepVariant(random, {
          task: tex`A student uses $u = ${inner}$ to evaluate $$I = ${formatIntegral(tex`${6 * multiplier}x(${inner})^{2}`, bounds)}$$`,
          misconceptions: [setUpError, ...Object.keys(EVALUATION_MISCONCEPTIONS)],
          listLines([hasSetUpError, ...errorFlags]) {
            const error = hasSetUpError ? setUpError : null;
            return listEvaluationLines(
              {
                name: 'I',
                variable: 'u',
                coefficients: [(error === 'constantNotAdjusted' ? 6 : 3) * multiplier, 0, 0],
                bounds:
                  error === 'boundsNotConverted' ? bounds : bounds.map((x) => x ** 2 + constant),
              },
              errorFlags,
            );
          },
          reasons: [
            tex`Use $x\,dx = \frac{1}{2}\,du$ and convert both bounds`,
            'Raise the exponent and divide by it',
            'Subtract the value at the lower bound',
          ],
        });
      },
      verify: (stem, option) =>
        isFirstErrorCorrected(stem, option, (line) =>
          isClose(evaluateLine(line, 'u'), stem.formula.value),
        ),
    },
    {
      id: 'leftover-factor',
      level: 4,
      generate(random) {
        const [m, c, a] = [
          random.drawInteger(2, 3),
          random.drawInteger(1, 5),
          random.drawInteger(1, 2),
        ];
        const xRange = [a, a + random.drawInteger(1, 3)];
        const uRange = xRange.map((x) => m * x + c);
        const inner = formatPolynomial([m, c]);
        const formatInU = (divisor, factor, range) =>
          formatTerm(
            createFraction(1, divisor),
            formatIntegral(tex`${factor}\sqrt{u}`, range, 'u'),
          );
        const integral = formatInU(m ** 2, `(u - ${c})`, uRange);
        return {
          stem: tex`Use $u = ${inner}$ to rewrite $$${formatIntegral(tex`x\sqrt{${inner}}`, xRange)}$$`,
          ...createOptions(
            integral,
            {
              boundsNotConverted: formatInU(m ** 2, `(u - ${c})`, xRange),
              leftoverRenamed: formatInU(m, 'u', uRange),
              constantNotAdjusted: formatInU(m, `(u - ${c})`, uRange),
            },
            formatDisplayStyle,
          ),
          solution: [
            tex`$x = \frac{u - ${c}}{${m}}$ and $dx = \frac{1}{${m}}\,du$.`,
            tex`The bounds become $${uRange[0]}$ and $${uRange[1]}$: $$${integral}$$`,
          ],
        };
      },
      verify: isValueOfStem,
    },
    {
      id: 'unknown-function',
      level: 5,
      generate(random) {
        const [b, k] = [random.drawInteger(2, 4), random.drawItem([1, 3, 4, 6])];
        const [part, whole] = [2 * random.drawSigned(1, 6), 2 * random.drawInteger(3, 12)];
        const end = b ** 2 + b - 1;
        const value = (k * (whole - part)) / 2;
        const formatIntegralOfF = (range) => formatIntegral('f(x)', range);
        return {
          stem: tex`The function $f$ is continuous, with $${formatIntegralOfF([1, b])} = ${part}$ and $${formatIntegralOfF([1, end])} = ${whole}$. Find $$${formatIntegral(tex`${formatTerm(k, 'x')}f(x^{2} + ${b - 1})`, [1, b])}$$`,
          ...createOptions(value, {
            boundsNotConverted: (k * part) / 2,
            onlyUpperBoundConverted: (k * whole) / 2,
            constantNotAdjusted: 2 * value,
            constantMultiplied: 4 * value,
          }),
          solution: [
            tex`Let $u = x^{2} + ${b - 1}$. The integral becomes $$${formatTerm(createFraction(k, 2), formatIntegral('f(u)', [b, end], 'u'))}$$`,
            tex`The integral of $f$ from $${b}$ to $${end}$ is $${formatSum(whole, -part)} = ${whole - part}$, which gives $${value}$.`,
          ],
        };
      },
      verify: ({ formulas }, option) =>
        isValueForFittedLine({ formulas: formulas.slice(1) }, option),
    },
  ],
};
