import { findMisconception } from '@/constants/misconceptions';

/** Returns the `title`, `icon` and `tone` for a saved answer, which is undefined if none was given. */
export function describeOutcome(savedAnswer, misconceptions) {
  if (!savedAnswer) return { title: 'Not answered', icon: 'remove', tone: 'neutral' };
  if (savedAnswer.correct) return { title: 'Correct', icon: 'checkmark', tone: 'success' };
  const { label } = findMisconception(misconceptions, savedAnswer.misconceptionId);
  return { title: label, icon: 'close', tone: 'danger' };
}
