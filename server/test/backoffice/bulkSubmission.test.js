import { readFileSync } from 'node:fs';

import { beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { SUBMISSION_BATCH_SIZE } from '../../src/backoffice/editor/draftService.js';
import { queryRow, queryRows } from '../../src/database/query.js';
import { signUpUser } from '../support/apiClient.js';
import { fetchQuestions } from '../support/attempts.js';
import {
  decideQuestion,
  readInputValue,
  saveNewDraft,
  signInReviewer,
  submitNewQuestion,
} from '../support/backofficeClient.js';
import { useTestServer } from '../support/useTestServer.js';

const EXAMPLE_CSV = readFileSync(
  new URL('../../src/pages/assets/example-questions.csv', import.meta.url),
);
const server = useTestServer();
let author, approver;

beforeAll(async () => {
  approver = await signInReviewer(server);
});
beforeEach(async () => {
  author = await signInReviewer(server);
});

async function selectStatuses() {
  const rows = await queryRows(
    server.context.pool,
    'SELECT status FROM questions WHERE author_id = $1 ORDER BY status',
    [author.user.id],
  );
  return rows.map(({ status }) => status);
}

async function importAndSubmit(content) {
  const importId = readInputValue((await author.upload(content)).html, 'importId');
  await author.post('/import/confirm', { importId, intent: 'submit' });
}

async function expectBlockedQuery() {
  const blockedQuery = await queryRow(
    server.context.pool,
    "SELECT pid FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
  );
  expect(blockedQuery).toBeDefined();
}

describe('sending all of an author’s drafts for review', () => {
  it('sends the valid drafts and leaves an invalid one', async () => {
    await saveNewDraft(author);
    await saveNewDraft(author);
    await saveNewDraft(author, { solution: '' });
    await author.post('/drafts/submit');
    expect(await selectStatuses()).toEqual(['draft', 'review', 'review']);
  });

  it('names a skipped draft and its problem', async () => {
    await saveNewDraft(author, { stem: 'Unfinished stem', solution: '' });
    const { html } = await author.post('/drafts/submit');
    expect(html).toMatch(/Unfinished stem<\/a>\s*<ul.*Worked solution must not be empty/);
  });

  it('stores each draft’s own options', async () => {
    const { questionId } = await saveNewDraft(author, { 'options.0.text': 'First answer' });
    await saveNewDraft(author, { 'options.0.text': 'Second answer' });
    await author.post('/drafts/submit');
    await decideQuestion(approver, questionId, 'approve');

    const questions = await fetchQuestions(await signUpUser(server));

    const { options, correctAnswer } = questions.find(({ id }) => id === questionId);
    expect(options.find(({ id }) => id === correctAnswer.optionId).text).toBe('First answer');
  });

  it('leaves another author’s drafts', async () => {
    await saveNewDraft(author);
    await approver.post('/drafts/submit');
    expect(await selectStatuses()).toEqual(['draft']);
  });

  it('skips a returned draft that has not been edited since', async () => {
    const { questionId } = await submitNewQuestion(author);
    await decideQuestion(approver, questionId, 'return', { comment: 'Too easy' });
    expect((await author.post('/drafts/submit')).html).toContain('has not been changed since');
  });

  it('skips a draft whose version changes after it was checked', async () => {
    const { questionId } = await saveNewDraft(author);
    const client = await server.context.pool.connect();
    await client.query('BEGIN');
    await client.query('UPDATE questions SET version = version + 1 WHERE id = $1', [questionId]);
    const submission = author.post('/drafts/submit');
    await vi.waitFor(expectBlockedQuery, { timeout: 10_000 });
    await client.query('COMMIT');
    client.release();

    expect((await submission).html).toContain('Someone changed it');
  });
});

describe('importing a file and sending it for review', () => {
  it('sends more questions than one batch holds', async () => {
    const [header, row] = String(EXAMPLE_CSV).split('\n');
    const rowCount = SUBMISSION_BATCH_SIZE + 1;
    await importAndSubmit([header, ...Array(rowCount).fill(row)].join('\n'));
    expect(await selectStatuses()).toEqual(Array(rowCount).fill('review'));
  });

  it('sends the imported questions and no other draft', async () => {
    await saveNewDraft(author);
    await importAndSubmit(EXAMPLE_CSV);
    expect(await selectStatuses()).toEqual(['draft', 'review', 'review']);
  });
});
