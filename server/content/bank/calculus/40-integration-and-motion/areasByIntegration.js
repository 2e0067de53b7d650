import {
  createRegionGraph,
  integrateMagnitude,
  measureEnclosedArea,
} from '#authoring/enclosedRegions.js';
import {
  createFraction,
  formatMonomial,
  formatPolynomial,
  formatSignificant,
  math,
  tex,
} from '#authoring/format.js';
import {
  createPolynomialTerms,
  createTermsFunction,
  formatTerms,
  integrateTerms,
  integrateTermsBetween,
} from '#authoring/powerTerms.js';

import { formatDefiniteIntegral } from './integralText.js';

export default {
  id: 'areas-by-integration',
  title: 'Areas by integration',
  syllabusCodes: ['SL 5.11'],
  misconceptions: {
    integralAsArea: {
      label: 'Integral and area confused',
      explanation: tex`You treated the integral and the area as the same thing. An integral counts regions below the axis as negative, while an area counts every region as positive.`,
    },
    lowerRegionIgnored: {
      label: 'Region below the axis left out',
      explanation: tex`You counted only the region above the $x$-axis. The region below it matters too: it adds to an area and subtracts from an integral.`,
    },
    stoppedAtIntercept: {
      label: 'Stopped where the curve crosses',
      explanation: tex`You counted only the region below the axis, as far as the crossing point. The interval continues past that point, so include the other region too.`,
    },
    upperCurveOnly: {
      label: 'Area under the top curve only',
      explanation: tex`You integrated only the upper curve, which measures down to the $x$-axis. Subtract the lower curve to get the region between them.`,
    },
    lowerCurveOnly: {
      label: 'Area under the bottom curve only',
      explanation: tex`You integrated only the lower curve, which measures the space beneath the region. Integrate the upper curve minus the lower curve.`,
    },
    curvesAdded: {
      label: 'The two curves added',
      explanation: tex`You added the areas under the two curves. The height of the region is the gap between them: upper minus lower.`,
    },
  },
  templates: [
    {
      id: 'integral-from-areas',
      level: 1,
      generate(random) {
        const [below, above] = random.drawSample([4, 5, 6, 7, 8, 9, 10, 11], 2);
        const crossing = (6 * below) / (below + above);
        const f = (x) =>
          x < crossing
            ? -Math.sin((Math.PI * x) / crossing)
            : Math.sin((Math.PI * (x - crossing)) / (6 - crossing));
        return {
          stem: tex`The graph of $y = f(x)$ is shaded for $0 \le x \le 6$. Region A has area ${below} and region B has area ${above}. Find $${formatDefiniteIntegral('f(x)', 0, 6)}$.`,
          figure: createRegionGraph({
            curves: [f],
            range: [0, 6],
            hasScale: false,
            labels: [
              [crossing / 2, 'A'],
              [(crossing + 6) / 2, 'B'],
            ],
            description: 'Region A lies below the x-axis, followed by region B above it.',
          }),
          answer: math`${above - below}`,
          distractors: {
            integralAsArea: math`${above + below}`,
            lowerRegionIgnored: math`${above}`,
            stoppedAtIntercept: math`${-below}`,
          },
          solution: [
            'A is below the axis, so it counts as negative.',
            math`${-below} + ${above} = ${above - below}`,
          ],
        };
      },
      verify({ figure, numbers: [, , ...areas] }, option) {
        const signs = figure.elements
          .filter(({ type }) => type === 'label')
          .map(({ at }) => Math.sign(at[1]));
        return option.formula.isEqualTo(signs[0] * areas[0] + signs[1] * areas[1]);
      },
    },
    {
      id: 'region-below-axis',
      level: 2,
      generate(random) {
        const [a, root] = [random.drawInteger(1, 6), random.drawInteger(2, 6)];
        const terms = createPolynomialTerms([a, -a * root, 0]);
        const area = integrateTermsBetween(terms, 0, root).neg();
        return {
          stem: tex`Find the area enclosed by the $x$-axis and $$y = ${formatTerms(terms)}$$`,
          figure: createRegionGraph({
            curves: [createTermsFunction(terms)],
            range: [0, root],
            description: `A parabola that is below the x-axis between 0 and ${root}, where it is shaded.`,
          }),
          answer: math`${area}`,
          distractors: {
            integralAsArea: math`${area.neg()}`,
            'antiderivatives.curveTreatedAsStraight': math`${createFraction(a * root ** 3, 8)}`,
            'antiderivatives.dividedByOldPower': math`${createFraction(a * root ** 3, 2)}`,
          },
          solution: [
            tex`The curve meets the axis at $x = 0$ and $x = ${root}$.`,
            math`\left[${formatTerms(integrateTerms(terms))}\right]_{0}^{${root}} = ${area.neg()}`,
            tex`The region is below the axis, so its area is $${area}$.`,
          ],
        };
      },
      verify: ({ formula }, option) =>
        option.formula.isEqualTo(measureEnclosedArea([formula, new formula.constructor('0')])),
    },
    {
      id: 'regions-on-both-sides',
      level: 3,
      generate(random) {
        const [a, root] = [random.drawItem([1, 3, 6]), random.drawInteger(1, 3)];
        const end = root + random.drawInteger(1, 2);
        const terms = createPolynomialTerms([a, 0, -a * root ** 2]);
        const [below, above] = [
          integrateTermsBetween(terms, 0, root).neg(),
          integrateTermsBetween(terms, root, end),
        ];
        return {
          stem: tex`For $0 \le x \le ${end}$, find the total area between the $x$-axis and $$y = ${formatTerms(terms)}$$`,
          figure: createRegionGraph({
            curves: [createTermsFunction(terms)],
            range: [0, end],
            description: `A parabola, shaded below the x-axis from 0 to ${root} and above it from ${root} to ${end}.`,
          }),
          answer: math`${above.add(below)}`,
          distractors: {
            integralAsArea: math`${above.sub(below)}`,
            lowerRegionIgnored: math`${above}`,
            stoppedAtIntercept: math`${below}`,
          },
          solution: [
            tex`The curve crosses the axis at $x = ${root}$. An antiderivative is $${formatTerms(integrateTerms(terms))}$.`,
            tex`The integral is $${below.neg()}$ from $0$ to $${root}$, and $${above}$ from $${root}$ to $${end}$.`,
            math`${below} + ${above} = ${above.add(below)}`,
          ],
        };
      },
      verify: ({ formula, numbers: [from, to] }, option) =>
        option.formula.isEqualTo(integrateMagnitude(formula.toFunction(), from, to)),
    },
    {
      id: 'line-and-parabola',
      level: 4,
      generate(random) {
        const [p, q, c] = [
          random.drawInteger(-3, -1),
          random.drawInteger(1, 4),
          random.drawInteger(1, 3),
        ];
        const [line, parabola] = [
          createPolynomialTerms([p + q, c - p * q]),
          createPolynomialTerms([1, 0, c]),
        ];
        const [upper, lower] = [line, parabola].map((terms) => integrateTermsBetween(terms, p, q));
        return {
          stem: tex`Find the area enclosed by $y = ${formatTerms(parabola)}$ and $y = ${formatTerms(line)}$.`,
          figure: createRegionGraph({
            curves: [parabola, line].map(createTermsFunction),
            range: [p, q],
            hasScale: false,
            description: 'A line cuts a parabola twice. The region between them is shaded.',
          }),
          answer: math`${upper.sub(lower)}`,
          distractors: {
            upperCurveOnly: math`${upper}`,
            curvesAdded: math`${upper.add(lower)}`,
            lowerCurveOnly: math`${lower}`,
          },
          solution: [
            tex`They meet where $${formatPolynomial([1, -p - q, p * q])} = 0$, at $x = ${p}$ and $x = ${q}$. The line is on top.`,
            math`${formatDefiniteIntegral(`(${formatPolynomial([-1, p + q, -p * q])})`, p, q)} = ${upper.sub(lower)}`,
          ],
        };
      },
      verify: ({ formulas }, option) => option.formula.isEqualTo(measureEnclosedArea(formulas)),
    },
    {
      id: 'gradient-from-area',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [a, area] = [random.drawInteger(2, 4), random.drawInteger(3, 20)];
        // Every method gives an area of the form multiple * k^3 / a^2.
        const solveForGradient = (multiple) =>
          formatSignificant(Math.cbrt((area * a ** 2) / multiple));
        return {
          stem: tex`The line $y = kx$ and the curve $y = ${formatMonomial(a, 2)}$ enclose a region of area $${area}$. Find $k$, given that it is positive.`,
          answer: math`${solveForGradient(1 / 6)}`,
          distractors: {
            upperCurveOnly: math`${solveForGradient(1 / 2)}`,
            lowerCurveOnly: math`${solveForGradient(1 / 3)}`,
            curvesAdded: math`${solveForGradient(5 / 6)}`,
          },
          solution: [
            tex`They meet at $x = 0$ and $x = \frac{k}{${a}}$, with the line on top.`,
            math`${formatDefiniteIntegral(`(kx - ${a}x^{2})`, 0, tex`\frac{k}{${a}}`)} = \frac{k^{3}}{${6 * a ** 2}}`,
            tex`$k^{3} = ${6 * a ** 2 * area}$, so $k \approx ${solveForGradient(1 / 6)}$.`,
          ],
        };
      },
      // The area increases with k, so the given area must lie within the option's rounding interval.
      verify({ formulas: [line, curve, area] }, option) {
        const halfUnit = option.formula.value < 10 ? 0.005 : 0.05;
        const [least, greatest] = [-halfUnit, halfUnit].map((error) =>
          measureEnclosedArea([line, curve], 'x', { k: option.formula.value + error }),
        );
        return least <= area.value && area.value < greatest;
      },
    },
  ],
};
