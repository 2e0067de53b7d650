import { Router } from 'express';

import { createRateLimiter } from '../createRateLimiter.js';
import { addSchool, searchSchools } from './schoolService.js';

const ADD_SCHOOL_LIMIT_PER_IP = { name: 'add-school', limit: 300, windowSeconds: 3600 };

export function createSchoolRouter(context) {
  const addSchoolLimiter = createRateLimiter(context.pool, ADD_SCHOOL_LIMIT_PER_IP);

  return Router()
    .get('/schools', async (request, response) => {
      response.json({ schools: await searchSchools(context, request.query.query ?? '') });
    })
    .post('/schools', async (request, response) => {
      await addSchoolLimiter.consume(request.ip);
      response.json(await addSchool(context, request.body));
    });
}
