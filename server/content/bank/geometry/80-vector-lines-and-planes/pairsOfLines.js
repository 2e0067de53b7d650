import { createFraction, formatSum, math, tex } from '#authoring/format.js';

import {
  addVectors,
  computeCross,
  computeDot,
  computeSquare,
  drawVector,
  drawVectors,
  formatColumn,
  formatPoint,
  formatPointOption,
  scaleVector,
  subtractVectors,
} from '../vectors.js';
import { areParallel, isOnLine, readVectors } from '../vectorVerification.js';
import {
  formatCartesianLine,
  formatLine,
  formatLineOption,
  listCoordinates,
  readCartesianLine,
} from './linesAndPlanes.js';

const MU = tex`\mu`;

const formatOtherLine = (point, direction) => formatLineOption(point, direction, MU);

/** Returns 'same', 'parallel', 'crossing' or 'skew' for two lines given as [point, direction]. */
function classifyLines([a, u], [b, v]) {
  if (areParallel(u, v)) return isOnLine(b, [a, u]) ? 'same' : 'parallel';
  return Math.abs(computeDot(subtractVectors(b, a), computeCross(u, v))) < 1e-6
    ? 'crossing'
    : 'skew';
}

const createVerifier = (relation) => (stem, option) =>
  classifyLines(readVectors(stem), readVectors(option)) === relation;

/** Draws lines a + λu and b + μv that meet, with λ and μ fixed by the x and y equations. */
function drawCrossingLines(random) {
  const [a, u, v] = [drawVector(random, 5), ...drawVectors(random, 2, 3)];
  const [lambda, mu] = [random.drawSigned(1, 3), random.drawSigned(1, 3)];
  if (computeCross(u, v)[2] === 0 || Math.abs(lambda) === Math.abs(mu)) return null;
  const point = addVectors(a, u, lambda);
  return { a, u, b: addVectors(point, v, -mu), v, lambda, mu, point };
}

function describeParameters({ a, u, b, v, lambda, mu }) {
  const [first, second] = [listCoordinates(a, u), listCoordinates(b, v, MU)];
  return tex`Equate the $x$ and $y$ coordinates: $${first[0]} = ${second[0]}$ and $${first[1]} = ${second[1]}$. So $\lambda = ${lambda}$ and $\mu = ${mu}$.`;
}

export default {
  id: 'pairs-of-lines',
  title: 'Parallel, intersecting and skew lines',
  syllabusCodes: ['AHL 3.15'],
  misconceptions: {
    positionsCompared: {
      label: 'Starting points compared',
      explanation: tex`You judged the lines by their starting points. Whether lines run the same way depends on their direction vectors, which must be multiples of each other.`,
    },
    thirdComponentUnchecked: {
      label: 'Third component not checked',
      explanation: tex`You stopped when the $x$ and $y$ components agreed. In three dimensions the $z$ components must agree as well.`,
    },
    pointNotChecked: {
      label: 'Parallel taken to mean the same line',
      explanation: tex`You checked only that the directions are multiples. The lines are the same only if a point of one also lies on the other.`,
    },
    parallelTakenAsSkew: {
      label: 'Lines that never meet taken as skew',
      explanation: tex`You chose a line that never meets the first, but it is parallel to it. Skew lines do not meet and are not parallel.`,
    },
    sameParameterUsed: {
      label: 'Same parameter used for both lines',
      explanation: tex`You looked for one parameter value that works in both lines, and found none. Lines can reach a common point at different values, so solve for $\lambda$ and $\mu$ separately.`,
    },
    differentEquationsTakenAsDifferentLines: {
      label: 'Same line not recognised',
      explanation: tex`You took a different point and a different direction vector to mean an unrelated line. Here the direction is a multiple of the first and the point lies on the first line, so the lines coincide.`,
    },
    parametersExchanged: {
      label: 'Parameter put into the wrong line',
      explanation: tex`You substituted the value of one parameter where the other belongs. Each value works only in its own line.`,
    },
    parameterSignWrong: {
      label: 'μ terms moved without changing sign',
      explanation: tex`You moved the $\mu$ terms across the equations without changing their signs, so $\mu$ came out with the wrong sign. Check your values in both lines.`,
    },
  },
  templates: [
    {
      id: 'choose-parallel-line',
      level: 1,
      generate(random) {
        const [a, b, u, other] = drawVectors(random, 4, 4);
        const v = scaleVector(u, random.drawItem([-2, 2, 3]));
        if (isOnLine(b, [a, u]) || areParallel(u, other)) return null;
        return {
          stem: tex`Which line is parallel to this one? $$${formatLine(a, u)}$$`,
          answer: formatOtherLine(b, v),
          distractors: {
            positionsCompared: formatOtherLine(scaleVector(a, 2), other),
            thirdComponentUnchecked: formatOtherLine(drawVector(random, 4), v.with(2, u[2])),
            'scalar-product.conditionsExchanged': formatOtherLine(drawVector(random, 4), [
              u[1],
              -u[0],
              0,
            ]),
          },
          solution: [
            'Parallel lines have direction vectors that are multiples of each other.',
            math`${formatColumn(v)} = ${v[0] / u[0]}${formatColumn(u)}`,
          ],
        };
      },
      verify: createVerifier('parallel'),
    },
    {
      id: 'choose-same-line',
      level: 2,
      generate(random) {
        const [a, offLine, u, other] = drawVectors(random, 4, 4);
        const [lambda, factor] = [random.drawSigned(1, 2), random.drawItem([-2, 2, 3])];
        if (isOnLine(offLine, [a, u]) || areParallel(u, other)) return null;
        const point = addVectors(a, u, lambda);
        return {
          stem: tex`Which equation gives the same line as this one? $$${formatLine(a, u)}$$`,
          answer: formatOtherLine(point, scaleVector(u, factor)),
          distractors: {
            pointNotChecked: formatOtherLine(offLine, u),
            positionsCompared: formatOtherLine(a, other),
            thirdComponentUnchecked: formatOtherLine(
              addVectors(a, u, -lambda).with(2, a[2]),
              scaleVector(u, -1),
            ),
          },
          solution: [
            tex`The direction $${formatColumn(scaleVector(u, factor))}$ is $${factor}$ times the given direction.`,
            tex`The point $${formatPoint(point)}$ is on the given line, at $\lambda = ${lambda}$. So the lines coincide.`,
          ],
        };
      },
      verify: createVerifier('same'),
    },
    {
      id: 'point-of-intersection',
      level: 3,
      generate(random) {
        const lines = drawCrossingLines(random);
        if (!lines) return null;
        const { a, u, b, v, lambda, mu, point } = lines;
        return {
          stem: tex`Find the point where these lines meet. $$${formatLine(a, u)}$$ $$${formatLine(b, v, MU)}$$`,
          answer: formatPointOption(point),
          distractors: {
            parametersExchanged: formatPointOption(addVectors(a, u, mu)),
            parameterSignWrong: formatPointOption(addVectors(b, v, -mu)),
            'position-vectors.positionConfusedWithDisplacement': formatPointOption(
              scaleVector(u, lambda),
            ),
          },
          solution: [
            describeParameters(lines),
            tex`Both lines then give $z = ${point[2]}$, so they meet at $${formatPoint(point)}$.`,
          ],
        };
      },
      verify(stem, option) {
        const [[a, u, b, v], [point]] = [readVectors(stem), readVectors(option)];
        return isOnLine(point, [a, u]) && isOnLine(point, [b, v]);
      },
    },
    {
      id: 'choose-skew-line',
      level: 4,
      generate(random) {
        const lines = drawCrossingLines(random);
        if (!lines) return null;
        const { a, u, b, v, lambda, point } = lines;
        const [offLine, other, shift] = [
          drawVector(random, 5),
          drawVector(random, 3),
          random.drawSigned(1, 3),
        ];
        if (isOnLine(offLine, [a, u]) || computeSquare(computeCross(u, other)) === 0) return null;
        const skewLine = formatOtherLine(b.with(2, b[2] + shift), v);
        return {
          stem: tex`Which line is skew to this one? $$${formatLine(a, u)}$$`,
          answer: skewLine,
          distractors: {
            parallelTakenAsSkew: formatOtherLine(offLine, scaleVector(u, random.drawItem([-1, 2]))),
            sameParameterUsed: formatOtherLine(addVectors(point, other, lambda), other),
            differentEquationsTakenAsDifferentLines: formatOtherLine(
              addVectors(a, u, -lambda),
              scaleVector(u, -2),
            ),
          },
          solution: [
            tex`The line ${skewLine} is not parallel to the given line.`,
            describeParameters(lines),
            tex`The $z$ coordinates are then $${point[2]}$ and $${point[2] + shift}$. The lines do not meet, so they are skew.`,
          ],
        };
      },
      verify: createVerifier('skew'),
    },
    {
      id: 'constant-for-intersection',
      level: 5,
      generate(random) {
        const lines = drawCrossingLines(random);
        if (!lines) return null;
        const { a, u, b, v, lambda, mu, point } = lines;
        const normal = computeCross(u, v.with(2, 0));
        const solveFrom = (start) => {
          const gap = subtractVectors(b, start);
          const rate = computeCross(gap, u)[2];
          return rate === 0 ? null : math`${createFraction(-computeDot(gap, normal), rate)}`;
        };
        return {
          stem: tex`These lines intersect. Find $p$. $$${formatCartesianLine(a, u)}$$ $$${formatLine(b, v.with(2, 'p'), MU)}$$`,
          answer: math`${v[2]}`,
          distractors: {
            parametersExchanged: math`${createFraction(a[2] + mu * u[2] - b[2], lambda)}`,
            parameterSignWrong: math`${-v[2]}`,
            'vector-equations-of-lines.pointSignsWrong': solveFrom(scaleVector(a, -1)),
          },
          solution: [
            tex`The first line is $${formatLine(a, u)}$.`,
            describeParameters(lines),
            tex`The $z$ coordinates must agree: $${point[2]} = ${formatSum(b[2], [mu, 'p'])}$, so $p = ${v[2]}$.`,
          ],
        };
      },
      verify: (stem, option) =>
        classifyLines(
          readCartesianLine(stem.formula),
          readVectors(stem, { p: option.formula.value }),
        ) === 'crossing',
    },
  ],
};
