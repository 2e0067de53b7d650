import {
  computeBinomial,
  computeFactorial,
  computeFallingProduct,
  formatBinomial,
  listSelections,
} from '#authoring/combinatorics.js';
import {
  createFraction,
  formatMonomial,
  formatPolynomial,
  formatSum,
  math,
  tex,
} from '#authoring/format.js';
import { findRoots, isClose, listIntegers, sumValues } from '#authoring/numerics.js';

import {
  createExpressionVerifier,
  extractCoefficient,
  hasFirstThreeTerms,
} from '../stemVerifiers.js';

const formatAscending = (coefficients) =>
  math`${formatSum(...coefficients.map((coefficient, power) => formatMonomial(coefficient, power)))}`;

export default {
  id: 'binomial-expansion',
  title: 'Binomial expansions',
  syllabusCodes: ['SL 1.9'],
  misconceptions: {
    divisorOmitted: {
      label: 'Not divided by r!',
      explanation: tex`You left $r!$ out of the binomial coefficient. The formula is ${math`${formatBinomial('n', 'r')} = \frac{n!}{r!(n - r)!}`}.`,
    },
    secondFactorialOmitted: {
      label: 'Not divided by (n − r)!',
      explanation: tex`You worked out $\frac{n!}{r!}$. The denominator has two factorials, $r!$ and $(n - r)!$.`,
    },
    readAsFraction: {
      label: 'Coefficient read as a fraction',
      explanation: tex`You divided $n$ by $r$. A binomial coefficient is an entry of Pascal's triangle, equal to $\frac{n!}{r!(n - r)!}$.`,
    },
    raisedTermwise: {
      label: 'Each term raised separately',
      explanation: tex`You raised the two terms to the power separately. Multiplying out the brackets also gives mixed terms, so $(a + b)^{n}$ has $n + 1$ terms.`,
    },
    coefficientsOmitted: {
      label: 'Binomial coefficients left out',
      explanation: tex`You used the powers without their binomial coefficients. Each term is also multiplied by its entry in Pascal's triangle.`,
    },
    numberNotRaised: {
      label: 'Number not raised to the power',
      explanation: tex`You left a number at its first power. The whole term in the bracket is raised, with its number and sign: $(-2x)^{2} = 4x^{2}$.`,
    },
    signDropped: {
      label: 'Minus sign dropped',
      explanation: tex`You expanded as if the second term were positive. Keep the minus sign with that term, so that its odd powers are negative.`,
    },
    signOutsidePower: {
      label: 'Minus sign kept outside the power',
      explanation: tex`You made an even power of a negative term negative. The sign is raised too, so the signs alternate.`,
    },
    wrongValueSubstituted: {
      label: 'Wrong value of x substituted',
      explanation: tex`You used the whole small change as $x$. Set the bracket equal to the number and solve for $x$, allowing for its coefficient.`,
    },
  },
  templates: [
    {
      id: 'binomial-coefficient',
      level: 1,
      generate(random) {
        const [n, r] = [random.drawInteger(5, 9), random.drawInteger(2, 5)];
        if (n - r < 2) return null;
        const factors = listIntegers(n - r + 1, n).toReversed();
        return {
          stem: tex`Find the value of $${formatBinomial(n, r)}$.`,
          answer: math`${computeBinomial(n, r)}`,
          distractors: {
            divisorOmitted: math`${computeFallingProduct(n, r)}`,
            secondFactorialOmitted: math`${computeFallingProduct(n, n - r)}`,
            readAsFraction: math`${createFraction(n, r)}`,
          },
          solution: [
            math`\frac{${n}!}{${r}! \times ${n - r}!} = \frac{${factors.join(' \\times ')}}{${computeFactorial(r)}}`,
            math`= ${computeBinomial(n, r)}`,
          ],
        };
      },
      verify: ({ numbers: [n, r] }, option) =>
        option.formula.isEqualTo(listSelections(n, r).length),
    },
    {
      id: 'expand-cube',
      level: 2,
      generate(random) {
        const [a, variable] = [random.drawSigned(2, 5), random.drawItem(['x', 'y'])];
        const formatOption = (...coefficients) => math`${formatPolynomial(coefficients, variable)}`;
        return {
          stem: tex`Expand $$(${formatPolynomial([1, a], variable)})^{3}$$`,
          answer: formatOption(1, 3 * a, 3 * a * a, a ** 3),
          distractors: {
            raisedTermwise: formatOption(1, 0, 0, a ** 3),
            coefficientsOmitted: formatOption(1, a, a * a, a ** 3),
            numberNotRaised: formatOption(1, 3 * a, 3 * a, a),
          },
          solution: [
            tex`Multiply the coefficients $1, 3, 3, 1$ by the powers of $${a}$, which are $1, ${a}, ${a * a}, ${a ** 3}$.`,
            formatOption(1, 3 * a, 3 * a * a, a ** 3),
          ],
        };
      },
      verify: (stem, option) =>
        createExpressionVerifier(stem.formula.latex.match(/[xy]/)[0])(stem, option),
    },
    {
      id: 'first-three-terms',
      level: 3,
      generate(random) {
        const [k, n] = [random.drawInteger(2, 5), random.drawInteger(5, 9)];
        const pairCount = computeBinomial(n, 2);
        return {
          stem: tex`Find the first three terms, in ascending powers of $x$, of $$(1 - ${k}x)^{${n}}$$`,
          answer: formatAscending([1, -n * k, pairCount * k * k]),
          distractors: {
            numberNotRaised: formatAscending([1, -n * k, -pairCount * k]),
            signOutsidePower: formatAscending([1, -n * k, -pairCount * k * k]),
            coefficientsOmitted: formatAscending([1, -k, k * k]),
          },
          solution: [
            math`1 + ${n}(-${k}x) + ${pairCount}(-${k}x)^{2}`,
            formatAscending([1, -n * k, pairCount * k * k]),
          ],
        };
      },
      verify: hasFirstThreeTerms,
    },
    {
      id: 'estimate-power',
      level: 4,
      generate(random) {
        const [k, n] = [random.drawInteger(2, 4), random.drawInteger(4, 8)];
        const pairCount = computeBinomial(n, 2);
        const estimate = (term) => 1 + n * term + pairCount * term ** 2;
        const change = k / 100;
        return {
          stem: tex`Use the first three terms, in ascending powers of $x$, of $$(1 - ${k}x)^{${n}}$$ to estimate $${1 - change}^{${n}}$.`,
          answer: math`${estimate(-change)}`,
          distractors: {
            wrongValueSubstituted: math`${estimate(-k * change)}`,
            signOutsidePower: math`${1 - n * change - pairCount * change ** 2}`,
            numberNotRaised: math`${1 - n * change - (pairCount * k) / 1e4}`,
            signDropped: math`${estimate(change)}`,
          },
          solution: [
            tex`The expansion starts ${formatAscending([1, -n * k, pairCount * k * k])}.`,
            tex`$1 - ${k}x = ${1 - change}$ when $x = 0.01$.`,
            math`1 - ${n * change} + ${pairCount * change ** 2} = ${estimate(-change)}`,
          ],
        };
      },
      verify({ formulas: [, binomial, target] }, option) {
        const [x] = findRoots((t) => binomial.evaluate({ x: t }) - target.value, 0, 0.1, 3);
        const terms = [0, 1, 2].map((power) => extractCoefficient(binomial, power) * x ** power);
        return option.formula.isEqualTo(sumValues(terms));
      },
    },
    {
      id: 'unknown-constants',
      level: 5,
      generate(random) {
        // With k < 0, `numberNotRaised` leads to n < 0, which the stem excludes.
        const [k, n] = [random.drawInteger(2, 5), random.drawInteger(5, 9)];
        const [linear, quadratic] = [n * k, computeBinomial(n, 2) * k * k];
        return {
          stem: tex`For a positive integer $n$, the expansion of $(1 + kx)^{n}$ starts ${formatAscending([1, linear, quadratic])}. Find $k$.`,
          answer: math`${k}`,
          distractors: {
            coefficientsOmitted: math`${linear}`,
            divisorOmitted: math`${createFraction(linear ** 2 - quadratic, linear)}`,
            numberNotRaised: math`${createFraction(linear ** 2, 2 * quadratic + linear)}`,
          },
          solution: [
            tex`$nk = ${linear}$ and $\frac{n(n - 1)}{2}k^{2} = ${quadratic}$.`,
            tex`The second is $nk(nk - k) = ${2 * quadratic}$, so $${linear} - k = ${linear - k}$.`,
            tex`$k = ${k}$, and $n = ${n}$.`,
          ],
        };
      },
      verify({ formulas: [, binomial, expansion] }, option) {
        const k = option.formula.value;
        const n = extractCoefficient(expansion, 1) / k;
        const quadratic = extractCoefficient(binomial, 2, { radius: 0.005, variables: { k, n } });
        return isClose(quadratic, extractCoefficient(expansion, 2));
      },
    },
  ],
};
