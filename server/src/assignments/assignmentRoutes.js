import { Router } from 'express';

import { getAssignment, listAssignments, previewQuestions } from './assignmentService.js';
import {
  copyAssignment,
  createAssignment,
  deleteDraft,
  publishAssignment,
  replaceDraft,
} from './draftService.js';
import { closeAssignment, extendAssignment, setQuestionDropped } from './scheduleService.js';

export function createAssignmentRouter(context) {
  return Router()
    .get('/classes/:classId/questions', async ({ user, params, query }, response) => {
      response.json(await previewQuestions(context, user, { ...query, ...params }));
    })
    .get('/assignments', async ({ user, query }, response) => {
      response.json(await listAssignments(context, user, query));
    })
    .post('/assignments', async ({ user, body }, response) => {
      response.status(201).json(await createAssignment(context, user, body));
    })
    .get('/assignments/:assignmentId', async ({ user, params }, response) => {
      response.json(await getAssignment(context, user, params.assignmentId));
    })
    .put('/assignments/:assignmentId', async ({ user, params, body }, response) => {
      response.json(await replaceDraft(context, user, params.assignmentId, body));
    })
    .delete('/assignments/:assignmentId', async ({ user, params }, response) => {
      await deleteDraft(context, user, params.assignmentId);
      response.status(204).end();
    })
    .post('/assignments/:assignmentId/publish', async ({ user, params }, response) => {
      response.json(await publishAssignment(context, user, params.assignmentId));
    })
    .post('/assignments/:assignmentId/copy', async ({ user, params, body }, response) => {
      response.status(201).json(await copyAssignment(context, user, params.assignmentId, body));
    })
    .post('/assignments/:assignmentId/extend', async ({ user, params, body }, response) => {
      response.json(await extendAssignment(context, user, params.assignmentId, body));
    })
    .post('/assignments/:assignmentId/close', async ({ user, params }, response) => {
      await closeAssignment(context, user, params.assignmentId);
      response.status(204).end();
    })
    .patch('/assignments/:assignmentId/questions/:questionId', async (request, response) => {
      await setQuestionDropped(context, request.user, { ...request.params, ...request.body });
      response.status(204).end();
    });
}
