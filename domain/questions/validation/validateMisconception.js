import { checkLatex } from './checkLatex.js';
import { isText } from './valueChecks.js';

const MAX_MISCONCEPTION_LABEL_LENGTH = 48;

function checkLabel(label) {
  if (!isText(label)) return ['must not be empty'];
  const isValid = !/[\\$^]/.test(label) && label.length <= MAX_MISCONCEPTION_LABEL_LENGTH;
  return isValid
    ? []
    : [`must be plain text of at most ${MAX_MISCONCEPTION_LABEL_LENGTH} characters`];
}

function checkExplanation(explanation, katex) {
  if (!isText(explanation)) return ['must not be empty'];
  const messages = checkLatex(explanation, katex);
  if (/\boption [A-D]\b/i.test(explanation)) messages.push('names an option letter');
  return messages;
}

/** @returns {import('./validateQuestion.js').Problem[]} */
export function validateMisconception({ label, explanation }, { katex }) {
  return [
    ...checkLabel(label).map((message) => ({ field: 'label', message })),
    ...checkExplanation(explanation, katex).map((message) => ({ field: 'explanation', message })),
  ];
}
