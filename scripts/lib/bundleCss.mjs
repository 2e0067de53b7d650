import { build } from 'esbuild';

/** Every supported WebView reads WOFF2, so the other font formats are left out. */
const FONT_LOADERS = { '.woff2': 'dataurl', '.woff': 'empty', '.ttf': 'empty' };

/** School mathematics uses none of these typefaces. Without them, a letter uses the system font. */
const UNUSED_FONT_FACE_PATTERN =
  /@font-face\{[^}]*?font-family:"?KaTeX_(?:Fraktur|SansSerif|Script|Typewriter)\b[^}]*\}/g;

/** Returns one minified style sheet for `paths`, with its fonts inlined. */
export async function bundleCss(paths) {
  const { outputFiles } = await build({
    stdin: {
      contents: paths.map((path) => `@import './${path}';`).join(''),
      loader: 'css',
      resolveDir: process.cwd(),
    },
    bundle: true,
    minify: true,
    write: false,
    target: ['safari15', 'chrome100'],
    loader: FONT_LOADERS,
  });
  return outputFiles[0].text.replace(UNUSED_FONT_FACE_PATTERN, '');
}
