import { formatDecimal, formatIntegral } from '#authoring/apNotation.js';
import { createGraph } from '#authoring/figures.js';
import { formatFixed, formatMonomial, formatSum, math, tex } from '#authoring/format.js';
import {
  findRoots,
  integrate,
  isClose,
  solveDifferentialEquation,
  sumValues,
} from '#authoring/numerics.js';
import { isDecimalOf } from '#authoring/verifiers.js';

import {
  formatVector,
  formatVectorOption,
  integrateComponents,
  readComponents,
  readValues,
  toVectorFunction,
} from './planeCurves.js';

/** Solves ds/dt = |v(t)| for the displayed `velocity`, from t = 0 to `end`. */
function solveForDistance(velocity, end) {
  const getVelocity = toVectorFunction(readComponents(velocity));
  return solveDifferentialEquation((t) => Math.hypot(...getVelocity(t)), [0, 0], end, 400);
}

/** Returns the distance travelled from t = 0 to `end`, and the distractors common to such questions. */
function computeDistance(rates, end) {
  const getSpeed = (t) => Math.hypot(...rates.map((getRate) => getRate(t)));
  return {
    distance: integrate(getSpeed, 0, end, 200),
    distractors: {
      displacementAsDistance: formatDecimal(
        Math.hypot(...rates.map((getRate) => integrate(getRate, 0, end))),
      ),
      speedAsDistance: formatDecimal(getSpeed(end)),
    },
  };
}

export default {
  id: 'bc-planar-motion',
  title: 'Displacement and distance in the plane',
  syllabusCodes: ['BC 9.6'],
  misconceptions: {
    displacementAsDistance: {
      label: 'Displacement taken as distance',
      explanation: tex`You integrated the components first and then combined them, which measures straight from start to finish. For distance travelled, find the speed first and then integrate.`,
    },
    speedAsDistance: {
      label: 'Final speed taken as distance',
      explanation: tex`You found the speed at the final time. That is a rate at one instant: distance is the integral of speed over the whole interval.`,
    },
    speedAsSum: {
      label: 'Speed as the sum of the components',
      explanation: tex`You integrated $x'(t) + y'(t)$. The components are perpendicular, so the speed is $\sqrt{(x')^{2} + (y')^{2}}$.`,
    },
    positionAsDisplacement: {
      label: 'Position and displacement confused',
      explanation: tex`You mixed up where the particle is with how far it has shifted. The integral of velocity is the displacement, and the position is the starting position plus that displacement.`,
    },
    velocityChangeUsed: {
      label: 'Change in velocity used',
      explanation: tex`You subtracted the velocities at the two times. That is the change in velocity. The change in position is the integral of the velocity.`,
    },
    finalVelocityHeldConstant: {
      label: 'Final velocity used throughout',
      explanation: tex`You multiplied the final velocity by the time taken. The velocity changes during the motion, so integrate it.`,
    },
    areaSignIgnored: {
      label: 'Area below the axis counted as positive',
      explanation: tex`You added all the areas as positive. Where the velocity component is negative the particle moves back, so that area is subtracted.`,
    },
    wrongComponentZero: {
      label: 'Wrong component set to zero',
      explanation: tex`You stopped when $x'(t) = 0$, which is where the particle turns horizontally. At the highest point it is $y'(t)$ that changes from positive to negative.`,
    },
  },
  templates: [
    {
      id: 'choose-distance-integral',
      level: 1,
      generate(random) {
        const [a, b, end] = [
          random.drawInteger(2, 7),
          random.drawInteger(2, 5),
          random.drawInteger(2, 5),
        ];
        const answer = math`${formatIntegral(tex`\sqrt{${a * a} + ${b * b}t^{2}}`, [0, end], 't')}`;
        return {
          stem: tex`A particle has velocity $${formatVector(a, `${b}t`)}$. Which expression gives the distance it travels from $t = 0$ to $t = ${end}$?`,
          answer,
          distractors: {
            displacementAsDistance: math`\sqrt{${a * end}^{2} + ${(b * end * end) / 2}^{2}}`,
            speedAsDistance: math`\sqrt{${a}^{2} + ${b * end}^{2}}`,
            speedAsSum: math`${formatIntegral(`(${a} + ${b}t)`, [0, end], 't')}`,
          },
          solution: [
            tex`The speed is $\sqrt{${a}^{2} + (${b}t)^{2}}$.`,
            tex`Distance is the integral of speed: ${answer}.`,
          ],
        };
      },
      verify: ({ formulas: [velocity, , end] }, option) =>
        option.formula.isEqualTo(solveForDistance(velocity, end.value)),
    },
    {
      id: 'displacement-vector',
      level: 2,
      generate(random) {
        const [a, b, c, end] = [
          random.drawInteger(1, 3),
          random.drawSigned(1, 5),
          random.drawSigned(1, 2),
          random.drawInteger(2, 4),
        ];
        const [p, q] = [random.drawSigned(1, 6), random.drawSigned(1, 6)];
        const [x, y] = [a * end ** 2 + b * end, c * end ** 3];
        return {
          stem: tex`A particle starts at $(${p}, ${q})$ with velocity $$v(t) = ${formatVector(formatSum([2 * a, 't'], b), `${3 * c}t^{2}`)}$$ Find its displacement from $t = 0$ to $t = ${end}$.`,
          answer: formatVectorOption(x, y),
          distractors: {
            positionAsDisplacement: formatVectorOption(x + p, y + q),
            velocityChangeUsed: formatVectorOption(2 * a * end, 3 * c * end ** 2),
            finalVelocityHeldConstant: formatVectorOption((2 * a * end + b) * end, 3 * y),
          },
          solution: [
            'Displacement is the integral of velocity, whatever the starting point.',
            math`\left[${formatVector(formatSum([a, 't^{2}'], [b, 't']), formatMonomial(c, 3, 't'))}\right]_{0}^{${end}} = ${formatVector(x, y)}`,
          ],
        };
      },
      verify: ({ formulas: [, velocity, from, to] }, option) =>
        integrateComponents(velocity, from.value, to.value).every((value, index) =>
          isClose(value, readValues(option.formula)[index]),
        ),
    },
    {
      id: 'position-from-graph',
      level: 3,
      generate(random) {
        const [high, low, corner] = [
          random.drawInteger(1, 4),
          random.drawInteger(1, 4),
          random.drawInteger(1, 2),
        ];
        const [start, points] = [
          random.drawSigned(2, 9),
          [
            [0, high],
            [corner, high],
            [corner + 2, 0],
            [6, -low],
          ],
        ];
        const [above, below] = [high * (corner + 1), (low * (4 - corner)) / 2];
        return {
          stem: tex`A particle moves in the plane. The graph shows the horizontal component of its velocity. Given that $x(0) = ${start}$, find $x(6)$.`,
          figure: createGraph({
            description: `The graph of dx/dt against t: line segments joining ${points.map((point) => `(${point.join(', ')})`).join(', ')}.`,
            xRange: [0, 6.5],
            yRange: [-5, 5],
            hasGrid: true,
            xAxis: { label: 't' },
            yAxis: { label: 'dx/dt' },
            elements: [{ type: 'curve', points }],
          }),
          answer: math`${start + above - below}`,
          distractors: {
            positionAsDisplacement: math`${above - below}`,
            areaSignIgnored: math`${start + above + below}`,
            velocityChangeUsed: math`${start - low - high}`,
          },
          solution: [
            tex`The area above the axis is $${above}$ and the area below it is $${below}$.`,
            math`x(6) = ${start} + ${above} - ${below} = ${start + above - below}`,
          ],
        };
      },
      verify({ formula, figure }, option) {
        const { points } = figure.elements[0];
        const trapezoids = points
          .slice(1)
          .map(([t, rate], index) => ((t - points[index][0]) * (rate + points[index][1])) / 2);
        return option.formula.isEqualTo(formula.value + sumValues(trapezoids));
      },
    },
    {
      id: 'distance-by-calculator',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [a, b, end] = [
          random.drawInteger(2, 6),
          random.drawInteger(2, 5),
          random.drawInteger(2, 3),
        ];
        const rates = [(t) => a * Math.cos(t * t), (t) => b - t * t];
        const { distance, distractors } = computeDistance(rates, end);
        if (b === end * end) return null;
        return {
          stem: tex`A particle has velocity $$v(t) = ${formatVector(tex`${a}\cos(t^{2})`, `${b} - t^{2}`)}$$ Find the total distance it travels from $t = 0$ to $t = ${end}$.`,
          answer: formatDecimal(distance),
          distractors: {
            ...distractors,
            speedAsSum: formatDecimal(integrate((t) => rates[0](t) + rates[1](t), 0, end)),
          },
          solution: [
            'Integrate the speed.',
            math`${formatIntegral(tex`\sqrt{${a * a}\cos^{2}(t^{2}) + (${b} - t^{2})^{2}}`, [0, end], 't')}`,
            tex`The distance is ${formatDecimal(distance)}.`,
          ],
        };
      },
      verify: ({ formulas: [velocity, , end] }, option) =>
        isDecimalOf(option, solveForDistance(velocity, end.value)),
    },
    {
      id: 'distance-to-highest-point',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [a, b] = [random.drawInteger(3, 9), random.drawInteger(7, 14)];
        const rates = [(t) => a * Math.cos(t), (t) => b - Math.exp(t)];
        const { distance, distractors } = computeDistance(rates, Math.log(b));
        return {
          stem: tex`A drone moves in a vertical plane, with $y$ measured upwards. For $0 \le t \le 3$ its velocity is $$v(t) = ${formatVector(tex`${a}\cos(t)`, `${b} - e^{t}`)}$$ How far does it travel from $t = 0$ until it reaches its highest point?`,
          answer: formatDecimal(distance),
          distractors: {
            ...distractors,
            wrongComponentZero: formatDecimal(computeDistance(rates, Math.PI / 2).distance),
            speedAsSum: formatDecimal(integrate((t) => rates[0](t) + rates[1](t), 0, Math.log(b))),
          },
          solution: [
            tex`$y'(t)$ changes from positive to negative when $e^{t} = ${b}$, at $t = \ln(${b})$.`,
            math`${formatIntegral(tex`\sqrt{${a * a}\cos^{2}(t) + (${b} - e^{t})^{2}}`, [0, tex`\ln(${b})`], 't')}`,
            tex`The distance is $${formatFixed(distance, 3)}$.`,
          ],
        };
      },
      verify({ formula }, option) {
        const [end] = findRoots(readComponents(formula)[1].toFunction('t'), 0, 3, 10);
        return isDecimalOf(option, solveForDistance(formula, end));
      },
    },
  ],
};
