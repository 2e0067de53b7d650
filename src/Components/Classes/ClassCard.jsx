import { Badge } from '@/Components/Common/Badge';
import { ListCard } from '@/Components/Common/ListCard';
import { Row } from '@/Components/Common/Stack';
import { CURRICULUM_NAMES } from '@/constants/curricula';
import { SPACING } from '@/theme/tokens';
import { formatCount } from '@/utils/formatText';

export function ClassCard({ schoolClass, onPress }) {
  const { name, curriculum, joinCode, isArchived, studentCount, activeAssignmentCount } =
    schoolClass;
  return (
    <ListCard
      icon={isArchived ? 'archive' : 'people'}
      tone={isArchived ? 'neutral' : 'primary'}
      caption={CURRICULUM_NAMES[curriculum]}
      title={name}
      onPress={onPress}
    >
      <Row gap="xs" wraps style={{ marginTop: SPACING.xs }}>
        <Badge tone="info" label={formatCount(studentCount, 'student')} />
        {activeAssignmentCount > 0 && (
          <Badge tone="success" label={`${activeAssignmentCount} open`} />
        )}
        {!isArchived && <Badge icon="key" label={joinCode} />}
      </Row>
    </ListCard>
  );
}
