import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import * as classes from '../../server/test/support/classes';
import { createFakeClock } from '../fakes/createFakeClock';
import { launchAppAs, pressButton } from '../support/device';
import { answerQuestion, waitForAttempts } from '../support/quiz';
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
let serverTime;

/** The device's clock and the server's move only through `advanceTime`, so countdowns are exact. */
async function setUpExam({ clockErrorMs = 0, ...fields } = {}) {
  serverTime = Date.now();
  await server.setNow(serverTime);
  classroom = await classes.createClassroom(server);
  ({ student } = classroom);
  exam = await classes.createAssignment(classroom, { type: 'exam', title: 'Unit test', ...fields });
  const clock = { ...createFakeClock(), getNow: () => new Date(serverTime + clockErrorMs), advance() {} };
  device = await launchAppAs(server, student, { clock });
  await openAssignment(exam);
}

async function startExam(options) {
  await setUpExam(options);
  await pressButton('Start exam');
  await screen.findByTestId('stem');
}

async function advanceTime(minuteCount) {
  await server.setNow(serverTime + minuteCount * MS_PER_MINUTE);
  serverTime += minuteCount * MS_PER_MINUTE;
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
    await advanceTime(30);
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
  beforeEach(() => startExam({ clockErrorMs: hourCount * 60 * MS_PER_MINUTE }));

  it('counts down from 30:00', () => {
    expect(screen.getByRole('timer')).toHaveTextContent(/30:00/);
  });

  it('scores an answer received at minute 29, and not one at minute 31', async () => {
    await advanceTime(29);
    await selectOption(true);
    await waitForAttempts(student, 1);
    await pressButton('Next question');
    device.goOffline();
    await selectOption(true);
    await advanceTime(2);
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

    await advanceTime(5);
    await device.restart();
    await openAssignment(exam);

    await screen.findByText('Question 4 of 10');
    expect(screen.getByRole('timer')).toHaveTextContent(/25:00/);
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
  expect(screen.getByRole('timer')).toHaveTextContent(/30:00/);
  expect(device.proxy.requests.filter((request) => request === 'POST /attempts')).toHaveLength(1);
});
