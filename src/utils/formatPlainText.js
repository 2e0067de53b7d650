import { replaceFormulas } from '@secantly/domain/questions/mathText.js';

// prettier-ignore
const SYMBOLS_BY_COMMAND = {
  alpha: 'α', beta: 'β', gamma: 'γ', Delta: 'Δ', theta: 'θ', lambda: 'λ', mu: 'μ', pi: 'π',
  sigma: 'σ', phi: 'φ', omega: 'ω', sum: 'Σ', int: '∫', infty: '∞', times: '×', cdot: '·',
  div: '÷', pm: '±', le: '≤', leq: '≤', ge: '≥', geq: '≥', lt: '<', gt: '>', ne: '≠', neq: '≠',
  approx: '≈', equiv: '≡', sim: '~', to: '→', mapsto: '↦', Rightarrow: '⇒', in: '∈', cap: '∩',
  cup: '∪', mid: '|', lvert: '|', rvert: '|', circ: '∘', angle: '∠', langle: '⟨', rangle: '⟩',
  ldots: '…', cdots: '…', dots: '…', quad: ' ', qquad: ' ',
};
/** Without it between a digit and x, the body font draws the x as a multiplication sign. */
const NARROW_SPACE = '\u202F';
const SUPERSCRIPTS = { source: '0123456789+-nx', target: '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻ⁿˣ' };
const SUBSCRIPTS = { source: '0123456789', target: '₀₁₂₃₄₅₆₇₈₉' };
const LAYOUT_PATTERN =
  /\\(left|right|[bB]igg?[lr]?|displaystyle|limits|hline)(?![a-zA-Z])\.?|\\begin\{array\}\{[^}]*\}|\\!|&/g;
const STYLE_PATTERN =
  /\\(text\w*|math\w+|operatorname|boldsymbol|overrightarrow|overline|vec|hat|bar)(?![a-zA-Z])/g;

/** A number, a letter, a differential or a bracket: what is unambiguous after "/", "^" or "√". */
const ATOM_PATTERN = /^([\d.]+|d?[a-zA-Zπθ*][²³]?|\([^()]*\)[²³]?)$/;
const PRODUCT_PATTERN = /^[\w.πθ√²³]+$/;

const parenthesize = (text) => (ATOM_PATTERN.test(text) ? text : `(${text})`);

function formatFraction(numerator, denominator) {
  const dividend = PRODUCT_PATTERN.test(numerator) ? numerator : parenthesize(numerator);
  return `${dividend}/${parenthesize(denominator)} `;
}

function formatScript(marker, text) {
  const { source, target } = marker === '^' ? SUPERSCRIPTS : SUBSCRIPTS;
  if (text === '∘') return '°';
  const characters = [...text.replaceAll(' ', '')].map((digit) => target[source.indexOf(digit)]);
  // The Unicode look-alikes keep a converted script from matching again.
  const fallbackMarker = marker === '^' ? 'ˆ' : '‗';
  return characters.every(Boolean) ? characters.join('') : fallbackMarker + parenthesize(text);
}

/** Removes one level of braces, from the innermost groups. */
function flattenGroups(latex) {
  return latex
    .replace(/([\^_])(?:\{([^{}]*)\}|([^{\\]))/g, (_, marker, group, character) =>
      formatScript(marker, group ?? character),
    )
    .replace(/\\[dt]?frac\{([^{}]*)\}\{([^{}]*)\}/g, (_, numerator, denominator) =>
      formatFraction(numerator, denominator),
    )
    .replace(/\\binom\{([^{}]*)\}\{([^{}]*)\}/g, 'C($1, $2)')
    .replace(
      /\\sqrt(?:\[(\w+)\])?\{([^{}]*)\}/g,
      (_, index, radicand) => `${index ? formatScript('^', index) : ''}√${parenthesize(radicand)}`,
    )
    .replace(/§\{([^{}]*)\}/g, '$1');
}

function formatFormula(latex) {
  let text = latex
    .replace(LAYOUT_PATTERN, '')
    .replace(STYLE_PATTERN, '§')
    .replace(/\\begin\{\w+\}/g, '(')
    .replace(/\\end\{\w+\}/g, ')')
    .replace(/\\\\(\[[^\]]*\])?/g, ', ')
    .replace(/\\[,;: ]/g, ' ')
    .replace(/\\([a-zA-Z]+)/g, (command, name) => SYMBOLS_BY_COMMAND[name] ?? command);
  for (let previousText; text !== previousText;) {
    previousText = text;
    text = flattenGroups(text);
  }
  return text
    .replace(/\\(?=[a-z])/g, ' ')
    .replace(/[\\{}§]/g, '')
    .replaceAll('ˆ', '^')
    .replaceAll('‗', '_')
    .replaceAll('-', '−')
    .replace(/(\d)x/g, `$1${NARROW_SPACE}x`);
}

/** Approximates Markdown with LaTeX as one line of text, for list rows. Tables are left out. */
export function formatPlainText(markdown) {
  return replaceFormulas(markdown.replace(/^\|.*$/gm, '').replaceAll('**', ''), formatFormula)
    .replaceAll('\\$', '$')
    .replace(/[ \n]+/g, ' ')
    .replace(/(\() | ([.,)?])/g, '$1$2')
    .trim();
}
