import { formatSum, math, tex } from '#authoring/format.js';

import {
  addVectors,
  computeCosine,
  computeCross,
  computeCrossWithMiddleSignError,
  computeDot,
  computeSquare,
  drawVector,
  drawVectors,
  formatColumn,
  formatCosine,
  formatDegreesOption,
  formatPoint,
  formatPointOption,
  scaleVector,
  subtractVectors,
} from '../vectors.js';
import {
  areParallel,
  isOnLine,
  isRoundedAngle,
  measureAcuteAngle,
  readVectors,
} from '../vectorVerification.js';
import {
  containsLine,
  drawNormal,
  formatEquation,
  formatLine,
  formatLineOption,
  isOnPlane,
  listCoordinates,
  readNormal,
} from './linesAndPlanes.js';
import { threePlaneTemplates } from './threePlanes.js';

/** Returns the angle between `direction` and its projection onto the plane with `normal`. */
function measureAngleToPlane(direction, normal) {
  const projection = addVectors(
    direction,
    normal,
    -computeDot(direction, normal) / computeSquare(normal),
  );
  return measureAcuteAngle(direction, projection);
}

export default {
  id: 'plane-intersections-and-angles',
  title: 'Intersections and angles with planes',
  syllabusCodes: ['AHL 3.18'],
  misconceptions: {
    angleToNormalGiven: {
      label: 'Angle with the normal given',
      explanation: tex`You gave the angle between the line and the normal. The normal is at $90^{\circ}$ to the plane, so subtract that angle from $90^{\circ}$.`,
    },
    subtractedFromStraightAngle: {
      label: 'Subtracted from 180° instead of 90°',
      explanation: tex`You subtracted the angle with the normal from $180^{\circ}$. That is just the other angle with the normal. The plane is $90^{\circ}$ from its normal, so subtract from $90^{\circ}$.`,
    },
    complementTaken: {
      label: 'Complement taken for two planes',
      explanation: tex`You subtracted the angle between the normals from $90^{\circ}$, as for a line and a plane. Two planes meet at the same angle as their normals.`,
    },
    constantsDropped: {
      label: 'Right-hand side taken as zero',
      explanation: tex`You worked as if the right-hand side of each plane were $0$. That moves the plane to the origin, so carry the constants through every step.`,
    },
    startingPointOmitted: {
      label: 'Only the direction substituted',
      explanation: tex`You found $\lambda$ by substituting only the direction part of the line into the plane. Substitute the whole of each coordinate, including the starting point.`,
    },
    normalAsDirection: {
      label: 'A normal used as the direction',
      explanation: tex`You used a normal as the direction of the common line. That line lies in both planes, so it is perpendicular to both normals: take their vector product.`,
    },
    eliminationAsDirection: {
      label: 'Normals subtracted for the direction',
      explanation: tex`You subtracted the equations and read off the coefficients. That gives the normal of a third plane through the line. The direction is the vector product of the normals.`,
    },
    equationsSimplyAdded: {
      label: 'Equations added without multipliers',
      explanation: tex`You took the third equation to be the plain sum of the other two. Find the multiple of each that matches the $x$ and $y$ coefficients, and apply it to every term.`,
    },
    parallelPlanesAssumed: {
      label: 'Third plane made a multiple of the first',
      explanation: tex`You scaled the first equation to match the $x$ term of the third. That does not match the $y$ term, so these planes are not parallel. Use a combination of both of the other equations.`,
    },
    thirdPlaneIgnored: {
      label: 'Third plane not used',
      explanation: tex`You put $z = 0$ and solved the first two equations. That finds one point on their common line. The third equation decides which point of that line lies on all three planes.`,
    },
    constantsAdded: {
      label: 'Left sides subtracted, right sides added',
      explanation: tex`You subtracted the left-hand sides of the equations but added their right-hand sides. Do the same to both sides, and check your point in all three planes.`,
    },
    signsKeptWhenMoved: {
      label: 'Terms moved without changing sign',
      explanation: tex`You found $z$, then moved the known terms across each equation without changing their signs. Subtract them from both sides, and check your point in all three planes.`,
    },
    identityAsContradiction: {
      label: '0 = 0 read as no solution',
      explanation: tex`You chose the values for which elimination leaves $0 = 0$. That is always true, so the planes share a whole line. They have no common point when it leaves $0$ equal to a non-zero number.`,
    },
    uniqueSolutionCondition: {
      label: 'Condition for a single point given',
      explanation: tex`You chose the values for which a $z$ term is left after elimination. That equation can be solved, so the planes meet at one point. For no common point, the $z$ term must vanish while the constant does not.`,
    },
  },
  templates: [
    {
      id: 'angle-from-normal',
      level: 1,
      generate(random) {
        const degrees = random.drawInteger(12, 78);
        return {
          stem: tex`A line makes an angle of $${degrees}^{\circ}$ with the normal to a plane. What is the acute angle between the line and the plane?`,
          answer: math`${90 - degrees}^{\circ}`,
          distractors: {
            angleToNormalGiven: math`${degrees}^{\circ}`,
            subtractedFromStraightAngle: math`${180 - degrees}^{\circ}`,
            'vector-equations-of-lines.obtuseAngleGiven': math`${90 + degrees}^{\circ}`,
          },
          solution: [
            tex`The normal is at $90^{\circ}$ to the plane.`,
            math`90^{\circ} - ${degrees}^{\circ} = ${90 - degrees}^{\circ}`,
          ],
        };
      },
      verify: ({ formula: { value } }, option) =>
        isRoundedAngle(
          option,
          measureAngleToPlane([Math.sin(value), 0, Math.cos(value)], [0, 0, 1]),
        ),
    },
    {
      id: 'line-meets-plane',
      level: 2,
      generate(random) {
        const [start, direction, normal] = [
          drawVector(random, 5),
          drawVector(random, 3),
          drawNormal(random),
        ];
        const [lambda, rate, offset] = [
          random.drawSigned(1, 3),
          computeDot(direction, normal),
          computeDot(start, normal),
        ];
        if (rate === 0 || offset % rate !== 0 || Math.abs(offset / rate) > 4) return null;
        const constant = offset + lambda * rate;
        const formatPointAt = (parameter) =>
          formatPointOption(addVectors(start, direction, parameter));
        return {
          stem: tex`Find where the line $$${formatLine(start, direction)}$$ meets the plane $${formatEquation(normal, constant)}$.`,
          answer: formatPointAt(lambda),
          distractors: {
            constantsDropped: formatPointAt(-offset / rate),
            startingPointOmitted: formatPointAt(constant / rate),
            'position-vectors.positionConfusedWithDisplacement': formatPointOption(
              scaleVector(direction, lambda),
            ),
          },
          solution: [
            tex`Substitute $${formatPoint(listCoordinates(start, direction))}$ into the plane.`,
            tex`This gives $${formatSum(offset, [rate, tex`\lambda`])} = ${constant}$, so $\lambda = ${lambda}$.`,
            tex`The point is ${formatPointAt(lambda)}.`,
          ],
        };
      },
      verify(stem, option) {
        const [point] = readVectors(option);
        return isOnLine(point, readVectors(stem)) && isOnPlane(point, stem.formulas[1]);
      },
    },
    {
      id: 'line-plane-angle',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [[start, direction], normal] = [drawVectors(random, 2, 5), drawNormal(random)];
        const sine = Math.abs(computeCosine(direction, normal));
        if (sine < 0.1 || sine > 0.95 || areParallel(start, normal)) return null;
        return {
          stem: tex`Find the acute angle between the line $$${formatLine(start, direction)}$$ and the plane $${formatEquation(normal, random.drawInteger(1, 9))}$.`,
          answer: formatDegreesOption(Math.asin(sine)),
          distractors: {
            angleToNormalGiven: formatDegreesOption(Math.acos(sine)),
            subtractedFromStraightAngle: formatDegreesOption(Math.acos(-sine)),
            'scalar-product.positionsUsed': formatDegreesOption(
              Math.asin(Math.abs(computeCosine(start, normal))),
            ),
          },
          solution: [
            tex`Use the direction of the line and the normal $${formatColumn(normal)}$.`,
            tex`The angle with the plane is the complement of the angle with the normal, so $\sin\theta = ${formatCosine(direction, normal, Math.abs(computeDot(direction, normal)))}$.`,
            tex`The angle is ${formatDegreesOption(Math.asin(sine))}.`,
          ],
        };
      },
      verify: (stem, option) =>
        isRoundedAngle(
          option,
          measureAngleToPlane(readVectors(stem)[1], readNormal(stem.formulas[1])),
        ),
    },
    {
      id: 'plane-plane-angle',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [u, v] = [drawNormal(random), drawNormal(random)];
        const cosine = -computeCosine(u, v);
        if (cosine < 0.1 || cosine > 0.95) return null;
        return {
          stem: tex`Find the acute angle between these planes. $$${formatEquation(u, random.drawInteger(1, 9))}$$ $$${formatEquation(v, random.drawSigned(1, 9))}$$`,
          answer: formatDegreesOption(Math.acos(cosine)),
          distractors: {
            complementTaken: formatDegreesOption(Math.asin(cosine)),
            'vector-equations-of-lines.obtuseAngleGiven': formatDegreesOption(Math.acos(-cosine)),
            'vector-components.squareRootOmitted': formatDegreesOption(
              Math.acos(-computeDot(u, v) / (computeSquare(u) * computeSquare(v))),
            ),
          },
          solution: [
            tex`The planes meet at the same angle as their normals, $${formatColumn(u)}$ and $${formatColumn(v)}$.`,
            math`\cos\theta = ${formatCosine(u, v, tex`|${computeDot(u, v)}|`)}`,
            tex`The acute angle is ${formatDegreesOption(Math.acos(cosine))}.`,
          ],
        };
      },
      verify: ({ formulas }, option) =>
        isRoundedAngle(option, measureAcuteAngle(...formulas.map((plane) => readNormal(plane)))),
    },
    {
      id: 'line-of-two-planes',
      level: 4,
      generate(random) {
        const [u, v, point] = [
          drawNormal(random),
          drawNormal(random),
          drawVector(random, 4).with(2, 0),
        ];
        const direction = computeCross(u, v);
        if (direction.includes(0)) return null;
        const [first, second] = [u, v].map((normal) =>
          formatEquation(normal, computeDot(normal, point)),
        );
        return {
          stem: tex`Find the line where these planes meet. $$${first}$$ $$${second}$$`,
          answer: formatLineOption(point, direction),
          distractors: {
            normalAsDirection: formatLineOption(point, u),
            eliminationAsDirection: formatLineOption(point, subtractVectors(u, v)),
            'vector-product.middleSignWrong': formatLineOption(
              point,
              computeCrossWithMiddleSignError(u, v),
            ),
          },
          solution: [
            tex`The direction is perpendicular to both normals: $$${formatColumn(u)} \times ${formatColumn(v)} = ${formatColumn(direction)}$$`,
            tex`Putting $z = 0$ and solving the two equations gives the common point $${formatPoint(point)}$.`,
          ],
        };
      },
      verify({ formulas }, option) {
        return formulas.every((plane) => containsLine(plane, readVectors(option)));
      },
    },
    ...threePlaneTemplates,
  ],
};
