import { useState } from 'react';

import { findAnswer } from '@/utils/studentWork';

import { useAccount } from './useAccount';
import { useAdapters } from './useAdapters';

/** Moves freely among an exam's questions, from the first unanswered one. It never grades. */
export function useExamSession(work) {
  const { student } = useAccount();
  const { clock, haptics } = useAdapters();
  const { assignment, questions } = work;
  const startTurn = (questionId) => ({ questionId, startedAt: clock.getNow() });
  const [turn, setTurn] = useState(() =>
    startTurn(questions.find(({ id }) => !findAnswer(work, id))?.id),
  );
  // The first question is shown when all are answered, or when the teacher has dropped this one.
  const index = Math.max(
    0,
    questions.findIndex(({ id }) => id === turn.questionId),
  );
  const question = questions[index];
  const savedAnswer = findAnswer(work, question.id)?.answer ?? null;

  function saveAnswer(answer) {
    if (JSON.stringify(answer) === JSON.stringify(savedAnswer)) return;
    student.recordExamAnswer(question, {
      source: 'assignment',
      assignmentId: assignment.id,
      answer,
      durationMs: clock.getNow() - turn.startedAt,
    });
    haptics.playTick();
    setTurn(startTurn(question.id));
  }

  return {
    index,
    question,
    answer: savedAnswer,
    saveAnswer,
    showQuestion: (newIndex) => setTurn(startTurn(questions[newIndex].id)),
  };
}
