import { once } from 'node:events';
import { promisify } from 'node:util';

import { fakeReceiptVerifier } from '../../dev/fakeReceiptVerifier.js';
import { dropDatabase } from '../../dev/localDatabases.js';
import { parseConfig } from '../../src/config.js';
import { createApp } from '../../src/createApp.js';
import { createHttpServer } from '../../src/createHttpServer.js';
import { createLogger } from '../../src/createLogger.js';
import { createPool } from '../../src/database/createPool.js';
import { createMailer } from '../../src/mail/createMailer.js';
import { createFakeMailer } from './createFakeMailer.js';
import { createTestDatabase } from './testDatabases.js';

/** A running clock that a test can move. */
function createTestClock() {
  let offsetMs = 0;
  return {
    getNow: () => new Date(Date.now() + offsetMs),
    setNow(instant) {
      offsetMs = new Date(instant).getTime() - Date.now();
    },
  };
}

/** Starts the real app on its own database. Every response is validated against the contract. */
export async function startTestServer(environment = {}) {
  const databaseUrl = await createTestDatabase(process.env.TEMPLATE_DATABASE_URL);
  const config = {
    ...parseConfig({ DATABASE_URL: databaseUrl, ...environment }),
    corsOrigins: '*',
  };
  const logLines = [];
  const logger = createLogger('info', {
    write(line) {
      logLines.push(line);
      if (line.includes('Request failed')) console.error(line);
    },
  });
  const mailer = createMailer(config) ?? createFakeMailer();
  const context = {
    config,
    logger,
    pool: createPool(config, logger),
    clock: createTestClock(),
    receiptVerifier: fakeReceiptVerifier,
    mailer,
    identityProvider: null,
  };
  const app = createApp(context, { validatesResponses: true });
  const server = createHttpServer(app).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    context,
    logLines,
    url: `http://127.0.0.1:${server.address().port}`,
    async stop() {
      const closed = promisify(server.close).call(server);
      server.closeAllConnections();
      await closed;
      await context.pool.end();
      await dropDatabase(databaseUrl);
    },
  };
}
