import { DX } from '#authoring/calculusNotation.js';
import {
  createFraction,
  formatPiMultiple,
  formatPolynomial,
  formatSum,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { createAntiderivativeOptions, createOptions } from '#authoring/options.js';
import { isAntiderivativeOfStem, isValueOfStem } from '#authoring/verifiers.js';

export default {
  id: 'further-integrals',
  title: 'Further integrals and partial fractions',
  syllabusCodes: ['AHL 5.15'],
  misconceptions: {
    derivativeRuleUsed: {
      label: 'Multiplied where integration divides',
      explanation: tex`You multiplied by the constant that differentiation brings out. Integration undoes that, so divide by it, and check by differentiating.`,
    },
    constantFactorOmitted: {
      label: 'Dividing constant left out',
      explanation: tex`You wrote the right function without dividing by the constant that differentiating it would bring out. Differentiate your answer to see which factor has to be cancelled.`,
    },
    powerRuleMisapplied: {
      label: 'Power rule used on another function',
      explanation: tex`You added one to the exponent and divided by it. That rule is for powers of $x$ only, so look for the standard derivative that matches the integrand.`,
    },
    logarithmOfDenominator: {
      label: 'Any fraction integrated to a logarithm',
      explanation: tex`You wrote the logarithm of the whole denominator. That works only when the numerator is a multiple of the denominator's derivative; otherwise use partial fractions or an inverse trigonometric function.`,
    },
    squareUsedAsConstant: {
      label: 'a² used in place of a',
      explanation: tex`You took the constant in the denominator to be $a$. The standard forms contain $a^{2}$, so take its square root first.`,
    },
    inverseFormsConfused: {
      label: 'arcsin and arctan forms swapped',
      explanation: tex`You used the wrong standard form. A denominator $a^{2} + x^{2}$ gives $\frac{1}{a}\arctan\frac{x}{a}$, and $\sqrt{a^{2} - x^{2}}$ gives $\arcsin\frac{x}{a}$.`,
    },
    numeratorsSwapped: {
      label: 'Partial fraction numerators swapped',
      explanation: tex`You put each constant over the wrong factor. Substituting the root of a factor gives the numerator above that same factor.`,
    },
    numeratorsNotFound: {
      label: 'Original numerator reused',
      explanation: tex`You wrote a difference of two fractions with the original numerator on each. Recombining them does not give the integrand, so solve for the constants $A$ and $B$.`,
    },
    numeratorNotAdjusted: {
      label: 'Numerator split without adjusting',
      explanation: tex`You took the $x$ term alone as the derivative of the denominator and left the constant as it was. The derivative has a constant term too, and that must be subtracted from what remains.`,
    },
    trigonometricSignWrong: {
      label: 'Minus sign on the wrong function',
      explanation: tex`You gave the integral the wrong sign. The derivative of $\sec x$ is $\sec x\tan x$, but that of $\operatorname{cosec} x$ is $-\operatorname{cosec} x\cot x$, so only the cosecant integral needs a minus sign.`,
    },
    partnersConfused: {
      label: 'Two standard integrals swapped',
      explanation: tex`You used the result for a squared function. It is $\sec^{2}x$ that gives $\tan x$ and $\operatorname{cosec}^{2}x$ that gives $-\cot x$; the products give $\sec x$ and $-\operatorname{cosec} x$.`,
    },
  },
  templates: [
    {
      id: 'exponential-with-base',
      level: 1,
      generate(random) {
        const [a, base] = [3 * random.drawInteger(1, 3), random.drawInteger(2, 7)];
        const [term, logarithm] = [tex`${a} \times ${base}^{x}`, tex`\ln(${base})`];
        const difference = a * (base ** 2 - 1);
        const result = tex`\dfrac{${difference}}{${logarithm}}`;
        return {
          stem: tex`Find $$\int_{0}^{2} ${term}${DX}$$`,
          ...createOptions(result, {
            derivativeRuleUsed: tex`${difference}${logarithm}`,
            constantFactorOmitted: difference,
            powerRuleMisapplied: (a * base ** 3) / 3 - a * base,
          }),
          solution: [
            tex`Differentiating $${base}^{x}$ multiplies it by $${logarithm}$, so integrating divides by $${logarithm}$.`,
            math`\left[\dfrac{${term}}{${logarithm}}\right]_{0}^{2} = ${result}`,
          ],
        };
      },
      verify: isValueOfStem,
    },
    {
      id: 'reciprocal-trigonometric',
      level: 2,
      generate(random) {
        const [k, multiple] = [random.drawInteger(2, 5), random.drawInteger(2, 7)];
        const [quarter, half] = [formatPiMultiple(1, 4 * k), formatPiMultiple(1, 2 * k)];
        const { name, antiderivative, sign, limits } = random.drawItem([
          { name: '\\sec', antiderivative: '\\tan', sign: 1, limits: `_{0}^{${quarter}}` },
          {
            name: '\\operatorname{cosec}',
            antiderivative: '\\cot',
            sign: -1,
            limits: `_{${quarter}}^{${half}}`,
          },
        ]);
        const a = k * multiple;
        const formatAntiderivative = (coefficient) =>
          formatTerm(sign * coefficient, `${antiderivative}(${k}x)`);
        return {
          stem: tex`Find $$\int${limits} ${a}${name}^{2}(${k}x)${DX}$$`,
          ...createOptions(multiple, {
            derivativeRuleUsed: a * k,
            constantFactorOmitted: a,
            powerRuleMisapplied: formatTerm(createFraction(sign * multiple, 3), '(2\\sqrt{2} - 1)'),
          }),
          solution: [
            tex`The derivative of $${formatAntiderivative(1)}$ is $${k}${name}^{2}(${k}x)$.`,
            math`\Big[${formatAntiderivative(multiple)}\Big]${limits} = ${multiple}`,
          ],
        };
      },
      verify: isValueOfStem,
    },
    {
      id: 'reciprocal-trigonometric-product',
      level: 2,
      generate(random) {
        const [k, multiple] = [random.drawInteger(2, 5), random.drawInteger(2, 7)];
        const { name, partner, sign } = random.drawItem([
          { name: '\\sec', partner: '\\tan', sign: 1 },
          { name: '\\operatorname{cosec}', partner: '\\cot', sign: -1 },
        ]);
        const product = `${name}(${k}x)${partner}(${k}x)`;
        const formatResult = (coefficient, functionName = name) =>
          formatTerm(sign * coefficient, `${functionName}(${k}x)`);
        return {
          stem: tex`Find $$\int ${k * multiple}${product}${DX}$$`,
          ...createAntiderivativeOptions(formatResult(multiple), {
            trigonometricSignWrong: formatResult(-multiple),
            partnersConfused: formatResult(multiple, partner),
            constantFactorOmitted: formatResult(k * multiple),
            derivativeRuleUsed: formatResult(k ** 2 * multiple),
          }),
          solution: [
            tex`The derivative of $${formatResult(1)}$ is $${k}${product}$.`,
            tex`The integrand is $${multiple}$ times this, so the integral is $${formatResult(multiple)} + C$.`,
          ],
        };
      },
      verify: isAntiderivativeOfStem,
    },
    {
      id: 'inverse-trigonometric',
      level: 3,
      generate(random) {
        const [a, multiple] = [random.drawInteger(2, 6), random.drawInteger(1, 3)];
        const [b, hasRoot] = [a * multiple, random.drawItem([true, false])];
        const denominator = hasRoot ? tex`\sqrt{${a ** 2} - x^{2}}` : `${a ** 2} + x^{2}`;
        const formatArcsin = (scale) => tex`${b}\arcsin\left(\frac{x}{${scale}}\right)`;
        const formatArctan = (scale) =>
          formatTerm(createFraction(b, scale), tex`\arctan\left(\frac{x}{${scale}}\right)`);
        const [formatResult, formatOtherResult] = hasRoot
          ? [formatArcsin, formatArctan]
          : [formatArctan, formatArcsin];
        return {
          stem: tex`Find $$\int \frac{${b}}{${denominator}}${DX}$$`,
          ...createAntiderivativeOptions(formatResult(a), {
            logarithmOfDenominator: tex`${b}\ln\left(${denominator}\right)`,
            squareUsedAsConstant: formatResult(a ** 2),
            inverseFormsConfused: formatOtherResult(a),
          }),
          solution: [
            tex`This is the standard form for $${hasRoot ? '\\arcsin' : '\\arctan'}$ with $a^{2} = ${a ** 2}$, so $a = ${a}$.`,
            tex`The integral is $${formatResult(a)} + C$.`,
          ],
        };
      },
      verify: isAntiderivativeOfStem,
    },
    {
      id: 'partial-fractions',
      level: 4,
      generate(random) {
        const [p, gap] = [random.drawInteger(1, 3), random.drawInteger(2, 4)];
        const [multiple, end] = [random.drawInteger(1, 3), random.drawInteger(1, 3)];
        const [q, numerator] = [p + gap, multiple * gap];
        const [pRatio, qRatio] = [p, q].map((shift) => createFraction(end + shift, shift));
        const ratio = pRatio.div(qRatio);
        const formatLogarithm = (coefficient, value) =>
          formatTerm(coefficient, tex`\ln\left(${value}\right)`);
        return {
          stem: tex`Find $$\int_{0}^{${end}} \frac{${numerator}}{${formatPolynomial([1, p + q, p * q])}}${DX}$$`,
          ...createOptions(formatLogarithm(multiple, ratio), {
            logarithmOfDenominator: formatLogarithm(numerator, pRatio.mul(qRatio)),
            numeratorsSwapped: formatLogarithm(multiple, ratio.inverse()),
            numeratorsNotFound: formatLogarithm(numerator, ratio),
          }),
          solution: [
            tex`In partial fractions the integrand is $\frac{${multiple}}{x + ${p}} - \frac{${multiple}}{x + ${q}}$.`,
            tex`An antiderivative is $${formatLogarithm(multiple, tex`\frac{x + ${p}}{x + ${q}}`)}$.`,
            tex`From $0$ to $${end}$ this gives $${formatLogarithm(multiple, ratio)}$.`,
          ],
        };
      },
      verify: isValueOfStem,
    },
    {
      id: 'split-numerator',
      level: 5,
      generate(random) {
        const [p, a] = [random.drawInteger(1, 3), random.drawInteger(2, 4)];
        const remainder = random.drawSigned(1, 6);
        const c = 2 * p + remainder;
        const denominator = formatPolynomial([1, 2 * p, p ** 2 + a ** 2]);
        const formatResult = (numerator, divisor) =>
          formatSum('\\ln(2)', formatPiMultiple(numerator, divisor));
        // A zero constant would make two of the distractors equal.
        if (c === 0) return null;
        return {
          stem: tex`Find $$\int_{${-p}}^{${a - p}} \frac{${formatPolynomial([2, c])}}{${denominator}}${DX}$$`,
          ...createOptions(formatResult(remainder, 4 * a), {
            logarithmOfDenominator: '\\ln(2)',
            constantFactorOmitted: formatResult(remainder, 4),
            numeratorNotAdjusted: formatResult(c, 4 * a),
          }),
          solution: [
            tex`The numerator is $${formatSum(`(2x + ${2 * p})`, remainder)}$, and the denominator is $(x + ${p})^{2} + ${a ** 2}$.`,
            tex`The first part gives $\ln(${denominator})$, which increases by $\ln(2)$.`,
            tex`The second gives $${formatTerm(createFraction(remainder, a), tex`\arctan\left(\frac{x + ${p}}{${a}}\right)`)}$, and the angle goes from $0$ to $\frac{\pi}{4}$.`,
            tex`The total is $${formatResult(remainder, 4 * a)}$.`,
          ],
        };
      },
      verify: isValueOfStem,
    },
  ],
};
