// The app's tests fork this file and control the server by message: { id, command, parameters }.
import { queryRows } from '../../src/database/query.js';
import { findSignInCode } from './createFakeMailer.js';
import { publishSampleQuestions } from './publishSampleQuestions.js';
import { startTestServer } from './startTestServer.js';

const server = await startTestServer();

let oidcProvider;

const COMMANDS = {
  async setProviderClaims(claims) {
    // Imported on demand, because oidc-provider is slow to load and warns about Node 20.
    const { startOidcProvider } = await import('./startOidcProvider.js');
    oidcProvider ??= await startOidcProvider(server);
    oidcProvider.claims = claims;
  },
  disableMailer() {
    server.context.mailer = null;
  },
  setNow: (instant) => server.context.clock.setNow(instant),
  findSignInCode: (email) => findSignInCode(server.context.mailer.messages, email),
  publishSampleQuestions: (templateIds) => publishSampleQuestions(server.context.pool, templateIds),
  queryRows: (text, values) => queryRows(server.context.pool, text, values),
};

process.on('message', async ({ id, command, parameters }) => {
  try {
    process.send({ id, result: await COMMANDS[command](...parameters) });
  } catch (error) {
    process.send({ id, errorMessage: error.message });
  }
});
process.once('disconnect', () => server.stop());
process.send({ url: server.url });
