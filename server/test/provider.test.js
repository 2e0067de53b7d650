import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { createApiClient, signUpUser, TEST_PASSWORD } from './support/apiClient.js';
import { followRedirects } from './support/followRedirects.js';
import { requestSignInCode, signInWithCode } from './support/signInCodes.js';
import { startOidcProvider } from './support/startOidcProvider.js';
import { useTestServer } from './support/useTestServer.js';

const PROFILE = { role: 'student', displayName: 'Zoë', timeZone: 'UTC', curriculum: 'BC' };

const server = useTestServer();
const anonymous = createApiClient(server);
let provider;

beforeAll(async () => {
  provider = await startOidcProvider(server, { OIDC_NAME: 'Hill College' });
});
beforeEach(() => {
  const email = `${randomUUID()}@example.com`;
  provider.claims = { sub: randomUUID(), email, email_verified: true, given_name: 'Zoë' };
});
afterAll(() => provider.stop());

const startFlow = async () => (await anonymous.post('/auth/provider/start')).body;
const parseQuery = (url) => Object.fromEntries(new URL(url).searchParams);
const postProof = (step, providerProof, fields) =>
  anonymous.post(`/auth/provider/${step}`, { providerProof, ...fields });

/** Returns the query with which the browser comes back to the app. */
async function authorize({ authorizationUrl, returnUrl }) {
  return parseQuery(await followRedirects(authorizationUrl, returnUrl));
}

async function createProof() {
  const flow = await startFlow();
  return { flowSecret: flow.flowSecret, returnCode: (await authorize(flow)).returnCode };
}

const signIn = async () => (await postProof('login', await createProof())).body;

async function signUp() {
  const { body } = await postProof('signup', await createProof(), PROFILE);
  return { ...createApiClient(server, body.token), ...body };
}

function restoreProviderAfterTest() {
  const { identityProvider } = server.context;
  onTestFinished(() => {
    server.context.identityProvider = identityProvider;
  });
}

describe('GET /auth/options', () => {
  it('names the configured provider', async () => {
    expect((await anonymous.get('/auth/options')).body.providerName).toBe('Hill College');
  });

  it('names none, and starts no flow, without a provider', async () => {
    restoreProviderAfterTest();
    server.context.identityProvider = null;
    expect((await anonymous.get('/auth/options')).body.providerName).toBeNull();
    expect((await anonymous.post('/auth/provider/start')).status).toBe(404);
  });
});

describe('the flow', () => {
  it('returns to the app with nothing but a return code', async () => {
    expect(await authorize(await startFlow())).toEqual({ returnCode: expect.any(String) });
  });

  it('returns provider_denied when the user declines', async () => {
    provider.claims = null;
    expect(await authorize(await startFlow())).toEqual({ error: 'provider_denied' });
  });

  it('returns provider_failed when the provider gives no address', async () => {
    delete provider.claims.email;
    expect(await authorize(await startFlow())).toEqual({ error: 'provider_failed' });
  });

  it('answers provider_failed while the provider is down', async () => {
    restoreProviderAfterTest();
    (await startOidcProvider(server)).stop();
    expect((await startFlow()).error.code).toBe('provider_failed');
  });

  it('runs a callback once', async () => {
    const { authorizationUrl, returnUrl } = await startFlow();
    const callbackUrl = await followRedirects(authorizationUrl, server.url);
    await followRedirects(callbackUrl, returnUrl);
    const query = parseQuery(await followRedirects(callbackUrl, returnUrl));
    expect(query).toEqual({ error: 'provider_flow_expired' });
  });

  it.each(['flowSecret', 'returnCode'])("refuses a proof with another flow's %s", async (name) => {
    const proof = { ...(await createProof()), [name]: (await createProof())[name] };
    expect((await postProof('login', proof)).body.error.code).toBe('provider_flow_expired');
  });

  it('refuses a proof after 30 minutes', async () => {
    const proof = await createProof();
    server.context.clock.setNow(Date.now() + 31 * 60_000);
    expect((await postProof('login', proof)).status).toBe(400);
  });

  it('gives one session for a proof, also under concurrent requests', async () => {
    await signUp();
    const proof = await createProof();
    const responses = await Promise.all([1, 2].map(() => postProof('login', proof)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 400]);
  });
});

describe('a new identity', () => {
  it('is asked to sign up, with a suggested name', async () => {
    const { email } = provider.claims;
    expect(await signIn()).toEqual({ status: 'sign_up_required', email, displayName: 'Zoë' });
  });

  it('gets an account without a password', async () => {
    const { user } = await signUp();
    expect(user).toMatchObject({ email: provider.claims.email, hasPassword: false });
  });

  it('keeps its proof after a refused profile', async () => {
    const proof = await createProof();
    await postProof('signup', proof, { ...PROFILE, curriculum: undefined });
    expect((await postProof('signup', proof, PROFILE)).status).toBe(201);
  });

  it('signs in to the same account after its address changes', async () => {
    const { user } = await signUp();
    provider.claims.email = 'renamed@example.com';
    expect((await signIn()).session.user.id).toBe(user.id);
  });

  it.each([
    [true, 'signed_in'],
    [false, 'link_required'],
  ])('with email_verified %j, is %s after a code sign-in', async (isVerified, expectedStatus) => {
    provider.claims.email_verified = isVerified;
    const { user } = await signUp();
    await signInWithCode(server, user.email);
    expect((await signIn()).status).toBe(expectedStatus);
  });
});

describe('an identity whose address has an account', () => {
  let registrant;
  beforeEach(async () => {
    registrant = await signUpUser(server, { email: provider.claims.email });
  });

  it('gets no session', async () => {
    const result = await signIn();
    expect([result.status, result.session]).toEqual(['link_required', undefined]);
  });

  it('cannot sign up over the account', async () => {
    expect((await signUp()).error.code).toBe('email_taken');
  });

  it.each([{}, { password: 'wrong' }, { signInCode: 'WRONG' }])(
    'is not linked by %j',
    async (ownerProof) => {
      await postProof('link', await createProof(), ownerProof);
      expect((await signIn()).status).toBe('link_required');
    },
  );

  it("is linked by the account's password", async () => {
    await postProof('link', await createProof(), { password: TEST_PASSWORD });
    expect((await signIn()).session.user.id).toBe(registrant.user.id);
  });

  it("is linked by a sign-in code, which ends the registrant's session", async () => {
    const signInCode = await requestSignInCode(server, provider.claims.email);
    await postProof('link', await createProof(), { signInCode });
    expect((await signIn()).status).toBe('signed_in');
    expect((await registrant.get('/me')).status).toBe(401);
  });
});

describe('DELETE /me with providerProof', () => {
  it("deletes the identity's account", async () => {
    const student = await signUp();
    expect((await student.delete('/me', { providerProof: await createProof() })).status).toBe(204);
  });

  it("refuses another user's identity", async () => {
    await signUp();
    const other = await signUpUser(server);
    const { body } = await other.delete('/me', { providerProof: await createProof() });
    expect(body.error.code).toBe('provider_mismatch');
  });
});
