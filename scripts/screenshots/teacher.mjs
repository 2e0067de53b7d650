import { DEMO_LOGINS, DEMO_PASSWORD } from '../../server/dev/seed/demoAccounts.js';
import { openTab, signIn, tapButton, waitForText } from '../../test/e2e/support/actions.mjs';

/** The label is shorter with large text. */
const FOLLOW_UP_LABEL = /^(Assign a follow-up|Follow up$)/;

const tapFirstButton = (page, name) => page.getByRole('button', { name }).first().tap();

export default async function playTeacher({ openPhone, capture }) {
  const { page, goOffline, goOnline } = await openPhone();
  const dismissSheet = () => page.touchscreen.tap(195, 8);

  await signIn(page, DEMO_LOGINS.teacher.email, DEMO_PASSWORD);
  await waitForText(page, 'Year 12 HL');
  await capture(page, 'classes');
  await tapButton(page, /Year 12 HL/);
  await waitForText(page, 'Join code');
  await capture(page, 'class');
  await tapButton(page, /Noor Haddad/);
  await capture(page, 'student');
  await dismissSheet();
  await openTab(page, 'Misconceptions');
  await capture(page, 'class-misconceptions');
  await tapButton(page, 'Class options');
  await capture(page, 'class-menu');
  await tapButton(page, 'Rename');
  await capture(page, 'rename');
  await tapButton(page, 'Save');
  await tapButton(page, 'Back');
  await tapButton(page, 'New class');
  await capture(page, 'limit');
  await tapButton(page, 'Not now');

  await openTab(page, 'Profile');
  await capture(page, 'profile');

  await openTab(page, 'Assign');
  await waitForText(page, 'Drafts');
  await capture(page, 'assign');
  await tapButton(page, /Chain rule practice/);
  await capture(page, 'menu');
  await tapButton(page, 'Extend');
  await capture(page, 'extend');
  await dismissSheet();
  await tapButton(page, /Daily check-in/);
  await tapButton(page, 'Stop repeating');
  await capture(page, 'stop-repeating');
  await dismissSheet();
  await tapButton(page, /Product and quotient rules test/);
  await tapButton(page, 'Copy to a class');
  await capture(page, 'copy');
  await dismissSheet();

  await openTab(page, 'Insights');
  await capture(page, 'insights-list');
  await tapButton(page, /Chain rule practice/);
  await waitForText(page, 'Students per cell');
  await capture(page, 'insights');
  await page.getByRole('tab', { name: 'Misconceptions' }).evaluate((tab) => tab.scrollIntoView());
  await capture(page, 'map');
  await tapButton(page, /not started$/);
  await capture(page, 'not-started');
  await tapButton(page, 'Done');
  await tapButton(page, FOLLOW_UP_LABEL);
  await waitForText(page, 'Where it happened');
  await capture(page, 'cell');
  await tapFirstButton(page, /^Question \d/);
  await waitForText(page, /^Question \d+ of/);
  await tapButton(page, 'Back');
  await tapButton(page, /^Assign to/);
  await waitForText(page, 'no longer make it');
  await capture(page, 'follow-up-assigned');
  await tapButton(page, FOLLOW_UP_LABEL);
  await tapButton(page, /^Assign to/);
  await tapButton(page, 'See plans');
  await waitForText(page, 'Restore purchases');
  await capture(page, 'paywall');
  await tapButton(page, 'Close');
  await waitForText(page, 'Where it happened');
  await capture(page, 'cell-after-paywall');
  await dismissSheet();
  await openTab(page, 'Students');
  await capture(page, 'students');
  await tapButton(page, /Amara Obi/);
  await waitForText(page, 'Answered at');
  await capture(page, 'student-answers');
  await dismissSheet();
  await openTab(page, 'Questions');
  await capture(page, 'questions');
  await tapFirstButton(page, /^3 · /);
  await capture(page, 'question');
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');

  await tapButton(page, /Follow-up.*Closed/);
  await waitForText(page, 'no longer make it');
  await capture(page, 'follow-up');
  await goOffline();
  await waitForText(page, 'Offline – last updated');
  await capture(page, 'offline');
  await tapButton(page, 'Back');
  await tapButton(page, /Differentiation test/);
  await waitForText(page, 'Retry');
  await capture(page, 'error');
  await goOnline();
  await waitForText(page, 'Students per cell');
  await capture(page, 'closed-exam');

  await tapButton(page, 'Back');
  await openTab(page, 'Classes');
  await tapButton(page, /Year 12 HL/);
  await tapButton(page, 'Class options');
  await tapButton(page, 'Archive class');
  await tapButton(page, 'Yes, archive it');
  await waitForText(page, 'This class is archived');
  await capture(page, 'archived');
}
