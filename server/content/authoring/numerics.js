import { listSamples } from '@secantly/domain/questions/curves.js';

const DEFAULT_TOLERANCE = 1e-6;
const SAMPLE_FRACTIONS = [0.071, 0.293, 0.457, 0.683, 0.919];

export function isClose(first, second, tolerance = DEFAULT_TOLERANCE) {
  if (!Number.isFinite(first) || !Number.isFinite(second)) return false;
  const scale = Math.max(Math.abs(first), Math.abs(second));
  return Math.abs(first - second) <= tolerance * Math.max(scale, 1e-3);
}

/** Returns the derivative of `f` as a function, by a five-point central difference. */
export function differentiate(f, step = 1e-3) {
  return (x) => (8 * (f(x + step) - f(x - step)) - f(x + 2 * step) + f(x - 2 * step)) / (12 * step);
}

/**
 * Integrates by the tanh-sinh rule, which tolerates a singularity at a bound. Bounds may be
 * infinite. An integrand with corners, such as |f|, needs `panelCount` of about 200.
 */
export function integrate(f, from, to, panelCount = 2) {
  if (!Number.isFinite(from) || !Number.isFinite(to)) {
    const substituted = (angle) => f(Math.tan(angle)) / Math.cos(angle) ** 2;
    return integrate(substituted, Math.atan(from), Math.atan(to), panelCount);
  }
  const step = panelCount > 10 ? 1 / 4 : 1 / 16;
  const width = (to - from) / panelCount;
  let sum = 0;
  for (const start of listSamples(from, to, panelCount).slice(0, -1)) {
    for (let t = -3; t <= 3; t += step) {
      const inner = (Math.PI / 2) * Math.sinh(t);
      const weight = ((Math.PI / 4) * Math.cosh(t)) / Math.cosh(inner) ** 2;
      const value = f(start + width / (1 + Math.exp(-2 * inner)));
      if (Math.abs(t) < 2 || Number.isFinite(value)) sum += value * weight * step * width;
    }
  }
  return sum;
}

function bisect(f, from, to) {
  let [low, high] = [from, to];
  const isLowNegative = f(low) < 0;
  for (let iteration = 0; iteration < 50; iteration += 1) {
    const middle = (low + high) / 2;
    if (f(middle) < 0 === isLowNegative) low = middle;
    else high = middle;
  }
  return (low + high) / 2;
}

/** Returns the points in [from, to] where `f` changes sign, ascending. Poles are excluded. */
export function findRoots(f, from, to, intervalCount = 397) {
  const margin = (to - from) * 1e-7;
  const inputs = listSamples(from - margin, to + margin, intervalCount);
  const outputs = inputs.map((x) => f(x));
  return inputs.slice(1).flatMap((x, index) => {
    const [left, right] = [outputs[index], outputs[index + 1]];
    if (Number.isNaN(left + right) || left < 0 === right < 0) return [];
    const root = bisect(f, inputs[index], x);
    return Math.abs(f(root)) < 1e-5 * (1 + Math.min(Math.abs(left), Math.abs(right))) ? [root] : [];
  });
}

/** Compares two functions at five points of `range`, where both must be finite. */
export function isSameFunction(f, g, [from, to] = [0.2, 1.3]) {
  return SAMPLE_FRACTIONS.map((fraction) => from + (to - from) * fraction).every((x) =>
    isClose(f(x), g(x), 1e-5),
  );
}

export function isSameSet(first, second, tolerance = DEFAULT_TOLERANCE) {
  const isSubset = (values, others) =>
    values.every((value) => others.some((other) => isClose(value, other, tolerance)));
  return isSubset(first, second) && isSubset(second, first);
}

/** Solves dy/dx = slope(x, y) from `[x, y]` to `endX` by the classical Runge-Kutta method. */
export function solveDifferentialEquation(slope, [startX, startY], endX, stepCount = 200) {
  const step = (endX - startX) / stepCount;
  return listSamples(startX, endX, stepCount)
    .slice(0, -1)
    .reduce((y, x) => {
      const k1 = slope(x, y);
      const k2 = slope(x + step / 2, y + (step * k1) / 2);
      const k3 = slope(x + step / 2, y + (step * k2) / 2);
      const k4 = slope(x + step, y + step * k3);
      return y + (step * (k1 + 2 * k2 + 2 * k3 + k4)) / 6;
    }, startY);
}

/** Returns the integers from `from` to `to`, both included. */
export function listIntegers(from, to) {
  return Array.from({ length: to - from + 1 }, (_, index) => from + index);
}

export function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

export function sortAscending(values) {
  return values.toSorted((first, second) => first - second);
}

export function sumProducts(values, weights) {
  return sumValues(values.map((value, index) => value * weights[index]));
}

export const toRadians = (degrees) => (degrees * Math.PI) / 180;

export const toDegrees = (radians) => (radians * 180) / Math.PI;
