import assert from 'node:assert/strict';
import { after, it } from 'node:test';

import { fillField, tapButton } from './support/actions.mjs';
import { startPreview } from './support/startPreview.mjs';

const { openPhone, stop } = await startPreview();
after(stop);

/** Returns the page and the toast's text element, once the toast has slid into place. */
async function showToast() {
  const { page } = await openPhone();
  await fillField(page, 'E-mail', 'student@example.com');
  await tapButton(page, 'Forgot your password?');
  await tapButton(page, 'E-mail me a code');
  await tapButton(page, 'Send a new code');
  const toast = await page.getByText('A new code is on its way').elementHandle();
  await toast.waitForElementState('stable');
  return { page, toast };
}

it('shows a toast below the Back button', async () => {
  const { page, toast } = await showToast();
  const backBox = await page
    .getByRole('button', { name: 'Back', exact: true })
    .last()
    .boundingBox();
  assert.ok((await toast.boundingBox()).y >= backBox.y + backBox.height);
});

it('lets a touch through a toast', async () => {
  const { toast } = await showToast();
  const isTouchTarget = await toast.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return document.elementsFromPoint(x + width / 2, y + height / 2).includes(element);
  });
  assert.equal(isTouchTarget, false);
});
