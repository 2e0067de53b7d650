import { setTimeout as sleep } from 'node:timers/promises';

import { TEST_PASSWORD } from '../../../server/test/support/apiClient.js';

/** The app ignores a second tap within 300 ms. */
const TAP_INTERVAL_MS = 350;

export const tapRole = (page, role, name) =>
  page.getByRole(role, { name, exact: true }).last().tap();
export const tapButton = (page, name) => tapRole(page, 'button', name);
export const openTab = (page, name) => tapRole(page, 'tab', name);
export const fillField = (page, name, text) =>
  page.getByRole('textbox', { name, exact: true }).fill(text);
export const waitForText = (page, text) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

/** Returns the WebView page with this accessibility label. */
export const getPageFrame = (page, label) => page.frameLocator(`iframe[title="${label}"]`);

export async function signIn(page, email, password = TEST_PASSWORD) {
  await fillField(page, 'E-mail', email);
  await fillField(page, 'Password', password);
  await tapButton(page, 'Sign in');
}

export async function openConcept(page, title) {
  await openTab(page, 'Practice');
  await fillField(page, 'Search concepts', title);
  await page.getByRole('button', { name: title }).first().tap();
}

/** Taps the correct option or a distractor. Returns its row, with its misconception's `label`. */
export async function answerQuestion(server, page, { isCorrect, frameLabel = 'Question' }) {
  const frame = getPageFrame(page, frameLabel);
  await frame.locator('.option:enabled').first().waitFor();
  await sleep(TAP_INTERVAL_MS);
  const optionIds = await frame
    .locator('.option')
    .evaluateAll((buttons) => buttons.map(({ dataset }) => dataset.optionId));
  const [option] = await server.queryRows(
    `SELECT options.id, label FROM options LEFT JOIN misconceptions ON misconceptions.id = misconception_id
     WHERE options.id = ANY ($1) AND is_correct = $2`,
    [optionIds, isCorrect],
  );
  await frame.locator(`[data-option-id="${option.id}"]`).tap();
  return option;
}

export async function continueQuiz(page) {
  // The closed explanation sheet has a disabled Continue of its own.
  const button = page
    .getByRole('button', { name: 'Continue', exact: true, disabled: false })
    .last();
  await button.waitFor();
  // Counted from when the answer is shown, this outlasts the sheet's slide and the double-tap guard.
  await sleep(TAP_INTERVAL_MS);
  await button.tap();
}
