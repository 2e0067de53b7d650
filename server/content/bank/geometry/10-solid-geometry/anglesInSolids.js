import { formatSignificant, math, tex } from '#authoring/format.js';
import { findRoots, isClose } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import { measureAngle, measureDistance } from '../coordinates.js';
import { getArcsine, getArctangent, getSine, getTangent } from '../trigonometry.js';
import {
  createMeasureOptions,
  formatEquality,
  formatUnrounded,
  isRoundedOption,
} from '../trigonometryAnswers.js';
import {
  createCuboidDiagram,
  createPyramidDiagram,
  getCuboidVertices,
  getPyramidVertices,
} from './solidDiagrams.js';

/** For each space diagonal: its foot, its top, the vertex below the top, and a neighbour of the foot. */
const DIAGONALS = ['AGCB', 'BHDA', 'CEAD', 'DFBC'];

const drawDimensions = (random) => [
  random.drawInteger(8, 13),
  random.drawInteger(5, 7),
  random.drawInteger(4, 7),
];

const formatCuboid = ([length, width, height]) =>
  tex`In this cuboid, $\mathrm{AB} = ${length}$, $\mathrm{BC} = ${width}$ and $\mathrm{CG} = ${height}$.`;

function measureEdgeAngle(side, height) {
  const { A, C, V } = getPyramidVertices(side, side, height);
  return measureAngle(V, A, C);
}

export default {
  id: 'angles-in-solids',
  title: 'Angles in solids',
  syllabusCodes: ['SL 3.1'],
  misconceptions: {
    edgeForDiagonal: {
      label: 'Base edge used for the base diagonal',
      explanation: tex`You worked along an edge of the base. The sloping line lies directly above a diagonal of the base, so the right-angled triangle stands on that diagonal.`,
    },
    angleWithVertical: {
      label: 'Angle with the vertical used',
      explanation: tex`You used the angle at the top of the triangle, between the line and the vertical. The angle with the base is at the foot, between the line and its shadow on the base.`,
    },
    angleInsideBase: {
      label: 'Angle inside the base used',
      explanation: tex`You used the angle between the base diagonal and an edge, which lies flat in the base. One arm of the angle must be the sloping line itself.`,
    },
    hypotenuseMisplaced: {
      label: 'Sine and tangent confused',
      explanation: tex`You mixed up sine and tangent. Sketch the right-angled triangle flat: the sloping line is its hypotenuse, and tangent uses only the horizontal and vertical sides.`,
    },
    wholeDiagonalUsed: {
      label: 'Whole diagonal used',
      explanation: tex`You used the whole diagonal of the base. The apex is above the centre, so the right-angled triangle stands on half the diagonal.`,
    },
    faceForEdge: {
      label: 'Slope of a face used for an edge',
      explanation: tex`You used half a side of the base, which gives the slope of a face. An edge runs to a corner, which is half a diagonal from the centre.`,
    },
    angleNotDoubled: {
      label: 'Half the angle given',
      explanation: tex`You found the angle between one edge and the vertical. The vertical splits the required angle into two equal parts, so double it.`,
    },
  },
  templates: [
    {
      id: 'name-the-angle',
      level: 1,
      generate(random) {
        const dimensions = drawDimensions(random);
        const [foot, top, corner, neighbour] = random.drawItem(DIAGONALS);
        const [length, width, height] = dimensions;
        // These shapes make a wrong angle equal in size to the right one.
        if (isClose(height * length, width * Math.hypot(length, width))) return null;
        return {
          stem: tex`${formatCuboid(dimensions)} Which is the angle between ${foot + top} and the base ABCD?`,
          figure: createCuboidDiagram(dimensions, foot + top),
          ...createOptions(
            top + foot + corner,
            {
              edgeForDiagonal: top + foot + neighbour,
              angleWithVertical: foot + top + corner,
              angleInsideBase: corner + foot + neighbour,
            },
            (name) => `Angle ${name}`,
          ),
          solution: [
            tex`${top} is directly above ${corner}, so the shadow of ${foot + top} on the base is ${foot + corner}.`,
            tex`The angle between the line and its shadow is angle ${top + foot + corner}.`,
          ],
        };
      },
      verify({ numbers }, option) {
        const vertices = getCuboidVertices(...numbers);
        const angle = measureAngle(...[...option.text.slice(-3)].map((name) => vertices[name]));
        return isClose(angle, getArcsine(numbers[2] / Math.hypot(...numbers)));
      },
    },
    {
      id: 'cuboid-diagonal',
      level: 2,
      allowsCalculator: true,
      generate(random) {
        const dimensions = drawDimensions(random);
        const [length, width, height] = dimensions;
        const diagonal = Math.hypot(length, width);
        const angle = getArctangent(height / diagonal);
        return {
          stem: tex`${formatCuboid(dimensions)} Find the angle between AG and the base ABCD.`,
          figure: createCuboidDiagram(dimensions, 'AG'),
          ...createMeasureOptions('°', {
            answer: angle,
            edgeForDiagonal: getArctangent(height / length),
            angleWithVertical: 90 - angle,
            hypotenuseMisplaced: getArcsine(height / diagonal),
            angleInsideBase: getArctangent(width / length),
          }),
          solution: [
            math`\mathrm{AC} = \sqrt{${length}^2 + ${width}^2} ${formatEquality(diagonal)}`,
            tex`In triangle ACG, $\tan\theta = \frac{${height}}{\mathrm{AC}}$, so $\theta \approx ${formatSignificant(angle)}^\circ$.`,
          ],
        };
      },
      verify({ numbers }, option) {
        const { A, C, G } = getCuboidVertices(...numbers);
        return isRoundedOption(option, measureAngle(G, A, C));
      },
    },
    {
      id: 'pyramid-edge',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const side = random.drawInteger(6, 14);
        const height = side + random.drawInteger(-1, 4);
        const halfDiagonal = side / Math.SQRT2;
        const angle = getArctangent(height / halfDiagonal);
        return {
          stem: tex`A right pyramid has a square base of side $${side}$ cm and height $${height}$ cm. Find the angle between the edge VA and the base.`,
          figure: createPyramidDiagram([side, side, height], { AB: `${side} cm` }),
          ...createMeasureOptions('°', {
            answer: angle,
            edgeForDiagonal: getArctangent(height / side),
            wholeDiagonalUsed: getArctangent(height / (2 * halfDiagonal)),
            faceForEdge: getArctangent((2 * height) / side),
            angleWithVertical: 90 - angle,
          }),
          solution: [
            tex`Half the base diagonal is $\frac{1}{2}\sqrt{${side}^2 + ${side}^2} ${formatEquality(halfDiagonal)}$.`,
            tex`$\tan\theta \approx \frac{${height}}{${formatUnrounded(halfDiagonal)}}$, so $\theta \approx ${formatSignificant(angle)}^\circ$.`,
          ],
        };
      },
      verify: ({ numbers }, option) => isRoundedOption(option, measureEdgeAngle(...numbers)),
    },
    {
      id: 'angle-at-apex',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [length, width] = drawDimensions(random);
        const edge = length + random.drawInteger(0, 3);
        const halfDiagonal = Math.hypot(length, width) / 2;
        const halfAngle = getArcsine(halfDiagonal / edge);
        const height = Math.sqrt(edge ** 2 - halfDiagonal ** 2);
        return {
          stem: tex`A right pyramid has a rectangular base with $\mathrm{AB} = ${length}$ and $\mathrm{BC} = ${width}$. Each sloping edge has length $${edge}$. Find the angle between VA and VC.`,
          figure: createPyramidDiagram(
            [length, width, height],
            { AB: `${length}`, BC: `${width}`, CV: `${edge}` },
            [],
          ),
          ...createMeasureOptions('°', {
            answer: 2 * halfAngle,
            angleNotDoubled: halfAngle,
            edgeForDiagonal: 2 * getArcsine(length / 2 / edge),
            hypotenuseMisplaced: 2 * getArctangent(halfDiagonal / edge),
          }),
          solution: [
            tex`Triangle AVC is isosceles, and half of AC is $\frac{1}{2}\sqrt{${length}^2 + ${width}^2} ${formatEquality(halfDiagonal)}$.`,
            tex`$\sin\frac{\theta}{2} \approx \frac{${formatUnrounded(halfDiagonal)}}{${edge}}$, so $\frac{\theta}{2} \approx ${formatUnrounded(halfAngle)}^\circ$.`,
            math`\theta \approx ${formatSignificant(2 * halfAngle)}^\circ`,
          ],
        };
      },
      verify({ numbers: [length, width, edge] }, option) {
        const getVertices = (height) => getPyramidVertices(length, width, height);
        const getExcess = (height) => measureDistance(getVertices(height).V, [0, 0, 0]) - edge;
        const { A, C, V } = getVertices(findRoots(getExcess, 0, edge)[0]);
        return isRoundedOption(option, measureAngle(A, V, C));
      },
    },
    {
      id: 'side-from-volume',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [volume, angle] = [50 * random.drawInteger(3, 18), random.drawInteger(48, 64)];
        const heightRatio = getTangent(angle) / Math.SQRT2;
        const getSide = (ratio) => Math.cbrt((3 * volume) / ratio);
        return {
          stem: tex`A right pyramid with a square base has volume $${volume}$ cm³. Each sloping edge makes an angle of $${angle}^\circ$ with the base. Find the side length $x$ of the base.`,
          figure: createPyramidDiagram([1, 1, heightRatio], { AB: 'x' }),
          ...createMeasureOptions('cm', {
            answer: getSide(heightRatio),
            wholeDiagonalUsed: getSide(2 * heightRatio),
            faceForEdge: getSide(getTangent(angle) / 2),
            angleWithVertical: getSide(getTangent(90 - angle) / Math.SQRT2),
            hypotenuseMisplaced: getSide(getSine(angle) / Math.SQRT2),
          }),
          solution: [
            tex`Half the base diagonal is $\frac{x}{\sqrt{2}}$, so the height is $\frac{x}{\sqrt{2}}\tan ${angle}^\circ \approx ${formatUnrounded(heightRatio)}x$.`,
            math`\frac{1}{3}x^2 \times ${formatUnrounded(heightRatio)}x = ${volume}`,
            tex`$x^3 \approx ${formatUnrounded((3 * volume) / heightRatio)}$, so $x \approx ${formatSignificant(getSide(heightRatio))}$ cm.`,
          ],
        };
      },
      verify({ numbers: [volume, angle] }, option) {
        const getExcess = (side) => measureEdgeAngle(side, (3 * volume) / side ** 2) - angle;
        return isRoundedOption(option, findRoots(getExcess, 1, 30)[0]);
      },
    },
  ],
};
