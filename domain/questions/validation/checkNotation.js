import { listFormulas } from '../mathText.js';

const TEXT_FAULTS = [
  [/\bNaN\b|\bInfinity\b|\[object|\bnull\b(?! hypothesis)/, 'a JavaScript value'],
  [/\d\.\d*(0{7}|9{7})\d|\de[+-]\d/, 'floating-point residue'],
];

const FORMULA_FAULTS = [
  [/(?<!\\text\{[^{}]*)undefined/, 'a JavaScript value'],
  [/(?<![\d._^]|\\,)1(?:[a-zA-Z]|\\(?:pi|theta|sin|cos|tan|ln|sqrt|mathrm\{[ei]\}))/, '"1x"'],
  [/[+-]\s*[+-]/, 'two signs in a row'],
  [/(?<!_)[a-zA-Z]\^(?:\{1\}|1)/, '"x^1"'],
];

const INTEGER_FRACTION_PATTERN = /\\[dt]?frac\{(\d+)\}\{(\d+)\}/g;

function getGreatestCommonDivisor(first, second) {
  return second === 0 ? first : getGreatestCommonDivisor(second, first % second);
}

function hasUnreducedFraction(latex) {
  return [...latex.matchAll(INTEGER_FRACTION_PATTERN)].some(
    ([, numerator, denominator]) =>
      denominator === '1' || getGreatestCommonDivisor(Number(numerator), Number(denominator)) > 1,
  );
}

/** Returns a message for each notation that a textbook would not print. */
export function checkNotation(text, { allowsUnreducedFractions }) {
  const messages = TEXT_FAULTS.filter(([pattern]) => pattern.test(text)).map(
    ([pattern, name]) => `contains ${name}: "${text.match(pattern)[0]}"`,
  );
  for (const { latex } of listFormulas(text)) {
    for (const [pattern, name] of FORMULA_FAULTS) {
      if (pattern.test(latex)) messages.push(`contains ${name} in "${latex}"`);
    }
    if (!allowsUnreducedFractions && hasUnreducedFraction(latex)) {
      messages.push(`contains an unreduced fraction in "${latex}"`);
    }
  }
  return messages;
}
