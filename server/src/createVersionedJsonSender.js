import { promisify } from 'node:util';
import { gzip } from 'node:zlib';

import { LRUCache } from 'lru-cache';

const MAX_CACHE_BYTES = 16_000_000;

/**
 * Returns a function that sends a large JSON body that is fully determined by its `version`. It
 * answers 304 for that version, and otherwise builds and compresses the body once per version. The
 * cache is never stale, so server copies need not share it. The caller checks access first.
 */
export function createVersionedJsonSender() {
  const compressedBodies = new LRUCache({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (body) => body.length,
    ignoreFetchAbort: true,
    fetchMethod: async (version, staleBody, { context: loadBody }) =>
      promisify(gzip)(JSON.stringify(await loadBody())),
  });

  return async function sendVersionedJson(response, version, loadBody) {
    response.set('ETag', `W/"${version}"`);
    if (response.req.fresh) return response.status(304).end();
    if (!response.req.acceptsEncodings('gzip')) return response.json(await loadBody());
    const body = await compressedBodies.fetch(version, { context: loadBody });
    response.type('json').vary('Accept-Encoding').set('Content-Encoding', 'gzip').send(body);
  };
}
