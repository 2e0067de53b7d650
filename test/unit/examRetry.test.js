import { createStudentServices } from '@/services/createStudentServices';

import { createTestAdapters } from '../support/createTestAdapters';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('retries an exam answer at least every 5 seconds, however often sending fails', async () => {
  const requestTimes = [];
  const apiClient = {
    async post() {
      requestTimes.push(Date.now());
      throw new Error('The server is unreachable');
    },
  };
  const student = createStudentServices({
    adapters: createTestAdapters(),
    apiClient,
    userId: 'user',
  });
  student.progressStore
    .getState()
    .recordUngradedAnswer({ id: 'question' }, { answer: {}, durationMs: 0 });

  student.syncProgress();
  await jest.advanceTimersByTimeAsync(120_000);
  student.stop();

  const endTimes = [...requestTimes.slice(1), Date.now()];
  const delaysMs = requestTimes.map((time, index) => endTimes[index] - time);
  expect(Math.max(...delaysMs)).toBeLessThanOrEqual(5000);
});
