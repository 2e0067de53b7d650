import { isAngleQuestion } from '../questionKinds.js';
import { isText } from './valueChecks.js';

const OPTION_COUNT = 4;

const normalizeText = (text) => text.replace(/\s+/g, '');

function checkOption(option, index, options) {
  const field = `options.${index}`;
  if (!isText(option.text)) return [{ field: `${field}.text`, message: 'must not be empty' }];
  const problems = [];
  const firstIndex = options.findIndex(
    ({ text }) => isText(text) && normalizeText(text) === normalizeText(option.text),
  );
  if (firstIndex !== index) {
    problems.push({ field: `${field}.text`, message: `is the same as option ${firstIndex + 1}` });
  }
  if (!option.isCorrect && !option.misconceptionId) {
    problems.push({ field: `${field}.misconceptionId`, message: 'is required for a wrong option' });
  }
  return problems;
}

export function checkOptions(question) {
  const { options } = question;
  const expectedCount = isAngleQuestion(question) ? 0 : OPTION_COUNT;
  if (options.length !== expectedCount) {
    return [{ field: 'options', message: `must number ${expectedCount}, not ${options.length}` }];
  }
  const correctCount = options.filter(({ isCorrect }) => isCorrect).length;
  const problems = options.flatMap(checkOption);
  if (expectedCount > 0 && correctCount !== 1) {
    problems.push({
      field: 'options',
      message: `must have exactly 1 correct option, not ${correctCount}`,
    });
  }
  return problems;
}
