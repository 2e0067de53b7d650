import { formatDecimal, formatDisplayStyle, formatPiValue } from '#authoring/apNotation.js';
import { createDiagram, plotParametric, shadeRegion } from '#authoring/figures.js';
import { formatSurd, math, tex } from '#authoring/format.js';
import { integrate } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';
import { isDecimalOf } from '#authoring/verifiers.js';

import {
  createConstant,
  createExponential,
  createPower,
  formatCurve,
  formatGroup,
  integrateCurve,
  shiftCurve,
  squareCurve,
  subtractCurves,
} from './curveAlgebra.js';
import {
  describeSolid,
  formatDiscIntegral,
  formatPiIntegral,
  formatWasherIntegral,
  isCrossSectionArea,
  isVolumeOfSolid,
  SET_UP_PROMPT,
} from './solids.js';

function createBeadFigure(sphereRadius, holeRadius) {
  const halfLength = Math.sqrt(sphereRadius ** 2 - holeRadius ** 2);
  const shadeSide = (sign) =>
    shadeRegion(
      (x) => sign * Math.sqrt(sphereRadius ** 2 - x ** 2),
      () => sign * holeRadius,
      [-halfLength, halfLength],
      { hasOutline: true },
    );
  const getCirclePoint = (angle) => [
    sphereRadius * Math.cos(angle),
    sphereRadius * Math.sin(angle),
  ];
  return createDiagram({
    description: 'A cut through the centre of the bead: a circle with a horizontal band removed.',
    points: [
      [-sphereRadius, -sphereRadius],
      [sphereRadius, sphereRadius],
    ],
    elements: [
      plotParametric(getCirclePoint, [0, 2 * Math.PI], { isDashed: true, tone: 'muted' }),
      [-1, 1].map(shadeSide),
      {
        type: 'segment',
        from: [-1.3 * sphereRadius, 0],
        to: [1.3 * sphereRadius, 0],
        isDashed: true,
      },
    ],
  });
}

export default {
  id: 'bc-washer-method',
  title: 'Washers about the x- or y-axis',
  syllabusCodes: ['BC 8.11'],
  misconceptions: {
    differenceSquared: {
      label: 'Subtracted the radii, then squared',
      explanation: tex`You used $\pi(R - r)^{2}$, the area of a disc as wide as the gap between the curves. A washer is a large disc with a small one removed, so its area is $\pi(R^{2} - r^{2})$.`,
    },
    holeIgnored: {
      label: 'Hole not removed',
      explanation: tex`You used only the outer radius, which fills in the hole. The region does not reach the axis, so subtract the inner disc: $\pi(R^{2} - r^{2})$.`,
    },
    radiiNotSquared: {
      label: 'Radii not squared',
      explanation: tex`You used $\pi(R - r)$, which is only $\pi$ times the width of the region. Both circles have areas, so square each radius before you subtract.`,
    },
    radiiSwapped: {
      label: 'Inner and outer radii swapped',
      explanation: tex`You subtracted the larger square from the smaller, which gives a negative volume. The outer radius belongs to the curve farther from the axis, and that need not be the upper curve.`,
    },
    wrongAxisUsed: {
      label: 'Revolved about the other axis',
      explanation: tex`You used the heights of the curves as radii, which revolves the region about the $x$-axis. About the $y$-axis the radii are $x$-values, so solve each equation for $x$ and integrate with respect to $y$.`,
    },
    cylinderSubtracted: {
      label: 'Hole treated as a plain cylinder',
      explanation: tex`You subtracted a cylinder as long as the diameter from the whole sphere. The piece removed has rounded ends, so integrate washers between the points where the hole meets the surface.`,
    },
  },
  templates: [
    {
      id: 'area-of-one-washer',
      level: 1,
      kind: 'solid',
      generate(random) {
        const [c, innerRadius, x] = [
          random.drawInteger(4, 7),
          random.drawInteger(2, 3),
          random.drawInteger(1, 3),
        ];
        const outerCurve = shiftCurve(createPower(1, 1), c);
        const innerCurve = createConstant(innerRadius);
        const solid = {
          axis: 'x',
          axisOffset: 0,
          range: [0, 4],
          outerCurve,
          innerCurve,
          sliceAt: x,
        };
        const outerRadius = x + c;
        const area = outerRadius ** 2 - innerRadius ** 2;
        return {
          stem: tex`${describeSolid(solid, [`y = x + ${c}`, `y = ${innerRadius}`, 'x = 0', 'x = 4'])} Find the area of the cross section at $x = ${x}$.`,
          solid,
          ...createOptions(
            area,
            {
              differenceSquared: (outerRadius - innerRadius) ** 2,
              holeIgnored: outerRadius ** 2,
              radiiNotSquared: outerRadius - innerRadius,
            },
            formatPiValue,
          ),
          solution: [
            tex`At $x = ${x}$ the outer radius is $${outerRadius}$ and the inner radius is $${innerRadius}$.`,
            math`A = \pi(${outerRadius}^{2} - ${innerRadius}^{2}) = ${area}\pi`,
          ],
        };
      },
      verify: isCrossSectionArea,
    },
    {
      id: 'set-up-about-x-axis',
      level: 2,
      kind: 'solid',
      generate(random) {
        const baseCurve = random.drawItem([createPower(1, 2), createExponential(1)]);
        const outerCurve = shiftCurve(baseCurve, random.drawInteger(2, 5));
        const innerCurve = createPower(random.drawInteger(1, 2), 1);
        const range = [0, random.drawInteger(1, 3)];
        const solid = { axis: 'x', axisOffset: 0, range, outerCurve, innerCurve };
        const gap = subtractCurves(outerCurve, innerCurve);
        const volume = formatWasherIntegral(outerCurve, innerCurve, range);
        const curveEquations = [outerCurve, innerCurve].map((curve) => `y = ${formatCurve(curve)}`);
        return {
          stem: tex`${describeSolid(solid, [...curveEquations, ...range.map((x) => `x = ${x}`)])} ${SET_UP_PROMPT}`,
          solid,
          ...createOptions(
            volume,
            {
              differenceSquared: formatDiscIntegral(gap, range),
              holeIgnored: formatDiscIntegral(outerCurve, range),
              radiiNotSquared: formatPiIntegral(formatGroup(gap), range),
            },
            formatDisplayStyle,
          ),
          solution: [
            tex`The outer radius is $R = ${formatCurve(outerCurve)}$ and the inner radius is $r = ${formatCurve(innerCurve)}$.`,
            tex`Integrate $\pi(R^{2} - r^{2})$: $$${volume}$$`,
          ],
        };
      },
      verify: isVolumeOfSolid,
    },
    {
      id: 'set-up-about-y-axis',
      level: 3,
      kind: 'solid',
      generate(random) {
        const [m, exponent] = [random.drawInteger(2, 9), random.drawInteger(2, 3)];
        // With this slope, x = slope * y meets x = y^exponent at y = m.
        const slope = m ** (exponent - 1);
        if (slope > 36) return null;
        const [outerCurve, innerCurve] = [createPower(slope, 1), createPower(1, exponent)];
        const range = [0, m];
        const solid = { axis: 'y', axisOffset: 0, range, outerCurve, innerCurve };
        const root = exponent === 2 ? tex`\sqrt{x}` : tex`\sqrt[3]{x}`;
        const line = tex`\frac{x}{${slope}}`;
        const xRange = [0, slope * m];
        const volume = formatWasherIntegral(outerCurve, innerCurve, range, 'y');
        return {
          stem: tex`${describeSolid(solid, [`y = ${root}`, `y = ${line}`], 'The first-quadrant region')} ${SET_UP_PROMPT}`,
          solid,
          ...createOptions(
            volume,
            {
              differenceSquared: formatDiscIntegral(
                subtractCurves(outerCurve, innerCurve),
                range,
                'y',
              ),
              radiiSwapped: formatWasherIntegral(innerCurve, outerCurve, range, 'y'),
              wrongAxisUsed: formatPiIntegral(
                tex`\left[(${root})^{2} - \left(${line}\right)^{2}\right]`,
                xRange,
              ),
              'bc-disc-method.boundsFromOtherAxis': formatWasherIntegral(
                outerCurve,
                innerCurve,
                xRange,
                'y',
              ),
            },
            formatDisplayStyle,
          ),
          solution: [
            tex`Solve for $x$: the curve is $x = y^{${exponent}}$ and the line is $x = ${slope}y$. They meet at $y = 0$ and $y = ${m}$.`,
            tex`The line is farther from the $y$-axis, so it gives the outer radius: $$${volume}$$`,
          ],
        };
      },
      verify: isVolumeOfSolid,
    },
    {
      id: 'volume-between-intersections',
      level: 4,
      kind: 'solid',
      generate(random) {
        const [a, root, c] = [
          random.drawInteger(1, 2),
          random.drawInteger(1, 2),
          random.drawInteger(1, 4),
        ];
        const outerCurve = createConstant(c + a * root ** 2);
        const innerCurve = shiftCurve(createPower(a, 2), c);
        const range = [-root, root];
        const solid = { axis: 'x', axisOffset: 0, range, outerCurve, innerCurve };
        const gap = subtractCurves(outerCurve, innerCurve);
        const integrand = subtractCurves(squareCurve(outerCurve), squareCurve(innerCurve));
        const volume = integrateCurve(integrand, range);
        return {
          stem: tex`${describeSolid(
            solid,
            [innerCurve, outerCurve].map((curve) => `y = ${formatCurve(curve)}`),
          )} Find the volume of the solid.`,
          solid,
          ...createOptions(
            volume,
            {
              differenceSquared: integrateCurve(squareCurve(gap), range),
              holeIgnored: integrateCurve(squareCurve(outerCurve), range),
              radiiNotSquared: integrateCurve(gap, range),
              'bc-discs-about-other-lines.halfRegionUsed': volume.div(2),
            },
            formatPiValue,
          ),
          solution: [
            tex`The graphs meet at $x = \pm ${root}$, and the line is farther from the axis: $$${formatWasherIntegral(outerCurve, innerCurve, range)}$$`,
            tex`The integrand simplifies to $${formatCurve(integrand)}$, which gives ${formatPiValue(volume)}.`,
          ],
        };
      },
      verify: isVolumeOfSolid,
    },
    {
      id: 'drilled-sphere',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const sphereRadius = random.drawInteger(5, 9);
        const holeRadius = random.drawInteger(2, sphereRadius - 2);
        const squaredHalfLength = sphereRadius ** 2 - holeRadius ** 2;
        const halfLength = Math.sqrt(squaredHalfLength);
        const integrateSlices = (getAreaOverPi) =>
          Math.PI *
          integrate(
            (x) => getAreaOverPi(Math.sqrt(sphereRadius ** 2 - x ** 2)),
            -halfLength,
            halfLength,
          );
        const volume = (4 / 3) * Math.PI * halfLength ** 3;
        const remainderOverPi = (4 / 3) * sphereRadius ** 3 - 2 * sphereRadius * holeRadius ** 2;
        const bound = formatSurd(squaredHalfLength);
        return {
          stem: tex`A bead is made by drilling a hole of radius $${holeRadius}$ mm through the centre of a sphere of radius $${sphereRadius}$ mm. Find the volume of the bead in mm³.`,
          figure: createBeadFigure(sphereRadius, holeRadius),
          ...createOptions(
            volume,
            {
              differenceSquared: integrateSlices((radius) => (radius - holeRadius) ** 2),
              radiiNotSquared: integrateSlices((radius) => radius - holeRadius),
              cylinderSubtracted: Math.PI * remainderOverPi,
            },
            formatDecimal,
          ),
          solution: [
            tex`Revolve the region between $y = \sqrt{${sphereRadius ** 2} - x^{2}}$ and $y = ${holeRadius}$ about the $x$-axis. They meet at $x = \pm ${bound}$.`,
            tex`$R^{2} - r^{2} = ${squaredHalfLength} - x^{2}$, so $$V = ${formatPiIntegral(`(${squaredHalfLength} - x^{2})`, [`-${bound}`, bound])}$$`,
            tex`This is about ${formatDecimal(volume)} mm³.`,
          ],
        };
      },
      // Adds cylindrical shells from the hole out to the surface.
      verify({ numbers: [holeRadius, sphereRadius] }, option) {
        const getShellArea = (r) => 2 * Math.PI * r * 2 * Math.sqrt(sphereRadius ** 2 - r ** 2);
        return isDecimalOf(option, integrate(getShellArea, holeRadius, sphereRadius));
      },
    },
  ],
};
