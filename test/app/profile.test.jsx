import { setTimeout as sleep } from 'node:timers/promises';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createApiClient, signUpUser, TEST_PASSWORD } from '../../server/test/support/apiClient';
import {
  createCorrectAttempt,
  fetchQuestions,
  postAttempts,
} from '../../server/test/support/attempts';
import { launchAppAs, openTab, pressButton, pressRole, typeText } from '../support/device';
import { setUpTestServer } from '../support/setUpTestServer';

const NEW_PASSWORD = 'a different password';
/** Longer than the query persister's throttle. */
const LATE_WRITE_DELAY_MS = 1500;

const server = setUpTestServer();
let student;
beforeEach(async () => {
  student = await signUpUser(server);
});

async function openProfile(buttonName) {
  const device = await launchAppAs(server, student);
  await openTab('Profile');
  if (buttonName) await pressButton(buttonName);
  return device;
}

async function confirmDeletion(password) {
  await typeText('Password', password);
  await pressButton('Delete my account');
  await pressButton('Yes, delete everything');
}

describe('Profile', () => {
  it("shows a student's level-ups", async () => {
    const questions = (await fetchQuestions(student)).slice(0, 3);
    await postAttempts(
      student,
      questions.map((question) => createCorrectAttempt(question)),
    );
    await openProfile();
    expect(await screen.findByText('level-ups')).toBeOnTheScreen();
    expect(screen.root).toHaveTextContent(/0mastered1started1level-ups/);
  });

  it('shares the data export as a JSON file', async () => {
    const { adapters } = await openProfile(/^Export my data/);
    await pressButton('Save or share the file');
    await waitFor(() => expect(adapters.sharing.sharedFiles).toHaveLength(1));
    expect(JSON.parse(adapters.sharing.sharedFiles[0].text).user.id).toBe(student.user.id);
  });
});

describe('Edit profile', () => {
  it('saves the name, course, school and leaderboard visibility', async () => {
    await student.post('/schools', { name: 'Hill College', country: 'NZ' });
    await openProfile('Edit profile');
    await typeText('Display name', 'Zoë');
    fireEvent(screen.getByLabelText('Show me on leaderboards'), 'valueChange', false);
    await pressButton(/Change school/);
    await pressRole('radio', /^Hill College/);
    await pressRole('radio', /^IB AA Standard Level/);
    await pressButton('Save');
    await screen.findByRole('heading', { name: 'Profile' });
    expect((await student.get('/me')).body).toMatchObject({
      displayName: 'Zoë',
      schoolName: 'Hill College',
      curriculum: 'AA_SL',
      isOnLeaderboards: false,
    });
  });

  it('keeps what was typed when the save fails', async () => {
    const device = await openProfile('Edit profile');
    await typeText('Display name', 'Zoë');
    device.goOffline();
    await pressButton('Save');
    await screen.findByRole('alert', { name: /can’t reach Secantly/ });
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Zoë');
  });

  it('leaves unsaved changes only after asking', async () => {
    await openProfile('Edit profile');
    await typeText('Display name', 'Zoë');
    await pressButton('Back');
    await pressButton('Discard');
    expect(await screen.findByRole('heading', { name: 'Profile' })).toBeOnTheScreen();
  });
});

describe('Change password', () => {
  async function saveNewPassword() {
    await typeText('New password', NEW_PASSWORD);
    await pressButton('Save password');
  }

  async function getSignInStatus() {
    await screen.findByRole('heading', { name: 'Profile' });
    const credentials = { email: student.user.email, password: NEW_PASSWORD };
    return (await createApiClient(server).post('/auth/login', credentials)).status;
  }

  it('accepts the current password', async () => {
    await openProfile(/^Change password/);
    await typeText('Current password', TEST_PASSWORD);
    await saveNewPassword();
    expect(await getSignInStatus()).toBe(200);
  });

  it('accepts an e-mailed code', async () => {
    await openProfile(/^Change password/);
    await pressButton('Use an e-mailed code instead');
    await screen.findByLabelText('Code');
    await typeText('Code', await server.runCommand('findSignInCode', student.user.email));
    await saveNewPassword();
    expect(await getSignInStatus()).toBe(200);
  });
});

describe('Delete account', () => {
  it('warns that a store subscription must be cancelled separately', async () => {
    await openProfile(/^Delete account/);
    expect(await screen.findByText(/doesn’t cancel a subscription/)).toBeOnTheScreen();
  });

  it('stays signed in after a wrong password', async () => {
    await openProfile(/^Delete account/);
    await confirmDeletion('wrong password');
    expect(await screen.findByRole('alert', { name: /password isn’t right/ })).toBeOnTheScreen();
  });

  it("removes the user's data from the device, and keeps another user's", async () => {
    const { adapters } = await openProfile(/^Export my data/);
    await pressButton('Save or share the file');
    await waitFor(() => expect(adapters.sharing.sharedFiles).toHaveLength(1));
    await adapters.storage.setItem('v1/other-user/user', '{}');
    await pressButton(/^Delete account/);
    await confirmDeletion(TEST_PASSWORD);
    await screen.findByRole('button', { name: 'Sign in' });
    await sleep(LATE_WRITE_DELAY_MS);
    expect({
      storageKeys: await adapters.storage.getAllKeys(),
      secureKeys: await adapters.secureStorage.getAllKeys(),
      sharedFiles: adapters.sharing.sharedFiles,
    }).toEqual({ storageKeys: ['v1/other-user/user'], secureKeys: [], sharedFiles: [] });
  });
});
