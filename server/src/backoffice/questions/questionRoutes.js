import { QUESTION_KINDS } from '@secantly/domain/questions/questionKinds.js';
import { CURRICULA } from '@secantly/domain/rules/curricula.js';
import { Router } from 'express';
import { z } from 'zod';

import { listChapters } from '../coverage/coverageService.js';
import { LABELS } from '../labels.js';
import { createPager } from '../pagination.js';
import {
  createFilterSchema,
  PAGE_NUMBER,
  requireQuestionId,
  TEXT_FILTER,
} from '../requestSchemas.js';
import { loadQuestionPage, searchQuestions } from './questionPages.js';

const QUESTION_FILTERS = z.object({
  search: TEXT_FILTER,
  curriculum: createFilterSchema(z.enum(CURRICULA)),
  chapterId: TEXT_FILTER,
  conceptId: TEXT_FILTER,
  level: createFilterSchema(z.enum(Object.keys(LABELS.levels))),
  kind: createFilterSchema(z.enum(QUESTION_KINDS)),
  status: createFilterSchema(z.enum(Object.keys(LABELS.statuses))),
  source: createFilterSchema(z.enum(Object.keys(LABELS.sources))),
  page: PAGE_NUMBER,
});

export function createQuestionRouter(context) {
  return Router()
    .param('questionId', requireQuestionId)
    .get('/questions', async (request, response) => {
      const filters = QUESTION_FILTERS.parse(request.query);
      const questions = await searchQuestions(context, request.user, filters);
      response.render('backoffice/questions', {
        filters,
        questions,
        pager: createPager(filters, questions),
        chapters: await listChapters(context),
      });
    })
    .get('/questions/:questionId', async (request, response) => {
      const page = await loadQuestionPage(context, request.user, request.params.questionId);
      response.render('backoffice/question', page);
    });
}
