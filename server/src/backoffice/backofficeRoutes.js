import cookieParser from 'cookie-parser';
import { Router } from 'express';

import { createNotFoundError } from '../ApiError.js';
import { handlePageError, PAGE_MIDDLEWARE } from '../pages/pageMiddleware.js';
import { attachBankCache } from './cache/attachBankCache.js';
import { createCoverageRouter } from './coverage/coverageRoutes.js';
import { createEditorRouter } from './editor/editorRoutes.js';
import { createImportRouter, receiveCsvUpload } from './imports/importRoutes.js';
import { LABELS, NOTICES } from './labels.js';
import { createMisconceptionRouter } from './misconceptions/misconceptionRoutes.js';
import { createQuestionRouter } from './questions/questionRoutes.js';
import { createReviewRouter } from './review/reviewRoutes.js';
import { issueCsrfToken, verifyCsrfToken } from './session/csrfProtection.js';
import { createSignInRouter, requireReviewer } from './session/sessionRoutes.js';

const ROUTER_FACTORIES = [
  createCoverageRouter,
  createEditorRouter,
  createImportRouter,
  createMisconceptionRouter,
  createQuestionRouter,
  createReviewRouter,
];

function setTemplateValues(request, response, next) {
  response.locals.labels = LABELS;
  response.locals.notice = NOTICES.get(request.query.notice);
  next();
}

export function createBackofficeRouter(context) {
  return Router()
    .use(PAGE_MIDDLEWARE, cookieParser(), issueCsrfToken, setTemplateValues)
    .use(createSignInRouter(context))
    .use(requireReviewer(context))
    .post('/import', receiveCsvUpload)
    .use(verifyCsrfToken, attachBankCache(context))
    .use(ROUTER_FACTORIES.map((createRouter) => createRouter(context)))
    .use(() => {
      throw createNotFoundError('That page');
    })
    .use(handlePageError(context.logger));
}
