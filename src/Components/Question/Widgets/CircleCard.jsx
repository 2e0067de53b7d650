import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Card } from '@/Components/Common/Card';
import { SPACING } from '@/theme/tokens';

const MAX_LEGEND_FONT_SCALE = 1.2;

function LegendEntry({ label, value, color, style }) {
  const textProps = { color, maxFontSizeMultiplier: MAX_LEGEND_FONT_SCALE };
  return (
    <View aria-hidden style={[styles.entry, style]}>
      <AppText variant="label" {...textProps}>
        {label}
      </AppText>
      {value && (
        <AppText variant="subheading" {...textProps}>
          {value}
        </AppText>
      )}
    </View>
  );
}

/**
 * Frames the circle, with a legend entry in each top corner.
 * @param {{ label: string, value?: string, color: string }} props.leftEntry
 */
export function CircleCard({ leftEntry, rightEntry, children, ...props }) {
  return (
    <Card style={styles.card} {...props}>
      <LegendEntry {...leftEntry} style={styles.left} />
      <LegendEntry {...rightEntry} style={styles.right} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, alignItems: 'center' },
  entry: { position: 'absolute', top: SPACING.sm },
  left: { left: SPACING.md },
  right: { right: SPACING.md, alignItems: 'flex-end' },
});
