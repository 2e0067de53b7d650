const TERM_FUNCTIONS = {
  power: (input, exponent) => input ** exponent,
  sin: (input) => Math.sin(input),
  cos: (input) => Math.cos(input),
  exp: (input) => Math.exp(input),
  ln: (input) => Math.log(input),
};

export const CURVE_TERM_TYPES = Object.keys(TERM_FUNCTIONS);

/**
 * Evaluates a widget curve, which is data and never code: a sum of terms
 * `coefficient * type(rate * x + shift)`, where the type `power` raises to `exponent`.
 */
export function evaluateCurve(terms, x) {
  return terms.reduce(
    (sum, { type, coefficient = 1, rate = 1, shift = 0, exponent = 1 }) =>
      sum + coefficient * TERM_FUNCTIONS[type](rate * x + shift, exponent),
    0,
  );
}

/** Returns `intervalCount + 1` evenly spaced numbers from `from` to `to`. */
export function listSamples(from, to, intervalCount) {
  return Array.from(
    { length: intervalCount + 1 },
    (_, index) => from + ((to - from) * index) / intervalCount,
  );
}
