import { formatDecimal } from '#authoring/apNotation.js';
import { createFraction, formatTerm, math, tex } from '#authoring/format.js';
import { findRoots, integrate, isClose } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import {
  createConstant,
  createPower,
  formatCurve,
  shiftCurve,
  subtractCurves,
  toFunction,
} from './curveAlgebra.js';
import { createRegionFigure } from './regions.js';
import {
  describeSolid,
  formatDiscIntegral,
  formatPiIntegral,
  formatWasherIntegral,
  isVolumeOfSolid,
  measureRadii,
  measureSweptArea,
  SET_UP_PROMPT,
} from './solids.js';

const formatRadii = ([outerRadius, innerRadius]) => tex`$R = ${outerRadius}$, $r = ${innerRadius}$`;
const formatEquations = (curves) => curves.map((curve) => `y = ${formatCurve(curve)}`);

export default {
  id: 'bc-washers-about-other-lines',
  title: 'Washers about other lines',
  syllabusCodes: ['BC 8.12'],
  misconceptions: {
    axisShiftIgnored: {
      label: 'Radii measured from the wrong axis',
      explanation: tex`You used the curves' own coordinates as the radii, which revolves the region about a coordinate axis. Measure both radii from the line that the region revolves about.`,
    },
    shiftSignReversed: {
      label: 'Line added instead of subtracted',
      explanation: tex`You added the line's coordinate to each curve. Each radius is a difference of coordinates: from $y = 5$ it is $|y - 5|$, and from $y = -5$ it is $|y + 5|$.`,
    },
    onlyOuterRadiusShifted: {
      label: 'Only the outer radius adjusted',
      explanation: tex`You measured the outer radius from the line but the inner radius from the coordinate axis. Both circles of a washer have the same centre, so measure both from the line.`,
    },
    nearerCurveAsOuter: {
      label: 'Nearer curve taken as the outer radius',
      explanation: tex`You took the curve with the larger coordinate as the outer one. Here the axis lies beyond that curve, so it is the nearer one. The outer radius goes to the curve farther from the axis.`,
    },
    gapAsOuterRadius: {
      label: 'Width of the region taken as a radius',
      explanation: tex`You measured the outer radius from one curve to the other. That is only the width of the ring. The outer radius runs all the way from the axis to the farther curve.`,
    },
  },
  templates: [
    {
      id: 'radii-of-one-washer',
      level: 1,
      kind: 'solid',
      generate(random) {
        const [m, k] = [random.drawInteger(4, 6), -random.drawInteger(1, 3)];
        const x = random.drawInteger(2, m - 1);
        const [outerCurve, innerCurve] = [createPower(m, 1), createPower(1, 2)];
        const solid = {
          axis: 'x',
          axisOffset: k,
          range: [0, m],
          outerCurve,
          innerCurve,
          sliceAt: x,
        };
        const [top, bottom] = [m * x, x ** 2];
        return {
          stem: tex`${describeSolid(solid, formatEquations([outerCurve, innerCurve]))} Find the outer radius $R$ and inner radius $r$ of the washer at $x = ${x}$.`,
          solid,
          ...createOptions(
            [top - k, bottom - k],
            {
              axisShiftIgnored: [top, bottom],
              shiftSignReversed: [top + k, bottom + k],
              onlyOuterRadiusShifted: [top - k, bottom],
              gapAsOuterRadius: top - bottom > bottom - k ? [top - bottom, bottom - k] : null,
            },
            formatRadii,
          ),
          solution: [
            tex`At $x = ${x}$ the region runs from $y = ${bottom}$ to $y = ${top}$.`,
            tex`From the line, $R = ${top} - (${k}) = ${top - k}$ and $r = ${bottom} - (${k}) = ${bottom - k}$.`,
          ],
        };
      },
      verify: (stem, option) =>
        measureRadii(stem, stem.formulas.at(-1).value).every((radius, index) =>
          option.formulas[index].isEqualTo(radius),
        ),
    },
    {
      id: 'set-up-with-axis-below',
      level: 2,
      kind: 'solid',
      generate(random) {
        const [root, k] = [random.drawInteger(2, 4), -random.drawInteger(1, 6)];
        const [outerCurve, innerCurve] = [createConstant(root ** 2), createPower(1, 2)];
        if (root ** 2 + k <= 0) return null;
        const range = [-root, root];
        const solid = { axis: 'x', axisOffset: k, range, outerCurve, innerCurve };
        const [outerRadius, innerRadius] = [outerCurve, innerCurve].map((curve) =>
          shiftCurve(curve, -k),
        );
        const volume = formatWasherIntegral(outerRadius, innerRadius, range);
        return {
          stem: tex`${describeSolid(solid, formatEquations([innerCurve, outerCurve]))} ${SET_UP_PROMPT}`,
          solid,
          ...createOptions(volume, {
            axisShiftIgnored: formatWasherIntegral(outerCurve, innerCurve, range),
            shiftSignReversed: formatWasherIntegral(
              shiftCurve(outerCurve, k),
              shiftCurve(innerCurve, k),
              range,
            ),
            onlyOuterRadiusShifted: formatWasherIntegral(outerRadius, innerCurve, range),
            'bc-washer-method.differenceSquared': formatDiscIntegral(
              subtractCurves(outerCurve, innerCurve),
              range,
            ),
          }),
          solution: [
            tex`The graphs meet at $x = \pm ${root}$. Measured from $y = ${k}$, $R = ${formatCurve(outerRadius)}$ and $r = ${formatCurve(innerRadius)}$.`,
            tex`Integrate $\pi(R^{2} - r^{2})$: $$${volume}$$`,
          ],
        };
      },
      verify: isVolumeOfSolid,
    },
    {
      id: 'set-up-with-axis-above',
      level: 3,
      kind: 'solid',
      generate(random) {
        const m = random.drawInteger(1, 3);
        const k = m ** 2 + random.drawInteger(1, 5);
        const [lower, upper] = [createPower(1, 1), createPower(m, 0.5)];
        const range = [0, m ** 2];
        const solid = { axis: 'x', axisOffset: k, range, outerCurve: lower, innerCurve: upper };
        const [outerRadius, innerRadius] = [lower, upper].map((curve) =>
          subtractCurves(createConstant(k), curve),
        );
        const volume = formatWasherIntegral(outerRadius, innerRadius, range);
        return {
          stem: tex`${describeSolid(solid, formatEquations([upper, lower]))} ${SET_UP_PROMPT}`,
          solid,
          ...createOptions(volume, {
            axisShiftIgnored: formatWasherIntegral(upper, lower, range),
            nearerCurveAsOuter: formatWasherIntegral(innerRadius, outerRadius, range),
            shiftSignReversed: formatWasherIntegral(
              shiftCurve(upper, k),
              shiftCurve(lower, k),
              range,
            ),
            'bc-washer-method.differenceSquared': formatDiscIntegral(
              subtractCurves(upper, lower),
              range,
            ),
          }),
          solution: [
            tex`The graphs meet at $x = 0$ and $x = ${m ** 2}$. The axis is above the region, so the lower graph, $y = x$, is farther from it.`,
            tex`$R = ${formatCurve(outerRadius)}$ and $r = ${formatCurve(innerRadius)}$: $$${volume}$$`,
          ],
        };
      },
      verify: isVolumeOfSolid,
    },
    {
      id: 'set-up-about-vertical-line',
      level: 4,
      kind: 'solid',
      generate(random) {
        const m = random.drawInteger(2, 3);
        const isAxisOnRight = random.drawItem([true, false]);
        const k = isAxisOnRight ? m ** 2 + random.drawInteger(1, 5) : -random.drawInteger(1, 5);
        const [left, right] = [createPower(1, 2), createPower(m, 1)];
        const [outerCurve, innerCurve] = isAxisOnRight ? [left, right] : [right, left];
        const range = [0, m];
        const solid = { axis: 'y', axisOffset: k, range, outerCurve, innerCurve };
        const [outerRadius, innerRadius] = [outerCurve, innerCurve].map((curve) =>
          isAxisOnRight ? subtractCurves(createConstant(k), curve) : shiftCurve(curve, -k),
        );
        const volume = formatWasherIntegral(outerRadius, innerRadius, range, 'y');
        return {
          stem: tex`${describeSolid(solid, [tex`y = \sqrt{x}`, tex`y = \frac{x}{${m}}`])} ${SET_UP_PROMPT}`,
          solid,
          ...createOptions(volume, {
            axisShiftIgnored: formatWasherIntegral(right, left, range, 'y'),
            shiftSignReversed: formatWasherIntegral(
              shiftCurve(right, k),
              shiftCurve(left, k),
              range,
              'y',
            ),
            nearerCurveAsOuter: isAxisOnRight
              ? formatWasherIntegral(innerRadius, outerRadius, range, 'y')
              : null,
            'bc-disc-method.boundsFromOtherAxis': formatWasherIntegral(
              outerRadius,
              innerRadius,
              [0, m ** 2],
              'y',
            ),
          }),
          solution: [
            tex`The axis is vertical, so use $x = y^{2}$ and $x = ${m}y$, for $0 \le y \le ${m}$.`,
            tex`$x = ${formatCurve(outerCurve, 'y')}$ is farther from $x = ${k}$, so $R = ${formatCurve(outerRadius, 'y')}$ and $r = ${formatCurve(innerRadius, 'y')}$: $$${volume}$$`,
          ],
        };
      },
      verify: isVolumeOfSolid,
    },
    {
      id: 'line-from-volume',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const m = random.drawInteger(2, 3);
        const volume = 5 * m ** 2 * random.drawInteger(3 * m - 4, 3 * m + 3);
        const [upper, lower] = [createPower(m, 1), createPower(1, 2)].map(toFunction);
        const solveForLine = (getAreaOverPi) => {
          const getVolume = (k) =>
            Math.PI * integrate((x) => getAreaOverPi(upper(x), lower(x), k), 0, m);
          return findRoots((k) => getVolume(k) - volume, -40, 0, 20)[0] ?? null;
        };
        const [baseVolume, doubleArea] = [
          createFraction(2 * m ** 5, 15),
          createFraction(m ** 3, 3),
        ];
        const k = (baseVolume.valueOf() - volume / Math.PI) / doubleArea.valueOf();
        const line = formatTerm(m, 'x');
        return {
          stem: tex`The region bounded by $y = ${line}$ and $y = x^{2}$ is revolved about a line $y = k$ that lies below it. The solid has volume $${volume}$. Find $k$.`,
          figure: createRegionFigure({
            description:
              'The region between a line and a parabola through the origin, with the dashed line y = k below it.',
            upper,
            lower,
            range: [0, m],
            lineY: -(m ** 2) / 2,
          }),
          ...createOptions(
            k,
            {
              shiftSignReversed: -k,
              onlyOuterRadiusShifted: solveForLine(
                (top, bottom, y) => (top - y) ** 2 - bottom ** 2,
              ),
              'bc-washer-method.holeIgnored': solveForLine((top, bottom, y) => (top - y) ** 2),
            },
            formatDecimal,
          ),
          solution: [
            tex`The graphs meet at $x = 0$ and $x = ${m}$: $$${formatPiIntegral(`[(${line} - k)^{2} - (x^{2} - k)^{2}]`, [0, m])}$$`,
            tex`The $k^{2}$ terms cancel, leaving ${math`\pi\left(${baseVolume} - ${formatTerm(doubleArea, 'k')}\right) = ${volume}`}.`,
            tex`So $k$ is about ${formatDecimal(k)}.`,
          ],
        };
      },
      verify({ formulas: [line, parabola, , volume] }, option) {
        const [f, g, k] = [line.toFunction(), parabola.toFunction(), option.formula.value];
        const range = findRoots((x) => f(x) - g(x), -1, 9);
        const getArea = (x) => measureSweptArea([f(x), g(x)], k);
        return k < 0 && isClose(integrate(getArea, ...range), volume.value, 1e-3);
      },
    },
  ],
};
