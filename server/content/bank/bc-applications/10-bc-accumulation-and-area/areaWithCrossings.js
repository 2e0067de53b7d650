import { formatDecimal, formatIntegral } from '#authoring/apNotation.js';
import {
  createRegionGraph,
  integrateMagnitude,
  measureEnclosedArea,
} from '#authoring/enclosedRegions.js';
import {
  formatMonomial,
  formatOperand,
  formatSum,
  formatTable,
  math,
  tex,
} from '#authoring/format.js';
import { findRoots, integrate, sumValues } from '#authoring/numerics.js';
import {
  createPolynomialTerms,
  createTermsFunction,
  formatTerms,
  integrateTermsBetween,
} from '#authoring/powerTerms.js';
import { isDecimalOf } from '#authoring/verifiers.js';

import { createGapFunction, formatDecimalDigits } from './integralQuestions.js';

export default {
  id: 'bc-area-with-crossings',
  title: 'Area when curves cross',
  syllabusCodes: ['BC 8.6'],
  misconceptions: {
    crossingIgnored: {
      label: 'Integrated straight through a crossing',
      explanation: tex`You used one order of subtraction for the whole interval, so the pieces partly cancelled. Split at each crossing, or integrate the absolute value of the difference.`,
    },
    absoluteValueOutside: {
      label: 'Absolute value taken at the end',
      explanation: tex`You made the final result positive, but the pieces had already cancelled. Make each piece positive before you add.`,
    },
    onePieceOnly: {
      label: 'Only one piece counted',
      explanation: tex`You found the area of just one piece. The curves enclose another on the other side of the crossing, and the total includes every piece.`,
    },
    symmetryAssumed: {
      label: 'Pieces assumed to be equal',
      explanation: tex`You took the first piece and multiplied by the number of pieces. That needs symmetry, which these graphs do not have; find each piece separately.`,
    },
    splitAtAxis: {
      label: 'Split where a curve meets the axis',
      explanation: tex`You split the interval where one curve crosses the $x$-axis. The top and bottom change places where the curves cross each other.`,
    },
    runningTotalsAdded: {
      label: 'Running totals added as pieces',
      explanation: tex`You added the sizes of the table's values, but each is a running total from the start. One piece is the difference between neighbouring values.`,
    },
  },
  templates: [
    {
      id: 'area-from-signed-pieces',
      level: 1,
      generate(random) {
        const [first, second, crossing, end] = [
          random.drawInteger(2, 6),
          -random.drawInteger(7, 14),
          random.drawInteger(1, 3),
          random.drawInteger(5, 8),
        ];
        return {
          stem: tex`The graphs of $f$ and $g$ cross only at $x = ${crossing}$. Find the area between them on $[0, ${end}]$, given $$${formatIntegral('(f - g)', [0, crossing])} = ${first}$$ $$${formatIntegral('(f - g)', [crossing, end])} = ${second}$$`,
          answer: math`${first - second}`,
          distractors: {
            crossingIgnored: math`${first + second}`,
            absoluteValueOutside: math`${-first - second}`,
            onePieceOnly: math`${first}`,
          },
          solution: [
            tex`The second integral is negative because $g$ is on top there. That piece has area $${-second}$.`,
            math`${first} + ${-second} = ${first - second}`,
          ],
        };
      },
      // Models f - g as a constant on each side of the crossing.
      verify({ formulas }, option) {
        const areas = formulas
          .slice(-2)
          .map(({ numbers: [from, to], value }) =>
            integrateMagnitude(() => value / (to - from), from, to),
          );
        return option.formula.isEqualTo(sumValues(areas));
      },
    },
    {
      id: 'two-lines',
      level: 2,
      generate(random) {
        const [a, crossing, intercept] = [
          random.drawInteger(1, 3),
          random.drawInteger(1, 3),
          random.drawInteger(1, 5),
        ];
        const end = 2 * crossing + random.drawInteger(1, 2);
        const lines = [
          createPolynomialTerms([-a, intercept + 2 * a * crossing]),
          createPolynomialTerms([a, intercept]),
        ];
        const [first, second] = [a * crossing ** 2, a * (end - crossing) ** 2];
        return {
          stem: tex`Find the total area between $y = ${formatTerms(lines[0])}$ and $y = ${formatTerms(lines[1])}$ for $0 \le x \le ${end}$.`,
          figure: createRegionGraph({
            curves: lines.map(createTermsFunction),
            range: [0, end],
            description: `Two lines that cross at x = ${crossing}, with a shaded triangle on each side.`,
          }),
          answer: math`${first + second}`,
          distractors: {
            crossingIgnored: math`${first - second}`,
            symmetryAssumed: math`${2 * first}`,
            onePieceOnly: math`${second}`,
          },
          solution: [
            tex`The difference is $${2 * a * crossing} - ${2 * a}x$, which changes sign at $x = ${crossing}$.`,
            tex`Its integral is $${first}$ before the crossing and $${-second}$ after it.`,
            math`${first} + ${second} = ${first + second}`,
          ],
        };
      },
      verify: ({ formulas }, option) =>
        option.formula.isEqualTo(
          integrateMagnitude(createGapFunction(formulas), ...formulas[2].numbers),
        ),
    },
    {
      id: 'cubic-and-parabola',
      level: 3,
      generate(random) {
        const [a, p, q] = [
          random.drawItem([1, 2, 3]),
          random.drawInteger(-3, -1),
          random.drawInteger(1, 3),
        ];
        if (p + q === 0) return null;
        const [cubic, parabola] = [createPolynomialTerms([a, 0, a * p * q, 0]), [[a * (p + q), 2]]];
        const gap = createPolynomialTerms([a, -a * (p + q), a * p * q, 0]);
        const [first, second] = [
          integrateTermsBetween(gap, p, 0),
          integrateTermsBetween(gap, 0, q).neg(),
        ];
        return {
          stem: tex`Find the total area enclosed by $y = ${formatTerms(cubic)}$ and $y = ${formatTerms(parabola)}$.`,
          figure: createRegionGraph({
            curves: [cubic, parabola].map(createTermsFunction),
            range: [p, q],
            hasScale: false,
            description: 'A cubic and a parabola cross three times and enclose two shaded pieces.',
          }),
          answer: math`${first.add(second)}`,
          distractors: {
            crossingIgnored: math`${first.sub(second)}`,
            symmetryAssumed: math`${first.mul(2)}`,
            onePieceOnly: math`${second}`,
          },
          solution: [
            tex`The difference is $${formatTerms(gap)}$, which is zero at $x = ${p}$, $0$ and $${q}$.`,
            tex`Its integral is $${first}$ on $[${p}, 0]$ and $${second.neg()}$ on $[0, ${q}]$.`,
            math`${first} + ${second} = ${first.add(second)}`,
          ],
        };
      },
      verify: ({ formulas }, option) => option.formula.isEqualTo(measureEnclosedArea(formulas)),
    },
    {
      id: 'absolute-value-by-calculator',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [a, slope, end] = [
          random.drawInteger(3, 7),
          random.drawInteger(1, 2),
          random.drawInteger(3, 4),
        ];
        const curves = [(x) => a * Math.cos(x), (x) => slope * x];
        const getGap = (x) => curves[0](x) - curves[1](x);
        const measureSplitArea = (split) =>
          Math.abs(integrate(getGap, 0, split)) + Math.abs(integrate(getGap, split, end));
        const [crossing] = findRoots(getGap, 0, end);
        return {
          stem: tex`Find the total area between $y = ${a}\cos(x)$ and $y = ${formatMonomial(slope, 1)}$ for $0 \le x \le ${end}$.`,
          figure: createRegionGraph({
            curves,
            range: [0, end],
            description:
              'A cosine curve starts above a rising line and crosses it once. Both pieces between them are shaded.',
          }),
          answer: formatDecimal(measureSplitArea(crossing)),
          distractors: {
            absoluteValueOutside: formatDecimal(Math.abs(integrate(getGap, 0, end))),
            splitAtAxis: formatDecimal(measureSplitArea(Math.PI / 2)),
            onePieceOnly: formatDecimal(integrate(getGap, 0, crossing)),
          },
          solution: [
            tex`The graphs cross at $x \approx ${formatDecimalDigits(crossing)}$, so use an absolute value.`,
            math`${formatIntegral(`|${formatSum([a, tex`\cos(x)`], [-slope, 'x'])}|`, [0, end])} \approx ${formatDecimalDigits(measureSplitArea(crossing))}`,
          ],
        };
      },
      verify: ({ formulas }, option) =>
        isDecimalOf(
          option,
          integrateMagnitude(createGapFunction(formulas), ...formulas[2].numbers),
        ),
    },
    {
      id: 'area-from-running-totals',
      level: 5,
      generate(random) {
        const inputs = [
          0,
          random.drawInteger(1, 2),
          random.drawInteger(3, 5),
          random.drawInteger(6, 9),
        ];
        const [first, second, third] = random.drawSample([3, 4, 5, 6, 7, 8, 9, 11, 13], 3);
        const totals = [0, first, first - second, first - second + third];
        return {
          stem: tex`The graphs of the continuous functions $f$ and $g$ meet only at the $x$-values in the table, where $$H(x) = ${formatIntegral('(f(t) - g(t))', [0, 'x'], 't')}$$ Find the total area that they enclose.${formatTable(
            [
              ['$x$', ...inputs],
              ['$H(x)$', ...totals],
            ],
          )}`,
          answer: math`${first + second + third}`,
          distractors: {
            crossingIgnored: math`${totals[3]}`,
            runningTotalsAdded: math`${sumValues(totals.map(Math.abs))}`,
            symmetryAssumed: math`${3 * first}`,
          },
          solution: [
            tex`Each piece is a change in $H$: first $${first}$, then $${totals[2]} - ${first} = ${-second}$, then $${totals[3]} - ${formatOperand(totals[2])} = ${third}$.`,
            tex`Add their sizes: $${first} + ${second} + ${third} = ${first + second + third}$.`,
          ],
        };
      },
      // H is monotonic between the crossings, so the area is its total variation.
      verify({ rows: [, [, ...cells]] }, option) {
        const totals = cells.map((cell) => cell.formula.value);
        return option.formula.isEqualTo(
          sumValues(totals.slice(1).map((total, index) => Math.abs(total - totals[index]))),
        );
      },
    },
  ],
};
