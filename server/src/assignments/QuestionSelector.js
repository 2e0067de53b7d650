import { hash } from 'node:crypto';

import { getQuestionPool } from '@secantly/domain/rules/assignmentFields.js';

import { selectAssignableQuestions, selectQuestionUsage } from './assignmentQuestionQueries.js';

/** Selects the questions that a class has had least recently, spread over concepts and levels. */
export class QuestionSelector {
  #candidates;
  #lastUsedTimes;

  /** Ties follow a hash of the class, so saving a draft again selects the same questions. */
  static async load(database, { classId, type }, { conceptIds, minLevel, maxLevel }) {
    const questionPool = getQuestionPool(type);
    const candidates = (await selectAssignableQuestions(database, { questionPool, conceptIds }))
      .filter(({ level }) => level >= minLevel && level <= maxLevel)
      .map((question) => ({ ...question, sortKey: hash('sha1', classId + question.id) }))
      .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1));
    const questionIds = candidates.map(({ id }) => id);
    const usage = await selectQuestionUsage(database, { classId, questionIds });
    return new QuestionSelector(candidates, usage);
  }

  constructor(candidates, usage) {
    this.#candidates = candidates;
    this.#lastUsedTimes = new Map(usage.map(({ id, lastUsedAt }) => [id, Date.parse(lastUsedAt)]));
  }

  markUsed(questionIds, usedAt) {
    for (const id of questionIds) this.#lastUsedTimes.set(id, Date.parse(usedAt));
  }

  /** Returns up to `questionCount` ids, lowest level first. */
  selectQuestionIds(questionCount) {
    const selectedQuestions = [];
    const conceptCounts = new Map();
    const levelCounts = new Map();
    const compareBy = (values, first, second) =>
      (values.get(first) ?? 0) - (values.get(second) ?? 0);
    const compareQuestions = (first, second) =>
      compareBy(this.#lastUsedTimes, first.id, second.id) ||
      compareBy(conceptCounts, first.conceptId, second.conceptId) ||
      compareBy(levelCounts, first.level, second.level);

    let candidates = this.#candidates;
    while (selectedQuestions.length < questionCount && candidates.length > 0) {
      const question = candidates.reduce((best, other) =>
        compareQuestions(other, best) < 0 ? other : best,
      );
      selectedQuestions.push(question);
      conceptCounts.set(question.conceptId, (conceptCounts.get(question.conceptId) ?? 0) + 1);
      levelCounts.set(question.level, (levelCounts.get(question.level) ?? 0) + 1);
      candidates = candidates.filter((candidate) => candidate !== question);
    }
    return selectedQuestions
      .sort((first, second) => first.level - second.level)
      .map(({ id }) => id);
  }
}
