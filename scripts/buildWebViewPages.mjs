// Bundles each src/webview/<name>/page.js and page.css into one HTML string that loads nothing.
import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, writeFile } from 'node:fs/promises';

import { build } from 'esbuild';

import { bundleCss } from './lib/bundleCss.mjs';

const SOURCE_DIRECTORY = 'src/webview';
const OUTPUT_DIRECTORY = `${SOURCE_DIRECTORY}/generated`;

/** esbuild leaves regular expressions unescaped, and Hermes stores a non-ASCII string at twice the size. */
function escapeNonAscii(script) {
  return script.replace(
    /[\u0080-\uffff]/g,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

async function bundleScript(path) {
  const { outputFiles } = await build({
    entryPoints: [path],
    bundle: true,
    minify: true,
    write: false,
    target: ['safari15', 'chrome100'],
  });
  return escapeNonAscii(outputFiles[0].text);
}

async function buildPage(name) {
  const script = await bundleScript(`${SOURCE_DIRECTORY}/${name}/page.js`);
  const css = await bundleCss([`${SOURCE_DIRECTORY}/${name}/page.css`]);
  const policy = `default-src 'none'; script-src 'sha256-${hash('sha256', script, 'base64')}'; style-src 'unsafe-inline'; font-src data:; img-src data:`;
  const html = `<!doctype html><html lang="en-GB"><head><meta charset="utf-8"><title>${name}</title><meta http-equiv="Content-Security-Policy" content="${policy}"><meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1"><style>${css}</style></head><body><main></main><script>${script}</script></body></html>`;
  await writeFile(`${OUTPUT_DIRECTORY}/${name}Page.json`, JSON.stringify({ html }));
}

await mkdir(OUTPUT_DIRECTORY, { recursive: true });
const names = await readdir(SOURCE_DIRECTORY);
await Promise.all(
  names.filter((name) => existsSync(`${SOURCE_DIRECTORY}/${name}/page.js`)).map(buildPage),
);
