import { afterAll, beforeAll, beforeEach } from 'vitest';

import { startTestServer } from './startTestServer.js';

/** Gives a test file its own server and database. The clock returns to real time for each test. */
export function useTestServer(environment) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(environment));
  });
  beforeEach(() => server.context.clock.setNow(Date.now()));
  afterAll(() => server.stop());
  return server;
}
