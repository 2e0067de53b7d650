import { createFraction, formatSignificant, math, tex } from '#authoring/format.js';
import { isClose } from '#authoring/numerics.js';

import {
  formatSequence,
  listArithmeticTerms,
  listGeometricTerms,
  readIndex,
  readSequence,
} from './sequenceTerms.js';

export default {
  id: 'geometric-sequences',
  title: 'Geometric sequences',
  syllabusCodes: ['SL 1.3'],
  misconceptions: {
    ratioInverted: {
      label: 'Ratio upside down',
      explanation: tex`You divided an earlier term by a later one. The common ratio is a term divided by the one before it: $r = \frac{u_{2}}{u_{1}}$.`,
    },
    treatedAsArithmetic: {
      label: 'Treated as arithmetic',
      explanation: tex`You worked with a fixed amount added or subtracted at each step. A geometric sequence is multiplied by a fixed ratio, so the size of the step keeps changing.`,
    },
    ratioSignLost: {
      label: 'Sign of the ratio lost',
      explanation: tex`You dropped the minus sign from the ratio. Terms that alternate in sign have a negative ratio, and its odd powers are negative.`,
    },
    extraStep: {
      label: 'One step too many',
      explanation: tex`You took $n$ steps to get from the first term to the $n$th. The first term is already there, so only $n - 1$ steps are needed.`,
    },
    firstTermRaised: {
      label: 'First term raised to the power too',
      explanation: tex`You multiplied the first term by the ratio and then took the power. In $u_{1}r^{n-1}$ the exponent applies to $r$ alone.`,
    },
    rootOmitted: {
      label: 'Ratio over several steps used as r',
      explanation: tex`You used the quotient of two terms that are not neighbours as the common ratio. It is $r$ raised to the number of steps between them, so take a root.`,
    },
    quotientDividedBySteps: {
      label: 'Divided instead of taking a root',
      explanation: tex`You divided the quotient of two terms by the number of steps. The ratio is multiplied in at each step, so $k$ steps need a $k$th root.`,
    },
    directionReversed: {
      label: 'Growth and decay confused',
      explanation: tex`You changed the quantity in the wrong direction. A rise of $p\%$ has ratio $1 + \frac{p}{100}$, and a fall has ratio $1 - \frac{p}{100}$.`,
    },
    positionsDivided: {
      label: 'Positions divided instead of terms',
      explanation: tex`You found the ratio of the positions of the terms. Write each term as $u_{1} + (n - 1)d$, and equate the ratios of those values.`,
    },
  },
  templates: [
    {
      id: 'common-ratio',
      level: 1,
      generate(random) {
        const [p, q] = random.drawSample([1, 2, 3, 5], 2);
        const scale = random.drawInteger(1, 4);
        const terms = [scale * q * q, -scale * p * q, scale * p * p];
        const ratio = createFraction(-p, q);
        return {
          stem: tex`Find the common ratio of the geometric sequence $$${formatSequence(terms)}$$`,
          answer: math`${ratio}`,
          distractors: {
            ratioInverted: math`${ratio.inverse()}`,
            treatedAsArithmetic: math`${terms[1] - terms[0]}`,
            ratioSignLost: math`${ratio.neg()}`,
            rootOmitted: math`${ratio.pow(2)}`,
          },
          solution: [
            'Divide a term by the one before it.',
            math`r = ${terms[1]} \div ${terms[0]} = ${ratio}`,
          ],
        };
      },
      verify(stem, option) {
        const [first, second, third] = readSequence(stem.formula);
        const ratio = option.formula.value;
        return isClose(first * ratio, second) && isClose(second * ratio, third);
      },
    },
    {
      id: 'distant-term',
      level: 2,
      allowsCalculator: true,
      generate(random) {
        const [a, r] = random.drawSample([2, 3, 4, 5], 2);
        const n = random.drawInteger(5, 7);
        if ((a * r) ** (n - 1) > 1e7) return null;
        return {
          stem: tex`Find $u_{${n}}$ for the geometric sequence $$${formatSequence(listGeometricTerms(a, r, 3))}$$`,
          answer: math`${a * r ** (n - 1)}`,
          distractors: {
            extraStep: math`${a * r ** n}`,
            firstTermRaised: math`${(a * r) ** (n - 1)}`,
            treatedAsArithmetic: math`${a + (n - 1) * (a * r - a)}`,
          },
          solution: [
            tex`$u_{1} = ${a}$ and $r = ${r}$.`,
            math`u_{${n}} = ${a} \times ${r}^{${n - 1}} = ${a * r ** (n - 1)}`,
          ],
        };
      },
      verify(stem, option) {
        const [first, second] = readSequence(stem.formula);
        const terms = listGeometricTerms(first, second / first, readIndex(stem.formulas[0]));
        return option.formula.isEqualTo(terms.at(-1));
      },
    },
    {
      id: 'ratio-from-two-terms',
      level: 3,
      generate(random) {
        const [p, r] = [random.drawInteger(2, 5), random.drawSigned(2, 5)];
        const term = 3 * random.drawInteger(1, 4);
        return {
          stem: tex`A geometric sequence has $u_{${p}} = ${term}$ and $u_{${p + 3}} = ${term * r ** 3}$. Find its common ratio.`,
          answer: math`${r}`,
          distractors: {
            rootOmitted: math`${r ** 3}`,
            quotientDividedBySteps: math`${createFraction(r ** 3, 3)}`,
            treatedAsArithmetic: math`${(term * (r ** 3 - 1)) / 3}`,
            ratioInverted: math`${createFraction(1, r)}`,
          },
          solution: [
            tex`The terms are $3$ steps apart, so $${term}r^{3} = ${term * r ** 3}$.`,
            tex`$r^{3} = ${r ** 3}$, so $r = ${r}$.`,
          ],
        };
      },
      verify({ formulas: [earlier, later] }, option) {
        const count = readIndex(later) - readIndex(earlier) + 1;
        return later.isEqualTo(
          listGeometricTerms(earlier.value, option.formula.value, count).at(-1),
        );
      },
    },
    {
      id: 'growth-or-decay',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [count, rate] = [100 * random.drawInteger(12, 60), random.drawSigned(4, 9)];
        const n = random.drawInteger(7, 11);
        const ratio = 1 + rate / 100;
        const result = count * ratio ** (n - 1);
        const formatOption = (value) => math`${formatSignificant(value)}`;
        return {
          stem: tex`A colony has $${count}$ puffins in year 1 of a study. The number ${rate > 0 ? 'rises' : 'falls'} by $${Math.abs(rate)}\%$ each year. Estimate the number in year $${n}$, to 3 significant figures.`,
          answer: formatOption(result),
          distractors: {
            extraStep: formatOption(result * ratio),
            treatedAsArithmetic: formatOption(count * (1 + ((n - 1) * rate) / 100)),
            directionReversed: formatOption(count * (2 - ratio) ** (n - 1)),
          },
          solution: [
            tex`The ratio is $${ratio}$, and year $${n}$ is $${n - 1}$ steps after year 1.`,
            math`${count} \times ${ratio}^{${n - 1}} \approx ${formatSignificant(result)}`,
          ],
        };
      },
      verify({ text, numbers: [count, , rate, year] }, option) {
        const ratio = (100 + (text.includes('rises') ? rate : -rate)) / 100;
        return option.formula.isRoundedFrom(listGeometricTerms(count, ratio, year).at(-1));
      },
    },
    {
      id: 'terms-of-arithmetic-sequence',
      level: 5,
      generate(random) {
        const [p, a] = [random.drawInteger(3, 7), random.drawInteger(2, 9)];
        const q = 2 * p + random.drawInteger(1, 12);
        const ratio = createFraction(q - p, p - 1);
        const d = ratio
          .sub(1)
          .mul(a)
          .div(p - 1);
        return {
          stem: tex`An arithmetic sequence has $u_{1} = ${a}$ and $d \ne 0$. Its terms $u_{1}$, $u_{${p}}$ and $u_{${q}}$, in that order, form a geometric sequence. Find the common ratio.`,
          answer: math`${ratio}`,
          distractors: {
            extraStep: math`${createFraction(q - p, p)}`,
            ratioInverted: math`${ratio.inverse()}`,
            positionsDivided: math`${createFraction(q, p)}`,
          },
          solution: [
            math`(${a} + ${p - 1}d)^{2} = ${a}(${a} + ${q - 1}d)`,
            tex`$${(p - 1) ** 2}d^{2} = ${a * (q - 2 * p + 1)}d$, and $d \ne 0$, so $d = ${d}$.`,
            tex`$u_{${p}} = ${ratio.mul(a)}$, so $r = ${ratio.mul(a)} \div ${a} = ${ratio}$.`,
          ],
        };
      },
      verify({ formulas: [first, , , second, third] }, option) {
        const terms = listGeometricTerms(first.value, option.formula.value, 3);
        const d = (terms[1] - terms[0]) / (readIndex(second) - 1);
        return isClose(listArithmeticTerms(terms[0], d, readIndex(third)).at(-1), terms[2]);
      },
    },
  ],
};
