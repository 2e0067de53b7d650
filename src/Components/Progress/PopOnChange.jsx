import { useEffect, useRef } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

import { PRESS_SPRING } from '@/theme/tokens';

/** Briefly enlarges its children when `value` changes. Reanimated skips this under Reduce Motion. */
export function PopOnChange({ value, scale = 1.2, children }) {
  const currentScale = useSharedValue(1);
  const previousValueRef = useRef(value);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: currentScale.get() }] }));

  useEffect(() => {
    if (previousValueRef.current === value) return;
    previousValueRef.current = value;
    currentScale.set(
      withSequence(withTiming(scale, { duration: 110 }), withSpring(1, PRESS_SPRING)),
    );
  }, [value, scale, currentScale]);

  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}
