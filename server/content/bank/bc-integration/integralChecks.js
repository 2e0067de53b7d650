/** Finds a line f(x) = u + vx that satisfies the stem's equations, and evaluates its last formula. */
export function isValueForFittedLine({ formulas }, option) {
  const integrals = formulas.map(
    (formula) =>
      new formula.constructor(formula.latex.replace(/f\((.*?)\)/, '(u + v \\cdot ($1))')),
  );
  const target = integrals.pop();
  const residuals = integrals.map((equation) => (u, v) => equation.toResidual('u', { v })(u));
  const [first, second = (u, v) => v - 1] = residuals;
  const [[a, b, p], [c, d, q]] = [first, second].map((getResidual) => {
    const constant = getResidual(0, 0);
    return [getResidual(1, 0) - constant, getResidual(0, 1) - constant, -constant];
  });
  const determinant = a * d - b * c;
  return option.formula.isEqualTo(
    target.evaluate({ u: (p * d - b * q) / determinant, v: (a * q - p * c) / determinant }),
  );
}

/** Returns the cubic with the values and slopes in a table of two inputs (Hermite interpolation). */
export function fitCubic(rows) {
  const [[a, b], [p, q], [m, n]] = rows.map((row) =>
    row.slice(1).map((cell) => cell.formula.value),
  );
  return (x) => {
    const t = (x - a) / (b - a);
    return p + (q - p) * t ** 2 * (3 - 2 * t) + (b - a) * t * (1 - t) * (m * (1 - t) - n * t);
  };
}
