import { StyleSheet, View } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Icon } from '@/Components/Common/Icon';
import { PressableArea } from '@/Components/Common/PressableArea';
import { RADII, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';
import { formatCount } from '@/utils/formatText';
import { findRowLabel, listCellFollowUps } from '@/utils/heatGrid';

const HEAT_LEVELS = [
  { background: 'primaryTint', foreground: 'text' },
  { background: 'heatMedium', foreground: 'text' },
  { background: 'primary', foreground: 'buttonText' },
  { background: 'heatHighest', foreground: 'buttonText' },
];
/** Keeps the first few answers, when every count is 1 or 2, from taking the darkest colour. */
const MIN_SCALE_STUDENT_COUNT = 4;

/** The student count of `cell`, coloured by its share of the highest. Empty without a `cell`. */
export function HeatCell({ cell, concept, insights, style, onSelect }) {
  const colors = useColors();
  if (!cell)
    return <View style={[styles.cell, style, { backgroundColor: colors.panelBackground }]} />;

  const share =
    cell.studentCount / Math.max(insights.cells[0].studentCount, MIN_SCALE_STUDENT_COUNT);
  const { background, foreground } = HEAT_LEVELS[Math.ceil(share * HEAT_LEVELS.length) - 1];
  const hasFollowUp = listCellFollowUps(insights.followUps, cell).length > 0;
  const label = `${findRowLabel(insights, cell.misconceptionId)}, ${concept.title}: ${formatCount(cell.studentCount, 'student')}`;
  return (
    <PressableArea
      aria-label={hasFollowUp ? `${label}, followed up` : label}
      onPress={() => onSelect(cell)}
      style={[styles.cell, style, { backgroundColor: colors[background] }]}
    >
      <AppText variant="bodyBold" color={foreground} isCentered>
        {cell.studentCount}
      </AppText>
      {hasFollowUp && (
        <View style={styles.marker}>
          <Icon name="locate" size={13} color={foreground} />
        </View>
      )}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  cell: { borderRadius: RADII.small },
  marker: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
