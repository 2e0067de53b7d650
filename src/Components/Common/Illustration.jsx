import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useColors } from '@/theme/useColors';

/** Each is a curve on axes, with a marker: `[x, y, colour, glyph path around the marker's centre]`. */
const ILLUSTRATIONS = {
  success: {
    curve: 'M44 110C100 110 120 95 156 42',
    marker: [158, 40, 'success', 'M-9 0l6 7 12-14'],
  },
  start: {
    curve: 'M44 108C70 108 76 70 100 70S132 40 160 36',
    marker: [100, 70, 'primary', 'M-8 0h16M0-8v16'],
  },
  search: {
    curve: 'M44 44C70 130 130 130 160 44',
    marker: [102, 52, 'info', 'M-2-8a6 6 0 1 0 .1 0M3 3l5 5'],
  },
  error: {
    curve: 'M44 104C70 102 84 90 90 36M116 112C120 70 136 62 164 60',
    marker: [150, 100, 'danger', 'M0-9v10M0 8v.1'],
  },
  waiting: {
    curve: 'M44 74C58 30 72 30 86 74S114 118 128 74',
    marker: [152, 48, 'energyText', 'M0-9v9l7 4'],
  },
};

/** @param {keyof ILLUSTRATIONS} props.name */
export function Illustration({ name }) {
  const colors = useColors();
  const {
    curve,
    marker: [x, y, markerColor, glyph],
  } = ILLUSTRATIONS[name];
  const strokeProps = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' };
  return (
    <View aria-hidden>
      <Svg width={200} height={148}>
        <Rect width={200} height={148} rx={28} fill={colors.panelBackground} />
        <Path d="M44 20v112M24 118h156" stroke={colors.border} strokeWidth={3} {...strokeProps} />
        <Path d={curve} stroke={colors.primary} strokeWidth={6} {...strokeProps} />
        <Circle cx={x} cy={y} r={19} fill={colors[markerColor]} />
        <Path
          d={glyph}
          transform={`translate(${x} ${y})`}
          stroke={colors.cardBackground}
          strokeWidth={4}
          {...strokeProps}
        />
      </Svg>
    </View>
  );
}
