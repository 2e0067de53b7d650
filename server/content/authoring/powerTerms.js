// A sum of powers is a list of terms `[coefficient, exponent]`, each a number or a Fraction.
import { createFraction, formatMonomial, formatSum } from './format.js';

export function createPolynomialTerms(coefficients) {
  return coefficients
    .map((coefficient, index) => [coefficient, coefficients.length - 1 - index])
    .filter(([coefficient]) => Number(coefficient) !== 0);
}

export function formatTerms(terms, variable = 'x') {
  return formatSum(...terms.map(([a, n]) => formatMonomial(a, n, variable)));
}

export function differentiateTerms(terms) {
  return terms
    .filter(([, n]) => Number(n) !== 0)
    .map(([a, n]) => [createFraction(a).mul(n), createFraction(n).sub(1)]);
}

/** No exponent may be -1. */
export function integrateTerms(terms) {
  return terms.map(([a, n]) => {
    const exponent = createFraction(n).add(1);
    return [createFraction(a, exponent), exponent];
  });
}

/** Returns the exact value as a Fraction. Every power of `x` must be rational. */
export function evaluateTerms(terms, x) {
  return terms.reduce((sum, [a, n]) => sum.add(createFraction(x).pow(n).mul(a)), createFraction(0));
}

/** Returns the exact definite integral as a Fraction. */
export function integrateTermsBetween(terms, from, to) {
  const antiderivative = integrateTerms(terms);
  return evaluateTerms(antiderivative, to).sub(evaluateTerms(antiderivative, from));
}

/** Returns the sum as a floating-point function, for plotting. */
export function createTermsFunction(terms) {
  return (x) => terms.reduce((sum, [a, n]) => sum + Number(a) * x ** Number(n), 0);
}
