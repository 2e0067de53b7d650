import { createFaultyStepVariant, isFirstErrorCorrected } from '#authoring/faultySteps.js';
import { formatOperand, formatRadians, math, tex } from '#authoring/format.js';
import { findRoots } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import { PYTHAGOREAN_TRIPLES, QUADRANTS } from '../trigonometry.js';
import {
  formatExact,
  formatExactOption,
  formatQuadrant,
  isValueAtSolution,
  solveInInterval,
} from '../trigonometryAnswers.js';

const describeSign = (sign) => (sign > 0 ? 'positive' : 'negative');

function drawProperFraction(random, maxDenominator) {
  const denominator = random.drawInteger(3, maxDenominator);
  return random.drawInteger(1, denominator - 1) / denominator;
}

export default {
  id: 'trig-identities',
  title: 'Pythagorean and double angle identities',
  syllabusCodes: ['SL 3.6'],
  misconceptions: {
    squaresDropped: {
      label: 'Identity used without its squares',
      explanation: tex`You subtracted the size of one ratio from $1$ to get the other. It is their squares that add up to $1$: $\sin^2\theta + \cos^2\theta = 1$.`,
    },
    givenNotSquared: {
      label: 'Given ratio not squared',
      explanation: tex`You put the given ratio into the identity without squaring it. $\sin^2\theta$ means $(\sin\theta)^2$, so square first and then subtract from $1$.`,
    },
    squareAdded: {
      label: 'Square added to 1',
      explanation: tex`You added the known square to $1$. The two squares add up to $1$, so subtract; neither sine nor cosine can be larger than $1$.`,
    },
    rootOmitted: {
      label: 'Square root not taken',
      explanation: tex`You used the square of a ratio as the ratio itself. The identity gives a square, so take its root.`,
    },
    quadrantIgnored: {
      label: 'Positive root taken without checking',
      explanation: tex`You took the positive square root. The identity gives only the size of a ratio, so use the quadrant of the angle to decide its sign.`,
    },
    ratioDoubled: {
      label: 'Doubling the angle doubles the ratio',
      explanation: tex`You treated the ratio of $2\theta$ as twice the ratio of $\theta$. Use $\sin 2\theta = 2\sin\theta\cos\theta$ or $\cos 2\theta = 2\cos^2\theta - 1$ instead.`,
    },
    twoOmitted: {
      label: 'The 2 left out of sin 2θ',
      explanation: tex`You used $\sin 2\theta = \sin\theta\cos\theta$. The identity has a factor of two: $\sin 2\theta = 2\sin\theta\cos\theta$.`,
    },
    formulasSwapped: {
      label: 'sin 2θ and cos 2θ swapped',
      explanation: tex`You used the other double angle identity. $\sin 2\theta$ is the product $2\sin\theta\cos\theta$, and $\cos 2\theta$ is the difference $\cos^2\theta - \sin^2\theta$.`,
    },
    differenceReversed: {
      label: 'cos 2θ with the wrong sign',
      explanation: tex`You used $\sin^2\theta - \cos^2\theta$, or $2\sin^2\theta - 1$, which is $-\cos 2\theta$. Check with $\theta = 0$: the result must be $\cos 0 = 1$.`,
    },
  },
  templates: [
    {
      id: 'square-of-other-ratio',
      level: 1,
      generate(random) {
        const [given, required] = random.drawSample(['\\sin', '\\cos']);
        const value = random.drawInteger(1, 9) / 10;
        return {
          stem: tex`Given that $${given}\theta = ${value}$, find $${required}^2\theta$.`,
          ...createOptions(
            1 - value ** 2,
            {
              squaresDropped: (1 - value) ** 2,
              givenNotSquared: 1 - value,
              squareAdded: 1 + value ** 2,
            },
            (result) => math`${result}`,
          ),
          solution: [
            math`\sin^2\theta + \cos^2\theta = 1`,
            math`${required}^2\theta = 1 - ${value}^2 = ${1 - value ** 2}`,
          ],
        };
      },
      verify({ formulas: [equation, expression] }, option) {
        const [theta] = findRoots(equation.toResidual('theta'), 0, 2, 10);
        return option.formula.isEqualTo(expression.evaluate({ theta }));
      },
    },
    {
      id: 'other-ratio',
      level: 2,
      generate(random) {
        const [given, required] = random.drawSample(['\\sin', '\\cos']);
        const quadrant = random.drawItem(QUADRANTS);
        const signs = { '\\cos': quadrant.xSign, '\\sin': quadrant.ySign };
        const [value, sign] = [signs[given] * drawProperFraction(random, 7), signs[required]];
        const square = 1 - value ** 2;
        return {
          stem: tex`Given that $${given}\theta = ${formatExact(value)}$ and $${formatQuadrant(quadrant)}$, find $${required}\theta$.`,
          ...createOptions(
            sign * Math.sqrt(square),
            {
              quadrantIgnored: sign < 0 ? Math.sqrt(square) : null,
              rootOmitted: sign * square,
              squaresDropped: sign * (1 - Math.abs(value)),
              givenNotSquared: sign * Math.sqrt(1 - value),
              squareAdded: sign * Math.sqrt(1 + value ** 2),
            },
            formatExactOption,
          ),
          solution: [
            math`${required}^2\theta = 1 - ${formatExact(value ** 2)} = ${formatExact(square)}`,
            tex`$${required}\theta$ is ${describeSign(sign)} in this quadrant, so it is $${formatExact(sign * Math.sqrt(square))}$.`,
          ],
        };
      },
      verify: isValueAtSolution,
    },
    {
      id: 'sine-of-double-angle',
      level: 3,
      generate(random) {
        const [width, height, radius] = random.drawItem(PYTHAGOREAN_TRIPLES);
        const quadrant = random.drawItem(QUADRANTS.slice(2));
        const [cosine, sine] = [(quadrant.xSign * width) / radius, -height / radius];
        return {
          stem: tex`Given that $\cos\theta = ${formatExact(cosine)}$ and $${formatQuadrant(quadrant)}$, find $\sin 2\theta$.`,
          ...createOptions(
            2 * sine * cosine,
            {
              quadrantIgnored: -2 * sine * cosine,
              ratioDoubled: 2 * sine,
              twoOmitted: sine * cosine,
              formulasSwapped: cosine ** 2 - sine ** 2,
            },
            formatExactOption,
          ),
          solution: [
            tex`$\sin^2\theta = 1 - ${formatExact(cosine ** 2)}$ and sine is negative here, so $\sin\theta = ${formatExact(sine)}$.`,
            math`\sin 2\theta = 2 \times ${formatOperand(formatExact(sine))} \times ${formatOperand(formatExact(cosine))} = ${formatExact(2 * sine * cosine)}`,
          ],
        };
      },
      verify: isValueAtSolution,
    },
    {
      id: 'faulty-step-in-double-angle',
      level: 3,
      generate(random) {
        const quadrant = random.drawItem(QUADRANTS.filter(({ xSign }) => xSign < 0));
        const sine = quadrant.ySign * drawProperFraction(random, 7);
        return createFaultyStepVariant(random, {
          task: tex`Given $\sin\theta = ${formatExact(sine)}$ and $${formatQuadrant(quadrant)}$, a student finds $\sin 2\theta$.`,
          misconceptions: ['givenNotSquared', 'quadrantIgnored', 'twoOmitted'],
          listLines([isNotSquared, isQuadrantIgnored, isTwoOmitted]) {
            const square = 1 - (isNotSquared ? sine : sine ** 2);
            const cosine = (isQuadrantIgnored ? 1 : -1) * Math.sqrt(square);
            return [
              tex`\cos^2\theta = ${formatExact(square)}`,
              tex`\cos\theta = ${formatExact(cosine)}`,
              tex`\sin 2\theta = ${formatExact((isTwoOmitted ? 1 : 2) * sine * cosine)}`,
            ];
          },
          reasons: [
            tex`Subtract $\sin^2\theta$ from $1$`,
            'Cosine is negative in this quadrant',
            tex`Use $2\sin\theta\cos\theta$`,
          ],
        });
      },
      verify(stem, option) {
        const [theta] = solveInInterval(stem.formulas[0], stem.formulas[1], 'theta');
        return isFirstErrorCorrected(stem, option, (line) => line.isSatisfiedBy({ theta }));
      },
    },
    {
      id: 'ratio-from-double-angle',
      level: 4,
      generate(random) {
        const value = random.drawItem([-1, 1]) * drawProperFraction(random, 9);
        const quadrant = random.drawItem(QUADRANTS);
        const sign = quadrant.xSign * quadrant.ySign;
        const getTangent = (cosineSquared) => sign * Math.sqrt(1 / cosineSquared - 1);
        const tangent = getTangent((1 + value) / 2);
        return {
          stem: tex`Given that $\cos 2\theta = ${formatExact(value)}$ and $${formatQuadrant(quadrant)}$, find $\tan\theta$.`,
          ...createOptions(
            tangent,
            {
              quadrantIgnored: sign < 0 ? -tangent : null,
              rootOmitted: sign * tangent ** 2,
              differenceReversed: getTangent((1 - value) / 2),
              ratioDoubled: value * quadrant.xSign > 0 ? getTangent(value ** 2 / 4) : null,
            },
            formatExactOption,
          ),
          solution: [
            tex`$2\cos^2\theta - 1 = ${formatExact(value)}$, so $\cos^2\theta = ${formatExact((1 + value) / 2)}$.`,
            tex`Then $\sin^2\theta = ${formatExact((1 - value) / 2)}$, and dividing gives $\tan^2\theta = ${formatExact(tangent ** 2)}$.`,
            tex`$\tan\theta$ is ${describeSign(sign)} in this quadrant, so it is $${formatExact(tangent)}$.`,
          ],
        };
      },
      verify: isValueAtSolution,
    },
    {
      id: 'double-angle-from-sum',
      level: 5,
      generate(random) {
        const sign = random.drawItem([-1, 1]);
        const sum = -sign * drawProperFraction(random, 7);
        const sine = sum ** 2 - 1;
        const cosine = sign * Math.sqrt(1 - sine ** 2);
        const doubleQuadrant = QUADRANTS[sign < 0 ? 2 : 3];
        const [from, to] = [0, 45].map((offset) =>
          formatRadians(doubleQuadrant.start / 2 + offset),
        );
        return {
          stem: tex`Given that $$\sin\theta + \cos\theta = ${formatExact(sum)}$$ and $${from} < \theta < ${to}$, find $\cos 2\theta$.`,
          ...createOptions(
            cosine,
            {
              quadrantIgnored: sign < 0 ? -cosine : null,
              squaresDropped: sign * (1 + sine),
              formulasSwapped: sine,
              givenNotSquared: sign * Math.sqrt(1 - sine),
              squareAdded: sign * Math.sqrt(1 + sine ** 2),
            },
            formatExactOption,
          ),
          solution: [
            tex`Square both sides: $1 + \sin 2\theta = ${formatExact(sum ** 2)}$, so $\sin 2\theta = ${formatExact(sine)}$.`,
            math`\cos^2 2\theta = 1 - ${formatOperand(formatExact(sine))}^2`,
            tex`$${formatQuadrant(doubleQuadrant, '2\\theta')}$, where cosine is ${describeSign(sign)}, so $\cos 2\theta = ${formatExact(cosine)}$.`,
          ],
        };
      },
      verify: isValueAtSolution,
    },
  ],
};
