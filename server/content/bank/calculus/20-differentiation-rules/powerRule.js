import {
  createFraction,
  formatMonomial,
  formatPolynomial,
  formatSum,
  math,
  tex,
} from '#authoring/format.js';
import {
  createPolynomialTerms,
  differentiateTerms,
  evaluateTerms,
  formatTerms,
} from '#authoring/powerTerms.js';
import { isDerivativeOfStem } from '#authoring/verifiers.js';

import { isConstantForGradient, isGradientOfStem } from './derivativeVerifiers.js';

export default {
  id: 'power-rule',
  title: 'Power rule',
  syllabusCodes: ['SL 5.3'],
  misconceptions: {
    powerNotReduced: {
      label: 'Power not reduced',
      explanation: tex`You multiplied by the power but left the power as it was. The rule has two parts: $x^{n}$ becomes $nx^{n-1}$.`,
    },
    multiplierOmitted: {
      label: 'Not multiplied by the power',
      explanation: tex`You lowered each power by one but did not multiply by the old power. The derivative of $ax^{n}$ is $anx^{n-1}$.`,
    },
    newPowerMultiplied: {
      label: 'Multiplied by the new power',
      explanation: tex`You lowered the power first and then multiplied by the new power. Multiply by the original power, then lower it: $x^{5}$ becomes $5x^{4}$.`,
    },
    denominatorDifferentiated: {
      label: 'Denominator differentiated in place',
      explanation: tex`You differentiated $x^{n}$ where it stood, under the fraction bar. Rewrite $\frac{1}{x^{n}}$ as $x^{-n}$ first, then use the power rule.`,
    },
    reciprocalAsPositivePower: {
      label: 'Reciprocal read as a positive power',
      explanation: tex`You rewrote $\frac{1}{x^{n}}$ as $x^{n}$. Moving a power out of the denominator changes its sign, so differentiate $x^{-n}$.`,
    },
    integratedInstead: {
      label: 'Integrated instead',
      explanation: tex`You raised the power by one and divided by the new power, which is integration. To differentiate, multiply by the power and then lower it by one.`,
    },
    constantKept: {
      label: 'Constant term kept',
      explanation: tex`You carried the constant term into the derivative. A constant does not change as $x$ changes, so its derivative is $0$.`,
    },
    negativePowerRaised: {
      label: 'Negative power moved towards zero',
      explanation: tex`You multiplied by the negative power and then moved it one step towards zero. Subtracting one makes it more negative: $x^{-3}$ becomes $-3x^{-4}$.`,
    },
    partsDifferentiated: {
      label: 'Factors differentiated separately',
      explanation: tex`You differentiated the two parts of a product or a fraction separately. That only works for sums, so expand or divide first and then take each term in turn.`,
    },
    functionValueUsed: {
      label: 'Value used in place of gradient',
      explanation: tex`You substituted into the function itself, which gives the height of the curve. For the gradient, differentiate first and then substitute.`,
    },
  },
  templates: [
    {
      id: 'single-power',
      level: 1,
      generate(random) {
        const [a, n] = [random.drawInteger(2, 9), random.drawInteger(3, 8)];
        return {
          stem: tex`Find $f'(x)$ when $$f(x) = ${formatMonomial(a, n)}$$`,
          answer: math`${formatMonomial(a * n, n - 1)}`,
          distractors: {
            newPowerMultiplied: math`${formatMonomial(a * (n - 1), n - 1)}`,
            multiplierOmitted: math`${formatMonomial(a, n - 1)}`,
            integratedInstead: math`${formatMonomial(createFraction(a, n + 1), n + 1)}`,
          },
          solution: [
            'Multiply by the power, then lower the power by one.',
            math`f'(x) = ${a} \times ${formatMonomial(n, n - 1)} = ${formatMonomial(a * n, n - 1)}`,
          ],
        };
      },
      verify: isDerivativeOfStem,
    },
    {
      id: 'gradient-of-polynomial',
      level: 2,
      generate(random) {
        const [a, b, c] = [
          random.drawInteger(1, 3),
          random.drawSigned(2, 5),
          random.drawSigned(1, 9),
        ];
        const x = random.drawItem([-2, 2, 3]);
        const terms = createPolynomialTerms([a, b, 0, c]);
        const derivative = differentiateTerms(terms);
        const gradient = evaluateTerms(derivative, x);
        return {
          stem: tex`Find $f'(${x})$ when $$f(x) = ${formatTerms(terms)}$$`,
          answer: math`${gradient}`,
          distractors: {
            constantKept: math`${gradient.add(c)}`,
            functionValueUsed: math`${evaluateTerms(terms, x)}`,
            multiplierOmitted: math`${a * x ** 2 + b * x}`,
            powerNotReduced: math`${gradient.mul(x)}`,
          },
          solution: [
            math`f'(x) = ${formatTerms(derivative)}`,
            math`f'(${x}) = ${formatSum(3 * a * x ** 2, 2 * b * x)} = ${gradient}`,
          ],
        };
      },
      verify: isGradientOfStem,
    },
    {
      id: 'negative-power',
      level: 3,
      generate(random) {
        const [a, b, n] = [
          random.drawInteger(2, 5),
          random.drawInteger(2, 7),
          random.drawInteger(3, 5),
        ];
        if (b % n === 0 || (b % 2 === 0 && n === 4)) return null;
        return {
          stem: tex`Find $f'(x)$ when $$f(x) = ${a}x^{2} + \frac{${b}}{x^{${n}}}$$`,
          answer: math`${2 * a}x - \dfrac{${b * n}}{x^{${n + 1}}}`,
          distractors: {
            negativePowerRaised: math`${2 * a}x - \dfrac{${b * n}}{x^{${n - 1}}}`,
            denominatorDifferentiated: math`${2 * a}x + \dfrac{${b}}{${n}x^{${n - 1}}}`,
            reciprocalAsPositivePower: math`${2 * a}x + ${b * n}x^{${n - 1}}`,
          },
          solution: [
            tex`Write the fraction as a power: $f(x) = ${a}x^{2} + ${b}x^{${-n}}$.`,
            tex`One less than $${-n}$ is $${-n - 1}$.`,
            math`f'(x) = ${2 * a}x - ${b * n}x^{${-n - 1}} = ${2 * a}x - \frac{${b * n}}{x^{${n + 1}}}`,
          ],
        };
      },
      verify: isDerivativeOfStem,
    },
    {
      id: 'divide-first',
      level: 4,
      generate(random) {
        const [a, b, x] = [
          random.drawInteger(1, 4),
          4 * random.drawSigned(1, 5),
          random.drawItem([-2, 2]),
        ];
        const terms = [
          [a, 2],
          [b, -2],
        ];
        const derivative = differentiateTerms(terms);
        const gradient = evaluateTerms(derivative, x);
        return {
          stem: tex`Find $f'(${x})$ when $$f(x) = \frac{${formatPolynomial([a, 0, 0, 0, b])}}{x^{2}}$$`,
          answer: math`${gradient}`,
          distractors: {
            partsDifferentiated: math`${2 * a * x ** 2}`,
            negativePowerRaised: math`${2 * a * x - (2 * b) / x}`,
            functionValueUsed: math`${evaluateTerms(terms, x)}`,
            powerNotReduced: math`${gradient.mul(x)}`,
          },
          solution: [
            tex`Divide each term by $x^{2}$: $f(x) = ${formatTerms(terms)}$.`,
            math`f'(x) = ${formatTerms(derivative)}`,
            math`f'(${x}) = ${formatSum(2 * a * x, (-2 * b) / x ** 3)} = ${gradient}`,
          ],
        };
      },
      verify: isGradientOfStem,
    },
    {
      id: 'constant-from-gradient',
      level: 5,
      generate(random) {
        const [a, x] = [random.drawItem([1, 2, 3, 5]), random.drawItem([-2, 2, 3])];
        const k = x ** 2 * random.drawSigned(1, 5);
        // Expanded, the curve is y = x^2 + ax + k + ak/x.
        const polynomialGradient = 2 * x + a;
        const gradient = polynomialGradient - (a * k) / x ** 2;
        if (x + a === 0) return null;
        return {
          stem: tex`The curve $$y = (x + ${a})\left(x + \frac{k}{x}\right)$$ has gradient $${gradient}$ at $x = ${x}$. Find $k$.`,
          answer: math`${k}`,
          distractors: {
            partsDifferentiated: math`${(1 - gradient) * x ** 2}`,
            negativePowerRaised: math`${createFraction(polynomialGradient - gradient, a)}`,
            constantKept: math`${createFraction((gradient - polynomialGradient) * x ** 2, x ** 2 - a)}`,
            functionValueUsed: math`${createFraction(gradient, x + a)
              .sub(x)
              .mul(x)}`,
          },
          solution: [
            tex`Expand: $y = ${formatSum('x^{2}', [a, 'x'], 'k', [a, 'kx^{-1}'])}$.`,
            math`\frac{\mathrm{d}y}{\mathrm{d}x} = ${formatSum('2x', a, [-a, 'kx^{-2}'])}`,
            tex`At $x = ${x}$, $${formatSum(polynomialGradient, [createFraction(-a, x ** 2), 'k'])} = ${gradient}$, so $k = ${k}$.`,
          ],
        };
      },
      verify: isConstantForGradient,
    },
  ],
};
