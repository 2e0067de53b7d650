import { formatSum, formatValue, tex } from '#authoring/format.js';

/** Builds `count` terms by the recurrence, so that `verify` needs no closed formula. */
function listTerms(firstTerm, getNextTerm, count) {
  const terms = [firstTerm];
  while (terms.length < count) terms.push(getNextTerm(terms.at(-1)));
  return terms;
}

export function listArithmeticTerms(firstTerm, difference, count) {
  return listTerms(firstTerm, (term) => term + difference, count);
}

export function listGeometricTerms(firstTerm, ratio, count) {
  return listTerms(firstTerm, (term) => term * ratio, count);
}

export function formatSequence(terms) {
  return tex`${terms.map(formatValue).join(',\\ ')},\ \ldots`;
}

export function formatSeries(terms) {
  return tex`${formatSum(...terms)} + \ldots`;
}

/** Returns the values of the terms in a formula made by `formatSequence`. */
export function readSequence(formula, variables) {
  return formula.items.slice(0, -1).map((item) => item.evaluate(variables));
}

/** Returns the subscript of a formula such as `u_{7} = 20`. */
export function readIndex(formula) {
  return formula.numbers[0];
}
