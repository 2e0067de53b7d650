import successAnimation from '@assets/success.json';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useAdapters } from '@/hooks/useAdapters';

export function SuccessAnimation({ size }) {
  const { LottieView } = useAdapters();
  const isMotionReduced = useReducedMotion();
  return (
    <View aria-hidden>
      <LottieView
        source={successAnimation}
        loop={false}
        autoPlay={!isMotionReduced}
        progress={isMotionReduced ? 1 : undefined}
        style={{ width: size, height: size }}
      />
    </View>
  );
}
