import { formatSum, math, tex } from '#authoring/format.js';

import {
  computeCross,
  computeCrossWithMiddleSignError,
  computeDot,
  drawVector,
  drawVectors,
  formatColumn,
  formatColumnOption,
  formatPoint,
  formatSegment,
  multiplyComponents,
  subtractVectors,
} from '../vectors.js';
import { areParallel, arePerpendicular, readVectors } from '../vectorVerification.js';
import {
  containsLine,
  formatLine,
  formatLinearForm,
  formatPlane,
  formatPlaneThrough,
  isOnPlane,
  readNormal,
} from './linesAndPlanes.js';

const formatOption = (point, normal) => math`${formatPlaneThrough(point, normal)}`;
const formatVectorForm = (point, u, v) =>
  tex`${formatColumn(point)} + \lambda${formatColumn(u)} + \mu${formatColumn(v)}`;

function describeConstant(point, normal) {
  const equation = math`${formatLinearForm(normal)} = ${computeDot(point, normal)}`;
  const simplified = formatOption(point, normal);
  const step = tex`Substituting $${formatPoint(point)}$ gives the constant, so the plane is ${equation}.`;
  return simplified === equation ? step : `${step} This simplifies to ${simplified}.`;
}

export default {
  id: 'equations-of-planes',
  title: 'Equations of planes',
  syllabusCodes: ['AHL 3.17'],
  misconceptions: {
    equationNotRearranged: {
      label: 'Coefficients read from both sides',
      explanation: tex`You read the coefficients while the variables were on different sides. Rearrange to $ax + by + cz = d$ first, which changes the sign of any term that moves.`,
    },
    constantAsComponent: {
      label: 'Constant used in the normal',
      explanation: tex`You put the constant into the normal vector. The constant only positions the plane: the normal is the coefficients of $x$, $y$ and $z$.`,
    },
    unitCoefficientAsZero: {
      label: 'Unwritten coefficient taken as 0',
      explanation: tex`You gave a component of $0$ to the variable with no number in front. Its coefficient has size $1$. A component is $0$ only when its variable is absent.`,
    },
    pointAndNormalExchanged: {
      label: 'Point used as the normal',
      explanation: tex`You used the coordinates of the point as the coefficients. The coefficients are the components of the normal, and the point only fixes the constant.`,
    },
    constantOmitted: {
      label: 'Plane put through the origin',
      explanation: tex`You left out the position of the plane, so yours passes through the origin. Use a known point: $\boldsymbol{r} \cdot \boldsymbol{n} = \boldsymbol{a} \cdot \boldsymbol{n}$.`,
    },
    constantSignWrong: {
      label: 'Constant has the wrong sign',
      explanation: tex`You wrote $\boldsymbol{r} \cdot \boldsymbol{n} = -\boldsymbol{a} \cdot \boldsymbol{n}$. The known point must satisfy the equation, so the constant is $\boldsymbol{a} \cdot \boldsymbol{n}$.`,
    },
    directionConfusedWithNormal: {
      label: 'Direction in the plane confused with normal',
      explanation: tex`You treated a direction in the plane and the normal as the same thing. The normal is perpendicular to every direction in the plane, and is the vector product of two of them.`,
    },
    perpendicularPlanesShareNormal: {
      label: 'Perpendicular planes given the same normal',
      explanation: tex`You reused the normal of the given plane, which makes the planes parallel. For perpendicular planes, that normal is a direction lying in the new plane.`,
    },
  },
  templates: [
    {
      id: 'read-normal',
      level: 1,
      generate(random) {
        const [a, b, c] = [
          random.drawSigned(2, 6),
          random.drawSigned(2, 6),
          random.drawSigned(2, 9),
        ];
        return {
          stem: tex`Which vector is normal to this plane? $$z = ${formatSum([a, 'x'], [b, 'y'], c)}$$`,
          answer: formatColumnOption([a, b, -1]),
          distractors: {
            equationNotRearranged: formatColumnOption([a, b, 1]),
            constantAsComponent: formatColumnOption([a, b, c]),
            unitCoefficientAsZero: formatColumnOption([a, b, 0]),
          },
          solution: [
            tex`Rearrange to $${formatLinearForm([a, b, -1])} = ${-c}$.`,
            tex`The coefficients of $x$, $y$ and $z$ form a normal vector.`,
          ],
        };
      },
      verify: (stem, option) => areParallel(readVectors(option)[0], readNormal(stem.formula)),
    },
    {
      id: 'point-and-normal',
      level: 2,
      generate(random) {
        const [point, normal] = drawVectors(random, 2, 5);
        const constant = computeDot(point, normal);
        return {
          stem: tex`Find the plane through $${formatPoint(point)}$ with normal vector $${formatColumn(normal)}$.`,
          answer: formatOption(point, normal),
          distractors: {
            pointAndNormalExchanged: formatOption(normal, point),
            constantOmitted: math`${formatPlane(normal, 0)}`,
            constantSignWrong: math`${formatPlane(normal, -constant)}`,
          },
          solution: [
            tex`Use $\boldsymbol{r} \cdot \boldsymbol{n} = \boldsymbol{a} \cdot \boldsymbol{n}$.`,
            describeConstant(point, normal),
          ],
        };
      },
      verify(stem, { formula }) {
        const [point, normal] = readVectors(stem);
        return isOnPlane(point, formula) && areParallel(readNormal(formula), normal);
      },
    },
    {
      id: 'vector-to-cartesian',
      level: 3,
      generate(random) {
        const [point, u, v] = drawVectors(random, 3, 3);
        const normal = computeCross(u, v);
        if (normal.includes(0)) return null;
        return {
          stem: tex`Find a Cartesian equation of the plane whose points have position vectors $$${formatVectorForm(point, u, v)}$$`,
          answer: formatOption(point, normal),
          distractors: {
            directionConfusedWithNormal: formatOption(point, u),
            constantOmitted: math`${formatPlane(normal, 0)}`,
            'vector-product.middleSignWrong': formatOption(
              point,
              computeCrossWithMiddleSignError(u, v),
            ),
            'vector-product.matchingComponentsMultiplied': formatOption(
              point,
              multiplyComponents(u, v),
            ),
          },
          solution: [
            tex`The vector product of the two directions is the normal $${formatColumn(normal)}$.`,
            describeConstant(point, normal),
          ],
        };
      },
      verify(stem, { formula }) {
        const [point, ...directions] = readVectors(stem);
        return directions.every((direction) => containsLine(formula, [point, direction]));
      },
    },
    {
      id: 'three-points',
      level: 4,
      generate(random) {
        const [a, b, c] = drawVectors(random, 3, 3);
        const [u, v] = [subtractVectors(b, a), subtractVectors(c, a)];
        const normal = computeCross(u, v);
        if (normal.includes(0) || areParallel(b, c)) return null;
        return {
          stem: tex`Find the plane through $${formatPoint(a, 'A')}$, $${formatPoint(b, 'B')}$ and $${formatPoint(c, 'C')}$.`,
          answer: formatOption(a, normal),
          distractors: {
            directionConfusedWithNormal: formatOption(a, u),
            'scalar-product.positionsUsed': formatOption(a, computeCross(b, c)),
            'vector-product.middleSignWrong': formatOption(
              a,
              computeCrossWithMiddleSignError(u, v),
            ),
          },
          solution: [
            tex`$${formatSegment('AB')} = ${formatColumn(u)}$ and $${formatSegment('AC')} = ${formatColumn(v)}$ lie in the plane.`,
            tex`Their vector product is the normal $${formatColumn(normal)}$.`,
            describeConstant(a, normal),
          ],
        };
      },
      verify: (stem, { formula }) => readVectors(stem).every((point) => isOnPlane(point, formula)),
    },
    {
      id: 'cartesian-to-vector',
      level: 4,
      generate(random) {
        const [b, c, d] = [
          random.drawSigned(2, 4),
          random.drawSigned(2, 4),
          random.drawInteger(2, 9),
        ];
        const [point, u, v] = [
          [d, 0, 0],
          [-b, 1, 0],
          [-c, 0, 1],
        ];
        return {
          stem: tex`Which expression gives the position vectors of the points of this plane? $$${formatPlane([1, b, c], d)}$$`,
          answer: math`${formatVectorForm(point, u, v)}`,
          distractors: {
            directionConfusedWithNormal: math`${formatVectorForm(point, [1, b, c], v)}`,
            equationNotRearranged: math`${formatVectorForm(point, [b, 1, 0], [c, 0, 1])}`,
            constantOmitted: math`\lambda${formatColumn(u)} + \mu${formatColumn(v)}`,
          },
          solution: [
            tex`Let $y = \lambda$ and $z = \mu$. Then $x = ${formatSum(d, [-b, tex`\lambda`], [-c, tex`\mu`])}$.`,
            tex`Collect the constants, the $\lambda$ terms and the $\mu$ terms into three vectors.`,
          ],
        };
      },
      verify({ formula }, option) {
        const vectors = readVectors(option);
        const point = vectors.at(-3) ?? [0, 0, 0];
        return vectors.slice(-2).every((direction) => containsLine(formula, [point, direction]));
      },
    },
    {
      id: 'perpendicular-plane-through-line',
      level: 5,
      generate(random) {
        const [point, direction] = drawVectors(random, 2, 3);
        const givenNormal = drawVector(random, 3).with(0, 1);
        const normal = computeCross(direction, givenNormal);
        if (normal.includes(0) || areParallel(point, givenNormal)) return null;
        return {
          stem: tex`Find the plane that contains the line $$${formatLine(point, direction)}$$ and is perpendicular to the plane $${formatPlane(givenNormal, random.drawInteger(1, 9))}$.`,
          answer: formatOption(point, normal),
          distractors: {
            perpendicularPlanesShareNormal: formatOption(point, givenNormal),
            directionConfusedWithNormal: formatOption(point, direction),
            'scalar-product.positionsUsed': formatOption(point, computeCross(point, givenNormal)),
            'vector-product.middleSignWrong': formatOption(
              point,
              computeCrossWithMiddleSignError(direction, givenNormal),
            ),
          },
          solution: [
            'The direction of the line and the normal of the given plane both lie in the new plane.',
            math`${formatColumn(direction)} \times ${formatColumn(givenNormal)} = ${formatColumn(normal)}`,
            describeConstant(point, normal),
          ],
        };
      },
      verify: (stem, { formula }) =>
        containsLine(formula, readVectors(stem)) &&
        arePerpendicular(readNormal(formula), readNormal(stem.formulas[1])),
    },
  ],
};
