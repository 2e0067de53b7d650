import { LRUCache } from 'lru-cache';

import { flattenString, getStringByteCount } from '../../pages/cachedStrings.js';
import { selectBankRevision } from './revisionQueries.js';

const MAX_CACHE_BYTES = 3_000_000;

/**
 * Holds values that depend only on `key` and on the concepts, questions and misconceptions. They
 * are shared between users and requests, so callers must not mutate them.
 * @typedef {object} BankCache
 * @property {<T>(key: unknown[], loadValue: () => Promise<T>) => Promise<T>} fetchValue
 * @property {(key: unknown[], renderHtml: () => string) => string} memoizeHtml
 */

/**
 * Returns middleware that sets `request.bankCache`. Every key includes the revision that the request
 * read before any other bank data, so no entry is stale and server copies need not share them.
 */
export function attachBankCache({ pool }) {
  const entries = new LRUCache({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (value, key) => getStringByteCount(key + JSON.stringify(value)),
    ignoreFetchAbort: true,
    fetchMethod: (key, staleValue, { context: loadValue }) => loadValue(),
    memoMethod: (key, staleValue, { context: renderHtml }) => flattenString(renderHtml()),
  });

  return async (request, response, next) => {
    const revision = await selectBankRevision(pool);
    const formatKey = (key) => JSON.stringify([revision, ...key]);
    request.bankCache = response.locals.bankCache = {
      fetchValue: (key, loadValue) => entries.fetch(formatKey(key), { context: loadValue }),
      memoizeHtml: (key, renderHtml) => entries.memo(formatKey(key), { context: renderHtml }),
    };
    next();
  };
}
