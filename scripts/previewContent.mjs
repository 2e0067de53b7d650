// Usage: npm run preview:content -- <chapter path filter ...> [--dark] [--variant 0]
// Writes one PNG per concept to screenshots/content/, with one question per template at phone width.
import { parseArgs } from 'node:util';

import { formatCssVariables, PALETTES } from '@secantly/domain/design/palettes.js';
import { createQuestionRenderer } from '@secantly/domain/questions/rendering/createQuestionRenderer.js';
import katex from 'katex';
import renderA11yString from 'katex/contrib/render-a11y-string';
import MarkdownIt from 'markdown-it';

import { loadBank } from '../server/content/loadBank.js';
import { bundleCss } from './lib/bundleCss.mjs';
import { launchChromium } from './lib/launchChromium.mjs';

const CONTENT_WIDTH = 320;
const COLUMN_GAP = 20;

const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { dark: { type: 'boolean' }, variant: { type: 'string', default: '0' } },
});
const bank = await loadBank(positionals);
const renderer = createQuestionRenderer({ MarkdownIt, katex, renderA11yString });
const css = await bundleCss(['src/webview/fonts.css', 'domain/questions/rendering/question.css']);

function renderColumn(question) {
  const options = question.options.map((option) => ({
    ...option,
    state: option.isCorrect ? 'correct' : undefined,
  }));
  return `<article data-template-id="${question.templateId}">${renderer.renderStem(question)}${renderer.renderOptions(options)}${renderer.renderSolution(question.solution)}</article>`;
}

function listOverflowingTemplateIds(articles) {
  const isOverflowing = (element) => element.scrollWidth > element.clientWidth + 2;
  return articles
    .filter((article) =>
      [...article.querySelectorAll('.prose, .formula-display, .option-text')].some(isOverflowing),
    )
    .map((article) => article.dataset.templateId);
}

const browser = await launchChromium();
const page = await browser.newPage({
  viewport: { width: 5 * (CONTENT_WIDTH + COLUMN_GAP) + COLUMN_GAP, height: 400 },
});
await page.setContent(`<style>${css}
  body { ${formatCssVariables(PALETTES[values.dark ? 'dark' : 'light'])} background: var(--background);
    display: flex; flex-wrap: wrap; align-items: start; gap: ${COLUMN_GAP}px; margin: ${COLUMN_GAP}px; }
  article { display: grid; grid-template-columns: ${CONTENT_WIDTH}px; gap: 10px; }
</style>`);

for (const concept of bank.concepts) {
  const columns = concept.templates.map(({ id }) => {
    const variants = bank.questions.filter(
      ({ templateId }) => templateId === `${concept.id}/${id}`,
    );
    return renderColumn(variants[Number(values.variant) % variants.length]);
  });
  await page.locator('body').evaluate((body, html) => (body.innerHTML = html), columns.join(''));
  const path = `screenshots/content/${concept.id}.png`;
  await page.screenshot({ path, fullPage: true });
  const overflowingIds = await page.locator('article').evaluateAll(listOverflowingTemplateIds);
  console.log(path, overflowingIds.length > 0 ? `scrolls sideways: ${overflowingIds}` : '');
}
await browser.close();
