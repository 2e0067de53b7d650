// Imports only from Node, so that the app's Jest tests can use this file too.
import { randomUUID } from 'node:crypto';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';

export const TEST_PASSWORD = 'correct horse battery';

function sendRequest(url, { body, ...options }) {
  return new Promise((resolve, reject) => {
    request(url, options, async (response) => {
      const responseText = await text(response);
      const isJson = response.headers['content-type']?.includes('json');
      const { statusCode: status, headers } = response;
      resolve({ status, headers, body: isJson ? JSON.parse(responseText) : responseText });
    })
      .on('error', reject)
      .end(body);
  });
}

/** Returns `get`, `post`, `put`, `patch` and `delete`, which resolve to `{ status, headers, body }`. */
export function createApiClient(server, token) {
  const createMethod = (method) => (path, data, headers) => {
    const body = data && JSON.stringify(data);
    return sendRequest(`${server.url}${path}`, {
      method,
      body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && {
          'content-type': 'application/json',
          'content-length': Buffer.byteLength(body),
        }),
        ...headers,
      },
    });
  };
  return {
    get: (path, headers) => createMethod('GET')(path, undefined, headers),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
  };
}

export function createAccountFields(overrides = {}) {
  const role = overrides.role ?? 'student';
  return {
    email: `${randomUUID()}@example.com`,
    password: TEST_PASSWORD,
    role,
    displayName: `Test ${role}`,
    timeZone: 'UTC',
    ...(role === 'student' && { curriculum: 'AA_HL' }),
    ...overrides,
  };
}

/** Signs up a student (or `overrides.role`). Returns its API client, with `user` and `token`. */
export async function signUpUser(server, overrides) {
  const { status, body } = await createApiClient(server).post(
    '/auth/signup',
    createAccountFields(overrides),
  );
  if (status !== 201) throw new Error(`Sign-up returned ${status}: ${JSON.stringify(body)}`);
  return { ...createApiClient(server, body.token), ...body };
}
