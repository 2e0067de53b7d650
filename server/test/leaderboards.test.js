import { getWeekStart } from '@secantly/domain/rules/points.js';
import { subWeeks } from 'date-fns/subWeeks';
import { beforeEach, describe, expect, it } from 'vitest';

import { queryRows, runTransaction } from '../src/database/query.js';
import { selectProgress } from '../src/progress/progressQueries.js';
import { ProgressUpdate } from '../src/progress/ProgressUpdate.js';
import { signUpUser } from './support/apiClient.js';
import { createWrongAttempt, fetchQuestions, postAttempts } from './support/attempts.js';
import { createSchool, insertRankedStudents, postLevelUp } from './support/leaderboards.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();
const runQuery = (text, values) => queryRows(server.context.pool, text, values);
let school;
let student;

async function fetchBoard(scope, parameters = '') {
  return (await student.get(`/leaderboard?scope=${scope}${parameters}`)).body;
}

const listRanks = (rows) => rows.map(({ rank, points }) => [rank, points]);

beforeEach(async () => {
  await runQuery('DELETE FROM users');
  school = await createSchool(server);
  student = await signUpUser(server, { schoolId: school.id, displayName: 'Maya' });
});

describe('GET /leaderboard?scope=school', () => {
  it('gives equal points the same rank and skips the next', async () => {
    await insertRankedStudents(runQuery, school, [20, 30, 20]);
    await postLevelUp(student);
    expect(listRanks((await fetchBoard('school')).rows)).toEqual([
      [1, 30],
      [2, 20],
      [2, 20],
      [4, 10],
    ]);
  });

  it('lists only display names from the caller’s school', async () => {
    await insertRankedStudents(runQuery, await createSchool(server), [50]);
    await postLevelUp(student);
    const { rows } = await fetchBoard('school');
    const id = expect.not.stringContaining(student.user.id);
    expect(rows).toEqual([{ id, rank: 1, name: 'Maya', points: 10, isCurrentUser: true }]);
  });

  it('keeps a shared rank across a page boundary', async () => {
    await insertRankedStudents(runQuery, school, [30, 20, 20, 10]);
    const { nextCursor } = await fetchBoard('school', '&limit=2');
    const page = await fetchBoard('school', `&limit=2&cursor=${nextCursor}`);
    expect(listRanks(page.rows)).toEqual([
      [2, 20],
      [4, 10],
    ]);
    expect(page.nextCursor).toBeNull();
  });

  it('returns currentUserRow at rank 5,000 with the first page', async () => {
    await insertRankedStudents(runQuery, school, Array(4999).fill(20));
    await postLevelUp(student);
    const { rows, currentUserRow } = await fetchBoard('school');
    expect(rows).toHaveLength(50);
    expect(currentUserRow).toMatchObject({ rank: 5000, points: 10 });
  });

  it('has no currentUserRow before the week’s first attempt', async () => {
    expect((await fetchBoard('school')).currentUserRow).toBeNull();
  });

  it('is empty for a student without a school', async () => {
    student = await signUpUser(server);
    await postLevelUp(student);
    expect(await fetchBoard('school')).toMatchObject({ rows: [], currentUserRow: null });
  });

  it('moves the week to the honour board at resetsAt, a Monday 00:00 UTC', async () => {
    await postLevelUp(student);
    const { resetsAt } = await fetchBoard('school');
    server.context.clock.setNow(resetsAt);
    expect(resetsAt).toBe(`${getWeekStart(resetsAt)}T00:00:00.000Z`);
    expect(await fetchBoard('school')).toMatchObject({ rows: [], honourBoard: [{ name: 'Maya' }] });
  });

  it('includes ties for third place in the honour board', async () => {
    await insertRankedStudents(runQuery, school, [40, 30, 20, 20, 10], subWeeks(new Date(), 1));
    const { honourBoard } = await fetchBoard('school');
    expect(honourBoard.map(({ rank }) => rank)).toEqual([1, 2, 3, 3]);
  });

  it('omits 0 points from the honour board', async () => {
    await insertRankedStudents(runQuery, school, [0], subWeeks(new Date(), 1));
    expect((await fetchBoard('school')).honourBoard).toEqual([]);
  });

  it.each(['scope=world', 'cursor=-1', 'cursor=1e30', 'limit=0'])('refuses %s', async (query) => {
    const { body } = await student.get(`/leaderboard?${query}`);
    expect(body.error.field).toBe(query.split('=')[0]);
  });
});

describe('GET /leaderboard?scope=inter', () => {
  it('averages over students with an attempt, including those with 0 points', async () => {
    await insertRankedStudents(runQuery, school, [30, 20]);
    await signUpUser(server, { schoolId: school.id });
    const [question] = await fetchQuestions(student);
    await postAttempts(student, [createWrongAttempt(question)]);
    const { currentUserRow } = await fetchBoard('inter');
    expect(currentUserRow).toMatchObject({ name: school.name, points: 16.7, studentCount: 3 });
  });

  it('ranks by average, with ties', async () => {
    await insertRankedStudents(runQuery, await createSchool(server), [10, 30, 20]);
    await insertRankedStudents(runQuery, await createSchool(server), [20]);
    await postLevelUp(student);
    const { rows, currentUserRow } = await fetchBoard('inter');
    expect(listRanks(rows)).toEqual([
      [1, 20],
      [1, 20],
      [3, 10],
    ]);
    expect(currentUserRow).toEqual(rows[2]);
  });
});

describe('school totals', () => {
  beforeEach(() => postLevelUp(student));

  it('adds a later level-up', async () => {
    await postLevelUp(student, { conceptId: 'power-rule' });
    expect((await fetchBoard('inter')).rows).toMatchObject([{ points: 20, studentCount: 1 }]);
  });

  it('moves the points when the student changes school', async () => {
    const newSchool = await createSchool(server);
    await student.patch('/me', { schoolId: newSchool.id });
    expect((await fetchBoard('inter')).rows).toMatchObject([{ name: newSchool.name, points: 10 }]);
  });

  it.each(['school', 'inter'])('drops a student who leaves the boards from %s', async (scope) => {
    await student.patch('/me', { isOnLeaderboards: false });
    expect(await fetchBoard(scope)).toMatchObject({ rows: [], currentUserRow: null });
  });

  it('restores points earned while off the boards', async () => {
    await student.patch('/me', { isOnLeaderboards: false });
    await postLevelUp(student, { conceptId: 'power-rule' });
    await student.patch('/me', { isOnLeaderboards: true });
    expect((await fetchBoard('inter')).rows).toMatchObject([{ points: 20, studentCount: 1 }]);
  });

  it('subtracts a deleted student', async () => {
    await insertRankedStudents(runQuery, school, [90]);
    await runQuery('DELETE FROM users WHERE id <> $1', [student.user.id]);
    expect((await fetchBoard('inter')).rows).toMatchObject([{ points: 10, studentCount: 1 }]);
  });

  it('records a level-up while another transaction has the school’s subtotal locked', async () => {
    const classmate = await signUpUser(server, { schoolId: school.id });
    await runTransaction(server.context.pool, async (client) => {
      const update = new ProgressUpdate(
        student.user.id,
        await selectProgress(client, student.user.id),
      );
      update.addPoints(new Date(), 10);
      await update.save(client);
      await postLevelUp(classmate);
    });
    expect((await fetchBoard('inter')).rows).toMatchObject([{ points: 15, studentCount: 2 }]);
  });

  it('stays consistent when students swap schools during their first attempts', async () => {
    const schools = [await createSchool(server), await createSchool(server)];
    const students = await Promise.all(
      Array.from({ length: 12 }, (_, index) =>
        signUpUser(server, { schoolId: schools[index % 2].id }),
      ),
    );
    const [question] = await fetchQuestions(student);
    await Promise.all(
      students.flatMap((member, index) => [
        postAttempts(member, [createWrongAttempt(question)]),
        member.patch('/me', { schoolId: schools[(index + 1) % 2].id }),
        postLevelUp(member, { conceptId: 'power-rule' }),
      ]),
    );
    const { rows } = await fetchBoard('inter');
    const staleRows = await runQuery(
      'SELECT FROM weekly_points JOIN users ON id = user_id WHERE users.school_id <> weekly_points.school_id',
    );
    expect(rows.map(({ points, studentCount }) => [points, studentCount])).toEqual([
      [10, 6],
      [10, 6],
      [10, 1],
    ]);
    expect(staleRows).toEqual([]);
  });
});
