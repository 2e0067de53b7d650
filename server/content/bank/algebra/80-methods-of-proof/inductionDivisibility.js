import { formatPolynomial, formatSum, math, tex } from '#authoring/format.js';
import { differentiate, isClose, isSameFunction, listIntegers } from '#authoring/numerics.js';

/** Draws `base^n + constant`, which is divisible by `divisor` for every positive integer n. */
function drawDivisibleExpression(random) {
  const divisor = random.drawInteger(3, 9);
  const constant = divisor * random.drawInteger(0, 2) - 1;
  const base = divisor + 1;
  const formatCase = (exponent) => formatSum(`${base}^{${exponent}}`, constant);
  return { base, constant, divisor, formatCase };
}

export default {
  id: 'induction-divisibility-derivatives',
  title: 'Induction: divisibility, derivatives',
  syllabusCodes: ['AHL 1.15'],
  misconceptions: {
    indexReusedAsMultiplier: {
      label: 'Same letter used twice',
      explanation: tex`You used $k$ for the multiplier as well as the exponent. The multiplier is some other integer, so it needs its own letter.`,
    },
    divisibilityReversed: {
      label: 'Divisibility reversed',
      explanation: tex`You made the expression a factor of the divisor. "Divisible by $d$" means that the expression equals $d$ times an integer.`,
    },
    powerSplitAsSum: {
      label: 'Power split into a sum',
      explanation: tex`You wrote $a^{k+1}$ as $a^{k} + a$. Adding exponents multiplies the powers: $a^{k+1} = a \times a^{k}$.`,
    },
    powerIncreasedByOne: {
      label: '1 moved out of the exponent',
      explanation: tex`You wrote $a^{k+1}$ as $a^{k} + 1$. The $1$ is in the exponent, so it gives one more factor of $a$.`,
    },
    wholeExpressionMultiplied: {
      label: 'Whole expression multiplied by the base',
      explanation: tex`You multiplied the whole assumed expression by the base. Only the power grows in the next case; the constant stays the same.`,
    },
    productRuleTermOmitted: {
      label: 'Only the exponential differentiated',
      explanation: tex`You differentiated the exponential and left the bracket alone. Both depend on $x$, so the product rule gives two terms.`,
    },
    derivativesMultiplied: {
      label: 'Derivatives multiplied',
      explanation: tex`You multiplied the derivatives of the two factors. Use the product rule: $(uv)' = u'v + uv'$.`,
    },
    chainFactorOmitted: {
      label: 'Chain rule factor left out of the step',
      explanation: tex`You left out the inner derivative when you went from one derivative to the next. Every differentiation brings out another factor of the coefficient of $x$.`,
    },
    exponentDoubledAsFactor: {
      label: 'Square treated as doubling',
      explanation: tex`You wrote $b^{2k+2}$ as $2b \times b^{2k}$. The extra factor is $b^{2}$.`,
    },
    assumedCaseNotMultiplied: {
      label: 'Multiple of f(k) ignored',
      explanation: tex`You subtracted $f(k)$ only once. Subtract the stated multiple of $f(k)$, which is chosen to remove the other power completely.`,
    },
    signNotAlternating: {
      label: 'Alternating sign missed',
      explanation: tex`You kept every derivative positive, which passes the base case but not the step. Differentiating a negative power changes the sign each time.`,
    },
    factorialShifted: {
      label: 'Factorial one step ahead',
      explanation: tex`You matched the factorial to the order of the derivative, which passes the base case but not the step. Differentiating the power $-k$ multiplies by $k$, not $k + 1$.`,
    },
  },
  templates: [
    {
      id: 'state-assumption',
      level: 1,
      generate(random) {
        const { divisor, formatCase } = drawDivisibleExpression(random);
        return {
          stem: tex`You are proving by induction that $${formatCase('n')}$ is divisible by $${divisor}$. Which is the assumption, for $n = k$ and some integer $m$?`,
          answer: math`${formatCase('k')} = ${divisor}m`,
          distractors: {
            indexReusedAsMultiplier: math`${formatCase('k')} = ${divisor}k`,
            divisibilityReversed: math`m(${formatCase('k')}) = ${divisor}`,
            'induction-sums.resultAssumed': math`${formatCase('k + 1')} = ${divisor}m`,
          },
          solution: [
            tex`Assume the statement for $n = k$ only.`,
            tex`A number that is divisible by $${divisor}$ equals $${divisor}m$ for some integer $m$.`,
          ],
        };
      },
      verify: ({ formulas: [expression, divisor] }, option) =>
        listIntegers(2, 4).every((k) =>
          option.formula.isSatisfiedBy({ k, m: expression.evaluate({ n: k }) / divisor.value }),
        ),
    },
    {
      id: 'use-assumption',
      level: 2,
      generate(random) {
        const { base, constant, divisor, formatCase } = drawDivisibleExpression(random);
        const formatOption = (...coefficients) => math`${formatPolynomial(coefficients, 'm')}`;
        const remainder = constant * (1 - base);
        return {
          stem: tex`Assume that $${formatCase('k')} = ${divisor}m$. Write $${formatCase('k + 1')}$ in terms of $m$.`,
          answer: formatOption(base * divisor, remainder),
          distractors: {
            powerSplitAsSum: formatOption(divisor, base),
            wholeExpressionMultiplied: formatOption(base * divisor, 0),
            powerIncreasedByOne: formatOption(divisor, 1),
          },
          solution: [
            tex`$${base}^{k} = ${formatPolynomial([divisor, -constant], 'm')}$, and $${base}^{k+1} = ${base} \times ${base}^{k}$.`,
            tex`$${formatSum([base, `(${formatPolynomial([divisor, -constant], 'm')})`], constant)} =$ ${formatOption(base * divisor, remainder)}`,
            tex`Both terms are multiples of $${divisor}$.`,
          ],
        };
      },
      verify: ({ formulas: [assumption, nextCase] }, option) =>
        listIntegers(1, 3).every((k) => {
          const m = assumption.sides[0].evaluate({ k }) / assumption.evaluate({ m: 1 });
          return isClose(option.formula.evaluate({ m }), nextCase.evaluate({ k }));
        }),
    },
    {
      id: 'next-derivative',
      level: 3,
      generate(random) {
        const [a, c] = [random.drawInteger(2, 5), random.drawSigned(2, 4)];
        const exponential = tex`\mathrm{e}^{${a}x}`;
        const formatDerivative = (exponent, constant) =>
          tex`${a}^{${exponent}}(${formatSum([a, 'x'], 'k', constant)})${exponential}`;
        return {
          stem: tex`In a proof by induction, you assume that the $k$th derivative of a function is $$${formatDerivative('k - 1', c)}$$ Differentiate to find the next derivative.`,
          answer: math`${formatDerivative('k', c + 1)}`,
          distractors: {
            productRuleTermOmitted: math`${formatDerivative('k', c)}`,
            chainFactorOmitted: math`${formatDerivative('k - 1', c + a)}`,
            derivativesMultiplied: math`${a}^{k + 1}${exponential}`,
          },
          solution: [
            tex`By the product rule, the derivative is $${a}^{k}${exponential} + ${formatDerivative('k', c)}$.`,
            tex`Factorise: $${formatDerivative('k', c + 1)}$. This is the formula with $k + 1$ in place of $k$.`,
          ],
        };
      },
      verify: ({ formula }, option) =>
        isSameFunction(
          option.formula.toFunction('x', { k: 5 }),
          differentiate(formula.toFunction('x', { k: 5 })),
        ),
    },
    {
      id: 'two-powers',
      level: 4,
      generate(random) {
        const [b, a] = [random.drawInteger(3, 7), random.drawInteger(2, 6)];
        if (a >= b) return null;
        return {
          stem: tex`A divisibility proof by induction uses $$f(n) = ${b}^{2n} - ${a}^{n}$$ Find $c$ such that $$f(k + 1) = ${a}f(k) + c \times ${b}^{2k}$$`,
          answer: math`${b * b - a}`,
          distractors: {
            'induction-sums.bracketsOmitted': math`${b - a}`,
            exponentDoubledAsFactor: math`${2 * b - a}`,
            assumedCaseNotMultiplied: math`${b * b - 1}`,
          },
          solution: [
            math`f(k + 1) = ${b * b} \times ${b}^{2k} - ${a} \times ${a}^{k}`,
            math`${a}f(k) = ${a} \times ${b}^{2k} - ${a} \times ${a}^{k}`,
            tex`Subtracting gives $c = ${b * b - a}$. So if $f(k)$ is divisible by $${b * b - a}$, so is $f(k + 1)$.`,
          ],
        };
      },
      verify({ formula, formulas }, option) {
        const f = formula.toFunction('n');
        const step = new formula.constructor(formulas.at(-1).latex.replace('f(k)', 'y'));
        return listIntegers(1, 3).every((k) =>
          isClose(f(k + 1), step.evaluate({ k, y: f(k), c: option.formula.value })),
        );
      },
    },
    {
      id: 'conjecture-derivative',
      level: 5,
      generate(random) {
        const [a, c] = [random.drawInteger(2, 5), random.drawInteger(1, 7)];
        const [inner, sign] = [`(${a}x + ${c})`, '(-1)^{n-1}'];
        const formatOption = (numerator) => math`\dfrac{${numerator}}{${inner}^{n}}`;
        return {
          stem: tex`Let $f(x) = \ln${inner}$. Which formula for $f^{(n)}(x)$ passes both the base case and the inductive step?`,
          answer: formatOption(tex`${sign}${a}^{n}(n - 1)!`),
          distractors: {
            chainFactorOmitted: formatOption(tex`${a}${sign}(n - 1)!`),
            signNotAlternating: formatOption(tex`${a}^{n}(n - 1)!`),
            factorialShifted: formatOption(tex`${sign}${a}^{n}n!`),
          },
          solution: [
            tex`For $n = 1$, $f'(x) = ${a}${inner}^{-1}$.`,
            tex`Differentiating $${inner}^{-k}$ multiplies by $-${a}k$ and lowers the exponent by $1$.`,
            tex`So each step changes the sign, adds a factor of $${a}$, and turns $(k - 1)!$ into $k!$.`,
          ],
        };
      },
      verify({ formula }, option) {
        const getDerivative = (n) => (n === 0 ? formula : option.formula).toFunction('x', { n });
        return listIntegers(0, 3).every((n) =>
          isSameFunction(differentiate(getDerivative(n)), getDerivative(n + 1)),
        );
      },
    },
  ],
};
