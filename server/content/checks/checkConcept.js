import { listMisconceptionIds } from '@secantly/domain/questions/gradeAnswer.js';
import { speakText } from '@secantly/domain/questions/rendering/speakText.js';
import { validateMisconception } from '@secantly/domain/questions/validation/validateMisconception.js';
import { validateQuestionText } from '@secantly/domain/questions/validation/validateQuestion.js';
import katex from 'katex';
import renderA11yString from 'katex/contrib/render-a11y-string';

import { getVariantKey } from '../generation/generateQuestions.js';
import { checkCorrectAnswer } from './checkCorrectAnswer.js';
import { checkOptionValues } from './checkOptionValues.js';

const MIN_MISCONCEPTION_COUNT = 3;

function checkSpokenOptions({ options }) {
  const labels = options.map(({ text }) => speakText(text, renderA11yString));
  return new Set(labels).size === labels.length
    ? []
    : [`spoken options are not distinct: ${labels}`];
}

export function checkQuestion(question, template) {
  const { allowsUnreducedFractions } = template;
  return [
    ...validateQuestionText(question, { katex, allowsUnreducedFractions }).map(
      ({ field, message }) => `${field} ${message}`,
    ),
    ...checkCorrectAnswer(question, template),
    ...checkOptionValues(question),
    ...checkSpokenOptions(question),
  ];
}

export function checkVariantsAreDistinct(questions) {
  const keys = questions.map(getVariantKey);
  return questions
    .filter((question, index) => keys.indexOf(keys[index]) !== index)
    .map(({ templateId, stem }) => `${templateId}: repeats the variant "${stem}"`);
}

function checkMisconception(misconception) {
  return validateMisconception(misconception, { katex }).map(
    ({ field, message }) => `${misconception.id}: ${field} ${message}`,
  );
}

function checkMisconceptionUse(concept, questions, bank) {
  const usedIds = new Set(questions.flatMap(listMisconceptionIds));
  const ownMisconceptions = bank.misconceptions.filter(({ conceptId }) => conceptId === concept.id);
  return [
    ...(usedIds.size < MIN_MISCONCEPTION_COUNT
      ? [
          `${concept.id}: uses ${usedIds.size} misconceptions, fewer than ${MIN_MISCONCEPTION_COUNT}`,
        ]
      : []),
    ...[...usedIds]
      .filter((usedId) => !bank.misconceptions.some(({ id }) => id === usedId))
      .map((usedId) => `${concept.id}: misconception ${usedId} is not defined`),
    ...ownMisconceptions
      .filter(({ id }) => !usedIds.has(id))
      .map(({ id }) => `${id}: no question of its concept uses it`),
    ...ownMisconceptions.flatMap(checkMisconception),
  ];
}

/** Runs every check on one concept of `bank`. Returns one message per problem. */
export function checkConcept(concept, bank) {
  const questions = bank.questions.filter(({ conceptId }) => conceptId === concept.id);
  const templateProblems = concept.templates.flatMap((template) => {
    const templateId = `${concept.id}/${template.id}`;
    return questions
      .filter((question) => question.templateId === templateId)
      .flatMap((question) =>
        checkQuestion(question, template).map(
          (message) => `${templateId}: ${message}\n    stem: ${question.stem.replace(/\n+/g, ' ')}`,
        ),
      );
  });
  return [
    ...templateProblems,
    ...checkVariantsAreDistinct(questions),
    ...checkMisconceptionUse(concept, questions, bank),
  ];
}
