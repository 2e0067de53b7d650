import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

function listFiles(sourcePath) {
  if (fs.statSync(sourcePath).isFile()) return [sourcePath];
  return fs.readdirSync(sourcePath).flatMap((name) => listFiles(path.join(sourcePath, name)));
}

function hashSources(sourcePaths) {
  const hash = createHash('sha256').update(process.version);
  for (const filePath of sourcePaths.flatMap(listFiles).sort()) {
    hash.update(`\0${filePath}\0`).update(fs.readFileSync(filePath));
  }
  return hash.digest('hex');
}

/** The rename keeps an interrupted write from leaving a partial file at `filePath`. */
function writeJsonAtomically(filePath, value) {
  const temporaryPath = `${filePath}.${process.pid}`;
  fs.mkdirSync(path.dirname(filePath), { recursive: true });
  fs.writeFileSync(temporaryPath, JSON.stringify(value));
  fs.renameSync(temporaryPath, filePath);
}

/**
 * Returns the result of `createValue()`, from `cachePath` while no file in `sourcePaths` has been
 * added, removed, renamed or edited.
 */
export async function loadCachedJson({ cachePath, sourcePaths, createValue }) {
  const sourceHash = hashSources(sourcePaths);
  const cached = fs.existsSync(cachePath) && JSON.parse(fs.readFileSync(cachePath, 'utf8'));
  if (cached.sourceHash === sourceHash) return cached.value;

  const value = await createValue();
  const areSourcesUnchanged = hashSources(sourcePaths) === sourceHash;
  if (areSourcesUnchanged) writeJsonAtomically(cachePath, { sourceHash, value });
  return value;
}
