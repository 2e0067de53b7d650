import { useEffect, useRef, useState } from 'react';

import { SPACING } from '@/theme/tokens';

export const PART_GAP = SPACING.md;

/** Content that overflows by less than this is already mostly in view. */
const MIN_HIDDEN_HEIGHT = 40;
const SCROLL_THROTTLE_MS = 100;

function useMeasuredHeight(initialHeight) {
  const [height, setHeight] = useState(initialHeight);
  return [height, ({ nativeEvent }) => setHeight(nativeEvent.layout.height)];
}

/**
 * Measures the space left for a widget. While `showsFeedback`, it keeps in view the widget if that
 * `drawsFeedback`, and otherwise the marked options.
 */
export function useQuestionLayout({ questionKey, showsFeedback, drawsFeedback }) {
  const scrollViewRef = useRef(null);
  const [viewportHeight, measureViewport] = useMeasuredHeight(Infinity);
  const [stemHeight, measureStem] = useMeasuredHeight(0);
  const [optionsHeight, measureOptions] = useMeasuredHeight(0);
  const [contentHeight, setContentHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);

  useEffect(() => {
    scrollViewRef.current.scrollTo({ y: 0, animated: false });
  }, [questionKey]);

  const maxOffset = Math.max(0, contentHeight - viewportHeight);
  const feedbackOffset = drawsFeedback ? Math.min(stemHeight + PART_GAP, maxOffset) : maxOffset;
  useEffect(() => {
    if (showsFeedback) scrollViewRef.current.scrollTo({ y: feedbackOffset, animated: false });
  }, [showsFeedback, feedbackOffset]);

  const gapsHeight = PART_GAP * (optionsHeight > 0 ? 3 : 2);
  const freeHeight = viewportHeight - stemHeight - optionsHeight - gapsHeight;
  return {
    scrollViewProps: {
      ref: scrollViewRef,
      onLayout: measureViewport,
      onContentSizeChange: (width, height) => setContentHeight(height),
      scrollEventThrottle: SCROLL_THROTTLE_MS,
      onScroll({ nativeEvent: { contentOffset } }) {
        setIsScrolled(contentOffset.y > MIN_HIDDEN_HEIGHT);
      },
    },
    hasHiddenContent: maxOffset > MIN_HIDDEN_HEIGHT && !isScrolled,
    scrollToEnd: () => scrollViewRef.current.scrollToEnd(),
    widgetSpace: {
      freeHeight: showsFeedback && drawsFeedback ? Infinity : freeHeight,
      maxHeight: viewportHeight - PART_GAP,
    },
    measureStem,
    measureOptions,
  };
}
