import { DY_DX, E, formatQuotient } from '#authoring/calculusNotation.js';
import {
  createFraction,
  formatPiMultiple,
  formatSignificant,
  formatSum,
  formatSurd,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { differentiate, findRoots } from '#authoring/numerics.js';
import { createLatexOptions, createOptions, createRoundedOptions } from '#authoring/options.js';
import { isDerivativeOfStem } from '#authoring/verifiers.js';

const COSEC = tex`\operatorname{cosec}`;

/** `sign * derivative` is the true derivative. The other fields are misconceptions' results. */
const TRIGONOMETRIC_FUNCTIONS = [
  {
    name: '\\tan',
    sign: 1,
    derivative: '\\sec^{2}(x)',
    partnerDerivative: '\\sec(x)\\tan(x)',
    inPlaceResult: [-1, '\\cot(x)'],
  },
  {
    name: '\\sec',
    sign: 1,
    derivative: '\\sec(x)\\tan(x)',
    partnerDerivative: '\\sec^{2}(x)',
    inPlaceResult: [-1, `${COSEC}(x)`],
  },
  {
    name: '\\cot',
    sign: -1,
    derivative: `${COSEC}^{2}(x)`,
    partnerDerivative: `${COSEC}(x)\\cot(x)`,
    inPlaceResult: [-1, '\\tan(x)'],
  },
  {
    name: COSEC,
    sign: -1,
    derivative: `${COSEC}(x)\\cot(x)`,
    partnerDerivative: `${COSEC}^{2}(x)`,
    inPlaceResult: [1, '\\sec(x)'],
  },
];

export default {
  id: 'further-derivatives',
  title: 'Further standard derivatives',
  syllabusCodes: ['AHL 5.15'],
  misconceptions: {
    signWrong: {
      label: 'Minus sign on the wrong function',
      explanation: tex`You gave the derivative the wrong sign. The "co" functions ($\cos$, $\cot$, $${COSEC}$, $\arccos$) have a minus sign in their derivatives, and their partners do not.`,
    },
    partnersConfused: {
      label: 'Two standard derivatives swapped',
      explanation: tex`You used the derivative of a related function. The squares come from $\tan$ and $\cot$; the products come from $\sec$ and $${COSEC}$.`,
    },
    differentiatedInsideFraction: {
      label: 'Differentiated inside the fraction',
      explanation: tex`You wrote the function as a fraction and differentiated each sine or cosine where it stood. A fraction needs the quotient rule.`,
    },
    logarithmOfBaseOmitted: {
      label: 'ln of the base left out',
      explanation: tex`You used the rule for base $${E}$. With base $a$, the derivative of $a^{x}$ is $a^{x}\ln a$, and that of $\log_{a}x$ is $\frac{1}{x\ln a}$.`,
    },
    logarithmOfBaseMisplaced: {
      label: 'ln of the base on the wrong side',
      explanation: tex`You put $\ln a$ on the wrong side of the fraction. Differentiating $a^{x}$ multiplies by $\ln a$; differentiating $\log_{a}x$ divides by it.`,
    },
    innerDerivativeOmitted: {
      label: 'Inner derivative left out',
      explanation: tex`You used the standard result and stopped. The input is not simply $x$, so multiply by its derivative.`,
    },
    coefficientNotSquared: {
      label: 'Coefficient of x not squared',
      explanation: tex`You wrote the square of $kx$ as $kx^{2}$. The whole input is squared, which gives $k^{2}x^{2}$.`,
    },
    inverseFormsConfused: {
      label: 'arcsin and arctan results swapped',
      explanation: tex`You used the denominator of a different inverse function. $\arctan u$ has $1 + u^{2}$; $\arcsin u$ and $\arccos u$ have $\sqrt{1 - u^{2}}$.`,
    },
    productRuleOmitted: {
      label: 'Product rule left out',
      explanation: tex`You multiplied the derivatives of the two factors. A product needs $u'v + uv'$.`,
    },
  },
  templates: [
    {
      id: 'trigonometric-results',
      level: 1,
      generate(random) {
        const a = random.drawInteger(2, 7);
        const { name, sign, derivative, partnerDerivative, inPlaceResult } =
          random.drawItem(TRIGONOMETRIC_FUNCTIONS);
        return {
          stem: tex`Find $f'(x)$ when $$f(x) = ${a}${name}(x)$$`,
          ...createOptions(formatTerm(sign * a, derivative), {
            signWrong: formatTerm(-sign * a, derivative),
            partnersConfused: formatTerm(sign * a, partnerDerivative),
            differentiatedInsideFraction: formatTerm(inPlaceResult[0] * a, inPlaceResult[1]),
          }),
          solution: [
            tex`The derivative of $${name}(x)$ is $${formatTerm(sign, derivative)}$.`,
            math`f'(x) = ${formatTerm(sign * a, derivative)}`,
          ],
        };
      },
      verify: isDerivativeOfStem,
    },
    {
      id: 'exponential-with-base',
      level: 2,
      generate(random) {
        const [base, k] = [random.drawItem([2, 3, 5, 7]), random.drawInteger(2, 4)];
        const [power, logarithm] = [`${base}^{${k}x}`, tex`\ln(${base})`];
        return {
          stem: tex`Find $f'(0)$ when $$f(x) = ${power}$$`,
          ...createOptions(tex`\ln(${base ** k})`, {
            logarithmOfBaseOmitted: k,
            logarithmOfBaseMisplaced: tex`\dfrac{${k}}{${logarithm}}`,
            innerDerivativeOmitted: logarithm,
          }),
          solution: [
            tex`By the chain rule, $f'(x) = ${k}${logarithm} \times ${power}$.`,
            math`f'(0) = ${k}${logarithm} = \ln(${base ** k})`,
          ],
        };
      },
      verify: (stem, option) =>
        option.formula.isEqualTo(differentiate(stem.formula.toFunction())(0)),
    },
    {
      id: 'logarithm-with-base',
      level: 2,
      generate(random) {
        const [base, k, b] = random.drawSample([2, 3, 5, 7], 3);
        const [inner, logarithm] = [`${k}x + ${b}`, tex`\ln(${base})`];
        const derivative = tex`\dfrac{${k}}{(${inner})${logarithm}}`;
        return {
          stem: tex`Find $f'(x)$ when $$f(x) = \log_{${base}}(${inner})$$`,
          ...createOptions(derivative, {
            logarithmOfBaseOmitted: tex`\dfrac{${k}}{${inner}}`,
            logarithmOfBaseMisplaced: tex`\dfrac{${k}${logarithm}}{${inner}}`,
            innerDerivativeOmitted: tex`\dfrac{1}{(${inner})${logarithm}}`,
          }),
          solution: [
            tex`The derivative of $\log_{${base}}(u)$ is $\frac{1}{u${logarithm}}$, and $u = ${inner}$ has derivative $${k}$.`,
            math`f'(x) = ${derivative}`,
          ],
        };
      },
      verify: isDerivativeOfStem,
    },
    {
      id: 'inverse-trigonometric',
      level: 3,
      generate(random) {
        const [name, k] = [random.drawItem(['sin', 'cos', 'tan']), random.drawInteger(2, 7)];
        const sign = name === 'cos' ? -1 : 1;
        const formatRoot = (square) => tex`\sqrt{1 - ${square}x^{2}}`;
        const formatSumOfSquares = (square) => `1 + ${square}x^{2}`;
        const [formatDenominator, formatOtherDenominator] =
          name === 'tan' ? [formatSumOfSquares, formatRoot] : [formatRoot, formatSumOfSquares];
        const derivative = formatQuotient(sign * k, '', formatDenominator(k ** 2));
        return {
          stem: tex`Find $f'(x)$ when $$f(x) = ${`\\arc${name}`}(${k}x)$$`,
          ...createLatexOptions(
            derivative,
            {
              innerDerivativeOmitted: formatQuotient(sign, '', formatDenominator(k ** 2)),
              coefficientNotSquared: formatQuotient(sign * k, '', formatDenominator(k)),
              inverseFormsConfused: formatQuotient(sign * k, '', formatOtherDenominator(k ** 2)),
              signWrong: formatQuotient(-sign * k, '', formatDenominator(k ** 2)),
            },
            (latex) => tex`\displaystyle ${latex}`,
          ),
          solution: [
            tex`Let $u = ${k}x$, so $u' = ${k}$ and $u^{2} = ${k ** 2}x^{2}$.`,
            math`f'(x) = ${derivative}`,
          ],
        };
      },
      verify: isDerivativeOfStem,
    },
    {
      id: 'product-with-arctan',
      level: 4,
      generate(random) {
        const [a, k] = [2 * random.drawInteger(1, 4), random.drawInteger(2, 5)];
        const angleTerm = formatPiMultiple(a, 4);
        return {
          stem: tex`Find the gradient of the curve $$y = ${a}x\arctan(${k}x)$$ where $x = \frac{1}{${k}}$.`,
          ...createOptions(formatSum(angleTerm, a / 2), {
            innerDerivativeOmitted: formatSum(angleTerm, createFraction(a, 2 * k)),
            coefficientNotSquared: formatSum(angleTerm, createFraction(a * k, k + 1)),
            productRuleOmitted: (a * k) / 2,
          }),
          solution: [
            math`${DY_DX} = ${a}\arctan(${k}x) + \frac{${a * k}x}{1 + ${k ** 2}x^{2}}`,
            tex`Here $${k}x = 1$ and $\arctan(1) = \frac{\pi}{4}$, so the gradient is $${formatSum(angleTerm, a / 2)}$.`,
          ],
        };
      },
      verify: ({ formulas: [curve, x] }, option) =>
        option.formula.isEqualTo(differentiate(curve.toFunction())(x.value)),
    },
    {
      id: 'constant-from-normal',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [q, m] = [random.drawInteger(3, 7), random.drawInteger(2, 6)];
        const formatRoot = (numerator, denominator) =>
          formatSurd(numerator * denominator, createFraction(1, denominator));
        // In each solution below, x = 1/q and the tangent's gradient is -m.
        const k = (m * q) / Math.hypot(m, q);
        const unsquaredK = (m * (Math.sqrt(m ** 2 + 4 * q ** 4) - m)) / (2 * q ** 2);
        return {
          stem: tex`The normal to the curve $$y = \arccos(kx)$$ at $x = \frac{1}{${q}}$ has gradient $\frac{1}{${m}}$. Find the constant $k$.`,
          ...createRoundedOptions(k, {
            innerDerivativeOmitted: q * Math.sqrt(1 - 1 / m ** 2),
            coefficientNotSquared: unsquaredK,
            signWrong: -k,
          }),
          solution: [
            tex`The tangent has gradient $-${m}$, so $\dfrac{-k}{\sqrt{1 - k^{2}x^{2}}} = -${m}$ and $k > 0$.`,
            tex`Square: $k^{2} = ${m ** 2}\left(1 - \frac{k^{2}}{${q ** 2}}\right)$.`,
            math`k = ${formatRoot((m * q) ** 2, m ** 2 + q ** 2)} \approx ${formatSignificant(k)}`,
          ],
        };
      },
      verify({ formulas: [curve, x, normal] }, option) {
        const getResidual = (k) =>
          differentiate(curve.toFunction('x', { k }), 1e-5)(x.value) * normal.value + 1;
        const [k] = findRoots(getResidual, -0.99 / x.value, 0.99 / x.value, 7);
        return option.formula.isRoundedFrom(k);
      },
    },
  ],
};
