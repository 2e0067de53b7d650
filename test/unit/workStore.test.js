import { createStudentServices } from '@/services/createStudentServices';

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
