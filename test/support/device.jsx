import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../app/App';
import { TEST_PASSWORD } from '../../server/test/support/apiClient';
import { createTestAdapters } from './createTestAdapters';
import { startProxy } from './startProxy';

const proxies = [];
afterEach(() => proxies.splice(0).forEach((proxy) => proxy.stop()));

export async function pressButton(name) {
  await act(async () => {});
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

export async function pressRole(role, name) {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}

export const openTab = (name) => pressRole('tab', name);

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Compares a count, because a failing matcher would format the element's whole tree on each poll. */
export function waitUntilTextIsAbsent(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

/** Fills in the sign-in screen as `account`, which `signUpUser` returned. */
export async function signIn(account) {
  await typeText('E-mail', account.user.email);
  await typeText('Password', TEST_PASSWORD);
  await pressButton('Sign in');
}

export async function openPaywall() {
  await openTab('Profile');
  await pressButton(/^Manage Plan/);
  await pressButton('See plans');
}

export async function signOut() {
  await openTab('Profile');
  await pressButton('Sign out');
  await pressButton('Yes, sign out');
}

/** Renders the real app on a simulated phone whose connection to `server` a test can cut. */
export async function launchApp(server, adapterOverrides) {
  const proxy = await startProxy(server.url);
  proxies.push(proxy);
  const adapters = createTestAdapters({ apiUrl: proxy.url, ...adapterOverrides });
  let view = render(<App adapters={adapters} />);

  function setConnected(isConnected) {
    proxy.mode = isConnected ? 'forward' : 'dropRequests';
    act(() => adapters.network.emitStatus(isConnected));
  }

  return {
    adapters,
    proxy,
    goOffline: () => setConnected(false),
    goOnline: () => setConnected(true),
    /** Ends the app and opens it again, with the same storage. */
    async restart() {
      await act(async () => {});
      view.unmount();
      view = render(<App adapters={adapters} />);
    },
  };
}

/** Launches the app and signs in as `account`. */
export async function launchAppAs(server, account, adapterOverrides) {
  const device = await launchApp(server, adapterOverrides);
  await signIn(account);
  return device;
}
