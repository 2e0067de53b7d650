import { AppText } from '@/Components/Common/AppText';
import { Badge } from '@/Components/Common/Badge';
import { ListCard } from '@/Components/Common/ListCard';
import { Row } from '@/Components/Common/Stack';
import { CURRICULUM_NAMES } from '@/constants/curricula';
import { SPACING } from '@/theme/tokens';
import { formatCount } from '@/utils/formatText';

function formatCounts({ studentCount, activeAssignmentCount }) {
  const students = formatCount(studentCount, 'student');
  return activeAssignmentCount > 0
    ? `${students} · ${formatCount(activeAssignmentCount, 'open assignment')}`
    : students;
}

export function ClassCard({ schoolClass, onPress }) {
  const { name, curriculum, joinCode, isArchived } = schoolClass;
  return (
    <ListCard
      icon={isArchived ? 'archive' : 'people'}
      tone={isArchived ? 'neutral' : 'primary'}
      caption={CURRICULUM_NAMES[curriculum]}
      title={name}
      onPress={onPress}
    >
      <AppText variant="secondary" color="textMuted">
        {formatCounts(schoolClass)}
      </AppText>
      {!isArchived && (
        <Row style={{ marginTop: SPACING.xs }}>
          <Badge tone="primary" icon="key" label={joinCode} />
        </Row>
      )}
    </ListCard>
  );
}
