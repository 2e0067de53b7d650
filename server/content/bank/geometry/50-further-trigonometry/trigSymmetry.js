import { createGraph, plotParametric } from '#authoring/figures.js';
import {
  formatRadians,
  formatSignificant,
  formatSum,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { findRoots, isSameFunction } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import { getCosine, PYTHAGOREAN_TRIPLES } from '../trigonometry.js';
import { formatExact, formatExactOption, isRoundedOption } from '../trigonometryAnswers.js';

const { PI } = Math;

const isEquivalentToStem = (stem, option) =>
  isSameFunction(stem.formula.toFunction(), option.formula.toFunction());

const isValueAtAcuteAngle = ({ formulas: [cosine, , expression] }, option) =>
  option.formula.isEqualTo(expression.evaluate({ theta: Math.acos(cosine.value) }));

export default {
  id: 'trig-symmetry',
  title: 'Symmetry of trigonometric functions',
  syllabusCodes: ['AHL 3.11'],
  misconceptions: {
    ratioDistributed: {
      label: 'Ratio applied to each term separately',
      explanation: tex`You split the bracket, as in $\sin(\pi - x) = \sin\pi - \sin x$. A ratio is not a multiplier, so place the angle on the unit circle and compare coordinates.`,
    },
    signUnchanged: {
      label: 'Sign never changed',
      explanation: tex`You found the right size for the ratio but never changed its sign. Find the quadrant of each new angle and give the ratio the sign that it has there.`,
    },
    cofunctionUsed: {
      label: 'Sine and cosine exchanged',
      explanation: tex`You changed cosine into sine. That happens for angles such as $\frac{\pi}{2} - x$; with a whole multiple of $\pi$, the ratio stays the same and only its sign can change.`,
    },
    cofunctionMissed: {
      label: 'Ratio kept after a quarter turn',
      explanation: tex`You found the right sign but kept the same ratio. A quarter turn exchanges the two coordinates, so cosine becomes sine.`,
    },
    oddTreatedAsEven: {
      label: 'Sine or tangent treated as even',
      explanation: tex`You took the value at $-x$ to equal the value at $x$. The graphs of sine and tangent have half-turn symmetry about the origin, so their signs change.`,
    },
    cosineTreatedAsOdd: {
      label: 'Cosine treated as odd',
      explanation: tex`You used $\cos(-x) = -\cos x$. The cosine graph is symmetric about the $y$-axis, so $\cos(-x) = \cos x$.`,
    },
    paritiesSwapped: {
      label: 'Even and odd functions swapped',
      explanation: tex`You changed the sign of cosine and kept the other. It is the other way round: cosine is even, and sine and tangent are odd.`,
    },
    halfTurnAsPeriod: {
      label: 'Sine assumed to repeat every π',
      explanation: tex`You added an odd multiple of $\pi$, but $\sin(\pi + x) = -\sin x$. Equal heights on one arch are mirror images: $\sin(\pi - x) = \sin x$.`,
    },
    cosineSymmetryUsed: {
      label: 'Symmetry of cosine used for sine',
      explanation: tex`You subtracted from a multiple of $2\pi$, which keeps the cosine but changes the sign of the sine. For sine, subtract from an odd multiple of $\pi$.`,
    },
    offsetFromPeak: {
      label: 'Distance added to the peak',
      explanation: tex`You added the $x$-coordinate of P to that of a peak. That coordinate is the distance from the start of an arch, so subtract it from the end of the arch.`,
    },
    constantNegated: {
      label: 'Constant term negated',
      explanation: tex`You changed the sign of the constant along with the odd terms. A constant does not depend on $x$, so it stays the same.`,
    },
  },
  templates: [
    {
      id: 'related-angle',
      level: 1,
      generate(random) {
        const [width, height, radius] = random.drawItem(PYTHAGOREAN_TRIPLES);
        const [cosine, sine] = [width / radius, height / radius];
        const sign = random.drawItem([-1, 1]);
        const angle = formatSum('\\pi', [sign, '\\theta']);
        return {
          stem: tex`Given that $\cos\theta = ${formatExact(cosine)}$ and $\sin\theta = ${formatExact(sine)}$, find $\cos(${angle})$.`,
          ...createOptions(
            -cosine,
            {
              signUnchanged: cosine,
              cofunctionUsed: -sine,
              ratioDistributed: -1 + sign * cosine,
            },
            formatExactOption,
          ),
          solution: [
            tex`The point at $${angle}$ is as far to the left as the point at $\theta$ is to the right.`,
            math`\cos(${angle}) = -\cos\theta = ${formatExact(-cosine)}`,
          ],
        };
      },
      verify: isValueAtAcuteAngle,
    },
    {
      id: 'quarter-turn',
      level: 1,
      generate(random) {
        const [width, height, radius] = random.drawItem(PYTHAGOREAN_TRIPLES);
        const [cosine, sine] = [width / radius, height / radius];
        return {
          stem: tex`Given that $\cos\theta = ${formatExact(cosine)}$ and $\sin\theta = ${formatExact(sine)}$, find $\cos\left(\frac{\pi}{2} + \theta\right)$.`,
          ...createOptions(
            -sine,
            {
              signUnchanged: sine,
              cofunctionMissed: -cosine,
              ratioDistributed: cosine,
            },
            formatExactOption,
          ),
          solution: [
            tex`A quarter turn anticlockwise takes $(\cos\theta, \sin\theta)$ to $(-\sin\theta, \cos\theta)$.`,
            math`\cos\left(\frac{\pi}{2} + \theta\right) = -\sin\theta = ${formatExact(-sine)}`,
          ],
        };
      },
      verify: isValueAtAcuteAngle,
    },
    {
      id: 'negative-angle',
      level: 2,
      generate(random) {
        const [a, b] = [random.drawSigned(2, 7), random.drawSigned(2, 7)];
        const oddRatio = random.drawItem(['\\sin', '\\tan']);
        const formatExpression = ([first, second], argument = ' x') =>
          formatSum([first, `${oddRatio}${argument}`], [second, `\\cos${argument}`]);
        return {
          stem: tex`Simplify $$${formatExpression([a, b], '(-x)')}$$`,
          ...createOptions(
            [-a, b],
            {
              oddTreatedAsEven: [a, b],
              cosineTreatedAsOdd: [-a, -b],
              paritiesSwapped: [a, -b],
            },
            (coefficients) => math`${formatExpression(coefficients)}`,
          ),
          solution: [
            tex`$${oddRatio}(-x) = -${oddRatio} x$ and $\cos(-x) = \cos x$.`,
            tex`So the expression is $${formatExpression([-a, b])}$.`,
          ],
        };
      },
      verify: isEquivalentToStem,
    },
    {
      id: 'collect-related-angles',
      level: 3,
      generate(random) {
        const [a, b, c] = random.drawSample([2, 3, 4, 5, 6, 7], 3);
        if (a === b + c) return null;
        return {
          stem: tex`Simplify $${a}\sin(\pi - x) + ${b}\sin(\pi + x) + ${c}\sin(-x)$.`,
          ...createOptions(
            a - b - c,
            {
              signUnchanged: a + b + c,
              ratioDistributed: -a + b - c,
              oddTreatedAsEven: a - b + c,
            },
            (coefficient) => math`${formatTerm(coefficient, '\\sin x')}`,
          ),
          solution: [
            tex`$\sin(\pi - x) = \sin x$, while $\sin(\pi + x)$ and $\sin(-x)$ both equal $-\sin x$.`,
            math`(${a} - ${b} - ${c})\sin x = ${formatTerm(a - b - c, '\\sin x')}`,
          ],
        };
      },
      verify: isEquivalentToStem,
    },
    {
      id: 'symmetry-of-graph',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [x, archIndex] = [random.drawInteger(3, 12) / 10, random.drawInteger(1, 2)];
        const archEnd = (2 * archIndex + 1) * PI;
        const [xRange, yRange] = [
          [0, archEnd + PI / 2],
          [-1.2, 1.2],
        ];
        const y = Math.sin(x);
        return {
          stem: tex`The points P and Q on $y = \sin x$ are at the same height. P has $x$-coordinate $${x}$. Find the $x$-coordinate of Q.`,
          figure: createGraph({
            description: `The sine graph from x = 0. P is on the rising side of the first arch above the axis. Q is on the falling side of arch number ${archIndex + 1} above the axis.`,
            xRange,
            yRange,
            xAxis: { step: undefined },
            yAxis: { step: 1 },
            elements: [
              plotParametric((t) => [t, Math.sin(t)], xRange),
              { type: 'segment', from: [0, y], to: [xRange[1], y], isDashed: true, tone: 'muted' },
              { type: 'point', at: [x, y], label: 'P', position: 'below-right' },
              { type: 'point', at: [archEnd - x, y], label: 'Q' },
            ],
          }),
          ...createOptions(
            archEnd - x,
            {
              halfTurnAsPeriod: archEnd + x,
              cosineSymmetryUsed: archEnd + PI - x,
              offsetFromPeak: archEnd - PI / 2 + x,
            },
            (value) => math`${formatSignificant(value)}`,
          ),
          solution: [
            tex`The first arch is symmetric, so it has the same height at $\pi - ${x}$.`,
            tex`Q is a further $${2 * archIndex}\pi$ along.`,
            math`${2 * archIndex + 1}\pi - ${x} \approx ${formatSignificant(archEnd - x)}`,
          ],
        };
      },
      // Q is the last point of the plotted range at the height of P.
      verify: ({ numbers: [x], figure }, option) =>
        isRoundedOption(
          option,
          findRoots((t) => Math.sin(t) - Math.sin(x), ...figure.xRange).at(-1),
        ),
    },
    {
      id: 'even-and-odd-parts',
      level: 5,
      generate(random) {
        const [c, d, value] = [
          2 * random.drawSigned(1, 4),
          random.drawSigned(1, 6),
          random.drawSigned(2, 12),
        ];
        const [angle, turn] = [random.drawItem([60, 120]), random.drawItem([360, 720])];
        const cosineTerm = Math.round(c * getCosine(angle));
        if (cosineTerm + d === 0) return null;
        const oddPart = value - cosineTerm - d;
        const answer = -oddPart + cosineTerm + d;
        return {
          stem: tex`Let $f(x) = ${formatSum('p\\sin x', 'q\\tan x', [c, '\\cos x'], d)}$, where $p$ and $q$ are constants. Given that $f\left(${formatRadians(angle)}\right) = ${value}$, find $f\left(${formatRadians(turn - angle)}\right)$.`,
          ...createOptions(
            answer,
            {
              oddTreatedAsEven: value,
              cosineTreatedAsOdd: answer - 2 * cosineTerm,
              paritiesSwapped: value - 2 * cosineTerm,
              constantNegated: answer - 2 * d,
            },
            (result) => math`${result}`,
          ),
          solution: [
            tex`$f$ repeats every $2\pi$, so the required value is $f\left(${formatRadians(-angle)}\right)$.`,
            tex`At $${formatRadians(angle)}$, the even part $${formatSum([c, '\\cos x'], d)}$ is $${cosineTerm + d}$, so the odd part $p\sin x + q\tan x$ is $${oddPart}$.`,
            tex`Only the odd part changes sign, which gives $${answer}$.`,
          ],
        };
      },
      // Fixes q, solves for p from the given value, and evaluates the function directly.
      verify({ formulas: [definition, , , given, required] }, option) {
        const readArgument = (formula) =>
          new formula.constructor(formula.sides[0].latex.slice(1)).value;
        const evaluate = (p, formula) => definition.evaluate({ p, q: 1, x: readArgument(formula) });
        const [p] = findRoots((candidate) => evaluate(candidate, given) - given.value, -50, 50, 3);
        return Math.abs(option.formula.value - evaluate(p, required)) < 1e-6;
      },
    },
  ],
};
