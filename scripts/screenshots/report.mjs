import { DEMO_LOGINS, DEMO_PASSWORD } from '../../server/dev/seed/demoAccounts.js';
import {
  answerQuestion,
  fillField,
  openConcept,
  signIn,
  tapButton,
  tapRole,
  waitForText,
} from '../../test/e2e/support/actions.mjs';

export default async function playReport({ server, openPhone, capture }) {
  const { page, goOffline, goOnline } = await openPhone();
  await signIn(page, DEMO_LOGINS.student.email, DEMO_PASSWORD);
  await openConcept(page, 'Chain rule');
  await answerQuestion(server, page, { isCorrect: false });
  await capture(page, 'explanation');

  await tapButton(page, 'Report this question');
  await capture(page, 'sheet');

  await tapRole(page, 'radio', 'The question is unclear');
  await fillField(page, 'Tell us more (optional)', 'I could not tell which function was meant.');
  await goOffline();
  await tapButton(page, 'Send report');
  await waitForText(page, 'can’t reach Secantly');
  await capture(page, 'offline');

  await goOnline();
  await tapButton(page, 'Send report');
  await waitForText(page, 'A teacher will check');
  await capture(page, 'sent');
}
