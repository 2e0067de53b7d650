import { useLayoutEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useAdapters } from '@/hooks/useAdapters';
import { MAX_FONT_SCALE } from '@/theme/typography';
import { useSchemeName } from '@/theme/useColors';

/** Every origin passes the whitelist, which would open a refused one in the browser, and stops here. */
const ORIGIN_WHITELIST = ['*'];
const isInitialLoad = ({ url }) => url === 'about:blank';

/**
 * Shows one of the pages in `src/webview/`. The page loads once and receives `content` by message,
 * again after the system has ended its process.
 * @param {{ html: string }} props.source
 */
export function BundledPage({ source, content, onEvent, label, ...webViewProps }) {
  const { WebView } = useAdapters();
  const webViewRef = useRef(null);
  const [restartCount, setRestartCount] = useState(0);
  const [loadCount, setLoadCount] = useState(0);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const message = JSON.stringify({
    content,
    appearance: { schemeName: useSchemeName(), fontScale },
  });

  // A layout effect sends the message before the next frame, not after it.
  useLayoutEffect(() => {
    if (loadCount > 0) webViewRef.current?.postMessage(message);
  }, [loadCount, message]);

  function handleMessage({ nativeEvent }) {
    const event = JSON.parse(nativeEvent.data);
    if (event.type === 'ready') setLoadCount((count) => count + 1);
    else onEvent(event);
  }

  const restartPage = () => setRestartCount((count) => count + 1);

  return (
    <WebView
      key={restartCount}
      ref={webViewRef}
      source={source}
      accessibilityLabel={label}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={isInitialLoad}
      onMessage={handleMessage}
      onContentProcessDidTerminate={restartPage}
      onRenderProcessGone={restartPage}
      setSupportMultipleWindows={false}
      setBuiltInZoomControls={false}
      automaticallyAdjustContentInsets={false}
      contentMode="mobile"
      bounces={false}
      overScrollMode="never"
      textZoom={100}
      style={styles.webView}
      {...webViewProps}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});
