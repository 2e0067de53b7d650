import { StyleSheet } from 'react-native';

import { RADII, SPACING, TONES } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

export function Badge({ label, tone = 'neutral', icon, style, ...props }) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[background] }, style]} {...props}>
      {icon && <Icon name={icon} size={14} color={foreground} />}
      <AppText variant="label" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    borderRadius: RADII.card,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
  },
  label: { flexShrink: 1 },
});
