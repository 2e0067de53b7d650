import { createFieldError } from '../ApiError.js';

const MAX_DEPTH = 8;

const isStorable = (text) => !text.includes('\0') && text.isWellFormed();

function checkValue(value, path) {
  if (typeof value === 'string' && !isStorable(value)) {
    throw createFieldError(path.join('.'), 'must be valid Unicode without NUL characters');
  }
  if (typeof value !== 'object' || value === null) return;
  if (path.length > MAX_DEPTH) {
    throw createFieldError(path.join('.'), `must not nest deeper than ${MAX_DEPTH} levels`);
  }
  for (const key of Object.keys(value)) checkValue(value[key], [...path, key]);
}

/** PostgreSQL cannot store NUL characters or unpaired surrogates. */
export function rejectUnstorableInput(request, response, next) {
  if (request.path.includes('%00')) throw createFieldError('path', 'must not contain NUL');
  checkValue(request.query, []);
  checkValue(request.body, []);
  next();
}
