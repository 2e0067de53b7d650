import { createFraction, formatPolynomial, formatSurd, math, tex } from '#authoring/format.js';
import { listIntegers, sumValues } from '#authoring/numerics.js';

import { formatSequence, listGeometricTerms, readSequence } from './sequenceTerms.js';

const LIMIT_TERM_COUNT = 400;

const approximateLimit = (firstTerm, ratio) =>
  sumValues(listGeometricTerms(firstTerm, ratio, LIMIT_TERM_COUNT));

/** Returns a Fraction between 0 and 1 other than 1/2, where `r` and `1 - r` would coincide. */
function drawRatio(random) {
  const denominator = random.drawItem([3, 4, 5]);
  const numerators = denominator === 4 ? [1, 3] : listIntegers(1, denominator - 1);
  return createFraction(random.drawItem(numerators), denominator);
}

export default {
  id: 'infinite-geometric-series',
  title: 'Infinite geometric series',
  syllabusCodes: ['SL 1.8'],
  misconceptions: {
    lowerBoundIgnored: {
      label: 'Only r < 1 checked',
      explanation: tex`You required only $r < 1$. A ratio below $-1$ also makes the terms grow in size, so the condition is $-1 < r < 1$.`,
    },
    boundaryIncluded: {
      label: 'Ratio of size 1 accepted',
      explanation: tex`You allowed a ratio of $1$ or $-1$. The terms then never shrink and the sums never settle, so $|r|$ must be strictly less than $1$.`,
    },
    smallTermsTrusted: {
      label: 'Small first terms taken as convergence',
      explanation: tex`You judged by the size of the first terms. Only the ratio matters: when $|r| > 1$, even tiny terms grow without limit.`,
    },
    negativeRatioExcluded: {
      label: 'Negative ratios ruled out',
      explanation: tex`You required the ratio to be positive. A series with $-1 < r < 0$ also converges, because its terms shrink in size.`,
    },
    ratioAdded: {
      label: 'Ratio added in the denominator',
      explanation: tex`You worked with $1 + r$ in the denominator. The sum is $\frac{u_{1}}{1 - r}$, with $r$ keeping its own sign.`,
    },
    denominatorReversed: {
      label: 'Denominator reversed',
      explanation: tex`You used $r - 1$ as the denominator. The sum to infinity is $\frac{u_{1}}{1 - r}$.`,
    },
    multipliedByDenominator: {
      label: 'Multiplied instead of divided',
      explanation: tex`You worked from $S_{\infty} = u_{1}(1 - r)$. The first term is divided by $1 - r$, so $u_{1} = S_{\infty}(1 - r)$.`,
    },
    dividedByRatio: {
      label: 'Divided by r instead of 1 − r',
      explanation: tex`You worked from $S_{\infty} = \frac{u_{1}}{r}$. The denominator is $1 - r$.`,
    },
    ratioNotSquared: {
      label: 'Ratio not squared',
      explanation: tex`You squared the first term but kept the same ratio. The squares are $u_{1}^{2}, u_{1}^{2}r^{2}, \ldots$, so their ratio is $r^{2}$.`,
    },
    firstTermNotSquared: {
      label: 'First term not squared',
      explanation: tex`You squared the ratio but kept the same first term. The squares start at $u_{1}^{2}$, so their sum is $\frac{u_{1}^{2}}{1 - r^{2}}$.`,
    },
    squareSumAsFirstSquare: {
      label: 'Sum of squares taken as the first square',
      explanation: tex`You found the first term by taking the square root of the sum of the squares. That sum includes every later square too: it equals $\frac{u_{1}^{2}}{1 - r^{2}}$.`,
    },
  },
  templates: [
    {
      id: 'identify-convergent',
      level: 1,
      generate(random) {
        const [p, q] = random.drawSample([1, 2, 3, 5], 2).toSorted((a, b) => a - b);
        const [scale, sign] = [random.drawInteger(1, 4), random.drawItem([-1, 1])];
        const formatOption = (a, r) => math`${formatSequence(listGeometricTerms(a, r, 3))}`;
        const ratio = createFraction(sign * p, q);
        return {
          stem: 'Which of these geometric sequences has a sum to infinity?',
          answer: formatOption(scale * q * q, ratio.valueOf()),
          distractors: {
            lowerBoundIgnored: formatOption(random.drawInteger(2, 9), -random.drawInteger(2, 4)),
            boundaryIncluded: formatOption(random.drawInteger(2, 12), -1),
            smallTermsTrusted: formatOption(random.drawInteger(1, 2) / 10, 2),
          },
          solution: [
            tex`A sum to infinity exists only when $|r| < 1$.`,
            tex`The sequence that starts with $${scale * q * q}, ${scale * q * p * sign}$ has $r = ${ratio}$. The others have $|r| \ge 1$.`,
          ],
        };
      },
      verify(stem, option) {
        const [first, second] = readSequence(option.formula);
        return Math.abs(listGeometricTerms(first, second / first, LIMIT_TERM_COUNT).at(-1)) < 1e-9;
      },
    },
    {
      id: 'sum-to-infinity',
      level: 2,
      generate(random) {
        const r = drawRatio(random).mul(random.drawItem([-1, 1]));
        const a = createFraction(Number(r.d) ** 2 * random.drawInteger(1, 4));
        const denominator = r.neg().add(1);
        return {
          stem: tex`Find the sum to infinity of the geometric sequence $$${formatSequence([a, a.mul(r), a.mul(r).mul(r)])}$$`,
          answer: math`${a.div(denominator)}`,
          distractors: {
            ratioAdded: math`${a.div(r.add(1))}`,
            multipliedByDenominator: math`${a.mul(denominator)}`,
            dividedByRatio: math`${a.div(r)}`,
          },
          solution: [
            tex`$r = ${r}$, so $1 - r = ${denominator}$.`,
            math`S_{\infty} = ${a} \div ${denominator} = ${a.div(denominator)}`,
          ],
        };
      },
      verify(stem, option) {
        const [first, second] = readSequence(stem.formula);
        return option.formula.isEqualTo(approximateLimit(first, second / first));
      },
    },
    {
      id: 'ratio-from-limit',
      level: 3,
      generate(random) {
        const r = drawRatio(random).mul(random.drawItem([-1, 1]));
        const sum = Number(r.d) * random.drawInteger(2, 9);
        const quotient = r.neg().add(1);
        return {
          stem: tex`A geometric series has first term $${quotient.mul(sum)}$ and sum to infinity $${sum}$. Find its common ratio.`,
          answer: math`${r}`,
          distractors: {
            ratioAdded: math`${r.neg()}`,
            dividedByRatio: math`${quotient}`,
            multipliedByDenominator: math`${quotient.inverse().neg().add(1)}`,
            denominatorReversed: math`${quotient.add(1)}`,
          },
          solution: [
            tex`$\frac{${quotient.mul(sum)}}{1 - r} = ${sum}$, so $1 - r = ${quotient}$.`,
            math`r = ${r}`,
          ],
        };
      },
      verify: ({ formulas: [first, sum] }, option) =>
        sum.isEqualTo(approximateLimit(first.value, option.formula.value)),
    },
    {
      id: 'values-for-convergence',
      level: 4,
      generate(random) {
        const [k, c] = [random.drawInteger(2, 6), random.drawSigned(1, 7)];
        const inner = formatPolynomial([1, -c]);
        return {
          stem: tex`Find all values of $x$ for which this series converges. $$\sum_{n=1}^{\infty} \left(\frac{${inner}}{${k}}\right)^{n}$$`,
          answer: math`${c - k} < x < ${c + k}`,
          distractors: {
            lowerBoundIgnored: math`x < ${c + k}`,
            boundaryIncluded: math`${c - k} \le x \le ${c + k}`,
            negativeRatioExcluded: math`${c} < x < ${c + k}`,
          },
          solution: [
            tex`The series is geometric, with $r = \frac{${inner}}{${k}}$, and converges when $-1 < r < 1$.`,
            tex`$${-k} < ${inner} < ${k}$, so $${c - k} < x < ${c + k}$.`,
          ],
        };
      },
      // The 150th term is negligible exactly when the series converges, for these integers x.
      verify({ formula }, option) {
        const term = new formula.constructor(formula.latex.replace(/^.*\\infty\}/, ''));
        return listIntegers(-15, 15).every(
          (x) =>
            option.formula.isSatisfiedBy({ x }) === Math.abs(term.evaluate({ x, n: 150 })) < 1e-6,
        );
      },
    },
    {
      id: 'sum-of-squares',
      level: 5,
      generate(random) {
        const r = drawRatio(random);
        const [p, q, scale] = [Number(r.n), Number(r.d), random.drawInteger(1, 4)];
        const [sum, quotient] = [scale * q * (q + p), scale * q * (q - p)];
        const [a, squareSum] = [scale * (q * q - p * p), sum * quotient];
        return {
          stem: tex`A geometric sequence has sum to infinity $${sum}$. The squares of its terms have sum to infinity $${squareSum}$. Find the first term.`,
          answer: math`${a}`,
          distractors: {
            ratioNotSquared: math`${quotient}`,
            squareSumAsFirstSquare: math`${formatSurd(squareSum)}`,
            firstTermNotSquared: math`${createFraction(sum * (2 * quotient - 1), quotient)}`,
          },
          solution: [
            tex`$\frac{u_{1}}{1 - r} = ${sum}$ and $\frac{u_{1}^{2}}{1 - r^{2}} = ${squareSum}$. Dividing gives $\frac{u_{1}}{1 + r} = ${quotient}$.`,
            tex`$${sum}(1 - r) = ${quotient}(1 + r)$, so $r = ${r}$.`,
            math`u_{1} = ${sum}\left(1 - ${r}\right) = ${a}`,
          ],
        };
      },
      verify({ formulas: [sum, squareSum] }, option) {
        const first = option.formula.value;
        const terms = listGeometricTerms(first, 1 - first / sum.value, LIMIT_TERM_COUNT);
        return squareSum.isEqualTo(sumValues(terms.map((term) => term ** 2)));
      },
    },
  ],
};
