// Templates of the `plane-intersections-and-angles` concept for systems of three planes.
import { formatSum, formatTerm, tex } from '#authoring/format.js';

import {
  addVectors,
  computeCross,
  computeDot,
  computeSquare,
  drawVector,
  formatPointOption,
  scaleVector,
} from '../vectors.js';
import { arePerpendicular, readVectors } from '../vectorVerification.js';
import {
  containsLine,
  drawNormal,
  formatEquation,
  isOnPlane,
  readNormal,
} from './linesAndPlanes.js';

/** Draws three planes through one line. The third shows `p` and `q` for its last two numbers. */
function drawDependentSystem(random) {
  const [u, v] = [drawNormal(random).with(0, 1), drawNormal(random)];
  const [c, d] = [random.drawSigned(1, 6), random.drawSigned(1, 6)];
  const [m, n] = [random.drawInteger(2, 3), random.drawSigned(1, 2)];
  const w = addVectors(scaleVector(u, m), v, n);
  if (computeCross(u, v)[2] === 0 || w.includes(0)) return null;
  return {
    equations: tex`$$${formatEquation(u, c)}$$ $$${formatEquation(v, d)}$$ $$${formatEquation(w.with(2, 'p'), 'q')}$$`,
    dependentValues: [w[2], m * c + n * d],
    summedValues: [u[2] + v[2], c + d],
    scaledValues: [w[0] * u[2], w[0] * c],
    multiplierStep: tex`The $x$ and $y$ terms give $${formatSum('m', [v[0], 'n'])} = ${w[0]}$ and $${formatSum([u[1], 'm'], [v[1], 'n'])} = ${w[1]}$, so $m = ${m}$ and $n = ${n}$.`,
  };
}

/** Returns [point, direction] of the line common to two displayed planes. */
function findCommonLine(first, second) {
  const [u, v] = [readNormal(first), readNormal(second)];
  const direction = computeCross(u, v);
  const point = scaleVector(
    computeCross(addVectors(scaleVector(v, first.value), u, -second.value), direction),
    1 / computeSquare(direction),
  );
  return [point, direction];
}

export const threePlaneTemplates = [
  {
    id: 'three-planes-meet-at-point',
    level: 4,
    generate(random) {
      const [point, first] = [drawVector(random, 4), drawVector(random, 2).with(0, 1)];
      const [zCoefficient, zChange] = [random.drawSigned(1, 2), random.drawSigned(1, 2)];
      const second = addVectors(first, [0, 1, zCoefficient]);
      const normals = [first, second, addVectors(second, [0, 0, zChange])];
      if (normals.flat().includes(0)) return null;
      const [c, d, e] = normals.map((normal) => computeDot(normal, point));
      const substituteBack = (z, constant, sign = -1) => {
        const y = constant + sign * zCoefficient * z;
        return formatPointOption([c + sign * (first[1] * y + first[2] * z), y, z]);
      };
      if ((e + d) % zChange !== 0) return null;
      return {
        stem: tex`Find the point where these three planes meet. ${normals.map((normal) => `$$${formatEquation(normal, computeDot(normal, point))}$$`).join(' ')}`,
        answer: formatPointOption(point),
        distractors: {
          thirdPlaneIgnored: substituteBack(0, d - c),
          constantsAdded: substituteBack((e + d) / zChange, d + c),
          signsKeptWhenMoved: substituteBack(point[2], d - c, 1),
        },
        solution: [
          tex`The third equation minus the second is $${formatTerm(zChange, 'z')} = ${e - d}$.`,
          tex`The second minus the first is $${formatSum('y', [zCoefficient, 'z'])} = ${d - c}$. With $z = ${point[2]}$, this gives $y = ${point[1]}$.`,
          tex`The first equation then gives $x = ${point[0]}$, so the point is ${formatPointOption(point)}.`,
        ],
      };
    },
    verify: ({ formulas }, option) =>
      formulas.every((plane) => isOnPlane(readVectors(option)[0], plane)),
  },
  {
    id: 'three-planes-share-line',
    level: 5,
    generate(random) {
      const system = drawDependentSystem(random);
      if (!system) return null;
      const formatConstants = ([p, q]) => tex`$p = ${p}$, $q = ${q}$`;
      return {
        stem: tex`These three planes meet in a line. ${system.equations} Find $p$ and $q$.`,
        answer: formatConstants(system.dependentValues),
        distractors: {
          constantsDropped: formatConstants(system.dependentValues.with(1, 0)),
          equationsSimplyAdded: formatConstants(system.summedValues),
          parallelPlanesAssumed: formatConstants(system.scaledValues),
        },
        solution: [
          tex`The third equation must be $m$ times the first plus $n$ times the second.`,
          system.multiplierStep,
          tex`The $z$ terms and the constants then give ${formatConstants(system.dependentValues)}.`,
        ],
      };
    },
    verify: ({ formulas: [first, second, third] }, { formulas: [p, q] }) =>
      containsLine(third, findCommonLine(first, second), { p: p.value, q: q.value }),
  },
  {
    id: 'three-planes-without-common-point',
    level: 5,
    generate(random) {
      const system = drawDependentSystem(random);
      if (!system) return null;
      const [[p, q], [summedP, summedQ]] = [system.dependentValues, system.summedValues];
      const [scaledP, scaledQ] = system.scaledValues;
      if (new Set([p, summedP, scaledP]).size < 3) return null;
      return {
        stem: tex`When do these three planes have no point in common? ${system.equations}`,
        answer: tex`$p = ${p}$, $q \ne ${q}$`,
        distractors: {
          identityAsContradiction: tex`$p = ${p}$, $q = ${q}$`,
          uniqueSolutionCondition: tex`$p \ne ${p}$, any $q$`,
          equationsSimplyAdded: tex`$p = ${summedP}$, $q \ne ${summedQ}$`,
          parallelPlanesAssumed: tex`$p = ${scaledP}$, $q \ne ${scaledQ}$`,
        },
        solution: [
          tex`To eliminate $x$ and $y$, subtract $m$ times the first equation and $n$ times the second from the third.`,
          system.multiplierStep,
          tex`That leaves $${p === 0 ? 'p' : `(${formatSum('p', -p)})`}z = ${formatSum('q', -q)}$.`,
          tex`This has no solution when the left side is $0$ and the right side is not: $p = ${p}$ and $q \ne ${q}$.`,
        ],
      };
    },
    // Compares the option's conditions with the geometry, at and beside the values that it shows.
    verify({ formulas: [first, second, third] }, option) {
      const [point, direction] = findCommonLine(first, second);
      const [shownP, shownQ = 0] = option.numbers;
      const conditions = option.formulas.filter(({ sides }) => sides.length > 1);
      return [shownP, shownP + 1].every((p) =>
        [shownQ, shownQ + 1].every((q) => {
          const normal = readNormal(third, { p, q });
          const isDisjoint =
            arePerpendicular(direction, normal) && !isOnPlane(point, third, { p, q });
          return isDisjoint === conditions.every((condition) => condition.isSatisfiedBy({ p, q }));
        }),
      );
    },
  },
];
