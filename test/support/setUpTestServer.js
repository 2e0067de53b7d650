import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const SERVER_SCRIPT_PATH = path.join(__dirname, '../../server/test/support/serveOverIpc.js');

/**
 * Gives a test file the real server on its own database. Returns `url`, and `runCommand(name, ...)`
 * for the commands of `serveOverIpc.js`. The server's clock returns to real time for each test.
 */
export function setUpTestServer() {
  let child;
  let lastCommandId = 0;

  const server = {
    runCommand(command, ...parameters) {
      const id = (lastCommandId += 1);
      return new Promise((resolve, reject) => {
        child.on('message', function handleReply(reply) {
          if (reply.id !== id) return;
          child.off('message', handleReply);
          if (reply.errorMessage) reject(new Error(reply.errorMessage));
          else resolve(reply.result);
        });
        child.send({ id, command, parameters });
      });
    },
    queryRows: (text, values) => server.runCommand('queryRows', text, values),
    setNow: (instant) => server.runCommand('setNow', instant),
  };

  beforeAll(async () => {
    child = fork(SERVER_SCRIPT_PATH, { env: process.env, execArgv: [] });
    [{ url: server.url }] = await once(child, 'message');
  });
  beforeEach(() => server.setNow(Date.now()));
  afterAll(async () => {
    child.disconnect();
    await once(child, 'exit');
  });
  return server;
}
