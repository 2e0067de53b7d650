import { formatRadians, formatSurd, formatTerm, math, tex } from '#authoring/format.js';
import { isClose, toRadians } from '#authoring/numerics.js';

import {
  formatCartesian,
  formatCis,
  formatEuler,
  I,
  isArgumentOf,
  isEqualToStem,
  toPrincipalDegrees,
} from './complexNumbers.js';

const MIN_SEPARATION_DEGREES = 10;

const drawArgument = (random) =>
  random.drawItem([-1, 1]) * random.drawItem([30, 45, 60, 120, 135, 150]);
const formatPolar = (modulus, degrees) => formatCis(modulus, formatRadians(degrees));

/** Returns `variant` with an angle readout, or null when two of its angles are too close to drag to. */
function createAngleVariant(variant) {
  const angles = [variant.answer, ...Object.values(variant.distractors)];
  const isSeparated = angles.every((angle, index) =>
    angles
      .slice(0, index)
      .every((other) => Math.abs(toPrincipalDegrees(angle - other)) >= MIN_SEPARATION_DEGREES),
  );
  return isSeparated ? { ...variant, showsAngle: true } : null;
}

const describeDirection = (degrees) =>
  tex`That is $${(degrees + 720) % 360}^{\circ}$ anticlockwise from the positive real axis.`;

/** Evaluates the last formula of the stem, using the definitions that precede it. */
function evaluateTarget({ formulas }) {
  const definitions = formulas
    .slice(0, -1)
    .map((formula) => [formula.sides[0].latex, formula.evaluateComplex()]);
  return formulas.at(-1).evaluateComplex(Object.fromEntries(definitions));
}

const isArgumentOfTarget = (stem, option) => isArgumentOf(evaluateTarget(stem), option);

export default {
  id: 'complex-polar-form',
  title: 'Polar and Euler form',
  syllabusCodes: ['AHL 1.13'],
  misconceptions: {
    rotationReversed: {
      label: 'Rotated the wrong way',
      explanation: tex`You turned the number in the wrong direction. Multiplying adds the argument of the multiplier, and dividing subtracts the argument of the divisor. Positive angles are anticlockwise.`,
    },
    rotationOmitted: {
      label: 'Multiplying only scales',
      explanation: tex`You left the argument as it was. Only a positive real multiplier does that: any other also rotates the number by its own argument.`,
    },
    argumentReplaced: {
      label: 'Took the argument of the multiplier',
      explanation: tex`You gave the argument of the multiplier alone. That is the angle turned through, so add it to the argument you started from.`,
    },
    argumentsCombinedLikeModuli: {
      label: 'Arguments multiplied or divided',
      explanation: tex`You did to the arguments what you do to the moduli. Arguments are exponents in $r\mathrm{e}^{${I}\theta}$, so they add in a product and subtract in a quotient.`,
    },
    sineAndCosineExchanged: {
      label: 'Sine and cosine exchanged',
      explanation: tex`You used the sine for the real part and the cosine for the imaginary part. The number is $r\cos\theta + ${I}r\sin\theta$.`,
    },
    modulusOmitted: {
      label: 'Modulus left out',
      explanation: tex`You found $\cos\theta + ${I}\sin\theta$, which lies on the unit circle. Multiply both parts by the modulus $r$.`,
    },
    acuteAngleUsed: {
      label: 'Signs of the quadrant lost',
      explanation: tex`You used the sine and cosine of the acute angle, so both parts came out positive. The quadrant of the argument decides their signs.`,
    },
    quotientInverted: {
      label: 'Quotient taken the wrong way round',
      explanation: tex`You worked out the reciprocal of the quotient that was needed. Start from the numerator: divide its modulus by the other modulus, and subtract the other argument from its argument.`,
    },
    argumentsAddedInSum: {
      label: 'Arguments added for a sum',
      explanation: tex`You added the arguments to find the argument of a sum, but that rule is for products. Two numbers of equal modulus form a rhombus, and their sum bisects the angle between them.`,
    },
    imageAsMultiplier: {
      label: 'Read the transformation from the image',
      explanation: tex`You gave the modulus and argument of the image, as if the starting number were $1$. Divide the image by the starting number to find the multiplier.`,
    },
    productAsMultiplier: {
      label: 'Multiplied instead of dividing',
      explanation: tex`You used the product of the two numbers. The multiplier that takes $z$ to $w$ is the quotient $\frac{w}{z}$.`,
    },
    moduliSubtracted: {
      label: 'Moduli subtracted like arguments',
      explanation: tex`You subtracted the moduli as well as the arguments. A scale factor multiplies, so divide the moduli.`,
    },
  },
  templates: [
    {
      id: 'quarter-turn',
      level: 1,
      kind: 'unit_circle',
      generate(random) {
        const [degrees, factor] = [drawArgument(random), random.drawSigned(1, 3)];
        const turn = 90 * Math.sign(factor);
        return createAngleVariant({
          stem: tex`Let $z = ${formatPolar(random.drawInteger(2, 6), degrees)}$. Drag the point to the argument of $${formatTerm(factor, I)}z$.`,
          answer: degrees + turn,
          distractors: {
            rotationReversed: degrees - turn,
            rotationOmitted: degrees,
            argumentReplaced: turn,
          },
          solution: [
            tex`The multiplier $${formatTerm(factor, I)}$ has argument $${formatRadians(turn)}$, so it turns $z$ a quarter turn ${turn > 0 ? 'anticlockwise' : 'clockwise'}.`,
            tex`The new argument is $${formatRadians(degrees + turn)}$. ${describeDirection(degrees + turn)}`,
          ],
        });
      },
      verify: isArgumentOfTarget,
    },
    {
      id: 'polar-to-cartesian',
      level: 2,
      generate(random) {
        const [r, degrees] = [
          random.drawInteger(2, 8),
          random.drawItem([120, 150, -30, -60, -120, -150]),
        ];
        const format = random.drawItem([formatPolar, formatEuler]);
        return {
          stem: tex`Write in the form $a + b${I}$: $$${format(r, degrees)}$$`,
          answer: math`${formatCartesian(r * r, degrees)}`,
          distractors: {
            sineAndCosineExchanged: math`${formatCartesian(r * r, 90 - degrees)}`,
            modulusOmitted: math`${formatCartesian(1, degrees)}`,
            acuteAngleUsed: math`${formatCartesian(r * r, 90 - Math.abs(90 - Math.abs(degrees)))}`,
          },
          solution: [
            tex`With $\theta = ${formatRadians(degrees)}$, $\cos\theta + ${I}\sin\theta = ${formatCartesian(1, degrees)}$.`,
            tex`Multiply by $${r}$ to get $${formatCartesian(r * r, degrees)}$.`,
          ],
        };
      },
      verify: isEqualToStem,
    },
    {
      id: 'cartesian-to-euler',
      level: 2,
      generate(random) {
        const [square, degrees] = [
          random.drawItem([4, 12, 16, 36, 48]),
          random.drawItem([120, 150]),
        ];
        const r = formatSurd(square);
        return {
          stem: tex`Write in the form $r\mathrm{e}^{${I}\theta}$: $$${formatCartesian(square, degrees)}$$`,
          answer: math`${formatEuler(r, degrees)}`,
          distractors: {
            'argand-diagram.quadrantIgnored': math`${formatEuler(r, toPrincipalDegrees(degrees + 180))}`,
            'argand-diagram.acuteAngleGiven': math`${formatEuler(r, 180 - degrees)}`,
            'argand-diagram.ratioInverted': math`${formatEuler(r, 270 - degrees)}`,
          },
          solution: [
            tex`The squares of the parts add to $${square}$, so $r = ${r}$.`,
            tex`The number is in the second quadrant, at $${formatRadians(180 - degrees)}$ to the real axis, so $\theta = ${formatRadians(degrees)}$.`,
          ],
        };
      },
      verify: isEqualToStem,
    },
    {
      id: 'product-or-quotient',
      level: 3,
      kind: 'unit_circle',
      generate(random) {
        const [first, second] = [drawArgument(random), drawArgument(random)];
        const [r, s] = random.drawSample([2, 3, 4, 5, 6], 2);
        const isProduct = random.drawItem([true, false]);
        const turn = isProduct ? second : -second;
        return createAngleVariant({
          stem: tex`Let $z = ${formatPolar(r, first)}$ and $w = ${formatEuler(s, second)}$. Drag the point to the argument of $${isProduct ? 'zw' : tex`\dfrac{z}{w}`}$.`,
          answer: first + turn,
          distractors: {
            rotationReversed: first - turn,
            argumentsCombinedLikeModuli: isProduct
              ? first * toRadians(second)
              : first / toRadians(second),
            ...(isProduct ? { rotationOmitted: first } : { quotientInverted: second - first }),
          },
          solution: [
            tex`${isProduct ? 'Add' : 'Subtract'} the arguments. The moduli do not affect the direction.`,
            math`${formatRadians(first)} ${turn > 0 ? '+' : '-'} ${formatRadians(Math.abs(turn))} = ${formatRadians(first + turn)}`,
            describeDirection(first + turn),
          ],
        });
      },
      verify: isArgumentOfTarget,
    },
    {
      id: 'rotation-and-scaling',
      level: 4,
      generate(random) {
        const [first, second] = [drawArgument(random), drawArgument(random)];
        const [r, factor] = [random.drawInteger(2, 4), random.drawInteger(2, 5)];
        if ((second - first) % 180 === 0) return null;
        const describe = (scale, degrees) =>
          tex`Scale factor $${scale}$, angle $${formatRadians(toPrincipalDegrees(degrees))}$`;
        const square = Math.abs(first) % 45 === 0 ? 2 : 4;
        const modulus = formatSurd(square, r);
        return {
          stem: tex`Let $z = ${formatCartesian(square * r * r, first)}$ and $w = ${formatEuler(formatSurd(square, r * factor), second)}$. An enlargement and a rotation, both about the origin, take the first number to the second. Find the scale factor and the anticlockwise angle.`,
          answer: describe(factor, second - first),
          distractors: {
            imageAsMultiplier: describe(formatSurd(square, r * factor), second),
            productAsMultiplier: describe(square * r * r * factor, second + first),
            moduliSubtracted: describe(formatSurd(square, r * (factor - 1)), second - first),
          },
          solution: [
            tex`In Euler form, $z = ${formatEuler(modulus, first)}$.`,
            tex`The multiplier is $\dfrac{w}{z} = ${formatEuler(factor, toPrincipalDegrees(second - first))}$: divide the moduli and subtract the arguments.`,
            'Its modulus is the scale factor and its argument is the angle.',
          ],
        };
      },
      verify({ formulas: [z, w] }, { formulas: [scale, angle] }) {
        const image = z.evaluateComplex().mul({ abs: scale.value, arg: angle.value });
        return isClose(image.sub(w.evaluateComplex()).abs(), 0);
      },
    },
    {
      id: 'quotient-of-sum',
      level: 5,
      kind: 'unit_circle',
      generate(random) {
        const [mean, halfGap] = [15 * random.drawInteger(1, 7), 15 * random.drawInteger(1, 4)];
        const [r, divisorDegrees] = [
          random.drawInteger(2, 5),
          random.drawItem([120, 135, 150, -120, -135, -150]),
        ];
        if (mean === halfGap) return null;
        const divisor = formatCartesian(divisorDegrees % 45 === 0 ? 2 : 4, divisorDegrees);
        return createAngleVariant({
          stem: tex`Let $z = ${formatPolar(r, mean - halfGap)}$ and $w = ${formatPolar(r, mean + halfGap)}$. Drag the point to the argument of $$\frac{z + w}{${divisor}}$$`,
          answer: mean - divisorDegrees,
          distractors: {
            argumentsAddedInSum: 2 * mean - divisorDegrees,
            rotationReversed: mean + divisorDegrees,
            quotientInverted: divisorDegrees - mean,
            'argand-diagram.quadrantIgnored': mean - divisorDegrees + 180,
          },
          solution: [
            tex`Since $|z| = |w|$, the sum is the diagonal of a rhombus. Its argument is the mean of the two arguments, $${formatRadians(mean)}$.`,
            tex`The denominator has argument $${formatRadians(divisorDegrees)}$.`,
            tex`Subtracting gives $${formatRadians(mean - divisorDegrees)}$. ${describeDirection(mean - divisorDegrees)}`,
          ],
        });
      },
      verify: isArgumentOfTarget,
    },
  ],
};
