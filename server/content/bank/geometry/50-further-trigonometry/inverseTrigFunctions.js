import { createGraph, plotParametric } from '#authoring/figures.js';
import {
  createFraction,
  formatRadians,
  formatSum,
  formatSurd,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { findRoots, isSameSet } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';
import { isValueOfStem } from '#authoring/verifiers.js';

import { RATIOS } from '../trigonometry.js';
import {
  formatExact,
  formatExactOption,
  formatFunction,
  formatRadianOption,
  formatRatio,
} from '../trigonometryAnswers.js';

const { PI } = Math;

const INVERSES = {
  sin: {
    range: tex`-\frac{\pi}{2} \le y \le \frac{\pi}{2}`,
    plotRange: [-PI / 2, PI / 2],
    shape: 'rises through the origin and ends at x = −1 and x = 1',
  },
  cos: {
    range: tex`0 \le y \le \pi`,
    plotRange: [0, PI],
    shape: 'falls from its highest point at x = −1 to the point (1, 0)',
  },
  tan: {
    range: tex`-\frac{\pi}{2} < y < \frac{\pi}{2}`,
    plotRange: [-1.32, 1.32],
    shape: 'rises through the origin and levels off at both ends',
  },
};

const formatInverse = (name) => formatFunction(`arc${name}`);
const formatRangeStep = (name) =>
  tex`The range of $y = ${formatInverse(name)} x$ is $${INVERSES[name].range}$.`;

/** Formats `offset + coefficient × √radicand`, as one fraction when the root is rational. */
function formatSurdRoot(offset, radicand, coefficient) {
  const root = Math.sqrt(radicand);
  if (Number.isInteger(root)) return coefficient.mul(root).add(offset).toLatex();
  return formatSum(offset, formatSurd(radicand, coefficient));
}

/** Returns the inverse of a negative ratio with this reference angle, and the usual wrong angles. */
function listPrincipalValues(name, referenceAngle) {
  const [obtuse, negative] = [180 - referenceAngle, -referenceAngle];
  return {
    answer: name === 'cos' ? obtuse : negative,
    rangesSwapped: name === 'cos' ? negative : obtuse,
    signIgnored: referenceAngle,
  };
}

export default {
  id: 'inverse-trig-functions',
  title: 'Arcsin, arccos and arctan',
  syllabusCodes: ['AHL 3.9'],
  misconceptions: {
    rangesSwapped: {
      label: 'Ranges of the inverses swapped',
      explanation: tex`You handled the negative ratio as you would for a different inverse. For a negative input, arcsin and arctan give a negative angle, but arccos gives an obtuse one.`,
    },
    signIgnored: {
      label: 'Minus sign ignored',
      explanation: tex`You used the acute reference angle, whose ratios are all positive. The ratio here is negative, so move to the part of the range where it is negative.`,
    },
    rangeIgnored: {
      label: 'Angle outside the range',
      explanation: tex`Your angle has the right ratio but lies outside the range of the inverse function. Arccos gives angles from $0$ to $\pi$, and arcsin and arctan from $-\frac{\pi}{2}$ to $\frac{\pi}{2}$.`,
    },
    inversesConfused: {
      label: 'Wrong inverse function',
      explanation: tex`You used a different inverse function. Arcsin rises and arccos falls, both for $-1 \le x \le 1$, while arctan takes every real input.`,
    },
    inverseIgnored: {
      label: 'Function confused with its inverse',
      explanation: tex`You gave what belongs to the function in the other direction. An inverse swaps inputs and outputs: it takes a ratio as $x$ and gives an angle as $y$.`,
    },
    inverseAsReciprocal: {
      label: 'Inverse taken as a reciprocal',
      explanation: tex`You treated the inverse as $1$ divided by the ratio. The inverse function undoes the ratio, and its graph is a reflection in $y = x$.`,
    },
    insideIgnored: {
      label: 'Inner expression ignored',
      explanation: tex`You gave the domain of the basic function. It is the whole bracket that must lie between $-1$ and $1$, so solve that inequality for $x$.`,
    },
    boundsSubstituted: {
      label: 'Bounds substituted for x',
      explanation: tex`You put $-1$ and $1$ in place of $x$. They are the bounds of the bracket, so set the bracket equal to each and solve.`,
    },
    hypotenuseMisplaced: {
      label: 'Squares added for a shorter side',
      explanation: tex`You added the squares to find the third side. The denominator of a cosine is the hypotenuse, so subtract the squares.`,
    },
    extraneousRootKept: {
      label: 'Extra root not checked',
      explanation: tex`You kept both roots of the quadratic. Taking tangents can add a false one: a negative $x$ makes both angles negative, so their sum cannot be positive.`,
    },
  },
  templates: [
    {
      id: 'principal-value',
      level: 1,
      generate(random) {
        const [name, angle] = [
          random.drawItem(['sin', 'cos', 'tan']),
          random.drawItem([30, 45, 60]),
        ];
        const value = -RATIOS[name](angle);
        const { answer, ...distractors } = listPrincipalValues(name, angle);
        return {
          stem: tex`Find the exact value of $$${formatInverse(name)}\left(${formatExact(value)}\right)$$`,
          ...createOptions(
            answer,
            { ...distractors, rangeIgnored: name === 'tan' ? 360 - angle : 180 + angle },
            formatRadianOption,
          ),
          solution: [
            formatRangeStep(name),
            tex`In that range, $${formatRatio(name, answer)} = ${formatExact(value)}$.`,
          ],
        };
      },
      verify: isValueOfStem,
    },
    {
      id: 'identify-graph',
      level: 1,
      generate(random) {
        const [name, otherName] = random.drawSample(['sin', 'cos', 'tan'], 2);
        const a = random.drawInteger(1, 3);
        const { plotRange, shape } = INVERSES[name];
        const halfWidth = name === 'tan' ? 4 : 2;
        return {
          stem: tex`Which function has this graph?`,
          figure: createGraph({
            description: `A curve that ${shape}.`,
            xRange: [-halfWidth, halfWidth],
            yRange: name === 'cos' ? [0, 3.3 * a] : [-1.8 * a, 1.8 * a],
            xAxis: { step: 1 },
            yAxis: { step: a },
            elements: [plotParametric((t) => [Math[name](t), a * t], plotRange)],
          }),
          ...createOptions(
            formatTerm(a, `${formatInverse(name)} x`),
            {
              inversesConfused: formatTerm(a, `${formatInverse(otherName)} x`),
              inverseIgnored: formatTerm(a, `${formatFunction(name)} x`),
              inverseAsReciprocal: tex`\frac{${a}}{${formatFunction(name)} x}`,
            },
            (expression) => math`y = ${expression}`,
          ),
          solution: [
            tex`The curve ${shape}.`,
            tex`It is one branch of $y = ${formatFunction(name)} x$ reflected in $y = x$${a > 1 ? `, then stretched vertically by a factor of $${a}$` : ''}.`,
          ],
        };
      },
      verify: ({ figure }, option) =>
        figure.elements[0].points.every(
          ([x, y]) => Math.abs(option.formula.evaluate({ x }) - y) < 0.02,
        ),
    },
    {
      id: 'domain',
      level: 2,
      generate(random) {
        const name = random.drawItem(['sin', 'cos']);
        const [a, b] = [random.drawInteger(2, 5), random.drawSigned(2, 7)];
        const bounds = [-1, 1].map((bound) => createFraction(bound - b, a));
        const inner = formatSum([a, 'x'], b);
        return {
          stem: tex`Find the largest possible domain of $$f(x) = ${formatInverse(name)}(${inner})$$`,
          ...createOptions(
            bounds,
            {
              insideIgnored: [-1, 1],
              boundsSubstituted: [b - a, b + a],
              inverseIgnored: (name === 'sin' ? [-90, 90] : [0, 180]).map(formatRadians),
            },
            ([from, to]) => math`${from} \le x \le ${to}`,
          ),
          solution: [
            tex`The input of $${formatInverse(name)}$ is a ratio, so $-1 \le ${inner} \le 1$.`,
            math`${-1 - b} \le ${a}x \le ${1 - b}`,
            math`${bounds[0]} \le x \le ${bounds[1]}`,
          ],
        };
      },
      // The function must be defined just inside each bound and undefined just outside it.
      verify({ formula }, option) {
        const [from, , to] = option.formula.sides;
        const inputs = [from.value - 1e-3, from.value + 1e-3, to.value - 1e-3, to.value + 1e-3];
        return inputs.every(
          (x) => Number.isFinite(formula.evaluate({ x })) === option.formula.isSatisfiedBy({ x }),
        );
      },
    },
    {
      id: 'inverse-of-ratio',
      level: 3,
      generate(random) {
        const name = random.drawItem(['sin', 'cos']);
        const referenceAngle = random.drawItem([15, 18, 20, 36, 40, 54, 72, 75, 80]);
        const angle = 180 + referenceAngle;
        const { answer, ...distractors } = listPrincipalValues(name, referenceAngle);
        return {
          stem: tex`Find the exact value of $$${formatInverse(name)}\left(${formatRatio(name, angle)}\right)$$`,
          ...createOptions(answer, { ...distractors, rangeIgnored: angle }, formatRadianOption),
          solution: [
            tex`$${formatRadians(angle)}$ is in the third quadrant, with reference angle $${formatRadians(referenceAngle)}$, so the ratio is negative.`,
            formatRangeStep(name),
            tex`The angle in that range with the same ratio is $${formatRadians(answer)}$.`,
          ],
        };
      },
      verify: isValueOfStem,
    },
    {
      id: 'ratio-of-inverse',
      level: 4,
      generate(random) {
        const q = random.drawItem([3, 5, 7]);
        const p = random.drawSigned(1, q - 1);
        const opposite = Math.sqrt(q ** 2 - p ** 2);
        return {
          stem: tex`Find the exact value of $$\tan\left(\arccos\left(${createFraction(p, q)}\right)\right)$$`,
          ...createOptions(
            opposite / p,
            {
              signIgnored: p < 0 ? -opposite / p : null,
              inversesConfused: p / opposite,
              'reciprocal-ratios.rootOmitted': opposite ** 2 / (p * q),
              hypotenuseMisplaced: Math.hypot(p, q) / p,
            },
            formatExactOption,
          ),
          solution: [
            tex`Let $\cos\theta = ${createFraction(p, q)}$. Arccos gives an angle from $0$ to $\pi$, so $\sin\theta$ is positive.`,
            math`\sin\theta = \sqrt{1 - ${formatExact((p / q) ** 2)}} = ${formatExact(opposite / q)}`,
            math`\tan\theta = \frac{\sin\theta}{\cos\theta} = ${formatExact(opposite / p)}`,
          ],
        };
      },
      verify: isValueOfStem,
    },
    {
      id: 'sum-of-arctangents',
      level: 5,
      generate(random) {
        const a = random.drawInteger(1, 4);
        const b = a + random.drawInteger(1, 4);
        const [sum, product] = [a + b, a * b];
        const formatRoot = (sign) =>
          formatSurdRoot(
            createFraction(-sum, 2 * product),
            sum ** 2 + 4 * product,
            createFraction(sign, 2 * product),
          );
        return {
          stem: tex`Solve $$\arctan(${formatTerm(a, 'x')}) + \arctan(${b}x) = \frac{\pi}{4}$$`,
          ...createOptions(
            [formatRoot(1)],
            {
              extraneousRootKept: [formatRoot(1), formatRoot(-1)],
              'compound-angles.ratioDistributed': [createFraction(1, sum)],
              'compound-angles.denominatorSignReversed': [
                createFraction(1, b),
                createFraction(1, a),
              ],
            },
            (roots) => roots.map((root) => math`${root}`).join(' or '),
          ),
          solution: [
            tex`Take the tangent of both sides: $\frac{${sum}x}{1 - ${product}x^2} = 1$.`,
            math`${product}x^2 + ${sum}x - 1 = 0`,
            tex`The negative root makes the left side negative, so $x = ${formatRoot(1)}$.`,
          ],
        };
      },
      verify: ({ formula }, option) =>
        isSameSet(
          option.formulas.map(({ value }) => value),
          findRoots(formula.toResidual(), -10, 10, 21),
        ),
    },
  ],
};
