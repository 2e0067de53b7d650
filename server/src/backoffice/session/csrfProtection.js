import { timingSafeEqual } from 'node:crypto';

import { ApiError } from '../../ApiError.js';
import { createToken, hashToken } from '../../auth/sessionService.js';
import { readCookie, writeCookie } from './cookies.js';

const CSRF_COOKIE = 'secantly_csrf';
const SAFE_METHODS = ['GET', 'HEAD'];

/** The token outlives a session, so an open form can still be saved after signing in again. */
export function issueCsrfToken(request, response, next) {
  const storedToken = readCookie(request, CSRF_COOKIE);
  response.locals.csrfToken = storedToken ?? createToken();
  if (!storedToken) writeCookie(response, CSRF_COOKIE, response.locals.csrfToken);
  next();
}

/** A sibling subdomain can set cookies, so the browser's `Sec-Fetch-Site` is checked as well. */
export function verifyCsrfToken(request, response, next) {
  if (SAFE_METHODS.includes(request.method)) return next();
  const isSameOrigin = (request.get('Sec-Fetch-Site') ?? 'same-origin') === 'same-origin';
  const hasToken = timingSafeEqual(
    hashToken(String(request.body?.csrfToken)),
    hashToken(response.locals.csrfToken),
  );
  if (isSameOrigin && hasToken) return next();
  throw new ApiError(403, 'invalid_csrf_token', 'This form has expired. Reload it and try again.');
}
