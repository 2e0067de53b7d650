import { createDiagram, plotParametric } from '#authoring/figures.js';
import { formatSignificant, math, tex } from '#authoring/format.js';
import { findRoots, integrate, listIntegers, sumValues, toDegrees } from '#authoring/numerics.js';

import { getPolarPoint, measureArea, measureDistance, ORIGIN } from '../coordinates.js';
import { drawAngle, drawLabel, drawSide } from '../triangleDiagrams.js';
import { getSine } from '../trigonometry.js';
import { createMeasureOptions, formatUnrounded, isRoundedOption } from '../trigonometryAnswers.js';

const ARC_INTERVAL_COUNT = 4000;

/** Returns points along an arc that starts on the positive x-axis. */
function listArcPoints(radius, radians, intervalCount = ARC_INTERVAL_COUNT) {
  return listIntegers(0, intervalCount).map((index) =>
    getPolarPoint(radius, toDegrees((radians * index) / intervalCount)),
  );
}

function measurePath(points) {
  return sumValues(points.slice(1).map((point, index) => measureDistance(point, points[index])));
}

function createSectorDiagram(
  radius,
  radians,
  { angleLabel = `${radians}`, isSegment = false } = {},
) {
  const arc = listArcPoints(radius, radians, 30);
  const [start, end] = [arc[0], arc.at(-1)];
  const segmentNote = isSegment ? ' The region between chord AB and the arc is shaded.' : '';
  return createDiagram({
    description: `Sector OAB with radius ${radius} cm and angle ${angleLabel} radians at O.${segmentNote}`,
    points: [ORIGIN, ...arc],
    elements: [
      isSegment ? { type: 'polygon', points: arc, isFilled: true, tone: 'info' } : [],
      { type: 'curve', points: arc },
      drawSide(ORIGIN, start, `${radius} cm`),
      drawSide(end, ORIGIN),
      drawAngle(start, ORIGIN, end, angleLabel),
      drawLabel(ORIGIN, 'O', 'below-left'),
      drawLabel(start, 'A', 'below-right'),
      drawLabel(end, 'B', 'above-left'),
    ],
  });
}

function createOverlapDiagram(radii, halfAngles, chord) {
  const offsets = radii.map((radius, index) => radius * Math.cos(halfAngles[index]));
  const centers = [
    [-offsets[0], 0],
    [offsets[1], 0],
  ];
  const arcs = halfAngles.map((radians, index) =>
    plotParametric(
      (t) => getPolarPoint(radii[index], 180 * index + toDegrees(t), centers[index]),
      [-radians, radians],
    ),
  );
  const largestRadius = Math.max(...radii);
  return createDiagram({
    description:
      'Two circles cross at A and B. Their centres lie on opposite sides of the chord AB, and the overlap is shaded.',
    points: [
      [centers[0][0] - radii[0], -largestRadius],
      [centers[1][0] + radii[1], largestRadius],
    ],
    elements: [
      {
        type: 'polygon',
        points: arcs.flatMap(({ points }) => points),
        isFilled: true,
        tone: 'info',
      },
      centers.map((center, index) => ({ type: 'circle', center, radius: radii[index] })),
      centers.map((at) => ({ type: 'point', at })),
      drawSide([0, -chord / 2], [0, chord / 2], undefined, { isDashed: true }),
      drawLabel([0, chord / 2], 'A', 'above'),
      drawLabel([0, -chord / 2], 'B', 'below'),
    ],
  });
}

export default {
  id: 'arcs-and-sectors',
  title: 'Arcs, sectors and segments',
  syllabusCodes: ['SL 3.4'],
  misconceptions: {
    formulasSwapped: {
      label: 'Arc and area formulas swapped',
      explanation: tex`You mixed up the two sector formulas. The arc is a length, $r\theta$; the area has the radius squared, $\frac{1}{2}r^2\theta$.`,
    },
    radiansOverFullTurn: {
      label: 'Radians divided by 360',
      explanation: tex`You took the fraction $\frac{\theta}{360}$ of the circle, but $\theta$ is in radians. A full turn is $2\pi$, which leads to $r\theta$ and $\frac{1}{2}r^2\theta$.`,
    },
    arcAsPerimeter: {
      label: 'Arc and perimeter confused',
      explanation: tex`You treated the arc and the perimeter as the same thing. The arc is only the curved edge, $r\theta$; the perimeter adds the two radii.`,
    },
    halfOmitted: {
      label: 'The half left out of the area',
      explanation: tex`You left out the factor $\frac{1}{2}$, which doubles the area. A sector has area $\frac{1}{2}r^2\theta$, and the triangle inside it $\frac{1}{2}r^2\sin\theta$.`,
    },
    radiusNotSquared: {
      label: 'Radius not squared',
      explanation: tex`You used $\frac{1}{2}r\theta$, which is a length. An area needs the radius squared: $\frac{1}{2}r^2\theta$.`,
    },
    sectorAsSegment: {
      label: 'Sector used for the segment',
      explanation: tex`You used the area of a whole sector. A segment lies between the chord and the arc, so subtract the triangle, $\frac{1}{2}r^2\sin\theta$.`,
    },
    calculatorInDegrees: {
      label: 'Calculator in degree mode',
      explanation: tex`Your calculator read the angle in $\sin\theta$ as degrees, so the triangle came out far too small. Switch to radian mode when the angle is in radians.`,
    },
    halfAngleUsed: {
      label: 'Half the central angle used',
      explanation: tex`You used the angle from the right-angled triangle on half the chord. That is only half the angle at the centre, so double it before using the segment formula.`,
    },
  },
  templates: [
    {
      id: 'arc-length',
      level: 1,
      allowsCalculator: true,
      generate(random) {
        const [r, theta] = [random.drawInteger(3, 15), random.drawInteger(7, 26) / 10];
        return {
          stem: tex`A sector has radius $${r}$ cm and angle $${theta}$ radians. Find the length of arc AB.`,
          figure: createSectorDiagram(r, theta),
          ...createMeasureOptions('cm', {
            answer: r * theta,
            formulasSwapped: (r ** 2 * theta) / 2,
            radiansOverFullTurn: (theta / 360) * 2 * Math.PI * r,
            arcAsPerimeter: r * theta + 2 * r,
          }),
          solution: [tex`$l = r\theta = ${r} \times ${theta} = ${r * theta}$ cm`],
        };
      },
      verify: ({ numbers: [r, theta] }, option) =>
        isRoundedOption(option, measurePath(listArcPoints(r, theta))),
    },
    {
      id: 'sector-area',
      level: 2,
      allowsCalculator: true,
      generate(random) {
        const [r, theta] = [2 * random.drawInteger(2, 8), random.drawInteger(7, 26) / 10];
        const area = (r ** 2 * theta) / 2;
        return {
          stem: tex`A sector has radius $${r}$ cm and angle $${theta}$ radians. Find its area.`,
          figure: createSectorDiagram(r, theta),
          ...createMeasureOptions('cm²', {
            answer: area,
            formulasSwapped: r * theta,
            radiansOverFullTurn: (theta / 360) * Math.PI * r ** 2,
            halfOmitted: 2 * area,
            radiusNotSquared: area / r,
          }),
          solution: [
            math`A = \frac{1}{2}r^2\theta`,
            tex`$= \frac{1}{2} \times ${r}^2 \times ${theta} = ${area}$ cm²`,
          ],
        };
      },
      verify: ({ numbers: [r, theta] }, option) =>
        isRoundedOption(option, measureArea([ORIGIN, ...listArcPoints(r, theta)])),
    },
    {
      id: 'segment-area',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [r, theta] = [random.drawInteger(4, 15), random.drawInteger(11, 19) / 10];
        const sector = (r ** 2 * theta) / 2;
        const triangle = (r ** 2 * Math.sin(theta)) / 2;
        return {
          stem: tex`Sector OAB has radius $${r}$ cm and angle $${theta}$ radians. Find the area of the shaded segment.`,
          figure: createSectorDiagram(r, theta, { isSegment: true }),
          ...createMeasureOptions('cm²', {
            answer: sector - triangle,
            sectorAsSegment: sector,
            calculatorInDegrees: sector - (r ** 2 * getSine(theta)) / 2,
            halfOmitted: 2 * (sector - triangle),
          }),
          solution: [
            tex`Sector: $\frac{1}{2} \times ${r}^2 \times ${theta} = ${sector}$`,
            tex`Triangle: $\frac{1}{2} \times ${r}^2 \times \sin ${theta} \approx ${formatUnrounded(triangle)}$`,
            tex`The segment is the difference, $${formatSignificant(sector - triangle)}$ cm².`,
          ],
        };
      },
      verify: ({ numbers: [r, theta] }, option) =>
        isRoundedOption(option, measureArea(listArcPoints(r, theta))),
    },
    {
      id: 'area-from-perimeter',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [r, theta] = [2 * random.drawInteger(2, 6), random.drawInteger(3, 10) / 4];
        const arc = r * theta;
        const perimeter = arc + 2 * r;
        const area = (r * arc) / 2;
        return {
          stem: tex`A sector has radius $${r}$ cm and perimeter $${perimeter}$ cm. Find its area.`,
          figure: createSectorDiagram(r, theta, { angleLabel: 'θ' }),
          ...createMeasureOptions('cm²', {
            answer: area,
            arcAsPerimeter: (r * perimeter) / 2,
            halfOmitted: 2 * area,
            radiusNotSquared: area / r,
          }),
          solution: [
            tex`The arc is $${perimeter} - 2 \times ${r} = ${arc}$ cm.`,
            math`\theta = ${arc} \div ${r} = ${theta}`,
            tex`$A = \frac{1}{2} \times ${r}^2 \times ${theta} = ${area}$ cm²`,
          ],
        };
      },
      verify({ numbers: [r, perimeter] }, option) {
        const listOutline = (theta) => [ORIGIN, ...listArcPoints(r, theta, 1000), ORIGIN];
        const [theta] = findRoots((t) => measurePath(listOutline(t)) - perimeter, 0.1, 6, 3);
        return isRoundedOption(option, measureArea(listOutline(theta)));
      },
    },
    {
      id: 'overlapping-circles',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const radii = random.drawSample(listIntegers(5, 11), 2);
        const smallestRadius = Math.min(...radii);
        const chord = random.drawInteger(smallestRadius + 2, 2 * smallestRadius - 2);
        const halfAngles = radii.map((r) => Math.asin(chord / (2 * r)));
        const sumAreas = (getFactor) =>
          sumValues(radii.map((r, index) => (r ** 2 * getFactor(2 * halfAngles[index])) / 2));
        const area = sumAreas((theta) => theta - Math.sin(theta));
        return {
          stem: tex`Circles of radii $${radii[0]}$ cm and $${radii[1]}$ cm cross at A and B, where $\mathrm{AB} = ${chord}$ cm. Find the area of the shaded overlap.`,
          figure: createOverlapDiagram(radii, halfAngles, chord),
          ...createMeasureOptions('cm²', {
            answer: area,
            sectorAsSegment: sumAreas((theta) => theta),
            halfAngleUsed: sumAreas((theta) => theta / 2 - Math.sin(theta / 2)),
            calculatorInDegrees: sumAreas((theta) => theta - getSine(theta)),
            halfOmitted: 2 * area,
          }),
          solution: [
            tex`AB cuts the overlap into two segments, each of area $\frac{1}{2}r^2(\theta - \sin\theta)$.`,
            ...radii.map((r, index) => {
              const theta = 2 * halfAngles[index];
              return tex`For $r = ${r}$: $\sin\frac{\theta}{2} = ${chord / 2} \div ${r}$, so $\theta \approx ${formatUnrounded(theta)}$ and the area is $${formatUnrounded((r ** 2 * (theta - Math.sin(theta))) / 2)}$.`;
            }),
            tex`The total is $${formatSignificant(area)}$ cm².`,
          ],
        };
      },
      // Integrates the distance from the chord to each arc along the chord.
      verify({ numbers: [firstRadius, secondRadius, chord] }, option) {
        const getDepth = (r, y) => Math.sqrt(r ** 2 - y ** 2) - Math.sqrt(r ** 2 - chord ** 2 / 4);
        const getWidth = (y) => getDepth(firstRadius, y) + getDepth(secondRadius, y);
        return isRoundedOption(option, integrate(getWidth, -chord / 2, chord / 2));
      },
    },
  ],
};
