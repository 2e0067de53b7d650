import { useEffect, useEffectEvent, useImperativeHandle, useMemo, useRef } from 'react';

const BRIDGE_SCRIPT =
  '<script>window.ReactNativeWebView={postMessage:(data)=>parent.postMessage(data,"*")}</script>';
const FRAME_STYLE = { flex: 1, width: '100%', minHeight: 0, border: 0 };

/** Stands in for react-native-webview in a browser, with the same message interface. */
export function IframeWebView({ ref, source, accessibilityLabel, scrollEnabled, onMessage }) {
  const frameRef = useRef(null);
  const html = useMemo(
    () => source.html.replace('<head>', `<head>${BRIDGE_SCRIPT}`),
    [source.html],
  );
  useImperativeHandle(ref, () => ({
    postMessage: (data) => frameRef.current.contentWindow.postMessage(data, '*'),
  }));

  const handleMessage = useEffectEvent(({ source: sender, data }) => {
    if (sender === frameRef.current?.contentWindow) onMessage({ nativeEvent: { data } });
  });
  useEffect(() => {
    const listener = (event) => handleMessage(event);
    window.addEventListener('message', listener);
    return () => window.removeEventListener('message', listener);
  }, []);

  return (
    <iframe
      ref={frameRef}
      title={accessibilityLabel}
      srcDoc={html}
      scrolling={scrollEnabled === false ? 'no' : 'auto'}
      style={FRAME_STYLE}
    />
  );
}
