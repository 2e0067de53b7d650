import {
  createFraction,
  formatPiMultiple,
  formatSum,
  formatSurd,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { differentiate, isClose } from '#authoring/numerics.js';
import { isDerivativeOfStem } from '#authoring/verifiers.js';

import { isConstantForGradient, isGradientOfStem } from './derivativeVerifiers.js';

const [SINE, COSINE, EXPONENTIAL] = [tex`\sin(x)`, tex`\cos(x)`, tex`\mathrm{e}^{x}`];

export default {
  id: 'standard-derivatives',
  title: 'Standard derivatives',
  syllabusCodes: ['SL 5.6'],
  misconceptions: {
    cosineSignLost: {
      label: 'Minus sign lost from cosine',
      explanation: tex`You took the derivative of $\cos x$ to be $\sin x$. The cosine graph falls just after $x = 0$, where sine is positive, so the derivative is $-\sin x$.`,
    },
    trigonometricSignsSwapped: {
      label: 'Sine and cosine signs swapped',
      explanation: tex`You used $\sin x \to -\cos x$ and $\cos x \to \sin x$, which are the integrals. When differentiating, $\sin x \to \cos x$ and $\cos x \to -\sin x$.`,
    },
    cosineUnchanged: {
      label: 'Cosine treated as its own derivative',
      explanation: tex`You left $\cos x$ as it was. That works for $\mathrm{e}^{x}$, but the derivative of $\cos x$ is $-\sin x$.`,
    },
    exponentialAsPower: {
      label: 'Power rule used on an exponential',
      explanation: tex`You turned $\mathrm{e}^{x}$ into $x\mathrm{e}^{x-1}$. The power rule needs a fixed power, and here the power is the variable: $\mathrm{e}^{x}$ is its own derivative.`,
    },
    logarithmCoefficientLost: {
      label: 'Multiplier of the logarithm lost',
      explanation: tex`You differentiated $a\ln x$ to $\frac{1}{x}$, as if it were $\ln(ax)$. A multiplier outside the logarithm stays: the derivative is $\frac{a}{x}$.`,
    },
    logarithmArgumentInverted: {
      label: 'One over the whole inside of ln',
      explanation: tex`You differentiated $\ln(ax)$ to $\frac{1}{ax}$. Since $\ln(ax) = \ln a + \ln x$ and $\ln a$ is a constant, the derivative is just $\frac{1}{x}$.`,
    },
    fractionalPowerNotReduced: {
      label: 'Fractional power not reduced',
      explanation: tex`You multiplied by the fractional power but kept the same power. Subtract one as usual: $x^{\frac{1}{2}}$ becomes $\frac{1}{2}x^{-\frac{1}{2}}$.`,
    },
    fractionalMultiplierOmitted: {
      label: 'Not multiplied by the fractional power',
      explanation: tex`You lowered the fractional power by one but did not multiply by it. The rule $nx^{n-1}$ holds for fractions too.`,
    },
    notDifferentiated: {
      label: 'Substituted without differentiating',
      explanation: tex`You substituted into the function itself, which gives the height of the curve. The gradient comes from substituting into the derivative.`,
    },
  },
  templates: [
    {
      id: 'cosine-and-exponential',
      level: 1,
      generate(random) {
        const [a, b] = [random.drawSigned(2, 7), random.drawSigned(2, 7)];
        const derivative = formatSum([-a, SINE], [b, EXPONENTIAL]);
        return {
          stem: tex`Find $f'(x)$ when $$f(x) = ${formatSum([a, COSINE], [b, EXPONENTIAL])}$$`,
          answer: math`${derivative}`,
          distractors: {
            cosineSignLost: math`${formatSum([a, SINE], [b, EXPONENTIAL])}`,
            exponentialAsPower: math`${formatSum([-a, SINE], [b, tex`x\mathrm{e}^{x-1}`])}`,
            cosineUnchanged: math`${formatSum([a, COSINE], [b, EXPONENTIAL])}`,
          },
          solution: [
            tex`The derivative of $\cos x$ is $-\sin x$, and $\mathrm{e}^{x}$ is its own derivative.`,
            math`f'(x) = ${derivative}`,
          ],
        };
      },
      verify: isDerivativeOfStem,
    },
    {
      id: 'root-and-logarithm',
      level: 2,
      generate(random) {
        const [a, b, root] = [
          2 * random.drawInteger(1, 6),
          random.drawInteger(2, 9),
          random.drawInteger(2, 3),
        ];
        const x = root ** 2;
        const [rootRate, logarithmRate] = [createFraction(a, 2 * root), createFraction(b, x)];
        return {
          stem: tex`Find $f'(${x})$ when $$f(x) = ${formatSum([a, tex`\sqrt{x}`], [b, tex`\ln(x)`])}$$`,
          answer: math`${rootRate.add(logarithmRate)}`,
          distractors: {
            logarithmCoefficientLost: math`${rootRate.add(1, x)}`,
            fractionalPowerNotReduced: math`${rootRate.mul(x).add(logarithmRate)}`,
            fractionalMultiplierOmitted: math`${rootRate.mul(2).add(logarithmRate)}`,
          },
          solution: [
            math`f'(x) = ${formatSum([a / 2, tex`x^{-\frac{1}{2}}`], [b, 'x^{-1}'])}`,
            math`f'(${x}) = ${formatSum(rootRate, logarithmRate)} = ${rootRate.add(logarithmRate)}`,
          ],
        };
      },
      verify: isGradientOfStem,
    },
    {
      id: 'exact-trigonometric-gradient',
      level: 3,
      generate(random) {
        const [a, b] = [2 * random.drawSigned(1, 4), 2 * random.drawSigned(1, 4)];
        if (Math.abs(a) === Math.abs(b)) return null;
        const denominator = random.drawItem([3, 6]);
        const formatCombination = (sineMultiple, cosineMultiple) =>
          denominator === 6
            ? formatSum(sineMultiple / 2, formatSurd(3, cosineMultiple / 2))
            : formatSum(cosineMultiple / 2, formatSurd(3, sineMultiple / 2));
        return {
          stem: tex`Find the gradient of $$y = ${formatSum([a, SINE], [b, COSINE])}$$ at $x = ${formatPiMultiple(1, denominator)}$.`,
          answer: math`${formatCombination(-b, a)}`,
          distractors: {
            cosineSignLost: math`${formatCombination(b, a)}`,
            trigonometricSignsSwapped: math`${formatCombination(b, -a)}`,
            notDifferentiated: math`${formatCombination(a, b)}`,
          },
          solution: [
            math`\frac{\mathrm{d}y}{\mathrm{d}x} = ${formatSum([a, COSINE], [-b, SINE])}`,
            tex`Use $\sin\frac{\pi}{6} = \cos\frac{\pi}{3} = \frac{1}{2}$ and $\cos\frac{\pi}{6} = \sin\frac{\pi}{3} = \frac{\sqrt{3}}{2}$.`,
            tex`The gradient is $${formatCombination(-b, a)}$.`,
          ],
        };
      },
      verify: ({ formulas: [curve, x] }, option) =>
        option.formula.isEqualTo(differentiate(curve.toFunction())(x.value)),
    },
    {
      id: 'constant-with-cube-root',
      level: 4,
      generate(random) {
        const [k, a] = [3 * random.drawSigned(1, 6), random.drawInteger(2, 5)];
        // At x = 8 the derivative of x^(2/3) is 1/3, and that of ln(ax) is 1/8.
        const gradient = createFraction(k, 3).add(1, 8);
        return {
          stem: tex`The curve $$y = k\sqrt[3]{x^{2}} + \ln(${a}x)$$ has gradient $${gradient}$ at $x = 8$. Find $k$.`,
          answer: math`${k}`,
          distractors: {
            logarithmArgumentInverted: math`${gradient.sub(1, 8 * a).mul(3)}`,
            fractionalPowerNotReduced: math`${createFraction(k, 8)}`,
            fractionalMultiplierOmitted: math`${createFraction(2 * k, 3)}`,
          },
          solution: [
            math`y = kx^{\frac{2}{3}} + \ln(${a}) + \ln(x)`,
            math`\frac{\mathrm{d}y}{\mathrm{d}x} = \frac{2}{3}kx^{-\frac{1}{3}} + \frac{1}{x}`,
            tex`At $x = 8$, $\frac{k}{3} + \frac{1}{8} = ${gradient}$, so $k = ${k}$.`,
          ],
        };
      },
      verify: isConstantForGradient,
    },
    {
      id: 'parallel-tangents',
      level: 5,
      generate(random) {
        const [a, root] = [random.drawInteger(1, 4), random.drawInteger(2, 6)];
        const b = a * root;
        return {
          stem: tex`The curves $y = ${2 * a}\sqrt{x}$ and $y = ${b}\ln(x)$ have parallel tangents at $x = p$, where $p > 0$. Find $p$.`,
          answer: math`${root ** 2}`,
          distractors: {
            logarithmCoefficientLost: math`${createFraction(1, a ** 2)}`,
            fractionalMultiplierOmitted: math`${createFraction(root ** 2, 4)}`,
            fractionalPowerNotReduced: math`\sqrt[3]{${root ** 2}}`,
          },
          solution: [
            tex`The gradients are $\frac{${a}}{\sqrt{x}}$ and $\frac{${b}}{x}$.`,
            tex`Parallel tangents have equal gradients, so $${formatTerm(a, 'p')} = ${formatTerm(b, tex`\sqrt{p}`)}$.`,
            tex`$\sqrt{p} = ${root}$, so $p = ${root ** 2}$.`,
          ],
        };
      },
      verify({ formulas: [first, second] }, option) {
        const getGradient = (curve) => differentiate(curve.toFunction())(option.formula.value);
        return isClose(getGradient(first), getGradient(second));
      },
    },
  ],
};
