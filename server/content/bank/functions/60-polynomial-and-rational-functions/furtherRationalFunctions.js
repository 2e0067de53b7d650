import { createFraction, formatPolynomial, formatSum, math, tex } from '#authoring/format.js';
import { isSameFunction, isSameSet, sortAscending } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import {
  expandRoots,
  formatExterior,
  formatFactored,
  formatLinear,
  formatQuotient,
} from '../formatting.js';
import { createFunctionGraph, describePoint } from '../functionGraphs.js';
import {
  estimateLimit,
  estimateObliqueAsymptote,
  findPoles,
  findTurningPoints,
  matchesGraph,
  readValues,
} from '../verifiers.js';

const formatVerticalLines = (values) =>
  sortAscending(values)
    .map((x) => math`x = ${x}`)
    .join(' and ');

export default {
  id: 'rational-functions-with-quadratics',
  title: 'Rational functions with quadratics',
  syllabusCodes: ['AHL 2.13'],
  misconceptions: {
    degreesIgnored: {
      label: 'Degrees not compared',
      explanation: tex`You divided the leading coefficients to get a horizontal asymptote. That works only for equal degrees. A higher degree below gives $y = 0$, and one degree more on top gives an oblique asymptote.`,
    },
    constantsRatioUsed: {
      label: 'Ratio of the constants used',
      explanation: tex`You divided the constant terms, which gives the $y$-intercept. A horizontal asymptote depends on what happens for large $x$, where the highest powers dominate.`,
    },
    numeratorZeroUsed: {
      label: 'Zero of the numerator used',
      explanation: tex`You solved for the zero of the numerator, which is the $x$-intercept. For the behaviour at large $x$, compare the degrees of the top and the bottom.`,
    },
    leadingTermsOnly: {
      label: 'Only the leading terms divided',
      explanation: tex`You divided the leading terms and took the result as the asymptote. Do the whole division: the asymptote is the polynomial part of the quotient, with any constant that it has.`,
    },
    numeratorAndDenominatorSwapped: {
      label: 'Roles of top and bottom swapped',
      explanation: tex`You mixed up the numerator and the denominator. Zeros of the numerator are $x$-intercepts, and zeros of the denominator are vertical asymptotes.`,
    },
    zeroSignsCopied: {
      label: 'Signs copied from the factors',
      explanation: tex`You gave each $x$-value the sign that appears in its factor. The factor $(x + 3)$ is zero at $x = -3$.`,
    },
    negativeAsymptoteRejected: {
      label: 'Negative asymptote left out',
      explanation: tex`You used only the positive zero of the denominator. Each zero that does not cancel gives a vertical asymptote, whatever its sign.`,
    },
    divisionSignError: {
      label: 'Added during the long division',
      explanation: tex`You added where the long division subtracts. After the first step, subtract the whole product, then divide what is left.`,
    },
    otherBranchUsed: {
      label: 'Turning point of the other branch',
      explanation: tex`You chose the lower of the two turning values. That is the maximum of the left-hand branch, and the right-hand branch has its minimum higher up.`,
    },
    turningInputUsed: {
      label: 'x-value of the turning point used',
      explanation: tex`You gave the $x$-coordinate of the turning point. The least value is an output, so use its $y$-coordinate.`,
    },
    asymptoteCrossingUsed: {
      label: 'Height where the asymptotes cross',
      explanation: tex`You gave the height at which the asymptotes cross. The branch stays above the oblique asymptote and turns before it gets that low.`,
    },
  },
  templates: [
    {
      id: 'horizontal-asymptote',
      level: 1,
      generate(random) {
        const [a, b, c, e] = [
          random.drawInteger(2, 9),
          random.drawSigned(1, 9),
          random.drawInteger(1, 3),
          random.drawSigned(2, 9),
        ];
        return {
          stem: tex`Which line does this graph approach as $x \to \infty$? $$y = ${formatQuotient([a, b], [c, random.drawSigned(1, 5), e])}$$`,
          answer: math`y = 0`,
          distractors: {
            degreesIgnored: math`y = ${createFraction(a, c)}`,
            constantsRatioUsed: math`y = ${createFraction(b, e)}`,
            numeratorZeroUsed: math`y = ${createFraction(-b, a)}`,
          },
          solution: [
            tex`The denominator has the higher degree, so it grows faster than the numerator.`,
            tex`The fraction approaches $0$, and the asymptote is $y = 0$.`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(estimateLimit(stem.formula.toFunction())),
    },
    {
      id: 'vertical-asymptotes',
      level: 2,
      generate(random) {
        const [poles, zero] = [
          [-random.drawInteger(1, 6), random.drawInteger(1, 6)],
          random.drawSigned(1, 7),
        ];
        if (poles.includes(zero)) return null;
        return {
          stem: tex`Find all the vertical asymptotes of $$y = ${formatQuotient([1, -zero], expandRoots(poles))}$$`,
          ...createOptions(
            poles,
            {
              numeratorAndDenominatorSwapped: [zero],
              zeroSignsCopied: poles.map((x) => -x),
              negativeAsymptoteRejected: [poles[1]],
            },
            formatVerticalLines,
          ),
          solution: [
            tex`The denominator is $${formatFactored(1, poles)}$, and neither factor cancels.`,
            tex`The asymptotes are ${formatVerticalLines(poles)}.`,
          ],
        };
      },
      verify: (stem, option) => isSameSet(readValues(option), findPoles(stem.formula.toFunction())),
    },
    {
      id: 'oblique-asymptote',
      level: 3,
      generate(random) {
        const [a, b, c, pole] = [
          random.drawInteger(2, 4),
          random.drawSigned(1, 7),
          random.drawSigned(1, 9),
          random.drawSigned(1, 3),
        ];
        const intercept = b + a * pole;
        const remainder = c + intercept * pole;
        if (remainder === 0) return null;
        return {
          stem: tex`Find the asymptote that is not vertical. $$y = ${formatQuotient([a, b, c], [1, -pole])}$$`,
          ...createOptions(
            [a, intercept],
            {
              leadingTermsOnly: [a, 0],
              divisionSignError: [a, b - a * pole],
              degreesIgnored: [0, a],
            },
            (line) => math`y = ${formatLinear(...line)}`,
          ),
          solution: [
            tex`Long division gives the quotient $${formatLinear(a, intercept)}$ and the remainder $${remainder}$.`,
            tex`$${formatQuotient([remainder], [1, -pole])}$ approaches $0$ for large $x$, so the asymptote is $y = ${formatLinear(a, intercept)}$.`,
          ],
        };
      },
      verify: (stem, option) =>
        isSameFunction(
          option.formula.toFunction(),
          estimateObliqueAsymptote(stem.formula.toFunction()),
        ),
    },
    {
      id: 'equation-from-graph',
      level: 4,
      generate(random) {
        const poles = [-random.drawInteger(2, 4), random.drawInteger(2, 4)];
        const [zero, a] = [random.drawSigned(1, 1), random.drawInteger(2, 4)];
        const [numerator, denominator] = [expandRoots([zero], a), expandRoots(poles)];
        if (poles[0] === -poles[1]) return null;
        return {
          stem: 'Which could be the equation of this graph?',
          figure: createFunctionGraph((x) => (a * (x - zero)) / ((x - poles[0]) * (x - poles[1])), {
            description: `Three falling branches with asymptotes x = ${poles[0]}, x = ${poles[1]} and y = 0. The only x-intercept is ${describePoint([zero, 0])}.`,
            poles,
            points: [[zero, 0]],
          }),
          ...createOptions(
            [numerator, denominator],
            {
              numeratorAndDenominatorSwapped: [denominator, numerator],
              zeroSignsCopied: [expandRoots([-zero], a), expandRoots(poles.map((x) => -x))],
              negativeAsymptoteRejected: [numerator, [1, -poles[1]]],
            },
            (quotient) => math`y = ${formatQuotient(...quotient)}`,
          ),
          solution: [
            tex`The vertical asymptotes give the denominator $${formatFactored(1, poles)} = ${formatPolynomial(denominator)}$.`,
            tex`The numerator must be zero at $x = ${zero}$, and $${formatPolynomial(numerator)}$ fits.`,
          ],
        };
      },
      verify: matchesGraph,
    },
    {
      id: 'bound-of-range',
      level: 5,
      generate(random) {
        const [pole, center, gap] = [
          random.drawSigned(1, 3),
          random.drawSigned(1, 5),
          random.drawInteger(1, 3),
        ];
        const [b, c] = [center - 2 * pole, pole ** 2 - center * pole + gap ** 2];
        const bounds = [center - 2 * gap, center + 2 * gap];
        if (b === 0 || c === 0) return null;
        const settings = { variable: 'y', isClosed: true };
        return {
          stem: tex`Find the least value of $$y = ${formatQuotient([1, b, c], [1, -pole])}$$ for $x > ${pole}$.`,

          ...createOptions(bounds[1], {
            otherBranchUsed: bounds[0],
            turningInputUsed: pole + gap,
            asymptoteCrossingUsed: center,
          }),
          solution: [
            tex`Clear the fraction: $x^{2} + (${formatSum(b, '-y')})x + (${formatSum(c, [pole, 'y'])}) = 0$.`,
            tex`A real $x$ needs $\Delta \ge 0$, which simplifies to $${formatPolynomial(expandRoots(bounds), 'y')} \ge 0$.`,
            tex`So ${formatExterior(bounds, settings)}. The branch with $x > ${pole}$ is the upper one, and its least value is $${bounds[1]}$.`,
          ],
        };
      },
      verify(stem, option) {
        const [[, minimum]] = findTurningPoints(stem.formula.toFunction(), [
          stem.formulas[1].value + 0.1,
          30,
        ]);
        return Math.abs(option.formula.value - minimum) < 1e-6;
      },
    },
  ],
};
