import Svg, { Circle, G, Path } from 'react-native-svg';

import { useColors } from '@/theme/useColors';

import { getCirclePoint, TICK_INTERVAL_DEGREES } from './circleGeometry';
import { DrawingLabel } from './DrawingLabel';

const MAX_MARGIN = 28;
const LABEL_OFFSET = 13;

export function getCircleRadius(size) {
  return size / 2 - Math.min(MAX_MARGIN, size / 7);
}

function getTicksPath(radius) {
  return Array.from({ length: 360 / TICK_INTERVAL_DEGREES }, (_, index) => {
    const degrees = index * TICK_INTERVAL_DEGREES;
    const outer = getCirclePoint(degrees, radius);
    const inner = getCirclePoint(degrees, radius * (degrees % 30 === 0 ? 0.92 : 0.95));
    return `M${outer.x} ${outer.y}L${inner.x} ${inner.y}`;
  }).join('');
}

/** The axes, the circle and its ticks, `size` wide and high. `children` have the centre as origin. */
export function CircleFrame({ size, children }) {
  const colors = useColors();
  const radius = getCircleRadius(size);
  const axisEnd = size / 2 - 6;
  const labelDistance = (radius + size / 2) / 2 - 1;
  return (
    <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path
          d={`M${-axisEnd} 0L${axisEnd} 0M0 ${-axisEnd}L0 ${axisEnd}`}
          stroke={colors.border}
          strokeWidth={2}
        />
        <Path d={getTicksPath(radius)} stroke={colors.textMuted} strokeWidth={1.5} />
        <Circle r={radius} stroke={colors.text} strokeWidth={2.5} />
        <DrawingLabel x={labelDistance} y={LABEL_OFFSET}>
          1
        </DrawingLabel>
        <DrawingLabel x={-labelDistance} y={LABEL_OFFSET}>
          −1
        </DrawingLabel>
        <DrawingLabel x={LABEL_OFFSET} y={-labelDistance}>
          1
        </DrawingLabel>
        <DrawingLabel x={LABEL_OFFSET} y={labelDistance}>
          −1
        </DrawingLabel>
        {children}
      </G>
    </Svg>
  );
}
