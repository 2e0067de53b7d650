import { formatSignificant, formatSum, math, tex } from '#authoring/format.js';
import { findRoots, listIntegers } from '#authoring/numerics.js';

import {
  combineRows,
  countSolutions,
  formatEquation,
  formatSystem,
  hasFirstUnknown,
  readRow,
  readSystem,
  solveSystem,
} from './augmentedMatrices.js';

const isSolutionForX = (stem, option) => hasFirstUnknown(readSystem(stem), option);

function formatFirstUnknown(rows) {
  const solution = solveSystem(rows);
  return solution && math`${solution[0]}`;
}

export default {
  id: 'solving-linear-systems',
  title: 'Solving three linear equations',
  syllabusCodes: ['AHL 1.16'],
  misconceptions: {
    constantNotScaled: {
      label: 'Right-hand side not multiplied',
      explanation: tex`You multiplied the left side of an equation but not its right side. Multiply every term before you subtract.`,
    },
    constantNotSubtracted: {
      label: 'Right-hand side left unchanged',
      explanation: tex`You combined the left sides and kept the old right side. A row operation applies to both sides.`,
    },
    laterTermsAdded: {
      label: 'Only the first term subtracted',
      explanation: tex`You subtracted to remove $x$ but added the other terms. Subtract the whole equation, term by term.`,
    },
    signKeptWhenMoved: {
      label: 'Term moved without changing sign',
      explanation: tex`You moved a term across the equals sign and kept its sign. Subtract it from both sides, so that its sign changes.`,
    },
    constantAsValue: {
      label: 'Right-hand side read as the value',
      explanation: tex`You read an unknown straight from the right side of its equation. Divide by its coefficient first.`,
    },
    otherUnknownGiven: {
      label: 'Stopped at another unknown',
      explanation: tex`You gave the value of a different unknown. Solve for all three, and then pick the one that the question asks for.`,
    },
    missingTermAsOne: {
      label: 'Missing term given coefficient 1',
      explanation: tex`You entered $1$ for an unknown that is missing from an equation. Its coefficient is $0$.`,
    },
    columnsMisaligned: {
      label: 'Coefficients in the wrong columns',
      explanation: tex`You entered the coefficients in the order that they appear, so the coefficient of $z$ went under $y$. Keep each unknown in its own column, with $0$ where it is missing.`,
    },
    negativeSquared: {
      label: 'Square of a negative taken as negative',
      explanation: tex`You made $x^{2}$ negative at a negative $x$. Substitute in brackets: $(-2)^{2} = 4$.`,
    },
    coordinatesSwapped: {
      label: 'Coordinates swapped',
      explanation: tex`You substituted each point with $x$ and $y$ exchanged. The first coordinate is $x$.`,
    },
    comparisonReversed: {
      label: '"Times as much" reversed',
      explanation: tex`You put the multiplier on the larger quantity. "$k$ times as much A as C" means $A = kC$.`,
    },
    comparisonAdded: {
      label: '"Times as much" read as "more"',
      explanation: tex`You added the number instead of multiplying by it. "$k$ times as much A as C" means $A = kC$, not $A = C + k$.`,
    },
  },
  templates: [
    {
      id: 'eliminate-x',
      level: 1,
      generate(random) {
        const multiplier = random.drawInteger(2, 4);
        const first = [
          1,
          random.drawSigned(1, 3),
          random.drawSigned(1, 3),
          random.drawInteger(2, 7),
        ];
        const result = [
          0,
          random.drawSigned(1, 4),
          random.drawSigned(1, 5),
          random.drawSigned(1, 9),
        ];
        const second = combineRows([multiplier, first], [1, result]);
        if (second.includes(0)) return null;
        const formatOption = (row) => math`${formatEquation(row)}`;
        return {
          stem: tex`Subtract a multiple of the first equation from the second to eliminate $x$. What is the result? ${formatSystem([first, second])}`,
          answer: formatOption(result),
          distractors: {
            constantNotScaled: formatOption(result.with(3, second[3] - first[3])),
            constantNotSubtracted: formatOption(result.with(3, second[3])),
            laterTermsAdded: formatOption(combineRows([1, second], [multiplier, first]).with(0, 0)),
          },
          solution: [
            tex`Multiply the first by $${multiplier}$: ${formatOption(combineRows([multiplier, first]))}.`,
            tex`Subtract it from the second: ${formatOption(result)}.`,
          ],
        };
      },
      verify: (stem, option) =>
        countSolutions([...readSystem(stem), readRow(option.formula)]) === Infinity,
    },
    {
      id: 'back-substitute',
      level: 2,
      generate(random) {
        const [x, y, z] = [1, 2, 3].map(() => random.drawSigned(1, 5));
        const [a, b, c] = [1, 2, 3].map(() => random.drawSigned(1, 3));
        const pivot = random.drawInteger(2, 4);
        const [d, e] = [x + a * y + b * z, y + c * z];
        const getX = (value) => d - a * (e - c * value) - b * value;
        return {
          stem: tex`Find $x$. ${formatSystem([
            [1, a, b, d],
            [0, 1, c, e],
            [0, 0, pivot, pivot * z],
          ])}`,
          answer: math`${x}`,
          distractors: {
            constantAsValue: math`${getX(pivot * z)}`,
            signKeptWhenMoved: math`${d + a * (e + c * z) + b * z}`,
            otherUnknownGiven: math`${z}`,
          },
          solution: [
            tex`The last equation gives $z = ${z}$.`,
            tex`The second gives $y = ${formatSum(e, -c * z)} = ${y}$.`,
            tex`The first gives $x = ${formatSum(d, -a * y, -b * z)} = ${x}$.`,
          ],
        };
      },
      verify: isSolutionForX,
    },
    {
      id: 'rearrange-and-solve',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const drawRow = () => [
          random.drawInteger(1, 3),
          random.drawSigned(1, 3),
          random.drawSigned(2, 4),
          random.drawSigned(1, 9),
        ];
        const [first, second, third] = [drawRow(), drawRow().with(1, 0), drawRow()];
        const solution = solveSystem([first, second, third]);
        if (!solution || solution[0].d > 9n) return null;
        const lastEquation = `${formatSum([third[0], 'x'], [third[1], 'y'])} = ${formatSum([-third[2], 'z'], third[3])}`;
        return {
          stem: tex`Find $x$. ${formatSystem([first, second])} $$${lastEquation}$$`,
          answer: math`${solution[0]}`,
          distractors: {
            missingTermAsOne: formatFirstUnknown([first, second.with(1, 1), third]),
            columnsMisaligned: formatFirstUnknown([
              first,
              [second[0], second[2], 0, second[3]],
              third,
            ]),
            signKeptWhenMoved: formatFirstUnknown([first, second, third.with(2, -third[2])]),
          },
          solution: [
            tex`Rearrange the last equation: $${formatEquation(third)}$. In the second, $y$ has coefficient $0$.`,
            tex`Solving on the calculator gives $x = ${solution[0]}$, $y = ${solution[1]}$ and $z = ${solution[2]}$.`,
          ],
        };
      },
      verify: isSolutionForX,
    },
    {
      id: 'parabola-through-points',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const inputs = [-random.drawInteger(1, 3), 1, random.drawInteger(2, 4)];
        const outputs = random.drawSample(listIntegers(-5, 8), 3);
        const points = inputs.map((x, index) => [x, outputs[index]]);
        const rows = points.map(([x, y]) => [x * x, x, 1, y]);
        const [a, b, c] = solveSystem(rows);
        if (a.equals(0) || a.d > 6n) return null;
        const formatRow = (row) =>
          math`${formatSum([row[0], 'a'], [row[1], 'b'], 'c')} = ${row[3]}`;
        return {
          stem: tex`The curve $y = ax^{2} + bx + c$ passes through ${points.map(([x, y]) => math`(${x}, ${y})`).join(', ')}. Find $a$.`,
          answer: math`${a}`,
          distractors: {
            negativeSquared: formatFirstUnknown(points.map(([x, y]) => [x * Math.abs(x), x, 1, y])),
            coordinatesSwapped: formatFirstUnknown(points.map(([x, y]) => [y * y, y, 1, x])),
            otherUnknownGiven: math`${c}`,
          },
          solution: [
            tex`Substitute each point: ${rows.map(formatRow).join(', ')}.`,
            tex`Solving gives $a = ${a}$, $b = ${b}$ and $c = ${c}$.`,
          ],
        };
      },
      // The leading coefficient is the second divided difference of the points.
      verify({ formulas }, option) {
        const [first, second, third] = formulas.slice(1, 4).map(({ values }) => values);
        const getSlope = (from, to) => (to[1] - from[1]) / (to[0] - from[0]);
        return option.formula.isEqualTo(
          (getSlope(second, third) - getSlope(first, second)) / (third[0] - first[0]),
        );
      },
    },
    {
      id: 'coffee-blend',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const prices = [
          random.drawInteger(16, 22),
          random.drawInteger(8, 10),
          random.drawInteger(13, 15),
        ];
        const [mass, blendPrice, k] = [
          10 * random.drawInteger(4, 12),
          random.drawInteger(11, 13),
          random.drawInteger(2, 4),
        ];
        const solveWith = (row) =>
          solveSystem([[1, 1, 1, mass], [...prices, mass * blendPrice], row]);
        const [a, b, c] = solveWith([1, 0, -k, 0]);
        const formatMass = (value) => tex`$${formatSignificant(value.valueOf())}$ kg`;
        return {
          stem: tex`Coffees A, B and C cost \$${prices[0]}, \$${prices[1]} and \$${prices[2]} per kg. A blend of all three has mass ${mass} kg and costs \$${blendPrice} per kg. It contains ${k} times as much A as C. Find the mass of A.`,
          answer: formatMass(a),
          distractors: {
            comparisonReversed: formatMass(solveWith([k, 0, -1, 0])[0]),
            comparisonAdded: formatMass(solveWith([1, 0, -1, k])[0]),
            otherUnknownGiven: formatMass(c),
          },
          solution: [
            tex`With masses $a$, $b$ and $c$ kg: $a + b + c = ${mass}$ and $a = ${k}c$.`,
            tex`The total cost gives $${prices[0]}a + ${prices[1]}b + ${prices[2]}c = ${mass * blendPrice}$.`,
            tex`Solving gives ${formatMass(a)} of A, ${formatMass(b)} of B and ${formatMass(c)} of C.`,
          ],
        };
      },
      verify({ numbers: [priceA, priceB, priceC, mass, blendPrice, k] }, option) {
        const getCost = (a) => priceA * a + priceB * (mass - a - a / k) + (priceC * a) / k;
        const [root] = findRoots((a) => getCost(a) / mass - blendPrice, 0, mass, 3);
        return option.formula.isRoundedFrom(root);
      },
    },
  ],
};
