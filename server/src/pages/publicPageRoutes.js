import { Router } from 'express';
import { z } from 'zod';

import { AUTH_LIMIT_PER_IP } from '../auth/authRoutes.js';
import { createCredentialVerifier } from '../auth/passwordService.js';
import { createSignInCodeSender, createSignInCodeVerifier } from '../auth/signInCodeService.js';
import { createRateLimiter } from '../createRateLimiter.js';
import { deleteAccount } from '../users/deleteAccount.js';
import { handlePageError, PAGE_MIDDLEWARE, parseInput } from './pageMiddleware.js';

const DELETION_FORM = z.object({
  step: z.enum(['password', 'requestCode', 'code']),
  email: z.string(),
  password: z.string().default(''),
  signInCode: z.string().default(''),
});

const DELETION_ERRORS = {
  invalid_credentials: 'That e-mail address or password is not right.',
  invalid_sign_in_code: 'That code is wrong, used or expired.',
  codes_unavailable: 'This server cannot send e-mail. Use your password.',
  too_many_requests: 'Too many tries. Wait 15 minutes, then try again.',
};

/** The deletion form needs no CSRF token: it has no session, and each request carries its proof. */
export function createPublicPageRouter(context) {
  const ipLimiter = createRateLimiter(context.pool, AUTH_LIMIT_PER_IP);
  const sendSignInCode = createSignInCodeSender(context);
  const verifiersByStep = {
    password: createCredentialVerifier(context),
    code: createSignInCodeVerifier(context),
  };
  const { operatorName, contactEmail } = context.config;

  function renderPage(response, name, values) {
    const canSendCodes = Boolean(context.mailer);
    response.render(`public/${name}`, { operatorName, contactEmail, canSendCodes, ...values });
  }

  async function handleDeletionForm(request, response) {
    const { step, email, ...proof } = parseInput(DELETION_FORM, request.body);
    try {
      await ipLimiter.consume(request.ip);
      if (step === 'requestCode') {
        await sendSignInCode(email);
        return renderPage(response, 'deleteAccount', { step: 'code', email });
      }
      await deleteAccount(context, await verifiersByStep[step]({ email, ...proof }));
      renderPage(response, 'accountDeleted');
    } catch (error) {
      const errorMessage = DELETION_ERRORS[error.code];
      if (!errorMessage) throw error;
      renderPage(response.status(error.status), 'deleteAccount', { step, email, errorMessage });
    }
  }

  const showPage = (name) => [PAGE_MIDDLEWARE, (request, response) => renderPage(response, name)];
  return Router()
    .get('/privacy', showPage('privacy'))
    .get('/terms', showPage('terms'))
    .get('/delete-account', showPage('deleteAccount'))
    .post('/delete-account', PAGE_MIDDLEWARE, handleDeletionForm)
    .use(handlePageError(context.logger));
}
