import jStat from 'jstat';

import { createGraph } from '#authoring/figures.js';
import { formatSignificant, formatTable, math, tex } from '#authoring/format.js';
import { listIntegers, sumProducts, sumValues } from '#authoring/numerics.js';
import { createIntegerOptions, createOptions, createRoundedOptions } from '#authoring/options.js';

import { expandFrequencies, formatList, formatProducts, getWeightedMean } from '../dataSets.js';

const CLASS_COUNT = 5;
const INTRODUCTION = tex`The histogram shows journey times, $t$ minutes.`;

function drawClasses(random) {
  const width = random.drawItem([4, 10, 20]);
  const lowerBounds = listIntegers(0, CLASS_COUNT - 1).map((index) => index * width);
  return {
    width,
    lowerBounds,
    midpoints: lowerBounds.map((bound) => bound + width / 2),
    upperBounds: lowerBounds.map((bound) => bound + width),
    frequencies: random.drawSample(listIntegers(1, 14), CLASS_COUNT),
  };
}

const formatClass = ({ lowerBounds, upperBounds }, index) =>
  tex`${lowerBounds[index]} < t \le ${upperBounds[index]}`;

function createHistogram({ width, lowerBounds, upperBounds, frequencies }) {
  const bars = frequencies.map((frequency, index) => [
    lowerBounds[index],
    upperBounds[index],
    frequency,
  ]);
  return createGraph({
    description: `A histogram with these bars: ${bars.map(([from, to, frequency]) => `${from} to ${to} minutes, frequency ${frequency}`).join('; ')}.`,
    xRange: [0, CLASS_COUNT * width],
    yRange: [0, 15],
    height: 230,
    xAxis: { label: 'Time (min)', step: width },
    yAxis: { label: 'Frequency', step: 2, gridStep: 1 },
    elements: bars.map(([from, to, frequency]) => ({
      type: 'polygon',
      points: [
        [from, 0],
        [from, frequency],
        [to, frequency],
        [to, 0],
      ],
      isFilled: true,
      tone: 'primary',
    })),
  });
}

/** Returns one class midpoint for each journey in the displayed histogram. */
function readHistogram({ elements }) {
  return elements.flatMap(({ points: [[from], [, frequency], [to]] }) =>
    Array(frequency).fill((from + to) / 2),
  );
}

function createMeanOptions({ lowerBounds, midpoints, upperBounds, frequencies }, extraDistractors) {
  return createRoundedOptions(getWeightedMean(midpoints, frequencies), {
    lowerBoundsUsed: getWeightedMean(lowerBounds, frequencies),
    upperBoundsUsed: getWeightedMean(upperBounds, frequencies),
    ...extraDistractors,
  });
}

function listMeanSteps({ midpoints, frequencies }) {
  const [total, count] = [sumProducts(midpoints, frequencies), sumValues(frequencies)];
  return [
    `The midpoints are ${formatList(midpoints)}.`,
    math`\sum fx = ${formatProducts(midpoints, frequencies)} = ${total}`,
    math`\bar{x} = ${total} \div ${count} \approx ${formatSignificant(total / count)}`,
  ];
}

export default {
  id: 'histograms-and-grouped-data',
  title: 'Histograms and grouped data',
  syllabusCodes: ['SL 4.2', 'SL 4.3'],
  misconceptions: {
    middleClassAsModal: {
      label: 'Middle class taken as modal',
      explanation:
        'You chose the class in the middle of the axis. The modal class is the one with the highest frequency, wherever it lies.',
    },
    lastClassAsModal: {
      label: 'Highest class taken as modal',
      explanation:
        'You chose the class with the longest times. The modal class is the most common one, which has the tallest bar.',
    },
    frequencyAsClass: {
      label: 'Frequency given as the class',
      explanation:
        'You gave the height of the tallest bar. The modal class is the interval beneath that bar.',
    },
    oneBarRead: {
      label: 'Only one bar read',
      explanation:
        'You read only the first bar past the boundary. Every bar beyond it also meets the condition, so add them all.',
    },
    barsCounted: {
      label: 'Bars counted, not their heights',
      explanation:
        'You counted the bars. Each bar stands for as many journeys as its height, so add the heights.',
    },
    wrongSideCounted: {
      label: 'Bars on the wrong side added',
      explanation:
        'You added the bars up to the boundary, as for a cumulative frequency. “More than” means the bars to its right.',
    },
    lowerBoundsUsed: {
      label: 'Lower class boundaries used',
      explanation:
        'You represented each class by its lower boundary. The values are spread across the class, so use its midpoint.',
    },
    upperBoundsUsed: {
      label: 'Upper class boundaries used',
      explanation:
        'You represented each class by its upper boundary. The values are spread across the class, so use its midpoint.',
    },
    dividedByClassCount: {
      label: 'Divided by the number of classes',
      explanation:
        'You divided the total time by the number of classes. Divide by the number of journeys, which is the sum of the frequencies.',
    },
    cumulativeAsFrequency: {
      label: 'Running totals used as frequencies',
      explanation:
        'You weighted the midpoints by the cumulative frequencies, which counts the early classes again and again. Subtract each running total from the next first.',
    },
    unknownLeftOutOfCount: {
      label: 'Unknown left out of the count',
      explanation:
        'You added the missing journeys to the total time but not to the number of journeys. The unknown frequency belongs in the denominator too.',
    },
  },
  templates: [
    {
      id: 'modal-class',
      level: 1,
      generate(random) {
        const classes = drawClasses(random);
        const highestFrequency = Math.max(...classes.frequencies);
        const modalClass = formatClass(classes, classes.frequencies.indexOf(highestFrequency));
        return {
          stem: `${INTRODUCTION} Write down the modal class.`,
          figure: createHistogram(classes),
          ...createOptions(modalClass, {
            middleClassAsModal: formatClass(classes, 2),
            lastClassAsModal: formatClass(classes, 4),
            frequencyAsClass: highestFrequency,
          }),
          solution: [
            tex`The tallest bar has frequency $${highestFrequency}$.`,
            tex`Its class is $${modalClass}$.`,
          ],
        };
      },
      verify: ({ figure }, { formula }) =>
        formula.sides.length === 3 &&
        formula.isSatisfiedBy({ t: jStat.mode(readHistogram(figure)) }),
    },
    {
      id: 'count-above-boundary',
      level: 2,
      generate(random) {
        const classes = drawClasses(random);
        const index = random.drawInteger(1, 3);
        const heights = classes.frequencies.slice(index);
        const count = sumValues(heights);
        return {
          stem: tex`${INTRODUCTION} How many journeys took more than $${classes.lowerBounds[index]}$ minutes?`,
          figure: createHistogram(classes),
          ...createOptions(count, {
            oneBarRead: heights[0],
            barsCounted: heights.length,
            wrongSideCounted: sumValues(classes.frequencies) - count,
          }),
          solution: [
            tex`Add the heights of the bars to the right of $${classes.lowerBounds[index]}$.`,
            math`${heights.join(' + ')} = ${count}`,
          ],
        };
      },
      verify: ({ figure, numbers: [boundary] }, option) =>
        option.formula.isEqualTo(readHistogram(figure).filter((time) => time > boundary).length),
    },
    {
      id: 'grouped-mean',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const classes = drawClasses(random);
        const { midpoints, frequencies } = classes;
        const table = formatTable([
          ['Time (min)', 'Frequency'],
          ...frequencies.map((frequency, index) => [
            math`${formatClass(classes, index)}`,
            frequency,
          ]),
        ]);
        return {
          stem: `Estimate the mean journey time, in minutes.${table}`,
          ...createMeanOptions(classes, {
            dividedByClassCount: sumProducts(midpoints, frequencies) / CLASS_COUNT,
            'mean-median-mode.frequenciesIgnored': midpoints[2],
          }),
          solution: listMeanSteps(classes),
        };
      },
      verify({ rows }, option) {
        const times = rows
          .slice(1)
          .flatMap(([interval, frequency]) =>
            Array(frequency.numbers[0]).fill(jStat.mean(interval.numbers)),
          );
        return option.formula.isRoundedFrom(jStat.mean(times));
      },
    },
    {
      id: 'mean-from-cumulative-table',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const classes = drawClasses(random);
        const { midpoints, upperBounds, frequencies } = classes;
        const runningTotals = jStat.cumsum(frequencies);
        const table = formatTable([
          ['Time (min)', 'Journeys'],
          ...upperBounds.map((bound, index) => [math`0 < t \le ${bound}`, runningTotals[index]]),
        ]);
        return {
          stem: `The table gives cumulative frequencies. Estimate the mean journey time, in minutes.${table}`,
          ...createMeanOptions(classes, {
            lowerBoundsUsed: null,
            cumulativeAsFrequency: getWeightedMean(midpoints, runningTotals),
            dividedByClassCount: sumProducts(midpoints, frequencies) / CLASS_COUNT,
          }),
          solution: [
            `Subtracting gives the class frequencies ${formatList(frequencies)}.`,
            ...listMeanSteps(classes),
          ],
        };
      },
      // The mean is the area between the cumulative polygon and its final height, over that height.
      verify({ rows }, option) {
        const totals = rows.slice(1).map(([, cell]) => cell.numbers[0]);
        const [, width] = rows[1][0].numbers;
        const area =
          width * (sumValues(totals.map((total) => totals.at(-1) - total)) + totals.at(-1) / 2);
        return option.formula.isRoundedFrom(area / totals.at(-1));
      },
    },
    {
      id: 'missing-frequency',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const classes = drawClasses(random);
        const { lowerBounds, midpoints, upperBounds, frequencies } = classes;
        const knownFrequencies = frequencies.slice(0, -1);
        const mean = Number(formatSignificant(getWeightedMean(midpoints, frequencies)));
        const count = sumValues(knownFrequencies);
        const getDeficit = (values) => mean * count - sumProducts(knownFrequencies, values);
        const solveFrequency = (values) => getDeficit(values) / (values.at(-1) - mean);
        if (solveFrequency(upperBounds) < 1) return null;
        return {
          stem: tex`${INTRODUCTION} The bar for $${formatClass(classes, 4)}$ is missing. The estimated mean of all the times is $${formatSignificant(mean)}$ minutes, to 3 significant figures. Find the missing frequency.`,
          figure: createHistogram({ ...classes, frequencies: knownFrequencies }),
          ...createIntegerOptions(frequencies.at(-1), {
            lowerBoundsUsed: solveFrequency(lowerBounds),
            upperBoundsUsed: solveFrequency(upperBounds),
            unknownLeftOutOfCount: getDeficit(midpoints) / midpoints.at(-1),
          }),
          solution: [
            tex`The four bars give $\sum f = ${count}$ and, with midpoints, $\sum fx = ${sumProducts(knownFrequencies, midpoints)}$.`,
            math`\dfrac{${sumProducts(knownFrequencies, midpoints)} + ${midpoints.at(-1)}k}{${count} + k} \approx ${mean}`,
            tex`The whole number that fits is $k = ${frequencies.at(-1)}$.`,
          ],
        };
      },
      verify({ figure, formulas: [, interval, mean] }, option) {
        const missingTimes = expandFrequencies([jStat.mean(interval.numbers)], option.numbers);
        return mean.isRoundedFrom(jStat.mean([...readHistogram(figure), ...missingTimes]));
      },
    },
  ],
};
