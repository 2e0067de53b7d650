import { formatExponential } from '#authoring/calculusNotation.js';
import {
  formatMonomial,
  formatOperand,
  formatPolynomial,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { isClose, listIntegers } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';
import { estimateHigherDerivative } from '#authoring/verifiers.js';

const TOLERANCE = 0.01;

/** Verifies a stem whose first formula is f^{(order)} at x or at 0. */
function isHigherDerivative(stem, option) {
  const [order, x = 0.37] = stem.formulas[0].numbers;
  const expected = estimateHigherDerivative(stem.formula.toFunction(), order, x);
  return isClose(option.formula.evaluate({ x }), expected, TOLERANCE);
}

export default {
  id: 'higher-derivatives',
  title: 'Higher derivatives',
  syllabusCodes: ['AHL 5.12'],
  misconceptions: {
    orderReadAsPower: {
      label: 'Order read as a power',
      explanation: tex`You raised the function to a power. The bracket in $f^{(n)}$ means differentiate $n$ times.`,
    },
    oneDerivativeTooFew: {
      label: 'The function counted as a derivative',
      explanation: tex`You counted $f$ itself as the first in the list, so you differentiated once too few times. The list starts with $f^{(1)} = f'$.`,
    },
    originalExponentReused: {
      label: 'Same exponent brought down each time',
      explanation: tex`You multiplied by the original exponent at every step. The exponent falls by one each time, and it is the current exponent that comes down.`,
    },
    chainFactorUsedOnce: {
      label: 'Chain rule factor used only once',
      explanation: tex`You multiplied by the inner derivative only once. It appears at every differentiation, so after $n$ steps it is raised to the power $n$.`,
    },
    chainFactorsAdded: {
      label: 'Chain rule factors added up',
      explanation: tex`You multiplied the inner derivative by the number of steps. Each step multiplies by it again, which gives $k^{n}$, not $nk$.`,
    },
    signChangesIgnored: {
      label: 'Sign changes ignored',
      explanation: tex`You left out the minus signs that differentiating produces. Write out the first few derivatives and follow the pattern of their signs.`,
    },
    productRuleOmitted: {
      label: 'Factors differentiated separately',
      explanation: tex`You differentiated each factor and multiplied the results. A product needs $u'v + uv'$ at every step.`,
    },
  },
  templates: [
    {
      id: 'power-function',
      level: 1,
      generate(random) {
        const [a, n] = [random.drawInteger(2, 6), random.drawInteger(4, 7)];
        const [first, second] = [a * n, a * n * (n - 1)];
        const third = formatMonomial(second * (n - 2), n - 3);
        return {
          stem: tex`Find $f^{(3)}(x)$ when $$f(x) = ${formatMonomial(a, n)}$$`,
          ...createOptions(third, {
            orderReadAsPower: formatMonomial(a ** 3, 3 * n),
            oneDerivativeTooFew: formatMonomial(second, n - 2),
            originalExponentReused: formatMonomial(a * n ** 3, n - 3),
          }),
          solution: [
            tex`$f'(x) = ${formatMonomial(first, n - 1)}$ and $f''(x) = ${formatMonomial(second, n - 2)}$.`,
            math`f^{(3)}(x) = ${third}`,
          ],
        };
      },
      verify: isHigherDerivative,
    },
    {
      id: 'exponential-at-zero',
      level: 2,
      generate(random) {
        const [a, k] = [random.drawInteger(2, 5), random.drawSigned(2, 3)];
        const n = random.drawInteger(3, 5);
        return {
          stem: tex`Find $f^{(${n})}(0)$ when $$f(x) = ${a}${formatExponential(k)}$$`,
          ...createOptions(a * k ** n, {
            orderReadAsPower: a ** n,
            oneDerivativeTooFew: a * k ** (n - 1),
            chainFactorUsedOnce: a * k,
            chainFactorsAdded: a * k * n,
          }),
          solution: [
            tex`Each differentiation multiplies by $${k}$.`,
            math`f^{(${n})}(0) = ${a} \times ${formatOperand(k)}^{${n}} = ${a * k ** n}`,
          ],
        };
      },
      verify: isHigherDerivative,
    },
    {
      id: 'trigonometric-cycle',
      level: 3,
      generate(random) {
        const [a, k] = [random.drawInteger(1, 5), random.drawInteger(2, 3)];
        const [phase, n] = [random.drawInteger(0, 1), random.drawInteger(5, 7)];
        const getSign = (order) => ((phase + order) % 4 < 2 ? 1 : -1);
        const formatWave = (order, coefficient) =>
          formatTerm(coefficient, `\\${(phase + order) % 2 === 0 ? 'sin' : 'cos'}(${k}x)`);
        const formatOrder = (order) => formatWave(order, getSign(order) * a * k ** order);

        return {
          stem: tex`Find $f^{(${n})}(x)$ when $$f(x) = ${formatOrder(0)}$$`,
          ...createOptions(formatOrder(n), {
            chainFactorUsedOnce: formatWave(n, getSign(n) * a * k),
            chainFactorsAdded: formatWave(n, getSign(n) * a * k * n),
            oneDerivativeTooFew: formatOrder(n - 1),
          }),
          solution: [
            tex`Sine and cosine return after four derivatives, and each step multiplies by $${k}$.`,
            ...listIntegers(4, n).map((order) => math`f^{(${order})}(x) = ${formatOrder(order)}`),
          ],
        };
      },
      verify: isHigherDerivative,
    },
    {
      id: 'product-pattern',
      level: 4,
      generate(random) {
        const [b, k] = [random.drawSigned(2, 5), random.drawSigned(2, 3)];
        const n = random.drawInteger(4, 5);
        const getValueAtZero = (order) => b * k ** order + order * k ** (order - 1);
        const formatOrder = (order) =>
          `(${formatPolynomial([k ** order, getValueAtZero(order)])})${formatExponential(k)}`;
        if (getValueAtZero(n) === 0) return null;
        return {
          stem: tex`Find $f^{(${n})}(0)$ when $$f(x) = ${formatOrder(0)}$$`,
          ...createOptions(getValueAtZero(n), {
            productRuleOmitted: k ** n,
            oneDerivativeTooFew: getValueAtZero(n - 1),
            orderReadAsPower: b ** n,
          }),
          solution: [
            'Use the product rule at each step.',
            ...listIntegers(1, n).map((order) => math`f^{(${order})}(x) = ${formatOrder(order)}`),
            math`f^{(${n})}(0) = ${getValueAtZero(n)}`,
          ],
        };
      },
      verify: isHigherDerivative,
    },
    {
      id: 'general-formula',
      level: 5,
      generate(random) {
        const [k, b] = [random.drawInteger(2, 5), random.drawInteger(3, 9)];
        const base = `(${k}x + ${b})`;
        const formula = tex`\dfrac{(-${k})^{n}n!}{${base}^{n+1}}`;
        return {
          stem: tex`Which formula gives $f^{(n)}(x)$ for every positive integer $n$? $$f(x) = \frac{1}{${k}x + ${b}}$$`,
          ...createOptions(formula, {
            signChangesIgnored: tex`\dfrac{${k}^{n}n!}{${base}^{n+1}}`,
            chainFactorUsedOnce: tex`\dfrac{${k}(-1)^{n}n!}{${base}^{n+1}}`,
            originalExponentReused: tex`\dfrac{(-${k})^{n}}{${base}^{n+1}}`,
            oneDerivativeTooFew: tex`\dfrac{(-${k})^{n-1}(n-1)!}{${base}^{n}}`,
          }),
          solution: [
            tex`$f'(x) = -${k}${base}^{-2}$ and $f''(x) = 2 \times ${k}^{2}${base}^{-3}$.`,
            tex`Step $n$ multiplies by $-n$ from the power and by $${k}$ from the chain rule.`,
            math`f^{(n)}(x) = ${formula}`,
          ],
        };
      },
      verify: (stem, option) =>
        [1, 2, 3].every((n) =>
          isClose(
            option.formula.evaluate({ n, x: 0.37 }),
            estimateHigherDerivative(stem.formula.toFunction(), n, 0.37),
            TOLERANCE,
          ),
        ),
    },
  ],
};
