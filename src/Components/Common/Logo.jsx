import { BRAND_COLORS } from '@secantly/domain/design/palettes.js';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

/** A circle cut by a secant. `assets/logo.svg` is the same drawing. */
export function Logo({ size = 64 }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 64 64">
        <Circle
          cx={32}
          cy={34}
          r={22}
          fill="none"
          stroke={BRAND_COLORS.foreground}
          strokeWidth={6}
        />
        <Path
          d="M3 40.6L56 6.9"
          stroke={BRAND_COLORS.secant}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Circle cx={10.1} cy={36.1} r={5.5} fill={BRAND_COLORS.secant} />
        <Circle cx={43} cy={15.1} r={5.5} fill={BRAND_COLORS.secant} />
      </Svg>
    </View>
  );
}
