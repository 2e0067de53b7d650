import { Router } from 'express';

import {
  getStudentWork,
  listStudentAssignments,
  startAssignment,
  submitExam,
} from './submissionService.js';

export function createSubmissionRouter(context) {
  return Router()
    .get('/me/assignments', async ({ user }, response) => {
      const assignments = await listStudentAssignments(context, user.id);
      response.json({ assignments, serverTime: context.clock.getNow().toISOString() });
    })
    .get('/me/assignments/:assignmentId', async ({ user, params }, response) => {
      response.json(await getStudentWork(context, user, params.assignmentId));
    })
    .post('/assignments/:assignmentId/start', async ({ user, params }, response) => {
      response.json(await startAssignment(context, user, params.assignmentId));
    })
    .post('/assignments/:assignmentId/submit', async ({ user, params }, response) => {
      response.json(await submitExam(context, user, params.assignmentId));
    });
}
