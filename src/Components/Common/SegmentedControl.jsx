import { StyleSheet } from 'react-native';

import { useIsLargeText } from '@/hooks/useIsLargeText';
import { RADII, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { AppText } from './AppText';
import { PressableArea } from './PressableArea';
import { Row } from './Stack';

/** @param {{ value: string, label: string }[]} props.segments */
export function SegmentedControl({ segments, value, onChange }) {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  return (
    <Row
      role="tablist"
      wraps={isLargeText}
      style={[styles.track, { backgroundColor: colors.progressTrack }]}
    >
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <PressableArea
            key={segment.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            style={[styles.segment, isSelected && { backgroundColor: colors.cardBackground }]}
          >
            <AppText variant="label" color={isSelected ? 'text' : 'textMuted'} isCentered>
              {segment.label}
            </AppText>
          </PressableArea>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { gap: 0, padding: 3, borderRadius: RADII.control, alignItems: 'stretch' },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.control - 3,
  },
});
