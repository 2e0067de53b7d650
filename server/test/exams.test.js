import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { rescheduleOpenExams } from '../src/assignments/scheduleService.js';
import { updateExtraTimePercent } from '../src/classes/enrollmentQueries.js';
import { runTeacherTransaction } from '../src/classes/teacherAccess.js';
import { createApp } from '../src/createApp.js';
import { releaseClosedExams } from '../src/progress/examRelease.js';
import { selectProgress } from '../src/progress/progressQueries.js';
import { createApiClient, TEST_PASSWORD } from './support/apiClient.js';
import { createCorrectAttempt, postAttempts } from './support/attempts.js';
import {
  answerQuestions,
  closeAssignment,
  createAssignment,
  createClassroom,
  fetchInsights,
  fetchStudentWork,
  getInstantAfter,
  joinClass,
  readBody,
  startAssignment,
} from './support/classes.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();
let classroom;
let teacher;
let student;
let exam;

const setMinutesAfter = (start, minuteCount) =>
  server.context.clock.setNow(getInstantAfter(minuteCount, start));
const startExam = async (client = student) =>
  (await startAssignment(client, exam)).assignment.submission;
const fetchResult = async () => (await fetchInsights(teacher, exam)).students[0];
const fetchProgress = () => readBody(student.get('/progress'));
const extendExam = (dueAt) => teacher.post(`/assignments/${exam.id}/extend`, { dueAt });
const setExtraTime = (extraTimePercent) =>
  readBody(
    teacher.patch(`/classes/${classroom.schoolClass.id}/students/${student.user.id}`, {
      extraTimePercent,
    }),
  );

/** Starts another copy of the app, which shares only the database and the clock. */
async function startServerCopy() {
  const listener = createApp(server.context).listen(0, '127.0.0.1');
  onTestFinished(() => listener.close().closeAllConnections());
  await once(listener, 'listening');
  return { url: `http://127.0.0.1:${listener.address().port}` };
}

beforeEach(async () => {
  classroom = await createClassroom(server, { studentNames: ['Student 1', 'Student 2'] });
  ({ teacher, student } = classroom);
  exam = await createAssignment(classroom, { type: 'exam', questionCount: 10 });
});

describe('the deadline', () => {
  it('is the time limit after the first start', async () => {
    const { startedAt } = await startExam();
    setMinutesAfter(startedAt, 5);
    expect((await startExam()).deadlineAt).toBe(getInstantAfter(30, startedAt));
  });

  it('is dueAt when that is earlier', async () => {
    setMinutesAfter(exam.dueAt, -10);
    expect((await startExam()).deadlineAt).toBe(exam.dueAt);
  });

  it('prevents a start after dueAt', async () => {
    setMinutesAfter(exam.dueAt, 0);
    expect((await student.post(`/assignments/${exam.id}/start`)).body.error.code).toBe(
      'exam_closed',
    );
  });

  it.each([300, -300])(
    'scores minute 29 and not minute 31 for a device %i minutes off',
    async (offset) => {
      const { startedAt } = await startExam();
      setMinutesAfter(startedAt, 29);
      await answerQuestions(student, exam, [true], { at: getInstantAfter(29 + offset, startedAt) });
      setMinutesAfter(startedAt, 31);
      await answerQuestions(student, exam, [false, true], {
        at: getInstantAfter(31 + offset, startedAt),
      });
      expect(await fetchResult()).toMatchObject({ answered: 1, correct: 1, lateCount: 2 });
    },
  );

  it('scores an answer that arrives 15 seconds after it', async () => {
    setMinutesAfter((await startExam()).deadlineAt, 0.25);
    await answerQuestions(student, exam, [true]);
    expect((await fetchResult()).correct).toBe(1);
  });

  it('submits without the app, on a server that started later', async () => {
    const { deadlineAt } = await startExam();
    await answerQuestions(student, exam, [true]);
    setMinutesAfter(deadlineAt, 1);
    const { students } = await fetchInsights(
      createApiClient(await startServerCopy(), teacher.token),
      exam,
    );
    expect(students[0]).toMatchObject({
      state: 'submitted',
      submittedAt: deadlineAt,
      scorePercent: 10,
    });
  });

  it('does not restart for a student who leaves and rejoins', async () => {
    const { deadlineAt } = await startExam();
    await student.delete(`/me/classes/${classroom.schoolClass.id}`);
    await joinClass(student, classroom.schoolClass);
    expect((await startExam()).deadlineAt).toBe(deadlineAt);
  });

  it('cannot be extended by more than a year', async () => {
    const { body } = await extendExam('2999-01-01T00:00:00Z');
    expect(body.error).toMatchObject({ code: 'due_date_too_late', field: 'dueAt' });
  });

  it('follows an extension while it is running', async () => {
    setMinutesAfter(exam.dueAt, -10);
    const { startedAt } = await startExam();
    await extendExam(getInstantAfter(60, exam.dueAt));
    expect((await startExam()).deadlineAt).toBe(getInstantAfter(30, startedAt));
  });
});

describe('extra time', () => {
  it('extends dueAt for one student, and delays explanations for both', async () => {
    await setExtraTime(25);
    const dueAt = getInstantAfter(40);
    exam = await createAssignment(classroom, { type: 'exam', timeLimitMin: 40, dueAt });
    const submissions = await Promise.all(classroom.students.map((client) => startExam(client)));
    expect(submissions).toMatchObject([
      { deadlineAt: getInstantAfter(10, dueAt) },
      { deadlineAt: dueAt },
    ]);

    const fetchExplanations = async () =>
      (await fetchStudentWork(classroom.students[1], exam)).misconceptions;
    setMinutesAfter(dueAt, 10);
    expect(await fetchExplanations()).toEqual([]);
    setMinutesAfter(dueAt, 10.5);
    expect(await fetchExplanations()).toEqual(exam.misconceptions);
  });

  it('extends a running exam and its close', async () => {
    const { startedAt } = await startExam();
    await setExtraTime(50);
    expect(await fetchStudentWork(student, exam)).toMatchObject({
      deadlineAt: getInstantAfter(45, startedAt),
      assignment: { timeLimitMin: 45, closesAt: getInstantAfter(15.5, exam.dueAt) },
    });
  });

  it('applies to an exam that starts while it is being saved', async () => {
    const classId = classroom.schoolClass.id;
    let startRequest;
    await runTeacherTransaction(server.context, teacher.user, async (scope) => {
      const change = { classId, studentId: student.user.id, extraTimePercent: 50 };
      await updateExtraTimePercent(scope.database, change);
      await rescheduleOpenExams(scope, classId);
      startRequest = startExam();
      await Promise.race([startRequest, sleep(1000)]);
    });
    const { startedAt, deadlineAt } = await startRequest;
    expect(deadlineAt).toBe(getInstantAfter(45, startedAt));
  });

  it('does not reopen a submission whose deadline has passed', async () => {
    setMinutesAfter((await startExam()).deadlineAt, 1);
    await setExtraTime(50);
    expect((await startExam()).state).toBe('submitted');
  });
});

describe('answering', () => {
  it('withholds the questions and rejects answers before the start', async () => {
    expect((await fetchStudentWork(student, exam)).questions).toEqual([]);
    expect((await answerQuestions(student, exam, [true])).results[0].reason).toBe(
      'exam_not_started',
    );
  });

  it('restores the answers and the option order on resuming', async () => {
    const { questions } = await startAssignment(student, exam);
    await answerQuestions(student, exam, [true, true, true]);
    expect(await startAssignment(student, exam)).toMatchObject({
      questions,
      answers: exam.questions.slice(0, 3).map(({ correctAnswer }) => ({ answer: correctAnswer })),
    });
  });

  it('counts only the last answer, for the score, mistakes and Insights', async () => {
    await startExam();
    await answerQuestions(student, exam, [false]);
    await answerQuestions(student, exam, [true]);
    await closeAssignment(teacher, exam);
    expect(await fetchInsights(teacher, exam)).toMatchObject({
      cells: [],
      students: [{ correct: 1 }, {}],
    });
    expect((await fetchProgress()).mistakes).toEqual([]);
  });

  it('does not score an answer after the submit', async () => {
    await startExam();
    await readBody(student.post(`/assignments/${exam.id}/submit`));
    await answerQuestions(student, exam, [true]);
    expect(await fetchResult()).toMatchObject({ state: 'submitted', correct: 0, lateCount: 1 });
  });

  it('refuses a submit before the start', async () => {
    expect((await student.post(`/assignments/${exam.id}/submit`)).body.error.code).toBe(
      'exam_not_started',
    );
  });

  it.each(['practice', 'mistake'])('rejects an exam question with source %s', async (source) => {
    await startExam();
    const { results } = await postAttempts(student, [
      createCorrectAttempt(exam.questions[0], { source }),
    ]);
    expect(results[0].reason).toBe('question_not_found');
  });
});

describe('the close', () => {
  let revision;

  beforeEach(async () => {
    await startExam();
    ({ revision } = (await answerQuestions(student, exam, [false, true])).progress);
  });

  it('opens the mistakes under one new revision, for concurrent reads', async () => {
    setMinutesAfter(exam.closesAt, 0);
    const expected = { revision: revision + 1, mistakes: [{ questionId: exam.questions[0].id }] };
    expect(await Promise.all([1, 2, 3].map(fetchProgress))).toMatchObject([
      expected,
      expected,
      expected,
    ]);
  });

  it('opens the mistakes of a student who makes no request', async () => {
    await closeAssignment(teacher, exam);
    await releaseClosedExams(server.context);
    expect((await selectProgress(server.context.pool, student.user.id)).mistakes).toHaveLength(1);
  });

  it('accepts a retry as the first request afterwards', async () => {
    await closeAssignment(teacher, exam);
    const { progress } = await postAttempts(student, [
      createCorrectAttempt(exam.questions[0], { source: 'mistake' }),
    ]);
    expect(progress.mistakes).toMatchObject([{ correctRetries: 1 }]);
  });

  it('opens no mistake for a dropped question', async () => {
    await teacher.patch(`/assignments/${exam.id}/questions/${exam.questions[0].id}`, {
      isDropped: true,
    });
    await closeAssignment(teacher, exam);
    expect((await fetchProgress()).mistakes).toEqual([]);
  });

  it('grades the attempt history', async () => {
    await closeAssignment(teacher, exam);
    expect((await student.get('/attempts')).body.attempts).toMatchObject([
      { correct: false },
      { correct: true },
    ]);
  });

  it('ends running submissions and opens the review', async () => {
    await closeAssignment(teacher, exam);
    expect(await fetchStudentWork(student, exam)).toMatchObject({
      assignment: { submission: { state: 'submitted', correct: 1 } },
      questions: exam.questions.map(({ solution }) => ({ solution })),
      answers: [{ correct: false }, { correct: true }],
    });
  });

  it('does not score an answer that follows it', async () => {
    await closeAssignment(teacher, exam);
    await answerQuestions(student, exam, [true]);
    expect(await fetchResult()).toMatchObject({ correct: 1, lateCount: 1 });
  });

  it("is brought forward by deleting the teacher's account", async () => {
    await readBody(teacher.delete('/me', { password: TEST_PASSWORD }));
    const { attempts } = await readBody(student.get('/attempts'));
    expect(attempts).toMatchObject([{ correct: false }, { correct: true }]);
    expect((await fetchProgress()).mistakes).toMatchObject([{ questionId: exam.questions[0].id }]);
  });

  it('is final', async () => {
    await closeAssignment(teacher, exam);
    expect((await extendExam(getInstantAfter(60, exam.dueAt))).body.error.code).toBe('exam_closed');
  });
});
