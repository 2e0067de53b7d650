import { createGraph, plotFunction } from '#authoring/figures.js';
import { formatPiMultiple, formatSignificant, formatSum, math, tex } from '#authoring/format.js';
import { findRoots, isSameFunction, listIntegers } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import {
  createMeasureOptions,
  formatFunction,
  formatUnrounded,
  isRoundedOption,
} from '../trigonometryAnswers.js';

const { PI } = Math;

/** Draws a wave with its first maximum at x = `peak`. */
function drawWave(random) {
  const [a, period] = [random.drawInteger(1, 4), random.drawItem([8, 12, 16, 20])];
  const d = a + random.drawInteger(3, 5);
  const peak = period / 4 + random.drawInteger(1, period / 4);
  const [maximum, minimum] = [
    [peak, d + a],
    [peak + period / 2, d - a],
  ];
  const [xRange, yRange] = [
    [0, 1.25 * period],
    [0, d + a + 1],
  ];
  const formatPoint = (point) => `(${point.join(', ')})`;
  const figure = createGraph({
    description: `A wave with a maximum at ${formatPoint(maximum)} and the next minimum at ${formatPoint(minimum)}.`,
    xRange,
    yRange: [-1, yRange[1]],
    xAxis: { step: undefined },
    yAxis: { step: undefined },
    elements: [
      plotFunction((x) => a * Math.cos((2 * PI * (x - peak)) / period) + d, xRange, yRange),
      { type: 'point', at: maximum, label: formatPoint(maximum), position: 'above' },
      { type: 'point', at: minimum, label: formatPoint(minimum), position: 'below' },
    ],
  });
  return { a, d, period, peak, figure };
}

const listCurvePoints = ({ elements }) =>
  elements.filter(({ type }) => type === 'curve').flatMap(({ points }) => points);

/** Whether a sine wave passes through the plotted curve. The marked points give any omitted value. */
function isWaveOfFigure(figure, constants) {
  const [[peak, top], [trough, bottom]] = figure.elements.slice(-2).map(({ at }) => at);
  const { a = (top - bottom) / 2, b = PI / (trough - peak), c = peak - PI / (2 * b) } = constants;
  return listCurvePoints(figure).every(
    ([x, y]) => Math.abs(a * Math.sin(b * (x - c)) + (top + bottom) / 2 - y) < 0.01,
  );
}

export default {
  id: 'trig-graphs',
  title: 'Graphs of sine, cosine and tangent',
  syllabusCodes: ['SL 3.7'],
  misconceptions: {
    coefficientAsPeriod: {
      label: 'b taken as the period',
      explanation: tex`You treated the coefficient $b$ of $x$ as the period. The period is $\frac{2\pi}{b}$ for sine and cosine, and $\frac{\pi}{b}$ for tangent.`,
    },
    periodMultiplied: {
      label: 'Period multiplied by b',
      explanation: tex`You multiplied the usual period by $b$. A larger $b$ makes the graph repeat sooner, so the usual period is divided by $b$.`,
    },
    basePeriodsSwapped: {
      label: 'Periods π and 2π swapped',
      explanation: tex`You started from the wrong basic period. Sine and cosine repeat every $2\pi$, but tangent repeats every $\pi$.`,
    },
    halfCycleAsPeriod: {
      label: 'Maximum to minimum taken as a period',
      explanation: tex`You took the gap from a maximum to the next minimum as the period. That is half a cycle, so double it.`,
    },
    rangeAsAmplitude: {
      label: 'Full height taken as the amplitude',
      explanation: tex`You used the distance from the minimum to the maximum. The amplitude is measured from the midline, so it is half of that.`,
    },
    maximumAsAmplitude: {
      label: 'Maximum taken as the amplitude',
      explanation: tex`You measured the amplitude from zero up to the maximum. The wave has been shifted up, so measure from its midline.`,
    },
    midlineAsAmplitude: {
      label: 'Midline taken as the amplitude',
      explanation: tex`You averaged the maximum and the minimum, which gives the midline $d$. The amplitude is half their difference.`,
    },
    sineStartsAtMaximum: {
      label: 'Sine started at a maximum',
      explanation: tex`You used the position of the maximum as the shift, which suits a cosine. A sine cycle starts on the midline going up, a quarter of a period earlier.`,
    },
    shiftReversed: {
      label: 'Shift in the wrong direction',
      explanation: tex`You read $x - c$ as a shift to the left. It moves the graph $c$ to the right, so the cycle starts at $x = c$.`,
    },
  },
  templates: [
    {
      id: 'period-from-equation',
      level: 1,
      generate(random) {
        const name = random.drawItem(['sin', 'cos', 'tan']);
        const [a, b, d] = [
          random.drawInteger(2, 7),
          random.drawInteger(3, 8),
          random.drawSigned(1, 5),
        ];
        const basePeriod = name === 'tan' ? 1 : 2;
        return {
          stem: tex`Find the period of $$y = ${formatSum([a, `${formatFunction(name)}(${b}x)`], d)}$$`,
          answer: math`${formatPiMultiple(basePeriod, b)}`,
          distractors: {
            coefficientAsPeriod: math`${b}`,
            periodMultiplied: math`${formatPiMultiple(basePeriod * b)}`,
            basePeriodsSwapped: math`${formatPiMultiple(2 / basePeriod, b)}`,
          },
          solution: [
            tex`$${formatFunction(name)} x$ has period $${formatPiMultiple(basePeriod)}$, and only the coefficient of $x$ changes it.`,
            math`${formatPiMultiple(basePeriod)} \div ${b} = ${formatPiMultiple(basePeriod, b)}`,
          ],
        };
      },
      verify({ formula }, option) {
        const f = formula.toFunction();
        const isRepeat = (shift) => isSameFunction(f, (x) => f(x + shift));
        const period = option.formula.value;
        return (
          isRepeat(period) && !listIntegers(2, 7).some((divisor) => isRepeat(period / divisor))
        );
      },
    },
    {
      id: 'amplitude-from-graph',
      level: 2,
      generate(random) {
        const { a, d, figure } = drawWave(random);
        return {
          stem: tex`The graph shows a sine wave. Find its amplitude.`,
          figure,
          ...createOptions(
            a,
            {
              rangeAsAmplitude: 2 * a,
              maximumAsAmplitude: d + a,
              midlineAsAmplitude: d,
            },
            (value) => math`${value}`,
          ),
          solution: [
            tex`The amplitude is half the distance from the minimum to the maximum.`,
            math`(${d + a} - ${d - a}) \div 2 = ${a}`,
          ],
        };
      },
      verify: ({ figure }, option) => isWaveOfFigure(figure, { a: option.formula.value }),
    },
    {
      id: 'tangent-from-graph',
      level: 2,
      generate(random) {
        const gap = random.drawInteger(1, 8);
        const [xRange, yRange] = [
          [-gap, 3 * gap],
          [-4, 4],
        ];
        const f = (x) => Math.tan((PI * x) / (2 * gap));
        const asymptotes = [-gap, gap, 3 * gap];
        return {
          stem: tex`The graph shows $y = \tan(bx)$, where $b > 0$, and its asymptotes. Find $b$.`,
          figure: createGraph({
            description: `A tangent graph with asymptotes at x = ${asymptotes.join(', ')}.`,
            xRange: [1.2 * xRange[0], 1.1 * xRange[1]],
            yRange,
            xAxis: { step: undefined },
            yAxis: { step: undefined },
            elements: [
              ...[0, 2 * gap].map((center) =>
                plotFunction(f, [center - 0.9 * gap, center + 0.9 * gap], yRange),
              ),
              asymptotes.map((x) => ({
                type: 'segment',
                from: [x, -4],
                to: [x, 4],
                isDashed: true,
                tone: 'muted',
              })),
              asymptotes.map((x) => ({
                type: 'label',
                at: [x, -4],
                label: `x = ${x}`.replace('-', '−'),
                position: 'below',
              })),
            ],
          }),
          answer: math`${formatPiMultiple(1, 2 * gap)}`,
          distractors: {
            coefficientAsPeriod: math`${2 * gap}`,
            periodMultiplied: math`\frac{${2 * gap}}{\pi}`,
            basePeriodsSwapped: math`${formatPiMultiple(1, gap)}`,
          },
          solution: [
            tex`The asymptotes are one period apart, so the period is $${2 * gap}$.`,
            tex`$\frac{\pi}{b} = ${2 * gap}$, so $b = ${formatPiMultiple(1, 2 * gap)}$.`,
          ],
        };
      },
      verify: ({ figure }, option) =>
        listCurvePoints(figure).every(
          ([x, y]) => Math.abs(Math.tan(option.formula.value * x) - y) < 0.1,
        ),
    },
    {
      id: 'coefficient-from-graph',
      level: 3,
      generate(random) {
        const { period, peak, figure } = drawWave(random);
        return {
          stem: tex`The graph shows $$y = a\sin(b(x - c)) + d$$ where $b > 0$. Find $b$.`,
          figure,
          answer: math`${formatPiMultiple(2, period)}`,
          distractors: {
            coefficientAsPeriod: math`${period}`,
            periodMultiplied: math`\frac{${period / 2}}{\pi}`,
            halfCycleAsPeriod: math`${formatPiMultiple(4, period)}`,
            basePeriodsSwapped: math`${formatPiMultiple(1, period)}`,
          },
          solution: [
            tex`From the maximum to the minimum is half a period, so the period is $2(${peak + period / 2} - ${peak}) = ${period}$.`,
            math`b = 2\pi \div ${period} = ${formatPiMultiple(2, period)}`,
          ],
        };
      },
      verify: ({ figure }, option) => isWaveOfFigure(figure, { b: option.formula.value }),
    },
    {
      id: 'shift-from-graph',
      level: 4,
      generate(random) {
        const { period, peak, figure } = drawWave(random);
        const c = peak - period / 4;
        return {
          stem: tex`The graph shows $$y = a\sin(b(x - c)) + d$$ where $a$ and $b$ are positive. Find the smallest positive value of $c$.`,
          figure,
          ...createOptions(
            c,
            {
              sineStartsAtMaximum: peak,
              shiftReversed: period - c,
              halfCycleAsPeriod: peak - period / 8,
            },
            (value) => math`${value}`,
          ),
          solution: [
            tex`The period is $2(${peak + period / 2} - ${peak}) = ${period}$.`,
            tex`A sine cycle starts a quarter of a period before its maximum.`,
            math`c = ${peak} - ${period / 4} = ${c}`,
          ],
        };
      },
      verify: ({ figure }, option) => isWaveOfFigure(figure, { c: option.formula.value }),
    },
    {
      id: 'tide-model',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [a, d] = [random.drawInteger(15, 35) / 10, random.drawInteger(50, 80) / 10];
        const halfPeriod = random.drawItem([6, 6.2, 6.25, 6.5]);
        const excess = -random.drawInteger(4, 12) / 10;
        const getDuration = (amplitude) => (2 * halfPeriod * Math.acos(excess / amplitude)) / PI;
        const duration = getDuration(a);
        return {
          stem: tex`The depth in a harbour follows a cosine model. It is $${d + a}$ m at high tide, and $${d - a}$ m at the next low tide, $${halfPeriod}$ hours later. A ship needs a depth of at least $${d + excess}$ m. For how long in each cycle is the water deep enough?`,
          ...createMeasureOptions('hours', {
            answer: duration,
            halfCycleAsPeriod: duration / 2,
            rangeAsAmplitude: getDuration(2 * a),
            maximumAsAmplitude: getDuration(d + a),
            coefficientAsPeriod: Math.acos(excess / a) / halfPeriod,
          }),
          solution: [
            tex`The amplitude is $${a}$, the midline is $${d}$ and the period is $${2 * halfPeriod}$.`,
            tex`With $t$ in hours from high tide, solve $${a}\cos\left(\frac{\pi t}{${halfPeriod}}\right) + ${d} = ${d + excess}$.`,
            tex`$t \approx \pm ${formatUnrounded(duration / 2)}$, so the water is deep enough for $${formatSignificant(duration)}$ hours.`,
          ],
        };
      },
      verify({ numbers: [high, low, halfPeriod, depth] }, option) {
        const getExcess = (t) =>
          low + (high - low) * Math.sin((PI * t) / (2 * halfPeriod)) ** 2 - depth;
        const [start, end] = findRoots(getExcess, 0, 2 * halfPeriod);
        return isRoundedOption(option, end - start);
      },
    },
  ],
};
