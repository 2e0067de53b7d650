import { signUpUser } from '../../server/test/support/apiClient.js';
import { openTab, signIn, tapButton, waitForText } from '../../test/e2e/support/actions.mjs';

export default async function playPlans({ server, openPhone, capture }) {
  async function openProfile(role) {
    const { page } = await openPhone();
    await signIn(page, (await signUpUser(server, { role })).user.email);
    await openTab(page, 'Profile');
    return page;
  }
  const setBilling = (page, settings) =>
    page.evaluate((values) => Object.assign(window.adapters.billing, values) && null, settings);

  const page = await openProfile('student');
  await tapButton(page, /^Manage Plan/);
  await capture(page, 'manage-free');
  await tapButton(page, 'See plans');
  await capture(page, 'student');
  await setBilling(page, { isFailing: true });
  await tapButton(page, 'Start free trial');
  await capture(page, 'failed');
  await setBilling(page, { isFailing: false, delayMs: 10_000 });
  await tapButton(page, 'Start free trial');
  await capture(page, 'buying');
  await waitForText(page, 'You’re on Secantly Pro');
  await capture(page, 'bought');
  await setBilling(page, { delayMs: 0 });
  await tapButton(page, 'Done');
  await tapButton(page, 'Restore purchases');
  await waitForText(page, 'Your purchase is restored.');
  await capture(page, 'restored');
  await tapButton(page, 'Back');
  await openTab(page, 'Home');
  await capture(page, 'home-paid');

  const teacherPage = await openProfile('teacher');
  await tapButton(teacherPage, /^Manage Plan/);
  await tapButton(teacherPage, 'See plans');
  await capture(teacherPage, 'teacher');

  const pageWithoutStore = await openProfile('student');
  await pageWithoutStore.evaluate(
    () => (window.adapters.billing.getPlans = async () => []) && null,
  );
  await tapButton(pageWithoutStore, /^Manage Plan/);
  await tapButton(pageWithoutStore, 'See plans');
  await capture(pageWithoutStore, 'unavailable');
}
