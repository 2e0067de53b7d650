import { formatPower, formatSignificant, math, tex } from '#authoring/format.js';
import { findRoots } from '#authoring/numerics.js';

import { createSolutionVerifier, hasStemValue } from '../stemVerifiers.js';

export default {
  id: 'introduction-to-logarithms',
  title: 'Introduction to logarithms',
  syllabusCodes: ['SL 1.5'],
  misconceptions: {
    exponentAndResultSwapped: {
      label: 'Exponent and result swapped',
      explanation: tex`You swapped the exponent with the result of the power. A logarithm is the exponent: $\log_{a}(b) = c$ means $a^{c} = b$.`,
    },
    baseAndResultSwapped: {
      label: 'Base and result swapped',
      explanation: tex`You swapped the base with the number inside the logarithm. The base of the power is the base of the logarithm: $a^{c} = b$ gives $\log_{a}(b) = c$.`,
    },
    baseAndExponentSwapped: {
      label: 'Base and exponent swapped',
      explanation: tex`You swapped the base with the exponent. $\log_{a}(b) = c$ means $a^{c} = b$, not $c^{a} = b$.`,
    },
    logarithmAsDivision: {
      label: 'Logarithm read as division',
      explanation: tex`You treated a logarithm as dividing by the base, which multiplying would undo. A logarithm is an exponent, and raising the base to a power undoes it.`,
    },
    reciprocalSignLost: {
      label: 'Logarithm of a small number taken as positive',
      explanation: tex`You gave a number below $1$ a positive logarithm. Such a number is a negative power of the base: $\log_{10}(0.01) = -2$.`,
    },
    reciprocalInverted: {
      label: 'Reciprocal confused with a root',
      explanation: tex`You used a fractional exponent for a reciprocal. A fractional exponent is a root; a reciprocal has a negative exponent: $\frac{1}{a^{n}} = a^{-n}$.`,
    },
    wrongBase: {
      label: 'Base 10 and base e confused',
      explanation: tex`You mixed up the two standard bases. $\ln$ has base $\mathrm{e}$ and undoes $\mathrm{e}^{x}$, while $\log_{10}$ undoes $10^{x}$.`,
    },
    inverseOrderWrong: {
      label: 'Undone before being isolated',
      explanation: tex`You undid the logarithm first and dealt with the number in front of it afterwards. That number acts last, so divide by it first.`,
    },
    logarithmicScaleAsLinear: {
      label: 'Logarithmic scale read as linear',
      explanation: tex`You compared the readings as if they were proportional to the quantity. Equal steps on a logarithmic scale multiply the quantity by equal factors, so convert each reading first.`,
    },
  },
  templates: [
    {
      id: 'logarithmic-form',
      level: 1,
      generate(random) {
        const [a, b] = [random.drawInteger(2, 9), random.drawInteger(11, 60)];
        return {
          stem: tex`Which statement is equivalent to $${a}^{x} = ${b}$?`,
          answer: math`\log_{${a}}(${b}) = x`,
          distractors: {
            exponentAndResultSwapped: math`\log_{${a}}(x) = ${b}`,
            baseAndResultSwapped: math`\log_{${b}}(${a}) = x`,
            baseAndExponentSwapped: math`\log_{x}(${b}) = ${a}`,
          },
          solution: [
            tex`The base is $${a}$, and the logarithm is the exponent $x$.`,
            math`\log_{${a}}(${b}) = x`,
          ],
        };
      },
      verify: (stem, option) =>
        option.formula.isSatisfiedBy({ x: findRoots(stem.formula.toResidual(), 0, 7, 20)[0] }),
    },
    {
      id: 'evaluate-exactly',
      level: 2,
      generate(random) {
        const n = random.drawInteger(2, 7);
        const [logarithm, base] = random.drawItem([
          [tex`\log_{10}`, '10'],
          [tex`\ln`, tex`\mathrm{e}`],
        ]);
        return {
          stem: tex`Find the value of $$${logarithm}\left(\frac{1}{${base === '10' ? 10 ** n : formatPower(base, n)}}\right)$$`,
          answer: math`${-n}`,
          distractors: {
            reciprocalSignLost: math`${n}`,
            reciprocalInverted: math`\frac{1}{${n}}`,
            logarithmAsDivision: math`${base}^{${-n - 1}}`,
          },
          solution: [
            tex`The number in the bracket is $${base}^{${-n}}$.`,
            tex`The logarithm is the exponent, $${-n}$.`,
          ],
        };
      },
      verify: hasStemValue,
    },
    {
      id: 'solve-with-calculator',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [k, b] = [random.drawInteger(2, 6), random.drawInteger(15, 95)];
        const formatOption = (exponent) => math`${formatSignificant(exponent / k)}`;
        return {
          stem: tex`Solve, to 3 significant figures, $$\mathrm{e}^{${k}x} = ${b}$$`,
          answer: formatOption(Math.log(b)),
          distractors: {
            wrongBase: formatOption(Math.log10(b)),
            logarithmAsDivision: formatOption(b / Math.E),
            baseAndResultSwapped: formatOption(1 / Math.log(b)),
          },
          solution: [
            tex`In logarithmic form, $${k}x = \ln(${b})$.`,
            math`x = \frac{\ln(${b})}{${k}} \approx ${formatSignificant(Math.log(b) / k)}`,
          ],
        };
      },
      verify: (stem, option) =>
        option.formula.isRoundedFrom(findRoots(stem.formula.toResidual(), 0, 3, 20)[0]),
    },
    {
      id: 'undo-logarithm',
      level: 4,
      generate(random) {
        const [a, n] = [random.drawInteger(2, 5), random.drawInteger(2, 5)];
        const b = random.drawInteger(1, 9);
        return {
          stem: tex`Solve $$${a}\ln(x - ${b}) = ${a * n}$$`,
          answer: math`\mathrm{e}^{${n}} + ${b}`,
          distractors: {
            wrongBase: math`${10 ** n + b}`,
            logarithmAsDivision: math`${n}\mathrm{e} + ${b}`,
            inverseOrderWrong: math`\frac{\mathrm{e}^{${a * n}}}{${a}} + ${b}`,
            exponentAndResultSwapped: math`\ln(${n}) + ${b}`,
          },
          solution: [
            tex`Divide by $${a}$: $\ln(x - ${b}) = ${n}$.`,
            tex`In exponential form, $x - ${b} = \mathrm{e}^{${n}}$, so $x = \mathrm{e}^{${n}} + ${b}$.`,
          ],
        };
      },
      verify: createSolutionVerifier(),
    },
    {
      id: 'compare-intensities',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [quietLevel, gap] = [random.drawInteger(45, 75), random.drawInteger(12, 29)];
        const loudLevel = quietLevel + gap;
        const formatOption = (ratio) => math`${formatSignificant(ratio)}`;
        return {
          stem: tex`A sound of intensity $S$ has a level, in decibels, of $$L = 10\log_{10}(S \times 10^{12})$$ A drill has level $${loudLevel}$ and a fan has level $${quietLevel}$. The drill's intensity is $k$ times the fan's. Find $k$.`,
          answer: formatOption(10 ** (gap / 10)),
          distractors: {
            logarithmicScaleAsLinear: formatOption(loudLevel / quietLevel),
            wrongBase: formatOption(Math.exp(gap / 10)),
            inverseOrderWrong: math`10^{${gap}}`,
          },
          solution: [
            tex`Drill: $S \times 10^{12} = 10^{${loudLevel / 10}}$. Fan: $S \times 10^{12} = 10^{${quietLevel / 10}}$.`,
            tex`Divide: $k = 10^{${gap / 10}} \approx ${formatSignificant(10 ** (gap / 10))}$.`,
          ],
        };
      },
      verify({ formula, formulas: [, , drill, fan] }, option) {
        const findIntensity = ({ value }) =>
          2 ** findRoots((t) => formula.evaluate({ S: 2 ** t }) - value, -40, 0, 8)[0];
        return option.formula.isRoundedFrom(findIntensity(drill) / findIntensity(fan));
      },
    },
  ],
};
