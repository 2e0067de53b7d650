import { EMAIL_PATTERN, MAX_DISPLAY_NAME_LENGTH } from '@secantly/domain/rules/accountLimits.js';
import { addMinutes } from 'date-fns/addMinutes';

import { ApiError, createNotFoundError } from '../../ApiError.js';
import { normalizeEmail, normalizeName } from '../../normalizeText.js';
import { createToken, hashToken } from '../sessionService.js';
import {
  clearFlowState,
  deleteFlow,
  insertFlow,
  selectFinishedFlow,
  updateFlowIdentity,
} from './providerQueries.js';

/** Includes the time that a first sign-in spends on role, course and school. */
const FLOW_LIFETIME_MINUTES = 30;

export function createExpiredFlowError() {
  return new ApiError(400, 'provider_flow_expired', 'providerProof is wrong, used or expired');
}

function getIdentityProvider({ identityProvider }) {
  if (!identityProvider) throw createNotFoundError('An OpenID Connect provider');
  return identityProvider;
}

function convertClaims(claims) {
  if (!EMAIL_PATTERN.test(claims.email)) throw new Error('The email claim is missing or invalid');
  // Leaderboards show the display name, so the given name is a safer suggestion than the full name.
  const name = normalizeName(claims.given_name ?? claims.name ?? '');
  return {
    issuer: claims.iss,
    subject: claims.sub,
    email: normalizeEmail(claims.email),
    isEmailVerified: claims.email_verified === true,
    displayName: [...name].slice(0, MAX_DISPLAY_NAME_LENGTH).join(''),
  };
}

export async function startFlow(context) {
  const provider = getIdentityProvider(context);
  const { authorizationUrl, checks } = await provider
    .createAuthorizationRequest()
    .catch((error) => {
      context.logger.error({ error }, 'OpenID Connect discovery failed');
      throw new ApiError(424, 'provider_failed', 'OpenID Connect discovery failed');
    });
  const flowSecret = createToken();
  const now = context.clock.getNow();
  await insertFlow(context.pool, {
    ...checks,
    secretHash: hashToken(flowSecret),
    now,
    expiresAt: addMinutes(now, FLOW_LIFETIME_MINUTES),
  });
  return { authorizationUrl, returnUrl: provider.appReturnUrl, flowSecret };
}

async function storeCallbackResult(context, provider, callbackQuery) {
  const { pool, clock, logger } = context;
  const { state } = callbackQuery;
  const flow = await clearFlowState(pool, { state, now: clock.getNow() });
  if (!flow) return { error: 'provider_flow_expired' };
  if (callbackQuery.error === 'access_denied') return { error: 'provider_denied' };
  try {
    const identity = convertClaims(await provider.fetchClaims(callbackQuery, { ...flow, state }));
    const returnCode = createToken();
    await updateFlowIdentity(pool, { ...flow, returnCodeHash: hashToken(returnCode) }, identity);
    return { returnCode };
  } catch (error) {
    logger.error({ error, oauthError: error.error }, 'OpenID Connect callback failed');
    return { error: 'provider_failed' };
  }
}

/** Handles the provider's redirect. Returns the app's URL, with a `returnCode` or an `error`. */
export async function finishFlow(context, callbackQuery) {
  const provider = getIdentityProvider(context);
  const result = await storeCallbackResult(context, provider, callbackQuery);
  return `${provider.appReturnUrl}?${new URLSearchParams(result)}`;
}

/**
 * Returns the flow with its identity. Another app that catches the redirect lacks `flowSecret`, and
 * someone who has a victim finish their flow lacks `returnCode`.
 */
export async function getFinishedFlow({ pool, clock }, { flowSecret, returnCode }) {
  const flow = await selectFinishedFlow(pool, {
    secretHash: hashToken(flowSecret),
    returnCodeHash: hashToken(returnCode),
    now: clock.getNow(),
  });
  if (!flow) throw createExpiredFlowError();
  return flow;
}

export async function consumeFlow(database, flow) {
  if (!(await deleteFlow(database, flow.secretHash))) throw createExpiredFlowError();
}
