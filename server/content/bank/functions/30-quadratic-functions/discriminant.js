import { createFraction, formatPolynomial, formatSum, math, tex } from '#authoring/format.js';
import { listIntegers } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import { formatExterior, formatInterval, formatSolutions } from '../formatting.js';
import { countQuadraticZeros, describesSet } from '../verifiers.js';

const IN_K = { variable: 'k' };

const countStemRoots = (stem, k) => countQuadraticZeros(stem.formula.toResidual('x', { k }));

export default {
  id: 'discriminant',
  title: 'The discriminant',
  syllabusCodes: ['SL 2.7'],
  misconceptions: {
    productAdded: {
      label: '4ac added',
      explanation: tex`You worked with $b^2 + 4ac$. The discriminant is $b^2 - 4ac$, with $a$ and $c$ substituted together with their signs.`,
    },
    fourOmitted: {
      label: 'The 4 left out',
      explanation: tex`You worked with $b^2 - ac$. The product $ac$ is multiplied by $4$ in the discriminant.`,
    },
    squareKeptNegative: {
      label: 'Negative b squared wrongly',
      explanation: tex`You made $b^2$ negative because $b$ is negative. Square the whole coefficient, in brackets: the result is positive.`,
    },
    leadingCoefficientOmitted: {
      label: 'a left out of 4ac',
      explanation: tex`You worked with $b^2 - 4c$, which is right only when $a = 1$. Include the coefficient of $x^2$.`,
    },
    conditionReversed: {
      label: 'Discriminant condition reversed',
      explanation: tex`You matched the sign of the discriminant to the wrong case. Positive gives two distinct real roots, zero gives one repeated root, and negative gives none.`,
    },
    zeroMeansNoRoots: {
      label: 'Zero discriminant read as no roots',
      explanation: tex`You took a discriminant of zero to mean that there are no roots. It gives one repeated root, where the parabola touches the axis.`,
    },
    equalRootsCondition: {
      label: 'Condition for equal roots used',
      explanation: tex`You set the discriminant equal to zero, which finds only the boundary case of a repeated root. This question needs an inequality.`,
    },
    negativeBranchLost: {
      label: 'Negative square root lost',
      explanation: tex`You took only the positive square root when solving for $k$. A square is the same for a number and its negative, so there is a second critical value.`,
    },
    lineIgnored: {
      label: 'Discriminant of the curve alone',
      explanation: tex`You left the constant of the line out of the quadratic. Set the curve equal to the line and collect every term on one side before reading $a$, $b$ and $c$.`,
    },
    gradientSignKept: {
      label: 'Term collected with the wrong sign',
      explanation: tex`You moved the $x$ term of the line across without changing its sign. Subtract it from both sides before reading off $b$.`,
    },
    middleNotSquared: {
      label: 'b not squared',
      explanation: tex`You worked with $b - 4ac$. The coefficient of $x$ is squared in the discriminant.`,
    },
  },
  templates: [
    {
      id: 'evaluate-discriminant',
      level: 1,
      generate(random) {
        const [a, b, c] = [
          random.drawInteger(2, 5),
          -random.drawInteger(2, 8),
          random.drawSigned(1, 6),
        ];
        const value = b ** 2 - 4 * a * c;
        return {
          stem: tex`Find the discriminant of $$${formatPolynomial([a, b, c])} = 0$$`,
          ...createOptions(value, {
            productAdded: b ** 2 + 4 * a * c,
            fourOmitted: b ** 2 - a * c,
            squareKeptNegative: -(b ** 2) - 4 * a * c,
            leadingCoefficientOmitted: b ** 2 - 4 * c,
          }),
          solution: [math`\Delta = b^{2} - 4ac`, math`= (${b})^{2} - 4(${a})(${c}) = ${value}`],
        };
      },
      // The discriminant equals f'(x)² - 2f''(x)f(x) at every x.
      verify(stem, option) {
        const [left, middle, right] = [0, 1, 2].map(stem.formula.toResidual());
        return option.formula.isEqualTo(
          ((right - left) / 2) ** 2 - 2 * (left - 2 * middle + right) * middle,
        );
      },
    },
    {
      id: 'equation-without-roots',
      level: 2,
      generate(random) {
        const [a, half] = [random.drawInteger(1, 3), random.drawSigned(1, 3)];
        const [b, boundary] = [2 * a * half, a * half ** 2];
        const c = boundary + random.drawInteger(1, 5);
        const [otherB, otherC] = [random.drawSigned(5, 7), random.drawInteger(1, 2)];
        return {
          stem: 'Which equation has no real roots?',
          ...createOptions(
            [a, b, c],
            {
              conditionReversed: [a, otherB, otherC],
              zeroMeansNoRoots: [a, -b, boundary],
              productAdded: [a, Math.sign(otherB), -random.drawInteger(2, 7)],
            },
            (coefficients) => math`${formatPolynomial(coefficients)} = 0`,
          ),
          solution: [
            tex`There are no real roots when $b^{2} - 4ac < 0$.`,
            tex`For $${formatPolynomial([a, b, c])} = 0$, it is $${b ** 2} - ${4 * a * c} = ${b ** 2 - 4 * a * c}$.`,
          ],
        };
      },
      verify: (stem, option) => countQuadraticZeros(option.formula.toResidual()) === 0,
    },
    {
      id: 'constant-for-equal-roots',
      level: 3,
      generate(random) {
        const a = random.drawSigned(2, 5);
        const b = 2 * a * random.drawSigned(1, 3);
        const k = createFraction(b ** 2, 4 * a);
        return {
          stem: tex`Find $k$, given that this equation has two equal roots. $$${formatPolynomial([a, b, 0])} + k = 0$$`,
          ...createOptions(k, {
            fourOmitted: k.mul(4),
            leadingCoefficientOmitted: k.mul(a),
            middleNotSquared: createFraction(b, 4 * a),
          }),
          solution: [
            tex`Equal roots need $b^{2} - 4ac = 0$.`,
            tex`$${formatSum(b ** 2, [-4 * a, 'k'])} = 0$, so $k = ${k}$.`,
          ],
        };
      },
      verify: (stem, option) => countStemRoots(stem, option.formula.value) === 1,
    },
    {
      id: 'constants-for-two-roots',
      level: 4,
      generate(random) {
        // With a = 4, omitting the 4 and omitting a give the same option.
        const [a, root] = [random.drawItem([1, 2, 3, 5]), random.drawInteger(1, 6)];
        const [c, bound] = [a * root ** 2, 2 * a * root];
        const bounds = [-bound, bound];
        if (bound > 18) return null;
        return {
          stem: tex`Find all values of $k$ for which this equation has two distinct real roots. $$${formatSum([a, 'x^{2}'], 'kx', c)} = 0$$`,
          answer: formatExterior(bounds, IN_K),
          distractors: {
            conditionReversed: formatInterval(bounds, IN_K),
            negativeBranchLost: math`k > ${bound}`,
            equalRootsCondition: formatSolutions(bounds, 'k'),
            fourOmitted: formatExterior([-bound / 2, bound / 2], IN_K),
          },
          solution: [
            tex`Two distinct roots need $k^{2} - 4(${a})(${c}) > 0$.`,
            tex`$k^{2} > ${bound ** 2}$, so ${formatExterior(bounds, IN_K)}.`,
          ],
        };
      },
      verify: (stem, option) => describesSet(option, (k) => countStemRoots(stem, k) === 2, 'k'),
    },
    {
      id: 'tangent-line',
      level: 5,
      generate(random) {
        const [b, curveRoot, gapRoot] = [
          random.drawSigned(1, 7),
          ...random.drawSample([1, 2, 3, 4], 2),
        ];
        const [c, d] = [curveRoot ** 2, curveRoot ** 2 - gapRoot ** 2];
        const listGradients = (center, gap) => [center - gap, center + gap];
        const answer = listGradients(b, 2 * gapRoot);
        return {
          stem: tex`The line $y = ${formatSum('kx', d)}$ is a tangent to the curve $$y = ${formatPolynomial([1, b, c])}$$ Find the greater of the two possible values of $k$.`,
          ...createOptions(
            answer,
            {
              lineIgnored: listGradients(b, 2 * curveRoot),
              gradientSignKept: listGradients(-b, 2 * gapRoot),
              fourOmitted: listGradients(b, gapRoot),
            },
            ([, greater]) => math`${greater}`,
          ),
          solution: [
            tex`They meet where $x^{2} + (${b} - k)x + ${c - d} = 0$.`,
            tex`A tangent meets the curve once, so $(${b} - k)^{2} - ${4 * (c - d)} = 0$.`,
            tex`$${b} - k = \pm ${2 * gapRoot}$, so ${formatSolutions(answer, 'k')}. The greater is $${answer[1]}$.`,
          ],
        };
      },
      verify({ formulas: [line, curve] }, option) {
        const isTangent = (k) =>
          countQuadraticZeros((x) => curve.evaluate({ x }) - line.evaluate({ x, k })) === 1;
        return option.formula.isEqualTo(listIntegers(-20, 20).findLast(isTangent));
      },
    },
  ],
};
