import { createFraction, formatSum, formatSurd, math, tex } from '#authoring/format.js';

import {
  addVectors,
  computeCosine,
  computeDot,
  computeMagnitude,
  computeSquare,
  drawVector,
  drawVectors,
  formatBasisSum,
  formatColumn,
  formatColumnOption,
  formatCosine,
  formatDegreesOption,
  formatName,
  formatPoint,
  formatSegment,
  multiplyComponents,
  scaleVector,
  subtractVectors,
} from '../vectors.js';
import {
  areParallel,
  arePerpendicular,
  createVectorPair,
  evaluateCombination,
  isRoundedAngle,
  measureAngle,
  readVectors,
} from '../vectorVerification.js';
import { measureDistance } from '../coordinates.js';

const [A, B] = ['a', 'b'].map(formatName);

const computeAngleWithoutRoots = (u, v) =>
  Math.acos(computeDot(u, v) / (computeSquare(u) * computeSquare(v)));

export default {
  id: 'scalar-product',
  title: 'Scalar product and angles',
  syllabusCodes: ['AHL 3.13'],
  misconceptions: {
    productsNotAdded: {
      label: 'Scalar product left as a vector',
      explanation: tex`You multiplied matching components and kept them as a vector. The scalar product is one number, the sum of those products.`,
    },
    angleIgnored: {
      label: 'Magnitudes multiplied without the cosine',
      explanation: tex`You used $|${A}||${B}|$ as the scalar product. That holds only for vectors in the same direction: in general $${A} \cdot ${B} = |${A}||${B}|\cos\theta$.`,
    },
    conditionsExchanged: {
      label: 'Parallel and perpendicular tests exchanged',
      explanation: tex`You used the test for the other relationship. Perpendicular vectors have scalar product $0$, and parallel vectors are multiples of each other.`,
    },
    productSetToMinusOne: {
      label: 'Scalar product set to −1',
      explanation: tex`You borrowed the rule for perpendicular gradients. For vectors, $\cos 90^{\circ} = 0$ makes the scalar product $0$.`,
    },
    productSetToOne: {
      label: 'Scalar product set to 1',
      explanation: tex`You set the scalar product equal to $1$. It is $0$ for perpendicular vectors and $\pm|${A}||${B}|$ for parallel ones.`,
    },
    sineUsed: {
      label: 'Sine used in place of cosine',
      explanation: tex`You took the inverse sine of the quotient. The scalar product gives the cosine of the angle between two vectors.`,
    },
    signOfProductDropped: {
      label: 'Sign of the scalar product dropped',
      explanation: tex`You made the scalar product positive. A negative value means that the angle between the vectors is obtuse, so keep the sign.`,
    },
    vectorsHeadToTail: {
      label: 'Vectors placed head to tail',
      explanation: tex`You used one vector into the vertex and one out of it, which gives the exterior angle. Both vectors must start at the vertex.`,
    },
    positionsUsed: {
      label: 'Position vectors used as directions',
      explanation: tex`You calculated with position vectors, which point from the origin. Use vectors that run along the sides or lines themselves.`,
    },
    selfProductAsMagnitude: {
      label: 'a · a taken as the magnitude',
      explanation: tex`You replaced the scalar product of a vector with itself by its magnitude. It is the square of the magnitude: $${A} \cdot ${A} = |${A}|^{2}$.`,
    },
    mixedProductsOmitted: {
      label: 'The a · b terms left out',
      explanation: tex`You kept only $${A} \cdot ${A}$ and $${B} \cdot ${B}$ when expanding. The terms in $${A} \cdot ${B}$ vanish only if those two vectors are perpendicular.`,
    },
  },
  templates: [
    {
      id: 'compute-product',
      level: 1,
      generate(random) {
        const [a, b] = drawVectors(random, 2, 5);
        return {
          stem: tex`Find $$${formatColumn(a)} \cdot ${formatColumn(b)}$$`,
          answer: math`${computeDot(a, b)}`,
          distractors: {
            productsNotAdded: formatColumnOption(multiplyComponents(a, b)),
            angleIgnored: math`${formatSurd(computeSquare(a) * computeSquare(b))}`,
            'vector-components.signsDropped': math`${computeDot(a.map(Math.abs), b.map(Math.abs))}`,
          },
          solution: [
            'Multiply matching components and add.',
            math`${formatSum(...multiplyComponents(a, b))} = ${computeDot(a, b)}`,
          ],
        };
      },
      // Uses the polarisation identity.
      verify(stem, option) {
        const [a, b] = readVectors(stem);
        const product = (computeMagnitude(addVectors(a, b)) ** 2 - measureDistance(a, b) ** 2) / 4;
        return readVectors(option).length === 0 && option.formula.isEqualTo(product);
      },
    },
    {
      id: 'perpendicular-or-parallel',
      level: 2,
      generate(random) {
        const [b, factor, index] = [
          drawVector(random, 4),
          random.drawSigned(2, 3),
          random.drawInteger(0, 2),
        ];
        const a = scaleVector(b, factor);
        const knownSum = computeDot(a.with(index, 0), b);
        const formatSolution = (product) => math`${createFraction(product - knownSum, b[index])}`;
        const formatStem = (relation) =>
          tex`Find $p$ so that $${formatColumn(a.with(index, 'p'))}$ and $${formatColumn(b)}$ are ${relation}.`;
        if (random.drawItem([true, false])) {
          return {
            stem: formatStem('parallel'),
            answer: math`${a[index]}`,
            distractors: {
              conditionsExchanged: formatSolution(0),
              productSetToOne: formatSolution(1),
              'vector-components.parallelTakenAsEqual': math`${b[index]}`,
            },
            solution: [
              tex`The known components of the first vector are $${factor}$ times those of the second.`,
              tex`The same factor gives $p = ${a[index]}$.`,
            ],
          };
        }
        return {
          stem: formatStem('perpendicular'),
          answer: formatSolution(0),
          distractors: {
            conditionsExchanged: math`${a[index]}`,
            productSetToOne: formatSolution(1),
            productSetToMinusOne: formatSolution(-1),
          },
          solution: [
            tex`The scalar product must be zero: $${formatSum([b[index], 'p'], knownSum)} = 0$.`,
            tex`So $p$ is ${formatSolution(0)}.`,
          ],
        };
      },
      verify(stem, option) {
        const hasRelation = stem.text.includes('parallel') ? areParallel : arePerpendicular;
        return hasRelation(...readVectors(stem, { p: option.formula.value }));
      },
    },
    {
      id: 'angle-between-vectors',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [a, b] = drawVectors(random, 2, 5);
        const cosine = computeCosine(a, b);
        if (Math.abs(cosine) < 0.1 || Math.abs(cosine) > 0.95) return null;
        return {
          stem: tex`Find the angle between $${formatBasisSum(a)}$ and $${formatBasisSum(b)}$.`,
          answer: formatDegreesOption(Math.acos(cosine)),
          distractors: {
            sineUsed: formatDegreesOption(Math.abs(Math.asin(cosine))),
            signOfProductDropped: cosine < 0 ? formatDegreesOption(Math.acos(-cosine)) : null,
            'vector-components.squareRootOmitted': formatDegreesOption(
              computeAngleWithoutRoots(a, b),
            ),
            'vector-components.signsDropped': formatDegreesOption(
              Math.acos(Math.min(1, computeCosine(a.map(Math.abs), b.map(Math.abs)))),
            ),
          },
          solution: [
            tex`The scalar product is $${formatSum(...multiplyComponents(a, b))} = ${computeDot(a, b)}$.`,
            math`\cos\theta = ${formatCosine(a, b)}`,
            tex`The angle is ${formatDegreesOption(Math.acos(cosine))}.`,
          ],
        };
      },
      verify: (stem, option) => isRoundedAngle(option, measureAngle(...readVectors(stem))),
    },
    {
      id: 'angle-of-triangle',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [a, b, c] = drawVectors(random, 3, 4);
        const [u, v] = [subtractVectors(a, b), subtractVectors(c, b)];
        const cosine = computeCosine(u, v);
        if (!(Math.abs(cosine) > 0.1 && Math.abs(cosine) < 0.95) || areParallel(a, c)) return null;
        return {
          stem: tex`A triangle has vertices $${formatPoint(a, 'A')}$, $${formatPoint(b, 'B')}$ and $${formatPoint(c, 'C')}$. Find its angle at B.`,
          answer: formatDegreesOption(Math.acos(cosine)),
          distractors: {
            vectorsHeadToTail: formatDegreesOption(Math.acos(-cosine)),
            positionsUsed: formatDegreesOption(Math.acos(computeCosine(a, c))),
            'vector-components.squareRootOmitted': formatDegreesOption(
              computeAngleWithoutRoots(u, v),
            ),
          },
          solution: [
            tex`Start both vectors at B: $${formatSegment('BA')} = ${formatColumn(u)}$ and $${formatSegment('BC')} = ${formatColumn(v)}$.`,
            math`\cos B = ${formatCosine(u, v)}`,
            tex`The angle is ${formatDegreesOption(Math.acos(cosine))}.`,
          ],
        };
      },
      verify(stem, option) {
        const [a, b, c] = readVectors(stem);
        return isRoundedAngle(option, measureAngle(subtractVectors(a, b), subtractVectors(c, b)));
      },
    },
    {
      id: 'perpendicular-combinations',
      level: 5,
      generate(random) {
        const [p, q] = random.drawSample([2, 3, 4, 6], 2);
        const [n, degrees] = [random.drawSigned(1, 3), random.drawItem([60, 120])];
        const dot = (degrees === 60 ? p * q : -p * q) / 2;
        const solveFor = (selfA, selfB, mixed) =>
          mixed + n * selfB === 0
            ? null
            : math`${createFraction(-selfA - n * mixed, mixed + n * selfB)}`;
        const answer = solveFor(p * p, q * q, dot);
        if (!answer || p * p + n * dot === 0) return null;
        return {
          stem: tex`Vectors with $|${A}| = ${p}$ and $|${B}| = ${q}$ are at $${degrees}^{\circ}$ to each other. Given that $${A} + t${B}$ is perpendicular to $${formatSum(A, [n, B])}$, find $t$.`,
          answer,
          distractors: {
            selfProductAsMagnitude: solveFor(p, q, dot),
            mixedProductsOmitted: solveFor(p * p, q * q, 0),
            angleIgnored: solveFor(p * p, q * q, p * q),
          },
          solution: [
            tex`$${A} \cdot ${A} = ${p * p}$, $${B} \cdot ${B} = ${q * q}$ and $${A} \cdot ${B} = ${p * q}\cos ${degrees}^{\circ} = ${dot}$.`,
            tex`Expand the scalar product and set it to zero: $${formatSum(p * p, n * dot, [dot, 't'], [n * q * q, 't'])} = 0$.`,
            tex`So $t$ is ${answer}.`,
          ],
        };
      },
      verify({ formulas: [p, q, angle, first, second] }, option) {
        const pair = createVectorPair(p.value, q.value, angle.value);
        return arePerpendicular(
          evaluateCombination(first, pair, { t: option.formula.value }),
          evaluateCombination(second, pair),
        );
      },
    },
  ],
};
