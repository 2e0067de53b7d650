import { PALETTES } from '@secantly/domain/design/palettes.js';

const BASE_FONT_SIZE = 16;

export function sendEvent(event) {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

function applyAppearance({ schemeName, fontScale }) {
  const { style } = document.documentElement;
  for (const [name, color] of Object.entries(PALETTES[schemeName]))
    style.setProperty(`--${name}`, color);
  style.fontSize = `${BASE_FONT_SIZE * fontScale}px`;
}

/** The page's half of `BundledPage`: calls `render(content, appearance)` for each message. */
export function connectPage(render) {
  function handleMessage({ data }) {
    const { content, appearance } = JSON.parse(data);
    applyAppearance(appearance);
    render(content, appearance);
  }
  // iOS dispatches the message on `window`, and Android on `document`.
  window.addEventListener('message', handleMessage);
  document.addEventListener('message', handleMessage);
  sendEvent({ type: 'ready' });
}
