import {
  createFraction,
  formatOperand,
  formatPower,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { createOptions } from '#authoring/options.js';

import { formatFactor, formatFactored, formatPoint } from '../formatting.js';
import { createFunctionGraph } from '../functionGraphs.js';
import { findTurningPoints, matchesGraph } from '../verifiers.js';

/** Takes `[root, multiplicity]` pairs. */
const formatFactorPowers = (coefficient, factors) =>
  formatTerm(
    coefficient,
    factors.map(([root, power]) => formatPower(formatFactor(root), power)).join(''),
  );

export default {
  id: 'graphs-of-polynomials',
  title: 'Graphs of polynomials',
  syllabusCodes: ['AHL 2.12'],
  misconceptions: {
    zeroSignCopied: {
      label: 'Zero and factor given the same sign',
      explanation: tex`You gave a zero and the number in its factor the same sign. A zero at $x = p$ goes with the factor $(x - p)$.`,
    },
    touchAndCrossSwapped: {
      label: 'Touching and crossing confused',
      explanation: tex`You matched the repeated factor with a crossing. A squared factor does not change sign, so the graph touches the axis there, and it crosses at a single factor.`,
    },
    multiplicityIgnored: {
      label: 'Repeated factor counted once',
      explanation: tex`You counted a repeated factor only once. Where the graph touches the axis, the factor is squared, and both copies affect every value.`,
    },
    leadingCoefficientIgnored: {
      label: 'Number in front ignored',
      explanation: tex`You worked with the brackets alone. The number in front scales every height, and its sign decides which way up the graph is.`,
    },
    zeroTakenAsOtherIntercept: {
      label: 'y-intercept given as a zero',
      explanation: tex`You put $x = 0$, which finds where the graph crosses the $y$-axis. It meets the $x$-axis where a factor is zero.`,
    },
    zerosMultiplied: {
      label: 'Zeros multiplied, not the brackets',
      explanation: tex`You multiplied the zeros themselves. At $x = 0$ the factor $(x - p)$ equals $-p$, so with three factors the sign changes.`,
    },
    interceptTakenAsCoefficient: {
      label: 'y-intercept used as the coefficient',
      explanation: tex`You put the $y$-intercept in front of the brackets. At $x = 0$ the brackets have values too, so substitute and solve for the coefficient.`,
    },
    turningPointMidway: {
      label: 'Turning point assumed midway',
      explanation: tex`You placed the turning point halfway between two zeros. That is true for a parabola, but a cubic is not symmetric in this way.`,
    },
    shiftDirectionReversed: {
      label: 'Graph shifted the wrong way',
      explanation: tex`You moved the graph in the wrong direction. To bring a turning point onto the $x$-axis, add the opposite of its height.`,
    },
    positionUsedAsShift: {
      label: 'Position used instead of height',
      explanation: tex`You shifted by the $x$-coordinate of the turning point. A vertical shift has to cancel its height, the $y$-coordinate.`,
    },
  },
  templates: [
    {
      id: 'touching-point',
      level: 1,
      generate(random) {
        const [double, single] = [random.drawSigned(2, 5), random.drawSigned(1, 6)];
        return {
          stem: tex`At which value of $x$ does this graph touch the $x$-axis without crossing it? $$y = ${formatFactorPowers(
            1,
            random.drawSample([
              [double, 2],
              [single, 1],
            ]),
          )}$$`,
          ...createOptions(double, {
            zeroSignCopied: -double,
            touchAndCrossSwapped: single,
            zeroTakenAsOtherIntercept: -single * double ** 2,
          }),
          solution: [
            tex`The factor $${formatFactor(double)}^{2}$ is zero at $x = ${double}$.`,
            tex`It is a square, so $y$ has the same sign on both sides: the graph touches there.`,
          ],
        };
      },
      verify(stem, option) {
        const [f, x] = [stem.formula.toFunction(), option.formula.value];
        return f(x) === 0 && f(x - 0.1) * f(x + 0.1) > 0;
      },
    },
    {
      id: 'intercept-from-factors',
      level: 2,
      generate(random) {
        const [a, double, single] = [
          random.drawSigned(2, 4),
          random.drawSigned(2, 3),
          random.drawSigned(1, 5),
        ];
        const intercept = -a * double ** 2 * single;
        if (double === single) return null;
        return {
          stem: tex`Find the $y$-intercept of $$y = ${formatFactorPowers(a, [
            [double, 2],
            [single, 1],
          ])}$$`,
          ...createOptions(intercept, {
            multiplicityIgnored: a * double * single,
            leadingCoefficientIgnored: intercept / a,
            zerosMultiplied: -intercept,
          }),
          solution: [
            tex`Put $x = 0$ in every bracket.`,
            math`y = ${a} \times ${formatOperand(-double)}^{2} \times ${formatOperand(-single)} = ${intercept}`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(stem.formula.evaluate({ x: 0 })),
    },
    {
      id: 'cubic-from-graph',
      level: 3,
      generate(random) {
        const side = random.drawSigned(1, 1);
        const [double, single, sign] = [
          side * random.drawInteger(1, 3),
          -side * random.drawInteger(1, 3),
          random.drawSigned(1, 1),
        ];
        const extent = Math.ceil(0.2 * Math.abs(double - single) ** 3) + 2;
        if (double === -single) return null;
        const answer = formatFactorPowers(sign, [
          [double, 2],
          [single, 1],
        ]);
        return {
          stem: 'Which could be the equation of this graph?',
          figure: createFunctionGraph((x) => sign * (x - double) ** 2 * (x - single), {
            description: `A cubic that touches the x-axis at ${double}, crosses it at ${single} and ${sign > 0 ? 'rises' : 'falls'} on the far right.`,
            xRange: [-4, 4],
            yRange: [-extent, extent],
            hasGrid: false,
            yAxis: { step: undefined },
          }),
          ...createOptions(
            answer,
            {
              zeroSignCopied: formatFactorPowers(sign, [
                [-double, 2],
                [-single, 1],
              ]),
              touchAndCrossSwapped: formatFactorPowers(sign, [
                [single, 2],
                [double, 1],
              ]),
              multiplicityIgnored: formatFactored(sign, [double, single]),
            },
            (rule) => math`y = ${rule}`,
          ),
          solution: [
            tex`It touches at $x = ${double}$, giving $${formatFactor(double)}^{2}$, and crosses at $x = ${single}$, giving $${formatFactor(single)}$.`,
            tex`It ${sign > 0 ? 'rises' : 'falls'} on the far right, so $y = ${answer}$.`,
          ],
        };
      },
      verify: matchesGraph,
    },
    {
      id: 'value-of-quartic',
      level: 4,
      generate(random) {
        const [a, double, p, q, x] = [
          random.drawSigned(2, 3),
          ...random.drawSample([-3, -2, -1, 1, 2, 3], 4),
        ];
        const evaluateBrackets = (input, power = 2, sign = 1) =>
          (input - sign * double) ** power * (input - sign * p) * (input - sign * q);
        const intercept = a * evaluateBrackets(0);
        const fitValue = (...settings) =>
          (intercept * evaluateBrackets(x, ...settings)) / evaluateBrackets(0, ...settings);
        if (Math.abs(fitValue()) > 150) return null;
        return {
          stem: tex`The graph of a quartic $f$ touches the $x$-axis at $x = ${double}$, crosses it at $x = ${p}$ and $x = ${q}$, and passes through $${formatPoint([0, intercept])}$. Find $f(${x})$.`,
          ...createOptions(fitValue(), {
            multiplicityIgnored: fitValue(1),
            zeroSignCopied: fitValue(2, -1),
            leadingCoefficientIgnored: evaluateBrackets(x),
            interceptTakenAsCoefficient: intercept * evaluateBrackets(x),
          }),
          solution: [
            math`f(x) = a${formatFactorPowers(1, [
              [double, 2],
              [p, 1],
              [q, 1],
            ])}`,
            tex`$f(0) = ${formatTerm(evaluateBrackets(0), 'a')} = ${intercept}$, so $a = ${a}$.`,
            math`f(${x}) = ${a} \times ${formatOperand(evaluateBrackets(x))} = ${fitValue()}`,
          ],
        };
      },
      verify({ numbers: [double, p, q, , intercept, x] }, option) {
        const ratio = [double, double, p, q].reduce((product, root) => product * (1 - x / root), 1);
        return option.formula.isEqualTo(intercept * ratio);
      },
    },
    {
      id: 'shift-to-repeated-root',
      level: 5,
      generate(random) {
        const [double, third, a] = [
          random.drawSigned(1, 4),
          random.drawSigned(1, 2),
          random.drawInteger(1, 2),
        ];
        const [single, turn] = [double + 3 * third, double + 2 * third];
        const f = (x) => a * (x - double) ** 2 * (x - single);
        const newSingle = double - third;
        if (single === 0 || turn === 0) return null;
        return {
          stem: tex`Find the non-zero value of $k$ for which the graph of $$y = ${formatFactorPowers(
            a,
            [
              [double, 2],
              [single, 1],
            ],
          )} + k$$ meets the $x$-axis at exactly two points.`,
          ...createOptions(-f(turn), {
            turningPointMidway: createFraction(-8 * f((double + single) / 2), 8),
            shiftDirectionReversed: f(turn),
            positionUsedAsShift: -turn,
          }),
          solution: [
            tex`Two points means a double root $p$ and a single root $q$, with the other turning point on the axis.`,
            tex`$k$ changes only the constant term, so $2p + q = ${2 * double + single}$ and $p^{2} + 2pq = ${double ** 2 + 2 * double * single}$.`,
            tex`$p = ${double}$ is the case $k = 0$. The other solution is $p = ${turn}$, $q = ${newSingle}$.`,
            tex`At $x = ${turn}$, $${f(turn)} + k = 0$, so $k = ${-f(turn)}$.`,
          ],
        };
      },
      verify: (stem, option) =>
        findTurningPoints(stem.formula.toFunction('x', { k: option.formula.value })).some(
          ([, y]) => Math.abs(y) < 1e-6,
        ),
    },
  ],
};
