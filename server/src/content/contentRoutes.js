import { Router } from 'express';

import { findQuestionSet, listConcepts, loadQuestionSet } from './contentService.js';

export function createContentRouter(context) {
  return Router()
    .get('/concepts', async (request, response) => {
      const curriculum = request.query.curriculum ?? request.user.curriculum;
      response.json({ concepts: await listConcepts(context, curriculum) });
    })
    .get('/questions', async (request, response) => {
      const questionSet = await findQuestionSet(context, request.query);
      response.set('ETag', `W/"${questionSet.version}"`);
      if (request.fresh) return response.status(304).end();
      response.json(await loadQuestionSet(context, questionSet));
    });
}
