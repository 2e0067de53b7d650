import Bugsnag from '@bugsnag/expo';

import { createBugsnagCrashReporter } from '@/adapters/bugsnagCrashReporter';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

const API_KEY = '0123456789abcdef0123456789abcdef';
const waitForDelivery = () => new Promise((resolve) => setTimeout(resolve, 50));

beforeEach(() => {
  globalThis.fetch = jest.fn(async () => ({ ok: true }));
});

describe('createBugsnagCrashReporter', () => {
  it('does not start Bugsnag without a key', () => {
    const createClient = jest.spyOn(Bugsnag, 'createClient');
    createBugsnagCrashReporter('').reportError(new Error('Failed'));
    expect(createClient).not.toHaveBeenCalled();
  });

  it('does not stop the launch when Bugsnag fails to start', () => {
    jest.spyOn(Bugsnag, 'createClient').mockImplementationOnce(() => {
      throw new Error('Could not decrypt the value');
    });
    expect(() => createBugsnagCrashReporter(API_KEY)).not.toThrow();
  });

  it('sends one request, without an e-mail address, token, user or device id', async () => {
    createBugsnagCrashReporter(API_KEY).reportError(new Error(`a@example.com ${'t'.repeat(43)}`));
    await waitForDelivery();
    const events = fetch.mock.calls.flatMap(([, { body }]) => JSON.parse(body).events);
    expect(events).toMatchObject([{ exceptions: [{ message: '[redacted] [redacted]' }] }]);
    expect([events[0].user, events[0].device.id, events[0].session]).toEqual([
      undefined,
      undefined,
      undefined,
    ]);
  });

  it('does not retry a report that failed', async () => {
    fetch.mockRejectedValue(new Error('Network request failed'));
    createBugsnagCrashReporter(API_KEY).reportError(new Error('Failed'));
    await waitForDelivery();
    expect(fetch).toHaveBeenCalledTimes(1);
  });
});
