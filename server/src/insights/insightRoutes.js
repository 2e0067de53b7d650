import { Router } from 'express';

import { createVersionedJsonSender } from '../createVersionedJsonSender.js';
import { createFollowUp, getCell } from './cellService.js';
import { exportResults } from './exportResults.js';
import { findInsights, getStudentResults, loadInsights } from './insightService.js';

export function createInsightRouter(context) {
  const sendVersionedJson = createVersionedJsonSender();

  return Router()
    .get('/insights/:assignmentId', async (request, response) => {
      const insights = await findInsights(context, request.user, request.params.assignmentId);
      await sendVersionedJson(response, insights.version, () => loadInsights(insights));
    })
    .get('/insights/:assignmentId/cell', async ({ user, params, query }, response) => {
      response.json(await getCell(context, user, params.assignmentId, query));
    })
    .get('/insights/:assignmentId/students/:studentId', async ({ user, params }, response) => {
      response.json(await getStudentResults(context, user, params));
    })
    .post('/insights/:assignmentId/follow-ups', async ({ user, params, body }, response) => {
      response.status(201).json(await createFollowUp(context, user, params.assignmentId, body));
    })
    .get('/insights/:assignmentId/export', async ({ user, params }, response) => {
      const csvText = await exportResults(context, user, params.assignmentId);
      response.attachment('results.csv').send(csvText);
    });
}
