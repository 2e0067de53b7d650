import { createFraction, formatRadians, formatSum, math, tex } from '#authoring/format.js';
import { findRoots, isSameSet, toRadians } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import {
  COFUNCTION_NAMES,
  getSecondSolution,
  listExactSolutions,
  RATIOS,
  SPECIAL_ANGLES,
} from '../trigonometry.js';
import {
  createAngleVariant,
  formatExact,
  formatFunction,
  formatRadianOption,
  formatRatio,
  isAtAngle,
  solveInInterval,
} from '../trigonometryAnswers.js';

const formatAngles = (angles) => angles.map(formatRadians).join(',\\ ');

function drawExactRatio(random, names = ['sin', 'cos']) {
  const name = random.drawItem(names);
  return { name, value: RATIOS[name](random.drawItem(SPECIAL_ANGLES)) };
}

const formatShiftedEquation = (name, value, argument) =>
  tex`${formatFunction(name)}\left(${argument}\right) = ${formatExact(value)}`;

function isLargestSolution({ formulas: [equation, interval] }, option) {
  return isAtAngle(option, solveInInterval(equation, interval).at(-1));
}

export default {
  id: 'trig-equations',
  title: 'Trigonometric equations',
  syllabusCodes: ['SL 3.8'],
  misconceptions: {
    sineSymmetryUsed: {
      label: 'Wrong quadrant: the rule for sine',
      explanation: tex`You used $\pi - x$, which keeps the height and so works only for sine. Cosine repeats at $2\pi - x$, and tangent at $\pi + x$.`,
    },
    cosineSymmetryUsed: {
      label: 'Wrong quadrant: the rule for cosine',
      explanation: tex`You turned the same angle clockwise, to $2\pi - x$, which works only for cosine. Sine repeats at $\pi - x$, and tangent at $\pi + x$.`,
    },
    tangentSymmetryUsed: {
      label: 'Wrong quadrant: the rule for tangent',
      explanation: tex`You added $\pi$, which changes the sign of both sine and cosine and works only for tangent. Sine repeats at $\pi - x$, and cosine at $2\pi - x$.`,
    },
    secondSolutionOmitted: {
      label: 'Only one solution per turn',
      explanation: tex`You used only the first angle of a turn with this ratio. A second point on the unit circle has the same ratio, so find both before you go on.`,
    },
    ratiosSwapped: {
      label: 'Sine and cosine swapped',
      explanation: tex`You solved the equation for the other ratio. Cosine is the $x$-coordinate on the unit circle, and sine is the $y$-coordinate.`,
    },
    signIgnored: {
      label: 'Minus sign ignored',
      explanation: tex`You solved for the positive value of the ratio. Use that only for the reference angle, then move to the quadrants where the ratio is negative.`,
    },
    radiansReadAsDegrees: {
      label: 'Radians read as degrees',
      explanation: tex`You found the solution in radians and then used that number as degrees. Multiply by $\frac{180}{\pi}$ to place it on the circle.`,
    },
    intervalNotExtended: {
      label: 'Interval not extended',
      explanation: tex`You looked for the multiple angle in one turn only. When $x$ makes one turn, $2x$ makes two, so keep adding $2\pi$ before you divide.`,
    },
    multipleNotDivided: {
      label: 'Multiple angle not divided',
      explanation: tex`You ignored the number that multiplies $x$. The angles that you found are values of the whole bracket, so divide by that number to get $x$.`,
    },
    dividedTooEarly: {
      label: 'Divided too early',
      explanation: tex`You divided by the number in front of $x$ too soon, and then applied the symmetry or the shift to $x$ itself. Find every value of the whole bracket, undo any shift, and divide last.`,
    },
    shiftReversed: {
      label: 'Shift undone the wrong way',
      explanation: tex`You applied the shift again instead of undoing it. If the bracket adds an angle, subtract it; if the bracket subtracts one, add it.`,
    },
  },
  templates: [
    {
      id: 'second-solution',
      level: 1,
      kind: 'unit_circle',
      generate(random) {
        const name = random.drawItem(['sin', 'cos', 'tan']);
        const angle = random.drawItem([18, 20, 30, 36, 40, 54, 60, 72]);
        const getRuleAngle = (ruleName) =>
          ruleName === name ? null : getSecondSolution(ruleName, angle);
        const answer = getSecondSolution(name, angle);
        const rule = {
          sin: tex`Sine is the height, so reflect in the $y$-axis: $\pi - x$.`,
          cos: tex`Cosine is the distance across, so reflect in the $x$-axis: $2\pi - x$.`,
          tan: tex`Tangent is the gradient, so go to the opposite point: $\pi + x$.`,
        }[name];
        return createAngleVariant({
          stem: tex`One solution of $$${formatFunction(name)} x = ${formatRatio(name, angle)}$$ is $x = ${formatRadians(angle)}$. Move the point to the other solution on the unit circle.`,
          answer,
          distractors: {
            sineSymmetryUsed: getRuleAngle('sin'),
            cosineSymmetryUsed: getRuleAngle('cos'),
            tangentSymmetryUsed: getRuleAngle('tan'),
            radiansReadAsDegrees: toRadians(answer),
          },
          solution: [rule, tex`That gives $${formatRadians(answer)}$, which is $${answer}^\circ$.`],
        });
      },
      verify: ({ formulas: [equation, given] }, option) =>
        equation.isSatisfiedBy({ x: option.angleRadians }) && !isAtAngle(option, given.value),
    },
    {
      id: 'largest-solution',
      level: 2,
      kind: 'unit_circle',
      generate(random) {
        const { name, value } = drawExactRatio(random);
        const coefficient = random.drawItem([2, 4, 6]);
        const [first, second] = listExactSolutions(name, value);
        return createAngleVariant({
          stem: tex`Move the point to the larger solution of $$${formatSum([coefficient, `${formatFunction(name)} x`], formatExact(-coefficient * value))} = 0$$ for $0 \le x \le 2\pi$.`,
          answer: second,
          distractors: {
            secondSolutionOmitted: first,
            ratiosSwapped: listExactSolutions(COFUNCTION_NAMES[name], value)[1],
            signIgnored: value < 0 ? listExactSolutions(name, -value)[1] : null,
            radiansReadAsDegrees: toRadians(second),
          },
          solution: [
            math`${formatFunction(name)} x = ${formatExact(value)}`,
            tex`The solutions are $${formatRadians(first)}$ and $${formatRadians(second)}$. The larger is $${second}^\circ$.`,
          ],
        });
      },
      verify: isLargestSolution,
    },
    {
      id: 'double-angle-solutions',
      level: 3,
      generate(random) {
        const { name, value } = drawExactRatio(random, ['sin', 'cos', 'tan']);
        const angles = listExactSolutions(name, value, 0, 720);
        const solutions = angles.map((angle) => angle / 2);
        return {
          stem: tex`Solve $$${formatFunction(name)} 2x = ${formatExact(value)}$$ for $0 \le x \le 2\pi$.`,
          ...createOptions(
            solutions,
            {
              intervalNotExtended: solutions.slice(0, 2),
              multipleNotDivided: angles.slice(0, 2),
              dividedTooEarly:
                name === 'tan'
                  ? null
                  : [solutions[0], getSecondSolution(name, solutions[0])].sort(
                      (first, second) => first - second,
                    ),
              signIgnored:
                value < 0
                  ? listExactSolutions(name, -value, 0, 720).map((angle) => angle / 2)
                  : null,
              ratiosSwapped:
                name === 'tan'
                  ? null
                  : listExactSolutions(COFUNCTION_NAMES[name], value, 0, 720).map(
                      (angle) => angle / 2,
                    ),
            },
            (values) => math`${formatAngles(values)}`,
          ),
          solution: [
            tex`$2x$ runs from $0$ to $4\pi$.`,
            math`2x = ${formatAngles(angles)}`,
            math`x = ${formatAngles(solutions)}`,
          ],
        };
      },
      verify: ({ formulas: [equation, interval] }, option) =>
        isSameSet(option.formula.values, solveInInterval(equation, interval)),
    },
    {
      id: 'shifted-double-angle',
      level: 4,
      kind: 'unit_circle',
      generate(random) {
        const { name, value } = drawExactRatio(random);
        const shift = random.drawItem([-60, -30, 30, 60]);
        const angles = listExactSolutions(name, value, shift, 720 + shift);
        if (angles[0] === shift) return null;
        const findLargest = (ratioName, offset) =>
          (listExactSolutions(ratioName, value, offset, 719 + offset).at(-1) - offset) / 2;
        const answer = findLargest(name, shift);
        const argument = formatSum('2x', formatRadians(shift));
        return createAngleVariant({
          stem: tex`Move the point to the largest solution of $$${formatShiftedEquation(name, value, argument)}$$ for $0 \le x \le 2\pi$.`,
          answer,
          distractors: {
            intervalNotExtended: (listExactSolutions(name, value).at(-1) - shift) / 2,
            shiftReversed: findLargest(name, -shift),
            ratiosSwapped: findLargest(COFUNCTION_NAMES[name], shift),
            radiansReadAsDegrees: toRadians(answer),
          },
          solution: [
            tex`The bracket runs from $${formatRadians(shift)}$ to $${formatRadians(720 + shift)}$.`,
            math`${argument} = ${formatAngles(angles)}`,
            tex`The last of these gives $x = ${formatRadians(answer)}$, which is $${answer}^\circ$.`,
          ],
        });
      },
      verify: isLargestSolution,
    },
    {
      id: 'interval-for-solution-count',
      level: 5,
      generate(random) {
        const { name, value } = drawExactRatio(random);
        const [n, shift, count] = [
          random.drawInteger(2, 4),
          random.drawItem([-30, -45, -60]),
          random.drawInteger(3, 5),
        ];
        const listAngles = (from) => listExactSolutions(name, value, from, 360 * (count + 1));
        const angles = listAngles(shift).slice(0, count);
        if (angles[0] <= -shift) return null;
        const last = angles.at(-1);
        const argument = formatSum(`${n}x`, formatRadians(shift));
        return {
          stem: tex`The equation $$${formatShiftedEquation(name, value, argument)}$$ has exactly $${count}$ solutions for $0 \le x \le k$. Find the least possible value of $k$.`,
          ...createOptions(
            createFraction(last - shift, n),
            {
              secondSolutionOmitted: createFraction(angles[0] + 360 * (count - 1) - shift, n),
              multipleNotDivided: last - shift,
              dividedTooEarly: createFraction(last, n).sub(shift),
              shiftReversed: createFraction(last + shift, n),
            },
            formatRadianOption,
          ),
          solution: [
            tex`The bracket starts at $${formatRadians(shift)}$. Its first $${count}$ solutions are $${formatAngles(angles)}$.`,
            tex`The interval must just reach the last: $${formatSum(`${n}k`, formatRadians(shift))} = ${formatRadians(last)}$.`,
            math`k = ${formatRadians(createFraction(last - shift, n))}`,
          ],
        };
      },
      verify: ({ formulas: [equation, count] }, option) =>
        option.formula.isEqualTo(findRoots(equation.toResidual(), 0, 10, 97)[count.value - 1]),
    },
  ],
};
