import jStat from 'jstat';

import { math, tex } from '#authoring/format.js';
import { listIntegers, sortAscending } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import { formatList, getQuartiles } from '../dataSets.js';

const CLASS_NAMES = ['P', 'Q', 'R', 'S'];

/** Draws a five-number summary whose values lie on grid lines and include no outlier. */
function drawSummary(random) {
  const summary = sortAscending(random.drawSample(listIntegers(1, 19), 5)).map((cell) => 2 * cell);
  const [minimum, lower, , upper, maximum] = summary;
  const hasOutlier = Math.max(lower - minimum, maximum - upper) > 1.5 * (upper - lower);
  return hasOutlier ? drawSummary(random) : summary;
}

/** Summaries with the greatest IQR, range, upper quartile and median, in that order. */
const CONTRASTING_SUMMARIES = [
  [4, 8, 14, 26, 30],
  [2, 12, 18, 24, 38],
  [16, 20, 24, 32, 36],
  [18, 22, 28, 30, 34],
];

function createBoxPlots(summaries) {
  const hasNames = summaries.length > 1;
  const elements = summaries.flatMap(([minimum, lower, median, upper, maximum], index) => {
    const y = summaries.length - index - 0.5;
    const createMark = (x, size) => ({ type: 'segment', from: [x, y - size], to: [x, y + size] });
    return [
      {
        type: 'polygon',
        points: [
          [lower, y - 0.3],
          [upper, y - 0.3],
          [upper, y + 0.3],
          [lower, y + 0.3],
        ],
        isFilled: true,
        tone: 'primary',
      },
      { type: 'segment', from: [minimum, y], to: [lower, y] },
      { type: 'segment', from: [upper, y], to: [maximum, y] },
      createMark(minimum, 0.15),
      createMark(median, 0.3),
      createMark(maximum, 0.15),
      ...(hasNames
        ? [{ type: 'label', at: [0, y], label: CLASS_NAMES[index], position: 'left' }]
        : []),
    ];
  });
  const describeSummary = (summary, index) =>
    `${hasNames ? `class ${CLASS_NAMES[index]}: ` : ''}${summary.join(', ')}`;
  return {
    description: `Box plot values, from the left whisker to the right whisker: ${summaries.map(describeSummary).join('; ')}.`,
    xRange: [0, 40],
    yRange: [0, summaries.length],
    height: 70 + 38 * summaries.length,
    xAxis: { label: 'Mark', step: 10, gridStep: 2 },
    elements,
  };
}

const readBoxWidths = ({ elements }) =>
  elements
    .filter(({ type }) => type === 'polygon')
    .map(({ points }) => jStat.range(points.map(([x]) => x)));

function getUpperFence(values) {
  const [lower, upper] = getQuartiles(values);
  return upper + 1.5 * (upper - lower);
}

export default {
  id: 'box-plots-and-outliers',
  title: 'Box plots and outliers',
  syllabusCodes: ['SL 4.2', 'SL 4.1'],
  misconceptions: {
    medianAsSpread: {
      label: 'Median read as the spread',
      explanation:
        'You used the line inside the box. That is the median, an average; the interquartile range is the width of the box.',
    },
    fenceFromMedian: {
      label: 'Outlier limit measured from the median',
      explanation: tex`You measured $1.5 \times \text{IQR}$ from the median. Measure it from the nearer quartile: the upper limit is $Q_3 + 1.5 \times \text{IQR}$.`,
    },
    multiplierOmitted: {
      label: 'Factor of 1.5 left out',
      explanation: tex`You put the limit one IQR beyond the quartile. An outlier is more than $1.5 \times \text{IQR}$ beyond it.`,
    },
    quartileNotAdded: {
      label: '1.5 × IQR taken as the limit',
      explanation: tex`You stopped at $1.5 \times \text{IQR}$. That is a distance, so add it to the upper quartile.`,
    },
    fenceFromFarQuartile: {
      label: 'Limit measured from the wrong quartile',
      explanation: tex`You added $1.5 \times \text{IQR}$ to the lower quartile. The upper limit is measured from the upper quartile.`,
    },
    whiskerToOutlier: {
      label: 'Whisker drawn to the outlier',
      explanation:
        'You ran the whisker to the largest value, which is an outlier. Mark that with a cross, and end the whisker at the largest value that is not an outlier.',
    },
    whiskerToFence: {
      label: 'Whisker drawn to the outlier limit',
      explanation:
        'You ended the whisker at the limit itself. A whisker ends at a data value: the largest one within the limit.',
    },
    wrongFence: {
      label: 'Limit at the wrong end used',
      explanation:
        'You used the smallest value, which only stops the box from sliding too far up. The largest value is what stops it from sliding down.',
    },
  },
  templates: [
    {
      id: 'read-interquartile-range',
      level: 1,
      generate(random) {
        const summary = drawSummary(random);
        const [minimum, lower, median, upper, maximum] = summary;
        return {
          stem: 'The box plot shows the marks in a test. Find the interquartile range.',
          figure: createBoxPlots([summary]),
          ...createOptions(upper - lower, {
            'measures-of-spread.rangeForInterquartile': maximum - minimum,
            'measures-of-spread.upperQuartileOnly': upper,
            medianAsSpread: median,
          }),
          solution: [
            tex`The box runs from $Q_1 = ${lower}$ to $Q_3 = ${upper}$.`,
            math`\text{IQR} = ${upper} - ${lower} = ${upper - lower}`,
          ],
        };
      },
      verify: ({ figure }, option) => option.formula.isEqualTo(readBoxWidths(figure)[0]),
    },
    {
      id: 'compare-box-plots',
      level: 2,
      generate(random) {
        const order = random.drawSample([0, 1, 2, 3]);
        const summaries = order.map((index) => {
          const shift = 2 * random.drawInteger(0, 1);
          return CONTRASTING_SUMMARIES[index].map((value) => value + shift);
        });
        const getName = (index) => CLASS_NAMES[order.indexOf(index)];
        if (summaries[order.indexOf(3)][3] >= summaries[order.indexOf(2)][3]) return null;
        return {
          stem: 'The box plots show the marks of four classes. Which class has the greatest interquartile range?',
          figure: createBoxPlots(summaries),
          ...createOptions(
            getName(0),
            {
              'measures-of-spread.rangeForInterquartile': getName(1),
              'measures-of-spread.upperQuartileOnly': getName(2),
              medianAsSpread: getName(3),
            },
            (className) => `Class ${className}`,
          ),
          solution: [
            `From P to S, the widths of the boxes are ${formatList(summaries.map(([, lower, , upper]) => upper - lower))}.`,
            `Class ${getName(0)} has the widest box.`,
          ],
        };
      },
      verify({ figure }, option) {
        const widths = readBoxWidths(figure);
        return widths[CLASS_NAMES.indexOf(option.text.at(-1))] === Math.max(...widths);
      },
    },
    {
      id: 'upper-outlier-limit',
      level: 3,
      generate(random) {
        const summary = drawSummary(random);
        const [, lower, median, upper] = summary;
        const width = upper - lower;
        return {
          stem: 'The box plot shows the marks in a test. Using its quartiles, above what value would a mark be an outlier?',
          figure: createBoxPlots([summary]),
          ...createOptions(upper + 1.5 * width, {
            fenceFromMedian: median + 1.5 * width,
            multiplierOmitted: upper + width,
            quartileNotAdded: 1.5 * width,
          }),
          solution: [
            math`\text{IQR} = ${upper} - ${lower} = ${width}`,
            math`Q_3 + 1.5 \times \text{IQR} = ${upper} + ${1.5 * width} = ${upper + 1.5 * width}`,
          ],
        };
      },
      verify: ({ figure }, option) =>
        option.formula.isEqualTo(getUpperFence(figure.elements[0].points.map(([x]) => x))),
    },
    {
      id: 'whisker-end',
      level: 4,
      generate(random) {
        const body = sortAscending(random.drawSample(listIntegers(10, 40), 12));
        const [lower, median, upper] = [body[3], body[7], body[11]];
        const width = upper - lower;
        const fence = upper + 1.5 * width;
        const whiskerEnd = Math.ceil(fence) - random.drawInteger(1, 3);
        const lastValueFromMedian = Math.floor(median + 1.5 * width);
        // Above `upper + width`, this value is not the result of `multiplierOmitted` as well.
        if (lastValueFromMedian <= upper + width || whiskerEnd <= lastValueFromMedian) return null;
        const values = [
          ...body,
          lastValueFromMedian,
          whiskerEnd,
          Math.ceil(fence) + random.drawInteger(2, 9),
        ];
        return {
          stem: `A box plot is drawn for these values, with any outlier marked by a cross. Where does the upper whisker end?\n\n${formatList(values)}`,
          ...createOptions(whiskerEnd, {
            whiskerToOutlier: values.at(-1),
            whiskerToFence: fence,
            fenceFromMedian: lastValueFromMedian,
          }),
          solution: [
            tex`$Q_1 = ${lower}$ and $Q_3 = ${upper}$, so the IQR is $${width}$.`,
            tex`The upper limit is $${upper} + 1.5 \times ${width} = ${fence}$, so $${values.at(-1)}$ is an outlier.`,
            tex`The whisker ends at the largest remaining value, $${whiskerEnd}$.`,
          ],
        };
      },
      verify: ({ numbers }, option) =>
        option.formula.isEqualTo(
          Math.max(...numbers.filter((value) => value <= getUpperFence(numbers))),
        ),
    },
    {
      id: 'least-lower-quartile',
      level: 5,
      generate(random) {
        const [minimum, width] = [random.drawInteger(8, 30), 2 * random.drawInteger(4, 10)];
        const lower = minimum + random.drawInteger(2, width - 1);
        const maximum = lower + 2.5 * width;
        return {
          stem: tex`A data set has smallest value $${minimum}$, largest value $${maximum}$ and interquartile range $${width}$. It has no outliers. Find the least possible value of the lower quartile.`,
          ...createOptions(lower, {
            fenceFromFarQuartile: maximum - 1.5 * width,
            multiplierOmitted: maximum - 2 * width,
            wrongFence: minimum + 1.5 * width,
          }),
          solution: [
            tex`$${maximum}$ is not an outlier, so $Q_3 + 1.5 \times ${width} \ge ${maximum}$.`,
            tex`So $Q_3 \ge ${lower + width}$, and $Q_1 = Q_3 - ${width} \ge ${lower}$.`,
            tex`With $Q_1 = ${lower}$, the smallest value is not an outlier either.`,
          ],
        };
      },
      verify: ({ numbers: [minimum, maximum, width] }, option) =>
        option.formula.isEqualTo(
          listIntegers(minimum, maximum).find(
            (lower) => getUpperFence([lower, lower + width]) >= maximum,
          ),
        ),
    },
  ],
};
