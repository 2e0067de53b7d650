import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Has a screen reader speak `message` when it appears or changes, if it is a non-empty string.
 * Neither platform announces `role="alert"`, and iOS has no live regions.
 */
export function useAnnouncement(message) {
  const text = typeof message === 'string' ? message : '';
  useEffect(() => {
    if (text) AccessibilityInfo.announceForAccessibility(text);
  }, [text]);
}
