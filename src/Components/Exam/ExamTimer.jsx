import { StyleSheet } from 'react-native';

import { Badge } from '@/Components/Common/Badge';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRemainingSeconds } from '@/hooks/useServerTime';
import { formatCountdown } from '@/utils/formatDeadlines';

const STAGES = [
  { maxSeconds: 60, tone: 'danger', announcement: 'Less than a minute left' },
  { maxSeconds: 300, tone: 'energy', announcement: 'Less than five minutes left' },
  { maxSeconds: Infinity, tone: 'neutral' },
];

export function ExamTimer({ deadlineAt }) {
  const remainingSeconds = useRemainingSeconds(deadlineAt);
  const { tone, announcement } = STAGES.find(({ maxSeconds }) => remainingSeconds <= maxSeconds);
  const countdown = formatCountdown(remainingSeconds);
  useAnnouncement(announcement);

  return (
    <Badge
      tone={tone}
      icon="timer-outline"
      label={countdown}
      accessible
      role="timer"
      aria-label={`Time left ${countdown}`}
      style={styles.timer}
    />
  );
}

const styles = StyleSheet.create({
  // The digits differ in width, and the title beside them must not move every second.
  timer: { minWidth: 82, minHeight: 32 },
});
