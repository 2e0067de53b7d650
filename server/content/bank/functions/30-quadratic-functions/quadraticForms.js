import { createFaultyStepVariant, isFirstErrorCorrected } from '#authoring/faultySteps.js';
import {
  createFraction,
  formatOperand,
  formatPolynomial,
  formatSum,
  math,
  tex,
} from '#authoring/format.js';
import { isClose, isSameFunction } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import {
  formatFactor,
  formatFactored,
  formatPoint,
  formatPointOption,
  formatVertexForm,
} from '../formatting.js';
import { createFunctionGraph, describePoints } from '../functionGraphs.js';
import { findTurningPoints, isGraphOf, isSamePoint, readMarkedPoints } from '../verifiers.js';

const findStemVertex = (stem) => findTurningPoints(stem.formula.toFunction())[0];

export default {
  id: 'forms-of-a-quadratic',
  title: 'Forms of a quadratic',
  syllabusCodes: ['SL 2.6'],
  misconceptions: {
    bracketSignCopied: {
      label: 'Sign copied from the bracket',
      explanation: tex`You matched the sign in a bracket to the sign of the $x$-value. A bracket $(x - p)$ is zero at $x = p$, so the two signs are opposite.`,
    },
    vertexAtYIntercept: {
      label: 'Vertex confused with the y-intercept',
      explanation: tex`You treated the vertex and the $y$-intercept as the same thing. The $y$-intercept is the value at $x = 0$, and the vertex is the turning point.`,
    },
    vertexScaled: {
      label: 'Vertex multiplied by the coefficient',
      explanation: tex`You multiplied the $x$-value from the brackets by the number in front. That number changes the steepness only, and does not move the axis of symmetry.`,
    },
    notHalved: {
      label: 'Halving left out',
      explanation: tex`You left out the division by $2$. The axis of symmetry is midway between the zeros, at $x = \frac{p + q}{2}$.`,
    },
    gapHalved: {
      label: 'Half the gap taken as the axis',
      explanation: tex`You halved the distance between the zeros. That is how far the axis is from each zero. Its position is their mean, $\frac{p + q}{2}$.`,
    },
    squareAdded: {
      label: 'Extra square added, not subtracted',
      explanation: tex`You added the correction when completing the square. Expanding $(x - h)^2$ creates an extra $h^2$, so it must be taken away again.`,
    },
    correctionNotScaled: {
      label: 'Correction not multiplied by a',
      explanation: tex`You subtracted $h^2$ but forgot that it sits inside the bracket multiplied by $a$. The constant changes by $ah^2$.`,
    },
    leadingCoefficientIgnored: {
      label: 'Leading coefficient not found',
      explanation: tex`You assumed that the number in front is $1$ or $-1$. Many parabolas share the same zeros or vertex, so substitute another point to find $a$.`,
    },
    interceptTakenAsCoefficient: {
      label: 'y-intercept used as a',
      explanation: tex`You put the $y$-intercept in front of the brackets. At $x = 0$ the brackets have values too, so substitute the point and solve for $a$.`,
    },
    distanceNotSquared: {
      label: 'Distance from the axis not squared',
      explanation: tex`You made the drop from the vertex proportional to the distance from the axis, as for a straight line. On a parabola it is proportional to the square of that distance.`,
    },
    dropGivenAsHeight: {
      label: 'Drop given instead of the height',
      explanation: tex`You found $a(x - h)^2$, which is how far the curve is from the level of the vertex. Combine it with $k$ to get the height.`,
    },
    distanceFromEndUsed: {
      label: 'Distance measured from the end',
      explanation: tex`You squared the distance from the end of the curve. In $a(x - h)^2 + k$ the bracket is the distance from the axis of symmetry.`,
    },
    coordinatesSwapped: {
      label: 'Coordinates of the vertex swapped',
      explanation: tex`You wrote the constant first. The bracket gives the $x$-coordinate of the vertex, and the constant outside gives its height.`,
    },
  },
  templates: [
    {
      id: 'vertex-from-vertex-form',
      level: 1,
      generate(random) {
        const [a, h, k] = [
          random.drawSigned(2, 3),
          random.drawSigned(1, 4),
          random.drawSigned(1, 9),
        ];
        return {
          stem: tex`Write down the vertex of $$y = ${formatVertexForm(a, h, k)}$$`,
          ...createOptions(
            [h, k],
            {
              bracketSignCopied: [-h, k],
              vertexAtYIntercept: [0, a * h ** 2 + k],
              vertexScaled: [a * h, k],
              coordinatesSwapped: [k, h],
            },
            formatPointOption,
          ),
          solution: [
            tex`The bracket is zero when $x = ${h}$, and then $y = ${k}$.`,
            tex`The vertex is $${formatPoint([h, k])}$.`,
          ],
        };
      },
      verify: (stem, option) => isSamePoint(option.formula.values, findStemVertex(stem)),
    },
    {
      id: 'axis-from-factors',
      level: 2,
      generate(random) {
        const [a, h, gap] = [
          random.drawSigned(3, 5),
          random.drawSigned(1, 4),
          random.drawInteger(1, 5),
        ];
        const roots = [h - gap, h + gap];
        if (roots.includes(0)) return null;
        return {
          stem: tex`Find the axis of symmetry of $$y = ${formatFactored(a, roots)}$$`,
          ...createOptions(
            h,
            { bracketSignCopied: -h, notHalved: 2 * h, gapHalved: gap, vertexScaled: a * h },
            (x) => math`x = ${x}`,
          ),
          solution: [
            tex`The $x$-intercepts are $${roots[0]}$ and $${roots[1]}$.`,
            tex`The axis is midway: $x = \dfrac{${formatSum(...roots)}}{2} = ${h}$.`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(findStemVertex(stem)[0]),
    },
    {
      id: 'complete-the-square',
      level: 3,
      generate(random) {
        const [a, h, c] = [
          random.drawSigned(2, 4),
          random.drawSigned(2, 4),
          random.drawSigned(1, 12),
        ];
        const k = c - a * h ** 2;
        return {
          stem: tex`The function $$f(x) = ${formatPolynomial([a, -2 * a * h, c])}$$ can be written as $a(x - h)^{2} + k$. Find $k$.`,
          ...createOptions(k, {
            squareAdded: c + a * h ** 2,
            correctionNotScaled: c - h ** 2,
            vertexAtYIntercept: c,
          }),
          solution: [
            math`f(x) = ${formatSum([a, `(${formatPolynomial([1, -2 * h, 0])})`], c)}`,
            math`= ${formatSum([a, tex`\left(${formatVertexForm(1, h, -(h ** 2))}\right)`], c)}`,
            tex`$= ${formatVertexForm(a, h, k)}$, so $k = ${k}$.`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(findStemVertex(stem)[1]),
    },
    {
      id: 'faulty-vertex-form',
      level: 4,
      generate(random) {
        const [a, h, c] = [
          random.drawInteger(2, 5),
          random.drawSigned(2, 5),
          random.drawSigned(1, 9),
        ];
        return createFaultyStepVariant(random, {
          task: tex`A student looks for the vertex, $V$, of $$y = ${formatPolynomial([a, -2 * a * h, c])}$$`,
          misconceptions: ['squareAdded', 'correctionNotScaled', 'bracketSignCopied'],
          reasons: [
            'Subtract the extra square',
            tex`Multiply it by $${a}$`,
            'Make the bracket zero',
          ],
          listLines([isSquareAdded, isUnscaled, isSignCopied]) {
            const correction = isSquareAdded ? h ** 2 : -(h ** 2);
            const k = c + (isUnscaled ? 1 : a) * correction;
            return [
              `y = ${formatSum([a, tex`\left(${formatVertexForm(1, h, correction)}\right)`], c)}`,
              `y = ${formatVertexForm(a, h, k)}`,
              `V = ${formatPoint([isSignCopied ? -h : h, k])}`,
            ];
          },
        });
      },
      verify: (stem, option) =>
        isFirstErrorCorrected(stem, option, (line, index) =>
          index < 2
            ? isSameFunction(line.toFunction(), stem.formula.toFunction())
            : isSamePoint(line.values, findStemVertex(stem)),
        ),
    },
    {
      id: 'equation-from-graph',
      level: 4,
      generate(random) {
        const [a, p, q] = [
          random.drawSigned(2, 3),
          -random.drawInteger(1, 3),
          random.drawInteger(1, 3),
        ];
        const intercept = a * p * q;
        const points = [
          [p, 0],
          [q, 0],
          [0, intercept],
        ];
        const extent = Math.abs(intercept) + 6;
        const expandFactors = (scale, sign = 1) => [scale, -sign * scale * (p + q), scale * p * q];
        return {
          stem: tex`The parabola $y = ax^{2} + bx + c$ is shown. Find $b$.`,
          figure: createFunctionGraph((x) => a * (x - p) * (x - q), {
            description: `A parabola through ${describePoints(points)}.`,
            xRange: [-4, 4],
            yRange: [-extent, extent],
            hasGrid: false,
            yAxis: { step: undefined },
            elements: [
              {
                type: 'label',
                at: [0, intercept],
                label: describePoints([[0, intercept]]),
                position: `${a < 0 ? 'above' : 'below'}-${p + q < 0 ? 'right' : 'left'}`,
              },
            ],
            points,
          }),
          ...createOptions(
            expandFactors(a),
            {
              bracketSignCopied: expandFactors(a, -1),
              leadingCoefficientIgnored: expandFactors(Math.sign(a)),
              interceptTakenAsCoefficient: expandFactors(intercept),
            },
            ([, b]) => math`${b}`,
          ),
          solution: [
            tex`The zeros give $y = a${formatFactor(p)}${formatFactor(q)}$.`,
            tex`At $x = 0$, $${p * q}a = ${intercept}$, so $a = ${a}$.`,
            tex`$y = ${formatPolynomial(expandFactors(a))}$, so $b = ${-a * (p + q)}$.`,
          ],
        };
      },
      verify({ figure }, option) {
        const [[zero], , [, c]] = readMarkedPoints(figure);
        const b = option.formula.value;
        const a = -(b * zero + c) / zero ** 2;
        return isGraphOf(figure, (x) => a * x ** 2 + b * x + c);
      },
    },
    {
      id: 'height-of-arch',
      level: 5,
      generate(random) {
        const [halfWidth, height] = [
          random.drawItem([4, 5, 10]),
          random.drawItem([4, 6, 8, 10, 12]),
        ];
        const distance = random.drawInteger(1, halfWidth - 1);
        const offset = halfWidth - distance;
        const a = createFraction(-height, halfWidth ** 2);
        const getHeight = (fromAxis) => height * (1 - (fromAxis / halfWidth) ** 2);
        if (!Number.isInteger(a.mul(100).valueOf())) return null;
        return {
          stem: tex`An arch is a parabola, $${2 * halfWidth}$ m wide at the ground and $${height}$ m high. A vertical post stands $${distance}$ m from one foot of the arch and just reaches it. Find the height of the post, in metres.`,
          figure: createFunctionGraph((x) => getHeight(x - halfWidth), {
            description: `An arch from x = 0 to x = ${2 * halfWidth}, with a post at x = ${distance}.`,
            xRange: [0, 2 * halfWidth],
            yRange: [0, height + 1],
            height: 170,
            hasGrid: false,
            xAxis: { ticks: [0, distance, 2 * halfWidth].map((x) => [x, String(x)]) },
            yAxis: { ticks: [[height, String(height)]] },
            elements: [{ type: 'segment', from: [distance, 0], to: [distance, getHeight(offset)] }],
          }),
          ...createOptions(getHeight(offset), {
            distanceNotSquared: (height * distance) / halfWidth,
            dropGivenAsHeight: height - getHeight(offset),
            distanceFromEndUsed: getHeight(distance),
          }),
          solution: [
            tex`The vertex is $${formatPoint([halfWidth, height])}$, so $y = a${formatFactor(halfWidth)}^{2} + ${height}$.`,
            tex`The arch passes through the origin, so $a = ${a}$.`,
            tex`At $x = ${distance}$, $y = ${a} \times ${formatOperand(-offset)}^{2} + ${height} = ${getHeight(offset)}$.`,
          ],
        };
      },
      // Uses the factored form x(width - x), scaled to the stated height.
      verify: ({ numbers: [width, height, x] }, option) =>
        isClose(option.formula.value / height, (4 * x * (width - x)) / width ** 2),
    },
  ],
};
