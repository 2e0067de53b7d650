import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/theme/tokens';

/** Lays children out vertically. `gap` is a key of `SPACING`; `isFlexible` takes the free space. */
export function Column({ gap, isFlexible, isCentered, style, ...props }) {
  return (
    <View
      style={[
        { gap: SPACING[gap] },
        isFlexible && styles.flexible,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

/** Lays children out horizontally, centred on one line unless `wraps` is set. */
export function Row({ gap = 'md', wraps, style, ...props }) {
  return (
    <Column gap={gap} isCentered style={[styles.row, wraps && styles.wrapping, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  centered: { alignItems: 'center' },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
