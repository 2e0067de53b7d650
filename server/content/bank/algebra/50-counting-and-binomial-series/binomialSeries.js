import { computeBinomial } from '#authoring/combinatorics.js';
import { createFraction, formatSum, math, tex } from '#authoring/format.js';
import { findRoots } from '#authoring/numerics.js';

import { extractCoefficient, hasFirstThreeTerms } from '../stemVerifiers.js';

/** Returns n(n - 1)/2 for a Fraction `n`. */
const computeQuadraticFactor = (n) => n.mul(n.sub(1)).div(2);

const hasQuadraticCoefficient = (stem, option) =>
  option.formula.isEqualTo(extractCoefficient(stem.formula, 2, { radius: 0.02 }));

export default {
  id: 'binomial-series',
  title: 'Negative and fractional powers',
  syllabusCodes: ['AHL 1.10'],
  misconceptions: {
    boundInverted: {
      label: 'Bound upside down',
      explanation: tex`You turned the bound upside down. $(a + bx)^{n}$ needs $\left|\frac{bx}{a}\right| < 1$, which gives $|x| < \left|\frac{a}{b}\right|$.`,
    },
    standardRangeAssumed: {
      label: 'Always valid for |x| < 1',
      explanation: tex`You used the condition for $(1 + x)^{n}$. It applies to whatever replaces $x$ once the bracket starts with $1$.`,
    },
    constantNotExtracted: {
      label: 'Bracket not made to start with 1',
      explanation: tex`You treated the constant in the bracket as if it were $1$. Take it out first: $(a + bx)^{n} = a^{n}\left(1 + \frac{bx}{a}\right)^{n}$.`,
    },
    factorNotRaised: {
      label: 'Factor taken out without its power',
      explanation: tex`You took the constant out of the bracket but did not raise it to the power. The factor in front is $a^{n}$, not $a$.`,
    },
    factorialOmitted: {
      label: 'Not divided by 2!',
      explanation: tex`You left out the factorial. The third term of $(1 + u)^{n}$ is $\frac{n(n - 1)}{2!}u^{2}$.`,
    },
    coefficientNotSquared: {
      label: 'Coefficient of x not squared',
      explanation: tex`You squared $x$ but not its coefficient. The whole term is squared: $(kx)^{2} = k^{2}x^{2}$.`,
    },
    exponentIncreased: {
      label: 'n + 1 used in place of n − 1',
      explanation: tex`You made the second factor $n + 1$. The factors always go down by $1$, even when $n$ is negative or a fraction: after $-3$ comes $-4$.`,
    },
    exponentSignLost: {
      label: 'Denominator given a positive exponent',
      explanation: tex`You expanded the denominator with a positive exponent. Dividing by a power is multiplying by its negative power, so $n$ is negative.`,
    },
    crossTermOmitted: {
      label: 'Product of the x terms missed',
      explanation: tex`You added only the $x^{2}$ terms of the two series. Multiplying their $x$ terms gives another $x^{2}$ term.`,
    },
  },
  templates: [
    {
      id: 'range-of-validity',
      level: 1,
      generate(random) {
        const [a, b] = random.drawSample([2, 3, 5, 7], 2);
        const inner = formatSum(a, [random.drawItem([-b, b]), 'x']);
        const exponent = random.drawItem([-1, -2, -3, createFraction(1, 2)]);
        return {
          stem: tex`For which $x$ is the expansion in ascending powers of $x$ valid? $$(${inner})^{${exponent}}$$`,
          answer: math`|x| < ${createFraction(a, b)}`,
          distractors: {
            boundInverted: math`|x| < ${createFraction(b, a)}`,
            standardRangeAssumed: math`|x| < 1`,
            constantNotExtracted: math`|x| < ${createFraction(1, b)}`,
          },
          solution: [
            tex`Taking out $${a}$ leaves a bracket that starts with $1$.`,
            tex`The series needs $\left|\frac{${b}x}{${a}}\right| < 1$, so $|x| < ${createFraction(a, b)}$.`,
          ],
        };
      },
      // The radius of convergence is the distance from 0 to the zero of the bracket.
      verify({ formula }, option) {
        const bracket = new formula.constructor(formula.latex.match(/\((.*)\)/)[1]);
        return option.formula.isEqualTo(Math.abs(findRoots(bracket.toFunction(), -5, 5, 3)[0]));
      },
    },
    {
      id: 'negative-exponent',
      level: 2,
      generate(random) {
        const [k, m] = [random.drawSigned(2, 5), random.drawInteger(2, 5)];
        const factor = computeBinomial(-m, 2);
        return {
          stem: tex`Find the coefficient of $x^{2}$ in the expansion of $$(${formatSum(1, [k, 'x'])})^{-${m}}$$`,
          answer: math`${factor * k * k}`,
          distractors: {
            factorialOmitted: math`${2 * factor * k * k}`,
            coefficientNotSquared: math`${factor * k}`,
            exponentIncreased: math`${computeBinomial(m, 2) * k * k}`,
          },
          solution: [
            tex`The term is $\frac{(-${m})(-${m + 1})}{2!}(${k}x)^{2}$.`,
            math`${factor} \times ${k * k} = ${factor * k * k}`,
          ],
        };
      },
      verify: hasQuadraticCoefficient,
    },
    {
      id: 'root-expansion',
      level: 3,
      generate(random) {
        const index = random.drawInteger(2, 3);
        const [n, k] = [createFraction(1, index), index * random.drawSigned(1, 4)];
        const [inner, factor] = [formatSum(1, [k, 'x']), computeQuadraticFactor(n)];
        const formatOption = (quadratic) =>
          math`${formatSum(1, [n.mul(k), 'x'], [quadratic, 'x^{2}'])}`;
        return {
          stem: tex`Find the first three terms of the expansion of $$\sqrt${index === 3 ? '[3]' : ''}{${inner}}$$`,
          answer: formatOption(factor.mul(k * k)),
          distractors: {
            factorialOmitted: formatOption(factor.mul(2 * k * k)),
            coefficientNotSquared: formatOption(factor.mul(k)),
            exponentIncreased: formatOption(computeQuadraticFactor(n.add(1)).mul(k * k)),
          },
          solution: [
            tex`Here $n = ${n}$, so $\frac{n(n - 1)}{2!} = ${factor}$.`,
            math`${formatSum(1, [n, `(${k}x)`], [factor, `(${k}x)^{2}`])}`,
            formatOption(factor.mul(k * k)),
          ],
        };
      },
      verify: hasFirstThreeTerms,
    },
    {
      id: 'extract-constant',
      level: 4,
      generate(random) {
        const [a, size] = random.drawSample([2, 3, 5], 2);
        const [b, m] = [random.drawItem([-size, size]), random.drawInteger(2, 3)];
        const [ratio, factor] = [createFraction(b, a), computeBinomial(-m, 2)];
        const innerCoefficient = ratio.pow(2).mul(factor);
        return {
          stem: tex`Find the coefficient of $x^{2}$ in the expansion of $$\frac{1}{(${formatSum(a, [b, 'x'])})^{${m}}}$$`,
          answer: math`${innerCoefficient.div(a ** m)}`,
          distractors: {
            constantNotExtracted: math`${factor * b * b}`,
            factorNotRaised: math`${innerCoefficient.mul(a)}`,
            exponentSignLost: math`${computeBinomial(m, 2) * a ** (m - 2) * b * b}`,
          },
          solution: [
            tex`Write it as $${a}^{-${m}}\left(${formatSum(1, [ratio, 'x'])}\right)^{-${m}}$.`,
            math`\frac{1}{${a ** m}} \times \frac{(-${m})(-${m + 1})}{2!} \times ${ratio.pow(2)} = ${innerCoefficient.div(a ** m)}`,
          ],
        };
      },
      verify: hasQuadraticCoefficient,
    },
    {
      id: 'quotient-of-series',
      level: 5,
      generate(random) {
        const [a, b] = [4 * random.drawSigned(1, 2), random.drawSigned(2, 5)];
        const [rootTerm, crossTerm, reciprocalTerm] = [(-a * a) / 8, (-a * b) / 2, b * b];
        const total = rootTerm + crossTerm + reciprocalTerm;
        if (a === b || total === 0) return null;
        return {
          stem: tex`Find the coefficient of $x^{2}$ in the expansion of $$\frac{\sqrt{${formatSum(1, [a, 'x'])}}}{${formatSum(1, [b, 'x'])}}$$`,
          answer: math`${total}`,
          distractors: {
            crossTermOmitted: math`${rootTerm + reciprocalTerm}`,
            exponentSignLost: math`${rootTerm - crossTerm}`,
            factorialOmitted: math`${2 * rootTerm + crossTerm + 2 * reciprocalTerm}`,
            coefficientNotSquared: math`${createFraction(-a, 8).add(crossTerm + b)}`,
          },
          solution: [
            math`(${formatSum(1, [a, 'x'])})^{\frac{1}{2}} \approx ${formatSum(1, [a / 2, 'x'], [rootTerm, 'x^{2}'])}`,
            math`(${formatSum(1, [b, 'x'])})^{-1} \approx ${formatSum(1, [-b, 'x'], [reciprocalTerm, 'x^{2}'])}`,
            tex`In the product, the coefficient of $x^{2}$ is $${formatSum(reciprocalTerm, crossTerm, rootTerm)} = ${total}$.`,
          ],
        };
      },
      verify: hasQuadraticCoefficient,
    },
  ],
};
