import { createFraction, formatSum, formatTerm, math, tex } from '#authoring/format.js';
import { createOptions } from '#authoring/options.js';

import { formatLinear, formatPoint, formatQuotient } from '../formatting.js';
import { createFunctionGraph, describePoint } from '../functionGraphs.js';
import { estimateLimit, findPoles, findZeros, matchesGraph } from '../verifiers.js';

export default {
  id: 'reciprocal-and-rational-functions',
  title: 'Reciprocal and rational functions',
  syllabusCodes: ['SL 2.8'],
  misconceptions: {
    numeratorAndDenominatorSwapped: {
      label: 'Roles of top and bottom swapped',
      explanation: tex`You mixed up the numerator and the denominator. A zero numerator gives the $x$-intercept, and a zero denominator gives the vertical asymptote.`,
    },
    zeroSignCopied: {
      label: 'Sign copied when solving for zero',
      explanation: tex`You matched the sign of a constant to the sign of the $x$-value. The expression $cx + d$ is zero at $x = -\frac{d}{c}$, so the sign changes.`,
    },
    asymptotesSwapped: {
      label: 'The two asymptotes swapped',
      explanation: tex`You exchanged the two asymptotes. The vertical one comes from a zero denominator, and the horizontal one from the ratio of the $x$-coefficients.`,
    },
    constantsRatioUsed: {
      label: 'Ratio of the constants used',
      explanation: tex`You divided the constant terms, which gives the value at $x = 0$. That is the $y$-intercept, and it is neither an asymptote nor the $x$-intercept.`,
    },
    denominatorCoefficientIgnored: {
      label: 'Coefficient in the denominator ignored',
      explanation: tex`You treated $cx + d$ as if $c$ were $1$. The asymptotes are $x = -\frac{d}{c}$ and $y = \frac{a}{c}$, so both involve dividing by $c$.`,
    },
    reciprocalUndoneByNegating: {
      label: 'Reciprocal undone by a sign change',
      explanation: tex`You tried to undo a reciprocal by changing the sign. A reciprocal is undone by taking the reciprocal again, so the function is its own inverse.`,
    },
    asymptoteAlwaysAxis: {
      label: 'Asymptote assumed to be the x-axis',
      explanation: tex`You assumed that the curve approaches $y = 0$, as $\frac{1}{x}$ does. With an $x$ term on top as well, it approaches the ratio of the $x$-coefficients.`,
    },
    inverseReadAsReciprocal: {
      label: 'Inverse read as one over the function',
      explanation: tex`You worked out $\frac{1}{f(x)}$. The inverse asks which input gives this output, and for $\frac{1}{x}$ that input is its reciprocal.`,
    },
    inverseReadAsNegative: {
      label: 'Inverse read as the negative',
      explanation: tex`You worked out $-f(x)$. The inverse reflects the graph in $y = x$, which leaves this graph unchanged.`,
    },
    asymptoteTakenAsIntercept: {
      label: 'Ratio of the x-coefficients used',
      explanation: tex`You divided the coefficients of $x$, which gives the horizontal asymptote. For the $x$-intercept, set the numerator equal to zero.`,
    },
  },
  templates: [
    {
      id: 'self-inverse-reciprocal',
      level: 1,
      generate(random) {
        const input = createFraction(
          random.drawItem([-7, -5, -1, 1, 5, 7]),
          random.drawInteger(2, 4),
        );
        return {
          stem: tex`Let $f(x) = \dfrac{1}{x}$, where $x \ne 0$. Find $f^{-1}\left(${input}\right)$.`,
          ...createOptions(input.inverse(), {
            inverseReadAsReciprocal: input,
            inverseReadAsNegative: input.inverse().neg(),
            reciprocalUndoneByNegating: input.neg(),
          }),
          solution: [
            tex`Taking the reciprocal twice returns the input, so $f$ is its own inverse.`,
            math`f^{-1}\left(${input}\right) = f\left(${input}\right) = ${input.inverse()}`,
          ],
        };
      },
      verify({ formulas: [f, , target] }, option) {
        const input = new target.constructor(target.latex.replace('f^{-1}', ''));
        return input.isEqualTo(f.evaluate({ x: option.formula.value }));
      },
    },
    {
      id: 'x-intercept-of-quotient',
      level: 2,
      generate(random) {
        const [a, root, d] = [
          random.drawInteger(2, 4),
          random.drawSigned(1, 5),
          random.drawSigned(1, 7),
        ];
        return {
          stem: tex`Find the $x$-intercept of $$y = ${formatQuotient([a, -a * root], [1, d])}$$`,
          ...createOptions(root, {
            numeratorAndDenominatorSwapped: -d,
            constantsRatioUsed: createFraction(-a * root, d),
            asymptoteTakenAsIntercept: a,
          }),
          solution: [
            tex`A fraction is zero when its numerator is zero.`,
            tex`$${formatLinear(a, -a * root)} = 0$ gives $x = ${root}$.`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(findZeros(stem.formula.toFunction())[0]),
    },
    {
      id: 'both-asymptotes',
      level: 3,
      generate(random) {
        const [c, h, k, b] = [
          random.drawInteger(2, 3),
          random.drawSigned(1, 4),
          random.drawSigned(1, 4),
          random.drawItem([-7, -5, -1, 1, 5, 7]),
        ];
        const [a, d] = [c * k, -c * h];
        return {
          stem: tex`Find the asymptotes of $$y = ${formatQuotient([a, b], [c, d])}$$`,
          ...createOptions(
            [h, k],
            {
              asymptotesSwapped: [k, h],
              denominatorCoefficientIgnored: [-d, a],
              constantsRatioUsed: [h, createFraction(b, d)],
              asymptoteAlwaysAxis: [h, 0],
            },
            ([x, y]) => tex`$x = ${x}$ and $y = ${y}$`,
          ),
          solution: [
            tex`$${formatLinear(c, d)} = 0$ gives the vertical asymptote $x = ${h}$.`,
            tex`For large $x$, $y$ approaches $${a} \div ${c}$, so the horizontal asymptote is $y = ${k}$.`,
          ],
        };
      },
      verify(stem, { formulas: [vertical, horizontal] }) {
        const f = stem.formula.toFunction();
        return vertical.isEqualTo(findPoles(f)[0]) && horizontal.isEqualTo(estimateLimit(f));
      },
    },
    {
      id: 'equation-from-graph',
      level: 4,
      generate(random) {
        const [h, k, root] = [
          random.drawSigned(1, 3),
          random.drawSigned(1, 3),
          random.drawSigned(1, 4),
        ];
        if (Math.abs(root) === Math.abs(h) || root === k || Math.abs(k * (h - root)) > 6)
          return null;
        const formatCurve = ([pole, level, zero]) =>
          math`y = ${formatQuotient([level, -level * zero], [1, -pole])}`;
        return {
          stem: 'Find the equation of this graph. The dashed lines are its asymptotes.',
          figure: createFunctionGraph((x) => (k * (x - root)) / (x - h), {
            description: `A curve with asymptotes x = ${h} and y = ${k}, through ${describePoint([root, 0])}.`,
            poles: [h],
            asymptote: () => k,
            points: [[root, 0]],
          }),
          ...createOptions(
            [h, k, root],
            {
              zeroSignCopied: [-h, k, -root],
              asymptotesSwapped: [k, h, root],
              numeratorAndDenominatorSwapped: [root, k, h],
            },
            formatCurve,
          ),
          solution: [
            tex`The asymptote $x = ${h}$ gives the denominator $${formatLinear(1, -h)}$.`,
            tex`The asymptote $y = ${k}$ gives $${formatTerm(k, 'x')}$ on top, and the top is zero at $x = ${root}$.`,
            formatCurve([h, k, root]),
          ],
        };
      },
      verify: matchesGraph,
    },
    {
      id: 'constants-from-asymptotes',
      level: 5,
      generate(random) {
        const [c, h, k, b] = [
          random.drawInteger(2, 4),
          random.drawSigned(1, 4),
          random.drawSigned(2, 5),
          random.drawSigned(1, 9),
        ];
        const [a, d] = [c * k, -c * h];
        if (a * h + b === 0) return null;
        return {
          stem: tex`The asymptotes of $$y = \frac{${formatSum('ax', b)}}{${formatSum('cx', d)}}$$ meet at $${formatPoint([h, k])}$. Find the $x$-intercept of the graph.`,
          ...createOptions(createFraction(-b, a), {
            asymptotesSwapped: createFraction(b * k, d * h),
            denominatorCoefficientIgnored: createFraction(-b, k),
            constantsRatioUsed: createFraction(b, d),
            numeratorAndDenominatorSwapped: h,
          }),
          solution: [
            tex`The denominator is zero at $x = ${h}$: $${formatLinear(h, d, 'c')} = 0$, so $c = ${c}$.`,
            tex`The horizontal asymptote gives $\frac{a}{${c}} = ${k}$, so $a = ${a}$.`,
            tex`$${formatLinear(a, b)} = 0$ gives $x = ${createFraction(-b, a)}$.`,
          ],
        };
      },
      verify({ formulas: [curve, center] }, option) {
        const [h, k] = center.values;
        const [c] = findZeros((value) => 1 / curve.evaluate({ x: h, a: Math.PI, c: value }));
        const [a] = findZeros((value) => estimateLimit(curve.toFunction('x', { a: value, c })) - k);
        return Math.abs(curve.evaluate({ x: option.formula.value, a, c })) < 1e-6;
      },
    },
  ],
};
