// Operations on widget curves, which are lists of terms such as { type, coefficient, exponent }.
import { evaluateCurve } from '@secantly/domain/questions/curves.js';

import { createFraction, formatPower, formatSum } from '#authoring/format.js';

export function createPower(coefficient, exponent) {
  return [{ type: 'power', coefficient, exponent }];
}

export const createConstant = (value) => createPower(value, 0);
export const createExponential = (coefficient) => [{ type: 'exp', coefficient }];
export const toFunction = (curve) => (input) => evaluateCurve(curve, input);

/** Adds curves, collecting like terms and dropping those with coefficient 0. */
function addCurves(...curves) {
  const termsByKey = new Map();
  for (const term of curves.flat()) {
    const key = `${term.type} ${term.exponent}`;
    const coefficient = term.coefficient + (termsByKey.get(key)?.coefficient ?? 0);
    termsByKey.set(key, { ...term, coefficient });
  }
  return [...termsByKey.values()].filter(({ coefficient }) => coefficient !== 0);
}

function scaleCurve(curve, factor) {
  return curve.map((term) => ({ ...term, coefficient: term.coefficient * factor }));
}

export const shiftCurve = (curve, offset) => addCurves(curve, createConstant(offset));
export const subtractCurves = (first, second) => addCurves(first, scaleCurve(second, -1));

/** Both curves must have only `power` terms. */
export function multiplyCurves(first, second) {
  return addCurves(
    ...first.flatMap((left) =>
      second.map((right) =>
        createPower(left.coefficient * right.coefficient, left.exponent + right.exponent),
      ),
    ),
  );
}

export const squareCurve = (curve) => multiplyCurves(curve, curve);

/** Returns a Fraction. Terms must be `power` terms with rational values at both bounds. */
export function integrateCurve(curve, [from, to]) {
  return curve.reduce((sum, { coefficient, exponent }) => {
    const change = to ** (exponent + 1) - from ** (exponent + 1);
    return sum.add(createFraction(coefficient * change, exponent + 1));
  }, createFraction(0));
}

function formatFactor({ type, exponent }, variable) {
  if (type === 'exp') return `e^{${variable}}`;
  if (exponent === 0.5) return `\\sqrt{${variable}}`;
  return formatPower(variable, Number.isInteger(exponent) ? exponent : `${2 * exponent}/2`);
}

/** Writes descending powers, or ascending ones to avoid a leading minus: `4 - x^{2}`. */
export function formatCurve(curve, variable = 'x') {
  const terms = curve.toSorted((a, b) => (b.exponent ?? Infinity) - (a.exponent ?? Infinity));
  if (terms[0]?.coefficient < 0) terms.reverse();
  return formatSum(...terms.map((term) => [term.coefficient, formatFactor(term, variable)]));
}

/** Brackets a curve with several terms, for use as an integrand or a factor. */
export function formatGroup(curve, variable = 'x') {
  const latex = formatCurve(curve, variable);
  return curve.length > 1 ? `(${latex})` : latex;
}

export function formatSquare(curve, variable = 'x') {
  const latex = formatCurve(curve, variable);
  return /^(\d+|[xy])$/.test(latex) ? `${latex}^{2}` : `(${latex})^{2}`;
}
