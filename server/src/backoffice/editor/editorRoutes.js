import { promisify } from 'node:util';

import { Router } from 'express';
import { z } from 'zod';

import { parseInput } from '../../pages/pageMiddleware.js';
import { findQuestion } from '../questions/questionPages.js';
import { POSITIVE_INTEGER, requireQuestionId } from '../requestSchemas.js';
import { deleteDraft, saveDraft, startCorrection } from './draftService.js';
import { loadEditorPage, loadPreview } from './editorPages.js';
import { pickFormFields } from './formFields.js';
import { submitOwnDrafts } from './submitOwnDrafts.js';

const VERSION_FORM = z.object({ version: POSITIVE_INTEGER });
const DEFAULT_FIELDS = { level: '1', kind: 'mcq', questionPool: 'practice', tolerance: '2' };

function readReference({ params, body }) {
  return params.questionId && { id: params.questionId, ...parseInput(VERSION_FORM, body) };
}

export function createEditorRouter(context) {
  async function renderEditor(response, { fields, draft, ...values }) {
    const page = await loadEditorPage(context, response.req.bankCache, { fields, draft });
    response.render('backoffice/editor', { ...page, ...values });
  }

  async function saveForm(request, response) {
    const fields = pickFormFields(request.body);
    const isSubmitting = request.body.intent === 'submit';
    const reference = readReference(request);
    try {
      const form = { reference, fields, isSubmitting };
      const { questionId, problems } = await saveDraft(context, request.user, form);
      if (!questionId) {
        const draft = reference && { ...(await findQuestion(context, reference.id)), ...reference };
        return await renderEditor(response.status(422), {
          fields,
          draft,
          problems,
          isUnsaved: true,
        });
      }
      const submitPage = problems.length > 0 ? '/edit?showsProblems=true' : '?notice=submitted';
      const page = isSubmitting ? submitPage : '/edit?notice=saved';
      response.redirect(303, `/backoffice/questions/${questionId}${page}`);
    } catch (error) {
      if (error.status !== 409) throw error;
      // Without `draft`, the form keeps what was typed and saves it as a new question.
      await renderEditor(response.status(409), {
        fields,
        conflictId: reference.id,
        isUnsaved: true,
      });
    }
  }

  return Router()
    .param('questionId', requireQuestionId)
    .get('/questions/new', (request, response) =>
      renderEditor(response, { fields: pickFormFields({ ...DEFAULT_FIELDS, ...request.query }) }),
    )
    .post('/questions/preview', async (request, response) => {
      const isCorrection = request.body.isCorrection === 'true';
      const preview = await loadPreview(context, pickFormFields(request.body), { isCorrection });
      const renderTemplate = promisify(response.render).bind(response);
      response.json({
        previewHtml: await renderTemplate('backoffice/questionPreview', preview),
        choicesHtml: await renderTemplate('backoffice/misconceptionChoices', preview),
        problems: preview.checks,
      });
    })
    .get('/questions/:questionId/edit', async (request, response) => {
      const draft = await findQuestion(context, request.params.questionId);
      if (draft.status !== 'draft') return response.redirect(`/backoffice/questions/${draft.id}`);
      const page = await loadEditorPage(context, request.bankCache, {
        fields: draft.formFields,
        draft,
      });
      const problems = request.query.showsProblems ? page.checks : [];
      response.render('backoffice/editor', { ...page, problems });
    })
    .post(['/questions/new', '/questions/:questionId/edit'], saveForm)
    .post('/drafts/submit', async (request, response) => {
      response.render('backoffice/submittedDrafts', await submitOwnDrafts(context, request.user));
    })
    .post('/questions/:questionId/correct', async (request, response) => {
      const draftId = await startCorrection(context, request.user, request.params.questionId);
      response.redirect(303, `/backoffice/questions/${draftId}/edit`);
    })
    .post('/questions/:questionId/delete', async (request, response) => {
      await deleteDraft(context, readReference(request));
      response.redirect(303, '/backoffice/questions?status=draft&source=mine&notice=deleted');
    });
}
