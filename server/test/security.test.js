import { randomUUID } from 'node:crypto';

import { beforeAll, describe, expect, it } from 'vitest';

import { createApiClient } from './support/apiClient.js';
import { createPopulatedAccounts } from './support/createPopulatedAccounts.js';
import { loadOperations } from './support/loadOperations.js';
import {
  CALLER_SCOPED_OPERATION_IDS,
  getDefaultIds,
  PUBLIC_ID_NAMES,
  REQUEST_FACTORIES,
} from './support/securityFixtures.js';
import { useTestServer } from './support/useTestServer.js';

const ROLES = ['student', 'teacher', 'parent'];

const server = useTestServer();
const securedOperations = (await loadOperations()).filter(({ security }) => security.length > 0);
let otherAccounts;

beforeAll(async () => {
  otherAccounts = await createPopulatedAccounts(server);
});

/** Returns the names of the ids in an operation's path, query and top-level body fields. */
function listIdNames({ parameters, bodySchema }) {
  const names = [
    ...parameters.map(({ name }) => name),
    ...Object.keys(bodySchema?.properties ?? {}),
  ];
  return names.filter((name) => name.endsWith('Id'));
}

function createRequest({ operationId }, accounts) {
  const request = REQUEST_FACTORIES[operationId]?.(accounts) ?? {};
  return { ...request, ids: { ...getDefaultIds(accounts), ...request.ids } };
}

function sendRequest(client, { method, path }, { ids, query, body }) {
  const filledPath = path.replace(/\{(\w+)\}/g, (match, name) => ids[name] ?? randomUUID());
  return client[method](query ? `${filledPath}?${new URLSearchParams(query)}` : filledPath, body);
}

const isNotFound = ({ status, body }) => status === 404 && body.error.code === 'not_found';

it('has no fixture for an operation that the contract lacks', () => {
  const fixtureIds = [...CALLER_SCOPED_OPERATION_IDS, ...Object.keys(REQUEST_FACTORIES)];
  const operationIds = securedOperations.map(({ operationId }) => operationId);
  expect(fixtureIds.filter((id) => !operationIds.includes(id))).toEqual([]);
});

describe.each(securedOperations)('$method $path', (operation) => {
  const allowedRoles = operation.security[0].bearerAuth;
  const sendValidRequest = (client) =>
    sendRequest(client, operation, createRequest(operation, otherAccounts));

  it.each([
    ['no token', undefined],
    ['an unknown token', 'unknown'],
  ])('answers 401 to %s', async (name, token) => {
    expect((await sendValidRequest(createApiClient(server, token))).status).toBe(401);
  });

  it.each(ROLES.filter((role) => !allowedRoles.includes(role)))(
    'answers 403 to a %s',
    async (role) => {
      const { status, body } = await sendValidRequest(otherAccounts[role]);
      expect([status, body.error.code]).toEqual([403, 'forbidden']);
    },
  );

  if (CALLER_SCOPED_OPERATION_IDS.includes(operation.operationId)) {
    it("takes no id of a user's resource", () => {
      expect(listIdNames(operation).filter((name) => !PUBLIC_ID_NAMES.includes(name))).toEqual([]);
    });
    return;
  }

  it.each(allowedRoles)(
    "refuses a %s another user's ids, and accepts their owner",
    async (role) => {
      expect(REQUEST_FACTORIES, 'securityFixtures.js').toHaveProperty(operation.operationId);
      const accounts = await createPopulatedAccounts(server);
      const request = createRequest(operation, accounts);
      const isRefusal = request.isRefusal ?? isNotFound;
      expect(await sendRequest(otherAccounts[role], operation, request)).toSatisfy(isRefusal);
      // The owner's success shows that the refusal was due to ownership, and not to the fixture.
      expect(await sendRequest(accounts[role], operation, request)).toSatisfy(
        (response) => response.status < 300 && !isRefusal(response),
      );
    },
  );

  const ownedIdNames = listIdNames(operation).filter((name) =>
    ['assignmentId', 'classId', 'studentId'].includes(name),
  );
  if (ownedIdNames.length < 2) return;

  it.each(ownedIdNames)("refuses another user's %s among the caller's own ids", async (name) => {
    const accounts = await createPopulatedAccounts(server);
    const request = createRequest(operation, accounts);
    const foreignId = createRequest(operation, otherAccounts).ids[name];
    request.ids[name] = foreignId;
    if (request.body?.[name]) request.body[name] = foreignId;
    expect(await sendRequest(accounts[allowedRoles[0]], operation, request)).toSatisfy(isNotFound);
  });
});
