export const RETRIES_TO_CLEAR = 3;

/**
 * Returns the question's mistake entry after `attempt`, or undefined when it has none.
 * An entry that reaches `RETRIES_TO_CLEAR` is cleared.
 */
export function applyAnswerToMistake(entry, attempt) {
  const { questionId, conceptId, misconceptionId, correct, source, at } = attempt;
  // Voiding removes a question's entries, except one that an answer in flight opened meanwhile.
  if (attempt.isVoided) return entry && { ...entry, correctRetries: RETRIES_TO_CLEAR };
  const isRetry = source === 'mistake';
  if (!correct) {
    const correctRetries = entry && !isRetry ? entry.correctRetries : 0;
    return { questionId, conceptId, misconceptionId, correctRetries, lastMissedAt: at };
  }
  return entry && isRetry ? { ...entry, correctRetries: entry.correctRetries + 1 } : entry;
}

export function isMistakeCleared(entry) {
  return entry?.correctRetries === RETRIES_TO_CLEAR;
}
