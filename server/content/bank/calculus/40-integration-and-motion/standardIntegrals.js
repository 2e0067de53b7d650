import {
  createFraction,
  formatPolynomial,
  formatPower,
  formatSum,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { isAntiderivativeOfStem } from '#authoring/verifiers.js';

import { formatAntiderivative, formatIntegral, isValueFromDerivative } from './integralText.js';

export default {
  id: 'standard-integrals',
  title: 'Standard integrals',
  syllabusCodes: ['SL 5.10'],
  misconceptions: {
    trigonometricSign: {
      label: 'Sign taken from the derivative',
      explanation: tex`You used the derivative's sign for sine or cosine. Integrating, $\sin x$ gives $-\cos x$ and $\cos x$ gives $\sin x$; differentiate your answer to check.`,
    },
    powerRuleOnReciprocal: {
      label: 'Power rule used on 1/x',
      explanation: tex`You raised $x^{-1}$ to $x^{0} = 1$. The power rule would divide by zero here; the integral of $\frac{1}{x}$ is $\ln|x|$.`,
    },
    multipliedByNewPower: {
      label: 'Multiplied by the new power',
      explanation: tex`You multiplied by the new fractional power. You need to divide by it, which means multiplying by its reciprocal.`,
    },
    innerCoefficientIgnored: {
      label: 'Not divided by the coefficient of x',
      explanation: tex`You integrated as if the inside were just $x$. Differentiating a function of $ax + b$ brings out a factor $a$, so the integral needs $\frac{1}{a}$.`,
    },
    innerCoefficientMultiplied: {
      label: 'Multiplied by the coefficient of x',
      explanation: tex`You multiplied by the coefficient of $x$, as in the chain rule. Integration undoes that step, so divide by it.`,
    },
    exponentialAsPower: {
      label: 'Power rule used on an exponential',
      explanation: tex`You added one to the exponent and divided by it. That rule is for a fixed power of $x$; an exponential keeps its exponent.`,
    },
  },
  templates: [
    {
      id: 'sine-and-reciprocal',
      level: 1,
      generate(random) {
        const [a, b] = [random.drawInteger(2, 7), random.drawInteger(2, 7)];
        return {
          stem: tex`For $x > 0$, find $$${formatIntegral(tex`\left(\frac{${b}}{x} + ${a}\sin(x)\right)`)}$$`,
          answer: math`${b}\ln(x) - ${a}\cos(x) + C`,
          distractors: {
            trigonometricSign: math`${b}\ln(x) + ${a}\cos(x) + C`,
            powerRuleOnReciprocal: math`${b} - ${a}\cos(x) + C`,
            'antiderivatives.differentiatedInstead': math`-\frac{${b}}{x^{2}} + ${a}\cos(x) + C`,
          },
          solution: [
            tex`$\frac{1}{x}$ integrates to $\ln x$, and $\sin x$ to $-\cos x$.`,
            math`${b}\ln(x) - ${a}\cos(x) + C`,
          ],
        };
      },
      verify: isAntiderivativeOfStem,
    },
    {
      id: 'root',
      level: 2,
      generate(random) {
        const [a, index] = [random.drawInteger(2, 12), random.drawInteger(2, 4)];
        const [exponent, newExponent] = [
          createFraction(1, index),
          createFraction(index + 1, index),
        ];
        const power = formatPower('x', newExponent);
        const root = index === 2 ? tex`\sqrt{x}` : tex`\sqrt[${index}]{x}`;
        return {
          stem: tex`Find $$${formatIntegral(formatTerm(a, root))}$$`,
          answer: formatAntiderivative(createFraction(a, newExponent), power),
          distractors: {
            multipliedByNewPower: formatAntiderivative(newExponent.mul(a), power),
            'antiderivatives.dividedByOldPower': formatAntiderivative(a * index, power),
            'antiderivatives.differentiatedInstead': formatAntiderivative(
              exponent.mul(a),
              formatPower('x', exponent.sub(1)),
            ),
          },
          solution: [
            tex`$${root} = x^{${exponent}}$. Raise the power to $${newExponent}$ and divide by $${newExponent}$.`,
            formatAntiderivative(createFraction(a, newExponent), power),
          ],
        };
      },
      verify: isAntiderivativeOfStem,
    },
    {
      id: 'cosine-of-linear',
      level: 3,
      generate(random) {
        const [a, k, b] = [
          random.drawInteger(2, 5),
          random.drawInteger(2, 5),
          random.drawSigned(1, 5),
        ];
        const inner = formatPolynomial([k, b]);
        const sine = tex`\sin(${inner})`;
        return {
          stem: tex`Find $$${formatIntegral(tex`${a * k}\cos(${inner})`)}$$`,
          answer: formatAntiderivative(a, sine),
          distractors: {
            trigonometricSign: formatAntiderivative(-a, sine),
            innerCoefficientIgnored: formatAntiderivative(a * k, sine),
            'antiderivatives.differentiatedInstead': formatAntiderivative(-a * k ** 2, sine),
          },
          solution: [
            tex`Cosine integrates to sine. Divide by $${k}$, the coefficient of $x$.`,
            formatAntiderivative(a, sine),
          ],
        };
      },
      verify: isAntiderivativeOfStem,
    },
    {
      id: 'exponential-of-linear',
      level: 3,
      generate(random) {
        const [a, k, b] = [
          random.drawInteger(2, 5),
          random.drawSigned(2, 4),
          random.drawInteger(1, 5),
        ];
        const exponential = tex`\mathrm{e}^{${formatPolynomial([k, b])}}`;
        const [coefficient, raised] = [a * Math.abs(k), formatPolynomial([k, b + 1])];
        return {
          stem: tex`Find $$${formatIntegral(formatTerm(coefficient, exponential))}$$`,
          answer: formatAntiderivative(coefficient / k, exponential),
          distractors: {
            innerCoefficientIgnored: formatAntiderivative(coefficient, exponential),
            innerCoefficientMultiplied: formatAntiderivative(coefficient * k, exponential),
            exponentialAsPower: math`\dfrac{${coefficient}\mathrm{e}^{${raised}}}{${raised}} + C`,
          },
          solution: [
            tex`The exponential stays as it is. Divide by $${k}$, the coefficient of $x$.`,
            formatAntiderivative(coefficient / k, exponential),
          ],
        };
      },
      verify: isAntiderivativeOfStem,
    },
    {
      id: 'logarithm-from-known-point',
      level: 4,
      generate(random) {
        const [a, k, x, y] = [
          random.drawInteger(2, 4),
          random.drawInteger(2, 5),
          random.drawInteger(1, 4),
          random.drawInteger(1, 9),
        ];
        const formatValueAtEnd = (coefficient, constant) =>
          math`${formatSum([coefficient, tex`\ln(${k * x + 1})`], constant)}`;
        return {
          stem: tex`Given $f(0) = ${y}$, find $f(${x})$ when $$f'(x) = \frac{${a * k}}{${k}x + 1}$$`,
          answer: formatValueAtEnd(a, y),
          distractors: {
            innerCoefficientIgnored: formatValueAtEnd(a * k, y),
            innerCoefficientMultiplied: formatValueAtEnd(a * k ** 2, y),
            'antiderivatives.differentiatedInstead': math`${createFraction(-a * k ** 2, (k * x + 1) ** 2)}`,
          },
          solution: [
            math`f(x) = ${a}\ln(${k}x + 1) + C`,
            tex`$\ln(1) = 0$, so $C = ${y}$.`,
            tex`At $x = ${x}$ this is ${formatValueAtEnd(a, y)}.`,
          ],
        };
      },
      verify: isValueFromDerivative,
    },
    {
      id: 'root-of-linear-from-known-point',
      level: 5,
      generate(random) {
        const [a, k, y] = [
          random.drawInteger(1, 4),
          random.drawInteger(2, 4),
          random.drawSigned(1, 9),
        ];
        const startRoot = random.drawInteger(1, 3);
        const endRoot = startRoot + k;
        const [x, inner] = [
          (endRoot ** 2 - startRoot ** 2) / k,
          formatPolynomial([k, startRoot ** 2]),
        ];
        const getValueAtEnd = (coefficient) => createFraction(coefficient).mul(k).add(y);
        return {
          stem: tex`Given $f(0) = ${y}$, find $f(${x})$ when $$f'(x) = \frac{${a * k}}{\sqrt{${inner}}}$$`,
          answer: math`${getValueAtEnd(2 * a)}`,
          distractors: {
            innerCoefficientIgnored: math`${getValueAtEnd(2 * a * k)}`,
            multipliedByNewPower: math`${getValueAtEnd(createFraction(a, 2))}`,
            'antiderivatives.heightAsConstant': math`${2 * a * endRoot + y}`,
            innerCoefficientMultiplied: math`${getValueAtEnd(2 * a * k ** 2)}`,
          },
          solution: [
            tex`Raise the power $-\frac{1}{2}$ to $\frac{1}{2}$, then divide by $\frac{1}{2}$ and by $${k}$: $f(x) = ${2 * a}\sqrt{${inner}} + C$.`,
            tex`$f(0) = ${y}$ gives $C = ${y - 2 * a * startRoot}$.`,
            math`f(${x}) = ${formatSum(2 * a * endRoot, y - 2 * a * startRoot)} = ${getValueAtEnd(2 * a)}`,
          ],
        };
      },
      verify: isValueFromDerivative,
    },
  ],
};
