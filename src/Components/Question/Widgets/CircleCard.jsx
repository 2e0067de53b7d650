import { StyleSheet } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Card } from '@/Components/Common/Card';
import { Column, Row } from '@/Components/Common/Stack';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { SPACING } from '@/theme/tokens';

function LegendEntry({ label, value, color, style }) {
  return (
    <Column style={style}>
      <AppText variant="label" color={color}>
        {label}
      </AppText>
      {value && (
        <AppText variant="subheading" color={color}>
          {value}
        </AppText>
      )}
    </Column>
  );
}

/**
 * Frames the circle, with a legend entry in each top corner, or above the circle with large text.
 * @param {{ label: string, value?: string, color: string }} props.leftEntry
 */
export function CircleCard({ leftEntry, rightEntry, children, ...props }) {
  const isLargeText = useIsLargeText();
  return (
    <Card style={styles.card} {...props}>
      <Row aria-hidden style={[styles.legend, !isLargeText && styles.overlaidLegend]}>
        <LegendEntry {...leftEntry} />
        <LegendEntry {...rightEntry} style={styles.rightEntry} />
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, alignItems: 'center' },
  legend: {
    width: '100%',
    justifyContent: 'space-between',
    paddingTop: SPACING.sm,
    paddingHorizontal: SPACING.md,
    pointerEvents: 'none',
  },
  overlaidLegend: { position: 'absolute', top: 0 },
  rightEntry: { alignItems: 'flex-end' },
});
