import {
  formatDecimal,
  formatDisplayStyle,
  formatIntegral,
  formatPiValue,
} from '#authoring/apNotation.js';
import { formatPolynomial, math, tex } from '#authoring/format.js';
import { differentiate, findRoots, integrate } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';
import { isDecimalOf } from '#authoring/verifiers.js';

import {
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
  getOtherVariable,
  isCrossSectionArea,
  isVolumeOfSolid,
  SET_UP_PROMPT,
} from './solids.js';

export default {
  id: 'bc-disc-method',
  title: 'Discs about the x- or y-axis',
  syllabusCodes: ['BC 8.9'],
  misconceptions: {
    radiusNotSquared: {
      label: 'Radius not squared',
      explanation: tex`You used $\pi r$ for each slice. A slice is a disc, and its area is $\pi r^{2}$, so square the radius first.`,
    },
    circumferenceUsed: {
      label: 'Circumference used for area',
      explanation: tex`You used $2\pi r$, which is the distance around a slice. Volume is built from the area of each slice, $\pi r^{2}$.`,
    },
    positionAsRadius: {
      label: 'Position taken as the radius',
      explanation: tex`You used the slice's position along the axis as its radius. The radius is measured at right angles to the axis, out to the curve.`,
    },
    integralSquared: {
      label: 'Squared after integrating',
      explanation: tex`You integrated the radius and then squared the result. Each slice has its own area $\pi r^{2}$, so the square belongs inside the integral.`,
    },
    termsSquaredSeparately: {
      label: 'Radius squared term by term',
      explanation: tex`You expanded $(a - b)^{2}$ as $a^{2} - b^{2}$. Square the whole radius: $(a - b)^{2} = a^{2} - 2ab + b^{2}$.`,
    },
    curveNotInverted: {
      label: 'Curve not solved for x',
      explanation: tex`You kept the formula for $y$ and only changed its letter. About a vertical axis the radius is a horizontal distance, so first solve the equation for $x$ in terms of $y$.`,
    },
    boundsFromOtherAxis: {
      label: 'x-values used as bounds for y',
      explanation: tex`You used the region's $x$-values as the bounds of a $dy$ integral. The slices are stacked vertically, so the bounds are its lowest and highest $y$-values.`,
    },
    verticalSlicesUsed: {
      label: 'Sliced as if about the x-axis',
      explanation: tex`You used $y$ as the radius and integrated with respect to $x$, which revolves the curve about the $x$-axis. About the $y$-axis the radius is $x$, and you integrate with respect to $y$.`,
    },
  },
  templates: [
    {
      id: 'area-of-one-disc',
      level: 1,
      kind: 'solid',
      generate(random) {
        const [c, x] = [random.drawInteger(1, 6), random.drawInteger(2, 3)];
        const exponent = random.drawInteger(1, 2);
        const outerCurve = shiftCurve(createPower(1, exponent), c);
        const solid = { axis: 'x', axisOffset: 0, range: [0, x + 1], outerCurve, sliceAt: x };
        const radius = x ** exponent + c;
        return {
          stem: tex`${describeSolid(solid, [`y = ${formatCurve(outerCurve)}`, 'y = 0', 'x = 0', `x = ${x + 1}`])} Find the area of the circular cross section at $x = ${x}$.`,
          solid,
          ...createOptions(
            radius ** 2,
            {
              radiusNotSquared: radius,
              circumferenceUsed: 2 * radius,
              positionAsRadius: x ** 2,
            },
            formatPiValue,
          ),
          solution: [
            tex`The radius is the height of the curve at $x = ${x}$, so $r = ${radius}$.`,
            math`A = \pi r^{2} = ${radius ** 2}\pi`,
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
        const baseCurve = random.drawItem([
          createPower(1, 2),
          createPower(1, 0.5),
          createExponential(1),
        ]);
        const outerCurve = shiftCurve(baseCurve, random.drawInteger(2, 5));
        const range = [random.drawInteger(0, 1), random.drawInteger(2, 3)];
        const solid = { axis: 'x', axisOffset: 0, range, outerCurve };
        const areaIntegral = formatIntegral(formatGroup(outerCurve), range);
        const volume = formatDiscIntegral(outerCurve, range);
        return {
          stem: tex`${describeSolid(solid, [`y = ${formatCurve(outerCurve)}`, 'y = 0', ...range.map((x) => `x = ${x}`)])} ${SET_UP_PROMPT}`,
          solid,
          ...createOptions(
            volume,
            {
              radiusNotSquared: tex`\pi${areaIntegral}`,
              circumferenceUsed: tex`2\pi${areaIntegral}`,
              integralSquared: tex`\pi\left(${areaIntegral}\right)^{2}`,
            },
            formatDisplayStyle,
          ),
          solution: [
            tex`The slice at $x$ is a disc of radius $r = ${formatCurve(outerCurve)}$.`,
            tex`Integrate its area $\pi r^{2}$: $$V = ${volume}$$`,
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
        const [c, width] = [random.drawInteger(1, 7), random.drawInteger(2, 3)];
        const curve = shiftCurve(createPower(1, 2), c);
        const range = [c, c + width ** 2];
        const outerCurve = [{ type: 'power', shift: -c, exponent: 0.5 }];
        const solid = { axis: 'y', axisOffset: 0, range, outerCurve };
        const squaredRadius = formatPolynomial([1, -c], 'y');
        const volume = formatPiIntegral(`(${squaredRadius})`, range, 'y');
        return {
          stem: tex`${describeSolid(solid, [`y = ${formatCurve(curve)}`, `y = ${range[1]}`, 'x = 0'], 'The first-quadrant region')} ${SET_UP_PROMPT}`,
          solid,
          ...createOptions(
            volume,
            {
              curveNotInverted: formatDiscIntegral(curve, range, 'y'),
              verticalSlicesUsed: formatDiscIntegral(curve, [0, width]),
              radiusNotSquared: formatPiIntegral(tex`\sqrt{${squaredRadius}}`, range, 'y'),
              boundsFromOtherAxis: formatPiIntegral(`(${squaredRadius})`, [0, width], 'y'),
            },
            formatDisplayStyle,
          ),
          solution: [
            tex`The slices are horizontal, with radius $x = \sqrt{${squaredRadius}}$, so $r^{2} = ${squaredRadius}$.`,
            tex`They run from the vertex at $y = ${c}$ up to $y = ${range[1]}$: $$V = ${volume}$$`,
          ],
        };
      },
      verify: isVolumeOfSolid,
    },
    {
      id: 'volume-between-intercepts',
      level: 4,
      kind: 'solid',
      generate(random) {
        const [a, root] = [random.drawInteger(1, 3), random.drawInteger(1, 4)];
        const axis = random.drawItem(['x', 'y']);
        const output = getOtherVariable(axis);
        const [linearTerm, quadraticTerm] = [createPower(a * root, 1), createPower(a, 2)];
        const outerCurve = subtractCurves(linearTerm, quadraticTerm);
        const range = [0, root];
        const solid = { axis, axisOffset: 0, range, outerCurve };
        const area = integrateCurve(outerCurve, range);
        const squaredRadius = squareCurve(outerCurve);
        const volume = integrateCurve(squaredRadius, range);
        const termwiseSquare = subtractCurves(squareCurve(linearTerm), squareCurve(quadraticTerm));
        return {
          stem: tex`${describeSolid(solid, [`${output} = ${formatCurve(outerCurve, axis)}`, `${output} = 0`])} Find the volume of the solid.`,
          solid,
          ...createOptions(
            volume,
            {
              radiusNotSquared: area,
              integralSquared: area.mul(area),
              circumferenceUsed: area.mul(2),
              termsSquaredSeparately: integrateCurve(termwiseSquare, range),
            },
            formatPiValue,
          ),
          solution: [
            tex`The curve meets the axis at $${axis} = 0$ and $${axis} = ${root}$, so $$V = ${formatDiscIntegral(outerCurve, range, axis)}$$`,
            tex`The integrand expands to $${formatCurve(squaredRadius, axis)}$.`,
            tex`Integrating term by term gives ${formatPiValue(volume)}.`,
          ],
        };
      },
      verify: isVolumeOfSolid,
    },
    {
      id: 'water-level-in-bowl',
      level: 5,
      kind: 'solid',
      allowsCalculator: true,
      generate(random) {
        const [a, depth] = [random.drawInteger(2, 6), random.drawInteger(3, 7)];
        const inflow = 10 * random.drawInteger(2, 6);
        const volumeOverPi = (a * depth ** 2) / 2;
        if (!Number.isInteger(volumeOverPi)) return null;
        const computeRiseRate = (getAreaOverPi) => {
          const [level] = findRoots(
            (h) => integrate(getAreaOverPi, 0, h) - volumeOverPi,
            0.1,
            60,
            20,
          );
          return inflow / (Math.PI * getAreaOverPi(level));
        };
        const riseRate = inflow / (Math.PI * a * depth);
        const outerCurve = [{ type: 'power', rate: a, exponent: 0.5 }];
        return {
          stem: tex`A bowl is formed by revolving $y = \dfrac{x^{2}}{${a}}$ about the $y$-axis, with lengths in centimetres. Water flows in at $${inflow}$ cm³ per second. How fast is the water level rising, in cm per second, when the bowl holds $${volumeOverPi}\pi$ cm³?`,
          solid: { axis: 'y', axisOffset: 0, range: [0, 10], outerCurve },
          ...createOptions(
            riseRate,
            {
              radiusNotSquared: computeRiseRate((y) => Math.sqrt(a * y)),
              circumferenceUsed: computeRiseRate((y) => 2 * Math.sqrt(a * y)),
              curveNotInverted: computeRiseRate((y) => (y ** 2 / a) ** 2),
              positionAsRadius: computeRiseRate((y) => y ** 2),
            },
            formatDecimal,
          ),
          solution: [
            tex`At height $y$, $r^{2} = ${a}y$. Water of depth $h$ has volume $$V = ${formatPiIntegral(`${a}y`, [0, 'h'], 'y')}$$`,
            tex`This equals $${volumeOverPi}\pi$ when $h = ${depth}$.`,
            tex`$\frac{dV}{dt} = ${a}\pi h\,\frac{dh}{dt}$, so $${inflow} = ${a * depth}\pi\,\frac{dh}{dt}$.`,
            tex`The level rises at ${formatDecimal(riseRate)} cm per second.`,
          ],
        };
      },
      // Measures the water by cylindrical shells, as a function of its surface radius.
      verify({ formulas: [curve, , inflow, volume] }, option) {
        const f = curve.toFunction();
        const getVolume = (radius) => {
          const level = f(radius);
          return integrate((x) => 2 * Math.PI * x * (level - f(x)), 0, radius, 1);
        };
        const [radius] = findRoots((r) => getVolume(r) - volume.value, 1, 10, 2);
        const radiusRate = inflow.value / differentiate(getVolume)(radius);
        return isDecimalOf(option, differentiate(f)(radius) * radiusRate);
      },
    },
  ],
};
