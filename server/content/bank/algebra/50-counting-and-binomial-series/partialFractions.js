import {
  createFraction,
  formatPolynomial,
  formatSum,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { isClose, isSameFunction, listIntegers } from '#authoring/numerics.js';

import { createExpressionVerifier, hasStemValue } from '../stemVerifiers.js';

/** Formats `numerator` over the linear factor with `coefficients`, with the sign in front. */
function formatPartialFraction(numerator, coefficients) {
  const value = createFraction(numerator);
  const factor = formatPolynomial(coefficients);
  const denominator = value.d === 1n ? factor : `${value.d}(${factor})`;
  return `${value.s < 0 ? '-' : ''}\\frac{${value.n}}{${denominator}}`;
}

const formatDecomposition = ([first, second], [firstFactor, secondFactor]) =>
  math`${formatSum(formatPartialFraction(first, firstFactor), formatPartialFraction(second, secondFactor))}`;

/** Draws A/(x + p) + B/(x + q), and its numerator over the common denominator. */
function drawDecomposition(random) {
  const [p, q] = random.drawSample([-5, -4, -3, -2, -1, 1, 2, 3, 4, 5], 2);
  const [A, B] = [random.drawInteger(1, 6), random.drawSigned(1, 6)];
  const [first, second] = [formatPolynomial([1, p]), formatPolynomial([1, q])];
  return { p, q, A, B, first, second, numerator: formatPolynomial([A + B, A * q + B * p]) };
}

const isDecompositionOfStem = createExpressionVerifier('x', [10, 20]);

export default {
  id: 'partial-fractions',
  title: 'Partial fractions',
  syllabusCodes: ['AHL 1.11'],
  misconceptions: {
    factorSignsReversed: {
      label: 'Signs in the factors reversed',
      explanation: tex`You factorised the denominator with the signs reversed. A root at $x = a$ gives the factor $x - a$, so expand your factors to check them.`,
    },
    denominatorSplit: {
      label: 'Denominator split at its terms',
      explanation: tex`You split the denominator where its terms are added. Partial fractions use its factors, so factorise it first.`,
    },
    fractionsMultiplied: {
      label: 'Partial fractions multiplied',
      explanation: tex`You wrote a product of two fractions, whose numerator could only be a constant. Partial fractions are added.`,
    },
    constantsSwapped: {
      label: 'Constants over the wrong factors',
      explanation: tex`You paired each constant with its own factor when you cleared the fractions. Each constant is multiplied by the other factor, so the two results change places.`,
    },
    remainingFactorOmitted: {
      label: 'Not divided by the other factor',
      explanation: tex`You substituted the root into the numerator and stopped. That gives the constant times the value of the other factor, so divide by that value.`,
    },
    wrongValueSubstituted: {
      label: 'Root substituted with the wrong sign',
      explanation: tex`You covered up a factor and substituted a value that does not make it zero. For $x + a$, use $x = -a$.`,
    },
    numeratorSplit: {
      label: 'Numerator shared out between the factors',
      explanation: tex`You used the two coefficients of the numerator as the two constants. Clear the fractions and substitute each root to find them.`,
    },
    leadingCoefficientLost: {
      label: 'Leading coefficient lost',
      explanation: tex`You built the factors from the roots and dropped the coefficient of $x^{2}$. The factors must multiply back to the whole denominator.`,
    },
    tooManyTermsCancelled: {
      label: 'Too many terms cancelled',
      explanation: tex`You kept only one fraction at each end of the sum. When the denominators differ by $2$, two fractions survive at each end.`,
    },
    finalTermsOmitted: {
      label: 'Terms at the end left out',
      explanation: tex`You kept only the fractions at the start of the sum. It is finite, so the last negative fractions have nothing to cancel with.`,
    },
    numeratorCopied: {
      label: 'Numerator copied to both fractions',
      explanation: tex`You wrote the term as a difference of two fractions, each with the original numerator. The denominators differ by $2$, so that difference is twice the term; halve each numerator.`,
    },
  },
  templates: [
    {
      id: 'choose-form',
      level: 1,
      generate(random) {
        const { p, q, A, B, first, second, numerator } = drawDecomposition(random);
        if (p + q === 0 || A + B === 0) return null;
        const denominator = formatPolynomial([1, p + q, p * q]);
        return {
          stem: tex`Which form should you use to write this in partial fractions? $$\frac{${numerator}}{${denominator}}$$`,
          answer: math`\frac{A}{${first}} + \frac{B}{${second}}`,
          distractors: {
            factorSignsReversed: math`\frac{A}{${formatPolynomial([1, -p])}} + \frac{B}{${formatPolynomial([1, -q])}}`,
            denominatorSplit: math`\frac{A}{x^{2}} + \frac{B}{${formatPolynomial([p + q, p * q])}}`,
            fractionsMultiplied: math`\frac{A}{${first}} \times \frac{B}{${second}}`,
          },
          solution: [
            math`${denominator} = (${first})(${second})`,
            'Put a constant over each factor, and add the fractions.',
          ],
        };
      },
      verify({ formula }, option) {
        const targets = [7, 9, 12].map((x) => [x, formula.evaluate({ x })]);
        return listIntegers(1, 6).some((A) =>
          listIntegers(-6, 6).some((B) =>
            targets.every(([x, value]) => isClose(option.formula.evaluate({ x, A, B }), value)),
          ),
        );
      },
    },
    {
      id: 'one-constant',
      level: 2,
      generate(random) {
        const { p, q, A, B, first, second, numerator } = drawDecomposition(random);
        if (p + q === 0 || A + B === 0) return null;
        return {
          stem: tex`Find $A$, given that $$\frac{${numerator}}{(${first})(${second})}$$ is identical to $$\frac{A}{${first}} + \frac{B}{${second}}$$`,
          answer: math`${A}`,
          distractors: {
            constantsSwapped: math`${B}`,
            remainingFactorOmitted: math`${A * (q - p)}`,
            wrongValueSubstituted: math`${createFraction((A + B) * p + A * q + B * p, p + q)}`,
            numeratorSplit: math`${A + B}`,
          },
          solution: [
            math`${numerator} \equiv A(${second}) + B(${first})`,
            tex`Put $x = ${-p}$: $${A * (q - p)} = ${formatTerm(q - p, 'A')}$, so $A = ${A}$.`,
          ],
        };
      },
      verify: ({ formulas: [, fraction, decomposition] }, option) =>
        listIntegers(-6, 6).some((B) =>
          isSameFunction(
            fraction.toFunction(),
            decomposition.toFunction('x', { A: option.formula.value, B }),
            [10, 20],
          ),
        ),
    },
    {
      id: 'decompose',
      level: 3,
      generate(random) {
        const { p, q, A, B, first, second, numerator } = drawDecomposition(random);
        const [linear, constant] = [A + B, A * q + B * p];
        if (linear * constant === 0) return null;
        const factors = [
          [1, p],
          [1, q],
        ];
        return {
          stem: tex`Write in partial fractions. $$\frac{${numerator}}{${formatPolynomial([1, p + q, p * q])}}$$`,
          answer: formatDecomposition([A, B], factors),
          distractors: {
            constantsSwapped: formatDecomposition([B, A], factors),
            remainingFactorOmitted: formatDecomposition([A * (q - p), B * (p - q)], factors),
            numeratorSplit: formatDecomposition([linear, constant], factors),
          },
          solution: [
            tex`The denominator is $(${first})(${second})$, so $${numerator} \equiv A(${second}) + B(${first})$.`,
            tex`$x = ${-p}$ gives $A = ${A}$, and $x = ${-q}$ gives $B = ${B}$.`,
            formatDecomposition([A, B], factors),
          ],
        };
      },
      verify: isDecompositionOfStem,
    },
    {
      id: 'non-monic-denominator',
      level: 4,
      generate(random) {
        const [a, p, q] = [
          random.drawInteger(2, 3),
          random.drawItem([-5, -1, 1, 5]),
          random.drawSigned(1, 3),
        ];
        const [A, B] = [random.drawInteger(1, 5), random.drawSigned(1, 4)];
        const [linear, constant] = [A + a * B, A * q + B * p];
        if (linear * constant === 0) return null;
        const [numerator, factors] = [
          formatPolynomial([linear, constant]),
          [
            [a, p],
            [1, q],
          ],
        ];
        const [first, second] = factors.map((factor) => formatPolynomial(factor));
        return {
          stem: tex`Write in partial fractions. $$\frac{${numerator}}{${formatPolynomial([a, a * q + p, p * q])}}$$`,
          answer: formatDecomposition([A, B], factors),
          distractors: {
            leadingCoefficientLost: formatDecomposition([a * A, a * B], factors),
            constantsSwapped: formatDecomposition([B, A], factors),
            numeratorSplit: formatDecomposition([linear, constant], factors),
          },
          solution: [
            tex`The denominator is $(${first})(${second})$, so $${numerator} \equiv A(${second}) + B(${first})$.`,
            tex`$x = ${createFraction(-p, a)}$ gives $A = ${A}$, and $x = ${-q}$ gives $B = ${B}$.`,
            formatDecomposition([A, B], factors),
          ],
        };
      },
      verify: isDecompositionOfStem,
    },
    {
      id: 'telescoping-sum',
      level: 5,
      generate(random) {
        const [p, A] = [random.drawInteger(0, 3), random.drawInteger(1, 4)];
        const n = random.drawInteger(8, 13) - p;
        const addReciprocals = (start) =>
          createFraction(A, start).add(createFraction(A, start + 1));
        const [head, tail] = [addReciprocals(p + 1), addReciprocals(n + p + 1)];
        const [first, second] = [p, p + 2].map((constant) => formatPolynomial([1, constant], 'r'));
        return {
          stem: tex`Use partial fractions to find $$\sum_{r=1}^{${n}} \frac{${2 * A}}{${formatPolynomial([1, 2 * p + 2, p * (p + 2)], 'r')}}$$`,
          answer: math`${head.sub(tail)}`,
          distractors: {
            tooManyTermsCancelled: math`${createFraction(A, p + 1).sub(createFraction(A, n + p + 2))}`,
            finalTermsOmitted: math`${head}`,
            numeratorCopied: math`${head.sub(tail).mul(2)}`,
          },
          solution: [
            tex`Each term is $\frac{${A}}{${first}} - \frac{${A}}{${second}}$.`,
            'All but the first two positive and the last two negative fractions cancel.',
            math`\frac{${A}}{${p + 1}} + \frac{${A}}{${p + 2}} - \frac{${A}}{${n + p + 1}} - \frac{${A}}{${n + p + 2}} = ${head.sub(tail)}`,
          ],
        };
      },
      verify: hasStemValue,
    },
  ],
};
