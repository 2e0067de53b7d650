import { Text } from 'react-native-svg';

import { FONTS } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

const FONT_SIZE = 12;
const BASELINE_OFFSET = 4;

/** SVG text centred on (`x`, `y`). `color` is a key of the palette. */
export function DrawingLabel({ x, y, color = 'textMuted', children }) {
  const colors = useColors();
  return (
    <Text
      x={x}
      y={y + BASELINE_OFFSET}
      fill={colors[color]}
      fontFamily={FONTS.bold}
      fontSize={FONT_SIZE}
      textAnchor="middle"
    >
      {children}
    </Text>
  );
}
