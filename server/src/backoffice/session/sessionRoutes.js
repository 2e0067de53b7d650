import { Router } from 'express';
import { z } from 'zod';

import { ApiError } from '../../ApiError.js';
import { AUTH_LIMIT_PER_IP } from '../../auth/authRoutes.js';
import { createCredentialVerifier } from '../../auth/passwordService.js';
import { endSession, findSessionUser, startSession } from '../../auth/sessionService.js';
import { createRateLimiter } from '../../createRateLimiter.js';
import { parseInput } from '../../pages/pageMiddleware.js';
import { clearCookie, readCookie, writeCookie } from './cookies.js';
import { verifyCsrfToken } from './csrfProtection.js';

const SESSION_COOKIE = 'secantly_session';
const SESSION_AUDIENCE = 'backoffice';

const NEXT_PATH = z
  .string()
  .regex(/^\/backoffice(\/|$)/)
  .catch('/backoffice');
const SIGN_IN_FORM = z.object({ email: z.string(), password: z.string(), next: NEXT_PATH });

const SIGN_IN_ERRORS = {
  401: 'That e-mail address or password is not right.',
  403: 'This account is not a reviewer. Ask whoever runs your Secantly server to make it one.',
  429: 'Too many tries. Wait 15 minutes, then try again.',
};

export function createSignInRouter(context) {
  const ipLimiter = createRateLimiter(context.pool, AUTH_LIMIT_PER_IP);
  const verifyCredentials = createCredentialVerifier(context);

  return Router()
    .get('/sign-in', (request, response) => {
      response.render('backoffice/signIn', { next: NEXT_PATH.parse(request.query.next) });
    })
    .post('/sign-in', verifyCsrfToken, async (request, response) => {
      const { email, password, next } = parseInput(SIGN_IN_FORM, request.body);
      try {
        await ipLimiter.consume(request.ip);
        const user = await verifyCredentials({ email, password });
        if (!user.isReviewer) throw new ApiError(403, 'forbidden', 'The user is not a reviewer');
        const { token } = await startSession(context, user, SESSION_AUDIENCE);
        writeCookie(response, SESSION_COOKIE, token);
        response.redirect(303, next);
      } catch (error) {
        const errorMessage = SIGN_IN_ERRORS[error.status];
        if (!errorMessage) throw error;
        response.status(error.status).render('backoffice/signIn', { email, next, errorMessage });
      }
    })
    .post('/sign-out', verifyCsrfToken, async (request, response) => {
      const token = readCookie(request, SESSION_COOKIE);
      if (token) await endSession(context, token);
      clearCookie(response, SESSION_COOKIE);
      response.redirect(303, '/backoffice/sign-in');
    });
}

/** Reads the flag on every request, so revoking it takes effect at once. */
export function requireReviewer(context) {
  return async (request, response, next) => {
    const token = readCookie(request, SESSION_COOKIE);
    const user = token && (await findSessionUser(context, token, SESSION_AUDIENCE));
    if (user?.isReviewer) {
      request.user = response.locals.user = user;
      return next();
    }
    if (request.method !== 'GET') {
      const message = 'You are signed out. Sign in from another tab, then reload this page.';
      throw new ApiError(401, 'unauthenticated', message);
    }
    response.redirect(303, `/backoffice/sign-in?next=${encodeURIComponent(request.originalUrl)}`);
  };
}
