import { tex } from '#authoring/format.js';

const NO_MISTAKE_OPTION = 'There is no mistake';

/**
 * Returns a variant that shows three lines of working, of which at most one applies a misconception.
 * `listLines(isFaulty)` returns the lines as LaTeX. Line `index` applies `misconceptions[index]`
 * when `isFaulty[index]` is true, and later lines carry its result forward. `reasons` justify the
 * correct lines.
 */
export function createFaultyStepVariant(random, { problem, misconceptions, listLines, reasons }) {
  const faultyIndex = random.drawInteger(-1, misconceptions.length - 1);
  const isFaulty = misconceptions.map((name, index) => index === faultyIndex);
  const lines = listLines(isFaulty);
  const replacements = lines.map(
    (line, index) => listLines(isFaulty.with(index, !isFaulty[index]))[index],
  );
  if (replacements.some((line, index) => line === lines[index])) return null;
  const corrections = replacements.map((line, index) => tex`Line ${index + 1} should be $${line}$`);
  return {
    stem: [
      `${problem} Find the first mistake in this working, if there is one.`,
      ...lines.map((line, index) => tex`Line ${index + 1}: $${line}$`),
    ].join('\n\n'),
    answer: corrections[faultyIndex] ?? NO_MISTAKE_OPTION,
    distractors: Object.fromEntries(
      misconceptions.map((name, index) => [
        name,
        isFaulty[index] ? NO_MISTAKE_OPTION : corrections[index],
      ]),
    ),
    solution: [
      ...listLines(isFaulty.map(() => false)).map(
        (line, index) => tex`${reasons[index]}: $${line}$.`,
      ),
      faultyIndex < 0
        ? 'All three lines are right.'
        : `So the first mistake is in line ${faultyIndex + 1}.`,
    ],
  };
}

/** Whether `option` corrects the first displayed line that fails `isValidLine(formula, index)`. */
export function correctsFirstMistake(stem, option, isValidLine) {
  const faultyIndex = stem.formulas.slice(-3).findIndex((line, index) => !isValidLine(line, index));
  if (!option.formula) return faultyIndex < 0;
  return option.numbers[0] === faultyIndex + 1 && isValidLine(option.formula, faultyIndex);
}
