import { CODE_ALPHABET } from '@secantly/domain/rules/codes.js';
import {
  MAX_CLASS_NAME_LENGTH,
  MAX_CLASS_SIZE,
  MAX_EXTRA_TIME_PERCENT,
} from '@secantly/domain/rules/classLimits.js';
import { beforeEach, describe, expect, it } from 'vitest';

import { JOIN_LIMIT_PER_STUDENT } from '../src/classes/classRoutes.js';
import { queryRows } from '../src/database/query.js';
import { signUpUser } from './support/apiClient.js';
import {
  createCorrectAttempt,
  fetchQuestions,
  findDistractor,
  postAttempts,
} from './support/attempts.js';
import {
  answerQuestions,
  createAssignment,
  createAssignmentFields,
  createClass,
  createClassroom,
  getInstantAfter,
  joinClass,
  readBody,
} from './support/classes.js';
import { enrollStudents, grantTeacherPlan } from './support/classFixtures.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();
let classroom;
let teacher;
let student;
let schoolClass;
let classPath;

const fetchClass = () => readBody(teacher.get(classPath));
const postClass = (client, name = 'Year 13') => client.post('/classes', { name, curriculum: 'BC' });
const postCode = (client, code) => client.post('/classes/join', { code });
const listStatuses = (responses) => responses.map(({ status }) => status).sort();

beforeEach(async () => {
  classroom = await createClassroom(server);
  ({ teacher, student, schoolClass } = classroom);
  classPath = `/classes/${schoolClass.id}`;
});

describe('managing', () => {
  it('gives a class a code of 6 characters without look-alikes', () => {
    expect(schoolClass.joinCode).toMatch(new RegExp(`^[${CODE_ALPHABET}]{6}$`));
  });

  it('lists classes with their counts and the plan limits', async () => {
    await createAssignment(classroom);
    expect(await readBody(teacher.get('/classes'))).toMatchObject({
      classes: [{ name: 'Year 12', studentCount: 1, activeAssignmentCount: 1 }],
      usage: { classCount: 1, classLimit: 1, activeAssignmentCount: 1, activeAssignmentLimit: 3 },
    });
  });

  it('accepts a name of the shared maximum length and no longer', async () => {
    const renameClass = (length) => teacher.patch(classPath, { name: 'x'.repeat(length) });
    expect((await renameClass(MAX_CLASS_NAME_LENGTH)).body.name).toHaveLength(
      MAX_CLASS_NAME_LENGTH,
    );
    expect((await renameClass(MAX_CLASS_NAME_LENGTH + 1)).body.error.field).toBe('name');
  });

  it('disables the old code when the code is replaced', async () => {
    const { joinCode } = await readBody(teacher.post(`${classPath}/join-code`));
    expect((await postCode(student, schoolClass.joinCode)).status).toBe(404);
    expect((await postCode(student, joinCode)).status).toBe(200);
  });

  it('closes the work of an archived class and hides the class from students', async () => {
    const homework = await createAssignment(classroom);
    await teacher.patch(classPath, { isArchived: true });
    expect((await teacher.get(`/assignments/${homework.id}`)).body.state).toBe('closed');
    expect((await student.get('/me/classes')).body.classes).toEqual([]);
    expect((await student.get('/me/assignments')).body.assignments).toEqual([]);
    expect((await postCode(student, schoolClass.joinCode)).status).toBe(404);
  });

  it('refuses new work in an archived class', async () => {
    await teacher.patch(classPath, { isArchived: true });
    const { body } = await teacher.post('/assignments', createAssignmentFields(classroom));
    expect(body.error.code).toBe('class_archived');
  });

  it("answers 404 for another teacher's class", async () => {
    const otherTeacher = await signUpUser(server, { role: 'teacher' });
    const studentPath = `${classPath}/students/${student.user.id}`;
    const responses = await Promise.all([
      otherTeacher.get(classPath),
      otherTeacher.patch(classPath, { name: 'Mine' }),
      otherTeacher.post(`${classPath}/join-code`),
      otherTeacher.get(`${classPath}/questions?conceptId=chain-rule&type=exam`),
      otherTeacher.patch(studentPath, { extraTimePercent: 25 }),
      otherTeacher.delete(studentPath),
      otherTeacher.get(`/assignments?classId=${schoolClass.id}`),
      otherTeacher.post('/assignments', createAssignmentFields(classroom)),
    ]);
    expect(new Set(listStatuses(responses))).toEqual(new Set([404]));
  });

  it("deletes a deleted teacher's classes and keeps the student's progress", async () => {
    await answerQuestions(student, await createAssignment(classroom), [false]);
    await queryRows(server.context.pool, 'DELETE FROM users WHERE id = $1', [teacher.user.id]);
    expect((await student.get('/me/classes')).body.classes).toEqual([]);
    expect((await student.get('/progress')).body.mistakes).toHaveLength(1);
    expect((await student.get('/attempts')).body.attempts).toMatchObject([{ assignmentId: null }]);
  });

  it("deletes a deleted student's answers", async () => {
    await answerQuestions(student, await createAssignment(classroom), [false]);
    const runSql = (text) => queryRows(server.context.pool, text, [student.user.id]);
    await runSql('DELETE FROM users WHERE id = $1');
    expect(await runSql('SELECT FROM submission_answers WHERE student_id = $1')).toEqual([]);
  });
});

describe('the free limit', () => {
  it('creates 1 class of 5 concurrent requests', async () => {
    const newTeacher = await signUpUser(server, { role: 'teacher' });
    const responses = await Promise.all(Array.from({ length: 5 }, () => postClass(newTeacher)));
    expect(listStatuses(responses)).toEqual([201, 403, 403, 403, 403]);
  });

  it('does not count an archived class until it is restored', async () => {
    await teacher.patch(classPath, { isArchived: true });
    await createClass(teacher);
    const { body } = await teacher.patch(classPath, { isArchived: false });
    expect(body.error.code).toBe('class_limit_reached');
  });

  it('keeps the classes of a lapsed plan and blocks new ones', async () => {
    await grantTeacherPlan(server, teacher, getInstantAfter(60));
    await createClass(teacher);
    server.context.clock.setNow(getInstantAfter(61));
    expect((await teacher.get('/classes')).body.classes).toHaveLength(2);
    expect((await postClass(teacher)).body.error.code).toBe('class_limit_reached');
  });
});

describe('joining', () => {
  it('ignores case, spaces and hyphens in the code', async () => {
    const code = ` ${schoolClass.joinCode.toLowerCase().replace(/.../, '$& - ')}`;
    const { body } = await postCode(await signUpUser(server), code);
    expect(body).toMatchObject({ id: schoolClass.id, teacherName: 'Test teacher' });
  });

  it('answers code_not_found for an unknown code', async () => {
    const { status, body } = await postCode(student, '000000');
    expect([status, body.error.code]).toEqual([404, 'code_not_found']);
  });

  it('keeps one enrolment, with its rosterName, after joining again', async () => {
    await joinClass(student, schoolClass, 'Real Name');
    await joinClass(student, schoolClass);
    expect((await fetchClass()).students).toMatchObject([{ name: 'Real Name' }]);
  });

  it('gives the last place to 1 of 3 concurrent students', async () => {
    await enrollStudents(server, schoolClass, MAX_CLASS_SIZE - 2);
    const newStudents = await Promise.all([1, 2, 3].map(() => signUpUser(server)));
    const responses = await Promise.all(
      newStudents.map((client) => postCode(client, schoolClass.joinCode)),
    );
    expect(responses.map(({ body }) => body.error?.code).sort()).toEqual([
      'class_full',
      'class_full',
      undefined,
    ]);
  });

  it('refuses even the right code after too many tries', async () => {
    await Promise.all(
      Array.from({ length: JOIN_LIMIT_PER_STUDENT.limit }, () => postCode(student, '000000')),
    );
    expect((await postCode(student, schoolClass.joinCode)).status).toBe(429);
  });

  it('removes the class and its work from a student who leaves', async () => {
    await createAssignment(classroom);
    await readBody(student.delete(`/me/classes/${schoolClass.id}`));
    expect((await student.get('/me/assignments')).body.assignments).toEqual([]);
    expect((await fetchClass()).students).toEqual([]);
  });
});

describe('the roster', () => {
  it('shows mastery and the last activity', async () => {
    const attempts = (await fetchQuestions(student))
      .slice(0, 3)
      .map((question) => createCorrectAttempt(question));
    await postAttempts(student, attempts);
    expect((await fetchClass()).students).toMatchObject([
      { practicedCount: 1, masteredCount: 0, averageLevel: 2, lastActiveAt: attempts[2].at },
    ]);
  });

  it('accepts extra time up to the shared maximum', async () => {
    const setExtraTime = (extraTimePercent) =>
      teacher.patch(`${classPath}/students/${student.user.id}`, { extraTimePercent });
    await setExtraTime(MAX_EXTRA_TIME_PERCENT);
    expect((await setExtraTime(MAX_EXTRA_TIME_PERCENT + 1)).status).toBe(400);
    expect((await fetchClass()).students[0].extraTimePercent).toBe(MAX_EXTRA_TIME_PERCENT);
  });

  it('removes a student', async () => {
    await readBody(teacher.delete(`${classPath}/students/${student.user.id}`));
    expect((await student.get('/me/classes')).body.classes).toEqual([]);
  });

  it('counts a student once for a misconception made in two assignments', async () => {
    const [question] = await fetchQuestions(teacher);
    for (const title of ['First', 'Second']) {
      const homework = await createAssignment(classroom, { title, questionIds: [question.id] });
      await answerQuestions(student, homework, [false]);
    }
    expect((await fetchClass()).misconceptions).toMatchObject([
      { id: findDistractor(question).misconceptionId, studentCount: 1, assignmentCount: 2 },
    ]);
  });
});
