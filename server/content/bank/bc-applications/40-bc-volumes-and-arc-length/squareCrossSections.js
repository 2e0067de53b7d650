import {
  formatDecimal,
  formatDisplayStyle,
  formatIntegral,
  formatPiValue,
} from '#authoring/apNotation.js';
import {
  createFraction,
  formatSum,
  formatInline,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { findRoots, integrate, solveDifferentialEquation } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import {
  createBaseFigure,
  createParabolicBaseFigure,
  describeBase,
  measureParabolaWidth,
  readBase,
} from './bases.js';
import {
  createConstant,
  createExponential,
  createPower,
  formatCurve,
  formatGroup,
  formatSquare,
  integrateCurve,
  multiplyCurves,
  shiftCurve,
  squareCurve,
  subtractCurves,
  toFunction,
} from './curveAlgebra.js';
import { SET_UP_PROMPT } from './solids.js';

const SQUARES_SENTENCE = 'Cross sections perpendicular to the $x$-axis are squares.';

export default {
  id: 'bc-square-cross-sections',
  title: 'Square and rectangular slices',
  syllabusCodes: ['BC 8.7'],
  misconceptions: {
    widthAsArea: {
      label: 'Width used as the area of a slice',
      explanation: tex`You used the width of the base as if it were the area of the slice. A slice also has height, so work out its area from that width first.`,
    },
    piIncluded: {
      label: 'π used without any circle',
      explanation: tex`You multiplied by $\pi$, as for a solid of revolution. These slices have straight sides, so their area is just base times height.`,
    },
    squaresSubtracted: {
      label: 'Each curve squared separately',
      explanation: tex`You used $f^{2} - g^{2}$, as for a washer. The side of the slice is the whole gap $f - g$, so subtract first and then square.`,
    },
    lowerCurveIgnored: {
      label: 'Lower boundary ignored',
      explanation: tex`You measured the slice from the $x$-axis up to the top curve. The base stops at the lower boundary, so the width is top minus bottom.`,
    },
    halfWidthUsed: {
      label: 'Only half of the width used',
      explanation: tex`You measured from the axis of symmetry to the curve. The slice reaches right across the base, so its width is twice that distance.`,
    },
    rectangleAsSquare: {
      label: 'Rectangles treated as squares',
      explanation: tex`You squared the width and did not use the height that was given. A rectangular slice has area width times height.`,
    },
    heightRatioSquared: {
      label: 'Height ratio squared too',
      explanation: tex`You squared the height instead of multiplying it by the width. With width $w$ and height $kw$, the area is $kw^{2}$ and not $(kw)^{2}$.`,
    },
    intervalDivided: {
      label: 'Length divided instead of volume',
      explanation: tex`You cut the interval in the given ratio. The slices differ in size, so equal lengths do not hold equal volumes. Set the volume integral up to $k$ equal to the required share.`,
    },
  },
  templates: [
    {
      id: 'area-of-one-square',
      level: 1,
      generate(random) {
        const [c, bottom, x] = [
          random.drawInteger(4, 8),
          random.drawInteger(1, 3),
          random.drawInteger(1, 3),
        ];
        const base = {
          upper: shiftCurve(createPower(1, 1), c),
          lower: createConstant(bottom),
          range: [0, 4],
        };
        const [top, side] = [x + c, x + c - bottom];
        return {
          stem: tex`${describeBase(base)} ${SQUARES_SENTENCE} Find the area of the cross section at $x = ${x}$.`,
          figure: createBaseFigure(base, x),
          ...createOptions(side ** 2, {
            widthAsArea: side,
            squaresSubtracted: top ** 2 - bottom ** 2,
            lowerCurveIgnored: top ** 2,
            piIncluded: tex`${side ** 2}\pi`,
          }),
          solution: [
            tex`At $x = ${x}$ the side is $${top} - ${bottom} = ${side}$.`,
            math`A = ${side}^{2} = ${side ** 2}`,
          ],
        };
      },
      verify: (stem, option) =>
        option.formula.isEqualTo(readBase(stem).getWidth(stem.formulas.at(-1).value) ** 2),
    },
    {
      id: 'set-up-squares',
      level: 2,
      generate(random) {
        const baseCurve = random.drawItem([createPower(1, 2), createExponential(1)]);
        const upper = shiftCurve(baseCurve, random.drawInteger(2, 5));
        const [lower, range] = [
          createPower(random.drawInteger(1, 2), 1),
          [0, random.drawInteger(1, 3)],
        ];
        const side = subtractCurves(upper, lower);
        const volume = formatIntegral(formatSquare(side), range);
        return {
          stem: tex`${describeBase({ upper, lower, range })} ${SQUARES_SENTENCE} ${SET_UP_PROMPT}`,
          figure: createBaseFigure({ upper, lower, range }),
          ...createOptions(
            volume,
            {
              widthAsArea: formatIntegral(formatGroup(side), range),
              squaresSubtracted: formatIntegral(
                `[${formatSquare(upper)} - ${formatSquare(lower)}]`,
                range,
              ),
              lowerCurveIgnored: formatIntegral(formatSquare(upper), range),
              piIncluded: tex`\pi${volume}`,
            },
            formatDisplayStyle,
          ),
          solution: [
            tex`The side of each square is top minus bottom: $${formatCurve(side)}$.`,
            tex`Integrate its area: $$V = ${volume}$$`,
          ],
        };
      },
      verify(stem, option) {
        const { getWidth, range } = readBase(stem);
        return option.formula.isEqualTo(integrate((x) => getWidth(x) ** 2, ...range));
      },
    },
    {
      id: 'rectangles-of-given-height',
      level: 3,
      generate(random) {
        const [m, c] = [random.drawInteger(2, 4), random.drawInteger(1, 6)];
        const base = { upper: createPower(m, 1), lower: createPower(1, 2), range: [0, m] };
        const width = subtractCurves(base.upper, base.lower);
        const height = shiftCurve(createPower(1, 1), c);
        const area = multiplyCurves(width, height);
        const volume = integrateCurve(area, base.range);
        return {
          stem: tex`${describeBase(base)} The cross section perpendicular to the $x$-axis at $x$ is a rectangle of height $${formatCurve(height)}$. Find the volume of the solid.`,
          figure: createBaseFigure(base),
          answer: formatInline(volume),
          distractors: {
            widthAsArea: formatInline(integrateCurve(width, base.range)),
            rectangleAsSquare: formatInline(integrateCurve(squareCurve(width), base.range)),
            lowerCurveIgnored: formatInline(
              integrateCurve(multiplyCurves(base.upper, height), base.range),
            ),
            piIncluded: formatPiValue(volume),
          },
          solution: [
            tex`The graphs meet at $x = 0$ and $x = ${m}$. Each slice has area width times height: $$V = ${formatIntegral(formatGroup(width) + formatGroup(height), base.range)}$$`,
            tex`The integrand expands to $${formatCurve(area)}$, which gives $${volume}$.`,
          ],
        };
      },
      verify(stem, option) {
        const { getWidth, range } = readBase(stem);
        const getHeight = stem.formulas.at(-1).toFunction();
        return option.formula.isEqualTo(integrate((x) => getWidth(x) * getHeight(x), ...range));
      },
    },
    {
      id: 'rectangles-across-y-axis',
      level: 4,
      generate(random) {
        const [a, root, ratio] = [
          random.drawInteger(1, 3),
          random.drawInteger(1, 3),
          random.drawInteger(2, 5),
        ];
        const top = a * root ** 2;
        const squareVolume = createFraction(2 * top ** 2, a);
        const volume = squareVolume.mul(ratio);
        const area = formatTerm(createFraction(4 * ratio, a), 'y');
        return {
          stem: tex`The base of a solid is the region bounded by $y = ${formatTerm(a, 'x^{2}')}$ and $y = ${top}$. Cross sections perpendicular to the $y$-axis are rectangles whose height is $${ratio}$ times their width in the base. Find the volume of the solid.`,
          figure: createParabolicBaseFigure(a, top),
          ...createOptions(volume, {
            halfWidthUsed: volume.div(4),
            rectangleAsSquare: squareVolume,
            heightRatioSquared: volume.mul(ratio),
            widthAsArea: createFraction(4 * root * top, 3),
          }),
          solution: [
            tex`At height $y$ the width is $w = 2x$, where $x^{2} = ${formatTerm(createFraction(1, a), 'y')}$.`,
            tex`The area is $${ratio}w^{2} = ${area}$: $$V = ${formatIntegral(area, [0, top], 'y')} = ${volume}$$`,
          ],
        };
      },
      verify({ formulas: [parabola, top, , ratio] }, option) {
        const getArea = (y) => ratio.value * measureParabolaWidth(parabola, y) ** 2;
        return option.formula.isEqualTo(integrate(getArea, 0, top.value));
      },
    },
    {
      id: 'plane-dividing-volume',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [a, slope] = [random.drawInteger(2, 5), random.drawInteger(1, 2)];
        const end = (a / slope) ** 2;
        if (end < 2 || end > 16) return null;
        const partCount = random.drawInteger(3, 5);
        const share = createFraction(random.drawItem([1, partCount - 1]), partCount);
        const base = { upper: createPower(a, 0.5), lower: createPower(slope, 1), range: [0, end] };
        const [f, g] = [base.upper, base.lower].map(toFunction);
        const solveForPlane = (getArea) => {
          const target = integrate(getArea, 0, end) * share;
          return findRoots((k) => integrate(getArea, 0, k) - target, 0.1, end, 4)[0];
        };
        const k = solveForPlane((x) => (f(x) - g(x)) ** 2);
        const area = `(${formatSum(formatCurve(base.upper), [-slope, 'x'])})^{2}`;
        const volume = createFraction(a ** 6, 30 * slope ** 4);
        return {
          stem: tex`${describeBase(base)} ${SQUARES_SENTENCE} The part of the solid with $x \le k$ holds $${share}$ of its volume. Find $k$.`,
          figure: createBaseFigure(base),
          ...createOptions(
            k,
            {
              widthAsArea: solveForPlane((x) => f(x) - g(x)),
              squaresSubtracted: solveForPlane((x) => f(x) ** 2 - g(x) ** 2),
              lowerCurveIgnored: solveForPlane((x) => f(x) ** 2),
              intervalDivided: end * share,
            },
            formatDecimal,
          ),
          solution: [
            tex`The curves meet at $x = 0$ and $x = ${end}$, and each square has area $${area}$.`,
            tex`The whole volume is $$${formatIntegral(area, base.range)} = ${volume}$$`,
            tex`Solve $$${formatIntegral(area, [0, 'k'])} = ${volume.mul(share)}$$`,
            tex`The calculator gives $k$ as ${formatDecimal(k)}, to three decimal places.`,
          ],
        };
      },
      verify(stem, option) {
        const { getWidth, range } = readBase(stem);
        const getVolume = (end) =>
          solveDifferentialEquation((x) => getWidth(x) ** 2, [range[0], 0], end, 100);
        const target = stem.formulas.at(-2).value * getVolume(range[1]);
        const k = option.formula.value;
        return getVolume(k - 0.00051) < target && target < getVolume(k + 0.00051);
      },
    },
  ],
};
