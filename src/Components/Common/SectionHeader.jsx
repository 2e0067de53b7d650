import { StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '@/theme/tokens';

import { AppText } from './AppText';
import { Row } from './Stack';

export function SectionHeader({ title, action }) {
  return (
    <Row style={styles.header}>
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TARGET_SIZE },
  title: { flex: 1 },
});
