import { Router } from 'express';

import { createRateLimiter } from '../createRateLimiter.js';
import {
  createClass,
  getClass,
  listClasses,
  replaceJoinCode,
  updateClass,
} from './classService.js';
import {
  joinClass,
  leaveClass,
  listJoinedClasses,
  removeStudent,
  setExtraTime,
} from './enrollmentService.js';

export const JOIN_LIMIT_PER_STUDENT = { name: 'join', limit: 20, windowSeconds: 900 };
/** High enough for a whole school behind one IP address to join in the same lesson. */
const JOIN_LIMIT_PER_IP = { name: 'join-ip', limit: 3000, windowSeconds: 900 };

export function createClassRouter(context) {
  const studentLimiter = createRateLimiter(context.pool, JOIN_LIMIT_PER_STUDENT);
  const ipLimiter = createRateLimiter(context.pool, JOIN_LIMIT_PER_IP);

  return Router()
    .get('/classes', async ({ user }, response) => {
      response.json(await listClasses(context, user));
    })
    .post('/classes', async ({ user, body }, response) => {
      response.status(201).json(await createClass(context, user, body));
    })
    .post('/classes/join', async ({ user, body, ip }, response) => {
      await studentLimiter.consume(user.id);
      await ipLimiter.consume(ip);
      response.json(await joinClass(context, user, body));
    })
    .get('/classes/:classId', async ({ user, params }, response) => {
      response.json(await getClass(context, user, params.classId));
    })
    .patch('/classes/:classId', async ({ user, params, body }, response) => {
      response.json(await updateClass(context, user, params.classId, body));
    })
    .post('/classes/:classId/join-code', async ({ user, params }, response) => {
      response.json(await replaceJoinCode(context, user, params.classId));
    })
    .patch('/classes/:classId/students/:studentId', async ({ user, params, body }, response) => {
      await setExtraTime(context, user, { ...params, ...body });
      response.status(204).end();
    })
    .delete('/classes/:classId/students/:studentId', async ({ user, params }, response) => {
      await removeStudent(context, user, params);
      response.status(204).end();
    })
    .get('/me/classes', async ({ user }, response) => {
      response.json({ classes: await listJoinedClasses(context, user) });
    })
    .delete('/me/classes/:classId', async ({ user, params }, response) => {
      await leaveClass(context, user, params.classId);
      response.status(204).end();
    });
}
