import { createFraction, formatTerm, tex } from './format.js';

export function formatDerivative(dependent, independent) {
  return tex`\frac{\mathrm{d}${dependent}}{\mathrm{d}${independent}}`;
}

export const E = tex`\mathrm{e}`;
export const DX = tex`\,\mathrm{d}x`;
export const DY = tex`\,\mathrm{d}y`;
export const DY_DX = formatDerivative('y', 'x');

/** Notation for the templates that an IB concept and a BC concept share. */
export const IB_NOTATION = { e: E, dx: DX, dy: DY, dyDx: DY_DX, slopeWord: 'gradient' };

/** `formatExponential(2)` gives e^{2x}, and `formatExponential(1, '')` gives e. */
export function formatExponential(rate, variable = 'x', base = E) {
  const exponent = formatTerm(rate, variable);
  return exponent === '1' ? base : `${base}^{${exponent}}`;
}

/** Formats `coefficient * numerator / denominator` as one fraction with its sign in front. */
export function formatQuotient(coefficient, numerator, denominator) {
  const { s: sign, n, d } = createFraction(coefficient);
  const [top, bottom] = [formatTerm(Number(n), numerator), formatTerm(Number(d), denominator)];
  return tex`${sign < 0 ? '-' : ''}\frac{${top}}{${bottom}}`;
}
