import { constants as zlibConstants } from 'node:zlib';

import compression from 'compression';
import express from 'express';
import helmet from 'helmet';

import { ApiError, createFieldError } from '../ApiError.js';
import { rejectUnstorableInput } from '../middleware/rejectUnstorableInput.js';

const MAX_FORM_SIZE = '512kb';
const MIN_COMPRESSED_SIZE = '8kb';

/** Typeset mathematics is repetitive: level 1 takes under half of the default's time, for 20% more bytes. */
const compressPage = compression({
  threshold: MIN_COMPRESSED_SIZE,
  level: 1,
  brotli: { params: { [zlibConstants.BROTLI_PARAM_QUALITY]: 1 } },
});

const setContentSecurityPolicy = helmet.contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: ["'none'"],
    baseUri: ["'none'"],
    connectSrc: ["'self'"],
    fontSrc: ["'self'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
    imgSrc: ["'self'", 'data:'],
    scriptSrc: ["'self'"],
    styleSrc: ["'self'"],
    // KaTeX positions its glyphs with style attributes.
    styleSrcAttr: ["'unsafe-inline'"],
  },
});

function disableCaching(request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

/** What every HTML page runs first. */
export const PAGE_MIDDLEWARE = [
  compressPage,
  setContentSecurityPolicy,
  disableCaching,
  express.urlencoded({ limit: MAX_FORM_SIZE }),
  rejectUnstorableInput,
];

/** Returns a form's or a query's values as the Zod `schema` reads them, or throws a 400. */
export function parseInput(schema, values = {}) {
  const { data, error } = schema.safeParse(values);
  if (error) throw createFieldError(error.issues[0].path.join('.'), 'is missing or not valid');
  return data;
}

/** Shows an error as a page. An `ApiError` thrown by a page's service is worded for its reader. */
export function handlePageError(logger) {
  return (error, request, response, next) => {
    if (response.headersSent) return next(error);
    const isClientError = error.status >= 400 && error.status < 500;
    if (!isClientError) {
      logger.error({ error, method: request.method, path: request.path }, 'Request failed');
    }
    const status = isClientError ? error.status : 500;
    const message = error instanceof ApiError ? error.message : undefined;
    response.status(status).render('error', { status, message });
  };
}
