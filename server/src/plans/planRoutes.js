import { Router } from 'express';

import { createRateLimiter } from '../createRateLimiter.js';
import { serializeUser } from '../users/userService.js';
import { redeemReceipt } from './planService.js';

const RECEIPT_LIMIT_PER_USER = { name: 'receipt', limit: 60, windowSeconds: 3600 };

export function createPlanRouter(context) {
  const limiter = createRateLimiter(context.pool, RECEIPT_LIMIT_PER_USER);

  return Router().post('/receipts', async (request, response) => {
    await limiter.consume(request.user.id);
    const user = await redeemReceipt(context, request.user, request.body.receipt);
    response.json(serializeUser(context, user));
  });
}
