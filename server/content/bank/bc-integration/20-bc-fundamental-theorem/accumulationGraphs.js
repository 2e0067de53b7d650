import { formatIntegral } from '#authoring/apNotation.js';
import { createFraction, math, tex } from '#authoring/format.js';
import { differentiate, isSameSet, listIntegers, sumValues } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import { createPolylineFigure, drawLobes, raisePolyline, readPolyline } from '../polylines.js';

const INTRODUCTION = tex`The graph of $f$ is shown, and $g(x) = ${formatIntegral('f(t)', [0, 'x'], 't')}$.`;
const NEIGHBOUR_DISTANCE = 0.05;

const formatInputs = (inputs) => inputs.map((x) => math`x = ${x}`).join(' and ');

function formatIntervals(intervals) {
  return intervals.map(([from, to]) => math`(${from}, ${to})`).join(' and ') || 'Nowhere';
}

/** Whether the option's intervals contain exactly the half-integers where `hasProperty` holds. */
function isSetWhere(option, end, hasProperty) {
  const isIncluded = (x) => option.formulas.some(({ numbers: [from, to] }) => from < x && x < to);
  return listIntegers(1, end).every(
    (right) => isIncluded(right - 0.5) === hasProperty(right - 0.5),
  );
}

function isRelativeMaximum(g, x) {
  return g(x) > g(x - NEIGHBOUR_DISTANCE) && g(x) > g(x + NEIGHBOUR_DISTANCE);
}

export default {
  id: 'bc-accumulation-graphs',
  title: 'Behaviour of accumulation functions',
  syllabusCodes: ['BC 6.5'],
  misconceptions: {
    graphReadAsIntegral: {
      label: 'Graph of f read as the graph of g',
      explanation: tex`You described the graph that is drawn. That graph is $f = g'$, so its height gives the slope of $g$, and the values of $g$ are its signed areas.`,
    },
    directionReversed: {
      label: 'Sign test the wrong way round',
      explanation: tex`You reversed the test. A function rises where its derivative is positive, has a maximum where that changes from positive to negative, and is concave up where the derivative is increasing.`,
    },
    valueSignUsed: {
      label: 'Sign of g used instead of its slope',
      explanation: tex`You found where the accumulated area is positive or negative. A positive function can still be falling. The direction of $g$ depends on the sign of $g' = f$.`,
    },
    everyZeroCounted: {
      label: 'Every zero of f counted',
      explanation: tex`You listed all of the critical points. Check how $f$ changes sign at each: positive to negative gives a maximum of $g$, and negative to positive a minimum.`,
    },
    concavityFromSign: {
      label: 'Concavity read from the sign of f',
      explanation: tex`You used where $f$ is above or below the axis, which tells you whether $g$ rises or falls. Concavity depends on $g'' = f'$, so look at where $f$ rises or falls.`,
    },
    endpointsNotChecked: {
      label: 'Endpoints not checked',
      explanation: tex`You stopped at the relative extremum. On a closed interval the absolute extremum can be at an endpoint, so compare the values there too.`,
    },
    linearTermIgnored: {
      label: 'Extra term not differentiated',
      explanation: tex`You looked for where $f$ crosses the axis. The term outside the integral has a derivative too, so the critical points are where $f$ crosses another horizontal line.`,
    },
    boundScaleIgnored: {
      label: 'Value of the bound given as x',
      explanation: tex`You gave the position read from the graph. That is the value of the upper bound, so solve for $x$ from it.`,
    },
  },
  templates: [
    {
      id: 'interval-of-increase',
      level: 1,
      generate(random) {
        const sign = random.drawItem([-1, 1]);
        const { points, zeros, peaks, areas, end } = drawLobes(random, 2, sign);
        if (sign * sumValues(areas) <= 0) return null;
        const [direction, side] = sign > 0 ? ['increasing', 'above'] : ['decreasing', 'below'];
        return {
          stem: tex`${INTRODUCTION} On which open intervals is $g$ ${direction}?`,
          figure: createPolylineFigure(points),
          ...createOptions(
            [[0, zeros[1]]],
            {
              graphReadAsIntegral: [
                [0, peaks[0][0]],
                [peaks[1][0], end],
              ],
              directionReversed: [[zeros[1], end]],
              valueSignUsed: [[0, end]],
            },
            formatIntervals,
          ),
          solution: [
            tex`$g' = f$, so $g$ is ${direction} where the graph is ${side} the axis.`,
            tex`That is the interval $(0, ${zeros[1]})$.`,
          ],
        };
      },
      verify(stem, option) {
        const { accumulate, end } = readPolyline(stem);
        const sign = stem.text.includes('increasing') ? 1 : -1;
        return isSetWhere(option, end, (x) => sign * differentiate(accumulate)(x) > 0);
      },
    },
    {
      id: 'relative-extremum',
      level: 2,
      generate(random) {
        const [firstSign, extremumSign] = [random.drawItem([-1, 1]), random.drawItem([-1, 1])];
        const { points, zeros, peaks, end } = drawLobes(random, 3, firstSign);
        const [x, otherX] =
          firstSign === extremumSign ? [zeros[1], zeros[2]] : [zeros[2], zeros[1]];
        const [extremum, change] =
          extremumSign > 0
            ? ['maximum', 'positive to negative']
            : ['minimum', 'negative to positive'];
        return {
          stem: tex`${INTRODUCTION} Where in $(0, ${end})$ does $g$ have a relative ${extremum}?`,
          figure: createPolylineFigure(points),
          ...createOptions(
            [x],
            {
              graphReadAsIntegral: peaks
                .filter(([, y]) => y * extremumSign > 0)
                .map(([peakX]) => peakX),
              directionReversed: [otherX],
              everyZeroCounted: [zeros[1], zeros[2]],
            },
            formatInputs,
          ),
          solution: [
            tex`$g' = f$, so $g$ has a relative ${extremum} where $f$ changes from ${change}.`,
            tex`That happens only at $x = ${x}$.`,
          ],
        };
      },
      verify(stem, option) {
        const { accumulate, end } = readPolyline(stem);
        const sign = stem.text.includes('maximum') ? 1 : -1;
        const extrema = listIntegers(1, end - 1).filter((x) =>
          isRelativeMaximum((input) => sign * accumulate(input), x),
        );
        return isSameSet(option.numbers, extrema);
      },
    },
    {
      id: 'interval-of-concavity',
      level: 3,
      generate(random) {
        const [firstSign, concavitySign] = [random.drawItem([-1, 1]), random.drawItem([-1, 1])];
        const { points, zeros, peaks, end } = drawLobes(random, 2, firstSign);
        const outer = [
          [0, peaks[0][0]],
          [peaks[1][0], end],
        ];
        const inner = [[peaks[0][0], peaks[1][0]]];
        const isOuter = firstSign === concavitySign;
        const [intervals, otherIntervals] = isOuter ? [outer, inner] : [inner, outer];
        const [concavity, direction] =
          concavitySign > 0 ? ['up', 'increasing'] : ['down', 'decreasing'];
        return {
          stem: tex`${INTRODUCTION} On which open intervals is the graph of $g$ concave ${concavity}?`,
          figure: createPolylineFigure(points),
          ...createOptions(
            intervals,
            {
              graphReadAsIntegral: [],
              directionReversed: otherIntervals,
              concavityFromSign: [isOuter ? [0, zeros[1]] : [zeros[1], end]],
            },
            formatIntervals,
          ),
          solution: [
            tex`$g' = f$, so $g$ is concave ${concavity} where $f$ is ${direction}.`,
            tex`That is on ${formatIntervals(intervals)}.`,
          ],
        };
      },
      verify(stem, option) {
        const { accumulate: g, end } = readPolyline(stem);
        const sign = stem.text.includes('concave up') ? 1 : -1;
        return isSetWhere(option, end, (x) => sign * (g(x - 0.1) + g(x + 0.1) - 2 * g(x)) > 0);
      },
    },
    {
      id: 'absolute-extremum',
      level: 4,
      generate(random) {
        const sign = random.drawItem([-1, 1]);
        const { points, zeros, peaks, areas, end } = drawLobes(random, 3, sign);
        const values = zeros.map((zero, index) => sumValues(areas.slice(0, index)));
        if (sign * (values[3] - values[1]) <= 0) return null;
        const findExtremum = (list, direction) =>
          direction * Math.max(...list.map((value) => direction * value));
        const extremum = sign > 0 ? 'maximum' : 'minimum';
        return {
          stem: tex`${INTRODUCTION} Find the absolute ${extremum} value of $g$ on $[0, ${end}]$.`,
          figure: createPolylineFigure(points),
          ...createOptions(values[3], {
            endpointsNotChecked: values[1],
            graphReadAsIntegral: findExtremum(
              peaks.map(([, y]) => y),
              sign,
            ),
            directionReversed: findExtremum(values, -sign),
          }),
          solution: [
            tex`The candidates are the endpoints and the zeros of $f$. Add signed areas to evaluate $g$ at each.`,
            zeros.map((x, index) => math`g(${x}) = ${values[index]}`).join(', '),
            tex`The absolute ${extremum} is $${values[3]}$.`,
          ],
        };
      },
      verify(stem, option) {
        const { accumulate, end } = readPolyline(stem);
        const values = listIntegers(0, 2 * end).map((step) => accumulate(step / 2));
        return option.formula.isEqualTo(
          stem.text.includes('maximum') ? Math.max(...values) : Math.min(...values),
        );
      },
    },
    {
      id: 'maximum-of-related-function',
      level: 5,
      generate(random) {
        const [m, level] = [random.drawInteger(2, 3), random.drawInteger(1, 2)];
        const { points, zeros, peaks, end } = drawLobes(random, 3);
        const [troughX, troughY] = peaks[1];
        if (troughY + level >= 0) return null;
        const axisCrossing = createFraction(level * (troughX - zeros[1]), -troughY).add(zeros[1]);
        const x = createFraction(zeros[1], m);
        return {
          stem: tex`The graph of $f$ is shown. For $0 < x < ${createFraction(end, m)}$, let $$h(x) = ${formatIntegral('f(t)', [0, `${m}x`], 't')} - ${m * level}x$$ At what value of $x$ does $h$ have a relative maximum?`,
          figure: createPolylineFigure(raisePolyline(points, level), { xLabel: 't' }),
          ...createOptions(x, {
            linearTermIgnored: axisCrossing.div(m),
            boundScaleIgnored: zeros[1],
            directionReversed: createFraction(zeros[2], m),
          }),
          solution: [
            tex`$h'(x) = ${m}f(${m}x) - ${m * level}$, which is positive where $f(${m}x) > ${level}$.`,
            tex`The graph falls through the height $${level}$ at $t = ${zeros[1]}$, so $h'$ changes from positive to negative when $${m}x = ${zeros[1]}$.`,
            math`x = ${x}`,
          ],
        };
      },
      verify(stem, option) {
        const { accumulate, end } = readPolyline(stem);
        const [, scale, slope] = stem.formula.numbers;
        const x = option.formula.value;
        return (
          scale * x < end &&
          isRelativeMaximum((input) => accumulate(scale * input) + slope * input, x)
        );
      },
    },
  ],
};
