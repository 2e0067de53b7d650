import { createTextRenderer } from './createTextRenderer.js';
import { escapeHtml } from './escapeHtml.js';
import { renderFigure } from './renderFigure.js';

const OPTION_LETTERS = 'ABCDEF';

const SPOKEN_OPTION_STATES = {
  selected: 'Selected',
  correct: 'Correct answer',
  wrong: 'Your answer, not correct',
};

/** Returns the label that a screen reader announces for an option in the given state. */
export function formatOptionLabel(spokenText, index, state) {
  const suffix = SPOKEN_OPTION_STATES[state] ? `. ${SPOKEN_OPTION_STATES[state]}` : '';
  return `${OPTION_LETTERS[index]}: ${spokenText}${suffix}`;
}

/**
 * Returns the HTML renderers for the parts of a question, styled by `question.css`.
 * @param libraries `{ MarkdownIt, katex, renderA11yString }`
 */
export function createQuestionRenderer(libraries) {
  const text = createTextRenderer(libraries);

  function renderStem({ stem, params }) {
    const caption = params.allowsCalculator ? 'Calculator allowed' : 'No calculator';
    const figure = params.figure ? renderFigure(params.figure) : '';
    return `<section class="stem"><p class="caption">${caption}</p><div class="prose">${text.renderBlock(stem)}</div>${figure}</section>`;
  }

  /** Returns what changes about an option's button with its `state`. */
  function describeOption(option, index) {
    const spokenText = [text.speak(option.text), option.note].filter(Boolean).join('. ');
    return {
      className: `option ${option.state ?? ''}`,
      label: formatOptionLabel(spokenText, index, option.state),
    };
  }

  /** @param {{ id: string, text: string, note?: string, state?: 'selected'|'correct'|'wrong'|'hidden' }[]} options */
  function renderOptions(options) {
    const buttons = options.map((option, index) => {
      const { className, label } = describeOption(option, index);
      const note = option.note ? `<span class="option-note">${escapeHtml(option.note)}</span>` : '';
      return `<button type="button" class="${className}" data-option-id="${escapeHtml(option.id)}" aria-label="${escapeHtml(label)}"><span class="option-letter" aria-hidden="true">${OPTION_LETTERS[index]}</span><span class="option-text" aria-hidden="true">${text.renderInline(option.text)}${note}</span><span class="option-mark"></span></button>`;
    });
    return `<div class="options">${buttons.join('')}</div>`;
  }

  /** Draws options for a reviewer: nothing can be pressed, and the correct one is marked. */
  function renderReviewOptions(options) {
    const items = options.map(
      (option, index) =>
        `<div class="option ${option.isCorrect ? 'correct' : ''}"><span class="option-letter">${OPTION_LETTERS[index]}</span><span class="option-text">${text.renderInline(option.text)}</span><span class="option-mark"></span></div>`,
    );
    return `<div class="options">${items.join('')}</div>`;
  }

  function renderExplanation(explanation) {
    return `<div class="explanation prose">${text.renderBlock(explanation)}</div>`;
  }

  function renderSolution(solution) {
    return `<section class="solution"><p class="caption">Worked solution</p><div class="prose">${text.renderBlock(solution)}</div></section>`;
  }

  const { renderBlock, renderInline, renderCompactInline } = text;
  return {
    describeOption,
    renderStem,
    renderOptions,
    renderReviewOptions,
    renderExplanation,
    renderSolution,
    renderBlock,
    renderInline,
    renderCompactInline,
  };
}
