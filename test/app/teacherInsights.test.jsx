import { setTimeout as sleep } from 'node:timers/promises';

import { screen, waitFor } from '@testing-library/react-native';

import { INSIGHTS_POLL_INTERVAL_MS } from '@/hooks/useInsights';

import { signUpUser } from '../../server/test/support/apiClient';
import {
  answerQuestions,
  createAssignment,
  createClassroom,
  fetchInsights,
  joinClass,
} from '../../server/test/support/classes';
import { launchAppAs, openTab, pressButton } from '../support/device';
import { setUpTestServer } from '../support/setUpTestServer';
import { getFirstMisconceptionLabel, openInsights } from '../support/teacher';

const server = setUpTestServer();
let classroom;
let homework;
let device;

beforeEach(async () => {
  classroom = await createClassroom(server, { studentNames: ['Zoë', '=1+1', 'Ada'] });
  homework = await createAssignment(classroom);
  await answerQuestions(classroom.students[0], homework, [false, true, true]);
  await answerQuestions(classroom.students[1], homework, [true]);
  device = await launchAppAs(server, classroom.teacher);
  await openInsights(homework);
  await screen.findByText('Average 67%');
});

const openCell = () =>
  pressButton(`${getFirstMisconceptionLabel(homework)}, Chain rule: 1 student`);

it('lists the students who have not started', async () => {
  await pressButton('1 not started');
  expect(await screen.findByText('Ada')).toBeOnTheScreen();
});

it('lists only the students of a cell', async () => {
  await openCell();
  await screen.findByText('Zoë');
  expect(screen.queryByText('=1+1')).toBeNull();
});

it('shows the rest of a large cell’s students on request', async () => {
  for (let index = 0; index < 12; index += 1) {
    const student = await signUpUser(server, { displayName: `Student ${index}` });
    await joinClass(student, classroom.schoolClass);
    await answerQuestions(student, homework, [false]);
  }
  await pressButton('Assign a follow-up to 13 students');
  await pressButton('Show 1 more');
  expect(screen.getAllByText(/^(Student \d+|Zoë)$/)).toHaveLength(13);
});

it('opens the question that a cell’s students met', async () => {
  await openCell();
  await pressButton(/^Question 1/);
  expect(await screen.findByText(homework.questions[0].stem)).toBeOnTheScreen();
});

it('assigns a follow-up in two taps and shows who no longer makes the misconception', async () => {
  const { teacher, students } = classroom;
  await openCell();
  await pressButton('Assign to 1 student');
  await pressButton(/0 of 1 no longer make it/);
  const [{ id }] = (await fetchInsights(teacher, homework)).followUps;
  const { body: followUp } = await teacher.get(`/assignments/${id}`);
  await answerQuestions(
    students[0],
    followUp,
    followUp.questions.map(() => true),
  );
  expect(await screen.findByText('No longer makes it')).toBeOnTheScreen();
});

it('explains the free limit when a follow-up would exceed it', async () => {
  for (const title of ['A', 'B']) await createAssignment(classroom, { title });
  await openCell();
  await pressButton('Assign to 1 student');
  expect(await screen.findByText(/The free plan holds 3 active assignments/)).toBeOnTheScreen();
});

it('shows the misconception behind a student’s wrong answer', async () => {
  await openTab('Students');
  await pressButton(/Zoë/);
  expect(await screen.findByText(getFirstMisconceptionLabel(homework))).toBeOnTheScreen();
});

it('removes a dropped question from the average', async () => {
  await openTab('Questions');
  await pressButton(/^1 · Chain rule/);
  await pressButton('Drop question');
  await pressButton('Yes, drop it');
  await screen.findByRole('button', { name: 'Count it again' });
  await pressButton('Back');
  expect(await screen.findByText('Average 100%')).toBeOnTheScreen();
});

it('shares a CSV file with one byte order mark and names as text', async () => {
  const { sharedFiles } = device.adapters.sharing;
  await pressButton('Assignment options');
  await pressButton('Export results (CSV)');
  await waitFor(() => expect(sharedFiles).toHaveLength(1));
  expect(sharedFiles[0]).toEqual({
    fileName: 'Chain rule practice results.csv',
    mimeType: 'text/csv',
    text: expect.stringMatching(/^\uFEFF[^\uFEFF]*'=1\+1[^\uFEFF]*Zoë/),
  });
});

it('updates the list of assignments while it is on screen', async () => {
  await pressButton('Back');
  await screen.findByRole('button', { name: /1 of 3 handed in/ });
  // Outlasts the refetch that follows the focus.
  await sleep(INSIGHTS_POLL_INTERVAL_MS);
  await answerQuestions(classroom.students[2], homework, [true, true, true]);
  expect(await screen.findByRole('button', { name: /2 of 3 handed in/ })).toBeOnTheScreen();
});

it('says when students see the results of an open exam', async () => {
  const exam = await createAssignment(classroom, { type: 'exam', title: 'Unit test' });
  await pressButton('Back');
  await openInsights(exam);
  expect(await screen.findByText('Students see their results when it closes.')).toBeOnTheScreen();
});

it('shows the last figures and their time while offline', async () => {
  device.goOffline();
  await screen.findByText(/^Offline – last updated at \d\d:\d\d$/);
  expect(screen.getByText('Average 67%')).toBeOnTheScreen();
});

it('stops polling once another screen has focus', async () => {
  await pressButton('Assignment options');
  await pressButton('Copy to a class');
  await pressButton('Make a copy');
  await screen.findByLabelText('Title');
  device.proxy.requests.length = 0;
  await sleep(2 * INSIGHTS_POLL_INTERVAL_MS);
  expect(device.proxy.requests).not.toContain(`GET /insights/${homework.id}`);
});
