import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { startDevSmtpServer } from '../dev/startDevSmtpServer.js';
import { startSession } from '../src/auth/sessionService.js';
import { parseConfig } from '../src/config.js';
import { createMailer } from '../src/mail/createMailer.js';
import { selectUserByEmail } from '../src/users/userQueries.js';
import { createApiClient, signUpUser, TEST_PASSWORD } from './support/apiClient.js';
import { findSignInCode } from './support/createFakeMailer.js';
import { requestSignInCode, signInWithCode } from './support/signInCodes.js';
import { useTestServer } from './support/useTestServer.js';

const NEW_PASSWORD = 'a different password';
const WAIT_OPTIONS = { timeout: 20_000 };

const server = useTestServer();
const anonymous = createApiClient(server);
const postCodeRequest = (email) => anonymous.post('/auth/codes', { email });
const redeemCode = (email, signInCode) =>
  anonymous.post('/auth/codes/redeem', { email, signInCode });
const signIn = (email, password) => anonymous.post('/auth/login', { email, password });

/** Gives the server the production mailer for these settings, until the test ends. */
function configureMailer(environment) {
  const { mailer, config } = server.context;
  const settings = { DATABASE_URL: config.databaseUrl, ...environment };
  server.context.mailer = createMailer(parseConfig(settings));
  onTestFinished(() => {
    server.context.mailer = mailer;
  });
}

describe('POST /auth/codes', () => {
  it('delivers a code that signs in, over SMTP', async () => {
    const messages = [];
    const smtpServer = await startDevSmtpServer((message) => messages.push(message));
    onTestFinished(smtpServer.stop);
    configureMailer(smtpServer.environment);
    const { user } = await signUpUser(server);
    await postCodeRequest(` ${user.email.toUpperCase()}`);
    await vi.waitUntil(() => messages.length > 0, WAIT_OPTIONS);
    const { body } = await redeemCode(user.email, findSignInCode(messages, user.email));
    expect(body.user.id).toBe(user.id);
  });

  it('sends nothing to an SMTP server without TLS by default', async () => {
    const smtpServer = await startDevSmtpServer(() => {});
    onTestFinished(smtpServer.stop);
    const { SMTP_URL, MAIL_FROM } = smtpServer.environment;
    configureMailer({ SMTP_URL, MAIL_FROM });
    const delivery = server.context.mailer.sendMail({ to: 'a@example.com', text: 'Test' });
    await expect(delivery).rejects.toMatchObject({ code: 'ETLS' });
  });

  it('sends no mail to an address without an account', async () => {
    expect(await requestSignInCode(server, 'unknown@example.com')).toBeUndefined();
  });

  it('answers known and unknown addresses alike and logs an error when SMTP is down', async () => {
    const smtpServer = await startDevSmtpServer(() => {});
    await smtpServer.stop();
    configureMailer(smtpServer.environment);
    const { user } = await signUpUser(server);
    const responses = await Promise.all([user.email, 'other@example.com'].map(postCodeRequest));
    expect(responses).toMatchObject([
      { status: 204, body: '' },
      { status: 204, body: '' },
    ]);
    const findLogLine = () => server.logLines.find((line) => line.includes('code was not sent'));
    expect(JSON.parse(await vi.waitUntil(findLogLine, WAIT_OPTIONS)).level).toBe(50);
  });

  it('answers codes_unavailable without SMTP_URL', async () => {
    configureMailer({});
    expect((await postCodeRequest('any@example.com')).body.error.code).toBe('codes_unavailable');
  });

  it('answers 429 to the sixth request for an address, also an unknown one', async () => {
    await Promise.all(Array(5).fill('limited@example.com').map(postCodeRequest));
    expect((await postCodeRequest('limited@example.com')).status).toBe(429);
  });
});

describe('POST /auth/codes/redeem', () => {
  it('ignores case, spaces and hyphens', async () => {
    const { user } = await signUpUser(server);
    const code = await requestSignInCode(server, user.email);
    const { status } = await redeemCode(user.email, ` ${code.toLowerCase().replace('-', ' ')}`);
    expect(status).toBe(200);
  });

  it('accepts a code once, also under concurrent requests', async () => {
    const { user } = await signUpUser(server);
    const code = await requestSignInCode(server, user.email);
    const responses = await Promise.all([1, 2, 3].map(() => redeemCode(user.email, code)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it.each([
    [14, 200],
    [15, 400],
  ])('after %i minutes answers %i', async (minutes, expectedStatus) => {
    const { user } = await signUpUser(server);
    const code = await requestSignInCode(server, user.email);
    server.context.clock.setNow(Date.now() + minutes * 60_000 + 100);
    expect((await redeemCode(user.email, code)).status).toBe(expectedStatus);
  });

  it('refuses a code that a newer one replaced', async () => {
    const { user } = await signUpUser(server);
    const code = await requestSignInCode(server, user.email);
    await requestSignInCode(server, user.email);
    expect((await redeemCode(user.email, code)).status).toBe(400);
  });

  it("refuses another user's code as it does an unknown address", async () => {
    const [owner, other] = await Promise.all([signUpUser(server), signUpUser(server)]);
    const code = await requestSignInCode(server, owner.user.email);
    const { status, body } = await redeemCode(other.user.email, code);
    expect([status, body]).toEqual([400, (await redeemCode('nobody@example.com', code)).body]);
  });

  it('answers 429 after 10 wrong codes for one address', async () => {
    const { user } = await signUpUser(server);
    const code = await requestSignInCode(server, user.email);
    await Promise.all(Array.from({ length: 10 }, () => redeemCode(user.email, 'WRONG')));
    expect((await redeemCode(user.email, code)).status).toBe(429);
  });

  it('replaces the password with newPassword', async () => {
    const { user } = await signUpUser(server);
    await signInWithCode(server, user.email, NEW_PASSWORD);
    expect((await signIn(user.email, TEST_PASSWORD)).status).toBe(401);
    expect((await signIn(user.email, NEW_PASSWORD)).status).toBe(200);
  });

  it.each([
    ['ends', NEW_PASSWORD, 401],
    ['keeps', undefined, 200],
  ])(
    '%s the sessions of a verified account when newPassword is %j',
    async (_, password, status) => {
      const { user } = await signUpUser(server);
      const { body } = await signInWithCode(server, user.email);
      await signInWithCode(server, user.email, password);
      expect((await createApiClient(server, body.token).get('/me')).status).toBe(status);
    },
  );
});

describe('the first code for an address that someone else registered', () => {
  it("ends the registrant's sessions", async () => {
    const registrant = await signUpUser(server);
    await signInWithCode(server, registrant.user.email);
    expect((await registrant.get('/me')).status).toBe(401);
  });

  it("removes the registrant's password", async () => {
    const { user } = await signUpUser(server);
    await signInWithCode(server, user.email);
    expect((await signIn(user.email, TEST_PASSWORD)).status).toBe(401);
  });

  it('invalidates a password sign-in that was in progress', async () => {
    const { user } = await signUpUser(server);
    const staleUser = await selectUserByEmail(server.context.pool, user.email);
    await signInWithCode(server, user.email);
    const { token } = await startSession(server.context, staleUser);
    expect((await createApiClient(server, token).get('/me')).status).toBe(401);
  });
});
