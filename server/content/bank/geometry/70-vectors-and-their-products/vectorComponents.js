import {
  createFraction,
  formatSignificant,
  formatSum,
  formatPolynomial,
  math,
  tex,
} from '#authoring/format.js';
import { findRoots, sumValues } from '#authoring/numerics.js';

import {
  addVectors,
  computeDot,
  computeMagnitude,
  computeSquare,
  drawVectors,
  formatBasisSum,
  formatColumn,
  formatColumnOption,
  formatName,
  scaleVector,
} from '../vectors.js';
import {
  areParallel,
  evaluateCombination,
  isSameVector,
  readVectors,
} from '../vectorVerification.js';

const INTEGER_MAGNITUDE_VECTORS = [
  [1, 2, 2],
  [2, 3, 6],
  [1, 4, 8],
  [4, 4, 7],
  [2, 6, 9],
  [2, 4, 4],
];
const [A, B] = ['a', 'b'].map(formatName);

export default {
  id: 'vector-components',
  title: 'Components and magnitude',
  syllabusCodes: ['AHL 3.12'],
  misconceptions: {
    writtenOrderKept: {
      label: 'Components listed as written',
      explanation: tex`You listed the coefficients in the order they appear. A column always holds the $\boldsymbol{i}$, $\boldsymbol{j}$ and $\boldsymbol{k}$ components in that order, with $0$ for a missing one.`,
    },
    missingComponentAsOne: {
      label: 'Missing component taken as 1',
      explanation: tex`You wrote $1$ for the base vector that does not appear. There is no movement in that direction, so its component is $0$.`,
    },
    signsDropped: {
      label: 'Negative components made positive',
      explanation: tex`You treated the components as lengths and dropped their minus signs. A sign gives the direction along an axis, so it stays with its component.`,
    },
    firstComponentScaled: {
      label: 'Only the first component scaled',
      explanation: tex`You multiplied only the top component by each number. A scalar multiplies every component of its vector.`,
    },
    firstComponentSubtracted: {
      label: 'Only the first component subtracted',
      explanation: tex`You subtracted the top components and added the others. The minus sign applies to the whole of the second vector.`,
    },
    squareRootOmitted: {
      label: 'Magnitude without the square root',
      explanation: tex`You used the sum of the squared components as the magnitude. That is the square of the magnitude, so take its square root.`,
    },
    componentsAdded: {
      label: 'Magnitude as the sum of the components',
      explanation: tex`You added the sizes of the components. They are at right angles to each other, so square them, add, and take the square root.`,
    },
    notNormalised: {
      label: 'Not divided by the magnitude',
      explanation: tex`You multiplied the vector by the length you wanted. That works only for a unit vector, so divide by the magnitude first.`,
    },
    parallelTakenAsEqual: {
      label: 'Parallel taken to mean equal',
      explanation: tex`You set a component equal to the matching component of the other vector. Parallel vectors need only be multiples of each other, so match the ratios of their components.`,
    },
    ratiosMismatched: {
      label: 'Ratio of components upside down',
      explanation: tex`You matched $x : y$ in one vector with $y : x$ in the other. Keep the components in the same order on both sides.`,
    },
    magnitudesAdded: {
      label: 'Magnitude of a sum split up',
      explanation: tex`You took the magnitude of the sum to be the sum of the magnitudes. That holds only for vectors in the same direction, so add the components first.`,
    },
    crossTermsOmitted: {
      label: 'Components squared term by term',
      explanation: tex`You squared each component $p + qt$ as $p^{2} + q^{2}t^{2}$. The square also has the middle term $2pqt$.`,
    },
  },
  templates: [
    {
      id: 'basis-to-column',
      level: 1,
      generate(random) {
        const indices = random.drawSample([0, 1, 2], 2);
        const values = random.drawSample([random.drawInteger(2, 9), -random.drawInteger(2, 9)]);
        const buildVector = (missing) =>
          [0, 1, 2].map((index) => values[indices.indexOf(index)] ?? missing);
        const sum = formatSum(
          ...values.map((value, index) => [value, formatName('ijk'[indices[index]])]),
        );
        return {
          stem: tex`Write $${sum}$ as a column vector.`,
          answer: formatColumnOption(buildVector(0)),
          distractors: {
            writtenOrderKept: formatColumnOption([...values, 0]),
            missingComponentAsOne: formatColumnOption(buildVector(1)),
            signsDropped: formatColumnOption(buildVector(0).map(Math.abs)),
          },
          solution: [
            tex`List the coefficients of $\boldsymbol{i}$, $\boldsymbol{j}$ and $\boldsymbol{k}$ in that order, with $0$ for the missing one.`,
            formatColumnOption(buildVector(0)),
          ],
        };
      },
      verify: (stem, option) => isSameVector(readVectors(option)[0], readVectors(stem)[0]),
    },
    {
      id: 'linear-combination',
      level: 2,
      generate(random) {
        const [a, b] = drawVectors(random, 2, 5);
        const [m, n] = random.drawSample([2, 3, 4], 2);
        const result = addVectors(scaleVector(a, m), b, -n);
        return {
          stem: tex`Let $${A} = ${formatColumn(a)}$ and $${B} = ${formatColumn(b)}$. Find $${m}${A} - ${n}${B}$.`,
          answer: formatColumnOption(result),
          distractors: {
            firstComponentScaled: formatColumnOption(addVectors(a, b, -1).with(0, result[0])),
            firstComponentSubtracted: formatColumnOption(
              addVectors(scaleVector(a, m), b, n).with(0, result[0]),
            ),
            signsDropped: formatColumnOption(
              addVectors(scaleVector(a.map(Math.abs), m), b.map(Math.abs), -n),
            ),
          },
          solution: [
            'Scale every component, then subtract row by row.',
            math`${formatColumn(scaleVector(a, m))} - ${formatColumn(scaleVector(b, n))} = ${formatColumn(result)}`,
          ],
        };
      },
      verify: (stem, option) =>
        isSameVector(
          readVectors(option)[0],
          evaluateCombination(stem.formulas[2], readVectors(stem)),
        ),
    },
    {
      id: 'scale-to-magnitude',
      level: 3,
      generate(random) {
        const sizes = random.drawSample(random.drawItem(INTEGER_MAGNITUDE_VECTORS));
        const a = sizes.map((size) => size * random.drawItem([-1, 1]));
        const [length, magnitude] = [random.drawInteger(2, 15), Math.sqrt(computeSquare(a))];
        return {
          stem: tex`Let $${A} = ${formatBasisSum(a)}$. The vector $p${A}$ has the same direction and has magnitude $${length}$. Find $p$.`,
          answer: math`${createFraction(length, magnitude)}`,
          distractors: {
            squareRootOmitted: math`${createFraction(length, magnitude ** 2)}`,
            componentsAdded: math`${createFraction(length, sumValues(sizes))}`,
            notNormalised: math`${length}`,
          },
          solution: [
            math`|${A}| = \sqrt{${formatSum(...sizes.map((size) => size * size))}} = ${magnitude}`,
            tex`The unit vector in this direction is $\frac{1}{${magnitude}}${A}$.`,
            tex`Multiply it by $${length}$, so $p = ${createFraction(length, magnitude)}$.`,
          ],
        };
      },
      verify: (stem, option) =>
        stem.formulas[2].isEqualTo(
          computeMagnitude(scaleVector(readVectors(stem)[0], option.formula.value)),
        ),
    },
    {
      id: 'parallel-combination',
      level: 4,
      generate(random) {
        const [a, b, c] = drawVectors(random, 3, 5, 2);
        const [normal, mismatchedNormal] = [
          [c[1], -c[0]],
          [c[0], -c[1]],
        ];
        if (areParallel(a, b) || [normal, mismatchedNormal, c].some((u) => computeDot(b, u) === 0))
          return null;
        const solveFor = (u) => createFraction(-computeDot(a, u), computeDot(b, u));
        const [x, y] = a.map((value, index) => formatSum(value, [b[index], 't']));
        return {
          stem: tex`Find $t$ so that $$${formatColumn(a)} + t${formatColumn(b)}$$ is parallel to $${formatColumn(c)}$.`,
          answer: math`${solveFor(normal)}`,
          distractors: {
            parallelTakenAsEqual: math`${createFraction(c[0] - a[0], b[0])}`,
            ratiosMismatched: math`${solveFor(mismatchedNormal)}`,
            'scalar-product.conditionsExchanged': math`${solveFor(c)}`,
          },
          solution: [
            tex`The components must be in proportion: $$\frac{${x}}{${c[0]}} = \frac{${y}}{${c[1]}}$$`,
            tex`So $${formatSum([computeDot(b, normal), 't'])} = ${-computeDot(a, normal)}$, giving $t = ${solveFor(normal)}$.`,
          ],
        };
      },
      verify(stem, option) {
        const [a, b, c] = readVectors(stem);
        return areParallel(addVectors(a, b, option.formula.value), c);
      },
    },
    {
      id: 'resultant-magnitude',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [a, b] = drawVectors(random, 2, 3);
        const [length, dot] = [random.drawInteger(15, 30), computeDot(a, b)];
        const [squareA, squareB] = [a, b].map(computeSquare);
        if (Math.abs(dot) < 3 || squareA >= length || areParallel(a, b)) return null;
        const solveFor = (square, middle) =>
          formatSignificant(
            (Math.sqrt(middle ** 2 + squareB * (square - squareA)) - middle) / squareB,
          );
        return {
          stem: tex`Two forces, in newtons, are $${formatColumn(a)}$ and $t${formatColumn(b)}$, where $t > 0$. Their resultant has magnitude $${length}$ newtons. Find $t$.`,
          answer: math`${solveFor(length ** 2, dot)}`,
          distractors: {
            squareRootOmitted: math`${solveFor(length, dot)}`,
            crossTermsOmitted: math`${solveFor(length ** 2, 0)}`,
            magnitudesAdded: math`${formatSignificant((length - computeMagnitude(a)) / computeMagnitude(b))}`,
          },
          solution: [
            tex`The resultant is $${formatColumn(a.map((value, index) => formatSum(value, [b[index], 't'])))}$.`,
            tex`Square and add its components: $${formatPolynomial([squareB, 2 * dot, squareA], 't')} = ${length}^{2}$.`,
            tex`The positive solution is $t \approx ${solveFor(length ** 2, dot)}$.`,
          ],
        };
      },
      verify(stem, option) {
        const [a, b] = readVectors(stem);
        const [root] = findRoots(
          (t) => computeMagnitude(addVectors(a, b, t)) - stem.formulas[3].value,
          0,
          50,
        );
        return option.formula.isRoundedFrom(root);
      },
    },
  ],
};
