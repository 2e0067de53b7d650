import { useEffect } from 'react';

import { useAccount } from '@/hooks/useAccount';
import { useProgress } from '@/hooks/useProgress';
import { useReminders } from '@/hooks/useReminders';
import { useStudentAssignments } from '@/hooks/useStudentAssignments';
import { listReminders } from '@/utils/listReminders';

const POLL_INTERVAL_MS = 60_000;
const MS_PER_MINUTE = 60_000;

/** Rounded, so that network latency does not reschedule every reminder. */
const selectClockOffsetMs = ({ checkpoint }) =>
  Math.round(checkpoint.clockOffsetMs / MS_PER_MINUTE) * MS_PER_MINUTE;

/** Polls the student's assignments, and keeps the phone's notifications in step with them. */
export function ReminderScheduler() {
  const { getNow } = useAccount();
  const { data: assignments } = useStudentAssignments({ refetchInterval: POLL_INTERVAL_MS });
  const isEnabled = useReminders(({ preference }) => preference === 'notifications');
  const setReminders = useReminders((state) => state.setReminders);
  const clockOffsetMs = useProgress(selectClockOffsetMs);

  useEffect(() => {
    if (!isEnabled) setReminders([]);
    else if (assignments) setReminders(listReminders(assignments, getNow(), clockOffsetMs));
  }, [assignments, isEnabled, clockOffsetMs, getNow, setReminders]);

  return null;
}
