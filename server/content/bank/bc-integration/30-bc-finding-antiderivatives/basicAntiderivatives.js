import {
  formatAntiderivative,
  formatIndefiniteIntegral,
  formatLogarithm,
} from '#authoring/apNotation.js';
import {
  createFraction,
  formatInline,
  formatMonomial,
  formatPolynomial,
  formatSum,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { differentiate, integrate, isSameFunction } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';
import { isAntiderivativeOfStem } from '#authoring/verifiers.js';

function formatQuotient(numerator, denominator) {
  return tex`${numerator < 0 ? '-' : ''}\frac{${Math.abs(numerator)}}{${denominator}}`;
}

export default {
  id: 'bc-basic-antiderivatives',
  title: 'Basic antiderivatives',
  syllabusCodes: ['BC 6.8'],
  misconceptions: {
    differentiated: {
      label: 'Differentiated instead',
      explanation: tex`You found the derivative. An antiderivative goes the other way: differentiating your answer should give back the integrand.`,
    },
    notDivided: {
      label: 'Not divided by the new exponent',
      explanation: tex`You raised the exponent but did not divide by it. Differentiating brings that exponent down as a factor, so divide by $n + 1$ to cancel it.`,
    },
    dividedByOldExponent: {
      label: 'Divided by the old exponent',
      explanation: tex`You divided by the exponent that you started with. Add $1$ first, then divide by the new exponent.`,
    },
    logForAnyDenominator: {
      label: 'Logarithm used for any denominator',
      explanation: tex`You integrated a reciprocal to the logarithm of its denominator. That works for $\frac{1}{x}$, but for other denominators the chain rule adds a factor. Look for a power or an inverse trigonometric form.`,
    },
    inverseFormsSwapped: {
      label: 'Arcsin and arctan swapped',
      explanation: tex`You used the other inverse function. $\frac{1}{1 + x^{2}}$ integrates to $\arctan(x)$, and $\frac{1}{\sqrt{1 - x^{2}}}$ integrates to $\arcsin(x)$.`,
    },
    quotientIntegratedSeparately: {
      label: 'Top and bottom integrated separately',
      explanation: tex`You integrated the numerator and the denominator and divided the results. There is no such rule. Divide each term by the denominator first.`,
    },
    sineSignLost: {
      label: 'Sine integrated to plus cosine',
      explanation: tex`You integrated $\sin(x)$ to $\cos(x)$. The derivative of $\cos(x)$ is $-\sin(x)$, so the antiderivative is $-\cos(x)$.`,
    },
    constantOmitted: {
      label: 'Constant of integration left out',
      explanation: tex`You integrated without adding a constant. Each integration brings its own constant, and a given value fixes it.`,
    },
    givenValueAsConstant: {
      label: 'Given value used as the constant',
      explanation: tex`You set the constant of integration equal to the given value. The other terms are not $0$ at that point, so substitute and solve for the constant.`,
    },
    firstConstantOmitted: {
      label: 'Only one constant for two integrations',
      explanation: tex`You added a constant only after the second integration. The first constant matters too, because it integrates to a term in $x$.`,
    },
  },
  templates: [
    {
      id: 'power-rule',
      level: 1,
      generate(random) {
        const [n, multiple] = [random.drawInteger(2, 6), random.drawInteger(1, 5)];
        const a = multiple * (n + 1);
        return {
          stem: tex`Find $$${formatIndefiniteIntegral(formatMonomial(a, n))}$$`,
          ...createOptions(
            formatMonomial(multiple, n + 1),
            {
              differentiated: formatMonomial(a * n, n - 1),
              notDivided: formatMonomial(a, n + 1),
              dividedByOldExponent: formatMonomial(createFraction(a, n), n + 1),
            },
            formatAntiderivative,
          ),
          solution: [
            tex`Raise the exponent to $${n + 1}$ and divide by it: $${a} \div ${n + 1} = ${multiple}$.`,
            formatAntiderivative(formatMonomial(multiple, n + 1)),
          ],
        };
      },
      verify: isAntiderivativeOfStem,
    },
    {
      id: 'inverse-trigonometric-form',
      level: 2,
      generate(random) {
        const [a, isArctan] = [random.drawInteger(2, 9), random.drawItem([true, false])];
        const [name, otherName] = isArctan ? ['arctan', 'arcsin'] : ['arcsin', 'arctan'];
        const denominator = isArctan ? '1 + x^{2}' : tex`\sqrt{1 - x^{2}}`;
        const derivative = isArctan
          ? tex`-\frac{${2 * a}x}{(1 + x^{2})^{2}}`
          : tex`\frac{${a}x}{(1 - x^{2})^{3/2}}`;
        const antiderivative = `${a}\\${name}(x)`;
        return {
          stem: tex`Find $$${formatIndefiniteIntegral(formatQuotient(a, denominator))}$$`,
          ...createOptions(
            antiderivative,
            {
              inverseFormsSwapped: `${a}\\${otherName}(x)`,
              logForAnyDenominator: tex`${a}\ln(${denominator})`,
              differentiated: derivative,
            },
            formatAntiderivative,
          ),
          solution: [
            `The derivative of $\\${name}(x)$ is $${formatQuotient(1, denominator)}$.`,
            tex`Keep the constant multiple: ${formatAntiderivative(antiderivative)}.`,
          ],
        };
      },
      verify: isAntiderivativeOfStem,
    },
    {
      id: 'divide-term-by-term',
      level: 3,
      generate(random) {
        const [a, b] = [2 * random.drawInteger(1, 4), random.drawSigned(2, 7)];
        const logarithm = [a, tex`\ln|x|`];
        const antiderivative = formatSum(logarithm, formatQuotient(-b, 'x'));
        return {
          stem: tex`Find $$${formatIndefiniteIntegral(tex`\frac{${formatPolynomial([a, b])}}{x^{2}}`)}$$`,
          ...createOptions(
            antiderivative,
            {
              logForAnyDenominator: formatSum(logarithm, [b, tex`\ln(x^{2})`]),
              differentiated: formatSum(
                formatQuotient(-a, 'x^{2}'),
                formatQuotient(-2 * b, 'x^{3}'),
              ),
              quotientIntegratedSeparately: tex`\frac{${formatPolynomial([(3 * a) / 2, 3 * b, 0])}}{x^{3}}`,
            },
            formatAntiderivative,
          ),
          solution: [
            tex`Divide each term by $x^{2}$ to get $${formatSum(formatQuotient(a, 'x'), [b, 'x^{-2}'])}$.`,
            tex`The first term gives a logarithm and the second follows the power rule: ${formatAntiderivative(antiderivative)}.`,
          ],
        };
      },
      verify: isAntiderivativeOfStem,
    },
    {
      id: 'particular-antiderivative',
      level: 4,
      generate(random) {
        const [a, b, value] = [
          random.drawInteger(2, 6),
          random.drawInteger(2, 7),
          random.drawSigned(1, 9),
        ];
        const formatFunction = (cosineCoefficient, constant) =>
          formatSum([b, 'e^{x}'], [cosineCoefficient, tex`\cos(x)`], constant);
        const constant = value - b + a;
        return {
          stem: tex`Find $f(x)$, given $f(0) = ${value}$ and $$f'(x) = ${b}e^{x} + ${a}\sin(x)$$`,
          ...createOptions(formatFunction(-a, constant), {
            sineSignLost: formatFunction(a, value - b - a),
            constantOmitted: formatFunction(-a, 0),
            givenValueAsConstant: formatFunction(-a, value),
          }),
          solution: [
            math`f(x) = ${formatFunction(-a, 'C')}`,
            tex`$f(0) = ${b} - ${a} + C = ${value}$, so $C = ${constant}$.`,
          ],
        };
      },
      verify({ formula, formulas: [, initialValue] }, option) {
        const f = option.formula.toFunction();
        return (
          initialValue.isEqualTo(f(0)) && isSameFunction(differentiate(f), formula.toFunction())
        );
      },
    },
    {
      id: 'integrate-twice',
      level: 5,
      generate(random) {
        const [a, m, x] = [
          random.drawInteger(2, 6),
          random.drawInteger(1, 2),
          random.drawInteger(2, 3),
        ];
        const [slope, value] = [random.drawSigned(1, 8), random.drawSigned(1, 8)];
        const slopeConstant = slope + a - 3 * m;
        const valueConstant = value - m - slopeConstant;
        const formatValueAtX = ([first, second]) =>
          formatInline(formatSum(m * x ** 3 + first * x + second, formatLogarithm(-a, x)));
        return {
          stem: tex`For $x > 0$, $$f''(x) = ${6 * m}x + \frac{${a}}{x^{2}}$$ Given $f'(1) = ${slope}$ and $f(1) = ${value}$, find $f(${x})$.`,
          ...createOptions(
            [slopeConstant, valueConstant],
            {
              constantOmitted: [0, 0],
              givenValueAsConstant: [slope, value],
              firstConstantOmitted: [0, value - m],
            },
            formatValueAtX,
          ),
          solution: [
            tex`$f'(x) = ${3 * m}x^{2} - \frac{${a}}{x} + C$, and $f'(1) = ${slope}$ gives $C = ${slopeConstant}$.`,
            tex`$f(x) = ${formatSum(formatTerm(m, 'x^{3}'), [-a, tex`\ln(x)`], [slopeConstant, 'x'], 'D')}$, and $f(1) = ${value}$ gives $D = ${valueConstant}$.`,
            tex`So $f(${x})$ is ${formatValueAtX([slopeConstant, valueConstant])}.`,
          ],
        };
      },
      // Taylor's theorem with the remainder as an integral.
      verify({ formulas: [, secondDerivative, slope, value, target] }, option) {
        const [end] = target.numbers;
        const remainder = integrate((x) => (end - x) * secondDerivative.evaluate({ x }), 1, end);
        return option.formula.isEqualTo(value.value + slope.value * (end - 1) + remainder);
      },
    },
  ],
};
