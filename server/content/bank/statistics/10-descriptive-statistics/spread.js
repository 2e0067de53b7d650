import jStat from 'jstat';

import { formatSignificant, formatSum, formatTable, math, tex } from '#authoring/format.js';
import { isClose, listIntegers, sortAscending } from '#authoring/numerics.js';
import { createOptions, createRoundedOptions } from '#authoring/options.js';

import {
  drawIntegers,
  expandFrequencies,
  formatList,
  getQuartiles,
  getWeightedMean,
  readTable,
} from '../dataSets.js';

export default {
  id: 'measures-of-spread',
  title: 'Spread and changes of scale',
  syllabusCodes: ['SL 4.3'],
  misconceptions: {
    varianceDeviationConfused: {
      label: 'Variance and standard deviation confused',
      explanation: tex`You treated the variance and the standard deviation as the same number. The variance is $\sigma^{2}$, and the standard deviation is its square root.`,
    },
    varianceSquared: {
      label: 'Squared, not square-rooted',
      explanation:
        'You squared the variance. The variance is already the square, so take its square root.',
    },
    varianceHalved: {
      label: 'Halved, not square-rooted',
      explanation:
        'You halved the variance. Squaring is undone by a square root, not by dividing by 2.',
    },
    rangeForInterquartile: {
      label: 'Range used for the IQR',
      explanation: tex`You used the largest value minus the smallest. The interquartile range covers only the middle half: $Q_3 - Q_1$.`,
    },
    positionsSubtracted: {
      label: 'Positions of quartiles subtracted',
      explanation:
        'You subtracted the positions of the quartiles. Find the data values at those positions, and subtract them.',
    },
    upperQuartileOnly: {
      label: 'Upper quartile given as the IQR',
      explanation: tex`You used the upper quartile alone. The interquartile range is a width, $Q_3 - Q_1$.`,
    },
    sampleDeviationUsed: {
      label: 'Wrong standard deviation read',
      explanation: tex`You read $s_x$, which divides by $n - 1$. In this course the data set is the population, so read $\sigma_x$.`,
    },
    shiftChangesSpread: {
      label: 'Shift applied to the spread',
      explanation:
        'You applied the added constant to the spread. Adding the same amount to every value moves them together, so the spread does not change.',
    },
    varianceScaledLinearly: {
      label: 'Scale factor not squared',
      explanation: tex`You took the variance to scale by the same factor as the data. Multiplying the data by $a$ multiplies the variance by $a^{2}$.`,
    },
    scalingIgnored: {
      label: 'Spread assumed unchanged',
      explanation:
        'You kept the spread as it was. Multiplying every value stretches the gaps between them, so the spread changes too.',
    },
    factorFromMeans: {
      label: 'Scale factor taken from the means',
      explanation:
        'You scaled by the ratio of the means. The added constant also moves the mean, so find the scale factor from the spread.',
    },
  },
  templates: [
    {
      id: 'deviation-from-variance',
      level: 1,
      generate(random) {
        const deviation = random.drawInteger(3, 16);
        const variance = deviation ** 2;
        return {
          stem: tex`A data set has variance $${variance}$. Find its standard deviation.`,
          ...createOptions(deviation, {
            varianceDeviationConfused: variance,
            varianceSquared: variance ** 2,
            varianceHalved: variance / 2,
          }),
          solution: [
            'The standard deviation is the square root of the variance.',
            math`\sigma = \sqrt{${variance}} = ${deviation}`,
          ],
        };
      },
      verify: ({ numbers: [variance] }, option) =>
        isClose(jStat.variance([-option.formula.value, option.formula.value]), variance),
    },
    {
      id: 'interquartile-range',
      level: 2,
      generate(random) {
        const position = random.drawInteger(2, 3);
        const values = random.drawSample(listIntegers(3, 40), 4 * position - 1);
        const sorted = sortAscending(values);
        const [lower, upper] = [sorted[position - 1], sorted.at(-position)];
        return {
          stem: `Find the interquartile range of these values.\n\n${formatList(values)}`,
          ...createOptions(upper - lower, {
            rangeForInterquartile: sorted.at(-1) - sorted[0],
            positionsSubtracted: 2 * position,
            upperQuartileOnly: upper,
          }),
          solution: [
            `In order: ${formatList(sorted)}.`,
            tex`The middles of the two halves are $Q_1 = ${lower}$ and $Q_3 = ${upper}$.`,
            math`\text{IQR} = ${upper} - ${lower} = ${upper - lower}`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(jStat.range(getQuartiles(stem.numbers))),
    },
    {
      id: 'deviation-of-table',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const scores = sortAscending(random.drawSample(listIntegers(1, 12), 5));
        const frequencies = drawIntegers(random, 5, 1, 8);
        const mean = getWeightedMean(scores, frequencies);
        const variance =
          getWeightedMean(
            scores.map((score) => score ** 2),
            frequencies,
          ) -
          mean ** 2;
        const count = jStat.sum(frequencies);
        return {
          stem: `The table shows the scores of everyone in a class. Find their standard deviation.${formatTable(
            [
              ['Score', ...scores],
              ['Frequency', ...frequencies],
            ],
          )}`,
          ...createRoundedOptions(Math.sqrt(variance), {
            varianceDeviationConfused: variance,
            sampleDeviationUsed: Math.sqrt((variance * count) / (count - 1)),
            'mean-median-mode.frequenciesIgnored': jStat.stdev(scores),
          }),
          solution: [
            'Enter the scores as the data list and the frequencies as the frequency list.',
            tex`The calculator gives $n = ${count}$, $\bar{x} \approx ${formatSignificant(mean)}$ and $\sigma_x \approx ${formatSignificant(Math.sqrt(variance))}$.`,
          ],
        };
      },
      verify: (stem, option) =>
        option.formula.isRoundedFrom(jStat.stdev(expandFrequencies(...readTable(stem)))),
    },
    {
      id: 'transformed-variance',
      level: 4,
      generate(random) {
        const [mean, deviation, a, b] = [
          random.drawInteger(12, 40),
          random.drawInteger(2, 6),
          random.drawInteger(2, 5),
          random.drawInteger(3, 12),
        ];
        const variance = (a * deviation) ** 2;
        return {
          stem: tex`A data set has mean $${mean}$ and standard deviation $${deviation}$. Every value is multiplied by $${a}$, and then $${b}$ is added. Find the new variance.`,
          ...createOptions(variance, {
            varianceDeviationConfused: a * deviation,
            varianceScaledLinearly: a * deviation ** 2,
            shiftChangesSpread: (a * deviation + b) ** 2,
            scalingIgnored: deviation ** 2,
          }),
          solution: [
            tex`Adding $${b}$ does not change the spread.`,
            tex`The new standard deviation is $${a} \times ${deviation} = ${a * deviation}$.`,
            tex`The new variance is $${a * deviation}^{2} = ${variance}$.`,
          ],
        };
      },
      verify: ({ numbers: [mean, deviation, a, b] }, option) =>
        option.formula.isEqualTo(
          jStat.variance([mean - deviation, mean + deviation].map((value) => a * value + b)),
        ),
    },
    {
      id: 'rescaled-mark',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [mean, newMean] = [random.drawItem([20, 25, 40]), random.drawInteger(52, 68)];
        const [deviation, a] = [2 * random.drawInteger(2, 3), random.drawItem([1.5, 2, 2.5])];
        const offset = 2 * random.drawSigned(1, 4);
        const [mark, b] = [mean + offset, newMean - a * mean];
        return {
          stem: tex`Test marks $x$ have mean $${mean}$ and variance $${deviation ** 2}$. They are rescaled by $y = ax + b$, with $a > 0$, to have mean $${newMean}$ and variance $${(a * deviation) ** 2}$. What does a mark of $${mark}$ become?`,
          ...createOptions(newMean + a * offset, {
            varianceScaledLinearly: newMean + a ** 2 * offset,
            scalingIgnored: newMean + offset,
            factorFromMeans: (mark * newMean) / mean,
          }),
          solution: [
            tex`$a^{2} = ${(a * deviation) ** 2} \div ${deviation ** 2}$, so $a = ${a}$.`,
            tex`$${newMean} = ${a} \times ${mean} + b$, so $b = ${b}$.`,
            math`y = ${formatSum(tex`${a} \times ${mark}`, b)} = ${a * mark + b}`,
          ],
        };
      },
      // An increasing linear map preserves the standardised value.
      verify: ({ numbers: [mean, variance, , newMean, newVariance, mark] }, option) =>
        isClose(
          (option.formula.value - newMean) / Math.sqrt(newVariance),
          (mark - mean) / Math.sqrt(variance),
        ),
    },
  ],
};
