import { removeCorrectAnswer } from '@secantly/domain/questions/removeCorrectAnswer.js';
import { beforeEach, describe, expect, it } from 'vitest';

import { createCorrectAttempt, postAttempts } from './support/attempts.js';
import {
  answerQuestions,
  closeAssignment,
  createAssignment,
  createClassroom,
  fetchStudentWork,
  startAssignment,
} from './support/classes.js';
import { createSecrecyScenario, readPaths } from './support/examSecrecy.js';
import { linkParent, signUpParent } from './support/parents.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();

async function readStudentEndpoints(student, exam) {
  const boards = await readPaths(student, [
    '/leaderboard?scope=school',
    '/leaderboard?scope=inter',
  ]);
  const bodies = await readPaths(student, [
    '/me',
    '/me/classes',
    '/me/assignments',
    `/me/assignments/${exam.id}`,
    '/attempts',
    '/progress',
    '/mistakes',
    '/concepts',
    '/questions?conceptId=chain-rule',
  ]);
  return [bodies, boards.map(({ currentUserRow: { rank, points } }) => ({ rank, points }))];
}

async function readParentEndpoints(student) {
  const parent = await linkParent(await signUpParent(server), student);
  return readPaths(parent, ['/children', `/children/${student.user.id}/progress`]);
}

describe.each([
  ['a student who answered correctly and one who did not', readStudentEndpoints],
  ['the parents of those two students', readParentEndpoints],
])('%s', (description, readEndpoints) => {
  let scenario;

  beforeEach(async () => {
    scenario = await createSecrecyScenario(server, readEndpoints);
  });

  it('read the same during the exam', async () => {
    const { correctView, wrongView } = await scenario.readViews();
    expect(wrongView).toEqual(correctView);
  });

  it('read the same after submitting', async () => {
    await scenario.submitExams();
    const { correctView, wrongView } = await scenario.readViews();
    expect(wrongView).toEqual(correctView);
  });

  it('read different results after the close', async () => {
    await scenario.closeExam();
    const { correctView, wrongView } = await scenario.readViews();
    expect(wrongView).not.toEqual(correctView);
  });
});

describe("an open exam's questions", () => {
  it('have no correct answer, solution or misconception', async () => {
    const classroom = await createClassroom(server);
    const exam = await createAssignment(classroom, { type: 'exam' });
    const work = await startAssignment(classroom.student, exam);
    expect(work.questions).toHaveLength(3);
    expect(JSON.stringify(work)).not.toMatch(/correctAnswer|isCorrect|solution|chain-rule\./);
  });

  it("have no unit circle's misconception angles", () => {
    const params = { showsAngle: true, rules: [{ angleDegrees: 150, misconceptionId: 'a.b' }] };
    expect(removeCorrectAnswer({ params, options: [] }).params).toEqual({ showsAngle: true });
  });

  it('have a different option order for each student', async () => {
    const classroom = await createClassroom(server, { studentNames: ['Student 1', 'Student 2'] });
    const exam = await createAssignment(classroom, { type: 'exam', questionCount: 10 });
    const [first, second] = await Promise.all(
      classroom.students.map((student) => startAssignment(student, exam)),
    );
    expect(first.questions).not.toEqual(second.questions);
  });
});

describe('a missed question that is in a second, open exam', () => {
  let classroom;
  let student;
  let firstExam;
  let secondExam;

  beforeEach(async () => {
    classroom = await createClassroom(server);
    ({ student } = classroom);
    firstExam = await createAssignment(classroom, { type: 'exam' });
    await startAssignment(student, firstExam);
    await answerQuestions(student, firstExam, [false]);
    await closeAssignment(classroom.teacher, firstExam);
    secondExam = await createAssignment(classroom, {
      type: 'exam',
      questionIds: [firstExam.questions[0].id],
    });
  });

  it('is hidden from mistakes and the attempt history', async () => {
    expect(await readPaths(student, ['/progress', '/mistakes', '/attempts'])).toMatchObject([
      { mistakes: [] },
      { mistakes: [], misconceptions: [] },
      { attempts: [{ correct: null, misconceptionId: null }] },
    ]);
  });

  it('is hidden when the open exam uses its correction', async () => {
    const [missedQuestion, otherQuestion] = firstExam.questions;
    await closeAssignment(classroom.teacher, secondExam);
    await createAssignment(classroom, { type: 'exam', questionIds: [otherQuestion.id] });
    const setOriginalId = (originalId) =>
      server.context.pool.query('UPDATE questions SET original_id = $2 WHERE id = $1', [
        otherQuestion.id,
        originalId,
      ]);
    await setOriginalId(missedQuestion.id);
    const { body } = await student.get('/mistakes');
    await setOriginalId(null);
    expect(body.mistakes).toEqual([]);
  });

  it('is hidden from a parent', async () => {
    const [, childProgress] = await readParentEndpoints(student);
    expect(childProgress).toMatchObject({ openMistakeCount: 0, mistakes: [] });
  });

  it("is hidden from the first exam's review", async () => {
    expect(await fetchStudentWork(student, firstExam)).toMatchObject({
      questions: [{}, {}],
      answers: [],
      hiddenQuestionCount: 1,
    });
  });

  it('cannot be retried', async () => {
    const attempt = createCorrectAttempt(firstExam.questions[0], { source: 'mistake' });
    expect((await postAttempts(student, [attempt])).results[0].status).toBe('rejected');
  });

  it('stays hidden when the student leaves the class during the exam', async () => {
    await startAssignment(student, secondExam);
    await student.delete(`/me/classes/${classroom.schoolClass.id}`);
    expect((await student.get('/mistakes')).body.mistakes).toEqual([]);
  });

  it('returns after the close', async () => {
    await closeAssignment(classroom.teacher, secondExam);
    expect((await student.get('/mistakes')).body.mistakes).toHaveLength(1);
  });
});
