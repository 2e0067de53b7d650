import { Router } from 'express';
import { z } from 'zod';

import { parseInput } from '../../pages/pageMiddleware.js';
import { deleteReports, selectReportedQuestions } from '../../reports/reportQueries.js';
import { createPager, getPageBounds } from '../pagination.js';
import {
  PAGE_NUMBER,
  POSITIVE_INTEGER,
  requireQuestionId,
  TEXT_FILTER,
} from '../requestSchemas.js';
import { loadConceptPage, loadQueuePage } from './reviewPages.js';
import { approveQuestions, retireQuestion, returnQuestions } from './reviewService.js';

const MAX_COMMENT_LENGTH = 2000;

/** A form names the questions that its page showed as `id:version id:version …`. */
const REFERENCES = z
  .string()
  .transform((text) =>
    text
      .trim()
      .split(' ')
      .map((reference) => reference.split(':')),
  )
  .pipe(z.array(z.tuple([z.guid(), POSITIVE_INTEGER])))
  .transform((pairs) => pairs.map(([id, version]) => ({ id, version })));

const REVIEW_FORM = z.object({
  references: REFERENCES,
  comment: z.string().trim().max(MAX_COMMENT_LENGTH).default(''),
  templateName: z.string().default(''),
});
const RETIRE_FORM = z.object({ isVoided: z.stringbool() });
const DISMISS_FORM = z.object({ createdUntil: z.iso.datetime().pipe(z.coerce.date()) });

function formatReturnUrl({ conceptId }, { references, templateName }, notice) {
  if (!conceptId) return `/backoffice/questions/${references[0].id}?notice=${notice}`;
  const fragment = templateName && `#${templateName}`;
  return `/backoffice/concepts/${encodeURIComponent(conceptId)}?notice=${notice}${fragment}`;
}

export function createReviewRouter(context) {
  return Router()
    .param('questionId', requireQuestionId)
    .get('/', async (request, response) => {
      response.render('backoffice/queue', await loadQueuePage(context, request));
    })
    .get('/concepts/:conceptId', async (request, response) => {
      const page = await loadConceptPage(context, request, request.params.conceptId);
      const expandedTemplate = TEXT_FILTER.parse(request.query.expand);
      response.render('backoffice/concept', { ...page, expandedTemplate });
    })
    .post(['/approve', '/concepts/:conceptId/approve'], async (request, response) => {
      const form = parseInput(REVIEW_FORM, request.body);
      await approveQuestions(context, request.user, form.references);
      response.redirect(303, formatReturnUrl(request.params, form, 'approved'));
    })
    .post(['/return', '/concepts/:conceptId/return'], async (request, response) => {
      const form = parseInput(REVIEW_FORM, request.body);
      await returnQuestions(context, request.user, form);
      response.redirect(303, formatReturnUrl(request.params, form, 'returned'));
    })
    .post(
      '/questions/:questionId/retire',
      async ({ params: { questionId }, user, body }, response) => {
        await retireQuestion(context, user, { questionId, ...parseInput(RETIRE_FORM, body) });
        response.redirect(303, `/backoffice/questions/${questionId}?notice=retired`);
      },
    )
    .get('/reports', async (request, response) => {
      const page = PAGE_NUMBER.parse(request.query.page);
      const questions = await selectReportedQuestions(context.pool, getPageBounds(page));
      response.render('backoffice/reports', {
        questions,
        pager: createPager({ page }, questions[0]?.totalCount),
      });
    })
    .post('/questions/:questionId/dismiss-reports', async (request, response) => {
      const { createdUntil } = parseInput(DISMISS_FORM, request.body);
      await deleteReports(context.pool, request.params.questionId, createdUntil);
      response.redirect(303, '/backoffice/reports?notice=dismissed');
    });
}
