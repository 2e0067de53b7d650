import jStat from 'jstat';

import { formatFixed, formatSignificant, math, tex } from '#authoring/format.js';
import { createOptions, createRoundedOptions } from '#authoring/options.js';

import { readTable } from '../dataSets.js';
import { createScatterPlot, drawPairs, readScatterPlot } from './pairedData.js';

const formatCoefficient = (r) => math`${formatFixed(r)}`;

const ASSOCIATIONS = [
  { units: 'days', first: 'ice cream sales', second: 'sunburn cases', sign: 1 },
  { units: 'towns', first: 'cafés', second: 'road accidents', sign: 1 },
  { units: 'weeks', first: 'scarf sales', second: 'beach visits', sign: -1 },
  { units: 'months', first: 'flu cases', second: 'picnics', sign: -1 },
];

export default {
  id: 'scatter-plots-and-correlation',
  title: 'Scatter plots and correlation',
  syllabusCodes: ['SL 4.4'],
  misconceptions: {
    directionReversed: {
      label: 'Direction of correlation reversed',
      explanation: tex`You matched the sign to the wrong direction. $r$ is positive when the variables rise together, and negative when one falls as the other rises.`,
    },
    gradientAsCoefficient: {
      label: 'Gradient taken as r',
      explanation: tex`You gave the gradient of the line of best fit. $r$ measures how close the points are to that line, and always lies between $-1$ and $1$.`,
    },
    trendAsPerfect: {
      label: 'A strong trend taken as perfect',
      explanation: tex`You treated a clear trend as an exact rule. That holds only when $r$ is $1$ or $-1$, with every point exactly on a straight line.`,
    },
    negativeAsWeak: {
      label: 'Negative taken to mean weak',
      explanation: tex`You ranked a positive value above a negative one that is further from $0$. The sign gives only the direction, and the strength is $|r|$.`,
    },
    nearZeroAsStrong: {
      label: 'Close to zero taken as strong',
      explanation: tex`You chose the value nearest $0$, as if $r$ measured the scatter. A value near $0$ means almost no linear correlation.`,
    },
    boundsIgnored: {
      label: 'Impossible value of r accepted',
      explanation: tex`You chose the number of greatest size. A correlation coefficient always lies between $-1$ and $1$, so this value is a mistake.`,
    },
    squareRead: {
      label: 'r² read in place of r',
      explanation: tex`You read $r^{2}$ from the calculator. The correlation coefficient is $r$, which also carries the direction.`,
    },
    interceptAsCoefficient: {
      label: 'Intercept taken as r',
      explanation: tex`You read $b$ from the calculator, which is the intercept of the line. The correlation coefficient is listed separately, as $r$.`,
    },
    correlationAsCause: {
      label: 'Correlation taken as cause',
      explanation:
        'You concluded that one variable changes the other. A third factor may drive both, so correlation alone shows only that they move together.',
    },
    unitsChangeCoefficient: {
      label: 'r scaled with the data',
      explanation: tex`You scaled $r$ along with the data. $r$ has no units, so multiplying a variable by a positive number leaves it unchanged.`,
    },
    reflectionIgnored: {
      label: 'Reversal of a variable missed',
      explanation: tex`You assumed that no linear change can affect $r$. Subtracting a variable from a constant reverses its order, which changes the sign of $r$.`,
    },
  },
  templates: [
    {
      id: 'estimate-from-plot',
      level: 1,
      generate(random) {
        const { xs, ys, r, gradient } = drawPairs(random, 10);
        if (Math.abs(r) > 0.9 || Math.abs(gradient) < 1.2) return null;
        return {
          stem: tex`Which of these is the correlation coefficient $r$ for the scatter plot?`,
          figure: createScatterPlot(xs, ys),
          ...createOptions(
            r,
            {
              directionReversed: -r,
              gradientAsCoefficient: gradient,
              trendAsPerfect: Math.sign(r),
            },
            formatCoefficient,
          ),
          solution: [
            tex`The points ${r > 0 ? 'rise' : 'fall'} from left to right, so $r$ is ${r > 0 ? 'positive' : 'negative'}.`,
            tex`They are near a line but not on it, so $|r|$ is a little below $1$: $r = ${formatFixed(r)}$.`,
          ],
        };
      },
      verify: ({ figure }, option) =>
        option.formula.isRoundedFrom(jStat.corrcoeff(...readScatterPlot(figure)), 2),
    },
    {
      id: 'strongest-correlation',
      level: 2,
      generate(random) {
        const r = -random.drawInteger(81, 97) / 100;
        return {
          stem: tex`Four students each report a value of Pearson’s $r$. Which value shows the strongest linear correlation that is actually possible?`,
          ...createOptions(
            r,
            {
              negativeAsWeak: random.drawInteger(55, 78) / 100,
              nearZeroAsStrong: random.drawSigned(2, 9) / 100,
              boundsIgnored: random.drawSigned(110, 160) / 100,
            },
            formatCoefficient,
          ),
          solution: [
            tex`Only values from $-1$ to $1$ are possible.`,
            tex`Of those, $${formatFixed(r)}$ is furthest from $0$.`,
          ],
        };
      },
      verification: 'independent-solve',
    },
    {
      id: 'calculate-coefficient',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const { r, gradient, intercept, table } = drawPairs(random);
        return {
          stem: tex`Find Pearson’s product-moment correlation coefficient, $r$.${table}`,
          ...createRoundedOptions(r, {
            squareRead: r ** 2,
            gradientAsCoefficient: gradient,
            interceptAsCoefficient: intercept,
            directionReversed: -r,
          }),
          solution: [
            tex`Enter $x$ and $y$ as two lists and run a linear regression.`,
            tex`$r \approx ${formatSignificant(r)}$, a strong ${r > 0 ? 'positive' : 'negative'} correlation.`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isRoundedFrom(jStat.corrcoeff(...readTable(stem))),
    },
    {
      id: 'valid-conclusion',
      level: 4,
      generate(random) {
        const { units, first, second, sign } = random.drawItem(ASSOCIATIONS);
        const r = (sign * random.drawInteger(78, 93)) / 100;
        const [direction, opposite] = sign > 0 ? ['more', 'fewer'] : ['fewer', 'more'];
        return {
          stem: tex`Across ${random.drawInteger(20, 40)} ${units}, the numbers of ${first} and ${second} have $r = ${r}$. Which conclusion is justified?`,
          answer: random.drawItem([
            `More ${first} tend to go with ${direction} ${second}`,
            `There are usually ${opposite} ${second} when there are fewer ${first}`,
          ]),
          distractors: {
            correlationAsCause: `Having more ${first} causes ${direction} ${second}`,
            directionReversed: `Having more ${first} is linked to ${opposite} ${second}`,
            trendAsPerfect: `The number of ${first} gives the exact number of ${second}`,
          },
          solution: [
            tex`$r = ${r}$ is a strong ${sign > 0 ? 'positive' : 'negative'} correlation, but not a perfect one.`,
            'It shows a tendency. It does not show that either variable causes the other.',
          ],
        };
      },
      verification: 'independent-solve',
    },
    {
      id: 'coefficient-after-recoding',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const { r, table } = drawPairs(random);
        const [divisor, maxMark] = [random.drawInteger(2, 5), random.drawItem([50, 60, 80])];
        return {
          stem: tex`Five players practise for a total of $x$ hours over $${divisor}$ days, then score $y$ points out of $${maxMark}$.${table}Find the correlation coefficient between their mean daily practice time and the number of points that they fail to score.`,
          ...createRoundedOptions(-r, {
            reflectionIgnored: r,
            unitsChangeCoefficient: -r / divisor,
            squareRead: r ** 2,
          }),
          solution: [
            tex`For $x$ and $y$, $r \approx ${formatSignificant(r)}$.`,
            tex`Replacing $x$ by $\frac{x}{${divisor}}$ does not change $r$.`,
            tex`Replacing $y$ by $${maxMark} - y$ reverses the sign, giving $${formatSignificant(-r)}$.`,
          ],
        };
      },
      verify(stem, option) {
        const [[dayCount, maxMark], [xs, ys]] = [stem.numbers, readTable(stem)];
        return option.formula.isRoundedFrom(
          jStat.corrcoeff(
            xs.map((x) => x / dayCount),
            ys.map((y) => maxMark - y),
          ),
        );
      },
    },
  ],
};
