const NO_MISTAKE_OPTION = 'There is no mistake.';

const formatCorrection = (index, line) => `Line ${index + 1} should be: ${line}`;

/**
 * Returns a variant that shows three lines of working with at most one faulty step.
 * `listLines(...faults)` returns the lines as Markdown, applying `misconceptions[index]` where
 * `faults[index]` is true and carrying the result forward. `reasons[index]` justifies that line.
 * Each distractor applies a misconception to a valid line, or accepts the faulty line.
 */
export function createFaultyStepVariant(random, { task, misconceptions, listLines, reasons }) {
  const faultIndex = random.drawInteger(-1, misconceptions.length - 1);
  const listLinesWithFaults = (...faultIndexes) =>
    listLines(...misconceptions.map((name, index) => faultIndexes.includes(index)));
  const correctLines = listLinesWithFaults();
  const verdict =
    faultIndex === -1
      ? 'Every line is correct.'
      : `The first mistake is in line ${faultIndex + 1}.`;
  return {
    stem: [
      task,
      ...listLinesWithFaults(faultIndex).map((line, index) => `Line ${index + 1}: ${line}`),
      'Correct the first mistake, if there is one.',
    ].join('\n\n'),
    answer:
      faultIndex === -1
        ? NO_MISTAKE_OPTION
        : formatCorrection(faultIndex, correctLines[faultIndex]),
    distractors: Object.fromEntries(
      misconceptions.map((name, index) => [
        name,
        index === faultIndex
          ? NO_MISTAKE_OPTION
          : formatCorrection(index, listLinesWithFaults(faultIndex, index)[index]),
      ]),
    ),
    solution: [...correctLines.map((line, index) => `${reasons[index]} ${line}`), verdict],
  };
}

/**
 * Returns a `verify` for `createFaultyStepVariant`. `isLineCorrect(stem, line, index)` checks one
 * line, given as `{ text, formula }`, against the task in the stem.
 */
export function createFaultyStepVerifier(isLineCorrect) {
  return (stem, option) => {
    const lines = [...stem.text.matchAll(/^Line \d: (.*)$/gm)].map(([, text]) => {
      const latex = text.match(/\$(.*?)\$/)?.[1];
      return { text, formula: latex && new stem.formula.constructor(latex) };
    });
    const faultIndex = lines.findIndex((line, index) => !isLineCorrect(stem, line, index));
    if (faultIndex === -1) return option.text === NO_MISTAKE_OPTION;
    return (
      option.text.startsWith(formatCorrection(faultIndex, '')) &&
      isLineCorrect(stem, option, faultIndex)
    );
  };
}
