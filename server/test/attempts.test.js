import { randomUUID } from 'node:crypto';

import { beforeEach, describe, expect, it } from 'vitest';

import { queryRow, queryRows } from '../src/database/query.js';
import { signUpUser } from './support/apiClient.js';
import {
  createCorrectAttempt,
  createWrongAttempt,
  fetchQuestions,
  findDistractor,
  postAttempts,
} from './support/attempts.js';
import { useTestServer } from './support/useTestServer.js';

const DAY_MS = 86_400_000;
const server = useTestServer();
let student;
let question;

const runSql = (text, values) => queryRows(server.context.pool, text, values);
const createCorrectAttempts = (count, overrides) =>
  Array.from({ length: count }, () => createCorrectAttempt(question, overrides));
const listStatuses = (results) => results.map(({ status }) => status);

beforeEach(async () => {
  student = await signUpUser(server);
  [question] = await fetchQuestions(student);
});

describe('recording', () => {
  it('grades a distractor with its misconception', async () => {
    const { progress } = await postAttempts(student, [createWrongAttempt(question)]);
    expect(progress.mistakes).toMatchObject([
      { questionId: question.id, misconceptionId: findDistractor(question).misconceptionId },
    ]);
  });

  it('returns the snapshot that GET /progress returns afterwards', async () => {
    const attempts = [...createCorrectAttempts(4), createWrongAttempt(question)];
    const { progress } = await postAttempts(student, attempts);
    const { body } = await student.get('/progress');
    expect(body).toEqual({ ...progress, serverTime: expect.any(String) });
  });

  it('records 20 concurrent copies of an attempt once, for 1 energy', async () => {
    const attempt = createCorrectAttempt(question);
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => postAttempts(student, [attempt])),
    );
    const { body } = await student.get('/progress');
    const statuses = responses.flatMap(({ results }) => listStatuses(results)).sort();
    expect(statuses).toEqual([...Array(19).fill('duplicate'), 'recorded']);
    expect(body.energy.balance).toBe(39);
  });

  it('loses no update when 20 different attempts arrive together', async () => {
    await Promise.all(createCorrectAttempts(20).map((attempt) => postAttempts(student, [attempt])));
    expect((await student.get('/progress')).body.energy.balance).toBe(20);
  });

  it('treats an id repeated in upper case within one batch as a duplicate', async () => {
    const attempt = createCorrectAttempt(question);
    const { results } = await postAttempts(student, [
      attempt,
      { ...attempt, id: attempt.id.toUpperCase() },
    ]);
    expect(listStatuses(results)).toEqual(['recorded', 'duplicate']);
  });

  it('lists attempts in the order recorded, across pages', async () => {
    const attempts = createCorrectAttempts(3);
    await postAttempts(student, attempts);
    const firstPage = (await student.get('/attempts?limit=2')).body;
    const secondPage = (await student.get(`/attempts?cursor=${firstPage.nextCursor}`)).body;
    const listedIds = [...firstPage.attempts, ...secondPage.attempts].map(({ id }) => id);
    expect(listedIds).toEqual(attempts.map(({ id }) => id));
  });

  it('adds 10 weekly points for a level-up', async () => {
    await postAttempts(student, createCorrectAttempts(3));
    const rows = await runSql('SELECT points FROM weekly_points WHERE user_id = $1', [
      student.user.id,
    ]);
    expect(rows).toEqual([{ points: 10 }]);
  });

  it('reopens an entry that was cleared earlier in the same batch', async () => {
    const retries = createCorrectAttempts(3, { source: 'mistake' });
    await postAttempts(student, [
      createWrongAttempt(question),
      ...retries,
      createWrongAttempt(question),
    ]);
    expect((await student.get('/mistakes')).body.mistakes).toMatchObject([
      { correctRetries: 0, question: { id: question.id } },
    ]);
  });

  it('clamps a future at to the server time', async () => {
    await postAttempts(student, createCorrectAttempts(1, { at: '2999-01-01T00:00:00Z' }));
    const [{ at }] = (await student.get('/attempts')).body.attempts;
    expect(Date.parse(at)).toBeLessThanOrEqual(server.context.clock.getNow().getTime());
  });
});

describe('invalid attempts', () => {
  it.each([
    ['an unknown question', { questionId: randomUUID() }],
    ['an unknown option', { answer: { optionId: randomUUID() } }],
    ['an answer of the wrong shape', { answer: { angleDegrees: 30 } }],
    ['an unknown assignment', { source: 'assignment', assignmentId: randomUUID() }],
  ])('rejects %s at no cost and records the next attempt', async (name, overrides) => {
    const attempts = [createCorrectAttempt(question, overrides), createCorrectAttempt(question)];
    const { results, progress } = await postAttempts(student, attempts);
    expect([listStatuses(results), progress.energy.balance]).toEqual([
      ['rejected', 'recorded'],
      39,
    ]);
  });

  it('rejects an exam-only question in practice', async () => {
    const examQuestion = await queryRow(
      server.context.pool,
      "SELECT id, correct_answer FROM questions WHERE question_pool = 'exam' LIMIT 1",
    );
    const { results } = await postAttempts(student, [createCorrectAttempt(examQuestion)]);
    expect(listStatuses(results)).toEqual(['rejected']);
  });

  it('answers 400 for a batch of 201', async () => {
    const response = await student.post('/attempts', { attempts: createCorrectAttempts(201) });
    expect(response).toMatchObject({ status: 400, body: { error: { field: 'attempts' } } });
  });

  it('answers 400 and names the field for an impossible date', async () => {
    const attempts = createCorrectAttempts(1, { at: '2027-02-30T00:00:00Z' });
    const response = await student.post('/attempts', { attempts });
    expect(response).toMatchObject({ status: 400, body: { error: { field: 'attempts.0.at' } } });
  });
});

describe('energy', () => {
  async function postWithDeviceEnergy(deviceEnergy) {
    const { body } = await student.get('/progress');
    const energy = { ...body.energy, revision: body.revision, ...deviceEnergy };
    const { progress } = await postAttempts(student, createCorrectAttempts(1), energy);
    return progress.energy.balance;
  }

  it("keeps the device's balance when it is lower", async () => {
    expect(await postWithDeviceEnergy({ balance: 12 })).toBe(12);
  });

  it("ignores the device's balance when it is higher", async () => {
    expect(await postWithDeviceEnergy({ balance: 40 })).toBe(39);
  });

  it("ignores the device's balance from an older revision", async () => {
    await postAttempts(student, createCorrectAttempts(1));
    expect(await postWithDeviceEnergy({ balance: 12, revision: 0 })).toBe(38);
  });

  it("does not charge today for yesterday's offline answers", async () => {
    const attempts = createCorrectAttempts(5);
    server.context.clock.setNow(Date.now() + DAY_MS);
    expect((await postAttempts(student, attempts)).progress.energy.balance).toBe(40);
  });

  it("refills at midnight in the student's time zone", async () => {
    server.context.clock.setNow('2030-06-01T14:59:00Z');
    const tokyoStudent = await signUpUser(server, { timeZone: 'Asia/Tokyo' });
    await postAttempts(tokyoStudent, createCorrectAttempts(1, { at: '2030-06-01T14:59:00Z' }));
    server.context.clock.setNow('2030-06-01T15:00:00Z');
    const { body } = await tokyoStudent.get('/progress');
    expect(body.energy).toEqual({ balance: 40, lastRefillDate: '2030-06-02' });
  });

  it('charges again once the plan has expired', async () => {
    await runSql("UPDATE users SET tier = 'pro', tier_expires_at = created_at WHERE id = $1", [
      student.user.id,
    ]);
    const { progress } = await postAttempts(student, createCorrectAttempts(1));
    expect(progress).toMatchObject({ tier: 'free', energy: { balance: 39 } });
  });
});
