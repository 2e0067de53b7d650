import { randomUUID } from 'node:crypto';

import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { SAMPLE_SIZE } from '../../src/backoffice/questions/answerStatistics.js';
import { REPORT_LIMIT_PER_USER } from '../../src/reports/reportRoutes.js';
import { signUpUser } from '../support/apiClient.js';
import {
  createCorrectAttempt,
  createWrongAttempt,
  fetchQuestions,
  postAttempts,
} from '../support/attempts.js';
import {
  COMPLETE_FIELDS,
  decideQuestion,
  readInputValue,
  saveNewDraft,
  signInReviewer,
  submitNewQuestion,
} from '../support/backofficeClient.js';
import {
  answerQuestions,
  createAssignment,
  createClassroom,
  fetchInsights,
} from '../support/classes.js';
import { useTestServer } from '../support/useTestServer.js';

const server = useTestServer();
let author, approver, student, question;

beforeAll(async () => {
  author = await signInReviewer(server);
  approver = await signInReviewer(server);
});

beforeEach(async () => {
  student = await signUpUser(server, { displayName: 'Reporting student' });
  const { questionId } = await submitNewQuestion(author);
  await decideQuestion(approver, questionId, 'approve');
  question = (await fetchQuestions(student)).find(({ id }) => id === questionId);
});

const sendReport = (overrides) =>
  student.post('/question-reports', {
    questionId: question.id,
    reason: 'wrong_answer',
    ...overrides,
  });
const fetchProgress = async () => (await student.get('/progress')).body;
const fetchQuestionPage = async () => (await author.get(`/questions/${question.id}`)).html;
const fetchQueuePage = async () => (await author.get('/reports')).html;

async function submitCorrection(isOriginalWrong) {
  const { questionId } = await author.post(`/questions/${question.id}/correct`);
  const fields = { ...COMPLETE_FIELDS, stem: 'Corrected', isOriginalWrong, version: 1 };
  return author.post(`/questions/${questionId}/edit`, { ...fields, intent: 'submit' });
}

async function publishCorrection(isOriginalWrong) {
  const { questionId } = await submitCorrection(isOriginalWrong);
  await decideQuestion(approver, questionId, 'approve');
  return questionId;
}

describe('a correction', () => {
  it('replaces the original for students', async () => {
    const correctionId = await publishCorrection('false');
    const questionIds = (await fetchQuestions(student)).map(({ id }) => id);
    expect(questionIds).toContain(correctionId);
    expect(questionIds).not.toContain(question.id);
  });

  it('must say whether the original’s correct answer was wrong', async () => {
    expect((await submitCorrection('')).html).toContain('must be marked as right or wrong');
  });

  it('is shared by reviewers who start one at the same time', async () => {
    const [first, second] = await Promise.all(
      [author, approver].map((reviewer) => reviewer.post(`/questions/${question.id}/correct`)),
    );
    expect(second.path).toBe(first.path);
  });

  it('keeps open mistake entries when the correct answer was right', async () => {
    await postAttempts(student, [createWrongAttempt(question)]);
    await publishCorrection('false');
    expect((await fetchProgress()).mistakes).toHaveLength(1);
  });

  it('removes open entries in a new revision, and keeps levels, when it was wrong', async () => {
    const attempts = [1, 2, 3].map(() => createCorrectAttempt(question));
    const { progress } = await postAttempts(student, [...attempts, createWrongAttempt(question)]);
    await publishCorrection('true');
    expect(await fetchProgress()).toMatchObject({
      mistakes: [],
      revision: progress.revision + 1,
      concepts: [{ level: 2 }],
    });
  });

  it('lets a queued attempt on a voided original be recorded without an entry', async () => {
    await publishCorrection('true');
    expect(await postAttempts(student, [createWrongAttempt(question)])).toMatchObject({
      results: [{ status: 'recorded' }],
      progress: { mistakes: [] },
    });
  });
});

describe('a wrong correct answer that 2 students chose and 8 did not', () => {
  let classroom, homework;

  beforeEach(async () => {
    const studentNames = Array.from({ length: 10 }, (_, index) => `Student ${index + 1}`);
    classroom = await createClassroom(server, { studentNames });
    const [otherQuestion] = await fetchQuestions(student, { level: 2 });
    homework = await createAssignment(classroom, { questionIds: [question.id, otherQuestion.id] });
    for (const [index, classmate] of classroom.students.entries()) {
      await postAttempts(
        classmate,
        [1, 2, 3].map(() => createCorrectAttempt(question)),
      );
      await answerQuestions(classmate, homework, [index < 2, true]);
    }
  });

  it('leaves the scores and Insights of all 10 once corrected', async () => {
    const fetchResults = () => fetchInsights(classroom.teacher, homework);
    expect(await fetchResults()).toMatchObject({
      averagePercent: 60,
      cells: [{ studentCount: 8 }],
    });
    await publishCorrection('true');
    expect(await fetchResults()).toMatchObject({
      cells: [],
      students: Array(10).fill({ correct: 1, scorePercent: 100 }),
    });
  });

  it('leaves all 10 with their level and no mistake entry once corrected', async () => {
    await publishCorrection('true');
    const responses = await Promise.all(classroom.students.map(({ get }) => get('/progress')));
    expect(responses).toMatchObject(
      Array(10).fill({ body: { mistakes: [], concepts: [{ level: 2 }] } }),
    );
  });
});

describe('retiring a question', () => {
  it('removes it from practice', async () => {
    await author.post(`/questions/${question.id}/retire`, { isVoided: 'false' });
    expect(await fetchQuestions(student)).not.toContainEqual(question);
  });
});

describe('POST /question-reports', () => {
  it('shows reviewers the comment but not the student', async () => {
    await sendReport({ comment: 'B looks right to me' });
    const html = await fetchQuestionPage();
    expect(html).toContain('B looks right to me');
    expect(html).not.toContain('Reporting student');
  });

  it('keeps one report for each student and question', async () => {
    await sendReport();
    await sendReport({ reason: 'other' });
    expect(await fetchQuestionPage()).toContain('<h2>1 report</h2>');
  });

  it('queues the question until a correction is published', async () => {
    await sendReport();
    expect(await fetchQueuePage()).toContain(question.id);
    await publishCorrection('true');
    expect(await fetchQueuePage()).not.toContain(question.id);
  });

  it('queues the question until its reports are dismissed', async () => {
    await sendReport();
    const createdUntil = readInputValue(await fetchQuestionPage(), 'createdUntil');
    const page = await author.post(`/questions/${question.id}/dismiss-reports`, { createdUntil });
    expect(page).toMatchObject({ status: 200, html: expect.not.stringContaining(question.id) });
  });

  it('answers 404 for a draft', async () => {
    const { questionId } = await saveNewDraft(author);
    expect((await sendReport({ questionId })).status).toBe(404);
  });

  it('answers 429 past the limit', async () => {
    const questionIds = Array.from({ length: REPORT_LIMIT_PER_USER.limit }, () => randomUUID());
    await Promise.all(questionIds.map((questionId) => sendReport({ questionId })));
    expect((await sendReport()).status).toBe(429);
  });
});

describe('answer statistics', () => {
  async function postAnswers(count, createAttempt) {
    for (let sentCount = 0; sentCount < count; sentCount += 5) {
      await postAttempts(
        student,
        Array.from({ length: 5 }, () => createAttempt(question)),
      );
    }
  }

  it('marks a distractor that beats the correct answer, and those that nobody picks', async () => {
    await postAnswers(5, createCorrectAttempt);
    await postAnswers(15, createWrongAttempt);
    const html = await fetchQuestionPage();
    expect(html).toMatch(/75%[^]*?Beats the answer/);
    expect(html.match(/Rarely picked/g)).toHaveLength(2);
  });

  it('reads only the latest attempts', async () => {
    await postAnswers(5, createWrongAttempt);
    await postAnswers(SAMPLE_SIZE, createCorrectAttempt);
    expect(await fetchQuestionPage()).toContain(
      `<strong>100%</strong> <span class="muted">of ${SAMPLE_SIZE}`,
    );
  });
});
