import { formatDecimal, formatIntegral, formatPiValue } from '#authoring/apNotation.js';
import {
  createFraction,
  formatMultiple,
  formatSurd,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { integrate, isClose } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import {
  createBaseFigure,
  createParabolicBaseFigure,
  describeBase,
  measureParabolaWidth,
  readBase,
} from './bases.js';
import {
  createPower,
  formatCurve,
  formatSquare,
  integrateCurve,
  squareCurve,
  subtractCurves,
} from './curveAlgebra.js';
import { createRegionFigure } from './regions.js';

/** Heron's formula. */
function measureTriangleArea(a, b, c) {
  const s = (a + b + c) / 2;
  return Math.sqrt(s * (s - a) * (s - b) * (s - c));
}

const measureSemicircleArea = (diameter) =>
  integrate((t) => Math.sqrt(t * (diameter - t)), 0, diameter);

export default {
  id: 'bc-triangular-cross-sections',
  title: 'Triangular and semicircular slices',
  syllabusCodes: ['BC 8.8'],
  misconceptions: {
    diameterAsRadius: {
      label: 'Diameter used as the radius',
      explanation: tex`You used the whole width of the base as the radius. That width $w$ is the diameter, so the radius is $\frac{w}{2}$ and the semicircle has area $\frac{\pi}{8}w^{2}$.`,
    },
    fullCircleUsed: {
      label: 'Full circle instead of half',
      explanation: tex`You used $\pi r^{2}$, the area of a whole circle. A semicircle has half of that area.`,
    },
    radiusNotSquared: {
      label: 'Radius of the semicircle not squared',
      explanation: tex`You used $\frac{1}{2}\pi r$ for each slice. An area needs the square of a length: $\frac{1}{2}\pi r^{2}$.`,
    },
    triangleHalfOmitted: {
      label: 'Half left out of the triangle area',
      explanation: tex`You multiplied base by height, which gives a rectangle. A triangle has half of that area.`,
    },
    heightEqualsBase: {
      label: 'Height assumed equal to the base',
      explanation: tex`You used $\frac{1}{2}w^{2}$, which holds only when the triangle is as tall as its base $w$. An equilateral triangle has height $\frac{\sqrt{3}}{2}w$, and an isosceles right triangle on its hypotenuse has height $\frac{1}{2}w$.`,
    },
    legAsHypotenuse: {
      label: 'Leg treated as the hypotenuse',
      explanation: tex`You used $\frac{1}{4}w^{2}$, which is for a hypotenuse of length $w$. With a leg in the base, the other leg is the height, so the area is $\frac{1}{2}w^{2}$.`,
    },
  },
  templates: [
    {
      id: 'area-of-one-semicircle',
      level: 1,
      generate(random) {
        const width = random.drawInteger(3, 18);
        const radius = createFraction(width, 2);
        const area = radius.mul(radius).div(2);
        return {
          stem: tex`A solid has semicircular cross sections, each with its diameter across the base. Find the area of the cross section where the base is $${width}$ units wide.`,
          ...createOptions(
            area,
            {
              diameterAsRadius: area.mul(4),
              fullCircleUsed: area.mul(2),
              radiusNotSquared: radius.div(2),
            },
            formatPiValue,
          ),
          solution: [
            tex`The diameter is $${width}$, so $r = ${radius}$.`,
            math`A = \frac{1}{2}\pi r^{2} = ${formatMultiple(area, '\\pi')}`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(measureSemicircleArea(stem.formula.value)),
    },
    {
      id: 'right-triangles-on-a-leg',
      level: 2,
      generate(random) {
        const [a, root] = [random.drawInteger(1, 6), random.drawInteger(1, 3)];
        const base = { upper: createPower(a, 0.5), lower: [], range: [0, root ** 2] };
        const volume = integrateCurve(squareCurve(base.upper), base.range).div(2);
        const area = formatTerm(createFraction(a ** 2, 2), 'x');
        return {
          stem: tex`${describeBase(base)} Cross sections perpendicular to the $x$-axis are isosceles right triangles with one leg in the base. Find the volume of the solid.`,
          figure: createBaseFigure(base),
          ...createOptions(volume, {
            triangleHalfOmitted: volume.mul(2),
            legAsHypotenuse: volume.div(2),
            'bc-square-cross-sections.widthAsArea': integrateCurve(base.upper, base.range),
          }),
          solution: [
            tex`Both legs have length $${formatCurve(base.upper)}$, so the area is $\frac{1}{2}${formatSquare(base.upper)} = ${area}$.`,
            tex`$$V = ${formatIntegral(area, base.range)} = ${volume}$$`,
          ],
        };
      },
      verify(stem, option) {
        const { getWidth, range } = readBase(stem);
        const getArea = (leg) => measureTriangleArea(leg, leg, Math.hypot(leg, leg));
        return option.formula.isEqualTo(integrate((x) => getArea(getWidth(x)), ...range));
      },
    },
    {
      id: 'semicircles-between-curves',
      level: 3,
      generate(random) {
        const [a, root] = [random.drawInteger(1, 5), random.drawInteger(1, 4)];
        const base = {
          upper: createPower(a * root, 1),
          lower: createPower(a, 2),
          range: [0, root],
        };
        const width = subtractCurves(base.upper, base.lower);
        const integrateSemicircles = (squaredWidth) =>
          integrateCurve(squaredWidth, base.range).div(8);
        const volume = integrateSemicircles(squareCurve(width));
        return {
          stem: tex`${describeBase(base)} Cross sections perpendicular to the $x$-axis are semicircles with their diameters in the base. Find the volume of the solid.`,
          figure: createBaseFigure(base),
          ...createOptions(
            volume,
            {
              diameterAsRadius: volume.mul(4),
              fullCircleUsed: volume.mul(2),
              radiusNotSquared: integrateCurve(width, base.range).div(4),
              'bc-square-cross-sections.lowerCurveIgnored': integrateSemicircles(
                squareCurve(base.upper),
              ),
            },
            formatPiValue,
          ),
          solution: [
            tex`The graphs meet at $x = 0$ and $x = ${root}$. The diameter is $w = ${formatCurve(width)}$, and a semicircle has area $\frac{\pi}{8}w^{2}$.`,
            tex`$$V = \frac{\pi}{8}${formatIntegral(formatSquare(width), base.range)}$$`,
            tex`The integral is $${volume.mul(8)}$, so the volume is ${formatPiValue(volume)}.`,
          ],
        };
      },
      verify(stem, option) {
        const { getWidth, range } = readBase(stem);
        return option.formula.isEqualTo(
          integrate((x) => measureSemicircleArea(getWidth(x)), ...range),
        );
      },
    },
    {
      id: 'equilateral-on-ellipse',
      level: 4,
      generate(random) {
        const [a, b] = random.drawSample([2, 3, 4, 5, 6], 2);
        const volumeOverRoot = createFraction(4 * a * b ** 2, 3);
        const upper = (x) => b * Math.sqrt(Math.max(0, 1 - (x / a) ** 2));
        const squaredY = tex`${b ** 2}\left(1 - \frac{x^{2}}{${a ** 2}}\right)`;
        return {
          stem: tex`The base of a solid is the region inside $$\frac{x^{2}}{${a ** 2}} + \frac{y^{2}}{${b ** 2}} = 1$$ Cross sections perpendicular to the $x$-axis are equilateral triangles. Find the volume of the solid.`,
          figure: createRegionFigure({
            description:
              'An ellipse centred at the origin, with a vertical chord where one cross section stands.',
            upper,
            lower: (x) => -upper(x),
            range: [-a, a],
            slice: { from: [a / 2, -upper(a / 2)], to: [a / 2, upper(a / 2)] },
            hasEqualScale: true,
          }),
          ...createOptions(formatSurd(3, volumeOverRoot), {
            triangleHalfOmitted: formatSurd(3, volumeOverRoot.mul(2)),
            heightEqualsBase: volumeOverRoot.mul(2),
            'bc-square-cross-sections.halfWidthUsed': formatSurd(3, volumeOverRoot.div(4)),
          }),
          solution: [
            tex`The side is $2y$, so the area is $\frac{\sqrt{3}}{4}(2y)^{2} = \sqrt{3}\,y^{2}$.`,
            tex`$$V = \sqrt{3}${formatIntegral(squaredY, [-a, a])}$$`,
            tex`The integral is $${volumeOverRoot}$, so $V = ${formatSurd(3, volumeOverRoot)}$.`,
          ],
        };
      },
      verify({ formula }, option) {
        const evaluateLeftSide = (x, y) => formula.sides[0].evaluate({ x, y });
        const end = 1 / Math.sqrt(evaluateLeftSide(1, 0));
        const getSide = (x) => 2 * Math.sqrt((1 - evaluateLeftSide(x, 0)) / evaluateLeftSide(0, 1));
        const getArea = (side) => measureTriangleArea(side, side, side);
        return option.formula.isEqualTo(integrate((x) => getArea(getSide(x)), -end, end));
      },
    },
    {
      id: 'boundary-from-volume',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [a, volume] = [random.drawInteger(1, 4), random.drawInteger(5, 30)];
        // Slices of area ratio * w² give the volume 2 * ratio * k² / a.
        const solveForBoundary = (ratio) => Math.sqrt((a * volume) / (2 * ratio));
        const k = solveForBoundary(1 / 4);
        const area = formatTerm(createFraction(1, a), 'y');
        return {
          stem: tex`The base of a solid is the region bounded by $y = ${formatTerm(a, 'x^{2}')}$ and $y = k$. Cross sections perpendicular to the $y$-axis are isosceles right triangles with the hypotenuse in the base. The volume is $${volume}$. Find $k$.`,
          figure: createParabolicBaseFigure(a, k),
          ...createOptions(
            k,
            {
              heightEqualsBase: solveForBoundary(1 / 2),
              'bc-square-cross-sections.halfWidthUsed': solveForBoundary(1 / 16),
              'bc-square-cross-sections.widthAsArea': (0.75 * volume * Math.sqrt(a)) ** (2 / 3),
            },
            formatDecimal,
          ),
          solution: [
            tex`At height $y$ the hypotenuse is $2x$ and the triangle's height is $x$, so its area is $x^{2} = ${area}$.`,
            tex`$$${formatIntegral(area, [0, 'k'], 'y')} = \frac{k^{2}}{${2 * a}} = ${volume}$$`,
            tex`So $k^{2} = ${2 * a * volume}$, and to three decimal places $k$ is ${formatDecimal(k)}.`,
          ],
        };
      },
      verify({ formulas: [parabola, , , volume] }, option) {
        const getArea = (width) =>
          measureTriangleArea(width, width / Math.SQRT2, width / Math.SQRT2);
        const total = integrate(
          (y) => getArea(measureParabolaWidth(parabola, y)),
          0,
          option.formula.value,
        );
        return isClose(total, volume.value, 1e-3);
      },
    },
  ],
};
