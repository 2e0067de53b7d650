import { formatDecimal, formatIntegral } from '#authoring/apNotation.js';
import {
  createRegionGraph,
  integrateMagnitude,
  measureEnclosedArea,
} from '#authoring/enclosedRegions.js';
import {
  evaluateLine,
  EVALUATION_MISCONCEPTIONS,
  listEvaluationLines,
} from '#authoring/evaluationLines.js';
import { createFaultyStepVariant, isFirstErrorCorrected } from '#authoring/faultySteps.js';
import {
  createFraction,
  formatMonomial,
  formatPolynomial,
  formatSum,
  math,
  tex,
} from '#authoring/format.js';
import { findRoots, integrate, isClose } from '#authoring/numerics.js';
import {
  createPolynomialTerms,
  createTermsFunction,
  formatTerms,
  integrateTermsBetween,
} from '#authoring/powerTerms.js';
import { isDecimalOf } from '#authoring/verifiers.js';

import { createGapFunction, formatDecimalDigits } from './integralQuestions.js';

export default {
  id: 'bc-area-in-x',
  title: 'Area between curves in x',
  syllabusCodes: ['BC 8.4'],
  misconceptions: {
    orderReversed: {
      label: 'Bottom minus top',
      explanation: tex`You subtracted the top curve from the bottom one, so every height came out negative. Test a point in the interval and use top minus bottom.`,
    },
    topCurveOnly: {
      label: 'Bottom curve left out',
      explanation: tex`You integrated only the top curve, which measures down to the $x$-axis. Each slice ends at the bottom curve, so subtract it.`,
    },
    curvesAdded: {
      label: 'The two functions added',
      explanation: tex`You added the two functions. The height of a slice is top minus bottom, even where a curve is below the axis.`,
    },
    heightsAsLimits: {
      label: 'y-coordinates used as limits',
      explanation: tex`You used the $y$-coordinate of a crossing point as a limit. An integral with $dx$ runs between $x$-coordinates.`,
    },
    axisAsLimit: {
      label: 'Started at the y-axis',
      explanation: tex`You started at $x = 0$. The region runs from one crossing point to the other, so solve for both.`,
    },
    interceptAsLimit: {
      label: 'Intercept used as a limit',
      explanation: tex`You integrated to where one curve meets the $x$-axis. The region ends where the two curves meet each other.`,
    },
    widthHalved: {
      label: 'Width halved in place of area',
      explanation: tex`You cut the interval in the middle. The region's height varies, so equal widths do not give equal areas; set an integral equal to half the total.`,
    },
    areaNotHalved: {
      label: 'Whole area used for one part',
      explanation: tex`You set the integral up to $k$ equal to the whole area, which just finds the far edge. Each part has half the area.`,
    },
    ...EVALUATION_MISCONCEPTIONS,
  },
  templates: [
    {
      id: 'choose-integral',
      level: 1,
      generate(random) {
        const [a, end] = [random.drawInteger(1, 3), random.drawInteger(2, 6)];
        const [line, parabola] = [formatMonomial(a * end, 1), formatMonomial(a, 2)];
        const answer = math`${formatIntegral(`(${line} - ${parabola})`, [0, end])}`;
        return {
          stem: tex`Which integral gives the area enclosed by $y = ${parabola}$ and $y = ${line}$?`,
          figure: createRegionGraph({
            curves: [(x) => a * x ** 2, (x) => a * end * x],
            range: [0, end],
            description: `A line lies above a parabola between the origin and (${end}, ${a * end ** 2}). The region between them is shaded.`,
          }),
          answer,
          distractors: {
            orderReversed: math`${formatIntegral(`(${parabola} - ${line})`, [0, end])}`,
            heightsAsLimits: math`${formatIntegral(`(${line} - ${parabola})`, [0, a * end ** 2])}`,
            curvesAdded: math`${formatIntegral(`(${line} + ${parabola})`, [0, end])}`,
            topCurveOnly: math`${formatIntegral(line, [0, end])}`,
          },
          solution: [
            tex`The graphs meet at $x = 0$ and $x = ${end}$, and the line is on top in between.`,
            answer,
          ],
        };
      },
      verify: ({ formulas }, option) => option.formula.isEqualTo(measureEnclosedArea(formulas)),
    },
    {
      id: 'given-limits',
      level: 2,
      generate(random) {
        const [c, slope, end] = [
          random.drawInteger(1, 5),
          random.drawInteger(1, 4),
          random.drawInteger(1, 3),
        ];
        const [top, bottom] = [
          createPolynomialTerms([3, 0, c]),
          createPolynomialTerms([-2 * slope, 0]),
        ];
        const [upper, lower] = [top, bottom].map((terms) => integrateTermsBetween(terms, 0, end));
        return {
          stem: tex`Find the area between $y = ${formatTerms(top)}$ and $y = ${formatTerms(bottom)}$ for $0 \le x \le ${end}$.`,
          figure: createRegionGraph({
            curves: [top, bottom].map(createTermsFunction),
            range: [0, end],
            description: 'A shaded region between a parabola above the x-axis and a line below it.',
          }),
          answer: math`${upper.sub(lower)}`,
          distractors: {
            topCurveOnly: math`${upper}`,
            curvesAdded: math`${upper.add(lower)}`,
            orderReversed: math`${lower.sub(upper)}`,
          },
          solution: [
            tex`Top minus bottom is $${formatPolynomial([3, 2 * slope, c])}$.`,
            math`\left[${formatPolynomial([1, slope, c, 0])}\right]_{0}^{${end}} = ${upper.sub(lower)}`,
          ],
        };
      },
      verify: ({ formulas }, option) =>
        option.formula.isEqualTo(
          integrateMagnitude(createGapFunction(formulas), ...formulas[2].numbers),
        ),
    },
    {
      id: 'two-parabolas',
      level: 3,
      generate(random) {
        const [p, q, c] = [
          random.drawInteger(-3, -1),
          random.drawInteger(1, 3),
          random.drawInteger(1, 3),
        ];
        const [top, bottom] = [
          createPolynomialTerms([-2, 3 * (p + q), c - 3 * p * q]),
          createPolynomialTerms([1, 0, c]),
        ];
        const gap = createPolynomialTerms([-3, 3 * (p + q), -3 * p * q]);
        const [area, upper] = [gap, top].map((terms) => integrateTermsBetween(terms, p, q));
        return {
          stem: tex`Find the area enclosed by $y = ${formatTerms(bottom)}$ and $y = ${formatTerms(top)}$.`,
          figure: createRegionGraph({
            curves: [top, bottom].map(createTermsFunction),
            range: [p, q],
            hasScale: false,
            description: 'Two parabolas that open towards each other enclose a shaded region.',
          }),
          answer: math`${area}`,
          distractors: {
            axisAsLimit: math`${integrateTermsBetween(gap, 0, q)}`,
            topCurveOnly: math`${upper}`,
            curvesAdded: math`${upper.mul(2).sub(area)}`,
          },
          solution: [
            tex`Top minus bottom is $${formatTerms(gap)}$, which is zero at $x = ${p}$ and $x = ${q}$.`,
            math`${formatIntegral(`(${formatTerms(gap)})`, [p, q])} = ${area}`,
          ],
        };
      },
      verify: ({ formulas }, option) => option.formula.isEqualTo(measureEnclosedArea(formulas)),
    },
    {
      id: 'faulty-step-in-area',
      level: 3,
      generate(random) {
        const [a, slope] = [3 * random.drawInteger(1, 2), 2 * random.drawInteger(1, 4)];
        const [constant, bounds] = [random.drawInteger(1, 5), [1, random.drawInteger(2, 3)]];
        const faultyIntegrands = {
          curvesAdded: [a, -slope, constant],
          topCurveOnly: [a, 0, constant],
          orderReversed: [-a, -slope, -constant],
        };
        const setUpError = random.drawItem(Object.keys(faultyIntegrands));
        return createFaultyStepVariant(random, {
          task: tex`A student finds the area $A$ between $y = ${formatPolynomial([a, 0, constant])}$ and $y = ${formatMonomial(-slope, 1)}$ for $${bounds[0]} \le x \le ${bounds[1]}$.`,
          misconceptions: [setUpError, ...Object.keys(EVALUATION_MISCONCEPTIONS)],
          listLines: ([hasSetUpError, ...errorFlags]) =>
            listEvaluationLines(
              {
                name: 'A',
                coefficients: hasSetUpError ? faultyIntegrands[setUpError] : [a, slope, constant],
                bounds,
              },
              errorFlags,
            ),
          reasons: [
            'The parabola is on top, so subtract the line',
            'Raise each exponent and divide by it',
            'Subtract the value at the lower bound',
          ],
        });
      },
      verify(stem, option) {
        const [, top, bottom, interval] = stem.formulas;
        const getGap = createGapFunction([top, bottom]);
        const area = integrate((x) => Math.abs(getGap(x)), ...interval.numbers);
        return isFirstErrorCorrected(stem, option, (line) => isClose(evaluateLine(line), area));
      },
    },
    {
      id: 'crossing-by-calculator',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [c, a] = [random.drawInteger(4, 9), random.drawInteger(1, 3)];
        const getTop = (x) => c - a * x ** 2;
        const getGap = (x) => getTop(x) - Math.exp(x);
        const [end] = findRoots(getGap, 0, 3);
        const top = formatSum(c, [-a, 'x^{2}']);
        return {
          stem: tex`Find the area of the region in the first quadrant bounded by $y = ${top}$, $y = e^{x}$ and the $y$-axis.`,
          figure: createRegionGraph({
            curves: [getTop, Math.exp],
            range: [0, end],
            hasScale: false,
            description:
              'A falling parabola lies above a rising exponential from the y-axis until they cross.',
          }),
          answer: formatDecimal(integrate(getGap, 0, end)),
          distractors: {
            topCurveOnly: formatDecimal(integrate(getTop, 0, end)),
            interceptAsLimit: formatDecimal(integrate(getGap, 0, Math.sqrt(c / a))),
            heightsAsLimits: formatDecimal(integrate(getGap, 0, Math.exp(end))),
          },
          solution: [
            tex`The curves cross at $x = b \approx ${formatDecimalDigits(end)}$. Store this value.`,
            math`${formatIntegral(`(${top} - e^{x})`, [0, 'b'])} \approx ${formatDecimalDigits(integrate(getGap, 0, end))}`,
          ],
        };
      },
      verify({ formulas }, option) {
        const getGap = createGapFunction(formulas);
        return isDecimalOf(option, integrateMagnitude(getGap, 0, findRoots(getGap, 0, 10, 11)[0]));
      },
    },
    {
      id: 'line-bisecting-area',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [a, b, end] = [
          random.drawInteger(2, 6),
          random.drawInteger(1, 4),
          random.drawInteger(4, 9),
        ];
        const total = a * Math.log(end) + (b * (end ** 2 - 1)) / 2;
        const [k] = findRoots((x) => a * Math.log(x) + (b * (x ** 2 - 1)) / 2 - total / 2, 1, end);
        const [top, bottom] = [formatMonomial(b, 1), tex`-\frac{${a}}{x}`];
        return {
          stem: tex`A region lies between $y = ${top}$ and $y = ${bottom}$ for $1 \le x \le ${end}$. The line $x = k$ divides it into two equal areas. Find $k$.`,
          figure: createRegionGraph({
            curves: [(x) => b * x, (x) => (x > 0 ? -a / x : NaN)],
            range: [1, end],
            description: `A shaded region from x = 1 to x = ${end}, between a rising line and a curve below the x-axis.`,
          }),
          answer: formatDecimal(k),
          distractors: {
            widthHalved: formatDecimal((1 + end) / 2),
            topCurveOnly: formatDecimal(Math.sqrt((end ** 2 + 1) / 2)),
            areaNotHalved: formatDecimal(end),
          },
          solution: [
            tex`The whole area is $${formatIntegral(tex`\left(${top} + \frac{${a}}{x}\right)`, [1, end])} \approx ${formatDecimalDigits(total)}$.`,
            tex`Solve $${formatSum([createFraction(b, 2), '(k^{2} - 1)'], [a, tex`\ln(k)`])} = ${formatDecimalDigits(total / 2)}$.`,
            math`k \approx ${formatDecimalDigits(k)}`,
          ],
        };
      },
      verify({ formulas }, option) {
        const [getGap, [from, to], k] = [
          createGapFunction(formulas),
          formulas[2].numbers,
          option.formula.value,
        ];
        const getImbalance = (x) => integrate(getGap, from, x) - integrate(getGap, x, to);
        return getImbalance(k - 0.00051) * getImbalance(k + 0.00051) < 0;
      },
    },
  ],
};
