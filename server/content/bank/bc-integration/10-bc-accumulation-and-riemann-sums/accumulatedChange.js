import { formatInline, formatSum, tex } from '#authoring/format.js';
import { listIntegers, sumValues } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import { createPolylineFigure, drawLobes, raisePolyline, readPolyline } from '../polylines.js';

const RATE_CONTEXTS = [
  { event: 'Water flows into a tank', unit: 'litres' },
  { event: 'Sand falls onto a pile', unit: 'kilograms' },
  { event: 'A pump moves oil', unit: 'barrels' },
  { event: 'A phone downloads data', unit: 'megabytes' },
  { event: 'A heater uses energy', unit: 'joules' },
];

const createRateFigure = (points) => createPolylineFigure(points, { xLabel: 't', yLabel: 'r' });
const sumMagnitudes = (areas) => sumValues(areas.map(Math.abs));
const formatAreas = (areas) => areas.map(formatInline).join(', ');

export default {
  id: 'bc-accumulated-change',
  title: 'Area as accumulated change',
  syllabusCodes: ['BC 6.1'],
  misconceptions: {
    rateAsAmount: {
      label: 'Height of the graph read as the amount',
      explanation: tex`You answered with the height of the graph, which is a rate. The amount that builds up is rate times time, which is the area under the graph.`,
    },
    slopeUsed: {
      label: 'Change in the rate used, not the area',
      explanation: tex`You looked at how the rate itself changes. That describes the rise or slope of the graph. The change in the amount is the area under it.`,
    },
    squareUnitsUsed: {
      label: 'Area given in square units',
      explanation: tex`You squared the unit because the quantity is an area. The two axes have different units, so multiply them: an amount per unit of time, times a time, is an amount.`,
    },
    finalRateThroughout: {
      label: 'Final rate used for the whole time',
      explanation: tex`You multiplied the last rate by the total time. That works only for a constant rate. Split the region under the graph into shapes and add their areas.`,
    },
    signIgnored: {
      label: 'Area below the axis counted as a gain',
      explanation: tex`You counted every area as positive. Below the axis the rate is negative and the amount is falling, so that area is subtracted.`,
    },
    lossesDropped: {
      label: 'Losses left out',
      explanation: tex`You counted only what was gained. Net change is the gains minus the losses, so subtract what leaves as well.`,
    },
    triangleAsRectangle: {
      label: 'Peak rate used for each whole stretch',
      explanation: tex`You multiplied each peak rate by the full width, which gives rectangles. The regions are triangles, so each area is half of base times height.`,
    },
    changeAsAmount: {
      label: 'Change given as the amount',
      explanation: tex`You gave the signed area, which is only the change. Combine it with the amount that you know at one time to get the amount at another.`,
    },
    changeAddedBackwards: {
      label: 'Change added when going back in time',
      explanation: tex`You added the net change to the later amount. Later equals earlier plus change, so subtract the change to go back.`,
    },
    peakRateAsPeakAmount: {
      label: 'Fastest rate taken as the greatest amount',
      explanation: tex`You found the amount at the moment when the rate is highest. It is still growing then, and keeps growing for as long as more enters than leaves.`,
    },
  },
  templates: [
    {
      id: 'units-of-area',
      level: 1,
      generate(random) {
        const { event, unit } = random.drawItem(RATE_CONTEXTS);
        const time = random.drawItem(['second', 'minute', 'hour']);
        return {
          stem: tex`${event} at a rate of $r(t)$ ${unit} per ${time}, where $t$ is in ${time}s. What are the units of the area under the graph of $r$?`,
          answer: unit,
          distractors: {
            rateAsAmount: `${unit} per ${time}`,
            slopeUsed: `${unit} per ${time} per ${time}`,
            squareUnitsUsed: `square ${unit}`,
          },
          solution: [
            `An area is height times width: ${unit} per ${time}, times ${time}s.`,
            `The ${time}s cancel, leaving ${unit}.`,
          ],
        };
      },
      verification: 'independent-solve',
    },
    {
      id: 'total-from-positive-rate',
      level: 2,
      generate(random) {
        const [startRate, endRate] = random.drawSample([1, 2, 3, 4, 5, 6, 7], 2);
        const [corner, end] = [random.drawInteger(2, 4), random.drawInteger(5, 8)];
        if (endRate - startRate > 2) return null;
        const areas = [startRate * corner, ((startRate + endRate) * (end - corner)) / 2];
        return {
          stem: tex`The graph shows the rate $r$, in litres per minute, at which water enters a tank. How many litres enter from $t = 0$ to $t = ${end}$ minutes?`,
          figure: createRateFigure([
            [0, startRate],
            [corner, startRate],
            [end, endRate],
          ]),
          ...createOptions(sumValues(areas), {
            rateAsAmount: endRate,
            slopeUsed: endRate - startRate,
            finalRateThroughout: endRate * end,
          }),
          solution: [
            tex`The amount is the area under the graph: a rectangle of area $${areas[0]}$ and a trapezoid of area $${areas[1]}$.`,
            tex`$${formatSum(...areas)} = ${sumValues(areas)}$ litres.`,
          ],
        };
      },
      verify: (stem, option) =>
        option.formula.isEqualTo(readPolyline(stem).accumulate(stem.formulas.at(-1).value)),
    },
    {
      id: 'net-change',
      level: 3,
      generate(random) {
        const { points, areas, end } = drawLobes(random, 3, random.drawItem([-1, 1]));
        const change = sumValues(areas);
        return {
          stem: tex`The graph shows the rate of change $r$ of a river's depth, in centimetres per hour. Find the net change in depth, in centimetres, from $t = 0$ to $t = ${end}$ hours.`,
          figure: createRateFigure(points),
          ...createOptions(change, {
            signIgnored: sumMagnitudes(areas),
            lossesDropped: sumValues(areas.filter((area) => area > 0)),
            triangleAsRectangle: 2 * change,
          }),
          solution: [
            tex`The three triangles have signed areas ${formatAreas(areas)}.`,
            tex`The net change is $${formatSum(...areas)} = ${change}$ cm.`,
          ],
        };
      },
      verify: (stem, option) =>
        option.formula.isEqualTo(readPolyline(stem).accumulate(stem.formulas.at(-1).value)),
    },
    {
      id: 'earlier-amount',
      level: 4,
      generate(random) {
        const { points, areas, end } = drawLobes(random, 3, -1);
        const [change, finalAmount] = [sumValues(areas), random.drawInteger(25, 60)];
        return {
          stem: tex`The graph shows the rate of change $r$ of the grain in a silo, in tonnes per day. At $t = ${end}$ days the silo holds $${finalAmount}$ tonnes. How many tonnes did it hold at $t = 0$?`,
          figure: createRateFigure(points),
          ...createOptions(finalAmount - change, {
            changeAddedBackwards: finalAmount + change,
            signIgnored: finalAmount - sumMagnitudes(areas),
            lossesDropped: finalAmount - areas[1],
            triangleAsRectangle: finalAmount - 2 * change,
          }),
          solution: [
            tex`The signed areas are ${formatAreas(areas)}, so the net change is $${change}$ tonnes.`,
            tex`Subtract the change from the later amount: $${formatSum(finalAmount, -change)} = ${finalAmount - change}$ tonnes.`,
          ],
        };
      },
      verify(stem, option) {
        const [, time, finalAmount] = stem.formulas;
        return finalAmount.isEqualTo(
          option.formula.value + readPolyline(stem).accumulate(time.value),
        );
      },
    },
    {
      id: 'greatest-amount',
      level: 5,
      generate(random) {
        const { points, areas, zeros, peaks, end } = drawLobes(random, 3);
        const [outflow, initialAmount] = [random.drawInteger(3, 4), 5 * random.drawInteger(2, 8)];
        if (peaks[1][1] + outflow < 0 || peaks[0][1] <= peaks[2][1]) return null;
        const amounts = zeros.map(
          (zero, index) => initialAmount + sumValues(areas.slice(0, index)),
        );
        if (amounts[1] === amounts[3]) return null;
        const maximum = Math.max(...amounts);
        return {
          stem: tex`A tank holds $${initialAmount}$ litres at $t = 0$. Water enters at the rate $r$ shown, in litres per minute, and drains at a steady $${outflow}$ litres per minute. Find the greatest number of litres in the tank for $0 \le t \le ${end}$.`,
          figure: createRateFigure(raisePolyline(points, outflow)),
          ...createOptions(maximum, {
            lossesDropped: amounts[3] + outflow * end,
            changeAsAmount: maximum - initialAmount,
            peakRateAsPeakAmount: initialAmount + (peaks[0][0] * peaks[0][1]) / 2,
            rateAsAmount: peaks[0][1] + outflow,
          }),
          solution: [
            tex`The amount rises while the graph is above $r = ${outflow}$. It crosses that line at $t = ${zeros[1]}$ and $t = ${zeros[2]}$.`,
            tex`The signed areas between the graph and the line are ${formatAreas(areas)}.`,
            tex`The tank holds $${amounts[1]}$ litres at $t = ${zeros[1]}$ and $${amounts[3]}$ at $t = ${end}$, so the greatest amount is $${maximum}$ litres.`,
          ],
        };
      },
      verify(stem, option) {
        const [initialAmount, , , outflow] = stem.formulas;
        const { accumulate, end } = readPolyline(stem);
        const amounts = listIntegers(0, 2 * end).map(
          (step) => initialAmount.value + accumulate(step / 2) - (outflow.value * step) / 2,
        );
        return option.formula.isEqualTo(Math.max(...amounts));
      },
    },
  ],
};
