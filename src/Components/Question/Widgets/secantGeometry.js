import { evaluateCurve, listSamples } from '@secantly/domain/questions/curves.js';

export const READOUT_DECIMAL_COUNT = 3;

const FINE_STEPS = [0.001, 0.01];
const COARSE_STEP_COUNT = 20;
const TANGENT_STEP = 1e-6;
const CURVE_INTERVAL_COUNT = 80;
const X_MARGIN_RATIO = 0.2;
const Y_MARGIN_RATIO = 0.16;

/** Returns the values of h that the slider stops at, in ascending order. 0 is not among them. */
export function listSteps(maxStep) {
  const coarseSteps = listSamples(0, maxStep, COARSE_STEP_COUNT).filter(
    (step) => step > FINE_STEPS.at(-1),
  );
  const positiveSteps = [...FINE_STEPS, ...coarseSteps];
  return [...positiveSteps.map((step) => -step).reverse(), ...positiveSteps];
}

export function getSecantGradient({ curve, x }, step) {
  return (evaluateCurve(curve, x + step) - evaluateCurve(curve, x)) / step;
}

export function getTangentGradient(secant) {
  return (getSecantGradient(secant, TANGENT_STEP) + getSecantGradient(secant, -TANGENT_STEP)) / 2;
}

/** Maps the part of the curve that the slider reaches onto a drawing of `width` by `height`. */
export function createPlot({ curve, x, maxStep }, width, height) {
  const values = listSamples(x - maxStep, x + maxStep, CURVE_INTERVAL_COUNT)
    .map((input) => evaluateCurve(curve, input))
    .filter(Number.isFinite);
  const [minY, maxY] = [Math.min(...values), Math.max(...values)];
  const halfWidth = maxStep * (1 + X_MARGIN_RATIO);
  const spanY = (maxY - minY || 1) * (1 + 2 * Y_MARGIN_RATIO);
  const scaleX = (input) => width * (0.5 + (input - x) / (2 * halfWidth));
  const scaleY = (value) => height * (0.5 - (value - (minY + maxY) / 2) / spanY);
  const formatPath = (points) =>
    `M${points.map(([input, value]) => `${scaleX(input).toFixed(1)} ${scaleY(value).toFixed(1)}`).join('L')}`;
  const y = evaluateCurve(curve, x);

  return {
    scaleX,
    scaleY,
    formatPath,
    // The margins can lie outside the curve's domain.
    curvePath: formatPath(
      listSamples(x - halfWidth, x + halfWidth, CURVE_INTERVAL_COUNT)
        .map((input) => [input, evaluateCurve(curve, input)])
        .filter(([, value]) => Math.abs(value - y) < 10 * spanY),
    ),
    /** Returns the line through the fixed point, across the whole drawing. */
    getLinePath: (gradient) =>
      formatPath([-halfWidth, halfWidth].map((run) => [x + run, y + gradient * run])),
  };
}
