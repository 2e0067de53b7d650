import { fileURLToPath } from 'node:url';

import nunjucks from 'nunjucks';

import { createHtmlFilters } from './createHtmlFilters.js';

const TEMPLATE_DIRECTORY = fileURLToPath(new URL('./templates', import.meta.url));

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

/**
 * `{% call cacheFragment(bankCache, key) %}` renders its body once per `key` and bank revision. The
 * body must show nothing but bank data and the values in `key`: no user's name and no CSRF token.
 */
function cacheFragment(bankCache, key, { caller }) {
  return nunjucks.runtime.markSafe(bankCache.memoizeHtml(key, () => String(caller())));
}

/** Makes `response.render` use the templates in `./templates`, which escape every value. */
export function configureTemplates(app) {
  const environment = nunjucks.configure(TEMPLATE_DIRECTORY, { autoescape: true, express: app });
  for (const [name, renderHtml] of Object.entries(createHtmlFilters())) {
    environment.addFilter(name, (input) => nunjucks.runtime.markSafe(renderHtml(input)));
  }
  for (const [name, format] of Object.entries(TEXT_FILTERS)) environment.addFilter(name, format);
  environment.addGlobal('cacheFragment', cacheFragment);
  app.set('view engine', 'njk');
}
