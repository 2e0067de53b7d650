import { createGraph } from '#authoring/figures.js';
import {
  createFraction,
  formatFixed,
  formatOperand,
  formatRadians,
  formatSum,
  math,
  tex,
} from '#authoring/format.js';
import { listIntegers, sumValues } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';
import { isValueOfStem } from '#authoring/verifiers.js';

import { ORIGIN } from '../coordinates.js';
import { drawAngle, drawSide } from '../triangleDiagrams.js';
import {
  COFUNCTION_NAMES,
  getArctangent,
  getReferenceAngle,
  getSecondSolution,
  normalizeDegrees,
  PYTHAGOREAN_TRIPLES,
  QUADRANTS,
  RATIOS,
  SPECIAL_ANGLES,
} from '../trigonometry.js';
import {
  createAngleVariant,
  formatExact,
  formatExactOption,
  formatFunction,
  formatRatio,
  isAtAngle,
} from '../trigonometryAnswers.js';

/** The student places the point by eye when the degree readout is hidden. */
const ESTIMATION_TOLERANCE_DEGREES = 7;

const formatSign = (value) => (value > 0 ? '> 0' : '< 0');

/** Returns the ratio with the values for 30° and 60° exchanged and the sign unchanged. */
function getSwappedValue(name, angle) {
  const value = RATIOS[name](angle);
  if (angle % 90 === 0) return value;
  return Math.sign(value) * RATIOS[name](90 - getReferenceAngle(angle));
}

/** Formats a sum of multiples of 1/2 and of √3/2. */
function formatExactSum(values) {
  const isRational = (value) => Math.abs(2 * value - Math.round(2 * value)) < 1e-9;
  const parts = [values.filter(isRational), values.filter((value) => !isRational(value))];
  return formatSum(...parts.map((part) => formatExact(sumValues(part))));
}

function createPointDiagram(point) {
  return createGraph({
    description:
      'The unit circle. The angle θ turns anticlockwise from the positive x-axis to the radius OP.',
    xRange: [-1.2, 1.2],
    yRange: [-1.2, 1.2],
    hasEqualScale: true,
    height: 220,
    xAxis: { step: undefined },
    yAxis: { step: undefined },
    elements: [
      { type: 'circle', center: ORIGIN, radius: 1 },
      drawSide(ORIGIN, point),
      drawAngle([1, 0], ORIGIN, point, 'θ'),
      {
        type: 'point',
        at: point,
        label: 'P',
        position: `${point[1] > 0 ? 'above' : 'below'}-${point[0] > 0 ? 'right' : 'left'}`,
      },
    ],
  });
}

export default {
  id: 'unit-circle',
  title: 'The unit circle',
  syllabusCodes: ['SL 3.5'],
  misconceptions: {
    coordinatesSwapped: {
      label: 'Sine and cosine swapped',
      explanation: tex`You took sine as the distance across and cosine as the height. The point at angle $\theta$ is $(\cos\theta, \sin\theta)$: cosine is $x$ and sine is $y$.`,
    },
    turnedClockwise: {
      label: 'Turned the wrong way',
      explanation: tex`You took clockwise as the positive direction. Positive angles turn anticlockwise from the positive $x$-axis, and negative angles turn clockwise.`,
    },
    startedFromLeft: {
      label: 'Measured from the negative x-axis',
      explanation: tex`You started from the left, as on the outer scale of a protractor, and ended in the wrong quadrant. Every angle starts at $(1, 0)$, on the positive $x$-axis.`,
    },
    wrongQuadrant: {
      label: 'Right ratio, wrong quadrant',
      explanation: tex`Two points on the circle have this ratio, and you chose the one that breaks the other condition. Cosine is positive on the right and sine is positive at the top, so use the sign to choose.`,
    },
    signIgnored: {
      label: 'Minus sign ignored',
      explanation: tex`You treated the ratio as positive, as it is in a right-angled triangle. On the unit circle the ratios come from coordinates, which are negative to the left of and below the origin.`,
    },
    exactValuesSwapped: {
      label: 'Values for 30° and 60° swapped',
      explanation: tex`You mixed up $\frac{1}{2}$ and $\frac{\sqrt{3}}{2}$. At $\frac{\pi}{6}$ the point is low and far across, so $\sin\frac{\pi}{6} = \frac{1}{2}$ and $\cos\frac{\pi}{6} = \frac{\sqrt{3}}{2}$; at $\frac{\pi}{3}$ it is the other way round.`,
    },
    tangentInverted: {
      label: 'Tangent taken as x over y',
      explanation: tex`You divided $x$ by $y$. Tangent is the gradient of the radius, so $\tan\theta = \frac{\sin\theta}{\cos\theta} = \frac{y}{x}$.`,
    },
    tangentAsHeight: {
      label: 'Height taken as the tangent',
      explanation: tex`You gave the $y$-coordinate, which is $\sin\theta$. Tangent is the gradient of the radius, so divide the height by the $x$-coordinate.`,
    },
  },
  templates: [
    {
      id: 'locate-angle',
      level: 1,
      kind: 'unit_circle',
      generate(random) {
        const angle = random.drawItem([...SPECIAL_ANGLES, -30, -45, -60, -120, -150]);
        const argument = angle < 0 ? tex`(${angle}^\circ)` : tex` ${angle}^\circ`;
        return createAngleVariant({
          stem: tex`Move the point on the unit circle to $$(\cos${argument},\ \sin${argument})$$`,
          showsAngle: false,
          tolerance: ESTIMATION_TOLERANCE_DEGREES,
          answer: angle,
          distractors: {
            turnedClockwise: -angle,
            coordinatesSwapped: 90 - angle,
            startedFromLeft: 180 - angle,
          },
          solution: [
            tex`$(\cos\theta, \sin\theta)$ is the point at angle $\theta$ from the positive $x$-axis.`,
            tex`Start at $(1, 0)$ and turn $${Math.abs(angle)}^\circ$ ${angle > 0 ? 'anticlockwise' : 'clockwise'}.`,
            tex`You reach $\left(${formatExact(RATIOS.cos(angle))}, ${formatExact(RATIOS.sin(angle))}\right)$.`,
          ],
        });
      },
      verify({ formula }, option) {
        const [x, y] = formula.values;
        return isAtAngle(option, Math.atan2(y, x));
      },
    },
    {
      id: 'locate-from-ratio',
      level: 2,
      kind: 'unit_circle',
      generate(random) {
        const [name, otherName] = random.drawSample(['sin', 'cos']);
        const angle = random.drawItem(SPECIAL_ANGLES);
        const [value, otherValue] = [RATIOS[name](angle), RATIOS[otherName](angle)];
        const sideNames = { sin: ['below', 'above'], cos: ['left of', 'right of'] }[otherName];
        return createAngleVariant({
          stem: tex`Move the point to the angle $\theta$ for which $${formatFunction(name)}\theta = ${formatExact(value)}$ and $${formatFunction(otherName)}\theta ${formatSign(otherValue)}$.`,
          answer: angle,
          distractors: {
            wrongQuadrant: getSecondSolution(name, angle),
            coordinatesSwapped: 90 - angle,
            signIgnored: value < 0 ? getSecondSolution(otherName, angle) : null,
          },
          solution: [
            tex`The $${name === 'sin' ? 'y' : 'x'}$-coordinate is $${formatExact(value)}$ at $${angle}^\circ$ and at $${getSecondSolution(name, angle)}^\circ$.`,
            tex`The point must be ${sideNames[Number(otherValue > 0)]} the origin, so $\theta = ${angle}^\circ$.`,
          ],
        });
      },
      verify: ({ formulas: [, equation, inequality] }, { angleRadians: theta }) =>
        equation.isSatisfiedBy({ theta }) && inequality.isSatisfiedBy({ theta }),
    },
    {
      id: 'tangent-from-point',
      level: 2,
      generate(random) {
        const [width, height, radius] = random.drawItem(PYTHAGOREAN_TRIPLES);
        const { xSign, ySign } = random.drawItem([QUADRANTS[1], QUADRANTS[3]]);
        const [x, y] = [(xSign * width) / radius, (ySign * height) / radius];
        return {
          stem: tex`The point $\mathrm{P}\left(${formatExact(x)}, ${formatExact(y)}\right)$ is at angle $\theta$ on the unit circle. Find $\tan\theta$.`,
          figure: createPointDiagram([x, y]),
          ...createOptions(
            y / x,
            {
              tangentInverted: x / y,
              signIgnored: height / width,
              tangentAsHeight: y,
            },
            formatExactOption,
          ),
          solution: [
            math`\tan\theta = \frac{\sin\theta}{\cos\theta} = \frac{y}{x}`,
            math`= ${formatExact(y)} \div ${formatOperand(formatExact(x))} = ${formatExact(y / x)}`,
          ],
        };
      },
      verify({ formula }, option) {
        const [x, y] = new formula.constructor(formula.latex.replace('\\mathrm{P}', '')).values;
        return option.formula.isEqualTo(Math.tan(Math.atan2(y, x)));
      },
    },
    {
      id: 'exact-value',
      level: 3,
      generate(random) {
        const name = random.drawItem(['sin', 'cos']);
        const position = random.drawItem([120, 150, 300, 330]);
        const angle = position + 360 * random.drawInteger(-2, 2);
        const value = RATIOS[name](angle);
        return {
          stem: tex`Find the exact value of $$${formatRatio(name, angle)}$$`,
          ...createOptions(
            value,
            {
              signIgnored: value < 0 ? -value : null,
              turnedClockwise: value > 0 && name === 'sin' ? -value : null,
              startedFromLeft: value > 0 && name === 'cos' ? -value : null,
              coordinatesSwapped: RATIOS[COFUNCTION_NAMES[name]](angle),
              exactValuesSwapped: getSwappedValue(name, angle),
            },
            formatExactOption,
          ),
          solution: [
            tex`The point is at $${position}^\circ$, which is $${formatRadians(getReferenceAngle(angle))}$ from the $x$-axis.`,
            math`${formatRatio(name, getReferenceAngle(angle))} = ${formatExact(Math.abs(value))}`,
            tex`The $${name === 'sin' ? 'y' : 'x'}$-coordinate is ${value < 0 ? 'negative' : 'positive'} there, so the value is $${formatExact(value)}$.`,
          ],
        };
      },
      verify: isValueOfStem,
    },
    {
      id: 'line-meets-circle',
      level: 4,
      kind: 'unit_circle',
      allowsCalculator: true,
      generate(random) {
        const [a, b] = random.drawSample([1, 2, 3, 5, 7], 2);
        const xSign = random.drawItem([-1, 1]);
        const locateGradient = (gradient) => getArctangent(gradient) + (xSign < 0 ? 180 : 0);
        const angle = normalizeDegrees(locateGradient(-a / b));
        return createAngleVariant({
          stem: tex`The line $${formatSum([a, 'x'], [b, 'y'])} = 0$ meets the unit circle at angle $\theta$, where $\cos\theta ${formatSign(xSign)}$. Move the point there.`,
          answer: angle,
          distractors: {
            wrongQuadrant: angle + 180,
            tangentInverted: locateGradient(-b / a),
            signIgnored: locateGradient(a / b),
          },
          solution: [
            tex`On the line, $\tan\theta = \frac{y}{x} = ${createFraction(-a, b)}$.`,
            tex`The line makes an angle of $${formatFixed(getReferenceAngle(angle), 0)}^\circ$ with the $x$-axis, in the second and fourth quadrants.`,
            tex`$\cos\theta ${formatSign(xSign)}$, so $\theta \approx ${formatFixed(angle, 0)}^\circ$.`,
          ],
        });
      },
      verify({ formulas: [line, , inequality] }, { angleRadians: theta }) {
        const residual = line.sides[0].evaluate({ x: Math.cos(theta), y: Math.sin(theta) });
        return Math.abs(residual) < 0.01 && inequality.isSatisfiedBy({ theta });
      },
    },
    {
      id: 'sum-of-ratios',
      level: 5,
      generate(random) {
        const name = random.drawItem(['sin', 'cos']);
        const step = random.drawItem([30, 60]);
        const period = 360 / step;
        const [turnCount, remainder] = [random.drawInteger(3, 9), random.drawInteger(2, 5)];
        const termCount = turnCount * period + remainder;
        const angles = listIntegers(1, termCount).map((k) => k * step);
        const values = angles.map(RATIOS[name]);
        return {
          stem: tex`Find the exact value of $$\sum_{k=1}^{${termCount}} ${formatFunction(name)}\left(\frac{k\pi}{${180 / step}}\right)$$`,
          ...createOptions(
            values,
            {
              coordinatesSwapped: angles.map(RATIOS[COFUNCTION_NAMES[name]]),
              signIgnored: values.map(Math.abs),
              exactValuesSwapped: angles.map((angle) => getSwappedValue(name, angle)),
              turnedClockwise: name === 'sin' ? values.map((value) => -value) : null,
            },
            (terms) => math`${formatExactSum(terms)}`,
          ),
          solution: [
            tex`Every $${period}$ terms go once round the circle. Opposite points cancel, so each full turn adds $0$.`,
            tex`$${termCount} = ${turnCount} \times ${period} + ${remainder}$, so only the first $${remainder}$ terms count.`,
            tex`They are ${values.slice(0, remainder).map(formatExactOption).join(', ')}.`,
            tex`Their sum is $${formatExactSum(values)}$.`,
          ],
        };
      },
      verify: isValueOfStem,
    },
  ],
};
