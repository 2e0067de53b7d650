import { replaceFormulas } from '@secantly/domain/questions/mathText.js';

import { readDisplayedText } from './readDisplayedText.js';

/** Gives every variable name an arbitrary, distinct value that is the same for every option. */
function createSampleVariables(offset) {
  const getValue = (target, name) => {
    if (/^(e|i|Pi|ExponentialE|ImaginaryUnit|\w+Infinity)$/.test(name)) return undefined;
    const hash = [...name].reduce((sum, character) => sum * 31 + character.charCodeAt(0), 0);
    return offset + ((hash * 0.618034) % 1) / 2;
  };
  return new Proxy({}, { get: getValue });
}

const SAMPLE_VARIABLES = [0.21, 1.37, 9.43].map(createSampleVariables);

/** Returns the option's value at each sample, or null for notation that has no value. */
function evaluateOption({ formulas }) {
  try {
    const items = formulas.flatMap((formula) => formula.items);
    return SAMPLE_VARIABLES.map((variables) =>
      items.map((item) => item.evaluateComplex(variables)),
    );
  } catch {
    return null;
  }
}

/** Options are comparable when their words, left-hand sides and relations are the same. */
function getOptionShape({ text, formulas }) {
  const prefixes = formulas.map(({ latex, sides }) => latex.slice(0, -sides.at(-1).latex.length));
  const brackets = formulas.map(({ latex }) => latex.match(/[[\]]|\\text\{[^}]*\}|\\[lg]e|[<>]/g));
  return JSON.stringify([replaceFormulas(text, () => ''), prefixes, brackets]);
}

const isFiniteSample = (values) => values.every((value) => value.isFinite());

function isSameValue(firstSamples, secondSamples) {
  const pairs = firstSamples
    .map((values, index) => [values, secondSamples[index]])
    .filter((pair) => pair.every(isFiniteSample));
  const isEqual = (first, second) => first.sub(second).abs() <= 1e-9 * first.abs() + 1e-14;
  return (
    pairs.length > 0 &&
    pairs.every(
      ([first, second]) =>
        first.length === second.length &&
        first.every((value, index) => isEqual(value, second[index])),
    )
  );
}

/** Reports options that are equal in value, and options that are not finite at any sample. */
export function checkOptionValues(question) {
  const options = question.options
    .map(({ text }) => readDisplayedText(text))
    .filter(({ formulas, text }) => formulas.length > 0 && !text.includes('\\infty'))
    .map((option) => ({
      ...option,
      shape: getOptionShape(option),
      samples: evaluateOption(option),
    }))
    .filter(({ samples }) => samples);

  return options.flatMap((option, index) => {
    const isConstant = !/(?<!\\[a-z]*|\\mathrm\{)[a-z]|\\theta/i.test(
      option.formulas.map(({ sides }) => sides.at(-1).latex).join(),
    );
    if (isConstant && !isFiniteSample(option.samples[0])) return [`${option.text} is not finite`];
    return options
      .slice(0, index)
      .filter((other) => other.shape === option.shape && isSameValue(other.samples, option.samples))
      .map((other) => `${other.text} and ${option.text} are equal in value`);
  });
}
