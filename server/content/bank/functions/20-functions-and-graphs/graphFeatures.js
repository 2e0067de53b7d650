import { readCurve } from '#authoring/drawnCurves.js';
import { formatPolynomial, formatSignificant, formatSum, math, tex } from '#authoring/format.js';
import { findRoots } from '#authoring/numerics.js';
import { createOptions, formatRoundedOption } from '#authoring/options.js';

import { formatPoint } from '../formatting.js';
import { createFunctionGraph, createPolylineGraph, describePoint } from '../functionGraphs.js';
import { findRange, findTurningPoints, findZeros, isGraphOf } from '../verifiers.js';

export default {
  id: 'key-features-of-graphs',
  title: 'Key features of graphs',
  syllabusCodes: ['SL 2.4'],
  misconceptions: {
    wrongCoordinate: {
      label: 'Wrong coordinate given',
      explanation: tex`You found the right point but gave its other coordinate. The $x$-coordinate says where something happens, and the $y$-coordinate is the value of the function there.`,
    },
    wrongExtremum: {
      label: 'Maximum and minimum confused',
      explanation: tex`You read the wrong turning point. A maximum is the top of a peak, and a minimum is the bottom of a dip.`,
    },
    yInterceptUsed: {
      label: 'y-intercept read instead',
      explanation: tex`You read where the graph crosses the $y$-axis. That is only the value at $x = 0$, which is a different feature from the one asked for.`,
    },
    zeroUsed: {
      label: 'A zero read instead',
      explanation: tex`You read where a graph crosses the $x$-axis. That solves $f(x) = 0$, which is a different feature from the one asked for.`,
    },
    lineDirectionSwapped: {
      label: 'Vertical and horizontal lines confused',
      explanation: tex`You wrote the equation with the wrong letter. A vertical line is $x = a$, and a horizontal line is $y = b$.`,
    },
    otherAsymptoteUsed: {
      label: 'The other asymptote given',
      explanation: tex`You gave the vertical asymptote. The horizontal one is the level that the curve approaches far to the left and right.`,
    },
    localTakenAsGreatest: {
      label: 'Local maximum taken as the greatest',
      explanation: tex`You stopped at the turning point. On a closed interval the greatest value can be at an end, so compare the ends too.`,
    },
    horizontalMirrorLine: {
      label: 'Horizontal line through the vertex',
      explanation: tex`You gave the horizontal line through the vertex. The two halves of a parabola are to the left and right of each other, so the mirror line is vertical.`,
    },
  },
  templates: [
    {
      id: 'maximum-from-graph',
      level: 1,
      generate(random) {
        const [peakX, peakY, intercept, dipY] = [
          -random.drawInteger(2, 4),
          random.drawInteger(3, 5),
          random.drawInteger(1, 2),
          -random.drawInteger(1, 5),
        ];
        const side = random.drawSigned(1, 1);
        const points = [
          [-5, 0],
          [peakX, peakY],
          [0, intercept],
          [3, dipY],
          [5, 0],
        ]
          .map(([x, y]) => [side * x, y])
          .sort(([first], [second]) => first - second);
        return {
          stem: tex`The whole graph of $y = f(x)$ is shown. Write down the maximum value of $f$.`,
          figure: createPolylineGraph(points),
          ...createOptions(peakY, {
            wrongCoordinate: side * peakX,
            wrongExtremum: dipY,
            yInterceptUsed: intercept,
          }),
          solution: [
            tex`The highest point is $${formatPoint([side * peakX, peakY])}$.`,
            tex`The maximum value is its $y$-coordinate, $${peakY}$.`,
          ],
        };
      },
      verify: ({ figure }, option) => option.formula.isEqualTo(findRange(readCurve(figure))[1]),
    },
    {
      id: 'asymptote-from-graph',
      level: 2,
      generate(random) {
        const [h, k] = [random.drawSigned(1, 2), random.drawSigned(1, 3)];
        const scale = h * random.drawSigned(1, 2);
        const intercept = k - scale / h;
        return {
          stem: 'Write down the equation of the horizontal asymptote of this graph.',
          figure: createFunctionGraph((x) => k + scale / (x - h), {
            description: `Two branches that approach dashed lines crossing at ${describePoint([h, k])}. One passes through ${describePoint([0, intercept])}.`,
            poles: [h],
            asymptote: () => k,
          }),
          answer: math`y = ${k}`,
          distractors: {
            lineDirectionSwapped: math`x = ${k}`,
            otherAsymptoteUsed: math`x = ${h}`,
            yInterceptUsed: math`y = ${intercept}`,
          },
          solution: [
            tex`Far to the left and right, the curve levels off at height $${k}$.`,
            tex`That horizontal line is $y = ${k}$.`,
          ],
        };
      },
      // On a hyperbola, (y - k)(x - h) is constant only when y = k is the asymptote.
      verify({ figure }, option) {
        const [h] = figure.elements[0].points[0];
        const k = option.formula.value;
        const [x, y] = figure.elements.at(-1).points.at(-2);
        return (
          option.text.includes('y') &&
          isGraphOf(figure, (input) => k + ((y - k) * (x - h)) / (input - h))
        );
      },
    },
    {
      id: 'symmetry-axis-from-graph',
      level: 2,
      generate(random) {
        const [h, gap, sign] = [
          random.drawSigned(1, 3),
          random.drawInteger(1, 2),
          random.drawSigned(1, 1),
        ];
        const k = -sign * gap ** 2;
        return {
          stem: 'Write down the equation of the axis of symmetry of this graph.',
          figure: createFunctionGraph((x) => sign * (x - h) ** 2 + k, {
            description: `A parabola with vertex ${describePoint([h, k])} and zeros ${h - gap} and ${h + gap}.`,
            points: [[h, k]],
          }),
          answer: math`x = ${h}`,
          distractors: {
            horizontalMirrorLine: math`y = ${k}`,
            wrongCoordinate: math`x = ${k}`,
            zeroUsed: math`x = ${h + gap}`,
          },
          solution: [
            tex`The mirror line is vertical and passes through the vertex $${formatPoint([h, k])}$.`,
            tex`Its equation is $x = ${h}$.`,
          ],
        };
      },
      verify({ figure }, option) {
        const [f, axis] = [readCurve(figure), option.formula.value];
        return option.text.includes('x') && Math.abs(f(axis + 1) - f(axis - 1)) < 0.05;
      },
    },
    {
      id: 'local-minimum-by-calculator',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [b, c, d] = [
          random.drawSigned(1, 3),
          -random.drawInteger(3, 9),
          random.drawSigned(1, 6),
        ];
        const f = (x) => x ** 3 + b * x ** 2 + c * x + d;
        const [peakX, dipX] = [-1, 1].map((side) => (-b + side * Math.sqrt(b ** 2 - 3 * c)) / 3);
        if (Number.isInteger(Math.sqrt(b ** 2 - 3 * c))) return null;
        return {
          stem: tex`Find the local minimum value of $$f(x) = ${formatPolynomial([1, b, c, d])}$$`,
          ...createOptions(
            f(dipX),
            {
              wrongCoordinate: dipX,
              wrongExtremum: f(peakX),
              zeroUsed: findRoots(f, -9, 9).at(-1),
            },
            formatRoundedOption,
          ),
          solution: [
            tex`Graph $f$ and use the minimum tool: the dip is at $${formatPoint([dipX, f(dipX)].map((value) => formatSignificant(value)))}$.`,
            tex`The minimum value is the $y$-coordinate, ${formatRoundedOption(f(dipX))}.`,
          ],
        };
      },
      verify: (stem, option) =>
        option.formula.isRoundedFrom(findTurningPoints(stem.formula.toFunction())[1][1]),
    },
    {
      id: 'intersection-by-calculator',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [base, m, c] = [
          random.drawInteger(2, 4),
          random.drawInteger(2, 5),
          random.drawInteger(6, 15),
        ];
        const [x] = findRoots((input) => base ** input + m * input - c, 0, 8);
        const y = c - m * x;
        if (Math.abs(x - Math.round(x)) < 0.02) return null;
        return {
          stem: tex`The graphs of $y = ${base}^{x}$ and $y = ${formatSum(c, [-m, 'x'])}$ meet at one point. Find its $y$-coordinate.`,
          ...createOptions(
            y,
            { wrongCoordinate: x, zeroUsed: c / m, yInterceptUsed: c },
            formatRoundedOption,
          ),
          solution: [
            tex`Graph both and use the intersection tool.`,
            tex`They meet at $${formatPoint([x, y].map((value) => formatSignificant(value)))}$, so $y = ${formatSignificant(y)}$.`,
          ],
        };
      },
      verify({ formulas: [curve, line] }, option) {
        const [x] = findZeros(
          (input) => curve.evaluate({ x: input }) - line.evaluate({ x: input }),
        );
        return option.formula.isRoundedFrom(curve.evaluate({ x }));
      },
    },
    {
      id: 'greatest-value-of-model',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [b, c, d, end] = [
          -random.drawInteger(7, 10),
          random.drawInteger(11, 24),
          random.drawInteger(20, 40),
          random.drawInteger(6, 8),
        ];
        const f = (t) => (t ** 3 + b * t ** 2 + c * t + d) / 10;
        const [peakTime, dipTime] = [-1, 1].map(
          (side) => (-b + side * Math.sqrt(b ** 2 - 3 * c)) / 3,
        );
        if (!(
          dipTime < end - 1 &&
          f(dipTime) > 0.5 &&
          f(dipTime) < f(0) - 0.2 &&
          f(end) > f(peakTime) + 0.3
        ))
          return null;
        const rise = f(end) - f(dipTime);
        return {
          stem: tex`The depth of a river, in metres, $t$ days after a storm is $$d(t) = \frac{${formatPolynomial([1, b, c, d], 't')}}{10}$$ for $0 \le t \le ${end}$. Find the difference between the greatest and least depths.`,
          ...createOptions(
            rise,
            {
              localTakenAsGreatest: f(peakTime) - f(dipTime),
              wrongCoordinate: end - dipTime,
              yInterceptUsed: f(end) - f(0),
            },
            formatRoundedOption,
          ),
          solution: [
            tex`The turning points have depths $${formatSignificant(f(peakTime), 4)}$ and $${formatSignificant(f(dipTime), 4)}$.`,
            tex`At the ends, $d(0) = ${f(0)}$ and $d(${end}) = ${f(end)}$.`,
            tex`The difference is $${f(end)} - ${formatSignificant(f(dipTime), 4)} \approx ${formatSignificant(rise)}$ m.`,
          ],
        };
      },
      verify({ formula, formulas: [, , domain] }, option) {
        const [d, end] = [formula.toFunction('t'), domain.value];
        const depths = [d(0), d(end), ...findTurningPoints(d, [0, end]).map(([, depth]) => depth)];
        return option.formula.isRoundedFrom(Math.max(...depths) - Math.min(...depths));
      },
    },
  ],
};
