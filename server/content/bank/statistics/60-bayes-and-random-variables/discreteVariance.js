import jStat from 'jstat';

import { createFaultyStepVariant, isFirstErrorCorrected } from '#authoring/faultySteps.js';
import { formatSignificant, formatSum, math, tex } from '#authoring/format.js';
import { findRoots, isClose, sumProducts } from '#authoring/numerics.js';
import { createOptions, createRoundedOptions } from '#authoring/options.js';

import { formatProducts } from '../dataSets.js';
import {
  drawDistribution,
  findOutcomesWithMean,
  formatDistribution,
  readOutcomes,
} from '../discreteDistributions.js';

function getMoments({ values, probabilities }) {
  const squares = values.map((value) => value ** 2);
  const [mean, meanSquare] = [
    sumProducts(values, probabilities),
    sumProducts(squares, probabilities),
  ];
  return { squares, mean, meanSquare, variance: meanSquare - mean ** 2 };
}

/** For `verify`: returns two equally likely outcomes with this mean and variance. */
const createOutcomes = (mean, variance) => [mean - Math.sqrt(variance), mean + Math.sqrt(variance)];

/** Applies the displayed `Y = …` to each of `outcomes`. */
const transformOutcomes = ({ formula }, outcomes, variables) =>
  outcomes.map(formula.toFunction('X', variables));

export default {
  id: 'variance-and-linear-transformations',
  title: 'Variance and aX + b',
  syllabusCodes: ['AHL 4.14'],
  misconceptions: {
    meanNotSubtracted: {
      label: 'E(X²) given as the variance',
      explanation: tex`You took $\mathrm{E}(X^{2})$ to be the variance. Subtract the square of the mean: $\mathrm{Var}(X) = \mathrm{E}(X^{2}) - [\mathrm{E}(X)]^{2}$.`,
    },
    meanNotSquared: {
      label: 'Mean not squared',
      explanation: tex`You subtracted $\mathrm{E}(X)$ from $\mathrm{E}(X^{2})$. It is the square of the mean that is subtracted.`,
    },
    factorNotSquared: {
      label: 'Coefficient not squared',
      explanation: tex`You multiplied the variance by the coefficient itself. Variance is in squared units, so $\mathrm{Var}(aX + b) = a^{2}\,\mathrm{Var}(X)$.`,
    },
    constantAddedToVariance: {
      label: 'Constant added to the variance',
      explanation:
        'You added the constant to the variance. A constant moves every value equally, so it changes the mean but not the spread.',
    },
    factorIgnored: {
      label: 'Coefficient ignored',
      explanation: tex`You left out the coefficient of $X$. It multiplies the mean by $a$ and the variance by $a^{2}$.`,
    },
    constantMultiplied: {
      label: 'Constant multiplied as well',
      explanation: tex`You used $a(\mathrm{E}(X) + b)$. The coefficient multiplies only $X$, so $\mathrm{E}(aX + b) = a\,\mathrm{E}(X) + b$.`,
    },
  },
  templates: [
    {
      id: 'variance-from-moments',
      level: 1,
      generate(random) {
        const [mean, deviation] = [random.drawInteger(2, 9), random.drawInteger(2, 6)];
        const meanSquare = mean ** 2 + deviation ** 2;
        return {
          stem: tex`$\mathrm{E}(X) = ${mean}$ and $\mathrm{E}(X^{2}) = ${meanSquare}$. Find $\mathrm{Var}(X)$.`,
          ...createOptions(deviation ** 2, {
            meanNotSubtracted: meanSquare,
            meanNotSquared: meanSquare - mean,
            'measures-of-spread.varianceDeviationConfused': deviation,
          }),
          solution: [
            math`\mathrm{Var}(X) = \mathrm{E}(X^{2}) - [\mathrm{E}(X)]^{2}`,
            math`${meanSquare} - ${mean}^{2} = ${deviation ** 2}`,
          ],
        };
      },
      verify: ({ formulas: [mean, meanSquare] }, option) =>
        meanSquare.isEqualTo(
          jStat.mean(createOutcomes(mean.value, option.formula.value).map((value) => value ** 2)),
        ),
    },
    {
      id: 'variance-of-linear-function',
      level: 2,
      generate(random) {
        const [variance, a, b] = [
          random.drawInteger(2, 9),
          random.drawSigned(2, 5),
          random.drawSigned(1, 9),
        ];
        if (a === variance || variance + b === a * variance) return null;
        return {
          stem: tex`$\mathrm{Var}(X) = ${variance}$. Find $\mathrm{Var}(Y)$, where $$Y = ${formatSum([a, 'X'], b)}$$`,
          ...createOptions(a ** 2 * variance, {
            factorNotSquared: a * variance,
            constantAddedToVariance: a ** 2 * variance + b,
            factorIgnored: variance,
          }),
          solution: [
            tex`The constant has no effect, and the coefficient $${a}$ is squared.`,
            math`\mathrm{Var}(Y) = ${a ** 2} \times ${variance} = ${a ** 2 * variance}`,
          ],
        };
      },
      verify: (stem, option) =>
        option.formula.isEqualTo(
          jStat.variance(transformOutcomes(stem, createOutcomes(0, stem.numbers[0]))),
        ),
    },
    {
      id: 'variance-from-table',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const { values, probabilities } = drawDistribution(random);
        const { squares, mean, meanSquare, variance } = getMoments({ values, probabilities });
        return {
          stem: tex`Find $\mathrm{Var}(X)$, to 3 significant figures.${formatDistribution(values, probabilities)}`,
          ...createRoundedOptions(variance, {
            meanNotSubtracted: meanSquare,
            meanNotSquared: meanSquare - mean,
            'discrete-random-variables.probabilitiesIgnored': jStat.variance(values),
            'measures-of-spread.varianceDeviationConfused': Math.sqrt(variance),
          }),
          solution: [
            math`\mathrm{E}(X) = ${formatProducts(values, probabilities)} = ${mean}`,
            math`\mathrm{E}(X^{2}) = ${formatProducts(squares, probabilities)} = ${meanSquare}`,
            math`\mathrm{Var}(X) = ${meanSquare} - ${mean}^{2} \approx ${formatSignificant(variance)}`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isRoundedFrom(jStat.variance(readOutcomes(stem))),
    },
    {
      id: 'faulty-transformed-variance',
      level: 3,
      generate(random) {
        const [mean, variance, a, b] = [
          random.drawInteger(3, 7),
          random.drawInteger(2, 9),
          random.drawInteger(3, 5),
          random.drawInteger(1, 9),
        ];
        const meanSquare = mean ** 2 + variance;
        return createFaultyStepVariant(random, {
          task: tex`A student is given $\mathrm{E}(X) = ${mean}$, $\mathrm{E}(X^{2}) = ${meanSquare}$ and $$Y = ${a}X + ${b}$$`,
          misconceptions: ['constantMultiplied', 'meanNotSquared', 'factorNotSquared'],
          reasons: [
            tex`Multiply the mean by $${a}$, then add $${b}$`,
            tex`Subtract $${mean}^{2}$ from $${meanSquare}$`,
            tex`Multiply by $${a}^{2}$`,
          ],
          listLines([isConstantMultiplied, isMeanUnsquared, isFactorUnsquared]) {
            const displayedVariance = isMeanUnsquared ? meanSquare - mean : variance;
            return [
              tex`\mathrm{E}(Y) = ${a * mean + (isConstantMultiplied ? a * b : b)}`,
              tex`\mathrm{Var}(X) = ${displayedVariance}`,
              tex`\mathrm{Var}(Y) = ${(isFactorUnsquared ? a : a ** 2) * displayedVariance}`,
            ];
          },
        });
      },
      verify(stem, option) {
        const [mean, meanSquare] = stem.formulas.slice(0, 2).map(({ value }) => value);
        const [variance] = findRoots(
          (candidate) =>
            jStat.mean(createOutcomes(mean, candidate).map((value) => value ** 2)) - meanSquare,
          0,
          20,
        );
        const transformed = transformOutcomes(stem, createOutcomes(mean, variance));
        const expectedValues = [jStat.mean(transformed), variance, jStat.variance(transformed)];
        return isFirstErrorCorrected(stem, option, (line, index) =>
          line.isEqualTo(expectedValues[index]),
        );
      },
    },
    {
      id: 'unknown-constants',
      level: 4,
      generate(random) {
        const [mean, variance, a, b] = [
          random.drawInteger(2, 8),
          random.drawInteger(2, 7),
          random.drawInteger(2, 5),
          random.drawSigned(2, 12),
        ];
        const newMean = a * mean + b;
        if (b % a !== 0) return null;
        return {
          stem: tex`$X$ has mean $${mean}$ and variance $${variance}$. For a positive constant $a$, $$Y = aX + b$$ has mean $${newMean}$ and variance $${a ** 2 * variance}$. Find $b$.`,
          ...createOptions(b, {
            factorNotSquared: newMean - a ** 2 * mean,
            factorIgnored: newMean - mean,
            constantMultiplied: b / a,
          }),
          solution: [
            tex`$${variance}a^{2} = ${a ** 2 * variance}$, so $a = ${a}$.`,
            tex`$${a} \times ${mean} + b = ${newMean}$, so $b = ${b}$.`,
          ],
        };
      },
      verify(stem, option) {
        const [[mean, variance, newMean, newVariance], b] = [stem.numbers, option.formula.value];
        const a = (newMean - b) / mean;
        return (
          a > 0 &&
          isClose(
            jStat.variance(transformOutcomes(stem, createOutcomes(mean, variance), { a, b })),
            newVariance,
          )
        );
      },
    },
    {
      id: 'transformed-incomplete-table',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const { values, probabilities } = drawDistribution(random, 1, 6);
        const { mean, meanSquare, variance } = getMoments({ values, probabilities });
        const [p, second, third, q] = probabilities;
        const [a, b] = [random.drawInteger(2, 4), random.drawInteger(10, 25)];
        return {
          stem: tex`$X$ has the distribution shown, and $$Y = ${b} - ${a}X$$ Given that $\mathrm{E}(Y) = ${b - a * mean}$, find $\mathrm{Var}(Y)$, to 3 significant figures.${formatDistribution(values, ['$p$', second, third, '$q$'])}`,
          ...createRoundedOptions(a ** 2 * variance, {
            factorNotSquared: -a * variance,
            constantAddedToVariance: a ** 2 * variance + b,
            meanNotSubtracted: a ** 2 * meanSquare,
            meanNotSquared: a ** 2 * (meanSquare - mean),
          }),
          solution: [
            tex`$${b} - ${a}\,\mathrm{E}(X) = ${b - a * mean}$, so $\mathrm{E}(X) = ${mean}$.`,
            tex`$p + q = ${p + q}$ and $${formatSum([values[0], 'p'], [values[3], 'q'])} = ${values[0] * p + values[3] * q}$, so $p = ${p}$ and $q = ${q}$.`,
            math`\mathrm{Var}(X) = ${meanSquare} - ${mean}^{2} = ${variance}`,
            math`\mathrm{Var}(Y) = ${a ** 2} \times ${variance} \approx ${formatSignificant(a ** 2 * variance)}`,
          ],
        };
      },
      verify(stem, option) {
        const [mean] = findRoots(
          (x) => stem.formula.evaluate({ X: x }) - stem.formulas[2].value,
          0,
          7,
          3,
        );
        return option.formula.isRoundedFrom(
          jStat.variance(transformOutcomes(stem, findOutcomesWithMean(stem, mean))),
        );
      },
    },
  ],
};
