import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Mounts its children when first visible, and then keeps them mounted, so a WebView loads once. */
export function RetainedView({ isVisible, style, children, ...props }) {
  const [isMounted, setIsMounted] = useState(isVisible);
  if (isVisible && !isMounted) setIsMounted(true);
  if (!isMounted) return null;
  return (
    <View
      collapsable={false}
      aria-hidden={!isVisible}
      style={isVisible ? style : styles.collapsed}
      {...props}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  // `display: 'none'` would destroy the native views.
  collapsed: { height: 0, overflow: 'hidden' },
});
