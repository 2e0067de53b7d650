import { hash, randomUUID } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { setReviewerFlag } from '../src/backoffice/session/setReviewerFlag.js';
import { queryRows } from '../src/database/query.js';
import { EXPORT_QUERIES } from '../src/users/exportQueries.js';
import { createApiClient, signUpUser, TEST_PASSWORD } from './support/apiClient.js';
import {
  createBackofficeClient,
  decideQuestion,
  signInReviewer,
  submitNewQuestion,
} from './support/backofficeClient.js';
import { answerQuestions, closeAssignment, readBody } from './support/classes.js';
import { createPopulatedAccounts } from './support/createPopulatedAccounts.js';
import { createSecrecyScenario, readPaths } from './support/examSecrecy.js';
import { followRedirects } from './support/followRedirects.js';
import { requestSignInCode } from './support/signInCodes.js';
import { startOidcProvider } from './support/startOidcProvider.js';
import { useTestServer } from './support/useTestServer.js';

const ROLES = ['student', 'teacher', 'parent'];
/** Secrets, which the export must not hold, and `attempts`, which it reads through `listAttempts`. */
const TABLES_WITHOUT_EXPORT_QUERY = ['attempts', 'parent_link_codes', 'sessions', 'sign_in_codes'];

const server = useTestServer();
const anonymous = createApiClient(server);
const selectRows = (text, values) => queryRows(server.context.pool, text, values);
let provider;

beforeAll(async () => {
  provider = await startOidcProvider(server);
});
afterAll(() => provider.stop());

/** Returns `{ tableName, columnName }` for each foreign key to `users`. */
function listUserReferences() {
  return selectRows(
    `SELECT conrelid::regclass::text AS table_name, attname AS column_name
     FROM pg_constraint JOIN pg_attribute ON attrelid = conrelid AND attnum = conkey[1]
     WHERE confrelid = 'users'::regclass`,
  );
}

/** Returns the tables in which the text of any row contains one of `values`. */
async function findTablesContaining(values) {
  const tables = await selectRows("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  const tableNames = [];
  for (const { tablename } of tables) {
    const rows = await selectRows(
      `SELECT FROM "${tablename}" AS record, unnest($1::text[]) AS needle
       WHERE strpos(record::text, needle) > 0 LIMIT 1`,
      [values],
    );
    if (rows.length > 0) tableNames.push(tablename);
  }
  return tableNames;
}

/** The rate limiter stores an id or address as its hash. */
function listIdentifiers({ id, email, displayName }) {
  const hashes = [id, email].map((key) => hash('sha256', key, 'base64url'));
  return [id, email, displayName, ...hashes];
}

async function createProviderProof({ id, email }) {
  provider.claims = { sub: id, email };
  const flow = await readBody(anonymous.post('/auth/provider/start'));
  const returnUrl = await followRedirects(flow.authorizationUrl, flow.returnUrl);
  return {
    flowSecret: flow.flowSecret,
    returnCode: new URL(returnUrl).searchParams.get('returnCode'),
  };
}

/** Leaves a linked identity, an unused provider flow and an unused sign-in code. */
async function addSignInData({ user }) {
  const providerProof = await createProviderProof(user);
  await readBody(anonymous.post('/auth/provider/link', { providerProof, password: TEST_PASSWORD }));
  await createProviderProof(user);
  await requestSignInCode(server, user.email);
}

/** The teacher writes one question, approves another and uploads a CSV file. */
async function addBackofficeData({ user }) {
  await setReviewerFlag(server.context, user.email, true);
  const reviewer = await createBackofficeClient(server);
  await reviewer.post('/sign-in', { email: user.email, password: TEST_PASSWORD });
  const fields = { conceptId: 'product-rule' };
  await submitNewQuestion(reviewer, fields);
  const { questionId } = await submitNewQuestion(await signInReviewer(server), fields);
  await decideQuestion(reviewer, questionId, 'approve');
  await reviewer.upload(await readBody(anonymous.get('/assets/example-questions.csv')));
}

/** Adds a row to every table that refers to `users`. */
async function createAccountsWithAllData() {
  const accounts = await createPopulatedAccounts(server);
  const { student, teacher, homework, exam, misconceptionId } = accounts;
  const report = { questionId: homework.questions[0].id, reason: 'other', comment: 'Unclear' };
  const cell = { conceptId: 'chain-rule', misconceptionId };
  await readBody(student.post('/question-reports', report));
  await readBody(student.post('/receipts', { receipt: `fake ${randomUUID()} pro 2099-01-01` }));
  await readBody(teacher.post(`/insights/${homework.id}/follow-ups`, cell));
  await answerQuestions(student, exam, [true]);
  await addBackofficeData(teacher);
  for (const role of ROLES) await addSignInData(accounts[role]);
  return accounts;
}

const deleteAccount = (client) => readBody(client.delete('/me', { password: TEST_PASSWORD }));

describe('account deletion', () => {
  it('is tested with a row for every foreign key to users', async () => {
    const accounts = await createAccountsWithAllData();
    const userIds = ROLES.map((role) => accounts[role].user.id);
    const emptyColumns = [];
    for (const { tableName, columnName } of await listUserReferences()) {
      const text = `SELECT FROM ${tableName} WHERE ${columnName} = ANY ($1)`;
      if ((await selectRows(text, [userIds])).length === 0)
        emptyColumns.push(`${tableName}.${columnName}`);
    }
    expect(emptyColumns).toEqual([]);
  });

  it.each(ROLES)('leaves nothing of a %s in any table', async (role) => {
    const client = (await createAccountsWithAllData())[role];
    const identifiers = listIdentifiers(client.user);
    expect(await findTablesContaining(identifiers)).toEqual(
      expect.arrayContaining(['users', 'provider_flows', 'rate_limits']),
    );
    await deleteAccount(client);
    expect(await findTablesContaining(identifiers)).toEqual([]);
  });

  it("removes a teacher's classes and assignments", async () => {
    const { teacher, schoolClass, homework } = await createAccountsWithAllData();
    await deleteAccount(teacher);
    expect(await findTablesContaining([schoolClass.id, homework.id])).toEqual([]);
  });

  it("keeps the progress of a deleted teacher's student", async () => {
    const { teacher, student } = await createAccountsWithAllData();
    const { concepts, mistakes } = await readBody(student.get('/progress'));
    await deleteAccount(teacher);
    expect(await readBody(student.get('/progress'))).toMatchObject({ concepts, mistakes });
  });

  it("does not wait for the release of another teacher's exam", async () => {
    const { teacher: otherTeacher, exam } = await createAccountsWithAllData();
    await closeAssignment(otherTeacher, exam);
    await deleteAccount(await signUpUser(server, { role: 'teacher' }));
    expect(
      await selectRows('SELECT is_release_pending FROM submissions WHERE assignment_id = $1', [
        exam.id,
      ]),
    ).toEqual([{ isReleasePending: true }]);
  });
});

describe('GET /me/export', () => {
  let accounts;
  const fetchExport = (role) => readBody(accounts[role].get('/me/export'));

  beforeAll(async () => {
    accounts = await createAccountsWithAllData();
  });

  it('reads every table that refers to users', async () => {
    const queryText = Object.values(EXPORT_QUERIES).join();
    const tableNames = new Set((await listUserReferences()).map(({ tableName }) => tableName));
    const unreadNames = [...tableNames].filter((name) => !queryText.includes(`FROM ${name}`));
    expect(unreadNames.sort()).toEqual(TABLES_WITHOUT_EXPORT_QUERY);
  });

  it.each([
    [
      'student',
      'attempts concepts energy enrollments followUps mistakes parentLinks providerIdentities questionReports submissions subscriptions weeklyPoints',
    ],
    ['teacher', 'assignments classes pendingImports providerIdentities questionEvents questions'],
    ['parent', 'parentLinks providerIdentities'],
  ])('fills for a %s: %s', async (role, expectedSections) => {
    const sections = Object.entries(await fetchExport(role)).filter(
      ([, rows]) => Array.isArray(rows) && rows.length > 0,
    );
    expect(sections.map(([name]) => name).sort()).toEqual(expectedSections.split(' '));
  });

  it.each(ROLES)("gives a %s no other user's id or address, and no password hash", async (role) => {
    const text = JSON.stringify(await fetchExport(role));
    const otherUsers = ROLES.filter((name) => name !== role).map((name) => accounts[name].user);
    const secrets = ['$argon2', ...otherUsers.flatMap(({ id, email }) => [id, email])];
    expect(secrets.filter((secret) => text.includes(secret))).toEqual([]);
  });

  it("reveals nothing of an open exam's results", async () => {
    const scenario = await createSecrecyScenario(server, (student) =>
      readPaths(student, ['/me/export']),
    );
    await scenario.submitExams();
    const { correctView, wrongView } = await scenario.readViews();
    expect(wrongView).toEqual(correctView);
  });
});
