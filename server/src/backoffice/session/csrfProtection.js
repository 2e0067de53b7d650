import { hash, randomBytes, timingSafeEqual } from 'node:crypto';

import { ApiError } from '../../ApiError.js';
import { readCookie, writeCookie } from './cookies.js';

const CSRF_COOKIE = 'secantly_csrf';
const TOKEN_BYTE_COUNT = 32;
const SAFE_METHODS = ['GET', 'HEAD'];

const hashText = (text) => hash('sha256', text, 'buffer');

/** The token outlives a session, so an open form can still be saved after signing in again. */
export function issueCsrfToken(request, response, next) {
  const storedToken = readCookie(request, CSRF_COOKIE);
  response.locals.csrfToken = storedToken ?? randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  if (!storedToken) writeCookie(response, CSRF_COOKIE, response.locals.csrfToken);
  next();
}

/** A sibling subdomain can set cookies, so the browser's `Sec-Fetch-Site` is checked as well. */
export function verifyCsrfToken(request, response, next) {
  if (SAFE_METHODS.includes(request.method)) return next();
  const isSameOrigin = (request.get('Sec-Fetch-Site') ?? 'same-origin') === 'same-origin';
  const hasToken = timingSafeEqual(
    hashText(String(request.body?.csrfToken)),
    hashText(response.locals.csrfToken),
  );
  if (isSameOrigin && hasToken) return next();
  throw new ApiError(403, 'invalid_csrf_token', 'This form has expired. Reload it and try again.');
}
