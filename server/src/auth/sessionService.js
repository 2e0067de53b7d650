import { hash, randomBytes } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import { serializeUser } from '../users/userService.js';
import { deleteSession, insertSession, selectSessionUser } from './sessionQueries.js';

/** A token is valid only for the audience that it was issued to. */
const LIFETIME_DAYS_BY_AUDIENCE = { api: 365, backoffice: 1 };
const TOKEN_BYTE_COUNT = 32;

export const createToken = () => randomBytes(TOKEN_BYTE_COUNT).toString('base64url');

/** Only the hash is stored, so a copy of the database cannot be used to sign in. */
export const hashToken = (token) => hash('sha256', token, 'buffer');

export async function startSession(context, user, audience = 'api') {
  const token = createToken();
  const now = context.clock.getNow();
  await insertSession(context.pool, {
    tokenHash: hashToken(token),
    userId: user.id,
    audience,
    credentialVersion: user.credentialVersion,
    now,
    expiresAt: addDays(now, LIFETIME_DAYS_BY_AUDIENCE[audience]),
  });
  return { token, user: serializeUser(context, user) };
}

export function findSessionUser({ pool, clock }, token, audience = 'api') {
  return selectSessionUser(pool, { tokenHash: hashToken(token), audience, now: clock.getNow() });
}

export function endSession({ pool }, token) {
  return deleteSession(pool, hashToken(token));
}
