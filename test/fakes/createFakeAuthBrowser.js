import { followRedirects } from '../../server/test/support/followRedirects';

/** Follows the provider's redirects back to the app, or closes at once when `isCancelled`. */
export function createFakeAuthBrowser({ isCancelled = false } = {}) {
  return {
    openAuthSession: async (url, returnUrl) =>
      isCancelled ? null : followRedirects(url, returnUrl),
  };
}
