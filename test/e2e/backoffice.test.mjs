import assert from 'node:assert/strict';
import { after, it } from 'node:test';

import { loadBank } from '../../server/content/loadBank.js';
import { importBank } from '../../server/src/content/importBank.js';
import { signUpUser, TEST_PASSWORD } from '../../server/test/support/apiClient.js';
import { signInReviewer } from '../../server/test/support/backofficeClient.js';
import { TEST_CHAPTERS } from '../../server/test/support/testDatabases.js';
import {
  answerQuestion,
  fillField,
  getPageFrame,
  openConcept,
  signIn,
  tapButton,
  tapRole,
  waitForText,
} from './support/actions.mjs';
import { startPreview } from './support/startPreview.mjs';

const MARKUP = '<script>alert(1)</script>';

const { server, openPhone, stop } = await startPreview();
after(stop);

// This chapter's seed questions stay in review, so a student has nothing to practise in it.
const bank = await loadBank([...TEST_CHAPTERS, 'straight-lines']);
await importBank(server.context.pool, bank, 'review');
const concept = bank.concepts.find(({ chapterId }) => chapterId === 'straight-lines');

async function openBackoffice(displayName) {
  const { user } = await signInReviewer(server, { displayName });
  const desktop = await openPhone({ path: '/empty', viewport: { width: 1280, height: 900 } });
  await desktop.page.goto(`${server.url}/backoffice`);
  await desktop.page.getByLabel('E-mail address').fill(user.email);
  await desktop.page.getByLabel('Password').fill(TEST_PASSWORD);
  await tapButton(desktop.page, 'Sign in');
  return desktop;
}

async function writeMisconception(page) {
  await tapRole(page, 'link', 'Misconceptions');
  await tapRole(page, 'link', 'New misconception');
  await page.getByLabel('Concept', { exact: true }).selectOption(concept.id);
  await fillField(page, 'Label', `Label ${MARKUP}`);
  await fillField(page, 'Explanation', `Explanation ${MARKUP}`);
  await tapButton(page, 'Save misconception');
  await waitForText(page, 'Saved.');
}

async function writeQuestion(page) {
  await tapRole(page, 'link', 'Questions');
  await tapRole(page, 'link', 'New question');
  await page.getByLabel('Concept', { exact: true }).selectOption(concept.id);
  await fillField(page, 'Question', `Stem ${MARKUP} $y = 2x$`);
  await fillField(page, 'Worked solution', `Solution ${MARKUP}`);
  for (const letter of 'ABCD') await fillField(page, `Option ${letter}`, `${letter} ${MARKUP}`);
  await tapRole(page, 'radio', 'A is correct');
  for (const letter of 'BCD') {
    await page
      .getByLabel(`Misconception behind ${letter}`, { exact: true })
      .selectOption({ label: `Label ${MARKUP}` });
  }
}

it('a question goes from draft through approval to a Quiz, and its markup stays text', async () => {
  const author = await openBackoffice(`Author ${MARKUP}`);
  await writeMisconception(author.page);
  await writeQuestion(author.page);
  await waitForText(author.page, 'Passes every check.');
  await waitForText(author.page.getByRole('region', { name: 'Preview' }), `Stem ${MARKUP}`);
  await tapButton(author.page, 'Send for review');
  await waitForText(author.page, 'Waiting for another reviewer');

  const { user: student } = await signUpUser(server);
  const phone = await openPhone();
  await signIn(phone.page, student.email);
  await openConcept(phone.page, concept.title);
  await waitForText(phone.page, 'No questions here yet');

  const approver = await openBackoffice('Approver');
  await waitForText(approver.page, `Written by Author ${MARKUP}`);
  await tapRole(approver.page, 'link', /^Stem/);
  await tapButton(approver.page, 'Approve and publish');
  await waitForText(approver.page, 'Approved by Approver');

  await phone.page.reload();
  await openConcept(phone.page, concept.title);
  await waitForText(getPageFrame(phone.page, 'Question'), `Stem ${MARKUP}`);
  await waitForText(getPageFrame(phone.page, 'Question'), `A ${MARKUP}`);
  await answerQuestion(server, phone.page, { isCorrect: false });
  await waitForText(phone.page, `Label ${MARKUP}`);
  await waitForText(getPageFrame(phone.page, 'Explanation'), `Explanation ${MARKUP}`);
  await waitForText(getPageFrame(phone.page, 'Explanation'), `Solution ${MARKUP}`);

  await tapButton(phone.page, 'Report this question');
  await tapRole(phone.page, 'radio', 'Something else');
  await fillField(phone.page, 'Tell us more (optional)', `Comment ${MARKUP}`);
  await tapButton(phone.page, 'Send report');
  await waitForText(phone.page, 'A teacher will check');

  await tapRole(approver.page, 'link', 'Reports');
  await tapRole(approver.page, 'link', /^Stem/);
  await waitForText(approver.page, `Comment ${MARKUP}`);
  assert.equal(await approver.page.locator('body script').count(), 0);
  assert.deepEqual(
    [author, approver, phone].flatMap(({ consoleProblems }) => consoleProblems),
    [],
  );
});
