import { Text } from 'react-native';

import { MAX_FONT_SCALE, MAX_FONT_SCALES_BY_VARIANT, TEXT_STYLES } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

/** `variant` is a key of `TEXT_STYLES`, and `color` a key of the palette. */
export function AppText({ variant = 'body', color = 'text', isCentered, style, ...props }) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}
