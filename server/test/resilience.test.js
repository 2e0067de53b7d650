import { execFile } from 'node:child_process';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

import { afterEach, describe, expect, it } from 'vitest';

import { queryRows } from '../src/database/query.js';
import { createApiClient, signUpUser } from './support/apiClient.js';
import { createCorrectAttempt, fetchQuestions, postAttempts } from './support/attempts.js';
import { PRODUCTION_ENTRY_PATH, spawnServer } from './support/spawnServer.js';
import { useTestServer } from './support/useTestServer.js';

const STUDENT_COUNT = 8;
const ATTEMPTS_PER_STUDENT = 30;
const RETRY_DELAY_MS = 50;
const MAX_RETRY_COUNT = 600;

const testServer = useTestServer();
const copies = [];
afterEach(() => Promise.all(copies.splice(0).map((copy) => copy.stop('SIGKILL'))));

async function startCopy(port) {
  const copy = await spawnServer({ databaseUrl: testServer.context.config.databaseUrl, port });
  copies.push(copy);
  return copy;
}

/** Sends as the app does: one attempt at a time, repeated until it is acknowledged. */
async function postUntilAcknowledged(client, attempt) {
  for (let retryCount = 0; retryCount < MAX_RETRY_COUNT; retryCount += 1) {
    const response = await client.post('/attempts', { attempts: [attempt] }).catch(() => null);
    if (response?.status === 200) return;
    await sleep(RETRY_DELAY_MS);
  }
  throw new Error(`Attempt ${attempt.id} was not acknowledged in ${MAX_RETRY_COUNT} tries`);
}

/** Calls `injectFault` part-way through the load. Returns each student's sent and recorded ids. */
async function runLoad(copy, injectFault) {
  const students = await Promise.all(
    Array.from({ length: STUDENT_COUNT }, () => signUpUser(testServer)),
  );
  const [question] = await fetchQuestions(students[0]);
  const attemptLists = students.map(() =>
    Array.from({ length: ATTEMPTS_PER_STUDENT }, () => createCorrectAttempt(question)),
  );
  await Promise.all(
    students.map(async ({ token }, studentIndex) => {
      for (const [index, attempt] of attemptLists[studentIndex].entries()) {
        if (studentIndex === 0 && index === 10) await injectFault();
        await postUntilAcknowledged(createApiClient(copy, token), attempt);
      }
    }),
  );
  const responses = await Promise.all(students.map((student) => student.get('/attempts')));
  const listIds = (attempts) => attempts.map(({ id }) => id);
  return {
    sentIds: attemptLists.map(listIds),
    recordedIds: responses.map(({ body }) => listIds(body.attempts)),
  };
}

describe('the production server', () => {
  it('loses and repeats no attempt when it is killed under load', async () => {
    const copy = await startCopy();
    const { sentIds, recordedIds } = await runLoad(copy, async () => {
      await copy.stop('SIGKILL');
      await startCopy(copy.port);
    });
    expect(recordedIds).toEqual(sentIds);
  });

  it('recovers by itself when PostgreSQL ends every connection under load', async () => {
    const { sentIds, recordedIds } = await runLoad(await startCopy(), () =>
      queryRows(
        testServer.context.pool,
        `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
         WHERE datname = current_database() AND pid <> pg_backend_pid() AND usename = current_user`,
      ),
    );
    expect(recordedIds).toEqual(sentIds);
  });

  it('exits with code 0 on SIGTERM', async () => {
    expect(await (await startCopy()).stop('SIGTERM')).toBe(0);
  });

  it('prints one line that names DATABASE_URL when the database is missing', async () => {
    const env = {
      ...process.env,
      DATABASE_URL: `${testServer.context.config.databaseUrl}_missing`,
    };
    const { stderr } = await promisify(execFile)(process.execPath, [PRODUCTION_ENTRY_PATH], {
      env,
    }).catch((error) => error);
    expect(stderr).toMatch(/^.*DATABASE_URL.*\n$/);
  });
});

describe('two copies of the server', () => {
  it('record an attempt sent to both once', async () => {
    const servers = await Promise.all([startCopy(), startCopy()]);
    const student = await signUpUser(servers[0]);
    const attempt = createCorrectAttempt((await fetchQuestions(student))[0]);
    const responses = await Promise.all(
      servers.map((copy) => postAttempts(createApiClient(copy, student.token), [attempt])),
    );
    expect(responses.map(({ results }) => results[0].status).sort()).toEqual([
      'duplicate',
      'recorded',
    ]);
  });

  it('share one rate limit', async () => {
    const servers = await Promise.all([startCopy(), startCopy()]);
    const signIn = (copy) =>
      createApiClient(copy).post('/auth/login', { email: 'shared@example.com', password: 'wrong' });
    await Promise.all(Array.from({ length: 10 }, () => signIn(servers[0])));
    expect((await signIn(servers[1])).status).toBe(429);
  });
});
