import { TEST_PASSWORD } from '../../server/test/support/apiClient.js';
import {
  fillField,
  openTab,
  signIn,
  tapButton,
  tapRole,
  waitForText,
} from '../../test/e2e/support/actions.mjs';

export default async function playEntry({ server, openPhone, capture }) {
  const { page, goOffline, goOnline } = await openPhone();
  await waitForText(page, 'Sign in');
  await capture(page, 'sign-in');
  await tapButton(page, 'Sign in');
  await capture(page, 'sign-in-errors');

  await goOffline();
  await signIn(page, 'alexandria@example.org');
  await waitForText(page, 'We can’t reach Secantly');
  await capture(page, 'sign-in-offline');
  await goOnline();

  await tapButton(page, 'Create an account');
  await capture(page, 'role');
  await tapButton(page, 'Next');
  await fillField(
    page,
    'Display name',
    'Alexandria Wolfeschlegelsteinhausen-Bergerdorff the Younger',
  );
  await fillField(page, 'E-mail', 'alexandria@example.org');
  await fillField(page, 'Password', TEST_PASSWORD);
  await capture(page, 'account');
  await tapButton(page, 'Next');
  await capture(page, 'course');
  await tapButton(page, 'Next');
  await tapRole(page, 'radio', /Harbour/);
  await capture(page, 'school');
  await tapButton(page, 'Add my school');
  await fillField(page, 'Country', 'uni');
  await capture(page, 'add-school');
  await tapButton(page, 'Back to search');
  await fillField(page, 'Search for your school', 'Northgate');
  await waitForText(page, 'No school found');
  await capture(page, 'no-school-found');
  await fillField(page, 'Search for your school', 'Harbour');
  await tapRole(page, 'radio', /Harbour/);
  await tapButton(page, 'Create account');

  await waitForText(page, 'Start your first chapter');
  await capture(page, 'home-first-run');
  await openTab(page, 'Mistakes');
  await capture(page, 'mistakes-empty');

  await server.queryRows('DELETE FROM sessions');
  await openTab(page, 'Leaderboard');
  await waitForText(page, 'You’ve been signed out');
  await capture(page, 'session-expired');
}
