import { listSamples } from '@secantly/domain/questions/curves.js';

import { createDiagram } from '#authoring/figures.js';
import { formatPolynomial, formatSignificant, math, tex } from '#authoring/format.js';
import { differentiate, findRoots, isSameFunction } from '#authoring/numerics.js';

import { drawCubic } from './curveShapes.js';

/** Returns the values of `f` at the ends of the interval and at its stationary points. */
function listCandidateValues(f, from, to) {
  return [from, to, ...findRoots(differentiate(f), from, to, 23)].map((x) => f(x));
}

const PEN_CORNERS = [
  [1, 3],
  [1, 0],
  [7, 0],
  [7, 3],
];
const PEN_FIGURE = createDiagram({
  description:
    'A rectangle with a wall along one side. The two sides that meet the wall have length x.',
  points: [
    [0, 0],
    [8, 3],
  ],
  height: 140,
  elements: [
    { type: 'segment', from: [0, 3], to: [8, 3], tone: 'muted', label: 'wall', position: 'above' },
    { type: 'curve', points: PEN_CORNERS },
    { type: 'label', at: [1, 1.5], label: 'x', position: 'left' },
    { type: 'label', at: [7, 1.5], label: 'x', position: 'right' },
  ],
});

const SHEET_FIGURE = createDiagram({
  description: 'A square sheet with a small square of side x marked for cutting at each corner.',
  points: [
    [0, 0],
    [6, 6],
  ],
  height: 170,
  elements: [
    [
      [0, 0, 6],
      [0, 0, 1.3],
      [4.7, 0, 1.3],
      [0, 4.7, 1.3],
      [4.7, 4.7, 1.3],
    ].map(([x, y, side], index) => ({
      type: 'polygon',
      points: [
        [x, y],
        [x + side, y],
        [x + side, y + side],
        [x, y + side],
      ],
      isFilled: index > 0,
    })),
    { type: 'label', at: [0, 5.35], label: 'x', position: 'left' },
    { type: 'label', at: [0.65, 6], label: 'x', position: 'above' },
  ],
});

export default {
  id: 'optimisation',
  title: 'Optimisation',
  syllabusCodes: ['SL 5.8'],
  misconceptions: {
    inputGiven: {
      label: 'Input given, not the best value',
      explanation: tex`You found where the best value occurs and stopped. Substitute that input back to get the quantity that was asked for.`,
    },
    wrongBoundaryCounted: {
      label: 'Open and closed sides mixed up',
      explanation: tex`Your model has one side or end too many or too few. Check which parts of the shape use material before you write the formula.`,
    },
    lengthRemovedOnce: {
      label: 'Length x taken off only once',
      explanation: tex`You subtracted $x$ once from the given length. It is used up at both ends, so subtract $2x$.`,
    },
    constraintIgnored: {
      label: 'Whole length used as one side',
      explanation: tex`You used the whole given length as a side. Part of it goes into the lengths marked $x$, so the side is what remains.`,
    },
    functionSetToZero: {
      label: 'Function set to zero',
      explanation: tex`You solved for where the quantity itself is zero. It is greatest where its derivative is zero.`,
    },
    secondDerivativeAsValue: {
      label: 'Second derivative given as the value',
      explanation: tex`You gave the value of the second derivative. Its sign confirms a maximum, but the maximum value comes from the original function.`,
    },
    endpointsIgnored: {
      label: 'Ends of the interval ignored',
      explanation: tex`You took the local maximum without checking the ends. On a closed interval, compare the stationary values with both end values.`,
    },
    wrongStationaryPoint: {
      label: 'Wrong stationary point used',
      explanation: tex`You used a solution of the derivative equation that gives a minimum. Test each solution before you choose.`,
    },
    circumferenceHalved: {
      label: 'Curved surface halved',
      explanation: tex`You used $\pi rh$ for the curved surface. It unrolls to a rectangle as wide as the circumference, so its area is $2\pi rh$.`,
    },
    equalDimensionsAssumed: {
      label: 'Equal dimensions assumed best',
      explanation: tex`You assumed that the best shape has equal dimensions. That is true only in special cases; write the quantity in one variable and differentiate.`,
    },
  },
  templates: [
    {
      id: 'choose-area-model',
      level: 1,
      generate(random) {
        const length = 2 * random.drawInteger(10, 40);
        return {
          stem: tex`A farmer uses ${length} m of fence for three sides of a rectangular pen against a wall. Which function gives the area to maximise?`,
          figure: PEN_FIGURE,
          answer: math`A = x(${length} - 2x)`,
          distractors: {
            wrongBoundaryCounted: math`A = x(${length / 2} - x)`,
            lengthRemovedOnce: math`A = x(${length} - x)`,
            constraintIgnored: math`A = ${length}x`,
          },
          solution: [
            tex`Two sides use $2x$ metres, which leaves $${length} - 2x$ for the third.`,
            math`A = x(${length} - 2x)`,
          ],
        };
      },
      // Recovers the third side from the option's area and adds up the fence.
      verify: ({ numbers: [length] }, option) =>
        isSameFunction(
          (x) => 2 * x + option.formula.evaluate({ x }) / x,
          () => length,
        ),
    },
    {
      id: 'greatest-profit',
      level: 2,
      generate(random) {
        const [a, x] = [random.drawInteger(1, 5), random.drawInteger(3, 12)];
        return {
          stem: tex`Selling $x$ tonnes of coffee gives a profit, in thousands of euros, of $$P = ${formatPolynomial([-a, 2 * a * x, 0])}$$ Find the greatest value of $P$.`,
          answer: math`${a * x ** 2}`,
          distractors: {
            inputGiven: math`${x}`,
            functionSetToZero: math`${2 * x}`,
            secondDerivativeAsValue: math`${-2 * a}`,
          },
          solution: [
            tex`$P' = ${formatPolynomial([-2 * a, 2 * a * x])}$, which is zero at $x = ${x}$. Since $P'' < 0$, this is a maximum.`,
            math`P = ${-a * x ** 2} + ${2 * a * x ** 2} = ${a * x ** 2}`,
          ],
        };
      },
      verify: ({ formula }, option) =>
        option.formula.isEqualTo(Math.max(...listCandidateValues(formula.toFunction(), 0, 30))),
    },
    {
      id: 'greatest-on-interval',
      level: 3,
      generate(random) {
        const { p, q, middle, f, latex, derivativeLatex } = drawCubic(random);
        const [from, to] = [p - 1, 2 * q - middle + 1];
        if (to > 6) return null;
        return {
          stem: tex`For $${from} \le x \le ${to}$, find the greatest value of $$f(x) = ${latex}$$`,
          answer: math`${f(to)}`,
          distractors: {
            endpointsIgnored: math`${f(p)}`,
            inputGiven: math`${to}`,
            wrongStationaryPoint: math`${f(q)}`,
          },
          solution: [
            tex`$f'(x) = ${derivativeLatex}$, which is zero at $x = ${p}$ and $x = ${q}$.`,
            tex`There $f(${p}) = ${f(p)}$ and $f(${q}) = ${f(q)}$. At the ends, $f(${from}) = ${f(from)}$ and $f(${to}) = ${f(to)}$.`,
            tex`The greatest of these is $${f(to)}$.`,
          ],
        };
      },
      verify: ({ formula, numbers: [from, to] }, option) =>
        option.formula.isEqualTo(Math.max(...listCandidateValues(formula.toFunction(), from, to))),
    },
    {
      id: 'open-box',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const x = random.drawInteger(2, 16) / 2;
        const side = 6 * x;
        return {
          stem: tex`A square of side $x$ cm is cut from each corner of a square sheet of side ${side} cm. The edges are folded up to make an open box. Find its greatest volume in cm³.`,
          figure: SHEET_FIGURE,
          answer: math`${16 * x ** 3}`,
          distractors: {
            inputGiven: math`${x}`,
            lengthRemovedOnce: math`${32 * x ** 3}`,
            equalDimensionsAssumed: math`${8 * x ** 3}`,
          },
          solution: [
            math`V = x(${side} - 2x)^{2}`,
            tex`$V' = (${side} - 2x)(${side} - 6x)$. The root $x = ${3 * x}$ leaves no base, so $x = ${x}$.`,
            math`V = ${x} \times ${4 * x}^{2} = ${16 * x ** 3}`,
          ],
        };
      },
      verify({ numbers: [side] }, option) {
        const volumes = listSamples(0, side / 2, 300).map((x) => x * (side - 2 * x) ** 2);
        return option.formula.isEqualTo(Math.max(...volumes));
      },
    },
    {
      id: 'least-surface-area',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const volume = 50 * random.drawInteger(4, 30);
        const radius = Math.cbrt(volume / (2 * Math.PI));
        const area = 6 * Math.PI * radius ** 2;
        // An open can is best when its height equals its radius.
        const openRadius = Math.cbrt(volume / Math.PI);
        return {
          stem: tex`A cylindrical can, closed at both ends, must hold ${volume} cm³. Find the least possible surface area of the can in cm².`,
          answer: math`${formatSignificant(area)}`,
          distractors: {
            inputGiven: math`${formatSignificant(radius)}`,
            wrongBoundaryCounted: math`${formatSignificant(3 * Math.PI * openRadius ** 2)}`,
            circumferenceHalved: math`${formatSignificant(6 * Math.PI * Math.cbrt(volume / (4 * Math.PI)) ** 2)}`,
          },
          solution: [
            tex`$\pi r^{2}h = ${volume}$, so $S = 2\pi r^{2} + 2\pi rh = 2\pi r^{2} + \frac{${2 * volume}}{r}$.`,
            tex`$S' = 4\pi r - \frac{${2 * volume}}{r^{2}}$ is zero at $r \approx ${formatSignificant(radius, 4)}$, and $S'' > 0$.`,
            math`S \approx ${formatSignificant(area)}`,
          ],
        };
      },
      verify({ numbers: [volume] }, option) {
        const getArea = (radius) =>
          2 * Math.PI * radius * (radius + volume / (Math.PI * radius ** 2));
        return option.formula.isRoundedFrom(Math.min(...listCandidateValues(getArea, 1, 20)));
      },
    },
  ],
};
