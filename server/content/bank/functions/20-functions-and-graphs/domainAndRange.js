import { readCurve } from '#authoring/drawnCurves.js';
import { formatPolynomial, formatSum, math, tex } from '#authoring/format.js';
import { createOptions } from '#authoring/options.js';

import { formatExterior, formatInterval, formatLinear, formatVertexForm } from '../formatting.js';
import { createPolylineGraph } from '../functionGraphs.js';
import { describesRange, describesSet, findRange } from '../verifiers.js';

const formatRange = (bounds) => formatInterval(bounds, { variable: 'y', isClosed: true });

const givesStemDomain = (stem, option) =>
  describesSet(option, (x) => Number.isFinite(stem.formula.evaluate({ x })));

export default {
  id: 'domain-and-range',
  title: 'Domain and range',
  syllabusCodes: ['SL 2.2'],
  misconceptions: {
    domainAndRangeSwapped: {
      label: 'Domain and range swapped',
      explanation: tex`You gave the inputs where the outputs were asked for, or the reverse. The domain is the set of $x$-values, and the range is the set of $y$-values.`,
    },
    endpointsOnly: {
      label: 'Only the endpoints checked',
      explanation: tex`You took the range from the two ends of the graph. It turns between them, so the turning point gives the greatest or least value.`,
    },
    firstEndpointOnly: {
      label: 'Only one endpoint checked',
      explanation: tex`You went from the turning point to the left-hand end and stopped. Compare both ends: here the right-hand end reaches further.`,
    },
    rootNeedsPositiveInput: {
      label: 'Condition put on x, not the radicand',
      explanation: tex`You required $x$ itself not to be negative. It is the whole expression under the root that must not be negative, so write that inequality and solve it.`,
    },
    inequalityNotReversed: {
      label: 'Inequality the wrong way round',
      explanation: tex`You multiplied or divided by a negative number and kept the direction of the inequality. It reverses. Test one value from your answer in the function.`,
    },
    zeroDenominatorAllowed: {
      label: 'Zero denominator allowed',
      explanation: tex`You included values that make the denominator zero. Division by zero has no value, so those inputs are not in the domain.`,
    },
    negativeRadicandAllowed: {
      label: 'Square root condition missed',
      explanation: tex`You only excluded the values that make the denominator zero. The expression under the square root must not be negative either.`,
    },
    vertexInputUsed: {
      label: 'x-value of the vertex used',
      explanation: tex`You bounded the range by the $x$-coordinate of the vertex. The range is made of outputs, so use its $y$-coordinate.`,
    },
    interceptUsed: {
      label: 'y-intercept taken as the bound',
      explanation: tex`You took $f(0)$ as the extreme value. A parabola is highest or lowest at its vertex, which is not on the $y$-axis here.`,
    },
    constantScaled: {
      label: 'Constant multiplied by the coefficient',
      explanation: tex`You multiplied the constant by the number in front of the bracket. That number multiplies only the square, which is zero at the vertex.`,
    },
  },
  templates: [
    {
      id: 'range-from-graph',
      level: 1,
      generate(random) {
        const sign = random.drawSigned(1, 1);
        const [left, turn, right] = [
          random.drawInteger(-1, 1),
          random.drawInteger(3, 5),
          -random.drawInteger(2, 5),
        ].map((y) => sign * y);
        const [start, end] = [-random.drawInteger(3, 5), random.drawInteger(3, 5)];
        return {
          stem: tex`The whole graph of $y = f(x)$ is shown. Find the range of $f$.`,
          figure: createPolylineGraph([
            [start, left],
            [random.drawSigned(1, 1), turn],
            [end, right],
          ]),
          ...createOptions(
            [turn, right],
            {
              domainAndRangeSwapped: [start, end],
              endpointsOnly: [left, right],
              firstEndpointOnly: [left, turn],
            },
            formatRange,
          ),
          solution: [
            tex`The lowest point has $y = ${Math.min(turn, right)}$ and the highest has $y = ${Math.max(turn, right)}$.`,
            tex`The graph takes every value between them: ${formatRange([turn, right])}.`,
          ],
        };
      },
      verify: ({ figure }, option) => describesRange(option, findRange(readCurve(figure))),
    },
    {
      id: 'domain-of-root',
      level: 2,
      generate(random) {
        const [a, bound, c] = [
          random.drawInteger(2, 5),
          random.drawInteger(2, 7),
          random.drawSigned(1, 6),
        ];
        const radicand = formatSum(a * bound, [-a, 'x']);
        return {
          stem: tex`Find the largest possible domain of $$f(x) = ${formatSum(tex`\sqrt{${radicand}}`, c)}$$`,
          answer: math`x \le ${bound}`,
          distractors: {
            inequalityNotReversed: math`x \ge ${bound}`,
            rootNeedsPositiveInput: math`x \ge 0`,
            domainAndRangeSwapped: math`x \ge ${c}`,
          },
          solution: [
            tex`The root needs $${radicand} \ge 0$.`,
            tex`$${a * bound} \ge ${a}x$, so $x \le ${bound}$.`,
          ],
        };
      },
      verify: givesStemDomain,
    },
    {
      id: 'range-of-parabola',
      level: 3,
      generate(random) {
        const [a, h, k] = [
          random.drawSigned(2, 3),
          random.drawSigned(1, 3),
          random.drawSigned(2, 9),
        ];
        const relation = a > 0 ? '\\ge' : '\\le';
        return {
          stem: tex`Find the range of $$f(x) = ${formatVertexForm(a, h, k)}$$`,
          answer: math`y ${relation} ${k}`,
          distractors: {
            constantScaled: math`y ${relation} ${a * k}`,
            vertexInputUsed: math`y ${relation} ${h}`,
            interceptUsed: math`y ${relation} ${a * h ** 2 + k}`,
          },
          solution: [
            tex`The square is zero at $x = ${h}$, where $f(x) = ${k}$.`,
            tex`The parabola opens ${a > 0 ? 'upwards' : 'downwards'}, so $y ${relation} ${k}$.`,
          ],
        };
      },
      verify: (stem, option) => describesRange(option, findRange(stem.formula.toFunction())),
    },
    {
      id: 'range-on-interval',
      level: 4,
      generate(random) {
        const [h, k, leftGap] = [
          random.drawSigned(1, 3),
          random.drawInteger(-6, 2),
          random.drawInteger(1, 3),
        ];
        const rightGap = leftGap + random.drawInteger(2, 3);
        const domain = [h - leftGap, h + rightGap];
        const [left, right] = [k + leftGap ** 2, k + rightGap ** 2];
        return {
          stem: tex`The function $$f(x) = ${formatPolynomial([1, -2 * h, h ** 2 + k])}$$ has domain ${formatInterval(domain, { isClosed: true })} and range $a \le y \le b$. Find $b - a$.`,

          ...createOptions(right - k, {
            endpointsOnly: right - left,
            firstEndpointOnly: left - k,
            domainAndRangeSwapped: leftGap + rightGap,
          }),
          solution: [
            tex`$f(x) = ${formatVertexForm(1, h, k)}$, so the least value is $f(${h}) = ${k}$.`,
            tex`At the ends, $f(${domain[0]}) = ${left}$ and $f(${domain[1]}) = ${right}$.`,
            tex`The range is ${formatRange([k, right])}, so $b - a = ${right - k}$.`,
          ],
        };
      },
      verify({ formulas: [f, domain] }, option) {
        const [minimum, maximum] = findRange(f.toFunction(), (x) => domain.isSatisfiedBy({ x }));
        return option.formula.isEqualTo(maximum - minimum);
      },
    },
    {
      id: 'domain-of-root-in-denominator',
      level: 5,
      generate(random) {
        const [lower, upper] = [-random.drawInteger(1, 6), random.drawInteger(1, 6)];
        const bounds = [lower, upper];
        const radicand = formatSum(-lower * upper, [lower + upper, 'x'], '-x^{2}');
        return {
          stem: tex`Find the largest possible domain of $$f(x) = \frac{${random.drawInteger(1, 9)}}{\sqrt{${radicand}}}$$`,
          answer: formatInterval(bounds),
          distractors: {
            zeroDenominatorAllowed: formatInterval(bounds, { isClosed: true }),
            inequalityNotReversed: formatExterior(bounds),
            negativeRadicandAllowed: tex`All real numbers except $${lower}$ and $${upper}$`,
          },
          solution: [
            tex`The root must exist and must not be zero, so $${radicand} > 0$.`,
            tex`Multiply by $-1$ and factorise: $(${formatLinear(1, -lower)})(${formatLinear(1, -upper)}) < 0$.`,
            tex`This holds between the zeros: ${formatInterval(bounds)}.`,
          ],
        };
      },
      verify(stem, option) {
        if (!option.text.includes('except')) return givesStemDomain(stem, option);
        return [-15, 0, 15].every((x) => Number.isFinite(stem.formula.evaluate({ x })));
      },
    },
  ],
};
