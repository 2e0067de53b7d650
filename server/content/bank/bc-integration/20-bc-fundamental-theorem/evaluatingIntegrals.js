import { formatDecimal, formatIntegral } from '#authoring/apNotation.js';
import {
  createFraction,
  formatPolynomial,
  formatSum,
  formatTable,
  math,
  tex,
} from '#authoring/format.js';
import {
  differentiate,
  integrate,
  listIntegers,
  solveDifferentialEquation,
} from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';
import { isDecimalOf, isValueOfStem } from '#authoring/verifiers.js';

import { fitCubic } from '../integralChecks.js';

export default {
  id: 'bc-evaluating-integrals',
  title: 'Evaluating definite integrals',
  syllabusCodes: ['BC 6.7'],
  misconceptions: {
    lowerBoundIgnored: {
      label: 'Lower bound not subtracted',
      explanation: tex`You used the antiderivative at the upper bound only. The integral is $F(b) - F(a)$, and $F(a)$ need not be $0$.`,
    },
    boundsSwapped: {
      label: 'Subtracted in the wrong order',
      explanation: tex`You worked out the change in the opposite direction, which reverses its sign. The integral from $a$ to $b$ is $F(b) - F(a)$: where you finish minus where you start.`,
    },
    integrandEvaluated: {
      label: 'Bounds put into the integrand',
      explanation: tex`You substituted the bounds into the integrand itself. Find an antiderivative first, and substitute into that.`,
    },
    minusNotDistributed: {
      label: 'Minus applied to the first term only',
      explanation: tex`You subtracted only the first term of $F(a)$ and added the other. Put $F(a)$ in brackets and subtract all of it.`,
    },
    initialValueOmitted: {
      label: 'Known value left out',
      explanation: tex`You took the integral of $f'$ to be a value of $f$. It is only the change: $f(b) = f(a) + \int_{a}^{b} f'(x)\,dx$.`,
    },
    constantRateAssumed: {
      label: 'Slope assumed constant',
      explanation: tex`You used the slope at the known point for the whole interval, which follows a straight line. The slope changes, so the change in $f$ is the integral of $f'$.`,
    },
  },
  templates: [
    {
      id: 'antiderivative-from-table',
      level: 1,
      generate(random) {
        const inputs = [random.drawInteger(1, 3), random.drawInteger(4, 8)];
        const [startValue, endValue, startSlope, endSlope] = random.drawSample(
          listIntegers(-4, 15),
          4,
        );
        const table = formatTable([
          ['$x$', ...inputs],
          ['$F(x)$', startValue, endValue],
          ['$f(x)$', startSlope, endSlope],
        ]);
        return {
          stem: tex`$F$ is an antiderivative of the continuous function $f$. Find $$${formatIntegral('f(x)', inputs)}$$${table}`,
          ...createOptions(endValue - startValue, {
            lowerBoundIgnored: endValue,
            boundsSwapped: startValue - endValue,
            integrandEvaluated: endSlope - startSlope,
          }),
          solution: [
            tex`The integral is $F(${inputs[1]}) - F(${inputs[0]})$.`,
            math`${formatSum(endValue, -startValue)} = ${endValue - startValue}`,
          ],
        };
      },
      verify: ({ formula, rows }, option) =>
        option.formula.isEqualTo(integrate(differentiate(fitCubic(rows)), ...formula.numbers)),
    },
    {
      id: 'polynomial-integrand',
      level: 2,
      generate(random) {
        const [p, q] = [random.drawInteger(1, 2), random.drawSigned(1, 5)];
        const [a, b] = [random.drawSigned(1, 2), random.drawInteger(3, 4)];
        const getAntiderivative = (x) => p * x ** 3 + q * x ** 2;
        const f = (x) => 3 * p * x ** 2 + 2 * q * x;
        const value = getAntiderivative(b) - getAntiderivative(a);
        return {
          stem: tex`Evaluate $$${formatIntegral(`(${formatPolynomial([3 * p, 2 * q, 0])})`, [a, b])}$$`,
          ...createOptions(value, {
            lowerBoundIgnored: getAntiderivative(b),
            integrandEvaluated: f(b) - f(a),
            minusNotDistributed: getAntiderivative(b) - p * a ** 3 + q * a ** 2,
          }),
          solution: [
            tex`An antiderivative is $F(x) = ${formatPolynomial([p, q, 0, 0])}$.`,
            math`F(${b}) - F(${a}) = ${formatSum(getAntiderivative(b), -getAntiderivative(a))} = ${value}`,
          ],
        };
      },
      verify: isValueOfStem,
    },
    {
      id: 'root-integrand',
      level: 3,
      generate(random) {
        const [p, q, lowRoot] = [
          random.drawInteger(2, 6),
          random.drawSigned(1, 3),
          random.drawInteger(1, 2),
        ];
        const highRoot = lowRoot + random.drawInteger(1, 2);
        const [upperValue, lowerValue] = [highRoot, lowRoot].map(
          (root) => 2 * p * root + q * root ** 2,
        );
        const integrand = tex`\left(${formatSum(tex`\frac{${p}}{\sqrt{x}}`, q)}\right)`;
        if (upperValue === lowerValue) return null;
        return {
          stem: tex`Evaluate $$${formatIntegral(integrand, [lowRoot ** 2, highRoot ** 2])}$$`,
          ...createOptions(upperValue - lowerValue, {
            lowerBoundIgnored: upperValue,
            integrandEvaluated: createFraction(p, highRoot).sub(createFraction(p, lowRoot)),
            minusNotDistributed: upperValue - 2 * p * lowRoot + q * lowRoot ** 2,
          }),
          solution: [
            tex`Write the first term as $${p}x^{-1/2}$. An antiderivative is $F(x) = ${formatSum([2 * p, tex`\sqrt{x}`], [q, 'x'])}$.`,
            math`F(${highRoot ** 2}) - F(${lowRoot ** 2}) = ${formatSum(upperValue, -lowerValue)} = ${upperValue - lowerValue}`,
          ],
        };
      },
      verify: isValueOfStem,
    },
    {
      id: 'value-from-derivative',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [c, knownValue] = [random.drawInteger(1, 7), random.drawInteger(2, 15)];
        const [a, b] = random.drawSample([1, 2, 3, 4], 2);
        const getSlope = (x) => Math.sqrt(x ** 3 + c);
        const change = integrate(getSlope, a, b);
        const slope = tex`\sqrt{x^{3} + ${c}}`;
        return {
          stem: tex`Given $f'(x) = ${slope}$ and $f(${a}) = ${knownValue}$, find $f(${b})$.`,
          ...createOptions(
            knownValue + change,
            {
              initialValueOmitted: change,
              boundsSwapped: knownValue - change,
              integrandEvaluated: knownValue + getSlope(b) - getSlope(a),
              constantRateAssumed: knownValue + getSlope(a) * (b - a),
            },
            formatDecimal,
          ),
          solution: [
            tex`$$f(${b}) = ${knownValue} + ${formatIntegral(slope, [a, b])}$$`,
            tex`The integral is about ${formatDecimal(change)}, so $f(${b})$ is about ${formatDecimal(knownValue + change)}.`,
          ],
        };
      },
      verify: ({ formulas: [slope, known, target] }, option) =>
        isDecimalOf(
          option,
          solveDifferentialEquation(slope.toFunction(), known.numbers, target.numbers[0], 40),
        ),
    },
    {
      id: 'slope-from-two-values',
      level: 5,
      generate(random) {
        const [m, a, length] = [
          random.drawSigned(1, 2),
          random.drawInteger(1, 2),
          random.drawInteger(2, 3),
        ];
        const [slope, startValue, b] = [
          random.drawSigned(1, 8),
          length * random.drawSigned(1, 4),
          a + length,
        ];
        const curvedChange = m * (b ** 3 - a ** 3) - 3 * m * a ** 2 * length;
        const change = slope * length + curvedChange;
        return {
          stem: tex`A function has $f''(x) = ${6 * m}x$, $f(${a}) = ${startValue}$ and $f(${b}) = ${startValue + change}$. Find $f'(${a})$.`,
          ...createOptions(slope, {
            constantRateAssumed: change / length,
            initialValueOmitted: slope + startValue / length,
            boundsSwapped: (-change - curvedChange) / length,
          }),
          solution: [
            tex`Let $s = f'(${a})$. Integrating $f''$ from $${a}$ to $x$ gives $f'(x) = ${formatSum('s', [3 * m, 'x^{2}'], -3 * m * a ** 2)}$.`,
            tex`Integrating $f'$ from $${a}$ to $${b}$ gives $${formatSum([length, 's'], curvedChange)}$.`,
            tex`This equals $f(${b}) - f(${a}) = ${change}$, so $s = ${slope}$.`,
          ],
        };
      },
      verify({ formulas: [secondDerivative, start, end] }, option) {
        const [a, b] = [start.numbers[0], end.numbers[0]];
        // Taylor's theorem with the remainder as an integral.
        const remainder = integrate((x) => (b - x) * secondDerivative.evaluate({ x }), a, b);
        return end.isEqualTo(start.value + option.formula.value * (b - a) + remainder);
      },
    },
  ],
};
