import { formatPolynomial, formatSum, math, tex } from '#authoring/format.js';
import { listIntegers, sumValues } from '#authoring/numerics.js';

import { hasStemValue } from '../stemVerifiers.js';
import { formatSeries, listArithmeticTerms, readIndex } from './sequenceTerms.js';

const computeSum = (a, d, n) => (n * (2 * a + (n - 1) * d)) / 2;

export default {
  id: 'arithmetic-series',
  title: 'Arithmetic series and sigma notation',
  syllabusCodes: ['SL 1.2'],
  misconceptions: {
    termAndSumConfused: {
      label: 'Term and sum confused',
      explanation: tex`You mixed up a single term with a sum of terms. $u_{n}$ is one term, while $S_{n}$, or a $\sum$, adds all of the terms up to it.`,
    },
    lowerLimitIgnored: {
      label: 'Lower limit ignored',
      explanation: tex`You started the sum at $1$. The number under the $\sum$ is the first value to substitute.`,
    },
    onlyLimitsSubstituted: {
      label: 'Only the first and last terms added',
      explanation: tex`You substituted the two limits only. A $\sum$ has a term for every whole number from the lower limit to the upper one.`,
    },
    halfOmitted: {
      label: 'Sum not halved',
      explanation: tex`You multiplied by $n$ instead of $\frac{n}{2}$. Pairing the first and last terms makes only $\frac{n}{2}$ pairs.`,
    },
    firstTermNotDoubled: {
      label: 'First term not doubled',
      explanation: tex`You used $u_{1}$ in place of $2u_{1}$. The bracket is the first term plus the last: $S_{n} = \frac{n}{2}(2u_{1} + (n - 1)d)$.`,
    },
    stepsCountedAsTerms: {
      label: 'Steps counted as terms',
      explanation: tex`You took the number of steps from the first term to the last as the number of terms. There is one more term than there are steps.`,
    },
    lastTermAsCount: {
      label: 'Last term used as the number of terms',
      explanation: tex`You used the value of the last term as $n$. Find how many terms there are from $u_{n} = u_{1} + (n - 1)d$.`,
    },
    wrongSumsSubtracted: {
      label: 'Wrong pair of sums subtracted',
      explanation: tex`You found $S_{n+1} - S_{n}$, which is the next term. The $n$th term is $S_{n} - S_{n-1}$.`,
    },
    meanTakenAsTerm: {
      label: 'Sum divided by the number of terms',
      explanation: tex`You divided $S_{n}$ by $n$, which gives the mean of the terms. The $n$th term itself is $S_{n} - S_{n-1}$.`,
    },
    negativeTermIncluded: {
      label: 'First negative term included',
      explanation: tex`You summed up to the first negative term. That term makes the sum smaller, so stop at the last positive one.`,
    },
  },
  templates: [
    {
      id: 'read-sigma',
      level: 1,
      generate(random) {
        const [a, b] = [random.drawInteger(2, 5), random.drawSigned(1, 4)];
        const from = random.drawInteger(2, 4);
        const to = from + random.drawInteger(2, 3);
        const listValues = (start) => listIntegers(start, to).map((r) => a * r + b);
        const terms = listValues(from);
        return {
          stem: tex`Find the value of $$\sum_{r=${from}}^{${to}} (${formatPolynomial([a, b], 'r')})$$`,
          answer: math`${sumValues(terms)}`,
          distractors: {
            termAndSumConfused: math`${terms.at(-1)}`,
            lowerLimitIgnored: math`${sumValues(listValues(1))}`,
            onlyLimitsSubstituted: math`${terms[0] + terms.at(-1)}`,
          },
          solution: [
            tex`Substitute $r = ${listIntegers(from, to).join(', ')}$ and add.`,
            math`${formatSum(...terms)} = ${sumValues(terms)}`,
          ],
        };
      },
      verify: hasStemValue,
    },
    {
      id: 'partial-sum',
      level: 2,
      generate(random) {
        const [a, d] = [random.drawInteger(2, 12), random.drawInteger(2, 7)];
        const n = random.drawItem([10, 12, 16, 20, 30]);
        const sum = computeSum(a, d, n);
        return {
          stem: tex`An arithmetic sequence has first term $${a}$ and common difference $${d}$. Find the sum of its first $${n}$ terms.`,
          answer: math`${sum}`,
          distractors: {
            termAndSumConfused: math`${a + (n - 1) * d}`,
            halfOmitted: math`${2 * sum}`,
            firstTermNotDoubled: math`${computeSum(a / 2, d, n)}`,
            'arithmetic-sequences.extraStep': math`${computeSum(a + d / 2, d, n)}`,
          },
          solution: [
            math`S_{n} = \frac{n}{2}(2u_{1} + (n - 1)d)`,
            math`S_{${n}} = ${n / 2}(${2 * a} + ${n - 1} \times ${d}) = ${sum}`,
          ],
        };
      },
      verify: ({ numbers }, option) =>
        option.formula.isEqualTo(sumValues(listArithmeticTerms(...numbers))),
    },
    {
      id: 'sum-to-last-term',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [a, d] = [random.drawInteger(3, 15), random.drawInteger(3, 8)];
        const n = 2 * random.drawInteger(7, 18) + 1;
        const last = a + (n - 1) * d;
        const mean = (a + last) / 2;
        return {
          stem: tex`Find the sum of the arithmetic series $$${formatSeries([a, a + d, a + 2 * d])} + ${last}$$`,
          answer: math`${n * mean}`,
          distractors: {
            stepsCountedAsTerms: math`${(n - 1) * mean}`,
            halfOmitted: math`${2 * n * mean}`,
            lastTermAsCount: math`${last * mean}`,
          },
          solution: [
            tex`$${a} + ${d}(n - 1) = ${last}$, so $n = ${n}$.`,
            math`S_{${n}} = \frac{${n}}{2}(${a} + ${last}) = ${n * mean}`,
          ],
        };
      },
      verify({ numbers: [first, second, , last] }, option) {
        const terms = listArithmeticTerms(first, second - first, 100);
        return option.formula.isEqualTo(sumValues(terms.filter((term) => term <= last)));
      },
    },
    {
      id: 'term-from-sum',
      level: 4,
      generate(random) {
        const [p, q] = [random.drawInteger(2, 5), random.drawSigned(1, 7)];
        const n = random.drawInteger(5, 11);
        const getSum = (count) => p * count ** 2 + q * count;
        const term = getSum(n) - getSum(n - 1);
        return {
          stem: tex`The sum of the first $n$ terms of a sequence is $$S_{n} = ${formatPolynomial([p, q, 0], 'n')}$$ Find $u_{${n}}$.`,
          answer: math`${term}`,
          distractors: {
            termAndSumConfused: math`${getSum(n)}`,
            wrongSumsSubtracted: math`${getSum(n + 1) - getSum(n)}`,
            meanTakenAsTerm: math`${p * n + q}`,
          },
          solution: [
            math`u_{${n}} = S_{${n}} - S_{${n - 1}}`,
            math`= ${getSum(n)} - ${getSum(n - 1)} = ${term}`,
          ],
        };
      },
      verify({ formula, formulas }, option) {
        const getSum = formula.toFunction('n');
        const difference = getSum(2) - 2 * getSum(1);
        const terms = listArithmeticTerms(getSum(1), difference, readIndex(formulas.at(-1)));
        return option.formula.isEqualTo(terms.at(-1));
      },
    },
    {
      id: 'greatest-sum',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [a, d] = [2 * random.drawInteger(20, 45), -random.drawInteger(3, 7)];
        const [p, q] = [random.drawInteger(2, 4), random.drawInteger(7, 10)];
        if (a % d === 0) return null;
        const n = Math.ceil(a / -d);
        const sum = computeSum(a, d, n);
        return {
          stem: tex`An arithmetic sequence has $u_{${p}} = ${a + (p - 1) * d}$ and $u_{${q}} = ${a + (q - 1) * d}$. The sum of its first $n$ terms is $S_{n}$. Find the greatest value of $S_{n}$.`,
          answer: math`${sum}`,
          distractors: {
            negativeTermIncluded: math`${computeSum(a, d, n + 1)}`,
            firstTermNotDoubled: math`${computeSum(a / 2, d, n)}`,
            termAndSumConfused: math`${a}`,
          },
          solution: [
            tex`$${q - p}d = ${(q - p) * d}$, so $d = ${d}$ and $u_{1} = ${a}$.`,
            tex`The sum grows while the terms are positive. The last positive term is $u_{${n}} = ${a + (n - 1) * d}$.`,
            math`S_{${n}} = \frac{${n}}{2}(${a} + ${a + (n - 1) * d}) = ${sum}`,
          ],
        };
      },
      verify({ formulas: [earlier, later] }, option) {
        const d = (later.value - earlier.value) / (readIndex(later) - readIndex(earlier));
        const first = listArithmeticTerms(earlier.value, -d, readIndex(earlier)).at(-1);
        const sums = listIntegers(1, 60).map((n) => sumValues(listArithmeticTerms(first, d, n)));
        return option.formula.isEqualTo(Math.max(...sums));
      },
    },
  ],
};
