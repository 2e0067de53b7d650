import { tex } from '#authoring/format.js';

const NO_ERROR_TEXT = 'Every line is correct';

/**
 * Returns a variant that shows a student's working with at most one error.
 *
 * `errorNames[i]` is the misconception that can affect line i. `formatLines(hasError)` returns the
 * LaTeX of each line, where `hasError[i]` says whether that misconception applies. A distractor
 * either accepts the faulty line or rewrites a valid line with that line's misconception.
 */
export function createFaultyStepVariant(random, { problem, errorNames, formatLines, solution }) {
  const indices = [...errorNames.keys()];
  const faultyIndex = random.drawItem([-1, ...indices]);
  const formatWithErrors = (...errorIndices) =>
    formatLines(indices.map((index) => errorIndices.includes(index)));
  const formatCorrection = (index, lines) => tex`Line ${index + 1} should be $${lines[index]}$`;
  const formatDistractor = (index) =>
    index === faultyIndex
      ? NO_ERROR_TEXT
      : formatCorrection(index, formatWithErrors(faultyIndex, index));

  const displayedLines = formatWithErrors(faultyIndex);
  const hasIneffectiveError = indices.some(
    (index) =>
      formatWithErrors(faultyIndex, index)[index] ===
      (index === faultyIndex ? formatWithErrors() : displayedLines)[index],
  );
  if (hasIneffectiveError) return null;

  const working = displayedLines.map((latex, index) => tex`Line ${index + 1}: $${latex}$`);
  const hasError = faultyIndex >= 0;
  return {
    stem: [problem, ...working, 'Correct the first error, if there is one.'].join('\n\n'),
    answer: hasError ? formatCorrection(faultyIndex, formatWithErrors()) : NO_ERROR_TEXT,
    distractors: Object.fromEntries(
      errorNames.map((name, index) => [name, formatDistractor(index)]),
    ),
    solution: [
      ...solution,
      hasError ? `The first error is in line ${faultyIndex + 1}.` : `${NO_ERROR_TEXT}.`,
    ],
  };
}

/** Verifies an option. `lineChecks[i](formula)` says whether `formula` is valid as line i. */
export function isFirstCorrection(stem, option, lineChecks) {
  const lines = stem.formulas.slice(-lineChecks.length);
  const faultyIndex = lines.findIndex((line, index) => !lineChecks[index](line));
  if (faultyIndex < 0) return option.text === NO_ERROR_TEXT;
  return (
    option.text.startsWith(`Line ${faultyIndex + 1} `) && lineChecks[faultyIndex](option.formula)
  );
}
