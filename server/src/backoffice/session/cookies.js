const COOKIE_OPTIONS = { httpOnly: true, sameSite: 'lax', path: '/backoffice' };

/** cookie-parser turns a value that starts with `j:` into an object, which is no token. */
export function readCookie(request, name) {
  const value = request.cookies[name];
  return typeof value === 'string' && value !== '' ? value : undefined;
}

/** Behind a proxy, `secure` depends on TRUSTED_PROXY_COUNT and `X-Forwarded-Proto`. */
export function writeCookie(response, name, value) {
  response.cookie(name, value, { ...COOKIE_OPTIONS, secure: response.req.secure });
}

export function clearCookie(response, name) {
  response.clearCookie(name, COOKIE_OPTIONS);
}
