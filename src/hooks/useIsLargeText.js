import { useWindowDimensions } from 'react-native';

/** The window's width divided by the font scale: 390 points at 140% text, or 320 at 115%. */
const MIN_SCALED_WIDTH = 280;

/** Whether the text is so large for the window that columns must stack or drop their decoration. */
export function useIsLargeText() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
