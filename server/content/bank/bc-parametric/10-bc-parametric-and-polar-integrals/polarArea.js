import { formatDecimal, formatIntegral } from '#authoring/apNotation.js';
import { createFaultyStepVariant, isFirstErrorCorrected } from '#authoring/faultySteps.js';
import {
  createFraction,
  formatFixed,
  formatMonomial,
  formatMultiple,
  formatPiMultiple,
  formatSum,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { findRoots, integrate, isClose } from '#authoring/numerics.js';
import { isDecimalOf } from '#authoring/verifiers.js';

import {
  COSINE,
  createCurveGraph,
  integrateHalfSquare,
  measureSweptArea,
  plotPolar,
  shadePolar,
  SINE,
  THETA,
} from './planeCurves.js';

/** Reads the curve and the interval of theta from the first two formulas of the stem. */
function measureStemRegion({ formulas: [curve, interval] }) {
  const [from, , to] = interval.sides;
  return measureSweptArea(curve.toFunction('theta'), [from.value, to.value]);
}

/** Measures the loop between the first two zeros of r in `range`. */
function measureLoop({ formula }, range) {
  const getRadius = formula.toFunction('theta');
  return measureSweptArea(getRadius, findRoots(getRadius, ...range, 61).slice(0, 2));
}

export default {
  id: 'bc-polar-area',
  title: 'Area inside a polar curve',
  syllabusCodes: ['BC 9.8'],
  misconceptions: {
    halfOmitted: {
      label: 'Factor ½ left out',
      explanation: tex`You left out the $\frac{1}{2}$ in the polar area formula. A thin sector has area $\frac{1}{2}r^{2}\,d\theta$, so your result is twice the area.`,
    },
    radiusNotSquared: {
      label: 'Radius not squared',
      explanation: tex`You kept the $\frac{1}{2}$ but integrated $r$ in place of $r^{2}$. The area of a sector grows with the square of its radius.`,
    },
    cartesianFormulaUsed: {
      label: 'Integrated r as if it were y',
      explanation: tex`You integrated $r$ itself, as for the area under a Cartesian graph. A polar region is made of sectors, not rectangles, so integrate $\frac{1}{2}r^{2}$.`,
    },
    squaredTermByTerm: {
      label: 'Radius squared term by term',
      explanation: tex`You squared the two terms of $r$ separately. The square of a sum also contains twice their product.`,
    },
    coefficientNotSquared: {
      label: 'Coefficient of θ not squared',
      explanation: tex`You squared $\theta$ but not its coefficient. The whole radius is squared: $(a\theta)^{2} = a^{2}\theta^{2}$.`,
    },
    fullTurnUsed: {
      label: 'Integrated over a full turn',
      explanation: tex`You integrated from $0$ to $2\pi$, which sweeps out more than this region. A loop or petal lies between consecutive angles at which $r = 0$.`,
    },
    halfRegionSwept: {
      label: 'Only half the loop swept',
      explanation: tex`You integrated between the pole and the tip of the loop, which covers half of it. Go from one zero of $r$ to the next, or double the result.`,
    },
    outerLoopSwept: {
      label: 'Outer loop swept',
      explanation: tex`You integrated over the angles where $r$ is positive, which trace the outer loop. The inner loop is traced while $r$ is negative.`,
    },
  },
  templates: [
    {
      id: 'choose-integral',
      level: 1,
      generate(random) {
        const [a, b] = [random.drawInteger(3, 6), random.drawInteger(1, 2)];
        const [ratio, end] = [
          random.drawItem([SINE, COSINE]),
          formatPiMultiple(1, random.drawInteger(2, 4)),
        ];
        const radius = formatSum(a, [b, ratio]);
        const formatOption = (factor, power) =>
          math`${factor}${formatIntegral(`(${radius})${power}`, [0, end], THETA)}`;
        return {
          stem: tex`Which expression gives the area swept out by $r = ${radius}$ for $0 \le \theta \le ${end}$?`,
          answer: formatOption(tex`\frac{1}{2}`, '^{2}'),
          distractors: {
            halfOmitted: formatOption('', '^{2}'),
            radiusNotSquared: formatOption(tex`\frac{1}{2}`, ''),
            cartesianFormulaUsed: formatOption('', ''),
          },
          solution: [
            tex`A thin sector has area $\frac{1}{2}r^{2}\,d\theta$.`,
            tex`Adding the sectors gives ${formatOption(tex`\frac{1}{2}`, '^{2}')}.`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(measureStemRegion(stem)),
    },
    {
      id: 'spiral-area',
      level: 2,
      generate(random) {
        const [a, end] = [random.drawInteger(2, 6), createFraction(random.drawInteger(1, 3), 2)];
        const formatArea = (factor, power) =>
          formatMultiple(end.pow(power).mul(factor), tex`\pi^{${power}}`);
        const [getRadius, range] = [(theta) => a * theta, [0, end.valueOf() * Math.PI]];
        const area = formatArea(createFraction(a * a, 6), 3);
        return {
          stem: tex`Find the area swept out by the spiral $r = ${a}\theta$ for $0 \le \theta \le ${formatPiMultiple(end)}$.`,
          figure: createCurveGraph(
            'A spiral from the origin, with the region that it sweeps out shaded.',
            [shadePolar(getRadius, range), plotPolar(getRadius, range)],
          ),
          answer: math`${area}`,
          distractors: {
            coefficientNotSquared: math`${formatArea(createFraction(a, 6), 3)}`,
            radiusNotSquared: math`${formatArea(createFraction(a, 4), 2)}`,
            cartesianFormulaUsed: math`${formatArea(createFraction(a, 2), 2)}`,
          },
          solution: [
            tex`The area is $\frac{1}{2}${formatIntegral(tex`${a * a}\theta^{2}`, [0, formatPiMultiple(end)], THETA)}$.`,
            math`\left[${formatTerm(createFraction(a * a, 6), tex`\theta^{3}`)}\right]_{0}^{${formatPiMultiple(end)}} = ${area}`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(measureStemRegion(stem)),
    },
    {
      id: 'limacon-sector',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [a, b, sixths] = [
          random.drawInteger(3, 6),
          random.drawInteger(1, 3),
          random.drawInteger(2, 5),
        ];
        const [getRadius, end] = [(theta) => a + b * Math.sin(theta), (sixths * Math.PI) / 6];
        const [radius, area] = [formatSum(a, [b, SINE]), integrateHalfSquare(getRadius, 0, end)];
        return {
          stem: tex`The shaded region is swept out by $r = ${radius}$ for $0 \le \theta \le ${formatPiMultiple(sixths, 6)}$. Find its area.`,
          figure: createCurveGraph(
            'A closed polar curve, with a sector shaded anticlockwise from the positive x-axis.',
            [shadePolar(getRadius, [0, end]), plotPolar(getRadius)],
          ),
          answer: formatDecimal(area),
          distractors: {
            radiusNotSquared: formatDecimal(integrate(getRadius, 0, end) / 2),
            cartesianFormulaUsed: formatDecimal(integrate(getRadius, 0, end)),
            squaredTermByTerm: formatDecimal(
              integrateHalfSquare((theta) => Math.hypot(a, b * Math.sin(theta)), 0, end),
            ),
          },
          solution: [
            tex`Integrate $\frac{1}{2}r^{2}$ with the calculator in radians.`,
            math`\frac{1}{2}${formatIntegral(`(${radius})^{2}`, [0, formatPiMultiple(sixths, 6)], THETA)} \approx ${formatFixed(area, 3)}`,
          ],
        };
      },
      verify: (stem, option) => isDecimalOf(option, measureStemRegion(stem)),
    },
    {
      id: 'find-faulty-step',
      level: 3,
      generate(random) {
        const [a, b, end] = [
          random.drawInteger(2, 5),
          random.drawInteger(1, 3),
          random.drawInteger(2, 3),
        ];
        const radius = formatSum(a, [b, THETA]);
        return createFaultyStepVariant(random, {
          task: tex`A student finds the area swept out by $r = ${radius}$ for $0 \le \theta \le ${end}$.`,
          misconceptions: [
            'halfOmitted',
            'squaredTermByTerm',
            'bc-vector-function-integrals.notDivided',
          ],
          listLines([isHalfOmitted, isSquaredTermByTerm, isDivisionOmitted]) {
            const factor = createFraction(1, isHalfOmitted ? 1 : 2);
            const coefficients = [a * a, isSquaredTermByTerm ? 0 : 2 * a * b, b * b];
            const formatTerms = (values, lowestExponent) =>
              formatSum(
                ...values.map((value, index) =>
                  formatMonomial(value, lowestExponent + index, THETA),
                ),
              );
            const antiderivative = coefficients.map((value, index) =>
              createFraction(value, isDivisionOmitted ? 1 : index + 1),
            );
            return [
              formatIntegral(`(${radius})^{2}`, [0, end], THETA),
              formatIntegral(`(${formatTerms(coefficients, 0)})`, [0, end], THETA),
              tex`\left[${formatTerms(antiderivative, 1)}\right]_{0}^{${end}}`,
            ].map((latex) => formatTerm(factor, latex));
          },
          reasons: [
            tex`A thin sector has area $\frac{1}{2}r^{2}\,d\theta$`,
            'The square of the sum has a middle term',
            'Raise each power by one and divide by the new power',
          ],
        });
      },
      verify: (stem, option) =>
        isFirstErrorCorrected(stem, option, (formula) => {
          // Every antiderivative shown is 0 at the lower limit, so only the upper limit is substituted.
          const latex = formula.latex.replace('\\left[', '(').replace(/\\right\].*/, ')');
          const value = new formula.constructor(latex).evaluate({ theta: stem.formulas[1].value });
          return isClose(value, measureStemRegion(stem));
        }),
    },
    {
      id: 'rose-petal',
      level: 4,
      generate(random) {
        const [a, n] = [random.drawInteger(3, 7), random.drawInteger(2, 5)];
        const getRadius = (theta) => a * Math.sin(n * theta);
        const rose = (n % 2 === 0 ? [0, Math.PI] : [0]).map((start) =>
          plotPolar(getRadius, [start, start + Math.PI]),
        );
        return {
          stem: tex`Find the area of one petal of the rose $r = ${a}\sin(${n}\theta)$.`,
          figure: createCurveGraph('A rose curve with one petal shaded.', [
            shadePolar(getRadius, [0, Math.PI / n]),
            ...rose,
          ]),
          answer: math`${formatPiMultiple(a * a, 4 * n)}`,
          distractors: {
            halfOmitted: math`${formatPiMultiple(a * a, 2 * n)}`,
            fullTurnUsed: math`${formatPiMultiple(a * a, 2)}`,
            halfRegionSwept: math`${formatPiMultiple(a * a, 8 * n)}`,
            radiusNotSquared: math`${createFraction(a, n)}`,
            cartesianFormulaUsed: math`${createFraction(2 * a, n)}`,
          },
          solution: [
            tex`$r = 0$ at $\theta = 0$ and next at $\theta = ${formatPiMultiple(1, n)}$.`,
            tex`By the double-angle formula, $\frac{1}{2}r^{2} = ${formatTerm(createFraction(a * a, 4), tex`(1 - \cos(${2 * n}\theta))`)}$.`,
            tex`The cosine integrates to $0$ over the petal, leaving $${formatPiMultiple(a * a, 4 * n)}$.`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(measureLoop(stem, [-0.1, 2])),
    },
    {
      id: 'inner-loop',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const a = random.drawInteger(1, 4);
        const b = a + random.drawInteger(2, 5);
        const [getRadius, start] = [(theta) => a + b * Math.cos(theta), Math.acos(-a / b)];
        const range = [start, 2 * Math.PI - start];
        const area = integrateHalfSquare(getRadius, ...range);
        return {
          stem: tex`Find the area enclosed by the inner loop of $r = ${a} + ${b}${COSINE}$.`,
          figure: createCurveGraph('A limaçon with its inner loop shaded.', [
            shadePolar(getRadius, range),
            plotPolar(getRadius),
          ]),
          answer: formatDecimal(area),
          distractors: {
            halfOmitted: formatDecimal(2 * area),
            fullTurnUsed: formatDecimal(integrateHalfSquare(getRadius, 0, 2 * Math.PI)),
            outerLoopSwept: formatDecimal(integrateHalfSquare(getRadius, -start, start)),
          },
          solution: [
            tex`$r = 0$ when $\cos(\theta) = ${createFraction(-a, b)}$, at $\alpha \approx ${formatFixed(range[0], 4)}$ and $\beta \approx ${formatFixed(range[1], 4)}$.`,
            tex`Between these angles $r$ is negative and traces the inner loop.`,
            math`\frac{1}{2}${formatIntegral(`(${a} + ${b}${COSINE})^{2}`, [tex`\alpha`, tex`\beta`], THETA)} \approx ${formatFixed(area, 3)}`,
          ],
        };
      },
      verify: (stem, option) => isDecimalOf(option, measureLoop(stem, [0, 2 * Math.PI])),
    },
  ],
};
