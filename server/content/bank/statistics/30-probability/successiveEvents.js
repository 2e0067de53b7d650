import { createFraction, formatSignificant, math, tex } from '#authoring/format.js';
import { findRoots, listIntegers } from '#authoring/numerics.js';
import { createOptions, createRoundedOptions } from '#authoring/options.js';

import { expandFrequencies } from '../dataSets.js';
import { createEventTree, readTreePaths, sumFirstOutcome } from '../treeDiagrams.js';
import { formatEvent, formatFact } from './events.js';
import { getProportion, listDraws, listRolls } from './outcomes.js';

const drawBranches = (random) => random.drawSample([0.1, 0.2, 0.3, 0.4, 0.6, 0.7, 0.8], 3);
const listCounters = (counts) => expandFrequencies(['red', 'blue'], counts);

export default {
  id: 'tree-diagrams',
  title: 'Tree diagrams and repeated draws',
  syllabusCodes: ['SL 4.6'],
  misconceptions: {
    addedAlongPath: {
      label: 'Added along the branches',
      explanation:
        'You added the probabilities of successive stages. Multiply along a path, and add only the results of different paths.',
    },
    firstStageIgnored: {
      label: 'First stage ignored',
      explanation:
        'You used second-stage probabilities on their own. Each applies only after its first branch, so multiply by the probability of that branch.',
    },
    extraPathIncluded: {
      label: 'An extra path included',
      explanation: tex`You added every path that ends in the second event. An intersection also fixes the first event, so it is a single path.`,
    },
    pathMissed: {
      label: 'Only one path counted',
      explanation:
        'You used one path when the event can happen in two ways. Find the probability of each path and add them.',
    },
    branchesAveraged: {
      label: 'First branches taken as equally likely',
      explanation:
        'You gave the two first-stage branches a half each. Weight each by its own probability.',
    },
    replacementConfused: {
      label: 'With and without replacement confused',
      explanation:
        'You used the wrong contents for the later draws. With replacement the bag stays the same; without it, each draw leaves one counter fewer.',
    },
    totalNotReduced: {
      label: 'Total not reduced after a draw',
      explanation:
        'You kept the same denominator for every draw. A counter that is not replaced reduces the total as well as the count of its colour.',
    },
    atLeastAsExactly: {
      label: '“At least one” read as “exactly one”',
      explanation:
        'You counted only the paths with exactly one red. “At least one” is everything except none, so subtract the probability of none from 1.',
    },
  },
  templates: [
    {
      id: 'one-path',
      level: 1,
      generate(random) {
        const [a, upper, lower] = drawBranches(random);
        if (a + upper > 0.95) return null;
        return {
          stem: tex`Use the tree diagram to find $${formatEvent('A and B')}$.`,
          figure: createEventTree(a, upper, lower),
          ...createOptions(a * upper, {
            addedAlongPath: a + upper,
            firstStageIgnored: upper,
            extraPathIncluded: a * upper + (1 - a) * lower,
          }),
          solution: [
            tex`Multiply along the path through $A$ and $B$.`,
            math`${a} \times ${upper} = ${a * upper}`,
          ],
        };
      },
      verify: ({ figure }, option) => option.formula.isEqualTo(readTreePaths(figure)[0]),
    },
    {
      id: 'two-paths',
      level: 2,
      generate(random) {
        const [a, upper, lower] = drawBranches(random);
        const total = a * upper + (1 - a) * lower;
        if (upper + lower > 0.95) return null;
        return {
          stem: tex`Use the tree diagram to find $${formatEvent('B')}$.`,
          figure: createEventTree(a, upper, lower),
          ...createOptions(total, {
            pathMissed: a * upper,
            firstStageIgnored: upper + lower,
            branchesAveraged: (upper + lower) / 2,
          }),
          solution: [
            tex`Two paths end in $B$.`,
            math`${a} \times ${upper} + ${1 - a} \times ${lower} = ${total}`,
          ],
        };
      },
      verify: ({ figure }, option) =>
        option.formula.isEqualTo(sumFirstOutcome(readTreePaths(figure))),
    },
    {
      id: 'different-colours',
      level: 3,
      allowsUnreducedFractions: true,
      generate(random) {
        const [red, blue] = random.drawSample(listIntegers(2, 8), 2);
        const [total, isReplaced] = [red + blue, random.drawItem([true, false])];
        const [secondTotal, otherTotal] = isReplaced ? [total, total - 1] : [total - 1, total];
        const path = createFraction(red * blue, total * secondTotal);
        return {
          stem: tex`A bag holds $${red}$ red and $${blue}$ blue counters. Two are drawn at random, ${isReplaced ? 'with' : 'without'} replacement. Find the probability that they are different colours.`,
          ...createOptions(path.mul(2), {
            pathMissed: path,
            replacementConfused: createFraction(2 * red * blue, total * otherTotal),
            'sample-spaces.equallyLikelyAssumed': createFraction(1, 3),
          }),
          solution: [
            tex`Red then blue: $\frac{${red}}{${total}} \times \frac{${blue}}{${secondTotal}} = ${path}$.`,
            tex`Blue then red has the same probability, so the total is $${path.mul(2)}$.`,
          ],
        };
      },
      verify({ numbers, text }, option) {
        const counters = listCounters(numbers);
        const pairs = listRolls(counters.length, counters.length).filter(
          ([first, second]) => first !== second || !text.includes('without'),
        );
        return option.formula.isEqualTo(
          getProportion(pairs, ([first, second]) => counters[first - 1] !== counters[second - 1]),
        );
      },
    },
    {
      id: 'at-least-one',
      level: 4,
      allowsCalculator: true,
      allowsUnreducedFractions: true,
      generate(random) {
        const [red, blue] = [random.drawInteger(2, 5), random.drawInteger(4, 9)];
        const total = red + blue;
        const [blueCount, drawCount] = [blue, total].map(
          (count) => count * (count - 1) * (count - 2),
        );
        const noRedProbability = createFraction(blueCount, drawCount);
        return {
          stem: tex`A bag holds $${red}$ red and $${blue}$ blue counters. Three are drawn at random, without replacement. Find the probability that at least one is red.`,
          ...createRoundedOptions(1 - blueCount / drawCount, {
            replacementConfused: 1 - (blue / total) ** 3,
            totalNotReduced: 1 - blueCount / total ** 3,
            atLeastAsExactly: (3 * red * blue * (blue - 1)) / drawCount,
            'sample-spaces.complementConfused': blueCount / drawCount,
          }),
          solution: [
            tex`No reds: $${[0, 1, 2].map((index) => tex`\frac{${blue - index}}{${total - index}}`).join(tex` \times `)} = ${noRedProbability}$.`,
            tex`At least one red: $1 - ${noRedProbability} \approx ${formatSignificant(1 - blueCount / drawCount)}$.`,
          ],
        };
      },
      verify: ({ numbers }, option) =>
        option.formula.isRoundedFrom(
          getProportion(listDraws(listCounters(numbers), 3), (draw) => draw.includes('red')),
        ),
    },
    {
      id: 'unknown-branch',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [p, upper, lower] = drawBranches(random);
        const total = p * upper + (1 - p) * lower;
        if (upper < lower) return null;
        return {
          stem: tex`In the tree diagram, $p$ is unknown. Given that ${formatFact('B', total)}, find $${formatEvent("A and B'")}$, to 3 significant figures.`,
          figure: createEventTree('p', upper, lower),
          ...createRoundedOptions(p * (1 - upper), {
            pathMissed: (total / upper) * (1 - upper),
            firstStageIgnored: 1 - upper,
            extraPathIncluded: 1 - total,
            'venn-diagrams.independenceAssumed': p * (1 - total),
          }),
          solution: [
            math`${upper}p + ${lower}(1 - p) = ${total}`,
            tex`$${upper - lower}p = ${total - lower}$, so $p = ${p}$.`,
            formatFact("A and B'", tex`${p} \times ${1 - upper} = ${p * (1 - upper)}`),
          ],
        };
      },
      verify({ figure, numbers: [total] }, option) {
        const [p] = findRoots(
          (value) => sumFirstOutcome(readTreePaths(figure, value)) - total,
          0,
          1,
          7,
        );
        return option.formula.isRoundedFrom(readTreePaths(figure, p)[1]);
      },
    },
  ],
};
