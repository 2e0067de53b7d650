import { createFaultyStepVariant, isFirstErrorCorrected } from '#authoring/faultySteps.js';
import {
  createFraction,
  formatOperand,
  formatPolynomial,
  formatSum,
  math,
  tex,
} from '#authoring/format.js';
import { isClose, sumValues } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import { expandRoots } from '../formatting.js';
import { findZeros, substituteFunction } from '../verifiers.js';

const findStemRoots = (stem, variables) => findZeros(stem.formula.toResidual('x', variables));

/** Draws a polynomial with `degree` distinct real roots, one of which is not an integer. */
function drawPolynomial(random, degree) {
  const a = random.drawInteger(2, 3);
  const roots = [
    random.drawItem([-5, -1, 1, 5]) / a,
    ...random.drawSample([-3, -2, -1, 1, 2, 3], degree - 1),
  ];
  return expandRoots(roots, a).map(Math.round);
}

export default {
  id: 'sum-and-product-of-roots',
  title: 'Sum and product of roots',
  syllabusCodes: ['AHL 2.12'],
  misconceptions: {
    sumSignOmitted: {
      label: 'Minus sign of the sum left out',
      explanation: tex`You took the sum of the roots as $\frac{a_{n-1}}{a_n}$. Each factor is $x$ minus a root, so the sum is $-\frac{a_{n-1}}{a_n}$.`,
    },
    productSignWrong: {
      label: 'Wrong sign for the product',
      explanation: tex`You used the wrong sign for this degree. The product of the roots is $(-1)^n\frac{a_0}{a_n}$, with a minus sign only when the degree is odd.`,
    },
    leadingCoefficientIgnored: {
      label: 'Leading coefficient ignored',
      explanation: tex`You used the coefficients without dividing by the leading one. Both the sum and the product of the roots have $a_n$ as their denominator.`,
    },
    sumAndProductSwapped: {
      label: 'Sum and product swapped',
      explanation: tex`You used the formula for the sum in place of the product, or the reverse. The sum comes from the second coefficient, and the product from the constant term.`,
    },
    squareOfSumUsed: {
      label: 'Square of the sum used',
      explanation: tex`You took $\alpha^2 + \beta^2$ to be $(\alpha + \beta)^2$. That square also contains $2\alpha\beta$, which must be subtracted.`,
    },
    crossTermAdded: {
      label: 'Cross term added',
      explanation: tex`You added $2\alpha\beta$ to the square of the sum. The square already contains it, so subtract it.`,
    },
    shiftAddedOnce: {
      label: 'Shift added to the sum only once',
      explanation: tex`You moved the sum of the roots by the shift just once. Every root moves, so the sum changes by the shift times the number of roots.`,
    },
    shiftReversed: {
      label: 'Roots shifted the wrong way',
      explanation: tex`You moved the roots in the wrong direction. Replacing $x$ by $x - h$ increases every root by $h$.`,
    },
    sumTakenAsMiddleRoot: {
      label: 'Sum taken as the middle root',
      explanation: tex`You set the middle root equal to the sum. The roots $m - d$, $m$ and $m + d$ add up to $3m$, so divide by $3$.`,
    },
  },
  templates: [
    {
      id: 'sum-of-cubic-roots',
      level: 1,
      generate(random) {
        const coefficients = drawPolynomial(random, 3);
        const [a, b, , d] = coefficients;
        const sum = createFraction(-b, a);
        return {
          stem: tex`Find the sum of the roots of $$${formatPolynomial(coefficients)} = 0$$`,
          ...createOptions(sum, {
            sumSignOmitted: sum.neg(),
            leadingCoefficientIgnored: -b,
            sumAndProductSwapped: createFraction(-d, a),
          }),
          solution: [
            tex`The sum is minus the second coefficient, divided by the first.`,
            math`${-b} \div ${a} = ${sum}`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(sumValues(findStemRoots(stem))),
    },
    {
      id: 'product-of-roots',
      level: 2,
      generate(random) {
        const degree = random.drawInteger(3, 4);
        const coefficients = drawPolynomial(random, degree);
        const [a, b] = coefficients;
        const signedConstant = (-1) ** degree * coefficients.at(-1);
        const product = createFraction(signedConstant, a);
        if (coefficients.some((value) => Math.abs(value) > 19)) return null;
        return {
          stem: tex`Find the product of the roots of $$${formatPolynomial(coefficients)} = 0$$`,
          ...createOptions(product, {
            productSignWrong: product.neg(),
            leadingCoefficientIgnored: signedConstant,
            sumAndProductSwapped: createFraction(-b, a),
          }),
          solution: [
            tex`The degree is $${degree}$, so the product is $(-1)^{${degree}}\frac{a_0}{a_${degree}}$.`,
            math`${signedConstant} \div ${a} = ${product}`,
          ],
        };
      },
      verify: (stem, option) =>
        option.formula.isEqualTo(findStemRoots(stem).reduce((product, root) => product * root)),
    },
    {
      id: 'sum-of-squares',
      level: 3,
      generate(random) {
        const [a, b, c] = [
          random.drawInteger(2, 3),
          random.drawSigned(3, 8),
          random.drawSigned(1, 5),
        ];
        const [sum, product] = [createFraction(-b, a), createFraction(c, a)];
        const answer = sum.pow(2).sub(product.mul(2));
        if (b ** 2 - 4 * a * c < 2) return null;
        return {
          stem: tex`The roots of $$${formatPolynomial([a, b, c])} = 0$$ are $\alpha$ and $\beta$. Find $\alpha^{2} + \beta^{2}$.`,
          ...createOptions(answer, {
            squareOfSumUsed: sum.pow(2),
            crossTermAdded: sum.pow(2).add(product.mul(2)),
            leadingCoefficientIgnored: b ** 2 - 2 * c,
          }),
          solution: [
            tex`$\alpha + \beta = ${sum}$ and $\alpha\beta = ${product}$.`,
            math`\alpha^{2} + \beta^{2} = (\alpha + \beta)^{2} - 2\alpha\beta`,
            math`= ${formatSum(sum.pow(2), product.mul(-2))} = ${answer}`,
          ],
        };
      },
      verify: (stem, option) =>
        option.formula.isEqualTo(sumValues(findStemRoots(stem).map((root) => root ** 2))),
    },
    {
      id: 'faulty-sum-of-squares',
      level: 3,
      generate(random) {
        const [a, b, c] = drawPolynomial(random, 2);
        return createFaultyStepVariant(random, {
          task: tex`A student works with the roots, $\alpha$ and $\beta$, of $$${formatPolynomial([a, b, c])} = 0$$`,
          misconceptions: ['sumSignOmitted', 'productSignWrong', 'crossTermAdded'],
          reasons: [
            tex`The sum is $-\frac{b}{a}$`,
            tex`The product is $\frac{c}{a}$`,
            tex`Subtract $2\alpha\beta$ from $(\alpha + \beta)^{2}$`,
          ],
          listLines([isSumNegated, isProductNegated, isCrossTermAdded]) {
            const sum = createFraction(isSumNegated ? b : -b, a);
            const product = createFraction(isProductNegated ? -c : c, a);
            return [
              tex`\alpha + \beta = ${sum}`,
              tex`\alpha\beta = ${product}`,
              tex`\alpha^{2} + \beta^{2} = ${sum.pow(2)} ${isCrossTermAdded ? '+' : '-'} 2 \times ${formatOperand(product)}`,
            ];
          },
        });
      },
      verify(stem, option) {
        const [alpha, beta] = findStemRoots(stem);
        return isFirstErrorCorrected(stem, option, (line, index) =>
          line.isEqualTo([alpha + beta, alpha * beta, alpha ** 2 + beta ** 2][index]),
        );
      },
    },
    {
      id: 'sum-after-translation',
      level: 4,
      generate(random) {
        const [coefficients, h] = [drawPolynomial(random, 3), random.drawSigned(1, 4)];
        const [a, b] = coefficients;
        const sum = createFraction(-b, a);
        return {
          stem: tex`Let $$f(x) = ${formatPolynomial(coefficients)}$$ Find the sum of the roots of $f(${formatSum('x', -h)}) = 0$.`,
          ...createOptions(sum.add(3 * h), {
            shiftAddedOnce: sum.add(h),
            shiftReversed: sum.sub(3 * h),
            sumSignOmitted: sum.neg().add(3 * h),
            leadingCoefficientIgnored: 3 * h - b,
          }),
          solution: [
            tex`The roots of $f(x) = 0$ add up to $${sum}$.`,
            tex`Each of the three roots changes by $${h}$.`,
            math`${sum} + 3 \times ${formatOperand(h)} = ${sum.add(3 * h)}`,
          ],
        };
      },
      verify: ({ formulas: [f, equation] }, option) =>
        option.formula.isEqualTo(
          sumValues(findZeros(substituteFunction(equation.sides[0], f.toFunction()))),
        ),
    },
    {
      id: 'roots-in-arithmetic-sequence',
      level: 5,
      generate(random) {
        const [middle, difference] = [random.drawSigned(1, 3), random.drawInteger(1, 9) / 2];
        const a = Number.isInteger(difference) ? 2 : 4;
        const [, b, k, d] = expandRoots([middle - difference, middle, middle + difference], a);
        const solveForConstant = (root) =>
          createFraction(-(a * root ** 3 + b * root ** 2 + d), root);
        if (d === 0) return null;
        return {
          stem: tex`The three roots of $$${formatSum([a, 'x^{3}'], [b, 'x^{2}'], 'kx', d)} = 0$$ form an arithmetic sequence. Find $k$.`,
          ...createOptions(k, {
            sumSignOmitted: solveForConstant(-middle),
            leadingCoefficientIgnored: solveForConstant(a * middle),
            sumTakenAsMiddleRoot: solveForConstant(3 * middle),
          }),
          solution: [
            tex`Call the roots $m - d$, $m$ and $m + d$. Their sum is $3m = ${3 * middle}$, so $m = ${middle}$.`,
            tex`Substitute this root: $${formatSum(a * middle ** 3, b * middle ** 2, [middle, 'k'], d)} = 0$.`,
            math`k = ${k}`,
          ],
        };
      },
      verify(stem, option) {
        const roots = findStemRoots(stem, { k: option.formula.value });
        return roots.length === 3 && isClose(roots[1] - roots[0], roots[2] - roots[1]);
      },
    },
  ],
};
