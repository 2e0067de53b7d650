import { formatDecimal, formatIntegral } from '#authoring/apNotation.js';
import {
  createFraction,
  formatFixed,
  formatPiMultiple,
  formatSum,
  math,
  tex,
} from '#authoring/format.js';
import { findRoots, integrate, sumValues } from '#authoring/numerics.js';
import { isDecimalOf } from '#authoring/verifiers.js';

import {
  COSINE,
  createCurveGraph,
  integrateHalfSquare,
  measureSweptArea,
  plotPolar,
  shadePolar,
  SINE,
  THETA,
} from './planeCurves.js';

const FULL_TURN = [0, 2 * Math.PI];

const readRadii = ({ formulas }) =>
  formulas.slice(0, 2).map((formula) => formula.toFunction('theta'));
const findCrossings = ([first, second], range) =>
  findRoots((theta) => first(theta) - second(theta), ...range, 31);
const measureBetween = ([outer, inner], range) =>
  measureSweptArea(outer, range) - measureSweptArea(inner, range);

/** Draws the limaçon r = a + b cos(theta) and a circle r = c that crosses it at `crossing`. */
function drawLimaconAndCircle(random) {
  const [a, b] = [random.drawInteger(3, 6), random.drawInteger(2, 4)];
  const c = a + random.drawSigned(1, b - 1);
  if (b > a || c < 2) return null;
  const [getLimacon, getCircle] = [(theta) => a + b * Math.cos(theta), () => c];
  const crossing = Math.acos((c - a) / b);
  return {
    c,
    getLimacon,
    getCircle,
    crossing,
    limacon: formatSum(a, [b, COSINE]),
    curves: [plotPolar(getLimacon), plotPolar(getCircle, FULL_TURN, { tone: 'text' })],
    crossingStep: tex`The curves meet where $\cos(\theta) = ${createFraction(c - a, b)}$, at $\theta = \pm\alpha$ with $\alpha \approx ${formatFixed(crossing, 4)}$.`,
  };
}

export default {
  id: 'bc-area-between-polar-curves',
  title: 'Area between polar curves',
  syllabusCodes: ['BC 9.9'],
  misconceptions: {
    differenceSquared: {
      label: 'Difference of the radii squared',
      explanation: tex`You integrated $\frac{1}{2}(R - r)^{2}$. The region is one sector with another removed, so square each radius first: $\frac{1}{2}(R^{2} - r^{2})$.`,
    },
    radiiSubtracted: {
      label: 'Radii subtracted as for Cartesian curves',
      explanation: tex`You integrated $R - r$, like top minus bottom. Polar regions are built from sectors, so integrate $\frac{1}{2}(R^{2} - r^{2})$.`,
    },
    innerCurveIgnored: {
      label: 'Inner region not removed',
      explanation: tex`You used only the outer curve, which sweeps all the way from the pole. Subtract the part that lies inside the inner curve.`,
    },
    wrongSymmetry: {
      label: 'Second angle from the wrong symmetry',
      explanation: tex`You found the second angle with the symmetry of the other function. Equal sines occur at $\theta$ and $\pi - \theta$, and equal cosines at $\theta$ and $2\pi - \theta$.`,
    },
    exactValuesExchanged: {
      label: 'Sine and cosine values exchanged',
      explanation: tex`You took the acute angle from the other function. Remember that $\sin\frac{\pi}{6} = \frac{1}{2}$ and $\cos\frac{\pi}{3} = \frac{1}{2}$.`,
    },
    signOfRatioIgnored: {
      label: 'Negative value treated as positive',
      explanation: tex`You solved as if the sine or cosine were positive. It is negative here, which puts the angles in the other two quadrants.`,
    },
    wholeAreasSubtracted: {
      label: 'Whole areas subtracted',
      explanation: tex`You subtracted one complete area from the other. Neither curve lies wholly inside the other, so integrate only between the angles where they cross.`,
    },
    outerBoundaryUsed: {
      label: 'Farther curve used for the overlap',
      explanation: tex`On each interval you used the curve farther from the pole, which gives the region inside either curve. The region inside both ends at the nearer curve.`,
    },
    symmetryNotDoubled: {
      label: 'Symmetric half not doubled',
      explanation: tex`You found the part above the $x$-axis only. The region has a matching part below, so double the result.`,
    },
    angleHalved: {
      label: 'Half the angle taken for half the area',
      explanation: tex`You halved the angle of the region. The region is wider at some angles than at others, so set the area integral equal to half the total.`,
    },
  },
  templates: [
    {
      id: 'choose-integrand',
      level: 1,
      generate(random) {
        const [c, b] = [random.drawInteger(2, 4), random.drawInteger(1, 3)];
        const a = c + random.drawInteger(1, 3);
        const [outer, gap] = [a, a - c].map((constant) => formatSum(constant, [b, THETA]));
        const answer = math`\frac{1}{2}\left((${outer})^{2} - ${c * c}\right)`;
        return {
          stem: tex`A region lies between $r = ${outer}$ and $r = ${c}$ for $0 \le \theta \le \pi$. Which function is integrated over this interval to give its area?`,
          answer,
          distractors: {
            differenceSquared: math`\frac{1}{2}(${gap})^{2}`,
            radiiSubtracted: math`${gap}`,
            innerCurveIgnored: math`\frac{1}{2}(${outer})^{2}`,
          },
          solution: [
            tex`The outer radius is $R = ${outer}$ and the inner radius is $r = ${c}$.`,
            tex`Subtract the sectors: $\frac{1}{2}(R^{2} - r^{2})$ is ${answer}.`,
          ],
        };
      },
      verify: (stem, option) =>
        Math.abs(
          integrate(option.formula.toFunction('theta'), 0, Math.PI) -
            measureBetween(readRadii(stem), [0, Math.PI]),
        ) < 1e-4,
    },
    {
      id: 'intersection-angles',
      level: 2,
      generate(random) {
        const [half, isSine] = [random.drawInteger(1, 3), random.drawItem([true, false])];
        const c = half + random.drawInteger(1, 4);
        const formatAngles = (...sixths) =>
          math`${sixths.map((count) => formatPiMultiple(count, 6)).join(tex`,\; `)}`;
        const [ratio, answer] = isSine ? [SINE, formatAngles(7, 11)] : [COSINE, formatAngles(4, 8)];
        return {
          stem: tex`At which angles do $r = ${c + half} + ${2 * half}${ratio}$ and $r = ${c}$ intersect, for $0 \le \theta < 2\pi$?`,
          answer,
          distractors: {
            wrongSymmetry: isSine ? formatAngles(1, 11) : formatAngles(2, 4),
            exactValuesExchanged: isSine ? formatAngles(8, 10) : formatAngles(5, 7),
            signOfRatioIgnored: isSine ? formatAngles(1, 5) : formatAngles(2, 10),
          },
          solution: [
            tex`Equate the radii: $${2 * half}${ratio} = ${-half}$, so $${ratio} = -\frac{1}{2}$.`,
            tex`The angles are ${answer}.`,
          ],
        };
      },
      verify: (stem, option) =>
        option.formula.values.every((theta) =>
          stem.formulas[1].isEqualTo(stem.formula.evaluate({ theta })),
        ),
    },
    {
      id: 'outside-circle',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const shapes = drawLimaconAndCircle(random);
        if (!shapes) return null;
        const { c, getLimacon, getCircle, crossing, limacon } = shapes;
        const [range, getGap] = [[-crossing, crossing], (theta) => getLimacon(theta) - c];
        const outerArea = integrateHalfSquare(getLimacon, ...range);
        const area = outerArea - c * c * crossing;
        const wholeDifference = integrateHalfSquare(getLimacon, ...FULL_TURN) - Math.PI * c * c;
        return {
          stem: tex`Find the area of the region inside $r = ${limacon}$ and outside $r = ${c}$.`,
          figure: createCurveGraph(
            'A limaçon and a circle. The region inside the limaçon and outside the circle is shaded.',
            [shadePolar(getLimacon, range, getCircle), ...shapes.curves],
          ),
          answer: formatDecimal(area),
          distractors: {
            differenceSquared: formatDecimal(integrateHalfSquare(getGap, ...range)),
            radiiSubtracted: formatDecimal(integrate(getGap, ...range)),
            innerCurveIgnored: formatDecimal(outerArea),
            wholeAreasSubtracted: wholeDifference > 0 ? formatDecimal(wholeDifference) : null,
          },
          solution: [
            shapes.crossingStep,
            math`\frac{1}{2}${formatIntegral(tex`\left((${limacon})^{2} - ${c * c}\right)`, [tex`-\alpha`, tex`\alpha`], THETA)}`,
            tex`The area is ${formatDecimal(area)}.`,
          ],
        };
      },
      verify: (stem, option) =>
        isDecimalOf(
          option,
          measureBetween(readRadii(stem), findCrossings(readRadii(stem), [-Math.PI, Math.PI])),
        ),
    },
    {
      id: 'common-region',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const shapes = drawLimaconAndCircle(random);
        if (!shapes) return null;
        const { c, getLimacon, crossing, limacon } = shapes;
        const area = c * c * crossing + 2 * integrateHalfSquare(getLimacon, crossing, Math.PI);
        const unionArea =
          2 * integrateHalfSquare(getLimacon, 0, crossing) + c * c * (Math.PI - crossing);
        return {
          stem: tex`Find the area of the region inside both $r = ${limacon}$ and $r = ${c}$.`,
          figure: createCurveGraph('A limaçon and a circle. The region inside both is shaded.', [
            shadePolar((theta) => Math.min(c, getLimacon(theta)), FULL_TURN),
            ...shapes.curves,
          ]),
          answer: formatDecimal(area),
          distractors: {
            outerBoundaryUsed: formatDecimal(unionArea),
            symmetryNotDoubled: formatDecimal(area / 2),
            'bc-polar-area.halfOmitted': formatDecimal(2 * area),
          },
          solution: [
            shapes.crossingStep,
            tex`The circle is nearer the pole from $0$ to $\alpha$, and the limaçon from $\alpha$ to $\pi$. Doubling for symmetry cancels the $\frac{1}{2}$.`,
            math`${formatIntegral(c * c, [0, tex`\alpha`], THETA)} + ${formatIntegral(`(${limacon})^{2}`, [tex`\alpha`, tex`\pi`], THETA)}`,
            tex`The area is ${formatDecimal(area)}.`,
          ],
        };
      },
      verify(stem, option) {
        const radii = readRadii(stem);
        const angles = [0, ...findCrossings(radii, FULL_TURN), 2 * Math.PI];
        const getNearer = (theta) => Math.min(...radii.map((getRadius) => getRadius(theta)));
        return isDecimalOf(
          option,
          sumValues(
            angles
              .slice(1)
              .map((angle, index) => measureSweptArea(getNearer, [angles[index], angle])),
          ),
        );
      },
    },
    {
      id: 'bisecting-ray',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const shapes = drawLimaconAndCircle(random);
        if (!shapes) return null;
        const { c, getLimacon, getCircle, crossing, limacon } = shapes;
        const findBisector = (getDensity) => {
          const total = integrate(getDensity, 0, crossing);
          return findRoots((k) => integrate(getDensity, 0, k) - total / 2, 0, crossing, 1)[0];
        };
        const getDensity = (theta) => (getLimacon(theta) ** 2 - c * c) / 2;
        const [area, answer] = [
          integrate(getDensity, 0, crossing),
          formatDecimal(findBisector(getDensity)),
        ];
        return {
          stem: tex`The shaded region lies inside $r = ${limacon}$, outside $r = ${c}$ and above the $x$-axis. The ray $\theta = k$ divides it into two parts of equal area. Find $k$.`,
          figure: createCurveGraph(
            'A limaçon and a circle. The region above the x-axis, inside the limaçon and outside the circle, is shaded.',
            [shadePolar(getLimacon, [0, crossing], getCircle), ...shapes.curves],
          ),
          answer,
          distractors: {
            angleHalved: formatDecimal(crossing / 2),
            differenceSquared: formatDecimal(findBisector((theta) => (getLimacon(theta) - c) ** 2)),
            innerCurveIgnored: formatDecimal(findBisector((theta) => getLimacon(theta) ** 2)),
            radiiSubtracted: formatDecimal(findBisector((theta) => getLimacon(theta) - c)),
          },
          solution: [
            shapes.crossingStep,
            tex`Let $A(k) = \frac{1}{2}${formatIntegral(tex`\left((${limacon})^{2} - ${c * c}\right)`, [0, 'k'], THETA)}$.`,
            tex`The whole area is $A(\alpha) \approx ${formatFixed(area, 4)}$. Solve $A(k) = ${formatFixed(area / 2, 4)}$ to get ${answer}.`,
          ],
        };
      },
      // Half the area must be reached within the rounding interval of the option.
      verify(stem, option) {
        const radii = readRadii(stem);
        const half = measureBetween(radii, [0, ...findCrossings(radii, [0, Math.PI])]) / 2;
        const [low, high] = [-5e-4, 5e-4].map((offset) =>
          measureBetween(radii, [0, option.formula.value + offset]),
        );
        return low <= half && half <= high;
      },
    },
  ],
};
