import { Text } from 'react-native';

import { TEXT_STYLES } from '@/theme/typography';
import { useColors } from '@/theme/useColors';

const MAX_FONT_SCALE = 2;

/** `variant` is a key of `TEXT_STYLES`, and `color` a key of the palette. */
export function AppText({ variant = 'body', color = 'text', isCentered, style, ...props }) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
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
