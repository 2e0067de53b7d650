// Imports only from Node, so that the app's Jest tests can use this file too.
import { createApiClient } from './apiClient.js';

/** Follows redirects with cookies, as a browser does. Returns the first URL that has `prefix`. */
export async function followRedirects(url, prefix, cookies = []) {
  if (url.startsWith(prefix)) return url;
  const response = await createApiClient({ url }).get('', { cookie: cookies.join('; ') });
  const { location, 'set-cookie': newCookies = [] } = response.headers;
  if (!location) throw new Error(`${url} returned ${response.status} without a redirect`);
  const nextUrl = location.startsWith('/') ? new URL(location, url).href : location;
  return followRedirects(nextUrl, prefix, [
    ...newCookies.map((cookie) => cookie.split(';')[0]),
    ...cookies,
  ]);
}
