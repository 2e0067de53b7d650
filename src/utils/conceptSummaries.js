import { getConceptProgress, MASTERED_LEVEL } from '@secantly/domain/rules/levels.js';

import { groupBy } from './groupBy';

/** Returns the concepts, each with the student's `level`, `streak` and `lastPracticedAt`. */
export function addConceptProgress(concepts, conceptProgress) {
  return concepts.map((concept) => ({
    ...concept,
    ...getConceptProgress({ concepts: conceptProgress }, concept.id),
  }));
}

const countLevelUps = (concepts) => concepts.reduce((sum, { level }) => sum + level - 1, 0);

export const isMastered = ({ level }) => level === MASTERED_LEVEL;

export function summarizeMastery(concepts) {
  const masteredCount = concepts.filter(isMastered).length;
  const startedCount = concepts.filter(({ lastPracticedAt }) => lastPracticedAt).length;
  return {
    masteredCount,
    inProgressCount: startedCount - masteredCount,
    levelUpCount: countLevelUps(concepts),
  };
}

export function listChapters(concepts) {
  return groupBy(concepts, ({ chapterId }) => chapterId).map(([id, chapterConcepts]) => ({
    id,
    title: chapterConcepts[0].chapter,
    concepts: chapterConcepts,
    revision: chapterConcepts.reduce((sum, { contentRevision }) => sum + contentRevision, 0),
  }));
}

/** `share` is the part of all the topic's level-ups that the student has earned. */
export function listTopics(concepts) {
  return groupBy(concepts, ({ topic }) => topic).map(([title, topicConcepts]) => ({
    title,
    conceptCount: topicConcepts.length,
    masteredCount: topicConcepts.filter(isMastered).length,
    isStarted: topicConcepts.some(({ lastPracticedAt }) => lastPracticedAt),
    share: countLevelUps(topicConcepts) / (topicConcepts.length * (MASTERED_LEVEL - 1)),
  }));
}

/** Returns the chapter practised last and the concept to continue with, or null without history. */
export function findLastChapter(concepts) {
  const [lastConcept] = concepts
    .filter(({ lastPracticedAt }) => lastPracticedAt)
    .sort(
      (first, second) => Date.parse(second.lastPracticedAt) - Date.parse(first.lastPracticedAt),
    );
  if (!lastConcept) return null;
  const chapter = listChapters(concepts).find(({ id }) => id === lastConcept.chapterId);
  const nextConcept = [lastConcept, ...chapter.concepts].find((concept) => !isMastered(concept));
  return { ...chapter, nextConcept: nextConcept ?? lastConcept };
}
