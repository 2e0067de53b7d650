import { readDisplayedText } from './readDisplayedText.js';

export const MAX_GUESS_RATE = 0.35;

/** Returns the symbols that a student sees: numbers, commands, words and signs. */
function listSymbols(text) {
  const visibleText = text.replace(/\\(left|right|displaystyle|mathrm|text|[,; ])/g, '');
  return visibleText.match(/\d+(?:\.\d+)?|\\[a-z]+|[a-z]{3,}|[^\s{}$]/gi) ?? [];
}

const getDisplayLength = (text) =>
  listSymbols(text)
    .join('')
    .replace(/\\[a-z]+/g, '#').length;

/** Dice coefficient of two symbol multisets. */
function getSimilarity(firstSymbols, secondSymbols) {
  const unmatched = [...secondSymbols];
  const sharedCount = firstSymbols.filter((symbol) => {
    const index = unmatched.indexOf(symbol);
    return index >= 0 && unmatched.splice(index, 1);
  }).length;
  return (2 * sharedCount) / (firstSymbols.length + secondSymbols.length);
}

function scoreSimilarity(texts) {
  const symbolLists = texts.map(listSymbols);
  return symbolLists.map((symbols) =>
    symbolLists.reduce((sum, other) => sum + getSimilarity(symbols, other), 0),
  );
}

function readNumericValue(text) {
  try {
    const { formulas } = readDisplayedText(text);
    return formulas.length === 1 ? formulas[0].value : NaN;
  } catch {
    return NaN;
  }
}

/** Scores the two middle values 1. Returns null when the options are not all numbers. */
function scoreMiddleValue(texts) {
  const values = texts.map(readNumericValue);
  if (!values.every(Number.isFinite)) return null;
  return values.map((value) => Number(value > Math.min(...values) && value < Math.max(...values)));
}

const STRATEGIES = {
  longest: (texts) => texts.map(getDisplayLength),
  shortest: (texts) => texts.map((text) => -getDisplayLength(text)),
  middleValue: scoreMiddleValue,
  mostSimilar: scoreSimilarity,
};

/** Returns the chance of a correct pick among the options with the top score. */
function getSuccessChance(options, scoreOptions) {
  const scores = scoreOptions(options.map(({ text }) => text));
  if (!scores) return null;
  const picks = options.filter((option, index) => scores[index] > Math.max(...scores) - 1e-9);
  return picks.some(({ isCorrect }) => isCorrect) ? 1 / picks.length : 0;
}

/** Returns each guessing strategy's share of correct answers, over the questions it applies to. */
export function measureGuessRates(questions) {
  const optionLists = questions.map(({ options }) => options).filter(({ length }) => length > 0);
  return Object.fromEntries(
    Object.entries(STRATEGIES).map(([name, scoreOptions]) => {
      const chances = optionLists
        .map((options) => getSuccessChance(options, scoreOptions))
        .filter((chance) => chance !== null);
      return [name, chances.reduce((sum, chance) => sum + chance, 0) / (chances.length || 1)];
    }),
  );
}
