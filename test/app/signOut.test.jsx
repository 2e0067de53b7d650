import { screen, waitFor } from '@testing-library/react-native';

import { signUpUser } from '../../server/test/support/apiClient';
import { createAssignment, createClassroom } from '../../server/test/support/classes';
import { linkParent, signUpParent } from '../../server/test/support/parents';
import { launchAppAs, openTab, pressButton, signOut } from '../support/device';
import { answerQuestion, finishQuiz, openConcept } from '../support/quiz';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

async function readStoredText({ storage }) {
  return (await storage.multiGet(await storage.getAllKeys())).join();
}

const waitForStoredText = (adapters, text) =>
  waitFor(async () => expect(await readStoredText(adapters)).toContain(text));

it('removes a teacher’s cached roster from the device', async () => {
  const { teacher } = await createClassroom(server, { studentNames: ['Zoë'] });
  const { adapters } = await launchAppAs(server, teacher);
  await pressButton(/Year 12/);
  await waitForStoredText(adapters, 'Zoë');
  await pressButton('Back');
  await signOut();
  await waitFor(async () => expect(await adapters.storage.getAllKeys()).toEqual([]));
});

it('removes a teacher’s exported results from the device', async () => {
  const classroom = await createClassroom(server);
  await createAssignment(classroom);
  const { adapters } = await launchAppAs(server, classroom.teacher);
  await openTab('Assign');
  await pressButton(/Chain rule practice/);
  await pressButton('Export results (CSV)');
  await waitFor(() => expect(adapters.sharing.sharedFiles).toHaveLength(1));
  await signOut();
  await screen.findByRole('button', { name: 'Sign in' });
  expect(adapters.sharing.sharedFiles).toEqual([]);
});

it('removes a parent’s cached children from the device', async () => {
  const parent = await signUpParent(server);
  await linkParent(parent, await signUpUser(server, { displayName: 'Zoë' }));
  const { adapters } = await launchAppAs(server, parent);
  await waitForStoredText(adapters, 'Zoë');
  await pressButton('Profile');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
  await waitFor(async () => expect(await adapters.storage.getAllKeys()).toEqual([]));
});

it('keeps only device-only values after a student’s account is deleted elsewhere', async () => {
  const student = await signUpUser(server);
  const device = await launchAppAs(server, student);
  await openConcept();
  await screen.findByTestId('stem');
  device.goOffline();
  await answerQuestion(server, device, { isCorrect: false });
  await finishQuiz();
  await server.queryRows('DELETE FROM users WHERE id = $1', [student.user.id]);
  device.goOnline();
  await waitFor(async () =>
    expect(await device.adapters.storage.getAllKeys()).toEqual([
      `v1/${student.user.id}/queue/1`,
      `v1/${student.user.id}/reminderPreference`,
    ]),
  );
});
