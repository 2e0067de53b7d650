import { Router } from 'express';

import { serializeUser, updateProfile } from './userService.js';

export function createUserRouter(context) {
  return Router()
    .get('/me', (request, response) => {
      response.json(serializeUser(context, request.user));
    })
    .patch('/me', async (request, response) => {
      const user = await updateProfile(context, request.user, request.body);
      response.json(serializeUser(context, user));
    });
}
