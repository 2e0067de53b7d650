import { formatDisplayStyle, formatIntegral, formatLogarithm } from '#authoring/apNotation.js';
import { createFraction, formatTerm, math, tex } from '#authoring/format.js';
import { isClose } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

const LIMIT = tex`\lim_{n \to \infty}`;
const SUM = tex`\sum_{k=1}^{n}`;
const LIMIT_TOLERANCE = 1e-3;

const INTEGRAND_FORMATTERS = [
  (input) => tex`\sqrt{${input}}`,
  (input) => (input === 'x' ? 'x^{3}' : tex`\left(${input}\right)^{3}`),
  (input) => (input === 'x' ? 'x^{2}' : tex`\left(${input}\right)^{2}`),
];

function formatSamplePoint(start, length) {
  const offset = tex`\frac{${formatTerm(length, 'k')}}{n}`;
  return start === 0 ? offset : `${start} + ${offset}`;
}

function formatRiemannSum(formatIntegrand, start, length, widthNumerator = length) {
  return tex`${SUM} \frac{${widthNumerator}}{n}${formatIntegrand(formatSamplePoint(start, length))}`;
}

/** Extrapolates the displayed sum from n = 100 and n = 200, which cancels its 1/n error. */
function estimateLimit(formula) {
  const sum = new formula.constructor(formula.latex.replace(LIMIT, ''));
  return 2 * sum.evaluate({ n: 200 }) - sum.evaluate({ n: 100 });
}

const isLimitOfStem = (stem, option) =>
  isClose(option.formula.value, estimateLimit(stem.formula), LIMIT_TOLERANCE);

export default {
  id: 'bc-limits-of-sums',
  title: 'Integrals as limits of sums',
  syllabusCodes: ['BC 6.3'],
  misconceptions: {
    startOmitted: {
      label: 'Starting point left out',
      explanation: tex`You started the interval at $0$ without changing the function. The sample points are $a + k\,\Delta x$, so they begin at the lower bound $a$.`,
    },
    lengthAsUpperBound: {
      label: 'Length confused with the upper bound',
      explanation: tex`You treated the upper bound $b$ and the length of the interval as the same number. They agree only when the interval starts at $0$. In general $\Delta x = \frac{b - a}{n}$.`,
    },
    unitLengthAssumed: {
      label: 'Width assumed to be 1/n',
      explanation: tex`You used $\Delta x = \frac{1}{n}$, which fits only an interval of length $1$. The width is $\frac{b - a}{n}$, and each sample point is that far from the one before.`,
    },
    shiftCountedTwice: {
      label: 'Starting point counted twice',
      explanation: tex`You put the starting value both in the bounds and in the integrand. If $x$ stands for the whole sample point $a + k\,\Delta x$, then $a$ appears only in the bounds.`,
    },
    outerFactorAsWidth: {
      label: 'Outer factor not matched to the step',
      explanation: tex`You replaced the factor in front by $dx$, though it is not the step between sample points. Read $\Delta x$ from the sample point, and keep whatever constant is left over.`,
    },
    termsVanish: {
      label: 'Each term tends to 0, so the sum does',
      explanation: tex`You took the limit of each term separately. The terms shrink, but their number grows just as fast, so the total tends to an integral.`,
    },
  },
  templates: [
    {
      id: 'sample-point',
      level: 1,
      generate(random) {
        const [a, length] = [random.drawInteger(1, 6), random.drawInteger(2, 6)];
        const n = random.drawItem([10, 20]);
        const k = random.drawInteger(3, 9);
        const point = a + (k * length) / n;
        return {
          stem: tex`The interval $[${a}, ${a + length}]$ is cut into $${n}$ equal subintervals. Find the right endpoint of subinterval number $${k}$.`,
          ...createOptions(point, {
            startOmitted: (k * length) / n,
            lengthAsUpperBound: a + (k * (a + length)) / n,
            unitLengthAssumed: a + k / n,
          }),
          solution: [
            tex`The interval has length $${length}$, so $\Delta x = ${length} \div ${n} = ${length / n}$.`,
            math`x_{${k}} = ${a} + ${k}(${length / n}) = ${point}`,
          ],
        };
      },
      verify({ numbers: [a, b, n, k] }, option) {
        const point = option.formula.value;
        return isClose((point - a) / k, (b - point) / (n - k));
      },
    },
    {
      id: 'sum-from-integral',
      level: 2,
      generate(random) {
        const [a, length] = [random.drawInteger(1, 5), random.drawInteger(2, 6)];
        const formatIntegrand = random.drawItem(INTEGRAND_FORMATTERS);
        return {
          stem: tex`As $n \to \infty$, which sum tends to this integral? $$${formatIntegral(formatIntegrand('x'), [a, a + length])}$$`,
          ...createOptions(
            formatRiemannSum(formatIntegrand, a, length),
            {
              startOmitted: formatRiemannSum(formatIntegrand, 0, length),
              lengthAsUpperBound: formatRiemannSum(formatIntegrand, a, a + length),
              unitLengthAssumed: formatRiemannSum(formatIntegrand, a, 1),
            },
            formatDisplayStyle,
          ),
          solution: [
            tex`The interval has length $${length}$, so $\Delta x = \frac{${length}}{n}$ and $x_{k} = ${formatSamplePoint(a, length)}$.`,
            tex`Add $f(x_{k})\,\Delta x$: $$${formatRiemannSum(formatIntegrand, a, length)}$$`,
          ],
        };
      },
      verify: (stem, option) =>
        isClose(estimateLimit(option.formula), stem.formula.value, LIMIT_TOLERANCE),
    },
    {
      id: 'integral-from-sum',
      level: 3,
      generate(random) {
        const a = random.drawInteger(1, 4);
        const length = a + random.drawInteger(2, 4);
        const formatIntegrand = random.drawItem(INTEGRAND_FORMATTERS);
        const [integrand, range] = [formatIntegrand('x'), [a, a + length]];
        return {
          stem: tex`Which integral equals this limit? $$${LIMIT} ${formatRiemannSum(formatIntegrand, a, length)}$$`,
          ...createOptions(
            formatIntegral(integrand, range),
            {
              startOmitted: formatIntegral(integrand, [0, length]),
              lengthAsUpperBound: formatIntegral(integrand, [a, length]),
              shiftCountedTwice: formatIntegral(formatIntegrand(`${a} + x`), range),
            },
            formatDisplayStyle,
          ),
          solution: [
            tex`$\Delta x = \frac{${length}}{n}$, and $x = ${formatSamplePoint(a, length)}$ runs from $${a}$ to $${a + length}$.`,
            tex`The limit is $$${formatIntegral(integrand, range)}$$`,
          ],
        };
      },
      verify: isLimitOfStem,
    },
    {
      id: 'evaluate-with-leftover-factor',
      level: 4,
      generate(random) {
        const [a, length] = [random.drawInteger(1, 2), random.drawInteger(3, 5)];
        const numerator = random.drawItem([1, 2 * length, 3 * length]);
        const factor = createFraction(numerator, length);
        const integrateSquare = (from, to) => createFraction(to ** 3 - from ** 3, 3);
        const integral = integrateSquare(a, a + length);
        return {
          stem: tex`Evaluate $$${LIMIT} ${formatRiemannSum(INTEGRAND_FORMATTERS[2], a, length, numerator)}$$`,
          ...createOptions(integral.mul(factor), {
            outerFactorAsWidth: integral,
            startOmitted: integrateSquare(0, length).mul(factor),
            lengthAsUpperBound: integrateSquare(a, length).mul(factor),
            termsVanish: 0,
          }),
          solution: [
            tex`The sample points run from $${a}$ to $${a + length}$ in steps of $\Delta x = \frac{${length}}{n}$, so $\frac{${numerator}}{n} = ${factor}\,\Delta x$.`,
            tex`$$${factor}${formatIntegral('x^{2}', [a, a + length])} = ${integral.mul(factor)}$$`,
          ],
        };
      },
      verify: isLimitOfStem,
    },
    {
      id: 'disguised-sum',
      level: 5,
      generate(random) {
        const a = random.drawInteger(1, 5);
        const length = a + random.drawInteger(1, 4);
        const factor = createFraction(1, length);
        const limit = formatLogarithm(factor, createFraction(a + length, a));
        return {
          stem: tex`Evaluate $$${LIMIT} ${SUM} \frac{1}{${formatTerm(a, 'n')} + ${length}k}$$`,
          ...createOptions(limit, {
            outerFactorAsWidth: formatLogarithm(1, createFraction(a + length, a)),
            lengthAsUpperBound: formatLogarithm(factor, createFraction(length, a)),
            termsVanish: 0,
          }),
          solution: [
            tex`Divide top and bottom by $n$. Each term is $\frac{1}{n}$ divided by $x = ${formatSamplePoint(a, length)}$.`,
            tex`$\Delta x = \frac{${length}}{n}$, so $\frac{1}{n} = ${factor}\,\Delta x$.`,
            tex`$$${factor}${formatIntegral(tex`\frac{1}{x}`, [a, a + length])} = ${limit}$$`,
          ],
        };
      },
      verify: isLimitOfStem,
    },
  ],
};
