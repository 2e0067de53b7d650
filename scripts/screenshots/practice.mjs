import { DEMO_LOGINS, DEMO_PASSWORD } from '../../server/dev/seed/demoAccounts.js';
import {
  answerQuestion,
  continueQuiz,
  fillField,
  openConcept,
  openTab,
  signIn,
  tapButton,
  waitForText,
} from '../../test/e2e/support/actions.mjs';
import { dismissExplanation } from '../../test/e2e/support/widgetActions.mjs';

export default async function playPractice({ server, openPhone, capture }) {
  const { page, goOffline, goOnline } = await openPhone();
  const answer = (isCorrect) => answerQuestion(server, page, { isCorrect });

  async function answerCorrectly(count) {
    for (let index = 1; index < count; index += 1) {
      await answer(true);
      await continueQuiz(page);
    }
    await answer(true);
  }

  await signIn(page, DEMO_LOGINS.student.email, DEMO_PASSWORD);
  await waitForText(page, 'Keep going');
  await capture(page, 'home');
  await openTab(page, 'Practice');
  await capture(page, 'topics');
  await tapButton(page, /^Calculus/);
  await capture(page, 'chapters');
  await tapButton(page, /^Chain rule/);
  await answer(true);
  await capture(page, 'correct');
  await tapButton(page, /solution$/);
  await capture(page, 'worked-solution');
  await continueQuiz(page);
  await capture(page, 'question');
  await answer(false);
  await capture(page, 'explanation');
  await dismissExplanation(page);
  await capture(page, 'explanation-dismissed');
  await continueQuiz(page);
  await answerCorrectly(3);
  await capture(page, 'level-up');
  await continueQuiz(page);
  await answerCorrectly(6);
  await capture(page, 'mastered');
  await tapButton(page, 'Finish');
  await capture(page, 'summary');

  await page.reload();
  await goOffline();
  await openTab(page, 'Mistakes');
  await capture(page, 'mistakes-offline');
  await page
    .getByRole('button', { name: /Missed/ })
    .first()
    .tap();
  await answerCorrectly(3);
  await capture(page, 'mistake-cleared');

  await page.reload();
  await openConcept(page, 'Standard form');
  await waitForText(page, 'You’re offline');
  await capture(page, 'chapter-unavailable');
  await tapButton(page, 'Close');
  await fillField(page, 'Search concepts', 'rule');
  await capture(page, 'search');
  await fillField(page, 'Search concepts', 'zzz');
  await capture(page, 'search-empty');
  await openTab(page, 'Profile');
  await tapButton(page, /^Downloads/);
  await capture(page, 'downloads');
  await tapButton(page, /^Remove the download/);
  await capture(page, 'remove-download');

  await Promise.all([page.waitForResponse(/attempts$/), goOnline()]);
  await server.queryRows('UPDATE energy_ledgers SET balance = 0');
  await page.reload();
  await waitForText(page, /^0\/40$/);
  await openConcept(page, 'rule');
  await capture(page, 'out-of-energy');
}
