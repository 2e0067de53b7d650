import { formatDecimal, formatIntegral } from '#authoring/apNotation.js';
import { createGraph, plotParametric } from '#authoring/figures.js';
import {
  createFraction,
  formatInline,
  formatPiMultiple,
  formatPolynomial,
  formatSum,
  math,
  tex,
} from '#authoring/format.js';
import { integrate } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import { isValueForFittedLine } from '../integralChecks.js';

const formatIntegralOfF = (from, to) => formatIntegral('f(x)', [from, to]);

export default {
  id: 'bc-integral-properties',
  title: 'Properties of definite integrals',
  syllabusCodes: ['BC 6.6'],
  misconceptions: {
    constantNotIntegrated: {
      label: 'Constant term not integrated',
      explanation: tex`You carried the constant term over unchanged. Its integral is a rectangle: the constant times the length of the interval.`,
    },
    constantDropped: {
      label: 'Constant term dropped',
      explanation: tex`You let the constant term vanish, as it would in a derivative. In an integral it adds the constant times the length of the interval.`,
    },
    coefficientDropped: {
      label: 'Constant multiple dropped',
      explanation: tex`You ignored the number multiplying $f$. Scaling a function scales its integral: $\int kf = k\int f$.`,
    },
    reversalIgnored: {
      label: 'Reversed bounds ignored',
      explanation: tex`You treated an integral from right to left as if it ran from left to right. Swapping the bounds changes the sign.`,
    },
    overlapAdded: {
      label: 'Overlapping integrals added',
      explanation: tex`You added two integrals when one interval lies inside the other. The whole is the sum of its parts, so subtract the known part from the whole.`,
    },
    integralProportional: {
      label: 'Integral shared out by length',
      explanation: tex`You scaled the integral in proportion to the length of the interval. That works only for a constant function. Split the interval and use the known parts.`,
    },
    areaSignIgnored: {
      label: 'Area below the axis counted as positive',
      explanation: tex`You added the areas of both shapes. A definite integral counts the area below the axis as negative.`,
    },
    halfOmitted: {
      label: 'Areas not halved',
      explanation: tex`You used $\pi r^{2}$ and base times height. A semicircle is half of a circle and a triangle is half of a rectangle, so halve both.`,
    },
    diameterAsRadius: {
      label: 'Diameter used as the radius',
      explanation: tex`You used the whole width of the semicircle as its radius. The radius is half of that width.`,
    },
    jumpBlocksIntegral: {
      label: 'A jump taken to rule out the integral',
      explanation: tex`You decided that a discontinuous function has no integral. A jump leaves the area on each side well defined, so integrate the pieces separately and add.`,
    },
    piecesNotSplit: {
      label: 'Interval not split at the jump',
      explanation: tex`You used the first formula over the whole interval. Each formula holds only on its own part, so split the integral where the rule changes.`,
    },
    jumpAdded: {
      label: 'Size of the jump added',
      explanation: tex`You added the jump to the areas. A jump happens at a single point, which has no width and so no area.`,
    },
  },
  templates: [
    {
      id: 'linearity',
      level: 1,
      generate(random) {
        const [a, length, value] = [
          random.drawInteger(1, 4),
          random.drawInteger(2, 5),
          random.drawInteger(3, 9),
        ];
        const [k, c] = [random.drawInteger(2, 5), random.drawSigned(2, 6)];
        const result = k * value + c * length;
        return {
          stem: tex`Given $${formatIntegralOfF(a, a + length)} = ${value}$, find $$${formatIntegral(`(${formatSum([k, 'f(x)'], c)})`, [a, a + length])}$$`,
          ...createOptions(result, {
            constantNotIntegrated: k * value + c,
            constantDropped: k * value,
            coefficientDropped: value + c * length,
          }),
          solution: [
            tex`Integrate each term. The interval has length $${length}$, so the constant contributes $${c * length}$.`,
            math`${formatSum(`${k}(${value})`, c * length)} = ${result}`,
          ],
        };
      },
      verify: isValueForFittedLine,
    },
    {
      id: 'split-and-reverse',
      level: 2,
      generate(random) {
        const a = random.drawInteger(0, 3);
        const b = a + random.drawInteger(1, 3);
        const c = b + random.drawInteger(1, 4);
        const [whole, part] = [(c - a) * random.drawSigned(1, 3), random.drawSigned(2, 12)];
        return {
          stem: tex`Given $${formatIntegralOfF(a, c)} = ${whole}$ and $${formatIntegralOfF(b, c)} = ${part}$, find $$${formatIntegralOfF(b, a)}$$`,
          ...createOptions(part - whole, {
            reversalIgnored: whole - part,
            overlapAdded: -(whole + part),
            integralProportional: (-whole * (b - a)) / (c - a),
          }),
          solution: [
            math`${formatIntegralOfF(a, b)} = ${formatSum(whole, -part)} = ${whole - part}`,
            tex`Reversing the bounds changes the sign, giving $${part - whole}$.`,
          ],
        };
      },
      verify: isValueForFittedLine,
    },
    {
      id: 'evaluate-by-geometry',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [radius, width, height] = [
          random.drawInteger(1, 3),
          random.drawItem([2, 4]),
          random.drawInteger(1, 3),
        ];
        const sign = random.drawItem([-1, 1]);
        const end = 2 * radius + width;
        const corners = [
          [2 * radius, 0],
          [2 * radius + width / 2, -sign * height],
          [end, 0],
        ];
        const [halfDisc, triangle] = [(sign * radius ** 2) / 2, (-sign * width * height) / 2];
        const total = halfDisc * Math.PI + triangle;
        return {
          stem: tex`The graph of $f$ is a semicircle and two line segments. Find $${formatIntegralOfF(0, end)}$.`,
          figure: createGraph({
            description: `A semicircle ${sign > 0 ? 'above' : 'below'} the x-axis from x = 0 to x = ${2 * radius}, then segments joining ${corners.map((point) => `(${point.join(', ')})`).join(', ')}.`,
            xRange: [0, end],
            yRange: [-3, 3],
            height: 220,
            hasGrid: true,
            hasEqualScale: true,
            elements: [
              plotParametric(
                (angle) => [radius * (1 - Math.cos(angle)), sign * radius * Math.sin(angle)],
                [0, Math.PI],
              ),
              { type: 'curve', points: corners },
            ],
          }),
          ...createOptions(
            total,
            {
              areaSignIgnored: Math.abs(halfDisc) * Math.PI + Math.abs(triangle),
              halfOmitted: 2 * total,
              diameterAsRadius: 4 * halfDisc * Math.PI + triangle,
            },
            formatDecimal,
          ),
          solution: [
            tex`The semicircle has radius $${radius}$ and signed area $${formatPiMultiple(halfDisc)}$. The triangle has signed area $${triangle}$.`,
            tex`The integral is $${formatSum(formatPiMultiple(halfDisc), triangle)}$, which is about ${formatDecimal(total)}.`,
          ],
        };
      },
      // Adds thin trapezoids under the plotted points.
      verify({ figure }, option) {
        const points = figure.elements.flatMap((element) => element.points);
        const area = points
          .slice(1)
          .reduce(
            (sum, [x, y], index) => sum + ((x - points[index][0]) * (y + points[index][1])) / 2,
            0,
          );
        return Math.abs(option.formula.value - area) < 0.01;
      },
    },
    {
      id: 'integrand-with-jump',
      level: 4,
      generate(random) {
        const [m, c, level] = [
          random.drawItem([2, 4]),
          random.drawInteger(1, 5),
          random.drawSigned(1, 6),
        ];
        const jumpX = random.drawInteger(1, 3);
        const end = jumpX + random.drawInteger(2, 4);
        const integrateLine = (to) => (m * to ** 2) / 2 + c * to;
        const areas = [integrateLine(jumpX), level * (end - jumpX)];
        const total = areas[0] + areas[1];
        const jump = Math.abs(level - m * jumpX - c);
        return {
          stem: tex`Let $f(x) = ${formatPolynomial([m, c])}$ for $x < ${jumpX}$, and $f(x) = ${level}$ for $x \ge ${jumpX}$. Find $$${formatIntegralOfF(0, end)}$$`,
          answer: formatInline(total),
          distractors: {
            jumpBlocksIntegral: 'It does not exist',
            piecesNotSplit: formatInline(integrateLine(end)),
            jumpAdded: formatInline(total + jump),
          },
          solution: [
            tex`Split at the jump. On $[0, ${jumpX}]$ the region is a trapezoid of area $${areas[0]}$.`,
            tex`On $[${jumpX}, ${end}]$ it is a rectangle of signed area $${areas[1]}$.`,
            math`${formatSum(...areas)} = ${total}`,
          ],
        };
      },
      verify({ formula, formulas: [left, condition, right] }, option) {
        const [from, to] = formula.numbers;
        const total =
          integrate(left.toFunction(), from, condition.value) +
          integrate(right.toFunction(), condition.value, to);
        return option.formula?.isEqualTo(total) ?? false;
      },
    },
    {
      id: 'combine-three-properties',
      level: 5,
      generate(random) {
        const [k, c, b] = [
          random.drawInteger(2, 4),
          random.drawSigned(1, 4),
          random.drawInteger(2, 4),
        ];
        const end = b + random.drawInteger(1, 4);
        const [whole, reversedPart, d] = [
          random.drawInteger(3, 12),
          random.drawSigned(2, 9),
          random.drawInteger(2, 5),
        ];
        const given = k * whole + c * end;
        const result = whole + reversedPart + d * b;
        return {
          stem: tex`Given $$${formatIntegral(`(${formatSum([k, 'f(x)'], c)})`, [0, end])} = ${given}$$ and $${formatIntegralOfF(end, b)} = ${reversedPart}$, find $$${formatIntegral(`(f(x) + ${d})`, [0, b])}$$`,
          ...createOptions(result, {
            reversalIgnored: whole - reversedPart + d * b,
            constantNotIntegrated: createFraction(given - c, k).add(reversedPart + d),
            constantDropped: createFraction(given, k).add(reversedPart),
            coefficientDropped: k * whole + reversedPart + d * b,
          }),
          solution: [
            tex`The constant contributes $${c * end}$ to the first integral, so $${formatIntegralOfF(0, end)} = ${whole}$.`,
            tex`$${formatIntegralOfF(b, end)} = ${-reversedPart}$, so $${formatIntegralOfF(0, b)} = ${whole + reversedPart}$.`,
            tex`Adding $${d} \times ${b}$ for the constant gives $${result}$.`,
          ],
        };
      },
      verify: isValueForFittedLine,
    },
  ],
};
