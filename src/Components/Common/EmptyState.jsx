import { StyleSheet } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { SPACING } from '@/theme/tokens';

import { AppText } from './AppText';
import { Button } from './Button';
import { Illustration } from './Illustration';
import { Column } from './Stack';

/** An illustration, unless the text is large, then a title, one sentence and at most one action. */
export function EmptyState({ illustration = 'start', title, message, actionLabel, onAction }) {
  const isLargeText = useIsLargeText();
  return (
    <Column gap="lg" isCentered={!isLargeText} style={styles.container}>
      {!isLargeText && <Illustration name={illustration} />}
      <Column gap="sm" style={!isLargeText && styles.text}>
        <AppText variant="heading" role="heading" isCentered>
          {title}
        </AppText>
        <AppText color="textMuted" isCentered>
          {message}
        </AppText>
      </Column>
      {onAction && <Button label={actionLabel} variant="secondary" onPress={onAction} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', paddingVertical: SPACING.xxl },
  text: { maxWidth: 300 },
});
