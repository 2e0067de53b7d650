import { StyleSheet } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { Row } from '@/Components/Common/Stack';
import { EnergyBadge } from '@/Components/Progress/EnergyMeter';
import { useIsLargeText } from '@/hooks/useIsLargeText';

/**
 * `status` is a few words, such as "Level 3". The children, such as streak dots, follow it.
 * With large text, `action` moves from beside the title to the end of the status row.
 */
export function QuizHeader({ title, status, onClose, action = <EnergyBadge />, children }) {
  const isLargeText = useIsLargeText();
  return (
    <ScreenHeader title={title} onClose={onClose} action={!isLargeText && action}>
      <Row gap="xs">
        <Row gap="sm" wraps style={styles.status}>
          <AppText variant="label" color="textMuted">
            {status}
          </AppText>
          {children}
        </Row>
        {isLargeText && action}
      </Row>
    </ScreenHeader>
  );
}

/** A `QuizHeader` whose status is the question's `number` out of `count`. */
export function NumberedQuizHeader({ number, count, ...props }) {
  const position = `${number} of ${count}`;
  return <QuizHeader status={useIsLargeText() ? position : `Question ${position}`} {...props} />;
}

const styles = StyleSheet.create({
  status: { flex: 1, rowGap: 0 },
});
