import { replaceFormulas } from '@secantly/domain/questions/mathText.js';
import { createQuestionRenderer } from '@secantly/domain/questions/rendering/createQuestionRenderer.js';
import { renderFigure } from '@secantly/domain/questions/rendering/renderFigure.js';
import katex from 'katex';
import renderA11yString from 'katex/contrib/render-a11y-string';
import { LRUCache } from 'lru-cache';
import MarkdownIt from 'markdown-it';

import { flattenString, getStringByteCount } from './cachedStrings.js';

const MAX_CACHE_BYTES = 5_000_000;

/** Returns Markdown on one line, without its tables, for a list. */
function flattenText(text) {
  return replaceFormulas(text.replace(/^\s*\|.*$/gm, ''), (latex) => `$${latex}$`)
    .replace(/\s+/g, ' ')
    .trim();
}

/**
 * Returns the filters whose output is not escaped again, because the renderer has escaped it.
 * Typesetting is the largest cost of a page, so their results are memoised by their whole input.
 */
export function createHtmlFilters() {
  const renderer = createQuestionRenderer({ MarkdownIt, katex, renderA11yString });
  const htmlCache = new LRUCache({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (html, key) => getStringByteCount(key + html),
    memoMethod: (key, staleHtml, { context: renderHtml }) => flattenString(renderHtml()),
  });
  const renderers = {
    renderFigure,
    renderStem: renderer.renderStem,
    renderBlock: renderer.renderBlock,
    renderInline: renderer.renderInline,
    renderSolution: renderer.renderSolution,
    renderLine: (text) => renderer.renderCompactInline(flattenText(text)),
    renderOptions: renderer.renderReviewOptions,
  };
  return Object.fromEntries(
    Object.entries(renderers).map(([name, renderHtml]) => [
      name,
      (input) =>
        htmlCache.memo(JSON.stringify([name, input]), { context: () => renderHtml(input) }),
    ]),
  );
}
