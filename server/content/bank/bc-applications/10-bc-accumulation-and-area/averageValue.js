import { formatDecimal, formatIntegral } from '#authoring/apNotation.js';
import { createFraction, formatOperand, formatPolynomial, math, tex } from '#authoring/format.js';
import { differentiate, integrate } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';
import { isDecimalOf } from '#authoring/verifiers.js';

import {
  createSegmentGraph,
  formatDecimalDigits,
  integrateSegmentGraph,
} from './integralQuestions.js';

const measureAverage = (f, from, to) => integrate(f, from, to) / (to - from);

export default {
  id: 'bc-average-value',
  title: 'Average value of a function',
  syllabusCodes: ['BC 8.1'],
  misconceptions: {
    divisionOmitted: {
      label: 'Integral not divided by the width',
      explanation: tex`You used the integral itself, which is a total. The average is that total divided by the width of the interval, $b - a$.`,
    },
    dividedByUpperLimit: {
      label: 'Divided by the upper limit',
      explanation: tex`You divided by $b$. The width of the interval is $b - a$, which equals $b$ only when the interval starts at $0$.`,
    },
    multipliedByWidth: {
      label: 'Multiplied by the width',
      explanation: tex`You multiplied the integral by the width. The integral already equals average times width, so divide.`,
    },
    endpointsAveraged: {
      label: 'Only the two end values averaged',
      explanation: tex`You averaged the values at the two ends. That ignores everything in between; use $\frac{1}{b - a}$ times the integral.`,
    },
    averageTakenAsValue: {
      label: 'Average taken as the value at the end',
      explanation: tex`You gave the average over the interval as the value of $f$ at its end. Multiply the average by the width to get the integral, then differentiate to recover $f$.`,
    },
    averageRateFound: {
      label: 'Average rate of the given function found',
      explanation: tex`You divided the change in the given function by the width, which is its average rate of change. Here you need its average value: its integral divided by the width.`,
    },
  },
  templates: [
    {
      id: 'average-from-integral',
      level: 1,
      generate(random) {
        const [from, width, average] = [
          random.drawInteger(1, 4),
          random.drawInteger(2, 6),
          random.drawInteger(2, 9),
        ];
        const [to, total] = [from + width, width * average];
        return {
          stem: tex`Find the average value of $f$ on $[${from}, ${to}]$, given $$${formatIntegral('f(x)', [from, to])} = ${total}$$`,
          answer: math`${average}`,
          distractors: {
            divisionOmitted: math`${total}`,
            dividedByUpperLimit: math`${createFraction(total, to)}`,
            multipliedByWidth: math`${total * width}`,
          },
          solution: [
            tex`The interval has width $${to} - ${from} = ${width}$.`,
            math`${total} \div ${width} = ${average}`,
          ],
        };
      },
      // A constant function at the average value has the same integral.
      verify: ({ formula, numbers: [from, to] }, option) =>
        formula.isEqualTo(integrate(() => option.formula.value, from, to)),
    },
    {
      id: 'average-of-quadratic',
      level: 2,
      generate(random) {
        const [a, c, from] = [
          random.drawInteger(1, 2),
          random.drawSigned(1, 6),
          random.drawInteger(-1, 2),
        ];
        const width = random.drawInteger(2, 4);
        const to = from + width;
        const total = a * (to ** 3 - from ** 3) + c * width;
        return {
          stem: tex`Find the average value on $[${from}, ${to}]$ of $$f(x) = ${formatPolynomial([3 * a, 0, c])}$$`,
          answer: math`${total / width}`,
          distractors: {
            divisionOmitted: math`${total}`,
            endpointsAveraged: math`${createFraction(3 * a * (from ** 2 + to ** 2), 2).add(c)}`,
            averageRateFound: math`${3 * a * (from + to)}`,
          },
          solution: [
            math`\left[${formatPolynomial([a, 0, c, 0])}\right]_{${from}}^{${to}} = ${total}`,
            tex`Divide by the width $${width}$ to get $${total / width}$.`,
          ],
        };
      },
      verify: ({ formula, numbers: [from, to] }, option) =>
        option.formula.isEqualTo(measureAverage(formula.toFunction(), from, to)),
    },
    {
      id: 'average-from-graph',
      level: 3,
      generate(random) {
        const [corner, start, top, end] = [
          random.drawInteger(2, 4),
          random.drawInteger(0, 3),
          random.drawInteger(4, 6),
          random.drawInteger(0, 3),
        ];
        const [left, right] = [
          createFraction(corner * (start + top), 2),
          createFraction((6 - corner) * (top + end), 2),
        ];
        const total = left.add(right);
        return {
          stem: tex`The graph of $f$ is shown. Find the average value of $f$ on $[0, 6]$.`,
          figure: createSegmentGraph(
            [
              [0, start],
              [corner, top],
              [6, end],
            ],
            [0, 7],
            ['x', 'y'],
          ),
          answer: math`${total.div(6)}`,
          distractors: {
            divisionOmitted: math`${total}`,
            endpointsAveraged: math`${createFraction(start + end, 2)}`,
            averageRateFound: math`${createFraction(end - start, 6)}`,
          },
          solution: [
            tex`Split the area at $x = ${corner}$: $${left} + ${right} = ${total}$.`,
            tex`Divide by the width $6$ to get $${total.div(6)}$.`,
          ],
        };
      },
      verify: ({ figure, numbers: [from, to] }, option) =>
        Math.abs(option.formula.value * (to - from) - integrateSegmentGraph(figure, from, to)) <
        1e-3,
    },
    {
      id: 'average-rate-from-derivative',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [a, b, from, to] = [
          random.drawInteger(2, 6),
          random.drawInteger(1, 4),
          random.drawInteger(1, 2),
          random.drawInteger(5, 9),
        ];
        const getRate = (t) => a * Math.log(t ** 2 + b);
        const total = integrate(getRate, from, to);
        return {
          stem: tex`An oven's temperature $H$ changes at the rate $$H'(t) = ${a}\ln(t^{2} + ${b})$$ degrees per minute. Find the average rate of change of $H$ on $[${from}, ${to}]$.`,
          answer: formatDecimal(total / (to - from)),
          distractors: {
            averageRateFound: formatDecimal((getRate(to) - getRate(from)) / (to - from)),
            endpointsAveraged: formatDecimal((getRate(to) + getRate(from)) / 2),
            dividedByUpperLimit: formatDecimal(total / to),
          },
          solution: [
            tex`The change in $H$ is $${formatIntegral("H'(t)", [from, to], 't')} \approx ${formatDecimalDigits(total)}$.`,
            tex`Divide by $${to - from}$ minutes to get $${formatDecimalDigits(total / (to - from))}$, the average value of $H'$.`,
          ],
        };
      },
      verify: ({ formula, formulas }, option) =>
        isDecimalOf(option, measureAverage(formula.toFunction('t'), ...formulas.at(-1).numbers)),
    },
    {
      id: 'function-from-average',
      level: 5,
      generate(random) {
        const [b, c] = [random.drawSigned(1, 9), random.drawSigned(1, 9)];
        const start = random.drawInteger(1, 3);
        const end = start + random.drawInteger(2, 3);
        const a = random.drawItem([-1, 1]);
        const [average, rate] = [a * end ** 2 + b * end + c, 2 * a * end + b];
        const value = average + (end - start) * rate;
        const [averageLatex, rateLatex] = [
          [a, b, c],
          [2 * a, b],
        ].map((coefficients) => formatPolynomial(coefficients, 'k'));
        return {
          stem: tex`The function $f$ is continuous. For every $k > ${start}$, its average value on $[${start}, k]$ is $$${averageLatex}$$ Find $f(${end})$.`,
          ...createOptions(value, {
            averageTakenAsValue: average,
            divisionOmitted: rate,
            dividedByUpperLimit: average + end * rate,
          }),
          solution: [
            tex`The integral is the width times the average: $$${formatIntegral('f(x)', [start, 'k'])} = (k - ${start})(${averageLatex})$$`,
            tex`Differentiate with respect to $k$, by the Fundamental Theorem and the product rule: $f(k) = (${averageLatex}) + {(k - ${start})(${rateLatex})}$.`,
            math`f(${end}) = ${average} + ${end - start} \times ${formatOperand(rate)} = ${value}`,
          ],
        };
      },
      verify({ formula, formulas }, option) {
        const [[start], [end]] = [formulas[1].numbers, formulas.at(-1).numbers];
        const getTotal = (k) => formula.evaluate({ k }) * (k - start);
        return option.formula.isEqualTo(differentiate(getTotal)(end));
      },
    },
  ],
};
