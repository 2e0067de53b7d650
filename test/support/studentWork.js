import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressRole } from './device';

export const MS_PER_MINUTE = 60_000;

export const openAssignment = ({ title }) => pressButton(new RegExp(`^${title}`));

export async function openPastAssignment({ title }) {
  await pressButton(/^All assignments/);
  await pressRole('tab', 'Done and past');
  await pressButton(new RegExp(title));
}

/** Resolves once a value on the device contains `text`, under a key that contains `keyPart`. */
export function waitForStoredText({ adapters: { storage } }, keyPart, text) {
  const hasText = ([key, value]) => key.includes(keyPart) && value.includes(text);
  return waitFor(() => expect([...storage.values].some(hasText)).toBe(true));
}

/** Resolves once the assignment and the list that leads to it are stored on the device. */
export async function waitForDownload(device, { id }) {
  await waitForStoredText(device, '/work/', id);
  await waitForStoredText(device, '/queries', id);
}

/** Returns the options of the question on screen as the page received them: `{ id, state }`. */
export async function findOptionItems() {
  await screen.findByTestId('stem');
  const pages = screen.getAllByTestId('web-view');
  return pages.find(({ props }) => props.content.options).props.content.options.items;
}
