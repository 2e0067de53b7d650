import { getCircularDistance } from '@secantly/domain/questions/gradeAnswer.js';

import {
  createFraction,
  formatRadians,
  formatSignificant,
  formatSurd,
  formatValue,
  math,
  tex,
} from '#authoring/format.js';
import { findRoots, isClose } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import { normalizeDegrees } from './trigonometry.js';

const MAX_EXACT_DENOMINATOR = 2000;
const DEFAULT_TOLERANCE_DEGREES = 3;
const MIN_RULE_COUNT = 2;
const MIN_RELATIVE_GAP = 0.02;

/** Formats a number whose square is rational, such as -0.866…, as a fraction or a surd. */
export function formatExact(value) {
  for (let denominator = 1; denominator <= MAX_EXACT_DENOMINATOR; denominator += 1) {
    const square = (value * denominator) ** 2;
    if (Math.abs(square - Math.round(square)) < 1e-7) {
      return formatSurd(Math.round(square), createFraction(Math.sign(value), denominator));
    }
  }
  throw new RangeError(`The square of value ${value} is not a simple fraction`);
}

/** `formatRatio('sin', 30)` gives `\sin\left(\frac{\pi}{6}\right)`. */
export const formatRatio = (name, degrees) => `\\${name}\\left(${formatRadians(degrees)}\\right)`;

export const formatQuadrant = ({ start }, variable = '\\theta') =>
  `${formatRadians(start)} < ${variable} < ${formatRadians(start + 90)}`;

/** Formats an intermediate value of a worked solution. */
export const formatUnrounded = (value) => formatValue(Number(value.toPrecision(5)));

/** `formatEquality(13)` gives `= 13`, and `formatEquality(Math.SQRT2)` gives `\approx 1.4142`. */
export function formatEquality(value, formatNumber = formatUnrounded) {
  const latex = formatNumber(value);
  const isExact = isClose(Number(latex.replaceAll('\\,', '')), value, 1e-12);
  return `${isExact ? '=' : '\\approx'} ${latex}`;
}

export const formatExactOption = (value) => math`${formatExact(value)}`;
export const formatRadianOption = (degrees) => math`${formatRadians(degrees)}`;
export const formatDegreeOption = (degrees) => math`${formatSignificant(degrees)}^\circ`;

/**
 * Like `createOptions` for positive measurements in `unit`, to 3 significant figures. A distractor
 * that is not finite, or that early rounding could confuse with the answer, is left out.
 */
export function createMeasureOptions(unit, { answer, ...distractors }) {
  const formatOption = (value) => {
    const isNearAnswer = value !== answer && isClose(value, answer, MIN_RELATIVE_GAP);
    if (!Number.isFinite(value) || value <= 0 || isNearAnswer) return null;
    return unit === '°' ? formatDegreeOption(value) : tex`$${formatSignificant(value)}$ ${unit}`;
  };
  return createOptions(answer, distractors, formatOption);
}

/**
 * Completes a `unit_circle` variant. Rules that overlap each other are ambiguous and are dropped.
 * Returns null when a rule overlaps the answer, or when fewer than `MIN_RULE_COUNT` remain.
 */
export function createAngleVariant({ tolerance = DEFAULT_TOLERANCE_DEGREES, ...variant }) {
  const rules = Object.entries(variant.distractors).filter(([, angle]) => angle !== null);
  const countOverlaps = (angle) =>
    rules.filter(
      ([, other]) =>
        getCircularDistance(normalizeDegrees(angle), normalizeDegrees(other)) < 2 * tolerance + 0.1,
    ).length;
  const distinctRules = rules.filter(([, angle]) => countOverlaps(angle) === 1);
  if (countOverlaps(variant.answer) > 0 || distinctRules.length < MIN_RULE_COUNT) return null;
  return {
    showsAngle: true,
    ...variant,
    tolerance,
    distractors: Object.fromEntries(distinctRules),
  };
}

/** Whether the first number in `option` is `expected` to 3 significant figures. */
export function isRoundedOption(option, expected) {
  return isClose(option.numbers[0], Number(Number(expected.toPrecision(10)).toPrecision(3)));
}

/** Whether a unit-circle `option` is the point at `radians`, within the rounding of stored angles. */
export const isAtAngle = (option, radians) =>
  Math.abs(Math.sin((option.angleRadians - radians) / 2)) < 1e-3;

/** Returns the values of `name` that satisfy the displayed `equation` and `interval`, ascending. */
export function solveInInterval(equation, interval, name = 'x') {
  const [from, , to] = interval.sides;
  return findRoots(equation.toResidual(name), from.value, to.value, 97);
}

/** Whether `option` is the value of `expression` at the θ that `equation` and `interval` give. */
export function isValueAtSolution({ formulas: [equation, interval, expression] }, option) {
  const [theta] = solveInInterval(equation, interval, 'theta');
  return option.formula.isEqualTo(expression.evaluate({ theta }));
}

/** Returns the LaTeX command of a function: `formatFunction('sin')` gives `\sin`. */
export const formatFunction = (name) => (name === 'cosec' ? '\\operatorname{cosec}' : `\\${name}`);
