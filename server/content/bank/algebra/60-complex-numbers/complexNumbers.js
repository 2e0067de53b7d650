import { createGraph } from '#authoring/figures.js';
import {
  createFraction,
  formatRadians,
  formatSum,
  formatSurd,
  formatTerm,
  tex,
} from '#authoring/format.js';
import { toRadians } from '#authoring/numerics.js';

export const I = tex`\mathrm{i}`;

/** Reduces an angle to the interval (-180, 180]. */
export const toPrincipalDegrees = (degrees) => degrees - 360 * Math.ceil((degrees - 180) / 360);

export const formatComplex = (real, imaginary) => formatSum(real, [imaginary, I]);

export const formatQuotient = (real, imaginary, divisor) =>
  formatComplex(createFraction(real, divisor), createFraction(imaginary, divisor));

export const formatCis = (modulus, argumentLatex) =>
  formatTerm(modulus, tex`\operatorname{cis}\left(${argumentLatex}\right)`);

export const formatEuler = (modulus, degrees) =>
  formatTerm(modulus, tex`\mathrm{e}^{${formatRadians(degrees)}${I}}`);

/** Formats the exact Cartesian form. `degrees` must be a multiple of 30 or 45. */
export function formatCartesian(squaredModulus, degrees) {
  const formatPart = (ratio) =>
    formatSurd(squaredModulus * Math.round(4 * ratio ** 2), createFraction(ratio < 0 ? -1 : 1, 2));
  return formatComplex(
    formatPart(Math.cos(toRadians(degrees))),
    formatPart(Math.sin(toRadians(degrees))),
  );
}

/** Compares two results of `Formula.evaluateComplex`. */
const isSameComplex = (first, second) => first.sub(second).abs() < 1e-7 * Math.max(1, first.abs());

export const isEqualToStem = (stem, option) =>
  isSameComplex(option.formula.evaluateComplex(), stem.formula.evaluateComplex());

/** Whether the angle of a unit-circle `option` is an argument of `value`. */
export const isArgumentOf = (value, option) =>
  Math.cos(value.arg() - option.angleRadians) > 1 - 1e-6;

/** Returns an Argand diagram with a unit grid. `pointsByLabel` maps a label to [real, imaginary]. */
export function createArgandDiagram(pointsByLabel) {
  const entries = Object.entries(pointsByLabel);
  return createGraph({
    description: `An Argand diagram. ${entries.map(([label, at]) => `The point ${label} is at (${at.join(', ')}).`).join(' ')}`,
    xRange: [-6, 6],
    yRange: [-6, 6],
    height: 260,
    hasGrid: true,
    hasEqualScale: true,
    xAxis: { label: 'Re' },
    yAxis: { label: 'Im' },
    elements: entries.map(([label, at]) => ({
      type: 'point',
      at,
      label,
      position: `${at[1] > 0 ? 'above' : 'below'}-${at[0] > 0 ? 'right' : 'left'}`,
    })),
  });
}
