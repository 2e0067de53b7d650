import { addHours } from 'date-fns/addHours';
import { describe, expect, it } from 'vitest';

import { setReviewerFlag } from '../../src/backoffice/session/setReviewerFlag.js';
import { createApiClient, signUpUser, TEST_PASSWORD } from '../support/apiClient.js';
import {
  COMPLETE_FIELDS,
  createBackofficeClient,
  signInReviewer,
} from '../support/backofficeClient.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();

describe('back office sign-in', () => {
  it('redirects a visitor to the sign-in page', async () => {
    const visitor = await createBackofficeClient(server);
    expect((await visitor.get('/questions')).path).toMatch('/backoffice/sign-in?next=');
  });

  it('refuses a teacher without the reviewer flag', async () => {
    const { user } = await signUpUser(server, { role: 'teacher' });
    const visitor = await createBackofficeClient(server);
    const page = await visitor.post('/sign-in', { email: user.email, password: TEST_PASSWORD });
    expect(page).toMatchObject({ status: 403, html: expect.stringContaining('not a reviewer') });
  });

  it('ignores a next address outside the back office', async () => {
    const { user, post } = await signInReviewer(server);
    const page = await post('/sign-in', {
      email: user.email,
      password: TEST_PASSWORD,
      next: '/health',
    });
    expect(page.path).toBe('/backoffice');
  });

  it('ends access when the flag is revoked', async () => {
    const reviewer = await signInReviewer(server);
    await setReviewerFlag(server.context, reviewer.user.email, false);
    expect((await reviewer.get('/')).path).toMatch('/sign-in');
  });

  it('ends a session after one day', async () => {
    const reviewer = await signInReviewer(server);
    server.context.clock.setNow(addHours(new Date(), 26));
    expect((await reviewer.get('/')).path).toMatch('/sign-in');
  });

  it('ends a session on sign-out', async () => {
    const reviewer = await signInReviewer(server);
    await reviewer.post('/sign-out');
    expect((await reviewer.get('/')).path).toMatch('/sign-in');
  });

  it("refuses the app's bearer token as a cookie", async () => {
    const reviewer = await signInReviewer(server);
    reviewer.cookies.set('secantly_session', reviewer.apiToken);
    expect((await reviewer.get('/')).path).toMatch('/sign-in');
  });

  it('issues a cookie that the API refuses as a bearer token', async () => {
    const { cookies } = await signInReviewer(server);
    const client = createApiClient(server, cookies.get('secantly_session'));
    expect((await client.get('/me')).status).toBe(401);
  });

  it('does not grant the flag to a student', async () => {
    const { user } = await signUpUser(server);
    await expect(setReviewerFlag(server.context, user.email, true)).rejects.toThrow('not teacher');
  });
});

describe('back office requests', () => {
  it('refuses a form with another CSRF token', async () => {
    const reviewer = await signInReviewer(server);
    const page = await reviewer.post('/questions/new', { ...COMPLETE_FIELDS, csrfToken: 'other' });
    expect(page.status).toBe(403);
  });

  it('refuses a form that the browser marks as sent from another origin', async () => {
    const reviewer = await signInReviewer(server);
    const page = await reviewer.post('/questions/new', COMPLETE_FIELDS, {
      'sec-fetch-site': 'same-site',
    });
    expect(page.status).toBe(403);
  });

  it('allows scripts from its own origin only', async () => {
    const { headers } = await (await signInReviewer(server)).get('/');
    expect(headers.get('content-security-policy')).toContain("script-src 'self';");
  });

  it.each([
    ['/questions/not-an-id', 404],
    ['/concepts/unknown', 404],
    ['/misconceptions/unknown', 404],
    ['/questions?level=9&page=-1&status=x&status=y', 200],
    ['/questions?search=%00', 400],
    ['/questions/new?kind=constructor&level=x', 200],
  ])('answers GET %s with %i', async (path, status) => {
    expect((await (await signInReviewer(server)).get(path)).status).toBe(status);
  });
});
