/** A refusal that reaches the client as `{ error: { code, message, field } }`. */
export class ApiError extends Error {
  constructor(status, code, message, { field, headers } = {}) {
    super(message);
    Object.assign(this, { status, code, field, headers });
  }
}

export function createFieldError(field, message) {
  return new ApiError(400, 'invalid_request', `${field} ${message}`, { field });
}

/** Also used for another user's resource, so that its existence is not revealed. */
export function createNotFoundError(resourceName) {
  return new ApiError(404, 'not_found', `${resourceName} was not found`);
}
