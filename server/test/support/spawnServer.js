import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

import { createApiClient } from './apiClient.js';

export const PRODUCTION_ENTRY_PATH = fileURLToPath(new URL('../../src/index.js', import.meta.url));
const { scripts } = JSON.parse(readFileSync(new URL('../../package.json', import.meta.url)));
const NODE_OPTIONS = scripts.start.match(/--\S+/g);
const POLL_INTERVAL_MS = 100;

async function findFreePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Runs a server, the production one by default, as its own process. Resolves once it is healthy. */
export async function spawnServer({
  databaseUrl,
  port,
  entryPath = PRODUCTION_ENTRY_PATH,
  stdout = 'ignore',
}) {
  const serverPort = port ?? (await findFreePort());
  const child = spawn(process.execPath, [...NODE_OPTIONS, entryPath], {
    env: { ...process.env, DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: serverPort },
    stdio: ['ignore', stdout, 'inherit'],
  });
  const exited = once(child, 'exit');
  const server = {
    url: `http://127.0.0.1:${serverPort}`,
    port: serverPort,
    pid: child.pid,
    /** Resolves to the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exited;
      return exitCode;
    },
  };

  const isHealthy = () =>
    createApiClient(server)
      .get('/health')
      .then(
        ({ status }) => status === 200,
        () => false,
      );
  while (!(await isHealthy())) {
    if (child.exitCode !== null) throw new Error(`${entryPath} exited with code ${child.exitCode}`);
    await sleep(POLL_INTERVAL_MS);
  }
  return server;
}
