import { memo } from 'react';

import { AppText } from '@/Components/Common/AppText';
import { Avatar } from '@/Components/Common/Avatar';
import { Badge } from '@/Components/Common/Badge';
import { ListCard } from '@/Components/Common/ListCard';
import { formatStudentProgress } from '@/Components/Teacher/assignmentText';
import { useIsLargeText } from '@/hooks/useIsLargeText';

const OUTCOME_LABELS = {
  resolved: { text: 'No longer makes it', color: 'success' },
  persisting: { text: 'Made it again', color: 'danger' },
};

const OUTCOME_ORDER = ['persisting', 'pending', 'resolved'];

/** In a follow-up, the students who still need help come first. Otherwise the order is unchanged. */
export function sortByOutcome(students) {
  const getRank = ({ followUpOutcome }) => OUTCOME_ORDER.indexOf(followUpOutcome);
  return [...students].sort((first, second) => getRank(first) - getRank(second));
}

/** Memoised, so that a poll renders only the students whose results have changed. */
export const StudentResultCard = memo(function StudentResultCard({
  student,
  assignment,
  onSelect,
}) {
  const isLargeText = useIsLargeText();
  const { name, state, scorePercent, followUpOutcome } = student;
  const outcome = OUTCOME_LABELS[followUpOutcome];
  return (
    <ListCard
      leading={!isLargeText && <Avatar name={name} />}
      title={name}
      subtitle={formatStudentProgress(student, assignment)}
      trailing={
        scorePercent === null ? undefined : <Badge tone="info" label={`${scorePercent}%`} />
      }
      onPress={state === 'not_started' ? undefined : () => onSelect(student)}
    >
      {outcome && (
        <AppText variant="label" color={outcome.color}>
          {outcome.text}
        </AppText>
      )}
    </ListCard>
  );
});
