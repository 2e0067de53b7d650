import { Pressable, StyleSheet } from 'react-native';

import { MIN_TARGET_SIZE } from '@/theme/tokens';

/** A target without a border, at least 44 points each way, that dims while it is pressed. */
export function PressableArea({ style, disabled, onPress, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.area, (pressed || disabled) && styles.dimmed, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  area: { minWidth: MIN_TARGET_SIZE, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  dimmed: { opacity: 0.55 },
});
