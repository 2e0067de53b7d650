import { ActivityIndicator, StyleSheet } from 'react-native';

import { useColors } from '@/theme/useColors';

import { AppText } from './AppText';
import { IconTile } from './IconTile';
import { PressableArea } from './PressableArea';
import { Row } from './Stack';

/** One action in a sheet that lists actions. */
export function MenuItem({ icon, label, tone, isLoading = false, onPress }) {
  const colors = useColors();
  return (
    <PressableArea aria-label={label} aria-busy={isLoading} disabled={isLoading} onPress={onPress}>
      <Row>
        <IconTile icon={icon} tone={tone} />
        <AppText
          variant="subheading"
          color={tone === 'danger' ? 'danger' : 'text'}
          style={styles.label}
        >
          {label}
        </AppText>
        {isLoading && <ActivityIndicator color={colors.primary} aria-hidden />}
      </Row>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
});
