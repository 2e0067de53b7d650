import { Router } from 'express';
import multer from 'multer';
import { z } from 'zod';

import { ApiError } from '../../ApiError.js';
import { CsvFileError } from '../../csv/readCsvTable.js';
import { parseInput } from '../../pages/pageMiddleware.js';
import { confirmImport, prepareImport } from './importService.js';

const MAX_FILE_SIZE_MB = 5;
const CONFIRM_FORM = z.object({ importId: z.guid() });

const parseUpload = multer({
  limits: { fileSize: MAX_FILE_SIZE_MB * 1024 * 1024, files: 1, fields: 5 },
  defParamCharset: 'utf8',
}).single('file');

/** Runs before the CSRF check, because the token is one of the multipart fields. */
export function receiveCsvUpload(request, response, next) {
  parseUpload(request, response, (error) => {
    if (!error) return next();
    if (error.code !== 'LIMIT_FILE_SIZE') {
      return next(new ApiError(400, 'invalid_request', 'The upload was incomplete. Try again.'));
    }
    const fileError = `The file is larger than ${MAX_FILE_SIZE_MB} MB. Split it into smaller files.`;
    response.status(413).render('backoffice/import', { fileError });
  });
}

export function createImportRouter(context) {
  return Router()
    .get('/import', (request, response) => response.render('backoffice/import'))
    .post('/import', async ({ file, user }, response) => {
      try {
        if (!file) throw new CsvFileError('Choose a CSV file.');
        const result = await prepareImport(context, user, file.buffer);
        response
          .status(result.importId ? 200 : 422)
          .render('backoffice/import', { result, fileName: file.originalname });
      } catch (error) {
        if (!(error instanceof CsvFileError)) throw error;
        response.status(422).render('backoffice/import', { fileError: error.message });
      }
    })
    .post('/import/confirm', async (request, response) => {
      const { importId } = parseInput(CONFIRM_FORM, request.body);
      const isSubmitting = request.body.intent === 'submit';
      await confirmImport(context, request.user, { importId, isSubmitting });
      const query = isSubmitting
        ? 'status=review&notice=importedToReview'
        : 'status=draft&notice=imported';
      response.redirect(303, `/backoffice/questions?source=mine&${query}`);
    });
}
