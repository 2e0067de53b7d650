import { formatExponential } from '#authoring/calculusNotation.js';
import { createFraction, formatMonomial, formatTerm, math, tex } from '#authoring/format.js';
import { isClose } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';
import { estimateLimitAtZero, readLimitExpression } from '#authoring/verifiers.js';

const formatLimit = (numerator, denominator, target = '0') =>
  tex`\lim_{x \to ${target}}\frac{${numerator}}{${denominator}}`;

function isLimitAtZero(stem, option) {
  const limit = estimateLimitAtZero(readLimitExpression(stem.formula).toFunction());
  return isClose(option.formula.value, limit, 1e-4);
}

export default {
  id: 'lhopitals-rule',
  title: 'L’Hôpital’s rule and limits by series',
  syllabusCodes: ['AHL 5.13'],
  misconceptions: {
    indeterminateTakenAsZero: {
      label: 'Zero over zero taken as 0',
      explanation: tex`You reached $\frac{0}{0}$ and took it to be $0$. That form decides nothing: keep applying l'Hôpital's rule, or use series, until it is gone.`,
    },
    indeterminateTakenAsOne: {
      label: 'Indeterminate form cancelled to 1',
      explanation: tex`You cancelled $\frac{0}{0}$ or $\frac{\infty}{\infty}$ to $1$. The limit depends on how fast the top and bottom change, so compare their derivatives.`,
    },
    indeterminateTakenAsDivergent: {
      label: 'Indeterminate form taken as no limit',
      explanation: tex`You took an indeterminate form to mean that there is no finite limit. It only means that substitution fails, so compare the derivatives of the top and bottom.`,
    },
    innerDerivativeOmitted: {
      label: 'Inner derivative left out',
      explanation: tex`You differentiated without the chain rule. Each time you differentiate a function of an inner expression, multiply by the derivative of that expression.`,
    },
    cosineSignLost: {
      label: 'Wrong sign when differentiating cosine',
      explanation: tex`You differentiated $\cos$ to $+\sin$. Its derivative is $-\sin$, so subtracting a cosine gives a positive sine term.`,
    },
    ruleAppliedTooOften: {
      label: 'Rule applied to a determinate form',
      explanation: tex`You differentiated again when the fraction was no longer $\frac{0}{0}$. The rule holds only for indeterminate forms, so substitute after each step.`,
    },
    factorialOmitted: {
      label: 'Factorial left out of the series',
      explanation: tex`You divided the cubic term by $3$ instead of $3!$. The series is $\sin u = u - \frac{u^{3}}{3!} + \dots$`,
    },
    coefficientNotRaised: {
      label: 'Coefficient of x not raised to the power',
      explanation: tex`You raised only $x$ to the power when substituting into a series. The whole of $kx$ is raised: $(kx)^{n} = k^{n}x^{n}$.`,
    },
  },
  templates: [
    {
      id: 'from-derivative-values',
      level: 1,
      generate(random) {
        const [p, a, b] = [
          random.drawInteger(1, 5),
          random.drawSigned(2, 9),
          random.drawInteger(2, 7),
        ];
        return {
          stem: tex`Two polynomials have $f(${p}) = g(${p}) = 0$, $f'(${p}) = ${a}$ and $g'(${p}) = ${b}$. Find $$${formatLimit('f(x)', 'g(x)', p)}$$`,
          answer: math`${createFraction(a, b)}`,
          distractors: {
            indeterminateTakenAsZero: '$0$',
            indeterminateTakenAsOne: '$1$',
            indeterminateTakenAsDivergent: 'There is no finite limit',
          },
          solution: [
            tex`Substitution gives $\frac{0}{0}$, so l'Hôpital's rule applies.`,
            tex`The limit is $\dfrac{f'(${p})}{g'(${p})} = ${createFraction(a, b)}$.`,
          ],
        };
      },
      // Uses two quadratics with the displayed values and gradients.
      verify({ formulas: [, top, bottom] }, option) {
        const getRatio = (h) => (top.value * h + h ** 2) / (bottom.value * h - h ** 2);
        return isClose(option.formula?.value, estimateLimitAtZero(getRatio));
      },
    },
    {
      id: 'zero-over-zero',
      level: 2,
      generate(random) {
        const [a, b, c] = [
          random.drawSigned(2, 7),
          random.drawInteger(2, 5),
          random.drawInteger(2, 3),
        ];
        const exponential = formatExponential(a);
        return {
          stem: tex`Find $$${formatLimit(`${exponential} - 1`, tex`${c}\sin(${b}x)`)}$$`,
          ...createOptions(createFraction(a, b * c), {
            indeterminateTakenAsZero: 0,
            indeterminateTakenAsOne: 1,
            innerDerivativeOmitted: createFraction(1, c),
          }),
          solution: [
            tex`Substitution gives $\frac{0}{0}$, so differentiate the top and the bottom.`,
            math`\displaystyle${formatLimit(formatTerm(a, exponential), tex`${b * c}\cos(${b}x)`)} = ${createFraction(a, b * c)}`,
          ],
        };
      },
      verify: isLimitAtZero,
    },
    {
      id: 'infinity-over-infinity',
      level: 2,
      generate(random) {
        const [n, c] = random.drawSample([2, 3, 4, 5], 2);
        const inner = `x^{${n}} + ${random.drawInteger(1, 9)}`;
        return {
          stem: tex`Find $$${formatLimit(tex`\ln(${inner})`, tex`${c}\ln(x)`, '\\infty')}$$`,
          answer: math`${createFraction(n, c)}`,
          distractors: {
            indeterminateTakenAsOne: '$1$',
            innerDerivativeOmitted: '$0$',
            indeterminateTakenAsDivergent: 'There is no finite limit',
          },
          solution: [
            tex`The form is $\frac{\infty}{\infty}$. The derivatives are $\dfrac{${formatMonomial(n, n - 1)}}{${inner}}$ and $\dfrac{${c}}{x}$.`,
            tex`Their ratio is $\dfrac{${n}x^{${n}}}{${c}(${inner})}$, which tends to $${createFraction(n, c)}$.`,
          ],
        };
      },
      verify: (stem, option) =>
        isClose(option.formula?.value, readLimitExpression(stem.formula).evaluate({ x: 1e8 })),
    },
    {
      id: 'rule-applied-twice',
      level: 3,
      generate(random) {
        const [a, b] = [random.drawInteger(2, 6), random.drawInteger(1, 5)];
        const limit = createFraction(a ** 2, 2 * b);
        return {
          stem: tex`Find $$${formatLimit(tex`1 - \cos(${a}x)`, formatMonomial(b, 2))}$$`,
          ...createOptions(limit, {
            indeterminateTakenAsZero: 0,
            innerDerivativeOmitted: createFraction(1, 2 * b),
            indeterminateTakenAsOne: 1,
          }),
          solution: [
            tex`The form is $\frac{0}{0}$. One application gives $\dfrac{${a}\sin(${a}x)}{${2 * b}x}$, still $\frac{0}{0}$.`,
            tex`A second gives $\dfrac{${a ** 2}\cos(${a}x)}{${2 * b}}$, which tends to $${limit}$.`,
          ],
        };
      },
      verify: isLimitAtZero,
    },
    {
      id: 'know-when-to-stop',
      level: 3,
      generate(random) {
        const [a, b, c] = random.drawSample([2, 3, 4, 5, 7], 3);
        return {
          stem: tex`Find $$${formatLimit(tex`\sin(${a}x) + ${b}x^{2}`, `x^{2} + ${c}x`)}$$`,
          ...createOptions(createFraction(a, c), {
            ruleAppliedTooOften: b,
            innerDerivativeOmitted: createFraction(1, c),
            indeterminateTakenAsZero: 0,
          }),
          solution: [
            tex`The form is $\frac{0}{0}$. One application gives $\dfrac{${a}\cos(${a}x) + ${2 * b}x}{2x + ${c}}$.`,
            tex`This is no longer indeterminate, so substitute $x = 0$ to get $${createFraction(a, c)}$.`,
          ],
        };
      },
      verify: isLimitAtZero,
    },
    {
      id: 'limit-by-series',
      level: 4,
      generate(random) {
        const [a, b] = [random.drawInteger(2, 5), random.drawInteger(1, 5)];
        const limit = createFraction(a ** 3, 6 * b);
        return {
          stem: tex`Use a Maclaurin series to find $$${formatLimit(tex`${a}x - \sin(${a}x)`, formatMonomial(b, 3))}$$`,
          ...createOptions(limit, {
            factorialOmitted: limit.mul(2),
            coefficientNotRaised: createFraction(a, 6 * b),
            indeterminateTakenAsZero: 0,
            indeterminateTakenAsOne: 1,
          }),
          solution: [
            math`\sin(${a}x) = ${a}x - \dfrac{(${a}x)^{3}}{3!} + \dots`,
            tex`The numerator is $${createFraction(a ** 3, 6)}x^{3}$ plus higher powers.`,
            tex`Divide by $${formatMonomial(b, 3)}$ and let $x \to 0$ to get $${limit}$.`,
          ],
        };
      },
      verify: isLimitAtZero,
    },
    {
      id: 'finite-limit-with-constant',
      level: 5,
      generate(random) {
        const [a, b] = [random.drawSigned(2, 5), random.drawInteger(2, 5)];
        const exponential = formatExponential(a);
        const limit = createFraction(a ** 2 + b ** 2, 2);
        return {
          stem: tex`This limit is finite for exactly one value of the constant $k$. Find the limit. $$${formatLimit(tex`${exponential} - \cos(${b}x) - kx`, 'x^{2}')}$$`,
          ...createOptions(limit, {
            cosineSignLost: createFraction(a ** 2 - b ** 2, 2),
            coefficientNotRaised: createFraction(a + b, 2),
            innerDerivativeOmitted: 1,
            indeterminateTakenAsZero: 0,
          }),
          solution: [
            tex`One application gives $\dfrac{${a}${exponential} + ${b}\sin(${b}x) - k}{2x}$.`,
            tex`The denominator tends to $0$, so the numerator must too: $k = ${a}$.`,
            tex`A second application gives $\dfrac{${a ** 2}${exponential} + ${b ** 2}\cos(${b}x)}{2}$, which tends to $${limit}$.`,
          ],
        };
      },
      // The term in k is odd in x, so the two-sided estimate cancels it for every k.
      verify(stem, option) {
        const f = readLimitExpression(stem.formula).toFunction('x', { k: 0 });
        return isClose(option.formula.value, estimateLimitAtZero(f), 1e-4);
      },
    },
  ],
};
