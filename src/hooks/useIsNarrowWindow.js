import { useWindowDimensions } from 'react-native';

/** The window's width divided by the font scale. */
const MIN_SCALED_WIDTH = 360;

/** Whether a title and a text action are too wide to share a line. */
export function useIsNarrowWindow() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SCALED_WIDTH;
}
