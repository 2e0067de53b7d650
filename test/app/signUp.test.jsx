import { screen } from '@testing-library/react-native';

import { signUpUser, TEST_PASSWORD } from '../../server/test/support/apiClient';
import { launchApp, pressButton, pressRole, typeText } from '../support/device';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

async function fillAccountStep({ role, email, password = TEST_PASSWORD }) {
  await launchApp(server);
  await pressButton('Create an account');
  await pressRole('radio', new RegExp(`^${role}`));
  await pressButton('Next');
  await typeText('Display name', 'Zoë');
  await typeText('E-mail', email);
  await typeText('Password', password);
}

describe('sign-up', () => {
  it('takes a student who adds their school to Home', async () => {
    await fillAccountStep({ role: 'Student', email: 'zoe@example.com' });
    await pressButton('Next');
    await pressButton('Next');
    await pressButton('Add my school');
    await typeText('School name', 'Hill College');
    await typeText('Country', 'new zealand');
    await pressButton('Add school');
    await pressButton('Create account');
    expect(
      await screen.findByRole('button', { name: 'Start your first chapter' }),
    ).toBeOnTheScreen();
  });

  it('drops the chosen school when the student starts adding another', async () => {
    await (await signUpUser(server)).post('/schools', { name: 'Lake School', country: 'NZ' });
    await fillAccountStep({ role: 'Student', email: 'lake@example.com' });
    await pressButton('Next');
    await pressButton('Next');
    await pressRole('radio', /^Lake School/);
    await pressButton('Add my school');
    expect(screen.getByRole('button', { name: 'Create account' })).toBeDisabled();
  });

  it('takes a teacher to Classes', async () => {
    await fillAccountStep({ role: 'Teacher', email: 'teacher@example.com' });
    await pressButton('Create account');
    expect(await screen.findByText('Start with a class')).toBeOnTheScreen();
  });

  it('returns to the previous step on Back', async () => {
    await fillAccountStep({ role: 'Parent', email: 'parent@example.com' });
    await pressButton('Back');
    expect(await screen.findByRole('heading', { name: 'Who are you?' })).toBeOnTheScreen();
  });

  it('shows the error beside a short password', async () => {
    await fillAccountStep({ role: 'Student', email: 'short@example.com', password: 'short' });
    await pressButton('Next');
    expect(
      await screen.findByRole('alert', { name: 'Use at least 8 characters.' }),
    ).toBeOnTheScreen();
  });

  it('keeps what was typed when the e-mail address is taken', async () => {
    const { user } = await signUpUser(server);
    await fillAccountStep({ role: 'Teacher', email: user.email });
    await pressButton('Create account');
    await screen.findByRole('alert', { name: /already has an account/ });
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Zoë');
  });
});

describe('sign-in', () => {
  it('says when the password does not match', async () => {
    await launchApp(server);
    await typeText('E-mail', 'nobody@example.com');
    await typeText('Password', TEST_PASSWORD);
    await pressButton('Sign in');
    expect(await screen.findByRole('alert', { name: /don’t match/ })).toBeOnTheScreen();
  });
});
