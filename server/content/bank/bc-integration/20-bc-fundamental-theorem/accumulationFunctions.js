import { formatIntegral } from '#authoring/apNotation.js';
import {
  createFraction,
  formatMonomial,
  formatPolynomial,
  formatSum,
  formatTable,
  math,
  tex,
} from '#authoring/format.js';
import { differentiate, integrate, sumValues } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

const formatDefinition = (integrand, range) =>
  `$$g(x) = ${formatIntegral(integrand, range, 't')}$$`;

const isSlopeOfStem = (stem, option) =>
  option.formula.isEqualTo(differentiate(stem.formula.toFunction())(stem.numbers[0]));

/** Returns the Lagrange polynomial through the table's points. */
function interpolateTable(rows) {
  const [inputs, outputs] = rows.map((row) => row.slice(1).map((cell) => cell.formula.value));
  const getWeight = (node, t) =>
    inputs
      .filter((other) => other !== node)
      .reduce((product, other) => (product * (t - other)) / (node - other), 1);
  return (t) => sumValues(inputs.map((node, index) => outputs[index] * getWeight(node, t)));
}

export default {
  id: 'bc-accumulation-functions',
  title: 'Functions defined by integrals',
  syllabusCodes: ['BC 6.4'],
  misconceptions: {
    integralConfusedWithIntegrand: {
      label: 'Integral confused with its integrand',
      explanation: tex`You treated the integral and the function inside it as the same thing. The integral is the accumulated area, and the integrand is the rate at which that area grows.`,
    },
    lowerBoundIgnored: {
      label: 'Lower bound ignored',
      explanation: tex`You used only the upper bound. The integral is $F(\text{upper}) - F(\text{lower})$, so the lower bound affects its value, and its derivative too when that bound varies.`,
    },
    lowerValueSubtracted: {
      label: 'Integrand subtracted at the two bounds',
      explanation: tex`You worked out $f(\text{upper}) - f(\text{lower})$ with the integrand itself. The integral is $F(x) - F(a)$ for an antiderivative $F$, and its derivative is just $f(x)$, because $F(a)$ is constant.`,
    },
    integrandDifferentiated: {
      label: 'Integrand differentiated',
      explanation: tex`You differentiated the function inside the integral. Differentiating undoes the integration, so the integrand comes back unchanged, evaluated at the bound.`,
    },
    chainFactorOmitted: {
      label: 'Derivative of the bound left out',
      explanation: tex`You substituted the bound but did not multiply by its derivative. By the chain rule, a bound $u(x)$ contributes $f(u(x))\,u'(x)$.`,
    },
    boundNotSubstituted: {
      label: 'Integrand evaluated at x, not the bound',
      explanation: tex`You used $f(x)$ where $f(u(x))$ belongs. Area is being added at the bound, so the whole bound replaces $t$.`,
    },
    lowerBoundAdded: {
      label: 'Lower bound given a plus sign',
      explanation: tex`You added the term from the lower bound. Raising the lower bound removes area, so its term is subtracted.`,
    },
  },
  templates: [
    {
      id: 'evaluate-at-a-point',
      level: 1,
      generate(random) {
        const [m, c, a] = [
          random.drawInteger(1, 3),
          random.drawInteger(1, 6),
          random.drawInteger(1, 2),
        ];
        const b = a + random.drawInteger(2, 3);
        const getAntiderivative = (t) => m * t ** 2 + c * t;
        const value = getAntiderivative(b) - getAntiderivative(a);
        return {
          stem: tex`Find $g(${b})$ when ${formatDefinition(`(${formatPolynomial([2 * m, c], 't')})`, [a, 'x'])}`,
          ...createOptions(value, {
            integralConfusedWithIntegrand: 2 * m * b + c,
            lowerBoundIgnored: getAntiderivative(b),
            lowerValueSubtracted: 2 * m * (b - a),
          }),
          solution: [
            tex`$g(${b})$ is the integral from $${a}$ to $${b}$. An antiderivative is $${formatPolynomial([m, c, 0], 't')}$.`,
            math`g(${b}) = ${getAntiderivative(b)} - ${getAntiderivative(a)} = ${value}`,
          ],
        };
      },
      verify: (stem, option) =>
        option.formula.isEqualTo(stem.formula.evaluate({ x: stem.numbers[0] })),
    },
    {
      id: 'differentiate-with-simple-bound',
      level: 2,
      generate(random) {
        const [m, c, a] = [
          random.drawInteger(1, 3),
          random.drawSigned(1, 7),
          random.drawInteger(1, 3),
        ];
        const [coefficients, x] = [[3 * m, 0, c], a + random.drawInteger(1, 2)];
        const slope = 3 * m * x ** 2 + c;
        return {
          stem: tex`Find $g'(${x})$ when ${formatDefinition(`(${formatPolynomial(coefficients, 't')})`, [a, 'x'])}`,
          ...createOptions(slope, {
            integrandDifferentiated: 6 * m * x,
            lowerValueSubtracted: 3 * m * (x ** 2 - a ** 2),
            integralConfusedWithIntegrand: m * (x ** 3 - a ** 3) + c * (x - a),
          }),
          solution: [
            tex`By the Fundamental Theorem, $g'(x)$ is the integrand at $t = x$. The constant lower bound makes no difference.`,
            tex`$g'(x) = ${formatPolynomial(coefficients)}$, so $g'(${x}) = ${slope}$.`,
          ],
        };
      },
      verify: isSlopeOfStem,
    },
    {
      id: 'differentiate-with-chain-rule',
      level: 3,
      generate(random) {
        const [a, c, x] = [
          random.drawInteger(1, 3),
          random.drawInteger(1, 7),
          random.drawInteger(2, 3),
        ];
        const [bound, boundSlope] = [a * x ** 2, 2 * a * x];
        if (bound > 12) return null;
        const slope = (bound ** 2 + c) * boundSlope;
        return {
          stem: tex`Find $g'(${x})$ when ${formatDefinition(`(t^{2} + ${c})`, [0, formatMonomial(a, 2)])}`,
          ...createOptions(slope, {
            chainFactorOmitted: bound ** 2 + c,
            boundNotSubstituted: (x ** 2 + c) * boundSlope,
            integrandDifferentiated: 2 * bound * boundSlope,
          }),
          solution: [
            tex`Substitute the bound and multiply by its derivative: $$g'(x) = ((${formatMonomial(a, 2)})^{2} + ${c}) \cdot ${2 * a}x$$`,
            math`g'(${x}) = ${bound ** 2 + c} \cdot ${boundSlope} = ${slope}`,
          ],
        };
      },
      verify: isSlopeOfStem,
    },
    {
      id: 'two-variable-bounds',
      level: 4,
      generate(random) {
        const [m, inputs] = [random.drawInteger(3, 4), [2, 4, 6, 8]];
        const values = random.drawSample([-5, -4, -3, -2, 1, 2, 3, 5, 7], 4);
        const [upperValue, lowerValue] = [values[1], values[m - 1]];
        const slope = 4 * upperValue - m * lowerValue;
        return {
          stem: tex`The table gives values of a continuous function $f$. Find $g'(2)$ when ${formatDefinition('f(t)', [`${m}x`, 'x^{2}'])}${formatTable(
            [
              ['$t$', ...inputs],
              ['$f(t)$', ...values],
            ],
          )}`,
          ...createOptions(slope, {
            chainFactorOmitted: upperValue - lowerValue,
            lowerBoundAdded: 4 * upperValue + m * lowerValue,
            lowerBoundIgnored: 4 * upperValue,
            boundNotSubstituted: (4 - m) * values[0],
          }),
          solution: [
            math`g'(x) = 2x\,f(x^{2}) - ${m}f(${m}x)`,
            math`g'(2) = 4f(4) - ${m}f(${2 * m})`,
            math`= ${formatSum(4 * upperValue, -m * lowerValue)} = ${slope}`,
          ],
        };
      },
      verify({ formula, formulas, rows }, option) {
        const bounds = formula.latex
          .match(/_\{(.*?)\}\^\{(.*)\} f/)
          .slice(1)
          .map((latex) => new formula.constructor(latex));
        const g = (x) =>
          integrate(interpolateTable(rows), ...bounds.map((bound) => bound.evaluate({ x })));
        return Math.abs(option.formula.value - differentiate(g)(formulas[1].numbers[0])) < 1e-5;
      },
    },
    {
      id: 'integrand-from-identity',
      level: 5,
      generate(random) {
        const [a, b, x] = [
          random.drawInteger(1, 3),
          random.drawSigned(1, 5),
          random.drawInteger(2, 3),
        ];
        const getTotal = (input) => a * input ** 4 + b * input ** 3;
        const getSlope = (input) => 4 * a * input ** 3 + 3 * b * input ** 2;
        const value = createFraction(getSlope(x), 2 * x);
        return {
          stem: tex`The function $f$ is continuous, and for all $x \ge 0$ $$${formatIntegral('f(t)', [0, 'x^{2}'], 't')} = ${formatPolynomial([a, b, 0, 0, 0])}$$ Find $f(${x ** 2})$.`,
          ...createOptions(value, {
            chainFactorOmitted: getSlope(x),
            integralConfusedWithIntegrand: getTotal(x),
            boundNotSubstituted: createFraction(getSlope(x ** 2), 2 * x ** 2),
          }),
          solution: [
            tex`Differentiate both sides: $2x\,f(x^{2}) = ${formatPolynomial([4 * a, 3 * b, 0, 0])}$.`,
            tex`Put $x = ${x}$: $${2 * x}f(${x ** 2}) = ${getSlope(x)}$, so $f(${x ** 2}) = ${value}$.`,
          ],
        };
      },
      verify({ formula, formulas }, option) {
        const accumulate = (bound) => formula.evaluate({ x: Math.sqrt(bound) });
        return option.formula.isEqualTo(differentiate(accumulate)(formulas.at(-1).numbers[0]));
      },
    },
  ],
};
