import {
  createFraction,
  formatPolynomial,
  formatPower,
  formatSum,
  math,
  tex,
} from '#authoring/format.js';
import { findRoots, isSameSet } from '#authoring/numerics.js';

import {
  createExpressionVerifier,
  createSolutionVerifier,
  hasStemValue,
} from '../stemVerifiers.js';

/** Draws coprime integers for the exponent `power / index`. */
function drawExponent(random) {
  return random.drawItem([
    { power: 3, index: 2 },
    { power: 2, index: 3 },
    { power: 4, index: 3 },
    { power: 3, index: 4 },
    { power: 5, index: 2 },
    { power: 2, index: 5 },
  ]);
}

const formatRoot = (radicand, index) =>
  index === 2 ? tex`\sqrt{${radicand}}` : tex`\sqrt[${index}]{${radicand}}`;

export default {
  id: 'rational-exponents',
  title: 'Rational exponents',
  syllabusCodes: ['SL 1.7'],
  misconceptions: {
    rootAndPowerSwapped: {
      label: 'Root and power swapped',
      explanation: tex`You used the fraction in the exponent upside down. Its denominator is the root and its numerator is the power: $a^{\frac{m}{n}} = \sqrt[n]{a^{m}}$.`,
    },
    rootAsPower: {
      label: 'Root treated as a power',
      explanation: tex`You raised to the power $n$ where the $n$th root was needed. The $n$th root is the power $\frac{1}{n}$, so it divides the exponent.`,
    },
    rootSubtracted: {
      label: 'Root subtracted from the exponent',
      explanation: tex`You subtracted the order of the root from the exponent. Taking the $n$th root divides the exponent by $n$.`,
    },
    baseTimesExponent: {
      label: 'Base multiplied by the fraction',
      explanation: tex`You multiplied the base by the exponent. A fractional exponent is a root and a power: $8^{\frac{2}{3}} = (\sqrt[3]{8})^{2} = 4$.`,
    },
    numeratorIgnored: {
      label: 'Root taken, power forgotten',
      explanation: tex`You dealt with the root and ignored the numerator of the exponent. In $a^{\frac{m}{n}}$ the denominator gives a root and the numerator a power, and both count.`,
    },
    reciprocalOmitted: {
      label: 'Reciprocal left out',
      explanation: tex`You lost the link between a reciprocal and a negative exponent. Use $a^{-p} = \frac{1}{a^{p}}$, also when $p$ is a fraction.`,
    },
    samePowerApplied: {
      label: 'Power repeated instead of undone',
      explanation: tex`You raised the other side to the same exponent. To undo the power $\frac{m}{n}$, raise both sides to its reciprocal, $\frac{n}{m}$.`,
    },
    substitutionNotReversed: {
      label: 'Substitution not reversed',
      explanation: tex`You solved the quadratic and stopped. Its roots are values of a power of $x$, so one more step is needed to find $x$.`,
    },
    negativeRootKept: {
      label: 'Negative value of an even root kept',
      explanation: tex`You kept the negative root of the quadratic. An even root such as $x^{\frac{1}{2}}$ is never negative, so that value gives no solution.`,
    },
  },
  templates: [
    {
      id: 'root-as-power',
      level: 1,
      generate(random) {
        const [m, n] = random.drawSample([2, 3, 5, 7, 9], 2);
        if (m % n === 0 || n % m === 0) return null;
        return {
          stem: tex`Write $${formatRoot(`x^{${m}}`, n)}$ as a power of $x$, where $x > 0$.`,
          answer: math`x^{\frac{${m}}{${n}}}`,
          distractors: {
            rootAndPowerSwapped: math`x^{\frac{${n}}{${m}}}`,
            rootAsPower: math`x^{${m * n}}`,
            rootSubtracted: math`${formatPower('x', m - n)}`,
          },
          solution: [
            tex`This root is the power $\frac{1}{${n}}$.`,
            math`(x^{${m}})^{\frac{1}{${n}}} = x^{\frac{${m}}{${n}}}`,
          ],
        };
      },
      verify: createExpressionVerifier(),
    },
    {
      id: 'evaluate-power',
      level: 2,
      generate(random) {
        const [{ power, index }, root] = [drawExponent(random), random.drawInteger(2, 6)];
        const base = root ** index;
        if (base > 300 || root ** power > 300) return null;
        return {
          stem: tex`Find the value of $$${base}^{\frac{${power}}{${index}}}$$`,
          answer: math`${root ** power}`,
          distractors: {
            baseTimesExponent: math`${createFraction(base * power, index)}`,
            numeratorIgnored: math`${root}`,
            rootAndPowerSwapped: math`${formatRoot(`${base}^{${index}}`, power)}`,
          },
          solution: [
            tex`Take the root first: $${formatRoot(base, index)} = ${root}$.`,
            tex`Then the power: $${root}^{${power}} = ${root ** power}$.`,
          ],
        };
      },
      verify: hasStemValue,
    },
    {
      id: 'negative-fractional-power',
      level: 3,
      generate(random) {
        const { power, index } = drawExponent(random);
        const root = createFraction(...random.drawSample([2, 3, 5], 2));
        const base = root.pow(index);
        if (Math.max(power, index) > 4) return null;
        return {
          stem: tex`Find the value of $$\left(${base}\right)^{-\frac{${power}}{${index}}}$$`,
          answer: math`${root.pow(-power)}`,
          distractors: {
            reciprocalOmitted: math`${root.pow(power)}`,
            numeratorIgnored: math`${root.inverse()}`,
            baseTimesExponent: math`${base.mul(-power).div(index)}`,
            'integer-exponents.negativeExponentNegates': math`${root.pow(power).neg()}`,
          },
          solution: [
            tex`The minus sign gives the reciprocal, $${base.inverse()}$.`,
            tex`Take the root: $${formatRoot(base.inverse(), index)} = ${root.inverse()}$.`,
            math`\left(${root.inverse()}\right)^{${power}} = ${root.pow(-power)}`,
          ],
        };
      },
      verify: hasStemValue,
    },
    {
      id: 'solve-power-equation',
      level: 4,
      generate(random) {
        const [{ power, index }, root] = [drawExponent(random), random.drawInteger(2, 5)];
        const [a, value] = [random.drawInteger(2, 5), root ** power];
        if (value > 130 || root ** index > 300) return null;
        return {
          stem: tex`Solve, for $x > 0$, $$${a * value}x^{-\frac{${power}}{${index}}} = ${a}$$`,
          answer: math`${root ** index}`,
          distractors: {
            reciprocalOmitted: math`${createFraction(1, root ** index)}`,
            samePowerApplied: math`${formatRoot(`${value}^{${power}}`, index)}`,
            numeratorIgnored: math`${value}^{${index}}`,
          },
          solution: [
            tex`$x^{-\frac{${power}}{${index}}} = \frac{1}{${value}}$, so $x^{\frac{${power}}{${index}}} = ${value}$.`,
            math`x = ${value}^{\frac{${index}}{${power}}} = ${root}^{${index}} = ${root ** index}`,
          ],
        };
      },
      verify: createSolutionVerifier(),
    },
    {
      id: 'quadratic-in-root',
      level: 5,
      generate(random) {
        const [p, q] = random.drawSample([2, 3, 5, 6, 7], 2);
        const left = formatSum(tex`x^{\frac{1}{2}}`, [q - p, tex`x^{\frac{1}{4}}`]);
        return {
          stem: tex`Find all real solutions of $$${left} = ${p * q}$$`,
          answer: math`${p ** 4}`,
          distractors: {
            substitutionNotReversed: math`${p}`,
            negativeRootKept: math`${p ** 4},\ ${q ** 4}`,
            samePowerApplied: math`${formatRoot(p, 4)}`,
          },
          solution: [
            tex`Let $u = x^{\frac{1}{4}}$. Then $${formatPolynomial([1, q - p, -p * q], 'u')} = 0$.`,
            tex`$(u - ${p})(u + ${q}) = 0$, and $u \ge 0$, so $u = ${p}$.`,
            math`x = ${p}^{4} = ${p ** 4}`,
          ],
        };
      },
      verify: ({ formulas: [equation] }, option) =>
        isSameSet(option.formula.values, findRoots(equation.toResidual(), 1, 3000, 50)),
    },
  ],
};
