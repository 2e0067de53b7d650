import {
  createConnectionMonitor,
  MIN_RECONNECT_INTERVAL_MS,
  RECOVERY_DELAY_MS,
} from '@/services/createConnectionMonitor';

import { createFakeNetwork } from '../fakes/createFakeNetwork';

let monitor;
let network;
let onReconnect;

beforeEach(() => {
  jest.useFakeTimers();
  network = createFakeNetwork();
  onReconnect = jest.fn();
  monitor = createConnectionMonitor(
    { network, random: { getRandom: () => 0 } },
    { checkServer: async () => monitor.reportConnection(true), onReconnect },
  );
  monitor.start();
});

afterEach(() => jest.useRealTimers());

describe('after 10 reconnections in a burst', () => {
  beforeEach(() => {
    for (let index = 0; index < 10; index += 1) {
      monitor.reportConnection(false);
      monitor.reportConnection(true);
    }
  });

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

describe('isOnline', () => {
  it('changes once while failures recur within RECOVERY_DELAY_MS', () => {
    const values = new Set();
    monitor.store.subscribe(({ isOnline }) => values.add(isOnline));
    for (let index = 0; index < 5; index += 1) {
      monitor.reportConnection(false);
      monitor.reportConnection(true);
      jest.advanceTimersByTime(RECOVERY_DELAY_MS - 1);
    }
    expect([...values]).toEqual([false]);
  });

  it('is true after RECOVERY_DELAY_MS without a failure', () => {
    monitor.reportConnection(false);
    monitor.reportConnection(true);
    jest.advanceTimersByTime(RECOVERY_DELAY_MS);
    expect(monitor.store.getState().isOnline).toBe(true);
  });

  it('is true at once when the phone joins a network that works', async () => {
    network.emitStatus(false);
    network.emitStatus(true);
    await jest.advanceTimersByTimeAsync(0);
    expect(monitor.store.getState().isOnline).toBe(true);
  });
});
