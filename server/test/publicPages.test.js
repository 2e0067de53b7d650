import { beforeEach, describe, expect, it } from 'vitest';

import { createApiClient, signUpUser, TEST_PASSWORD } from './support/apiClient.js';
import { findSignInCode } from './support/createFakeMailer.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer({ OPERATOR_NAME: 'Test School', CONTACT_EMAIL: 'it@example.com' });

async function postDeletionForm(fields) {
  const body = new URLSearchParams(fields);
  const response = await fetch(`${server.url}/delete-account`, { method: 'POST', body });
  return { status: response.status, html: await response.text() };
}

describe('public pages', () => {
  it.each(['/privacy', '/terms', '/delete-account'])('%s names the operator', async (path) => {
    const { body } = await createApiClient(server).get(path);
    expect(body).toMatch(/run by Test School[^]*it@example.com/);
  });
});

describe('POST /delete-account', () => {
  let student, email;
  beforeEach(async () => {
    student = await signUpUser(server);
    ({ email } = student.user);
  });

  const hasAccount = async () => (await student.get('/me')).status === 200;

  it('deletes the account with its password', async () => {
    await postDeletionForm({ step: 'password', email, password: TEST_PASSWORD });
    expect(await hasAccount()).toBe(false);
  });

  it('deletes the account with a sign-in code', async () => {
    await postDeletionForm({ step: 'requestCode', email });
    const signInCode = findSignInCode(server.context.mailer.messages, email);
    await postDeletionForm({ step: 'code', email, signInCode });
    expect(await hasAccount()).toBe(false);
  });

  it.each([
    [{ step: 'password', password: 'not the password' }, 'password is not right'],
    [{ step: 'code', signInCode: 'AAAA-AAAA' }, 'code is wrong'],
    [{ step: 'code' }, 'code is wrong'],
    [{}, 'step is missing'],
  ])('keeps the account for %j', async (fields, message) => {
    expect((await postDeletionForm({ email, ...fields })).html).toContain(message);
    expect(await hasAccount()).toBe(true);
  });

  it('answers a code request alike with and without an account', async () => {
    const unknownEmail = 'nobody@example.com';
    const knownPage = await postDeletionForm({ step: 'requestCode', email });
    const unknownPage = await postDeletionForm({ step: 'requestCode', email: unknownEmail });
    expect(unknownPage.html.replaceAll(unknownEmail, email)).toBe(knownPage.html);
  });
});
