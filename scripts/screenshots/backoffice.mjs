import { readFile } from 'node:fs/promises';

import { setReviewerFlag } from '../../server/src/backoffice/session/setReviewerFlag.js';
import { signUpUser, TEST_PASSWORD } from '../../server/test/support/apiClient.js';
import { signInReviewer, submitNewQuestion } from '../../server/test/support/backofficeClient.js';
import { fillField, tapButton, tapRole, waitForText } from '../../test/e2e/support/actions.mjs';

const EXAMPLE_CSV_PATH = 'server/src/pages/assets/example-questions.csv';

async function submitSignIn(page, email) {
  await page.getByLabel('E-mail address').fill(email);
  await page.getByLabel('Password').fill(TEST_PASSWORD);
  await tapButton(page, 'Sign in');
}

async function playEditor(page, capture) {
  await tapRole(page, 'link', 'Review');
  await tapRole(page, 'link', 'New question');
  await capture(page, 'editor');
  await page.getByLabel('Concept', { exact: true }).selectOption('chain-rule');
  await page.getByLabel('Kind', { exact: true }).selectOption('solid');
  await fillField(page, 'Question', 'Find the volume when $y = \\sqrt{x$ is rotated.');
  await tapButton(page, 'Send for review');
  await waitForText(page, 'Saved as a draft');
  await capture(page, 'editor-problems');
  await tapRole(page, 'link', 'Review');
  await capture(page, 'queue-with-drafts');
}

async function createInvalidCsvFile() {
  const text = (await readFile(EXAMPLE_CSV_PATH, 'utf8')).replace('chain-rule', 'Chian rule');
  return { name: 'year-12.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}

async function playImport(page, capture) {
  await tapRole(page, 'link', 'Import');
  await capture(page, 'import');
  await page.getByLabel('CSV file').setInputFiles(await createInvalidCsvFile());
  await tapButton(page, 'Check and preview');
  await waitForText(page, 'Nothing was imported');
  await capture(page, 'import-problems');
  await page.getByLabel('CSV file').setInputFiles(EXAMPLE_CSV_PATH);
  await tapButton(page, 'Check and preview');
  await waitForText(page, 'passes every check');
  await capture(page, 'import-preview');
  await tapButton(page, /^Import \d/);
  await waitForText(page, 'Imported as drafts');
  await capture(page, 'imported');
  await tapButton(page, 'Send all my drafts for review');
  await waitForText(page, '2 drafts sent for review');
  await capture(page, 'drafts-sent');
}

export default async function playBackoffice({ server, openPhone, capture }) {
  await server.queryRows("UPDATE questions SET status = 'review' WHERE concept_id = $1", [
    'quotient-rule',
  ]);
  await submitNewQuestion(await signInReviewer(server, { displayName: 'Second author' }));
  const { user } = await signUpUser(server, { role: 'teacher', displayName: 'New reviewer' });
  const { page } = await openPhone({ path: '/empty' });
  page.on('dialog', (dialog) => dialog.accept());
  await page.goto(`${server.url}/backoffice`);
  await submitSignIn(page, user.email);
  await waitForText(page, 'not a reviewer');
  await capture(page, 'not-a-reviewer');

  await setReviewerFlag(server.context, user.email, true);
  await submitSignIn(page, user.email);
  await waitForText(page, 'Waiting for approval');
  await capture(page, 'queue');
  await tapRole(page, 'link', /^Find/);
  await waitForText(page, 'Your decision');
  await capture(page, 'decision');
  await tapButton(page, 'Approve and publish');
  await waitForText(page, 'Approved and published');
  await capture(page, 'approved');

  await tapRole(page, 'link', 'Review');
  await tapRole(page, 'link', /^Quotient rule/);
  await waitForText(page, 'Approve template');
  await capture(page, 'concept');
  await page
    .getByText(/more variants/)
    .first()
    .tap();
  await page.getByRole('link', { name: 'Variant 2' }).scrollIntoViewIfNeeded();
  await capture(page, 'concept-variants');

  await tapRole(page, 'link', 'Reports');
  await capture(page, 'reports');
  await page.getByRole('listitem').getByRole('link').first().tap();
  await waitForText(page, '1 report');
  await capture(page, 'reported-question');
  await tapButton(page, 'Write a correction');
  await waitForText(page, 'Correct a question');
  await capture(page, 'correction');

  await playEditor(page, capture);
  await playImport(page, capture);
  for (const name of ['Questions', 'Coverage', 'Misconceptions']) {
    await tapRole(page, 'link', name);
    await capture(page, name.toLowerCase());
  }
  await tapRole(page, 'link', 'New misconception');
  await capture(page, 'misconception');
  await page.goto(`${server.url}/backoffice/sign-in`);
  await capture(page, 'sign-in');
  for (const name of ['delete-account', 'privacy', 'terms']) {
    await page.goto(`${server.url}/${name}`);
    await capture(page, name);
  }
}
