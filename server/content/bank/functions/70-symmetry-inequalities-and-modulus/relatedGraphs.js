import { readCurve } from '#authoring/drawnCurves.js';
import { createFraction, formatSum, math, tex } from '#authoring/format.js';
import { createOptions } from '#authoring/options.js';

import { formatLinear, formatPoint, formatPointOption } from '../formatting.js';
import { createFunctionGraph, createPolylineGraph, describePoint } from '../functionGraphs.js';
import {
  findRange,
  findZeros,
  isSamePoint,
  readMarkedPoints,
  substituteFunction,
} from '../verifiers.js';

export default {
  id: 'modulus-reciprocal-and-squared-graphs',
  title: 'Modulus, reciprocal and squared graphs',
  syllabusCodes: ['AHL 2.16'],
  misconceptions: {
    modulusPositionsSwapped: {
      label: 'Modulus inside and outside confused',
      explanation: tex`You mixed up $|f(x)|$ and $f(|x|)$. The first makes each output positive. The second makes the input positive before $f$ acts.`,
    },
    modulusOnBoth: {
      label: 'Modulus applied to input and output',
      explanation: tex`You made both the input and the output positive. The modulus acts only on what is between its bars.`,
    },
    modulusIgnored: {
      label: 'Modulus ignored',
      explanation: tex`You worked with the original graph. The modulus reflects part of it, so draw the new graph before reading from it.`,
    },
    turningTypeKept: {
      label: 'Type of turning point kept',
      explanation: tex`You kept the turning point as the same type. Taking reciprocals reverses the order of heights with the same sign, so a maximum and a minimum swap.`,
    },
    reciprocalAsReflection: {
      label: 'Reciprocal drawn as a reflection',
      explanation: tex`You reflected the graph in the $x$-axis, which gives $-f(x)$. The reciprocal keeps the sign of each height and replaces $y$ by $\frac{1}{y}$.`,
    },
    horizontalOrderReversed: {
      label: 'Stretched before translating',
      explanation: tex`You divided by $a$ and then subtracted $b$. For $f(ax + b)$, set $ax + b$ equal to the old $x$-coordinate: subtract $b$ first, then divide.`,
    },
    insideAppliedDirectly: {
      label: 'Inside rule applied directly',
      explanation: tex`You put the old $x$-coordinate into $ax + b$. It is the new $x$ that goes in, so solve for it with the inverse operations.`,
    },
    shiftReversed: {
      label: 'Shift in the wrong direction',
      explanation: tex`You added $b$ where it must be subtracted. Set $ax + b$ equal to the old $x$-coordinate and solve.`,
    },
    onlyMaximumSquared: {
      label: 'Only the maximum squared',
      explanation: tex`You squared the greatest value of $f$. Negative heights become positive when squared, so the lowest point can give the greatest square.`,
    },
    squareTakenAsModulus: {
      label: 'Square drawn as the modulus',
      explanation: tex`You reflected the negative part but did not square the heights. For $[f(x)]^2$, every height is multiplied by itself.`,
    },
    squareTakenAsDouble: {
      label: 'Squaring drawn as a stretch',
      explanation: tex`You doubled the heights, which gives $2f(x)$. For $[f(x)]^2$, every height is multiplied by itself.`,
    },
    innerModulusIgnored: {
      label: 'Inner modulus ignored',
      explanation: tex`You used the left half of the original graph. With $|x|$ as the input, that half is replaced by a mirror image of the right half.`,
    },
    outerModulusIgnored: {
      label: 'Outer modulus ignored',
      explanation: tex`You counted only where the graph reaches the positive value. The outer modulus reflects the parts below the axis, so the negative value counts too.`,
    },
    leftHalfKept: {
      label: 'Wrong half mirrored',
      explanation: tex`You kept the left half of the graph and mirrored it. $f(|x|)$ uses only inputs that are not negative, so keep the right half.`,
    },
    reciprocalAsInverse: {
      label: 'Reciprocal confused with the inverse',
      explanation: tex`You swapped the coordinates of the turning point, as for an inverse function. For $\frac{1}{f(x)}$ each point keeps its $x$-coordinate, and only the height is inverted.`,
    },
  },
  templates: [
    {
      id: 'value-with-modulus',
      level: 1,
      generate(random) {
        const [x, left, right] = [
          random.drawInteger(2, 4),
          -random.drawInteger(1, 5),
          -random.drawInteger(1, 5),
        ];
        const isInside = random.drawItem([true, false]);
        const [answer, swapped] = isInside ? [right, -left] : [-left, right];
        return {
          stem: tex`The graph of $y = f(x)$ is shown. Find the height at $x = ${-x}$ of the graph of $$y = ${isInside ? 'f(|x|)' : '|f(x)|'}$$`,
          figure: createPolylineGraph([
            [-5, random.drawInteger(0, 2)],
            [-x, left],
            [0, random.drawInteger(1, 4)],
            [x, right],
            [5, 0],
          ]),
          ...createOptions(answer, {
            modulusPositionsSwapped: swapped,
            modulusOnBoth: -right,
            modulusIgnored: left,
          }),
          solution: isInside
            ? [
                tex`The modulus acts first: $\left|${-x}\right| = ${x}$.`,
                tex`From the graph, $f(${x}) = ${right}$.`,
              ]
            : [
                tex`From the graph, $f(${-x}) = ${left}$.`,
                tex`The modulus acts last: $\left|${left}\right| = ${-left}$.`,
              ],
        };
      },
      verify: ({ formula, figure, numbers: [x] }, option) =>
        option.formula.isEqualTo(substituteFunction(formula, readCurve(figure))(x)),
    },
    {
      id: 'turning-point-of-reciprocal',
      level: 2,
      generate(random) {
        const [h, k, sign] = [
          random.drawSigned(2, 3),
          random.drawSigned(2, 4),
          random.drawSigned(1, 1),
        ];
        const [oldType, newType] = sign > 0 ? ['Minimum', 'Maximum'] : ['Maximum', 'Minimum'];
        const height = createFraction(1, k);
        return {
          stem: tex`The graph of $y = f(x)$ is shown. Describe the local turning point of $$y = \frac{1}{f(x)}$$`,
          figure: createFunctionGraph((x) => sign * (x - h) ** 2 + k, {
            description: `A parabola with a ${oldType.toLowerCase()} at ${describePoint([h, k])}.`,
            points: [[h, k]],
          }),
          ...createOptions(
            [newType, h, height],
            {
              turningTypeKept: [oldType, h, height],
              reciprocalAsInverse: [oldType, k, h],
              reciprocalAsReflection: [newType, h, -k],
            },
            ([type, ...point]) => `${type} at ${formatPointOption(point)}`,
          ),
          solution: [
            tex`$f$ has a ${oldType.toLowerCase()} at $${formatPoint([h, k])}$.`,
            tex`The reciprocal turns at the same $x$, in the opposite way: a ${newType.toLowerCase()} at $${formatPoint([h, height])}$.`,
          ],
        };
      },
      verify({ formula, figure }, option) {
        const g = substituteFunction(formula, readCurve(figure));
        const [[x, y]] = readMarkedPoints(figure);
        return (
          isSamePoint(option.formula.values, [x, 1 / y]) &&
          option.text.startsWith(g(x + 0.5) > g(x) ? 'Minimum' : 'Maximum')
        );
      },
    },
    {
      id: 'image-under-linear-input',
      level: 3,
      generate(random) {
        const a = random.drawInteger(2, 4);
        const [b, x] = [a * random.drawSigned(1, 3), a * random.drawSigned(1, 4)];
        return {
          stem: tex`The graph of $y = f(x)$ has exactly one zero, at $x = ${x}$. Find the zero of $$y = f(${formatLinear(a, b)})$$`,
          ...createOptions((x - b) / a, {
            horizontalOrderReversed: x / a - b,
            insideAppliedDirectly: a * x + b,
            shiftReversed: (x + b) / a,
          }),
          solution: [
            tex`The input of $f$ must be $${x}$, so $${formatLinear(a, b)} = ${x}$.`,
            tex`$${a}x = ${x - b}$, so $x = ${(x - b) / a}$.`,
          ],
        };
      },
      verify: ({ formula, formulas: [, zero] }, option) =>
        substituteFunction(formula, (x) => x - zero.value)(option.formula.value) === 0,
    },
    {
      id: 'maximum-of-square',
      level: 4,
      generate(random) {
        const depth = random.drawInteger(3, 6);
        const peak = random.drawInteger(1, depth - 1);
        const [first, second] = random.drawSample([peak, -depth]);
        const k = random.drawSigned(1, 5);
        return {
          stem: tex`The whole graph of $y = f(x)$ is shown. Find the greatest value of $$y = ${formatSum('\\left[f(x)\\right]^{2}', k)}$$`,
          figure: createPolylineGraph([
            [-5, 0],
            [-random.drawInteger(2, 3), first],
            [random.drawInteger(2, 3), second],
            [5, -1],
          ]),
          ...createOptions(depth ** 2 + k, {
            onlyMaximumSquared: peak ** 2 + k,
            squareTakenAsModulus: depth + k,
            squareTakenAsDouble: 2 * peak + k,
          }),
          solution: [
            tex`$f$ takes values from $${-depth}$ to $${peak}$.`,
            tex`The greatest square is $(${-depth})^{2} = ${depth ** 2}$.`,
            math`${formatSum(depth ** 2, k)} = ${depth ** 2 + k}`,
          ],
        };
      },
      verify: ({ formula, figure }, option) =>
        option.formula.isEqualTo(findRange(substituteFunction(formula, readCurve(figure)))[1]),
    },
    {
      id: 'count-solutions',
      level: 5,
      generate(random) {
        const points = [-6, -3, 0, 2, 4, 6].map((x) => [x, random.drawSigned(1, 5)]);
        const heights = points.map(([, y]) => y);
        const level = random.drawInteger(1, 3) + 0.5;
        const countCrossings = (values, target) =>
          values.slice(1).filter((y, index) => (y - target) * (values[index] - target) < 0).length;
        const countBothLevels = (values) =>
          countCrossings(values, level) + countCrossings(values, -level);
        const right = heights.slice(2);
        const count = countBothLevels(right);
        if (countCrossings(right, level) === 0) return null;
        return {
          stem: tex`The whole graph of $y = f(x)$ is shown. How many solutions does this equation have? $$\left|f(|x|)\right| = ${level}$$`,
          figure: createPolylineGraph(points),
          ...createOptions(2 * count, {
            modulusIgnored: countCrossings(heights, level),
            leftHalfKept: 2 * countBothLevels(heights.slice(0, 3)),
            innerModulusIgnored: countBothLevels(heights),
            outerModulusIgnored: 2 * countCrossings(right, level),
          }),
          solution: [
            tex`$f(|x|)$ must be $${level}$ or $${-level}$, and only the right half of the graph is used.`,
            tex`For $x > 0$, the numbers of crossings at these two heights are $${countCrossings(right, level)}$ and $${countCrossings(right, -level)}$.`,
            tex`Each has a mirror image with $x < 0$, so there are $2 \times ${count} = ${2 * count}$ solutions.`,
          ],
        };
      },
      verify({ formula, figure }, option) {
        const g = substituteFunction(formula.sides[0], readCurve(figure));
        return option.formula.isEqualTo(findZeros((x) => g(x) - formula.value, [-7, 7]).length);
      },
    },
  ],
};
