import jStat from 'jstat';

import { createFraction, tex } from '#authoring/format.js';
import { listIntegers } from '#authoring/numerics.js';

export const formatSeries = (start, term) => tex`\sum_{n=${start}}^{\infty}${term}`;

/** Returns the general term of a displayed series as a formula. */
export const readGeneralTerm = (series) =>
  new series.constructor(series.latex.split('^{\\infty}').at(-1));

/** Functions of u whose Maclaurin series alternate, with the power of u in term n. */
export const ALTERNATING_FUNCTIONS = [
  { format: (u) => tex`\sin(${u})`, getPower: (n) => 2 * n + 1 },
  { format: (u) => tex`\cos(${u})`, getPower: (n) => 2 * n },
  { format: (u) => tex`e^{-${u}}`, getPower: (n) => n },
];

/** Returns the first `count` terms [coefficient, exponent] of the series at u = a x^k. */
export const listMaclaurinTerms = ({ getPower }, [a, k], count, getDivisor = jStat.factorial) =>
  listIntegers(0, count - 1).map((n) => [
    createFraction((-1) ** n * a ** getPower(n), Math.round(getDivisor(getPower(n)))),
    k * getPower(n),
  ]);

/**
 * Returns the non-zero Maclaurin terms of an entire function up to `maxExponent`, by a discrete
 * Cauchy integral on the unit circle. Sine and cosine are rewritten for complex arguments.
 */
export function measureMaclaurinTerms(formula, name, maxExponent) {
  const latex = formula.latex
    .replace(/\\sin\((.*)\)/, '\\frac{e^{i\\cdot($1)} - e^{-i\\cdot($1)}}{2i}')
    .replace(/\\cos\((.*)\)/, '\\frac{e^{i\\cdot($1)} + e^{-i\\cdot($1)}}{2}');
  const angles = listIntegers(0, 127).map((index) => (Math.PI * index) / 64);
  const rewritten = new formula.constructor(latex);
  const values = angles.map((arg) => rewritten.evaluateComplex({ [name]: { abs: 1, arg } }));
  const getCoefficient = (exponent) =>
    jStat.mean(
      values.map((value, index) => value.mul({ abs: 1, arg: -exponent * angles[index] }).re),
    );
  return listIntegers(0, maxExponent)
    .map((exponent) => [getCoefficient(exponent), exponent])
    .filter(([coefficient]) => Math.abs(coefficient) > 1e-10);
}
