import { Router } from 'express';

import { createRateLimiter } from '../createRateLimiter.js';
import { getChildProgress } from './childService.js';
import {
  createLinkCode,
  getParentLinks,
  listChildren,
  redeemLinkCode,
  removeParentLink,
} from './linkService.js';

const CREATE_LIMIT_PER_ACCOUNT = { name: 'create-link-code', limit: 20, windowSeconds: 900 };
const REDEEM_LIMIT_PER_ACCOUNT = { name: 'redeem-link-code', limit: 10, windowSeconds: 900 };
/** High enough for a parents' evening on the school's network. */
const REDEEM_LIMIT_PER_IP = { name: 'redeem-link-code-ip', limit: 1000, windowSeconds: 900 };

export function createParentRouter(context) {
  const createLimiter = createRateLimiter(context.pool, CREATE_LIMIT_PER_ACCOUNT);
  const redeemLimiter = createRateLimiter(context.pool, REDEEM_LIMIT_PER_ACCOUNT);
  const redeemIpLimiter = createRateLimiter(context.pool, REDEEM_LIMIT_PER_IP);

  return Router()
    .get('/parent-links', async ({ user }, response) => {
      response.json(await getParentLinks(context, user));
    })
    .post('/parent-links', async ({ user }, response) => {
      await createLimiter.consume(user.id);
      response.status(201).json(await createLinkCode(context, user));
    })
    .post('/parent-links/redeem', async ({ user, ip, body }, response) => {
      await redeemLimiter.consume(user.id);
      await redeemIpLimiter.consume(ip);
      response.json(await redeemLinkCode(context, user, body.code));
    })
    .delete('/parents/:parentId', async ({ user, params }, response) => {
      await removeParentLink(context, { parentId: params.parentId, studentId: user.id });
      response.status(204).end();
    })
    .get('/children', async ({ user }, response) => {
      response.json({ children: await listChildren(context, user) });
    })
    .delete('/children/:studentId', async ({ user, params }, response) => {
      await removeParentLink(context, { parentId: user.id, studentId: params.studentId });
      response.status(204).end();
    })
    .get('/children/:studentId/progress', async ({ user, params }, response) => {
      response.json(await getChildProgress(context, user, params.studentId));
    });
}
