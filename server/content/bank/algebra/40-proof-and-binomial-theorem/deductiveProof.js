import { formatPolynomial, math, tex } from '#authoring/format.js';
import { isSameFunction, listIntegers, sumValues } from '#authoring/numerics.js';

import { createExpressionVerifier } from '../stemVerifiers.js';

export default {
  id: 'deductive-proof',
  title: 'Identities and deductive proof',
  syllabusCodes: ['SL 1.6'],
  misconceptions: {
    equationAsIdentity: {
      label: 'Equation taken for an identity',
      explanation: tex`You accepted a statement that holds for just one value of $x$. An identity holds for every value, so its two sides must simplify to the same expression.`,
    },
    squaredTermwise: {
      label: 'Bracket squared term by term',
      explanation: tex`You squared each term in the bracket and missed the middle term. $(a + b)^{2} = a^{2} + 2ab + b^{2}$.`,
    },
    bracketPartlyExpanded: {
      label: 'Bracket only partly expanded',
      explanation: tex`You applied the number or minus sign outside a bracket to its first term only. It multiplies every term inside.`,
    },
    differenceSquared: {
      label: 'Difference of squares taken as one square',
      explanation: tex`You treated $A^{2} - B^{2}$ as $(A - B)^{2}$. Expand each square separately, or use $(A - B)(A + B)$.`,
    },
    numeratorsNotScaled: {
      label: 'Numerators not multiplied',
      explanation: tex`You changed to a common denominator and left the numerators as they were. Multiply each numerator by the factor that its denominator gained.`,
    },
    numeratorsMismatched: {
      label: 'Numerator multiplied by its own denominator',
      explanation: tex`You multiplied each numerator by the denominator under it. Each one needs the other fraction's denominator.`,
    },
    examplesAsProof: {
      label: 'Examples taken as proof',
      explanation: tex`You accepted a check of a few cases. Examples cannot cover every integer, so a proof needs a letter that stands for any of them.`,
    },
    conclusionAssumed: {
      label: 'Result assumed at the start',
      explanation: tex`You started from the statement that had to be proved. Start from the expression that you are given and transform it until the result appears.`,
    },
    sameNumberRepeated: {
      label: 'One expression used for different numbers',
      explanation: tex`You used the same expression for every number, which makes them all equal. Different terms need different expressions that show the gap between them.`,
    },
    gapOfOneAssumed: {
      label: 'Consecutive terms taken as 1 apart',
      explanation: tex`You made the terms differ by $1$. Consecutive terms of this sequence differ by its common difference.`,
    },
    constantAsRemainder: {
      label: 'Whole constant taken as the remainder',
      explanation: tex`You gave the whole constant term as the remainder. A remainder is smaller than the divisor, so take the multiples of the divisor out of the constant too.`,
    },
  },
  templates: [
    {
      id: 'recognise-identity',
      level: 1,
      generate(random) {
        const [a, b, c] = random.drawSample([2, 3, 4, 5, 6, 7], 3);
        const [left, right] = random.drawItem([
          [`x(x - ${b})`, `x^{2} - ${b}x`],
          [`(x - ${b})(x + ${b})`, `x^{2} - ${b * b}`],
          [`${c} - (x - ${b})`, `${b + c} - x`],
        ]);
        return {
          stem: tex`Which of these is an identity, true for every value of $x$?`,
          answer: math`${left} = ${right}`,
          distractors: {
            equationAsIdentity: math`${a}x + ${c} = ${a + c}`,
            squaredTermwise: math`(x + ${c})^{2} = x^{2} + ${c * c}`,
            bracketPartlyExpanded: math`${a}(x + ${c}) = ${a}x + ${c}`,
          },
          solution: [
            tex`Expanding $${left}$ gives $${right}$, whatever the value of $x$.`,
            tex`Each of the others fails when $x = 2$.`,
          ],
        };
      },
      verify: (stem, option) =>
        listIntegers(1, 4).every((x) => option.formula.isSatisfiedBy({ x: x + 0.5 })),
    },
    {
      id: 'transform-left-side',
      level: 2,
      generate(random) {
        const [a, b] = random.drawSample([1, 2, 3, 4, 5, 6], 2);
        const formatOption = (...coefficients) => math`${formatPolynomial(coefficients, 'n')}`;
        return {
          stem: tex`Which right-hand side makes an identity with this left-hand side? $$(n + ${a})^{2} - (n - ${b})^{2}$$`,
          answer: formatOption(2 * (a + b), a * a - b * b),
          distractors: {
            squaredTermwise: formatOption(a * a - b * b),
            bracketPartlyExpanded: formatOption(2 * (a - b), a * a + b * b),
            differenceSquared: formatOption((a + b) ** 2),
          },
          solution: [
            math`n^{2} + ${2 * a}n + ${a * a} - (n^{2} - ${2 * b}n + ${b * b})`,
            tex`$\equiv$ ${formatOption(2 * (a + b), a * a - b * b)}`,
          ],
        };
      },
      verify: createExpressionVerifier('n'),
    },
    {
      id: 'combine-fractions',
      level: 3,
      generate(random) {
        const [p, q] = random.drawSample([2, 3, 4, 5, 6], 2);
        const [a, b] = random.drawSample([1, 2, 3, 4, 5], 2);
        const formatOption = (...coefficients) => math`${formatPolynomial(coefficients)}`;
        return {
          stem: tex`To prove an identity, you write $$\frac{${p}}{x + ${a}} - \frac{${q}}{x + ${b}}$$ as one fraction with denominator $(x + ${a})(x + ${b})$. What is its numerator?`,
          answer: formatOption(p - q, p * b - q * a),
          distractors: {
            numeratorsNotScaled: formatOption(p - q),
            numeratorsMismatched: formatOption(p - q, p * a - q * b),
            bracketPartlyExpanded: formatOption(p - q, b + a),
          },
          solution: [
            tex`The numerator is $${p}(x + ${b}) - ${q}(x + ${a})$.`,
            tex`This simplifies to ${formatOption(p - q, p * b - q * a)}.`,
          ],
        };
      },
      verify: ({ formulas: [difference, denominator] }, option) =>
        isSameFunction(
          option.formula.toFunction(),
          (x) => difference.evaluate({ x }) * denominator.evaluate({ x }),
        ),
    },
    {
      id: 'choose-argument',
      level: 4,
      generate(random) {
        const [m, count] = [random.drawInteger(2, 9), random.drawItem([3, 5])];
        const divisor = m * count;
        const exampleSums = [1, 2, 3].map((start) => math`${divisor * (start + (count - 1) / 2)}`);
        const outerPair = count === 5 ? tex` and $${m}n \pm ${2 * m}$` : '';
        return {
          stem: tex`Which argument proves that the sum of any $${count}$ consecutive multiples of $${m}$ is divisible by $${divisor}$? In each, $n \in \mathbb{Z}$.`,
          answer: tex`Let the middle one be $${m}n$. The others pair up as $${m}n \pm ${m}$${outerPair}, so the sum is $${divisor}n$.`,
          distractors: {
            examplesAsProof: tex`The sums that start at $${m}$, $${2 * m}$ and $${3 * m}$ are ${exampleSums.join(', ')}. Each is divisible by $${divisor}$, so every such sum is.`,
            conclusionAssumed: tex`Let the sum be $${divisor}n$. Dividing it by $${divisor}$ gives $n$, so the sum is divisible by $${divisor}$.`,
            sameNumberRepeated: tex`Let each one be $${m}n$. There are $${count}$ of them, so the sum is $${count} \times ${m}n$, which is divisible by $${divisor}$.`,
          },
          solution: [
            tex`A proof must describe any $${count}$ consecutive multiples. They are $${m}$ apart, with middle term $${m}n$.`,
            tex`The amounts added and subtracted cancel, leaving $${count} \times ${m}n = ${divisor}n$.`,
          ],
        };
      },
      verification: 'independent-solve',
    },
    {
      id: 'constant-remainder',
      level: 5,
      generate(random) {
        const m = random.drawItem([4, 5, 7, 8, 10, 11]);
        const r = random.drawInteger(1, m - 1);
        const [divisor, constant] = [3 * m, 3 * r * r + 2 * m * m];
        return {
          stem: tex`Any three consecutive terms of the arithmetic sequence $$${r},\ ${r + m},\ ${r + 2 * m},\ \ldots$$ are squared and added. The total always leaves the same remainder when divided by $${divisor}$. By writing the middle term as $${m}n + ${r}$, find this remainder.`,
          answer: math`${constant % divisor}`,
          distractors: {
            constantAsRemainder: math`${constant}`,
            gapOfOneAssumed: math`${(3 * r * r + 2) % divisor}`,
            sameNumberRepeated: math`${(3 * r * r) % divisor}`,
          },
          solution: [
            tex`With middle term $t$, the total is $(t - ${m})^{2} + t^{2} + (t + ${m})^{2} = 3t^{2} + ${2 * m * m}$.`,
            tex`Put $t = ${m}n + ${r}$ to get $${divisor}(${m}n^{2} + ${2 * r}n) + ${constant}$.`,
            tex`$${constant} = ${divisor} \times ${Math.floor(constant / divisor)} + ${constant % divisor}$, so the remainder is $${constant % divisor}$.`,
          ],
        };
      },
      verify: ({ numbers: [first, second, third, divisor] }, option) =>
        listIntegers(0, 10).every((shift) => {
          const terms = [first, second, third].map((term) => term + shift * (second - first));
          return sumValues(terms.map((term) => term ** 2)) % divisor === option.formula.value;
        }),
    },
  ],
};
