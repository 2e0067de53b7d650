import assert from 'node:assert/strict';
import { after, it } from 'node:test';

import { createApiClient, signUpUser, TEST_PASSWORD } from '../../server/test/support/apiClient.js';
import {
  answerQuestion,
  continueQuiz,
  fillField,
  getPageFrame,
  openConcept,
  signIn,
  tapButton,
  tapRole,
  waitForText,
} from './support/actions.mjs';
import { PHONE_VIEWPORT, SMALL_PHONE_VIEWPORT, startPreview } from './support/startPreview.mjs';
import { dismissExplanation, waitForQuestion } from './support/widgetActions.mjs';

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

async function openQuiz() {
  const { user } = await signUpUser(server);
  const { page } = await openPhone();
  await signIn(page, user.email);
  await openConcept(page, 'Chain rule');
  return page;
}

it('the correct option stays in view when the question’s page gets shorter', async () => {
  const page = await openQuiz();
  await answerQuestion(server, page, { isCorrect: true });
  const option = getPageFrame(page, 'Question').locator('.option.correct');
  await option.waitFor();

  await page.setViewportSize({ width: 320, height: 400 });
  await waitForQuestion(page);

  const optionBox = await option.boundingBox();
  const pageBox = await page.getByTitle('Question', { exact: true }).boundingBox();
  assert.ok(Math.floor(optionBox.y + optionBox.height) <= pageBox.y + pageBox.height);
});

it('a report keeps its text when the window gets shorter', async () => {
  const page = await openQuiz();
  await answerQuestion(server, page, { isCorrect: false });
  await tapButton(page, 'Report this question');
  await fillField(page, 'Tell us more (optional)', 'Unclear');

  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await waitForQuestion(page);

  assert.equal(await page.getByRole('textbox', { name: /^Tell us more/ }).inputValue(), 'Unclear');
});

it('the next explanation opens after one was swiped away', async () => {
  const page = await openQuiz();
  await answerQuestion(server, page, { isCorrect: false });
  await waitForQuestion(page);
  await dismissExplanation(page);
  await continueQuiz(page);

  const { label } = await answerQuestion(server, page, { isCorrect: false });

  const heading = page.getByRole('heading', { name: label });
  await heading.tap({ trial: true });
  assert.ok((await heading.boundingBox()).y < PHONE_VIEWPORT.height);
});
