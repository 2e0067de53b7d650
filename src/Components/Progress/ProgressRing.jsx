import { View } from 'react-native';
import { AnimatedCircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { useColors } from '@/theme/useColors';

const FILL_DURATION_MS = 400;

/** A ring filled to `share`, around its children. Screen readers hear only `label`. */
export function ProgressRing({ share, color, size, strokeWidth, label, children }) {
  const colors = useColors();
  const duration = useReducedMotion() ? 0 : FILL_DURATION_MS;
  return (
    <View role="img" accessible aria-label={label}>
      <AnimatedCircularProgress
        size={size}
        width={strokeWidth}
        fill={100 * share}
        prefill={100 * share}
        duration={duration}
        rotation={0}
        lineCap="round"
        tintColor={colors[color]}
        backgroundColor={colors.progressTrack}
      >
        {() => children}
      </AnimatedCircularProgress>
    </View>
  );
}
