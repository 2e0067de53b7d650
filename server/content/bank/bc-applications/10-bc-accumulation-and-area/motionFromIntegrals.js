import { formatDecimal, formatIntegral } from '#authoring/apNotation.js';
import { integrateMagnitude } from '#authoring/enclosedRegions.js';
import {
  evaluateLine,
  EVALUATION_MISCONCEPTIONS,
  listEvaluationLines,
} from '#authoring/evaluationLines.js';
import { createFaultyStepVariant, isFirstErrorCorrected } from '#authoring/faultySteps.js';
import { formatPolynomial, formatSum, math, tex } from '#authoring/format.js';
import {
  integrate,
  isClose,
  listIntegers,
  solveDifferentialEquation,
} from '#authoring/numerics.js';
import { isDecimalOf } from '#authoring/verifiers.js';

import {
  createSegmentGraph,
  formatDecimalDigits,
  integrateSegmentGraph,
} from './integralQuestions.js';

export default {
  id: 'bc-motion-from-integrals',
  title: 'Position and velocity from integrals',
  syllabusCodes: ['BC 8.2'],
  misconceptions: {
    displacementAsDistance: {
      label: 'Displacement used as distance',
      explanation: tex`You integrated the velocity, so motion to the left cancelled motion to the right. Total distance is the integral of the speed, $|v(t)|$.`,
    },
    absoluteValueOutside: {
      label: 'Absolute value taken after integrating',
      explanation: tex`You took the absolute value of the finished integral. By then the two directions have already cancelled; it must go on $v(t)$, inside the integral.`,
    },
    velocityChangeUsed: {
      label: 'Change in the given rate used',
      explanation: tex`You found how much the given rate itself changes between the two times. To find what that rate builds up, integrate it.`,
    },
    initialValueOmitted: {
      label: 'Known value left out',
      explanation: tex`You gave only the change that the integral measures. Add it to the known value to get the new one.`,
    },
    knownTimeAsZero: {
      label: 'Known value assumed to be at time zero',
      explanation: tex`You integrated from $t = 0$. The integral must start at the time when the value is known.`,
    },
    directionOfTimeIgnored: {
      label: 'Change added when going back in time',
      explanation: tex`You added the displacement to the later position. To find an earlier position, subtract the displacement between the two times.`,
    },
    distanceAsDisplacement: {
      label: 'Distance used as displacement',
      explanation: tex`You counted all the motion as positive. Position changes by the signed integral of $v$, in which motion to the left is negative.`,
    },
    firstTurnAssumed: {
      label: 'First turning point assumed farthest',
      explanation: tex`You stopped at the first time the particle turns. Compare its position at every turn and at both ends of the interval.`,
    },
    ...EVALUATION_MISCONCEPTIONS,
  },
  templates: [
    {
      id: 'choose-distance-integral',
      level: 1,
      generate(random) {
        const [from, to] = [random.drawInteger(0, 3), random.drawInteger(5, 9)];
        const formatOverTime = (integrand) => formatIntegral(integrand, [from, to], 't');
        return {
          stem: tex`A particle on the $x$-axis has velocity $v(t)$ and changes direction. Which gives the total distance it travels from $t = ${from}$ to $t = ${to}$?`,
          answer: math`${formatOverTime('|v(t)|')}`,
          distractors: {
            displacementAsDistance: math`${formatOverTime('v(t)')}`,
            absoluteValueOutside: math`\left|${formatOverTime('v(t)')}\right|`,
            velocityChangeUsed: math`|v(${to}) - v(${from})|`,
          },
          solution: [
            tex`Distance builds up at the speed, $|v(t)|$, whichever way the particle moves.`,
            math`${formatOverTime('|v(t)|')}`,
          ],
        };
      },
      // Substitutes v(t) = 4 - t, which changes sign inside every interval.
      verify({ numbers: [from, to] }, { formula }) {
        const { value } = new formula.constructor(formula.latex.replace(/v\((\w)\)/g, '(4 - $1)'));
        return isClose(
          value,
          integrateMagnitude((t) => 4 - t, from, to),
          1e-3,
        );
      },
    },
    {
      id: 'velocity-from-acceleration',
      level: 2,
      generate(random) {
        const [a, b, start, from] = [
          random.drawInteger(1, 3),
          random.drawSigned(1, 5),
          random.drawSigned(2, 9),
          random.drawInteger(1, 2),
        ];
        const to = from + random.drawInteger(1, 3);
        const getAntiderivative = (t) => a * t ** 2 + b * t;
        const change = getAntiderivative(to) - getAntiderivative(from);
        return {
          stem: tex`A particle has velocity $v(${from}) = ${start}$ and acceleration $$a(t) = ${formatPolynomial([2 * a, b], 't')}$$ Find $v(${to})$.`,
          answer: math`${start + change}`,
          distractors: {
            initialValueOmitted: math`${change}`,
            knownTimeAsZero: math`${start + getAntiderivative(to)}`,
            velocityChangeUsed: math`${start + 2 * a * (to - from)}`,
          },
          solution: [
            math`${formatIntegral('a(t)', [from, to], 't')} = \left[${formatPolynomial([a, b, 0], 't')}\right]_{${from}}^{${to}} = ${change}`,
            math`v(${to}) = ${formatSum(start, change)} = ${start + change}`,
          ],
        };
      },
      verify: ({ formulas: [known, rate, unknown] }, option) =>
        option.formula.isEqualTo(
          known.value + integrate(rate.toFunction('t'), known.numbers[0], unknown.numbers[0]),
        ),
    },
    {
      id: 'faulty-step-in-position',
      level: 2,
      generate(random) {
        const coefficients = [2 * random.drawInteger(1, 4), random.drawSigned(1, 6)];
        const [position, start] = [random.drawSigned(2, 9), random.drawInteger(1, 2)];
        const end = start + random.drawInteger(2, 3);
        return createFaultyStepVariant(random, {
          task: tex`A particle has velocity $v(t) = ${formatPolynomial(coefficients, 't')}$ and position $x(${start}) = ${position}$. A student finds $x(${end})$.`,
          misconceptions: ['initialValueOmitted', ...Object.keys(EVALUATION_MISCONCEPTIONS)],
          listLines: ([isPositionOmitted, ...errorFlags]) =>
            listEvaluationLines(
              {
                name: `x(${end})`,
                offset: isPositionOmitted ? 0 : position,
                coefficients,
                bounds: [start, end],
                variable: 't',
              },
              errorFlags,
            ),
          reasons: [
            'Add the displacement to the known position',
            'Raise each exponent and divide by it',
            'Subtract the value at the lower bound',
          ],
        });
      },
      verify(stem, option) {
        const [velocity, knownPosition, target] = stem.formulas;
        const position = solveDifferentialEquation(
          velocity.toFunction('t'),
          knownPosition.numbers,
          target.numbers[0],
        );
        return isFirstErrorCorrected(stem, option, (line) =>
          isClose(evaluateLine(line, 't'), position),
        );
      },
    },
    {
      id: 'distance-by-calculator',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [a, b, to] = [
          random.drawInteger(3, 8),
          random.drawInteger(1, 2),
          random.drawInteger(3, 5),
        ];
        const getVelocity = (t) => a * Math.cos(t) - b * Math.sqrt(t);
        const [displacement, distance] = [
          integrate(getVelocity, 0, to),
          integrateMagnitude(getVelocity, 0, to),
        ];
        return {
          stem: tex`A particle on the $x$-axis has velocity $$v(t) = ${formatSum([a, tex`\cos(t)`], [-b, tex`\sqrt{t}`])}$$ Find the total distance it travels for $0 \le t \le ${to}$.`,
          answer: formatDecimal(distance),
          distractors: {
            displacementAsDistance: formatDecimal(displacement),
            absoluteValueOutside: formatDecimal(Math.abs(displacement)),
            velocityChangeUsed: formatDecimal(Math.abs(getVelocity(to) - getVelocity(0))),
          },
          solution: [
            'The velocity changes sign, so integrate the speed, in radian mode.',
            math`${formatIntegral('|v(t)|', [0, to], 't')} \approx ${formatDecimalDigits(distance)}`,
          ],
        };
      },
      verify: ({ formula, formulas }, option) =>
        isDecimalOf(
          option,
          integrateMagnitude(formula.toFunction('t'), ...formulas.at(-1).numbers),
        ),
    },
    {
      id: 'earlier-position',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [a, position, from, to] = [
          random.drawInteger(2, 6),
          random.drawSigned(2, 9),
          random.drawInteger(0, 1),
          random.drawInteger(2, 3),
        ];
        const getVelocity = (t) => a * Math.sin(t ** 2);
        const change = integrate(getVelocity, from, to);
        return {
          stem: tex`A particle has position $x(${to}) = ${position}$ and velocity $$v(t) = ${a}\sin(t^{2})$$ Find $x(${from})$.`,
          answer: formatDecimal(position - change),
          distractors: {
            directionOfTimeIgnored: formatDecimal(position + change),
            initialValueOmitted: formatDecimal(-change),
            distanceAsDisplacement: formatDecimal(
              position - integrateMagnitude(getVelocity, from, to),
            ),
          },
          solution: [
            tex`The displacement is $${formatIntegral('v(t)', [from, to], 't')} \approx ${formatDecimalDigits(change)}$.`,
            math`x(${from}) \approx ${position} - ${formatDecimalDigits(change)} = ${formatDecimalDigits(position - change)}`,
          ],
        };
      },
      verify: ({ formulas: [known, rate, unknown] }, option) =>
        isDecimalOf(
          option,
          known.value + integrate(rate.toFunction('t'), known.numbers[0], unknown.numbers[0]),
        ),
    },
    {
      id: 'farthest-right-from-graph',
      level: 5,
      generate(random) {
        const [start, first, dip, last] = [
          random.drawSigned(2, 7),
          random.drawInteger(1, 4),
          random.drawInteger(1, 3),
          random.drawInteger(2, 4),
        ];
        const points = [
          [0, first],
          [2, 0],
          [3, -dip],
          [4, 0],
          [6, last],
          [8, 0],
          [9, -2],
        ];
        // The triangles have areas first, dip, 2 * last and 1.
        const positions = [start + first, start + first - dip, start + first - dip + 2 * last];
        const farthest = positions[2];
        return {
          stem: tex`A particle on the $x$-axis starts at $x = ${start}$. Its velocity is shown for $0 \le t \le 9$. Find its greatest $x$-coordinate.`,
          figure: createSegmentGraph(points, [-4, 5], ['t', 'v']),
          answer: math`${farthest}`,
          distractors: {
            firstTurnAssumed: math`${positions[0]}`,
            initialValueOmitted: math`${farthest - start}`,
            distanceAsDisplacement: math`${farthest + 2 * dip + 1}`,
          },
          solution: [
            tex`The particle turns at $t = 2$, $4$ and $8$. The signed areas are $${first}$, $${-dip}$, $${2 * last}$ and $-1$.`,
            tex`From $${start}$ it goes to $${positions[0]}$, $${positions[1]}$, $${farthest}$ and finally $${farthest - 1}$.`,
            tex`The greatest is $${farthest}$.`,
          ],
        };
      },
      verify({ figure, numbers: [start, from, to] }, option) {
        const displacements = listIntegers(from, to).map((t) =>
          integrateSegmentGraph(figure, from, t),
        );
        return Math.abs(start + Math.max(...displacements) - option.formula.value) < 1e-3;
      },
    },
  ],
};
