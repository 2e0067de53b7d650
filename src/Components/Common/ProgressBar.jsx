import { StyleSheet, View } from 'react-native';

import { RADII } from '@/theme/tokens';
import { useColors } from '@/theme/useColors';

/** Decorative: the text beside it gives the numbers. Each part is `{ share, color }`. */
export function ProgressBar({ parts, style }) {
  const colors = useColors();
  return (
    <View style={[styles.track, { backgroundColor: colors.progressTrack }, style]} aria-hidden>
      {parts.map(({ share, color }) => (
        <View key={color} style={{ width: `${100 * share}%`, backgroundColor: colors[color] }} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, flexDirection: 'row', borderRadius: RADII.pill, overflow: 'hidden' },
});
