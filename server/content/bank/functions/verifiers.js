import { listCurves } from '#authoring/drawnCurves.js';
import {
  differentiate,
  findRoots,
  isClose,
  isSameFunction,
  isSameSet,
  listIntegers,
} from '#authoring/numerics.js';

const SEARCH_RANGE = [-30, 30];
const SEARCH_INTERVAL_COUNT = 601;
const PLOT_TOLERANCE = 0.02;
const LARGE_INPUT = 1e10;
const QUARTER_STEPS = listIntegers(-80, 80).map((index) => index / 4);

export const readValues = (option) => option.formulas.map((formula) => formula.value);

export const readMarkedPoints = (figure) =>
  figure.elements.filter(({ type }) => type === 'point').map(({ at }) => at);

/** Whether `f` passes through the plotted points. Branch ends are clipped, so they are skipped. */
export const isGraphOf = (figure, f) =>
  listCurves(figure)
    .flatMap(({ points }) => points.slice(1, -1))
    .every(([x, y]) => Math.abs(f(x) - y) < PLOT_TOLERANCE);

export const matchesGraph = ({ figure }, option) => isGraphOf(figure, option.formula.toFunction());

export const invertsStem = (stem, option) =>
  isSameFunction(
    (x) => option.formula.evaluate({ x: stem.formula.evaluate({ x }) }),
    (x) => x,
  );

export const findZeros = (f, range = SEARCH_RANGE) => findRoots(f, ...range, SEARCH_INTERVAL_COUNT);

export const findTurningPoints = (f, range) =>
  findZeros(differentiate(f), range).map((x) => [x, f(x)]);

export const findPoles = (f) => findZeros((x) => 1 / f(x));

export const estimateLimit = (f) => f(LARGE_INPUT);

/** Returns the line that `f` approaches for large x, as a function. */
export function estimateObliqueAsymptote(f) {
  const x = 1e5;
  const gradient = (f(x) - f(-x)) / (2 * x);
  const intercept = (f(x) + f(-x)) / 2;
  return (input) => gradient * input + intercept;
}

export const isSamePoint = (first, second) =>
  first.every((value, index) => isClose(value, second[index], 1e-5));

/** Whether `option` lists exactly the simple roots of the stem's equation. */
export const listsStemRoots = (stem, option) =>
  isSameSet(readValues(option), findZeros(stem.formula.toResidual()));

/** Whether the union of the option's inequalities in `variable` is where `isMember` holds. */
export function describesSet(option, isMember, variable = 'x') {
  return QUARTER_STEPS.every(
    (value) =>
      option.formulas.some((formula) => formula.isSatisfiedBy({ [variable]: value })) ===
      isMember(value),
  );
}

export const solvesStemInequality = (stem, option) =>
  describesSet(option, (x) => stem.formula.isSatisfiedBy({ x }));

/** Returns the least and greatest values of `f` at quarter steps where it is finite. */
export function findRange(f, isInDomain = () => true) {
  const values = QUARTER_STEPS.filter((x) => isInDomain(x))
    .map((x) => f(x))
    .filter(Number.isFinite);
  return [Math.min(...values), Math.max(...values)];
}

export function describesRange(option, [minimum, maximum], variable = 'y') {
  return describesSet(option, (value) => value >= minimum && value <= maximum, variable);
}

/** Counts the real zeros of a quadratic from its value at the vertex, without the discriminant. */
export function countQuadraticZeros(f) {
  const secondDifference = f(1) - 2 * f(0) + f(-1);
  const vertexValue = f((f(-1) - f(1)) / (2 * secondDifference));
  if (Math.abs(vertexValue) < 1e-9) return 1;
  return vertexValue * secondDifference < 0 ? 2 : 0;
}

/** Returns the gradient of the line whose equation in x and y is `formula`. */
export function readLineGradient(formula, variables = {}) {
  const getResidual = (x, y) => formula.toResidual('x', { ...variables, y })(x);
  return (getResidual(0, 0) - getResidual(1, 0)) / (getResidual(0, 1) - getResidual(0, 0));
}

export const passesThrough = (formula, [x, y]) => formula.isSatisfiedBy({ x, y });

export const computeGradient = ([x1, y1], [x2, y2]) => (y2 - y1) / (x2 - x1);

/** Splits the last side of `formula` into the argument of its one f(…) and the rest, in u. */
function splitFunctionCall(formula) {
  const Formula = formula.constructor;
  const { latex } = formula.sides.at(-1);
  const [call, argument] = latex.match(/f\(([^()]*)\)/);
  return { inner: new Formula(argument), outer: new Formula(latex.replace(call, '(u)')) };
}

/** Returns the function that `formula` defines when its f is the function `f`. */
export function substituteFunction(formula, f) {
  const { inner, outer } = splitFunctionCall(formula);
  return (x) => outer.evaluate({ u: f(inner.evaluate({ x })) });
}

/** Whether `option` is the image of the stem's first point on the stem's transformed graph. */
export function isImagePoint(stem, option) {
  const { inner, outer } = splitFunctionCall(stem.formula);
  const [[x, y], [imageX, imageY]] = [stem.formulas[0].values, option.formula.values];
  return isSamePoint([inner.evaluate({ x: imageX }), outer.evaluate({ u: y })], [x, imageY]);
}
