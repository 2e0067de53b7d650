import { useEffect, useEffectEvent } from 'react';

import { AssignmentResults } from '@/Components/StudentWork/AssignmentResults';
import { useHasPassed } from '@/hooks/useServerTime';
import { getEndsAt, isOpen, isSubmitted } from '@/utils/studentWork';

import { ExamInstructions } from './ExamInstructions';
import { ExamPlayer } from './ExamPlayer';
import { ExamWaiting } from './ExamWaiting';

/**
 * Shows the stage that an exam is at. When the countdown ends the app only stops taking answers.
 * The server submits by its own clock, so a wrong device clock can never end an exam early.
 */
export function ExamView({ work, onRefresh }) {
  const { assignment } = work;
  const hasStarted = assignment.submission.startedAt !== null;
  const hasEnded = useHasPassed(getEndsAt(assignment));
  const hasClosed = useHasPassed(assignment.closesAt);

  const refreshWork = useEffectEvent(onRefresh);
  useEffect(() => {
    if (hasEnded || hasClosed) refreshWork();
  }, [hasEnded, hasClosed]);

  if (!isOpen(assignment)) {
    const notice = !hasStarted && 'You didn’t take this exam.';
    return <AssignmentResults work={work} notice={notice} onRefresh={onRefresh} />;
  }
  if (hasEnded || isSubmitted(assignment))
    return <ExamWaiting assignment={assignment} onRefresh={onRefresh} />;
  return hasStarted ? <ExamPlayer work={work} /> : <ExamInstructions assignment={assignment} />;
}
