import { formatTable, math, tex } from '#authoring/format.js';
import { isClose, sumValues } from '#authoring/numerics.js';
import { createIntegerOptions, createOptions } from '#authoring/options.js';

import { drawIntegers, expandFrequencies, readTable } from '../dataSets.js';
import {
  drawCumulativeCurve,
  readCountAtTime,
  readTimeAtCount,
} from './cumulativeFrequencyCurves.js';

const describeCurve = (totalCount) =>
  tex`The curve shows the times that $${totalCount}$ students took to solve a puzzle.`;

export default {
  id: 'cumulative-frequency',
  title: 'Cumulative frequency',
  syllabusCodes: ['SL 4.2'],
  misconceptions: {
    notAccumulated: {
      label: 'Frequency not accumulated',
      explanation:
        'You gave the frequency of one value. A cumulative frequency adds all the frequencies up to and including it.',
    },
    lastValueExcluded: {
      label: 'Last value left out of the total',
      explanation:
        'You added only the frequencies before this value. A cumulative frequency includes the value itself.',
    },
    wrongEnd: {
      label: 'Counted from the wrong end',
      explanation:
        'You mixed up the number above a value with the number below it. Cumulative frequency counts from the bottom, so subtract from the total for “more than”.',
    },
    countAsTime: {
      label: 'Cumulative frequency given as a time',
      explanation:
        'You stopped at a number on the vertical axis, which counts students. Go across to the curve and down to the time axis.',
    },
    fractionOfAxis: {
      label: 'Fraction taken of the time axis',
      explanation:
        'You took the fraction of the time axis. Medians and percentiles split the students, so take the fraction of the total frequency and read across.',
    },
    startedOnTimeAxis: {
      label: 'Curve read in the wrong direction',
      explanation:
        'You started halfway along the time axis and read off a frequency. Start halfway up the frequency axis and read off a time.',
    },
    percentageOfEveryone: {
      label: 'Percentage taken of the whole group',
      explanation:
        'You took the percentage of all the students. It refers only to the slower group, so find the size of that group first.',
    },
  },
  templates: [
    {
      id: 'running-total',
      level: 1,
      generate(random) {
        const [frequencies, score] = [drawIntegers(random, 5, 2, 15), random.drawInteger(2, 4)];
        const included = frequencies.slice(0, score);
        const total = sumValues(included);
        return {
          stem: tex`Find the cumulative frequency for a score of $${score}$.${formatTable([
            ['Score', 1, 2, 3, 4, 5],
            ['Frequency', ...frequencies],
          ])}`,
          ...createOptions(total, {
            notAccumulated: included.at(-1),
            lastValueExcluded: total - included.at(-1),
            wrongEnd: sumValues(frequencies.slice(score)),
          }),
          solution: [
            tex`Add the frequencies of all scores up to and including $${score}$.`,
            math`${included.join(' + ')} = ${total}`,
          ],
        };
      },
      verify: (stem, option) =>
        option.formula.isEqualTo(
          expandFrequencies(...readTable(stem)).filter((score) => score <= stem.numbers[0]).length,
        ),
    },
    {
      id: 'median-from-curve',
      level: 2,
      generate(random) {
        const { totalCount, gridStep, maxTime, timeByPercentage, figure } =
          drawCumulativeCurve(random);
        const countAtMiddle = readCountAtTime(figure, maxTime / 2);
        if (Math.abs(countAtMiddle - timeByPercentage[50]) < gridStep) return null;
        return {
          stem: `${describeCurve(totalCount)} Estimate the median time, in minutes.`,
          figure,
          ...createIntegerOptions(timeByPercentage[50], {
            countAsTime: totalCount / 2,
            fractionOfAxis: maxTime / 2,
            startedOnTimeAxis: countAtMiddle,
          }),
          solution: [
            tex`Half of $${totalCount}$ is $${totalCount / 2}$.`,
            tex`Read across from $${totalCount / 2}$ to the curve, then down to $${timeByPercentage[50]}$ minutes.`,
          ],
        };
      },
      verify: ({ figure, numbers: [totalCount] }, option) =>
        option.formula.isEqualTo(readTimeAtCount(figure, totalCount / 2)),
    },
    {
      id: 'interquartile-range-from-curve',
      level: 3,
      generate(random) {
        const { totalCount, maxTime, timeByPercentage, figure } = drawCumulativeCurve(random);
        const [lower, upper] = [timeByPercentage[25], timeByPercentage[75]];
        if (lower === totalCount / 2) return null;
        return {
          stem: `${describeCurve(totalCount)} Estimate the interquartile range, in minutes.`,
          figure,
          ...createIntegerOptions(upper - lower, {
            'measures-of-spread.positionsSubtracted': totalCount / 2,
            'measures-of-spread.upperQuartileOnly': upper,
            'measures-of-spread.rangeForInterquartile': maxTime,
            fractionOfAxis: maxTime / 2,
          }),
          solution: [
            tex`Reading across from $${totalCount / 4}$ gives $Q_1 = ${lower}$.`,
            tex`Reading across from $${0.75 * totalCount}$ gives $Q_3 = ${upper}$.`,
            math`\text{IQR} = ${upper} - ${lower} = ${upper - lower}`,
          ],
        };
      },
      verify: ({ figure, numbers: [totalCount] }, option) =>
        option.formula.isEqualTo(
          readTimeAtCount(figure, 0.75 * totalCount) - readTimeAtCount(figure, totalCount / 4),
        ),
    },
    {
      id: 'percentile-from-upper-tail',
      level: 4,
      generate(random) {
        const { totalCount, gridStep, maxTime, timeByPercentage, figure } =
          drawCumulativeCurve(random);
        const percentile = random.drawItem([10, 25, 75, 90]);
        const [time, count] = [timeByPercentage[percentile], (totalCount * percentile) / 100];
        const axisTime = (maxTime * percentile) / 100;
        if ([count, axisTime].some((value) => Math.abs(value - time) < gridStep)) return null;
        return {
          stem: tex`${describeCurve(totalCount)} Of these, $${100 - percentile}\%$ took more than $k$ minutes. Estimate $k$.`,
          figure,
          ...createIntegerOptions(time, {
            wrongEnd: timeByPercentage[100 - percentile],
            countAsTime: count,
            fractionOfAxis: axisTime,
          }),
          solution: [
            tex`$${percentile}\%$ took at most $k$ minutes, so $k$ is the ${percentile}th percentile.`,
            tex`$${percentile}\%$ of $${totalCount}$ is $${count}$. Reading across from $${count}$ gives $k = ${time}$.`,
          ],
        };
      },
      verify: ({ figure, numbers: [totalCount, percentage] }, option) =>
        option.formula.isEqualTo(readTimeAtCount(figure, totalCount * (1 - percentage / 100))),
    },
    {
      id: 'percentile-of-subgroup',
      level: 5,
      generate(random) {
        const { totalCount, gridStep, timeByPercentage, figure } = drawCumulativeCurve(random);
        const [startPercentile, percentile] = random.drawItem([
          [50, 75],
          [50, 90],
          [75, 90],
        ]);
        const percentage = (100 * (100 - percentile)) / (100 - startPercentile);
        const [startTime, time] = [timeByPercentage[startPercentile], timeByPercentage[percentile]];
        const groupSize = totalCount * (1 - startPercentile / 100);
        const slowestCount = (groupSize * percentage) / 100;
        if (Math.abs(totalCount - slowestCount - time) < gridStep) return null;
        return {
          stem: tex`${describeCurve(totalCount)} Those who took more than $${startTime}$ minutes try again. The slowest $${percentage}\%$ of that group, who took more than $k$ minutes, get a hint. Estimate $k$.`,
          figure,
          ...createIntegerOptions(time, {
            percentageOfEveryone: readTimeAtCount(figure, totalCount * (1 - percentage / 100)),
            wrongEnd: timeByPercentage[100 - percentile],
            countAsTime: totalCount - slowestCount,
          }),
          solution: [
            tex`At $${startTime}$ minutes the curve reads $${totalCount - groupSize}$, so $${groupSize}$ students try again.`,
            tex`$${percentage}\%$ of $${groupSize}$ is $${slowestCount}$, which leaves $${totalCount - slowestCount}$ students at or below $k$.`,
            tex`Reading across from $${totalCount - slowestCount}$ gives $k = ${time}$.`,
          ],
        };
      },
      verify({ figure, numbers: [totalCount, startTime, percentage] }, option) {
        const countSlower = (time) =>
          totalCount - readCountAtTime(figure, Math.min(time, figure.xRange[1]));
        return isClose(
          countSlower(option.formula.value) / countSlower(startTime),
          percentage / 100,
        );
      },
    },
  ],
};
