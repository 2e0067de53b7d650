import {
  createFraction,
  formatSignificant,
  formatSum,
  formatSurd,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { findRoots } from '#authoring/numerics.js';

import {
  computeCross,
  computeCrossWithMiddleSignError,
  computeDot,
  computeSquare,
  drawVectors,
  formatColumn,
  formatColumnOption,
  formatName,
  formatPoint,
  formatSegment,
  multiplyComponents,
  subtractVectors,
} from '../vectors.js';
import {
  createVectorPair,
  evaluateCombination,
  isSameVector,
  measureParallelogram,
  readVectors,
  removeBold,
} from '../vectorVerification.js';

const [A, B, V] = ['a', 'b', 'v'].map(formatName);
const HALF = createFraction(1, 2);

/** Sums the signed products of a 3 by 3 determinant by the rule of Sarrus. */
const computeDeterminant = (u, v, w) =>
  [0, 1, 2].reduce(
    (sum, k) =>
      sum + u[k] * v[(k + 1) % 3] * w[(k + 2) % 3] - u[k] * v[(k + 2) % 3] * w[(k + 1) % 3],
    0,
  );

export default {
  id: 'vector-product',
  title: 'Vector product and areas',
  syllabusCodes: ['AHL 3.16'],
  misconceptions: {
    orderIgnored: {
      label: 'Order of the vectors ignored',
      explanation: tex`You treated $${B} \times ${A}$ as equal to $${A} \times ${B}$. Exchanging the vectors reverses the product, so its sign changes.`,
    },
    scalarsAdded: {
      label: 'Scalar factors added',
      explanation: tex`You added the two scalar factors. Each one scales the whole product, so they multiply.`,
    },
    productTakenAsZero: {
      label: 'Reversed product taken as zero',
      explanation: tex`You took the product to vanish. A vector product is zero only for parallel vectors, as in $${A} \times ${A}$. Reversing the order just changes its sign.`,
    },
    middleSignWrong: {
      label: 'Middle component has the wrong sign',
      explanation: tex`You worked out the middle component of the vector product as $a_1b_3 - a_3b_1$. It is $a_3b_1 - a_1b_3$. Check that your result is perpendicular to both vectors.`,
    },
    matchingComponentsMultiplied: {
      label: 'Matching components multiplied',
      explanation: tex`You formed the vector product by multiplying matching components. Each of its components comes from the other two rows: the first is $a_2b_3 - a_3b_2$.`,
    },
    productsAdded: {
      label: 'Cross-multiplied terms added',
      explanation: tex`You added the two products in each component of the vector product. They are subtracted, as in $a_2b_3 - a_3b_2$.`,
    },
    shapesConfused: {
      label: 'Triangle and parallelogram confused',
      explanation: tex`You used the area of the other shape. The magnitude of the vector product is the area of the parallelogram, and the triangle is half of it.`,
    },
    scalarProductUsed: {
      label: 'Scalar product used for area',
      explanation: tex`You used the scalar product where the vector product was needed. Area depends on $\sin\theta$, so it comes from $|${A} \times ${B}|$.`,
    },
    rightAngleAssumed: {
      label: 'Vectors assumed to be perpendicular',
      explanation: tex`You used $|${A}||${B}|$ for $|${A} \times ${B}|$. That holds only at a right angle: in general there is a factor $\sin\theta$.`,
    },
  },
  templates: [
    {
      id: 'algebraic-rules',
      level: 1,
      generate(random) {
        const n = random.drawInteger(2, 5);
        const m = n + random.drawInteger(2, 5);
        return {
          stem: tex`Given that $${A} \times ${B} = ${V}$, where $${V}$ is not zero, simplify $$(${m}${B}) \times (${-n}${A})$$`,
          answer: math`${m * n}${V}`,
          distractors: {
            orderIgnored: math`${-m * n}${V}`,
            scalarsAdded: math`${n - m}${V}`,
            productTakenAsZero: math`\boldsymbol{0}`,
          },
          solution: [
            tex`Take out the scalars: $${-m * n}(${B} \times ${A})$.`,
            tex`Since $${B} \times ${A} = -${V}$, this is $${m * n}${V}$.`,
          ],
        };
      },
      // Takes a = i and b = j, so that v = k.
      verify({ formula }, option) {
        const factors = formula.latex.split('\\times').map((latex) =>
          evaluateCombination(new formula.constructor(latex), [
            [1, 0, 0],
            [0, 1, 0],
          ]),
        );
        return (
          option.text.includes(V) &&
          removeBold(option.formula).evaluate({ v: 1 }) === computeCross(...factors)[2]
        );
      },
    },
    {
      id: 'compute-product',
      level: 2,
      generate(random) {
        const [a, b] = drawVectors(random, 2, 4);
        const listProducts = (index) => [
          a[(index + 1) % 3] * b[(index + 2) % 3],
          a[(index + 2) % 3] * b[(index + 1) % 3],
        ];
        const products = [0, 1, 2].map(listProducts);
        return {
          stem: tex`Find $$${formatColumn(a)} \times ${formatColumn(b)}$$`,
          answer: formatColumnOption(computeCross(a, b)),
          distractors: {
            middleSignWrong: formatColumnOption(computeCrossWithMiddleSignError(a, b)),
            matchingComponentsMultiplied: formatColumnOption(multiplyComponents(a, b)),
            productsAdded: formatColumnOption(products.map(([first, second]) => first + second)),
            orderIgnored: formatColumnOption(computeCross(b, a)),
          },
          solution: [
            tex`The components are $a_2b_3 - a_3b_2$, $a_3b_1 - a_1b_3$ and $a_1b_2 - a_2b_1$.`,
            math`${formatColumn(products.map(([first, second]) => formatSum(first, -second)))} = ${formatColumn(computeCross(a, b))}`,
          ],
        };
      },
      // Each component is the scalar triple product with a base vector.
      verify(stem, option) {
        const expected = [0, 1, 2].map((index) =>
          computeDeterminant(...readVectors(stem), [0, 0, 0].with(index, 1)),
        );
        return isSameVector(readVectors(option)[0], expected);
      },
    },
    {
      id: 'triangle-area',
      level: 3,
      generate(random) {
        const [a, b, c] = drawVectors(random, 3, 3);
        const [u, v] = [subtractVectors(b, a), subtractVectors(c, a)];
        const square = computeSquare(computeCross(u, v));
        if (square === 0 || square > 400 || computeDot(u, v) === 0) return null;
        return {
          stem: tex`Find the area of the triangle with vertices $${formatPoint(a, 'A')}$, $${formatPoint(b, 'B')}$ and $${formatPoint(c, 'C')}$.`,
          answer: math`${formatSurd(square, HALF)}`,
          distractors: {
            shapesConfused: math`${formatSurd(square)}`,
            scalarProductUsed: math`${HALF.mul(computeDot(u, v)).abs()}`,
            rightAngleAssumed: math`${formatSurd(computeSquare(u) * computeSquare(v), HALF)}`,
            'vector-components.squareRootOmitted': math`${HALF.mul(square)}`,
          },
          solution: [
            tex`$${formatSegment('AB')} = ${formatColumn(u)}$ and $${formatSegment('AC')} = ${formatColumn(v)}$.`,
            tex`Their vector product is $${formatColumn(computeCross(u, v))}$, with magnitude $${formatSurd(square)}$.`,
            tex`The area is half of this, $${formatSurd(square, HALF)}$.`,
          ],
        };
      },
      verify(stem, option) {
        const [a, b, c] = readVectors(stem);
        return option.formula.isEqualTo(
          measureParallelogram(subtractVectors(a, b), subtractVectors(c, b)) / 2,
        );
      },
    },
    {
      id: 'component-from-area',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [[a, b], [c, d]] = drawVectors(random, 2, 4, 2);
        const [area, square, last] = [random.drawInteger(10, 24), a * a + b * b, a * d - b * c];
        const constants = [last ** 2, (a * d + b * c) ** 2, square * (c * c + d * d)];
        if (last === 0 || Math.max(...constants) >= area ** 2) return null;
        const solveFor = (magnitude, constant) =>
          formatSignificant(Math.sqrt((magnitude ** 2 - constant) / square));
        return {
          stem: tex`A parallelogram has adjacent sides $${formatColumn([a, b, 0])}$ and $${formatColumn([c, d, 'p'])}$, where $p > 0$. Its area is $${area}$. Find $p$.`,
          answer: math`${solveFor(area, constants[0])}`,
          distractors: {
            shapesConfused: math`${solveFor(2 * area, constants[0])}`,
            productsAdded: math`${solveFor(area, constants[1])}`,
            rightAngleAssumed: math`${solveFor(area, constants[2])}`,
          },
          solution: [
            tex`The vector product is $${formatColumn([formatTerm(b, 'p'), formatTerm(-a, 'p'), last])}$.`,
            tex`Its magnitude is the area, so $${square}p^{2} + ${last ** 2} = ${area ** 2}$.`,
            math`p \approx ${solveFor(area, constants[0])}`,
          ],
        };
      },
      verify(stem, option) {
        const [root] = findRoots(
          (p) => measureParallelogram(...readVectors(stem, { p })) - stem.formulas[3].value,
          0,
          30,
          1,
        );
        return option.formula.isRoundedFrom(root);
      },
    },
    {
      id: 'area-from-scalar-product',
      level: 5,
      generate(random) {
        const [p, q] = random.drawSample([2, 3, 4, 5], 2);
        const [dot, m, n] = [
          random.drawSigned(2, p * q - 1),
          random.drawInteger(2, 3),
          random.drawSigned(2, 4),
        ];
        const [square, factor] = [(p * q) ** 2 - dot ** 2, Math.abs(m * n - 1)];
        return {
          stem: tex`Given $|${A}| = ${p}$, $|${B}| = ${q}$ and $${A} \cdot ${B} = ${dot}$, find the area of the parallelogram with adjacent sides $${m}${A} + ${B}$ and $${formatSum(A, [n, B])}$.`,
          answer: math`${formatSurd(square, factor)}`,
          distractors: {
            orderIgnored: math`${formatSurd(square, Math.abs(m * n + 1))}`,
            scalarProductUsed: math`${factor * Math.abs(dot)}`,
            rightAngleAssumed: math`${factor * p * q}`,
            shapesConfused: math`${formatSurd(square, HALF.mul(factor))}`,
          },
          solution: [
            tex`Expand the vector product of the sides. With $${A} \times ${A} = ${B} \times ${B} = \boldsymbol{0}$ and $${B} \times ${A} = -${A} \times ${B}$, it is $${m * n - 1}(${A} \times ${B})$.`,
            tex`$|${A} \times ${B}|^{2} = |${A}|^{2}|${B}|^{2} - (${A} \cdot ${B})^{2} = ${square}$.`,
            tex`The area is $${factor} \times \sqrt{${square}} = ${formatSurd(square, factor)}$.`,
          ],
        };
      },
      verify({ formulas: [p, q, dot, ...sides] }, option) {
        const pair = createVectorPair(p.value, q.value, Math.acos(dot.value / (p.value * q.value)));
        return option.formula.isEqualTo(
          measureParallelogram(...sides.map((side) => evaluateCombination(side, pair))),
        );
      },
    },
  ],
};
