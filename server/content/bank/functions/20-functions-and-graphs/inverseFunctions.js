import { readCurve } from '#authoring/drawnCurves.js';
import { createFraction, formatSum, math, tex } from '#authoring/format.js';
import { isClose } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import { formatLinear, formatPoint, formatPointOption, formatQuotient } from '../formatting.js';
import { createPolylineGraph } from '../functionGraphs.js';
import { invertsStem, isSamePoint } from '../verifiers.js';

export default {
  id: 'inverse-functions',
  title: 'Inverse functions',
  syllabusCodes: ['SL 2.5', 'SL 2.2'],
  misconceptions: {
    reciprocalTaken: {
      label: 'Inverse read as a reciprocal',
      explanation: tex`You read $f^{-1}$ as $\frac{1}{f}$. The inverse undoes the function: if $f(a) = b$, then $f^{-1}(b) = a$.`,
    },
    negativeTaken: {
      label: 'Inverse read as the negative',
      explanation: tex`You changed the sign of the output, which reflects the graph in the $x$-axis. The inverse swaps inputs with outputs, which reflects it in $y = x$.`,
    },
    reflectedInYAxis: {
      label: 'Reflected in the y-axis',
      explanation: tex`You changed the sign of the input. The graph of the inverse is the reflection in $y = x$, so the two coordinates swap.`,
    },
    functionApplied: {
      label: 'Function used instead of its inverse',
      explanation: tex`You put the number into $f$ itself. For the inverse, treat the number as the output and look for the input that gives it.`,
    },
    undoneInSameOrder: {
      label: 'Steps undone in the wrong order',
      explanation: tex`You undid the steps in the order that the function does them. Undo the last step first, or swap $x$ and $y$ and solve for $y$.`,
    },
    termSignKept: {
      label: 'Sign kept when rearranging',
      explanation: tex`You moved terms across the equals sign without changing their signs. Check an inverse with one number: it should take $f(a)$ back to $a$.`,
    },
    compositeOrderReversed: {
      label: 'Inverses taken in the wrong order',
      explanation: tex`You undid $g$ first. In $f \circ g$ the function $f$ acts last, so it is undone first: $(f \circ g)^{-1} = g^{-1} \circ f^{-1}$.`,
    },
  },
  templates: [
    {
      id: 'point-on-inverse',
      level: 1,
      generate(random) {
        const [x, y] = random
          .drawSample([2, 3, 4, 5, 6, 7], 2)
          .map((value) => value * random.drawSigned(1, 1));
        return {
          stem: tex`The point $${formatPoint([x, y])}$ lies on the graph of a one-to-one function $f$. Which point must lie on the graph of $f^{-1}$?`,
          ...createOptions(
            [y, x],
            {
              reciprocalTaken: [x, createFraction(1, y)],
              negativeTaken: [x, -y],
              reflectedInYAxis: [-x, y],
            },
            formatPointOption,
          ),
          solution: [
            tex`$f(${x}) = ${y}$, so $f^{-1}(${y}) = ${x}$.`,
            tex`Reflecting in $y = x$ gives $${formatPoint([y, x])}$.`,
          ],
        };
      },
      verify: (stem, option) =>
        isSamePoint(option.formula.values.toReversed(), stem.formula.values),
    },
    {
      id: 'inverse-from-graph',
      level: 2,
      generate(random) {
        const [input, target, output] = [
          random.drawInteger(-3, -1),
          random.drawInteger(1, 3),
          random.drawInteger(4, 5),
        ];
        const sign = random.drawSigned(1, 1);
        const points = [
          [-5, -random.drawInteger(2, 5)],
          [input, target],
          [target, output],
          [5, 6],
        ].map((point) => point.map((value) => sign * value));
        return {
          stem: tex`The graph of $y = f(x)$ is shown. Find $f^{-1}(${sign * target})$.`,
          figure: createPolylineGraph(sign > 0 ? points : points.toReversed()),
          ...createOptions(sign * input, {
            functionApplied: sign * output,
            reciprocalTaken: createFraction(sign, output),
            negativeTaken: -sign * output,
          }),
          solution: [
            tex`Look for the point with height $${sign * target}$: it is $${formatPoint(points[1])}$.`,
            tex`So $f^{-1}(${sign * target}) = ${sign * input}$.`,
          ],
        };
      },
      verify: ({ figure, numbers }, option) =>
        isClose(readCurve(figure)(option.formula.value), numbers.at(-1)),
    },
    {
      id: 'inverse-of-linear',
      level: 3,
      generate(random) {
        const [a, b] = [random.drawInteger(2, 7), random.drawSigned(1, 9)];
        return {
          stem: tex`Find $f^{-1}(x)$ when $$f(x) = ${formatLinear(a, b)}$$`,
          ...createOptions(formatQuotient([1, -b], [a]), {
            reciprocalTaken: formatQuotient([1], [a, b]),
            undoneInSameOrder: formatSum(formatQuotient([1, 0], [a]), -b),
            termSignKept: formatQuotient([1, b], [a]),
            negativeTaken: formatLinear(-a, -b),
          }),
          solution: [
            tex`Swap $x$ and $y$: $x = ${formatLinear(a, b, 'y')}$.`,
            tex`$${a}y = ${formatLinear(1, -b)}$, so $f^{-1}(x) = ${formatQuotient([1, -b], [a])}$.`,
          ],
        };
      },
      verify: invertsStem,
    },
    {
      id: 'inverse-of-quotient',
      level: 4,
      generate(random) {
        const [a, b, d] = [
          random.drawInteger(2, 5),
          random.drawSigned(1, 7),
          random.drawInteger(2, 6),
        ];
        if (b === -a * d || b === a * d || a === d) return null;
        const answer = formatQuotient([d, b], [1, -a]);
        return {
          stem: tex`Find $f^{-1}(x)$ when $$f(x) = ${formatQuotient([a, b], [1, -d])}$$`,
          ...createOptions(answer, {
            reciprocalTaken: formatQuotient([1, -d], [a, b]),
            negativeTaken: `-${formatQuotient([a, b], [1, -d])}`,
            termSignKept: formatQuotient([-d, b], [1, a]),
          }),
          solution: [
            tex`Swap $x$ and $y$, and clear the fraction: $xy - ${d}x = ${formatLinear(a, b, 'y')}$.`,
            tex`Collect the $y$ terms: $y(x - ${a}) = ${formatLinear(d, b)}$.`,
            math`f^{-1}(x) = ${answer}`,
          ],
        };
      },
      verify: invertsStem,
    },
    {
      id: 'inverse-of-composite',
      level: 5,
      generate(random) {
        const [a, b, d, x] = [
          random.drawInteger(2, 4),
          random.drawSigned(1, 7),
          random.drawSigned(1, 4),
          random.drawSigned(1, 5),
        ];
        const inner = random.drawSigned(2, 4);
        const numerator = inner * (x + d);
        const target = a * inner + b;
        if (numerator <= 0 || target === 0 || target + d === 0 || inner === x) return null;
        const forwardValue = createFraction(numerator, target + d)
          .mul(a)
          .add(b);
        if (forwardValue.equals(0)) return null;
        return {
          stem: tex`Let $f(x) = ${formatLinear(a, b)}$ and $g(x) = ${formatQuotient([numerator], [1, d])}$. Find $(f \circ g)^{-1}(${target})$.`,
          ...createOptions(x, {
            functionApplied: forwardValue,
            reciprocalTaken: forwardValue.inverse(),
            compositeOrderReversed: createFraction(numerator, target)
              .sub(d + b)
              .div(a),
          }),
          solution: [
            tex`Solve $f(g(x)) = ${target}$. First, $${formatSum([a, 'g(x)'], b)} = ${target}$ gives $g(x) = ${inner}$.`,
            tex`$${formatQuotient([numerator], [1, d])} = ${inner}$, so $${formatLinear(1, d)} = ${x + d}$.`,
            math`x = ${x}`,
          ],
        };
      },
      verify: ({ formulas: [f, g], numbers }, option) =>
        isClose(f.evaluate({ x: g.evaluate({ x: option.formula.value }) }), numbers.at(-1)),
    },
  ],
};
