import { readCurve } from '#authoring/drawnCurves.js';
import { createFraction, formatSum, math, tex } from '#authoring/format.js';
import { isClose } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import { formatFactor, formatPoint, formatPointOption, formatVertexForm } from '../formatting.js';
import { createGridGraph, describePoints } from '../functionGraphs.js';
import { isImagePoint, isSamePoint, substituteFunction } from '../verifiers.js';

const formatVector = (x, y) => tex`\begin{pmatrix} ${x}\\${y} \end{pmatrix}`;

const readVector = ({ latex }) => latex.match(/-?\d+/g).map(Number);

const formatShifted = (h, k, scale = 1) => formatSum([scale, `f${formatFactor(h)}`], k);

export default {
  id: 'transformations-of-graphs',
  title: 'Transformations of graphs',
  syllabusCodes: ['SL 2.11'],
  misconceptions: {
    shiftReversed: {
      label: 'Horizontal shift reversed',
      explanation: tex`You moved the graph the wrong way horizontally. $f(x - h)$ moves it $h$ to the right, because $x$ must be $h$ larger to give the same output.`,
    },
    directionsSwapped: {
      label: 'Horizontal and vertical swapped',
      explanation: tex`You applied a change in the wrong direction. A change inside the brackets of $f$ acts on $x$, and a change outside acts on $y$.`,
    },
    bothCoordinatesChanged: {
      label: 'Both coordinates changed',
      explanation: tex`You applied the operation in the brackets directly to both coordinates. A change inside the brackets of $f$ affects only $x$, and it works in the opposite direction.`,
    },
    stretchNotInverted: {
      label: 'Horizontal scale factor not inverted',
      explanation: tex`You used the same number for the multiplier of $x$ and for the scale factor. They are reciprocals: $f(qx)$ is a horizontal stretch with scale factor $\frac{1}{q}$.`,
    },
    orderReversed: {
      label: 'Transformations in the wrong order',
      explanation: tex`You did the vertical translation and the vertical stretch or reflection in the wrong order. Whichever comes second acts on the whole result of the first.`,
    },
    reflectionAxisSwapped: {
      label: 'Reflected in the wrong axis',
      explanation: tex`You mixed up the two reflections. $-f(x)$ reflects in the $x$-axis, and $f(-x)$ reflects in the $y$-axis.`,
    },
    vectorComponentsSwapped: {
      label: 'Vector read upside down',
      explanation: tex`You used the top number as the vertical move. In a translation vector the top number is horizontal and the bottom number is vertical.`,
    },
    undoneInSameOrder: {
      label: 'Undone in the original order',
      explanation: tex`You undid the first transformation first. To work backwards, start with the last transformation and finish with the first.`,
    },
    transformationsRepeated: {
      label: 'Transformations applied again',
      explanation: tex`You applied the transformations to the final point. It is already the image, so each step must be undone, starting with the last.`,
    },
  },
  templates: [
    {
      id: 'single-translation',
      level: 1,
      generate(random) {
        const [x, y, h] = [
          random.drawSigned(1, 6),
          random.drawSigned(1, 6),
          random.drawSigned(2, 5),
        ];
        return {
          stem: tex`The point $${formatPoint([x, y])}$ lies on $y = f(x)$. Find its image on $$y = ${formatShifted(h, 0)}$$`,
          ...createOptions(
            [x + h, y],
            {
              shiftReversed: [x - h, y],
              directionsSwapped: [x, y - h],
              bothCoordinatesChanged: [x - h, y - h],
            },
            formatPointOption,
          ),
          solution: [
            tex`The graph moves $${Math.abs(h)}$ to the ${h > 0 ? 'right' : 'left'}.`,
            tex`The image is $${formatPoint([x + h, y])}$.`,
          ],
        };
      },
      verify: isImagePoint,
    },
    {
      id: 'stretch-and-reflection',
      level: 2,
      generate(random) {
        const q = random.drawInteger(2, 3);
        const [x, y] = [q * random.drawSigned(1, 4), q * random.drawSigned(1, 4)];
        return {
          stem: tex`The point $${formatPoint([x, y])}$ lies on $y = f(x)$. Find its image on $$y = -f(${q}x)$$`,
          ...createOptions(
            [x / q, -y],
            {
              stretchNotInverted: [x * q, -y],
              reflectionAxisSwapped: [-x / q, y],
              directionsSwapped: [-x, q * y],
            },
            formatPointOption,
          ),
          solution: [
            tex`$f(${q}x)$ divides each $x$-coordinate by $${q}$.`,
            tex`The minus sign reflects in the $x$-axis, giving $${formatPoint([x / q, -y])}$.`,
          ],
        };
      },
      verify: isImagePoint,
    },
    {
      id: 'equation-from-graphs',
      level: 3,
      generate(random) {
        const [h, k, sign] = [
          random.drawSigned(2, 3),
          random.drawSigned(1, 2),
          random.drawSigned(1, 1),
        ];
        const points = [
          [-2, sign],
          [0, sign * random.drawInteger(3, 4)],
          [1, sign * 2],
          [3, sign * 2],
        ];
        const images = points.map(([x, y]) => [x + h, k - y]);
        if (images.at(-1)[1] === 0) return null;
        return {
          stem: tex`The graph of $f$ is transformed into the graph of $g$. Find $g(x)$.`,
          figure: createGridGraph({
            description: `The graph of f joins ${describePoints(points)}. The graph of g joins ${describePoints(images)}.`,
            elements: [
              { type: 'curve', points },
              { type: 'curve', points: images, tone: 'info' },
              { type: 'label', at: points.at(-1), label: 'f', position: 'right', tone: 'primary' },
              {
                type: 'label',
                at: images[0],
                label: 'g',
                position: sign > 0 ? 'above-left' : 'below-left',
                tone: 'info',
              },
            ],
          }),
          ...createOptions(formatShifted(h, k, -1), {
            shiftReversed: formatShifted(-h, k, -1),
            orderReversed: tex`-\left(${formatShifted(h, k)}\right)`,

            directionsSwapped: formatShifted(k, h, -1),
          }),
          solution: [
            tex`The graph is upside down, so reflect in the $x$-axis: $${formatPoint(points[1])}$ goes to $${formatPoint([0, -points[1][1]])}$.`,
            tex`That corner ends at $${formatPoint(images[1])}$, so translate by $${formatVector(h, k)}$.`,
            math`g(x) = ${formatShifted(h, k, -1)}`,
          ],
        };
      },
      verify({ figure }, option) {
        const g = substituteFunction(option.formula, readCurve(figure));
        return figure.elements[1].points.every(([x, y]) => isClose(g(x), y));
      },
    },
    {
      id: 'ordered-transformations',
      level: 4,
      generate(random) {
        const [h, k, scale] = [
          random.drawSigned(1, 5),
          random.drawSigned(1, 5),
          random.drawInteger(2, 4),
        ];
        return {
          stem: tex`The graph of $y = x^{2}$ is translated by $${formatVector(h, k)}$ and then stretched vertically with scale factor $${scale}$. Find the $y$-intercept of the final graph.`,
          ...createOptions(scale * (h ** 2 + k), {
            orderReversed: scale * h ** 2 + k,
            vectorComponentsSwapped: scale * (k ** 2 + h),
            directionsSwapped: h ** 2 + k,
          }),
          solution: [
            tex`The translation gives $y = ${formatVertexForm(1, h, k)}$.`,
            tex`The stretch multiplies all of it: $y = ${formatVertexForm(scale, h, scale * k)}$.`,
            tex`At $x = 0$, $y = ${scale * (h ** 2 + k)}$.`,
          ],
        };
      },
      // Follows the one point of the original curve that the translation moves onto the y-axis.
      verify({ formulas: [curve, vector, scale] }, option) {
        const [h, k] = readVector(vector);
        return option.formula.isEqualTo((curve.evaluate({ x: -h }) + k) * scale.value);
      },
    },
    {
      id: 'recover-original-point',
      level: 5,
      generate(random) {
        const [h, k, scale] = [
          random.drawSigned(1, 4),
          random.drawSigned(1, 5),
          random.drawInteger(2, 3),
        ];
        const [x, y] = [scale * random.drawSigned(1, 2) - h, random.drawSigned(1, 6)];
        const [movedX, movedY] = [x + h, y + k];
        const image = [scale * movedX, -movedY];
        return {
          stem: tex`The graph of $f$ is translated by $${formatVector(h, k)}$, then stretched horizontally with scale factor $${scale}$, then reflected in the $x$-axis. The final graph has its only turning point at $${formatPoint(image)}$. Find the turning point of $f$.`,
          ...createOptions(
            [x, y],
            {
              undoneInSameOrder: [createFraction(image[0] - h, scale), k - image[1]],
              transformationsRepeated: [scale * (image[0] + h), -(image[1] + k)],
              reflectionAxisSwapped: [-movedX - h, image[1] - k],
            },
            formatPointOption,
          ),
          solution: [
            tex`Undo the last step first. Reflecting gives $${formatPoint([image[0], movedY])}$.`,
            tex`Dividing $x$ by $${scale}$ gives $${formatPoint([movedX, movedY])}$.`,
            tex`Subtracting the vector gives $${formatPoint([x, y])}$.`,
          ],
        };
      },
      verify({ formulas: [, vector, scale, , image] }, option) {
        const [x, y] = option.formula.values.map(
          (value, index) => value + readVector(vector)[index],
        );
        return isSamePoint([x * scale.value, -y], image.values);
      },
    },
  ],
};
