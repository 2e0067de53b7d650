import { createFraction, math, tex } from '#authoring/format.js';
import { differentiate, findRoots } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';
import { rewriteFormula } from '#authoring/verifiers.js';

const MAX_POPULATION = 1e5;

const formatEquation = (latex) => tex`$$\frac{dP}{dt} = ${latex}$$`;

/** Renames P, because the evaluator reads `P(…)` as a function call. */
const readRate = ({ formula }) => rewriteFormula(formula, /P/g, 'x').toFunction();

const findCapacity = (stem) => findRoots(readRate(stem), 1, MAX_POPULATION, 1)[0];

const findFastestLevel = (stem) =>
  findRoots(differentiate(readRate(stem), 1), 1, MAX_POPULATION, 1)[0];

export default {
  id: 'bc-logistic-models',
  title: 'Logistic models',
  syllabusCodes: ['BC 7.9'],
  misconceptions: {
    halfCapacityGiven: {
      label: 'Fastest-growth level given instead',
      explanation: tex`You gave half the carrying capacity, the population at which growth is fastest. Reread what is asked: the limit is the whole capacity, and the greatest rate is $\frac{dP}{dt}$ at that halfway level.`,
    },
    growthTakenAsUnbounded: {
      label: 'Limiting factor ignored',
      explanation: tex`You treated the growth as exponential. The second factor or term reduces the rate as $P$ rises, and brings it to zero at the carrying capacity.`,
    },
    zeroEquilibriumChosen: {
      label: 'The zero equilibrium chosen',
      explanation: tex`You chose the other value at which $\frac{dP}{dt} = 0$. A positive population moves away from $0$ and towards the carrying capacity.`,
    },
    capacityMisread: {
      label: 'Capacity read without rearranging',
      explanation: tex`You took the denominator as the carrying capacity. That works only in the form $kP\left(1 - \frac{P}{L}\right)$, so find where $\frac{dP}{dt} = 0$.`,
    },
    fastestAtCapacity: {
      label: 'Growth taken as fastest at capacity',
      explanation: tex`You took growth to be fastest where the population is largest. At the carrying capacity the rate is zero; it peaks at half that level.`,
    },
    fastestAtStart: {
      label: 'Growth taken as fastest at the start',
      explanation: tex`You assumed that growth only slows down. Below half the carrying capacity it speeds up, so the peak is at that halfway level.`,
    },
    constantFromExponentialModel: {
      label: 'k found without the limiting factor',
      explanation: tex`You found $k$ by dividing the greatest rate by the population. There the factor $1 - \frac{P}{L}$ equals $\frac{1}{2}$, so include it when you solve for $k$.`,
    },
    rateAssumedConstant: {
      label: 'Greatest rate assumed to continue',
      explanation: tex`You kept the rate at its greatest value. The rate depends on $P$, so find $k$ and substitute the new population.`,
    },
  },
  templates: [
    {
      id: 'read-capacity',
      level: 1,
      generate(random) {
        const [k, capacity] = [random.drawInteger(1, 8) / 10, 100 * random.drawInteger(2, 12)];
        return {
          stem: tex`A population starts at $${10 * random.drawInteger(2, 9)}$ and satisfies ${formatEquation(tex`${k}P\left(1 - \frac{P}{${capacity}}\right)`)} What value does it approach in the long run?`,
          ...createOptions(capacity, {
            halfCapacityGiven: capacity / 2,
            growthTakenAsUnbounded: '\\infty',
            zeroEquilibriumChosen: 0,
          }),
          solution: [
            tex`The rate is positive until $P = ${capacity}$, where it is zero.`,
            tex`So $P$ approaches the carrying capacity, $${capacity}$.`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(findCapacity(stem)),
    },
    {
      id: 'limit-from-expanded-form',
      level: 2,
      generate(random) {
        const [a, divisor] = [random.drawInteger(3, 6), 20 * random.drawInteger(2, 10)];
        const capacity = a * divisor;
        const start = random.drawItem([10, 30, capacity + 50]);
        return {
          stem: tex`Given $P(0) = ${start}$ and ${formatEquation(tex`${a}P - \frac{P^{2}}{${divisor}}`)} find $\displaystyle\lim_{t \to \infty} P(t)$.`,
          ...createOptions(capacity, {
            capacityMisread: divisor,
            halfCapacityGiven: capacity / 2,
            growthTakenAsUnbounded: '\\infty',
            zeroEquilibriumChosen: 0,
          }),
          solution: [
            math`\frac{dP}{dt} = ${a}P\left(1 - \frac{P}{${capacity}}\right)`,
            tex`Every positive solution approaches the carrying capacity, $${capacity}$.`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(findCapacity(stem)),
    },
    {
      id: 'fastest-growth-level',
      level: 3,
      generate(random) {
        const [a, divisor] = [random.drawInteger(3, 6), 20 * random.drawInteger(3, 10)];
        const [start, capacity] = [5 * random.drawInteger(2, 5), a * divisor];
        return {
          stem: tex`A population starts at $${start}$ and satisfies ${formatEquation(tex`P\left(${a} - \frac{P}{${divisor}}\right)`)} How large is it when it is growing fastest?`,
          ...createOptions(capacity / 2, {
            fastestAtCapacity: capacity,
            fastestAtStart: start,
            capacityMisread: divisor / 2,
          }),
          solution: [
            tex`The bracket is zero at $P = ${capacity}$, the carrying capacity.`,
            tex`The rate is a quadratic in $P$ that peaks halfway, at $P = ${capacity / 2}$.`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(findFastestLevel(stem)),
    },
    {
      id: 'greatest-rate',
      level: 4,
      generate(random) {
        const [k, capacity] = [random.drawInteger(1, 5) / 1000, 200 * random.drawInteger(1, 5)];
        const start = 10 * random.drawInteger(1, 5);
        const getRate = (population) => k * population * (capacity - population);
        const half = capacity / 2;
        return {
          stem: tex`A population starts at $${start}$ and satisfies ${formatEquation(`${k}P(${capacity} - P)`)} Find its greatest rate of growth.`,
          ...createOptions(getRate(half), {
            halfCapacityGiven: half,
            fastestAtStart: getRate(start),
            growthTakenAsUnbounded: '\\infty',
          }),
          solution: [
            tex`Growth is fastest at half the carrying capacity, $P = ${half}$.`,
            math`\frac{dP}{dt} = ${k} \times ${half} \times ${half} = ${getRate(half)}`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(readRate(stem)(findFastestLevel(stem))),
    },
    {
      id: 'rate-from-peak',
      level: 5,
      generate(random) {
        const [peakLevel, peakRate] = [
          100 * random.drawInteger(2, 8),
          25 * random.drawInteger(1, 6),
        ];
        const level = (peakLevel * random.drawItem([1, 2, 3, 4])) / 5;
        const k = createFraction(2 * peakRate, peakLevel);
        const rate = k.mul(level * (2 * peakLevel - level), 2 * peakLevel);
        return {
          stem: tex`A herd grows logistically. It grows fastest when it has $${peakLevel}$ animals, and its rate is then $${peakRate}$ animals per year. Find its rate of growth when it has $${level}$ animals.`,
          ...createOptions(rate, {
            growthTakenAsUnbounded: createFraction(peakRate * level, peakLevel),
            rateAssumedConstant: peakRate,
            constantFromExponentialModel: rate.div(2),
          }),
          solution: [
            tex`The carrying capacity is $${2 * peakLevel}$, so $\frac{dP}{dt} = kP\left(1 - \frac{P}{${2 * peakLevel}}\right)$.`,
            tex`$${peakRate} = k \times ${peakLevel} \times \frac{1}{2}$, so $k = ${k}$.`,
            tex`At $P = ${level}$ the rate is $${rate}$ animals per year.`,
          ],
        };
      },
      // Uses the vertex form of the parabola through the origin.
      verify: ({ numbers: [peakLevel, peakRate, level] }, option) =>
        option.formula.isEqualTo(peakRate * (1 - (level / peakLevel - 1) ** 2)),
    },
  ],
};
