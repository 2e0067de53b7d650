import { replaceFormulas } from '../mathText.js';

/** KaTeX's speech module has no rule for environments and spells these names letter by letter. */
const LATEX_REPLACEMENTS = [
  [/\\begin\{pmatrix\}/g, '\\text{vector }'],
  [/\\end\{pmatrix\}/g, '\\text{ end vector}'],
  [/\\begin\{array\}\{[^}]*\}|\\(begin|end)\{\w+\}|\\hline|(?<!\\)&/g, ' '],
  [/\\\\(\[[^\]]*\])?/g, ';'],
  [/\\operatorname\{(\w+)\}/g, '\\text{$1}'],
  [/\\(overrightarrow|vec)\b/g, '\\text{vector }'],
  [/\\(boldsymbol|mathbf)\b/g, ''],
];

const SPOKEN_WORDS = {
  '\\to': 'tends to',
  '\\in': 'is in',
  '\\cap': 'intersection',
  '\\cup': 'union',
  '\\mid': 'given',
  '\\pm': 'plus or minus',
  '\\equiv': 'is identical to',
  '\\Rightarrow': 'implies',
  '\\ldots': 'and so on',
  '\\@cdots': 'and so on',
  '!': 'factorial',
};

function speakFormula(latex, renderA11yString) {
  const speakableLatex = LATEX_REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    latex,
  );
  let speech;
  try {
    speech = renderA11yString(speakableLatex);
  } catch {
    // The module throws on constructs that it has no rule for. Their command names are readable.
    speech = latex.replace(/[{}]/g, ' ');
  }
  return speech
    .split(', ')
    .map((word) => SPOKEN_WORDS[word] ?? word.replace(/\\@?/g, ' '))
    .join(' ');
}

/**
 * Returns Markdown with LaTeX as plain words for a screen reader.
 * @param {(latex: string) => string} renderA11yString `katex/contrib/render-a11y-string`
 */
export function speakText(text, renderA11yString) {
  return replaceFormulas(text, (latex) => speakFormula(latex, renderA11yString))
    .replaceAll('\\$', '$')
    .replace(/\*+/g, '')
    .replace(/\s+/g, ' ')
    .trim();
}
