import { Router } from 'express';

import { listAttempts, recordAttempts } from './attemptService.js';

export function createAttemptRouter(context) {
  return Router()
    .post('/attempts', async (request, response) => {
      response.json(await recordAttempts(context, request.user, request.body));
    })
    .get('/attempts', async (request, response) => {
      response.json(await listAttempts(context, request.user, request.query));
    });
}
