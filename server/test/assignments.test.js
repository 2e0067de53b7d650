import { randomUUID } from 'node:crypto';

import { MAX_TITLE_LENGTH } from '@secantly/domain/rules/assignmentFields.js';
import { beforeEach, describe, expect, it } from 'vitest';

import { signUpUser } from './support/apiClient.js';
import { fetchQuestions } from './support/attempts.js';
import {
  answerQuestions,
  closeAssignment,
  createAssignment,
  createAssignmentFields,
  createClass,
  createClassroom,
  getInstantAfter,
  readBody,
} from './support/classes.js';
import { grantTeacherPlan, runWithVoidedQuestion } from './support/classFixtures.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();
let classroom;
let teacher;
let student;

const listIds = (items) => items.map(({ id }) => id);
const createDraft = (overrides) => createAssignment(classroom, { state: 'draft', ...overrides });
const postAssignment = (overrides) =>
  teacher.post('/assignments', createAssignmentFields(classroom, overrides));
const postAction = (assignment, action, body) =>
  teacher.post(`/assignments/${assignment.id}/${action}`, body);
const fetchList = async (query = '') => readBody(teacher.get(`/assignments${query}`));
const fetchPreview = (type) =>
  readBody(
    teacher.get(`/classes/${classroom.schoolClass.id}/questions?conceptId=chain-rule&type=${type}`),
  );
const fillFreeLimit = () => Promise.all([1, 2, 3].map(() => createAssignment(classroom)));

beforeEach(async () => {
  classroom = await createClassroom(server);
  ({ teacher, student } = classroom);
});

describe('bad input', () => {
  it.each([
    ['due_date_in_past', 'dueAt', { dueAt: getInstantAfter(-1) }],
    ['due_date_required', 'dueAt', { dueAt: undefined }],
    ['no_questions', 'questionIds', { conceptIds: undefined, questionIds: [] }],
    ['no_questions', 'conceptIds', { conceptIds: ['unknown-concept'] }],
    ['too_many_questions', 'questionCount', { questionCount: 101 }],
    [
      'too_many_questions',
      'questionIds',
      { questionIds: Array.from({ length: 101 }, () => randomUUID()) },
    ],
    ['question_unavailable', 'questionIds', { questionIds: [randomUUID()] }],
    ['invalid_level_range', 'minLevel', { minLevel: 4, maxLevel: 2 }],
    ['invalid_time_limit', 'timeLimitMin', { type: 'exam', timeLimitMin: null }],
    ['checkin_question_count', 'questionCount', { type: 'checkin', questionCount: 2 }],
    ['checkin_question_count', 'questionCount', { type: 'checkin', questionCount: 6 }],
    [
      'repeat_has_no_days',
      'repeat',
      { type: 'checkin', repeat: { weekdays: [1], until: '2000-01-01' } },
    ],
    [
      'repeat_too_long',
      'repeat',
      { type: 'checkin', repeat: { weekdays: [1], until: '2999-01-01' } },
    ],
    ['invalid_request', 'title', { title: 'x'.repeat(MAX_TITLE_LENGTH + 1) }],
  ])('answers %s for %s', async (code, field, overrides) => {
    const { status, body } = await postAssignment(overrides);
    expect({ status, ...body.error }).toMatchObject({ status: 400, code, field });
  });

  it.each([
    ['homework', 'exam'],
    ['exam', 'homework'],
  ])('refuses %s with questions from the pool for %s', async (type, poolType) => {
    const questionIds = listIds((await fetchPreview(poolType)).questions);
    const { body } = await postAssignment({ type, questionIds });
    expect(body.error.code).toBe('question_unavailable');
  });

  it("answers 404 for another teacher's assignment", async () => {
    const { id, questions } = await createAssignment(classroom);
    const other = await createClassroom(server, { studentNames: [] });
    const client = other.teacher;
    const responses = await Promise.all([
      client.get(`/assignments/${id}`),
      client.put(`/assignments/${id}`, createAssignmentFields(other)),
      client.delete(`/assignments/${id}`),
      client.post(`/assignments/${id}/publish`),
      client.post(`/assignments/${id}/copy`, { classId: other.schoolClass.id }),
      client.post(`/assignments/${id}/extend`, { dueAt: getInstantAfter(9000) }),
      client.post(`/assignments/${id}/close`),
      client.patch(`/assignments/${id}/questions/${questions[0].id}`, { isDropped: true }),
      client.get(`/insights/${id}`),
      client.get(`/insights/${id}/cell?conceptId=chain-rule`),
      client.get(`/insights/${id}/students/${student.user.id}`),
      client.get(`/insights/${id}/export`),
      client.post(`/insights/${id}/follow-ups`, { conceptId: 'chain-rule', misconceptionId: 'x' }),
    ]);
    expect(new Set(responses.map(({ status }) => status))).toEqual(new Set([404]));
  });

  it('answers 404 to a student outside the class', async () => {
    const { id } = await createAssignment(classroom);
    const outsider = await signUpUser(server);
    expect((await outsider.get(`/me/assignments/${id}`)).status).toBe(404);
    expect((await outsider.post(`/assignments/${id}/start`)).status).toBe(404);
  });
});

describe('selecting questions', () => {
  it('selects 10 by default, spread over the concepts and the level range', async () => {
    const conceptIds = ['chain-rule', 'power-rule'];
    const { questions } = await createAssignment(classroom, {
      conceptIds,
      minLevel: 2,
      maxLevel: 3,
      questionCount: undefined,
    });
    expect(questions.map(({ level }) => level)).toEqual([2, 2, 2, 2, 2, 3, 3, 3, 3, 3]);
    expect(questions.filter(({ conceptId }) => conceptId === 'chain-rule')).toHaveLength(5);
  });

  it('prefers questions that the class has not had, and counts the repeats', async () => {
    const fields = { minLevel: 1, maxLevel: 1, questionCount: 5 };
    const first = await createAssignment(classroom, fields);
    const second = await createAssignment(classroom, fields);
    expect([first.repeatedQuestionCount, second.repeatedQuestionCount]).toEqual([0, 2]);
  });

  it('keeps picked questions in the order given', async () => {
    const questionIds = listIds(await fetchQuestions(teacher)).reverse();
    const { questions } = await createAssignment(classroom, { questionIds });
    expect(listIds(questions)).toEqual(questionIds);
  });

  it('previews the exam pool with correct answers and the questions already used', async () => {
    const exam = await createAssignment(classroom, { type: 'exam' });
    const { questions, usedQuestionIds } = await fetchPreview('exam');
    expect(questions).toEqual(expect.arrayContaining(exam.questions));
    expect(usedQuestionIds.sort()).toEqual(listIds(exam.questions).sort());
  });
});

describe('drafts', () => {
  it('hides a draft from students', async () => {
    const draft = await createDraft();
    expect((await student.get(`/me/assignments/${draft.id}`)).status).toBe(404);
    expect((await answerQuestions(student, draft, [true])).results[0].status).toBe('rejected');
  });

  it('keeps the id and the questions when a draft is retitled', async () => {
    const draft = await createDraft();
    const fields = createAssignmentFields(classroom, { state: 'draft', title: 'New title' });
    const { body } = await teacher.put(`/assignments/${draft.id}`, fields);
    expect(body).toMatchObject({ id: draft.id, title: 'New title', questions: draft.questions });
  });

  it('publishes the previewed questions, once for two requests', async () => {
    const draft = await createDraft();
    const responses = await Promise.all([
      postAction(draft, 'publish'),
      postAction(draft, 'publish'),
    ]);
    const expected = {
      body: { state: 'published', questions: draft.questions, selection: draft.selection },
    };
    expect(responses).toMatchObject([expected, expected]);
  });

  it('leaves out a question that was withdrawn after the draft was saved', async () => {
    const draft = await createDraft();
    const { body } = await runWithVoidedQuestion(server, draft.questions[0], () =>
      postAction(draft, 'publish'),
    );
    expect(body.questions).toEqual(draft.questions.slice(1));
  });

  it('refuses to publish a draft whose due date has passed', async () => {
    const draft = await createDraft();
    server.context.clock.setNow(draft.dueAt);
    expect((await postAction(draft, 'publish')).body.error.code).toBe('due_date_in_past');
  });

  it('deletes a draft but not published work', async () => {
    const [draft, homework] = [await createDraft(), await createAssignment(classroom)];
    await teacher.delete(`/assignments/${draft.id}`);
    expect((await teacher.delete(`/assignments/${homework.id}`)).body.error.code).toBe(
      'not_a_draft',
    );
    expect(listIds((await fetchList()).assignments)).toEqual([homework.id]);
  });

  it('copies overdue work to another class as a draft with a new due date', async () => {
    await grantTeacherPlan(server, teacher);
    const homework = await createAssignment(classroom);
    const { id: classId } = await createClass(teacher);
    server.context.clock.setNow(homework.dueAt);
    const { body } = await postAction(homework, 'copy', { classId });
    expect(body).toMatchObject({ classId, state: 'draft', questions: homework.questions });
    expect(body.dueAt > homework.dueAt).toBe(true);
  });

  it('keeps the time of day in the new due date of a copy', async () => {
    const homework = await createAssignment(classroom);
    server.context.clock.setNow(getInstantAfter(100, homework.dueAt));
    const { body } = await postAction(homework, 'copy', { classId: homework.classId });
    expect(body.dueAt.split('T')[1]).toBe(homework.dueAt.split('T')[1]);
  });
});

describe('the list', () => {
  it('orders drafts, open work by due date, then closed work', async () => {
    const closed = await createAssignment(classroom);
    await closeAssignment(teacher, closed);
    const later = await createAssignment(classroom, { dueAt: getInstantAfter(200) });
    const sooner = await createAssignment(classroom, { dueAt: getInstantAfter(100) });
    const draft = await createDraft();
    expect(listIds((await fetchList()).assignments)).toEqual(
      listIds([draft, sooner, later, closed]),
    );
  });

  it('continues on a second page after 50 assignments', async () => {
    await Promise.all(Array.from({ length: 51 }, () => createDraft()));
    const { nextCursor } = await fetchList();
    expect(await fetchList(`?cursor=${nextCursor}`)).toMatchObject({
      assignments: [{}],
      nextCursor: null,
    });
  });
});

describe('the free limit', () => {
  it('publishes 3 of 6 concurrent assignments', async () => {
    const responses = await Promise.all(Array.from({ length: 6 }, () => postAssignment()));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 201, 201, 403, 403, 403]);
  });

  it('keeps a draft that it refuses to publish', async () => {
    await fillFreeLimit();
    const draft = await createDraft();
    expect((await postAction(draft, 'publish')).body.error.code).toBe('assignment_limit_reached');
    expect((await teacher.get(`/assignments/${draft.id}`)).body).toEqual(draft);
  });

  it('frees a place at the due date', async () => {
    await fillFreeLimit();
    server.context.clock.setNow(getInstantAfter(25 * 60));
    expect((await postAssignment({ dueAt: getInstantAfter(48 * 60) })).status).toBe(201);
  });

  it('applies to reopening', async () => {
    const [homework] = await fillFreeLimit();
    await closeAssignment(teacher, homework);
    await createAssignment(classroom);
    const { body } = await postAction(homework, 'extend', { dueAt: getInstantAfter(60) });
    expect(body.error.code).toBe('assignment_limit_reached');
  });

  it('only blocks publishing after a plan lapses', async () => {
    await grantTeacherPlan(server, teacher, getInstantAfter(60));
    await Promise.all([fillFreeLimit(), createAssignment(classroom)]);
    server.context.clock.setNow(getInstantAfter(61));
    expect((await postAssignment()).status).toBe(403);
    expect((await student.get('/me/assignments')).body.assignments).toHaveLength(4);
  });
});
