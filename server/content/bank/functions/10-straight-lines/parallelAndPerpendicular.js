import { createFraction, formatOperand, formatSum, math, tex } from '#authoring/format.js';
import { isClose } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import { formatLinear, formatPoint } from '../formatting.js';
import { createGridGraph, describePoint } from '../functionGraphs.js';
import { computeGradient, readLineGradient, readMarkedPoints } from '../verifiers.js';
import { drawCoprimePair, formatGeneralForm } from './lines.js';

const listWrongPerpendicularGradients = (gradient) => ({
  reciprocalOnly: gradient.inverse(),
  signChangedOnly: gradient.neg(),
  sameGradientUsed: gradient,
});

/** Applies `getResult` to the gradient that each misconception takes as perpendicular. */
const applyWrongGradients = (gradient, getResult) =>
  Object.fromEntries(
    Object.entries(listWrongPerpendicularGradients(gradient)).map(([name, value]) => [
      name,
      getResult(value),
    ]),
  );

export default {
  id: 'parallel-and-perpendicular-lines',
  title: 'Parallel and perpendicular lines',
  syllabusCodes: ['SL 2.1'],
  misconceptions: {
    reciprocalOnly: {
      label: 'Reciprocal without the sign change',
      explanation: tex`You turned the gradient upside down but kept its sign. Perpendicular gradients multiply to $-1$, so one is positive and the other is negative.`,
    },
    signChangedOnly: {
      label: 'Sign changed without the reciprocal',
      explanation: tex`You only changed the sign of the gradient, which gives a mirror image of the line. A perpendicular line needs the negative reciprocal, $-\frac{1}{m}$.`,
    },
    sameGradientUsed: {
      label: 'Parallel instead of perpendicular',
      explanation: tex`You used the same gradient, which gives a parallel line. For a right angle the gradients must multiply to $-1$.`,
    },
    perpendicularRuleUsed: {
      label: 'Perpendicular instead of parallel',
      explanation: tex`You took the negative reciprocal, which is the rule for perpendicular lines. Parallel lines have equal gradients.`,
    },
    endpointUsed: {
      label: 'Endpoint used, not the midpoint',
      explanation: tex`You drew the perpendicular through an end of the segment. A bisector cuts the segment in half, so it passes through the midpoint.`,
    },
  },
  templates: [
    {
      id: 'perpendicular-gradient',
      level: 1,
      generate(random) {
        const gradient = createFraction(...drawCoprimePair(random));
        const answer = gradient.inverse().neg();
        return {
          stem: tex`Find the gradient of a line perpendicular to $$y = ${formatLinear(gradient, random.drawSigned(1, 9))}$$`,
          ...createOptions(answer, listWrongPerpendicularGradients(gradient)),
          solution: [
            tex`Perpendicular gradients multiply to $-1$.`,
            math`-1 \div ${formatOperand(gradient)} = ${answer}`,
          ],
        };
      },
      verify: (stem, option) => isClose(readLineGradient(stem.formula) * option.formula.value, -1),
    },
    {
      id: 'parallel-gradient',
      level: 2,
      generate(random) {
        const [[a, b], d] = [drawCoprimePair(random), random.drawSigned(1, 9)];
        const gradient = createFraction(-a, b);
        return {
          stem: tex`Find the gradient of a line parallel to $$${formatGeneralForm([a, b, d])}$$`,
          ...createOptions(gradient, {
            perpendicularRuleUsed: createFraction(b, a),
            'gradient-and-intercepts.signKept': gradient.neg(),
            'gradient-and-intercepts.coefficientsReadDirectly': a,
          }),
          solution: [
            tex`Rearrange: $y = ${formatLinear(gradient, createFraction(-d, b))}$.`,
            tex`A parallel line has the same gradient, $${gradient}$.`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(readLineGradient(stem.formula)),
    },
    {
      id: 'perpendicular-through-point',
      level: 3,
      generate(random) {
        const m = random.drawSigned(2, 4);
        const [x, y] = [m * random.drawSigned(1, 2), random.drawSigned(1, 7)];
        const getLine = (gradient) => [gradient, gradient.mul(-x).add(y)];
        const line = getLine(createFraction(-1, m));
        return {
          stem: tex`A line passes through $${formatPoint([x, y])}$ and is perpendicular to $$y = ${formatLinear(m, random.drawSigned(1, 9))}$$ Find its $y$-intercept.`,
          ...createOptions(
            line,
            applyWrongGradients(createFraction(m), getLine),
            ([, intercept]) => math`${intercept}`,
          ),
          solution: [
            tex`The perpendicular gradient is $${line[0]}$.`,
            tex`$${y} = ${line[0]} \times ${formatOperand(x)} + c$, so $c = ${line[1]}$.`,
            tex`The line is $y = ${formatLinear(...line)}$.`,
          ],
        };
      },
      verify({ formulas: [point, line] }, { formula }) {
        return isClose(
          readLineGradient(line) * computeGradient([0, formula.value], point.values),
          -1,
        );
      },
    },
    {
      id: 'constant-for-right-angle',
      level: 4,
      generate(random) {
        const [[a, b], n] = [drawCoprimePair(random), random.drawInteger(2, 9)];
        const gradient = createFraction(-a, b);
        const getConstant = (secondGradient) => secondGradient.mul(-n);
        const k = getConstant(createFraction(b, a));
        return {
          stem: tex`Find $k$, given that these lines are perpendicular. $$${formatGeneralForm([a, b, random.drawSigned(1, 9)])}$$ $$${formatSum('kx', [n, 'y'], random.drawSigned(1, 9))} = 0$$`,
          ...createOptions(k, applyWrongGradients(gradient, getConstant)),
          solution: [
            tex`The gradients are $${gradient}$ and $-\frac{k}{${n}}$.`,
            tex`Their product is $-1$, so $-\frac{k}{${n}} = ${createFraction(b, a)}$.`,
            math`k = ${k}`,
          ],
        };
      },
      verify: ({ formulas: [, first, second] }, option) =>
        isClose(
          readLineGradient(first) * readLineGradient(second, { k: option.formula.value }),
          -1,
        ),
    },
    {
      id: 'perpendicular-bisector',
      level: 5,
      generate(random) {
        const [x, y] = [random.drawSigned(1, 2), random.drawSigned(1, 2)];
        const [halfRun, halfRise] = [random.drawInteger(1, 3), random.drawSigned(1, 3)];
        const [start, end] = [-1, 1].map((side) => [x + side * halfRun, y + side * halfRise]);
        if ([...start, ...end].includes(0)) return null;
        const gradient = createFraction(halfRise, halfRun);
        const normalGradient = gradient.inverse().neg();
        const getXIntercept = (m, point = [x, y]) => m.inverse().mul(-point[1]).add(point[0]);
        const answer = getXIntercept(normalGradient);
        return {
          stem: tex`Two villages are at $\mathrm{A}$ and $\mathrm{B}$. A straight road runs along the perpendicular bisector of $[\mathrm{AB}]$, and a station stands where the road meets the $x$-axis. Find the $x$-coordinate of the station.`,
          figure: createGridGraph({
            description: `A segment from A ${describePoint(start)} to B ${describePoint(end)}.`,
            hasEqualScale: true,
            elements: [
              { type: 'curve', points: [start, end] },
              { type: 'point', at: start, label: 'A', position: 'above-left' },
              { type: 'point', at: end, label: 'B' },
            ],
          }),
          ...createOptions(answer, {
            ...applyWrongGradients(gradient, getXIntercept),
            endpointUsed: getXIntercept(normalGradient, start),
          }),
          solution: [
            tex`The midpoint of $${formatPoint(start)}$ and $${formatPoint(end)}$ is $${formatPoint([x, y])}$.`,
            tex`$[\mathrm{AB}]$ has gradient $${gradient}$, so the road has gradient $${normalGradient}$.`,
            tex`The road is $y = ${formatLinear(normalGradient, normalGradient.mul(-x).add(y))}$, and $y = 0$ gives $x = ${answer}$.`,
          ],
        };
      },
      // A point on the perpendicular bisector is equidistant from the two endpoints.
      verify: ({ figure }, option) =>
        isClose(
          ...readMarkedPoints(figure).map(([x, y]) => Math.hypot(x - option.formula.value, y)),
        ),
    },
  ],
};
