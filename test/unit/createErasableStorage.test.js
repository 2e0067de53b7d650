import { createErasableStorage } from '@/services/storage/createErasableStorage';

import { createFakeStorage } from '../fakes/createFakeStorage';

describe('after an erase that keeps the queue', () => {
  let storage;

  beforeEach(async () => {
    storage = createErasableStorage(createFakeStorage(), 'user');
    await storage.erase(['queue/']);
  });

  it('stores a late attempt', async () => {
    await storage.setItem('v1/user/queue/1', '{}');
    expect(await storage.getAllKeys()).toEqual(['v1/user/queue/1']);
  });

  it('drops a late write to the cache', async () => {
    await storage.multiSet([['v1/user/queries#0', '{}']]);
    expect(await storage.getAllKeys()).toEqual([]);
  });
});
