import { StyleSheet } from 'react-native';

import { RADII, SPACING, TONES } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { AppText } from './AppText';
import { Column } from './Stack';

/** A large figure above its label. Tiles in a `Row` share its width. */
export function StatTile({ value, label, tone }) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  return (
    <Column isFlexible accessible style={[styles.tile, { backgroundColor: colors[background] }]}>
      <AppText variant="title" color={foreground} numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </AppText>
      <AppText variant="secondary">{label}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  tile: { alignSelf: 'stretch', padding: SPACING.md, borderRadius: RADII.card },
});
