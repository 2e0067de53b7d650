import { listIntegers } from './numerics.js';

/** Returns n(n - 1)…(n - r + 1). `n` may be negative or fractional. */
export function computeFallingProduct(n, r) {
  return listIntegers(1, r).reduce((product, index) => product * (n - index + 1), 1);
}

export function computeFactorial(n) {
  return computeFallingProduct(n, n);
}

export function computeBinomial(n, r) {
  return computeFallingProduct(n, r) / computeFactorial(r);
}

export function formatBinomial(n, r) {
  return `{}^{${n}}\\mathrm{C}_{${r}}`;
}

/** Enumerates the ascending selections of `size` integers from 1 to `itemCount`. */
export function listSelections(itemCount, size) {
  if (size === 0) return [[]];
  return listIntegers(size, itemCount).flatMap((last) =>
    listSelections(last - 1, size - 1).map((selection) => [...selection, last]),
  );
}

/** Enumerates the ordered lists of `size` different elements of `items`. */
export function listArrangements(items, size = items.length) {
  if (size === 0) return [[]];
  return items.flatMap((item, index) =>
    listArrangements(items.toSpliced(index, 1), size - 1).map((rest) => [item, ...rest]),
  );
}
