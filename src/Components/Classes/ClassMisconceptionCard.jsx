import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { Card } from '@/Components/Common/Card';
import { ProgressBar } from '@/Components/Common/ProgressBar';
import { Column } from '@/Components/Common/Stack';
import { formatPlainText } from '@/utils/formatPlainText';
import { formatCount } from '@/utils/formatText';

/** Offers to assign the misconception's concept when `onAssign` is given. */
export function ClassMisconceptionCard({ misconception, classSize, onAssign }) {
  const { label, explanation, conceptTitle, studentCount, assignmentCount } = misconception;
  return (
    <Card>
      <Column gap="xs">
        <AppText variant="caption" color="textMuted">
          {conceptTitle}
        </AppText>
        <AppText variant="subheading">{label}</AppText>
        <ProgressBar parts={[{ share: studentCount / classSize, color: 'primary' }]} />
        <AppText variant="label">
          {`${studentCount} of ${formatCount(classSize, 'student')} · ${formatCount(assignmentCount, 'assignment')}`}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {`Students read: “${formatPlainText(explanation)}”`}
        </AppText>
      </Column>
      {onAssign && (
        <Button label={`Assign ${conceptTitle}`} icon="add" variant="link" onPress={onAssign} />
      )}
    </Card>
  );
}
