import { computeBinomial, formatBinomial, listSelections } from '#authoring/combinatorics.js';
import {
  createFraction,
  formatOperand,
  formatSum,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { isClose } from '#authoring/numerics.js';

import { extractCoefficient } from '../stemVerifiers.js';

/** Expects the requested power of x as the first formula of the stem. */
const isRequestedCoefficient = (stem, option) =>
  option.formula.isEqualTo(extractCoefficient(stem.formula, stem.formulas[0].numbers[0]));

export default {
  id: 'binomial-terms',
  title: 'Finding a term of an expansion',
  syllabusCodes: ['SL 1.9'],
  misconceptions: {
    powersSwapped: {
      label: 'Powers of the two terms swapped',
      explanation: tex`You gave one term of the bracket the power that belongs to the other. Find the power of the $x$ term first; the two powers must add up to $n$.`,
    },
    termNumberAsPower: {
      label: 'Term number used as r',
      explanation: tex`You used the position of the term as $r$. The first term has $r = 0$, so $r$ is one less than the position.`,
    },
    innerCoefficientIgnored: {
      label: 'Coefficient of x ignored',
      explanation: tex`You left out the number that multiplies $x$ in the bracket. It is raised to the same power as $x$: $(2x)^{3} = 8x^{3}$.`,
    },
    constantFactorOmitted: {
      label: 'Power of the constant left out',
      explanation: tex`You left out the power of the number in the bracket. Each term has three factors: the binomial coefficient and a power of each part of the bracket.`,
    },
    lastTermAsConstant: {
      label: 'Last term taken as the constant',
      explanation: tex`You took the last term of the expansion as the constant. Here that term contains $x$, so find the term whose powers of $x$ cancel.`,
    },
    oneProductOnly: {
      label: 'Only one product counted',
      explanation: tex`You multiplied the expansion by the constant in the first bracket only. Its $x$ term also contributes, paired with the next lower power.`,
    },
    samePowerUsedTwice: {
      label: 'Same term used for both products',
      explanation: tex`You multiplied both parts of the first bracket by the same term of the expansion. Multiplying by $x$ raises the power, so that part needs the next lower power.`,
    },
  },
  templates: [
    {
      id: 'term-by-position',
      level: 1,
      generate(random) {
        const [n, position] = [random.drawInteger(8, 14), random.drawInteger(4, 6)];
        const r = position - 1;
        const formatOption = (coefficient, power) =>
          math`${formatTerm(coefficient, `a^{${n - power}}b^{${power}}`)}`;
        return {
          stem: tex`$(a + b)^{${n}}$ is expanded in ascending powers of $b$. What is the $${position}$th term?`,
          answer: formatOption(computeBinomial(n, r), r),
          distractors: {
            termNumberAsPower: formatOption(computeBinomial(n, position), position),
            powersSwapped: formatOption(computeBinomial(n, r), n - r),
            'binomial-expansion.coefficientsOmitted': formatOption(1, r),
          },
          solution: [
            tex`The first term has $b^{0}$, so the $${position}$th has $b^{${r}}$.`,
            tex`$${formatBinomial(n, r)} = ${computeBinomial(n, r)}$, so the term is ${formatOption(computeBinomial(n, r), r)}.`,
          ],
        };
      },
      verify({ numbers: [n, position] }, option) {
        const power = position - 1;
        const expected = listSelections(n, power).length * 11 ** (n - power) * 17 ** power;
        return isClose(option.formula.evaluate({ a: 11, b: 17 }), expected);
      },
    },
    {
      id: 'simple-coefficient',
      level: 2,
      generate(random) {
        const [a, n] = [random.drawInteger(2, 4), random.drawInteger(5, 7)];
        const power = random.drawInteger(2, n - 2);
        const binomial = computeBinomial(n, power);
        if (a ** (n - power) > 260) return null;
        return {
          stem: tex`Find the coefficient of $x^{${power}}$ in the expansion of $$(x + ${a})^{${n}}$$`,
          answer: math`${binomial * a ** (n - power)}`,
          distractors: {
            powersSwapped: math`${binomial * a ** power}`,
            constantFactorOmitted: math`${binomial}`,
            'binomial-expansion.coefficientsOmitted': math`${a ** (n - power)}`,
            'binomial-expansion.numberNotRaised': math`${binomial * a}`,
          },
          solution: [
            tex`The term is $${formatBinomial(n, n - power)} \times x^{${power}} \times ${a}^{${n - power}}$.`,
            math`${binomial} \times ${a ** (n - power)} = ${binomial * a ** (n - power)}`,
          ],
        };
      },
      verify: isRequestedCoefficient,
    },
    {
      id: 'general-coefficient',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [a, b] = random.drawSample([2, 3, 5], 2);
        const [n, power] = [random.drawInteger(6, 8), random.drawInteger(2, 4)];
        const [binomial, r] = [computeBinomial(n, power), n - power];
        const [xFactor, constantFactor] = [a ** power, (-b) ** r];
        return {
          stem: tex`Find the coefficient of $x^{${power}}$ in the expansion of $$(${a}x - ${b})^{${n}}$$`,
          answer: math`${binomial * xFactor * constantFactor}`,
          distractors: {
            innerCoefficientIgnored: math`${binomial * constantFactor}`,
            constantFactorOmitted: math`${binomial * xFactor}`,
            powersSwapped: math`${binomial * a ** r * (-b) ** power}`,
            'binomial-expansion.coefficientsOmitted': math`${xFactor * constantFactor}`,
          },
          solution: [
            tex`The term is $${formatBinomial(n, r)}(${a}x)^{${power}}(-${b})^{${r}}$.`,
            math`${binomial} \times ${xFactor} \times ${formatOperand(constantFactor)} = ${binomial * xFactor * constantFactor}`,
          ],
        };
      },
      verify: isRequestedCoefficient,
    },
    {
      id: 'constant-term',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [power, xCount] = random.drawItem([
          [2, 2],
          [3, 1],
          [3, 2],
          [4, 1],
        ]);
        const [a, r] = [random.drawSigned(2, 4), power * xCount];
        const n = r + xCount;
        const binomial = computeBinomial(n, r);
        const inner = formatSum(`x^{${power}}`, tex`${a < 0 ? '-' : ''}\frac{${Math.abs(a)}}{x}`);
        return {
          stem: tex`Find the term independent of $x$ in $$\left(${inner}\right)^{${n}}$$`,
          answer: math`${binomial * a ** r}`,
          distractors: {
            lastTermAsConstant: math`${a ** n}`,
            powersSwapped: math`${binomial * a ** xCount}`,
            constantFactorOmitted: math`${binomial}`,
            'binomial-expansion.coefficientsOmitted': math`${a ** r}`,
          },
          solution: [
            tex`With the fraction to the power $r$, the exponent of $x$ is $${power}(${n} - r) - r$. This is $0$ when $r = ${r}$.`,
            math`${formatBinomial(n, r)} \times ${formatOperand(a)}^{${r}} = ${binomial * a ** r}`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(extractCoefficient(stem.formula, 0)),
    },
    {
      id: 'product-with-unknown',
      level: 5,
      generate(random) {
        const [k, q] = [random.drawInteger(2, 6), random.drawSigned(1, 5)];
        const [a, n] = [random.drawSigned(2, 3), random.drawInteger(4, 7)];
        const [quadratic, cubic] = [computeBinomial(n, 2) * a ** 2, computeBinomial(n, 3) * a ** 3];
        const total = k * cubic + q * quadratic;
        if (total === 0) return null;
        return {
          stem: tex`The coefficient of $x^{3}$ in the expansion of $$(${formatSum('k', [q, 'x'])})(${formatSum(1, [a, 'x'])})^{${n}}$$ is $${total}$. Find $k$.`,
          answer: math`${k}`,
          distractors: {
            oneProductOnly: math`${createFraction(total, cubic)}`,
            samePowerUsedTwice: math`${createFraction(total, cubic).sub(q)}`,
            innerCoefficientIgnored: math`${createFraction(total - q * computeBinomial(n, 2), computeBinomial(n, 3))}`,
            'binomial-expansion.coefficientsOmitted': math`${createFraction(total - q * a ** 2, a ** 3)}`,
          },
          solution: [
            tex`The binomial expansion contains $${formatSum([quadratic, 'x^{2}'], [cubic, 'x^{3}'])}$.`,
            tex`The $x^{3}$ terms of the product give $${formatSum([cubic, 'k'], q * quadratic)} = ${total}$.`,
            math`k = ${k}`,
          ],
        };
      },
      verify: ({ formulas: [power, product, total] }, option) =>
        total.isEqualTo(
          extractCoefficient(product, power.numbers[0], { variables: { k: option.formula.value } }),
        ),
    },
  ],
};
