import { fileURLToPath } from 'node:url';

import { replaceFormulas } from '@secantly/domain/questions/mathText.js';
import { createQuestionRenderer } from '@secantly/domain/questions/rendering/createQuestionRenderer.js';
import { renderFigure } from '@secantly/domain/questions/rendering/renderFigure.js';
import katex from 'katex';
import renderA11yString from 'katex/contrib/render-a11y-string';
import { LRUCache } from 'lru-cache';
import MarkdownIt from 'markdown-it';
import nunjucks from 'nunjucks';

const TEMPLATE_DIRECTORY = fileURLToPath(new URL('./templates', import.meta.url));
const MAX_CACHED_LINE_COUNT = 200;

/** Returns Markdown on one line, without its tables, for a list. */
function flattenText(text) {
  return replaceFormulas(text.replace(/^\s*\|.*$/gm, ''), (latex) => `$\\textstyle ${latex}$`)
    .replace(/\s+/g, ' ')
    .trim();
}

/** These are the only filters whose output is not escaped again: the renderer has escaped it. */
function createHtmlFilters() {
  const renderer = createQuestionRenderer({ MarkdownIt, katex, renderA11yString });
  // A concept's page shows the same few explanations under each of its 60 questions.
  const lineCache = new LRUCache({
    max: MAX_CACHED_LINE_COUNT,
    memoMethod: (text) => renderer.renderInline(flattenText(text)),
  });
  return {
    renderFigure,
    renderStem: renderer.renderStem,
    renderBlock: renderer.renderBlock,
    renderInline: renderer.renderInline,
    renderExplanation: renderer.renderExplanation,
    renderLine: (text) => lineCache.memo(text),
    renderOptions: renderer.renderReviewOptions,
  };
}

const TEXT_FILTERS = {
  formatNumber: (number) => number.toLocaleString('en-GB'),
  formatCount: (count, noun) => `${count.toLocaleString('en-GB')} ${noun}${count === 1 ? '' : 's'}`,
  formatPercent: (share) => `${Math.round(share * 100)}%`,
  formatTime: (instant, timeZone) =>
    new Date(instant).toLocaleString('en-GB', {
      dateStyle: 'medium',
      timeStyle: 'short',
      timeZone,
    }),
};

/** Makes `response.render` use the templates in `./templates`, which escape every value. */
export function configureTemplates(app) {
  const environment = nunjucks.configure(TEMPLATE_DIRECTORY, { autoescape: true, express: app });
  for (const [name, renderHtml] of Object.entries(createHtmlFilters())) {
    environment.addFilter(name, (...values) => nunjucks.runtime.markSafe(renderHtml(...values)));
  }
  for (const [name, format] of Object.entries(TEXT_FILTERS)) environment.addFilter(name, format);
  app.set('view engine', 'njk');
}
