import { Router } from 'express';

import { createOwnerVerifier } from '../auth/createOwnerVerifier.js';
import { changePassword } from '../auth/credentialService.js';
import { createRateLimiter } from '../createRateLimiter.js';
import { deleteAccount } from './deleteAccount.js';
import { exportUserData } from './exportUserData.js';
import { serializeUser, updateProfile } from './userService.js';

const EXPORT_LIMIT_PER_USER = { name: 'export', limit: 10, windowSeconds: 900 };

export function createUserRouter(context) {
  const exportLimiter = createRateLimiter(context.pool, EXPORT_LIMIT_PER_USER);
  const verifyOwner = createOwnerVerifier(context);

  return Router()
    .get('/me', (request, response) => {
      response.json(serializeUser(context, request.user));
    })
    .patch('/me', async (request, response) => {
      const user = await updateProfile(context, request.user, request.body);
      response.json(serializeUser(context, user));
    })
    .delete('/me', async (request, response) => {
      await verifyOwner(request.user, request.body);
      await deleteAccount(context, request.user);
      response.status(204).end();
    })
    .get('/me/export', async (request, response) => {
      await exportLimiter.consume(request.user.id);
      response.set('Cache-Control', 'no-store').json(await exportUserData(context, request.user));
    })
    .put('/me/password', async ({ user, token, body }, response) => {
      const { newPassword, ...proof } = body;
      await verifyOwner(user, proof);
      const isEmailVerified = proof.signInCode !== undefined;
      const change = { user, token, newPassword, isEmailVerified };
      response.json(serializeUser(context, await changePassword(context, change)));
    });
}
