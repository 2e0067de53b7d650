import { StyleSheet } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Icon } from '@/Components/Common/Icon';
import { ListCard } from '@/Components/Common/ListCard';
import { useDailyNow } from '@/hooks/useDailyNow';
import { SPACING } from '@/theme/tokens';

import {
  formatAssignmentCaption,
  formatContents,
  formatSchedule,
  getAssignmentAppearance,
} from './assignmentText';
import { CompletionBar, formatHandedIn } from './CompletionBar';

/** Shows the completion bar with `showsCompletion`, and otherwise what the assignment contains. */
export function AssignmentCard({ assignment, showsCompletion, trailingIcon, onPress }) {
  const now = useDailyNow();
  const { icon, tone } = getAssignmentAppearance(assignment);
  const { completion } = assignment;
  return (
    <ListCard
      icon={icon}
      tone={tone}
      caption={formatAssignmentCaption(assignment)}
      title={assignment.title}
      subtitle={formatSchedule(assignment, now)}
      trailing={trailingIcon && <Icon name={trailingIcon} />}
      onPress={onPress}
    >
      {showsCompletion && <CompletionBar completion={completion} style={styles.bar} />}
      <AppText variant="label">
        {showsCompletion ? formatHandedIn(completion) : formatContents(assignment)}
      </AppText>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  bar: { marginVertical: SPACING.xs },
});
