import { createDiagram, createGraph, plotFunction } from '#authoring/figures.js';
import {
  createFraction,
  formatPolynomial,
  formatSignificant,
  math,
  tex,
} from '#authoring/format.js';
import { isClose } from '#authoring/numerics.js';
import { createOptions, createRoundedOptions } from '#authoring/options.js';
import { findExtremeValues } from '#authoring/verifiers.js';

/** Verifies a stem that displays f(x) and ends with its domain. */
function isExtremeValue(stem, option) {
  const [from, , to] = stem.formulas.at(-1).sides;
  const { minimum, maximum } = findExtremeValues(stem.formula.toFunction(), from.value, to.value);
  return isClose(option.formula.value, stem.text.includes('greatest') ? maximum : minimum, 1e-4);
}

const getExtremeWord = (sign) => (sign > 0 ? 'greatest' : 'least');

export default {
  id: 'optimisation-on-an-interval',
  title: 'Optimisation with endpoints',
  syllabusCodes: ['AHL 5.14'],
  misconceptions: {
    endpointsIgnored: {
      label: 'Endpoints not checked',
      explanation: tex`You took a local maximum or minimum as the answer. On a closed interval an endpoint can beat it, so compare the values at both ends too.`,
    },
    stationaryPointOutsideDomain: {
      label: 'Stationary point outside the domain',
      explanation: tex`You used a stationary point that lies outside the allowed values. When there is none inside the interval, the optimum is at an endpoint.`,
    },
    locationGiven: {
      label: 'Location given instead of the value',
      explanation: tex`You gave the value of the variable at which the optimum occurs. Substitute it back to find the quantity that was asked for.`,
    },
    natureNotChecked: {
      label: 'Wrong kind of stationary point',
      explanation: tex`You used a stationary point without checking its nature, and took a minimum for a maximum or the reverse. Compare the values at every stationary point and endpoint.`,
    },
    wrongEndpoint: {
      label: 'An endpoint assumed without comparing',
      explanation: tex`You assumed that the optimum is at one particular end of the interval. Evaluate both ends and any stationary point between them, then compare.`,
    },
    shortestTakenAsQuickest: {
      label: 'Shortest route taken as quickest',
      explanation: tex`You took the straight line, which minimises distance. With two different speeds, write the time as a function and minimise that.`,
    },
  },
  templates: [
    {
      id: 'read-from-graph',
      level: 1,
      generate(random) {
        const [start, trough] = [random.drawInteger(2, 3), random.drawInteger(0, 1)];
        const [peak, end] = [random.drawInteger(4, 5), random.drawInteger(7, 9)];
        const heights = [start, peak, trough, end];
        // Cosine easing gives a smooth curve whose turning points are at the listed heights.
        const getHeight = (x) => {
          const index = Math.min(Math.floor(x / 2), 2);
          const progress = (1 - Math.cos(Math.PI * (x / 2 - index))) / 2;
          if (index === 2) return trough + (end - trough) * (x / 2 - 2) ** 2;
          return heights[index] + (heights[index + 1] - heights[index]) * progress;
        };
        return {
          stem: tex`The graph of $f$ is shown for $0 \le x \le 6$. What is the greatest value of $f(x)$?`,
          figure: createGraph({
            description: `A curve from (0, ${start}) that turns at (2, ${peak}) and (4, ${trough}), and ends at (6, ${end}).`,
            xRange: [0, 7],
            yRange: [0, 10],
            hasGrid: true,
            elements: [
              plotFunction(getHeight, [0, 6], [0, 10]),
              { type: 'point', at: [0, start] },
              { type: 'point', at: [6, end] },
            ],
          }),
          ...createOptions(end, { endpointsIgnored: peak, locationGiven: 6, wrongEndpoint: start }),
          solution: [
            tex`The local maximum is $${peak}$, and the endpoint values are $${start}$ and $${end}$.`,
            tex`The greatest of these is $${end}$.`,
          ],
        };
      },
      verify: ({ figure }, option) =>
        option.formula.isEqualTo(Math.max(...figure.elements[0].points.map(([, y]) => y))),
    },
    {
      id: 'vertex-outside-domain',
      level: 2,
      generate(random) {
        const [sign, c] = [random.drawItem([-1, 1]), random.drawSigned(1, 9)];
        const side = random.drawItem([-1, 1]);
        const end = side * random.drawInteger(2, 4);
        const vertex = end + side * random.drawInteger(1, 3);
        const f = (x) => sign * (2 * vertex * x - x ** 2) + c;
        return {
          stem: tex`Find the ${getExtremeWord(sign)} value of $$f(x) = ${formatPolynomial([-sign, 2 * sign * vertex, c])}$$ for $${Math.min(0, end)} \le x \le ${Math.max(0, end)}$.`,
          ...createOptions(f(end), {
            stationaryPointOutsideDomain: f(vertex),
            locationGiven: end,
            wrongEndpoint: c,
          }),
          solution: [
            tex`$f'(x) = 0$ only at $x = ${vertex}$, which is outside the interval.`,
            tex`$f(0) = ${c}$ and $f(${end}) = ${f(end)}$, so the ${getExtremeWord(sign)} value is $${f(end)}$.`,
          ],
        };
      },
      verify: isExtremeValue,
    },
    {
      id: 'cubic-on-interval',
      level: 3,
      generate(random) {
        const [sign, p] = [random.drawItem([-1, 1]), random.drawInteger(1, 3)];
        const [start, end] = [-p - 1, 2 * p + random.drawInteger(1, 2)];
        const c = random.drawSigned(1, 9);
        const f = (x) => sign * (x ** 3 - 3 * p ** 2 * x) + c;
        return {
          stem: tex`Find the ${getExtremeWord(sign)} value of $$f(x) = ${formatPolynomial([sign, 0, -3 * sign * p ** 2, c])}$$ for $${start} \le x \le ${end}$.`,
          ...createOptions(f(end), {
            endpointsIgnored: f(-p),
            natureNotChecked: f(p),
            locationGiven: end,
          }),
          solution: [
            tex`$f'(x) = ${formatPolynomial([3 * sign, 0, -3 * sign * p ** 2])}$ is zero at $x = \pm ${p}$.`,
            [start, -p, p, end].map((x) => math`f(${x}) = ${f(x)}`).join(', '),
            tex`The ${getExtremeWord(sign)} of these is $${f(end)}$.`,
          ],
        };
      },
      verify: isExtremeValue,
    },
    {
      id: 'divided-wire',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [length, ratio] = [4 * random.drawInteger(5, 15), random.drawInteger(2, 4)];
        const rectangleFactor = createFraction(ratio, 4 * (ratio + 1) ** 2);
        const [squareArea, rectangleArea] = [length ** 2 / 16, length ** 2 * rectangleFactor];
        const stationaryArea = (squareArea * rectangleArea) / (squareArea + rectangleArea);
        return {
          stem: tex`A wire is $${length}$ cm long. A length $x$ cm, which may be all or none of it, is bent into a square. The rest makes a rectangle $${ratio}$ times as long as it is wide. Find the greatest total area, in cm².`,
          ...createRoundedOptions(squareArea, {
            natureNotChecked: stationaryArea,
            wrongEndpoint: rectangleArea,
            locationGiven: length,
          }),
          solution: [
            tex`$A = \frac{x^{2}}{16} + ${rectangleFactor}(${length} - x)^{2}$ for $0 \le x \le ${length}$.`,
            tex`$A'' > 0$, so the stationary point is a minimum and the maximum is at an endpoint.`,
            tex`$A(0) \approx ${formatSignificant(rectangleArea)}$ and $A(${length}) \approx ${formatSignificant(squareArea)}$, which is the greater.`,
          ],
        };
      },
      verify({ numbers: [length, ratio] }, option) {
        const getArea = (x) => (x / 4) ** 2 + ratio * ((length - x) / (2 + 2 * ratio)) ** 2;
        return option.formula.isRoundedFrom(findExtremeValues(getArea, 0, length).maximum);
      },
    },
    {
      id: 'quickest-route',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [offshore, along] = [100 * random.drawInteger(3, 8), 100 * random.drawInteger(2, 9)];
        const rowingSpeed = random.drawItem([2, 2.5, 3]);
        const runningSpeed = rowingSpeed + random.drawItem([0.5, 1, 2]);
        const getTime = (x) => Math.hypot(offshore, x) / rowingSpeed + (along - x) / runningSpeed;
        const stationaryX = offshore / Math.sqrt((runningSpeed / rowingSpeed) ** 2 - 1);
        const isInside = stationaryX < along;
        const bestX = Math.min(stationaryX, along);
        if (getTime(along) - getTime(stationaryX) < 3) return null;
        return {
          stem: tex`Mira's boat is $${offshore}$ m from the nearest point A of a straight shore. Her hut B is $${along}$ m along the shore from A. She rows at $${rowingSpeed}$ m per second, lands $x$ m from A, anywhere from A to B, and runs the rest at $${runningSpeed}$ m per second. Find her least time, in seconds.`,
          figure: createDiagram({
            description: 'A boat offshore from A. Its route meets the shore between A and B.',
            height: 160,
            points: [
              [0, offshore],
              [along, 0],
            ],
            elements: [
              { type: 'segment', from: [0, 0], to: [0, offshore], isDashed: true, tone: 'muted' },
              { type: 'segment', from: [0, 0], to: [along / 2, 0], label: 'x', position: 'below' },
              { type: 'segment', from: [0, offshore], to: [along / 2, 0], tone: 'primary' },
              { type: 'segment', from: [along / 2, 0], to: [along, 0], tone: 'primary' },
              { type: 'point', at: [0, offshore], label: 'Boat', position: 'above' },
              { type: 'point', at: [0, 0], label: 'A', position: 'left' },
              { type: 'point', at: [along, 0], label: 'B', position: 'right' },
            ],
          }),
          ...createRoundedOptions(getTime(bestX), {
            wrongEndpoint: getTime(0),
            locationGiven: bestX,
            shortestTakenAsQuickest: isInside ? getTime(along) : null,
            stationaryPointOutsideDomain: isInside ? null : getTime(stationaryX),
          }),
          solution: [
            tex`$T = \frac{\sqrt{${offshore}^{2} + x^{2}}}{${rowingSpeed}} + \frac{${along} - x}{${runningSpeed}}$ for $0 \le x \le ${along}$.`,
            tex`$T' = 0$ at $x \approx ${formatSignificant(stationaryX)}$, which is ${isInside ? 'inside' : 'outside'} the interval.`,
            tex`The endpoints give $${formatSignificant(getTime(0))}$ and $${formatSignificant(getTime(along))}$.`,
            tex`The least time is $T(${formatSignificant(bestX)}) \approx ${formatSignificant(getTime(bestX))}$ seconds.`,
          ],
        };
      },
      verify({ numbers: [offshore, along, rowingSpeed, runningSpeed] }, option) {
        const getTime = (run) =>
          Math.hypot(offshore, along - run) / rowingSpeed + run / runningSpeed;
        return option.formula.isRoundedFrom(findExtremeValues(getTime, 0, along).minimum);
      },
    },
  ],
};
