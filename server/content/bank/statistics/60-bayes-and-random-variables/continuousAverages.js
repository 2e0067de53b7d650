import {
  createFraction,
  formatMonomial,
  formatPower,
  formatSignificant,
  formatSum,
  math,
  tex,
} from '#authoring/format.js';
import { differentiate, findRoots } from '#authoring/numerics.js';
import { createOptions, createRoundedOptions } from '#authoring/options.js';

import {
  createTriangularDensity,
  describeDensity,
  findMedian,
  getArea,
  getExpectation,
  readDensity,
  readDensityGraph,
} from './densities.js';

/** Draws the density k x^n on [0, end]. */
function drawPowerDensity(random) {
  const [n, end] = [random.drawInteger(1, 3), random.drawInteger(2, 6)];
  const k = createFraction(n + 1, end ** (n + 1));
  return {
    n,
    end,
    k,
    mean: createFraction((n + 1) * end, n + 2),
    meanSquare: createFraction((n + 1) * end ** 2, n + 3),
    introduction: describeDensity([formatMonomial(k, n), 0, end]),
  };
}

const formatMoment = ({ n, end, k }, order) =>
  tex`\int_{0}^{${end}} ${formatMonomial(k, n + order)}\,\mathrm{d}x`;

export default {
  id: 'continuous-mean-median-variance',
  title: 'Averages and variance of a density',
  syllabusCodes: ['AHL 4.14'],
  misconceptions: {
    midpointUsed: {
      label: 'Middle of the interval used',
      explanation:
        'You took the middle of the interval. That is an average only for a symmetric density, and this one is skewed.',
    },
    heightAsMode: {
      label: 'Greatest height given as the mode',
      explanation: tex`You gave the greatest value of $f$. The mode is the value of $x$ at which that height is reached.`,
    },
    meanUsed: {
      label: 'Mean found instead',
      explanation: tex`You found $\int x f(x)\,\mathrm{d}x$, which is the mean. The mode is where $f$ is greatest, and the median splits the area in half.`,
    },
    modeUsed: {
      label: 'Mode found instead',
      explanation: tex`You gave the value where $f$ is greatest, which is the mode. The mean is $\int x f(x)\,\mathrm{d}x$, and the median splits the area in half.`,
    },
    factorOfXOmitted: {
      label: 'Factor of x left out',
      explanation: tex`You integrated $f(x)$ alone, which always gives $1$. The mean is $\int x f(x)\,\mathrm{d}x$.`,
    },
    heightSetToHalf: {
      label: 'Density set equal to one half',
      explanation: tex`You solved $f(m) = \frac{1}{2}$. At the median it is the area to the left that equals $\frac{1}{2}$.`,
    },
    earlierAreaOmitted: {
      label: 'Area of the first piece forgotten',
      explanation: tex`You made the second piece alone supply an area of $\frac{1}{2}$. The first piece already supplies some, so subtract that first.`,
    },
  },
  templates: [
    {
      id: 'mode-from-graph',
      level: 1,
      generate(random) {
        const end = random.drawItem([4, 5, 8, 10]);
        const peak = random.drawInteger(1, end - 1);
        return {
          stem: tex`The graph shows the probability density function of $X$. Write down the mode.`,
          figure: createTriangularDensity(peak, end),
          ...createOptions(peak, {
            heightAsMode: 2 / end,
            midpointUsed: end / 2,
            meanUsed: createFraction(peak + end, 3),
          }),
          solution: [
            tex`The mode is the value of $x$ where the density is greatest.`,
            tex`The peak is at $x = ${peak}$.`,
          ],
        };
      },
      verify: (stem, option) =>
        option.formula.isEqualTo(
          readDensityGraph(stem).find(({ f, from, to }) => f(to) < f(from)).from,
        ),
    },
    {
      id: 'mean',
      level: 2,
      generate(random) {
        const density = drawPowerDensity(random);
        return {
          stem: tex`${density.introduction} Find $\mathrm{E}(X)$.`,
          ...createOptions(density.mean, {
            midpointUsed: createFraction(density.end, 2),
            modeUsed: density.end,
            factorOfXOmitted: 1,
          }),
          solution: [
            math`\mathrm{E}(X) = \int x f(x)\,\mathrm{d}x`,
            math`${formatMoment(density, 1)} = ${density.mean}`,
          ],
        };
      },
      verify: (stem, option) =>
        option.formula.isEqualTo(getExpectation(readDensity(stem), (x) => x)),
    },
    {
      id: 'median',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const { n, end, k, mean, introduction } = drawPowerDensity(random);
        const median = end * 0.5 ** (1 / (n + 1));
        const halfHeightInput = (0.5 / k.valueOf()) ** (1 / n);
        return {
          stem: `${introduction} Find the median, to 3 significant figures.`,
          ...createRoundedOptions(median, {
            midpointUsed: end / 2,
            meanUsed: mean.valueOf(),
            heightSetToHalf: halfHeightInput <= end ? halfHeightInput : null,
            modeUsed: end,
          }),
          solution: [
            math`\int_{0}^{m} ${formatMonomial(k, n)}\,\mathrm{d}x = \frac{1}{2}`,
            tex`$m^{${n + 1}} = ${end ** (n + 1) / 2}$, so $m \approx ${formatSignificant(median)}$.`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isRoundedFrom(findMedian(readDensity(stem))),
    },
    {
      id: 'mode-by-differentiation',
      level: 3,
      generate(random) {
        const [n, end] = [random.drawInteger(2, 3), random.drawInteger(2, 8)];
        const mode = createFraction(n * end, n + 1);
        const k = createFraction((n + 1) * (n + 2), end ** (n + 2));
        return {
          stem: `${describeDensity([`kx^{${n}}(${end} - x)`, 0, end])} Find the mode.`,
          ...createOptions(mode, {
            midpointUsed: createFraction(end, 2),
            meanUsed: createFraction((n + 1) * end, n + 3),
            heightAsMode: k.mul(mode.pow(n)).mul(mode.neg().add(end)),
          }),
          solution: [
            math`f'(x) = k${formatPower('x', n - 1)}(${n * end} - ${n + 1}x)`,
            tex`$f$ is zero at both ends, so it is greatest at the stationary point $x = ${mode}$.`,
          ],
        };
      },
      verify(stem, option) {
        const [{ f, from, to }] = readDensity(stem);
        return option.formula.isEqualTo(findRoots(differentiate(f), from + 0.1, to, 7)[0]);
      },
    },
    {
      id: 'variance-of-linear-function',
      level: 4,
      generate(random) {
        const density = drawPowerDensity(random);
        const { mean, meanSquare } = density;
        const [a, b] = [random.drawInteger(2, 5), random.drawInteger(1, 7)];
        const variance = meanSquare.sub(mean.pow(2));
        const scaledVariance = variance.mul(a ** 2);
        return {
          stem: tex`${density.introduction} Find $\mathrm{Var}(${formatSum([a, 'X'], b)})$.`,
          ...createOptions(scaledVariance, {
            'variance-and-linear-transformations.meanNotSubtracted': meanSquare.mul(a ** 2),
            'variance-and-linear-transformations.meanNotSquared': meanSquare.sub(mean).mul(a ** 2),
            'variance-and-linear-transformations.factorNotSquared': variance.mul(a),
            'variance-and-linear-transformations.constantAddedToVariance': scaledVariance.add(b),
          }),
          solution: [
            math`\mathrm{E}(X) = ${formatMoment(density, 1)} = ${mean}`,
            math`\mathrm{E}(X^{2}) = ${formatMoment(density, 2)} = ${meanSquare}`,
            math`\mathrm{Var}(X) = ${meanSquare} - ${mean.pow(2)} = ${variance}`,
            tex`Multiplying by $${a}^{2}$ gives $${scaledVariance}$.`,
          ],
        };
      },
      verify(stem, option) {
        const [pieces, [a, b]] = [readDensity(stem), stem.numbers.slice(-2)];
        const mean = getExpectation(pieces, (x) => a * x + b);
        return option.formula.isEqualTo(getExpectation(pieces, (x) => (a * x + b - mean) ** 2));
      },
    },
    {
      id: 'piecewise-median',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const peak = random.drawInteger(1, 3);
        const end = 2 * peak + random.drawInteger(1, 5);
        const fallWidth = end - peak;
        const [firstArea, k] = [createFraction(peak, end), createFraction(2, end * fallWidth)];
        const findInputWithTail = (tail) => end - Math.sqrt(tail * end * fallWidth);
        const median = findInputWithTail(0.5);
        return {
          stem: `${describeDensity([formatMonomial(createFraction(2, end * peak), 1), 0, peak], [`k(${end} - x)`, peak, end])} Find the median, to 3 significant figures.`,
          ...createRoundedOptions(median, {
            earlierAreaOmitted: findInputWithTail(0.5 - peak / end),
            'probability-density-functions.firstFormulaExtended': Math.sqrt((end * peak) / 2),
            meanUsed: (peak + end) / 3,
            midpointUsed: end / 2,
          }),
          solution: [
            tex`The first piece has area $${firstArea}$, less than $\frac{1}{2}$, so the median $m$ is in the second.`,
            tex`The second has area $${createFraction(fallWidth ** 2, 2)}k = ${createFraction(fallWidth, end)}$, so $k = ${k}$.`,
            tex`The area to the right of $m$ is $${k.div(2)}(${end} - m)^{2} = \frac{1}{2}$.`,
            math`m \approx ${formatSignificant(median)}`,
          ],
        };
      },
      verify(stem, option) {
        const [k] = findRoots((value) => getArea(readDensity(stem, value)) - 1, 0, 2, 1);
        return option.formula.isRoundedFrom(findMedian(readDensity(stem, k)));
      },
    },
  ],
};
