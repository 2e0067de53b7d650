import {
  formatFixed,
  formatOperand,
  formatPolynomial,
  formatSum,
  formatTable,
  math,
  tex,
} from '#authoring/format.js';
import { isClose, listIntegers, sumValues } from '#authoring/numerics.js';

import { formatSequence, listArithmeticTerms, readIndex, readSequence } from './sequenceTerms.js';

export default {
  id: 'arithmetic-sequences',
  title: 'Arithmetic sequences',
  syllabusCodes: ['SL 1.2'],
  misconceptions: {
    extraStep: {
      label: 'One step too many',
      explanation: tex`You counted terms where you needed the steps between them. From $u_{1}$ to $u_{n}$ there are only $n - 1$ steps: $u_{n} = u_{1} + (n - 1)d$.`,
    },
    differenceSignReversed: {
      label: 'Sign of the difference reversed',
      explanation: tex`You subtracted the terms in the wrong order. The common difference is a term minus the one before it, so it is negative when the sequence falls.`,
    },
    firstTermOmitted: {
      label: 'Starting value left out',
      explanation: tex`You worked with the repeated change and left out the starting value. Each term is the starting value plus all of the changes so far.`,
    },
    differenceAddedToIndex: {
      label: 'Difference added to the position',
      explanation: tex`You turned "add $d$ each time" into $n + d$. The difference is added again at every step, so it multiplies $n$.`,
    },
    gapNotDivided: {
      label: 'Whole gap used as the difference',
      explanation: tex`You used the gap between two distant terms as the common difference. That gap covers several steps, so divide it by the number of steps.`,
    },
    termsAssumedProportional: {
      label: 'Terms assumed proportional to position',
      explanation: tex`You scaled up a known term, as if doubling the position doubled the term. That holds only when $d = u_{1}$, so find $d$ and count the steps.`,
    },
    interestCompounded: {
      label: 'Simple interest compounded',
      explanation: tex`You paid interest on the growing balance. Simple interest is a percentage of the original amount, so the same sum is added every year.`,
    },
    roundedDown: {
      label: 'Rounded down too soon',
      explanation: tex`You rounded the number of steps down. At that point the target has not been reached, so take the next whole number.`,
    },
    middleTermAsSum: {
      label: 'Middle term taken as the sum',
      explanation: tex`You set the middle term equal to the sum of its neighbours. Equal differences make it their mean: $2u_{2} = u_{1} + u_{3}$.`,
    },
    constantAsDifference: {
      label: 'Unknown used as the difference',
      explanation: tex`You used the value of $k$ as the common difference. Substitute $k$ to find the terms first, and then subtract to get $d$.`,
    },
  },
  templates: [
    {
      id: 'general-term',
      level: 1,
      generate(random) {
        const [a, d] = [random.drawInteger(2, 20), random.drawSigned(2, 7)];
        const formatOption = (...coefficients) => math`${formatPolynomial(coefficients, 'n')}`;
        return {
          stem: tex`Which expression gives the $n$th term of this arithmetic sequence? $$${formatSequence(listArithmeticTerms(a, d, 4))}$$`,
          answer: formatOption(d, a - d),
          distractors: {
            extraStep: formatOption(d, a),
            differenceAddedToIndex: formatOption(1, d),
            differenceSignReversed: formatOption(-d, a + d),
          },
          solution: [
            tex`$u_{1} = ${a}$ and $d = ${d}$.`,
            math`u_{n} = ${formatSum(a, [d, '(n - 1)'])} = ${formatPolynomial([d, a - d], 'n')}`,
          ],
        };
      },
      verify: (stem, option) =>
        readSequence(stem.formula).every((term, index) =>
          isClose(option.formula.evaluate({ n: index + 1 }), term),
        ),
    },
    {
      id: 'distant-term',
      level: 2,
      generate(random) {
        const [a, d] = [random.drawInteger(15, 40), -random.drawInteger(3, 8)];
        const n = random.drawInteger(12, 31);
        return {
          stem: tex`Find $u_{${n}}$ for the arithmetic sequence $$${formatSequence(listArithmeticTerms(a, d, 3))}$$`,
          answer: math`${a + (n - 1) * d}`,
          distractors: {
            extraStep: math`${a + n * d}`,
            differenceSignReversed: math`${a - (n - 1) * d}`,
            firstTermOmitted: math`${(n - 1) * d}`,
          },
          solution: [
            math`d = ${a + d} - ${a} = ${d}`,
            math`u_{${n}} = ${a} + ${n - 1} \times (${d}) = ${a + (n - 1) * d}`,
          ],
        };
      },
      verify(stem, option) {
        const [first, second] = readSequence(stem.formula);
        const terms = listArithmeticTerms(first, second - first, readIndex(stem.formulas[0]));
        return option.formula.isEqualTo(terms.at(-1));
      },
    },
    {
      id: 'first-term-from-two',
      level: 3,
      generate(random) {
        const [p, gap] = [random.drawInteger(3, 6), random.drawInteger(3, 7)];
        const [a, d] = [random.drawSigned(2, 20), random.drawSigned(2, 6)];
        const term = a + (p - 1) * d;
        return {
          stem: tex`An arithmetic sequence has $u_{${p}} = ${term}$ and $u_{${p + gap}} = ${term + gap * d}$. Find $u_{1}$.`,
          answer: math`${a}`,
          distractors: {
            extraStep: math`${a - d}`,
            gapNotDivided: math`${term - (p - 1) * gap * d}`,
            differenceSignReversed: math`${term + (p - 1) * d}`,
          },
          solution: [
            tex`The terms are $${gap}$ steps apart: $${gap}d = ${gap * d}$, so $d = ${d}$.`,
            math`u_{1} = ${term} - ${p - 1} \times ${formatOperand(d)} = ${a}`,
          ],
        };
      },
      verify({ formulas: [earlier, later] }, option) {
        const getSlope = (term) => (term.value - option.formula.value) / (readIndex(term) - 1);
        return isClose(getSlope(earlier), getSlope(later));
      },
    },
    {
      id: 'simple-interest',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [principal, rate] = [500 * random.drawInteger(2, 9), random.drawInteger(3, 7)];
        const target = principal + 100 * random.drawInteger(12, 40);
        const interest = (principal * rate) / 100;
        const years = (target - principal) / interest;
        if (Number.isInteger(years) || years > 30) return null;
        return {
          stem: tex`Mina invests \$${principal} at ${rate}% simple interest, paid at the end of each year. After how many years is her investment first worth more than \$${target}?`,
          answer: math`${Math.ceil(years)}`,
          distractors: {
            roundedDown: math`${Math.floor(years)}`,
            firstTermOmitted: math`${Math.floor(target / interest) + 1}`,
            interestCompounded: math`${Math.ceil(Math.log(target / principal) / Math.log(1 + rate / 100))}`,
          },
          solution: [
            tex`Each year adds $${rate / 100} \times ${principal} = ${interest}$ dollars.`,
            tex`$${principal} + ${interest}n > ${target}$ gives $n > ${formatFixed(years)}$.`,
            tex`The first whole number of years is $${Math.ceil(years)}$.`,
          ],
        };
      },
      verify: ({ numbers: [principal, rate, target] }, option) =>
        option.formula.isEqualTo(
          listArithmeticTerms(principal, (principal * rate) / 100, 50).findIndex(
            (balance) => balance > target,
          ),
        ),
    },
    {
      id: 'near-linear-model',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [a, d] = [random.drawInteger(20, 45), random.drawInteger(21, 48) / 10];
        const n = random.drawItem([12, 16, 20]);
        const heights = [0, 0.2, -0.1, 0].map((error, index) => a + index * d + error);
        const formatOption = (height) => tex`$${formatFixed(height, 1)}$ cm`;
        const table = formatTable([
          ['Week', 1, 2, 3, 4],
          ['cm', ...heights.map((height) => math`${formatFixed(height, 1)}`)],
        ]);
        return {
          stem: tex`A plant's height is modelled by an arithmetic sequence that starts at its week 1 height. The common difference is the mean weekly increase in the table. Predict the height in week $${n}$.${table}`,
          answer: formatOption(a + (n - 1) * d),
          distractors: {
            extraStep: formatOption(a + n * d),
            gapNotDivided: formatOption(a + (n - 1) * 3 * d),
            termsAssumedProportional: formatOption((heights[3] * n) / 4),
          },
          solution: [
            math`d = \frac{${heights[3]} - ${a}}{3} = ${d}`,
            math`u_{${n}} = ${a} + ${n - 1} \times ${d} = ${a + (n - 1) * d}`,
          ],
        };
      },
      verify({ formula: week, rows }, option) {
        const heights = rows[1].slice(1).map((cell) => cell.formula.value);
        const increases = heights.slice(1).map((height, index) => height - heights[index]);
        const terms = listArithmeticTerms(heights[0], sumValues(increases) / 3, week.value);
        return option.formula.isEqualTo(terms.at(-1));
      },
    },
    {
      id: 'terms-with-unknown',
      level: 5,
      generate(random) {
        const [k, a, b] = [
          random.drawInteger(2, 7),
          random.drawSigned(1, 6),
          2 * random.drawSigned(1, 4),
        ];
        const [c, n] = [2 * b - a - 2 * k, random.drawInteger(10, 25)];
        const d = k + b - a;
        if (d === 0) return null;
        const getTerm = (value) => value + a + (n - 1) * (value + b - a);
        const terms = [
          [1, a],
          [2, b],
          [5, c],
        ].map((term) => formatPolynomial(term, 'k'));
        return {
          stem: tex`An arithmetic sequence begins $$${formatSequence(terms)}$$ Find the value of $u_{${n}}$.`,
          answer: math`${getTerm(k)}`,
          distractors: {
            extraStep: math`${getTerm(k) + d}`,
            middleTermAsSum: math`${getTerm((b - a - c) / 4)}`,
            constantAsDifference: math`${k + a + (n - 1) * k}`,
          },
          solution: [
            tex`The differences are equal: $${formatPolynomial([1, b - a], 'k')} = ${formatPolynomial([3, c - b], 'k')}$, so $k = ${k}$.`,
            tex`Then $u_{1} = ${k + a}$ and $d = ${d}$.`,
            math`u_{${n}} = ${k + a} + ${n - 1} \times ${formatOperand(d)} = ${getTerm(k)}`,
          ],
        };
      },
      verify({ formulas: [sequence, target] }, option) {
        const [first, second] = listIntegers(-20, 20)
          .map((k) => readSequence(sequence, { k }))
          .find((terms) => terms[1] - terms[0] === terms[2] - terms[1]);
        const terms = listArithmeticTerms(first, second - first, readIndex(target));
        return option.formula.isEqualTo(terms.at(-1));
      },
    },
  ],
};
