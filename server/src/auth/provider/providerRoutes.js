import { Router } from 'express';

import { createRateLimiter } from '../../createRateLimiter.js';
import { AUTH_LIMIT_PER_IP } from '../authRoutes.js';
import { createOwnerVerifier } from '../createOwnerVerifier.js';
import { startSession } from '../sessionService.js';
import { CALLBACK_PATH } from './createIdentityProvider.js';
import { linkProvider, signInWithProvider, signUpWithProvider } from './providerAccountService.js';
import { finishFlow, startFlow } from './providerFlowService.js';

export function createProviderRouter(context) {
  const ipLimiter = createRateLimiter(context.pool, AUTH_LIMIT_PER_IP);
  const verifyOwner = createOwnerVerifier(context);

  return Router()
    .post('/auth/provider/start', async (request, response) => {
      await ipLimiter.consume(request.ip);
      response.status(201).json(await startFlow(context));
    })
    .get(CALLBACK_PATH, async (request, response) => {
      const appUrl = await finishFlow(context, request.query);
      response.status(303).location(appUrl).set('Cache-Control', 'no-store').end();
    })
    .post('/auth/provider/login', async (request, response) => {
      response.json(await signInWithProvider(context, request.body.providerProof));
    })
    .post('/auth/provider/signup', async (request, response) => {
      const user = await signUpWithProvider(context, request.body);
      response.status(201).json(await startSession(context, user));
    })
    .post('/auth/provider/link', async (request, response) => {
      const user = await linkProvider(context, verifyOwner, request.body);
      response.json(await startSession(context, user));
    });
}
