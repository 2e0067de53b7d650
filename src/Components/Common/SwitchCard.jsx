import { BRAND_COLORS } from '@secantly/domain/design/palettes.js';
import { StyleSheet, Switch } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { MIN_TARGET_SIZE } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { ListCard } from './ListCard';
import { Row } from './Stack';

export function SwitchCard({ title, isOn, onChange, isDisabled, ...props }) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const control = (
    <Switch
      // The native switch does not map `aria-label`.
      accessibilityLabel={title}
      value={isOn}
      onValueChange={onChange}
      disabled={isDisabled}
      trackColor={{ true: colors.primary, false: colors.border }}
      thumbColor={isOn ? BRAND_COLORS.foreground : colors.textMuted}
      activeThumbColor={BRAND_COLORS.foreground}
    />
  );
  if (isLargeText)
    return (
      <ListCard title={title} footer={<Row style={styles.footer}>{control}</Row>} {...props} />
    );
  return <ListCard title={title} trailing={control} {...props} />;
}

const styles = StyleSheet.create({
  footer: { minHeight: MIN_TARGET_SIZE },
});
