// A browser cannot open secantly:// links, so OIDC_APP_RETURN_URL must be this path of the preview.
const RETURN_PATH = '/provider-sign-in';

// The server's Cross-Origin-Opener-Policy detaches the popup from its opener.
const channel = new BroadcastChannel(RETURN_PATH);

if (window.location.pathname === RETURN_PATH) {
  channel.postMessage(window.location.href);
  window.close();
}

export const popupAuthBrowser = {
  openAuthSession: (url) =>
    new Promise((resolve) => {
      channel.onmessage = ({ data }) => resolve(data);
      window.addEventListener('pointerdown', () => resolve(null), { once: true });
      window.open(url, '_blank', 'popup,width=420,height=720');
    }),
};
