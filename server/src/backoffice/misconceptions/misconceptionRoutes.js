import { promisify } from 'node:util';

import { Router } from 'express';
import { z } from 'zod';

import { parseInput } from '../../pages/pageMiddleware.js';
import { listChapters } from '../coverage/coverageService.js';
import { createPager, getPageBounds } from '../pagination.js';
import { PAGE_NUMBER, POSITIVE_INTEGER, TEXT_FILTER } from '../requestSchemas.js';
import { selectMisconceptionPage } from './misconceptionQueries.js';
import {
  checkMisconception,
  createMisconception,
  editMisconception,
  findMisconception,
} from './misconceptionService.js';

const TEXT = z.string().trim().default('');
const FILTERS = z.object({ search: TEXT_FILTER, conceptId: TEXT_FILTER, page: PAGE_NUMBER });
const FORM = z.object({ conceptId: TEXT, label: TEXT, explanation: TEXT });
const EDIT_FORM = FORM.extend({ version: POSITIVE_INTEGER });

const formatSavedUrl = (id) => `/backoffice/misconceptions/${encodeURIComponent(id)}?notice=saved`;

export function createMisconceptionRouter(context) {
  async function renderEditor(response, values) {
    const chapters = await listChapters(context, response.req.bankCache);
    response.render('backoffice/misconception', { ...values, chapters });
  }

  return Router()
    .get('/misconceptions', async (request, response) => {
      const filters = FILTERS.parse(request.query);
      const bounds = getPageBounds(filters.page);
      const misconceptions = await request.bankCache.fetchValue(['misconceptions', filters], () =>
        selectMisconceptionPage(context.pool, filters, bounds),
      );
      response.render('backoffice/misconceptions', {
        filters,
        misconceptions,
        pager: createPager(filters, misconceptions[0]?.totalCount),
        chapters: await listChapters(context, request.bankCache),
      });
    })
    .post('/misconceptions/preview', async (request, response) => {
      const fields = parseInput(FORM, request.body);
      const renderTemplate = promisify(response.render).bind(response);
      response.json({
        previewHtml: await renderTemplate('backoffice/misconceptionPreview', { fields }),
        problems: await checkMisconception(context, fields),
      });
    })
    .get('/misconceptions/new', (request, response) =>
      renderEditor(response, { fields: parseInput(FORM, request.query) }),
    )
    .post('/misconceptions/new', async (request, response) => {
      const fields = parseInput(FORM, request.body);
      const problems = await checkMisconception(context, fields);
      if (problems.length > 0) return renderEditor(response.status(422), { fields, problems });
      response.redirect(303, formatSavedUrl(await createMisconception(context, fields)));
    })
    .get('/misconceptions/:misconceptionId', async (request, response) => {
      const stored = await findMisconception(context, request.params.misconceptionId);
      await renderEditor(response, { fields: stored, stored });
    })
    .post('/misconceptions/:misconceptionId', async (request, response) => {
      const stored = await findMisconception(context, request.params.misconceptionId);
      const { id, conceptId } = stored;
      const fields = { ...parseInput(EDIT_FORM, request.body), id, conceptId };
      const problems = await checkMisconception(context, fields);
      if (problems.length > 0) {
        return renderEditor(response.status(422), { fields, stored, problems });
      }
      if (await editMisconception(context, fields))
        return response.redirect(303, formatSavedUrl(id));
      // The page shows the other reviewer's text, so saving again is an informed replacement.
      const latest = await findMisconception(context, id);
      await renderEditor(response.status(409), {
        fields: { ...fields, version: latest.version },
        stored: latest,
        hasConflict: true,
      });
    });
}
