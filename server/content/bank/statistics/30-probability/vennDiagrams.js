import { createDiagram } from '#authoring/figures.js';
import { createFraction, math, tex } from '#authoring/format.js';
import { isClose, listIntegers, sumValues } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import {
  drawEvents,
  evaluateProbability,
  formatEvent,
  formatFact,
  solveStemProbability,
} from './events.js';

const FRAME = [
  [0, 0],
  [10, 0],
  [10, 6],
  [0, 6],
];
const REGION_CENTERS = [
  [2.7, 3],
  [5, 3],
  [7.3, 3],
  [9.1, 0.7],
];

/** `counts` are for A only, both, B only and neither. */
function createVennDiagram(counts) {
  return createDiagram({
    description: `A Venn diagram with ${counts[0]} in A only, ${counts[1]} in both A and B, ${counts[2]} in B only and ${counts[3]} in neither.`,
    points: FRAME,
    elements: [
      { type: 'polygon', points: FRAME, tone: 'muted' },
      { type: 'circle', center: [3.8, 3], radius: 2.3, isFilled: true, tone: 'primary' },
      { type: 'circle', center: [6.2, 3], radius: 2.3, isFilled: true, tone: 'info' },
      { type: 'label', at: [1.5, 5], label: 'A' },
      { type: 'label', at: [8.5, 5], label: 'B' },
      counts.map((count, index) => ({
        type: 'label',
        at: REGION_CENTERS[index],
        label: String(count),
      })),
    ],
  });
}

const isStemProbability = (stem, option) => option.formula.isEqualTo(solveStemProbability(stem));

export default {
  id: 'venn-diagrams',
  title: 'Venn diagrams and the union rule',
  syllabusCodes: ['SL 4.6'],
  misconceptions: {
    wholeSetConfused: {
      label: '“A” and “A only” confused',
      explanation:
        'You mixed up a whole set with its part outside the overlap. A set includes the overlap; “only” or “but not” leaves it out.',
    },
    outsideIgnored: {
      label: 'Region outside the circles ignored',
      explanation:
        'You assumed that everything lies in at least one set. Those in neither set are part of the total too.',
    },
    overlapNotSubtracted: {
      label: 'Overlap counted twice',
      explanation: tex`You added the two events as if they could not happen together. The overlap is in both, so subtract it once: $\mathrm{P}(A \cup B) = \mathrm{P}(A) + \mathrm{P}(B) - \mathrm{P}(A \cap B)$.`,
    },
    overlapExcluded: {
      label: 'Overlap left out of the union',
      explanation: tex`You read “or” as “one but not both”. The union includes the outcomes where both events happen.`,
    },
    independenceAssumed: {
      label: 'Independence assumed',
      explanation:
        'You found the overlap by multiplying the two probabilities. That is valid only for independent events, so use the information given.',
    },
    unionIntersectionConfused: {
      label: 'Union and intersection confused',
      explanation: tex`You swapped “or” and “and”. $\cup$ means at least one of the events, and $\cap$ means both.`,
    },
    complementOfWhole: {
      label: 'Complement applied to the whole union',
      explanation: tex`You found $1 - \mathrm{P}(A \cup B)$, the chance of neither event. The prime applies only to the letter that carries it.`,
    },
  },
  templates: [
    {
      id: 'read-diagram',
      level: 1,
      generate(random) {
        const counts = random.drawSample(listIntegers(2, 15), 4);
        const [name, onlyCount] = random.drawItem([
          ['A', counts[0]],
          ['B', counts[2]],
        ]);
        const [count, total] = [onlyCount + counts[1], sumValues(counts)];
        return {
          stem: tex`The Venn diagram shows numbers of students. One student is chosen at random. Find $${formatEvent(name)}$.`,
          figure: createVennDiagram(counts),
          ...createOptions(createFraction(count, total), {
            wholeSetConfused: createFraction(onlyCount, total),
            outsideIgnored: createFraction(count, total - counts[3]),
            'sample-spaces.oddsForProbability': createFraction(count, total - count),
          }),
          solution: [
            tex`Circle $${name}$ holds $${onlyCount} + ${counts[1]} = ${count}$ of the $${total}$ students.`,
            formatFact(name, createFraction(count, total)),
          ],
        };
      },
      verify: ({ formula, figure }, option) =>
        option.formula.isEqualTo(
          evaluateProbability(
            formula,
            figure.elements.slice(-4).map(({ label }) => Number(label)),
          ),
        ),
    },
    {
      id: 'union-rule',
      level: 2,
      generate(random) {
        const { a, b, both, union } = drawEvents(random);
        return {
          stem: tex`${formatFact('A', a)}, ${formatFact('B', b)} and ${formatFact('A and B', both)}. Find $${formatEvent('A or B')}$.`,
          ...createOptions(union, {
            overlapNotSubtracted: a + b,
            overlapExcluded: union - both,
            independenceAssumed: a + b - a * b,
            unionIntersectionConfused: both,
          }),
          solution: [
            'Add the two probabilities and subtract the overlap.',
            math`${a} + ${b} - ${both} = ${union}`,
          ],
        };
      },
      verify: isStemProbability,
    },
    {
      id: 'mutually-exclusive',
      level: 2,
      generate(random) {
        const { a, b } = drawEvents(random);
        return {
          stem: tex`Two events are mutually exclusive, with ${formatFact('A', a)} and ${formatFact('B', b)}. Find $${formatEvent('A or B')}$.`,
          ...createOptions(a + b, {
            independenceAssumed: a + b - a * b,
            unionIntersectionConfused: 0,
            outsideIgnored: 1,
            'conditional-probability.productForUnion': a * b,
          }),
          solution: [
            `The events cannot both happen, so ${formatFact('A and B', 0)}.`,
            formatFact('A or B', tex`${a} + ${b} = ${a + b}`),
          ],
        };
      },
      verify: ({ formulas: [a, b, target] }, option) =>
        option.formula.isEqualTo(
          evaluateProbability(target, [a.value, 0, b.value, 1 - a.value - b.value]),
        ),
    },
    {
      id: 'region-from-totals',
      level: 3,
      generate(random) {
        const [onlyArt, both, onlyMusic, neither] = random.drawSample(listIntegers(2, 14), 4);
        const [art, music, total] = [
          onlyArt + both,
          onlyMusic + both,
          onlyArt + both + onlyMusic + neither,
        ];
        if (neither >= both) return null;
        return {
          stem: tex`Of $${total}$ students, $${art}$ study art, $${music}$ study music and $${neither}$ study neither. Find the probability that a student chosen at random studies art but not music.`,
          ...createOptions(createFraction(onlyArt, total), {
            wholeSetConfused: createFraction(art, total),
            outsideIgnored: createFraction(total - music, total),
            independenceAssumed: createFraction(art * (total - music), total ** 2),
          }),
          solution: [
            tex`$${total - neither}$ study at least one, so $${art} + ${music} - ${total - neither} = ${both}$ study both.`,
            tex`$${art} - ${both} = ${onlyArt}$ study only art, so the probability is $${createFraction(onlyArt, total)}$.`,
          ],
        };
      },
      verify: ({ numbers: [total, , music, neither] }, option) =>
        isClose(option.formula.value * total + music + neither, total),
    },
    {
      id: 'union-with-complement',
      level: 4,
      generate(random) {
        const { a, b, both, union, onlyA, onlyB } = drawEvents(random);
        if (isClose(union, 1 - onlyB) || isClose(union, 1 - b + a * b)) return null;
        return {
          stem: tex`${formatFact('A', a)}, ${formatFact('B', b)} and ${formatFact('A or B', union)}. Find $${formatEvent("A or B'")}$.`,
          ...createOptions(1 - onlyB, {
            unionIntersectionConfused: onlyA,
            complementOfWhole: 1 - union,
            independenceAssumed: 1 - b + a * b,
            outsideIgnored: a,
          }),
          solution: [
            formatFact('A and B', tex`${a} + ${b} - ${union} = ${both}`),
            tex`The only region outside $A \cup B'$ is “$B$ only”, with probability $${b} - ${both} = ${onlyB}$.`,
            formatFact("A or B'", tex`1 - ${onlyB} = ${1 - onlyB}`),
          ],
        };
      },
      verify: isStemProbability,
    },
    {
      id: 'events-in-ratio',
      level: 5,
      generate(random) {
        const [k, bPercent, bothPercent] = [
          random.drawInteger(2, 4),
          random.drawInteger(12, 30),
          random.drawInteger(4, 11),
        ];
        const neitherPercent = 100 - (k + 1) * bPercent + bothPercent;
        if (neitherPercent < 5 || bothPercent % (k + 1) !== 0) return null;
        const [b, both, neither] = [bPercent / 100, bothPercent / 100, neitherPercent / 100];
        const getOnlyA = (sum) => (k * sum) / (k + 1) - both;
        return {
          stem: tex`Event $A$ is $${k}$ times as likely as event $B$. Also, ${formatFact('A and B', both)} and ${formatFact("A' and B'", neither)}. Find $${formatEvent("A and B'")}$.`,
          ...createOptions(k * b - both, {
            wholeSetConfused: k * b,
            overlapNotSubtracted: getOnlyA(1 - neither),
            overlapExcluded: getOnlyA(1 - neither + 2 * both),
            independenceAssumed: k * b * (1 - b),
          }),
          solution: [
            formatFact('A or B', tex`1 - ${neither} = ${1 - neither}`),
            tex`With ${formatFact('B', 'p')}: $${k}p + p - ${both} = ${1 - neither}$, so $p = ${b}$.`,
            formatFact("A and B'", tex`${k * b} - ${both} = ${k * b - both}`),
          ],
        };
      },
      verify({ numbers: [k, both, neither] }, { formula: { value: onlyA } }) {
        const onlyB = 1 - onlyA - both - neither;
        return isClose(onlyA + both, k * (onlyB + both));
      },
    },
  ],
};
