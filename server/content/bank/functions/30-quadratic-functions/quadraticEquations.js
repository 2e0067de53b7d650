import {
  createFraction,
  formatOperand,
  formatPolynomial,
  formatSurd,
  math,
  tex,
} from '#authoring/format.js';
import { isClose, isSameSet } from '#authoring/numerics.js';
import { createOptions, formatRoundedOption } from '#authoring/options.js';

import { formatFactor, formatFactored, formatLinear, formatSolutions } from '../formatting.js';
import { findZeros, listsStemRoots } from '../verifiers.js';

const formatSurdPair = (center, radicand) => math`x = ${center} \pm ${formatSurd(radicand)}`;

function listsSurdRoots(stem, option) {
  const values = ['+', '-'].map(
    (sign) => new option.formula.constructor(option.formula.latex.replace('\\pm', sign)).value,
  );
  return isSameSet(values, findZeros(stem.formula.toResidual()));
}

export default {
  id: 'solving-quadratic-equations',
  title: 'Solving quadratic equations',
  syllabusCodes: ['SL 2.7'],
  misconceptions: {
    rootSignsCopied: {
      label: 'Signs copied from the brackets',
      explanation: tex`You copied the numbers in the brackets with their signs. Set each bracket equal to zero and solve: $x + 3 = 0$ gives $x = -3$.`,
    },
    coefficientIgnored: {
      label: 'Coefficient in a factor ignored',
      explanation: tex`You solved $ax + b = 0$ as $x = -b$. Divide by the coefficient as well: $x = -\frac{b}{a}$.`,
    },
    rootInverted: {
      label: 'Division upside down',
      explanation: tex`You solved $ax = b$ as $x = \frac{a}{b}$. Divide both sides by the coefficient of $x$, which gives $\frac{b}{a}$.`,
    },
    nonZeroProduct: {
      label: 'Factors set equal to a non-zero number',
      explanation: tex`You set each factor equal to the right-hand side. That works only for a product of zero, so expand, collect everything on one side and factorise again.`,
    },
    rightSideIgnored: {
      label: 'Right-hand side ignored',
      explanation: tex`You set each factor equal to zero although the product is not zero. Rearrange to get zero on one side before you factorise.`,
    },
    squareNotBalanced: {
      label: 'Square added to one side only',
      explanation: tex`You completed the square on the left without adding the same amount on the right. $(x + p)^2$ contains an extra $p^2$, so both sides need it.`,
    },
    coefficientNotHalved: {
      label: 'x-coefficient not halved',
      explanation: tex`You put the whole coefficient of $x$ in the bracket. Since $(x + p)^2 = x^2 + 2px + p^2$, the bracket takes half of it.`,
    },
    minusBOmitted: {
      label: 'b used instead of −b',
      explanation: tex`You started the formula with $b$. It starts with $-b$, so the sign of the $x$-coefficient changes.`,
    },
    discriminantSign: {
      label: 'Sign of 4ac mishandled',
      explanation: tex`You worked out $b^2 + 4ac$ in effect. The formula has $b^2 - 4ac$, so substitute $c$ with its sign, in brackets.`,
    },
    denominatorWithoutA: {
      label: 'Divided by 2 instead of 2a',
      explanation: tex`You divided by $2$ only. The denominator of the formula is $2a$, and $a$ is not $1$ here.`,
    },
    borderCountedOnce: {
      label: 'Border counted on one side only',
      explanation: tex`You added the width once to each dimension. The border runs along both sides, so each dimension grows by twice the width.`,
    },
    cornersOmitted: {
      label: 'Corners left out',
      explanation: tex`You counted only the strips along the four sides. The border also has four corner squares, which give the $x^2$ term.`,
    },
    negativeRootKept: {
      label: 'Impossible root kept',
      explanation: tex`You chose the negative solution. It solves the equation, but a length cannot be negative, so it must be rejected.`,
    },
    squareSubtracted: {
      label: 'Square subtracted from the other side',
      explanation: tex`You added the square on the left but subtracted it on the right. Add the same amount to both sides.`,
    },
  },
  templates: [
    {
      id: 'roots-from-factors',
      level: 1,
      generate(random) {
        const [a, b, root] = [
          random.drawItem([2, 3]),
          random.drawItem([-7, -5, 5, 7]),
          random.drawSigned(1, 6),
        ];
        const fraction = createFraction(-b, a);
        if (root === -b) return null;
        return {
          stem: tex`Solve $$(${formatLinear(a, b)})${formatFactor(root)} = 0$$`,
          ...createOptions(
            [fraction, root],
            {
              rootSignsCopied: [fraction.neg(), -root],
              coefficientIgnored: [-b, root],
              rootInverted: [fraction.inverse(), root],
            },
            formatSolutions,
          ),
          solution: [
            tex`One factor must be zero: $${formatLinear(a, b)} = 0$ or $${formatLinear(1, -root)} = 0$.`,
            formatSolutions([fraction, root]),
          ],
        };
      },
      verify: listsStemRoots,
    },
    {
      id: 'rearrange-and-factorise',
      level: 2,
      generate(random) {
        const roots = [-random.drawInteger(1, 7), random.drawInteger(2, 8)];
        const [sum, product] = [roots[0] + roots[1], -roots[0] * roots[1]];
        return {
          stem: tex`Solve $$x${formatFactor(sum)} = ${product}$$`,
          ...createOptions(
            roots,
            {
              rootSignsCopied: roots.map((root) => -root),
              nonZeroProduct: [product, product + sum],
              rightSideIgnored: [0, sum],
            },
            formatSolutions,
          ),
          solution: [
            math`${formatPolynomial([1, -sum, -product])} = 0`,
            math`${formatFactored(1, roots)} = 0`,
            formatSolutions(roots),
          ],
        };
      },
      verify: listsStemRoots,
    },
    {
      id: 'completing-the-square',
      level: 3,
      generate(random) {
        const [p, c] = [random.drawSigned(1, 4), random.drawInteger(5, 23)];
        const radicand = p ** 2 + c;
        if (c <= p ** 2) return null;
        if (
          [radicand, c, c - p ** 2, 4 * p ** 2 + c].some((value) =>
            Number.isInteger(Math.sqrt(value)),
          )
        )
          return null;
        return {
          stem: tex`Solve by completing the square: $$${formatPolynomial([1, 2 * p, -c])} = 0$$`,
          answer: formatSurdPair(-p, radicand),
          distractors: {
            squareSubtracted: formatSurdPair(-p, c - p ** 2),
            squareNotBalanced: formatSurdPair(-p, c),
            coefficientNotHalved: formatSurdPair(-2 * p, 4 * p ** 2 + c),
          },
          solution: [
            math`${formatPolynomial([1, 2 * p, 0])} = ${c}`,
            math`${formatFactor(-p)}^{2} = ${c} + ${p ** 2} = ${radicand}`,
            formatSurdPair(-p, radicand),
          ],
        };
      },
      verify: listsSurdRoots,
    },
    {
      id: 'formula-after-rearranging',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [a, b, c] = [
          random.drawInteger(2, 4),
          random.drawSigned(7, 12),
          -random.drawInteger(1, 5),
        ];
        const discriminant = b ** 2 - 4 * a * c;
        if (Number.isInteger(Math.sqrt(discriminant)) || b ** 2 + 4 * a * c <= 0) return null;
        const root = (-b + Math.sqrt(discriminant)) / (2 * a);
        return {
          stem: tex`Use the quadratic formula to find the larger solution of $$${a}x^{2} = ${formatLinear(-b, -c)}$$`,
          ...createOptions(
            root,
            {
              minusBOmitted: root + b / a,
              discriminantSign: (-b + Math.sqrt(b ** 2 + 4 * a * c)) / (2 * a),
              denominatorWithoutA: root * a,
            },
            formatRoundedOption,
          ),
          solution: [
            tex`Rearrange: $${formatPolynomial([a, b, c])} = 0$.`,
            math`b^{2} - 4ac = ${formatOperand(b)}^{2} - 4(${a})(${c}) = ${discriminant}`,
            tex`The larger solution is $\dfrac{${-b} + \sqrt{${discriminant}}}{${2 * a}}$, which is ${formatRoundedOption(root)} to 3 significant figures.`,
          ],
        };
      },
      verify: (stem, option) =>
        option.formula.isRoundedFrom(findZeros(stem.formula.toResidual()).at(-1)),
    },
    {
      id: 'width-of-border',
      level: 5,
      generate(random) {
        const [width, shortSide] = [random.drawInteger(1, 4), random.drawInteger(3, 8)];
        const longSide = shortSide + 2 * random.drawInteger(1, 4);
        const halfSum = (shortSide + longSide) / 2;
        const area = 4 * width * (width + halfSum);
        return {
          stem: tex`A rectangular pond measures $${longSide}$ m by $${shortSide}$ m. A path of constant width surrounds it, making a larger rectangle. The area of the path is $${area}\text{ m}^{2}$. Find its width, in metres.`,
          ...createOptions(width, {
            borderCountedOnce: 2 * width,
            cornersOmitted: createFraction(area, 4 * halfSum),
            negativeRootKept: -width - halfSum,
          }),
          solution: [
            math`(${longSide} + 2x)(${shortSide} + 2x) - ${longSide * shortSide} = ${area}`,
            tex`Expand and divide by $4$: $${formatPolynomial([1, halfSum, -area / 4])} = 0$.`,
            tex`$${formatFactored(1, [width, -width - halfSum])} = 0$, and a width is positive, so $x = ${width}$.`,
          ],
        };
      },
      verify({ numbers: [longSide, shortSide, area] }, option) {
        const x = option.formula.value;
        return (
          x > 0 && isClose((longSide + 2 * x) * (shortSide + 2 * x) - longSide * shortSide, area)
        );
      },
    },
  ],
};
