import { readCurve } from '#authoring/drawnCurves.js';
import { formatPolynomial, formatSignificant, formatSum, math, tex } from '#authoring/format.js';
import { createOptions } from '#authoring/options.js';

import { formatExterior, formatFactored, formatInterval } from '../formatting.js';
import { createFunctionGraph, describePoint } from '../functionGraphs.js';
import { describesSet, findZeros, solvesStemInequality } from '../verifiers.js';

const CLOSED = { isClosed: true };

const drawRoots = (random) => [-random.drawInteger(1, 7), random.drawInteger(1, 7)];

export default {
  id: 'quadratic-inequalities',
  title: 'Quadratic inequalities',
  syllabusCodes: ['SL 2.7'],
  misconceptions: {
    wrongRegion: {
      label: 'Wrong side of the critical values',
      explanation: tex`You found the critical values but chose the wrong region. Sketch the parabola, noting which way it opens, or test one value between the critical values.`,
    },
    solvedLikeEquation: {
      label: 'Solved like an equation',
      explanation: tex`You gave each critical value the inequality sign from the question, as if solving an equation. The sign of a product depends on both factors, so use a sketch or a sign diagram.`,
    },
    criticalSignsCopied: {
      label: 'Critical values with the wrong signs',
      explanation: tex`You copied the numbers from the brackets with their signs. The factor $(x + 3)$ changes sign at $x = -3$.`,
    },
    inputSignUsed: {
      label: 'Sign of x used, not of y',
      explanation: tex`You looked at which side of the $y$-axis the graph is on. The sign of $f(x)$ depends on whether the graph is above or below the $x$-axis.`,
    },
    slopeConfused: {
      label: 'Sign confused with direction',
      explanation: tex`You chose where the graph is rising or falling. The inequality asks where it is above or below the $x$-axis, which changes at the zeros and not at the vertex.`,
    },
    dividedByVariable: {
      label: 'Divided by x',
      explanation: tex`You divided both sides by $x$, which may be zero or negative. Collect the terms on one side and factorise instead.`,
    },
    rightSideIgnored: {
      label: 'Compared with zero too early',
      explanation: tex`You found where the quadratic itself is zero, ignoring the other side. Collect everything on one side first, then find the critical values.`,
    },
    boundaryGivenAsLength: {
      label: 'Critical value given as the duration',
      explanation: tex`You gave the later critical value. The inequality holds only between the two critical values, so subtract them.`,
    },
    halfIntervalGiven: {
      label: 'Only the rising half counted',
      explanation: tex`You measured from the first critical value to the vertex. The inequality still holds on the way down, until the second critical value.`,
    },
  },
  templates: [
    {
      id: 'sign-from-graph',
      level: 1,
      generate(random) {
        const [h, gap, sign] = [
          random.drawSigned(1, 3),
          random.drawInteger(1, 2),
          random.drawSigned(1, 1),
        ];
        const [roots, depth] = [[h - gap, h + gap], random.drawInteger(2, 4)];
        const relation = random.drawItem(['<', '>']);
        const isBetween = sign > 0 === (relation === '<');
        const [formatAnswer, formatOpposite] = isBetween
          ? [formatInterval, formatExterior]
          : [formatExterior, formatInterval];
        return {
          stem: tex`The graph of a quadratic function $f$ is shown. Solve $f(x) ${relation} 0$.`,
          figure: createFunctionGraph((x) => sign * depth * (((x - h) / gap) ** 2 - 1), {
            description: `A parabola with vertex ${describePoint([h, -sign * depth])} and zeros ${roots.join(' and ')}.`,
            points: roots.map((x) => [x, 0]),
          }),
          answer: formatAnswer(roots),
          distractors: {
            wrongRegion: formatOpposite(roots),
            inputSignUsed: math`x ${relation} 0`,
            slopeConfused: math`x ${isBetween ? '<' : '>'} ${h}`,
          },
          solution: [
            tex`The graph crosses the $x$-axis at $${roots[0]}$ and $${roots[1]}$.`,
            tex`It is ${relation === '<' ? 'below' : 'above'} the axis for ${formatAnswer(roots)}.`,
          ],
        };
      },
      verify({ figure, text }, option) {
        const f = readCurve(figure);
        const [p, q] = findZeros(f).map(Math.round);
        const sign = -f((p + q) / 2) * (text.includes('>') ? 1 : -1);
        return describesSet(option, (x) => sign * (x - p) * (x - q) > 0);
      },
    },
    {
      id: 'factored-inequality',
      level: 2,
      generate(random) {
        const roots = drawRoots(random);
        return {
          stem: tex`Solve $$${formatFactored(1, roots)} < 0$$`,
          answer: formatInterval(roots),
          distractors: {
            wrongRegion: formatExterior(roots),
            solvedLikeEquation: tex`$x < ${roots[0]}$ or $x < ${roots[1]}$`,
            criticalSignsCopied: formatInterval(roots.map((root) => -root)),
          },
          solution: [
            tex`The critical values are $${roots[0]}$ and $${roots[1]}$.`,
            tex`The parabola opens upwards, so it is negative between them: ${formatInterval(roots)}.`,
          ],
        };
      },
      verify: solvesStemInequality,
    },
    {
      id: 'common-factor-inequality',
      level: 3,
      generate(random) {
        const [a, root] = [random.drawInteger(2, 5), random.drawSigned(2, 7)];
        const roots = [0, root];
        return {
          stem: tex`Solve $$${a}x^{2} \le ${a * root}x$$`,
          answer: formatInterval(roots, CLOSED),
          distractors: {
            dividedByVariable: math`x \le ${root}`,
            wrongRegion: formatExterior(roots, CLOSED),
            criticalSignsCopied: formatInterval([0, -root], CLOSED),
          },
          solution: [
            tex`Collect and factorise: $${formatFactored(a, roots)} \le 0$.`,
            tex`The parabola opens upwards, so ${formatInterval(roots, CLOSED)}.`,
          ],
        };
      },
      verify: solvesStemInequality,
    },
    {
      id: 'negative-leading-coefficient',
      level: 4,
      generate(random) {
        const roots = drawRoots(random);
        const [sum, product] = [roots[0] + roots[1], roots[0] * roots[1]];
        if (sum === 0) return null;
        return {
          stem: tex`Solve $$${formatSum([sum, 'x'], '-x^{2}')} > ${product}$$`,
          answer: formatInterval(roots),
          distractors: {
            wrongRegion: formatExterior(roots),
            rightSideIgnored: formatInterval([0, sum]),
            criticalSignsCopied: formatInterval(roots.map((root) => -root)),
          },
          solution: [
            tex`Collect on the right: $0 > ${formatPolynomial([1, -sum, product])}$.`,
            math`${formatFactored(1, roots)} < 0`,
            tex`This holds between the critical values: ${formatInterval(roots)}.`,
          ],
        };
      },
      verify: solvesStemInequality,
    },
    {
      id: 'time-above-height',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [start, duration, platform] = [
          random.drawInteger(1, 3),
          random.drawInteger(2, 5),
          random.drawInteger(1, 9),
        ];
        const end = start + duration;
        // The start time and the vertex time must differ from the duration and from half of it.
        if (duration === start || duration === 2 * start) return null;
        const level = platform + 5 * start * end;
        return {
          stem: tex`The height of a flare, in metres, after $t$ seconds is $$h(t) = ${platform} + ${5 * (start + end)}t - 5t^{2}$$ A ship can see it only while it is more than $${level}$ m high. For how many seconds can the ship see it?`,
          ...createOptions(duration, {
            boundaryGivenAsLength: end,
            halfIntervalGiven: duration / 2,
            rightSideIgnored: formatSignificant(
              (start + end + Math.sqrt((start + end) ** 2 + 0.8 * platform)) / 2,
            ),
          }),
          solution: [
            tex`$h(t) > ${level}$ simplifies to $${formatPolynomial([1, -start - end, start * end], 't')} < 0$.`,
            tex`$(t - ${start})(t - ${end}) < 0$, so ${formatInterval([start, end], { variable: 't' })}.`,
            tex`That lasts $${end} - ${start} = ${duration}$ seconds.`,
          ],
        };
      },
      verify({ formula, numbers }, option) {
        const [start, end] = findZeros((t) => formula.evaluate({ t }) - numbers.at(-1));
        return option.formula.isEqualTo(end - start);
      },
    },
  ],
};
