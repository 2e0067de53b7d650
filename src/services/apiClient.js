import { create } from 'axios';

export const REQUEST_TIMEOUT_MS = 10_000;
const GATEWAY_STATUSES = [502, 503, 504];

/** Carries no headers or body, so a token can never reach a log or a crash report. */
export class RequestError extends Error {
  constructor({ status, code = 'unknown', message, field }) {
    super(message);
    Object.assign(this, { status, code, field });
  }
}

function convertError({ response, message }) {
  if (!response || GATEWAY_STATUSES.includes(response.status)) {
    return new RequestError({ code: 'network_error', message });
  }
  return new RequestError({ message, ...response.data?.error, status: response.status });
}

/**
 * Returns an axios client whose requests resolve to the response body. A client keeps one token for
 * life, so a request queued by one user can never be sent as another.
 */
export function createApiClient({ apiUrl, token, onConnectionChange, onUnauthenticated }) {
  const client = create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  client.interceptors.response.use(
    (response) => {
      onConnectionChange?.(true);
      return response.data;
    },
    (cause) => {
      const error = convertError(cause);
      onConnectionChange?.(error.code !== 'network_error');
      if (error.status === 401 && error.code !== 'invalid_credentials') onUnauthenticated?.();
      throw error;
    },
  );
  return client;
}
