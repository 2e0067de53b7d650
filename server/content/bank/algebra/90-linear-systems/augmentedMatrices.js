import { createFraction, formatSum, tex } from '#authoring/format.js';
import { sumValues } from '#authoring/numerics.js';

// A row holds the coefficients of x, y and z, and then the right-hand side.

const VARIABLE_NAMES = ['x', 'y', 'z'];
const PIVOT_TOLERANCE = 1e-8;

/** An entry may be a letter, such as 'k'. */
export function formatEquation(row) {
  const terms = VARIABLE_NAMES.map((name, index) => [row[index], name]);
  return tex`${formatSum(...terms)} = ${row[3]}`;
}

export function formatSystem(rows) {
  return rows.map((row) => `$$${formatEquation(row)}$$`).join(' ');
}

/** Adds rows, each given as `[multiplier, row]`. */
export function combineRows(...multiples) {
  return [0, 1, 2, 3].map((index) =>
    sumValues(multiples.map(([multiplier, row]) => multiplier * row[index])),
  );
}

function computeDeterminant([[a, b, c], [d, e, f], [g, h, i]]) {
  return a * (e * i - f * h) - b * (d * i - f * g) + c * (d * h - e * g);
}

/** Solves three equations by Cramer's rule. Returns Fractions, or null for a singular system. */
export function solveSystem(rows) {
  const determinant = computeDeterminant(rows);
  if (determinant === 0) return null;
  return [0, 1, 2].map((index) =>
    createFraction(computeDeterminant(rows.map((row) => row.with(index, row[3]))), determinant),
  );
}

/** Recovers the row of a displayed linear equation by evaluating it at the unit vectors. */
export function readRow(equation, constants = {}) {
  const [left, right] = equation.sides;
  const getResidual = (point) => {
    const variables = { ...constants, x: 0, y: 0, z: 0, ...point };
    return left.evaluate(variables) - right.evaluate(variables);
  };
  const offset = getResidual({});
  return [...VARIABLE_NAMES.map((name) => getResidual({ [name]: 1 }) - offset), -offset];
}

/** Returns the rows of the stem's display formulas. */
export function readSystem({ text, formula }, constants) {
  return [...text.matchAll(/\$\$(.+?)\$\$/g)].map(([, latex]) =>
    readRow(new formula.constructor(latex), constants),
  );
}

function computeRank(rows) {
  const isPivot = (entry) => Math.abs(entry) > PIVOT_TOLERANCE;
  const pivotRow = rows.find((row) => row.some(isPivot));
  if (!pivotRow) return 0;
  const column = pivotRow.findIndex(isPivot);
  const eliminate = (row) =>
    row.map((entry, index) => entry - (row[column] / pivotRow[column]) * pivotRow[index]);
  return 1 + computeRank(rows.filter((row) => row !== pivotRow).map(eliminate));
}

/** Returns 0, 1 or Infinity, by Gaussian elimination. */
export function countSolutions(rows, unknownCount = 3) {
  const coefficientRank = computeRank(rows.map((row) => row.slice(0, 3)));
  if (computeRank(rows) > coefficientRank) return 0;
  return coefficientRank === unknownCount ? 1 : Infinity;
}

/** Whether some solution of `rows` has the option's value as its first unknown. */
export function hasFirstUnknown(rows, option) {
  return countSolutions([...rows, [1, 0, 0, option.formula.value]]) > 0;
}
