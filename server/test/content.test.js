import { beforeAll, describe, expect, it } from 'vitest';

import { loadBank } from '../content/loadBank.js';
import { retireQuestion } from '../src/backoffice/review/reviewService.js';
import { importBank } from '../src/content/importBank.js';
import { queryRows } from '../src/database/query.js';
import { signUpUser } from './support/apiClient.js';
import { fetchQuestions } from './support/attempts.js';
import { TEST_CHAPTERS } from './support/testDatabases.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();
let student;
let reviewer;
let bank;

beforeAll(async () => {
  student = await signUpUser(server);
  reviewer = await signUpUser(server, { role: 'teacher' });
  bank = await loadBank(TEST_CHAPTERS);
});

describe('GET /concepts', () => {
  it('includes Standard Level concepts for a Higher Level student', async () => {
    const { body } = await student.get('/concepts');
    expect(body.concepts).toContainEqual(
      expect.objectContaining({ id: 'chain-rule', curriculum: 'AA_SL' }),
    );
  });

  it('leaves IB concepts out of the BC course', async () => {
    const { body } = await student.get('/concepts?curriculum=BC');
    expect(body.concepts.filter(({ curriculum }) => curriculum !== 'BC')).toEqual([]);
  });
});

describe('GET /questions', () => {
  it("returns a level's 8 practice questions and none of its exam-only ones", async () => {
    expect(await fetchQuestions(student, { level: 2 })).toHaveLength(8);
  });

  it('leaves out questions that are not published', async () => {
    await queryRows(
      server.context.pool,
      "UPDATE questions SET status = 'review' WHERE concept_id = 'chain-rule' AND level = 5",
    );
    expect(await fetchQuestions(student, { level: 5 })).toEqual([]);
  });

  it('answers 304 without a body for an unchanged chapter', async () => {
    const path = '/questions?chapterId=differentiation-rules';
    const { headers } = await student.get(path);
    expect(await student.get(path, { 'if-none-match': headers.etag })).toMatchObject({
      status: 304,
      body: '',
    });
  });

  it('answers 404 for an unknown concept', async () => {
    expect((await student.get('/questions?conceptId=unknown')).status).toBe(404);
  });
});

describe('importBank', () => {
  const selectContent = () =>
    queryRows(
      server.context.pool,
      `SELECT questions.id, status, content_revision FROM questions
       JOIN concepts ON concepts.id = concept_id ORDER BY 1`,
    );

  it('changes nothing on a second import', async () => {
    const before = await selectContent();
    await importBank(server.context.pool, bank, 'review');
    expect(await selectContent()).toEqual(before);
  });

  it('imports nothing when one question cannot be stored', async () => {
    const before = await selectContent();
    const invalidQuestion = { ...bank.questions[0], id: crypto.randomUUID() };
    const invalidBank = { ...bank, questions: [invalidQuestion] };
    await importBank(server.context.pool, invalidBank, 'review').catch(() => {});
    expect(await selectContent()).toEqual(before);
  });

  it('retires a published question that has left the bank', async () => {
    const smallerBank = { ...bank, questions: bank.questions.slice(1) };
    const counts = await importBank(server.context.pool, smallerBank, 'review');
    expect(counts).toEqual({ addedCount: 0, retiredCount: 1, restoredCount: 0 });
  });

  async function reimportQuestion({ id }, whileRetired) {
    const { pool } = server.context;
    const questions = bank.questions.filter((question) => question.id !== id);
    await importBank(pool, { ...bank, questions }, 'review');
    await whileRetired?.();
    await importBank(pool, bank, 'review');
    return (await selectContent()).find((row) => row.id === id).status;
  }

  it('publishes a retired question again when it returns to the bank', async () => {
    expect(await reimportQuestion(bank.questions[1])).toBe('published');
  });

  it('leaves a question retired that a reviewer voided', async () => {
    const { id } = bank.questions[2];
    const voidQuestion = async () =>
      retireQuestion(server.context, reviewer.user, { questionId: id, isVoided: true });
    expect(await reimportQuestion({ id }, voidQuestion)).toBe('retired');
  });

  it('leaves a question retired that a reviewer retired', async () => {
    const { id } = bank.questions[3];
    await retireQuestion(server.context, reviewer.user, { questionId: id, isVoided: false });
    expect(await reimportQuestion({ id })).toBe('retired');
  });
});
