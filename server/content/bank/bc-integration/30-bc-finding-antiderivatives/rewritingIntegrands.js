import {
  formatAntiderivative,
  formatIndefiniteIntegral,
  formatIntegral,
  formatLogarithm,
} from '#authoring/apNotation.js';
import {
  createFraction,
  formatPiMultiple,
  formatPolynomial,
  formatSum,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { isSameFunction } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';
import { isAntiderivativeOfStem, isValueOfStem } from '#authoring/verifiers.js';

export default {
  id: 'bc-rewriting-integrands',
  title: 'Long division and completing the square',
  syllabusCodes: ['BC 6.10'],
  misconceptions: {
    termsDividedInPairs: {
      label: 'Matching terms divided separately',
      explanation: tex`You divided the $x$ terms by each other and the constants by each other. A sum in a denominator does not split like that. Divide by the whole denominator.`,
    },
    constantKeptAsRemainder: {
      label: 'Constant term kept as the remainder',
      explanation: tex`You used the numerator's constant term as the remainder. Multiply the quotient by the whole divisor and subtract to see what is really left.`,
    },
    divisorSignReversed: {
      label: 'Sign of the divisor reversed',
      explanation: tex`You did the division as if the divisor were $x - c$ instead of $x + c$. Subtract each multiple of $x + c$ in full, or use $-c$ in synthetic division.`,
    },
    remainderDropped: {
      label: 'Remainder dropped',
      explanation: tex`You integrated only the quotient. The remainder over the divisor is part of the integrand too, and has its own antiderivative.`,
    },
    logOfDenominator: {
      label: 'Straight to the log of the denominator',
      explanation: tex`You multiplied the numerator by the logarithm of the denominator. A logarithm appears only when the numerator is a constant multiple of the denominator's derivative, so rewrite the integrand first.`,
    },
    arctanFactorOmitted: {
      label: 'Factor 1/a left off arctan',
      explanation: tex`You left out the factor in front. $\frac{1}{u^{2} + a^{2}}$ integrates to $\frac{1}{a}\arctan\left(\frac{u}{a}\right)$.`,
    },
    squareNotRooted: {
      label: 'a² used in place of a',
      explanation: tex`You used the constant from the completed square as $a$. That constant is $a^{2}$, so take its square root.`,
    },
    arcsinGivenFactor: {
      label: 'Factor 1/a put on arcsin',
      explanation: tex`You put $\frac{1}{a}$ in front, as for arctan. $\frac{1}{\sqrt{a^{2} - u^{2}}}$ integrates to $\arcsin\left(\frac{u}{a}\right)$ with no extra factor.`,
    },
    arctanForRoot: {
      label: 'Arctan used for a square root',
      explanation: tex`You used $\frac{1}{a}\arctan\left(\frac{u}{a}\right)$, which is for $u^{2} + a^{2}$ with no root. A denominator $\sqrt{a^{2} - u^{2}}$ leads to arcsin.`,
    },
    leftoverConstantDropped: {
      label: 'Remainder treated as an exact derivative',
      explanation: tex`You matched the $x$ term of the remainder to the denominator's derivative and ignored the constant left over. That constant gives an arctan term.`,
    },
  },
  templates: [
    {
      id: 'divide-linear-by-linear',
      level: 1,
      generate(random) {
        const [a, b, c] = [
          random.drawInteger(2, 5),
          random.drawInteger(1, 9),
          random.drawInteger(2, 5),
        ];
        if (b === a * c || b % c === 0) return null;
        const formatDivision = (remainder) =>
          tex`${a} ${remainder < 0 ? '-' : '+'} \frac{${Math.abs(remainder)}}{x + ${c}}`;
        return {
          stem: tex`To integrate this fraction, you first divide. What does it equal? $$\frac{${a}x + ${b}}{x + ${c}}$$`,
          ...createOptions(formatDivision(b - a * c), {
            termsDividedInPairs: formatSum(a, createFraction(b, c)),
            constantKeptAsRemainder: formatDivision(b),
            divisorSignReversed: formatDivision(b + a * c),
          }),
          solution: [
            math`${a}x + ${b} = ${formatSum(`${a}(x + ${c})`, b - a * c)}`,
            tex`Dividing by $x + ${c}$ gives $${formatDivision(b - a * c)}$.`,
          ],
        };
      },
      verify: (stem, option) =>
        isSameFunction(stem.formula.toFunction(), option.formula.toFunction()),
    },
    {
      id: 'divide-then-integrate',
      level: 2,
      generate(random) {
        const [b, c] = [random.drawSigned(1, 7), random.drawInteger(1, 4)];
        const [numerator, remainder] = [formatPolynomial([2, 0, b]), 2 * c ** 2 + b];
        if (remainder === 0) return null;
        const logarithm = tex`\ln|x + ${c}|`;
        const formatResult = (slope, coefficient) =>
          formatSum('x^{2}', [slope, 'x'], [coefficient, logarithm]);
        return {
          stem: tex`Find $$${formatIndefiniteIntegral(tex`\frac{${numerator}}{x + ${c}}`)}$$`,
          ...createOptions(
            formatResult(-2 * c, remainder),
            {
              remainderDropped: formatResult(-2 * c, 0),
              constantKeptAsRemainder: formatResult(-2 * c, b),
              divisorSignReversed: formatResult(2 * c, remainder),
              logOfDenominator: `(${numerator})${logarithm}`,
            },
            formatAntiderivative,
          ),
          solution: [
            tex`Division gives the quotient $2x - ${2 * c}$ and the remainder $${remainder}$.`,
            tex`Integrate the quotient, and the remainder over $x + ${c}$: ${formatAntiderivative(formatResult(-2 * c, remainder))}.`,
          ],
        };
      },
      verify: isAntiderivativeOfStem,
    },
    {
      id: 'complete-square-for-arctan',
      level: 3,
      generate(random) {
        const [h, a, k] = [
          random.drawSigned(1, 5),
          random.drawInteger(2, 5),
          random.drawInteger(1, 7),
        ];
        const denominator = formatPolynomial([1, 2 * h, h ** 2 + a ** 2]);
        const shifted = formatPolynomial([1, h]);
        const formatArctan = (divisor, scale) =>
          formatTerm(
            createFraction(k, divisor),
            tex`\arctan\left(\frac{${shifted}}{${scale}}\right)`,
          );
        return {
          stem: tex`Find $$${formatIndefiniteIntegral(tex`\frac{${k}}{${denominator}}`)}$$`,
          ...createOptions(
            formatArctan(a, a),
            {
              arctanFactorOmitted: formatArctan(1, a),
              squareNotRooted: formatArctan(a ** 2, a ** 2),
              logOfDenominator: formatTerm(k, tex`\ln(${denominator})`),
            },
            formatAntiderivative,
          ),
          solution: [
            math`${denominator} = (${shifted})^{2} + ${a}^{2}`,
            tex`This is the arctan form with $a = ${a}$: ${formatAntiderivative(formatArctan(a, a))}.`,
          ],
        };
      },
      verify: isAntiderivativeOfStem,
    },
    {
      id: 'complete-square-for-arcsin',
      level: 4,
      generate(random) {
        const [h, a, k] = [
          random.drawInteger(1, 3),
          random.drawItem([4, 6]),
          random.drawInteger(1, 5),
        ];
        const radicand = formatSum(a ** 2 - h ** 2, [2 * h, 'x'], [-1, 'x^{2}']);
        const formatInverse = (coefficient, name, divisor) =>
          formatTerm(coefficient, tex`${name}\left(\frac{1}{${divisor}}\right)`);
        return {
          stem: tex`Evaluate $$${formatIntegral(tex`\frac{${k}}{\sqrt{${radicand}}}`, [h, h + a / 2])}$$`,
          ...createOptions(formatPiMultiple(k, 6), {
            arcsinGivenFactor: formatPiMultiple(k, 6 * a),
            squareNotRooted: formatInverse(k, '\\arcsin', 2 * a),
            arctanForRoot: formatInverse(createFraction(k, a), '\\arctan', 2),
          }),
          solution: [
            math`${radicand} = ${a}^{2} - (x - ${h})^{2}`,
            tex`An antiderivative is $${formatTerm(k, tex`\arcsin\left(\frac{x - ${h}}{${a}}\right)`)}$.`,
            tex`The arcsin runs from $0$ to $\frac{\pi}{6}$, so the integral is $${formatPiMultiple(k, 6)}$.`,
          ],
        };
      },
      verify: isValueOfStem,
    },
    {
      id: 'divide-and-complete-square',
      level: 5,
      generate(random) {
        const [h, a] = [random.drawInteger(1, 6), random.drawInteger(2, 4)];
        if (h === a) return null;
        const denominator = formatPolynomial([1, -2 * h, h ** 2 + a ** 2]);
        const leftover = h ** 2 - a ** 2;
        const terms = [a, formatLogarithm(h, 2)];
        const value = formatSum(...terms, formatPiMultiple(leftover, 4 * a));
        return {
          stem: tex`Evaluate $$${formatIntegral(tex`\frac{x^{2}}{${denominator}}`, [h, h + a])}$$`,
          ...createOptions(value, {
            remainderDropped: a,
            leftoverConstantDropped: formatSum(...terms),
            arctanFactorOmitted: formatSum(...terms, formatPiMultiple(leftover, 4)),
            squareNotRooted: formatSum(...terms, [
              createFraction(leftover, a ** 2),
              tex`\arctan\left(\frac{1}{${a}}\right)`,
            ]),
          }),
          solution: [
            tex`Division gives the quotient $1$ and the remainder $${formatPolynomial([2 * h, -(h ** 2) - a ** 2])}$.`,
            tex`With $u = x - ${h}$, the integral is $$${formatIntegral(tex`\left(1 + \frac{${formatPolynomial([2 * h, leftover], 'u')}}{u^{2} + ${a ** 2}}\right)`, [0, a], 'u')}$$`,
            tex`The $u$ term gives a logarithm and the constant gives an arctan: $${value}$.`,
          ],
        };
      },
      verify: isValueOfStem,
    },
  ],
};
