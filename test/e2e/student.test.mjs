import assert from 'node:assert/strict';
import { after, it } from 'node:test';

import { createApiClient, TEST_PASSWORD } from '../../server/test/support/apiClient.js';
import {
  answerQuestion,
  continueQuiz,
  fillField,
  getPageFrame,
  openConcept,
  tapButton,
  tapRole,
  waitForText,
} from './support/actions.mjs';
import { startPreview } from './support/startPreview.mjs';

const { server, openPhone, stop } = await startPreview();
after(stop);

async function signUpStudent(page) {
  await createApiClient(server).post('/schools', { name: 'École du Lac', country: 'FR' });
  await tapButton(page, 'Create an account');
  await tapButton(page, 'Next');
  await fillField(page, 'Display name', 'Zoë');
  await fillField(page, 'E-mail', 'zoe@example.com');
  await fillField(page, 'Password', TEST_PASSWORD);
  await tapButton(page, 'Next');
  await waitForText(page, 'Your course');
  await tapButton(page, 'Next');
  await fillField(page, 'Search for your school', 'ecole');
  await tapRole(page, 'radio', /École du Lac/);
  await tapButton(page, 'Create account');
}

it('a new student reads an explanation, answers offline, reloads and reconnects', async () => {
  const { page, consoleProblems, goOffline, goOnline } = await openPhone();
  await signUpStudent(page);
  await openConcept(page, 'Chain rule');

  const distractor = await answerQuestion(server, page, { isCorrect: false });
  await page.getByRole('heading', { name: distractor.label }).waitFor();
  await getPageFrame(page, 'Explanation').locator('.solution .katex').first().waitFor();
  await continueQuiz(page);

  await goOffline();
  const correctOption = await answerQuestion(server, page, { isCorrect: true });
  await continueQuiz(page);
  await page.reload();
  await waitForText(page, 'Offline · 1 answer waiting to be sent');

  await Promise.all([
    page.waitForResponse(
      (response) => response.url().endsWith('/attempts') && response.status() === 200,
    ),
    goOnline(),
  ]);
  const rows = await server.queryRows('SELECT answer FROM attempts ORDER BY record_number');
  assert.deepEqual(
    rows.map(({ answer }) => answer.optionId),
    [distractor.id, correctOption.id],
  );
  assert.deepEqual(consoleProblems, []);
});
