import { createFraction, formatPower, math, tex } from '#authoring/format.js';
import { isClose, listIntegers, sumValues } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import {
  createTriangularDensity,
  describeDensity,
  getArea,
  getProbabilityBelow,
  readDensity,
  readDensityGraph,
} from './densities.js';

const hasUnitArea = (stem, option) => isClose(getArea(readDensity(stem, option.formula.value)), 1);

export default {
  id: 'probability-density-functions',
  title: 'Probability density functions',
  syllabusCodes: ['AHL 4.14'],
  misconceptions: {
    heightAsProbability: {
      label: 'Height used in place of area',
      explanation: tex`You used a value of $f$ as a probability. A density gives probability as the area under its graph, so integrate.`,
    },
    uniformAssumed: {
      label: 'Density treated as flat',
      explanation:
        'You used only the lengths of the intervals, as if the graph were flat. The height varies, so find the area under the graph.',
    },
    wrongSide: {
      label: 'Area on the wrong side',
      explanation:
        'You found the area on the other side of the value. “Less than” is the area to the left, and “greater than” is the area to the right.',
    },
    lowerLimitIgnored: {
      label: 'Integrated from zero',
      explanation:
        'You integrated from 0. The formula holds only on its own interval, so start at the lower end of that interval.',
    },
    summedAsDiscrete: {
      label: 'Summed over whole numbers',
      explanation: tex`You added the values of $f$ at whole numbers, as for a discrete variable. $X$ takes every value in the interval, so integrate.`,
    },
    integralNotInverted: {
      label: 'Integral given as the constant',
      explanation: tex`You gave the area without $k$ as the value of $k$. That area times $k$ equals $1$, so take its reciprocal.`,
    },
    pieceOmitted: {
      label: 'One piece left out',
      explanation:
        'You worked with the first piece as if it were the whole density. The areas under both pieces together make 1.',
    },
    firstFormulaExtended: {
      label: 'One formula used throughout',
      explanation:
        'You used the first formula over the whole range. Split the integral where the definition changes.',
    },
  },
  templates: [
    {
      id: 'probability-from-graph',
      level: 1,
      generate(random) {
        const end = random.drawItem([4, 5, 8, 10]);
        const peak = random.drawInteger(2, end - 1);
        const x = random.drawInteger(1, peak - 1);
        const height = createFraction(2 * x, end * peak);
        const area = height.mul(x).div(2);
        return {
          stem: tex`The graph shows the probability density function of $X$. Find $\mathrm{P}(X < ${x})$.`,
          figure: createTriangularDensity(peak, end),
          ...createOptions(area, {
            heightAsProbability: height,
            uniformAssumed: createFraction(x, end),
            wrongSide: area.neg().add(1),
          }),
          solution: [
            tex`The line rises to $${2 / end}$ at $x = ${peak}$, so $f(${x}) = ${height}$.`,
            tex`The triangle has area $\frac{1}{2} \times ${x} \times ${height} = ${area}$.`,
          ],
        };
      },
      verify: (stem, option) =>
        option.formula.isEqualTo(getArea(readDensityGraph(stem), stem.numbers[0])),
    },
    {
      id: 'normalising-constant',
      level: 2,
      generate(random) {
        const [n, from] = [random.drawInteger(1, 3), random.drawInteger(1, 3)];
        const to = from + random.drawInteger(1, 3);
        const area = createFraction(to ** (n + 1) - from ** (n + 1), n + 1);
        return {
          stem: tex`${describeDensity([`k${formatPower('x', n)}`, from, to])} Find $k$.`,
          ...createOptions(area.inverse(), {
            lowerLimitIgnored: createFraction(n + 1, to ** (n + 1)),
            summedAsDiscrete: createFraction(
              1,
              sumValues(listIntegers(from, to).map((x) => x ** n)),
            ),
            integralNotInverted: area,
          }),
          solution: [
            math`\int_{${from}}^{${to}} k${formatPower('x', n)}\,\mathrm{d}x = ${area}k`,
            tex`The total area is $1$, so $k = ${area.inverse()}$.`,
          ],
        };
      },
      verify: hasUnitArea,
    },
    {
      id: 'probability-by-integration',
      level: 3,
      generate(random) {
        const end = random.drawInteger(3, 7);
        const x = random.drawInteger(1, end - 1);
        const k = createFraction(6, end ** 3);
        const area = createFraction((end - x) ** 2 * (end + 2 * x), end ** 3);
        return {
          stem: tex`${describeDensity([`kx(${end} - x)`, 0, end])} Find $\mathrm{P}(X > ${x})$.`,
          ...createOptions(area, {
            heightAsProbability: k.mul(x * (end - x)),
            uniformAssumed: createFraction(end - x, end),
            wrongSide: area.neg().add(1),
          }),
          solution: [
            tex`$\int_{0}^{${end}} x(${end} - x)\,\mathrm{d}x = ${k.inverse()}$, so $k = ${k}$.`,
            math`${k}\int_{${x}}^{${end}} x(${end} - x)\,\mathrm{d}x = ${area}`,
          ],
        };
      },
      verify: (stem, option) =>
        option.formula.isEqualTo(1 - getProbabilityBelow(readDensity(stem), stem.numbers.at(-1))),
    },
    {
      id: 'piecewise-constant',
      level: 4,
      generate(random) {
        const [n, breakpoint] = [random.drawInteger(1, 2), random.drawInteger(2, 4)];
        const end = breakpoint + random.drawInteger(1, 4);
        const [firstArea, secondArea] = [
          createFraction(breakpoint ** (n + 1), n + 1),
          breakpoint ** n * (end - breakpoint),
        ];
        const area = firstArea.add(secondArea);
        return {
          stem: tex`${describeDensity([`k${formatPower('x', n)}`, 0, breakpoint], [`${breakpoint ** n}k`, breakpoint, end])} Find $k$.`,
          ...createOptions(area.inverse(), {
            pieceOmitted: firstArea.inverse(),
            firstFormulaExtended: createFraction(n + 1, end ** (n + 1)),
            lowerLimitIgnored: firstArea.add(breakpoint ** n * end).inverse(),
            integralNotInverted: area,
          }),
          solution: [
            math`\int_{0}^{${breakpoint}} k${formatPower('x', n)}\,\mathrm{d}x = ${firstArea}k`,
            tex`The second piece is a rectangle of area $${secondArea}k$.`,
            tex`$${area}k = 1$, so $k = ${area.inverse()}$.`,
          ],
        };
      },
      verify: hasUnitArea,
    },
    {
      id: 'piecewise-conditional',
      level: 5,
      generate(random) {
        const breakpoint = random.drawInteger(2, 4);
        const [low, high] = [
          random.drawInteger(1, breakpoint - 1),
          breakpoint + random.drawInteger(1, 2),
        ];
        const end = high + random.drawInteger(1, 3);
        const getAreaUpTo = (x) =>
          createFraction(breakpoint ** 3, 3).add(breakpoint ** 2 * (x - breakpoint));
        const lowArea = createFraction(low ** 3, 3);
        const [between, above] = [high, end].map((x) => getAreaUpTo(x).sub(lowArea));
        return {
          stem: tex`${describeDensity(['kx^{2}', 0, breakpoint], [`${breakpoint ** 2}k`, breakpoint, end])} Find $\mathrm{P}(X < ${high} \mid X > ${low})$.`,
          ...createOptions(between.div(above), {
            firstFormulaExtended: createFraction(high ** 3 - low ** 3, end ** 3 - low ** 3),
            'conditional-probability.intersectionForConditional': between.div(getAreaUpTo(end)),
            'conditional-probability.conditionIgnored': getAreaUpTo(high).div(getAreaUpTo(end)),
            wrongSide: above.sub(between).div(above),
          }),
          solution: [
            tex`From $${low}$ to $${breakpoint}$, the area is $\int_{${low}}^{${breakpoint}} kx^{2}\,\mathrm{d}x = ${getAreaUpTo(breakpoint).sub(lowArea)}k$.`,
            tex`Adding rectangles, $\mathrm{P}(${low} < X < ${high}) = ${between}k$ and $\mathrm{P}(X > ${low}) = ${above}k$.`,
            tex`Dividing cancels $k$ and gives $${between.div(above)}$.`,
          ],
        };
      },
      verify(stem, option) {
        const [belowHigh, belowLow] = stem.numbers
          .slice(-2)
          .map((x) => getProbabilityBelow(readDensity(stem), x));
        return option.formula.isEqualTo((belowHigh - belowLow) / (1 - belowLow));
      },
    },
  ],
};
