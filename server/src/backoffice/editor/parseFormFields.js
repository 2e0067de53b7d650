import { renderFigure } from '@secantly/domain/questions/rendering/renderFigure.js';
import { checkFigure } from '@secantly/domain/questions/validation/checkFigure.js';

import { OPTION_INDEXES, ROW_INDEXES, RULE_NAMES, TERM_NUMBER_NAMES } from './formFields.js';

const NUMBER_PATTERN = /^(-?)(?=[\d.π])(\d*\.?\d+(?:e[+-]?\d+)?)?(π)?(?:\/(\d+))?$/;
/** PostgreSQL cannot store these escapes in jsonb. */
const UNSTORABLE_ESCAPE_PATTERN = /\\u(0000|d[89a-f])/i;

/** Reads `-1.5`, `2/3` or `3pi/2`. Returns undefined for no text and NaN for other text. */
export function parseNumber(text) {
  if (text === undefined) return undefined;
  const match = text.replace(/\s/g, '').replace('−', '-').replace(/pi/i, 'π').match(NUMBER_PATTERN);
  if (!match) return NaN;
  const [, sign, factor = 1, pi, divisor = 1] = match;
  return ((sign ? -1 : 1) * Number(factor) * (pi ? Math.PI : 1)) / Number(divisor);
}

/** Returns the indexes of the rows under `path` that have a value in one of `names`. */
export function listFilledRowIndexes(fields, path, names) {
  return ROW_INDEXES.filter((index) => names.some((name) => fields[`${path}.${index}.${name}`]));
}

function parseCurve(fields, path) {
  const terms = listFilledRowIndexes(fields, path, ['type', ...TERM_NUMBER_NAMES]).map((index) => {
    const term = { type: fields[`${path}.${index}.type`] };
    for (const name of TERM_NUMBER_NAMES)
      term[name] = parseNumber(fields[`${path}.${index}.${name}`]);
    return term;
  });
  return terms.length > 0 ? terms : undefined;
}

function parseOptions(fields) {
  return OPTION_INDEXES.map((index) => {
    const isCorrect = fields.correctIndex === String(index);
    const misconceptionId = isCorrect ? null : (fields[`options.${index}.misconceptionId`] ?? null);
    return { text: fields[`options.${index}.text`] ?? '', isCorrect, misconceptionId };
  });
}

const parseUnitCircle = (fields) => ({
  options: [],
  correctAnswer: { angleDegrees: parseNumber(fields['correctAnswer.angleDegrees']) },
  tolerance: parseNumber(fields.tolerance),
  params: {
    showsAngle: Boolean(fields['params.showsAngle']),
    rules: listFilledRowIndexes(fields, 'params.rules', RULE_NAMES).map((index) => ({
      angleDegrees: parseNumber(fields[`params.rules.${index}.angleDegrees`]),
      misconceptionId: fields[`params.rules.${index}.misconceptionId`],
    })),
  },
});

const parseSecant = (fields) => ({
  curve: parseCurve(fields, 'params.secant.curve'),
  x: parseNumber(fields['params.secant.x']),
  maxStep: parseNumber(fields['params.secant.maxStep']),
});

const parseSolid = (fields) => ({
  axis: fields['params.solid.axis'],
  axisOffset: parseNumber(fields['params.solid.axisOffset']) ?? 0,
  range: [0, 1].map((index) => parseNumber(fields[`params.solid.range.${index}`])),
  outerCurve: parseCurve(fields, 'params.solid.outerCurve'),
  innerCurve: parseCurve(fields, 'params.solid.innerCurve'),
  sliceAt: parseNumber(fields['params.solid.sliceAt']),
});

const KIND_PARSERS = new Map([
  ['unit_circle', parseUnitCircle],
  ['secant', (fields) => ({ params: { secant: parseSecant(fields) } })],
  ['solid', (fields) => ({ params: { solid: parseSolid(fields) } })],
]);

/** Returns null, which `checkFigure` refuses, for text that is not JSON or cannot be drawn. */
function parseFigure(text) {
  if (text === undefined) return undefined;
  if (UNSTORABLE_ESCAPE_PATTERN.test(text)) return null;
  try {
    const figure = JSON.parse(text);
    if (checkFigure({ params: { figure } }).length === 0) renderFigure(figure);
    return figure;
  } catch {
    return null;
  }
}

/** Returns the question that `fields` describe. It may be incomplete, and its options have no ids. */
export function parseFormFields(fields) {
  const { params, ...kindProperties } = KIND_PARSERS.get(fields.kind)?.(fields) ?? {};
  return {
    conceptId: fields.conceptId,
    level: Number(fields.level),
    kind: fields.kind,
    questionPool: fields.questionPool,
    stem: fields.stem ?? '',
    solution: fields.solution ?? '',
    options: parseOptions(fields),
    tolerance: null,
    ...kindProperties,
    params: {
      allowsCalculator: Boolean(fields['params.allowsCalculator']),
      figure: parseFigure(fields['params.figure']),
      ...params,
    },
  };
}
