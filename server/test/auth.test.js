import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { queryRow } from '../src/database/query.js';
import {
  createAccountFields,
  createApiClient,
  signUpUser,
  TEST_PASSWORD,
} from './support/apiClient.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();
const anonymous = createApiClient(server);
const signUp = (overrides) => anonymous.post('/auth/signup', createAccountFields(overrides));
const signIn = (email, password = TEST_PASSWORD) =>
  anonymous.post('/auth/login', { email, password });

describe('POST /auth/signup', () => {
  it('gives a new student a free tier and 40 energy', async () => {
    const student = await signUpUser(server);
    const { body } = await student.get('/progress');
    expect(body).toMatchObject({ tier: 'free', energy: { balance: 40 } });
  });

  it('refuses an e-mail address that differs from a used one only in case and spaces', async () => {
    await signUp({ email: 'taken@example.com' });
    const { body } = await signUp({ email: ' Taken@Example.com ' });
    expect(body.error).toMatchObject({ code: 'email_taken', field: 'email' });
  });

  it.each([
    ['email', 'not-an-address'],
    ['password', 'short'],
    ['role', 'admin'],
    ['displayName', '   '],
    ['displayName', 'NUL\0'],
    ['timeZone', 'Mars/Olympus'],
    ['curriculum', undefined],
    ['schoolId', randomUUID()],
    ['schoolId', `urn:uuid:${randomUUID()}`],
    ['tier', 'pro'],
    ['isReviewer', true],
  ])('answers 400 and names %s when it is %j', async (field, value) => {
    const response = await signUp({ [field]: value });
    expect(response).toMatchObject({ status: 400, body: { error: { field } } });
  });

  it('names displayName when Unicode normalisation makes it too long', async () => {
    const fields = createAccountFields({ displayName: '\u0958'.repeat(31) });
    const { body } = await createApiClient(server).post('/auth/signup', fields);
    expect(body.error.field).toBe('displayName');
  });

  it('stores the password as an Argon2id hash', async () => {
    const { user } = await signUpUser(server);
    const row = await queryRow(
      server.context.pool,
      'SELECT password_hash FROM users WHERE id = $1',
      [user.id],
    );
    expect(row.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('stores only a SHA-256 hash of the session token', async () => {
    const { user, token } = await signUpUser(server);
    const row = await queryRow(
      server.context.pool,
      'SELECT token_hash = sha256($2) AS is_hashed FROM sessions WHERE user_id = $1',
      [user.id, Buffer.from(token)],
    );
    expect(row.isHashed).toBe(true);
  });
});

describe('POST /auth/login', () => {
  it('ignores case and surrounding spaces in the e-mail address', async () => {
    const { user } = await signUpUser(server);
    const { body } = await signIn(` ${user.email.toUpperCase()} `);
    expect(body.user.id).toBe(user.id);
  });

  it('gives the same error for a wrong password and an unknown address', async () => {
    const { user } = await signUpUser(server);
    const wrongPassword = await signIn(user.email, 'wrong password');
    const unknownAddress = await signIn('unknown@example.com');
    expect([wrongPassword.status, wrongPassword.body]).toEqual([401, unknownAddress.body]);
  });

  it('answers 429 after 10 wrong passwords for one address', async () => {
    const { user } = await signUpUser(server);
    await Promise.all(Array.from({ length: 10 }, () => signIn(user.email, 'wrong password')));
    expect((await signIn(user.email)).status).toBe(429);
  });

  it('logs neither the credentials nor the token', async () => {
    const { user } = await signUpUser(server);
    const { body } = await signIn(user.email);
    await createApiClient(server, body.token).get('/me');
    const secrets = [user.email, TEST_PASSWORD, body.token];
    expect(secrets.filter((secret) => server.logLines.join().includes(secret))).toEqual([]);
  });
});

describe('sessions', () => {
  it('refuses a token after sign-out', async () => {
    const student = await signUpUser(server);
    await student.post('/auth/logout');
    expect((await student.get('/me')).status).toBe(401);
  });

  it('refuses a token after 365 days', async () => {
    const student = await signUpUser(server);
    server.context.clock.setNow(Date.now() + 366 * 86_400_000);
    expect((await student.get('/me')).status).toBe(401);
  });

  it('answers 403 to a role that the operation does not list', async () => {
    const teacher = await signUpUser(server, { role: 'teacher' });
    expect((await teacher.get('/progress')).status).toBe(403);
  });
});
