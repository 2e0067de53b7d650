/** Rounds to at most `decimalCount` decimal places, with a true minus sign and never as −0. */
export function formatNumber(value, decimalCount) {
  return String(Number(value.toFixed(decimalCount))).replace('-', '−');
}
