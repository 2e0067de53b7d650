import { createStudentServices } from '@/services/createStudentServices';
import { createAttemptQueue } from '@/services/storage/attemptQueue';

import { createTestAdapters } from '../support/createTestAdapters';

const serverTime = new Date().toISOString();
const createWork = (answers) => ({ assignment: { id: 'homework' }, answers, serverTime });

it('keeps an acknowledged answer when an earlier read arrives after a later one', async () => {
  const responseResolvers = [];
  const apiClient = { get: () => new Promise((resolve) => responseResolvers.push(resolve)) };
  const { workStore, progressStore } = createStudentServices({
    adapters: createTestAdapters(),
    apiClient,
    userId: 'user',
  });
  const answers = [{ questionId: 'question' }];

  const earlierRead = workStore.getState().fetchWork('homework');
  await progressStore
    .getState()
    .acceptSnapshot({ revision: 1, serverTime }, [{ sequenceNumber: 1 }]);
  const laterRead = workStore.getState().fetchWork('homework');
  responseResolvers[1](createWork(answers));
  await laterRead;
  responseResolvers[0](createWork([]));
  await earlierRead;

  expect(workStore.getState().worksById.homework.answers).toEqual(answers);
});

it('restores a queued homework answer after the cache was erased', async () => {
  const adapters = createTestAdapters();
  const attempt = { assignmentId: 'homework', questionId: 'question', at: serverTime };
  await createAttemptQueue(adapters, 'user').appendEntry({ sequenceNumber: 7, attempt });
  const { workStore, load } = createStudentServices({ adapters, userId: 'user' });

  await load();

  expect(workStore.getState().localAnswers).toMatchObject([{ questionId: 'question' }]);
});
