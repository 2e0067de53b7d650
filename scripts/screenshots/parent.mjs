import { addWeeks } from 'date-fns/addWeeks';

import { DEMO_LOGINS, DEMO_PASSWORD } from '../../server/dev/seed/demoAccounts.js';
import { signUpUser } from '../../server/test/support/apiClient.js';
import { postLevelUp } from '../../server/test/support/leaderboards.js';
import { createLinkCode, signUpParent } from '../../server/test/support/parents.js';
import {
  fillField,
  openTab,
  signIn,
  tapButton,
  waitForText,
} from '../../test/e2e/support/actions.mjs';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Oyelaran de la Cruz Montenegro';

async function saveSharedCard(page) {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, 'Share progress card'),
  ]);
  await download.saveAs('screenshots/progress-card.png');
}

async function playStudent({ openPhone, capture }) {
  const { page } = await openPhone();
  await signIn(page, DEMO_LOGINS.student.email, DEMO_PASSWORD);
  await openTab(page, 'Profile');
  await page.getByRole('button', { name: 'Parent link code' }).tap();
  await waitForText(page, 'Linked parents');
  await capture(page, 'student-links');
  await tapButton(page, 'Generate code');
  await waitForText(page, 'Works once');
  await capture(page, 'student-code');
}

async function playDemoParent({ openPhone, capture }) {
  const { page, goOffline } = await openPhone();
  await signIn(page, DEMO_LOGINS.parent.email, DEMO_PASSWORD);
  await waitForText(page, 'Maya’s week');
  await capture(page, 'overview');
  await page.getByText('Minutes by day').evaluate((heading) => heading.scrollIntoView());
  await capture(page, 'chart');
  await page.getByRole('button', { name: 'Unlink Maya' }).scrollIntoViewIfNeeded();
  await capture(page, 'overview-end');
  await page.getByRole('button', { name: /^Homework/ }).tap();
  await capture(page, 'homework');
  await tapButton(page, 'Back');
  await tapButton(page, 'Profile');
  await capture(page, 'profile');
  await tapButton(page, 'Back');
  await openTab(page, 'Leo');
  await waitForText(page, 'Leo’s week');
  await goOffline();
  await capture(page, 'offline');
  await saveSharedCard(page);
  await capture(page, 'card');
  await tapButton(page, 'Close');
  await tapButton(page, 'Unlink Leo');
  await capture(page, 'unlink');
}

async function playNewParent({ server, openPhone, capture }) {
  const student = await signUpUser(server, { displayName: LONG_NAME });
  const { page } = await openPhone();
  await signIn(page, (await signUpParent(server)).user.email);
  await waitForText(page, 'Link your child');
  await capture(page, 'link-code');
  await fillField(page, 'Link code', 'ZZZZ-ZZZZ');
  await tapButton(page, 'Link');
  await waitForText(page, 'Code not found');
  await capture(page, 'wrong-code');
  await fillField(page, 'Link code', await createLinkCode(student));
  await tapButton(page, 'Link');
  await waitForText(page, 'No practice yet');
  await capture(page, 'no-practice');
  await postLevelUp(student);
  await page.reload();
  await tapButton(page, 'Share progress card');
  await capture(page, 'long-name-card');

  const laterDate = addWeeks(new Date(), 1);
  server.context.clock.setNow(laterDate);
  await page.clock.setSystemTime(laterDate);
  await page.reload();
  await waitForText(page, 'No minutes yet this week');
  await capture(page, 'new-week');
}

export default async function play(scene) {
  await playStudent(scene);
  await playDemoParent(scene);
  await playNewParent(scene);
}
