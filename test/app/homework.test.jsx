import { screen } from '@testing-library/react-native';

import { DOUBLE_TAP_WINDOW_MS } from '@/hooks/useDoubleTapGuard';

import * as classes from '../../server/test/support/classes';
import { launchAppAs, pressButton, pressRole } from '../support/device';
import {
  answerQuestion,
  answerQuestions,
  finishQuiz,
  setEnergy,
  waitForAttempts,
} from '../support/quiz';
import { setUpTestServer } from '../support/setUpTestServer';
import { openAssignment, openPastAssignment, waitForDownload } from '../support/studentWork';

const server = setUpTestServer();
let classroom;
let student;
let homework;

const fetchSubmission = async () =>
  (await classes.fetchStudentWork(student, homework)).assignment.submission;

beforeEach(async () => {
  classroom = await classes.createClassroom(server);
  ({ student } = classroom);
  homework = await classes.createAssignment(classroom);
});

describe('homework', () => {
  it('explains a wrong answer at once', async () => {
    const device = await launchAppAs(server, student);
    await openAssignment(homework);
    const option = await answerQuestion(server, device, { isCorrect: false });
    expect(await screen.findByText(option.explanation)).toBeOnTheScreen();
  });

  it('can be completed with no energy', async () => {
    await setEnergy(server, student, 0);
    const device = await launchAppAs(server, student);
    await openAssignment(homework);
    await answerQuestions(server, device, { count: 3, isCorrect: true });
    await screen.findByText('Homework complete');
    await waitForAttempts(student, 3);
    expect(await fetchSubmission()).toMatchObject({ state: 'submitted', correct: 3 });
  });

  it('shows its progress on Home after leaving', async () => {
    const device = await launchAppAs(server, student);
    await openAssignment(homework);
    await answerQuestion(server, device, { isCorrect: true });
    await finishQuiz();
    expect(await screen.findByText('Homework · 1 of 3 done')).toBeOnTheScreen();
  });

  it('resumes after the answers given on another device', async () => {
    await classes.answerQuestions(student, homework, [true, false]);
    await launchAppAs(server, student);
    await openAssignment(homework);
    expect(await screen.findByText('Question 3 of 3')).toBeOnTheScreen();
  });

  it('ends with the score over all sessions', async () => {
    await classes.answerQuestions(student, homework, [true, false]);
    const device = await launchAppAs(server, student);
    await openAssignment(homework);
    await answerQuestions(server, device, { count: 1, isCorrect: true });
    expect(await screen.findByText('2/3')).toBeOnTheScreen();
  });

  it('is listed without its due date once the teacher has closed it early', async () => {
    await classes.closeAssignment(classroom.teacher, homework);
    await launchAppAs(server, student);
    await pressButton(/^All assignments/);
    await pressRole('tab', 'Done and past');
    expect(await screen.findByText('Closed early')).toBeOnTheScreen();
  });

  it('stays on Home after it closes unfinished', async () => {
    await classes.closeAssignment(classroom.teacher, homework);
    await launchAppAs(server, student);
    await screen.findByText('Just closed');
    expect(screen.getByRole('button', { name: homework.title })).toHaveTextContent(/Missed/);
  });

  it('reviews a wrong answer with its explanation', async () => {
    await classes.answerQuestions(student, homework, [true, false, true]);
    const { answers, misconceptions } = await classes.fetchStudentWork(student, homework);
    const { misconceptionId } = answers.find(({ correct }) => !correct);
    await launchAppAs(server, student);
    await openPastAssignment(homework);
    await pressButton(/^Question 2/);
    await pressButton('Explanation');
    const { explanation } = misconceptions.find(({ id }) => id === misconceptionId);
    expect(await screen.findByText(explanation)).toBeOnTheScreen();
  });

  it('can be finished late once closed', async () => {
    await classes.answerQuestions(student, homework, [true, true]);
    await classes.closeAssignment(classroom.teacher, homework);
    await server.setNow(classes.getInstantAfter(5));
    const device = await launchAppAs(server, student);
    await openPastAssignment(homework);
    await pressButton('Answer 1 question');
    await answerQuestion(server, device, { isCorrect: true });
    await waitForAttempts(student, 3);
    expect(await fetchSubmission()).toMatchObject({ correct: 2, lateCount: 1 });
  });
});

it('completes a check-in', async () => {
  const checkin = await classes.createAssignment(classroom, { type: 'checkin', title: 'Daily' });
  const device = await launchAppAs(server, student);
  await openAssignment(checkin);
  await answerQuestions(server, device, { count: 3, isCorrect: true });
  expect(await screen.findByText('Check-in complete')).toBeOnTheScreen();
});

describe('homework without a connection', () => {
  let device;

  beforeEach(async () => {
    device = await launchAppAs(server, student);
    await waitForDownload(device, homework);
  });

  async function answerFirstQuestion() {
    await openAssignment(homework);
    await answerQuestion(server, device, { isCorrect: true });
  }

  it('resumes after a restart with an answer that was never sent', async () => {
    device.goOffline();
    await answerFirstQuestion();
    await device.restart();
    await openAssignment(homework);
    expect(await screen.findByText('Question 2 of 3')).toBeOnTheScreen();
  });

  it('resumes after a restart with an answer that has left the queue', async () => {
    await answerFirstQuestion();
    await waitForAttempts(student, 1);
    device.goOffline();
    await device.restart();
    await openAssignment(homework);
    expect(await screen.findByText('Question 2 of 3')).toBeOnTheScreen();
  });

  it('is submitted on reconnecting', async () => {
    device.goOffline();
    await device.restart();
    await openAssignment(homework);
    await answerQuestions(server, device, { count: 3, isCorrect: true });
    device.goOnline();
    await waitForAttempts(student, 3);
    expect(await fetchSubmission()).toMatchObject({ state: 'submitted', correct: 3 });
  });
});

it('skips a question of an unknown kind without an attempt, and serves the other four', async () => {
  homework = await classes.createAssignment(classroom, { title: 'Mixed kinds', questionCount: 5 });
  const device = await launchAppAs(server, student);
  await waitForDownload(device, homework);
  device.goOffline();
  // This server's contract allows only known kinds, so the downloaded copy is changed.
  const { values } = device.adapters.storage;
  const key = [...values.keys()].find((candidate) => candidate.endsWith(homework.id));
  const work = JSON.parse(values.get(key));
  work.questions[0].kind = 'number_line';
  values.set(key, JSON.stringify(work));
  await device.restart();

  await openAssignment(homework);
  await screen.findByText('Update Secantly to see this question');
  device.adapters.clock.advance(DOUBLE_TAP_WINDOW_MS);
  await pressButton('Skip');
  await answerQuestions(server, device, { count: 4, isCorrect: true });
  device.goOnline();

  const attempts = await waitForAttempts(student, 4);
  expect(attempts.map(({ questionId, correct }) => [questionId, correct])).toEqual(
    work.questions.slice(1).map(({ id }) => [id, true]),
  );
});
