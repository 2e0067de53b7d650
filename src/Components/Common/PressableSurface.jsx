import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { useAdapters } from '@/hooks/useAdapters';
import { BORDER_WIDTH, PRESS_DEPTH, PRESS_SPRING, RADII } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

/** A bordered face above a thick bottom edge. The face sinks while it is pressed. */
export function PressableSurface({
  backgroundColor = 'cardBackground',
  borderColor = 'border',
  borderRadius = RADII.control,
  style,
  faceStyle,
  onPress,
  children,
  ...props
}) {
  const colors = useColors();
  const { haptics } = useAdapters();
  const offset = useSharedValue(0);
  const sinkStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  function handlePress() {
    haptics.playPress();
    onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      onPressIn={() => offset.set(withSpring(PRESS_DEPTH, PRESS_SPRING))}
      onPressOut={() => offset.set(withSpring(0, PRESS_SPRING))}
      style={[styles.container, { borderRadius }, style]}
      {...props}
    >
      <View style={[styles.edge, { borderRadius, backgroundColor: colors[borderColor] }]} />
      <Animated.View
        style={[
          styles.face,
          {
            borderRadius,
            backgroundColor: colors[backgroundColor],
            borderColor: colors[borderColor],
          },
          faceStyle,
          sinkStyle,
        ]}
      >
        {children}
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  container: { paddingBottom: PRESS_DEPTH },
  edge: { position: 'absolute', top: PRESS_DEPTH, right: 0, bottom: 0, left: 0 },
  face: { flexGrow: 1, borderWidth: BORDER_WIDTH },
});
