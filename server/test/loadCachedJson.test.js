import { mkdirSync, mkdtempSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { afterEach, beforeEach, expect, it } from 'vitest';

import { loadCachedJson } from '../dev/loadCachedJson.js';

let directory;

const getPath = (name) => path.join(directory, name);
const writeSource = (name, text) => writeFileSync(getPath(`sources/nested/${name}`), text);
const loadValue = (createValue) =>
  loadCachedJson({
    cachePath: getPath('cache/value.json'),
    sourcePaths: [getPath('sources')],
    createValue,
  });

beforeEach(async () => {
  directory = mkdtempSync(path.join(tmpdir(), 'secantly-cache-'));
  mkdirSync(getPath('sources/nested'), { recursive: true });
  writeSource('a.js', 'original');
  await loadValue(() => 'first');
});
afterEach(() => rmSync(directory, { recursive: true }));

it('returns the cached value while the sources are unchanged', async () => {
  expect(await loadValue(() => 'second')).toBe('first');
});

it.each([
  ['edited', () => writeSource('a.js', 'modified')],
  ['added', () => writeSource('b.js', '')],
  ['renamed', () => renameSync(getPath('sources/nested'), getPath('sources/renamed'))],
])('creates the value again after a source is %s', async (name, changeSources) => {
  changeSources();
  expect(await loadValue(() => 'second')).toBe('second');
});

it('does not cache a value whose sources changed while it was created', async () => {
  writeSource('a.js', 'before');
  await loadValue(() => {
    writeSource('a.js', 'during');
    return 'second';
  });
  writeSource('a.js', 'before');
  expect(await loadValue(() => 'third')).toBe('third');
});
