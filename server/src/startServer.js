import { once } from 'node:events';

import { createApp } from './createApp.js';
import { createHttpServer } from './createHttpServer.js';
import { startExamReleaseTimer } from './progress/examRelease.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

/**
 * Listens until SIGINT or SIGTERM, then finishes the requests in flight and closes the pool.
 * @param {import('./createApp.js').Context} context
 */
export async function startServer(context) {
  const { config, logger, pool } = context;
  const server = createHttpServer(createApp(context)).listen(config.port, config.host);
  await once(server, 'listening');
  logger.info({ port: server.address().port }, 'Server is listening');
  server.once('close', startExamReleaseTimer(context));

  function stopServer(signal) {
    if (!server.listening) return;
    logger.info({ signal }, 'Server is stopping');
    setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
    server.close(() => pool.end());
  }
  process.on('SIGINT', stopServer).on('SIGTERM', stopServer);
  return server;
}
