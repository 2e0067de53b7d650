import { formatIntegral } from '#authoring/apNotation.js';
import { createFraction, formatSum, formatTable, math, tex } from '#authoring/format.js';
import { integrate, listIntegers, sumProducts, sumValues } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import { createPolylineFigure, readPolyline } from '../polylines.js';

const CURVE_SHAPES = [
  { formatCurve: (c) => tex`${c}\ln(x)`, isIncreasing: true, isConcaveUp: false },
  { formatCurve: (c) => tex`x^{3} + ${c}`, isIncreasing: true, isConcaveUp: true },
  { formatCurve: (c) => tex`\frac{${c}}{x}`, isIncreasing: false, isConcaveUp: true },
  { formatCurve: (c) => tex`${10 * c} - x^{2}`, isIncreasing: false, isConcaveUp: false },
];

const drawHeights = (random, count) => random.drawSample(listIntegers(1, 12), count);
const formatProducts = (widths, heights) =>
  widths.map((width, index) => tex`${width}(${heights[index]})`).join(' + ');
const listAverages = (heights) =>
  heights.slice(1).map((height, index) => (height + heights[index]) / 2);
const formatValues = (inputs, heights) =>
  formatTable([
    ['$x$', ...inputs],
    ['$f(x)$', ...heights],
  ]);

/** Returns the heights that a sum on `side` uses, and then those of the opposite side. */
function listEndpointHeights(heights, side) {
  const lists = [heights.slice(0, -1), heights.slice(1)];
  return side === 'left' ? lists : lists.toReversed();
}

/** Draws 3 unequal widths whose mean is an integer. */
function drawPartition(random) {
  const widths = random.drawSample(
    random.drawItem([
      [1, 2, 3],
      [1, 3, 5],
      [2, 3, 4],
      [1, 2, 6],
      [2, 4, 6],
    ]),
  );
  const inputs = listIntegers(0, 3).map((count) => sumValues(widths.slice(0, count)));
  return { widths, inputs, end: inputs[3], equalWidths: widths.map(() => inputs[3] / 3) };
}

function readPoints({ rows }, variables) {
  return rows[0]
    .slice(1)
    .map((cell, index) => [cell.formula.value, rows[1][index + 1].formula.evaluate(variables)]);
}

/** Integrates the step function that the stem's left or right sum puts through `points`. */
function integrateSteps({ text }, points) {
  const offset = text.includes('right Riemann') ? 1 : 0;
  return sumValues(
    points
      .slice(1)
      .map(([x], index) => integrate(() => points[index + offset][1], points[index][0], x)),
  );
}

function integrateChords(points) {
  const { accumulate, end } = readPolyline({ figure: { elements: [{ points }] } });
  return accumulate(end);
}

export default {
  id: 'bc-riemann-sums',
  title: 'Riemann and trapezoidal sums',
  syllabusCodes: ['BC 6.2'],
  misconceptions: {
    wrongEndpoint: {
      label: 'Left and right swapped',
      explanation: tex`You took each height from the other end of its subinterval. A left sum uses the first value of each one and a right sum the last, so a left sum is too small where $f$ increases and too large where it decreases.`,
    },
    widthOmitted: {
      label: 'Heights added without widths',
      explanation: tex`You added the heights as if each strip were $1$ wide. Each term is an area, so multiply each height by the width of its subinterval.`,
    },
    equalWidthsAssumed: {
      label: 'Widths assumed equal',
      explanation: tex`You used $\frac{b - a}{n}$ for every width. These $x$-values are not evenly spaced, so find each width by subtracting neighbouring values.`,
    },
    everyPointUsed: {
      label: 'One rectangle for every point',
      explanation: tex`You used the heights at all of the points, including both ends. With $n$ subintervals there are only $n$ rectangles, each with one height.`,
    },
    trapezoidHalfOmitted: {
      label: 'Trapezoid heights not averaged',
      explanation: tex`You multiplied each width by the sum of its two heights. A trapezoid's area uses their average, so halve that sum.`,
    },
    midpointAsAverage: {
      label: 'End heights averaged for a midpoint',
      explanation: tex`You averaged the heights at the two ends, which gives a trapezoidal sum. A midpoint sum uses the value of $f$ at the middle $x$-value.`,
    },
    tableSpacingAsWidth: {
      label: 'Table spacing used as the width',
      explanation: tex`You used the gap between neighbouring columns as the width. Each subinterval spans two gaps, with its midpoint between them.`,
    },
    concavityReversed: {
      label: 'Trapezoid error the wrong way round',
      explanation: tex`You put the trapezoidal sum on the wrong side of the integral. Chords lie above a concave-up curve and give an overestimate. They lie below a concave-down curve.`,
    },
    trapezoidExact: {
      label: 'Trapezoidal sum taken as exact',
      explanation: tex`You assumed that averaging the left and right sums cancels their errors. That happens for a straight line, but the chords of a curve that bends one way all lie on one side of it.`,
    },
  },
  templates: [
    {
      id: 'rectangles-from-graph',
      level: 1,
      generate(random) {
        const [width, side] = [random.drawInteger(2, 3), random.drawItem(['left', 'right'])];
        const heights = random.drawSample(listIntegers(1, 7), 4);
        const [used, opposite] = listEndpointHeights(heights, side);
        const sum = width * sumValues(used);
        return {
          stem: tex`The graph of $f$ is shown. Find the ${side} Riemann sum for $f$ on $[0, ${3 * width}]$ with three subintervals of equal width.`,
          figure: createPolylineFigure(heights.map((height, index) => [index * width, height])),
          ...createOptions(sum, {
            wrongEndpoint: width * sumValues(opposite),
            widthOmitted: sumValues(used),
            everyPointUsed: width * sumValues(heights),
          }),
          solution: [
            tex`Each width is $${width}$, and the heights at the ${side} ends are $${used.join(', ')}$.`,
            math`${width}(${formatSum(...used)}) = ${sum}`,
          ],
        };
      },
      verify: (stem, option) =>
        option.formula.isEqualTo(integrateSteps(stem, stem.figure.elements[0].points)),
    },
    {
      id: 'rectangles-from-table',
      level: 2,
      generate(random) {
        const { widths, inputs, end, equalWidths } = drawPartition(random);
        const [heights, side] = [drawHeights(random, 4), random.drawItem(['left', 'right'])];
        const [used, opposite] = listEndpointHeights(heights, side);
        const sum = sumProducts(widths, used);
        return {
          stem: tex`Estimate $${formatIntegral('f(x)', [0, end])}$ by a ${side} Riemann sum with the three subintervals in the table.${formatValues(inputs, heights)}`,
          ...createOptions(sum, {
            wrongEndpoint: sumProducts(widths, opposite),
            widthOmitted: sumValues(used),
            equalWidthsAssumed: sumProducts(equalWidths, used),
          }),
          solution: [
            tex`The widths are $${widths.join(', ')}$. Multiply each by the height at its ${side} end.`,
            math`${formatProducts(widths, used)} = ${sum}`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(integrateSteps(stem, readPoints(stem))),
    },
    {
      id: 'trapezoids-from-table',
      level: 3,
      generate(random) {
        const { widths, inputs, end, equalWidths } = drawPartition(random);
        const heights = drawHeights(random, 4);
        const averages = listAverages(heights);
        const sum = sumProducts(widths, averages);
        return {
          stem: tex`Estimate $${formatIntegral('f(x)', [0, end])}$ by a trapezoidal sum with the three subintervals in the table.${formatValues(inputs, heights)}`,
          ...createOptions(sum, {
            trapezoidHalfOmitted: 2 * sum,
            widthOmitted: sumValues(averages),
            equalWidthsAssumed: sumProducts(equalWidths, averages),
          }),
          solution: [
            tex`The widths are $${widths.join(', ')}$. Multiply each by the average of its two heights.`,
            math`${formatProducts(widths, averages)} = ${sum}`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(integrateChords(readPoints(stem))),
    },
    {
      id: 'midpoints-from-table',
      level: 3,
      generate(random) {
        const [spacing, heights] = [random.drawInteger(2, 5), drawHeights(random, 5)];
        const inputs = heights.map((height, index) => index * spacing);
        const midpointTotal = heights[1] + heights[3];
        return {
          stem: tex`Estimate $${formatIntegral('f(x)', [0, inputs[4]])}$ by a midpoint sum with two subintervals of equal width.${formatValues(inputs, heights)}`,
          ...createOptions(2 * spacing * midpointTotal, {
            tableSpacingAsWidth: spacing * midpointTotal,
            widthOmitted: midpointTotal,
            midpointAsAverage: spacing * (heights[0] + 2 * heights[2] + heights[4]),
          }),
          solution: [
            tex`Each subinterval is $${2 * spacing}$ wide, and the midpoints are $${inputs[1]}$ and $${inputs[3]}$.`,
            math`${2 * spacing}(${heights[1]} + ${heights[3]}) = ${2 * spacing * midpointTotal}`,
          ],
        };
      },
      verify(stem, option) {
        const heights = new Map(readPoints(stem));
        const end = Math.max(...heights.keys());
        return option.formula.isEqualTo(
          (end * (heights.get(end / 4) + heights.get((3 * end) / 4))) / 2,
        );
      },
    },
    {
      id: 'order-the-estimates',
      level: 4,
      generate(random) {
        const { formatCurve, isIncreasing, isConcaveUp } = random.drawItem(CURVE_SHAPES);
        const curve = formatCurve(random.drawInteger(3, 9));
        const [low, high] = isIncreasing ? ['L', 'R'] : ['R', 'L'];
        const [middle, reversedMiddle] = isConcaveUp ? ['A < T', 'T < A'] : ['T < A', 'A < T'];
        return {
          stem: tex`Let $A$ be the integral of $f(x) = ${curve}$ over $[1, ${random.drawInteger(3, 5)}]$. Its left, right and trapezoidal sums with four equal subintervals are $L$, $R$ and $T$. Which is true?`,
          ...createOptions(`${low} < ${middle} < ${high}`, {
            wrongEndpoint: `${high} < ${middle} < ${low}`,
            concavityReversed: `${low} < ${reversedMiddle} < ${high}`,
            trapezoidExact: `${low} < T = A < ${high}`,
          }),
          solution: [
            tex`$f$ is ${isIncreasing ? 'increasing' : 'decreasing'}, so $${low}$ is the smallest and $${high}$ the largest.`,
            tex`$f$ is concave ${isConcaveUp ? 'up' : 'down'}, so the chords lie ${isConcaveUp ? 'above' : 'below'} the curve and $${middle}$.`,
          ],
        };
      },
      verify({ formulas: [, curve, interval] }, option) {
        const [f, [from, to]] = [curve.toFunction(), interval.numbers];
        const width = (to - from) / 4;
        const [L, R] = [0, 1].map(
          (first) =>
            width * sumValues(listIntegers(first, first + 3).map((k) => f(from + k * width))),
        );
        return option.formula.isSatisfiedBy({ L, R, T: (L + R) / 2, A: integrate(f, from, to) });
      },
    },
    {
      id: 'missing-table-value',
      level: 5,
      generate(random) {
        const { widths, inputs, end, equalWidths } = drawPartition(random);
        const [first, k, third, last] = drawHeights(random, 4);
        const sum = sumProducts(widths, listAverages([first, k, third, last]));
        const sumTrapezoids = (stripWidths, value) =>
          sumProducts(stripWidths, listAverages([first, value, third, last]));
        const computeRightSum = (stripWidths, target) => {
          const knownPart = sumTrapezoids(stripWidths, 0);
          const value = createFraction(
            target - knownPart,
            sumTrapezoids(stripWidths, 1) - knownPart,
          );
          return value.mul(stripWidths[0]).add(sumProducts(stripWidths, [0, third, last]));
        };
        const rightSum = sumProducts(widths, [k, third, last]);
        return {
          stem: tex`With the three subintervals in the table, the trapezoidal sum for $${formatIntegral('f(x)', [0, end])}$ is $${sum}$. Find the right Riemann sum with the same subintervals.${formatValues(inputs, [first, '$k$', third, last])}`,
          ...createOptions(rightSum, {
            wrongEndpoint: sumProducts(widths, [first, k, third]),
            equalWidthsAssumed: computeRightSum(equalWidths, sum),
            trapezoidHalfOmitted: computeRightSum(widths, sum / 2),
          }),
          solution: [
            tex`The widths are $${widths.join(', ')}$, and $k$ is a side of the first two trapezoids.`,
            tex`$${formatSum([(widths[0] + widths[1]) / 2, 'k'], sumTrapezoids(widths, 0))} = ${sum}$, so $k = ${k}$.`,
            tex`The right sum is $${formatProducts(widths, [k, third, last])} = ${rightSum}$.`,
          ],
        };
      },
      verify(stem, option) {
        const points = listIntegers(0, 20)
          .map((k) => readPoints(stem, { k }))
          .find((candidate) => stem.formulas[1].isEqualTo(integrateChords(candidate)));
        return option.formula.isEqualTo(integrateSteps(stem, points));
      },
    },
  ],
};
