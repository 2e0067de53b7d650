import { listSamples } from '@secantly/domain/questions/curves.js';

import { DX, DY, E } from '#authoring/calculusNotation.js';
import { createGraph, plotParametric, shadeRegion } from '#authoring/figures.js';
import {
  createFraction,
  formatMonomial,
  formatPolynomial,
  formatSignificant,
  math,
  tex,
} from '#authoring/format.js';
import { findRoots, integrate, isClose } from '#authoring/numerics.js';
import { createOptions, createRoundedOptions } from '#authoring/options.js';

/** Returns a graph of x = getX(y), shaded to the y-axis for y from `from` to `to`. */
function createRegionGraph(getX, [from, to]) {
  const top = 1.1 * to;
  const xValues = [0, ...listSamples(0, top, 10).map(getX)];
  const region = shadeRegion(getX, () => 0, [from, to]);
  return createGraph({
    description: 'The region between the curve and the y-axis is shaded.',
    xRange: [Math.floor(Math.min(...xValues)), Math.ceil(Math.max(...xValues))],
    yRange: [0, top],
    yAxis: to <= 5 ? { step: 1 } : undefined,
    height: 190,
    elements: [
      { ...region, points: region.points.map((point) => point.toReversed()) },
      plotParametric((y) => [getX(y), y], [0, top]),
    ],
  });
}

/** Inverts the displayed increasing curve y = f(x) numerically, and integrates x against y. */
function integrateInverse(curve, from, to) {
  const getX = (y) => findRoots((x) => curve.evaluate({ x }) - y, 0.01, 40, 1)[0];
  return integrate(getX, from, to, 1);
}

export default {
  id: 'area-against-y-axis',
  title: 'Area between a curve and the y-axis',
  syllabusCodes: ['AHL 5.17'],
  misconceptions: {
    wrongAxis: {
      label: 'Area measured to the x-axis',
      explanation: tex`You found the area between the curve and the $x$-axis. This region lies against the $y$-axis, so use horizontal strips: $\int x${DY}$.`,
    },
    xLimitsUsed: {
      label: 'x-values used as the limits',
      explanation: tex`You integrated with respect to $y$ between two $x$-coordinates. The limits must be values of the variable of integration, here $y$.`,
    },
    notRearranged: {
      label: 'Letters swapped, not rearranged',
      explanation: tex`You replaced $x$ by $y$ in the formula for the curve. The width of a strip is $x$, so make $x$ the subject first.`,
    },
    notIntegrated: {
      label: 'Limits substituted without integrating',
      explanation: tex`You put the limits into the expression for $x$ itself. That compares widths, not areas, so integrate first.`,
    },
    lowerLimitIgnored: {
      label: 'Lower limit ignored',
      explanation: tex`You evaluated the antiderivative only at the upper limit. Its value at the lower limit is not zero here, so subtract it.`,
    },
    signedAreaGiven: {
      label: 'Area left of the axis subtracted',
      explanation: tex`You integrated straight through the point where the curve crosses the $y$-axis. The part on the left counts as negative, so split the integral there and add the sizes.`,
    },
    onePartOnly: {
      label: 'Part left of the axis left out',
      explanation: tex`You counted only the part where $x$ is positive. The part to the left of the $y$-axis has area too, so add the size of its integral.`,
    },
    heightDividedInstead: {
      label: 'Height divided instead of area',
      explanation: tex`You divided the height of the region in the given ratio. The region is wider at the top, so equal heights hold unequal areas; compare integrals.`,
    },
  },
  templates: [
    {
      id: 'choose-integral',
      level: 1,
      generate(random) {
        const [k, from] = [random.drawInteger(2, 5), random.drawInteger(1, 2)];
        const to = from + random.drawInteger(1, 3);
        const formatIntegral = (lower, upper, integrand) =>
          tex`\displaystyle\int_{${lower}}^{${upper}} ${integrand}`;
        const width = tex`\frac{y^{2}}{${k ** 2}}`;
        const area = formatIntegral(k * from, k * to, width + DY);
        return {
          stem: tex`Which gives the area between $y = ${k}\sqrt{x}$ and the $y$-axis, from $y = ${k * from}$ to $y = ${k * to}$?`,
          figure: createRegionGraph((y) => (y / k) ** 2, [k * from, k * to]),
          ...createOptions(area, {
            wrongAxis: formatIntegral(from ** 2, to ** 2, tex`${k}\sqrt{x}${DX}`),
            xLimitsUsed: formatIntegral(from ** 2, to ** 2, width + DY),
            notRearranged: formatIntegral(k * from, k * to, tex`${k}\sqrt{y}${DY}`),
          }),
          solution: [
            tex`A horizontal strip has width $x = ${width}$.`,
            tex`The area is $${area}$.`,
          ],
        };
      },
      verify: ({ formulas: [curve, , from, to] }, option) =>
        option.formula.isEqualTo(integrateInverse(curve, from.value, to.value)),
    },
    {
      id: 'x-given-in-y',
      level: 2,
      generate(random) {
        const [b, from] = [random.drawInteger(1, 6), random.drawInteger(1, 2)];
        const to = from + random.drawInteger(1, 2);
        const getX = (y) => 3 * y ** 2 + b;
        const getAreaTo = (y) => y ** 3 + b * y;
        const area = getAreaTo(to) - getAreaTo(from);
        return {
          stem: tex`Find the area between $x = 3y^{2} + ${b}$ and the $y$-axis, from $y = ${from}$ to $y = ${to}$.`,
          figure: createRegionGraph(getX, [from, to]),
          ...createOptions(area, {
            notIntegrated: getX(to) - getX(from),
            lowerLimitIgnored: getAreaTo(to),
            wrongAxis: to * getX(to) - from * getX(from) - area,
          }),
          solution: [
            math`\displaystyle\int_{${from}}^{${to}} x${DY} = \left[${formatPolynomial([1, 0, b, 0], 'y')}\right]_{${from}}^{${to}}`,
            math`= ${getAreaTo(to)} - ${getAreaTo(from)} = ${area}`,
          ],
        };
      },
      verify: ({ formulas: [curve, , from, to] }, option) =>
        option.formula.isEqualTo(integrate(curve.toFunction('y'), from.value, to.value)),
    },
    {
      id: 'logarithmic-curve',
      level: 3,
      generate(random) {
        const [k, m] = [random.drawInteger(2, 5), random.drawInteger(2, 7)];
        const top = tex`${k}\ln(${m})`;
        const area = k * (m - 1);
        return {
          stem: tex`Find the area enclosed by $y = ${k}\ln(x)$, both axes and the line $y = ${top}$.`,
          figure: createRegionGraph((y) => Math.exp(y / k), [0, k * Math.log(m)]),
          ...createOptions(area, {
            wrongAxis: tex`${k * m}\ln(${m}) - ${area}`,
            lowerLimitIgnored: k * m,
            notIntegrated: m - 1,
          }),
          solution: [
            tex`Make $x$ the subject: $x = ${E}^{y/${k}}$.`,
            tex`The area is $\left[${k}${E}^{y/${k}}\right]_{0}^{${top}} = ${k * m} - ${k} = ${area}$.`,
          ],
        };
      },
      verify: ({ formulas: [curve, top] }, option) =>
        option.formula.isEqualTo(integrateInverse(curve, 0, top.value)),
    },
    {
      id: 'curve-crosses-axis',
      level: 4,
      generate(random) {
        const [a, root] = [random.drawInteger(1, 3), random.drawInteger(1, 3)];
        const to = root + random.drawInteger(1, 2);
        const getIntegralTo = (y) => createFraction(a * (y ** 3 - 3 * root ** 2 * y), 3);
        const left = getIntegralTo(root);
        const right = getIntegralTo(to).sub(left);
        return {
          stem: tex`Find the total area between $x = ${formatPolynomial([a, 0, -a * root ** 2], 'y')}$ and the $y$-axis, from $y = 0$ to $y = ${to}$.`,
          figure: createRegionGraph((y) => a * (y ** 2 - root ** 2), [0, to]),
          ...createOptions(right.sub(left), {
            signedAreaGiven: right.add(left).abs(),
            onePartOnly: right,
            notIntegrated: a * to ** 2,
          }),
          solution: [
            tex`The curve crosses the $y$-axis at $y = ${root}$.`,
            tex`$\int_{0}^{${root}} x${DY} = ${left}$ and $\int_{${root}}^{${to}} x${DY} = ${right}$.`,
            tex`The area is $${left.abs()} + ${right} = ${right.sub(left)}$.`,
          ],
        };
      },
      verify({ formulas: [curve, , from, to] }, option) {
        const area = integrate((y) => Math.abs(curve.evaluate({ y })), from.value, to.value, 60);
        return isClose(option.formula.value, area, 1e-4);
      },
    },
    {
      id: 'dividing-line',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [a, n] = [random.drawInteger(1, 4), random.drawInteger(2, 3)];
        const [top, partCount] = [random.drawInteger(6, 20), random.drawInteger(2, 4)];
        const getLevel = (exponent) => top / partCount ** (1 / exponent);
        const exponent = createFraction(n + 1, n);
        return {
          stem: tex`The region R, in the first quadrant, is enclosed by $y = ${formatMonomial(a, n)}$, the $y$-axis and $y = ${top}$. Exactly $\frac{1}{${partCount}}$ of its area lies below the line $y = k$. Find $k$.`,
          figure: createRegionGraph((y) => (y / a) ** (1 / n), [0, top]),
          ...createRoundedOptions(getLevel(exponent.valueOf()), {
            heightDividedInstead: top / partCount,
            notRearranged: getLevel(n + 1),
            notIntegrated: getLevel(1 / n),
          }),
          solution: [
            tex`$x$ is proportional to $y^{\frac{1}{${n}}}$, so the area below $y = k$ is proportional to $k^{${exponent}}$.`,
            tex`$k^{${exponent}} = \frac{1}{${partCount}} \times ${top}^{${exponent}}$, so $k \approx ${formatSignificant(getLevel(exponent.valueOf()))}$.`,
          ],
        };
      },
      // Measures each area with vertical strips between the curve and the horizontal line.
      verify({ formulas: [curve, , top, share] }, option) {
        const f = curve.toFunction();
        const getAreaBelow = (level) => {
          const [end] = findRoots((x) => f(x) - level, 0, 10, 1);
          return integrate((x) => level - f(x), 0, end, 1);
        };
        const expected = share.value * getAreaBelow(top.value);
        const k = option.formula.value;
        const margin = 5 * 10 ** (Math.floor(Math.log10(k)) - 3);
        return getAreaBelow(k - margin) < expected && expected < getAreaBelow(k + margin);
      },
    },
  ],
};
