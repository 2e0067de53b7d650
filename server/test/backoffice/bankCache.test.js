import { beforeAll, describe, expect, it } from 'vitest';

import { saveNewDraft, signInReviewer } from '../support/backofficeClient.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
let reviewer;

beforeAll(async () => {
  reviewer = await signInReviewer(server);
});

describe('the back office’s cache', () => {
  it.each([
    [
      'a question',
      '/questions?conceptId=power-rule',
      "UPDATE questions SET stem = 'Changed stem' WHERE concept_id = 'power-rule'",
      'Changed stem',
    ],
    [
      'a concept',
      '/coverage',
      "UPDATE concepts SET title = 'Changed title' WHERE id = 'product-rule'",
      'Changed title',
    ],
    [
      'a misconception',
      '/misconceptions?conceptId=chain-rule',
      "UPDATE misconceptions SET label = 'Changed label' WHERE concept_id = 'chain-rule'",
      'Changed label',
    ],
  ])(
    'shows %s that another connection has changed',
    async (name, path, statement, expectedText) => {
      await reviewer.get(path);
      await server.context.pool.query(statement);
      expect((await reviewer.get(path)).html).toContain(expectedText);
    },
  );

  it('drops a deleted draft from a list', async () => {
    const { questionId } = await saveNewDraft(reviewer);
    await reviewer.get('/questions');
    await reviewer.post(`/questions/${questionId}/delete`, { version: 1 });
    expect((await reviewer.get('/questions')).html).not.toContain(questionId);
  });

  it('shows an author’s new name', async () => {
    await saveNewDraft(reviewer);
    await reviewer.get('/questions');
    await server.context.pool.query("UPDATE users SET display_name = 'New name' WHERE id = $1", [
      reviewer.user.id,
    ]);
    expect((await reviewer.get('/questions')).html).toContain('Written by New name');
  });

  it('keeps one reviewer’s drafts off another’s Review page', async () => {
    const otherReviewer = await signInReviewer(server);
    const { questionId } = await saveNewDraft(reviewer);
    await reviewer.get('/');
    expect((await otherReviewer.get('/')).html).not.toContain(questionId);
  });

  it('marks the requested concept in a cached form', async () => {
    await reviewer.get('/questions?conceptId=power-rule');
    const { html } = await reviewer.get('/questions?conceptId=chain-rule');
    expect(html.match(/value="[\w-]+" selected/g)).toEqual(['value="chain-rule" selected']);
  });
});
