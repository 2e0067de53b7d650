import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as classes from '../../server/test/support/classes';
import { createFakeClock } from '../fakes/createFakeClock';
import { launchAppAs, openTab, pressButton } from '../support/device';
import { answerQuestion, finishQuiz, openConcept, waitForAttempts } from '../support/quiz';
import { setUpTestServer } from '../support/setUpTestServer';
import {
  findOptionItems,
  MS_PER_MINUTE,
  openAssignment,
  openPastAssignment,
  waitForStoredText,
} from '../support/studentWork';

const server = setUpTestServer();
let classroom;
let student;
let exam;
let device;
let serverOffsetMs;

async function setUpExam({ clock = createFakeClock(), ...fields } = {}) {
  serverOffsetMs = 0;
  classroom = await classes.createClassroom(server);
  ({ student } = classroom);
  exam = await classes.createAssignment(classroom, { type: 'exam', title: 'Unit test', ...fields });
  device = await launchAppAs(server, student, { clock });
  await openAssignment(exam);
}

async function startExam(options) {
  await setUpExam(options);
  await pressButton('Start exam');
  await screen.findByTestId('stem');
}

async function advanceTime(durationMs) {
  serverOffsetMs += durationMs;
  await server.setNow(Date.now() + serverOffsetMs);
  device.adapters.clock.advance(durationMs);
}

/** Rounded up, since the clocks run while a test does. */
function getRemainingMinutes() {
  const [minutes, seconds] = screen.getByRole('timer').props['aria-label'].match(/\d+/g);
  return Math.ceil(Number(minutes) + seconds / 60);
}

async function submitExam() {
  await pressButton(/Show all questions/);
  await pressButton('Submit exam');
  await pressButton('Yes, submit');
}

async function closeAndFetchSubmission() {
  await classes.closeAssignment(classroom.teacher, exam);
  return (await classes.fetchStudentWork(student, exam)).assignment.submission;
}

const selectOption = (isCorrect) => answerQuestion(server, device, { isCorrect });
const findSelectedId = async () =>
  (await findOptionItems()).find(({ state }) => state === 'selected')?.id;

describe('an exam', () => {
  it('does not start without a connection', async () => {
    await setUpExam();
    await screen.findByText('Before you start');
    device.goOffline();
    await pressButton('Start exam');
    expect(await screen.findByText(/We can’t reach Secantly/)).toBeOnTheScreen();
  });

  it('is not started while a practice answer is unsent', async () => {
    await setUpExam();
    await screen.findByText('Before you start');
    await pressButton('Close');
    await openConcept();
    await screen.findByTestId('stem');
    device.goOffline();
    await selectOption(true);
    await finishQuiz();
    await openTab('Home');
    await openAssignment(exam);
    await pressButton('Start exam');
    await screen.findByText(/We can’t reach Secantly/);
    expect(device.proxy.requests).not.toContain(`POST /assignments/${exam.id}/start`);
  });

  it('marks a wrong option as selected and reveals nothing', async () => {
    await startExam();
    await selectOption(false);
    const states = (await findOptionItems()).map(({ state }) => state);
    expect(states.filter(Boolean)).toEqual(['selected']);
  });

  it('scores the last of two answers to a question', async () => {
    await startExam();
    await selectOption(false);
    await selectOption(true);
    await submitExam();
    await screen.findByText('Exam submitted');
    expect(await closeAndFetchSubmission()).toMatchObject({ answered: 1, correct: 1 });
  });

  it('jumps to a question from the navigator', async () => {
    await startExam();
    await pressButton(/Show all questions/);
    await pressButton('Question 3, not answered');
    expect(await screen.findByText('Question 3 of 3')).toBeOnTheScreen();
  });

  it('counts the unanswered questions before submitting', async () => {
    await startExam();
    await selectOption(true);
    await pressButton(/Show all questions/);
    await pressButton('Submit exam');
    expect(await screen.findByText('You haven’t answered 2 questions.')).toBeOnTheScreen();
  });

  it('is not submitted while an answer is unsent', async () => {
    await startExam();
    device.goOffline();
    await selectOption(true);
    await submitExam();
    await screen.findByText(/We can’t reach Secantly/);
    expect(device.proxy.requests).not.toContain(`POST /assignments/${exam.id}/submit`);
  });

  it('stops taking answers at the deadline', async () => {
    await startExam();
    await advanceTime(30 * MS_PER_MINUTE);
    expect(await screen.findByText('Time’s up')).toBeOnTheScreen();
  });

  it('shows the score and a review once closed', async () => {
    await startExam();
    const option = await selectOption(false);
    await waitForAttempts(student, 1);
    await classes.closeAssignment(classroom.teacher, exam);
    await device.restart();
    await screen.findByText('Nothing due');
    await openPastAssignment(exam);
    await screen.findByText('your score');
    await pressButton(/^Question 1/);
    await pressButton('Explanation');
    expect(await screen.findByText(option.explanation)).toBeOnTheScreen();
  });
});

describe.each([5, -5])('on a device whose clock is off by %i hours', (hourCount) => {
  function createWrongClock() {
    const clock = createFakeClock();
    clock.advance(hourCount * 60 * MS_PER_MINUTE);
    return clock;
  }

  it('counts down from 30:00', async () => {
    const clock = createWrongClock();
    const stoppedTime = clock.getNow();
    await startExam({ clock: { ...clock, getNow: () => stoppedTime } });
    expect(screen.getByRole('timer')).toHaveTextContent(/30:00/);
  });

  it('scores an answer received at minute 29, and not one at minute 31', async () => {
    await startExam({ clock: createWrongClock() });
    await advanceTime(29 * MS_PER_MINUTE);
    await selectOption(true);
    await waitForAttempts(student, 1);
    await pressButton('Next question');
    device.goOffline();
    await selectOption(true);
    await advanceTime(2 * MS_PER_MINUTE);
    device.goOnline();
    await waitForAttempts(student, 2);
    expect(await closeAndFetchSubmission()).toMatchObject({ correct: 1, lateCount: 1 });
  });
});

describe.each(['online', 'offline'])('restarting %s after 5 minutes', (connection) => {
  it('restores 3 selections and their option order, with 5 minutes less', async () => {
    await startExam({ conceptIds: ['chain-rule', 'product-rule'], questionCount: 10 });
    await waitForStoredText(device, '/queries', exam.id);
    if (connection === 'offline') device.goOffline();
    const expectedItems = [];
    for (let index = 0; index < 3; index += 1) {
      await selectOption(true);
      expectedItems.unshift(await findOptionItems());
      await pressButton('Next question');
    }

    await advanceTime(5 * MS_PER_MINUTE);
    await device.restart();
    await openAssignment(exam);

    await screen.findByText('Question 4 of 10');
    expect(getRemainingMinutes()).toBe(25);
    for (const items of expectedItems) {
      await pressButton('Previous question');
      expect(await findOptionItems()).toEqual(items);
    }
  });
});

it('keeps the selection and the deadline when the WebView process ends, and sends nothing', async () => {
  await startExam();
  const option = await selectOption(true);
  await waitForAttempts(student, 1);
  const webView = screen.getByTestId('web-view');
  await act(async () => fireEvent(webView, 'contentProcessDidTerminate'));

  await waitFor(() => expect(screen.getByTestId('web-view')).not.toBe(webView));
  expect(await findSelectedId()).toBe(option.id);
  expect(getRemainingMinutes()).toBe(30);
  expect(device.proxy.requests.filter((request) => request === 'POST /attempts')).toHaveLength(1);
});
