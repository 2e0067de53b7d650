import { formatFixed, formatMultiple, formatTerm, formatValue, math, tex } from './format.js';

export const AP_DECIMAL_COUNT = 3;

export const formatDecimal = (value) => math`${formatFixed(value, AP_DECIMAL_COUNT)}`;
export const formatPiValue = (coefficient) => math`${formatMultiple(coefficient, '\\pi')}`;
export const formatDisplayStyle = (latex) => math`\displaystyle ${latex}`;
export const formatAntiderivative = (latex) => math`${latex} + C`;
export const formatIndefiniteIntegral = (integrand) => tex`\int ${integrand}\,dx`;

export function formatIntegral(integrand, [from, to], variable = 'x') {
  return tex`\int_{${from}}^{${to}} ${integrand}\,d${variable}`;
}

/** Formats `coefficient` times ln(`argument`), where `argument` is a number or a Fraction. */
export function formatLogarithm(coefficient, argument) {
  const latex = formatValue(argument);
  return formatTerm(
    coefficient,
    latex.includes('\\frac') ? tex`\ln\left(${latex}\right)` : tex`\ln(${latex})`,
  );
}

/** Notation for the templates that a BC concept shares with an IB concept. */
export const AP_NOTATION = {
  e: 'e',
  dx: tex`\,dx`,
  dy: tex`\,dy`,
  dyDx: tex`\frac{dy}{dx}`,
  slopeWord: 'slope',
};
