import { createQuestionRenderer } from '@secantly/domain/questions/rendering/createQuestionRenderer.js';
import katex from 'katex';
import renderA11yString from 'katex/contrib/render-a11y-string';
import MarkdownIt from 'markdown-it';

import { memoize } from '../memoize';
import { connectPage, sendEvent } from '../pageBridge';

const MAX_SHORT_OPTION_SYMBOL_COUNT = 5;

// Formulas recur in a concept's questions and explanations, and labels with each change of state.
const renderer = createQuestionRenderer({
  MarkdownIt,
  katex: { renderToString: memoize(katex.renderToString) },
  renderA11yString: memoize(renderA11yString),
});
const main = document.querySelector('main');

/** Returns a function that redraws one part of the page, only when its data has changed. */
function createPart(name, renderHtml) {
  const element = main.appendChild(document.createElement('div'));
  element.className = `part-${name}`;
  let renderedJson;
  return (data) => {
    const json = JSON.stringify(data);
    if (json === renderedJson) return;
    renderedJson = json;
    element.innerHTML = data ? renderHtml(data) : '';
  };
}

const renderStem = createPart('stem', renderer.renderStem);
const renderOptions = createPart('options', renderer.renderOptions);
const renderExplanation = createPart('explanation', renderer.renderExplanation);
const renderSolution = createPart('solution', renderer.renderSolution);
let scrollKey;

/** Marks the buttons in place, so that an answer neither typesets them again nor moves the focus. */
function updateOptions(options) {
  renderOptions(options?.items.map(({ id, text, note }) => ({ id, text, note })));
  main.querySelectorAll('.option').forEach((button, index) => {
    const { className, label } = renderer.describeOption(options.items[index], index);
    Object.assign(button, { className, disabled: options.isDisabled });
    button.setAttribute('aria-label', label);
  });
}

main.addEventListener('click', ({ target }) => {
  const optionId = target.closest('.option')?.dataset.optionId;
  if (optionId) sendEvent({ type: 'optionPress', optionId });
});
// iOS applies :active only when the page has a touch listener.
main.addEventListener('touchstart', () => {}, { passive: true });

new ResizeObserver(() =>
  sendEvent({ type: 'resize', height: Math.ceil(main.getBoundingClientRect().height) }),
).observe(main);

// Fonts otherwise load on first use, and the first question would be laid out twice.
document.fonts.forEach((font) => font.load());

/** A LaTeX command counts as one symbol. */
const countSymbols = (text) => text.match(/\\[a-z]+|[^\s${}]/gi)?.length ?? 0;

const hasShortOptions = ({ stem, options }) =>
  !stem &&
  Boolean(options?.items.every(({ text }) => countSymbols(text) <= MAX_SHORT_OPTION_SYMBOL_COUNT));

function scrollToCorrectOption() {
  // Only a teacher's preview has notes, and it is read from the stem down.
  if (main.classList.contains('fills-screen') && !main.querySelector('.option-note'))
    main.querySelector('.option.correct')?.scrollIntoView({ block: 'nearest' });
}

// The feedback panel can shorten the page after the options have been marked.
window.addEventListener('resize', scrollToCorrectOption);

connectPage((content) => {
  main.classList.toggle('has-short-options', hasShortOptions(content));
  main.classList.toggle('fills-screen', Boolean(content.fillsScreen));
  renderStem(content.stem);
  updateOptions(content.options);
  renderExplanation(content.explanation);
  renderSolution(content.solution);
  if (content.scrollKey !== scrollKey) window.scrollTo(0, 0);
  scrollKey = content.scrollKey;
  scrollToCorrectOption();
});
