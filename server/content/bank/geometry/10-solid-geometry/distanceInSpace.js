import { formatOperand, formatSignificant, formatSum, math, tex } from '#authoring/format.js';
import { findRoots, integrate, isClose, sumValues } from '#authoring/numerics.js';
import { createOptions, formatRoundedOption } from '#authoring/options.js';

import { measureDistance } from '../coordinates.js';
import { createMeasureOptions, formatEquality, isRoundedOption } from '../trigonometryAnswers.js';
import {
  addVectors,
  computeSquare,
  drawVector,
  formatPointOption,
  scaleVector,
  subtractVectors,
} from '../vectors.js';
import { createPyramidDiagram } from './solidDiagrams.js';

const formatSquares = (values) => values.map((value) => `${formatOperand(value)}^2`).join(' + ');

/** Only the midpoint is half the whole distance from each end. */
const isMidpoint = (middle, ends) =>
  ends.every((end) => isClose(2 * measureDistance(middle, end), measureDistance(...ends)));

export default {
  id: 'distance-in-space',
  title: 'Distance and midpoint in 3D',
  syllabusCodes: ['SL 3.1'],
  misconceptions: {
    differenceHalved: {
      label: 'Midpoint from half the difference',
      explanation: tex`You took the midpoint to be half the difference of the coordinates. That is half the journey, not a position; the midpoint is half their sum.`,
    },
    sumNotHalved: {
      label: 'Sum not halved',
      explanation: tex`You took the midpoint to be the sum of the two ends. It is their average, so each sum is divided by $2$.`,
    },
    displacementGiven: {
      label: 'Change in position given',
      explanation: tex`You subtracted the coordinates, which gives the journey from one point to the other. The midpoint is a position: add the coordinates and halve.`,
    },
    midpointAsEnd: {
      label: 'Midpoint treated as an end',
      explanation: tex`You found the point halfway between the two given points. One of them is already the midpoint, so continue past it by the same step again.`,
    },
    rootOmitted: {
      label: 'Square root not taken',
      explanation: tex`You stopped at the square of a length. Pythagoras works with squares, so finish with a square root.`,
    },
    stepsAdded: {
      label: 'The three steps added',
      explanation: tex`You added the distances along the three axes, which is a route round the corners. The straight distance is $\sqrt{(\Delta x)^2 + (\Delta y)^2 + (\Delta z)^2}$.`,
    },
    coordinatesAdded: {
      label: 'Coordinates added in the distance',
      explanation: tex`You added matching coordinates, as for a midpoint. A distance uses their differences.`,
    },
    squaresAdded: {
      label: 'Squares added to find a shorter side',
      explanation: tex`You added the known squares to the square of the distance. The distance is the longest side, so subtract the known squares from its square.`,
    },
    diagonalAsSide: {
      label: 'Diagonal used as a side',
      explanation: tex`You squared the diagonal to get the area of the base. Opposite corners are $\sqrt{2}$ sides apart, so the area is half the square of the diagonal.`,
    },
    edgeAsHeight: {
      label: 'Sloping edge used as the height',
      explanation: tex`You measured from the apex to a corner. The height of a right pyramid runs from the apex to the centre of the base, the midpoint of a diagonal.`,
    },
  },
  templates: [
    {
      id: 'midpoint',
      level: 1,
      generate(random) {
        const [middle, step] = [drawVector(random, 6), drawVector(random, 5)];
        const [A, B] = [subtractVectors(middle, step), addVectors(middle, step)];
        return {
          stem: tex`Find the midpoint of the line segment from ${formatPointOption(A)} to ${formatPointOption(B)}.`,
          ...createOptions(
            middle,
            {
              differenceHalved: step,
              sumNotHalved: scaleVector(middle, 2),
              displacementGiven: scaleVector(step, 2),
            },
            formatPointOption,
          ),
          solution: [
            tex`Add matching coordinates: ${formatPointOption(addVectors(A, B))}.`,
            tex`Halve each one: ${formatPointOption(middle)}.`,
          ],
        };
      },
      verify: ({ formulas: [A, B] }, option) =>
        isMidpoint(option.formula.values, [A.values, B.values]),
    },
    {
      id: 'distance',
      level: 2,
      allowsCalculator: true,
      generate(random) {
        const [A, step] = [drawVector(random, 7), drawVector(random, 6)];
        const B = addVectors(A, step);
        return {
          stem: tex`Find the distance between ${formatPointOption(A)} and ${formatPointOption(B)}.`,
          ...createMeasureOptions('units', {
            answer: Math.hypot(...step),
            rootOmitted: computeSquare(step),
            stepsAdded: sumValues(step.map(Math.abs)),
            coordinatesAdded: Math.hypot(...addVectors(A, B)),
          }),
          solution: [
            tex`The coordinates change by ${formatPointOption(step)}.`,
            math`\sqrt{${formatSquares(step)}} = \sqrt{${computeSquare(step)}} ${formatEquality(Math.hypot(...step), formatSignificant)}`,
          ],
        };
      },
      verify: ({ formulas: [A, B] }, option) =>
        isRoundedOption(option, measureDistance(A.values, B.values)),
    },
    {
      id: 'other-end-of-diameter',
      level: 3,
      generate(random) {
        const [middle, halfStep] = [drawVector(random, 7), drawVector(random, 3)];
        const step = scaleVector(halfStep, 2);
        const [A, B] = [subtractVectors(middle, step), addVectors(middle, step)];
        return {
          stem: tex`A sphere has centre ${formatPointOption(middle)}. One end of a diameter is ${formatPointOption(A)}. Find the other end.`,
          ...createOptions(
            B,
            {
              midpointAsEnd: addVectors(A, halfStep),
              sumNotHalved: step,
              differenceHalved: addVectors(A, scaleVector(middle, 2)),
            },
            formatPointOption,
          ),
          solution: [
            tex`The centre is the midpoint of the diameter. The step from the given end to the centre is ${formatPointOption(step)}.`,
            tex`The same step from the centre reaches ${formatPointOption(B)}.`,
          ],
        };
      },
      verify: ({ formulas: [middle, A] }, option) =>
        isMidpoint(middle.values, [A.values, option.formula.values]),
    },
    {
      id: 'unknown-coordinate',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [A, step] = [drawVector(random, 7), drawVector(random, 5).slice(1)];
        const [z, horizontalSum] = [A[2], sumValues(step.map(Math.abs))];
        const distance = horizontalSum + random.drawInteger(1, 4);
        const square = distance ** 2 - computeSquare(step);
        if (Number.isInteger(Math.sqrt(square))) return null;
        return {
          stem: tex`The distance between ${formatPointOption(A)} and ${formatPointOption([...addVectors(step, A), 'k'])} is $${distance}$. Find the larger possible value of $k$.`,
          ...createOptions(
            z + Math.sqrt(square),
            {
              rootOmitted: z + square,
              squaresAdded: z + Math.sqrt(distance ** 2 + computeSquare(step)),
              stepsAdded: z + distance - horizontalSum,
            },
            formatRoundedOption,
          ),
          solution: [
            math`${formatSquares(step)} + (${formatSum('k', -z)})^2 = ${distance}^2`,
            tex`$(${formatSum('k', -z)})^2 = ${square}$, so $k = ${z} \pm \sqrt{${square}}$.`,
            tex`The larger value is $${formatSignificant(z + Math.sqrt(square))}$.`,
          ],
        };
      },
      verify({ formulas: [A, B, distance] }, option) {
        const getExcess = (k) =>
          measureDistance(
            A.values,
            B.items.map((item) => item.evaluate({ k })),
          ) - distance.value;
        return isRoundedOption(option, findRoots(getExcess, -30, 30, 31).at(-1));
      },
    },
    {
      id: 'pyramid-from-coordinates',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [middle, halfDiagonal, axis] = [
          drawVector(random, 5),
          drawVector(random, 4),
          drawVector(random, 5),
        ];
        if (sumValues(axis.map((value, index) => value * halfDiagonal[index])) !== 0) return null;
        const [A, C, V] = [
          subtractVectors(middle, halfDiagonal),
          addVectors(middle, halfDiagonal),
          addVectors(middle, axis),
        ];
        const baseArea = 2 * computeSquare(halfDiagonal);
        const volume = (baseArea * Math.hypot(...axis)) / 3;
        return {
          stem: tex`A right pyramid has square base ABCD and apex V. A is ${formatPointOption(A)}, C is ${formatPointOption(C)} and V is ${formatPointOption(V)}. Find its volume. The diagram is not to scale.`,
          figure: createPyramidDiagram([1, 1, 1], {}, []),
          ...createMeasureOptions('units³', {
            answer: volume,
            diagonalAsSide: 2 * volume,
            edgeAsHeight: (baseArea * Math.hypot(...axis, ...halfDiagonal)) / 3,
            'volume-and-surface-area.thirdOmitted': 3 * volume,
          }),
          solution: [
            tex`$\mathrm{AC}^2 = ${2 * baseArea}$, so the square base has area $${baseArea}$.`,
            tex`The centre of the base is the midpoint of AC, ${formatPointOption(middle)}.`,
            tex`Its distance from V is $\sqrt{${computeSquare(axis)}} ${formatEquality(Math.hypot(...axis))}$.`,
            math`\frac{1}{3} \times ${baseArea} \times \sqrt{${computeSquare(axis)}} ${formatEquality(volume, formatSignificant)}`,
          ],
        };
      },
      // Finds the height from a sloping edge and integrates the square cross-sections.
      verify({ formulas: [A, C, V] }, option) {
        const diagonal = measureDistance(A.values, C.values);
        const height = Math.sqrt(measureDistance(A.values, V.values) ** 2 - diagonal ** 2 / 4);
        return isRoundedOption(
          option,
          integrate((z) => ((diagonal * z) / height) ** 2 / 2, 0, height),
        );
      },
    },
  ],
};
