import { formatSignificant, formatTable, math, tex } from '#authoring/format.js';
import { findRoots, listIntegers, sumProducts, sumValues } from '#authoring/numerics.js';
import { createRoundedOptions } from '#authoring/options.js';

import { formatProducts, getWeightedMean, readTable } from '../dataSets.js';
import {
  createEventTree,
  createTreeDiagram,
  readTreePaths,
  sumFirstOutcome,
} from '../treeDiagrams.js';

const SHARES = [
  [0.5, 0.3, 0.2],
  [0.6, 0.3, 0.1],
  [0.45, 0.35, 0.2],
  [0.6, 0.25, 0.15],
];
const MACHINE_NAMES = ['A', 'B', 'C'];

function drawMachines(random) {
  const shares = random.drawSample(random.drawItem(SHARES));
  const faultRates = random.drawSample(listIntegers(1, 9), 3).map((percentage) => percentage / 100);
  return { shares, faultRates, total: sumProducts(shares, faultRates) };
}

function isPosteriorOfBranch({ figure }, option, branchIndex) {
  const paths = readTreePaths(figure);
  return option.formula.isRoundedFrom(paths[2 * branchIndex] / sumFirstOutcome(paths));
}

export default {
  id: 'bayes-theorem',
  title: 'Bayes’ theorem',
  syllabusCodes: ['AHL 4.13'],
  misconceptions: {
    conditionalNotReversed: {
      label: 'Conditional not reversed',
      explanation: tex`You treated $\mathrm{P}(A \mid B)$ and $\mathrm{P}(B \mid A)$ as equal. They share a numerator but have different denominators, so use Bayes’ theorem to turn one into the other.`,
    },
    numeratorOnly: {
      label: 'Not divided by the total',
      explanation:
        'You stopped at the probability of one path. Divide it by the total probability of all the paths that give the observed result.',
    },
    ownPathOmitted: {
      label: 'Own path left out of the total',
      explanation:
        'You divided by the other paths only. The denominator is every way of getting the observed result, including the path in the numerator.',
    },
    priorKept: {
      label: 'Evidence ignored',
      explanation:
        'You took the probability to be the same before and after the result is known. The result is more likely in some cases than in others, so it changes that probability.',
    },
    priorsIgnored: {
      label: 'Sizes of the cases ignored',
      explanation:
        'You treated the cases as equally likely. Multiply each conditional probability by the probability of its case first.',
    },
    ratesAdded: {
      label: 'Conditional probabilities added',
      explanation:
        'You added the conditional probabilities as they stand. Each applies to only part of the output, so multiply it by that share first.',
    },
    largestCaseOnly: {
      label: 'Only the largest case counted',
      explanation:
        'You used only the machine that makes the most. A faulty part can come from any of them, so add all three paths.',
    },
    secondResultIgnored: {
      label: 'Second result ignored',
      explanation:
        'You updated the probability for one positive result only. Each path needs a factor for each test, so square the conditional probabilities.',
    },
    posteriorSquared: {
      label: 'Final probability squared',
      explanation:
        'You found the probability after one test and squared it. It is the test results that are independent in each case, so square the conditional probabilities inside Bayes’ theorem.',
    },
  },
  templates: [
    {
      id: 'posterior-from-paths',
      level: 1,
      allowsCalculator: true,
      generate(random) {
        const [prior, path, otherPath] = [
          random.drawInteger(3, 6) / 10,
          random.drawInteger(8, 28) / 100,
          random.drawInteger(4, 30) / 100,
        ];
        return {
          stem: tex`$\mathrm{P}(A) = ${prior}$, $\mathrm{P}(A \cap B) = ${path}$ and $\mathrm{P}(A' \cap B) = ${otherPath}$. Find $\mathrm{P}(A \mid B)$, to 3 significant figures.`,
          ...createRoundedOptions(path / (path + otherPath), {
            conditionalNotReversed: path / prior,
            numeratorOnly: path,
            ownPathOmitted: path < otherPath ? path / otherPath : null,
            priorKept: prior,
          }),
          solution: [
            math`\mathrm{P}(B) = ${path} + ${otherPath} = ${path + otherPath}`,
            math`\mathrm{P}(A \mid B) = \dfrac{${path}}{${path + otherPath}} \approx ${formatSignificant(path / (path + otherPath))}`,
          ],
        };
      },
      verify: ({ numbers: [, ...paths] }, option) =>
        option.formula.isRoundedFrom(getWeightedMean([1, 0], paths.slice(0, 2))),
    },
    {
      id: 'total-probability',
      level: 2,
      allowsCalculator: true,
      generate(random) {
        const { shares, faultRates, total } = drawMachines(random);
        const largestIndex = shares.indexOf(Math.max(...shares));
        const table = formatTable([
          ['Machine', ...MACHINE_NAMES],
          ['Share', ...shares],
          ['Fault rate', ...faultRates],
        ]);
        return {
          stem: `Three machines make all of a factory’s parts. The table gives each one’s share of the parts, and the probability that a part it makes is faulty. Find the probability that a random part is faulty.${table}`,
          ...createRoundedOptions(total, {
            ratesAdded: sumValues(faultRates),
            priorsIgnored: sumValues(faultRates) / 3,
            largestCaseOnly: shares[largestIndex] * faultRates[largestIndex],
          }),
          solution: [
            'Multiply each share by its fault rate, and add.',
            math`${formatProducts(shares, faultRates)} = ${total}`,
          ],
        };
      },
      // Counts the faulty parts in a batch of 10 000.
      verify(stem, option) {
        const [, shares, faultRates] = readTable(stem);
        const faultyCounts = shares.map((share, index) =>
          Math.round(10000 * share * faultRates[index]),
        );
        return option.formula.isRoundedFrom(sumValues(faultyCounts) / 10000);
      },
    },
    {
      id: 'reverse-two-cases',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [prior, upper, lower] = random.drawSample(
          [0.1, 0.2, 0.3, 0.4, 0.6, 0.7, 0.8, 0.9],
          3,
        );
        const [path, otherPath] = [prior * upper, (1 - prior) * lower];
        return {
          stem: tex`Use the tree diagram to find $\mathrm{P}(A \mid B)$, to 3 significant figures.`,
          figure: createEventTree(prior, upper, lower),
          ...createRoundedOptions(path / (path + otherPath), {
            conditionalNotReversed: upper,
            numeratorOnly: path,
            priorKept: prior,
            priorsIgnored: upper / (upper + lower),
          }),
          solution: [
            math`\mathrm{P}(B) = ${formatProducts([prior, 1 - prior], [upper, lower])} = ${path + otherPath}`,
            math`\mathrm{P}(A \mid B) = \dfrac{${path}}{${path + otherPath}} \approx ${formatSignificant(path / (path + otherPath))}`,
          ],
        };
      },
      verify: (stem, option) => isPosteriorOfBranch(stem, option, 0),
    },
    {
      id: 'reverse-three-cases',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const { shares, faultRates, total } = drawMachines(random);
        const index = random.drawInteger(0, 2);
        const path = shares[index] * faultRates[index];
        return {
          stem: `Parts come from three machines, and F means faulty. A part is found to be faulty. Find the probability that it came from machine ${MACHINE_NAMES[index]}.`,
          figure: createTreeDiagram(
            MACHINE_NAMES.map((name, machineIndex) => [
              name,
              shares[machineIndex],
              [faultRates[machineIndex], 1 - faultRates[machineIndex]],
            ]),
            ['F', 'F′'],
          ),
          ...createRoundedOptions(path / total, {
            conditionalNotReversed: faultRates[index],
            numeratorOnly: path,
            priorsIgnored: faultRates[index] / sumValues(faultRates),
            ownPathOmitted: path < total / 2 ? path / (total - path) : null,
          }),
          solution: [
            math`\mathrm{P}(F) = ${formatProducts(shares, faultRates)} = ${total}`,
            math`\mathrm{P}(${MACHINE_NAMES[index]} \mid F) = \dfrac{${path}}{${total}} \approx ${formatSignificant(path / total)}`,
          ],
        };
      },
      verify: (stem, option) =>
        isPosteriorOfBranch(stem, option, MACHINE_NAMES.indexOf(stem.text.at(-2))),
    },
    {
      id: 'two-positive-tests',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [prior, trueRate, falseRate] = [
          random.drawInteger(1, 5) / 100,
          random.drawItem([0.85, 0.9, 0.95]),
          random.drawInteger(6, 15) / 100,
        ];
        const listPaths = (testCount) => [
          prior * trueRate ** testCount,
          (1 - prior) * falseRate ** testCount,
        ];
        const getPosterior = (testCount) =>
          listPaths(testCount)[0] / sumValues(listPaths(testCount));
        const [path, otherPath] = listPaths(2);
        return {
          stem: tex`A plant has a disease with probability $${prior}$. A test is positive with probability $${trueRate}$ for a diseased plant and $${falseRate}$ for a healthy one. Repeat tests on a plant are independent. A plant is tested twice and is positive both times. Find the probability that it has the disease.`,
          ...createRoundedOptions(getPosterior(2), {
            secondResultIgnored: getPosterior(1),
            posteriorSquared: getPosterior(1) ** 2,
            numeratorOnly: path,
            conditionalNotReversed: trueRate ** 2,
          }),
          solution: [
            tex`Diseased and positive twice: $${prior} \times ${trueRate}^{2} = ${path}$.`,
            tex`Healthy and positive twice: $${1 - prior} \times ${falseRate}^{2} = ${otherPath}$.`,
            math`\dfrac{${path}}{${path + otherPath}} \approx ${formatSignificant(getPosterior(2))}`,
          ],
        };
      },
      // Updates the odds once for each test.
      verify({ numbers: [prior, trueRate, falseRate] }, option) {
        const odds = [1, 2].reduce(
          (previousOdds) => (previousOdds * trueRate) / falseRate,
          prior / (1 - prior),
        );
        return option.formula.isRoundedFrom(odds / (1 + odds));
      },
    },
    {
      id: 'unknown-prior',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [upper, lower, posterior] = [
          random.drawInteger(7, 9) / 10,
          random.drawInteger(1, 3) / 10,
          random.drawInteger(8, 13) / 20,
        ];
        const p = (posterior * lower) / (upper * (1 - posterior) + posterior * lower);
        return {
          stem: tex`Given that $\mathrm{P}(A \mid B) = ${posterior}$, find $p$, to 3 significant figures.`,
          figure: createEventTree('p', upper, lower),
          ...createRoundedOptions(p, {
            numeratorOnly: posterior / upper,
            priorKept: posterior,
            ownPathOmitted: (posterior * lower) / (upper + posterior * lower),
          }),
          solution: [
            math`\dfrac{${upper}p}{${upper}p + ${lower}(1 - p)} = ${posterior}`,
            math`${upper}p = ${posterior * (upper - lower)}p + ${posterior * lower}`,
            math`p \approx ${formatSignificant(p)}`,
          ],
        };
      },
      verify({ figure, numbers: [posterior] }, option) {
        const getPosterior = (paths) => paths[0] / sumFirstOutcome(paths);
        return option.formula.isRoundedFrom(
          findRoots((p) => getPosterior(readTreePaths(figure, p)) - posterior, 0, 1, 7)[0],
        );
      },
    },
  ],
};
