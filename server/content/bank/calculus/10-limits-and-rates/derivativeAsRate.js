import { formatPoints } from '#authoring/drawnCurves.js';
import { createGraph, plotFunction } from '#authoring/figures.js';
import { createFraction, formatOperand, formatSignificant, math, tex } from '#authoring/format.js';
import { differentiate, findRoots, solveDifferentialEquation } from '#authoring/numerics.js';
import { formatRoundedOption } from '#authoring/options.js';

export default {
  id: 'derivative-as-rate',
  title: 'The derivative as a rate',
  syllabusCodes: ['SL 5.1'],
  misconceptions: {
    amountAsRate: {
      label: 'Amount confused with rate',
      explanation: tex`You mixed up the quantity and its derivative. The function says how much there is; the derivative says how fast that amount is changing.`,
    },
    averageAsInstantaneous: {
      label: 'Average rate used',
      explanation: tex`You used the average rate since the start. The derivative is the rate at one instant, which is the gradient of the tangent there.`,
    },
    totalChangeAsRate: {
      label: 'Total change confused with rate',
      explanation: tex`You treated a rate and a total change as the same thing. A rate is a change per unit of the input, so the length of the interval matters.`,
    },
    amountDividedByTime: {
      label: 'Amount divided by time',
      explanation: tex`You divided the amount by the time. That gives the rate only if the amount started at zero and changed steadily; a rate compares changes.`,
    },
    rateInverted: {
      label: 'Rate turned upside down',
      explanation: tex`You found the time per unit of the quantity. The rate is the change in the quantity divided by the change in time.`,
    },
    startingAmountOmitted: {
      label: 'Starting amount left out',
      explanation: tex`You found the change and stopped. The new amount is the known amount plus that change.`,
    },
    rateAppliedFromZero: {
      label: 'Rate applied to the whole input',
      explanation: tex`You multiplied the rate by the whole new input and added that on. The rate acts only on the change in the input.`,
    },
    midpointAssumed: {
      label: 'Average rate assumed to occur halfway',
      explanation: tex`You took the middle of the interval. That works only when the rate changes steadily; set the derivative equal to the average rate and solve.`,
    },
  },
  templates: [
    {
      id: 'interpret-derivative',
      level: 1,
      generate(random) {
        const [time, rate] = [random.drawInteger(3, 9), random.drawInteger(11, 30)];
        return {
          stem: tex`A tank holds $V(t)$ litres after $t$ minutes. What does $V'(${time}) = ${rate}$ tell you?`,
          answer: `At minute ${time}, it is gaining ${rate} litres a minute`,
          distractors: {
            amountAsRate: `At minute ${time}, it holds ${rate} litres`,
            averageAsInstantaneous: `It gains ${rate} litres a minute on average in the first ${time} minutes`,
            totalChangeAsRate: `It gains ${rate} litres in the first ${time} minutes`,
          },
          solution: [
            tex`$V'$ is the rate of change of volume, in litres per minute.`,
            tex`It is positive at the instant $t = ${time}$, so the volume is then rising at ${rate} litres a minute.`,
          ],
        };
      },
      verification: 'independent-solve',
    },
    {
      id: 'rate-from-tangent',
      level: 2,
      generate(random) {
        const [time, depth, rise] = [
          random.drawInteger(2, 4),
          random.drawInteger(4, 6),
          random.drawItem([-3, -1, 1, 3, 4]),
        ];
        const run = 2;
        const bend = rise > 0 ? 0.25 : -0.25;
        const f = (t) => depth + (rise / run) * (t - time) + bend * (t - time) ** 2;
        const points = [
          [time, depth],
          [time + run, depth + rise],
        ];
        if (f(0) < 0) return null;
        return {
          stem: tex`The graph shows the depth $D$ metres of water after $t$ hours, and its tangent at $t = ${time}$. Find the rate of change of the depth at that time, in metres per hour.`,
          figure: createGraph({
            description: `A curve and its tangent at t = ${time}. The tangent passes through ${formatPoints(points)}.`,
            xRange: [0, 7],
            yRange: [0, 11],
            hasGrid: true,
            xAxis: { label: 't' },
            yAxis: { label: 'D' },
            elements: [
              plotFunction(f, [0, 7], [0, 11]),
              {
                type: 'segment',
                from: [time - run, depth - rise],
                to: points[1],
                tone: 'info',
                isDashed: true,
              },
              points.map((at) => ({ type: 'point', at })),
            ],
          }),
          answer: math`${createFraction(rise, run)}`,
          distractors: {
            amountAsRate: math`${depth}`,
            amountDividedByTime: math`${createFraction(depth, time)}`,
            rateInverted: math`${createFraction(run, rise)}`,
          },
          solution: [
            tex`The rate is the gradient of the tangent, which passes through ${formatPoints(points)}.`,
            math`\frac{${depth + rise} - ${depth}}{${time + run} - ${time}} = ${createFraction(rise, run)}`,
          ],
        };
      },
      verify({ figure }, option) {
        const { from, to } = figure.elements.find(({ type }) => type === 'segment');
        return option.formula.isEqualTo((to[1] - from[1]) / (to[0] - from[0]));
      },
    },
    {
      id: 'rate-from-model',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [start, base, time] = [
          random.drawInteger(3, 9),
          random.drawInteger(12, 16) / 10,
          random.drawInteger(4, 8),
        ];
        const mass = start * base ** time;
        return {
          stem: tex`After $t$ days, the mass of a culture in grams is $$M = ${start} \times ${base}^{t}$$ How fast is it growing at $t = ${time}$, in grams per day?`,
          answer: formatRoundedOption(mass * Math.log(base)),
          distractors: {
            averageAsInstantaneous: formatRoundedOption((mass - start) / time),
            amountDividedByTime: formatRoundedOption(mass / time),
            rateInverted: formatRoundedOption(1 / (mass * Math.log(base))),
          },
          solution: [
            tex`The rate is $\frac{\mathrm{d}M}{\mathrm{d}t}$ at $t = ${time}$.`,
            tex`The calculator's derivative there is $${formatSignificant(mass * Math.log(base))}$ grams per day.`,
          ],
        };
      },
      verify: ({ formula, formulas }, option) =>
        option.formula.isRoundedFrom(differentiate(formula.toFunction('t'))(formulas.at(-1).value)),
    },
    {
      id: 'estimate-from-rate',
      level: 4,
      generate(random) {
        const [count, cost, rate, step] = [
          10 * random.drawInteger(3, 9),
          100 * random.drawInteger(6, 15),
          random.drawInteger(4, 12),
          random.drawSigned(2, 5),
        ];
        return {
          stem: tex`Making $n$ kg of dye costs $C(n)$ euros, where $C(${count}) = ${cost}$ and $C'(${count}) = ${rate}$. Estimate $C(${count + step})$.`,
          answer: math`${cost + rate * step}`,
          distractors: {
            totalChangeAsRate: math`${cost + rate * Math.sign(step)}`,
            startingAmountOmitted: math`${rate * step}`,
            rateAppliedFromZero: math`${cost + rate * (count + step)}`,
          },
          solution: [
            tex`Near $n = ${count}$, the cost changes by about ${rate} euros per kilogram.`,
            math`${cost} + ${rate} \times ${formatOperand(step)} = ${cost + rate * step}`,
          ],
        };
      },
      verify({ numbers: [count, cost, , rate, newCount] }, option) {
        return option.formula.isEqualTo(
          solveDifferentialEquation(() => rate, [count, cost], newCount),
        );
      },
    },
    {
      id: 'rate-equals-average',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [start, base, duration] = [
          10 * random.drawInteger(2, 9),
          random.drawInteger(12, 16) / 10,
          random.drawInteger(6, 10),
        ];
        const end = start * base ** duration;
        const averageRate = (end - start) / duration;
        const solveForAmount = (amount) => Math.log(amount / start) / Math.log(base);
        const solveForRate = (rate) => solveForAmount(rate / Math.log(base));
        if (averageRate <= start) return null;
        return {
          stem: tex`After $t$ weeks, weed covers $A$ square metres of a lake, where $$A = ${start} \times ${base}^{t}$$ Find $t$ when the area is growing at its average rate for $0 \le t \le ${duration}$.`,
          answer: formatRoundedOption(solveForRate(averageRate)),
          distractors: {
            midpointAssumed: formatRoundedOption(duration / 2),
            amountAsRate: formatRoundedOption(solveForAmount(averageRate)),
            totalChangeAsRate: formatRoundedOption(solveForRate(end - start)),
          },
          solution: [
            tex`The average rate is $\frac{${formatSignificant(end, 5)} - ${start}}{${duration}} \approx ${formatSignificant(averageRate, 4)}$.`,
            tex`Graph $\frac{\mathrm{d}A}{\mathrm{d}t}$ and find where it takes this value: $t \approx ${formatSignificant(solveForRate(averageRate))}$.`,
          ],
        };
      },
      verify({ formula, formulas }, option) {
        const [f, end] = [formula.toFunction('t'), formulas.at(-1).value];
        const [time] = findRoots((t) => differentiate(f)(t) - (f(end) - f(0)) / end, 0, end, 5);
        return option.formula.isRoundedFrom(time);
      },
    },
  ],
};
