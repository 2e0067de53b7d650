/** Matches `$$display$$` (group 1) or `$inline$` (group 2). `\$` is a currency sign. */
export const MATH_PATTERN = /\$\$((?:\\.|[^\\$])+)\$\$|\$((?:\\.|[^\\$])+)\$/s;

const SEGMENT_PATTERN = new RegExp(String.raw`\\\$|${MATH_PATTERN.source}`, 'gs');

/** Returns the LaTeX of each formula in `text`, in order. */
export function listFormulas(text) {
  return [...text.matchAll(SEGMENT_PATTERN)]
    .filter(([, display, inline]) => display ?? inline)
    .map(([, display, inline]) => ({ latex: display ?? inline, isDisplay: Boolean(display) }));
}

/** Replaces each formula in `text` with `transform(latex)`. Currency signs stay escaped. */
export function replaceFormulas(text, transform) {
  return text.replace(SEGMENT_PATTERN, (match, display, inline) =>
    (display ?? inline) ? transform(display ?? inline) : match,
  );
}
