import { useEffect, useRef } from 'react';

const EXPAND_RETRY_INTERVAL_MS = 400;

/**
 * Returns the props that make a `BottomSheet` follow `isOpen`. `onDismiss` runs when the user closes
 * it. The library drops an `expand()` that precedes its layout, and treats one that coincides with
 * a change of content height as a close, so the call is repeated until the sheet reports index 0.
 */
export function useSheetVisibility(isOpen, onDismiss) {
  const sheetRef = useRef(null);
  const isExpandedRef = useRef(false);

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.close();
      return undefined;
    }
    function expandSheet() {
      if (!isExpandedRef.current) sheetRef.current?.expand();
    }
    sheetRef.current?.expand();
    const timer = setInterval(expandSheet, EXPAND_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOpen]);

  function handleChange(index) {
    isExpandedRef.current = index >= 0;
    if (isOpen && index < 0) onDismiss();
  }

  return { ref: sheetRef, index: -1, onChange: handleChange };
}
