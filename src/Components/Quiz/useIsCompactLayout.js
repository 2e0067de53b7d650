import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';

/** Whether the window holds so few lines of text that illustrations and notes must be omitted. */
export function useIsCompactLayout() {
  const isShortWindow = useIsShortWindow();
  const isLargeText = useIsLargeText();
  return isShortWindow || isLargeText;
}
