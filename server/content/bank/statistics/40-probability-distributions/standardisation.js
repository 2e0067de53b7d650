import {
  formatOperand,
  formatSignificant,
  formatSum,
  formatTable,
  math,
  tex,
} from '#authoring/format.js';
import { isClose } from '#authoring/numerics.js';
import { createOptions, createRoundedOptions } from '#authoring/options.js';

import { readTable } from '../dataSets.js';
import {
  createNormalCurve,
  integrateNormal,
  invertLowerTail,
  solveForArea,
} from './normalCurves.js';

const TAIL_PROBABILITIES = [0.04, 0.05, 0.08, 0.1, 0.12, 0.15, 0.2, 0.25];
const TEST_NAMES = ['P', 'Q', 'R', 'S'];

const formatZ = (z) => formatSignificant(z, 5);

export default {
  id: 'z-scores',
  title: 'z-scores and unknown parameters',
  syllabusCodes: ['SL 4.12'],
  misconceptions: {
    subtractionReversed: {
      label: 'Subtraction the wrong way round',
      explanation: tex`You used $\mu - x$ in place of $x - \mu$. A value above the mean has a positive $z$, and a value below it has a negative $z$.`,
    },
    deviationIgnored: {
      label: 'Standard deviation left out',
      explanation: tex`You used the raw distance from the mean as $z$. A $z$-score measures that distance in standard deviations: $z = \frac{x - \mu}{\sigma}$.`,
    },
    meanNotSubtracted: {
      label: 'Mean not subtracted',
      explanation: tex`You used $z = \frac{x}{\sigma}$, leaving out the mean. A $z$-score measures distance from the mean: $z = \frac{x - \mu}{\sigma}$.`,
    },
    rawValuesCompared: {
      label: 'Raw marks compared',
      explanation: tex`You chose the highest mark. The tests have different means and spreads, so compare the $z$-scores.`,
    },
    centralAreaAsCumulative: {
      label: 'Central area used as a left tail',
      explanation:
        'You put the central probability straight into the inverse normal. It needs the whole area to the left, so add the lower tail first.',
    },
    fullWidthUsed: {
      label: 'Whole width used as the distance',
      explanation: tex`You used the width of the whole interval as $x - \mu$. The mean is at its centre, so the distance is half the width.`,
    },
    symmetryAssumed: {
      label: 'Mean assumed to be halfway',
      explanation:
        'You put the mean midway between the two values. That holds only when the two tails have equal areas, so form an equation for each value.',
    },
  },
  templates: [
    {
      id: 'calculate-z',
      level: 1,
      generate(random) {
        const [mean, deviation, z] = [
          random.drawInteger(40, 70),
          random.drawItem([2, 4, 8, 10]),
          random.drawSigned(1, 5) / 2,
        ];
        const x = mean + z * deviation;
        return {
          stem: tex`A normal distribution has mean $${mean}$ and standard deviation $${deviation}$. Find the $z$-score of the value $${x}$.`,
          ...createOptions(z, {
            subtractionReversed: -z,
            deviationIgnored: x - mean,
            meanNotSubtracted: x / deviation,
            'normal-distribution.varianceAsDeviation': z / deviation,
          }),
          solution: [
            math`z = \dfrac{x - \mu}{\sigma} = \dfrac{${x} - ${mean}}{${deviation}} = ${z}`,
            tex`The value is ${z > 0 ? 'above' : 'below'} the mean, so $z$ is ${z > 0 ? 'positive' : 'negative'}.`,
          ],
        };
      },
      verify: ({ numbers: [mean, deviation, x] }, option) =>
        isClose(mean + option.formula.value * deviation, x),
    },
    {
      id: 'value-from-z',
      level: 2,
      generate(random) {
        const [mean, deviation, z] = [
          random.drawInteger(45, 70),
          random.drawInteger(4, 12),
          random.drawItem([-1.5, -0.5, 0.5, 1.2, 1.5, 2, 2.5]),
        ];
        return {
          stem: tex`Marks in a test have mean $${mean}$ and standard deviation $${deviation}$. Noor’s mark has a $z$-score of $${z}$. Find her mark.`,
          ...createOptions(mean + z * deviation, {
            subtractionReversed: mean - z * deviation,
            deviationIgnored: mean + z,
            meanNotSubtracted: z * deviation,
          }),
          solution: [
            tex`Her mark is $${Math.abs(z)}$ standard deviations ${z > 0 ? 'above' : 'below'} the mean.`,
            math`${mean} + ${formatOperand(z)} \times ${deviation} = ${mean + z * deviation}`,
          ],
        };
      },
      verify: ({ numbers: [mean, deviation, z] }, option) =>
        isClose((option.formula.value - mean) / deviation, z),
    },
    {
      id: 'compare-z-scores',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const tests = random.drawSample([0.5, 1, 1.5, 2, 2.5], 4).map((z) => {
          const [mean, deviation] = [random.drawInteger(40, 70), 2 * random.drawInteger(1, 6)];
          return { mean, deviation, z, mark: mean + z * deviation };
        });
        const findGreatest = (getScore) => {
          const scores = tests.map(getScore);
          const names = TEST_NAMES.filter((name, index) => scores[index] === Math.max(...scores));
          return names.length === 1 ? names[0] : null;
        };
        const best = findGreatest(({ z }) => z);
        return {
          stem: `The table shows Noor’s marks in four tests, with the class mean and standard deviation. In which test did she do best, relative to the class?${formatTable(
            [
              ['Test', ...TEST_NAMES],
              ['Mark', ...tests.map(({ mark }) => mark)],
              [math`\mu`, ...tests.map(({ mean }) => mean)],
              [math`\sigma`, ...tests.map(({ deviation }) => deviation)],
            ],
          )}`,
          ...createOptions(
            best,
            {
              rawValuesCompared: findGreatest(({ mark }) => mark),
              deviationIgnored: findGreatest(({ mark, mean }) => mark - mean),
              meanNotSubtracted: findGreatest(({ mark, deviation }) => mark / deviation),
            },
            (name) => `Test ${name}`,
          ),
          solution: [
            tex`From P to S, $z = \frac{x - \mu}{\sigma}$ is ${tests.map(({ z }) => math`${z}`).join(', ')}.`,
            tex`Test ${best} has the greatest $z$-score.`,
          ],
        };
      },
      verify(stem, option) {
        const [, marks, means, deviations] = readTable(stem);
        const upperTails = marks.map((mark, index) =>
          integrateNormal(means[index], deviations[index], mark, Infinity),
        );
        return option.text.endsWith(TEST_NAMES[upperTails.indexOf(Math.min(...upperTails))]);
      },
    },
    {
      id: 'unknown-mean',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [deviation, x, tail] = [
          random.drawInteger(3, 9),
          random.drawInteger(40, 85),
          random.drawItem(TAIL_PROBABILITIES),
        ];
        const z = invertLowerTail(1 - tail);
        return {
          stem: tex`$X$ is normally distributed with standard deviation $${deviation}$, and $\mathrm{P}(X > ${x}) = ${tail}$. Find the mean.`,
          ...createRoundedOptions(x - z * deviation, {
            'normal-distribution.wrongTail': x + z * deviation,
            'normal-distribution.probabilityAsZ': x - (1 - tail) * deviation,
            deviationIgnored: x - z,
          }),
          solution: [
            tex`The area to the left of $${x}$ is $${1 - tail}$, so $z \approx ${formatZ(z)}$.`,
            tex`$\dfrac{${x} - \mu}{${deviation}} = ${formatZ(z)}$, so $\mu \approx ${formatSignificant(x - z * deviation)}$.`,
          ],
        };
      },
      verify: ({ numbers: [deviation, x, tail] }, option) =>
        option.formula.isRoundedFrom(
          solveForArea((mean) => integrateNormal(mean, deviation, x, Infinity), tail, [0, 2 * x]),
        ),
    },
    {
      id: 'unknown-deviation',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [mean, distance, area] = [
          10 * random.drawInteger(20, 50),
          random.drawInteger(4, 15),
          random.drawItem([0.7, 0.75, 0.8, 0.85, 0.9, 0.98]),
        ];
        const [from, to, leftArea] = [mean - distance, mean + distance, (1 + area) / 2];
        const z = invertLowerTail(leftArea);
        return {
          stem: tex`Volumes of juice are normally distributed with mean $${mean}$ ml. The probability that a volume is between $${from}$ ml and $${to}$ ml is $${area}$. Find the standard deviation.`,
          figure: createNormalCurve(
            `from ${from} to ${to}`,
            [[-z, z]],
            [
              [-z, from],
              [0, mean],
              [z, to],
            ],
          ),
          ...createRoundedOptions(distance / z, {
            centralAreaAsCumulative: distance / invertLowerTail(area),
            fullWidthUsed: (2 * distance) / z,
            'normal-distribution.probabilityAsZ': distance / leftArea,
          }),
          solution: [
            tex`Each tail is $${1 - leftArea}$, so the area to the left of $${to}$ is $${leftArea}$ and $z \approx ${formatZ(z)}$.`,
            math`\sigma = \dfrac{${distance}}{${formatZ(z)}} \approx ${formatSignificant(distance / z)}`,
          ],
        };
      },
      verify: ({ numbers: [mean, from, to, area] }, option) =>
        option.formula.isRoundedFrom(
          solveForArea((deviation) => integrateNormal(mean, deviation, from, to), area, [0.5, 50]),
        ),
    },
    {
      id: 'both-parameters-unknown',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [lowerTail, upperTail] = random.drawSample(TAIL_PROBABILITIES, 2);
        const low = random.drawInteger(30, 50);
        const high = low + random.drawInteger(15, 35);
        const [lowZ, highZ] = [invertLowerTail(lowerTail), invertLowerTail(1 - upperTail)];
        const getMean = (firstZ, secondZ) => low - (firstZ * (high - low)) / (secondZ - firstZ);
        const mean = getMean(lowZ, highZ);
        if (Math.abs(lowZ + highZ) < 0.3 || getMean(lowZ, -highZ) < 0) return null;
        const formatEquation = (x, z) =>
          math`${x} = ${formatSum(tex`\mu`, [formatZ(z), tex`\sigma`])}`;
        return {
          stem: tex`Journey times are normally distributed. $${100 * lowerTail}\%$ of journeys take less than $${low}$ minutes, and $${100 * upperTail}\%$ take more than $${high}$ minutes. Find the mean time, in minutes.`,
          ...createRoundedOptions(mean, {
            symmetryAssumed: (low + high) / 2,
            'normal-distribution.wrongTail': getMean(lowZ, -highZ),
            'normal-distribution.probabilityAsZ': getMean(lowerTail, 1 - upperTail),
          }),
          solution: [
            tex`The areas to the left are $${lowerTail}$ and $${1 - upperTail}$. The inverse normal gives each $z$.`,
            formatEquation(low, lowZ),
            formatEquation(high, highZ),
            tex`So $\sigma \approx ${formatSignificant((high - low) / (highZ - lowZ))}$ and $\mu \approx ${formatSignificant(mean)}$.`,
          ],
        };
      },
      verify({ numbers: [lowerPercentage, low, upperPercentage, high] }, option) {
        const findDistance = (percentage) =>
          solveForArea((z) => integrateNormal(0, 1, z, Infinity), percentage / 100, [0, 4]);
        const [below, above] = [lowerPercentage, upperPercentage].map(findDistance);
        return option.formula.isRoundedFrom((low * above + high * below) / (below + above));
      },
    },
  ],
};
