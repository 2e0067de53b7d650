import { StyleSheet, View } from 'react-native';

import { BORDER_WIDTH, RADII, SPACING } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

import { PressableSurface } from './PressableSurface';

/** With `onPress` it has a bottom edge and sinks. `backgroundColor` and `borderColor` are palette keys. */
export function Card({
  backgroundColor = 'cardBackground',
  borderColor = 'border',
  onPress,
  style,
  ...props
}) {
  const colors = useColors();
  if (onPress) {
    return (
      <PressableSurface
        backgroundColor={backgroundColor}
        borderColor={borderColor}
        borderRadius={RADII.card}
        faceStyle={[styles.content, style]}
        onPress={onPress}
        {...props}
      />
    );
  }
  return (
    <View
      style={[
        styles.content,
        styles.card,
        { backgroundColor: colors[backgroundColor], borderColor: colors[borderColor] },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg, gap: SPACING.md },
  card: { borderWidth: BORDER_WIDTH, borderRadius: RADII.card },
});
