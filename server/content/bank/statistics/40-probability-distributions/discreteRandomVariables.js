import jStat from 'jstat';

import { createFraction, math, tex } from '#authoring/format.js';
import { isClose, listIntegers, sumProducts, sumValues } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import { expandFrequencies, formatProducts } from '../dataSets.js';
import {
  drawDistribution,
  findOutcomesWithMean,
  formatDistribution,
  readOutcomes,
} from '../discreteDistributions.js';

export default {
  id: 'discrete-random-variables',
  title: 'Discrete random variables',
  syllabusCodes: ['SL 4.7'],
  misconceptions: {
    boundaryMisread: {
      label: 'Boundary value counted wrongly',
      explanation: tex`You put the boundary value on the wrong side. “At least” and $\ge$ include it; “more than” and $>$ leave it out.`,
    },
    singleValueUsed: {
      label: 'Only one value used',
      explanation:
        'You used the probability of just one value. Add the probabilities of all the values that are included.',
    },
    probabilitiesIgnored: {
      label: 'Values treated as equally likely',
      explanation:
        'You gave every value the same weight. Each value counts according to its own probability.',
    },
    sumNotInverted: {
      label: 'Sum given in place of its reciprocal',
      explanation: tex`You added the multiples of $k$ and gave their total as $k$. That total times $k$ equals $1$, so $k$ is its reciprocal.`,
    },
    dividedByValueCount: {
      label: 'Expected value divided again',
      explanation: tex`You divided $\sum x\,\mathrm{P}(X = x)$ by the number of values. The probabilities already add up to $1$, so that sum is the mean.`,
    },
    modeAsExpectation: {
      label: 'Most likely value taken as expected',
      explanation:
        'You gave the most likely value. The expected value is the long-run mean, and need not be a possible value at all.',
    },
    outcomeOmitted: {
      label: 'An outcome left out of the mean',
      explanation:
        'You left one outcome out of the expected value. Every non-zero value contributes its size times its probability.',
    },
    feeOnlyWhenLosing: {
      label: 'Fee charged only on a loss',
      explanation:
        'You balanced the prizes against the fee on losing turns only. The fee is paid on every turn, so the expected prize must equal the whole fee.',
    },
    unknownsAssumedEqual: {
      label: 'Unknown probabilities assumed equal',
      explanation:
        'You shared the remaining probability equally between the unknowns. The expected value gives a second equation, so solve the two together.',
    },
  },
  templates: [
    {
      id: 'probability-from-table',
      level: 1,
      generate(random) {
        const { values, probabilities } = drawDistribution(random);
        const index = random.drawInteger(1, 2);
        const included = probabilities.slice(index);
        const total = sumValues(included);
        return {
          stem: tex`Find $\mathrm{P}(X \ge ${values[index]})$.${formatDistribution(values, probabilities)}`,
          ...createOptions(total, {
            boundaryMisread: total - included[0],
            singleValueUsed: included[0],
            probabilitiesIgnored: included.length / 4,
          }),
          solution: [
            tex`Add the probabilities for $${values[index]}$ and every larger value.`,
            math`${included.join(' + ')} = ${total}`,
          ],
        };
      },
      verify: (stem, option) =>
        option.formula.isEqualTo(
          readOutcomes(stem).filter((value) => value >= stem.numbers[0]).length / 100,
        ),
    },
    {
      id: 'normalising-constant',
      level: 2,
      generate(random) {
        const [shift, count] = [random.drawInteger(1, 6), random.drawInteger(3, 5)];
        const values = listIntegers(1, count);
        const total = (count * (count + 1)) / 2 + count * shift;
        return {
          stem: tex`The random variable $X$ takes the values $${values.join(', ')}$, with $$\mathrm{P}(X = x) = k(x + ${shift})$$ Find $k$.`,
          ...createOptions(createFraction(1, total), {
            probabilitiesIgnored: createFraction(1, count),
            singleValueUsed: createFraction(1, count + shift),
            sumNotInverted: total,
          }),
          solution: [
            tex`The probabilities add up to $1$.`,
            math`${values.map((x) => `${x + shift}k`).join(' + ')} = 1`,
            math`k = ${createFraction(1, total)}`,
          ],
        };
      },
      verify: ({ formula, formulas: [, values] }, option) =>
        isClose(
          sumValues(values.numbers.map((x) => formula.evaluate({ x, k: option.formula.value }))),
          1,
        ),
    },
    {
      id: 'expected-value',
      level: 3,
      generate(random) {
        const { values, probabilities } = drawDistribution(random, 1, 9);
        const [index, mean] = [random.drawInteger(0, 3), sumProducts(values, probabilities)];
        const modes = values.filter(
          (value, valueIndex) => probabilities[valueIndex] === Math.max(...probabilities),
        );
        return {
          stem: tex`Find $\mathrm{E}(X)$.${formatDistribution(values, probabilities.with(index, '$p$'))}`,
          ...createOptions(mean, {
            probabilitiesIgnored: sumValues(values) / 4,
            dividedByValueCount: mean / 4,
            modeAsExpectation: modes.length === 1 ? modes[0] : null,
            outcomeOmitted: mean - values[index] * probabilities[index],
          }),
          solution: [
            tex`The probabilities add up to $1$, so $p = ${probabilities[index]}$.`,
            math`\mathrm{E}(X) = ${formatProducts(values, probabilities)} = ${mean}`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(jStat.mean(readOutcomes(stem))),
    },
    {
      id: 'fair-game',
      level: 4,
      generate(random) {
        const [sectorCount, smallCount] = [random.drawItem([8, 10, 12]), random.drawInteger(2, 4)];
        const [fee, smallPrize] = [random.drawInteger(3, 8), random.drawInteger(2, 6)];
        const prize = fee * sectorCount - smallCount * smallPrize;
        const feeOnlyPrize = prize - fee * (smallCount + 1);
        if (feeOnlyPrize <= 0) return null;
        return {
          stem: tex`A game costs $\$${fee}$ to play, and the fee is never returned. A spinner has $${sectorCount}$ equal sectors: $${smallCount}$ pay $\$${smallPrize}$, one pays $\$k$ and the rest pay nothing. For which $k$ is the game fair?`,
          ...createOptions(prize, {
            feeOnlyWhenLosing: feeOnlyPrize,
            outcomeOmitted: fee * sectorCount,
            probabilitiesIgnored: 3 * fee - smallPrize,
          }),
          solution: [
            'In a fair game, the expected prize equals the fee.',
            math`${createFraction(smallCount, sectorCount)} \times ${smallPrize} + ${createFraction(1, sectorCount)} \times k = ${fee}`,
            math`k = ${fee * sectorCount} - ${smallCount * smallPrize} = ${prize}`,
          ],
        };
      },
      verify({ numbers: [fee, sectorCount, smallCount, smallPrize] }, option) {
        const prizes = expandFrequencies(
          [smallPrize, option.formula.value, 0],
          [smallCount, 1, sectorCount - smallCount - 1],
        );
        return sumValues(prizes.map((prize) => prize - fee)) === 0;
      },
    },
    {
      id: 'sum-of-two-observations',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const { values, probabilities } = drawDistribution(random, 1, 4);
        const [p, second, third, q] = probabilities;
        const mean = sumProducts(values, probabilities);
        const halfProbability = p * q + second * third;
        return {
          stem: tex`A biased spinner scores $X$, where $\mathrm{E}(X) = ${mean}$. It is spun twice. Find the probability that the two scores add up to $5$.${formatDistribution(values, ['$p$', second, third, '$q$'])}`,
          ...createOptions(2 * halfProbability, {
            'sample-spaces.orderIgnored': halfProbability,
            probabilitiesIgnored: 0.25,
            unknownsAssumedEqual: 2 * (((p + q) / 2) ** 2 + second * third),
          }),
          solution: [
            tex`The total probability gives $p + q = ${p + q}$, and the mean gives $p + 4q = ${p + 4 * q}$.`,
            tex`So $p = ${p}$ and $q = ${q}$.`,
            tex`The scores are $1$ and $4$, or $2$ and $3$, in either order.`,
            math`2 \times ${p} \times ${q} + 2 \times ${second} \times ${third} = ${2 * halfProbability}`,
          ],
        };
      },
      verify(stem, option) {
        const [mean, total] = stem.numbers;
        const outcomes = findOutcomesWithMean(stem, mean);
        const pairCounts = outcomes.map(
          (first) => outcomes.filter((second) => first + second === total).length,
        );
        return option.formula.isEqualTo(sumValues(pairCounts) / outcomes.length ** 2);
      },
    },
  ],
};
