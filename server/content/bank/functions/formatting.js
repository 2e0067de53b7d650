import {
  formatInline,
  formatPolynomial,
  formatSum,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { sortAscending } from '#authoring/numerics.js';

export const formatPoint = ([x, y]) => tex`\left(${x}, ${y}\right)`;

export const formatPointOption = (point) => formatInline(formatPoint(point));

export const formatLinear = (gradient, intercept, variable = 'x') =>
  formatPolynomial([gradient, intercept], variable);

/** Returns the linear factor whose zero is `root`: `formatFactor(3)` gives `(x - 3)`. */
export const formatFactor = (root, variable = 'x') =>
  root === 0 ? variable : `(${formatLinear(1, -root, variable)})`;

export const formatFactored = (coefficient, roots) =>
  formatTerm(coefficient, roots.map((root) => formatFactor(root)).join(''));

export const formatVertexForm = (a, h, k) => formatSum([a, `${formatFactor(h)}^{2}`], k);

/** Formats the quotient of two polynomials, each given by its coefficients. */
export const formatQuotient = (numerator, denominator) =>
  tex`\dfrac{${formatPolynomial(numerator)}}{${formatPolynomial(denominator)}}`;

export const formatSolutions = (values, variable = 'x') =>
  sortAscending(values)
    .map((value) => math`${variable} = ${value}`)
    .join(' or ');

export function formatInterval(bounds, { variable = 'x', isClosed = false } = {}) {
  const [lower, upper] = sortAscending(bounds);
  const relation = isClosed ? '\\le' : '<';
  return math`${lower} ${relation} ${variable} ${relation} ${upper}`;
}

/** Formats the two rays on either side of `bounds`. */
export function formatExterior(bounds, { variable = 'x', isClosed = false } = {}) {
  const [lower, upper] = sortAscending(bounds);
  const [less, greater] = isClosed ? ['\\le', '\\ge'] : ['<', '>'];
  return tex`$${variable} ${less} ${lower}$ or $${variable} ${greater} ${upper}$`;
}

/** Returns the coefficients of `leadingCoefficient` times the product of (x - root). */
export function expandRoots(roots, leadingCoefficient = 1) {
  return roots.reduce(
    (coefficients, root) =>
      [...coefficients, 0].map((value, index) => value - root * (coefficients[index - 1] ?? 0)),
    [leadingCoefficient],
  );
}
