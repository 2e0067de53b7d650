import { findSessionUser } from '../auth/sessionService.js';

/**
 * Sets `request.user` and `request.token` for a valid bearer token. It runs before the contract's
 * role check, because the validator would report a database failure as a 401.
 */
export function authenticate(context) {
  return async (request, response, next) => {
    request.token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (request.token) request.user = await findSessionUser(context, request.token);
    next();
  };
}
