import { listFormulas } from '@secantly/domain/questions/mathText.js';

import { Formula, listNumbers } from './Formula.js';

function readTableRows(text) {
  return text
    .split('\n')
    .filter((line) => line.startsWith('|') && !line.startsWith('|---'))
    .map((line) => line.split('|').slice(1, -1).map(readDisplayedText));
}

/**
 * Parses a stem or an option. `formula` is its first display formula, or else its first formula.
 * `rows` holds the cells of its table, each parsed in the same way.
 */
export function readDisplayedText(text) {
  const segments = listFormulas(text);
  const formulas = segments.map(({ latex }) => new Formula(latex));
  return {
    text: text.trim(),
    formulas,
    formula: formulas[segments.findIndex(({ isDisplay }) => isDisplay)] ?? formulas[0],
    numbers: listNumbers(text),
    rows: readTableRows(text),
  };
}
