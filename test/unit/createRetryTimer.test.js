import { createRetryTimer } from '@/services/createRetryTimer';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('retries within a second after a burst of failures', () => {
  const retry = jest.fn();
  const timer = createRetryTimer(retry, () => 1);
  for (let index = 0; index < 10; index += 1) timer.schedule();
  jest.advanceTimersByTime(1000);
  expect(retry).toHaveBeenCalledTimes(1);
});

it('doubles the delay after each failed retry', () => {
  const startTime = Date.now();
  const retryTimesMs = [];
  const timer = createRetryTimer(
    () => {
      retryTimesMs.push(Date.now() - startTime);
      timer.schedule();
    },
    () => 1,
  );
  timer.schedule();
  jest.advanceTimersByTime(7000);
  expect(retryTimesMs).toEqual([1000, 3000, 7000]);
});
