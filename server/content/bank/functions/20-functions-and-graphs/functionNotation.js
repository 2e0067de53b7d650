import { readCurve } from '#authoring/drawnCurves.js';
import {
  createFraction,
  formatOperand,
  formatPolynomial,
  formatSum,
  math,
  tex,
} from '#authoring/format.js';
import { isClose, isSameFunction } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import { formatFactor, formatLinear } from '../formatting.js';
import { createPolylineGraph } from '../functionGraphs.js';

export default {
  id: 'function-notation',
  title: 'Function notation and models',
  syllabusCodes: ['SL 2.2'],
  misconceptions: {
    inputAndOutputSwapped: {
      label: 'Input and output swapped',
      explanation: tex`You mixed up what goes in with what comes out. In $f(a) = b$, the input $a$ is the $x$-value and the output $b$ is the $y$-value.`,
    },
    notationReadAsProduct: {
      label: 'Brackets read as multiplication',
      explanation: tex`You multiplied by what is in the brackets. $f(a)$ is not $f$ times $a$: it is the output when $x$ is replaced by $a$.`,
    },
    inputSignDropped: {
      label: 'Minus sign of the input dropped',
      explanation: tex`You used the input without its minus sign. A negative input is a different value of $x$, to the left of the origin, so keep its sign throughout.`,
    },
    squareKeptNegative: {
      label: 'Negative input squared wrongly',
      explanation: tex`You squared a negative input and got a negative result. Put the input in brackets: $(-3)^2 = 9$.`,
    },
    coefficientSquared: {
      label: 'Coefficient squared too',
      explanation: tex`You multiplied by the coefficient before squaring. In $ax^2$ only the input is squared, and the result is then multiplied by $a$.`,
    },
    outputShifted: {
      label: 'Output changed, not the input',
      explanation: tex`You treated $f(x + k)$ as $f(x) + k$. The whole bracket is the input, so replace every $x$ in the rule by it.`,
    },
    functionDistributed: {
      label: 'Function split over a sum',
      explanation: tex`You split $f$ over a sum or difference, as in $f(a + b) = f(a) + f(b)$. Functions do not multiply out like that. Each bracket is one input, to be substituted whole.`,
    },
    bracketSquaredByTerm: {
      label: 'Bracket squared term by term',
      explanation: tex`You expanded $(x + k)^2$ as $x^2 + k^2$. The square of a bracket has a middle term: $x^2 + 2kx + k^2$.`,
    },
    totalGivenForChange: {
      label: 'Total given instead of the change',
      explanation: tex`You worked with the value of the function at the later time, which is the total so far. The change over an interval is the later value minus the earlier one.`,
    },
    constantNotUndone: {
      label: 'Fixed charge added again',
      explanation: tex`You added the fixed charge when working backwards. It is already included in the output, so subtract it.`,
    },
    rateNotUndone: {
      label: 'Rate not divided out',
      explanation: tex`You removed the fixed charge and stopped. What is left is the rate times the input, so divide by the rate.`,
    },
  },
  templates: [
    {
      id: 'value-from-graph',
      level: 1,
      generate(random) {
        const [x, y] = [-random.drawInteger(2, 3), random.drawSigned(2, 3)];
        const [inverseValue, mirrorValue] = [random.drawInteger(-5, 5), random.drawInteger(-5, 5)];
        const points = [
          [x, y],
          [-x, mirrorValue],
          [inverseValue, x],
        ].sort(([first], [second]) => first - second);
        const isMonotonic = (points[1][1] - points[0][1]) * (points[2][1] - points[1][1]) > 0;
        if (Math.abs(inverseValue) === -x || !isMonotonic) return null;
        return {
          stem: tex`The graph of $y = f(x)$ is shown. Find $f(${x})$.`,
          figure: createPolylineGraph(points),
          ...createOptions(y, {
            inputAndOutputSwapped: inverseValue,
            inputSignDropped: mirrorValue,
            notationReadAsProduct: x * y,
          }),
          solution: [tex`Go to $x = ${x}$ and read the height of the graph.`, math`f(${x}) = ${y}`],
        };
      },
      verify: ({ figure, numbers: [x] }, option) => option.formula.isEqualTo(readCurve(figure)(x)),
    },
    {
      id: 'negative-input',
      level: 2,
      generate(random) {
        const [a, b, c, x] = [
          random.drawSigned(2, 3),
          random.drawSigned(2, 6),
          random.drawSigned(1, 9),
          -random.drawInteger(2, 4),
        ];
        const value = a * x ** 2 + b * x + c;
        return {
          stem: tex`Find $f(${x})$ when $$f(x) = ${formatPolynomial([a, b, c])}$$`,
          ...createOptions(value, {
            squareKeptNegative: -a * x ** 2 + b * x + c,
            coefficientSquared: (a * x) ** 2 + b * x + c,
            inputSignDropped: a * x ** 2 - b * x + c,
          }),
          solution: [
            math`f(${x}) = ${formatPolynomial([a, b, c], formatOperand(x))}`,
            math`= ${formatSum(a * x ** 2, b * x, c)} = ${value}`,
          ],
        };
      },
      verify: (stem, option) =>
        option.formula.isEqualTo(stem.formula.evaluate({ x: stem.numbers[0] })),
    },
    {
      id: 'input-of-model',
      level: 3,
      generate(random) {
        const [rate, fee, distance] = [
          random.drawInteger(2, 5),
          random.drawInteger(3, 9),
          random.drawInteger(6, 15),
        ];
        const cost = fee + rate * distance;
        return {
          stem: tex`A taxi journey of $x$ km costs $C(x)$ dollars, where $$C(x) = ${formatLinear(rate, fee)}$$ Find the value of $a$ for which $C(a) = ${cost}$.`,
          ...createOptions(distance, {
            inputAndOutputSwapped: rate * cost + fee,
            constantNotUndone: createFraction(cost + fee, rate),
            rateNotUndone: cost - fee,
          }),
          solution: [
            tex`The output is $${cost}$, so $${formatLinear(rate, fee, 'a')} = ${cost}$.`,
            tex`$${rate}a = ${cost - fee}$, so $a = ${distance}$.`,
          ],
        };
      },
      verify: (stem, option) =>
        stem.formulas.at(-1).isEqualTo(stem.formula.evaluate({ x: option.formula.value })),
    },
    {
      id: 'expression-as-input',
      level: 4,
      generate(random) {
        const [b, k] = [random.drawSigned(2, 7), random.drawSigned(2, 5)];
        const valueAtShift = k ** 2 + b * k;
        const answer = [1, b + 2 * k, valueAtShift];
        return {
          stem: tex`Find $f${formatFactor(-k)}$ when $$f(x) = ${formatPolynomial([1, b, 0])}$$`,
          ...createOptions(
            answer,
            {
              outputShifted: [1, b, k],
              bracketSquaredByTerm: [1, b, valueAtShift],
              notationReadAsProduct: [1, b + k, b * k, 0],
            },
            (coefficients) => math`${formatPolynomial(coefficients)}`,
          ),
          solution: [
            tex`Replace each $x$ by $${formatFactor(-k)}$.`,
            math`${formatPolynomial([1, b, 0], formatFactor(-k))}`,
            math`= ${formatPolynomial(answer)}`,
          ],
        };
      },
      verify: (stem, option) =>
        isSameFunction(option.formula.toFunction(), (x) =>
          stem.formula.evaluate({ x: x + stem.numbers[0] }),
        ),
    },
    {
      id: 'constant-from-change',
      level: 5,
      generate(random) {
        const [k, start, duration, b] = [
          random.drawInteger(2, 6),
          random.drawInteger(2, 5),
          random.drawInteger(2, 3),
          random.drawInteger(2, 9),
        ];
        const end = start + duration;
        const squareGap = end ** 2 - start ** 2;
        const distance = k * squareGap + b * duration;
        if (distance <= b * end) return null;
        return {
          stem: tex`A sledge has travelled $d(t)$ metres after $t$ seconds, where $$d(t) = kt^{2} + ${b}t$$ Between $t = ${start}$ and $t = ${end}$ it travels $${distance}$ metres. Find $k$.`,
          ...createOptions(k, {
            functionDistributed: createFraction(distance - b * duration, duration ** 2),
            totalGivenForChange: createFraction(distance - b * end, end ** 2),
            coefficientSquared: Number.isInteger(Math.sqrt(k)) ? Math.sqrt(k) : tex`\sqrt{${k}}`,
          }),
          solution: [
            math`d(${end}) - d(${start}) = ${distance}`,
            math`(${end ** 2}k + ${b * end}) - (${start ** 2}k + ${b * start}) = ${distance}`,
            tex`$${squareGap}k = ${k * squareGap}$, so $k = ${k}$.`,
          ],
        };
      },
      verify({ formula, formulas: [, , , start, end, distance] }, option) {
        const d = formula.toFunction('t', { k: option.formula.value });
        return isClose(d(end.value) - d(start.value), distance.value);
      },
    },
  ],
};
