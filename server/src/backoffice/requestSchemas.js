import { z } from 'zod';

import { createNotFoundError } from '../ApiError.js';

const MAX_INTEGER = 1_000_000_000;

export const POSITIVE_INTEGER = z.coerce.number().int().min(1).max(MAX_INTEGER);
export const PAGE_NUMBER = POSITIVE_INTEGER.catch(1);

/** A filter that is empty or not valid filters nothing. */
export const createFilterSchema = (schema) => schema.optional().catch(undefined);
export const TEXT_FILTER = createFilterSchema(z.string().trim().min(1));

/** An Express `param` handler that answers 404 for a `questionId` that is not a UUID. */
export function requireQuestionId(request, response, next, questionId) {
  if (!z.guid().safeParse(questionId).success) throw createNotFoundError('That question');
  next();
}
