import { ANSWER_ENERGY_COST, changeEnergy, CLEARED_MISTAKE_ENERGY } from './energy.js';
import { applyAnswerToConcept, getConceptProgress } from './levels.js';
import { applyAnswerToMistake, isMistakeCleared } from './mistakes.js';
import { getLevelUpPoints } from './points.js';

export const MAX_ATTEMPTS_PER_BATCH = 200;

/**
 * @typedef {object} GradedAttempt
 * @property {string} questionId
 * @property {string} conceptId
 * @property {number} level the question's level
 * @property {'practice'|'mistake'|'assignment'} source
 * @property {boolean} correct
 * @property {string|null} misconceptionId
 * @property {string} at ISO 8601 instant in UTC
 * @property {string} localDate the student's date at `at`, `YYYY-MM-DD`
 * @property {boolean} isFree whether a paid plan was active at `at`
 * @property {boolean} [isVoided] whether the question was withdrawn for a wrong correct answer
 */

function getEnergyChange({ source, isFree }, { hadOpenMistake, isCleared }) {
  if (isCleared) return CLEARED_MISTAKE_ENERGY;
  const isCharged = source === 'practice' || (source === 'mistake' && hadOpenMistake);
  return isCharged && !isFree ? -ANSWER_ENERGY_COST : 0;
}

/** Returns `items` with `newItem` in place of `oldItem`. Either may be undefined. */
function replaceItem(items, oldItem, newItem) {
  if (oldItem === newItem) return items;
  const index = items.indexOf(oldItem);
  if (index < 0) return [...items, newItem];
  return newItem
    ? items.map((item) => (item === oldItem ? newItem : item))
    : items.filter((item) => item !== oldItem);
}

/**
 * Applies one attempt. The app and the server both call this, so the rules exist once.
 * @param {{ energy: object, concepts: object[], mistakes: object[] }} progress is not modified
 * @param {GradedAttempt} attempt
 * @returns the new progress, and the effects: the `concept` and `mistake` entries that changed,
 *   `newLevel` after a level-up, `points` and `isMistakeCleared`
 */
export function applyAttempt(progress, attempt) {
  const oldConcept = getConceptProgress(progress, attempt.conceptId);
  const concept =
    attempt.source === 'practice' ? applyAnswerToConcept(oldConcept, attempt) : oldConcept;
  const newLevel = concept.level > oldConcept.level ? concept.level : null;

  const oldMistake = progress.mistakes.find(({ questionId }) => questionId === attempt.questionId);
  const mistake = applyAnswerToMistake(oldMistake, attempt);
  const isCleared = isMistakeCleared(mistake);

  const energyChange = getEnergyChange(attempt, { hadOpenMistake: Boolean(oldMistake), isCleared });
  return {
    progress: {
      ...progress,
      energy: changeEnergy(progress.energy, energyChange, attempt.localDate),
      concepts: replaceItem(progress.concepts, oldConcept, concept),
      mistakes: replaceItem(progress.mistakes, oldMistake, isCleared ? undefined : mistake),
    },
    effects: {
      concept: concept === oldConcept ? null : concept,
      mistake: mistake === oldMistake ? null : mistake,
      newLevel,
      points: newLevel ? getLevelUpPoints(newLevel) : 0,
      isMistakeCleared: isCleared,
    },
  };
}
