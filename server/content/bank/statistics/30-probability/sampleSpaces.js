import { createFraction, formatTable, formatTerm, math, tex } from '#authoring/format.js';
import { isClose, listIntegers, sumValues } from '#authoring/numerics.js';
import { createIntegerOptions, createOptions } from '#authoring/options.js';

import { drawIntegers, expandFrequencies, formatList, readTable } from '../dataSets.js';
import { getProportion, listRolls } from './outcomes.js';

export default {
  id: 'sample-spaces',
  title: 'Sample spaces and expected counts',
  syllabusCodes: ['SL 4.5'],
  misconceptions: {
    complementConfused: {
      label: 'Event and complement confused',
      explanation: tex`You worked with the opposite of the event in the question. Check which one is asked for, and use $\mathrm{P}(A') = 1 - \mathrm{P}(A)$ to switch.`,
    },
    oddsForProbability: {
      label: 'Compared with the rest, not the total',
      explanation:
        'You divided the favourable outcomes by the unfavourable ones. A probability divides by all the outcomes, favourable ones included.',
    },
    equallyLikelyAssumed: {
      label: 'Results assumed equally likely',
      explanation:
        'You gave every kind of result the same chance. Some happen more often than others, so weight each by how often it occurs.',
    },
    countNotScaled: {
      label: 'Observed count not scaled',
      explanation:
        'You gave the count from the experiment. Turn it into a relative frequency, then multiply by the new number of trials.',
    },
    orderIgnored: {
      label: 'Swapped scores counted once',
      explanation: tex`You counted pairs such as $(1, 3)$ and $(3, 1)$ as one favourable outcome. They are different cells of the sample space, so count both.`,
    },
    outcomesAdded: {
      label: 'Numbers of outcomes added',
      explanation:
        'You added the numbers of faces to get the size of the sample space. Each face of one die pairs with every face of the other, so multiply.',
    },
    totalNotUpdated: {
      label: 'Total left unchanged',
      explanation:
        'You increased the number of red counters but kept the old total. Every counter added also increases the total.',
    },
    finalCountGiven: {
      label: 'Final number given, not the increase',
      explanation:
        'You found how many red counters there are at the end. Subtract those that were already in the bag.',
    },
    boundaryMiscounted: {
      label: 'Boundary cases counted wrongly',
      explanation:
        'You put the outcomes with a zero discriminant on the wrong side. They give one repeated root, which is real but not two distinct roots.',
    },
  },
  templates: [
    {
      id: 'complement-by-counting',
      level: 1,
      generate(random) {
        const [red, blue, green] = drawIntegers(random, 3, 2, 9);
        const [others, total] = [blue + green, red + blue + green];
        return {
          stem: tex`A bag holds $${red}$ red, $${blue}$ blue and $${green}$ green counters. One is taken at random. Find the probability that it is not red.`,
          ...createOptions(createFraction(others, total), {
            complementConfused: createFraction(red, total),
            oddsForProbability: createFraction(others, red),
            equallyLikelyAssumed: createFraction(2, 3),
          }),
          solution: [
            tex`$${others}$ of the $${total}$ counters are not red.`,
            math`\mathrm{P}(\text{not red}) = ${createFraction(others, total)}`,
          ],
        };
      },
      verify: ({ numbers }, option) =>
        option.formula.isEqualTo(
          getProportion(
            expandFrequencies(['red', 'blue', 'green'], numbers),
            (colour) => colour !== 'red',
          ),
        ),
    },
    {
      id: 'expected-count',
      level: 2,
      generate(random) {
        const [frequencies, score, factor] = [
          drawIntegers(random, 4, 5, 24),
          random.drawInteger(1, 4),
          2 * random.drawInteger(2, 6),
        ];
        const [total, count] = [sumValues(frequencies), frequencies[score - 1]];
        if (total % 10 !== 0) return null;
        const spinCount = total * factor;
        return {
          stem: tex`The table shows the results of spinning a biased spinner. Estimate how many times it will score $${score}$ in $${spinCount}$ more spins.${formatTable(
            [
              ['Score', 1, 2, 3, 4],
              ['Frequency', ...frequencies],
            ],
          )}`,
          ...createIntegerOptions(count * factor, {
            equallyLikelyAssumed: spinCount / 4,
            countNotScaled: count,
            oddsForProbability: (spinCount * count) / (total - count),
            complementConfused: spinCount - count * factor,
          }),
          solution: [
            tex`The relative frequency is $${count} \div ${total} = ${createFraction(count, total)}$.`,
            math`${createFraction(count, total)} \times ${spinCount} = ${count * factor}`,
          ],
        };
      },
      verify(stem, option) {
        const [score, spinCount] = stem.numbers;
        return option.formula.isEqualTo(
          spinCount *
            getProportion(expandFrequencies(...readTable(stem)), (result) => result === score),
        );
      },
    },
    {
      id: 'total-of-two-dice',
      level: 3,
      generate(random) {
        const [m, n] = [random.drawItem([4, 6, 8]), random.drawItem([6, 8, 10])];
        const total = random.drawInteger(4, m + 1);
        const count = total - 1;
        if (count > n) return null;
        return {
          stem: tex`A red die is numbered $1$ to $${m}$, and a blue die $1$ to $${n}$. Both are fair, and both are rolled. Find the probability that the total is $${total}$.`,
          ...createOptions(createFraction(count, m * n), {
            equallyLikelyAssumed: createFraction(1, m + n - 1),
            orderIgnored: createFraction(Math.ceil(count / 2), m * n),
            outcomesAdded: createFraction(count, m + n),
          }),
          solution: [
            tex`There are $${m} \times ${n} = ${m * n}$ equally likely outcomes.`,
            `The total is ${total} for ${formatList(listIntegers(1, count).map((first) => `(${first}, ${total - first})`))}.`,
            math`${count} \div ${m * n} = ${createFraction(count, m * n)}`,
          ],
        };
      },
      verify: ({ numbers: [, m, , n, total] }, option) =>
        option.formula.isEqualTo(
          getProportion(listRolls(m, n), (roll) => sumValues(roll) === total),
        ),
    },
    {
      id: 'counters-to-add',
      level: 4,
      generate(random) {
        const [numerator, denominator] = random.drawItem([
          [2, 3],
          [3, 4],
          [3, 5],
          [4, 5],
          [5, 8],
        ]);
        const [red, blue] = [
          random.drawInteger(2, 12),
          denominator * (denominator - numerator) * random.drawInteger(1, 4),
        ];
        const probability = createFraction(numerator, denominator);
        const finalCount = (blue * numerator) / (denominator - numerator);
        const oddsCount = (blue * numerator) / denominator - red;
        if (red % denominator !== 0 || oddsCount <= 0) return null;
        return {
          stem: tex`A bag holds $${red}$ red and $${blue}$ blue counters. How many red counters must be added to make the probability of drawing red $${probability}$?`,
          ...createOptions(finalCount - red, {
            totalNotUpdated: probability.mul(red + blue).sub(red),
            oddsForProbability: oddsCount,
            finalCountGiven: finalCount,
          }),
          solution: [
            math`\dfrac{${red} + n}{${red + blue} + n} = ${probability}`,
            math`${denominator * red} + ${denominator}n = ${numerator * (red + blue)} + ${numerator}n`,
            math`n = ${finalCount - red}`,
          ],
        };
      },
      verify: ({ numbers: [red, blue], formulas }, option) =>
        isClose(
          getProportion(
            expandFrequencies([true, false], [red + option.formula.value, blue]),
            Boolean,
          ),
          formulas[2].value,
        ),
    },
    {
      id: 'random-quadratic',
      level: 5,
      generate(random) {
        const [m, n, k] = [
          random.drawItem([4, 6]),
          random.drawItem([4, 6, 8]),
          random.drawInteger(1, 2),
        ];
        const requiresDistinct = random.drawItem([true, false]);
        const listCounts = (isStrict) =>
          listIntegers(1, m).map((b) =>
            Math.min(n, Math.floor((b ** 2 - Number(isStrict)) / (4 * k))),
          );
        const counts = listCounts(requiresDistinct);
        const count = sumValues(counts);
        return {
          stem: tex`A fair die numbered $1$ to $${m}$ gives $b$. A fair die numbered $1$ to $${n}$ gives $c$. Find the probability that $$x^{2} + bx + ${formatTerm(k, 'c')} = 0$$ has ${requiresDistinct ? 'two distinct real roots' : 'at least one real root'}.`,
          ...createOptions(createFraction(count, m * n), {
            boundaryMiscounted: createFraction(sumValues(listCounts(!requiresDistinct)), m * n),
            complementConfused: createFraction(m * n - count, m * n),
            oddsForProbability: createFraction(count, m * n - count),
            outcomesAdded: count < m + n ? createFraction(count, m + n) : null,
          }),
          solution: [
            tex`The discriminant gives $b^{2} ${requiresDistinct ? '>' : tex`\ge`} ${4 * k}c$.`,
            tex`For $b = 1$ to $${m}$, the numbers of values of $c$ that work are ${formatList(counts)}.`,
            tex`That is $${count}$ of $${m * n}$ outcomes, so the probability is $${createFraction(count, m * n)}$.`,
          ],
        };
      },
      verify({ numbers: [, m, , n], formula, text }, option) {
        const hasRoots = ([b, c]) => {
          const vertexHeight = formula.sides[0].evaluate({ b, c, x: -b / 2 });
          return text.includes('distinct') ? vertexHeight < 0 : vertexHeight <= 0;
        };
        return option.formula.isEqualTo(getProportion(listRolls(m, n), hasRoots));
      },
    },
  ],
};
