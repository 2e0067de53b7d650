// Questions that show a student's working, in which at most one line introduces an error.
const NO_ERROR_TEXT = 'Every line is correct';

/**
 * `listLines(errorFlags)` returns the LaTeX lines, with `misconceptions[index]` applied to each
 * flagged line and carried through the later ones. `reasons[index]` justifies the correct line.
 * A distractor either rewrites a valid line with its misconception or accepts the faulty line.
 * Returns null when a flag does not change its line.
 */
export function createFaultyStepVariant(random, { task, misconceptions, listLines, reasons }) {
  // The index after the last line selects working with no error.
  const faultyIndex = random.drawInteger(0, misconceptions.length);
  const errorFlags = misconceptions.map((_, index) => index === faultyIndex);
  const lines = listLines(errorFlags);
  const rewrittenLines = errorFlags.map(
    (hasError, index) => listLines(errorFlags.with(index, !hasError))[index],
  );
  if (rewrittenLines.some((line, index) => line === lines[index])) return null;

  const corrections = rewrittenLines.map((line, index) => `Line ${index + 1} should be $${line}$`);
  const correctLines = listLines(errorFlags.map(() => false));
  return {
    stem: [
      task,
      ...lines.map((line, index) => `Line ${index + 1}: $${line}$`),
      'Correct the first error, if there is one.',
    ].join('\n\n'),
    answer: corrections[faultyIndex] ?? NO_ERROR_TEXT,
    distractors: Object.fromEntries(
      misconceptions.map((name, index) => [
        name,
        errorFlags[index] ? NO_ERROR_TEXT : corrections[index],
      ]),
    ),
    solution: [
      ...correctLines.map((line, index) => `${reasons[index]}: $${line}$.`),
      faultyIndex < lines.length
        ? `The first error is in line ${faultyIndex + 1}.`
        : `${NO_ERROR_TEXT}.`,
    ],
  };
}

/** Whether `option` corrects the first line for which `isLineTrue(formula, index)` is false. */
export function isFirstErrorCorrected(stem, option, isLineTrue) {
  const lines = stem.formulas.slice(-stem.text.match(/^Line \d:/gm).length);
  const faultyIndex = lines.findIndex((line, index) => !isLineTrue(line, index));
  if (option.text === NO_ERROR_TEXT) return faultyIndex === -1;
  return option.numbers[0] === faultyIndex + 1 && isLineTrue(option.formula, faultyIndex);
}
