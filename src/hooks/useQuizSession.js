import { useState } from 'react';

import { findMisconception } from '@/constants/misconceptions';

import { useAccount } from './useAccount';
import { useAdapters } from './useAdapters';
import { useDoubleTapGuard } from './useDoubleTapGuard';

/**
 * Runs a sequence of questions with immediate feedback.
 * @param {object} options.attemptFields sent with each attempt, such as `{ source: 'practice' }`
 * @param {(history: object[]) => { question, misconceptions } | null} options.selectItem returns the
 *   next question, or null when there is none. `history` has `{ question, result }` per turn, and
 *   `result` is null for a question that was skipped.
 */
export function useQuizSession({ attemptFields, selectItem }) {
  const { student } = useAccount();
  const { clock, haptics } = useAdapters();
  const acceptTap = useDoubleTapGuard();
  const startTurn = (history) => ({
    history,
    item: selectItem(history),
    result: null,
    startedAt: clock.getNow(),
  });
  const [turn, setTurn] = useState(() => startTurn([]));
  const { item, result } = turn;
  const history = item ? [...turn.history, { question: item.question, result }] : turn.history;

  function submitAnswer(answer) {
    if (result || !acceptTap()) return;
    const durationMs = clock.getNow() - turn.startedAt;
    const { correct, misconceptionId, effects } = student.recordAnswer(item, {
      ...attemptFields,
      answer,
      durationMs,
    });
    const misconception = correct ? null : findMisconception(item.misconceptions, misconceptionId);
    if (correct) haptics.playSuccess();
    else haptics.playPress();
    setTurn({ ...turn, result: { answer, correct, misconception, effects } });
  }

  function showNextQuestion() {
    if (acceptTap()) setTurn(startTurn(history));
  }

  return {
    question: item?.question ?? null,
    turnIndex: turn.history.length,
    result,
    results: history.map((entry) => entry.result).filter(Boolean),
    submitAnswer,
    showNextQuestion,
  };
}
