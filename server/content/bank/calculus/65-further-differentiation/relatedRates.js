import { formatDerivative, formatQuotient } from '#authoring/calculusNotation.js';
import { createDiagram } from '#authoring/figures.js';
import { createFraction, formatPiMultiple, math, tex } from '#authoring/format.js';
import { differentiate, isClose } from '#authoring/numerics.js';
import { createLatexOptions, createOptions } from '#authoring/options.js';

const PYTHAGOREAN_TRIPLES = [
  [3, 4, 5],
  [4, 3, 5],
  [6, 8, 10],
  [8, 6, 10],
  [5, 12, 13],
];

const formatRate = (variable) => formatDerivative(variable, 't');
const readValues = (stem) => stem.formulas.map((formula) => formula.numbers[0]);

/** Returns a right-angled triangle with its right angle at the bottom right. */
function createTriangle({ base, height, labels, description, angleLabel }) {
  const [left, corner, top] = [
    [0, 0],
    [base, 0],
    [base, height],
  ];
  return createDiagram({
    description,
    height: 170,
    points: [left, corner, top],
    elements: [
      { type: 'segment', from: left, to: corner, label: labels[0], position: 'below' },
      { type: 'segment', from: corner, to: top, label: labels[1], position: 'right' },
      { type: 'segment', from: left, to: top, label: labels[2], position: 'above-left' },
      { type: 'angle', vertex: corner, from: top, to: left, isRight: true },
      angleLabel ? [{ type: 'angle', vertex: left, from: corner, to: top, label: angleLabel }] : [],
    ],
  });
}

export default {
  id: 'related-rates',
  title: 'Related rates of change',
  syllabusCodes: ['AHL 5.14'],
  misconceptions: {
    multipliedInsteadOfDivided: {
      label: 'Rates multiplied instead of divided',
      explanation: tex`You multiplied the two known derivatives. Write the chain rule first: here the unknown rate is one of the factors, so you need to divide.`,
    },
    rateInverted: {
      label: 'Rate found upside down',
      explanation: tex`You divided the wrong way round and found the reciprocal of the rate. Check that time ends up in the denominator.`,
    },
    ratesAssumedEqual: {
      label: 'Two different rates taken as equal',
      explanation: tex`You assumed that two linked quantities change equally fast. Write an equation that connects them, and differentiate it with respect to time.`,
    },
    givenRateOmitted: {
      label: 'The given rate left out',
      explanation: tex`You differentiated with respect to a length and stopped. For a rate in time, multiply by the rate at which that length changes.`,
    },
    formulaNotDifferentiated: {
      label: 'Formula used without differentiating',
      explanation: tex`You used the area or volume itself in the chain rule. The link between the rates is its derivative.`,
    },
    rateSubstitutedForLength: {
      label: 'Rate substituted as a length',
      explanation: tex`You put the rate into the formula in place of the radius. Differentiate the formula first, then substitute the radius and its rate separately.`,
    },
    signLost: {
      label: 'Sign of the rate lost',
      explanation: tex`You dropped a minus sign while differentiating or rearranging. Check against the situation: an increasing quantity has a positive rate, and a decreasing one a negative rate.`,
    },
    variableHeldConstant: {
      label: 'A changing length treated as constant',
      explanation: tex`You substituted the present radius before differentiating, as if it stayed fixed. It changes with the depth, so write it in terms of the depth first.`,
    },
    sidesSwapped: {
      label: 'Each rate paired with the other length',
      explanation: tex`You multiplied each rate by the other side of the triangle. Differentiating $x^{2}$ gives $2x${formatRate('x')}$, so each length goes with its own rate.`,
    },
  },
  templates: [
    {
      id: 'rearrange-chain-rule',
      level: 1,
      generate(random) {
        const [volumeRate, volumeGradient] = random.drawSample([2, 3, 4, 6, 8, 10, 12, 15], 2);
        const rate = createFraction(volumeRate, volumeGradient);
        return {
          stem: tex`A balloon has volume $V$ and radius $r$. At one instant, $${formatRate('V')} = ${volumeRate}$ and $${formatDerivative('V', 'r')} = ${volumeGradient}$. Find $${formatRate('r')}$.`,
          ...createOptions(rate, {
            multipliedInsteadOfDivided: volumeRate * volumeGradient,
            rateInverted: rate.inverse(),
            ratesAssumedEqual: volumeRate,
          }),
          solution: [
            math`${formatRate('V')} = ${formatDerivative('V', 'r')} \times ${formatRate('r')}`,
            math`${formatRate('r')} = ${volumeRate} \div ${volumeGradient} = ${rate}`,
          ],
        };
      },
      verify: ({ formulas: [, , volumeRate, volumeGradient] }, option) =>
        volumeRate.isEqualTo(
          differentiate((t) => volumeGradient.value * (1 + option.formula.value * t))(0),
        ),
    },
    {
      id: 'expanding-circle',
      level: 2,
      generate(random) {
        const [speed, r] = [random.drawInteger(2, 6), random.drawInteger(3, 12)];
        // When speed equals r, the option for rateSubstitutedForLength is also the area.
        if (speed === r) return null;
        return {
          stem: tex`The radius of a circular ripple grows at $${speed}$ cm per second. How fast is its area growing, in cm² per second, when the radius is $${r}$ cm?`,
          ...createLatexOptions(
            2 * r * speed,
            {
              givenRateOmitted: 2 * r,
              formulaNotDifferentiated: r ** 2 * speed,
              rateSubstitutedForLength: speed ** 2,
            },
            formatPiMultiple,
          ),
          solution: [
            tex`$A = \pi r^{2}$, so $${formatRate('A')} = 2\pi r${formatRate('r')}$.`,
            math`2\pi \times ${r} \times ${speed} = ${2 * r * speed}\pi`,
          ],
        };
      },
      verify(stem, option) {
        const [speed, r] = readValues(stem);
        return option.formula.isEqualTo(differentiate((t) => Math.PI * (r + speed * t) ** 2)(0));
      },
    },
    {
      id: 'sliding-ladder',
      level: 3,
      generate(random) {
        const [x, y, length] = random.drawItem(PYTHAGOREAN_TRIPLES);
        const speed = 6 * random.drawInteger(1, 4);
        const rate = createFraction(-x * speed, y);
        return {
          stem: tex`A ladder $${length}$ m long leans on a vertical wall. Its foot slides away along level ground at $${speed}$ cm per second. Find the rate of change of the height of its top, in cm per second, when the foot is $${x}$ m from the wall.`,
          figure: createTriangle({
            base: x,
            height: y,
            labels: ['x', 'y', `${length} m`],
            description: `A ladder of length ${length} m, with its foot x from a wall and its top at height y.`,
          }),
          ...createOptions(rate, {
            sidesSwapped: createFraction(-y * speed, x),
            ratesAssumedEqual: -speed,
            givenRateOmitted: createFraction(-x, y),
          }),
          solution: [
            tex`$x^{2} + y^{2} = ${length ** 2}$, so $y = ${y}$ when $x = ${x}$.`,
            math`2x${formatRate('x')} + 2y${formatRate('y')} = 0`,
            math`${formatRate('y')} = -${createFraction(x, y)} \times ${speed} = ${rate}`,
          ],
        };
      },
      verify(stem, option) {
        const [length, speed, x] = readValues(stem);
        const getHeight = (t) => Math.sqrt((100 * length) ** 2 - (100 * x + speed * t) ** 2);
        return option.formula.isEqualTo(differentiate(getHeight)(0));
      },
    },
    {
      id: 'filling-cone',
      level: 4,
      generate(random) {
        const [ratio, r] = [random.drawInteger(2, 4), random.drawInteger(2, 5)];
        const [rimRadius, inflow] = [r + random.drawInteger(1, 4), random.drawInteger(2, 12)];
        const depth = ratio * r;
        const formatOverPi = (numerator, denominator) =>
          formatQuotient(createFraction(numerator, denominator), '', '\\pi');
        return {
          stem: tex`A cone, vertex down, has radius $${rimRadius}$ cm and height $${ratio * rimRadius}$ cm. Water flows in at $${inflow}$ cm³ per second. How fast is the depth rising, in cm per second, when it is $${depth}$ cm?`,
          ...createOptions(formatOverPi(inflow, r ** 2), {
            variableHeldConstant: formatOverPi(3 * inflow, r ** 2),
            formulaNotDifferentiated: formatOverPi(3 * inflow, r ** 2 * depth),
            multipliedInsteadOfDivided: formatPiMultiple(inflow * r ** 2),
            rateInverted: formatPiMultiple(r ** 2, inflow),
          }),
          solution: [
            tex`By similar triangles $r = \frac{h}{${ratio}}$, so $V = \frac{\pi h^{3}}{${3 * ratio ** 2}}$.`,
            tex`$${formatDerivative('V', 'h')} = \frac{\pi h^{2}}{${ratio ** 2}} = ${r ** 2}\pi$ when $h = ${depth}$.`,
            math`${formatRate('h')} = ${inflow} \div (${r ** 2}\pi) = ${formatOverPi(inflow, r ** 2)}`,
          ],
        };
      },
      verify(stem, option) {
        const [radius, height, inflow, depth] = readValues(stem);
        const getVolume = (h) => (Math.PI * ((radius * h) / height) ** 2 * h) / 3;
        const speed = option.formula.value;
        return isClose(differentiate((t) => getVolume(depth + speed * t))(0), inflow);
      },
    },
    {
      id: 'angle-of-elevation',
      level: 5,
      generate(random) {
        const triple = random.drawItem(PYTHAGOREAN_TRIPLES);
        const [base, height, distance] = triple.map((side) => 10 * side);
        const speed = random.drawInteger(2, 6);
        const rate = createFraction(base * speed, height * distance);
        return {
          stem: tex`A drone rises vertically from a point $${base}$ m from a camera on level ground. When it is $${distance}$ m from the camera, that distance is increasing at $${speed}$ m per second. Find the rate of change of the angle of elevation $\theta$, in radians per second.`,
          figure: createTriangle({
            base,
            height,
            labels: [`${base} m`, 'h', 's'],
            angleLabel: 'θ',
            description: `A right-angled triangle with base ${base} m, height h, hypotenuse s and angle θ at the camera.`,
          }),
          ...createOptions(rate, {
            ratesAssumedEqual: createFraction(base * speed, distance ** 2),
            givenRateOmitted: rate.div(speed),
            signLost: rate.neg(),
            rateInverted: rate.inverse(),
          }),
          solution: [
            tex`$\cos\theta = \frac{${base}}{s}$, so $-\sin\theta\,${formatRate('\\theta')} = -\frac{${base}}{s^{2}}${formatRate('s')}$.`,
            tex`When $s = ${distance}$, $h = ${height}$ and $\sin\theta = ${createFraction(height, distance)}$.`,
            math`${formatRate('\\theta')} = \frac{${base} \times ${speed}}{${distance}^{2}} \div ${createFraction(height, distance)} = ${rate}`,
          ],
        };
      },
      verify(stem, option) {
        const [base, distance, speed] = readValues(stem);
        const getAngle = (t) => Math.acos(base / (distance + speed * t));
        return option.formula.isEqualTo(differentiate(getAngle)(0));
      },
    },
  ],
};
