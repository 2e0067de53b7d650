import { AppText } from '@/Components/Common/AppText';
import { Avatar } from '@/Components/Common/Avatar';
import { Badge } from '@/Components/Common/Badge';
import { ListCard } from '@/Components/Common/ListCard';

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

function formatProgress({ state, answered, correct, lateCount }, questionCount) {
  if (state === 'not_started') return 'Not started';
  const progress =
    state === 'submitted'
      ? `${correct} of ${questionCount} correct`
      : `In progress · ${answered} of ${questionCount} answered`;
  return lateCount > 0 ? `${progress} · ${lateCount} late` : progress;
}

export function StudentResultCard({ student, questionCount, onPress }) {
  const { name, state, scorePercent, followUpOutcome } = student;
  const outcome = OUTCOME_LABELS[followUpOutcome];
  return (
    <ListCard
      leading={<Avatar name={name} />}
      title={name}
      subtitle={formatProgress(student, questionCount)}
      trailing={
        scorePercent === null ? undefined : <Badge tone="info" label={`${scorePercent}%`} />
      }
      onPress={state === 'not_started' ? undefined : onPress}
    >
      {outcome && (
        <AppText variant="label" color={outcome.color}>
          {outcome.text}
        </AppText>
      )}
    </ListCard>
  );
}
