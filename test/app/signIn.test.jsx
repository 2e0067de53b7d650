import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { createApiClient, signUpUser, TEST_PASSWORD } from '../../server/test/support/apiClient';
import { createFakeAuthBrowser } from '../fakes/createFakeAuthBrowser';
import { launchApp, openTab, pressButton, pressRole, typeText } from '../support/device';
import { setUpTestServer } from '../support/setUpTestServer';

const NEW_PASSWORD = 'a different password';
const PROVIDER_BUTTON = 'Continue with your school account';

const findStudentHome = () => screen.findByRole('button', { name: 'Start your first chapter' });

describe('sign-in codes', () => {
  const server = setUpTestServer();

  /** Opens the code screen for a new student. Returns their address and code. */
  async function requestCode() {
    const { email } = (await signUpUser(server)).user;
    await launchApp(server);
    await typeText('E-mail', email);
    await pressButton('Forgot your password?');
    await pressButton('E-mail me a code');
    await screen.findByRole('heading', { name: 'Check your e-mail' });
    return { email, code: await server.runCommand('findSignInCode', email) };
  }

  it('sets a new password and signs in', async () => {
    const { email, code } = await requestCode();
    await typeText('Code', code.toLowerCase());
    await typeText('New password', NEW_PASSWORD);
    await pressButton('Save and sign in');
    await findStudentHome();
    const credentials = { email, password: NEW_PASSWORD };
    expect((await createApiClient(server).post('/auth/login', credentials)).status).toBe(200);
  });

  it('signs in without a new password', async () => {
    const { code } = await requestCode();
    await typeText('Code', code);
    fireEvent(screen.getByLabelText('Set a new password'), 'valueChange', false);
    await pressButton('Sign in with code');
    expect(await findStudentHome()).toBeOnTheScreen();
  });

  it('says when the code is wrong', async () => {
    await requestCode();
    await typeText('Code', '0000-0000');
    await typeText('New password', NEW_PASSWORD);
    await pressButton('Save and sign in');
    expect(await screen.findByRole('alert', { name: /wrong, used or expired/ })).toBeOnTheScreen();
  });
});

describe('a server without SMTP or a provider', () => {
  const server = setUpTestServer();
  beforeAll(() => server.runCommand('disableMailer'));

  it('says that codes are unavailable, and offers no provider', async () => {
    await launchApp(server);
    await pressButton('Forgot your password?');
    await screen.findByText(/Sign-in codes are unavailable/);
    await pressButton('Back to sign in');
    expect(screen.queryByRole('button', { name: /^Continue with/ })).toBeNull();
  });
});

describe('provider sign-in', () => {
  const server = setUpTestServer();
  const setClaims = (email = `${randomUUID()}@example.com`) =>
    server.runCommand('setProviderClaims', { sub: randomUUID(), email, given_name: 'Zoë' });

  async function signUpStudent() {
    await setClaims();
    await createApiClient(server).post('/schools', { name: 'Hill College', country: 'NZ' });
    await launchApp(server);
    await pressButton(PROVIDER_BUTTON);
    await pressButton('Next');
    await pressButton('Next');
    await pressRole('radio', /^AP Calculus BC/);
    await pressButton('Next');
    await pressRole('radio', /^Hill College/);
    await pressButton('Create account');
    await openTab('Profile');
  }

  it('takes a first sign-in through role, course and school', async () => {
    await signUpStudent();
    expect(await screen.findByRole('button', { name: /^Set a password/ })).toBeOnTheScreen();
    expect(screen.getByText('Hill College')).toBeOnTheScreen();
  });

  it('signs straight in the second time', async () => {
    await signUpStudent();
    await pressButton('Sign out');
    await pressButton('Yes, sign out');
    await pressButton(PROVIDER_BUTTON);
    expect(await screen.findByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  it('confirms a deletion in place of a password', async () => {
    await signUpStudent();
    await pressButton(/^Delete account/);
    await pressButton('Confirm with your school account');
    await pressButton('Delete my account');
    await pressButton('Yes, delete everything');
    expect(await screen.findByText('Your account has been deleted')).toBeOnTheScreen();
  });

  it('asks for the password of an account at the same address', async () => {
    await setClaims((await signUpUser(server)).user.email);
    await launchApp(server);
    await pressButton(PROVIDER_BUTTON);
    await typeText('Secantly password', TEST_PASSWORD);
    await pressButton('Link and sign in');
    expect(await findStudentHome()).toBeOnTheScreen();
  });

  it('says when the provider declines', async () => {
    await server.runCommand('setProviderClaims', null);
    await launchApp(server);
    await pressButton(PROVIDER_BUTTON);
    expect(await screen.findByRole('alert', { name: /declined/ })).toBeOnTheScreen();
  });

  it('shows no error when the user closes the browser', async () => {
    await setClaims();
    await launchApp(server, { authBrowser: createFakeAuthBrowser({ isCancelled: true }) });
    await pressButton(PROVIDER_BUTTON);
    await act(async () => {});
    await screen.findByRole('button', { name: PROVIDER_BUTTON, disabled: false });
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
