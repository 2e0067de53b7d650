import { applyAttempt } from '@secantly/domain/rules/applyAttempt.js';
import { getWeekStart } from '@secantly/domain/rules/points.js';

import { updateProgress } from './progressQueries.js';

/** Applies attempts to a locked student's progress in memory, then saves only what changed. */
export class ProgressUpdate {
  #userId;
  #concepts = new Map();
  #mistakes = new Map();
  #pointsByWeekStart = new Map();

  constructor(userId, progress) {
    this.#userId = userId;
    this.progress = progress;
  }

  /** @param {import('@secantly/domain/rules/applyAttempt.js').GradedAttempt} attempt */
  applyAttempt(attempt) {
    const { progress, effects } = applyAttempt(this.progress, attempt);
    const { concept, mistake, points, isMistakeCleared } = effects;
    this.progress = progress;
    if (concept) this.#concepts.set(concept.conceptId, concept);
    if (mistake) {
      const state = isMistakeCleared
        ? { state: 'cleared', clearedAt: attempt.at }
        : { state: 'open' };
      this.#mistakes.set(mistake.questionId, { ...mistake, ...state });
    }
    this.addPoints(attempt.at, points);
    return effects;
  }

  /** Even 0 points mark the student as active in the week of `instant`. */
  addPoints(instant, points) {
    const weekStart = getWeekStart(instant);
    this.#pointsByWeekStart.set(weekStart, (this.#pointsByWeekStart.get(weekStart) ?? 0) + points);
  }

  setEnergy(energy) {
    this.progress = { ...this.progress, energy };
  }

  /** Saves the changes under a new revision. */
  save(client) {
    this.progress = { ...this.progress, revision: this.progress.revision + 1 };
    const weeks = [...this.#pointsByWeekStart].map(([weekStart, points]) => ({
      weekStart,
      points,
    }));
    return updateProgress(client, this.#userId, {
      ...this.progress,
      concepts: [...this.#concepts.values()],
      mistakes: [...this.#mistakes.values()],
      weeks,
    });
  }
}
