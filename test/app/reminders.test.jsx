import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createFakePush } from '../../dev/fakes/createFakePush';
import * as classes from '../../server/test/support/classes';
import { launchAppAs, openTab, pressButton, signOut } from '../support/device';
import { answerQuestion, answerQuestions } from '../support/quiz';
import { setUpTestServer } from '../support/setUpTestServer';
import { openAssignment } from '../support/studentWork';

const MINUTES_PER_DAY = 24 * 60;

const server = setUpTestServer();
let classroom;
let homework;
let device;
let push;

async function answerAndClose() {
  await openAssignment(homework);
  await answerQuestion(server, device, { isCorrect: true });
  await pressButton('Close');
}

async function finishFirstSession({ isGranted = true, dueMinutes = 3 * MINUTES_PER_DAY } = {}) {
  classroom = await classes.createClassroom(server);
  const dueAt = classes.getInstantAfter(dueMinutes);
  homework = await classes.createAssignment(classroom, { dueAt });
  push = createFakePush({ isGranted });
  device = await launchAppAs(server, classroom.student, { push });
  await answerAndClose();
}

const getEveningReminder = () => push.remindersById.get(`${homework.id}/evening`);
const waitForNoReminders = () => waitFor(() => expect(push.remindersById.size).toBe(0));

describe('the prompt', () => {
  beforeEach(() => finishFirstSession());

  it('follows the first finished session, before the system is asked', async () => {
    expect(await screen.findByText('Never miss a deadline')).toBeOnTheScreen();
    expect(push.calls).toEqual([]);
  });

  it('is not shown again after a restart', async () => {
    await pressButton('Done');
    await device.restart();
    await answerAndClose();
    await screen.findByText('Saved for later');
    expect(screen.queryByText('Never miss a deadline')).toBeNull();
  });
});

describe('with permission', () => {
  beforeEach(async () => {
    await finishFirstSession();
    await pressButton('Remind me');
    await pressButton('Done');
    await waitFor(() => expect(getEveningReminder()).toMatchObject({ title: homework.title }));
  });

  it('moves the reminder when the due date is extended', async () => {
    const oldTime = Date.parse(getEveningReminder().at);
    const dueAt = classes.getInstantAfter(6 * MINUTES_PER_DAY);
    await classes.readBody(classroom.teacher.post(`/assignments/${homework.id}/extend`, { dueAt }));
    await device.restart();
    await waitFor(() => expect(Date.parse(getEveningReminder().at)).toBeGreaterThan(oldTime));
  });

  it('cancels the reminders on submission, even offline', async () => {
    device.goOffline();
    await openAssignment(homework);
    await answerQuestions(server, device, { count: 2, isCorrect: true });
    await waitForNoReminders();
  });

  it('cancels the reminders on sign-out', async () => {
    await signOut();
    await waitForNoReminders();
  });

  it('cancels the reminders when they are switched off', async () => {
    await openTab('Profile');
    fireEvent(await screen.findByRole('switch', { name: 'Reminders' }), 'valueChange', false);
    await waitForNoReminders();
  });

  it('keeps the reminders when the app ends', async () => {
    await device.restart();
    await screen.findByText(homework.title);
    expect(push.calls.filter(([name]) => name === 'cancelLocal')).toEqual([]);
  });
});

it('reminds in the app only when permission is refused', async () => {
  await finishFirstSession({ isGranted: false, dueMinutes: MINUTES_PER_DAY - 1 });
  await pressButton('Remind me');
  await pressButton('Done');
  expect(await screen.findByText(/^Reminder: “Chain rule practice” is due/)).toBeOnTheScreen();
  expect(push.calls).toEqual([['requestPermission']]);
});
