import { listMisconceptionIds } from './gradeAnswer.js';
import { shuffleItems } from './shuffleItems.js';

/** Keeps the items that pass `isPreferred`, or all of them when none does. */
function preferItems(items, isPreferred) {
  const preferredItems = items.filter(isPreferred);
  return preferredItems.length > 0 ? preferredItems : items;
}

/** Uses the next level up when `level` has no question, and the highest level after that. */
function filterByLevel(questions, level) {
  const levels = questions.map((question) => question.level);
  const higherLevels = levels.filter((candidate) => candidate >= level);
  const chosenLevel = higherLevels.length > 0 ? Math.min(...higherLevels) : Math.max(...levels);
  return questions.filter((question) => question.level === chosenLevel);
}

/**
 * Selects the next practice question of a concept. It repeats the previous question only when the
 * concept has no other.
 * @param {object} state
 * @param {string[]} state.recentQuestionIds oldest first
 * @param {string|null} state.lastMisconceptionId the previous answer's, when it was wrong
 */
export function selectNextQuestion(
  questions,
  { level, recentQuestionIds, openMistakeQuestionIds, lastMisconceptionId, getRandom },
) {
  const otherQuestions = preferItems(questions, ({ id }) => id !== recentQuestionIds.at(-1));
  const candidates = [
    ({ id }) => !openMistakeQuestionIds.includes(id),
    (question) => listMisconceptionIds(question).includes(lastMisconceptionId),
  ].reduce(preferItems, filterByLevel(otherQuestions, level));
  const getRecency = ({ id }) => recentQuestionIds.lastIndexOf(id);
  const oldestRecency = Math.min(...candidates.map(getRecency));
  return shuffleItems(candidates, getRandom).find(
    (question) => getRecency(question) === oldestRecency,
  );
}
