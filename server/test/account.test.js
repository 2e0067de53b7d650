import { describe, expect, it } from 'vitest';

import { createApiClient, signUpUser, TEST_PASSWORD } from './support/apiClient.js';
import { requestSignInCode } from './support/signInCodes.js';
import { useTestServer } from './support/useTestServer.js';

const NEW_PASSWORD = 'a different password';

const server = useTestServer();
const signIn = ({ email }, password) =>
  createApiClient(server).post('/auth/login', { email, password });

describe('PUT /me/password', () => {
  const change = { password: TEST_PASSWORD, newPassword: NEW_PASSWORD };

  it('replaces the password', async () => {
    const student = await signUpUser(server);
    await student.put('/me/password', change);
    expect((await signIn(student.user, TEST_PASSWORD)).status).toBe(401);
    expect((await signIn(student.user, NEW_PASSWORD)).status).toBe(200);
  });

  it("ends every session except the caller's", async () => {
    const student = await signUpUser(server);
    const { body } = await signIn(student.user, TEST_PASSWORD);
    await student.put('/me/password', change);
    expect((await createApiClient(server, body.token).get('/me')).status).toBe(401);
    expect((await student.get('/me')).status).toBe(200);
  });

  it('accepts a sign-in code in place of the password', async () => {
    const student = await signUpUser(server);
    const signInCode = await requestSignInCode(server, student.user.email);
    await student.put('/me/password', { signInCode, newPassword: NEW_PASSWORD });
    expect((await signIn(student.user, NEW_PASSWORD)).status).toBe(200);
  });

  it('answers wrong_password to a wrong password', async () => {
    const student = await signUpUser(server);
    const { body } = await student.put('/me/password', { ...change, password: 'wrong' });
    expect(body.error.code).toBe('wrong_password');
  });
});

describe('DELETE /me', () => {
  it.each(['student', 'teacher', 'parent'])('deletes a %s by password', async (role) => {
    const client = await signUpUser(server, { role });
    expect((await client.delete('/me', { password: TEST_PASSWORD })).status).toBe(204);
    expect((await client.get('/me')).status).toBe(401);
  });

  it('accepts a sign-in code in place of the password', async () => {
    const student = await signUpUser(server);
    const signInCode = await requestSignInCode(server, student.user.email);
    expect((await student.delete('/me', { signInCode })).status).toBe(204);
  });

  it('frees the address for a new account', async () => {
    const student = await signUpUser(server);
    await student.delete('/me', { password: TEST_PASSWORD });
    const { user } = await signUpUser(server, { email: student.user.email });
    expect(user.id).not.toBe(student.user.id);
  });

  it.each([
    [{ password: 'wrong' }, 'wrong_password'],
    [{ signInCode: 'WRONG' }, 'invalid_sign_in_code'],
    [{}, 'invalid_request'],
  ])('keeps the account and answers %j with %s', async (proof, expectedCode) => {
    const student = await signUpUser(server);
    expect((await student.delete('/me', proof)).body.error.code).toBe(expectedCode);
    expect((await student.get('/me')).status).toBe(200);
  });
});
