import Fraction from 'fraction.js';

const SIGNIFICANT_DIGITS = 12;
const MIN_GROUPED_DIGIT_COUNT = 5;

function formatWithOptions(value, options) {
  if (!Number.isFinite(value)) return String(value);
  // The first rounding removes floating-point residue, so that 1.005 rounds to 1.01.
  const text = Number(value.toPrecision(SIGNIFICANT_DIGITS)).toLocaleString('en', {
    useGrouping: false,
    signDisplay: 'negative',
    ...options,
  });
  return text.replace(/\d+/, (digits) =>
    digits.length < MIN_GROUPED_DIGIT_COUNT ? digits : digits.replace(/\B(?=(\d{3})+$)/g, '\\,'),
  );
}

/** Formats a number or a Fraction as LaTeX. Returns a string unchanged. */
export function formatValue(value) {
  if (value instanceof Fraction) return value.toLatex();
  if (typeof value === 'string') return value;
  if (typeof value !== 'number') throw new TypeError(`Cannot format value ${value} as LaTeX`);
  if (Number.isInteger(value) && Math.abs(value) < 1e4) return String(value);
  return formatWithOptions(value, { maximumSignificantDigits: SIGNIFICANT_DIGITS });
}

/** Template tag for Markdown or LaTeX: keeps backslashes and formats numbers and Fractions. */
export function tex(strings, ...values) {
  return String.raw(strings, ...values.map(formatValue));
}

/** Like `tex`, and wraps the result in `$…$`. */
export function math(strings, ...values) {
  return `$${tex(strings, ...values)}$`;
}

export function createFraction(numerator, denominator = 1) {
  return new Fraction(numerator).div(denominator);
}

/** Rounds to significant figures and keeps trailing zeros: 2.5 gives `2.50`. */
export function formatSignificant(value, digitCount = 3) {
  return formatWithOptions(value, {
    minimumSignificantDigits: digitCount,
    maximumSignificantDigits: digitCount,
  });
}

export function formatFixed(value, decimalCount = 2) {
  return formatWithOptions(value, {
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
}

/** Brackets a negative value or a fraction, for use as a factor or a base: `(-3)`. */
export function formatOperand(value) {
  const latex = formatValue(value);
  if (latex.includes('\\frac')) return `\\left(${latex}\\right)`;
  return latex.startsWith('-') ? `(${latex})` : latex;
}

/** `formatTerm(-1, 'x')` gives `-x`, and `formatTerm(0, 'x')` gives `0`. */
export function formatTerm(coefficient, factor = '') {
  const latex = formatValue(coefficient);
  if (factor === '' || latex === '0') return latex;
  if (latex === '1') return factor;
  if (latex === '-1') return `-${factor}`;
  return /^\d/.test(factor) ? `${latex}\\times ${factor}` : `${latex}${factor}`;
}

/**
 * Adds terms with the right signs and omits zeros. A term is a number, a Fraction, LaTeX or
 * `[coefficient, factor]`: `formatSum([2, 'x'], [-1, 'y'], 3)` gives `2x - y + 3`.
 */
export function formatSum(...terms) {
  const [first = '0', ...rest] = terms
    .map((term) => (Array.isArray(term) ? formatTerm(...term) : formatValue(term)))
    .filter((latex) => latex !== '0');
  return rest.reduce(
    (sum, latex) => (latex.startsWith('-') ? `${sum} - ${latex.slice(1)}` : `${sum} + ${latex}`),
    first,
  );
}

/** `formatPower('x', 1)` gives `x`. Exponent 0 gives an empty factor, for `formatTerm`. */
export function formatPower(base, exponent) {
  const latex = formatValue(exponent);
  if (latex === '0') return '';
  return latex === '1' ? formatValue(base) : `${formatValue(base)}^{${latex}}`;
}

/** `formatMonomial(3, 2)` gives `3x^{2}`. */
export function formatMonomial(coefficient, exponent, variable = 'x') {
  return formatTerm(coefficient, formatPower(variable, exponent));
}

/** Takes coefficients from the highest power down: `[1, 0, -4]` gives `x^{2} - 4`. */
export function formatPolynomial(coefficients, variable = 'x') {
  const degree = coefficients.length - 1;
  return formatSum(
    ...coefficients.map((coefficient, index) =>
      formatMonomial(coefficient, degree - index, variable),
    ),
  );
}

/** Puts the factor in the numerator: `formatMultiple(createFraction(-2, 3), '\\pi')`. */
export function formatMultiple(coefficient, factor) {
  const { s: sign, n: numerator, d: denominator } = new Fraction(coefficient);
  if (denominator === 1n) return formatTerm(Number(sign * numerator), factor);
  return `${sign < 0 ? '-' : ''}\\frac{${formatTerm(Number(numerator), factor)}}{${denominator}}`;
}

export function formatPiMultiple(numerator, denominator = 1) {
  return formatMultiple(createFraction(numerator, denominator), '\\pi');
}

/** Simplifies `coefficient * sqrt(radicand)`: `formatSurd(12)` gives `2\sqrt{3}`. */
export function formatSurd(radicand, coefficient = 1) {
  if (radicand === 0) return '0';
  let root = Math.floor(Math.sqrt(radicand));
  while (radicand % (root * root) !== 0 && root > 1) root -= 1;
  const remainder = radicand / (root * root);
  const factor = remainder === 1 ? '' : `\\sqrt{${remainder}}`;
  return formatMultiple(new Fraction(coefficient).mul(root), factor);
}

/** Returns a Markdown table. The first row is the header; numbers are set as mathematics. */
export function formatTable(rows) {
  const formatCell = (cell) => (typeof cell === 'string' ? cell : math`${cell}`);
  const [header, ...body] = rows.map((row) => `| ${row.map(formatCell).join(' | ')} |`);
  return `\n\n${[header, `|${'---|'.repeat(rows[0].length)}`, ...body].join('\n')}\n\n`;
}

export const formatInline = (value) => math`${value}`;

/** `formatRadians(150)` gives `\frac{5\pi}{6}`. */
export const formatRadians = (degrees) => formatPiMultiple(degrees, 180);
