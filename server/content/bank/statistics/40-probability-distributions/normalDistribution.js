import jStat from 'jstat';

import { formatSignificant, formatTerm, math, tex } from '#authoring/format.js';
import { isClose } from '#authoring/numerics.js';
import { createOptions, createRoundedOptions } from '#authoring/options.js';

import {
  createNormalCurve,
  getLowerTail,
  getUpperTail,
  integrateNormal,
  invertLowerTail,
  solveForArea,
} from './normalCurves.js';

const CENTRAL_PERCENTAGES = { 1: 68, 2: 95, 3: 99.7 };

function drawMasses(random) {
  const [mean, deviation] = [5 * random.drawInteger(10, 17), random.drawInteger(4, 9)];
  return {
    mean,
    deviation,
    standardise: (x) => (x - mean) / deviation,
    introduction: tex`The masses of eggs, $X$ grams, are normally distributed with mean $${mean}$ and standard deviation $${deviation}$.`,
  };
}

export default {
  id: 'normal-distribution',
  title: 'The normal distribution',
  syllabusCodes: ['SL 4.9'],
  misconceptions: {
    wrongTail: {
      label: 'Wrong side of the curve',
      explanation:
        'You used the area on the other side of the value. Sketch the curve and shade the part that is asked for: the areas to the left and to the right add up to 1.',
    },
    bothTailsCounted: {
      label: 'One tail and two tails confused',
      explanation:
        'You mixed up one tail with both tails together. The area outside a central interval is shared equally between the two ends, and this question is about only one.',
    },
    centralAreaGiven: {
      label: 'Central percentage given',
      explanation:
        'You quoted the percentage within that distance of the mean. The question asks about a tail, so take what is left over and halve it.',
    },
    varianceAsDeviation: {
      label: 'Variance used as the deviation',
      explanation: tex`You used $\sigma^{2}$ where $\sigma$ belongs. The second number in $\mathrm{N}(\mu, \sigma^{2})$ is the variance, and the standard deviation is its square root.`,
    },
    heightAsProbability: {
      label: 'Height of the curve used',
      explanation:
        'You used the normal pdf, which gives the height of the curve. A probability is an area, so use the cdf.',
    },
    lowerBoundIgnored: {
      label: 'Lower bound ignored',
      explanation:
        'You found the whole area to the left of the upper value. Subtract the area to the left of the lower value.',
    },
    standardValueGiven: {
      label: 'Standardised value given',
      explanation: tex`You found $z$ for the standard normal distribution and stopped. Convert it to the units of the question with $x = \mu + z\sigma$.`,
    },
    probabilityAsZ: {
      label: 'Probability used as a z-value',
      explanation: tex`You used the area to the left as the number of standard deviations. Put that area into the inverse normal to get $z$.`,
    },
  },
  templates: [
    {
      id: 'empirical-rule',
      level: 1,
      generate(random) {
        const { mean, deviation, introduction } = drawMasses(random);
        const z = random.drawSigned(1, 3);
        const [x, central] = [mean + z * deviation, CENTRAL_PERCENTAGES[Math.abs(z)]];
        const [tail, side] = [(100 - central) / 2, z > 0 ? 'above' : 'below'];
        return {
          stem: tex`${introduction} About what percentage are ${side} $${x}$ grams? Use the 68–95–99.7 rule.`,
          figure: createNormalCurve(
            `${side} ${x}`,
            [z > 0 ? [z, Infinity] : [-Infinity, z]],
            [
              [0, mean],
              [z, x],
            ],
          ),
          ...createOptions(
            tail,
            { wrongTail: 100 - tail, bothTailsCounted: 2 * tail, centralAreaGiven: central },
            (percentage) => math`${percentage}\%`,
          ),
          solution: [
            tex`$${x}$ is $${formatTerm(Math.abs(z), tex`\sigma`)}$ ${side} the mean, and about $${central}\%$ lie within that distance.`,
            tex`Each tail holds half of the rest: $${tail}\%$.`,
          ],
        };
      },
      // The rule's percentages are rounded, so each tail is within 15% of the exact area.
      verify({ numbers: [mean, deviation, x], text }, option) {
        const range = text.includes('above') ? [x, Infinity] : [-Infinity, x];
        return isClose(option.numbers[0] / 100, integrateNormal(mean, deviation, ...range), 0.15);
      },
    },
    {
      id: 'upper-tail',
      level: 2,
      allowsCalculator: true,
      generate(random) {
        const [mean, deviation] = [random.drawInteger(20, 60), random.drawInteger(2, 6)];
        const offset = random.drawSigned(1, 2 * deviation);
        const [x, z] = [mean + offset, offset / deviation];
        return {
          stem: tex`$X \sim \mathrm{N}(${mean}, ${deviation ** 2})$. Find $\mathrm{P}(X > ${x})$.`,
          ...createRoundedOptions(getUpperTail(z), {
            wrongTail: getLowerTail(z),
            varianceAsDeviation: getUpperTail(z / deviation),
            heightAsProbability: jStat.normal.pdf(x, mean, deviation),
          }),
          solution: [
            math`\sigma = \sqrt{${deviation ** 2}} = ${deviation}`,
            tex`The normal cdf from $${x}$ upwards gives $${formatSignificant(getUpperTail(z))}$.`,
          ],
        };
      },
      verify: ({ numbers: [mean, variance, x] }, option) =>
        option.formula.isRoundedFrom(integrateNormal(mean, Math.sqrt(variance), x, Infinity)),
    },
    {
      id: 'between-two-values',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const { mean, deviation, standardise, introduction } = drawMasses(random);
        const [from, to] = [
          mean - random.drawInteger(deviation - 1, 2 * deviation),
          mean + random.drawInteger(deviation - 1, 2 * deviation),
        ];
        const [lowerZ, upperZ] = [from, to].map(standardise);
        const getArea = (scale) => getLowerTail(upperZ / scale) - getLowerTail(lowerZ / scale);
        return {
          stem: tex`${introduction} Find $\mathrm{P}(${from} < X < ${to})$.`,
          figure: createNormalCurve(
            `from ${from} to ${to}`,
            [[lowerZ, upperZ]],
            [
              [lowerZ, from],
              [0, mean],
              [upperZ, to],
            ],
          ),
          ...createRoundedOptions(getArea(1), {
            lowerBoundIgnored: getLowerTail(upperZ),
            varianceAsDeviation: getArea(deviation),
            'sample-spaces.complementConfused': 1 - getArea(1),
          }),
          solution: [
            tex`Use the normal cdf from $${from}$ to $${to}$, with $\mu = ${mean}$ and $\sigma = ${deviation}$.`,
            math`\mathrm{P}(${from} < X < ${to}) \approx ${formatSignificant(getArea(1))}`,
          ],
        };
      },
      verify: ({ numbers }, option) => option.formula.isRoundedFrom(integrateNormal(...numbers)),
    },
    {
      id: 'inverse-normal',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const { mean, deviation, introduction } = drawMasses(random);
        const percentage = random.drawItem([2, 4, 5, 8, 10, 12, 15]);
        const area = 1 - percentage / 100;
        const z = invertLowerTail(area);
        return {
          stem: tex`${introduction} The heaviest $${percentage}\%$ are sold as large. Find the least mass of a large egg, in grams.`,
          ...createRoundedOptions(mean + z * deviation, {
            wrongTail: mean - z * deviation,
            standardValueGiven: z,
            probabilityAsZ: mean + area * deviation,
            bothTailsCounted: mean + invertLowerTail((1 + area) / 2) * deviation,
          }),
          solution: [
            tex`The area to the left of this mass is $${area}$.`,
            tex`The inverse normal with $\mu = ${mean}$ and $\sigma = ${deviation}$ gives $${formatSignificant(mean + z * deviation)}$ grams.`,
          ],
        };
      },
      verify: ({ numbers: [mean, deviation, percentage] }, option) =>
        option.formula.isRoundedFrom(
          solveForArea((x) => integrateNormal(mean, deviation, x, Infinity), percentage / 100, [
            0,
            2 * mean,
          ]),
        ),
    },
    {
      id: 'conditional-on-tail',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const { mean, deviation, standardise, introduction } = drawMasses(random);
        const [minimum, x] = [
          mean - random.drawInteger(2, deviation),
          mean + random.drawInteger(2, 2 * deviation),
        ];
        const [sold, heavy] = [minimum, x].map((mass) => getUpperTail(standardise(mass)));
        const between = sold - heavy;
        return {
          stem: tex`${introduction} Eggs under $${minimum}$ grams are removed, and the rest are sold. Find the probability that an egg that is sold weighs less than $${x}$ grams.`,
          ...createRoundedOptions(between / sold, {
            'conditional-probability.conditionIgnored': 1 - heavy,
            'conditional-probability.intersectionForConditional': between,
            'conditional-probability.conditionReversed': between / (1 - heavy),
            wrongTail: heavy / sold,
          }),
          solution: [
            math`\mathrm{P}(X > ${minimum}) \approx ${formatSignificant(sold, 5)}`,
            math`\mathrm{P}(${minimum} < X < ${x}) \approx ${formatSignificant(between, 5)}`,
            tex`Dividing the second by the first gives $${formatSignificant(between / sold)}$.`,
          ],
        };
      },
      verify: ({ numbers: [mean, deviation, minimum, x] }, option) =>
        option.formula.isRoundedFrom(
          integrateNormal(mean, deviation, minimum, x) /
            integrateNormal(mean, deviation, minimum, Infinity),
        ),
    },
  ],
};
