import {
  createFraction,
  formatFixed,
  formatPiMultiple,
  formatRadians,
  formatSignificant,
  math,
  tex,
} from '#authoring/format.js';
import { findRoots, isClose, toDegrees, toRadians } from '#authoring/numerics.js';
import { isValueOfStem } from '#authoring/verifiers.js';

import { normalizeDegrees, SPECIAL_ANGLES } from '../trigonometry.js';
import { createAngleVariant, createMeasureOptions, isAtAngle } from '../trigonometryAnswers.js';

const isAtStemAngle = (stem, option) => isAtAngle(option, stem.formula.value);

export default {
  id: 'radian-measure',
  title: 'Degrees and radians',
  syllabusCodes: ['SL 3.4'],
  misconceptions: {
    piAsFullTurn: {
      label: 'π taken as a full turn',
      explanation: tex`You used $\pi = 360^\circ$. A full turn is $2\pi$ radians, so $\pi$ is only half a turn, $180^\circ$.`,
    },
    directionReversed: {
      label: 'Clockwise and anticlockwise swapped',
      explanation: tex`You turned the right amount in the wrong direction. From $(1, 0)$, a positive, anticlockwise turn starts upwards and a negative, clockwise turn starts downwards.`,
    },
    radiansReadAsDegrees: {
      label: 'Radians read as degrees',
      explanation: tex`You used the number of radians as if it were a number of degrees. One radian is about $57^\circ$, so multiply by $\frac{180}{\pi}$ first.`,
    },
    measuredAsBearing: {
      label: 'Measured like a bearing',
      explanation: tex`You measured clockwise from the top, as for a bearing. On the unit circle, angles start at the positive $x$-axis and increase anticlockwise.`,
    },
    factorInverted: {
      label: 'Conversion factor upside down',
      explanation: tex`You used the factor for the opposite conversion. Multiply by $\frac{\pi}{180}$ to get radians, and by $\frac{180}{\pi}$ to get degrees.`,
    },
    piOmitted: {
      label: 'π left out of the conversion',
      explanation: tex`You divided by $180$ and stopped. That counts half turns, and each half turn is $\pi$ radians, so multiply by $\pi$ too.`,
    },
    piInserted: {
      label: 'Number read as a multiple of π',
      explanation: tex`You multiplied by $180^\circ$, as if the number were followed by $\pi$. Radians need not contain $\pi$: one radian is $\frac{180^\circ}{\pi}$.`,
    },
    arcLengthAsAngle: {
      label: 'Arc length used as the angle',
      explanation: tex`You used the distance along the circle as the angle. That works only when the radius is $1$; in general $\theta = \frac{l}{r}$.`,
    },
    ratesSubtracted: {
      label: 'Opposite turns subtracted',
      explanation: tex`You subtracted the two rates, as if one point were chasing the other. They move in opposite directions, so their angles add up to one full turn between meetings.`,
    },
  },
  templates: [
    {
      id: 'locate-pi-multiple',
      level: 1,
      kind: 'unit_circle',
      generate(random) {
        const angle = random.drawItem([...SPECIAL_ANGLES, 90, 270, 36, 72, 108, 144]);
        return createAngleVariant({
          stem: tex`Move the point to the angle $\displaystyle ${formatRadians(angle)}$ on the unit circle.`,
          answer: angle,
          distractors: {
            piAsFullTurn: 2 * angle,
            directionReversed: -angle,
            radiansReadAsDegrees: toRadians(angle),
            measuredAsBearing: 90 - angle,
          },
          solution: [
            tex`$\pi$ radians is $180^\circ$.`,
            tex`$${createFraction(angle, 180)} \times 180^\circ = ${angle}^\circ$, anticlockwise from the positive $x$-axis.`,
          ],
        });
      },
      verify: isAtStemAngle,
    },
    {
      id: 'degrees-to-radians',
      level: 2,
      generate(random) {
        const angle = random.drawItem([10, 12, 15]) * random.drawInteger(2, 23);
        if (angle % 90 === 0) return null;
        return {
          stem: tex`Write $${angle}^\circ$ in radians.`,
          answer: math`${formatRadians(angle)}`,
          distractors: {
            piAsFullTurn: math`${formatPiMultiple(angle, 360)}`,
            factorInverted: math`\frac{${180 * angle}}{\pi}`,
            piOmitted: math`${createFraction(angle, 180)}`,
          },
          solution: [
            tex`$180^\circ$ is $\pi$ radians, so multiply by $\frac{\pi}{180}$.`,
            math`${angle} \times \frac{\pi}{180} = ${formatRadians(angle)}`,
          ],
        };
      },
      verify: isValueOfStem,
    },
    {
      id: 'radians-to-degrees',
      level: 2,
      allowsCalculator: true,
      generate(random) {
        const radians = random.drawInteger(3, 29) / 10;
        return {
          stem: tex`Write $${radians}$ radians in degrees.`,
          ...createMeasureOptions('°', {
            answer: toDegrees(radians),
            piAsFullTurn: 2 * toDegrees(radians),
            piInserted: 180 * radians,
            factorInverted: toRadians(radians),
          }),
          solution: [
            tex`$\pi$ radians is $180^\circ$, so multiply by $\frac{180}{\pi}$.`,
            math`${radians} \times \frac{180^\circ}{\pi} \approx ${formatSignificant(toDegrees(radians))}^\circ`,
          ],
        };
      },
      verify: (stem, option) => isClose(option.formula.value, stem.formula.value, 5e-3),
    },
    {
      id: 'locate-decimal-radians',
      level: 3,
      kind: 'unit_circle',
      allowsCalculator: true,
      generate(random) {
        const radians = random.drawSigned(12, 95) / 10;
        const angle = toDegrees(radians);
        return createAngleVariant({
          stem: tex`Move the point to the angle $${radians}$ radians on the unit circle.`,
          answer: angle,
          distractors: {
            piAsFullTurn: 2 * angle,
            directionReversed: -angle,
            radiansReadAsDegrees: radians,
            piInserted: 180 * radians,
          },
          solution: [
            math`${radians} \times \frac{180^\circ}{\pi} \approx ${formatFixed(angle, 0)}^\circ`,
            tex`A turn of $${formatFixed(Math.abs(angle), 0)}^\circ$ ${radians > 0 ? 'anticlockwise' : 'clockwise'} from $(1, 0)$ ends at $${formatFixed(normalizeDegrees(angle), 0)}^\circ$ on the circle.`,
          ],
        });
      },
      verify: isAtStemAngle,
    },
    {
      id: 'angle-from-distance',
      level: 4,
      kind: 'unit_circle',
      generate(random) {
        const radius = random.drawInteger(8, 30);
        const turn = random.drawItem(SPECIAL_ANGLES) + random.drawItem([0, 360]);
        const distance = formatRadians(radius * turn);
        return createAngleVariant({
          stem: tex`A runner starts at the right-hand end of a circular track of radius $${radius}$ m and runs $${distance}$ m clockwise. Move the point to where the runner stops.`,
          answer: -turn,
          distractors: {
            directionReversed: turn,
            arcLengthAsAngle: -radius * turn,
            piAsFullTurn: -2 * turn,
            radiansReadAsDegrees: -toRadians(turn),
          },
          solution: [
            math`\theta = \frac{l}{r} = ${distance} \div ${radius} = ${formatRadians(turn)}`,
            tex`That is $${turn}^\circ$ clockwise, which ends at $${normalizeDegrees(-turn)}^\circ$ on the circle.`,
          ],
        });
      },
      verify: ({ formulas: [radius, distance] }, option) =>
        isAtAngle(option, -distance.value / radius.value),
    },
    {
      id: 'meeting-point',
      level: 5,
      kind: 'unit_circle',
      generate(random) {
        const [rateP, rateQ] = random.drawSample([10, 15, 18, 20, 30, 36, 45, 60, 90], 2);
        const meetingCount = random.drawInteger(2, 5);
        const angle = (360 * meetingCount * rateP) / (rateP + rateQ);
        if (!Number.isInteger(angle)) return null;
        const time = createFraction(360 * meetingCount, rateP + rateQ);
        return createAngleVariant({
          stem: tex`Particles P and Q leave $(1, 0)$ together and move round the unit circle. P turns anticlockwise at $${formatRadians(rateP)}$ radians per second, and Q clockwise at $${formatRadians(rateQ)}$ radians per second. Move the point to where they are when they have met $${meetingCount}$ times since leaving.`,
          answer: angle,
          distractors: {
            directionReversed: -angle,
            ratesSubtracted: (360 * meetingCount * rateP) / Math.abs(rateP - rateQ),
            radiansReadAsDegrees: toRadians(angle),
          },
          solution: [
            tex`They meet each time their angles add up to another $2\pi$.`,
            tex`$\left(${formatRadians(rateP)} + ${formatRadians(rateQ)}\right)t = ${2 * meetingCount}\pi$, so $t = ${time}$.`,
            tex`P has turned $${formatRadians(rateP)} \times ${time} = ${formatRadians(angle)}$, which ends at $${normalizeDegrees(angle)}^\circ$ on the circle.`,
          ],
        });
      },
      // The signed chord PQ changes sign at each meeting.
      verify({ formulas: [, rateP, rateQ, meetingCount] }, option) {
        const getChord = (t) => 2 * Math.sin((rateP.value * t + rateQ.value * t) / 2);
        const times = findRoots(getChord, 0.1, 100);
        return isAtAngle(option, -rateQ.value * times[meetingCount.value - 1]);
      },
    },
  ],
};
