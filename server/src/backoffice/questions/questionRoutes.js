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
import { loadQuestionPage, searchPendingQuestions, searchQuestions } from './questionPages.js';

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
      const { questions, totalCount } = await searchQuestions(context, request, filters);
      response.render('backoffice/questions', {
        filters,
        questions,
        pager: createPager(filters, totalCount),
        chapters: await listChapters(context, request.bankCache),
      });
    })
    .get('/questions/:questionId', async (request, response) => {
      const page = await loadQuestionPage(context, request.user, request.params.questionId);
      // A notice follows a decision, after which the page links to the next question to review.
      const pending = response.locals.notice && (await searchPendingQuestions(context, request));
      const nextQuestion = pending?.questions.find(({ id }) => id !== page.view.id);
      response.render('backoffice/question', { ...page, nextQuestion });
    });
}
