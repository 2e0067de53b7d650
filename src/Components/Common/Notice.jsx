import { StyleSheet } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { BORDER_WIDTH, RADII, SPACING, TONES } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

/** A tinted message. With the `danger` tone it is an alert. It renders nothing without children. */
export function Notice({
  tone = 'neutral',
  icon = tone === 'danger' ? 'alert-circle' : 'information-circle',
  isAnnounced = tone === 'danger',
  hasBorder,
  children,
}) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  useAnnouncement(isAnnounced && children);
  if (!children) return null;
  return (
    <Row
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live={isAnnounced ? undefined : 'polite'}
      accessible
      style={[
        styles.notice,
        { backgroundColor: colors[background] },
        hasBorder && { borderWidth: BORDER_WIDTH, borderColor: colors[foreground] },
      ]}
    >
      <Icon name={icon} color={foreground} />
      <AppText variant="secondary" style={styles.text}>
        {children}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: {
    borderRadius: RADII.control,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, minWidth: 0 },
});
