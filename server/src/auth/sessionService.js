import { hash, randomBytes } from 'node:crypto';

import { addDays } from 'date-fns/addDays';

import { serializeUser } from '../users/userService.js';
import { deleteSession, insertSession, selectSessionUser } from './sessionQueries.js';

const SESSION_LIFETIME_DAYS = 365;
const TOKEN_BYTE_COUNT = 32;

export const createToken = () => randomBytes(TOKEN_BYTE_COUNT).toString('base64url');

/** Only the hash is stored, so a copy of the database cannot be used to sign in. */
export const hashToken = (token) => hash('sha256', token, 'buffer');

export async function startSession(context, user, lifetimeDays = SESSION_LIFETIME_DAYS) {
  const token = createToken();
  const now = context.clock.getNow();
  await insertSession(context.pool, {
    tokenHash: hashToken(token),
    userId: user.id,
    credentialVersion: user.credentialVersion,
    now,
    expiresAt: addDays(now, lifetimeDays),
  });
  return { token, user: serializeUser(context, user) };
}

export function findSessionUser({ pool, clock }, token) {
  return selectSessionUser(pool, { tokenHash: hashToken(token), now: clock.getNow() });
}

export function endSession({ pool }, token) {
  return deleteSession(pool, hashToken(token));
}
