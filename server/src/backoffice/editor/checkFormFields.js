import { QUESTION_KINDS } from '@secantly/domain/questions/questionKinds.js';
import {
  validateQuestionStructure,
  validateQuestionText,
} from '@secantly/domain/questions/validation/validateQuestion.js';
import { MAX_QUESTION_LEVEL } from '@secantly/domain/rules/levels.js';
import katex from 'katex';

import { describeProblem } from './describeProblem.js';
import { OPTION_INDEXES, ROW_INDEXES } from './formFields.js';
import { parseFormFields } from './parseFormFields.js';

const QUESTION_POOLS = ['practice', 'exam'];
const MAX_TEXT_LENGTHS = [
  ['stem', 4000],
  ['solution', 6000],
  ...OPTION_INDEXES.map((index) => [`options.${index}.text`, 600]),
];

/** The editor's sections from top to bottom, by the start of their fields' names. */
const SECTION_PATTERNS = [
  /^isOriginalWrong/,
  /^stem/,
  /^(correctAnswer|tolerance|params\.(?!figure))/,
  /^options/,
  /^solution/,
  /^params\.figure/,
];

const getSectionIndex = ({ field }) => SECTION_PATTERNS.findIndex((pattern) => pattern.test(field));

/** Checks the fields without which even a draft cannot be stored. */
export function checkClassification(fields, { conceptIds }) {
  const level = Number(fields.level);
  const isLevel = Number.isInteger(level) && level >= 1 && level <= MAX_QUESTION_LEVEL;
  return [
    [conceptIds.has(fields.conceptId), 'conceptId', 'must be chosen'],
    [isLevel, 'level', `must be a whole number from 1 to ${MAX_QUESTION_LEVEL}`],
    [QUESTION_KINDS.includes(fields.kind), 'kind', 'must be chosen'],
    [QUESTION_POOLS.includes(fields.questionPool), 'questionPool', 'must be practice or exam'],
  ]
    .filter(([isValid]) => !isValid)
    .map(([, field, message]) => describeProblem({ field, message }, fields));
}

function checkLengths(fields) {
  return MAX_TEXT_LENGTHS.filter(([field, maxLength]) => fields[field]?.length > maxLength).map(
    ([field, maxLength]) => ({ field, message: `must have at most ${maxLength} characters` }),
  );
}

function checkMisconceptionsExist({ options, params }, misconceptionIds) {
  const isUnknown = (distractor) =>
    distractor?.misconceptionId && !misconceptionIds.has(distractor.misconceptionId);
  return [
    ...OPTION_INDEXES.filter((index) => isUnknown(options[index])).map(
      (index) => `options.${index}`,
    ),
    ...ROW_INDEXES.filter((index) => isUnknown(params.rules?.[index])).map(
      (index) => `params.rules.${index}`,
    ),
  ].map((path) => ({ field: `${path}.misconceptionId`, message: 'is not a known misconception' }));
}

/**
 * Runs the question bank's format checks, and those that need the database.
 * @param {{ conceptIds: Set<string>, misconceptionIds: Set<string> }} knownIds
 * @returns {{ field: string, label: string, message: string }[]} empty when it can go to review
 */
export function checkFormFields(fields, knownIds, { isCorrection = false } = {}) {
  const question = parseFormFields(fields);
  const allowsUnreducedFractions = Boolean(fields.allowsUnreducedFractions);
  const problems = [
    ...checkLengths(fields),
    ...validateQuestionStructure(question).filter(({ field }) => field !== 'kind'),
    ...validateQuestionText(question, { katex, allowsUnreducedFractions }),
    ...checkMisconceptionsExist(question, knownIds.misconceptionIds),
  ];
  if (isCorrection && !['true', 'false'].includes(fields.isOriginalWrong)) {
    problems.push({ field: 'isOriginalWrong', message: 'must be marked as right or wrong' });
  }
  problems.sort((first, second) => getSectionIndex(first) - getSectionIndex(second));
  return [
    ...checkClassification(fields, knownIds),
    ...problems.map((problem) => describeProblem(problem, fields)),
  ];
}
