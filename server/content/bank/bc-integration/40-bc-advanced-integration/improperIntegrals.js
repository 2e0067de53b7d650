import { formatDisplayStyle, formatIntegral, formatLogarithm } from '#authoring/apNotation.js';
import {
  createFraction,
  formatInline,
  formatPolynomial,
  formatPower,
  math,
  tex,
} from '#authoring/format.js';
import { integrate, isClose, listIntegers, sumValues } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';
import { readIntegrand } from '#authoring/verifiers.js';

const DIVERGES = 'It diverges';
const INFINITY = '\\infty';
const SINGULAR_TOLERANCE = 1e-3;

const formatOutcome = (value) => (value === DIVERGES ? value : formatInline(value));
const formatLimit = (approach, integral) => tex`\lim_{t \to ${approach}} ${integral}`;

function readBounds({ latex }, t) {
  const bounds = latex.match(/\\int_\{(.*?)\}\^\{(.*?)\}/).slice(1);
  return bounds.map((bound) => ({ [INFINITY]: Infinity, t })[bound] ?? Number(bound));
}

/** Returns NaN for a divergent integral. Asymptotes must be at integers up to 20. */
function evaluateImproper(formula) {
  const [f, [from, to]] = [readIntegrand(formula).toFunction(), readBounds(formula)];
  const asymptotes = listIntegers(from, Math.min(to, 20)).filter((x) => !Number.isFinite(f(x)));
  // The integral converges where |f| times the distance shrinks like a power of the distance.
  const isShrinking = (origin, first, last) =>
    Math.abs(f(origin + last) * last) < 0.5 * Math.abs(f(origin + first) * first);
  const isConvergent =
    asymptotes.every((x) => isShrinking(x, 1e-2, 1e-5)) &&
    (to < Infinity || isShrinking(0, 1e3, 1e6));
  const cuts = [...new Set([from, ...asymptotes, to])];
  return isConvergent
    ? sumValues(cuts.slice(1).map((cut, index) => integrate(f, cuts[index], cut)))
    : NaN;
}

function isOutcomeOfStem(stem, option) {
  const value = evaluateImproper(stem.formula);
  return option.text === DIVERGES
    ? Number.isNaN(value)
    : isClose(option.formula.value, value, SINGULAR_TOLERANCE);
}

export default {
  id: 'bc-improper-integrals',
  title: 'Improper integrals',
  syllabusCodes: ['BC 6.13'],
  misconceptions: {
    limitAtWrongBound: {
      label: 'Limit taken at the wrong bound',
      explanation: tex`You replaced the bound where the integrand is well behaved. The limit belongs at the bound where the denominator is $0$.`,
    },
    approachFromOutside: {
      label: 'Bound approached from outside',
      explanation: tex`You approached the asymptote from outside the interval, so the integral still contains it. Approach a lower bound from the right and an upper bound from the left.`,
    },
    limitAlwaysAtInfinity: {
      label: 'Limit sent to infinity regardless',
      explanation: tex`You let $t$ tend to infinity because the integral is improper. Here the interval is finite and the integrand is unbounded, so $t$ tends to the position of the asymptote.`,
    },
    unboundedMeansDivergent: {
      label: 'Unbounded region assumed to diverge',
      explanation: tex`You assumed that a region without an end has infinite area. It can thin out fast enough for the area to be finite, so work out the limit.`,
    },
    integrandLimitUsed: {
      label: 'Limit of the integrand used',
      explanation: tex`You judged the integral by the fact that the integrand tends to $0$. That gives neither its value nor its convergence. Integrate first, then take the limit.`,
    },
    lowerValueNotSubtracted: {
      label: 'Value at the lower bound not subtracted',
      explanation: tex`You saw the upper limit vanish and gave $F(a)$ as the answer. The integral is $0 - F(a)$, so the sign changes.`,
    },
    powerTestMisapplied: {
      label: 'Test for infinity used at zero',
      explanation: tex`You used $p > 1$ as the condition near $0$. That is the condition on $[1, \infty)$. Near $0$, the integral of $\frac{1}{x^{p}}$ converges only for $p < 1$.`,
    },
    asymptoteIgnored: {
      label: 'Asymptote inside the interval missed',
      explanation: tex`You used $F(b) - F(a)$ straight across a vertical asymptote. Split the integral there. It converges only if both parts do.`,
    },
    negativeResultFlipped: {
      label: 'Impossible sign simply removed',
      explanation: tex`You integrated across the asymptote, got a negative value for a positive function, and dropped the sign. That sign is a warning that the method failed. Split at the asymptote and take limits.`,
    },
    onePartUsed: {
      label: 'Only the part up to the asymptote used',
      explanation: tex`You took the limit up to the asymptote and stopped. The part on the other side needs its own limit, and the two are added.`,
    },
    notDividedByExponent: {
      label: 'Not divided by the new exponent',
      explanation: tex`You raised the exponent by $1$ without dividing by the result. Write the integrand as a power, and use the whole power rule before taking the limit.`,
    },
    termsTestedSeparately: {
      label: 'Logarithms sent to infinity separately',
      explanation: tex`You saw each logarithm grow without bound and concluded that the integral diverges. Their difference can still have a limit, so combine them into one logarithm first.`,
    },
  },
  templates: [
    {
      id: 'rewrite-as-limit',
      level: 1,
      generate(random) {
        const a = random.drawInteger(1, 5);
        const [b, isAtLowerBound] = [a + random.drawInteger(2, 4), random.drawItem([true, false])];
        const integrand = tex`\frac{1}{\sqrt{${isAtLowerBound ? `x - ${a}` : `${b} - x`}}}`;
        const lower = {
          x: a,
          inside: '+',
          outside: '-',
          integral: formatIntegral(integrand, ['t', b]),
        };
        const upper = {
          x: b,
          inside: '-',
          outside: '+',
          integral: formatIntegral(integrand, [a, 't']),
        };
        const [singular, regular] = isAtLowerBound ? [lower, upper] : [upper, lower];
        const formatApproach = (bound, side) => formatLimit(`${bound.x}^{${side}}`, bound.integral);
        const limit = formatApproach(singular, singular.inside);
        return {
          stem: tex`Which limit is the definition of this improper integral? $$${formatIntegral(integrand, [a, b])}$$`,
          ...createOptions(
            limit,
            {
              limitAtWrongBound: formatApproach(regular, regular.inside),
              approachFromOutside: formatApproach(singular, singular.outside),
              limitAlwaysAtInfinity: formatLimit(INFINITY, upper.integral),
            },
            formatDisplayStyle,
          ),
          solution: [
            tex`The integrand is unbounded at $x = ${singular.x}$.`,
            tex`Replace that bound by $t$, and approach it from inside the interval: $$${limit}$$`,
          ],
        };
      },
      // Just before the limit, the integrand must be finite at both bounds.
      verify({ formula }, option) {
        const [, target = Infinity, side] = option.text.match(/\\to (\d+)\^\{([+-])\}/) ?? [];
        const bounds = readBounds(option.formula, Number(target) + (side === '+' ? 1e-9 : -1e-9));
        const f = readIntegrand(formula).toFunction();
        return bounds.every(
          (x, index) => isClose(x, readBounds(formula)[index]) && Number.isFinite(f(x)),
        );
      },
    },
    {
      id: 'infinite-upper-bound',
      level: 2,
      generate(random) {
        const [a, p, m] = [
          random.drawInteger(1, 3),
          random.drawInteger(2, 4),
          random.drawInteger(1, 7),
        ];
        const value = createFraction(m, a ** (p - 1));
        return {
          stem: tex`Evaluate this integral, or show that it diverges. $$${formatIntegral(tex`\frac{${m * (p - 1)}}{x^{${p}}}`, [a, INFINITY])}$$`,
          ...createOptions(
            value,
            {
              unboundedMeansDivergent: DIVERGES,
              integrandLimitUsed: 0,
              lowerValueNotSubtracted: value.neg(),
              notDividedByExponent: p > 2 ? value.mul(1 - p) : null,
            },
            formatOutcome,
          ),
          solution: [
            tex`Integrate from $${a}$ to $t$ to get $${value} - \frac{${m}}{${formatPower('t', p - 1)}}$.`,
            tex`As $t \to \infty$ the second term tends to $0$, leaving $${value}$.`,
          ],
        };
      },
      verify: isOutcomeOfStem,
    },
    {
      id: 'which-converges',
      level: 3,
      generate(random) {
        const [k, c, p] = [
          random.drawInteger(1, 6),
          random.drawInteger(2, 6),
          random.drawInteger(2, 4),
        ];
        const formatReciprocal = (denominator, range) =>
          formatIntegral(tex`\frac{${k}}{${denominator}}`, range);
        const isTail = random.drawItem([true, false]);
        const convergent = isTail
          ? formatReciprocal(`x^{${p + 1}}`, [c, INFINITY])
          : formatReciprocal(tex`\sqrt{x}`, [0, c]);
        return {
          stem: 'Which of these integrals converges?',
          ...createOptions(
            convergent,
            {
              integrandLimitUsed: formatReciprocal(random.drawItem(['x', tex`\sqrt{x}`]), [
                1,
                INFINITY,
              ]),
              powerTestMisapplied: formatReciprocal(`x^{${p}}`, [0, 1]),
              asymptoteIgnored: formatReciprocal(`x^{${p}}`, [-1, c]),
            },
            formatDisplayStyle,
          ),
          solution: [
            tex`The integral of $\frac{1}{x^{p}}$ converges towards infinity only for $p > 1$, and next to $0$ only for $p < 1$.`,
            tex`$${convergent}$ has $p = ${isTail ? p + 1 : createFraction(1, 2)}$, so it converges. Each of the others fails one of these tests.`,
          ],
        };
      },
      verify: (stem, option) => Number.isFinite(evaluateImproper(option.formula)),
    },
    {
      id: 'divergent-across-asymptote',
      level: 4,
      generate(random) {
        const [c, k] = [random.drawInteger(1, 4), random.drawInteger(1, 5)];
        const [left, right] = random.drawSample([1, 2, 3, 4], 2);
        const naiveValue = createFraction(-k * (left + right), left * right);
        return {
          stem: tex`Evaluate this integral, or show that it diverges. $$${formatIntegral(tex`\frac{${k}}{(x - ${c})^{2}}`, [c - left, c + right])}$$`,
          ...createOptions(
            DIVERGES,
            {
              asymptoteIgnored: naiveValue,
              negativeResultFlipped: naiveValue.neg(),
              'bc-partial-fractions.logOfDenominator': formatLogarithm(
                k,
                createFraction(right ** 2, left ** 2),
              ),
            },
            formatOutcome,
          ),
          solution: [
            tex`There is an asymptote at $x = ${c}$, so split the integral there.`,
            tex`The antiderivative $-\frac{${k}}{x - ${c}}$ grows without bound as $x \to ${c}^{-}$.`,
            'One part diverges, so the whole integral diverges.',
          ],
        };
      },
      verify: isOutcomeOfStem,
    },
    {
      id: 'convergent-across-asymptote',
      level: 4,
      generate(random) {
        const [c, k] = [random.drawInteger(1, 4), random.drawInteger(1, 5)];
        const [left, right] = random.drawSample([1, 2], 2);
        const parts = [3 * k * left, 3 * k * right];
        return {
          stem: tex`Evaluate this integral, or show that it diverges. $$${formatIntegral(tex`\frac{${k}}{(x - ${c})^{2/3}}`, [c - left ** 3, c + right ** 3])}$$`,
          ...createOptions(
            sumValues(parts),
            {
              unboundedMeansDivergent: DIVERGES,
              onePartUsed: parts[0],
              notDividedByExponent: k * (left + right),
            },
            formatOutcome,
          ),
          solution: [
            tex`Split at the asymptote $x = ${c}$. The antiderivative $${3 * k}(x - ${c})^{1/3}$ tends to $0$ from both sides.`,
            tex`Both parts converge, and their sum is $${parts[0]} + ${parts[1]} = ${sumValues(parts)}$.`,
          ],
        };
      },
      verify: isOutcomeOfStem,
    },
    {
      id: 'difference-of-logarithms',
      level: 5,
      generate(random) {
        const [p, gap, m, a] = [
          random.drawInteger(1, 3),
          random.drawInteger(1, 4),
          random.drawInteger(1, 3),
          random.drawInteger(0, 2),
        ];
        const q = p + gap;
        const ratio = createFraction(a + q, a + p);
        return {
          stem: tex`Evaluate this integral, or show that it diverges. $$${formatIntegral(tex`\frac{${m * gap}}{${formatPolynomial([1, p + q, p * q])}}`, [a, INFINITY])}$$`,
          ...createOptions(
            formatLogarithm(m, ratio),
            {
              termsTestedSeparately: DIVERGES,
              integrandLimitUsed: 0,
              lowerValueNotSubtracted: formatLogarithm(m, ratio.inverse()),
            },
            formatOutcome,
          ),
          solution: [
            tex`The integrand is $\frac{${m}}{x + ${p}} - \frac{${m}}{x + ${q}}$.`,
            tex`The logarithms combine into a multiple of $\ln\left(\frac{x + ${p}}{x + ${q}}\right)$, which tends to $\ln(1) = 0$.`,
            math`0 - ${formatLogarithm(m, ratio.inverse())} = ${formatLogarithm(m, ratio)}`,
          ],
        };
      },
      verify: isOutcomeOfStem,
    },
  ],
};
