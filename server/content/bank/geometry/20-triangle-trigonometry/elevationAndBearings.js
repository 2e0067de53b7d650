import { createDiagram } from '#authoring/figures.js';
import { formatSignificant, math, tex } from '#authoring/format.js';
import { isClose, toDegrees } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import { getPolarPoint, measureDistance, ORIGIN } from '../coordinates.js';
import { drawAngle, drawLabel, drawSide } from '../triangleDiagrams.js';
import { getArccosine, getCosine, getSine, getTangent, normalizeDegrees } from '../trigonometry.js';
import { createMeasureOptions, formatUnrounded, isRoundedOption } from '../trigonometryAnswers.js';
import { constructFromAngles } from './triangleConstructions.js';

const padBearing = (degrees) => String(Math.round(normalizeDegrees(degrees))).padStart(3, '0');
const formatBearing = (degrees) => math`${padBearing(degrees)}^\circ`;
const followBearing = (start, distance, bearing) => getPolarPoint(distance, 90 - bearing, start);
const measureBearing = (from, to) =>
  normalizeDegrees(toDegrees(Math.atan2(to[0] - from[0], to[1] - from[1])));
const getThirdSide = (b, c, angle) => Math.sqrt(b ** 2 + c ** 2 - 2 * b * c * getCosine(angle));

/** Draws a journey from A to B to C that turns clockwise at B. */
function drawJourney(random) {
  const [first, second] = [random.drawInteger(6, 20), random.drawInteger(6, 20)];
  const [bearing, turn] = [
    5 * random.drawInteger(4, 14),
    5 * random.drawItem([8, 10, 12, 14, 22, 24]),
  ];
  return {
    first,
    second,
    bearing,
    turn,
    distance: getThirdSide(first, second, 180 - turn),
    text: tex`A boat sails $${first}$ km from A to B on a bearing of ${formatBearing(bearing)}, then $${second}$ km to C on a bearing of ${formatBearing(bearing + turn)}.`,
    steps: [
      tex`Sketch a north line at B. The boat turns through $${turn}^\circ$, so angle ABC is $${180 - turn}^\circ$.`,
      math`\mathrm{AC}^2 = ${first}^2 + ${second}^2 - 2 \times ${first} \times ${second}\cos ${180 - turn}^\circ`,
    ],
  };
}

const findJourneyEnd = ([first, firstBearing, second, secondBearing]) =>
  followBearing(followBearing(ORIGIN, first, firstBearing), second, secondBearing);

function createBearingDiagram(bearing) {
  const end = followBearing(ORIGIN, 1, bearing);
  const tips = [ORIGIN, end].map((point) => followBearing(point, 0.6, 0));
  return createDiagram({
    description: `North lines at A and B. AB is ${bearing}° clockwise from north at A.`,
    points: [ORIGIN, end, ...tips],
    elements: [
      [ORIGIN, end].map((point, index) =>
        drawSide(point, tips[index], undefined, { hasArrow: true, tone: 'muted' }),
      ),
      tips.map((tip) => drawLabel(tip, 'N', 'above')),
      drawSide(ORIGIN, end),
      drawAngle(end, ORIGIN, tips[0], `${padBearing(bearing)}°`),
      drawLabel(ORIGIN, 'A', 'left'),
      drawLabel(end, 'B', 'right'),
    ],
  });
}

function createTowerDiagram(farAngle, nearAngle, gap) {
  const [far, near] = [farAngle, nearAngle].map((angle) => [-1 / getTangent(angle), 0]);
  const top = [0, 1];
  return createDiagram({
    description: `A and B are ${gap} m apart, in line with the foot of a tower. The top is at ${farAngle}° from A and ${nearAngle}° from B.`,
    points: [far, top],
    elements: [
      drawSide(far, near, `${gap} m`),
      drawSide(near, ORIGIN),
      drawSide(ORIGIN, top, 'h'),
      [far, near].map((point) => drawSide(point, top, undefined, { isDashed: true })),
      drawAngle(ORIGIN, far, top, `${farAngle}°`),
      drawAngle(ORIGIN, near, top, `${nearAngle}°`),
      drawAngle(top, ORIGIN, far, '90°'),
      drawLabel(far, 'A', 'below'),
      drawLabel(near, 'B', 'below'),
    ],
  });
}

export default {
  id: 'elevation-and-bearings',
  title: 'Elevation, depression and bearings',
  syllabusCodes: ['SL 3.3'],
  misconceptions: {
    pointsSwapped: {
      label: 'Bearing taken from the wrong point',
      explanation: tex`You gave the bearing for the opposite direction. Draw the north line at the point that follows the word "from"; the two directions differ by $180^\circ$.`,
    },
    measuredAnticlockwise: {
      label: 'Bearing measured anticlockwise',
      explanation: tex`You measured anticlockwise from north. A bearing always turns clockwise, even when that is the long way round.`,
    },
    subtractedFromFullTurn: {
      label: 'Return bearing as 360° minus the bearing',
      explanation: tex`You subtracted the outward bearing from $360^\circ$, which reflects it in the north line. Going back is a half turn, so add or subtract $180^\circ$.`,
    },
    measuredFromVertical: {
      label: 'Angle measured from the vertical',
      explanation: tex`You placed the angle against the vertical. Angles of elevation and depression are both measured from the horizontal.`,
    },
    lineOfSightGiven: {
      label: 'Line of sight given',
      explanation: tex`You found the sloping line of sight. Mark the required length on your sketch: here it is horizontal or vertical.`,
    },
    turnAsInteriorAngle: {
      label: 'Change of course used as the angle',
      explanation: tex`You used the difference of the bearings as the angle in the triangle. That is the exterior angle, so subtract it from $180^\circ$.`,
    },
    distancesAdded: {
      label: 'Length of the route given',
      explanation: tex`You added the stages of the journey. The direct distance is the third side of a triangle, so sketch the route and join the end to the start.`,
    },
    directionIgnored: {
      label: 'Opposite directions added',
      explanation: tex`You added the northward and southward distances. They are in opposite directions, so subtract them before using Pythagoras.`,
    },
    gapAsBase: {
      label: 'Gap used as the whole base',
      explanation: tex`You used the gap between the two points as the distance to the tower. That distance is unknown, so first solve the triangle formed by the two points and the top.`,
    },
  },
  templates: [
    {
      id: 'return-bearing',
      level: 1,
      generate(random) {
        const bearing = random.drawInteger(50, 140);
        if (Math.abs(bearing - 90) < 5) return null;
        return {
          stem: tex`The bearing of B from A is ${formatBearing(bearing)}. Find the bearing of A from B.`,
          figure: createBearingDiagram(bearing),
          ...createOptions(
            bearing + 180,
            {
              pointsSwapped: bearing,
              measuredAnticlockwise: 180 - bearing,
              subtractedFromFullTurn: 360 - bearing,
            },
            formatBearing,
          ),
          solution: [
            tex`Facing back along the line is a half turn.`,
            math`${bearing}^\circ + 180^\circ = ${bearing + 180}^\circ`,
          ],
        };
      },
      verify: ({ numbers: [bearing] }, option) =>
        isClose(option.numbers[0], measureBearing(followBearing(ORIGIN, 1, bearing), ORIGIN)),
    },
    {
      id: 'angle-of-depression',
      level: 2,
      allowsCalculator: true,
      generate(random) {
        const [height, angle] = [5 * random.drawInteger(6, 24), random.drawInteger(18, 40)];
        const distance = height / getTangent(angle);
        return {
          stem: tex`From the top of a vertical cliff $${height}$ m high, the angle of depression of a boat is $${angle}^\circ$. How far is the boat from the foot of the cliff?`,
          ...createMeasureOptions('m', {
            answer: distance,
            measuredFromVertical: height * getTangent(angle),
            lineOfSightGiven: height / getSine(angle),
            'right-triangle-ratios.calculatorInRadians': height / Math.tan(angle),
          }),
          solution: [
            tex`The angle of elevation from the boat is also $${angle}^\circ$, and the cliff is opposite it.`,
            tex`$d = \frac{${height}}{\tan ${angle}^\circ} \approx ${formatSignificant(distance)}$ m`,
          ],
        };
      },
      verify({ numbers: [height, angle] }, option) {
        const [, , top] = constructFromAngles({ c: 1, A: angle, B: 90 });
        return isRoundedOption(option, height / top[1]);
      },
    },
    {
      id: 'compass-walk',
      level: 2,
      allowsCalculator: true,
      generate(random) {
        const [north, east, south] = [
          random.drawInteger(7, 14),
          random.drawInteger(3, 9),
          random.drawInteger(2, 5),
        ];
        const distance = Math.hypot(north - south, east);
        return {
          stem: tex`A hiker walks $${north}$ km north, $${east}$ km east and then $${south}$ km south. How far is she from her starting point?`,
          ...createMeasureOptions('km', {
            answer: distance,
            distancesAdded: north + east + south,
            directionIgnored: Math.hypot(north + south, east),
            'cosine-rule.rootOmitted': distance ** 2,
          }),
          solution: [
            tex`She ends $${north - south}$ km north and $${east}$ km east of the start.`,
            tex`$\sqrt{${north - south}^2 + ${east}^2} \approx ${formatSignificant(distance)}$ km`,
          ],
        };
      },
      verify({ numbers }, option) {
        const end = numbers.reduce(
          (point, distance, index) => followBearing(point, distance, 90 * index),
          ORIGIN,
        );
        return isRoundedOption(option, measureDistance(ORIGIN, end));
      },
    },
    {
      id: 'journey-distance',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const { first, second, turn, distance, text, steps } = drawJourney(random);
        return {
          stem: tex`${text} Find the distance AC.`,
          ...createMeasureOptions('km', {
            answer: distance,
            turnAsInteriorAngle: getThirdSide(first, second, turn),
            distancesAdded: first + second,
            'cosine-rule.pythagorasUsed': Math.hypot(first, second),
          }),
          solution: [...steps, tex`$\mathrm{AC} \approx ${formatSignificant(distance)}$ km`],
        };
      },
      verify: ({ numbers }, option) =>
        isRoundedOption(option, measureDistance(ORIGIN, findJourneyEnd(numbers))),
    },
    {
      id: 'tower-height',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [far, near, gap] = [
          random.drawInteger(26, 34),
          random.drawInteger(46, 56),
          5 * random.drawInteger(4, 16),
        ];
        const lineOfSight = (gap * getSine(far)) / getSine(near - far);
        const height = lineOfSight * getSine(near);
        return {
          stem: tex`From A, the angle of elevation of the top of a tower is $${far}^\circ$. From B, $${gap}$ m closer on level ground, it is $${near}^\circ$. Find the height of the tower.`,
          figure: createTowerDiagram(far, near, gap),
          ...createMeasureOptions('m', {
            answer: height,
            gapAsBase: gap * getTangent(far),
            lineOfSightGiven: lineOfSight,
            'right-triangle-ratios.anglesSubtracted': gap * getTangent(near - far),
          }),
          solution: [
            tex`Call the top T. Angle ATB is $${near}^\circ - ${far}^\circ = ${near - far}^\circ$.`,
            math`\mathrm{BT} = \frac{${gap}\sin ${far}^\circ}{\sin ${near - far}^\circ} \approx ${formatUnrounded(lineOfSight)}`,
            tex`$h = \mathrm{BT}\sin ${near}^\circ \approx ${formatSignificant(height)}$ m`,
          ],
        };
      },
      verify({ numbers: [far, gap, near] }, option) {
        const [, , top] = constructFromAngles({ c: gap, A: far, B: 180 - near });
        return isRoundedOption(option, top[1]);
      },
    },
    {
      id: 'bearing-to-start',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const { first, second, bearing, turn, distance, text, steps } = drawJourney(random);
        const getAngleAtStart = (side) =>
          getArccosine((first ** 2 + side ** 2 - second ** 2) / (2 * first * side));
        const angle = getAngleAtStart(distance);
        const outward = bearing + angle;
        // A bearing close to half a degree would round either way.
        if (Math.abs(outward - Math.round(outward)) > 0.4) return null;
        return {
          stem: tex`${text} Find the bearing of A from C, to the nearest degree.`,
          ...createOptions(
            outward + 180,
            {
              pointsSwapped: outward,
              measuredAnticlockwise: 180 - outward,
              subtractedFromFullTurn: 360 - outward,
              turnAsInteriorAngle:
                bearing + getAngleAtStart(getThirdSide(first, second, turn)) + 180,
            },
            formatBearing,
          ),
          solution: [
            ...steps,
            tex`$\mathrm{AC} \approx ${formatUnrounded(distance)}$, and the cosine rule gives angle BAC $\approx ${formatSignificant(angle)}^\circ$.`,
            tex`The bearing of C from A is $${bearing}^\circ + ${formatSignificant(angle)}^\circ$, or ${formatBearing(outward)}.`,
            tex`Add $180^\circ$ for the bearing of A from C: ${formatBearing(outward + 180)}.`,
          ],
        };
      },
      verify: ({ numbers }, option) =>
        option.numbers[0] === Math.round(measureBearing(findJourneyEnd(numbers), ORIGIN)),
    },
  ],
};
