import { fileURLToPath } from 'node:url';

import { loadBank } from '../content/loadBank.js';
import { loadCachedJson } from './loadCachedJson.js';

const resolvePath = (relativePath) => fileURLToPath(new URL(relativePath, import.meta.url));

/** Returns the whole bank, for importing. Its templates' functions are not cached. */
export function loadCachedBank() {
  return loadCachedJson({
    cachePath: resolvePath('.cache/bank.json'),
    sourcePaths: ['../content', '../../domain/questions', '../package-lock.json'].map(resolvePath),
    createValue: loadBank,
  });
}
