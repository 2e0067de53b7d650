import { useBottomSheetTimingConfigs } from '@gorhom/bottom-sheet';
import { StyleSheet, View } from 'react-native';
import { ReduceMotion, useReducedMotion } from 'react-native-reanimated';

import { RADII, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

const SLIDE_DURATION_MS = 180;
const HANDLE_BAR_HEIGHT = 5;

export const SHEET_HANDLE_HEIGHT = HANDLE_BAR_HEIGHT + 2 * SPACING.md;

/** The library's own background and handle are announced as sliders, so these replace them. */
function SheetBackground({ style }) {
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const colors = useColors();
  return <View style={[styles.handle, { backgroundColor: colors.border }]} />;
}

/** Returns the props that give every bottom sheet the same look, motion and accessibility. */
export function useSheetProps(borderColor = 'border') {
  const colors = useColors();
  const duration = useReducedMotion() ? 1 : SLIDE_DURATION_MS;
  return {
    // The library can fail to open when Reanimated skips its animation, so it runs for 1 ms instead.
    animationConfigs: useBottomSheetTimingConfigs({ duration }),
    overrideReduceMotion: ReduceMotion.Never,
    // By default the sheet is one element to VoiceOver, which hides everything inside it.
    accessible: false,
    accessibilityRole: 'none',
    accessibilityLabel: null,
    enablePanDownToClose: true,
    backgroundComponent: SheetBackground,
    backgroundStyle: { backgroundColor: colors.cardBackground, borderColor: colors[borderColor] },
    handleComponent: SheetHandle,
  };
}

const styles = StyleSheet.create({
  background: {
    pointerEvents: 'none',
    marginHorizontal: -2,
    borderWidth: 2,
    borderTopWidth: 3,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: HANDLE_BAR_HEIGHT,
    marginVertical: SPACING.md,
    borderRadius: RADII.pill,
  },
});
