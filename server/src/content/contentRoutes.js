import { Router } from 'express';

import { createVersionedJsonSender } from '../createVersionedJsonSender.js';
import { findQuestionSet, listConcepts, loadQuestionSet } from './contentService.js';

export function createContentRouter(context) {
  const sendVersionedJson = createVersionedJsonSender();

  return Router()
    .get('/concepts', async (request, response) => {
      const curriculum = request.query.curriculum ?? request.user.curriculum;
      response.json({ concepts: await listConcepts(context, curriculum) });
    })
    .get('/questions', async (request, response) => {
      const questionSet = await findQuestionSet(context, request.query);
      await sendVersionedJson(response, questionSet.version, () =>
        loadQuestionSet(context, questionSet),
      );
    });
}
