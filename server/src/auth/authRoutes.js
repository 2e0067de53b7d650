import { Router } from 'express';

import { createRateLimiter } from '../createRateLimiter.js';
import { createUser } from '../users/userService.js';
import { claimAccount } from './credentialService.js';
import { createCredentialVerifier, hashPassword } from './passwordService.js';
import { endSession, startSession } from './sessionService.js';
import { createSignInCodeSender, createSignInCodeVerifier } from './signInCodeService.js';

/** High enough for a whole school behind one IP address to sign up in the same lesson. */
export const AUTH_LIMIT_PER_IP = { name: 'auth', limit: 3000, windowSeconds: 900 };

export function createAuthRouter(context) {
  const ipLimiter = createRateLimiter(context.pool, AUTH_LIMIT_PER_IP);
  const verifyCredentials = createCredentialVerifier(context);
  const sendSignInCode = createSignInCodeSender(context);
  const verifySignInCode = createSignInCodeVerifier(context);

  return Router()
    .get('/auth/options', (request, response) => {
      const { mailer, identityProvider } = context;
      response.json({
        areCodesAvailable: Boolean(mailer),
        providerName: identityProvider?.name ?? null,
      });
    })
    .post('/auth/signup', async (request, response) => {
      await ipLimiter.consume(request.ip);
      const { password, ...account } = request.body;
      const passwordHash = await hashPassword(password);
      const user = await createUser(context, { ...account, passwordHash });
      response.status(201).json(await startSession(context, user));
    })
    .post('/auth/login', async (request, response) => {
      await ipLimiter.consume(request.ip);
      response.json(await startSession(context, await verifyCredentials(request.body)));
    })
    .post('/auth/codes', async (request, response) => {
      await ipLimiter.consume(request.ip);
      await sendSignInCode(request.body.email);
      response.status(204).end();
    })
    .post('/auth/codes/redeem', async (request, response) => {
      await ipLimiter.consume(request.ip);
      const { newPassword, ...credentials } = request.body;
      const user = await claimAccount(context, await verifySignInCode(credentials), newPassword);
      response.json(await startSession(context, user));
    })
    .post('/auth/logout', async (request, response) => {
      await endSession(context, request.token);
      response.status(204).end();
    });
}
