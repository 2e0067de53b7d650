import { openAuthSessionAsync } from 'expo-web-browser';

export const deviceAuthBrowser = {
  /** Opens `url`. Resolves to the URL that redirects to `returnUrl`, or null if the user cancels. */
  async openAuthSession(url, returnUrl) {
    const result = await openAuthSessionAsync(url, returnUrl);
    return result.type === 'success' ? result.url : null;
  },
};
