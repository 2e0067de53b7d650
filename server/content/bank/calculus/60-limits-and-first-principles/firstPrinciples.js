import { evaluateCurve } from '@secantly/domain/questions/curves.js';

import {
  createFraction,
  formatMonomial,
  formatPolynomial,
  formatSum,
  math,
  tex,
} from '#authoring/format.js';
import { differentiate, isSameFunction } from '#authoring/numerics.js';
import { createLatexOptions, createOptions } from '#authoring/options.js';
import { estimateLimitAtZero, readLimitExpression } from '#authoring/verifiers.js';

/** Returns the widget for a polynomial whose `coefficients` run from the highest power down. */
function createSecant(coefficients, x, maxStep = 1) {
  const curve = coefficients
    .map((coefficient, index) => ({
      type: 'power',
      coefficient,
      exponent: coefficients.length - 1 - index,
    }))
    .filter(({ coefficient }) => coefficient !== 0);
  return { curve, x, maxStep };
}

/** Compares the option with rise over run of the displayed curve, and that curve with the widget. */
function isSecantGradient({ formula, secant: { curve, x } }, option) {
  const f = formula.toFunction();
  return (
    isSameFunction(f, (input) => evaluateCurve(curve, input)) &&
    isSameFunction(option.formula.toFunction('h', { x }), (h) => (f(x + h) - f(x)) / h)
  );
}

export default {
  id: 'first-principles',
  title: 'Differentiation from first principles',
  syllabusCodes: ['AHL 5.12'],
  misconceptions: {
    heightGiven: {
      label: 'Height used instead of gradient',
      explanation: tex`You used the value of the function at the point. The limit of the secant's gradient is the gradient of the tangent, $f'(x)$, not the height $f(x)$.`,
    },
    zeroSubstitutedEarly: {
      label: 'Zero rise taken as zero gradient',
      explanation: tex`You saw the rise shrink to zero and concluded that the gradient does. The run shrinks too, so follow their ratio as $h \to 0$.`,
    },
    limitNotTaken: {
      label: 'A secant taken as the tangent',
      explanation: tex`You gave the gradient of the secant with $h = 1$. That is an average over an interval; the derivative is the value approached as $h \to 0$.`,
    },
    stepAddedToOutput: {
      label: 'h added to the output',
      explanation: tex`You wrote $f(x + h)$ as $f(x) + h$. The step changes the input, so replace every $x$ in the formula by $(x + h)$.`,
    },
    powerDistributed: {
      label: 'Power applied to each term',
      explanation: tex`You expanded $(x + h)^{n}$ as $x^{n} + h^{n}$. That loses the middle terms, which are where the derivative comes from, so multiply out in full.`,
    },
    riseNotDivided: {
      label: 'Rise not divided by the run',
      explanation: tex`You found only the change in height, $f(x + h) - f(x)$. A gradient is rise over run, so divide by $h$.`,
    },
    binomialCoefficientsOmitted: {
      label: 'Binomial coefficients left out',
      explanation: tex`You expanded the bracket with every coefficient equal to $1$. A square has coefficients $1, 2, 1$ and a cube has $1, 3, 3, 1$.`,
    },
    stepMultipleIgnored: {
      label: 'Step and denominator not matched',
      explanation: tex`You took the limit to be the derivative, although the input changes by a multiple of $h$ and the denominator is only $h$. The limit is that multiple of the derivative.`,
    },
  },
  templates: [
    {
      id: 'limit-of-secants',
      level: 1,
      kind: 'secant',
      generate(random) {
        const [a, c] = [random.drawSigned(1, 2), random.drawSigned(1, 5)];
        const p = random.drawSigned(1, 3);
        return {
          stem: tex`A secant joins the points at $x = ${p}$ and $x = ${p} + h$ on $$f(x) = ${formatPolynomial([a, 0, c])}$$ Slide $h$ from $1$ towards $0$. What is $f'(${p})$?`,
          secant: createSecant([a, 0, c], p),
          ...createOptions(2 * a * p, {
            heightGiven: a * p ** 2 + c,
            zeroSubstitutedEarly: 0,
            limitNotTaken: 2 * a * p + a,
          }),
          solution: [
            tex`The secant's gradient is $${2 * a * p + a / 10}$ when $h = 0.1$, and $${2 * a * p + a / 100}$ when $h = 0.01$.`,
            tex`It approaches $${2 * a * p}$, so $f'(${p}) = ${2 * a * p}$.`,
          ],
        };
      },
      verify: ({ formula, secant }, option) =>
        option.formula.isEqualTo(differentiate(formula.toFunction())(secant.x)),
    },
    {
      id: 'choose-difference-quotient',
      level: 2,
      kind: 'secant',
      generate(random) {
        const [a, n] = [random.drawInteger(1, 4), random.drawInteger(2, 3)];
        const p = random.drawInteger(2, 4);
        const height = a * p ** n;
        const newHeight = formatMonomial(a, n, `(${p} + h)`);
        const quotient = tex`\dfrac{${newHeight} - ${height}}{h}`;
        return {
          stem: tex`Which is the gradient of the secant from $x = ${p}$ to $x = ${p} + h$ on this curve? $$f(x) = ${formatMonomial(a, n)}$$`,
          secant: createSecant([a, ...Array(n).fill(0)], p),
          ...createOptions(quotient, {
            stepAddedToOutput: tex`\dfrac{(${height} + h) - ${height}}{h}`,
            riseNotDivided: tex`${newHeight} - ${height}`,

            powerDistributed: tex`\dfrac{(${height} + ${formatMonomial(a, n, 'h')}) - ${height}}{h}`,
          }),
          solution: [
            tex`The heights are $f(${p}) = ${height}$ and $f(${p} + h) = ${newHeight}$.`,
            tex`The run is $h$, so the gradient is $${quotient}$.`,
          ],
        };
      },
      verify: isSecantGradient,
    },
    {
      id: 'simplify-quadratic-quotient',
      level: 3,
      kind: 'secant',
      generate(random) {
        const [a, b] = [random.drawSigned(2, 4), random.drawSigned(2, 7)];
        const quotient = formatSum([2 * a, 'x'], [a, 'h'], b);
        const rise = formatSum([2 * a, 'xh'], [a, 'h^{2}'], [b, 'h']);
        return {
          stem: tex`Simplify $\dfrac{f(x + h) - f(x)}{h}$ for $$f(x) = ${formatPolynomial([a, b, 0])}$$ The graph shows the secant from $x = 2$.`,
          secant: createSecant([a, b, 0], 2, 3),
          ...createOptions(quotient, {
            powerDistributed: formatSum([a, 'h'], b),
            binomialCoefficientsOmitted: formatSum([a, 'x'], [a, 'h'], b),
            riseNotDivided: rise,
            stepAddedToOutput: 1,
          }),
          solution: [
            math`f(x + h) = ${formatSum([a, '(x + h)^{2}'], [b, '(x + h)'])}`,
            tex`Expand and subtract $f(x)$ to get $${rise}$.`,
            tex`Divide by $h$: $${quotient}$. As $h \to 0$ this gives $f'(x) = ${formatPolynomial([2 * a, b])}$.`,
          ],
        };
      },
      verify: isSecantGradient,
    },
    {
      id: 'cubic-at-point',
      level: 4,
      kind: 'secant',
      generate(random) {
        const [p, b] = [random.drawSigned(1, 3), random.drawSigned(1, 6)];
        const gradient = 3 * p ** 2 + b;
        const formatLimit = (coefficients) =>
          tex`\displaystyle\lim_{h \to 0}(${formatPolynomial(coefficients, 'h')})`;
        if (gradient === 0) return null;
        return {
          stem: tex`A student finds $f'(${p})$ from first principles, where $$f(x) = ${formatPolynomial([1, 0, b, 0])}$$ Which limit appears once the secant's gradient is simplified?`,
          secant: createSecant([1, 0, b, 0], p),
          ...createLatexOptions(
            [1, 3 * p, gradient],
            {
              powerDistributed: [1, 0, b],
              binomialCoefficientsOmitted: [1, p, p ** 2 + b],
              stepAddedToOutput: [1],
            },
            formatLimit,
          ),
          solution: [
            math`(${p} + h)^{3} = ${formatPolynomial([1, 3 * p, 3 * p ** 2, p ** 3], 'h')}`,
            math`f(${p} + h) - f(${p}) = ${formatPolynomial([1, 3 * p, gradient, 0], 'h')}`,
            tex`Divide by $h$: $f'(${p}) = ${formatLimit([1, 3 * p, gradient])} = ${gradient}$.`,
          ],
        };
      },
      verify: (stem, option) =>
        isSecantGradient(stem, { formula: readLimitExpression(option.formula) }),
    },
    {
      id: 'constant-from-limit',
      level: 5,
      generate(random) {
        const [p, m] = [random.drawInteger(1, 3), random.drawInteger(2, 4)];
        const k = random.drawSigned(1, 6);
        const gradient = 3 * p ** 2 + 2 * p * k;
        const limit = m * gradient;
        return {
          stem: tex`Let $f(x) = x^{3} + kx^{2}$. Find $k$, given that $$\lim_{h \to 0}\frac{f(${p} + ${m}h) - f(${p})}{h} = ${limit}$$`,
          ...createOptions(k, {
            stepMultipleIgnored: createFraction(limit - 3 * p ** 2, 2 * p),
            heightGiven: createFraction(limit - p ** 3, p ** 2),
            binomialCoefficientsOmitted: createFraction(gradient - p ** 2, p),
          }),
          solution: [
            tex`The input changes by $${m}h$, so the limit is $${m}f'(${p})$ and $f'(${p}) = ${gradient}$.`,
            tex`$f'(x) = 3x^{2} + 2kx$, so $${3 * p ** 2} + ${2 * p}k = ${gradient}$ and $k = ${k}$.`,
          ],
        };
      },
      verify({ formulas: [definition], formula }, option) {
        const f = definition.toFunction('x', { k: option.formula.value });
        const [, p, m] = formula.numbers;
        return formula.isEqualTo(estimateLimitAtZero((h) => (f(p + m * h) - f(p)) / h));
      },
    },
  ],
};
