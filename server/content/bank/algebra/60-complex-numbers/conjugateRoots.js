import {
  createFraction,
  formatOperand,
  formatPolynomial,
  formatSum,
  math,
  tex,
} from '#authoring/format.js';
import { isClose } from '#authoring/numerics.js';

import { formatComplex, I } from './complexNumbers.js';

/** Draws the root a + bi. `product` is the product of that root and its conjugate. */
function drawRoot(random, maximum) {
  const [a, b] = random
    .drawSample([1, 2, 3, 4, 5, 6].slice(0, maximum), 2)
    .map((size) => size * random.drawItem([-1, 1]));
  return { a, b, product: a * a + b * b, root: formatComplex(a, b) };
}

const describeFactor = ({ a, b, product }) =>
  tex`The conjugate $${formatComplex(a, -b)}$ is also a root. The pair has sum $${2 * a}$ and product $${product}$, giving the factor $${formatPolynomial([1, -2 * a, product], 'z')}$.`;

export default {
  id: 'conjugate-roots',
  title: 'Conjugate roots of polynomials',
  syllabusCodes: ['AHL 1.14'],
  misconceptions: {
    negativeTakenAsRoot: {
      label: 'Negative taken as the other root',
      explanation: tex`You changed the sign of the whole number, as if solving $z^{2} = k$. Real coefficients give conjugate pairs, so only the imaginary part changes sign.`,
    },
    partsExchanged: {
      label: 'Conjugate exchanges the parts',
      explanation: tex`You exchanged the real and imaginary parts. The conjugate keeps both in place and changes the sign of the imaginary part.`,
    },
    sumSignWrong: {
      label: 'Sum of the pair has the wrong sign',
      explanation: tex`You wrote the quadratic for the conjugate pair as $z^{2} + (\text{sum})z + \text{product}$. Expanding $(z - \alpha)(z - \alpha^{*})$ shows that the sum is subtracted.`,
    },
    realPartCountedOnce: {
      label: 'Real part counted once in the sum',
      explanation: tex`You took the sum of the conjugate pair to be $a$. Both roots have that real part, so $(a + b${I}) + (a - b${I}) = 2a$.`,
    },
    sumAndProductExchanged: {
      label: 'Sum and product exchanged',
      explanation: tex`You put the product of the roots with $z$ and their sum at the end. The quadratic is $z^{2} - (\text{sum})z + \text{product}$.`,
    },
    factorSignWrong: {
      label: 'Real root and its factor share a sign',
      explanation: tex`You matched the root $r$ with the factor $z + r$. A factor is zero at its root, so the root $r$ goes with $z - r$.`,
    },
    middleProductOmitted: {
      label: 'Product of the z terms left out',
      explanation: tex`You collected $z^{2}$ only from the constants of the two quadratic factors. Their two $z$ terms also multiply to give a term in $z^{2}$.`,
    },
  },
  templates: [
    {
      id: 'name-other-root',
      level: 1,
      generate(random) {
        const { a, b, root } = drawRoot(random, 6);
        return {
          stem: tex`A ${random.drawItem(['quadratic', 'cubic', 'quartic'])} equation with real coefficients has the root $${root}$. Which number must also be a root?`,
          answer: math`${formatComplex(a, -b)}`,
          distractors: {
            negativeTakenAsRoot: math`${formatComplex(-a, -b)}`,
            partsExchanged: math`${formatComplex(b, a)}`,
            'complex-arithmetic.realPartNegated': math`${formatComplex(-a, b)}`,
          },
          solution: [
            'With real coefficients, non-real roots come in conjugate pairs.',
            tex`The conjugate of $${root}$ is $${formatComplex(a, -b)}$.`,
          ],
        };
      },
      // The two roots give a real quadratic exactly when their sum and product are real.
      verify(stem, option) {
        const [first, second] = [stem, option].map(({ formula }) => formula.evaluateComplex());
        return first.add(second).im === 0 && first.mul(second).im === 0;
      },
    },
    {
      id: 'quadratic-from-root',
      level: 2,
      generate(random) {
        const pair = drawRoot(random, 5);
        const { a, b, product, root } = pair;
        const formatEquation = (...coefficients) =>
          math`${formatPolynomial([1, ...coefficients], 'z')} = 0`;
        return {
          stem: tex`Which equation has the root $${root}$?`,
          answer: formatEquation(-2 * a, product),
          distractors: {
            sumSignWrong: formatEquation(2 * a, product),
            sumAndProductExchanged: formatEquation(-product, 2 * a),
            'complex-arithmetic.squareOfITakenAsOne': formatEquation(-2 * a, a * a - b * b),
          },
          solution: ['Each equation has real coefficients.', describeFactor(pair)],
        };
      },
      verify: (stem, option) => option.formula.isSatisfiedBy({ z: stem.formula.evaluateComplex() }),
    },
    {
      id: 'real-root-of-cubic',
      level: 3,
      generate(random) {
        const [pair, r] = [drawRoot(random, 4), random.drawSigned(1, 5)];
        const { a, b, product, root } = pair;
        const cubic = formatPolynomial([1, -2 * a - r, product + 2 * a * r, -product * r], 'z');
        return {
          stem: tex`Given that $${root}$ is a root, find the real root of $$${cubic} = 0$$`,
          answer: math`${r}`,
          distractors: {
            factorSignWrong: math`${-r}`,
            sumSignWrong: math`${r + 4 * a}`,
            realPartCountedOnce: math`${r + a}`,
            'complex-arithmetic.squareOfITakenAsOne': math`${createFraction(product * r, a * a - b * b)}`,
          },
          solution: [
            describeFactor(pair),
            tex`Comparing the $z^{2}$ terms or the constants, the other factor is $${formatSum('z', -r)}$.`,
            tex`The real root is $${r}$.`,
          ],
        };
      },
      verify: (stem, option) => stem.formula.isSatisfiedBy({ z: option.formula.value }),
    },
    {
      id: 'cubic-coefficients',
      level: 4,
      generate(random) {
        const [pair, r] = [drawRoot(random, 4), random.drawSigned(1, 5)];
        const { a, b, product, root } = pair;
        const formatCoefficients = (pairSum, pairProduct, realRoot) =>
          tex`$p = ${-pairSum - realRoot}$, $q = ${pairProduct + pairSum * realRoot}$`;
        return {
          stem: tex`The numbers $${root}$ and $${r}$ are roots of $$z^{3} + pz^{2} + qz + s = 0$$ where the coefficients are real. Find $p$ and $q$.`,
          answer: formatCoefficients(2 * a, product, r),
          distractors: {
            sumSignWrong: formatCoefficients(-2 * a, product, r),
            factorSignWrong: formatCoefficients(2 * a, product, -r),
            realPartCountedOnce: formatCoefficients(a, product, r),
            'complex-arithmetic.squareOfITakenAsOne': formatCoefficients(2 * a, a * a - b * b, r),
          },
          solution: [
            describeFactor(pair),
            tex`Multiply by $${formatSum('z', -r)}$: $$${formatPolynomial([1, -2 * a - r, product + 2 * a * r, -product * r], 'z')}$$`,
            tex`So ${formatCoefficients(2 * a, product, r)}.`,
          ],
        };
      },
      verify({ formula, formulas: [complexRoot, realRoot] }, { formulas: [p, q] }) {
        const coefficients = { p: p.value, q: q.value };
        const s = -formula.sides[0].evaluate({ ...coefficients, s: 0, z: realRoot.value });
        return formula.isSatisfiedBy({ ...coefficients, s, z: complexRoot.evaluateComplex() });
      },
    },
    {
      id: 'quartic-coefficient',
      level: 5,
      generate(random) {
        const pair = drawRoot(random, 3);
        const { a, b, product, root } = pair;
        const [u, v] = [random.drawSigned(1, 6), random.drawInteger(2, 9)];
        const [cubicCoefficient, constant] = [u - 2 * a, product * v];
        if (cubicCoefficient === 0) return null;
        const getCoefficient = (pairSum, pairProduct) =>
          createFraction(constant, pairProduct).add(
            pairProduct - pairSum * (cubicCoefficient + pairSum),
          );
        const p = getCoefficient(2 * a, product);
        return {
          stem: tex`The number $${root}$ is a zero of $$${formatSum('z^{4}', [cubicCoefficient, 'z^{3}'], 'pz^{2}', 'qz', constant)}$$ where $p$ and $q$ are real. Find $p$.`,
          answer: math`${p}`,
          distractors: {
            sumSignWrong: math`${getCoefficient(-2 * a, product)}`,
            realPartCountedOnce: math`${getCoefficient(a, product)}`,
            middleProductOmitted: math`${product + v}`,
            'complex-arithmetic.squareOfITakenAsOne': math`${getCoefficient(2 * a, a * a - b * b)}`,
          },
          solution: [
            describeFactor(pair),
            tex`Comparing the $z^{3}$ terms and the constants, the other factor is $${formatPolynomial([1, u, v], 'z')}$.`,
            tex`The $z^{2}$ terms give $p = ${product} + ${v} + ${formatOperand(-2 * a)} \times ${formatOperand(u)} = ${p}$.`,
          ],
        };
      },
      // Solves for q at the given zero, which must make q real.
      verify({ formula, formulas: [zero] }, option) {
        const z = zero.evaluateComplex();
        return isClose(formula.evaluateComplex({ z, p: option.formula.value, q: 0 }).div(z).im, 0);
      },
    },
  ],
};
