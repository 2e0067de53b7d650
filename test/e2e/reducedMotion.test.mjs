import assert from 'node:assert/strict';
import { after, it } from 'node:test';

import { signUpUser } from '../../server/test/support/apiClient.js';
import {
  answerQuestion,
  continueQuiz,
  openConcept,
  signIn,
  tapButton,
} from './support/actions.mjs';
import { startPreview } from './support/startPreview.mjs';

const { server, openPhone, stop } = await startPreview();
after(stop);

/** A closed explanation sheet stays mounted, outside the viewport. */
async function waitForPosition(page, text, { isInViewport }) {
  const element = await page.getByText(text, { exact: true }).elementHandle();
  await page.waitForFunction(
    ([node, expected]) => {
      const { left, top } = node.getBoundingClientRect();
      return (left >= 0 && top < innerHeight) === expected;
    },
    [element, isInViewport],
  );
}

it('with reduced motion, two explanations and the 0-energy sheet open and close', async () => {
  const { user } = await signUpUser(server);
  await server.queryRows('UPDATE energy_ledgers SET balance = 2 WHERE user_id = $1', [user.id]);
  const { page } = await openPhone({ reducedMotion: 'reduce' });
  await signIn(page, user.email);
  await openConcept(page, 'Chain rule');

  for (let answerCount = 0; answerCount < 2; answerCount += 1) {
    const { label } = await answerQuestion(server, page, { isCorrect: false });
    await waitForPosition(page, label, { isInViewport: true });
    await continueQuiz(page);
    if (answerCount === 0) await waitForPosition(page, 'What went wrong', { isInViewport: false });
  }
  await waitForPosition(page, 'Not now', { isInViewport: true });
  await tapButton(page, 'Not now');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  assert.equal(await page.getByText('Not now').count(), 0);
});
