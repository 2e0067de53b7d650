import jStat from 'jstat';

import { formatPower, formatSignificant, math, tex } from '#authoring/format.js';
import { listIntegers, sumValues } from '#authoring/numerics.js';
import { createOptions, createRoundedOptions } from '#authoring/options.js';

import { getWeightedMean } from '../dataSets.js';

const { pdf: getPointProbability, cdf: getCumulativeProbability } = jStat.binomial;

const formatBinomial = (n, p, name = 'X') => math`${name} \sim \mathrm{B}(${n}, ${p})`;

/** For `verify`: returns the probability of each success count, adding one trial at a time. */
function convolveTrials(trialCount, p) {
  return listIntegers(1, trialCount).reduce(
    (probabilities) =>
      [...probabilities, 0].map(
        (probability, count) => probability * (1 - p) + (probabilities[count - 1] ?? 0) * p,
      ),
    [1],
  );
}

export default {
  id: 'binomial-distribution',
  title: 'The binomial distribution',
  syllabusCodes: ['SL 4.8'],
  misconceptions: {
    dependentTrials: {
      label: 'Changing probability overlooked',
      explanation:
        'You chose draws without replacement, where each result changes the next probability. Binomial trials are independent, with a constant probability of success.',
    },
    trialCountNotFixed: {
      label: 'Number of trials not fixed',
      explanation:
        'You chose an experiment that runs until something happens. A binomial variable counts successes in a number of trials that is fixed in advance.',
    },
    notSuccessCount: {
      label: 'Not a count of successes',
      explanation:
        'You chose a total of scores. A binomial variable counts how many trials succeed, with just two outcomes for each trial.',
    },
    meanVarianceConfused: {
      label: 'Mean and variance confused',
      explanation: tex`You swapped the two formulae. The mean is $np$, and the variance is $np(1 - p)$.`,
    },
    trialCountOmitted: {
      label: 'Number of trials left out',
      explanation: tex`You found $p(1 - p)$, the variance of a single trial. Multiply by the number of trials, $n$.`,
    },
    coefficientOmitted: {
      label: 'Binomial coefficient left out',
      explanation: tex`You found the probability of one particular order. Multiply by $\binom{n}{r}$, the number of orders in which the successes can come.`,
    },
    pointCumulativeConfused: {
      label: 'Exact and cumulative confused',
      explanation: tex`You mixed up $\mathrm{P}(X = r)$ with a sum over several values. Use the pdf for “exactly”, and the cdf for a range.`,
    },
    successFailureSwapped: {
      label: 'Success and failure swapped',
      explanation: tex`You swapped $p$ and $1 - p$. Decide what is being counted: $p$ is the probability of that result, and $1 - p$ belongs to the other.`,
    },
    roundedDown: {
      label: 'Rounded the wrong way',
      explanation:
        'You rounded the solution down. That number of trials falls just short of the target, so round up.',
    },
    probabilitiesAdded: {
      label: 'np used as a probability',
      explanation: tex`You added $p$ once for each trial. $np$ is the expected number of successes; the chance of at least one is $1 - (1 - p)^{n}$.`,
    },
    itemProbabilityReused: {
      label: 'Item probability used for a box',
      explanation:
        'You used the chance that one bulb is faulty as the chance that a box is rejected. Find the probability for a box first, and use it in a second binomial.',
    },
  },
  templates: [
    {
      id: 'recognise-setting',
      level: 1,
      generate(random) {
        const [n, otherCount] = random.drawSample(listIntegers(5, 12), 2);
        return {
          stem: 'Which of these has a binomial distribution?',
          answer: random.drawItem([
            `The number of heads when a biased coin is tossed ${n} times`,
            `How many of ${n} true-or-false answers are guessed correctly`,
            `The number of sixes in ${n} rolls of a die`,
          ]),
          distractors: {
            dependentTrials: `The number of hearts in ${otherCount} cards dealt from one pack`,
            trialCountNotFixed: 'The number of rolls of a die needed to get a six',
            notSuccessCount: `The total score in ${otherCount} rolls of a die`,
          },
          solution: [
            'A binomial variable counts successes in a fixed number of independent trials, each with the same probability.',
            tex`Only one option does so, with $n = ${n}$.`,
          ],
        };
      },
      verification: 'independent-solve',
    },
    {
      id: 'variance',
      level: 1,
      allowsCalculator: true,
      generate(random) {
        const [n, p] = [10 * random.drawInteger(2, 9), random.drawItem([0.2, 0.3, 0.4, 0.6, 0.7])];
        const variance = n * p * (1 - p);
        return {
          stem: `${formatBinomial(n, p)}. Find the variance, to 3 significant figures.`,
          ...createRoundedOptions(variance, {
            meanVarianceConfused: n * p,
            'measures-of-spread.varianceDeviationConfused': Math.sqrt(variance),
            trialCountOmitted: p * (1 - p),
          }),
          solution: [
            math`\mathrm{Var}(X) = np(1 - p)`,
            math`${n} \times ${p} \times ${1 - p} = ${variance}`,
          ],
        };
      },
      verify({ numbers: [n, p] }, option) {
        const [counts, probabilities] = [listIntegers(0, n), convolveTrials(n, p)];
        const mean = getWeightedMean(counts, probabilities);
        return option.formula.isRoundedFrom(
          getWeightedMean(
            counts.map((count) => (count - mean) ** 2),
            probabilities,
          ),
        );
      },
    },
    {
      id: 'mean',
      level: 2,
      generate(random) {
        const [n, p] = [10 * random.drawInteger(2, 9), random.drawItem([0.6, 0.7, 0.8, 0.9])];
        return {
          stem: tex`An archer shoots $${n}$ arrows. Each hits the target with probability $${p}$, independently. Find the mean number of hits.`,
          ...createOptions(n * p, {
            meanVarianceConfused: n * p * (1 - p),
            successFailureSwapped: n * (1 - p),
            'sample-spaces.equallyLikelyAssumed': n / 2,
          }),
          solution: [formatBinomial(n, p), math`\mathrm{E}(X) = np = ${n} \times ${p} = ${n * p}`],
        };
      },
      verify: ({ numbers: [n, p] }, option) =>
        option.formula.isEqualTo(getWeightedMean(listIntegers(0, n), convolveTrials(n, p))),
    },
    {
      id: 'point-probability',
      level: 2,
      allowsCalculator: true,
      generate(random) {
        const [n, p, r] = [
          random.drawInteger(5, 9),
          random.drawItem([0.25, 0.3, 0.35, 0.4, 0.6]),
          random.drawInteger(2, 4),
        ];
        const probability = getPointProbability(r, n, p);
        return {
          stem: tex`${formatBinomial(n, p)}. Find $\mathrm{P}(X = ${r})$.`,
          ...createRoundedOptions(probability, {
            coefficientOmitted: p ** r * (1 - p) ** (n - r),
            pointCumulativeConfused: getCumulativeProbability(r, n, p),
            successFailureSwapped: getPointProbability(r, n, 1 - p),
          }),
          solution: [
            math`\mathrm{P}(X = ${r}) = \binom{${n}}{${r}}(${p})^{${r}}${formatPower(tex`(${1 - p})`, n - r)}`,
            math`\approx ${formatSignificant(probability)}`,
          ],
        };
      },
      verify: ({ numbers: [n, p, r] }, option) =>
        option.formula.isRoundedFrom(convolveTrials(n, p)[r]),
    },
    {
      id: 'at-least',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [p, n] = [random.drawInteger(6, 15) / 20, random.drawInteger(10, 20)];
        const r = Math.round(n * p) + random.drawInteger(-2, 1);
        const lowerTail = getCumulativeProbability(r - 1, n, p);
        return {
          stem: tex`Each seed germinates with probability $${p}$, independently of the others. Of $${n}$ seeds, find the probability that at least $${r}$ germinate.`,
          ...createRoundedOptions(1 - lowerTail, {
            'discrete-random-variables.boundaryMisread': 1 - getCumulativeProbability(r, n, p),
            'sample-spaces.complementConfused': lowerTail,
            pointCumulativeConfused: getPointProbability(r, n, p),
          }),
          solution: [
            formatBinomial(n, p),
            math`\mathrm{P}(X \ge ${r}) = 1 - \mathrm{P}(X \le ${r - 1}) \approx ${formatSignificant(1 - lowerTail)}`,
          ],
        };
      },
      verify: ({ numbers: [p, n, r] }, option) =>
        option.formula.isRoundedFrom(sumValues(convolveTrials(n, p).slice(r))),
    },
    {
      id: 'least-trial-count',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [p, target] = [
          random.drawInteger(6, 24) / 100,
          random.drawItem([0.9, 0.95, 0.98, 0.99]),
        ];
        const bound = Math.log(1 - target) / Math.log(1 - p);
        const getNextInteger = (value) => Math.floor(value + 1e-9) + 1;
        return {
          stem: tex`Each ticket wins a prize with probability $${p}$, independently. Find the least number of tickets for which the probability of at least one prize exceeds $${target}$.`,
          ...createOptions(getNextInteger(bound), {
            roundedDown: Math.floor(bound),
            probabilitiesAdded: getNextInteger(target / p),
            successFailureSwapped: getNextInteger(Math.log(1 - target) / Math.log(p)),
          }),
          solution: [
            tex`$1 - ${1 - p}^{n} > ${target}$, so $${1 - p}^{n} < ${1 - target}$.`,
            math`n > \dfrac{\ln(${1 - target})}{\ln(${1 - p})} \approx ${formatSignificant(bound, 4)}`,
            tex`The least whole number is $${getNextInteger(bound)}$.`,
          ],
        };
      },
      verify({ numbers: [p, target] }, { numbers: [n] }) {
        const exceedsTarget = (trialCount) =>
          sumValues(convolveTrials(trialCount, p).slice(1)) > target;
        return exceedsTarget(n) && !exceedsTarget(n - 1);
      },
    },
    {
      id: 'two-stage-binomial',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [p, n, limit] = [
          random.drawInteger(5, 12) / 100,
          random.drawItem([15, 20, 24, 30]),
          random.drawInteger(2, 3),
        ];
        const [boxCount, r] = [random.drawInteger(6, 10), random.drawInteger(2, 3)];
        const rejection = 1 - getCumulativeProbability(limit, n, p);
        if (rejection < 0.1 || rejection > 0.45) return null;
        const getBoxProbability = (probability) => getPointProbability(r, boxCount, probability);
        return {
          stem: tex`Bulbs are faulty with probability $${p}$, independently, and are packed in boxes of $${n}$. A box is rejected if more than $${limit}$ of its bulbs are faulty. Of $${boxCount}$ boxes, find the probability that exactly $${r}$ are rejected.`,
          ...createRoundedOptions(getBoxProbability(rejection), {
            itemProbabilityReused: getBoxProbability(p),
            'discrete-random-variables.boundaryMisread': getBoxProbability(
              1 - getCumulativeProbability(limit - 1, n, p),
            ),
            coefficientOmitted: rejection ** r * (1 - rejection) ** (boxCount - r),
            pointCumulativeConfused: getCumulativeProbability(r, boxCount, rejection),
          }),
          solution: [
            tex`For one box, ${formatBinomial(n, p)} and $\mathrm{P}(X > ${limit}) \approx ${formatSignificant(rejection, 5)}$.`,
            `The number of rejected boxes is ${formatBinomial(boxCount, formatSignificant(rejection, 5), 'Y')}.`,
            math`\mathrm{P}(Y = ${r}) \approx ${formatSignificant(getBoxProbability(rejection))}`,
          ],
        };
      },
      verify: ({ numbers: [p, n, limit, boxCount, r] }, option) =>
        option.formula.isRoundedFrom(
          convolveTrials(boxCount, sumValues(convolveTrials(n, p).slice(limit + 1)))[r],
        ),
    },
  ],
};
