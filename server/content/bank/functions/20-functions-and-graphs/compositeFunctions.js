import {
  createFraction,
  formatPolynomial,
  formatSum,
  formatTable,
  math,
  tex,
} from '#authoring/format.js';
import { isSameFunction } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import { formatFactor, formatLinear } from '../formatting.js';

const formatPolynomialOption = (coefficients) => math`${formatPolynomial(coefficients)}`;

const composeFormulas = (outer, inner) => (x) => outer.evaluate({ x: inner.evaluate({ x }) });

export default {
  id: 'composite-functions',
  title: 'Composite functions',
  syllabusCodes: ['SL 2.5'],
  misconceptions: {
    orderReversed: {
      label: 'Functions applied in the wrong order',
      explanation: tex`You treated $f \circ g$ as $f$ first, then $g$. It means $f(g(x))$, so $g$ acts first and its output goes into $f$.`,
    },
    functionsMultiplied: {
      label: 'Functions multiplied',
      explanation: tex`You read $f \circ g$ as $f(x) \times g(x)$. The circle means that the output of $g$ becomes the input of $f$.`,
    },
    functionsAdded: {
      label: 'Functions added',
      explanation: tex`You read $f \circ g$ as $f(x) + g(x)$. Composition chains the functions: the whole of $g(x)$ replaces $x$ in $f$.`,
    },
    outerNotApplied: {
      label: 'Stopped after the inner function',
      explanation: tex`You worked with the inner function alone. Its output still has to go through the outer function.`,
    },
    bracketsOmitted: {
      label: 'Substituted without brackets',
      explanation: tex`You put the inner function in place of $x$ without brackets, so the coefficient reached only its first term. It multiplies the whole inner function.`,
    },
    identityTakenAsZero: {
      label: 'Identity taken to be zero',
      explanation: tex`You made the composite equal to zero. The identity function returns its input unchanged, so the composite must equal $x$.`,
    },
    shiftNotUndone: {
      label: 'Shift repeated, not undone',
      explanation: tex`You substituted $g(x)$ into the composite. To recover $f$, put $u = g(x)$, write $x$ in terms of $u$, and substitute that.`,
    },
  },
  templates: [
    {
      id: 'value-from-table',
      level: 1,
      generate(random) {
        const inputs = [1, 2, 3, 4, 5];
        const [f, g, x] = [
          random.drawSample(inputs),
          random.drawSample(inputs),
          random.drawItem(inputs),
        ];
        const [inner, fValue] = [g[x - 1], f[x - 1]];
        if (inner === fValue || inner === x) return null;
        return {
          stem: tex`Use the table to find $(f \circ g)(${x})$.${formatTable([
            ['$x$', ...inputs],
            ['$f(x)$', ...f],
            ['$g(x)$', ...g],
          ])}`,
          ...createOptions(f[inner - 1], {
            orderReversed: g[fValue - 1],
            functionsMultiplied: fValue * inner,
            outerNotApplied: inner,
          }),
          solution: [tex`First, $g(${x}) = ${inner}$.`, tex`Then $f(${inner}) = ${f[inner - 1]}$.`],
        };
      },
      verify: ({ rows: [, f, g], numbers: [x] }, option) =>
        option.formula.isEqualTo(f[g[x].formula.value].formula.value),
    },
    {
      id: 'value-from-rules',
      level: 2,
      generate(random) {
        const [a, b, c, x] = [
          random.drawSigned(2, 4),
          random.drawSigned(1, 7),
          random.drawSigned(1, 6),
          random.drawSigned(2, 4),
        ];
        const [inner, fValue] = [x ** 2 + c, a * x + b];
        return {
          stem: tex`Let $f(x) = ${formatLinear(a, b)}$ and $g(x) = ${formatPolynomial([1, 0, c])}$. Find $(f \circ g)(${x})$.`,
          ...createOptions(a * inner + b, {
            orderReversed: fValue ** 2 + c,
            functionsMultiplied: fValue * inner,
            outerNotApplied: inner,
            bracketsOmitted: a * x ** 2 + c + b,
          }),
          solution: [
            math`g(${x}) = ${formatSum(x ** 2, c)} = ${inner}`,
            math`f(${inner}) = ${formatSum(a * inner, b)} = ${a * inner + b}`,
          ],
        };
      },
      verify: ({ formulas: [f, g, target] }, option) =>
        option.formula.isEqualTo(composeFormulas(f, g)(target.numbers[0])),
    },
    {
      id: 'composite-expression',
      level: 3,
      generate(random) {
        const [a, b, c] = [
          random.drawInteger(2, 4),
          random.drawSigned(1, 5),
          random.drawSigned(1, 7),
        ];
        const answer = [a ** 2, 2 * a * b, b ** 2 + c];
        return {
          stem: tex`Let $f(x) = ${formatPolynomial([1, 0, c])}$ and $g(x) = ${formatLinear(a, b)}$. Find $(f \circ g)(x)$.`,
          ...createOptions(
            answer,
            {
              orderReversed: [a, 0, a * c + b],
              functionsMultiplied: [a, b, a * c, b * c],
              functionsAdded: [1, a, b + c],
            },
            formatPolynomialOption,
          ),
          solution: [
            math`f(g(x)) = ${formatSum(`(${formatLinear(a, b)})^{2}`, c)}`,
            math`= ${formatPolynomial(answer)}`,
          ],
        };
      },
      verify: ({ formulas: [f, g] }, option) =>
        isSameFunction(option.formula.toFunction(), composeFormulas(f, g)),
    },
    {
      id: 'identity-composite',
      level: 4,
      generate(random) {
        const [a, k] = [random.drawSigned(2, 5), random.drawSigned(2, 6)];
        const b = -a * k;
        const gradient = createFraction(1, a);
        const formatInner = (constant) => formatLinear(gradient, constant);
        return {
          stem: tex`Let $f(x) = ${formatLinear(a, b)}$. Find the function $g$ for which $f \circ g$ is the identity function.`,
          ...createOptions(
            formatInner(k),
            {
              bracketsOmitted: formatInner(-b),
              identityTakenAsZero: k,
              functionsAdded: formatLinear(1 - a, -b),
              functionsMultiplied: tex`\dfrac{x}{${formatLinear(a, b)}}`,
            },
            (rule) => math`g(x) = ${rule}`,
          ),
          solution: [
            tex`The identity function returns $x$, so $${formatSum([a, 'g(x)'], b)} = x$.`,
            math`g(x) = ${formatInner(k)}`,
          ],
        };
      },
      verify: (stem, option) =>
        isSameFunction(composeFormulas(stem.formula, option.formula), (x) => x),
    },
    {
      id: 'outer-from-composite',
      level: 5,
      generate(random) {
        const [k, b, c] = [
          random.drawSigned(2, 4),
          random.drawSigned(1, 6),
          random.drawSigned(1, 9),
        ];
        const shiftComposite = (shift) => [1, b + 2 * shift, shift ** 2 + b * shift + c];
        return {
          stem: tex`Let $g(x) = ${formatLinear(1, k)}$. Find $f(x)$, given that $$(f \circ g)(x) = ${formatPolynomial([1, b, c])}$$`,
          ...createOptions(
            shiftComposite(-k),
            {
              shiftNotUndone: shiftComposite(k),
              orderReversed: [1, b, c - k],
              functionsAdded: [1, b - 1, c - k],
            },
            formatPolynomialOption,
          ),
          solution: [
            tex`Put $u = ${formatLinear(1, k)}$, so $x = ${formatLinear(1, -k, 'u')}$.`,
            math`f(u) = ${formatPolynomial([1, b, c], formatFactor(k, 'u'))}`,
            math`f(x) = ${formatPolynomial(shiftComposite(-k))}`,
          ],
        };
      },
      verify: (stem, option) =>
        isSameFunction(
          composeFormulas(option.formula, stem.formulas[0]),
          stem.formula.toFunction(),
        ),
    },
  ],
};
