import { StyleSheet } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { MIN_TARGET_SIZE } from '@/theme/tokens';

import { AppText } from './AppText';
import { Row } from './Stack';

export function SectionHeader({ title, action }) {
  const isLargeText = useIsLargeText();
  return (
    <Row wraps={isLargeText} style={styles.header}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TARGET_SIZE, rowGap: 0 },
  title: { flexGrow: 1, flexShrink: 1 },
});
