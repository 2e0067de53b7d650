import { createAttemptQueue } from '@/services/storage/attemptQueue';
import { createChapterCache } from '@/services/storage/chapterCache';

import { createFakeClock } from '../fakes/createFakeClock';
import { createFakeStorage } from '../fakes/createFakeStorage';

const MEGABYTE = 1_000_000;
const USER_ID = 'user';

function createStores(limits) {
  const adapters = { storage: createFakeStorage(limits), clock: createFakeClock() };
  return {
    storage: adapters.storage,
    queue: createAttemptQueue(adapters, USER_ID),
    cache: createChapterCache(adapters, USER_ID),
  };
}

const createChapter = (id) => ({ id, title: id, revision: 1 });
const createEntries = (count) =>
  Array.from({ length: count }, (_, index) => ({ sequenceNumber: index + 1 }));

describe('chapter cache', () => {
  it('reads back a 3 MB chapter when values above 1 MB are unreadable', async () => {
    const { cache } = createStores({ maxValueBytes: MEGABYTE });
    const content = { text: '𝑥é'.repeat(MEGABYTE / 2) };
    await cache.writeChapter(createChapter('large'), content);
    expect((await cache.readChapter('large')).content).toEqual(content);
  });

  it('reports a download that does not fit and leaves no part of it', async () => {
    const { cache, storage } = createStores({ maxTotalBytes: MEGABYTE });
    const download = cache.writeChapter(createChapter('large'), 'x'.repeat(2 * MEGABYTE));
    await expect(download).rejects.toMatchObject({ code: 'storage_full' });
    expect(storage.values.size).toBe(0);
  });

  it('keeps the previous chapter when the app is killed before its replacement is written', async () => {
    const { cache, storage } = createStores();
    await cache.writeChapter(createChapter('rules'), 'previous');
    await new Promise((resolve) => {
      storage.multiSet = () => new Promise(() => resolve());
      cache.writeChapter(createChapter('rules'), 'next');
    });
    expect((await cache.readChapter('rules')).content).toBe('previous');
  });

  it('returns no chapter when the app is killed between the chunks of its replacement', async () => {
    const { cache, storage } = createStores();
    await cache.writeChapter(createChapter('rules'), 'x'.repeat(MEGABYTE));
    await new Promise((resolve) => {
      storage.multiSet = ([[key, chunk]]) =>
        new Promise(() => resolve(storage.values.set(key, chunk)));
      cache.writeChapter(createChapter('rules'), 'y'.repeat(MEGABYTE));
    });
    expect(await cache.readChapter('rules')).toBeNull();
  });

  it('frees the space of a chapter that a smaller one replaces', async () => {
    const { cache, storage } = createStores();
    await cache.writeChapter(createChapter('rules'), 'x'.repeat(MEGABYTE));
    await cache.writeChapter(createChapter('rules'), 'x');
    expect(storage.getUsedBytes()).toBeLessThan(1000);
  });
});

describe('attempt queue', () => {
  it('loads 500 entries in order', async () => {
    const { queue } = createStores({ maxValueBytes: MEGABYTE });
    await Promise.all(createEntries(500).map(queue.appendEntry));
    expect((await queue.load()).entries).toEqual(createEntries(500));
  });

  it('evicts a chapter to store an attempt', async () => {
    const { cache, queue, storage } = createStores();
    await cache.writeChapter(createChapter('old'), 'x'.repeat(MEGABYTE));
    storage.maxTotalBytes = storage.getUsedBytes();
    await queue.appendEntry({ sequenceNumber: 1 });
    expect([await cache.listChapters(), (await queue.load()).entries]).toEqual([
      [],
      createEntries(1),
    ]);
  });

  it('skips entries that the checkpoint acknowledges when their removal was interrupted', async () => {
    const { queue } = createStores();
    await Promise.all(createEntries(3).map(queue.appendEntry));
    await queue.saveCheckpoint({ lastAcknowledgedSequenceNumber: 2 }, []);
    expect((await queue.load()).entries).toEqual([{ sequenceNumber: 3 }]);
  });

  it('writes keys that carry the format version and the user', async () => {
    const { queue, storage } = createStores();
    await queue.appendEntry({ sequenceNumber: 1 });
    expect(await storage.getAllKeys()).toEqual(['v1/user/queue/1']);
  });
});
