import {
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@secantly/domain/rules/accountLimits.js';
import { normalizeCode } from '@secantly/domain/rules/codes.js';
import { addMinutes } from 'date-fns/addMinutes';

import { ApiError } from '../ApiError.js';
import { createRandomCode } from '../createRandomCode.js';
import { createRateLimiter } from '../createRateLimiter.js';
import { normalizeEmail } from '../normalizeText.js';
import { hashPassword, isPasswordCorrect } from './passwordService.js';
import { deleteSignInCode, selectSignInCodeUser, upsertSignInCode } from './signInCodeQueries.js';

const REQUEST_LIMIT_PER_EMAIL = { name: 'sign-in code request', limit: 5, windowSeconds: 900 };
const GUESS_LIMIT_PER_EMAIL = { name: 'sign-in code guess', limit: 10, windowSeconds: 900 };

function createCodeMessage(email, code) {
  const groupedCode = code.match(/.{4}/g).join('-');
  return {
    to: email,
    subject: 'Your Secantly sign-in code',
    text: [
      `Your sign-in code is ${groupedCode}`,
      `It works once, in the next ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Never share it: it can sign in to your Secantly account, change its password or delete it.`,
      'If you did not ask for a code, you can ignore this message.',
    ].join('\n\n'),
  };
}

/**
 * Returns `sendSignInCode(email)`, which resolves alike whether or not `email` has an account and
 * whether or not the mail is delivered. It throws a 429, or a 409 when `context.mailer` is null.
 */
export function createSignInCodeSender(context) {
  const { pool, clock, logger } = context;
  const limiter = createRateLimiter(pool, REQUEST_LIMIT_PER_EMAIL);

  return async function sendSignInCode(enteredEmail) {
    if (!context.mailer) throw new ApiError(409, 'codes_unavailable', 'SMTP_URL is not set');
    const email = normalizeEmail(enteredEmail);
    await limiter.consume(email);
    const code = createRandomCode(SIGN_IN_CODE_LENGTH);
    const isStored = await upsertSignInCode(pool, {
      email,
      // A code is short enough to be recovered from a fast hash.
      codeHash: await hashPassword(code),
      expiresAt: addMinutes(clock.getNow(), SIGN_IN_CODE_LIFETIME_MINUTES),
    });
    if (!isStored) return;
    // Not awaited, since the SMTP round trip would reveal the account through the response time.
    context.mailer.sendMail(createCodeMessage(email, code)).catch((error) => {
      // An SMTP rejection can quote the recipient.
      const message = error.message.replaceAll(email, '[recipient]');
      logger.error({ error: { code: error.code, message } }, 'Sign-in code was not sent');
    });
  };
}

/**
 * Returns `verifySignInCode({ email, signInCode })`, which consumes the code and resolves to its
 * user, or throws a 400 or 429. To sign that user in, pass them to `claimAccount` first.
 */
export function createSignInCodeVerifier({ pool, clock }) {
  const limiter = createRateLimiter(pool, GUESS_LIMIT_PER_EMAIL);

  return async function verifySignInCode(credentials) {
    const email = normalizeEmail(credentials.email);
    await limiter.consume(email);
    const { codeHash, ...user } =
      (await selectSignInCodeUser(pool, { email, now: clock.getNow() })) ?? {};
    const isConsumed =
      (await isPasswordCorrect(codeHash, normalizeCode(credentials.signInCode))) &&
      (await deleteSignInCode(pool, { userId: user.id, codeHash }));
    if (!isConsumed) {
      throw new ApiError(400, 'invalid_sign_in_code', 'signInCode is wrong, used or expired', {
        field: 'signInCode',
      });
    }
    await limiter.reset(email);
    return user;
  };
}
