import {
  createConnectionMonitor,
  MIN_RECONNECT_INTERVAL_MS,
} from '@/services/createConnectionMonitor';

import { createFakeNetwork } from '../fakes/createFakeNetwork';

let monitor;
let onReconnect;

beforeEach(() => {
  jest.useFakeTimers();
  onReconnect = jest.fn();
  monitor = createConnectionMonitor(
    { network: createFakeNetwork(), random: { getRandom: () => 0 } },
    { checkServer: async () => {}, onReconnect },
  );
  monitor.start();
  for (let index = 0; index < 10; index += 1) {
    monitor.reportConnection(false);
    monitor.reportConnection(true);
  }
});

afterEach(() => jest.useRealTimers());

describe('after 10 reconnections in a burst', () => {
  it('has called onReconnect once', () => {
    expect(onReconnect).toHaveBeenCalledTimes(1);
  });

  it('calls onReconnect once more after MIN_RECONNECT_INTERVAL_MS', () => {
    jest.advanceTimersByTime(3 * MIN_RECONNECT_INTERVAL_MS);
    expect(onReconnect).toHaveBeenCalledTimes(2);
  });

  it('leaves no timer when stopped', () => {
    monitor.stop();
    expect(jest.getTimerCount()).toBe(0);
  });
});
