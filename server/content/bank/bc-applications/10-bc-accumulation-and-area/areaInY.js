import { formatDecimal, formatIntegral } from '#authoring/apNotation.js';
import { createRegionGraph, measureEnclosedArea } from '#authoring/enclosedRegions.js';
import {
  createFraction,
  formatMonomial,
  formatPolynomial,
  formatSum,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { findRoots, integrate } from '#authoring/numerics.js';
import {
  createPolynomialTerms,
  createTermsFunction,
  formatTerms,
  integrateTerms,
  integrateTermsBetween,
} from '#authoring/powerTerms.js';
import { isDecimalOf } from '#authoring/verifiers.js';

import { formatDecimalDigits } from './integralQuestions.js';

const formatIntegralInY = (integrand, from, to) => formatIntegral(integrand, [from, to], 'y');

export default {
  id: 'bc-area-in-y',
  title: 'Area between curves in y',
  syllabusCodes: ['BC 8.5'],
  misconceptions: {
    orderReversed: {
      label: 'Left minus right',
      explanation: tex`You subtracted the right boundary from the left one, so every width came out negative. A horizontal slice has width right minus left.`,
    },
    limitsFromX: {
      label: 'x-coordinates used as limits',
      explanation: tex`You used $x$-values as the limits. An integral with $dy$ runs from the lowest $y$-value of the region to the highest.`,
    },
    rightCurveOnly: {
      label: 'Left boundary left out',
      explanation: tex`You integrated only the right boundary, which measures across to the $y$-axis. Each slice ends at the left boundary, so subtract it.`,
    },
    leftCurveOnly: {
      label: 'Right boundary left out',
      explanation: tex`You integrated only the left boundary, which measures the space between the $y$-axis and the region. Use right minus left.`,
    },
    notSolvedForX: {
      label: 'Equation not solved for x',
      explanation: tex`You swapped the letter $x$ for $y$ in the formula. A horizontal slice needs $x$ as a function of $y$, so rearrange the equation first.`,
    },
    regionUnderCurve: {
      label: 'Area under the curve found',
      explanation: tex`You found the area between the curve and the $x$-axis. This region lies beside the $y$-axis, so use horizontal slices.`,
    },
    lowerPartOmitted: {
      label: 'Part below the x-axis left out',
      explanation: tex`You started at $y = 0$. The region continues below the $x$-axis, down to the lower crossing point.`,
    },
  },
  templates: [
    {
      id: 'choose-integral',
      level: 1,
      generate(random) {
        const [a, end] = [random.drawInteger(1, 3), random.drawInteger(2, 6)];
        const [line, parabola] = [formatMonomial(a * end, 1, 'y'), formatMonomial(a, 2, 'y')];
        const answer = math`${formatIntegralInY(`(${line} - ${parabola})`, 0, end)}`;
        return {
          stem: tex`Which integral gives the area enclosed by $x = ${parabola}$ and $x = ${line}$?`,
          figure: createRegionGraph({
            curves: [(y) => a * y ** 2, (y) => a * end * y],
            range: [0, end],
            isSideways: true,
            description: `A line lies to the right of a sideways parabola between the origin and (${a * end ** 2}, ${end}).`,
          }),
          answer,
          distractors: {
            orderReversed: math`${formatIntegralInY(`(${parabola} - ${line})`, 0, end)}`,
            limitsFromX: math`${formatIntegralInY(`(${line} - ${parabola})`, 0, a * end ** 2)}`,
            rightCurveOnly: math`${formatIntegralInY(line, 0, end)}`,
          },
          solution: [
            tex`The graphs meet at $y = 0$ and $y = ${end}$, and the line is on the right in between.`,
            answer,
          ],
        };
      },
      verify: ({ formulas }, option) =>
        option.formula.isEqualTo(measureEnclosedArea(formulas, 'y')),
    },
    {
      id: 'beside-the-axis',
      level: 2,
      generate(random) {
        const [a, root] = [random.drawInteger(1, 6), random.drawInteger(1, 3)];
        const terms = createPolynomialTerms([-a, 0, a * root ** 2]);
        const [area, vertex] = [integrateTermsBetween(terms, -root, root), a * root ** 2];
        return {
          stem: tex`Find the area enclosed by the $y$-axis and $$x = ${formatSum(vertex, [-a, 'y^{2}'])}$$`,
          figure: createRegionGraph({
            curves: [createTermsFunction(terms)],
            range: [-root, root],
            isSideways: true,
            description:
              'A sideways parabola to the right of the y-axis, shaded back to that axis.',
          }),
          answer: math`${area}`,
          distractors: {
            lowerPartOmitted: math`${area.div(2)}`,
            limitsFromX: math`${integrateTermsBetween(terms, 0, vertex)}`,
            orderReversed: math`${area.neg()}`,
          },
          solution: [
            tex`The curve meets the $y$-axis at $y = ${-root}$ and $y = ${root}$.`,
            math`\left[${formatTerms(integrateTerms(terms).toReversed(), 'y')}\right]_{${-root}}^{${root}} = ${area}`,
          ],
        };
      },
      verify: ({ formula }, option) =>
        option.formula.isEqualTo(measureEnclosedArea([formula, new formula.constructor('0')], 'y')),
    },
    {
      id: 'parabola-and-line',
      level: 3,
      generate(random) {
        const [p, q, c] = [
          random.drawInteger(-3, -1),
          random.drawInteger(1, 4),
          random.drawInteger(0, 2),
        ];
        const [line, parabola] = [
          createPolynomialTerms([p + q, c - p * q]),
          createPolynomialTerms([1, 0, c]),
        ];
        const gap = createPolynomialTerms([-1, p + q, -p * q]);
        const [area, right, left] = [gap, line, parabola].map((terms) =>
          integrateTermsBetween(terms, p, q),
        );
        return {
          stem: tex`Find the area enclosed by $x = ${formatTerms(parabola, 'y')}$ and $x = ${formatTerms(line, 'y')}$.`,
          figure: createRegionGraph({
            curves: [parabola, line].map(createTermsFunction),
            range: [p, q],
            isSideways: true,
            hasScale: false,
            description:
              'A line cuts a sideways parabola above and below the x-axis. The region between them is shaded.',
          }),
          answer: math`${area}`,
          distractors: {
            rightCurveOnly: math`${right}`,
            leftCurveOnly: math`${left}`,
            lowerPartOmitted: math`${integrateTermsBetween(gap, 0, q)}`,
          },
          solution: [
            tex`Right minus left is $${formatTerms(gap, 'y')}$, which is zero at $y = ${p}$ and $y = ${q}$.`,
            math`${formatIntegralInY(`(${formatTerms(gap, 'y')})`, p, q)} = ${area}`,
          ],
        };
      },
      verify: ({ formulas }, option) =>
        option.formula.isEqualTo(measureEnclosedArea(formulas, 'y')),
    },
    {
      id: 'rearrange-logarithm',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [a, top] = [random.drawInteger(2, 5), random.drawInteger(2, 6)];
        const end = Math.exp(top / a);
        const area = a * (end - 1);
        if (end > 8) return null;
        return {
          stem: tex`Find the area of the region in the first quadrant bounded by $y = ${a}\ln(x)$, $y = ${top}$ and both axes.`,
          figure: createRegionGraph({
            curves: [(y) => Math.exp(y / a)],
            range: [0, top],
            isSideways: true,
            description: `A region shaded from the y-axis across to a logarithmic curve, from y = 0 to y = ${top}.`,
          }),
          answer: formatDecimal(area),
          distractors: {
            notSolvedForX: formatDecimal(a * top * (Math.log(top) - 1)),
            regionUnderCurve: formatDecimal(top * end - area),
            limitsFromX: formatDecimal(a * (Math.exp(end / a) - 1)),
          },
          solution: [
            tex`Solve for $x$: $x = e^{y/${a}}$.`,
            math`${formatIntegralInY(`e^{y/${a}}`, 0, top)} \approx ${formatDecimalDigits(area)}`,
          ],
        };
      },
      // Uses vertical slices, split where the curve leaves the x-axis.
      verify({ formulas: [curve, top] }, option) {
        const f = curve.toFunction();
        const [[start], [end]] = [0, top.value].map((y) => findRoots((x) => f(x) - y, 0.3, 9, 11));
        return isDecimalOf(
          option,
          start * top.value + integrate((x) => top.value - f(x), start, end),
        );
      },
    },
    {
      id: 'root-line-and-axis',
      level: 5,
      generate(random) {
        const [a, top, run] = [
          random.drawInteger(1, 3),
          random.drawInteger(2, 4),
          random.drawInteger(2, 3),
        ];
        // The curve is x = a y^2 and the line is x = intercept - run * y.
        const intercept = a * top ** 2 + run * top;
        const gap = createPolynomialTerms([-a, -run, intercept]);
        const [area, left] = [integrateTermsBetween(gap, 0, top), createFraction(a * top ** 3, 3)];
        const root = a === 1 ? tex`\sqrt{x}` : tex`\sqrt{\frac{x}{${a}}}`;
        return {
          stem: tex`Find the area of the region bounded by $y = ${root}$, $y = \frac{${intercept} - x}{${run}}$ and the $x$-axis.`,
          figure: createRegionGraph({
            curves: [(y) => a * y ** 2, (y) => intercept - run * y],
            range: [0, top],
            domain: [0, 1.15 * top],
            isSideways: true,
            hasScale: false,
            description:
              'A shaded region on the x-axis, with a square-root curve on its left and a falling line on its right.',
          }),
          answer: math`${area}`,
          distractors: {
            rightCurveOnly: math`${area.add(left)}`,
            leftCurveOnly: math`${left}`,
            limitsFromX: math`${integrateTermsBetween(gap, 0, intercept)}`,
          },
          solution: [
            tex`The left boundary is $x = ${formatTerm(a, 'y^{2}')}$ and the right is $x = ${intercept} - ${run}y$. They meet at $y = ${top}$.`,
            math`${formatIntegralInY(`(${formatPolynomial([-a, -run, intercept], 'y')})`, 0, top)} = ${area}`,
          ],
        };
      },
      // Uses vertical slices, split where the two graphs cross.
      verify({ formulas }, option) {
        const [curve, line] = formulas.slice(0, 2).map((formula) => formula.toFunction());
        const [[crossing], [end]] = [(x) => curve(x) - line(x), line].map((f) =>
          findRoots(f, 0.5, 90, 7),
        );
        return option.formula.isEqualTo(
          integrate(curve, 0, crossing) + integrate(line, crossing, end),
        );
      },
    },
  ],
};
