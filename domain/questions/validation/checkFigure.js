import { checkProperties, isListOf, isOptional, isPoint, isRange, isText } from './valueChecks.js';

const FIGURE_TONES = ['text', 'muted', 'primary', 'info', 'success', 'danger'];
const LABEL_POSITIONS = /^(center|above|below|left|right|(above|below)-(left|right))$/;
const MAX_TICK_COUNT = 40;

const POINT = [isPoint, 'must be [x, y] with finite numbers'];
const POINTS = [isListOf(isPoint), 'must be a list of [x, y] with finite numbers'];
const RANGE = [isRange, 'must be [minimum, maximum] with minimum < maximum'];
const isPlainText = (value) => isText(value) && !/[\\$]|NaN|undefined/.test(value);
const PLAIN_TEXT = [isPlainText, 'must be plain text without LaTeX'];

const COMMON_CHECKS = {
  tone: [isOptional((tone) => FIGURE_TONES.includes(tone)), `must be one of ${FIGURE_TONES}`],
  label: [isOptional(isPlainText), PLAIN_TEXT[1]],
  position: [isOptional((value) => LABEL_POSITIONS.test(value)), `must match ${LABEL_POSITIONS}`],
};

const ELEMENT_CHECKS = {
  curve: { points: POINTS },
  polygon: { points: POINTS },
  segment: { from: POINT, to: POINT },
  point: { at: POINT },
  label: { at: POINT, label: PLAIN_TEXT },
  circle: { center: POINT, radius: [(radius) => radius > 0, 'must be a positive number'] },
  angle: { vertex: POINT, from: POINT, to: POINT },
  slopes: {
    samples: [
      isListOf((sample) => sample?.length === 3 && sample.every?.(Number.isFinite)),
      'must be a list of [x, y, slope] with finite numbers',
    ],
  },
};

function checkElement(element, index) {
  const field = `params.figure.elements.${index}`;
  if (!Object.hasOwn(ELEMENT_CHECKS, element?.type)) {
    return [{ field: `${field}.type`, message: `must be one of ${Object.keys(ELEMENT_CHECKS)}` }];
  }
  return checkProperties(element, field, { ...COMMON_CHECKS, ...ELEMENT_CHECKS[element.type] });
}

function checkAxis(axis, [minimum, maximum], field) {
  if (axis === undefined) return [];
  const isStep = (step) => step > 0 && (maximum - minimum) / step <= MAX_TICK_COUNT;
  const step = [isOptional(isStep), `must give at most ${MAX_TICK_COUNT} ticks`];
  const isTick = (tick) => Number.isFinite(tick?.[0]) && isPlainText(tick[1]);
  const isTickList = (ticks) => Array.isArray(ticks) && ticks.every(isTick);
  return checkProperties(axis, field, {
    label: COMMON_CHECKS.label,
    step,
    gridStep: step,
    ticks: [isOptional(isTickList), 'must be a list of [value, label]'],
  });
}

export function checkFigure({ params: { figure } }) {
  if (figure === undefined) return [];
  const problems = checkProperties(figure, 'params.figure', {
    description: PLAIN_TEXT,
    xRange: RANGE,
    yRange: RANGE,
    height: [isOptional((height) => height >= 60 && height <= 340), 'must be from 60 to 340'],
    elements: [isListOf(Boolean), 'must be a list of elements'],
  });
  if (problems.length > 0) return problems;
  return [
    ...checkAxis(figure.xAxis, figure.xRange, 'params.figure.xAxis'),
    ...checkAxis(figure.yAxis, figure.yRange, 'params.figure.yAxis'),
    ...figure.elements.flatMap(checkElement),
  ];
}
