import { beforeAll, describe, expect, it } from 'vitest';

import { loadBank } from '../../content/loadBank.js';
import { importBank } from '../../src/content/importBank.js';
import { signUpUser } from '../support/apiClient.js';
import { fetchQuestions } from '../support/attempts.js';
import {
  COMPLETE_FIELDS,
  decideQuestion,
  readInputValue,
  saveNewDraft,
  signInReviewer,
  submitNewQuestion,
} from '../support/backofficeClient.js';
import { TEST_CHAPTERS } from '../support/testDatabases.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
let author, approver, student;

beforeAll(async () => {
  author = await signInReviewer(server, { displayName: 'Author' });
  approver = await signInReviewer(server, { displayName: 'Approver' });
  student = await signUpUser(server);
});

const fetchQuestionIds = async (query) =>
  (await fetchQuestions(student, query)).map(({ id }) => id);

describe('reviewing a teacher’s question', () => {
  it('hides it from students until it is approved', async () => {
    const { questionId } = await submitNewQuestion(author);
    expect(await fetchQuestionIds()).not.toContain(questionId);

    await decideQuestion(approver, questionId, 'approve');

    expect(await fetchQuestionIds()).toContain(questionId);
  });

  it('changes the chapter’s ETag on approval', async () => {
    const fetchEtag = async () =>
      (await student.get('/questions?chapterId=differentiation-rules')).headers.etag;
    const { questionId } = await submitNewQuestion(author);
    const previousEtag = await fetchEtag();
    await decideQuestion(approver, questionId, 'approve');
    expect(await fetchEtag()).not.toBe(previousEtag);
  });

  it('refuses approval by its author', async () => {
    const { questionId } = await submitNewQuestion(author);
    expect((await decideQuestion(author, questionId, 'approve')).status).toBe(403);
  });

  it('refuses approval by a reviewer who edited it', async () => {
    const { questionId } = await saveNewDraft(author);
    const fields = { ...COMPLETE_FIELDS, stem: 'Edited', version: 1, intent: 'submit' };
    await approver.post(`/questions/${questionId}/edit`, fields);
    expect((await decideQuestion(approver, questionId, 'approve')).status).toBe(403);
  });

  it('refuses approval of a version that has changed since it was shown', async () => {
    const { questionId, html } = await submitNewQuestion(author);
    await decideQuestion(author, questionId, 'return');
    const fields = { ...COMPLETE_FIELDS, stem: 'Changed', version: 3, intent: 'submit' };
    expect((await author.post(`/questions/${questionId}/edit`, fields)).path).toMatch('submitted');

    const page = await approver.post('/approve', {
      references: readInputValue(html, 'references'),
    });

    expect(page.status).toBe(409);
  });

  it('shows its author the comment that it was returned with', async () => {
    const { questionId } = await submitNewQuestion(author);
    await decideQuestion(approver, questionId, 'return', { comment: 'Too easy for this level' });
    expect((await author.get(`/questions/${questionId}/edit`)).html).toContain(
      'Too easy for this level',
    );
  });

  it('refuses to return it without a comment', async () => {
    const { questionId } = await submitNewQuestion(author);
    expect((await decideQuestion(approver, questionId, 'return')).status).toBe(400);
  });

  it('refuses to edit it once it is published', async () => {
    const { questionId } = await submitNewQuestion(author);
    await decideQuestion(approver, questionId, 'approve');
    const page = await author.post(`/questions/${questionId}/edit`, {
      ...COMPLETE_FIELDS,
      version: 3,
    });
    expect(page.status).toBe(409);
  });

  it('keeps it, without the name, when its author’s account is deleted', async () => {
    const formerAuthor = await signInReviewer(server, { displayName: 'Former author' });
    const { questionId } = await submitNewQuestion(formerAuthor);
    await server.context.pool.query('DELETE FROM users WHERE id = $1', [formerAuthor.user.id]);
    expect((await approver.get(`/questions/${questionId}`)).html).toContain(
      'Written by a former reviewer',
    );
  });
});

describe('the review queue', () => {
  it('lists another teacher’s question', async () => {
    const { questionId } = await submitNewQuestion(author);
    expect((await approver.get('/')).html).toContain(questionId);
  });

  it('leaves out the reviewer’s own question', async () => {
    const { questionId } = await submitNewQuestion(author);
    expect((await author.get('/')).html).not.toContain(questionId);
  });

  it('links to the next question after a decision', async () => {
    server.context.clock.setNow(Date.now() + 60_000);
    const { questionId: nextQuestionId } = await submitNewQuestion(author);
    const { questionId } = await submitNewQuestion(author);
    const { html } = await decideQuestion(approver, questionId, 'approve');
    expect(html).toContain(`${nextQuestionId}">Next to review`);
  });
});

describe('a concept’s page', () => {
  it('shows only the first variant of each template', async () => {
    expect((await approver.get('/concepts/power-rule')).html).not.toContain('Variant 2');
  });

  it('shows the other variants of the template that its link expands', async () => {
    const { html } = await approver.get('/concepts/power-rule');
    const [path] = html.match(/\/concepts\/power-rule\?expand=[^#]+/);
    expect((await approver.get(path)).html.match(/>Variant 2</g)).toHaveLength(1);
  });
});

describe('reviewing seed questions', () => {
  let conceptIds;
  beforeAll(async () => {
    const bank = await loadBank([...TEST_CHAPTERS, 'straight-lines']);
    await importBank(server.context.pool, bank, 'review');
    conceptIds = bank.concepts
      .filter(({ chapterId }) => chapterId === 'straight-lines')
      .map(({ id }) => id);
  });

  async function approveForm(conceptId, formIndex) {
    const { html } = await approver.get(`/concepts/${conceptId}`);
    const references = [...html.matchAll(/name="references" value="([^"]*)"/g)].at(formIndex)[1];
    return approver.post(`/concepts/${conceptId}/approve`, { references });
  }

  it('lists a concept as a gap until it is approved whole', async () => {
    const [conceptId] = conceptIds;
    const fetchGaps = async () => (await approver.get('/coverage?showsGapsOnly=true')).html;
    expect(await fetchGaps()).toContain(`/concepts/${conceptId}"`);

    await approveForm(conceptId, -1);

    expect(await fetchGaps()).not.toContain(`/concepts/${conceptId}"`);
  });

  it('publishes only the template that is approved', async () => {
    await approveForm(conceptIds[1], 0);
    expect(await fetchQuestionIds({ conceptId: conceptIds[1], level: 1 })).not.toEqual([]);
    expect(await fetchQuestionIds({ conceptId: conceptIds[1], level: 2 })).toEqual([]);
  });

  it('shows a question as model-written, with the approving teacher', async () => {
    await approveForm(conceptIds[2], 0);
    const [questionId] = await fetchQuestionIds({ conceptId: conceptIds[2] });
    expect((await author.get(`/questions/${questionId}`)).html).toMatch(
      /Model-written\s+· Approved by Approver/,
    );
  });
});

describe('browsing questions', () => {
  let questionId;
  beforeAll(async () => {
    ({ questionId } = await saveNewDraft(author, { stem: 'A 100% distinctive stem', level: '4' }));
  });

  it.each([
    'search=100%25+DISTINCTIVE',
    'search=chain+rule+a+100',
    'curriculum=AA_SL&chapterId=differentiation-rules&conceptId=chain-rule&level=4&kind=mcq&status=draft&source=mine',
  ])('finds a draft with %s', async (query) => {
    expect((await author.get(`/questions?${query}`)).html).toContain(questionId);
  });

  it('finds a question by its id', async () => {
    expect((await author.get(`/questions?search=${questionId}`)).html).toContain(
      'distinctive stem',
    );
  });

  it('lists invalid LaTeX as it was typed', async () => {
    await saveNewDraft(author, { stem: 'Unclosed $\\sqrt{x$' });
    expect((await author.get('/questions?search=unclosed')).html).toContain('>\\sqrt{x</span>');
  });

  it('offers an empty choice in each filter', async () => {
    const { html } = await author.get('/questions');
    expect(html.match(/<option value="">(All|Anyone)</g)).toHaveLength(7);
  });

  it.each([
    'curriculum=BC',
    'chapterId=straight-lines',
    'conceptId=power-rule',
    'level=3',
    'kind=solid',
    'status=review',
    'source=seed',
    'source=others',
  ])('leaves it out with %s', async (query) => {
    expect((await author.get(`/questions?search=distinctive&${query}`)).html).toContain(
      'No questions match',
    );
  });
});
