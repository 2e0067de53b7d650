import { MATH_PATTERN } from '../mathText.js';
import { escapeHtml } from './escapeHtml.js';
import { speakText } from './speakText.js';

/** A suffix ("-axis") or punctuation is captured so that it never wraps away from an inline formula. */
const FORMULA_AT_POSITION = new RegExp(
  `(?:${MATH_PATTERN.source})((?:-[a-z]+|th)?[).,;:?]*)`,
  'sy',
);
const KATEX_OPTIONS = {
  trust: false,
  throwOnError: false,
  output: 'html',
  maxSize: 20,
  errorColor: 'currentColor',
};
const MAX_UNBREAKABLE_LATEX_LENGTH = 30;

function parseFormula(state, isSilent) {
  FORMULA_AT_POSITION.lastIndex = state.pos;
  const match = FORMULA_AT_POSITION.exec(state.src);
  if (!match) return false;
  const [source, display, inline, suffix] = match;
  if (!isSilent) {
    const token = state.push('formula', '', 0);
    token.content = display ?? inline;
    token.meta = { isDisplay: Boolean(display), suffix };
  }
  state.pos += source.length;
  return true;
}

/** Returns functions that turn Markdown with LaTeX into HTML or speech. Raw HTML stays text. */
export function createTextRenderer({ MarkdownIt, katex, renderA11yString }) {
  const markdown = new MarkdownIt({ html: false }).disable(['link', 'image', 'autolink']);
  markdown.inline.ruler.after('escape', 'formula', parseFormula);
  markdown.renderer.rules.formula = (tokens, index, options, { hasFullSizeFormulas }) => {
    const { content, meta } = tokens[index];
    const latex = hasFullSizeFormulas ? `\\displaystyle ${content}` : content;
    const html = katex.renderToString(latex, { ...KATEX_OPTIONS, displayMode: meta.isDisplay });
    const label = escapeHtml(speakText(`$${content}$`, renderA11yString));
    const formula = `<span role="img" aria-label="${label}">${html}</span>`;
    if (meta.isDisplay) return `<span class="formula-display">${formula}</span>`;
    const className = content.length <= MAX_UNBREAKABLE_LATEX_LENGTH ? 'formula-short' : 'formula';
    return `<span class="${className}">${formula}${meta.suffix}</span>`;
  };

  return {
    renderBlock: (text) => markdown.render(text),
    renderInline: (text) => markdown.renderInline(text, { hasFullSizeFormulas: true }),
    renderCompactInline: (text) => markdown.renderInline(text),
    speak: (text) => speakText(text, renderA11yString),
  };
}
