import { formatDecimal, formatIntegral } from '#authoring/apNotation.js';
import { formatPolynomial, math, tex } from '#authoring/format.js';
import { findRoots, integrate, solveDifferentialEquation } from '#authoring/numerics.js';
import { isDecimalOf } from '#authoring/verifiers.js';

import {
  createSegmentGraph,
  formatDecimalDigits,
  integrateSegmentGraph,
} from './integralQuestions.js';

export default {
  id: 'bc-accumulation-in-context',
  title: 'Accumulation in context',
  syllabusCodes: ['BC 8.3'],
  misconceptions: {
    changeAsAmount: {
      label: 'Change taken as the amount',
      explanation: tex`You treated the integral of the rate as the amount present. It is only the change; the amount also includes what was there at the start.`,
    },
    integralAsRate: {
      label: 'Integral given the units of a rate',
      explanation: tex`You read the integral as a rate. Integrating multiplies the rate by time, so the time unit cancels and leaves an amount.`,
    },
    rateChangeUsed: {
      label: 'Change in the rate used',
      explanation: tex`You used how much the rate changes over the interval. The change in the amount is the integral of the rate.`,
    },
    rateAssumedConstant: {
      label: 'Final rate used throughout',
      explanation: tex`You multiplied the final rate by the time. The rate varies, so it has to be integrated.`,
    },
    outflowIgnored: {
      label: 'Outflow left out',
      explanation: tex`You counted only what comes in. The amount changes at the net rate: rate in minus rate out.`,
    },
    outflowNotAccumulated: {
      label: 'Outflow rate subtracted only once',
      explanation: tex`You subtracted the outflow rate as if it were an amount. It acts for the whole interval, so multiply it by the time.`,
    },
    ratesAdded: {
      label: 'Inflow and outflow added',
      explanation: tex`You added the two rates. What flows out reduces the amount, so subtract it.`,
    },
    greatestRateUsed: {
      label: 'Greatest rate taken as greatest amount',
      explanation: tex`You used the time when the inflow is fastest. The amount keeps growing until the inflow drops below the outflow.`,
    },
    endAssumedGreatest: {
      label: 'Final amount assumed greatest',
      explanation: tex`You gave the amount at the end. It was already falling by then; check the time when the net rate changes from positive to negative.`,
    },
  },
  templates: [
    {
      id: 'interpret-integral',
      level: 1,
      generate(random) {
        const [from, to, total] = [
          random.drawInteger(1, 3),
          random.drawInteger(5, 9),
          5 * random.drawInteger(6, 19),
        ];
        const period = tex`from $t = ${from}$ to $t = ${to}$`;
        return {
          stem: tex`Water enters a tank at $R(t)$ gallons per hour. What does this tell you? $$${formatIntegral('R(t)', [from, to], 't')} = ${total}$$`,
          answer: `${total} gallons enter ${period}`,
          distractors: {
            changeAsAmount: tex`The tank holds ${total} gallons at $t = ${to}$`,
            integralAsRate: `${total} gallons per hour enter ${period}`,
            rateChangeUsed: `The flow rises by ${total} gallons per hour ${period}`,
          },
          solution: [
            'Gallons per hour multiplied by hours gives gallons.',
            `The integral is the amount that enters ${period}.`,
          ],
        };
      },
      verification: 'independent-solve',
    },
    {
      id: 'start-plus-change',
      level: 2,
      generate(random) {
        const [start, a, b, time] = [
          10 * random.drawInteger(2, 9),
          random.drawInteger(1, 4),
          random.drawInteger(1, 9),
          random.drawInteger(3, 6),
        ];
        const change = a * time ** 2 + b * time;
        return {
          stem: tex`A silo holds $${start}$ tons of grain at $t = 0$. Grain is added at $${formatPolynomial([2 * a, b], 't')}$ tons per hour. How many tons does it hold at $t = ${time}$ hours?`,
          answer: math`${start + change}`,
          distractors: {
            changeAsAmount: math`${change}`,
            rateChangeUsed: math`${start + 2 * a * time}`,
            rateAssumedConstant: math`${start + (2 * a * time + b) * time}`,
          },
          solution: [
            tex`The grain added is $\left[${formatPolynomial([a, b, 0], 't')}\right]_{0}^{${time}} = ${change}$.`,
            math`${start} + ${change} = ${start + change}`,
          ],
        };
      },
      verify: ({ formulas: [start, from, rate, to] }, option) =>
        option.formula.isEqualTo(
          start.value + integrate(rate.toFunction('t'), from.value, to.value),
        ),
    },
    {
      id: 'inflow-minus-outflow',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [start, a, b, time] = [
          10 * random.drawInteger(6, 12),
          random.drawInteger(2, 5),
          random.drawInteger(3, 8),
          random.drawInteger(4, 8),
        ];
        const inflow = integrate((t) => a * Math.sqrt(t ** 2 + 1), 0, time);
        const outflow = integrate((t) => b * Math.log(t + 2), 0, time);
        return {
          stem: tex`A tank holds $${start}$ gallons at $t = 0$. Water enters at $${a}\sqrt{t^{2} + 1}$ and leaves at $${b}\ln(t + 2)$ gallons per hour. How many gallons does it hold at $t = ${time}$ hours?`,
          answer: formatDecimal(start + inflow - outflow),
          distractors: {
            changeAsAmount: formatDecimal(inflow - outflow),
            outflowIgnored: formatDecimal(start + inflow),
            ratesAdded: formatDecimal(start + inflow + outflow),
          },
          solution: [
            tex`Integrating from $0$ to $${time}$, about $${formatDecimalDigits(inflow)}$ gallons enter and $${formatDecimalDigits(outflow)}$ leave.`,
            tex`Add the net change to $${start}$ to get $${formatDecimalDigits(start + inflow - outflow)}$.`,
          ],
        };
      },
      verify({ formulas: [start, from, inflow, outflow, to] }, option) {
        const getNetRate = (t) => inflow.evaluate({ t }) - outflow.evaluate({ t });
        return isDecimalOf(
          option,
          solveDifferentialEquation(getNetRate, [from.value, start.value], to.value),
        );
      },
    },
    {
      id: 'inflow-graph-with-outflow',
      level: 4,
      generate(random) {
        const [start, outflow, corner, first, top] = [
          5 * random.drawInteger(3, 9),
          random.drawInteger(2, 4),
          2 * random.drawInteger(1, 3),
          random.drawInteger(0, 3),
          random.drawInteger(5, 7),
        ];
        const inflow = (corner * (first + top)) / 2 + (8 - corner) * top;
        const amount = start + inflow - 8 * outflow;
        return {
          stem: tex`The graph shows the rate $R$, in tons per hour, at which sand arrives at a yard. Sand is removed at $${outflow}$ tons per hour. There are $${start}$ tons at $t = 0$. How many are there at $t = 8$?`,
          figure: createSegmentGraph(
            [
              [0, first],
              [corner, top],
              [8, top],
            ],
            [0, 8],
            ['t', 'R'],
          ),
          answer: math`${amount}`,
          distractors: {
            outflowIgnored: math`${start + inflow}`,
            outflowNotAccumulated: math`${start + inflow - outflow}`,
            rateAssumedConstant: math`${start + 8 * (top - outflow)}`,
          },
          solution: [
            tex`The area under the graph is $${inflow}$ tons, and $8 \times ${outflow} = ${8 * outflow}$ tons are removed.`,
            math`${start} + ${inflow} - ${8 * outflow} = ${amount}`,
          ],
        };
      },
      verify({ figure, numbers: [outflow, start, from, to] }, option) {
        const change = integrateSegmentGraph(figure, from, to) - integrate(() => outflow, from, to);
        return Math.abs(start + change - option.formula.value) < 1e-3;
      },
    },
    {
      id: 'greatest-amount',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [start, a, outflow, scale] = [
          10 * random.drawInteger(4, 9),
          random.drawInteger(10, 16),
          random.drawInteger(3, 6),
          random.drawInteger(2, 4),
        ];
        const endTime = 3 * scale;
        const getAmount = (t) => start + a * scale * (1 - Math.cos(t / scale)) - outflow * t;
        const peakTime = scale * (Math.PI - Math.asin(outflow / a));
        return {
          stem: tex`A pond holds $${start}$ cubic feet at $t = 0$. For $0 \le t \le ${endTime}$ hours, water enters at $${a}\sin\left(\frac{t}{${scale}}\right)$ and drains at $${outflow}$ cubic feet per hour. Find the greatest volume in the pond.`,
          answer: formatDecimal(getAmount(peakTime)),
          distractors: {
            greatestRateUsed: formatDecimal(getAmount((scale * Math.PI) / 2)),
            endAssumedGreatest: formatDecimal(getAmount(endTime)),
            changeAsAmount: formatDecimal(getAmount(peakTime) - start),
          },
          solution: [
            tex`The net rate changes from positive to negative at $t \approx ${formatDecimalDigits(peakTime)}$.`,
            tex`Adding its integral up to then to $${start}$ gives $${formatDecimalDigits(getAmount(peakTime))}$.`,
            tex`That exceeds the end values, $${start}$ and $${formatDecimalDigits(getAmount(endTime))}$.`,
          ],
        };
      },
      verify({ formulas: [start, , interval, inflow, outflow] }, option) {
        const getNetRate = (t) => inflow.evaluate({ t }) - outflow.value;
        const times = [...interval.numbers, ...findRoots(getNetRate, ...interval.numbers, 23)];
        return isDecimalOf(
          option,
          start.value + Math.max(...times.map((t) => integrate(getNetRate, 0, t))),
        );
      },
    },
  ],
};
