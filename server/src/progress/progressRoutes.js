import { Router } from 'express';

import { getProgress, listMistakes } from './progressService.js';

export function createProgressRouter(context) {
  return Router()
    .get('/progress', async (request, response) => {
      response.json(await getProgress(context, request.user));
    })
    .get('/mistakes', async (request, response) => {
      response.json(await listMistakes(context, request.user));
    });
}
