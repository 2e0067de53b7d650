import { TEST_PASSWORD } from '../../server/test/support/apiClient.js';
import {
  fillField,
  openTab,
  tapButton,
  tapRole,
  waitForText,
} from '../../test/e2e/support/actions.mjs';

export default async function playEntry({ openPhone, capture }) {
  const { page } = await openPhone();
  await waitForText(page, 'Sign in');
  await capture(page, 'sign-in');
  await tapButton(page, 'Sign in');
  await capture(page, 'sign-in-errors');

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
  await tapRole(page, 'radio', /Harbour/);
  await tapButton(page, 'Create account');

  await waitForText(page, 'Start your first chapter');
  await capture(page, 'home-first-run');
  await openTab(page, 'Mistakes');
  await capture(page, 'mistakes-empty');
}
