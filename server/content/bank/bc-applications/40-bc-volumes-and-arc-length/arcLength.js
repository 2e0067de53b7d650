import { listSamples } from '@secantly/domain/questions/curves.js';

import { formatDecimal, formatDisplayStyle, formatIntegral } from '#authoring/apNotation.js';
import {
  createFraction,
  formatMonomial,
  formatPolynomial,
  formatSurd,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { findRoots, integrate, isClose, sumValues } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';
import { isDecimalOf, readIntegrand } from '#authoring/verifiers.js';

import { createRegionFigure } from './regions.js';

const CHORD_COUNT = 2000;
const CHORD_TOLERANCE = 1e-5;

/** Approximates the length of y = f(x) by short chords, without using a derivative. */
function measureLength(f, from, to) {
  const points = listSamples(from, to, CHORD_COUNT).map((x) => [x, f(x)]);
  return sumValues(
    points.slice(1).map(([x, y], index) => Math.hypot(x - points[index][0], y - points[index][1])),
  );
}

function isLengthOfCurve({ formulas: [curve, from, to] }, option) {
  return isClose(
    option.formula.value,
    measureLength(curve.toFunction(), from.value, to.value),
    CHORD_TOLERANCE,
  );
}

const integrateLength = (getSlope, range) => integrate((x) => Math.hypot(1, getSlope(x)), ...range);

export default {
  id: 'bc-arc-length',
  title: 'Arc length',
  syllabusCodes: ['BC 8.13'],
  misconceptions: {
    derivativeNotSquared: {
      label: 'Derivative not squared',
      explanation: tex`You used $\sqrt{1 + f'(x)}$. The formula comes from Pythagoras, so the slope is squared: $\sqrt{1 + (f'(x))^{2}}$.`,
    },
    functionUsed: {
      label: 'Function used in place of its slope',
      explanation: tex`You put $f(x)$ where $f'(x)$ belongs. Length depends on how steep the curve is and not on how high it is, so the integrand is $\sqrt{1 + (f'(x))^{2}}$.`,
    },
    rootOmitted: {
      label: 'Square root left out',
      explanation: tex`You integrated $1 + (f'(x))^{2}$. That is the square of the length per unit of $x$, so take its square root before integrating.`,
    },
    rootSplit: {
      label: 'Root taken term by term',
      explanation: tex`You simplified $\sqrt{1 + (f'(x))^{2}}$ to $1 + |f'(x)|$. That adds the run and the rise instead of finding the hypotenuse. The root of a sum does not split.`,
    },
    chordUsed: {
      label: 'Straight distance between the ends',
      explanation: tex`You measured the straight line between the endpoints of the curve. A curved path is longer than that, so integrate $\sqrt{1 + (f'(x))^{2}}$ along it.`,
    },
    straightSideOmitted: {
      label: 'Straight side left out',
      explanation: tex`You found only the length of the curved part. A perimeter goes all the way round, so add the straight side too.`,
    },
    initialValueIgnored: {
      label: 'Known point not used',
      explanation: tex`You integrated the slope and took the constant to be $0$. The length fixes only the shape of the curve, so use the known point to find its height.`,
    },
  },
  templates: [
    {
      id: 'set-up-length',
      level: 1,
      generate(random) {
        const [a, n] = [random.drawInteger(1, 4), random.drawInteger(2, 4)];
        const range = [random.drawInteger(0, 1), random.drawInteger(2, 3)];
        const slope = formatMonomial(a * n, n - 1);
        const squaredSlope = formatMonomial((a * n) ** 2, 2 * n - 2);
        const formatLength = (term) => formatIntegral(tex`\sqrt{1 + ${term}}`, range);
        return {
          stem: tex`Which integral gives the length of $y = ${formatMonomial(a, n)}$ from $x = ${range[0]}$ to $x = ${range[1]}$?`,
          ...createOptions(
            formatLength(squaredSlope),
            {
              derivativeNotSquared: formatLength(slope),
              functionUsed: formatLength(formatMonomial(a ** 2, 2 * n)),
              rootOmitted: formatIntegral(`(1 + ${squaredSlope})`, range),
              rootSplit: formatIntegral(`(1 + ${slope})`, range),
            },
            formatDisplayStyle,
          ),
          solution: [
            tex`$y' = ${slope}$, so $(y')^{2} = ${squaredSlope}$.`,
            tex`Integrate $\sqrt{1 + (y')^{2}}$: $$L = ${formatLength(squaredSlope)}$$`,
          ],
        };
      },
      verify: isLengthOfCurve,
    },
    {
      id: 'distance-along-path',
      level: 2,
      allowsCalculator: true,
      generate(random) {
        const [a, end] = [random.drawInteger(2, 5), random.drawInteger(3, 8)];
        const range = [1, end];
        const length = integrateLength((x) => a / x, range);
        return {
          stem: tex`A hiker follows the path $y = ${a}\ln(x)$ from $x = 1$ to $x = ${end}$, with distances in kilometres. How many kilometres does the hiker walk?`,
          ...createOptions(
            length,
            {
              derivativeNotSquared: integrate((x) => Math.sqrt(1 + a / x), ...range),
              functionUsed: integrateLength((x) => a * Math.log(x), range),
              rootOmitted: integrate((x) => 1 + (a / x) ** 2, ...range),
              chordUsed: Math.hypot(end - 1, a * Math.log(end)),
            },
            formatDecimal,
          ),
          solution: [
            tex`$y' = \frac{${a}}{x}$, so the distance is $$${formatIntegral(tex`\sqrt{1 + \frac{${a ** 2}}{x^{2}}}`, range)}$$`,
            tex`A calculator gives ${formatDecimal(length)} km.`,
          ],
        };
      },
      verify: ({ formulas: [curve, from, to] }, option) =>
        isDecimalOf(option, measureLength(curve.toFunction(), from.value, to.value)),
    },
    {
      id: 'exact-length',
      level: 3,
      generate(random) {
        // y = (2/3)(x + c)^(3/2) has 1 + (y')² = x + c + 1, a perfect square at both bounds.
        const [c, root] = [random.drawInteger(1, 6), random.drawInteger(2, 5)];
        const squaredSlope = root ** 2 - 1;
        const range = [-c, squaredSlope - c];
        const length = createFraction(2 * (root ** 3 - 1), 3);
        const rise = formatSurd(squaredSlope, createFraction(2 * squaredSlope, 3));
        return {
          stem: tex`Find the length of $y = \frac{2}{3}(x + ${c})^{3/2}$ from $x = ${range[0]}$ to $x = ${range[1]}$.`,
          ...createOptions(length, {
            rootOmitted: createFraction(root ** 4 - 1, 2),
            rootSplit: `${squaredSlope} + ${rise}`,
            chordUsed: formatSurd(9 + 4 * squaredSlope, createFraction(squaredSlope, 3)),
          }),
          solution: [
            tex`$y' = \sqrt{x + ${c}}$, so $1 + (y')^{2} = x + ${c + 1}$.`,
            tex`$$L = ${formatIntegral(tex`\sqrt{x + ${c + 1}}`, range)}$$`,
            tex`An antiderivative is $\frac{2}{3}(x + ${c + 1})^{3/2}$, so $L = \frac{2}{3}(${root ** 3} - 1) = ${length}$.`,
          ],
        };
      },
      verify: isLengthOfCurve,
    },
    {
      id: 'curve-from-integral',
      level: 4,
      generate(random) {
        const [n, a] = [random.drawInteger(1, 2), random.drawInteger(1, 4)];
        const [slopeCoefficient, y] = [a * (n + 1), random.drawInteger(1, 9)];
        const end = random.drawInteger(2, 3);
        const computeEndValue = (coefficient, exponent) =>
          createFraction(coefficient)
            .mul(end ** exponent - 1)
            .add(y);
        const endValue = computeEndValue(a, n + 1);
        const squaredSlope = formatMonomial(slopeCoefficient ** 2, 2 * n);
        return {
          stem: tex`The function $f$ is increasing and $f(1) = ${y}$. For every $b > 1$, the length of its graph from $x = 1$ to $x = b$ is $$${formatIntegral(tex`\sqrt{1 + ${squaredSlope}}`, [1, 'b'])}$$ Find $f(${end})$.`,
          ...createOptions(endValue, {
            derivativeNotSquared: computeEndValue(
              createFraction(slopeCoefficient ** 2, 2 * n + 1),
              2 * n + 1,
            ),
            functionUsed: slopeCoefficient * end ** n,
            initialValueIgnored: a * end ** (n + 1),
          }),
          solution: [
            tex`$(f'(x))^{2} = ${squaredSlope}$ and $f$ is increasing, so $f'(x) = ${formatMonomial(slopeCoefficient, n)}$.`,
            tex`$f(x) = ${formatMonomial(a, n + 1)} + C$, and $f(1) = ${y}$ gives $C = ${y - a}$.`,
            math`f(${end}) = ${endValue}`,
          ],
        };
      },
      verify({ formula, formulas }, option) {
        const getSpeed = readIntegrand(formula).toFunction();
        const rise = integrate(
          (x) => Math.sqrt(getSpeed(x) ** 2 - 1),
          1,
          formulas.at(-1).numbers[0],
        );
        return option.formula.isEqualTo(formulas[1].value + rise);
      },
    },
    {
      id: 'perimeter-of-region',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [m, left] = [random.drawInteger(1, 3), -random.drawInteger(1, 3)];
        const range = [left, m - left];
        const c = -left * range[1];
        const a = random.drawInteger(1, 2);
        const [upper, lower] = [(x) => a * (m * x + c), (x) => a * x ** 2];
        const width = range[1] - left;
        const side = Math.hypot(width, a * m * width);
        const arc = integrateLength((x) => 2 * a * x, range);
        return {
          stem: tex`Find the perimeter of the region bounded by $y = ${formatTerm(a, 'x^{2}')}$ and $y = ${formatPolynomial([a * m, a * c])}$.`,
          figure: createRegionFigure({
            description: 'The region above a parabola and below a rising line.',
            upper,
            lower,
            range,
          }),
          ...createOptions(
            arc + side,
            {
              straightSideOmitted: arc,
              chordUsed: 2 * side,
              functionUsed: integrateLength(lower, range) + integrateLength(upper, range),
              rootOmitted: integrate((x) => 2 + (2 * a * x) ** 2 + (a * m) ** 2, ...range),
            },
            formatDecimal,
          ),
          solution: [
            tex`The graphs meet at $(${left}, ${lower(left)})$ and $(${range[1]}, ${lower(range[1])})$, so the straight side is about ${formatDecimal(side)}.`,
            tex`The arc is $$${formatIntegral(tex`\sqrt{1 + ${4 * a ** 2}x^{2}}`, range)}$$ which is about ${formatDecimal(arc)}.`,
            tex`Adding the unrounded lengths gives ${formatDecimal(arc + side)}.`,
          ],
        };
      },
      verify({ formulas }, option) {
        const [f, g] = formulas.map((formula) => formula.toFunction());
        const range = findRoots((x) => f(x) - g(x), -9, 9);
        return isDecimalOf(option, measureLength(f, ...range) + measureLength(g, ...range));
      },
    },
  ],
};
