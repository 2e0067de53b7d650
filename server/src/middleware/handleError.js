import { ApiError } from '../ApiError.js';

const CODES_BY_STATUS = {
  401: 'unauthenticated',
  403: 'forbidden',
  404: 'not_found',
  405: 'method_not_allowed',
  413: 'request_too_large',
};

/** Converts a 4xx error of the contract validator or the body parser. */
function convertClientError({ status, message, errors }) {
  const fieldPath = status === 400 && errors?.[0].path.match(/^\/(?:body|query|params)\/(.+)/)?.[1];
  const field = fieldPath ? fieldPath.replaceAll('/', '.') : undefined;
  const code = CODES_BY_STATUS[status] ?? 'invalid_request';
  return new ApiError(status, code, field ? `${field} ${errors[0].message}` : message, { field });
}

export function handleError(logger) {
  return (error, request, response, next) => {
    if (response.headersSent) return next(error);
    if (!(error instanceof ApiError) && !(error.status >= 400 && error.status < 500)) {
      logger.error({ error, method: request.method, path: request.path }, 'Request failed');
      return response
        .status(500)
        .json({ error: { code: 'internal_error', message: 'The request failed' } });
    }
    const { status, code, message, field, headers } =
      error instanceof ApiError ? error : convertClientError(error);
    response
      .status(status)
      .set(headers ?? {})
      .json({ error: { code, message, field } });
  };
}
