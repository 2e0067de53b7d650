import { setTimeout as sleep } from 'node:timers/promises';

import { fillField, getPageFrame, openTab, tapButton } from './actions.mjs';

const MOVE_INTERVAL_MS = 20;
/** Chromium treats a finger that lifts while moving as a fling, and spends the next tap on stopping it. */
const REST_DURATION_MS = 200;
const SEGMENT_MOVE_COUNT = 5;
/** Lets the WebViews report their heights, and the app's double-tap guard expire. */
const LAYOUT_DURATION_MS = 800;

export const getDial = (page) => page.getByRole('slider', { name: 'Point on the unit circle' });
export const getStepSlider = (page) => page.getByRole('slider', { name: 'h', exact: true });
export const getSolid = (page) => getPageFrame(page, 'Solid of revolution').locator('main');

/** Waits for the current question's stem and for the layout around it. */
export async function waitForQuestion(page) {
  await getPageFrame(page, 'Question').locator('.stem').waitFor();
  await sleep(LAYOUT_DURATION_MS);
}

/** Matches the start of the row, since a chapter's title can contain the concept's. */
export async function openWidgetQuestion(page, conceptTitle) {
  await openTab(page, 'Practice');
  await fillField(page, 'Search concepts', conceptTitle);
  await tapButton(page, new RegExp(`^${conceptTitle}`));
  await waitForQuestion(page);
}

export function waitForSweep(page) {
  return getPageFrame(page, 'Solid of revolution').locator('main[aria-busy="false"]').waitFor();
}

/**
 * Drags one finger through `points`, each [x, y] as ratios of the element's size.
 * @param {() => Promise<void>} [onBeforeLift] runs while the finger is still down
 */
export async function dragFinger(locator, points, onBeforeLift) {
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  const session = await locator.page().context().newCDPSession(locator.page());
  const sendTouch = (type, [x, y]) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x: box.x + x * box.width, y: box.y + y * box.height }],
    });

  await sendTouch('touchStart', points[0]);
  for (const [index, to] of points.slice(1).entries()) {
    for (let move = 1; move <= SEGMENT_MOVE_COUNT; move += 1) {
      const ratio = move / SEGMENT_MOVE_COUNT;
      await sendTouch(
        'touchMove',
        points[index].map((from, axis) => from + (to[axis] - from) * ratio),
      );
      await sleep(MOVE_INTERVAL_MS);
    }
  }
  await sleep(REST_DURATION_MS);
  await onBeforeLift?.();
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Drags round the unit circle through `angles`, in degrees. One angle alone is a tap. */
export function dragThroughAngles(page, angles, onBeforeLift) {
  const points = angles.map((degrees) => {
    const radians = (degrees * Math.PI) / 180;
    return [0.5 + 0.42 * Math.cos(radians), 0.5 - 0.42 * Math.sin(radians)];
  });
  return dragFinger(getDial(page), points, onBeforeLift);
}

export function tapOption(page, question, { isCorrect }) {
  const { id } = question.options.find((option) => option.isCorrect === isCorrect);
  return getPageFrame(page, 'Options').locator(`[data-option-id="${id}"]`).tap();
}

export const submitAnswer = (page) => tapButton(page, 'Submit');

const HANDLE_OFFSET = 16;

/** Drags the sheet down by its handle, which is directly above its content. */
export async function dismissExplanation(page) {
  const caption = page.getByText('What went wrong');
  const { y, height } = await caption.boundingBox();
  await dragFinger(caption, [
    [0.5, -HANDLE_OFFSET / height],
    [0.5, (page.viewportSize().height - HANDLE_OFFSET - y) / height],
  ]);
  await page.getByRole('button', { name: /explanation$/i }).waitFor();
}
