import { ListCard } from '@/Components/Common/ListCard';
import { ProgressBar } from '@/Components/Common/ProgressBar';
import { SPACING } from '@/theme/tokens';

export const formatResolvedCount = (resolvedCount, studentCount) =>
  `${resolvedCount} of ${studentCount} no longer make it`;

/** Links to the Insights of a FollowUpSummary. */
export function FollowUpCard({ followUp, onPress }) {
  const { title, resolvedCount, studentCount } = followUp;
  return (
    <ListCard
      icon="locate"
      tone="energy"
      title={title}
      subtitle={formatResolvedCount(resolvedCount, studentCount)}
      onPress={onPress}
    >
      <ProgressBar
        style={{ marginVertical: SPACING.xs }}
        parts={[{ share: resolvedCount / Math.max(studentCount, 1), color: 'success' }]}
      />
    </ListCard>
  );
}
