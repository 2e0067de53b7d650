import { normalizeName } from '../../normalizeText.js';
import { checkFormFields } from '../editor/checkFormFields.js';
import { pickFormFields } from '../editor/formFields.js';

const LETTERS = ['a', 'b', 'c', 'd'];

/** The editor's field that each column fills. */
const COLUMN_FIELDS = {
  concept: 'conceptId',
  level: 'level',
  question: 'stem',
  ...Object.fromEntries(
    LETTERS.flatMap((letter, index) => [
      [`option_${letter}`, `options.${index}.text`],
      [`misconception_${letter}`, `options.${index}.misconceptionId`],
    ]),
  ),
  solution: 'solution',
};

export const CSV_COLUMNS = {
  requiredColumns: [...Object.keys(COLUMN_FIELDS), 'correct'],
  optionalColumns: ['calculator', 'use'],
};

/** What a spreadsheet leaves of `1/2` or `-x`, which it reads as a date or a formula. */
const CONVERTED_CELL_PATTERN =
  /^(#[A-Z/0]+[?!]|\d\d?-(Jan|Feb|Mar|Apr|May|Ju[nl]|Aug|Sep|Oct|Nov|Dec)|\d\d?\/\d\d?\/\d{4})$/;

const normalizeKey = (text) => normalizeName(text).toLowerCase();

/** "L2", "02" and "2,0" all give "2". */
const normalizeLevel = (text) => String(Number(text.replace(/^L(evel)?|,0+$/gi, '')));

function indexRecords(records, listKeys) {
  const index = new Map();
  for (const record of records) {
    for (const key of new Set(listKeys(record).map(normalizeKey))) {
      index.set(key, [...(index.get(key) ?? []), record]);
    }
  }
  return index;
}

/** Indexes concepts by id and title, and misconceptions by id and label. */
export function createCatalog(concepts, misconceptions) {
  return {
    conceptIds: new Set(concepts.map(({ id }) => id)),
    misconceptionIds: new Set(misconceptions.map(({ id }) => id)),
    conceptsByName: indexRecords(concepts, ({ id, title }) => [id, title]),
    misconceptionsByName: indexRecords(misconceptions, ({ id, label }) => [id, label]),
  };
}

function resolveName(text, matches, noun) {
  if (matches.length === 1) return { value: matches[0].id };
  if (matches.length === 0) return { message: `“${text}” is not the name or id of a ${noun}` };
  return { message: `“${text}” is ambiguous: write ${matches.map(({ id }) => id).join(' or ')}` };
}

function resolveMisconception(text, conceptId, catalog) {
  if (text === '') return {};
  const matches = catalog.misconceptionsByName.get(normalizeKey(text)) ?? [];
  // The concept decides between equal labels, and an unresolved concept has its own problem.
  if (!conceptId && matches.length > 1) return {};
  const ownMatches = matches.filter((misconception) => misconception.conceptId === conceptId);
  return resolveName(text, ownMatches.length > 0 ? ownMatches : matches, 'misconception');
}

function resolveCorrect(values) {
  const letter = values.correct.toLowerCase();
  if (!LETTERS.includes(letter)) return { message: 'must be one letter: A, B, C or D' };
  if (values[`misconception_${letter}`] === '') return { value: String(LETTERS.indexOf(letter)) };
  return { message: `is ${values.correct}, so misconception_${letter} must be empty` };
}

function resolveCalculator(text) {
  if (/^(yes|y|true|1)$/i.test(text)) return { value: 'true' };
  return /^(no|n|false|0|)$/i.test(text) ? {} : { message: 'must be yes or no' };
}

function resolveText(text) {
  if (!CONVERTED_CELL_PATTERN.test(text)) return { value: text };
  return { message: `“${text}” looks changed by the spreadsheet: put mathematics inside $…$` };
}

/** Returns `{ field, value }` or `{ field, message }` for each column. */
function resolveColumns(values, catalog) {
  const conceptMatches = catalog.conceptsByName.get(normalizeKey(values.concept)) ?? [];
  const concept = resolveName(values.concept, conceptMatches, 'concept');
  const resolveColumn = (column) => {
    if (column === 'concept') return concept;
    if (column === 'level') return { value: normalizeLevel(values.level) };
    return column.startsWith('misconception')
      ? resolveMisconception(values[column], concept.value, catalog)
      : resolveText(values[column]);
  };
  return [
    ...Object.entries(COLUMN_FIELDS).map(([column, field]) => ({
      column,
      field,
      ...resolveColumn(column),
    })),
    { column: 'correct', field: 'correctIndex', ...resolveCorrect(values) },
    {
      column: 'calculator',
      field: 'params.allowsCalculator',
      ...resolveCalculator(values.calculator),
    },
    { column: 'use', field: 'questionPool', value: values.use.toLowerCase() || 'practice' },
  ];
}

/** Returns a row as the editor's fields, and its problems, each with the column at fault. */
export function convertCsvRow({ rowNumber, values }, catalog) {
  const cells = resolveColumns(values, catalog);
  const fields = pickFormFields({
    ...Object.fromEntries(cells.map(({ field, value }) => [field, value])),
    kind: 'mcq',
  });
  const unreadCells = cells.filter(({ message }) => message);
  // The format checks would only repeat, less clearly, that an unread cell's field is empty.
  const problems =
    unreadCells.length > 0
      ? unreadCells
      : checkFormFields(fields, catalog).map(({ field, message }) => ({
          column: cells.find((cell) => cell.field === field).column,
          message,
        }));
  return {
    fields,
    problems: problems.map(({ column, message }) => ({ rowNumber, column, message })),
  };
}
