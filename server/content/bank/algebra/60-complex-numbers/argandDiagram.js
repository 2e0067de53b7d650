import {
  createFraction,
  formatOperand,
  formatRadians,
  formatSignificant,
  formatSurd,
  math,
  tex,
} from '#authoring/format.js';

import { createArgandDiagram, formatCartesian, formatComplex, I } from './complexNumbers.js';

const PYTHAGOREAN_PAIRS = [
  [4, 3],
  [8, 6],
  [12, 5],
  [12, 9],
  [15, 8],
];

/** Returns the angle in the same quadrant whose sine and cosine have exchanged magnitudes. */
const invertTangent = (degrees) => 180 * Math.floor(degrees / 90) + 90 - degrees;

export default {
  id: 'argand-diagram',
  title: 'Argand diagram, modulus and argument',
  syllabusCodes: ['AHL 1.12'],
  misconceptions: {
    axesExchanged: {
      label: 'Real and imaginary axes exchanged',
      explanation: tex`You read the real part from the vertical axis. The real part is measured across and the imaginary part up.`,
    },
    squareRootOmitted: {
      label: 'Modulus without the square root',
      explanation: tex`You used $x^{2} + y^{2}$ as the modulus. That is the square of the distance from the origin, so take its square root.`,
    },
    partsAdded: {
      label: 'Modulus as the sum of the parts',
      explanation: tex`You added the sizes of the real and imaginary parts. They are perpendicular sides of a triangle, so the modulus is $\sqrt{x^{2} + y^{2}}$.`,
    },
    imaginaryUnitSquared: {
      label: 'i squared inside the modulus',
      explanation: tex`You squared $y${I}$ and got $\sqrt{x^{2} - y^{2}}$. The modulus uses the real number $y$, without $${I}$, so the two squares are added.`,
    },
    quadrantIgnored: {
      label: 'Quadrant ignored',
      explanation: tex`You took $\arctan\frac{y}{x}$ as the argument. When the real part is negative, that points in the opposite direction. Sketch the number, then add or subtract $\pi$.`,
    },
    ratioInverted: {
      label: 'Tangent ratio upside down',
      explanation: tex`You found the acute angle from the real part divided by the imaginary part. The angle with the real axis has tangent $\left|\frac{y}{x}\right|$.`,
    },
    measuredClockwise: {
      label: 'Argument has the wrong sign',
      explanation: tex`You counted clockwise as positive. The principal argument is positive above the real axis and negative below it.`,
    },
    moduliSubtracted: {
      label: 'Moduli subtracted',
      explanation: tex`You found the difference of the two moduli. That compares their distances from the origin. Subtract the complex numbers first, then take the modulus.`,
    },
    squaredTermByTerm: {
      label: 'Equation squared term by term',
      explanation: tex`You removed the square root by squaring each term separately. Isolate the root, then square the whole of the other side: $(p - x)^{2} = p^{2} - 2px + x^{2}$.`,
    },
    acuteAngleGiven: {
      label: 'Acute angle given as the argument',
      explanation: tex`You gave the acute angle with the negative real axis. The argument is measured from the positive real axis, so in the second quadrant subtract that angle from $\pi$.`,
    },
  },
  templates: [
    {
      id: 'read-conjugate',
      level: 1,
      generate(random) {
        const [a, b] = [random.drawSigned(1, 5), random.drawSigned(1, 5)];
        if (Math.abs(a) === Math.abs(b)) return null;
        return {
          stem: tex`The Argand diagram shows $z$. Write down $z^{*}$.`,
          figure: createArgandDiagram({ z: [a, b] }),
          answer: math`${formatComplex(a, -b)}`,
          distractors: {
            axesExchanged: math`${formatComplex(b, -a)}`,
            'complex-arithmetic.conjugateIgnored': math`${formatComplex(a, b)}`,
            'complex-arithmetic.realPartNegated': math`${formatComplex(-a, b)}`,
          },
          solution: [
            tex`The point is at $(${a}, ${b})$, so $z = ${formatComplex(a, b)}$.`,
            tex`Reflect it in the real axis: $z^{*} = ${formatComplex(a, -b)}$.`,
          ],
        };
      },
      verify: ({ figure }, option) =>
        option.formula
          .evaluateComplex()
          .conjugate()
          .equals(...figure.elements[0].at),
    },
    {
      id: 'modulus',
      level: 2,
      generate(random) {
        const [a, b] = random
          .drawItem(PYTHAGOREAN_PAIRS)
          .map((size) => size * random.drawItem([-1, 1]));
        return {
          stem: tex`Let $z = ${formatComplex(a, b)}$. Find $|z|$.`,
          answer: math`${formatSurd(a * a + b * b)}`,
          distractors: {
            squareRootOmitted: math`${a * a + b * b}`,
            partsAdded: math`${Math.abs(a) + Math.abs(b)}`,
            imaginaryUnitSquared: math`${formatSurd(a * a - b * b)}`,
          },
          solution: [
            math`|z|^{2} = ${formatOperand(a)}^{2} + ${formatOperand(b)}^{2} = ${a * a + b * b}`,
            math`|z| = ${formatSurd(a * a + b * b)}`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(stem.formula.evaluateComplex().abs()),
    },
    {
      id: 'principal-argument',
      level: 3,
      generate(random) {
        const [modulus, degrees] = [
          2 * random.drawInteger(1, 6),
          random.drawItem([120, 150, -120, -150]),
        ];
        return {
          stem: tex`Find the argument of $$z = ${formatCartesian(modulus ** 2, degrees)}$$ in the interval $-\pi < \theta \le \pi$.`,
          answer: math`${formatRadians(degrees)}`,
          distractors: {
            quadrantIgnored: math`${formatRadians(degrees - 180 * Math.sign(degrees))}`,
            ratioInverted: math`${formatRadians(invertTangent(degrees))}`,
            ...(degrees > 0
              ? { acuteAngleGiven: math`${formatRadians(180 - degrees)}` }
              : { measuredClockwise: math`${formatRadians(-degrees)}` }),
          },
          solution: [
            tex`The number lies in the ${degrees > 0 ? 'second' : 'third'} quadrant.`,
            tex`Its acute angle with the real axis has tangent $${Math.abs(degrees) === 120 ? tex`\sqrt{3}` : tex`\frac{1}{\sqrt{3}}`}$, so it is $${formatRadians(180 - Math.abs(degrees))}$.`,
            math`\arg z = ${formatRadians(degrees)}`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(stem.formula.evaluateComplex().arg()),
    },
    {
      id: 'distance-to-conjugate',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [a, b, c, d] = Array.from({ length: 4 }, () => random.drawSigned(1, 5));
        const [x, y] = [a - c, b + d];
        if (x === 0 || y === 0 || Math.hypot(x, b - d) < 3 || a * a + b * b === c * c + d * d)
          return null;
        return {
          stem: tex`The Argand diagram shows $z$ and $w$. Find $|z - w^{*}|$.`,
          figure: createArgandDiagram({ z: [a, b], w: [c, d] }),
          answer: math`${formatSignificant(Math.hypot(x, y))}`,
          distractors: {
            moduliSubtracted: math`${formatSignificant(Math.abs(Math.hypot(a, b) - Math.hypot(c, d)))}`,
            partsAdded: math`${formatSignificant(Math.abs(x) + Math.abs(y))}`,
            'complex-arithmetic.conjugateIgnored': math`${formatSignificant(Math.hypot(x, b - d))}`,
            'complex-arithmetic.realPartNegated': math`${formatSignificant(Math.hypot(a + c, b - d))}`,
          },
          solution: [
            tex`From the diagram, $z = ${formatComplex(a, b)}$ and $w^{*} = ${formatComplex(c, -d)}$.`,
            math`z - w^{*} = ${formatComplex(x, y)}`,
            math`|z - w^{*}| = \sqrt{${x * x + y * y}} \approx ${formatSignificant(Math.hypot(x, y))}`,
          ],
        };
      },
      verify({ figure, formulas: [, , expression] }, option) {
        const [z, w] = figure.elements.map(({ at: [re, im] }) => ({ re, im }));
        const distance = new expression.constructor(expression.latex.replace('w^{*}', 'v'));
        return option.formula.isRoundedFrom(distance.evaluate({ z, v: { re: w.re, im: -w.im } }));
      },
    },
    {
      id: 'equation-with-modulus',
      level: 5,
      generate(random) {
        const [p, q] = [random.drawInteger(4, 12), random.drawSigned(2, 8)];
        if (Math.abs(q) >= p) return null;
        const x = createFraction(p * p - q * q, 2 * p);
        return {
          stem: tex`The complex number $z$ has a positive real part, and $$z + |z| = ${formatComplex(p, q)}$$ Find $\operatorname{Re}(z)$.`,
          answer: math`${x}`,
          distractors: {
            imaginaryUnitSquared: math`${createFraction(p * p + q * q, 2 * p)}`,
            partsAdded: math`${createFraction(p - Math.abs(q), 2)}`,
            squaredTermByTerm: math`${formatSurd(2 * (p * p - q * q), createFraction(1, 2))}`,
          },
          solution: [
            tex`Put $z = x + y${I}$. Since $|z|$ is real, $y = ${q}$.`,
            tex`Real parts: $\sqrt{x^{2} + ${q * q}} = ${p} - x$.`,
            tex`Squaring, $x^{2} + ${q * q} = ${p * p} - ${2 * p}x + x^{2}$, so $x = ${x}$.`,
          ],
        };
      },
      verify: ({ formula }, option) =>
        formula.isSatisfiedBy({
          z: { re: option.formula.value, im: formula.evaluateComplex().im },
        }),
    },
  ],
};
