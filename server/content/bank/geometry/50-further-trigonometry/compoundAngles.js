import { createDiagram } from '#authoring/figures.js';
import {
  formatOperand,
  formatRadians,
  formatSignificant,
  formatSum,
  math,
  tex,
} from '#authoring/format.js';
import { findRoots } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';
import { isValueOfStem } from '#authoring/verifiers.js';

import { measureAngle, ORIGIN } from '../coordinates.js';
import { drawAngle, drawLabel, drawSide } from '../triangleDiagrams.js';
import { getCosine, getSine, getTangent, PYTHAGOREAN_TRIPLES } from '../trigonometry.js';
import {
  createMeasureOptions,
  formatExact,
  formatExactOption,
  formatFunction,
  isRoundedOption,
} from '../trigonometryAnswers.js';

const formatOperator = (sign) => (sign > 0 ? '+' : '-');
const formatProduct = (first, second) =>
  [first, second].map((value) => formatOperand(formatExact(value))).join(' \\times ');

/** Returns `name(A + sign × B)`, where each angle is given as `{ sin, cos }`. */
function expandRatio(name, A, B, sign) {
  return name === 'sin'
    ? A.sin * B.cos + sign * A.cos * B.sin
    : A.cos * B.cos - sign * A.sin * B.sin;
}

function listExpansionSteps(name, A, B, sign) {
  const [identity, products] =
    name === 'sin'
      ? [
          tex`\sin A\cos B ${formatOperator(sign)} \cos A\sin B`,
          [formatProduct(A.sin, B.cos), formatOperator(sign), formatProduct(A.cos, B.sin)],
        ]
      : [
          tex`\cos A\cos B ${formatOperator(-sign)} \sin A\sin B`,
          [formatProduct(A.cos, B.cos), formatOperator(-sign), formatProduct(A.sin, B.sin)],
        ];
  return [
    math`${formatFunction(name)}(A ${formatOperator(sign)} B) = ${identity}`,
    math`= ${products.join(' ')} = ${formatExact(expandRatio(name, A, B, sign))}`,
  ];
}

function drawAcuteAngles(random) {
  const triples = [
    random.drawItem(PYTHAGOREAN_TRIPLES.slice(0, 2)),
    random.drawItem(PYTHAGOREAN_TRIPLES.slice(2, 6)),
  ];
  return random.drawSample(triples).map(([x, y, radius]) => ({ sin: y / radius, cos: x / radius }));
}

const listExpansionErrors = (name, A, B, sign) => ({
  ratioDistributed: A[name] + sign * B[name],
  signReversed: expandRatio(name, A, B, -sign),
  formulasSwapped: expandRatio(name === 'sin' ? 'cos' : 'sin', A, B, sign),
});

function createScreenDiagram(bottom, top) {
  const distance = 1.3 * top;
  const [foot, lower, upper] = [0, bottom, top].map((y) => [distance, y]);
  return createDiagram({
    description: `From the eye E, the screen subtends the angle θ. It is on a wall at distance x, from ${bottom} m to ${top} m above eye level.`,
    points: [ORIGIN, [1.2 * distance, top]],
    elements: [
      drawSide(ORIGIN, foot, 'x'),
      drawSide(foot, lower, `${bottom} m`),
      drawSide(lower, upper, 'screen', { tone: 'info' }),
      [lower, upper].map((point) => drawSide(ORIGIN, point, undefined, { isDashed: true })),
      drawAngle(lower, ORIGIN, upper, 'θ'),
      drawLabel(ORIGIN, 'E', 'left'),
    ],
  });
}

export default {
  id: 'compound-angles',
  title: 'Compound angle identities',
  syllabusCodes: ['AHL 3.10'],
  misconceptions: {
    ratioDistributed: {
      label: 'Ratio applied to each angle separately',
      explanation: tex`You expanded the bracket as if the ratio were a multiplier, as in $\sin(A + B) = \sin A + \sin B$. Ratios do not work like that, so use the compound angle identity.`,
    },
    signReversed: {
      label: 'Sum and difference identities swapped',
      explanation: tex`You used the identity for the sum in place of the difference, or the reverse. The sign in the bracket is kept for sine and in the numerator for tangent, and reversed for cosine.`,
    },
    formulasSwapped: {
      label: 'Sine and cosine expansions swapped',
      explanation: tex`You used the expansion of the other ratio. Sine mixes the ratios, $\sin A\cos B \pm \cos A\sin B$; cosine keeps them together, $\cos A\cos B \mp \sin A\sin B$.`,
    },
    denominatorSignReversed: {
      label: 'Wrong sign in the tangent denominator',
      explanation: tex`You used the same sign above and below the line. They are opposite: $\tan(A \pm B) = \frac{\tan A \pm \tan B}{1 \mp \tan A\tan B}$.`,
    },
    tangentNotSquared: {
      label: 'Tangent not squared in tan 2A',
      explanation: tex`You divided by $1 - \tan A$. With $B = A$ the product $\tan A\tan B$ is a square, so the denominator is $1 - \tan^2 A$.`,
    },
    quadrantIgnored: {
      label: 'Cosine of an obtuse angle taken as positive',
      explanation: tex`You took $\cos A$ as positive. An obtuse angle has a negative cosine, so choose the negative square root before you expand.`,
    },
  },
  templates: [
    {
      id: 'substitute-ratios',
      level: 1,
      generate(random) {
        const [A, B] = drawAcuteAngles(random);
        const [name, sign] = [random.drawItem(['sin', 'cos']), random.drawItem([-1, 1])];
        return {
          stem: tex`Given that $\sin A = ${formatExact(A.sin)}$, $\cos A = ${formatExact(A.cos)}$, $\sin B = ${formatExact(B.sin)}$ and $\cos B = ${formatExact(B.cos)}$, find $${formatFunction(name)}(A ${formatOperator(sign)} B)$.`,
          ...createOptions(
            expandRatio(name, A, B, sign),
            {
              ...listExpansionErrors(name, A, B, sign),
            },
            formatExactOption,
          ),
          solution: listExpansionSteps(name, A, B, sign),
        };
      },
      verify: ({ formulas: [sineA, , sineB, , expression] }, option) =>
        option.formula.isEqualTo(
          expression.evaluate({ A: Math.asin(sineA.value), B: Math.asin(sineB.value) }),
        ),
    },
    {
      id: 'tangent-of-double-angle',
      level: 2,
      generate(random) {
        const [p, q] = random.drawSample([1, 2, 3, 4, 5], 2);
        const t = p / q;
        return {
          stem: tex`Given that $\tan A = ${formatExact(t)}$, find $\tan 2A$.`,
          ...createOptions(
            (2 * t) / (1 - t ** 2),
            {
              ratioDistributed: 2 * t,
              denominatorSignReversed: (2 * t) / (1 + t ** 2),
              tangentNotSquared: (2 * t) / (1 - t),
            },
            formatExactOption,
          ),
          solution: [
            math`\tan 2A = \frac{2\tan A}{1 - \tan^2 A}`,
            math`= ${formatExact(2 * t)} \div \left(1 - ${formatExact(t ** 2)}\right) = ${formatExact((2 * t) / (1 - t ** 2))}`,
          ],
        };
      },
      verify: ({ formulas: [tangent, expression] }, option) =>
        option.formula.isEqualTo(expression.evaluate({ A: Math.atan(tangent.value) })),
    },
    {
      id: 'tangent-of-sum',
      level: 2,
      generate(random) {
        const [s, t] = random.drawSample([2, 3, 4, 5, 6], 2);
        const sign = random.drawItem([-1, 1]);
        const [numerator, denominator] = [s + sign * t, 1 - sign * s * t];
        return {
          stem: tex`Given that $\tan A = ${s}$ and $\tan B = ${t}$, find $\tan(A ${formatOperator(sign)} B)$.`,
          ...createOptions(
            numerator / denominator,
            {
              ratioDistributed: numerator,
              denominatorSignReversed: numerator / (1 + sign * s * t),
              signReversed: (s - sign * t) / (1 + sign * s * t),
            },
            formatExactOption,
          ),
          solution: [
            math`\tan(A ${formatOperator(sign)} B) = \frac{\tan A ${formatOperator(sign)} \tan B}{1 ${formatOperator(-sign)} \tan A\tan B}`,
            math`= \frac{${s} ${formatOperator(sign)} ${t}}{1 ${formatOperator(-sign)} ${s * t}} = ${formatExact(numerator / denominator)}`,
          ],
        };
      },
      verify: ({ formulas: [first, second, expression] }, option) =>
        option.formula.isEqualTo(
          expression.evaluate({ A: Math.atan(first.value), B: Math.atan(second.value) }),
        ),
    },
    {
      id: 'exact-value',
      level: 3,
      generate(random) {
        const angle = random.drawItem([30, 60, 120, 150, 210, 240, 300, 330]);
        const formatAngle = random.drawItem([formatRadians, (degrees) => tex`${degrees}^\circ`]);
        const [first, second, total] = [angle, 45, angle + 45].map((degrees) =>
          formatAngle(degrees),
        );
        const [sine, cosine, factor] = [getSine(angle), getCosine(angle), Math.SQRT1_2];
        const formatTerms = (terms) =>
          math`${formatSum(...terms.toSorted((a, b) => Math.abs(b) - Math.abs(a)).map(formatExact))}`;
        const terms = [sine * factor, cosine * factor];
        return {
          stem: tex`Find the exact value of $\sin ${total}$ by writing the angle as $${first} + ${second}$.`,
          ...createOptions(
            terms,
            {
              ratioDistributed: [sine, factor],
              signReversed: [terms[0], -terms[1]],
              formulasSwapped: [terms[1], -terms[0]],
            },
            formatTerms,
          ),
          solution: [
            math`\sin ${first}\cos ${second} + \cos ${first}\sin ${second}`,
            math`= ${formatProduct(sine, factor)} + ${formatProduct(cosine, factor)}`,
            tex`This is ${formatTerms(terms)}.`,
          ],
        };
      },
      verify: isValueOfStem,
    },
    {
      id: 'obtuse-angle',
      level: 4,
      generate(random) {
        const [acuteA, B] = drawAcuteAngles(random);
        const A = { sin: acuteA.sin, cos: -acuteA.cos };
        const sign = random.drawItem([-1, 1]);
        return {
          stem: tex`Angle $A$ is obtuse and angle $B$ is acute. Given that $\sin A = ${formatExact(A.sin)}$ and $\cos B = ${formatExact(B.cos)}$, find $\cos(A ${formatOperator(sign)} B)$.`,
          ...createOptions(
            expandRatio('cos', A, B, sign),
            {
              quadrantIgnored: expandRatio('cos', acuteA, B, sign),
              ...listExpansionErrors('cos', A, B, sign),
            },
            formatExactOption,
          ),
          solution: [
            tex`From $\sin^2 + \cos^2 = 1$ and the quadrants, $\cos A = ${formatExact(A.cos)}$ and $\sin B = ${formatExact(B.sin)}$.`,
            ...listExpansionSteps('cos', A, B, sign),
          ],
        };
      },
      verify: ({ formulas: [, , sineA, cosineB, expression] }, option) =>
        option.formula.isEqualTo(
          expression.evaluate({ A: Math.PI - Math.asin(sineA.value), B: Math.acos(cosineB.value) }),
        ),
    },
    {
      id: 'viewing-angle',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [bottom, height, n] = [
          random.drawInteger(2, 4),
          random.drawInteger(3, 7),
          random.drawInteger(2, 4),
        ];
        const top = bottom + height;
        const findLargerRoot = (b, c) => (b + Math.sqrt(b ** 2 - 4 * c)) / 2;
        if ((n * height) ** 2 <= 4 * bottom * top) return null;
        const distance = findLargerRoot(n * height, bottom * top);
        return {
          stem: tex`The bottom of a cinema screen is $${bottom}$ m above eye level and the top is $${top}$ m above eye level. At distance $x$ from the wall, the screen subtends an angle $\theta$, where $\tan\theta = \frac{1}{${n}}$. Find the larger possible value of $x$.`,
          figure: createScreenDiagram(bottom, top),
          ...createMeasureOptions('m', {
            answer: distance,
            ratioDistributed: n * height,
            denominatorSignReversed: findLargerRoot(n * height, -bottom * top),
            signReversed: findLargerRoot(n * (top + bottom), -bottom * top),
          }),
          solution: [
            tex`$\theta = A - B$, where $\tan A = \frac{${top}}{x}$ and $\tan B = \frac{${bottom}}{x}$.`,
            math`\tan\theta = \frac{\tan A - \tan B}{1 + \tan A\tan B} = \frac{${height}x}{x^2 + ${bottom * top}}`,
            tex`So $x^2 - ${n * height}x + ${bottom * top} = 0$, and the larger root is $${formatSignificant(distance)}$ m.`,
          ],
        };
      },
      verify({ numbers: [bottom, top], formulas }, option) {
        const tangent = formulas.at(-2).value;
        const getExcess = (x) => getTangent(measureAngle([x, bottom], ORIGIN, [x, top])) - tangent;
        return isRoundedOption(option, findRoots(getExcess, 0.1, 50).at(-1));
      },
    },
  ],
};
