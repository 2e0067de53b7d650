import { listFormulas, replaceFormulas } from '../mathText.js';

/** Returns a message for each part of `text` that KaTeX cannot render in strict mode. */
export function checkLatex(text, katex) {
  const prose = replaceFormulas(text, () => ' ').replaceAll('\\$', '');
  const messages = [];
  if (prose.includes('$')) messages.push('has a $ without its closing $ (write \\$ for currency)');
  if (/\\[a-zA-Z]/.test(prose)) messages.push('has a LaTeX command outside $…$');
  for (const { latex, isDisplay } of listFormulas(text)) {
    try {
      katex.renderToString(latex, { strict: 'error', displayMode: isDisplay, output: 'mathml' });
    } catch (error) {
      messages.push(`has invalid LaTeX: ${error.rawMessage ?? error.message} in "${latex}"`);
    }
  }
  return messages;
}
