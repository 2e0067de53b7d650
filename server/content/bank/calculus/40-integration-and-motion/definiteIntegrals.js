import {
  createFraction,
  formatOperand,
  formatPolynomial,
  formatSum,
  formatTable,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { differentiate, integrate } from '#authoring/numerics.js';
import { isValueOfStem } from '#authoring/verifiers.js';

import { formatDefiniteIntegral, isSolutionOfStem } from './integralText.js';

export default {
  id: 'definite-integrals',
  title: 'Definite integrals',
  syllabusCodes: ['SL 5.11'],
  misconceptions: {
    limitsReversed: {
      label: 'Limits taken in the wrong order',
      explanation: tex`You mixed up the order of the limits. The integral from $a$ to $b$ is $F(b) - F(a)$, so swapping the limits changes the sign.`,
    },
    lowerLimitIgnored: {
      label: 'Lower limit ignored',
      explanation: tex`You substituted only the upper limit. The antiderivative need not be zero at the lower limit, even when that limit is $0$, so subtract its value there.`,
    },
    valuesAdded: {
      label: 'End values added',
      explanation: tex`You added the antiderivative's values at the two limits. An integral is a change: $F(b) - F(a)$.`,
    },
    constantNotIntegrated: {
      label: 'Constant term not integrated',
      explanation: tex`You added the constant term once. A constant $c$ integrates to $cx$, so it contributes $c$ times the length of the interval.`,
    },
    multiplierIgnored: {
      label: 'Constant multiplier dropped',
      explanation: tex`You left out the number that multiplies $f(x)$. Scaling a function scales its integral by the same factor.`,
    },
  },
  templates: [
    {
      id: 'from-antiderivative-table',
      level: 1,
      generate(random) {
        const [from, to] = [random.drawInteger(1, 3), random.drawInteger(4, 7)];
        const [start, end, startHeight, endHeight] = random.drawSample(
          [2, 3, 5, 6, 8, 9, 11, 14],
          4,
        );
        const table = formatTable([
          ['$x$', from, to],
          ['$F(x)$', start, end],
          ['$f(x)$', startHeight, endHeight],
        ]);
        return {
          stem: tex`Given $F'(x) = f(x)$, use the table to find $${formatDefiniteIntegral('f(x)', from, to)}$.${table}`,
          answer: math`${end - start}`,
          distractors: {
            lowerLimitIgnored: math`${end}`,
            valuesAdded: math`${end + start}`,
            'antiderivatives.integrandSubstituted': math`${endHeight - startHeight}`,
          },
          solution: [
            tex`$F$ is an antiderivative of $f$.`,
            math`F(${to}) - F(${from}) = ${end} - ${start} = ${end - start}`,
          ],
        };
      },
      // Integrates the derivative of one curve that has the tabulated values of F.
      verify({ rows }, option) {
        const [[from, to], [start, end]] = rows.map((row) =>
          row.slice(1).map((cell) => cell.formula.value),
        );
        const antiderivative = (x) => start + (end - start) * ((x - from) / (to - from)) ** 2;
        return option.formula.isEqualTo(integrate(differentiate(antiderivative), from, to));
      },
    },
    {
      id: 'polynomial',
      level: 2,
      generate(random) {
        const [a, b, from, to] = [
          random.drawInteger(1, 2),
          random.drawSigned(1, 6),
          random.drawItem([-2, -1, 1]),
          random.drawInteger(2, 3),
        ];
        const [start, end] = [from, to].map((x) => a * x ** 3 + b * x);
        return {
          stem: tex`Find $$${formatDefiniteIntegral(`(${formatPolynomial([3 * a, 0, b])})`, from, to)}$$`,
          answer: math`${end - start}`,
          distractors: {
            lowerLimitIgnored: math`${end}`,
            valuesAdded: math`${end + start}`,
            'antiderivatives.integrandSubstituted': math`${3 * a * (to ** 2 - from ** 2)}`,
          },
          solution: [
            math`\left[${formatPolynomial([a, 0, b, 0])}\right]_{${from}}^{${to}}`,
            math`= ${end} - ${formatOperand(start)} = ${end - start}`,
          ],
        };
      },
      verify: isValueOfStem,
    },
    {
      id: 'exponential',
      level: 3,
      generate(random) {
        const [a, k, base] = [
          random.drawInteger(1, 5),
          random.drawInteger(2, 3),
          random.drawInteger(2, 4),
        ];
        const [exponential, end] = [tex`\mathrm{e}^{${k}x}`, a * base ** k];
        return {
          stem: tex`Find $$${formatDefiniteIntegral(formatTerm(a * k, exponential), 0, tex`\ln(${base})`)}$$`,
          answer: math`${end - a}`,
          distractors: {
            lowerLimitIgnored: math`${end}`,
            valuesAdded: math`${end + a}`,
            'standard-integrals.innerCoefficientMultiplied': math`${k ** 2 * (end - a)}`,
            limitsReversed: math`${a - end}`,
          },
          solution: [
            tex`An antiderivative is $${formatTerm(a, exponential)}$.`,
            tex`$\mathrm{e}^{${k}\ln(${base})} = ${base ** k}$ and $\mathrm{e}^{0} = 1$.`,
            math`${end} - ${a} = ${end - a}`,
          ],
        };
      },
      verify: isValueOfStem,
    },
    {
      id: 'properties',
      level: 4,
      generate(random) {
        const [from, to, value, k, c] = [
          random.drawInteger(1, 3),
          random.drawInteger(5, 8),
          random.drawSigned(3, 9),
          random.drawInteger(2, 4),
          random.drawSigned(2, 5),
        ];
        const constantPart = c * (to - from);
        return {
          stem: tex`Given $${formatDefiniteIntegral('f(x)', to, from)} = ${value}$, find $$${formatDefiniteIntegral(`(${formatSum([k, 'f(x)'], c)})`, from, to)}$$`,
          answer: math`${constantPart - k * value}`,
          distractors: {
            limitsReversed: math`${constantPart + k * value}`,
            constantNotIntegrated: math`${c - k * value}`,
            multiplierIgnored: math`${constantPart - value}`,
          },
          solution: [
            tex`Swapping the limits changes the sign: $${formatDefiniteIntegral('f(x)', from, to)} = ${-value}$.`,
            tex`The constant contributes $${c} \times ${to - from} = ${constantPart}$.`,
            math`${formatSum(-k * value, constantPart)} = ${constantPart - k * value}`,
          ],
        };
      },
      // Substitutes f(x) = mx, with m chosen to fit the given integral.
      verify({ formulas: [given, integral] }, option) {
        const evaluateWith = ({ latex }, m) =>
          new integral.constructor(latex.replace('f(x)', '(mx)')).evaluate({ m });
        return option.formula.isEqualTo(
          evaluateWith(integral, given.value / evaluateWith(given.sides[0], 1)),
        );
      },
    },
    {
      id: 'unknown-upper-limit',
      level: 5,
      generate(random) {
        const [a, m] = [random.drawInteger(1, 3), random.drawInteger(2, 4)];
        const [startRoot, gap] = [random.drawInteger(1, 3), m * random.drawInteger(2, 3)];
        const root = tex`\sqrt{${m}x + ${startRoot ** 2}}`;
        const formatLimit = (rootValue) =>
          math`${createFraction(rootValue ** 2 - startRoot ** 2, m)}`;
        const endRoot = startRoot + gap;
        return {
          stem: tex`Find $k$ such that $$${formatDefiniteIntegral(tex`\frac{${a * m}}{${root}}`, 0, 'k')} = ${2 * a * gap}$$`,
          answer: formatLimit(endRoot),
          distractors: {
            lowerLimitIgnored: formatLimit(gap),
            valuesAdded: gap > 2 * startRoot ? formatLimit(gap - startRoot) : null,
            'antiderivatives.divisionOmitted': formatLimit(startRoot + 2 * gap),
            'standard-integrals.innerCoefficientIgnored': formatLimit(startRoot + gap / m),
          },
          solution: [
            tex`Raise the power $-\frac{1}{2}$ to $\frac{1}{2}$, then divide by $\frac{1}{2}$ and by $${m}$. An antiderivative is $${2 * a}${root}$.`,
            math`${2 * a}\sqrt{${m}k + ${startRoot ** 2}} - ${2 * a * startRoot} = ${2 * a * gap}`,
            tex`$${m}k + ${startRoot ** 2} = ${endRoot}^{2}$, so $k = ${createFraction(endRoot ** 2 - startRoot ** 2, m)}$.`,
          ],
        };
      },
      verify: isSolutionOfStem,
    },
  ],
};
