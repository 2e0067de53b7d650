import { useNavigation } from '@react-navigation/native';

import { AppText } from '@/Components/Common/AppText';
import { Badge } from '@/Components/Common/Badge';
import { Card } from '@/Components/Common/Card';
import { IconTile } from '@/Components/Common/IconTile';
import { ListCard } from '@/Components/Common/ListCard';
import { Column, Row } from '@/Components/Common/Stack';
import { ASSIGNMENT_TYPES } from '@/constants/assignmentTypes';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { countDaysLeft, formatDeadline, formatDeadlineDay } from '@/utils/formatDeadlines';
import { formatCount } from '@/utils/formatText';
import {
  formatScore,
  isExam,
  isExamRunning,
  isOpen,
  isSubmitted,
  isToDo,
} from '@/utils/studentWork';

function describeProgress({ submission: { answered }, questionCount }) {
  return answered > 0
    ? `${answered} of ${questionCount} done`
    : formatCount(questionCount, 'question');
}

function describeDeadline(assignment, now) {
  const deadline = formatDeadline(assignment.dueAt, now);
  if (Date.parse(assignment.dueAt) <= now) return `Was due ${deadline}`;
  return isOpen(assignment) ? `Due ${deadline}` : 'Closed early';
}

function getBadgeProps(assignment, now) {
  const { submission, dueAt } = assignment;
  if (isExamRunning(assignment, now)) return { tone: 'danger', label: 'Running' };
  if (isToDo(assignment, now)) {
    const tone = countDaysLeft(dueAt, now) === 0 ? 'danger' : 'neutral';
    return { tone, label: formatDeadlineDay(dueAt, now) };
  }
  if (submission.state === 'not_started') return { tone: 'danger', label: 'Missed' };
  if (isExam(assignment) && isOpen(assignment)) return { tone: 'info', label: 'Sent' };
  if (!isExam(assignment)) {
    if (!isSubmitted(assignment)) return { tone: 'energy', label: 'Overdue' };
    if (submission.lateCount > 0) return { tone: 'energy', label: 'Late' };
  }
  return { tone: 'success', label: formatScore(assignment) };
}

/** `showsDetails` adds the class and the exact due time. `isReadOnly` is for a parent. */
export function StudentAssignmentCard({ assignment, now, showsDetails, isReadOnly }) {
  const navigation = useNavigation();
  const isLargeText = useIsLargeText();
  const { label, icon, tone } = ASSIGNMENT_TYPES[assignment.type];
  const summary = `${label} · ${describeProgress(assignment)}`;
  const badge = <Badge {...getBadgeProps(assignment, now)} />;
  const openAssignment = () => navigation.navigate('Assignment', { assignmentId: assignment.id });
  const handlePress = isReadOnly ? undefined : openAssignment;

  if (!showsDetails) {
    return (
      <ListCard
        icon={icon}
        tone={tone}
        title={assignment.title}
        subtitle={summary}
        trailing={badge}
        onPress={handlePress}
      />
    );
  }
  return (
    <Card onPress={handlePress}>
      <Row>
        {!isLargeText && <IconTile icon={icon} tone={tone} />}
        <Column isFlexible>
          <AppText variant="caption" color="textMuted">
            {assignment.className}
          </AppText>
          <AppText variant="subheading">{assignment.title}</AppText>
        </Column>
      </Row>
      <Row>
        <Column isFlexible>
          <AppText variant="secondary">{summary}</AppText>
          <AppText variant="secondary" color="textMuted">
            {describeDeadline(assignment, now)}
          </AppText>
        </Column>
        {!isLargeText && badge}
      </Row>
      {isLargeText && <Row>{badge}</Row>}
    </Card>
  );
}
