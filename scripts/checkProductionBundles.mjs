// Fails when an exported bundle in dist/ was built from a file in dev/, test/ or server/.
import { readdir, readFile } from 'node:fs/promises';

const FORBIDDEN_SOURCE_PATTERN = /^\/?(dev|test|server)\//;

const mapPaths = (await readdir('dist', { recursive: true })).filter((path) =>
  path.endsWith('.map'),
);
if (mapPaths.length === 0) throw new Error('dist/ has no source map');

for (const mapPath of mapPaths) {
  const { sources } = JSON.parse(await readFile(`dist/${mapPath}`, 'utf8'));
  if (!sources.some((source) => /^\/?app\//.test(source)))
    throw new Error(`${mapPath} lists no source in app/`);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERN.test(source));
  if (forbiddenSources.length > 0)
    throw new Error(`${mapPath} includes ${forbiddenSources.join(', ')}`);
  console.log(`${mapPath}: ${sources.length} sources, none from dev/, test/ or server/`);
}
