import {
  createFraction,
  formatOperand,
  formatSum,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { isClose } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import { formatFactor, formatLinear, formatPoint, formatPointOption } from '../formatting.js';
import { createFunctionGraph, describePoints } from '../functionGraphs.js';
import { computeGradient, matchesGraph, passesThrough, readLineGradient } from '../verifiers.js';
import { drawCoprimePair, formatGeneralForm } from './lines.js';

const formatPointGradientForm = (m, [x, y]) =>
  `${formatSum('y', -y)} = ${formatTerm(m, formatFactor(x))}`;

export default {
  id: 'equations-of-lines',
  title: 'Equations of a line',
  syllabusCodes: ['SL 2.1'],
  misconceptions: {
    pointSignsReversed: {
      label: 'Signs of the point reversed',
      explanation: tex`You treated the point-gradient form as $y + y_1 = m(x + x_1)$. Both coordinates are subtracted, so that both sides are zero at the point: $y - y_1 = m(x - x_1)$.`,
    },
    coordinatesSwapped: {
      label: 'Coordinates swapped',
      explanation: tex`You paired the $x$-coordinate with $y$ and the $y$-coordinate with $x$. In $y - y_1 = m(x - x_1)$, each coordinate goes with its own variable.`,
    },
    pointTakenAsIntercept: {
      label: 'Given value taken as the intercept',
      explanation: tex`You used the $y$-value of a given point as $c$. That works only when the point has $x = 0$. Substitute the point into $y = mx + c$ to find $c$.`,
    },
    gradientAndInterceptSwapped: {
      label: 'Gradient and intercept swapped',
      explanation: tex`You exchanged the two constants of $y = mx + c$. The gradient multiplies $x$, and the $y$-intercept stands alone.`,
    },
    xInterceptUsed: {
      label: 'x-intercept used as c',
      explanation: tex`You took $c$ from where the line crosses the $x$-axis. In $y = mx + c$, the constant is the value of $y$ when $x = 0$.`,
    },
    bracketPartlyExpanded: {
      label: 'Bracket only partly expanded',
      explanation: tex`You expanded $m(x - x_1)$ as $mx - x_1$. The gradient multiplies both terms in the bracket.`,
    },
    gradientTakenAsCoordinate: {
      label: 'Gradient read as a coordinate',
      explanation: tex`You took the number in front of the bracket as the $x$-coordinate. That number is the gradient. The $x$-coordinate is the value that makes the bracket zero.`,
    },
    constantNotScaled: {
      label: 'Constant not multiplied',
      explanation: tex`When clearing the fraction you multiplied the $x$ and $y$ terms but left the given $y$-coordinate as it was. Every term on both sides must be multiplied.`,
    },
  },
  templates: [
    {
      id: 'equation-from-graph',
      level: 1,
      generate(random) {
        const [m, root] = [random.drawSigned(2, 3), random.drawSigned(1, 2)];
        const c = -m * root;
        const points = [
          [0, c],
          [root, 0],
        ];
        return {
          stem: 'Find the equation of the line shown.',
          figure: createFunctionGraph((x) => m * x + c, {
            description: `A straight line through ${describePoints(points)}.`,
            xRange: [-4, 4],
            yRange: [-7, 7],
            points,
          }),
          ...createOptions(
            [m, c],
            {
              gradientAndInterceptSwapped: [c, m],
              xInterceptUsed: [m, root],
              'gradient-and-intercepts.runOverRise': [createFraction(1, m), c],
              'gradient-and-intercepts.subtractionOrderMixed': [-m, c],
            },
            (line) => math`y = ${formatLinear(...line)}`,
          ),
          solution: [
            tex`The line crosses the $y$-axis at $${c}$, so $c = ${c}$.`,
            tex`Each step of $1$ to the right changes $y$ by $${m}$, so $y = ${formatLinear(m, c)}$.`,
          ],
        };
      },
      verify: matchesGraph,
    },
    {
      id: 'point-from-equation',
      level: 2,
      generate(random) {
        const [m, x, y] = random
          .drawSample([2, 3, 4, 5, 6, 7], 3)
          .map((value) => value * random.drawSigned(1, 1));
        const distractors = {
          pointSignsReversed: [-x, -y],
          coordinatesSwapped: [y, x],
          gradientTakenAsCoordinate: [m, y],
        };
        if (Object.values(distractors).some((point) => point[1] - y === m * (point[0] - x)))
          return null;
        return {
          stem: tex`Which point lies on this line? $$${formatPointGradientForm(m, [x, y])}$$`,
          ...createOptions([x, y], distractors, formatPointOption),
          solution: [
            tex`Compare with $y - y_1 = m(x - x_1)$.`,
            tex`Both sides are zero when $x = ${x}$ and $y = ${y}$.`,
          ],
        };
      },
      verify: (stem, option) => passesThrough(stem.formula, option.formula.values),
    },
    {
      id: 'intercept-from-two-points',
      level: 3,
      generate(random) {
        const [m, x, y, run] = [
          random.drawSigned(2, 4),
          random.drawSigned(2, 5),
          random.drawSigned(1, 8),
          random.drawInteger(2, 4),
        ];
        if (x + run === 0) return null;
        return {
          stem: tex`The line $y = mx + c$ passes through $${formatPoint([x, y])}$ and $${formatPoint([x + run, y + m * run])}$. Find $c$.`,
          ...createOptions(y - m * x, {
            pointTakenAsIntercept: y,
            pointSignsReversed: m * x - y,
            coordinatesSwapped: x - m * y,
            bracketPartlyExpanded: y - x,
          }),
          solution: [
            math`m = \dfrac{${y + m * run} - ${formatOperand(y)}}{${x + run} - ${formatOperand(x)}} = ${m}`,
            math`${formatPointGradientForm(m, [x, y])}`,
            tex`$y = ${formatLinear(m, y - m * x)}$, so $c = ${y - m * x}$.`,
          ],
        };
      },
      verify({ formulas: [, first, second] }, option) {
        const intercept = [0, option.formula.value];
        return isClose(
          computeGradient(intercept, first.values),
          computeGradient(intercept, second.values),
        );
      },
    },
    {
      id: 'general-form',
      level: 4,
      generate(random) {
        const [rise, run] = drawCoprimePair(random);
        const [x, y] = [random.drawSigned(1, 6), random.drawSigned(1, 6)];
        const [gradient, d] = [createFraction(rise, run), run * y - rise * x];
        if (run < 0) return null;
        return {
          stem: tex`A line has gradient $${gradient}$ and passes through $${formatPoint([x, y])}$. Find its equation in the form $ax + by + d = 0$.`,
          ...createOptions(
            d,
            {
              pointSignsReversed: -d,
              coordinatesSwapped: run * x - rise * y,
              constantNotScaled: y - rise * x,
              pointTakenAsIntercept: run * y,
            },
            (constant) => math`${formatGeneralForm([rise, -run, constant])}`,
          ),
          solution: [
            math`${formatPointGradientForm(gradient, [x, y])}`,
            tex`Multiply by $${run}$: $${formatLinear(run, -run * y, 'y')} = ${formatLinear(rise, -rise * x)}$.`,
            math`${formatGeneralForm([rise, -run, d])}`,
          ],
        };
      },
      verify: ({ formulas: [gradient, point] }, { formula }) =>
        passesThrough(formula, point.values) && gradient.isEqualTo(readLineGradient(formula)),
    },
    {
      id: 'linear-models-meet',
      level: 5,
      generate(random) {
        const [rate, fee, hourCount] = [
          10 * random.drawInteger(2, 4),
          10 * random.drawInteger(5, 9),
          random.drawInteger(2, 4),
        ];
        const [run, rateGap, meetingTime] = [
          random.drawInteger(2, 3),
          random.drawItem([5, 10]),
          random.drawInteger(3, 8),
        ];
        const [otherRate, otherFee] = [rate + rateGap, fee - rateGap * meetingTime];
        const cost = fee + rate * hourCount;
        if (otherFee <= 0 || [hourCount, hourCount + run].includes(meetingTime)) return null;
        const findMeetingTime = (intercept) =>
          createFraction(intercept - otherFee, rateGap).valueOf();
        return {
          stem: tex`A plumber charges a fixed fee plus an hourly rate. A job of $${hourCount}$ hours costs \$${cost}, and a job of $${hourCount + run}$ hours costs \$${cost + rate * run}. A second plumber charges $y$ dollars for $x$ hours, where $$y = ${formatLinear(otherRate, otherFee)}$$ For how many hours of work do they charge the same?`,
          ...createOptions(meetingTime, {
            pointTakenAsIntercept: findMeetingTime(cost),
            bracketPartlyExpanded: findMeetingTime(cost - hourCount),
            gradientAndInterceptSwapped:
              (otherFee - rate) * (fee - otherRate) > 0
                ? createFraction(otherFee - rate, fee - otherRate)
                : null,
          }),
          solution: [
            tex`The first plumber's rate is $${rate * run} \div ${run} = ${rate}$ dollars per hour.`,
            tex`$${formatPointGradientForm(rate, [hourCount, cost])}$, so $y = ${formatLinear(rate, fee)}$.`,
            tex`$${formatLinear(rate, fee)} = ${formatLinear(otherRate, otherFee)}$ gives $x = ${meetingTime}$.`,
          ],
        };
      },
      verify({ numbers: [x1, y1, x2, y2], formula }, option) {
        const x = option.formula.value;
        return isClose(
          computeGradient([x1, y1], [x, formula.evaluate({ x })]),
          computeGradient([x1, y1], [x2, y2]),
        );
      },
    },
  ],
};
