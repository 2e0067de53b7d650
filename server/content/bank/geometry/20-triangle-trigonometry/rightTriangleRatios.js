import { createDiagram } from '#authoring/figures.js';
import { formatSignificant, math, tex } from '#authoring/format.js';
import { findRoots, toRadians } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import { getPolarPoint, measureAngle, measureDistance, ORIGIN } from '../coordinates.js';
import { createTriangleDiagram, drawAngle, drawLabel, drawSide } from '../triangleDiagrams.js';
import {
  getArcsine,
  getArctangent,
  getCosine,
  getSine,
  getTangent,
  PYTHAGOREAN_TRIPLES,
} from '../trigonometry.js';
import {
  createMeasureOptions,
  formatExact,
  formatExactOption,
  formatFunction,
  formatUnrounded,
  isRoundedOption,
} from '../trigonometryAnswers.js';
import { constructFromAngles, constructFromSides } from './triangleConstructions.js';

const createRightTriangleDiagram = (A, labels) =>
  createTriangleDiagram({ b: 1, c: getCosine(A), A }, { B: '90°', ...labels });

function createAltitudeDiagram(b, A, B) {
  const vertexC = getPolarPoint(b, A);
  const [foot, vertexB] = [
    [vertexC[0], 0],
    [vertexC[0] + vertexC[1] / getTangent(B), 0],
  ];
  const figure = createTriangleDiagram(
    { b, c: vertexB[0], A },
    { AC: `${b} cm`, A: `${A}°`, B: `${B}°` },
  );
  const altitude = [
    drawSide(foot, vertexC, undefined, { isDashed: true }),
    drawAngle(vertexC, foot, ORIGIN, '90°'),
    drawLabel(foot, 'D', 'below'),
  ];
  return { ...figure, elements: [...figure.elements, ...altitude] };
}

function createLadderDiagram(angles) {
  const feet = angles.map((angle) => [-getCosine(angle), 0]);
  const tops = angles.map((angle) => [0, getSine(angle)]);
  return createDiagram({
    description: `A ladder against a wall in two positions, at ${angles[0]}° and at ${angles[1]}° to the ground.`,
    height: 220,
    points: [
      [-1, 0],
      [0, 1],
    ],
    elements: [
      drawSide([-1, 0], ORIGIN),
      drawSide(ORIGIN, [0, 1], 'wall'),
      angles.map((angle, index) =>
        drawSide(feet[index], tops[index], undefined, { tone: 'info', isDashed: index === 0 }),
      ),
      angles.map((angle, index) => drawAngle(ORIGIN, feet[index], tops[index], `${angle}°`)),
    ],
  });
}

export default {
  id: 'right-triangle-ratios',
  title: 'Right-angled triangles',
  syllabusCodes: ['SL 3.2'],
  misconceptions: {
    sidesSwapped: {
      label: 'Opposite and adjacent swapped',
      explanation: tex`You swapped the opposite and adjacent sides. Label from the angle that you are using: the adjacent side touches it, and the opposite side does not.`,
    },
    ratioInverted: {
      label: 'Ratio upside down',
      explanation: tex`You turned a ratio upside down, which swaps multiplying and dividing. Write it out first: $\sin = \frac{\text{opp}}{\text{hyp}}$, $\cos = \frac{\text{adj}}{\text{hyp}}$, $\tan = \frac{\text{opp}}{\text{adj}}$.`,
    },
    tangentUsed: {
      label: 'Tangent used in place of sine or cosine',
      explanation: tex`You used tangent, which links only the two shorter sides. A ratio with the hypotenuse, the side facing the right angle, is sine or cosine.`,
    },
    calculatorInRadians: {
      label: 'Calculator in radian mode',
      explanation: tex`Your calculator was working in radians. The angles here are in degrees, so switch to degree mode first.`,
    },
    rightAngleAssumed: {
      label: 'Ratio used without a right angle',
      explanation: tex`You treated the whole triangle as right-angled at C. The ratios work only in the two smaller triangles, which have right angles at D.`,
    },
    anglesSubtracted: {
      label: 'Angles subtracted inside the ratio',
      explanation: tex`You made one triangle from the difference of the angles and took its tangent. Ratios are not proportional to angles, so write an equation for each right-angled triangle.`,
    },
    equalMovementAssumed: {
      label: 'Both ends assumed to move equally',
      explanation: tex`You assumed that the top falls as far as the foot slides. Only the length of the ladder stays the same, so find it and then compare the two heights.`,
    },
  },
  templates: [
    {
      id: 'read-ratio',
      level: 1,
      generate(random) {
        const scale = random.drawInteger(1, 2);
        const [a, c, b] = random
          .drawItem(PYTHAGOREAN_TRIPLES.slice(0, 6))
          .map((side) => scale * side);
        const name = random.drawItem(['sin', 'cos']);
        const [side, otherSide] = name === 'sin' ? [a, c] : [c, a];
        return {
          stem: tex`In triangle ABC, $\mathrm{BC} = ${a}$, $\mathrm{AC} = ${b}$, $\mathrm{AB} = ${c}$ and $\hat{B} = 90^\circ$. Find $${formatFunction(name)} A$.`,
          figure: createRightTriangleDiagram(getArcsine(a / b), {
            BC: `${a}`,
            AC: `${b}`,
            AB: `${c}`,
          }),
          ...createOptions(
            side / b,
            {
              sidesSwapped: otherSide / b,
              ratioInverted: b / side,
              tangentUsed: a / c,
            },
            formatExactOption,
          ),
          solution: [
            tex`The hypotenuse is $${b}$, and the side ${name === 'sin' ? 'opposite' : 'adjacent to'} $\hat{A}$ is $${side}$.`,
            math`${formatFunction(name)} A = ${side} \div ${b} = ${formatExact(side / b)}`,
          ],
        };
      },
      verify({ numbers: [a, b, c], formulas }, option) {
        const [A, B, C] = constructFromSides({ a, b, c });
        return option.formula.isEqualTo(
          formulas.at(-1).evaluate({ A: toRadians(measureAngle(B, A, C)) }),
        );
      },
    },
    {
      id: 'find-hypotenuse',
      level: 2,
      allowsCalculator: true,
      generate(random) {
        const [A, a] = [random.drawInteger(24, 42), random.drawInteger(4, 18)];
        return {
          stem: tex`In triangle ABC, $\hat{A} = ${A}^\circ$, $\hat{B} = 90^\circ$ and $\mathrm{BC} = ${a}$ cm. Find AC.`,
          figure: createRightTriangleDiagram(A, { A: `${A}°`, BC: `${a}` }),
          ...createMeasureOptions('cm', {
            answer: a / getSine(A),
            sidesSwapped: a / getCosine(A),
            ratioInverted: a * getSine(A),
            tangentUsed: a / getTangent(A),
          }),
          solution: [
            tex`BC is opposite $\hat{A}$ and AC is the hypotenuse, so $\sin ${A}^\circ = \frac{${a}}{\mathrm{AC}}$.`,
            tex`$\mathrm{AC} = \frac{${a}}{\sin ${A}^\circ} \approx ${formatSignificant(a / getSine(A))}$ cm`,
          ],
        };
      },
      verify({ numbers: [A, B, a] }, option) {
        const [vertexA, vertexB, vertexC] = constructFromAngles({ c: 1, A, B });
        return isRoundedOption(
          option,
          (a * measureDistance(vertexA, vertexC)) / measureDistance(vertexB, vertexC),
        );
      },
    },
    {
      id: 'find-angle',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const b = random.drawInteger(9, 20);
        const a = random.drawInteger(Math.ceil(0.45 * b), Math.floor(0.88 * b));
        const A = getArcsine(a / b);
        return {
          stem: tex`A straight cable AC is $${b}$ m long and rises $${a}$ m. Find the angle $\theta$ that it makes with the horizontal, in degrees.`,
          figure: createRightTriangleDiagram(A, { A: 'θ', BC: `${a}`, AC: `${b}` }),
          ...createMeasureOptions('°', {
            answer: A,
            sidesSwapped: 90 - A,
            tangentUsed: getArctangent(a / b),
            calculatorInRadians: toRadians(A),
          }),
          solution: [
            tex`The rise is opposite $\theta$ and the cable is the hypotenuse, so $\sin\theta = ${a} \div ${b}$.`,
            math`\theta = \sin^{-1}(${a} \div ${b}) \approx ${formatSignificant(A)}^\circ`,
          ],
        };
      },
      verify: ({ numbers: [b, a] }, option) =>
        isRoundedOption(option, measureAngle([1, 0], ORIGIN, [Math.sqrt(b ** 2 - a ** 2), a])),
    },
    {
      id: 'two-triangles',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [b, A, B] = [
          random.drawInteger(6, 18),
          random.drawInteger(48, 65),
          random.drawInteger(24, 38),
        ];
        if (Math.abs(A + B - 90) < 6) return null;
        const [width, height] = getPolarPoint(b, A);
        const remainder = height / getTangent(B);
        return {
          stem: tex`In triangle ABC, $\mathrm{AC} = ${b}$ cm, $\hat{A} = ${A}^\circ$ and $\hat{B} = ${B}^\circ$. CD is perpendicular to AB. Find AB.`,
          figure: createAltitudeDiagram(b, A, B),
          ...createMeasureOptions('cm', {
            answer: width + remainder,
            sidesSwapped: height + width * getTangent(B),
            ratioInverted: width + height * getTangent(B),
            rightAngleAssumed: b / getCosine(A),
          }),
          solution: [
            math`\mathrm{AD} = ${b}\cos ${A}^\circ \approx ${formatUnrounded(width)}`,
            math`\mathrm{CD} = ${b}\sin ${A}^\circ \approx ${formatUnrounded(height)}`,
            math`\mathrm{DB} = \frac{\mathrm{CD}}{\tan ${B}^\circ} \approx ${formatUnrounded(remainder)}`,
            tex`$\mathrm{AB} = \mathrm{AD} + \mathrm{DB} \approx ${formatSignificant(width + remainder)}$ cm`,
          ],
        };
      },
      verify({ numbers: [b, A, B] }, option) {
        const [vertexA, , vertexC] = constructFromAngles({ c: 1, A, B });
        return isRoundedOption(option, b / measureDistance(vertexA, vertexC));
      },
    },
    {
      id: 'sliding-ladder',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [first, second] = [random.drawInteger(68, 76), random.drawInteger(36, 44)];
        const slide = random.drawInteger(12, 25) / 10;
        const length = slide / (getCosine(second) - getCosine(first));
        const fall = length * (getSine(first) - getSine(second));
        return {
          stem: tex`A ladder leans on a vertical wall at $${first}^\circ$ to level ground. Its foot slides $${slide}$ m further from the wall, and the angle becomes $${second}^\circ$. How far does the top slide down?`,
          figure: createLadderDiagram([first, second]),
          ...createMeasureOptions('m', {
            answer: fall,
            sidesSwapped: slide ** 2 / fall,
            equalMovementAssumed: slide,
            anglesSubtracted: slide * getTangent(first - second),
          }),
          solution: [
            tex`For a ladder of length $L$, $L\cos ${second}^\circ - L\cos ${first}^\circ = ${slide}$.`,
            math`L \approx ${formatUnrounded(length)}`,
            tex`The top falls $L\sin ${first}^\circ - L\sin ${second}^\circ \approx ${formatSignificant(fall)}$ m.`,
          ],
        };
      },
      // Moves the foot until both positions of the ladder have the same length.
      verify({ numbers: [first, slide, second] }, option) {
        const getHeights = (x) => [x * getTangent(first), (x + slide) * getTangent(second)];
        const getExcess = (x) =>
          Math.hypot(x, getHeights(x)[0]) - Math.hypot(x + slide, getHeights(x)[1]);
        const [before, after] = getHeights(findRoots(getExcess, 0.01, 20)[0]);
        return isRoundedOption(option, before - after);
      },
    },
  ],
};
