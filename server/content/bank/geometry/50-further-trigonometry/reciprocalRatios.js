import {
  createFraction,
  formatRadians,
  formatSignificant,
  formatSum,
  math,
  tex,
} from '#authoring/format.js';
import { findRoots, toDegrees } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';
import { isValueOfStem } from '#authoring/verifiers.js';

import {
  COFUNCTION_NAMES,
  getArccosine,
  getArcsine,
  getReferenceAngle,
  QUADRANTS,
  RATIOS,
} from '../trigonometry.js';
import {
  createMeasureOptions,
  formatExact,
  formatExactOption,
  formatFunction,
  formatQuadrant,
  formatRatio,
  formatUnrounded,
  isRoundedOption,
  isValueAtSolution,
  solveInInterval,
} from '../trigonometryAnswers.js';

const RECIPROCALS = { sin: formatFunction('cosec'), cos: '\\sec', tan: '\\cot' };

/** The two identities, each of the form `1 + tangent² = reciprocal²`. */
const IDENTITIES = [
  { tangent: '\\tan', reciprocal: RECIPROCALS.cos, base: '\\cos', signKey: 'xSign' },
  { tangent: '\\cot', reciprocal: RECIPROCALS.sin, base: '\\sin', signKey: 'ySign' },
];

export default {
  id: 'reciprocal-ratios',
  title: 'Secant, cosecant and cotangent',
  syllabusCodes: ['AHL 3.9'],
  misconceptions: {
    partnersSwapped: {
      label: 'sec and cosec swapped',
      explanation: tex`You paired the ratios by their first letters. Use the third letter: $\sec\theta = \frac{1}{\cos\theta}$ and $\operatorname{cosec}\theta = \frac{1}{\sin\theta}$.`,
    },
    reciprocalOmitted: {
      label: 'Reciprocal not taken',
      explanation: tex`You treated a ratio and its reciprocal as the same number. To move between cos and sec, sin and cosec, or tan and cot, turn the value upside down.`,
    },
    inverseFunctionUsed: {
      label: 'Inverse function used',
      explanation: tex`You used the inverse key, such as $\cos^{-1}$, which finds an angle. A reciprocal ratio is $1$ divided by the ordinary ratio.`,
    },
    angleInverted: {
      label: 'Reciprocal of the angle taken',
      explanation: tex`You took the reciprocal of the angle. Find the ordinary ratio first, then take the reciprocal of the result.`,
    },
    quadrantIgnored: {
      label: 'Sign of the quadrant ignored',
      explanation: tex`You gave the positive value. A reciprocal ratio has the same sign as the ratio that it comes from, so check the quadrant.`,
    },
    exactValuesSwapped: {
      label: 'Values for 30° and 60° swapped',
      explanation: tex`You mixed up $\frac{1}{2}$ and $\frac{\sqrt{3}}{2}$ before taking the reciprocal. $\sin\frac{\pi}{6} = \frac{1}{2}$ and $\cos\frac{\pi}{6} = \frac{\sqrt{3}}{2}$; at $\frac{\pi}{3}$ it is the other way round.`,
    },
    identitySignReversed: {
      label: 'The 1 on the wrong side of the identity',
      explanation: tex`You put the $1$ on the wrong side. Dividing $\sin^2\theta + \cos^2\theta = 1$ gives $1 + \tan^2\theta = \sec^2\theta$ and $1 + \cot^2\theta = \operatorname{cosec}^2\theta$.`,
    },
    rootOmitted: {
      label: 'Square root not taken',
      explanation: tex`You used the square of a ratio for its size. The identity gives a square, so take its root.`,
    },
    squaredTermwise: {
      label: 'Sum squared term by term',
      explanation: tex`You squared each term and lost the middle term of $(a + b)^2$. Factorise the identity as a difference of two squares instead.`,
    },
  },
  templates: [
    {
      id: 'evaluate-reciprocal',
      level: 1,
      allowsCalculator: true,
      generate(random) {
        const name = random.drawItem(['sin', 'cos', 'tan']);
        const x = random.drawInteger(4, 19) / 20;
        const value = Math[name](x);
        return {
          stem: tex`Working in radians, find $${RECIPROCALS[name]}(${x})$.`,
          ...createOptions(
            1 / value,
            {
              partnersSwapped: name === 'tan' ? null : 1 / Math[COFUNCTION_NAMES[name]](x),
              reciprocalOmitted: value,
              inverseFunctionUsed: Math[`a${name}`](x),
              angleInverted: Math[name](1 / x),
            },
            (result) => math`${formatSignificant(result)}`,
          ),
          solution: [
            math`${RECIPROCALS[name]} x = \frac{1}{${formatFunction(name)} x}`,
            math`1 \div ${formatUnrounded(value)} \approx ${formatSignificant(1 / value)}`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isRoundedFrom(stem.formula.value),
    },
    {
      id: 'exact-reciprocal',
      level: 2,
      generate(random) {
        const name = random.drawItem(['sin', 'cos']);
        const angle = random.drawItem([120, 150, 210, 240, 300, 330]) - random.drawItem([0, 360]);
        const value = RATIOS[name](angle);
        return {
          stem: tex`Find the exact value of $$${RECIPROCALS[name]}\left(${formatRadians(angle)}\right)$$`,
          ...createOptions(
            1 / value,
            {
              partnersSwapped: 1 / RATIOS[COFUNCTION_NAMES[name]](angle),
              reciprocalOmitted: value,
              quadrantIgnored: value < 0 ? -1 / value : null,
              exactValuesSwapped: Math.sign(value) / RATIOS[name](90 - getReferenceAngle(angle)),
            },
            formatExactOption,
          ),
          solution: [
            math`${formatRatio(name, angle)} = ${formatExact(value)}`,
            tex`Its reciprocal is $${formatExact(1 / value)}$.`,
          ],
        };
      },
      verify: isValueOfStem,
    },
    {
      id: 'ratio-from-identity',
      level: 3,
      generate(random) {
        const { tangent, reciprocal, signKey } = random.drawItem(IDENTITIES);
        const quadrant = random.drawItem(QUADRANTS);
        const sign = quadrant[signKey];
        const value =
          (quadrant.xSign * quadrant.ySign * random.drawInteger(3, 9)) / random.drawItem([1, 2]);
        const square = 1 + value ** 2;
        return {
          stem: tex`Given that $${tangent}\theta = ${formatExact(value)}$ and $${formatQuadrant(quadrant)}$, find $${reciprocal}\theta$.`,
          ...createOptions(
            sign * Math.sqrt(square),
            {
              identitySignReversed: sign * Math.sqrt(value ** 2 - 1),
              quadrantIgnored: sign < 0 ? Math.sqrt(square) : null,
              rootOmitted: sign * square,
              reciprocalOmitted: sign / Math.sqrt(square),
            },
            formatExactOption,
          ),
          solution: [
            math`${reciprocal}^2\theta = 1 + ${tangent}^2\theta = ${formatExact(square)}`,
            tex`$${reciprocal}\theta$ is ${sign > 0 ? 'positive' : 'negative'} in this quadrant, so it is $${formatExact(sign * Math.sqrt(square))}$.`,
          ],
        };
      },
      verify: isValueAtSolution,
    },
    {
      id: 'quadratic-in-secant',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [p, q] = random.drawItem([
          [2, 1],
          [3, 1],
          [3, 2],
          [4, 1],
          [4, 3],
          [5, 1],
          [5, 2],
          [5, 3],
          [5, 4],
        ]);
        const r = random.drawInteger(2, 6);
        const [b, c] = [p * r - q, -q * r];
        const wrongRoot = (b + Math.sqrt(b ** 2 - 4 * p * (c + 2 * p))) / (2 * p);
        const hasOneWrongRoot = b / p - wrongRoot < 1;
        return {
          stem: tex`Find the smallest solution of $$${p}\tan^2 x = ${formatSum([b, '\\sec x'], -c - p)}$$ for $0^\circ \le x \le 180^\circ$.`,
          ...createMeasureOptions('°', {
            answer: getArccosine(1 / r),
            reciprocalOmitted: getArccosine(-q / p),
            partnersSwapped: getArcsine(1 / r),
            identitySignReversed: hasOneWrongRoot ? getArccosine(1 / wrongRoot) : null,
          }),
          solution: [
            tex`Replace $\tan^2 x$ by $\sec^2 x - 1$: $${formatSum([p, '\\sec^2 x'], [-b, '\\sec x'], c)} = 0$.`,
            tex`$\sec x = ${r}$ or $${createFraction(-q, p)}$, but $\sec x$ never lies between $-1$ and $1$.`,
            tex`$\cos x = \frac{1}{${r}}$, so $x \approx ${formatSignificant(getArccosine(1 / r))}^\circ$.`,
          ],
        };
      },
      verify: ({ formulas: [equation, interval] }, option) =>
        isRoundedOption(option, toDegrees(solveInInterval(equation, interval)[0])),
    },
    {
      id: 'difference-of-squares',
      level: 5,
      generate(random) {
        const { tangent, reciprocal, base } = random.drawItem(IDENTITIES);
        const k = random.drawInteger(3, 9) / random.drawItem([1, 2]);
        const value = (k + 1 / k) / 2;
        return {
          stem: tex`Given that $$${reciprocal}\theta + ${tangent}\theta = ${formatExact(k)}$$ find the exact value of $${base}\theta$.`,
          ...createOptions(
            1 / value,
            {
              reciprocalOmitted: value,
              identitySignReversed: 2 / (k - 1 / k),
              squaredTermwise: Math.sqrt(2 / (k ** 2 + 1)),
            },
            formatExactOption,
          ),
          solution: [
            tex`$${reciprocal}^2\theta - ${tangent}^2\theta = 1$ is a difference of two squares, so $${reciprocal}\theta - ${tangent}\theta = ${formatExact(1 / k)}$.`,
            tex`Add the two equations: $2${reciprocal}\theta = ${formatExact(2 * value)}$.`,
            math`${base}\theta = ${formatExact(1 / value)}`,
          ],
        };
      },
      verify({ formulas: [equation, expression] }, option) {
        const [theta] = findRoots(equation.toResidual('theta'), 0.01, 1.56, 20);
        return option.formula.isEqualTo(expression.evaluate({ theta }));
      },
    },
  ],
};
