import { createFraction, formatSum, math, tex } from '#authoring/format.js';
import { findRoots } from '#authoring/numerics.js';

import { formatComplex, formatQuotient, I, isEqualToStem } from './complexNumbers.js';

/** Solves ax + by = p and cx + dy = q, and formats x + yi. Returns null for a singular system. */
function formatSolution([a, b, c, d], [p, q]) {
  const determinant = a * d - b * c;
  return determinant === 0
    ? null
    : math`${formatQuotient(p * d - b * q, a * q - c * p, determinant)}`;
}

export default {
  id: 'complex-arithmetic',
  title: 'Arithmetic with complex numbers',
  syllabusCodes: ['AHL 1.12'],
  misconceptions: {
    squareOfITakenAsOne: {
      label: 'i² taken as +1',
      explanation: tex`You replaced $${I}^{2}$ with $1$. By definition $${I}^{2} = -1$, so the product of two imaginary terms changes sign.`,
    },
    partsTreatedSeparately: {
      label: 'Real with real, imaginary with imaginary',
      explanation: tex`You combined the two real parts, then the two imaginary parts, which works only for adding and subtracting. To multiply, expand all four products. To divide, multiply top and bottom by the conjugate of the denominator.`,
    },
    conjugateIgnored: {
      label: 'Conjugate treated as the number itself',
      explanation: tex`You used the number itself in place of its conjugate. The star changes the sign of the imaginary part: $(x + y${I})^{*} = x - y${I}$.`,
    },
    realPartNegated: {
      label: 'Conjugate negates the real part',
      explanation: tex`You formed the conjugate by changing the sign of the real part. The conjugate is the reflection in the real axis, so only the imaginary part changes sign.`,
    },
    imaginaryPartIncludesI: {
      label: 'Imaginary part given with its i',
      explanation: tex`You kept $${I}$ in the imaginary part. The imaginary part of $x + y${I}$ is the real number $y$.`,
    },
    partsConfused: {
      label: 'Real and imaginary parts exchanged',
      explanation: tex`You took the real part for the imaginary part. The imaginary part is the coefficient of $${I}$, wherever that term is written.`,
    },
    numeratorNotMultiplied: {
      label: 'Only the denominator multiplied',
      explanation: tex`You multiplied the denominator by its conjugate but left the numerator alone. That changes the value of the fraction, so multiply both.`,
    },
    denominatorDropped: {
      label: 'Real denominator dropped',
      explanation: tex`You multiplied the numerator by the conjugate and then lost the denominator. It becomes the real number $c^{2} + d^{2}$, which still divides both parts.`,
    },
    squareOfITakenAsMinusI: {
      label: 'i² taken as −i',
      explanation: tex`You replaced $${I}^{2}$ with $-${I}$, so that product stayed imaginary. It is the real number $-1$, and the term joins the real part.`,
    },
  },
  templates: [
    {
      id: 'imaginary-part-of-conjugate',
      level: 1,
      generate(random) {
        const [a, b] = [random.drawSigned(2, 9), random.drawSigned(2, 9)];
        const z = random.drawItem([formatComplex(a, b), formatSum([b, I], a)]);
        return {
          stem: tex`Let $z = ${z}$. Write down $\operatorname{Im}(z^{*})$.`,
          answer: math`${-b}`,
          distractors: {
            conjugateIgnored: math`${b}`,
            imaginaryPartIncludesI: math`${formatComplex(0, -b)}`,
            partsConfused: math`${a}`,
          },
          solution: [
            tex`Change the sign of the imaginary part: $z^{*} = ${formatComplex(a, -b)}$.`,
            tex`The coefficient of $${I}$ is $${-b}$.`,
          ],
        };
      },
      verify: (stem, option) =>
        option.formula.isEqualTo(stem.formula.evaluateComplex().conjugate().im),
    },
    {
      id: 'product',
      level: 2,
      generate(random) {
        const [a, c] = [random.drawInteger(2, 6), random.drawInteger(1, 5)];
        const [b, d] = [random.drawSigned(1, 5), random.drawSigned(2, 5)];
        const product = formatComplex(a * c - b * d, a * d + b * c);
        return {
          stem: tex`Expand and simplify $$(${formatComplex(a, b)})(${formatComplex(c, d)})$$`,
          answer: math`${product}`,
          distractors: {
            squareOfITakenAsOne: math`${formatComplex(a * c + b * d, a * d + b * c)}`,
            partsTreatedSeparately: math`${formatComplex(a * c, b * d)}`,
            squareOfITakenAsMinusI: math`${formatComplex(a * c, a * d + b * c - b * d)}`,
          },
          solution: [
            tex`The four products are $${formatSum(a * c, [a * d, I], [b * c, I], [b * d, `${I}^{2}`])}$.`,
            tex`Since $${I}^{2} = -1$, this is $${product}$.`,
          ],
        };
      },
      verify: isEqualToStem,
    },
    {
      id: 'quotient',
      level: 3,
      generate(random) {
        const [a, b] = [random.drawSigned(1, 9), random.drawSigned(1, 9)];
        const [c, d] = [random.drawInteger(1, 4), random.drawSigned(1, 3)];
        if (c === Math.abs(d) || a * d === b * c) return null;
        const [real, imaginary, divisor] = [a * c + b * d, b * c - a * d, c * c + d * d];
        return {
          stem: tex`Write in the form $a + b${I}$: $$\frac{${formatComplex(a, b)}}{${formatComplex(c, d)}}$$`,
          answer: math`${formatQuotient(real, imaginary, divisor)}`,
          distractors: {
            partsTreatedSeparately: math`${formatQuotient(a * d, b * c, c * d)}`,
            squareOfITakenAsOne: math`${formatQuotient(a * c - b * d, imaginary, c * c - d * d)}`,
            numeratorNotMultiplied: math`${formatQuotient(a, b, divisor)}`,
            denominatorDropped: math`${formatComplex(real, imaginary)}`,
          },
          solution: [
            tex`Multiply top and bottom by $${formatComplex(c, -d)}$.`,
            tex`The numerator becomes $${formatComplex(real, imaginary)}$ and the denominator $${c * c} + ${d * d} = ${divisor}$.`,
            tex`The quotient is $${formatQuotient(real, imaginary, divisor)}$.`,
          ],
        };
      },
      verify: isEqualToStem,
    },
    {
      id: 'equation-with-conjugate',
      level: 4,
      generate(random) {
        const [m, c, d] = [
          random.drawInteger(1, 3),
          random.drawInteger(1, 2),
          random.drawSigned(1, 2),
        ];
        const [p, q] = [random.drawSigned(1, 9), random.drawSigned(1, 9)];
        const answer = formatSolution([m + c, d, d, m - c], [p, q]);
        if (!answer) return null;
        return {
          stem: tex`Solve for $z$: $$${formatSum([m, 'z'])} + (${formatComplex(c, d)})z^{*} = ${formatComplex(p, q)}$$`,
          answer,
          distractors: {
            conjugateIgnored: formatSolution([m + c, -d, d, m + c], [p, q]),
            squareOfITakenAsOne: formatSolution([m + c, -d, d, m - c], [p, q]),
            realPartNegated: formatSolution([m - c, -d, -d, m + c], [p, q]),
            partsTreatedSeparately: formatSolution([m + c, 0, 0, m - d], [p, q]),
          },
          solution: [
            tex`Put $z = x + y${I}$ and $z^{*} = x - y${I}$, then expand.`,
            tex`Real parts: $${formatSum([m + c, 'x'], [d, 'y'])} = ${p}$.`,
            tex`Imaginary parts: $${formatSum([d, 'x'], [m - c, 'y'])} = ${q}$.`,
            tex`Solving these together, $z$ is ${answer}.`,
          ],
        };
      },
      verify({ formula }, option) {
        const z = option.formula.evaluateComplex();
        const equation = new formula.constructor(formula.latex.replace('z^{*}', 'w'));
        return equation.isSatisfiedBy({ z, w: z.conjugate() });
      },
    },
    {
      id: 'quotient-with-unknown',
      level: 5,
      generate(random) {
        const [a, n] = [random.drawSigned(2, 9), random.drawSigned(1, 4)];
        const [c, d] = [random.drawInteger(2, 4), random.drawSigned(1, 3)];
        const divisor = c * c + d * d;
        const k = (n * divisor - a * d) / c;
        if (c === Math.abs(d) || !Number.isInteger(k)) return null;
        const imaginary = createFraction(a * c - k * d, divisor);
        const undividedImaginary = createFraction(n - a * d, c)
          .mul(-d)
          .add(a * c);
        const values = [
          imaginary,
          undividedImaginary,
          createFraction(a, d),
          createFraction(a, divisor),
        ];
        // An option equal to k would also be chosen by a student who stops at k.
        if (values.some((value) => value.equals(k))) return null;
        return {
          stem: tex`For a real constant $k$, $$w = \frac{${formatSum('k', [a, I])}}{${formatComplex(c, d)}}$$ Given that $\operatorname{Re}(w) = ${n}$, find $\operatorname{Im}(w)$.`,
          answer: math`${imaginary}`,
          distractors: {
            partsTreatedSeparately: math`${createFraction(a, d)}`,
            numeratorNotMultiplied: math`${createFraction(a, divisor)}`,
            denominatorDropped: math`${undividedImaginary}`,
          },
          solution: [
            tex`Multiply top and bottom by $${formatComplex(c, -d)}$: $$w = \frac{(${formatSum([c, 'k'], a * d)}) + (${formatSum(a * c, [-d, 'k'])})${I}}{${divisor}}$$`,
            tex`The real part gives $${formatSum([c, 'k'], a * d)} = ${n * divisor}$, so $k = ${k}$.`,
            tex`Substituting, $\operatorname{Im}(w) = ${imaginary}$.`,
          ],
        };
      },
      verify({ formula, formulas: [, , realPart] }, option) {
        const [root] = findRoots(
          (k) => formula.evaluateComplex({ k }).re - realPart.value,
          -99,
          99,
          1,
        );
        return option.formula.isEqualTo(formula.evaluateComplex({ k: root }).im);
      },
    },
  ],
};
