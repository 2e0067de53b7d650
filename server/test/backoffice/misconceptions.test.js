import { beforeAll, describe, expect, it } from 'vitest';

import { signUpUser } from '../support/apiClient.js';
import { signInReviewer } from '../support/backofficeClient.js';
import { useTestServer } from '../support/useTestServer.js';

const FIELDS = { conceptId: 'chain-rule', label: 'Sign lost', explanation: 'You lost the $-$.' };
const server = useTestServer();
let reviewer;

beforeAll(async () => {
  reviewer = await signInReviewer(server);
});

describe('the misconception editor', () => {
  it('offers a new misconception in the question editor', async () => {
    await reviewer.post('/misconceptions/new', FIELDS);
    expect((await reviewer.get('/questions/new?conceptId=chain-rule')).html).toContain('Sign lost');
  });

  it('refuses LaTeX in a label', async () => {
    const page = await reviewer.post('/misconceptions/new', { ...FIELDS, label: '$x$' });
    expect(page).toMatchObject({
      status: 422,
      html: expect.stringContaining('Label must be plain'),
    });
  });

  it('refuses an explanation that names an option letter, since options are shuffled', async () => {
    const page = await reviewer.post('/misconceptions/new', {
      ...FIELDS,
      explanation: 'See option B.',
    });
    expect(page.html).toContain('Explanation names an option letter');
  });

  it('sends an edit to a phone that has the chapter cached', async () => {
    const student = await signUpUser(server);
    const path = '/questions?conceptId=chain-rule';
    const { etag } = (await student.get(path)).headers;
    await reviewer.post('/misconceptions/chain-rule.outerUnchanged', { ...FIELDS, version: 1 });
    const { body } = await student.get(path, { 'if-none-match': etag });
    expect(body.misconceptions).toContainEqual({ ...FIELDS, id: 'chain-rule.outerUnchanged' });
  });

  it('overwrites nothing when two reviewers save the same version', async () => {
    const path = '/misconceptions/chain-rule.insideReplaced';
    await reviewer.post(path, { ...FIELDS, label: 'First label', version: 1 });
    const page = await reviewer.post(path, { ...FIELDS, label: 'Second label', version: 1 });
    expect(page).toMatchObject({ status: 409, html: expect.stringContaining('Second label') });
    expect((await reviewer.get(path)).html).toContain('First label');
  });
});
