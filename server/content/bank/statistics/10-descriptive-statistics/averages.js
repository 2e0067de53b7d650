import jStat from 'jstat';

import { formatSignificant, formatTable, math, tex } from '#authoring/format.js';
import {
  isClose,
  listIntegers,
  sortAscending,
  sumProducts,
  sumValues,
} from '#authoring/numerics.js';
import { createOptions, createRoundedOptions } from '#authoring/options.js';

import {
  drawIntegers,
  expandFrequencies,
  formatList,
  formatProducts,
  readTable,
} from '../dataSets.js';

function drawScores(random) {
  const lowestScore = random.drawInteger(1, 5);
  const scores = listIntegers(lowestScore, lowestScore + 4);
  const frequencies = random.drawSample(listIntegers(1, 14), 5);
  return {
    scores,
    frequencies,
    totalCount: sumValues(frequencies),
    mode: scores[frequencies.indexOf(Math.max(...frequencies))],
    table: formatTable([
      ['Score', ...scores],
      ['Frequency', ...frequencies],
    ]),
  };
}

const readScores = (stem) => expandFrequencies(...readTable(stem));

export default {
  id: 'mean-median-mode',
  title: 'Mean, median and mode',
  syllabusCodes: ['SL 4.3'],
  misconceptions: {
    dataNotOrdered: {
      label: 'Data not put in order',
      explanation:
        'You took the middle of the list as it was written. Put the values in order of size first.',
    },
    meanMedianConfused: {
      label: 'Mean and median confused',
      explanation:
        'You swapped the meanings of mean and median. The mean is the total divided by the number of values; the median is the middle value in order.',
    },
    modeMedianConfused: {
      label: 'Mode and median confused',
      explanation:
        'You swapped the meanings of mode and median. The mode is the most common value; the median is the middle value in order.',
    },
    largestAsMode: {
      label: 'Highest score taken as the mode',
      explanation:
        'You chose the highest score. The mode is the score that occurs most often, so look for the highest frequency.',
    },
    positionAsMedian: {
      label: 'Position given as the median',
      explanation: tex`You stopped at $\frac{n + 1}{2}$. That says where the median is, so count along to the value in that position.`,
    },
    frequenciesIgnored: {
      label: 'Frequencies ignored',
      explanation:
        'You used each value or class in the table once. Each one occurs as many times as its frequency says.',
    },
    frequenciesAsData: {
      label: 'Frequencies treated as the data',
      explanation:
        'You took your answer from the frequency row alone. Frequencies only count the scores, and an average must be on the scale of the scores.',
    },
    dividedByColumnCount: {
      label: 'Divided by the number of columns',
      explanation:
        'You divided the total by the number of different scores. Divide by the number of data values, which is the sum of the frequencies.',
    },
    meansAveraged: {
      label: 'Two means averaged',
      explanation:
        'You put the overall mean halfway between the group means. That works only for equal groups, so work with totals.',
    },
    dividedByWholeGroup: {
      label: 'Divided by the whole class',
      explanation:
        'You divided one group’s total by the size of the whole class. Divide it by the number in that group.',
    },
    overallMeanReused: {
      label: 'Overall mean used for a group',
      explanation:
        'You assumed that the others have the mean of the whole class. If one group is above that mean, the rest must be below it, so work with totals.',
    },
    oneMiddleValue: {
      label: 'Only one middle value used',
      explanation:
        'You took the median to be one of the values. With an even number of values, it is halfway between the middle two.',
    },
    largestAsRange: {
      label: 'Largest value given as the range',
      explanation: 'You gave the largest value. The range is the largest value minus the smallest.',
    },
  },
  templates: [
    {
      id: 'median-of-list',
      level: 1,
      generate(random) {
        const distinctValues = random.drawSample(listIntegers(2, 24), 6);
        const values = random.drawSample([...distinctValues, distinctValues[0]]);
        if (sumValues(values) % 7 !== 0) return null;
        const sorted = sortAscending(values);
        return {
          stem: `Find the median of these values.\n\n${formatList(values)}`,
          ...createOptions(sorted[3], {
            dataNotOrdered: values[3],
            meanMedianConfused: sumValues(values) / 7,
            modeMedianConfused: distinctValues[0],
            positionAsMedian: 4,
          }),
          solution: [
            `In order: ${formatList(sorted)}.`,
            tex`The middle value is the fourth, $${sorted[3]}$.`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(jStat.median(stem.numbers)),
    },
    {
      id: 'mode-of-table',
      level: 1,
      generate(random) {
        const { scores, frequencies, mode, table } = drawScores(random);
        return {
          stem: `Write down the mode of these scores.${table}`,
          ...createOptions(mode, {
            frequenciesAsData: Math.max(...frequencies),
            modeMedianConfused: jStat.median(expandFrequencies(scores, frequencies)),
            largestAsMode: scores.at(-1),
          }),
          solution: [
            tex`The highest frequency is $${Math.max(...frequencies)}$.`,
            tex`It belongs to the score $${mode}$.`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(jStat.mode(readScores(stem))),
    },
    {
      id: 'mean-of-table',
      level: 2,
      allowsCalculator: true,
      generate(random) {
        const { scores, frequencies, totalCount, table } = drawScores(random);
        const total = sumProducts(scores, frequencies);
        return {
          stem: `Find the mean score, to 3 significant figures.${table}`,
          ...createRoundedOptions(total / totalCount, {
            frequenciesIgnored: scores[2],
            frequenciesAsData: totalCount / 5,
            dividedByColumnCount: total / 5,
          }),
          solution: [
            math`\sum fx = ${formatProducts(scores, frequencies)} = ${total}`,
            math`\bar{x} = ${total} \div ${totalCount} \approx ${formatSignificant(total / totalCount)}`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isRoundedFrom(jStat.mean(readScores(stem))),
    },
    {
      id: 'median-of-table',
      level: 3,
      generate(random) {
        const { scores, frequencies, totalCount, mode, table } = drawScores(random);
        if (totalCount % 2 === 0) return null;
        const position = (totalCount + 1) / 2;
        const runningTotals = jStat.cumsum(frequencies);
        const median = scores[runningTotals.findIndex((total) => total >= position)];
        return {
          stem: `Find the median score.${table}`,
          ...createOptions(median, {
            frequenciesIgnored: scores[2],
            frequenciesAsData: jStat.median(frequencies),
            positionAsMedian: position,
            modeMedianConfused: mode,
          }),
          solution: [
            tex`There are $${totalCount}$ scores, so the median is in position $${position}$.`,
            `The running totals are ${formatList(runningTotals)}.`,
            tex`Position $${position}$ is reached at the score $${median}$.`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(jStat.median(readScores(stem))),
    },
    {
      id: 'mean-of-remaining-group',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [firstSize, secondSize] = random.drawSample(listIntegers(6, 18), 2);
        const [firstMean, secondMean] = random.drawSample(listIntegers(45, 85), 2);
        const classSize = firstSize + secondSize;
        const [firstTotal, secondTotal] = [firstSize * firstMean, secondSize * secondMean];
        const mean = (firstTotal + secondTotal) / classSize;
        if (!Number.isInteger(mean)) return null;
        return {
          stem: tex`A class of $${classSize}$ has a mean mark of $${mean}$. The $${firstSize}$ students who sat the test on Monday have a mean of $${firstMean}$. Find the mean of the others, to 3 significant figures.`,
          ...createRoundedOptions(secondMean, {
            meansAveraged: 2 * mean - firstMean,
            dividedByWholeGroup: secondTotal / classSize,
            overallMeanReused: mean,
          }),
          solution: [
            tex`The others have a total of $${classSize} \times ${mean} - ${firstSize} \times ${firstMean} = ${secondTotal}$.`,
            math`${secondTotal} \div ${secondSize} = ${secondMean}`,
          ],
        };
      },
      verify: ({ numbers: [classSize, mean, firstSize, firstMean] }, option) =>
        isClose(
          jStat.mean(
            expandFrequencies(
              [firstMean, option.formula.value],
              [firstSize, classSize - firstSize],
            ),
          ),
          mean,
        ),
    },
    {
      id: 'range-from-averages',
      level: 5,
      generate(random) {
        const [a, b, c, p, d] = sortAscending(drawIntegers(random, 5, 2, 22));
        const median = (c + p) / 2;
        const mean = median + random.drawSigned(1, 2);
        const knownTotal = a + b + c + d;
        const q = 6 * mean - knownTotal - p;
        const swappedQ = 6 * median - knownTotal - (2 * mean - c);
        if (!Number.isInteger(median) || q <= d || swappedQ < d) return null;
        return {
          stem: tex`Six integers, in ascending order, are $$${a},\ ${b},\ ${c},\ p,\ ${d},\ q$$ Their median is $${median}$ and their mean is $${mean}$. Find their range.`,
          ...createOptions(q - a, {
            oneMiddleValue: 6 * mean - knownTotal - median - a,
            largestAsRange: q,
            meanMedianConfused: swappedQ - a,
          }),
          solution: [
            tex`$\frac{${c} + p}{2} = ${median}$, so $p = ${p}$.`,
            tex`The total is $6 \times ${mean} = ${6 * mean}$, so $q = ${6 * mean} - ${knownTotal + p} = ${q}$.`,
            tex`The range is $${q} - ${a} = ${q - a}$.`,
          ],
        };
      },
      verify: ({ numbers: [a, b, c, d, median, mean] }, option) =>
        listIntegers(c, d)
          .map((p) => [a, b, c, p, d, a + option.formula.value])
          .some((values) => jStat.median(values) === median && isClose(jStat.mean(values), mean)),
    },
  ],
};
