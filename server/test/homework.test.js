import { beforeEach, describe, expect, it } from 'vitest';

import { fetchQuestions, postAttempts } from './support/attempts.js';
import {
  answerQuestions,
  closeAssignment,
  createAssignment,
  createAssignmentAttempt,
  createClassroom,
  fetchStudentWork,
  getInstantAfter,
  readBody,
  startAssignment,
} from './support/classes.js';
import { useTestServer } from './support/useTestServer.js';

const server = useTestServer();
let teacher;
let student;
let homework;

const fetchSubmission = async () =>
  (await fetchStudentWork(student, homework)).assignment.submission;
const extendHomework = (dueAt) => teacher.post(`/assignments/${homework.id}/extend`, { dueAt });

/** Answers correctly `minuteCount` minutes after the due date, and syncs an hour after it. */
function syncAnswerAfterClose(minuteCount) {
  server.context.clock.setNow(getInstantAfter(60, homework.dueAt));
  return answerQuestions(student, homework, [true], {
    at: getInstantAfter(minuteCount, homework.dueAt),
  });
}

beforeEach(async () => {
  const classroom = await createClassroom(server);
  ({ teacher, student } = classroom);
  homework = await createAssignment(classroom, { maxLevel: 1 });
});

describe('working', () => {
  it('downloads with explanations, without starting', async () => {
    expect(await fetchStudentWork(student, homework)).toMatchObject({
      assignment: { submission: { state: 'not_started' } },
      questions: homework.questions,
      misconceptions: homework.misconceptions,
    });
  });

  it('is in progress once started', async () => {
    const { assignment } = await startAssignment(student, homework);
    expect(assignment.submission.state).toBe('in_progress');
  });

  it('costs no energy and moves no level', async () => {
    const { progress } = await answerQuestions(student, homework, [true, true, true]);
    expect(progress).toMatchObject({ energy: { balance: 40 }, concepts: [] });
  });

  it('opens a mistake entry at once', async () => {
    const { progress } = await answerQuestions(student, homework, [false]);
    expect(progress.mistakes).toMatchObject([{ questionId: homework.questions[0].id }]);
  });

  it('resumes with the saved answers', async () => {
    await answerQuestions(student, homework, [true, false]);
    const { answers } = await fetchStudentWork(student, homework);
    expect(answers).toMatchObject([{ correct: true }, { correct: false }]);
  });

  it('is submitted by its last answer', async () => {
    await answerQuestions(student, homework, [true, false, true]);
    expect((await student.get('/me/assignments')).body.assignments).toMatchObject([
      {
        className: 'Year 12',
        questionCount: 3,
        submission: { state: 'submitted', answered: 3, correct: 2 },
      },
    ]);
  });

  it('scores the first answer, in one batch and across batches', async () => {
    const attempts = [false, true].map((isCorrect) =>
      createAssignmentAttempt(homework, homework.questions[0], { isCorrect }),
    );
    await postAttempts(student, attempts);
    await answerQuestions(student, homework, [true]);
    expect(await fetchSubmission()).toMatchObject({ answered: 1, correct: 0 });
  });

  it.each([
    ['no assignmentId', { assignmentId: undefined }],
    ['another source', { source: 'practice' }],
  ])('rejects an attempt with %s', async (name, overrides) => {
    const { results } = await answerQuestions(student, homework, [true], overrides);
    expect(results[0].reason).toBe('question_not_assigned');
  });

  it('rejects a question that is not in the assignment', async () => {
    const [question] = await fetchQuestions(student, { level: 2 });
    const { results } = await postAttempts(student, [
      createAssignmentAttempt(homework, question, { isCorrect: true }),
    ]);
    expect(results[0].reason).toBe('question_not_assigned');
  });
});

describe('closing', () => {
  it('closes at the due date', async () => {
    server.context.clock.setNow(homework.dueAt);
    expect((await fetchStudentWork(student, homework)).assignment.state).toBe('closed');
  });

  it('scores an offline answer from before the close, and shows the teacher both times', async () => {
    await syncAnswerAfterClose(-1);
    const { answers } = await readBody(
      teacher.get(`/insights/${homework.id}/students/${student.user.id}`),
    );
    expect(answers).toMatchObject([{ isScored: true, at: getInstantAfter(-1, homework.dueAt) }]);
    expect(answers[0].receivedAt > homework.dueAt).toBe(true);
  });

  it('records a later answer as late, without a score', async () => {
    const { results } = await syncAnswerAfterClose(1);
    expect(results[0].status).toBe('recorded');
    expect(await fetchSubmission()).toMatchObject({ answered: 1, correct: 0, lateCount: 1 });
  });

  it("measures lateness from the teacher's close", async () => {
    await closeAssignment(teacher, homework);
    await answerQuestions(student, homework, [true], { at: getInstantAfter(1) });
    expect((await fetchSubmission()).lateCount).toBe(1);
  });

  it('reopens when extended, and then scores the late answers', async () => {
    await syncAnswerAfterClose(1);
    const { body } = await extendHomework(getInstantAfter(120, homework.dueAt));
    expect(body.state).toBe('published');
    expect(await fetchSubmission()).toMatchObject({ correct: 1, lateCount: 0 });
  });

  it('refuses to extend open work to an earlier date', async () => {
    expect((await extendHomework(getInstantAfter(5))).body.error.code).toBe('due_date_not_later');
  });
});
