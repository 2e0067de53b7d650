import { readCurve } from '#authoring/drawnCurves.js';
import { formatOperand, formatPolynomial, math, tex } from '#authoring/format.js';
import { isClose } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import {
  formatInterval,
  formatLinear,
  formatPoint,
  formatPointOption,
  formatVertexForm,
} from '../formatting.js';
import { createGridGraph, describePoints } from '../functionGraphs.js';
import { findRange, findTurningPoints } from '../verifiers.js';

const GRAPH_INPUTS = [0, 2, 4, 6];

function createPairGraph(fValues, gValues) {
  const [fPoints, gPoints] = [fValues, gValues].map((values) =>
    values.map((y, index) => [GRAPH_INPUTS[index], y]),
  );
  return createGridGraph({
    description: `The graph of f joins ${describePoints(fPoints)}. The graph of g joins ${describePoints(gPoints)}.`,
    xRange: [0, 7],
    elements: [
      { type: 'curve', points: fPoints },
      { type: 'curve', points: gPoints, tone: 'info' },
      { type: 'label', at: fPoints.at(-1), label: 'f', position: 'right', tone: 'primary' },
      { type: 'label', at: gPoints.at(-1), label: 'g', position: 'right', tone: 'info' },
    ],
  });
}

/** The graphs must not share a corner, and their labels at the right-hand end must not overlap. */
const areDistinguishable = (fValues, gValues) =>
  fValues.every((y, index) => y !== gValues[index]) &&
  Math.abs(fValues.at(-1) - gValues.at(-1)) >= 2;

const drawHeights = (random) => GRAPH_INPUTS.map(() => random.drawSigned(1, 5));

export default {
  id: 'sketching-and-combining-graphs',
  title: 'Sketching and combining graphs',
  syllabusCodes: ['SL 2.3'],
  misconceptions: {
    heightsMultiplied: {
      label: 'Heights multiplied',
      explanation: tex`You multiplied the two heights. For $f + g$ or $f - g$, add or subtract the heights at the same value of $x$.`,
    },
    operationConfused: {
      label: 'Sum and difference confused',
      explanation: tex`You added where the question subtracts, or subtracted where it adds. Write $f(x)$ and $g(x)$ with their signs, then combine them as the question says.`,
    },
    orderReversed: {
      label: 'Subtracted in the wrong order',
      explanation: tex`You worked out $g - f$. The graph of $f - g$ is positive where $f$ is above $g$, and negative where it is below.`,
    },
    heightsAveraged: {
      label: 'Drawn midway between the graphs',
      explanation: tex`You placed the sum halfway between the two graphs, which is their average. The heights add, and nothing is halved.`,
    },
    separateExtremesCombined: {
      label: 'Extremes from different inputs combined',
      explanation: tex`You combined the extreme value of one function with that of the other, but they occur at different values of $x$. Combine the functions first, then look for the extreme.`,
    },
    profitAtPeakIncome: {
      label: 'Maximum assumed to stay in place',
      explanation: tex`You subtracted at the input where the first function is greatest. Subtracting a sloping line moves the maximum sideways, so find the vertex of the difference itself.`,
    },
    axesSwapped: {
      label: 'Axes swapped',
      explanation: tex`You put the output on the horizontal axis. The input goes across and the output goes up, so a point is (input, output).`,
    },
    endpointAtIntercept: {
      label: 'Sketch continued to the axis',
      explanation: tex`You ran the graph on to the horizontal axis. A sketch stops where the domain stops, so substitute the last input to find its endpoint.`,
    },
    changeTakenAsValue: {
      label: 'Starting value left out',
      explanation: tex`You used only the rate of change, as if the line began at the origin. Its height is the starting value together with the change, so include the value on the vertical axis.`,
    },
    rateSignIgnored: {
      label: 'Decrease drawn as an increase',
      explanation: tex`You added the change to the starting value. The amount is falling, so the graph slopes downwards.`,
    },
    windowMissesVertex: {
      label: 'Window fitted to the endpoints only',
      explanation: tex`You chose the window from the values at the two ends. The curve turns between them, so the turning point would be off the screen.`,
    },
    windowMissesNegatives: {
      label: 'Window starts at zero',
      explanation: tex`You started the vertical axis at zero. The function takes negative values too, and that part of the curve would be cut off.`,
    },
    windowCopiesDomain: {
      label: 'Domain used for the vertical axis',
      explanation: tex`You used the $x$-values for the vertical axis too. The vertical axis must cover the outputs, so find the least and greatest values of the function.`,
    },
  },
  templates: [
    {
      id: 'sum-from-graphs',
      level: 1,
      generate(random) {
        const [fValues, gValues, index] = [
          drawHeights(random),
          drawHeights(random),
          random.drawInteger(1, 2),
        ];
        const [x, f, g] = [GRAPH_INPUTS[index], fValues[index], gValues[index]];
        if (!areDistinguishable(fValues, gValues)) return null;
        return {
          stem: tex`The graphs of $f$ and $g$ are shown. Find the height of the graph of $y = f(x) + g(x)$ at $x = ${x}$.`,
          figure: createPairGraph(fValues, gValues),
          ...createOptions(f + g, {
            heightsMultiplied: f * g,
            operationConfused: f - g,
            heightsAveraged: (f + g) / 2,
          }),
          solution: [
            tex`$f(${x}) = ${f}$ and $g(${x}) = ${g}$.`,
            math`${f} + ${formatOperand(g)} = ${f + g}`,
          ],
        };
      },
      verify: ({ figure, numbers: [x] }, option) =>
        option.formula.isEqualTo(readCurve(figure, 0)(x) + readCurve(figure, 1)(x)),
    },
    {
      id: 'endpoint-from-description',
      level: 2,
      generate(random) {
        const [rate, duration, remainingTime] = [
          random.drawInteger(3, 8),
          random.drawInteger(4, 9),
          random.drawInteger(2, 8),
        ];
        const [start, end] = [rate * (duration + remainingTime), rate * remainingTime];
        return {
          stem: tex`A tank holds $${start}$ litres. It drains at $${rate}$ litres per minute for $${duration}$ minutes. You sketch the volume against time for this period. Which coordinates label the right-hand end of the graph?`,
          ...createOptions(
            [duration, end],
            {
              axesSwapped: [end, duration],
              endpointAtIntercept: [duration + remainingTime, 0],
              changeTakenAsValue: [duration, rate * duration],
              rateSignIgnored: [duration, start + rate * duration],
            },
            formatPointOption,
          ),
          solution: [
            tex`Time goes across and volume goes up: $V = ${start} - ${rate}t$.`,
            tex`At $t = ${duration}$, $V = ${end}$, so the graph ends at $${formatPoint([duration, end])}$.`,
          ],
        };
      },
      verify({ numbers: [start, rate, duration] }, option) {
        const [time, volume] = option.formula.values;
        return time === duration && isClose((start - volume) / time, rate);
      },
    },
    {
      id: 'viewing-window',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [a, h, depth] = [
          random.drawInteger(2, 3),
          random.drawInteger(2, 3),
          random.drawInteger(2, 9),
        ];
        const [end, k] = [2 * h + random.drawInteger(1, 2), -depth];
        const [left, right] = [a * h ** 2 + k, a * (end - h) ** 2 + k];
        if (left <= 0) return null;
        return {
          stem: tex`You copy the graph of $$y = ${formatPolynomial([a, -2 * a * h, left])}$$ from your calculator for $0 \le x \le ${end}$. Which vertical window shows all of this part of the curve?`,
          ...createOptions(
            [k, right],
            {
              windowMissesVertex: [left, right],
              windowMissesNegatives: [0, right],
              windowCopiesDomain: [0, end],
            },
            (bounds) => formatInterval(bounds, { variable: 'y', isClosed: true }),
          ),
          solution: [
            tex`The minimum point is $${formatPoint([h, k])}$.`,
            tex`The ends are $${formatPoint([0, left])}$ and $${formatPoint([end, right])}$.`,
            tex`The window must reach from $${k}$ to $${right}$.`,
          ],
        };
      },
      verify: ({ formulas: [curve, domain] }, option) =>
        findRange(curve.toFunction(), (x) => domain.isSatisfiedBy({ x })).every((y) =>
          option.formula.isSatisfiedBy({ y }),
        ),
    },
    {
      id: 'maximum-of-difference',
      level: 4,
      generate(random) {
        const [fValues, gValues] = [drawHeights(random), drawHeights(random)];
        if (!areDistinguishable(fValues, gValues)) return null;
        const differences = fValues.map((f, index) => f - gValues[index]);
        const maximum = Math.max(...differences);
        return {
          stem: tex`The graphs of $f$ and $g$ are shown for $0 \le x \le 6$. Find the greatest value of $f(x) - g(x)$.`,
          figure: createPairGraph(fValues, gValues),
          ...createOptions(maximum, {
            orderReversed: -Math.min(...differences),
            operationConfused: Math.max(...fValues.map((f, index) => f + gValues[index])),
            separateExtremesCombined: Math.max(...fValues) - Math.min(...gValues),
          }),
          solution: [
            tex`The graph of $f - g$ is made of straight pieces, so check the corners.`,
            tex`At $x = 0, 2, 4, 6$ its heights are $${differences.join(', ')}$.`,
            tex`The greatest is $${maximum}$.`,
          ],
        };
      },
      verify: ({ figure }, option) =>
        option.formula.isEqualTo(
          findRange((x) => readCurve(figure, 0)(x) - readCurve(figure, 1)(x))[1],
        ),
    },
    {
      id: 'profit-from-descriptions',
      level: 5,
      generate(random) {
        const [peak, halfRate, fixedCost] = [
          random.drawInteger(6, 12),
          random.drawInteger(1, 3),
          random.drawInteger(2, 8),
        ];
        const [rate, bestInput] = [2 * halfRate, peak - halfRate];
        const profit = bestInput ** 2 - fixedCost;
        return {
          stem: tex`A firm makes $x$ tonnes of paint. The graph of its income $I$ is a parabola through the origin with its maximum at $${formatPoint([peak, peak ** 2])}$. The graph of its cost $C$ is a line through $${formatPoint([0, fixedCost])}$ with gradient $${rate}$. Find the height of the maximum point on a sketch of the profit, $I - C$.`,
          ...createOptions(profit, {
            separateExtremesCombined: peak ** 2 - fixedCost,
            operationConfused: (peak + halfRate) ** 2 + fixedCost,
            profitAtPeakIncome: peak ** 2 - rate * peak - fixedCost,
            changeTakenAsValue: bestInput ** 2,
          }),
          solution: [
            tex`$I = ${2 * peak}x - x^{2}$ and $C = ${formatLinear(rate, fixedCost)}$.`,
            math`I - C = ${formatPolynomial([-1, 2 * bestInput, -fixedCost])}`,
            tex`This is $${formatVertexForm(-1, bestInput, profit)}$, with maximum $${profit}$.`,
          ],
        };
      },
      verify({ formulas: [, , vertex, , intercept, gradient] }, option) {
        const [h, k] = vertex.values;
        const getProfit = (x) =>
          k * (1 - (x / h - 1) ** 2) - intercept.values[1] - gradient.value * x;
        return option.formula.isEqualTo(findTurningPoints(getProfit)[0][1]);
      },
    },
  ],
};
