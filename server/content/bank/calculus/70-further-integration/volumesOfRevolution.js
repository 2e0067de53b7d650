import { evaluateCurve, listSamples } from '@secantly/domain/questions/curves.js';

import { DX, DY, E, formatExponential } from '#authoring/calculusNotation.js';
import {
  createFraction,
  formatPiMultiple,
  formatSignificant,
  math,
  tex,
} from '#authoring/format.js';
import { findRoots, integrate } from '#authoring/numerics.js';
import { createOptions, createRoundedOptions } from '#authoring/options.js';

const createPowerCurve = (coefficient, exponent) => [{ type: 'power', coefficient, exponent }];

const formatVolume = (factor, [from, to], integrand) =>
  tex`\displaystyle ${factor}\int_{${from}}^{${to}} ${integrand}`;

/** Sums the widget's discs or washers along its axis, up to `end`. */
function computeVolume({ range, outerCurve, innerCurve = [] }, end = range[1]) {
  const getSectionArea = (position) =>
    Math.PI * (evaluateCurve(outerCurve, position) ** 2 - evaluateCurve(innerCurve, position) ** 2);
  return integrate(getSectionArea, range[0], end);
}

/** Whether the widget's boundaries lie on the curves that the stem displays first. */
function isSolidOfStem({ formulas, solid: { axis, range, outerCurve, innerCurve } }) {
  const curves = innerCurve ? [outerCurve, innerCurve] : [outerCurve];
  return curves.every((curve) =>
    listSamples(...range, 3).every((position) => {
      const radius = evaluateCurve(curve, position);
      const point = axis === 'x' ? { x: position, y: radius } : { x: radius, y: position };
      return formulas.slice(0, curves.length).some((formula) => formula.isSatisfiedBy(point));
    }),
  );
}

const isVolumeOfSolid = (stem, option) =>
  isSolidOfStem(stem) && option.formula.isEqualTo(computeVolume(stem.solid));

export default {
  id: 'volumes-of-revolution',
  title: 'Volumes of revolution',
  syllabusCodes: ['AHL 5.17'],
  misconceptions: {
    radiusNotSquared: {
      label: 'Radius not squared',
      explanation: tex`You integrated $\pi$ times the radius. Each slice is circular, with area $\pi r^{2}$, so square the radius before you integrate.`,
    },
    piOmitted: {
      label: 'π left out',
      explanation: tex`You integrated the square of the radius alone, which gives square slices. The slices are circular, so multiply by $\pi$.`,
    },
    circumferenceUsed: {
      label: 'Circumference used instead of area',
      explanation: tex`You integrated $2\pi r$, the distance round each slice. A volume is built from the areas of the slices, $\pi r^{2}$.`,
    },
    wrongAxis: {
      label: 'Rotated about the other axis',
      explanation: tex`You used the formula for the other axis. About the $x$-axis the radius is $y$ and you integrate in $x$; about the $y$-axis the radius is $x$ and you integrate in $y$.`,
    },
    xLimitsUsed: {
      label: 'x-values used as the limits',
      explanation: tex`You integrated with respect to $y$ between two $x$-coordinates. The slices are stacked along the $y$-axis, so the limits are $y$-values.`,
    },
    notRearranged: {
      label: 'Letters swapped, not rearranged',
      explanation: tex`You replaced $x$ by $y$ in the formula for the curve and squared that. The radius is $x$, so make $x$ the subject first.`,
    },
    coefficientNotSquared: {
      label: 'Coefficient not squared',
      explanation: tex`You squared the function but not the number in front of it. The whole radius is squared: $(af)^{2} = a^{2}f^{2}$.`,
    },
    lowerLimitIgnored: {
      label: 'Lower limit assumed to give zero',
      explanation: tex`You substituted only the upper limit. Since $${E}^{0} = 1$, the lower limit contributes too and must be subtracted.`,
    },
    differenceSquared: {
      label: 'Difference of the radii squared',
      explanation: tex`You subtracted the radii and then squared. A slice is a large disc with a small disc removed, so its area is $\pi(R^{2} - r^{2})$, not $\pi(R - r)^{2}$.`,
    },
    holeIgnored: {
      label: 'The hole not removed',
      explanation: tex`You rotated everything between the outer curve and the axis. The region does not reach the axis, so subtract the volume made by the inner curve.`,
    },
  },
  templates: [
    {
      id: 'discs-about-x-axis',
      level: 1,
      kind: 'solid',
      generate(random) {
        const [a, from] = [random.drawInteger(2, 4), random.drawInteger(0, 1)];
        const range = [from, from + random.drawInteger(3, 6)];
        const [radius, squaredRadius] = [tex`${a}\sqrt{x}`, `${a ** 2}x`];
        const volume = formatVolume('\\pi', range, squaredRadius + DX);
        return {
          stem: tex`The region under $y = ${radius}$, from $x = ${from}$ to $x = ${range[1]}$, is rotated through $2\pi$ about the $x$-axis. Which gives the volume?`,
          solid: { axis: 'x', axisOffset: 0, range, outerCurve: createPowerCurve(a, 0.5) },
          ...createOptions(volume, {
            radiusNotSquared: formatVolume('\\pi', range, radius + DX),
            coefficientNotSquared: formatVolume('\\pi', range, `${a}x${DX}`),
            circumferenceUsed: formatVolume('2\\pi', range, radius + DX),
          }),
          solution: [
            tex`Each slice is a disc of area $\pi y^{2}$, and $y^{2} = ${squaredRadius}$.`,
            math`V = ${volume}`,
          ],
        };
      },
      verify: isVolumeOfSolid,
    },
    {
      id: 'discs-about-y-axis',
      level: 2,
      kind: 'solid',
      generate(random) {
        const [a, end] = [random.drawInteger(2, 6), random.drawInteger(1, 3)];
        const range = [0, a * end ** 2];
        const squaredRadius = tex`\frac{y}{${a}}`;
        const volume = formatVolume('\\pi', range, squaredRadius + DY);
        return {
          stem: tex`The region between $y = ${a}x^{2}$ and the $y$-axis, from the origin to the point $(${end}, ${range[1]})$, is rotated through $2\pi$ about the $y$-axis. Which gives the volume?`,
          solid: { axis: 'y', axisOffset: 0, range, outerCurve: createPowerCurve(a ** -0.5, 0.5) },
          ...createOptions(volume, {
            wrongAxis: formatVolume('\\pi', [0, end], `${a ** 2}x^{4}${DX}`),
            xLimitsUsed: formatVolume('\\pi', [0, end], squaredRadius + DY),
            notRearranged: formatVolume('\\pi', range, `${a ** 2}y^{4}${DY}`),
          }),
          solution: [
            tex`Each slice is a disc of radius $x$, and $x^{2} = ${squaredRadius}$.`,
            tex`$y$ runs from $0$ to $${range[1]}$, so $V = ${volume}$.`,
          ],
        };
      },
      verify: isVolumeOfSolid,
    },
    {
      id: 'exact-volume',
      level: 3,
      kind: 'solid',
      generate(random) {
        const [a, divisor] = [random.drawInteger(2, 5), random.drawItem([2, 4])];
        const end = divisor * random.drawItem([0.5, 1, 1.5]);
        const exponent = createFraction(2 * end, divisor);
        const scale = (a ** 2 * divisor) / 2;
        const formatResult = (coefficient, power) =>
          tex`${formatPiMultiple(coefficient)}(${formatExponential(power, '')} - 1)`;
        return {
          stem: tex`The region under $y = ${a}${E}^{x/${divisor}}$, from $x = 0$ to $x = ${end}$, is rotated through $2\pi$ about the $x$-axis. Find the volume.`,
          solid: {
            axis: 'x',
            axisOffset: 0,
            range: [0, end],
            outerCurve: [{ type: 'exp', coefficient: a, rate: 1 / divisor }],
          },
          ...createOptions(formatResult(scale, exponent), {
            radiusNotSquared: formatResult(a * divisor, exponent.div(2)),
            circumferenceUsed: formatResult(2 * a * divisor, exponent.div(2)),
            coefficientNotSquared: formatResult(scale / a, exponent),
          }),
          solution: [
            math`V = ${formatVolume('\\pi', [0, end], a ** 2 + formatExponential(createFraction(2, divisor)) + DX)}`,
            math`= \pi\left[${scale}${formatExponential(createFraction(2, divisor))}\right]_{0}^{${end}} = ${formatResult(scale, exponent)}`,
          ],
        };
      },
      verify: isVolumeOfSolid,
    },
    {
      id: 'washers',
      level: 4,
      kind: 'solid',
      generate(random) {
        // At m = 5 two distractors about the y-axis are equal in value.
        const [m, axis] = [random.drawItem([2, 3, 4, 6, 7, 8]), random.drawItem(['x', 'y'])];
        const { outer, inner, outerSquared, innerSquared, ...solid } = {
          x: {
            range: [0, m],
            outerCurve: createPowerCurve(m, 1),
            innerCurve: createPowerCurve(1, 2),
            outer: `${m}x`,
            inner: 'x^{2}',
            outerSquared: `${m ** 2}x^{2}`,
            innerSquared: 'x^{4}',
          },
          y: {
            range: [0, m ** 2],
            outerCurve: createPowerCurve(1, 0.5),
            innerCurve: createPowerCurve(1 / m, 1),
            outer: '\\sqrt{y}',
            inner: tex`\frac{y}{${m}}`,
            outerSquared: 'y',
            innerSquared: tex`\frac{y^{2}}{${m ** 2}}`,
          },
        }[axis];
        const formatIntegral = (integrand) =>
          formatVolume('\\pi', solid.range, integrand + (axis === 'x' ? DX : DY));
        const volume = formatIntegral(tex`\left(${outerSquared} - ${innerSquared}\right)`);
        return {
          stem: tex`The region enclosed by $y = ${m}x$ and $y = x^{2}$ is rotated through $2\pi$ about the $${axis}$-axis. Which gives the volume?`,
          solid: { axis, axisOffset: 0, ...solid },
          ...createOptions(volume, {
            differenceSquared: formatIntegral(tex`\left(${outer} - ${inner}\right)^{2}`),
            radiusNotSquared: formatIntegral(tex`\left(${outer} - ${inner}\right)`),
            holeIgnored: formatIntegral(outerSquared),
          }),
          solution: [
            tex`The curves meet at $(0, 0)$ and $(${m}, ${m ** 2})$.`,
            tex`The outer radius is $${outer}$ and the inner radius is $${inner}$.`,
            math`V = ${volume}`,
          ],
        };
      },
      verify: isVolumeOfSolid,
    },
    {
      id: 'depth-in-vase',
      level: 5,
      kind: 'solid',
      allowsCalculator: true,
      generate(random) {
        const [a, k] = [random.drawInteger(2, 4), random.drawItem([8, 10, 12, 14])];
        const [volume, height] = [50 * random.drawInteger(3, 12), 20];
        const getDepth = (scale, rate) => Math.log(1 + volume / scale) / rate;
        const scale = (a ** 2 * k) / 2;
        const depth = getDepth(Math.PI * scale, 2 / k);
        const distractors = {
          radiusNotSquared: getDepth(Math.PI * a * k, 1 / k),
          piOmitted: getDepth(scale, 2 / k),
          circumferenceUsed: getDepth(2 * Math.PI * a * k, 1 / k),
          lowerLimitIgnored: (k / 2) * Math.log(volume / (Math.PI * scale)),
        };
        if (Object.values(distractors).some((value) => value < 1 || value > height)) return null;
        return {
          stem: tex`The inside of a flat-bottomed vase is formed by rotating $$y = ${k}\ln\left(\frac{x}{${a}}\right)$$ about the $y$-axis for $0 \le y \le ${height}$, in cm. A florist pours in $${volume}$ cm³ of water. Find the depth of the water, in cm.`,
          solid: {
            axis: 'y',
            axisOffset: 0,
            range: [0, height],
            outerCurve: [{ type: 'exp', coefficient: a, rate: 1 / k }],
          },
          ...createRoundedOptions(depth, distractors),
          solution: [
            tex`$x = ${a}${E}^{y/${k}}$, so $x^{2} = ${a ** 2}${E}^{y/${k / 2}}$.`,
            tex`At depth $h$, $V = \pi\int_{0}^{h} x^{2}${DY} = ${scale}\pi(${E}^{h/${k / 2}} - 1)$.`,
            tex`Setting $V = ${volume}$ gives $h \approx ${formatSignificant(depth)}$.`,
          ],
        };
      },
      verify(stem, option) {
        const { solid, formulas } = stem;
        const getExcess = (depth) => computeVolume(solid, depth) - formulas.at(-1).value;
        const [depth] = findRoots(getExcess, ...solid.range, 1);
        return isSolidOfStem(stem) && option.formula.isRoundedFrom(depth);
      },
    },
  ],
};
