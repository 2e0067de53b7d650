import {
  createFraction,
  formatPolynomial,
  formatSignificant,
  formatSum,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { findRoots, isSameSet } from '#authoring/numerics.js';
import { formatRoundedOption } from '#authoring/options.js';

import { createSolutionVerifier } from '../stemVerifiers.js';

export default {
  id: 'unknown-exponents',
  title: 'Solving for an unknown exponent',
  syllabusCodes: ['SL 1.7'],
  misconceptions: {
    dividedByBase: {
      label: 'Power treated as a product',
      explanation: tex`You treated $a^{x}$ as $a \times x$ and divided by the base. To bring an exponent down, take logarithms or write both sides with one base.`,
    },
    logarithmsInverted: {
      label: 'Logarithms divided in the wrong order',
      explanation: tex`You divided the logarithms the wrong way round. $a^{x} = b$ gives $x\ln(a) = \ln(b)$, so the logarithm of the base goes underneath.`,
    },
    quotientMovedInside: {
      label: 'Division moved inside the logarithm',
      explanation: tex`You wrote $\frac{\ln(b)}{\ln(a)}$ as $\ln\left(\frac{b}{a}\right)$. That equals $\ln(b) - \ln(a)$, so find the two logarithms separately and then divide.`,
    },
    exponentsEquatedEarly: {
      label: 'Exponents equated with different bases',
      explanation: tex`You equated the exponents while the bases were different. Write both sides as powers of the same base first.`,
    },
    bracketsOmitted: {
      label: 'Only part of the exponent multiplied',
      explanation: tex`You multiplied only the $x$ term of the exponent and left its constant alone. The whole exponent is multiplied, so put it in brackets.`,
    },
    coefficientMerged: {
      label: 'Coefficient merged with the base',
      explanation: tex`You treated $k \times a^{x}$ as $(ka)^{x}$. The exponent applies to $a$ alone, so divide by $k$ before you take logarithms.`,
    },
    substitutionNotReversed: {
      label: 'Substitution not reversed',
      explanation: tex`You solved the quadratic and stopped. Its positive root is the value of the power, so take a logarithm to find $x$.`,
    },
    negativePowerAccepted: {
      label: 'Negative value of a power accepted',
      explanation: tex`You turned the negative root of the quadratic into a negative $x$. A positive base has only positive powers, so that root gives no solution.`,
    },
    squareReadAsMultiple: {
      label: 'Square of the power read as a multiple',
      explanation: tex`You rewrote $(a^{2})^{x}$ as $a \times a^{x}$. It equals $(a^{x})^{2}$, so the equation is a quadratic in $a^{x}$.`,
    },
  },
  templates: [
    {
      id: 'exact-solution',
      level: 1,
      generate(random) {
        const [a, quotient] = random.drawSample([2, 3, 5, 6, 7], 2);
        const b = a * quotient;
        return {
          stem: tex`Which of these is the solution of $${a}^{x} = ${b}$?`,
          answer: math`\frac{\ln(${b})}{\ln(${a})}`,
          distractors: {
            dividedByBase: math`${quotient}`,
            logarithmsInverted: math`\frac{\ln(${a})}{\ln(${b})}`,
            quotientMovedInside: math`\ln(${quotient})`,
          },
          solution: [
            tex`Take logarithms: $x\ln(${a}) = \ln(${b})$.`,
            math`x = \frac{\ln(${b})}{\ln(${a})}`,
          ],
        };
      },
      verify: createSolutionVerifier(),
    },
    {
      id: 'common-base',
      level: 2,
      generate(random) {
        const [base, m] = [random.drawInteger(2, 3), random.drawInteger(2, 3)];
        const [n, p] = [random.drawItem([4, 5, 7]), random.drawSigned(1, 4)];
        const [exponent, x] = [formatPolynomial([1, p]), createFraction(n - m * p, m)];
        return {
          stem: tex`Solve $$${base ** m}^{${exponent}} = ${base}^{${n}}$$`,
          answer: math`${x}`,
          distractors: {
            exponentsEquatedEarly: math`${n - p}`,
            bracketsOmitted: math`${createFraction(n - p, m)}`,
            dividedByBase: math`${base ** (n - m) - p}`,
          },
          solution: [
            tex`$${base ** m} = ${base}^{${m}}$, so $${m}(${exponent}) = ${n}$.`,
            math`x = ${x}`,
          ],
        };
      },
      verify: createSolutionVerifier(),
    },
    {
      id: 'growth-time',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [initial, multiple] = [20 * random.drawInteger(2, 9), random.drawInteger(3, 9)];
        const base = random.drawInteger(11, 16) / 10;
        const time = Math.log(multiple) / Math.log(base);
        return {
          stem: tex`After $t$ hours, the number of bacteria in a dish is $$N = ${initial} \times ${base}^{t}$$ Find $t$ when $N = ${initial * multiple}$.`,
          answer: formatRoundedOption(time),
          distractors: {
            coefficientMerged: formatRoundedOption(
              Math.log(initial * multiple) / Math.log(initial * base),
            ),
            dividedByBase: formatRoundedOption(multiple / base),
            quotientMovedInside: formatRoundedOption(Math.log(multiple / base)),
            logarithmsInverted: formatRoundedOption(1 / time),
          },
          solution: [
            tex`Divide by $${initial}$: $${base}^{t} = ${multiple}$.`,
            math`t = \frac{\ln(${multiple})}{\ln(${base})} \approx ${formatSignificant(time)}`,
          ],
        };
      },
      verify: ({ formula, formulas }, option) =>
        option.formula.isRoundedFrom(
          findRoots((t) => formula.evaluate({ t }) - formulas.at(-1).value, 0, 30, 10)[0],
        ),
    },
    {
      id: 'different-bases',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [a, b] = random.drawSample([2, 3, 5, 7, 11], 2);
        const p = random.drawSigned(1, 4);
        const [exponent, logRatio] = [formatPolynomial([1, p]), Math.log(b / a)];
        const x = (p * Math.log(a)) / logRatio;
        return {
          stem: tex`Solve, to 3 significant figures, $$${a}^{${exponent}} = ${b}^{x}$$`,
          answer: formatRoundedOption(x),
          distractors: {
            bracketsOmitted: formatRoundedOption(p / logRatio),
            dividedByBase: formatRoundedOption((p * a) / (b - a)),
            logarithmsInverted: formatRoundedOption((-p * Math.log(b)) / logRatio),
          },
          solution: [
            tex`Take logarithms: $(${exponent})\ln(${a}) = x\ln(${b})$.`,
            math`x(\ln(${b}) - \ln(${a})) = ${formatTerm(p, tex`\ln(${a})`)}`,
            math`x \approx ${formatSignificant(x)}`,
          ],
        };
      },
      verify({ formula: { sides } }, option) {
        const getLogRatio = (x) => Math.log(sides[0].evaluate({ x }) / sides[1].evaluate({ x }));
        return option.formula.isRoundedFrom(findRoots(getLogRatio, -40, 40, 7)[0]);
      },
    },
    {
      id: 'hidden-quadratic',
      level: 5,
      generate(random) {
        const base = random.drawItem([2, 3, 5]);
        const [p, q] = random.drawSample([6, 7, 10, 11, 12], 2);
        if (base + q - p <= 0) return null;
        const linearRoot = createFraction(p * q, base + q - p);
        const formatLogarithm = (value) => tex`\log_{${base}}\left(${value}\right)`;
        return {
          stem: tex`Find all real solutions of $$${formatSum(`${base ** 2}^{x}`, [q - p, `${base}^{x}`])} = ${p * q}$$`,
          answer: math`${formatLogarithm(p)}`,
          distractors: {
            substitutionNotReversed: math`${p}`,
            negativePowerAccepted: math`${formatLogarithm(p)},\ -${formatLogarithm(q)}`,
            squareReadAsMultiple: math`${formatLogarithm(linearRoot)}`,
            dividedByBase: math`${createFraction(p, base)}`,
          },
          solution: [
            tex`Let $u = ${base}^{x}$. Then $${formatPolynomial([1, q - p, -p * q], 'u')} = 0$.`,
            tex`$(u - ${p})(u + ${q}) = 0$, and $u > 0$, so $${base}^{x} = ${p}$.`,
            math`x = ${formatLogarithm(p)}`,
          ],
        };
      },
      verify: (stem, option) =>
        isSameSet(option.formula.values, findRoots(stem.formula.toResidual(), -5, 5, 30)),
    },
  ],
};
