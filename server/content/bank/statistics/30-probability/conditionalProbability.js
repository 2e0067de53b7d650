import { createFaultyStepVariant, isFirstErrorCorrected } from '#authoring/faultySteps.js';
import { createFraction, formatSignificant, formatTable, math, tex } from '#authoring/format.js';
import { findRoots, isClose, listIntegers, sumValues } from '#authoring/numerics.js';
import { createOptions, createRoundedOptions } from '#authoring/options.js';

import { readTable } from '../dataSets.js';
import {
  drawEvents,
  evaluateProbability,
  formatEvent,
  formatFact,
  listIndependentRegions,
  solveRegions,
  solveStemProbability,
} from './events.js';

const isRoundedStemProbability = (stem, option) =>
  option.formula.isRoundedFrom(solveStemProbability(stem));

export default {
  id: 'conditional-probability',
  title: 'Conditional probability, independence',
  syllabusCodes: ['SL 4.11', 'SL 4.6'],
  misconceptions: {
    conditionReversed: {
      label: 'Condition the wrong way round',
      explanation: tex`You swapped the event and the condition. In $\mathrm{P}(A \mid B)$, it is $B$ that is known to have happened, so you divide by $\mathrm{P}(B)$.`,
    },
    intersectionForConditional: {
      label: '“Given” read as “and”',
      explanation:
        'You found the probability that both events happen. The condition shrinks the sample space, so divide by its probability.',
    },
    conditionIgnored: {
      label: 'Condition ignored',
      explanation:
        'You gave the overall probability of the event. Knowing the condition changes it, unless the events are independent.',
    },
    conditionComplemented: {
      label: 'Complement taken of the condition',
      explanation: tex`You used $\mathrm{P}(A \mid B') = 1 - \mathrm{P}(A \mid B)$. These have different sample spaces, so find $\mathrm{P}(A \cap B')$ and divide by $\mathrm{P}(B')$.`,
    },
    independentAsExclusive: {
      label: 'Independent taken as exclusive',
      explanation: tex`You took independent to mean that the events cannot both happen. Independent events overlap, with $\mathrm{P}(A \cap B) = \mathrm{P}(A)\mathrm{P}(B)$.`,
    },
    productForUnion: {
      label: 'Product rule used for the union',
      explanation: tex`You set $\mathrm{P}(A \cup B)$ equal to the product. For independent events, the product is the probability of the intersection.`,
    },
    wrongEventCompared: {
      label: 'Compared with the condition',
      explanation: tex`You compared a conditional probability with the probability of its condition. Independence means $\mathrm{P}(A \mid B) = \mathrm{P}(A)$: knowing $B$ changes nothing about $A$.`,
    },
    impossibleRootKept: {
      label: 'Impossible root kept',
      explanation:
        'You chose the larger root of the quadratic. Every probability lies between 0 and 1, so reject it.',
    },
  },
  templates: [
    {
      id: 'apply-formula',
      level: 1,
      allowsCalculator: true,
      generate(random) {
        const { a, b, both } = drawEvents(random);
        return {
          stem: tex`${formatFact('A', a)}, ${formatFact('B', b)} and ${formatFact('A and B', both)}. Find $${formatEvent('A given B')}$, to 3 significant figures.`,
          ...createRoundedOptions(both / b, {
            conditionReversed: both / a,
            intersectionForConditional: both,
            conditionIgnored: a,
          }),
          solution: [
            formatFact('A given B', tex`\dfrac{${formatEvent('A and B')}}{${formatEvent('B')}}`),
            math`\dfrac{${both}}{${b}} \approx ${formatSignificant(both / b)}`,
          ],
        };
      },
      verify: isRoundedStemProbability,
    },
    {
      id: 'two-way-table',
      level: 2,
      generate(random) {
        const counts = random.drawSample(listIntegers(3, 24), 4);
        const [juniorBus, juniorWalk, seniorBus, seniorWalk] = counts;
        const [busCount, total] = [juniorBus + seniorBus, sumValues(counts)];
        const table = formatTable([
          ['Year', 'Bus', 'Walk'],
          ['Junior', juniorBus, juniorWalk],
          ['Senior', seniorBus, seniorWalk],
        ]);
        return {
          stem: `The table shows how students travel to school. One is chosen at random. Given that this student takes the bus, find the probability that they are a junior.${table}`,
          ...createOptions(createFraction(juniorBus, busCount), {
            conditionReversed: createFraction(juniorBus, juniorBus + juniorWalk),
            intersectionForConditional: createFraction(juniorBus, total),
            conditionIgnored: createFraction(juniorBus + juniorWalk, total),
          }),
          solution: [
            tex`$${juniorBus} + ${seniorBus} = ${busCount}$ students take the bus.`,
            tex`$${juniorBus}$ of them are juniors, so the probability is $${createFraction(juniorBus, busCount)}$.`,
          ],
        };
      },
      verify(stem, option) {
        const [, [juniorBus, juniorWalk], [seniorBus, seniorWalk]] = readTable(stem);
        return option.formula.isEqualTo(
          evaluateProbability({ latex: formatEvent('A given B') }, [
            juniorWalk,
            juniorBus,
            seniorBus,
            seniorWalk,
          ]),
        );
      },
    },
    {
      id: 'test-independence',
      level: 3,
      generate(random) {
        const [a, b] = random.drawSample([0.2, 0.25, 0.3, 0.4, 0.5, 0.6], 2);
        if (a + b > 0.95) return null;
        const [event, value] = random.drawItem([
          ['A and B', a * b],
          ['A or B', a + b - a * b],
          ["A and B'", a * (1 - b)],
          ["B given A'", b],
        ]);
        return {
          stem: `${formatFact('A', a)} and ${formatFact('B', b)}. Which further fact would show that the events are independent?`,
          answer: formatFact(event, value),
          distractors: {
            independentAsExclusive: random.drawItem([
              formatFact('A and B', 0),
              formatFact('A or B', a + b),
            ]),
            productForUnion: formatFact('A or B', a * b),
            wrongEventCompared: formatFact('A given B', b),
          },
          solution: [
            `The events are independent exactly when ${formatFact('A and B', tex`${a} \times ${b} = ${a * b}`)}.`,
            tex`In a Venn diagram that leaves $${a - a * b}$ in $A$ only and $${b - a * b}$ in $B$ only, so ${formatFact(event, value)}.`,
          ],
        };
      },
      verify: ({ formulas: [a, b] }, option) =>
        isClose(solveRegions([a, b, option.formula])[1], a.value * b.value),
    },
    {
      id: 'condition-on-complement',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const { a, b, both, union, onlyA } = drawEvents(random);
        return {
          stem: tex`${formatFact('A', a)}, ${formatFact('B', b)} and ${formatFact('A or B', union)}. Find $${formatEvent("A given B'")}$, to 3 significant figures.`,
          ...createRoundedOptions(onlyA / (1 - b), {
            conditionComplemented: 1 - both / b,
            conditionReversed: onlyA / a,
            intersectionForConditional: onlyA,
            conditionIgnored: a,
          }),
          solution: [
            formatFact("A and B'", tex`${union} - ${b} = ${onlyA}`),
            formatFact("B'", 1 - b),
            formatFact(
              "A given B'",
              tex`\dfrac{${onlyA}}{${1 - b}} \approx ${formatSignificant(onlyA / (1 - b))}`,
            ),
          ],
        };
      },
      verify: isRoundedStemProbability,
    },
    {
      id: 'faulty-conditional',
      level: 4,
      generate(random) {
        const { a, b, both, union } = drawEvents(random);
        return createFaultyStepVariant(random, {
          task: `A student is given ${formatFact('A', a)}, ${formatFact('B', b)} and ${formatFact('A or B', union)}.`,
          misconceptions: [
            'venn-diagrams.independenceAssumed',
            'venn-diagrams.wholeSetConfused',
            'conditionReversed',
          ],
          reasons: [
            tex`The overlap is $${a} + ${b} - ${union}$`,
            tex`Remove the overlap from $A$`,
            tex`Divide by $${formatEvent("B'")}$`,
          ],
          listLines([isIndependenceAssumed, isOverlapKept, isConditionReversed]) {
            const overlap = isIndependenceAssumed ? a * b : both;
            const onlyA = isOverlapKept ? a : a - overlap;
            return [
              tex`${formatEvent('A and B')} = ${overlap}`,
              tex`${formatEvent("A and B'")} = ${onlyA}`,
              tex`${formatEvent("A given B'")} = ${onlyA} \div ${isConditionReversed ? a : 1 - b}`,
            ];
          },
        });
      },
      verify(stem, option) {
        const regions = solveRegions(stem.formulas.slice(0, 3));
        return isFirstErrorCorrected(stem, option, (line) =>
          line.isEqualTo(evaluateProbability(line, regions)),
        );
      },
    },
    {
      id: 'independent-events-in-ratio',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [k, p] = [random.drawInteger(2, 4), random.drawInteger(2, 8) / 20];
        const [union, largerRoot] = [(k + 1) * p - k * p ** 2, (k + 1) / k - p];
        if (k * p > 0.9) return null;
        return {
          stem: tex`Events $A$ and $B$ are independent, and $A$ is $${k}$ times as likely as $B$. Given that ${formatFact('A or B', union)}, find $${formatEvent('B')}$, to 3 significant figures.`,
          ...createRoundedOptions(p, {
            independentAsExclusive: union / (k + 1),
            productForUnion: Math.sqrt(union / k),
            impossibleRootKept: largerRoot,
          }),
          solution: [
            tex`Let ${formatFact('B', 'p')}. Then ${formatFact('A and B', tex`${k}p^{2}`)}.`,
            math`${k}p + p - ${k}p^{2} = ${union}`,
            tex`The roots are $${p}$ and $${formatSignificant(largerRoot)}$. Only $p = ${p}$ keeps $${formatEvent('A')}$ at most $1$.`,
          ],
        };
      },
      verify({ numbers: [k], formulas }, option) {
        const fact = formulas.at(-2);
        const [p] = findRoots(
          (b) => evaluateProbability(fact, listIndependentRegions(k * b, b)) - fact.value,
          0,
          1 / k,
          7,
        );
        return option.formula.isRoundedFrom(p);
      },
    },
  ],
};
