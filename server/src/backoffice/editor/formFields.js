// The editor's fields are a flat record of strings, named by their path in a question.
import { isAngleQuestion } from '@secantly/domain/questions/questionKinds.js';

const listIndexes = (length) => Array.from({ length }, (_, index) => index);

export const OPTION_INDEXES = listIndexes(4);
export const ROW_INDEXES = listIndexes(6);
export const TERM_NUMBER_NAMES = ['coefficient', 'rate', 'shift', 'exponent'];
export const RULE_NAMES = ['angleDegrees', 'misconceptionId'];

const CURVE_PATHS = ['params.secant.curve', 'params.solid.outerCurve', 'params.solid.innerCurve'];

const listRowFieldNames = (path, indexes, names) =>
  indexes.flatMap((index) => names.map((name) => `${path}.${index}.${name}`));

const MISCONCEPTION_FIELD_NAMES = [
  ...listRowFieldNames('options', OPTION_INDEXES, ['misconceptionId']),
  ...listRowFieldNames('params.rules', ROW_INDEXES, ['misconceptionId']),
];

const FIELD_NAMES = [
  ...['conceptId', 'level', 'kind', 'questionPool', 'stem', 'solution'],
  ...['params.allowsCalculator', 'params.figure', 'allowsUnreducedFractions', 'isOriginalWrong'],
  'correctIndex',
  ...listRowFieldNames('options', OPTION_INDEXES, ['text', 'misconceptionId']),
  ...['correctAnswer.angleDegrees', 'tolerance', 'params.showsAngle'],
  ...listRowFieldNames('params.rules', ROW_INDEXES, RULE_NAMES),
  ...['params.secant.x', 'params.secant.maxStep'],
  ...['axis', 'axisOffset', 'range.0', 'range.1', 'sliceAt'].map((name) => `params.solid.${name}`),
  ...CURVE_PATHS.flatMap((path) =>
    listRowFieldNames(path, ROW_INDEXES, ['type', ...TERM_NUMBER_NAMES]),
  ),
];

/** Keeps the editor's own fields that have a value, whatever the kind, so that nothing is lost. */
export function pickFormFields(values) {
  const entries = FIELD_NAMES.filter((name) => typeof values[name] === 'string')
    .map((name) => [name, values[name].replaceAll('\r\n', '\n').trim()])
    .filter(([, value]) => value !== '');
  return Object.fromEntries(entries);
}

export function listSelectedMisconceptionIds(fields) {
  return MISCONCEPTION_FIELD_NAMES.map((name) => fields[name]).filter(Boolean);
}

function readFieldValue(question, name) {
  const value = name.split('.').reduce((parent, key) => parent?.[key], question);
  if (typeof value === 'boolean') return value ? 'true' : '';
  if (value === undefined || value === null) return '';
  return typeof value === 'object' ? JSON.stringify(value) : String(value);
}

/** Returns the fields that describe a complete question. */
export function createFormFields(question) {
  const correctIndex = isAngleQuestion(question)
    ? undefined
    : question.options.findIndex(({ isCorrect }) => isCorrect);
  const source = { ...question, correctIndex };
  return pickFormFields(
    Object.fromEntries(FIELD_NAMES.map((name) => [name, readFieldValue(source, name)])),
  );
}
