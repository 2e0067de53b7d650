import { randomUUID } from 'node:crypto';

import { parse } from 'csv-parse/sync';
import { beforeEach, describe, expect, it } from 'vitest';

import { recordAttempts } from '../src/attempts/attemptService.js';
import { queryRows } from '../src/database/query.js';
import { signUpUser } from './support/apiClient.js';
import { fetchQuestions, findDistractor, postAttempts } from './support/attempts.js';
import {
  answerQuestions,
  createAssignment,
  createAssignmentAttempt,
  createClassroom,
  fetchInsights,
  fetchStudentWork,
  getInstantAfter,
  joinClass,
  readBody,
  startAssignment,
} from './support/classes.js';
import { enrollStudents, runWithVoidedQuestion } from './support/classFixtures.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();
let classroom;
let teacher;
let students;
let homework;

const setDropped = (index, isDropped) =>
  teacher.patch(`/assignments/${homework.id}/questions/${homework.questions[index].id}`, {
    isDropped,
  });

async function insertAngleQuestion() {
  const id = randomUUID();
  await queryRows(
    server.context.pool,
    `INSERT INTO questions (id, concept_id, level, kind, question_pool, stem, solution, params,
       correct_answer, tolerance, status)
     VALUES ($1, 'power-rule', 1, 'unit_circle', 'practice', 'Show 30°.', 'At 30°.', '{"rules": []}',
       '{"angleDegrees": 30}', 2, 'published')`,
    [id],
  );
  return id;
}

beforeEach(async () => {
  classroom = await createClassroom(server, { studentNames: ['Student 1', 'Student 2'] });
  ({ teacher, students } = classroom);
  homework = await createAssignment(classroom);
});

describe('completion', () => {
  it('is out of everyone enrolled, in Insights and in the list', async () => {
    const otherStudents = await enrollStudents(server, classroom.schoolClass, 18);
    for (const student of otherStudents.slice(0, 4)) {
      const attempts = homework.questions.map((question) =>
        createAssignmentAttempt(homework, question, { isCorrect: true }),
      );
      await recordAttempts(server.context, student, { attempts });
    }
    await Promise.all(students.map((student) => answerQuestions(student, homework, [true])));

    const insights = await fetchInsights(teacher, homework);
    const expected = { total: 20, submitted: 4, inProgress: 2, notStarted: 14 };
    expect(insights.completion).toEqual(expected);
    expect(insights.students.filter(({ state }) => state === 'not_started')).toHaveLength(14);
    expect((await teacher.get('/assignments')).body.assignments[0].completion).toEqual(expected);
  });

  it('includes a late joiner', async () => {
    await joinClass(await signUpUser(server), classroom.schoolClass);
    expect((await fetchInsights(teacher, homework)).completion.total).toBe(3);
  });

  it('leaves out a removed student and their answers', async () => {
    await answerQuestions(students[0], homework, [false]);
    await teacher.delete(`/classes/${classroom.schoolClass.id}/students/${students[0].user.id}`);
    expect(await fetchInsights(teacher, homework)).toMatchObject({
      completion: { total: 1 },
      cells: [],
    });
  });

  it('averages the scores of those who have submitted', async () => {
    await answerQuestions(students[0], homework, [true, true, false]);
    await answerQuestions(students[1], homework, [false]);
    expect((await fetchInsights(teacher, homework)).averagePercent).toBe(67);
  });
});

describe('the misconception map', () => {
  it('counts wrong answers in their cell, row and question', async () => {
    await Promise.all(students.map((student) => answerQuestions(student, homework, [false, true])));
    const { misconceptionId: id } = findDistractor(homework.questions[0]);
    const { label } = homework.misconceptions.find((misconception) => misconception.id === id);
    expect(await fetchInsights(teacher, homework)).toMatchObject({
      cells: [{ conceptId: 'chain-rule', misconceptionId: id, studentCount: 2 }],
      misconceptions: [{ id, label, studentCount: 2 }],
      questions: [
        { number: 1, answered: 2, correct: 0, misconceptions: [{ id, studentCount: 2 }] },
        { number: 2, answered: 2, correct: 2 },
        { number: 3, answered: 0 },
      ],
    });
  });

  it('counts a student once per cell', async () => {
    const questionIds = (await fetchQuestions(teacher)).map(({ id }) => id);
    homework = await createAssignment(classroom, { questionIds });
    await answerQuestions(
      students[0],
      homework,
      questionIds.map(() => false),
    );
    const { cells } = await fetchInsights(teacher, homework);
    expect(cells.length).toBeLessThan(questionIds.length);
    expect(new Set(cells.map(({ studentCount }) => studentCount))).toEqual(new Set([1]));
  });

  it("lists a cell's students with the question that they met", async () => {
    await answerQuestions(students[1], homework, [false]);
    const { id: optionId, misconceptionId } = findDistractor(homework.questions[0]);
    const path = `/insights/${homework.id}/cell?conceptId=chain-rule&misconceptionId=${misconceptionId}`;
    expect(await readBody(teacher.get(path))).toMatchObject({
      students: [{ name: 'Student 2', answers: [{ questionNumber: 1, answer: { optionId } }] }],
      questions: [homework.questions[0]],
    });
  });

  it('gives generic widget misses their own row, without a follow-up', async () => {
    homework = await createAssignment(classroom, { questionIds: [await insertAngleQuestion()] });
    const fields = { isCorrect: true, answer: { angleDegrees: 200 } };
    await postAttempts(students[0], [
      createAssignmentAttempt(homework, homework.questions[0], fields),
    ]);
    expect((await fetchInsights(teacher, homework)).misconceptions).toEqual([
      { id: null, label: null, studentCount: 1 },
    ]);
    expect(
      await readBody(teacher.get(`/insights/${homework.id}/cell?conceptId=power-rule`)),
    ).toMatchObject({
      students: [{ name: 'Student 1' }],
      followUpOffer: { blocker: 'no_misconception' },
    });
  });
});

describe('a faulty question', () => {
  const EXPECTED_WITHOUT_QUESTION = {
    assignment: { questionCount: 2 },
    cells: [],
    students: [{ state: 'submitted', scorePercent: 100 }, {}],
  };

  beforeEach(() => answerQuestions(students[0], homework, [false, true, true]));

  it('leaves scores and Insights when dropped', async () => {
    await setDropped(0, true);
    expect(await fetchInsights(teacher, homework)).toMatchObject(EXPECTED_WITHOUT_QUESTION);
  });

  it('leaves scores and Insights when voided', async () => {
    const insights = await runWithVoidedQuestion(server, homework.questions[0], () =>
      fetchInsights(teacher, homework),
    );
    expect(insights).toMatchObject(EXPECTED_WITHOUT_QUESTION);
  });

  it("leaves the student's work when dropped", async () => {
    await setDropped(0, true);
    expect(await fetchStudentWork(students[0], homework)).toMatchObject({
      assignment: { questionCount: 2, submission: { answered: 2, correct: 2 } },
      questions: homework.questions.slice(1),
    });
  });

  it('counts again when restored', async () => {
    await setDropped(0, true);
    await setDropped(0, false);
    expect((await fetchInsights(teacher, homework)).averagePercent).toBe(67);
  });

  it('cannot be dropped when it is the last one', async () => {
    await Promise.all([setDropped(0, true), setDropped(1, true)]);
    expect((await setDropped(2, true)).body.error.code).toBe('last_question');
  });
});

describe('polling', () => {
  /** Returns the status of a conditional request that follows `change`. */
  async function pollAfter(change, assignment = homework) {
    const { headers } = await teacher.get(`/insights/${assignment.id}`);
    await change();
    return (await teacher.get(`/insights/${assignment.id}`, { 'if-none-match': headers.etag }))
      .status;
  }

  it('answers 304 when only time has passed', async () => {
    await answerQuestions(students[0], homework, [false]);
    expect(await pollAfter(() => server.context.clock.setNow(getInstantAfter(5)))).toBe(304);
  });

  it.each([
    ['an answer', () => answerQuestions(students[0], homework, [false])],
    ['a start', () => startAssignment(students[0], homework)],
    ['a dropped question', () => setDropped(0, true)],
    ['a new rosterName', () => joinClass(students[0], classroom.schoolClass, 'New name')],
    ['the due date', () => server.context.clock.setNow(homework.dueAt)],
  ])('answers 200 after %s', async (name, change) => {
    expect(await pollAfter(change)).toBe(200);
  });

  it('answers 200 after a changed exam answer and after an exam deadline', async () => {
    const exam = await createAssignment(classroom, { type: 'exam' });
    const { deadlineAt } = await startAssignment(students[0], exam);
    const at = getInstantAfter(0);
    await answerQuestions(students[0], exam, [true], { at });
    expect(await pollAfter(() => answerQuestions(students[0], exam, [false], { at }), exam)).toBe(
      200,
    );
    expect(await pollAfter(() => server.context.clock.setNow(deadlineAt), exam)).toBe(200);
  });
});

describe('the CSV export', () => {
  const fetchCsv = () => readBody(teacher.get(`/insights/${homework.id}/export`));
  const fetchRows = async () => parse(await fetchCsv(), { bom: true, columns: true });

  it('begins with a byte order mark', async () => {
    const headers = { authorization: `Bearer ${teacher.token}` };
    const response = await fetch(`${server.url}/insights/${homework.id}/export`, { headers });
    expect(Buffer.from(await response.arrayBuffer()).toString('hex', 0, 3)).toBe('efbbbf');
  });

  it.each([
    ['Zoë', 'Zoë'],
    ['测试', '测试'],
    ['A, "B"', 'A, "B"'],
    ['=1+1', "'=1+1"],
  ])('keeps the name %s as text', async (rosterName, expected) => {
    await joinClass(students[0], classroom.schoolClass, rosterName);
    expect((await fetchRows()).map((row) => row.Student)).toContain(expected);
  });

  it('has the score and a mark for each question', async () => {
    await answerQuestions(students[0], homework, [true, false, true]);
    const { title } = homework.concepts[0];
    expect(await fetchRows()).toMatchObject([
      { Status: 'Handed in', 'Score (%)': '67', [`Q1: ${title}`]: '1', [`Q2: ${title}`]: '0' },
      { Status: 'Not started', 'Score (%)': '', [`Q1: ${title}`]: '' },
    ]);
  });
});
