import { listSamples } from '@secantly/domain/questions/curves.js';

import { AP_DECIMAL_COUNT } from './apNotation.js';
import { differentiate, isClose, isSameFunction, solveDifferentialEquation } from './numerics.js';

const INTEGRAND_PATTERN = /\\int(?:_\{.*?\}\^\{.*?\})? (.*)\\,(?:\\mathrm\{d\}|d)[a-z]/;
const DERIVATIVE_PATTERN = /\\d?frac\{(?:\\mathrm\{d\}|d)\w\}\{(?:\\mathrm\{d\}|d)\w\}/g;

/** Returns a new formula: `formula` with `pattern` replaced. */
export function rewriteFormula(formula, pattern, replacement) {
  return new formula.constructor(formula.latex.replace(pattern, replacement));
}

/** Returns `formula` with each first derivative written as the variable `p`. */
function replaceDerivative(formula) {
  return rewriteFormula(formula, DERIVATIVE_PATTERN, ' p ');
}

/** Returns the expression inside a displayed integral. */
export function readIntegrand(formula) {
  return new formula.constructor(formula.latex.match(INTEGRAND_PATTERN)[1]);
}

/** Returns the expression inside a displayed limit. */
export function readLimitExpression(formula) {
  return rewriteFormula(formula, /^\\lim_\{.*?\}/, '');
}

/** Extrapolates `estimate(step)`, whose error is even in `step`, to a step of 0 (Richardson). */
function extrapolateToZero(estimate, step) {
  return (4 * estimate(step / 2) - estimate(step)) / 3;
}

export function estimateLimitAtZero(f) {
  return extrapolateToZero((step) => (f(step) + f(-step)) / 2, 0.004);
}

/** Estimates a derivative of order up to 7 by central differences, to within about 1%. */
export function estimateHigherDerivative(f, order, x) {
  const computeDifference = (step) => {
    let values = listSamples(x - (order * step) / 2, x + (order * step) / 2, order).map(f);
    while (values.length > 1) {
      const previous = values;
      values = previous.slice(1).map((value, index) => (value - previous[index]) / step);
    }
    return values[0];
  };
  return extrapolateToZero(computeDifference, 0.012 * order);
}

/** Returns the least and greatest values of `f` on a grid that includes both endpoints. */
export function findExtremeValues(f, from, to) {
  const values = listSamples(from, to, 840).map((x) => f(x));
  return { minimum: Math.min(...values), maximum: Math.max(...values) };
}

export function isDerivativeOfStem(stem, option) {
  const derivative = differentiate(stem.formula.toFunction(), 1e-4);
  return isSameFunction(option.formula.toFunction(), derivative, [0.02, 0.12]);
}

/** Compares the option's numeric derivative with the stem's integrand on `range`. */
export function isAntiderivativeOfStem(stem, option, range = [0.1, 0.25]) {
  const derivative = differentiate(option.formula.toFunction('x', { C: 0 }), 1e-4);
  return isSameFunction(derivative, readIntegrand(stem.formula).toFunction(), range);
}

export function isValueOfStem(stem, option) {
  return option.formula.isEqualTo(stem.formula.value);
}

/** Solves a displayed equation that is linear in dy/dx, and returns dy/dx as a function of x, y. */
export function readSlopeFunction(formula, variables = {}) {
  const equation = replaceDerivative(formula);
  const [left, right] = [equation.sides[0], equation.sides.at(-1)];
  return (x, y) => {
    const getResidual = (p) =>
      left.evaluate({ ...variables, x, y, p }) - right.evaluate({ ...variables, x, y, p });
    const intercept = getResidual(0);
    return intercept / (intercept - getResidual(1));
  };
}

/** Whether the function `f` satisfies the displayed first-order equation on `range`. */
export function isSolution(f, equation, range) {
  const getSlope = readSlopeFunction(equation);
  return isSameFunction(differentiate(f, 1e-4), (x) => getSlope(x, f(x)), range);
}

/** Whether the option solves the stem's equation for two different values of its constant C. */
export function isGeneralSolution(stem, option) {
  return [2, 5].every((C) => isSolution(option.formula.toFunction('x', { C }), stem.formula));
}

/** Solves numerically a stem that displays an equation and ends with `y(a) = b` and `y(c)`. */
export function solveInitialValueProblem({ formula, formulas }) {
  const readInput = (value) => rewriteFormula(value.sides[0], /^y/, '').value;
  const [initialValue, target] = formulas.slice(-2);
  const start = [readInput(initialValue), initialValue.value];
  return solveDifferentialEquation(readSlopeFunction(formula), start, readInput(target), 400);
}

/** Whether the option solves the stem's equation and fits the `y(a) = b` that ends the stem. */
export function isParticularSolution({ formula, formulas }, option) {
  const f = option.formula.toFunction();
  const [x, y] = formulas.at(-1).numbers;
  return isClose(f(x), y) && isSolution(f, formula, [x, x + 0.1]);
}

/** Whether the option is `expected` rounded to 3 decimal places. */
export function isDecimalOf(option, expected) {
  return Math.abs(option.formula.value - expected) <= 0.501 * 10 ** -AP_DECIMAL_COUNT;
}
