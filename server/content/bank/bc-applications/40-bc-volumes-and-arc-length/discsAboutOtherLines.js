import { formatDecimal, formatDisplayStyle, formatPiValue } from '#authoring/apNotation.js';
import { math, tex } from '#authoring/format.js';
import { findRoots, integrate, isClose } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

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

export default {
  id: 'bc-discs-about-other-lines',
  title: 'Discs about other lines',
  syllabusCodes: ['BC 8.10'],
  misconceptions: {
    axisShiftIgnored: {
      label: 'Radius measured from the wrong axis',
      explanation: tex`You used the curve's own coordinate as the radius, which is its distance from a coordinate axis. The radius is the distance from the curve to the line that it revolves about.`,
    },
    shiftSignReversed: {
      label: 'Coordinates added for a distance',
      explanation: tex`You added the line's coordinate to the curve's. A distance is a difference: from the line $y = 2$ it is $|y - 2|$, and from $y = -2$ it is $|y + 2|$.`,
    },
    squaresSubtracted: {
      label: 'Squared before subtracting',
      explanation: tex`You squared the curve and the line separately and then subtracted, as for a washer. The region touches the axis of revolution, so each slice is a full disc: subtract to get its radius, then square.`,
    },
    offsetAsRadius: {
      label: 'Position of the line taken as radius',
      explanation: tex`You used the line's distance from the coordinate axis as the radius. That distance is fixed, but the radius runs from the line to the curve and changes from slice to slice.`,
    },
    halfRegionUsed: {
      label: 'Only half of the region revolved',
      explanation: tex`You started the integral at $0$. The region extends to both sides of the $y$-axis, so integrate between both intersections, or double the half.`,
    },
  },
  templates: [
    {
      id: 'radius-of-one-disc',
      level: 1,
      kind: 'solid',
      generate(random) {
        const [k, x] = [random.drawSigned(1, 4), random.drawInteger(1, 2)];
        const outerCurve = shiftCurve(createPower(1, 2), random.drawInteger(5, 8));
        const solid = { axis: 'x', axisOffset: k, range: [0, 3], outerCurve, sliceAt: x };
        const y = toFunction(outerCurve)(x);
        return {
          stem: tex`${describeSolid(solid, [`y = ${formatCurve(outerCurve)}`, `y = ${k}`, 'x = 0', 'x = 3'])} Find the radius of the disc at $x = ${x}$.`,
          solid,
          ...createOptions(y - k, {
            axisShiftIgnored: y,
            shiftSignReversed: y + k,
            offsetAsRadius: Math.abs(k),
          }),
          solution: [
            tex`At $x = ${x}$ the curve is at $y = ${y}$.`,
            tex`The radius is its distance from $y = ${k}$, which is $${y - k}$.`,
          ],
        };
      },
      verify: (stem, option) =>
        option.formula.isEqualTo(measureRadii(stem, stem.formulas.at(-1).value)[0]),
    },
    {
      id: 'set-up-about-horizontal-line',
      level: 2,
      kind: 'solid',
      generate(random) {
        const k = -random.drawInteger(1, 4);
        const outerCurve = random.drawItem([
          createPower(1, 2),
          createPower(2, 0.5),
          createExponential(1),
        ]);
        const range = [random.drawInteger(0, 1), random.drawInteger(2, 3)];
        const solid = { axis: 'x', axisOffset: k, range, outerCurve };
        const radius = shiftCurve(outerCurve, -k);
        const volume = formatDiscIntegral(radius, range);
        return {
          stem: tex`${describeSolid(solid, [`y = ${formatCurve(outerCurve)}`, `y = ${k}`, ...range.map((x) => `x = ${x}`)])} ${SET_UP_PROMPT}`,
          solid,
          ...createOptions(
            volume,
            {
              axisShiftIgnored: formatDiscIntegral(outerCurve, range),
              shiftSignReversed: formatDiscIntegral(shiftCurve(outerCurve, k), range),
              squaresSubtracted: formatWasherIntegral(outerCurve, createConstant(-k), range),
            },
            formatDisplayStyle,
          ),
          solution: [
            tex`The radius runs from the line up to the curve: $r = ${formatCurve(outerCurve)} - (${k})$.`,
            tex`Integrate $\pi r^{2}$: $$V = ${volume}$$`,
          ],
        };
      },
      verify: isVolumeOfSolid,
    },
    {
      id: 'set-up-about-vertical-line',
      level: 3,
      kind: 'solid',
      generate(random) {
        const [c, height] = [random.drawInteger(1, 7), random.drawInteger(2, 3)];
        // When 3c = height², the unshifted radius happens to give the same volume.
        if (3 * c === height ** 2) return null;
        const k = c + height ** 2;
        const outerCurve = shiftCurve(createPower(1, 2), c);
        const range = [0, height];
        const solid = { axis: 'y', axisOffset: k, range, outerCurve };
        const radius = subtractCurves(createConstant(k), outerCurve);
        const volume = formatDiscIntegral(radius, range, 'y');
        return {
          stem: tex`${describeSolid(solid, [tex`y = \sqrt{x - ${c}}`, 'y = 0', `x = ${k}`])} ${SET_UP_PROMPT}`,
          solid,
          ...createOptions(
            volume,
            {
              axisShiftIgnored: formatDiscIntegral(outerCurve, range, 'y'),
              shiftSignReversed: formatDiscIntegral(shiftCurve(outerCurve, k), range, 'y'),
              squaresSubtracted: formatWasherIntegral(createConstant(k), outerCurve, range, 'y'),
              'bc-disc-method.boundsFromOtherAxis': formatDiscIntegral(radius, [c, k], 'y'),
            },
            formatDisplayStyle,
          ),
          solution: [
            tex`The axis is vertical, so solve for $x$: $x = ${formatCurve(outerCurve, 'y')}$, for $0 \le y \le ${height}$.`,
            math`r = ${k} - ${formatGroup(outerCurve, 'y')} = ${formatCurve(radius, 'y')}`,
            tex`$$V = ${volume}$$`,
          ],
        };
      },
      verify: isVolumeOfSolid,
    },
    {
      id: 'volume-of-parabolic-cap',
      level: 4,
      kind: 'solid',
      generate(random) {
        const [a, root, k] = [
          random.drawInteger(1, 3),
          random.drawInteger(1, 2),
          random.drawInteger(1, 4),
        ];
        const outerCurve = shiftCurve(createPower(-a, 2), k + a * root ** 2);
        const range = [-root, root];
        const solid = { axis: 'x', axisOffset: k, range, outerCurve };
        const radius = shiftCurve(outerCurve, -k);
        const integrateSquare = (curve) => integrateCurve(squareCurve(curve), range);
        const volume = integrateSquare(radius);
        return {
          stem: tex`${describeSolid(solid, [`y = ${formatCurve(outerCurve)}`, `y = ${k}`])} Find the volume of the solid.`,
          solid,
          ...createOptions(
            volume,
            {
              axisShiftIgnored: integrateSquare(outerCurve),
              shiftSignReversed: integrateSquare(shiftCurve(outerCurve, k)),
              squaresSubtracted: integrateSquare(outerCurve).sub(
                integrateSquare(createConstant(k)),
              ),
              halfRegionUsed: volume.div(2),
            },
            formatPiValue,
          ),
          solution: [
            tex`The curve meets the line at $x = \pm ${root}$, and the radius is $${formatCurve(radius)}$.`,
            tex`$$V = ${formatDiscIntegral(radius, range)}$$`,
            tex`The integrand expands to $${formatCurve(squareCurve(radius))}$, which gives ${formatPiValue(volume)}.`,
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
        const [c, volume] = [random.drawInteger(1, 4), 10 * random.drawInteger(4, 15)];
        const f = (x) => x ** 2 + c;
        const solveForLine = (getAreaOverPi) => {
          const getVolume = (k) =>
            2 * Math.PI * integrate((x) => getAreaOverPi(f(x), k), 0, Math.sqrt(k - c));
          return findRoots((k) => getVolume(k) - volume, c + 0.001, 40, 20)[0];
        };
        const k = c + ((15 * volume) / (16 * Math.PI)) ** 0.4;
        const halfWidth = Math.sqrt(k - c);
        return {
          stem: tex`The region bounded by $y = x^{2} + ${c}$ and the line $y = k$ is revolved about the line $y = k$. The solid has volume $${volume}$. Find $k$.`,
          figure: createRegionFigure({
            description: 'The region above an upward parabola and below the horizontal line y = k.',
            upper: () => k,
            lower: f,
            range: [-halfWidth, halfWidth],
            lineY: k,
          }),
          ...createOptions(
            k,
            {
              axisShiftIgnored: solveForLine((y) => y ** 2),
              squaresSubtracted: solveForLine((y, line) => line ** 2 - y ** 2),
              shiftSignReversed: solveForLine((y, line) => (line + y) ** 2),
              halfRegionUsed: solveForLine((y, line) => (line - y) ** 2 / 2),
            },
            formatDecimal,
          ),
          solution: [
            tex`Let $b^{2} = k - ${c}$. The curves meet at $x = \pm b$, and the radius is $b^{2} - x^{2}$.`,
            tex`$$V = ${formatPiIntegral('(b^{2} - x^{2})^{2}', ['-b', 'b'])}$$`,
            tex`So $\frac{16}{15}\pi b^{5} = ${volume}$, and $b$ is about ${formatDecimal(halfWidth)}.`,
            tex`Then $k = b^{2} + ${c}$, which is about ${formatDecimal(k)}.`,
          ],
        };
      },
      verify({ formulas }, option) {
        const [f, k] = [formulas[0].toFunction(), option.formula.value];
        const range = findRoots((x) => f(x) - k, -9, 9);
        const volume = integrate((x) => measureSweptArea([f(x), k], k), ...range);
        return isClose(volume, formulas[3].value, 1e-3);
      },
    },
  ],
};
