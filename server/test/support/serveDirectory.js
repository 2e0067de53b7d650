import { once } from 'node:events';

import express from 'express';

/** Serves a single-page app's files on a free local port. */
export async function serveDirectory(directory) {
  const server = express()
    .get('/favicon.ico', (request, response) => response.status(204).end())
    .use(express.static(directory))
    .use((request, response) => response.sendFile('index.html', { root: directory }))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop: () => server.close().closeAllConnections(),
  };
}
