import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { queryRows } from '../src/database/query.js';
import { createApiClient } from './support/apiClient.js';
import { createPopulatedAccounts } from './support/createPopulatedAccounts.js';
import { loadOperations } from './support/loadOperations.js';
import { createRequestArbitrary } from './support/requestArbitraries.js';
import { getDefaultIds, REQUEST_FACTORIES } from './support/securityFixtures.js';
import { useTestServer } from './support/useTestServer.js';

const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 60);
const SEED = 20270110;
const OVERSIZED_TEXT = 'x'.repeat(300_000);

const server = useTestServer();
const operations = await loadOperations();

describe.each(operations)('$method $path', (operation) => {
  it('answers generated requests without a server error', async () => {
    await queryRows(server.context.pool, 'DELETE FROM rate_limits');
    const accounts = await createPopulatedAccounts(server);
    const client = accounts[operation.security[0]?.bearerAuth[0]] ?? createApiClient(server);
    const { ids, query, body } = REQUEST_FACTORIES[operation.operationId]?.(accounts) ?? {};
    const { attempts, ...bodyFields } = body ?? {};
    const knownValues = {
      ...getDefaultIds(accounts),
      conceptId: 'chain-rule',
      answer: attempts?.[0].answer ?? {},
      ...ids,
      ...query,
      ...bodyFields,
    };

    await fc.assert(
      fc.asyncProperty(createRequestArbitrary(operation, knownValues), async (request) => {
        const response = await client[operation.method](request.url, request.body);
        expect(response.status, JSON.stringify(response.body)).not.toBe(500);
      }),
      { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
    );
  });
});

describe('any operation', () => {
  const anonymous = createApiClient(server);

  it('answers 413 to a body above 256 kB', async () => {
    expect((await anonymous.post('/auth/login', { email: OVERSIZED_TEXT })).status).toBe(413);
  });

  it('answers 400 to a body that is not JSON', async () => {
    const headers = { 'content-type': 'application/json' };
    expect(
      (await fetch(`${server.url}/auth/login`, { method: 'POST', headers, body: '{"email":' }))
        .status,
    ).toBe(400);
  });

  it('answers 400 to a path with invalid percent-encoding', async () => {
    expect((await anonymous.get('/classes/%E0%A4%A')).status).toBe(400);
  });
});
