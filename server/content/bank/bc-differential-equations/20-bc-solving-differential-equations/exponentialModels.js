import { formatExponential } from '#authoring/calculusNotation.js';
import { createFraction, formatFixed, formatSum, math, tex } from '#authoring/format.js';
import { integrate, solveDifferentialEquation } from '#authoring/numerics.js';
import { createLatexOptions, createOptions } from '#authoring/options.js';
import { isParticularSolution, rewriteFormula } from '#authoring/verifiers.js';

const formatDecimal = (value) => formatFixed(value, 3);
const isRoundedToThousandths = (option, expected) =>
  Math.abs(option.formula.value - expected) < 5.01e-4;

/** Returns the time that dy/dt = getRate(y) takes from y = `from` to y = `to`. */
const computeElapsedTime = (getRate, from, to) => integrate((y) => 1 / getRate(y), from, to);

/** Returns the k for which dy/dt = ky goes from y = `from` to y = `to` in `time`. */
const fitGrowthConstant = (from, to, time) => computeElapsedTime((y) => y, from, to) / time;

export default {
  id: 'bc-exponential-models',
  title: 'Exponential growth and decay',
  syllabusCodes: ['BC 7.8'],
  misconceptions: {
    linearChange: {
      label: 'Change taken as linear',
      explanation: tex`You assumed that the quantity changes by the same amount in each unit of time. Its rate is proportional to its size, so it changes by the same factor: $y = y_{0}e^{kt}$.`,
    },
    initialValueAdded: {
      label: 'Initial value fitted by adding',
      explanation: tex`You shifted $e^{kt}$ by a constant to match the initial value. The constant multiplies: $y = y_{0}e^{kt}$.`,
    },
    constantsSwapped: {
      label: 'k and the initial value swapped',
      explanation: tex`You put the initial value in the exponent. In $y = y_{0}e^{kt}$, the constant from the differential equation multiplies $t$.`,
    },
    discreteGrowth: {
      label: 'k taken as a percentage per unit time',
      explanation: tex`You used a factor of $1 + k$ for each unit of time. The change is continuous, so the factor is $e^{k}$.`,
    },
    logarithmOmitted: {
      label: 'Logarithm left out',
      explanation: tex`You set $kt$ equal to the ratio of the two amounts. That ratio equals $e^{kt}$, so take its natural logarithm.`,
    },
    multipliedByConstant: {
      label: 'Multiplied by k instead of dividing',
      explanation: tex`You multiplied $\ln 2$ by the size of $k$. From $|k|t = \ln 2$, divide by it.`,
    },
    timeIgnored: {
      label: 'Elapsed time ignored',
      explanation: tex`You treated the given change as happening in one unit of time. The logarithm of the ratio is $k$ times the elapsed time, so divide by that time.`,
    },
    lostAmountUsed: {
      label: 'Amount lost used as amount left',
      explanation: tex`You put the percentage that has decayed into the model. The model gives the amount that remains, so subtract from $100\%$ first.`,
    },
    amountGivenForRate: {
      label: 'Amount given instead of the rate',
      explanation: tex`You found the size of the population. Its rate of growth is $k$ times that size.`,
    },
    firstReadingTakenAsInitial: {
      label: 'First reading taken as the initial value',
      explanation: tex`You used the first measurement as the value at $t = 0$. It was taken later, so work back from it with the factor $e^{-kt}$.`,
    },
  },
  templates: [
    {
      id: 'write-solution',
      level: 1,
      generate(random) {
        const [k, start] = [random.drawSigned(2, 6), random.drawInteger(3, 12)];
        const formatGrowth = (rate) => formatExponential(rate, 't', 'e');
        return {
          stem: tex`Solve $\frac{dy}{dt} = ${k}y$ with $y(0) = ${start}$.`,
          ...createLatexOptions(
            `${start}${formatGrowth(k)}`,
            {
              linearChange: formatSum(start, [k * start, 't']),
              initialValueAdded: formatSum(formatGrowth(k), start - 1),
              constantsSwapped: `${k}${formatGrowth(start)}`,
            },
            (latex) => `y = ${latex}`,
          ),
          solution: [
            tex`The solution of $\frac{dy}{dt} = ky$ is $y = y_{0}e^{kt}$.`,
            tex`Here $k = ${k}$ and $y_{0} = ${start}$.`,
          ],
        };
      },
      verify: (stem, option) =>
        isParticularSolution(stem, { formula: rewriteFormula(option.formula, /t/g, 'x') }),
    },
    {
      id: 'doubling-time-or-half-life',
      level: 2,
      allowsCalculator: true,
      generate(random) {
        const k = random.drawSigned(3, 30) / 100;
        const [name, ratio] = k > 0 ? ['doubling time', 2] : ['half-life', 0.5];
        const time = Math.log(ratio) / k;
        return {
          stem: tex`A quantity satisfies $\frac{dy}{dt} = ${k}y$, with $t$ in days. Find its ${name}, in days.`,
          ...createLatexOptions(
            time,
            {
              linearChange: (ratio - 1) / k,
              discreteGrowth: Math.log(ratio) / Math.log(1 + k),
              multipliedByConstant: Math.log(ratio) * k,
              logarithmOmitted: k > 0 ? ratio / k : null,
            },
            formatDecimal,
          ),
          solution: [
            tex`$y = y_{0}e^{${k}t}$, so solve $e^{${k}t} = ${ratio}$.`,
            math`t = \dfrac{\ln(${ratio})}{${k}} = ${formatDecimal(time)}`,
          ],
        };
      },
      verify({ text, formula }, option) {
        const end = text.includes('half-life') ? 0.5 : 2;
        return isRoundedToThousandths(option, computeElapsedTime(formula.toFunction('y'), 1, end));
      },
    },
    {
      id: 'find-growth-constant',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [start, time] = [50 * random.drawInteger(2, 8), random.drawInteger(3, 8)];
        const end = start + 50 * random.drawInteger(3, 12);
        const ratio = end / start;
        const k = Math.log(ratio) / time;
        return {
          stem: tex`A culture grows according to $\frac{dy}{dt} = ky$, with $t$ in hours. It goes from $${start}$ to $${end}$ cells in $${time}$ hours. Find $k$.`,
          ...createLatexOptions(
            k,
            {
              linearChange: (ratio - 1) / time,
              discreteGrowth: ratio ** (1 / time) - 1,
              logarithmOmitted: ratio / time,
              timeIgnored: Math.log(ratio),
            },
            formatDecimal,
          ),
          solution: [
            math`${end} = ${start}e^{${time}k}`,
            math`k = \frac{1}{${time}}\ln\left(${createFraction(end, start)}\right) = ${formatDecimal(k)}`,
          ],
        };
      },
      verify: ({ numbers }, option) =>
        isRoundedToThousandths(option, fitGrowthConstant(...numbers)),
    },
    {
      id: 'time-from-half-life',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const halfLife = random.drawInteger(3, 12);
        const lostPercentage = random.drawItem([20, 30, 40, 60, 70, 80, 90]);
        const remaining = 1 - lostPercentage / 100;
        const time = -halfLife * Math.log2(remaining);
        return {
          stem: tex`A drug leaves the body at a rate proportional to the amount present, with a half-life of $${halfLife}$ hours. After how many hours has $${lostPercentage}\%$ of a dose gone?`,
          ...createLatexOptions(
            time,
            {
              linearChange: (halfLife * lostPercentage) / 50,
              lostAmountUsed: -halfLife * Math.log2(1 - remaining),
              timeIgnored: time / halfLife,
            },
            formatDecimal,
          ),
          solution: [
            tex`$e^{${halfLife}k} = 0.5$, so $k = -\frac{\ln(2)}{${halfLife}}$.`,
            tex`The share that remains is $${remaining}$, so $t = \frac{\ln(${remaining})}{k} = ${formatDecimal(time)}$.`,
          ],
        };
      },
      verify({ numbers: [halfLife, lostPercentage] }, option) {
        const k = fitGrowthConstant(100, 50, halfLife);
        const time = computeElapsedTime((y) => k * y, 100, 100 - lostPercentage);
        return isRoundedToThousandths(option, time);
      },
    },
    {
      id: 'initial-rate-from-readings',
      level: 5,
      generate(random) {
        const [gap, ratio] = [random.drawInteger(2, 4), random.drawInteger(2, 3)];
        const [intervalCount, multiple] = [random.drawInteger(1, 2), random.drawInteger(1, 5)];
        const [start, firstTime] = [10 * gap * multiple, gap * intervalCount];
        const first = start * ratio ** intervalCount;
        const formatRate = (coefficient) => tex`${coefficient}\ln(${ratio})`;
        return {
          stem: tex`A population grows at a rate proportional to its size. It is $${first}$ at $t = ${firstTime}$ and $${first * ratio}$ at $t = ${firstTime + gap}$. How fast was it growing at $t = 0$?`,
          ...createOptions(formatRate(start / gap), {
            linearChange: (first * (ratio - 1)) / gap,
            amountGivenForRate: start,
            firstReadingTakenAsInitial: formatRate(first / gap),
          }),
          solution: [
            tex`$e^{${gap}k} = ${ratio}$, so $k = \frac{\ln(${ratio})}{${gap}}$.`,
            tex`Working back, $y(0) = ${first}e^{-${firstTime}k} = ${start}$.`,
            tex`The rate is $k \times ${start} = ${formatRate(start / gap)}$.`,
          ],
        };
      },
      verify({ numbers: [first, firstTime, second, secondTime] }, option) {
        const k = fitGrowthConstant(first, second, secondTime - firstTime);
        const start = solveDifferentialEquation((t, y) => k * y, [firstTime, first], 0);
        return option.formula.isEqualTo(k * start);
      },
    },
  ],
};
