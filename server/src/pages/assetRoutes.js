import { createRequire } from 'node:module';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { formatCssVariables, PALETTES } from '@secantly/domain/design/palettes.js';
import express, { Router } from 'express';

const { resolve } = createRequire(import.meta.url);
const ASSET_DIRECTORY = fileURLToPath(new URL('./assets', import.meta.url));
const QUESTION_STYLESHEET = resolve('@secantly/domain/questions/rendering/question.css');
const PACKAGE_STYLESHEETS = {
  '/katex': 'katex/dist/katex.min.css',
  '/lexend': '@fontsource/lexend/600.css',
  '/plus-jakarta-sans': '@fontsource/plus-jakarta-sans/500.css',
};
const PALETTE_CSS = `:root { color-scheme: light dark; ${formatCssVariables(PALETTES.light)} }
@media (prefers-color-scheme: dark) { :root { ${formatCssVariables(PALETTES.dark)} } }`;

/** Serves the pages' styles, scripts and fonts, so that nothing loads from another origin. */
export function createAssetRouter() {
  const router = Router()
    .get('/palette.css', (request, response) => response.type('css').send(PALETTE_CSS))
    .get('/question.css', (request, response) =>
      response.sendFile(QUESTION_STYLESHEET, { dotfiles: 'allow' }),
    );
  for (const [mountPath, stylesheet] of Object.entries(PACKAGE_STYLESHEETS)) {
    router.use(mountPath, express.static(path.dirname(resolve(stylesheet)), { maxAge: '1d' }));
  }
  return router.use(express.static(ASSET_DIRECTORY));
}
