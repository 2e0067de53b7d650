import { Router } from 'express';

import { createRateLimiter } from '../createRateLimiter.js';
import { reportQuestion } from './reportService.js';

export const REPORT_LIMIT_PER_USER = { name: 'report', limit: 30, windowSeconds: 3600 };

export function createReportRouter(context) {
  const limiter = createRateLimiter(context.pool, REPORT_LIMIT_PER_USER);

  return Router().post('/question-reports', async (request, response) => {
    await limiter.consume(request.user.id);
    await reportQuestion(context, request.user, request.body);
    response.status(204).end();
  });
}
