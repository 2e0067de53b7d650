import { createFraction, formatPolynomial, formatSum, math, tex } from '#authoring/format.js';
import { isClose } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import { expandRoots, formatFactor, formatLinear } from '../formatting.js';
import { findZeros } from '../verifiers.js';

const evaluatePolynomial = (coefficients, x) =>
  coefficients.reduce((value, coefficient) => value.mul(x).add(coefficient), createFraction(0));

const findZero = (divisor) => findZeros(divisor.toFunction())[0];

/** Whether `f` minus `remainder` vanishes at the zero of the linear `divisor`. */
const leavesRemainder = (f, divisor, remainder) =>
  Math.abs(f(findZero(divisor)) - remainder) < 1e-6;

export default {
  id: 'factor-and-remainder-theorems',
  title: 'Factor and remainder theorems',
  syllabusCodes: ['AHL 2.12'],
  misconceptions: {
    wrongSignSubstituted: {
      label: 'Substituted with the wrong sign',
      explanation: tex`You paired the divisor with a value of the wrong sign. Use the value that makes the divisor zero: $(x + 2)$ goes with $x = -2$.`,
    },
    constantTakenAsRemainder: {
      label: 'Constant term taken as the remainder',
      explanation: tex`You used $p(0)$, the constant term. That is the remainder only when dividing by $x$. For $(x - a)$ the remainder is $p(a)$.`,
    },
    divisorCoefficientIgnored: {
      label: 'Coefficient of the divisor ignored',
      explanation: tex`You treated $(ax - b)$ as $(x - b)$. The divisor is zero at $x = \frac{b}{a}$, so substitute that.`,
    },
    divisorZeroInverted: {
      label: 'Zero of the divisor upside down',
      explanation: tex`You paired $x = \frac{a}{b}$ with the divisor $(ax - b)$. Solving $ax - b = 0$ gives $x = \frac{b}{a}$.`,
    },
    remainderTreatedAsZero: {
      label: 'Remainder treated as zero',
      explanation: tex`You set the value of the polynomial equal to zero, as for a factor. When there is a remainder, the value equals that remainder.`,
    },
    remainderSignReversed: {
      label: 'Remainder given the wrong sign',
      explanation: tex`You used $p(a) + R = 0$. Since $p(x) = (x - a)q(x) + R$, the value $p(a)$ equals $R$ itself.`,
    },
    inputAndOutputSwapped: {
      label: 'Input and remainder swapped',
      explanation: tex`You exchanged the number substituted and the result. In $p(a) = R$, the input $a$ gives the divisor $(x - a)$, and the output $R$ is the remainder.`,
    },
    remaindersMultiplied: {
      label: 'Remainders multiplied',
      explanation: tex`You multiplied the remainders because the divisors are multiplied. Dividing by a quadratic leaves a remainder $ax + b$, which must give the right value at each zero.`,
    },
    remaindersAdded: {
      label: 'Remainders added',
      explanation: tex`You added the two remainders. Dividing by a quadratic leaves a remainder $ax + b$, which must give the right value at each zero.`,
    },
    constantTakenAsFactor: {
      label: 'Constant copied from the factor',
      explanation: tex`You made the constant term equal to the number in the factor. The other factor contributes to it too, so use the factor theorem: $(x - a)$ is a factor when $p(a) = 0$.`,
    },
  },
  templates: [
    {
      id: 'remainder-from-values',
      level: 1,
      generate(random) {
        const [root, value, constant] = random
          .drawSample([2, 3, 4, 5, 6, 7], 3)
          .map((size) => size * random.drawSigned(1, 1));
        return {
          stem: tex`A polynomial has $p(${root}) = ${value}$, $p(0) = ${constant}$ and $p(${-root}) = ${-2 * value}$. Find the remainder when $p(x)$ is divided by $${formatFactor(root)}$.`,
          ...createOptions(value, {
            wrongSignSubstituted: -2 * value,
            constantTakenAsRemainder: constant,
            remainderSignReversed: -value,
            inputAndOutputSwapped: root,
          }),
          solution: [
            tex`The divisor is zero at $x = ${root}$.`,
            tex`The remainder is $p(${root}) = ${value}$.`,
          ],
        };
      },
      verify({ formulas }, option) {
        const fact = formulas
          .slice(0, 3)
          .find(({ numbers: [x] }) => isClose(x, findZero(formulas.at(-1))));
        return option.formula.isEqualTo(fact.value);
      },
    },
    {
      id: 'constant-from-factor',
      level: 2,
      generate(random) {
        const [root, b, c] = [
          random.drawSigned(2, 3),
          random.drawSigned(1, 5),
          random.drawSigned(1, 7),
        ];
        const solveForConstant = (x) => evaluatePolynomial([1, b, c, 0], x).neg();
        return {
          stem: tex`Find $k$, given that $${formatFactor(root)}$ is a factor of $$p(x) = ${formatPolynomial([1, b, c, 0])} + k$$`,
          ...createOptions(solveForConstant(root), {
            wrongSignSubstituted: solveForConstant(-root),
            constantTakenAsRemainder: 0,
            constantTakenAsFactor: -root,
          }),
          solution: [
            tex`By the factor theorem, $p(${root}) = 0$.`,
            tex`$${formatSum(root ** 3, b * root ** 2, c * root, 'k')} = 0$, so $k = ${solveForConstant(root)}$.`,
          ],
        };
      },
      verify: (stem, option) =>
        leavesRemainder(
          stem.formula.toFunction('x', { k: option.formula.value }),
          stem.formulas[1],
          0,
        ),
    },
    {
      id: 'remainder-by-non-monic-divisor',
      level: 3,
      generate(random) {
        const coefficients = [
          8,
          4 * random.drawSigned(1, 2),
          2 * random.drawSigned(1, 4),
          random.drawSigned(1, 9),
        ];
        const b = random.drawItem([-3, -1, 1, 3]);
        const zero = createFraction(b, 2);
        const p = (x) => evaluatePolynomial(coefficients, x);
        return {
          stem: tex`Find the remainder when $$${formatPolynomial(coefficients)}$$ is divided by $(${formatLinear(2, -b)})$.`,
          ...createOptions(p(zero), {
            wrongSignSubstituted: p(zero.neg()),
            divisorCoefficientIgnored: p(b),
            divisorZeroInverted: p(zero.inverse()),
            constantTakenAsRemainder: p(0),
          }),
          solution: [
            tex`The divisor is zero at $x = ${zero}$, so substitute that.`,
            math`${formatSum(...coefficients.map((value, index) => zero.pow(3 - index).mul(value)))} = ${p(zero)}`,
          ],
        };
      },
      verify: ({ formulas: [p, divisor] }, option) =>
        leavesRemainder(p.toFunction(), divisor, option.formula.value),
    },
    {
      id: 'constant-from-remainder',
      level: 4,
      generate(random) {
        const [k, b, d, zero] = [
          random.drawSigned(1, 6),
          random.drawSigned(1, 7),
          random.drawSigned(1, 9),
          random.drawSigned(2, 3),
        ];
        const evaluateKnownTerms = (x) => x ** 3 + b * x + d;
        const remainder = evaluateKnownTerms(zero) + k * zero ** 2;
        const solveForConstant = (x, value) =>
          createFraction(value - evaluateKnownTerms(x), x ** 2);
        return {
          stem: tex`When $$x^{3} + ${formatSum('kx^{2}', [b, 'x'], d)}$$ is divided by $${formatFactor(zero)}$, the remainder is $${remainder}$. Find $k$.`,
          ...createOptions(k, {
            wrongSignSubstituted: solveForConstant(-zero, remainder),
            remainderTreatedAsZero: solveForConstant(zero, 0),
            remainderSignReversed: solveForConstant(zero, -remainder),
          }),
          solution: [
            tex`At $x = ${zero}$ the polynomial equals the remainder.`,
            math`${formatSum(zero ** 3, [zero ** 2, 'k'], b * zero, d)} = ${remainder}`,
            tex`$${zero ** 2}k = ${k * zero ** 2}$, so $k = ${k}$.`,
          ],
        };
      },
      verify: ({ formulas: [p, divisor, remainder] }, option) =>
        leavesRemainder(p.toFunction('x', { k: option.formula.value }), divisor, remainder.value),
    },
    {
      id: 'remainder-by-quadratic',
      level: 5,
      generate(random) {
        const zeros = [random.drawInteger(1, 4), -random.drawInteger(1, 4)];
        const [a, b] = [random.drawSigned(2, 4), random.drawSigned(1, 7)];
        const remainders = zeros.map((x) => a * x + b);
        if (remainders.includes(0)) return null;
        return {
          stem: tex`A polynomial leaves remainder $${remainders[0]}$ when divided by $${formatFactor(zeros[0])}$, and remainder $${remainders[1]}$ when divided by $${formatFactor(zeros[1])}$. Find the remainder when it is divided by $${formatPolynomial(expandRoots(zeros))}$.`,
          ...createOptions(formatLinear(a, b), {
            wrongSignSubstituted: formatLinear(-a, b),
            remaindersMultiplied: remainders[0] * remainders[1],
            remaindersAdded: remainders[0] + remainders[1],
          }),
          solution: [
            tex`Write $p(x) = ${formatFactor(zeros[0])}${formatFactor(zeros[1])}q(x) + ax + b$.`,
            ...zeros.map(
              (x, index) =>
                tex`At $x = ${x}$: $${formatSum([x, 'a'], 'b')} = ${remainders[index]}$.`,
            ),
            tex`So $a = ${a}$ and $b = ${b}$, and the remainder is $${formatLinear(a, b)}$.`,
          ],
        };
      },
      verify: ({ formulas }, option) =>
        [0, 2].every((index) =>
          leavesRemainder(option.formula.toFunction(), formulas[index + 1], formulas[index].value),
        ),
    },
  ],
};
