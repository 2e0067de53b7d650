import { createDiagram } from '#authoring/figures.js';
import { formatSignificant, math, tex } from '#authoring/format.js';
import { findRoots, isSameSet, listIntegers } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import {
  getPolarPoint,
  measureAngle,
  measureArea,
  measureDistance,
  ORIGIN,
} from '../coordinates.js';
import { createTriangleDiagram, drawAngle, drawLabel, drawSide } from '../triangleDiagrams.js';
import { getArcsine, getCosine, getSine } from '../trigonometry.js';
import { createMeasureOptions, formatUnrounded, isRoundedOption } from '../trigonometryAnswers.js';

/** Draws an angle `A` and sides `a` and `b` that fit two triangles. `B` is the acute solution. */
function drawAmbiguousTriangle(random) {
  const [A, b] = [random.drawInteger(24, 38), random.drawInteger(10, 20)];
  const a = random.drawInteger(Math.ceil(1.15 * b * getSine(A)), b - 2);
  return { A, a, b, B: getArcsine((b * getSine(A)) / a) };
}

/** Returns the positions of B on the x-axis that are at distance `a` from C, nearest to A first. */
function findVertices(A, b, a) {
  const vertexC = getPolarPoint(b, A);
  const roots = findRoots((x) => measureDistance([x, 0], vertexC) - a, 1e-3, 2 * (a + b));
  return roots.map((x) => [x, 0]);
}

const formatGivens = ({ A, a, b }) =>
  tex`In triangle ABC, $\hat{A} = ${A}^\circ$, $\mathrm{AC} = ${b}$ cm and $\mathrm{BC} = ${a}$ cm.`;

const formatSineRuleStep = ({ A, a, b, B }) =>
  tex`$\sin B = \frac{${b}\sin ${A}^\circ}{${a}}$, so $B \approx ${formatUnrounded(B)}^\circ$ or $${formatUnrounded(180 - B)}^\circ$.`;

export default {
  id: 'ambiguous-case',
  title: 'The ambiguous case of the sine rule',
  syllabusCodes: ['SL 3.5'],
  misconceptions: {
    obtuseAngleOmitted: {
      label: 'Only the acute angle considered',
      explanation: tex`You used only the acute angle, the one that a calculator gives. Its supplement, $180^\circ$ minus that angle, has the same sine and can also lie in a triangle.`,
    },
    rightAngleAdded: {
      label: '90° added to get the obtuse angle',
      explanation: tex`You added $90^\circ$ to the acute angle, which changes its sine. The obtuse angle with the same sine is $180^\circ$ minus the acute one.`,
    },
    subtractedFromFullTurn: {
      label: 'Subtracted from 360°',
      explanation: tex`You subtracted the angle from $360^\circ$, which keeps the cosine but not the sine. Subtract from $180^\circ$; no angle of a triangle can be larger than that.`,
    },
    sidesMismatched: {
      label: 'Sides paired with the wrong angles',
      explanation: tex`You swapped the two sides in the sine rule. Each side goes with the angle opposite it: $\frac{\sin B}{b} = \frac{\sin A}{a}$.`,
    },
    angleNotIncluded: {
      label: 'Area from the wrong angle',
      explanation: tex`You put the given angle into $\frac{1}{2}ab\sin C$, but it is not between the two known sides. Find the angle between them first.`,
    },
    heightFromCosine: {
      label: 'Shortest distance found with cosine',
      explanation: tex`You used cosine for the perpendicular distance from C to the line. That distance is opposite the angle at A, so it is $\mathrm{AC} \times \sin A$.`,
    },
    secondTriangleNotChecked: {
      label: 'Second triangle assumed to exist',
      explanation: tex`You assumed that two angles with the same sine always give two triangles. Once BC is as long as AC, the obtuse angle and $\hat{A}$ add up to $180^\circ$ or more, so only one triangle is left.`,
    },
    diameterAsChord: {
      label: 'Diameter used for the chord',
      explanation: tex`You used twice the range, as if the course passed through C. It passes to one side, so use the two possible triangles to find where it enters and leaves the circle.`,
    },
    heightNotChecked: {
      label: 'Side too short to reach',
      explanation: tex`You checked only that BC is shorter than AC. It must also be long enough to reach the base, so it must exceed the height $\mathrm{AC} \times \sin A$.`,
    },
  },
  templates: [
    {
      id: 'angles-with-equal-sine',
      level: 1,
      generate(random) {
        const angle = random.drawInteger(15, 80);
        const formatAngles = (angles) => angles.map((value) => math`${value}^\circ`).join(' or ');
        return {
          stem: tex`An angle $B$ of a triangle satisfies $\sin B = \sin ${angle}^\circ$. Find all possible values of $B$.`,
          ...createOptions(
            [angle, 180 - angle],
            {
              obtuseAngleOmitted: [angle],
              rightAngleAdded: [angle, 90 + angle],
              subtractedFromFullTurn: [angle, 360 - angle],
            },
            formatAngles,
          ),
          solution: [
            tex`The points at $\theta$ and $180^\circ - \theta$ on the unit circle have the same height.`,
            tex`So $B = ${angle}^\circ$ or $B = 180^\circ - ${angle}^\circ = ${180 - angle}^\circ$.`,
          ],
        };
      },
      verify: ({ formulas: [, equation] }, option) =>
        isSameSet(
          option.formulas.map(({ value }) => value),
          findRoots(equation.toResidual('B'), 0, Math.PI),
        ),
    },
    {
      id: 'obtuse-angle',
      level: 2,
      allowsCalculator: true,
      generate(random) {
        const triangle = drawAmbiguousTriangle(random);
        const { A, a, b, B } = triangle;
        const c = (a * getSine(B - A)) / getSine(A);
        if (c < 0.35 * b) return null;
        return {
          stem: tex`${formatGivens(triangle)} Find the obtuse angle $\hat{B}$.`,
          figure: createTriangleDiagram({ b, c, A }, { A: `${A}°`, AC: `${b} cm`, BC: `${a} cm` }),
          ...createMeasureOptions('°', {
            answer: 180 - B,
            obtuseAngleOmitted: B,
            rightAngleAdded: 90 + B,
            sidesMismatched: 180 - getArcsine((a * getSine(A)) / b),
          }),
          solution: [
            formatSineRuleStep(triangle),
            tex`The obtuse value is $${formatSignificant(180 - B)}^\circ$.`,
          ],
        };
      },
      verify: ({ numbers: [A, b, a] }, option) =>
        isRoundedOption(
          option,
          measureAngle(ORIGIN, findVertices(A, b, a)[0], getPolarPoint(b, A)),
        ),
    },
    {
      id: 'smallest-area',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const triangle = drawAmbiguousTriangle(random);
        const { A, a, b, B } = triangle;
        const getArea = (C) => (a * b * getSine(C)) / 2;
        return {
          stem: tex`${formatGivens(triangle)} Find the smallest possible area of the triangle.`,
          ...createMeasureOptions('cm²', {
            answer: getArea(B - A),
            obtuseAngleOmitted: getArea(180 - A - B),
            rightAngleAdded: getArea(90 - A - B),
            angleNotIncluded: getArea(A),
          }),
          solution: [
            formatSineRuleStep(triangle),
            tex`Then $C \approx ${formatUnrounded(180 - A - B)}^\circ$ or $${formatUnrounded(B - A)}^\circ$, and the second has the smaller sine.`,
            tex`$\frac{1}{2} \times ${a} \times ${b} \times \sin ${formatUnrounded(B - A)}^\circ \approx ${formatSignificant(getArea(B - A))}$ cm²`,
          ],
        };
      },
      verify: ({ numbers: [A, b, a] }, option) =>
        isRoundedOption(
          option,
          measureArea([ORIGIN, findVertices(A, b, a)[0], getPolarPoint(b, A)]),
        ),
    },
    {
      id: 'count-ambiguous-lengths',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [A, b] = [random.drawItem([35, 40, 50, 55, 65]), random.drawInteger(12, 30)];
        const maximum = 10 * random.drawInteger(4, 6);
        const height = b * getSine(A);
        const countIntegers = (lowerBound, upperBound) => upperBound - 1 - Math.floor(lowerBound);
        if (countIntegers(height, b) < 2) return null;
        return {
          stem: tex`In triangle ABC, $\hat{A} = ${A}^\circ$, $\mathrm{AC} = ${b}$ and $\mathrm{BC} = k$, where $k$ is a positive integer less than $${maximum}$. For how many values of $k$ are there two possible triangles?`,
          ...createOptions(
            countIntegers(height, b),
            {
              heightFromCosine: countIntegers(b * getCosine(A), b),
              secondTriangleNotChecked: countIntegers(height, maximum),
              heightNotChecked: countIntegers(0, b),
            },
            (count) => math`${count}`,
          ),
          solution: [
            tex`B lies where a circle of radius $k$ about C crosses the base line from A.`,
            tex`It crosses the line twice when $k > ${b}\sin ${A}^\circ \approx ${formatUnrounded(height)}$.`,
            tex`Both crossings are on the correct side of A only while $k < ${b}$.`,
            tex`So $k$ runs from $${Math.ceil(height)}$ to $${b - 1}$, which is $${countIntegers(height, b)}$ values.`,
          ],
        };
      },
      verify: ({ numbers: [A, b, maximum] }, option) =>
        option.formula.isEqualTo(
          listIntegers(1, maximum - 1).filter((k) => findVertices(A, b, k).length === 2).length,
        ),
    },
    {
      id: 'time-in-range',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const triangle = drawAmbiguousTriangle(random);
        const { A, a, b, B } = triangle;
        const speed = random.drawInteger(12, 28);
        const getDistance = (angleB) => (a * getSine(180 - A - angleB)) / getSine(A);
        const [near, far] = [getDistance(180 - B), getDistance(B)];
        const getMinutes = (distance) => (60 * distance) / speed;
        const [lighthouse, end] = [getPolarPoint(b, A), [1.2 * b, 0]];
        return {
          stem: tex`A ship leaves A on a straight course at $${A}^\circ$ to the direction of a lighthouse C, which is $${b}$ km from A. The light can be seen from up to $${a}$ km away. The ship sails at $${speed}$ km/h. For how long can the light be seen?`,
          figure: createDiagram({
            description: `The ship's course leaves A at ${A}° to AC, which is ${b} km long.`,
            points: [ORIGIN, lighthouse, end],
            elements: [
              drawSide(ORIGIN, end, 'course', { hasArrow: true }),
              drawSide(lighthouse, ORIGIN, `${b} km`, { isDashed: true }),
              drawAngle(end, ORIGIN, lighthouse, `${A}°`),
              drawLabel(ORIGIN, 'A', 'left'),
              { type: 'point', at: lighthouse, label: 'C' },
            ],
          }),
          ...createMeasureOptions('minutes', {
            answer: getMinutes(far - near),
            obtuseAngleOmitted: getMinutes(far),
            rightAngleAdded: A + B < 90 ? getMinutes(far - getDistance(90 + B)) : null,
            diameterAsChord: getMinutes(2 * a),
          }),
          solution: [
            tex`Let B be a point of the course with $\mathrm{BC} = ${a}$.`,
            formatSineRuleStep(triangle),
            tex`The sine rule then gives $\mathrm{AB} \approx ${formatUnrounded(far)}$ or $${formatUnrounded(near)}$ km, and the light is seen between these points.`,
            tex`$${formatUnrounded(far - near)} \div ${speed} \times 60 \approx ${formatSignificant(getMinutes(far - near))}$ minutes`,
          ],
        };
      },
      verify: ({ numbers: [A, b, a, speed] }, option) =>
        isRoundedOption(option, (60 * measureDistance(...findVertices(A, b, a))) / speed),
    },
  ],
};
