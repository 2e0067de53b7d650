import { useEffect, useRef, useState } from 'react';

const EXPAND_RETRY_INTERVAL_MS = 400;

/**
 * Returns the props that keep a `BottomSheet` expanded. When the user swipes it away, `onDismiss`
 * must hide it. The library drops an `expand()` that precedes its layout, and treats one that
 * coincides with a change of content height as a close, so the call is repeated until it reports index 0.
 */
export function useExpandedSheet(onDismiss) {
  const sheetRef = useRef(null);
  const [isExpanded, setIsExpanded] = useState(false);

  useEffect(() => {
    if (isExpanded) return undefined;
    const expandSheet = () => sheetRef.current?.expand();
    expandSheet();
    const timer = setInterval(expandSheet, EXPAND_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isExpanded]);

  function handleChange(index) {
    setIsExpanded(index >= 0);
    if (index < 0) onDismiss();
  }

  return { ref: sheetRef, index: -1, onChange: handleChange };
}
