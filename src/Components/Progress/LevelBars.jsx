import { MAX_QUESTION_LEVEL } from '@secantly/domain/rules/levels.js';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/theme/useColors';

/** Five rising bars: passed levels, the current one in gold, and those still ahead. */
export function LevelBars({ level, scale = 1 }) {
  const colors = useColors();
  const getColor = (barLevel) => {
    if (barLevel === level) return colors.energy;
    return barLevel < level ? colors.primary : colors.progressTrack;
  };
  return (
    <View style={[styles.bars, { gap: 3 * scale }]} aria-hidden>
      {Array.from({ length: MAX_QUESTION_LEVEL }, (_, index) => (
        <View
          key={index}
          style={{
            width: 7 * scale,
            height: (9 + 3 * index) * scale,
            borderRadius: 3 * scale,
            backgroundColor: getColor(index + 1),
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
});
