export const MAX_QUESTION_LEVEL = 5;
export const MASTERED_LEVEL = 6;
export const STREAK_TO_LEVEL_UP = 3;

function createConceptProgress(conceptId) {
  return { conceptId, level: 1, streak: 0, lastPracticedAt: null };
}

export function getConceptProgress(progress, conceptId) {
  return (
    progress.concepts.find((concept) => concept.conceptId === conceptId) ??
    createConceptProgress(conceptId)
  );
}

/** Applies a practice answer. A question below the current level does not move the streak. */
export function applyAnswerToConcept(concept, { level, correct, at }) {
  const lastPracticedAt = concept.lastPracticedAt > at ? concept.lastPracticedAt : at;
  const practicedConcept = { ...concept, lastPracticedAt };
  if (level < concept.level) return practicedConcept;
  const streak = correct ? concept.streak + 1 : 0;
  if (streak < STREAK_TO_LEVEL_UP) return { ...practicedConcept, streak };
  return { ...practicedConcept, level: concept.level + 1, streak: 0 };
}
