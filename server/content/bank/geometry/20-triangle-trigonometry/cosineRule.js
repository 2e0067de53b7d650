import { createFaultyStepVariant, isFirstErrorCorrected } from '#authoring/faultySteps.js';
import { createFraction, formatSignificant, math, tex } from '#authoring/format.js';
import { findRoots } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import { measureAngle, measureArea, measureDistance } from '../coordinates.js';
import { createTriangleDiagram } from '../triangleDiagrams.js';
import { getArccosine, getCosine, getSine } from '../trigonometry.js';
import {
  createMeasureOptions,
  formatEquality,
  formatExact,
  formatUnrounded,
  isRoundedOption,
} from '../trigonometryAnswers.js';
import { constructFromIncludedAngle, constructFromSides } from './triangleConstructions.js';

/** Returns the cosine of the angle opposite side `a`. */
const getOppositeCosine = (a, b, c) => (b ** 2 + c ** 2 - a ** 2) / (2 * b * c);

const measureThirdSide = (triangle) =>
  measureDistance(...constructFromIncludedAngle(triangle).slice(1));

const formatSides = (a, b, c) =>
  tex`In triangle ABC, $\mathrm{BC} = ${a}$ cm, $\mathrm{AC} = ${b}$ cm and $\mathrm{AB} = ${c}$ cm.`;

const formatCosineStep = (a, b, c) =>
  math`\cos A = \frac{${b}^2 + ${c}^2 - ${a}^2}{2 \times ${b} \times ${c}} ${formatEquality(getOppositeCosine(a, b, c))}`;

const createSidesDiagram = (a, b, c) =>
  createTriangleDiagram(
    { b, c, A: getArccosine(getOppositeCosine(a, b, c)) },
    { BC: `${a} cm`, AC: `${b} cm`, AB: `${c} cm` },
  );

export default {
  id: 'cosine-rule',
  title: 'Cosine rule',
  syllabusCodes: ['SL 3.2'],
  misconceptions: {
    signReversed: {
      label: 'Wrong sign on the cosine term',
      explanation: tex`You gave the cosine term the wrong sign. The rule is $a^2 = b^2 + c^2 - 2bc\cos A$, and $\cos A$ is itself negative when $A$ is obtuse.`,
    },
    twoOmitted: {
      label: 'The 2 left out of 2bc',
      explanation: tex`You used $bc\cos A$. The last term of the cosine rule is $2bc\cos A$, just as $(b - c)^2$ contains $2bc$.`,
    },
    pythagorasUsed: {
      label: 'Pythagoras without a right angle',
      explanation: tex`You used $a^2 = b^2 + c^2$, which needs a right angle. For any other angle, subtract $2bc\cos A$.`,
    },
    rootOmitted: {
      label: 'Square root not taken',
      explanation: tex`You stopped at the square of the length. Take the square root to get the length itself.`,
    },
    subtractedBeforeMultiplying: {
      label: 'Subtracted before multiplying',
      explanation: tex`You worked out $b^2 + c^2 - 2bc$ and then multiplied by $\cos A$. The cosine multiplies only $2bc$, so find that product first.`,
    },
    wrongSideOpposite: {
      label: 'Wrong side taken as opposite',
      explanation: tex`You subtracted the square of a side next to the angle, which finds a different angle. The side that stands alone in the rule must be opposite the angle that you want.`,
    },
    bracketSquaredTermwise: {
      label: 'Bracket squared term by term',
      explanation: tex`You expanded $(x + k)^2$ as $x^2 + k^2$. It also has the middle term $2kx$.`,
    },
  },
  templates: [
    {
      id: 'square-of-side',
      level: 1,
      generate(random) {
        const [c, b] = [random.drawItem([6, 8, 10, 12]), random.drawInteger(4, 9)];
        const cosine = createFraction(
          ...random.drawItem([
            [1, 2],
            [1, 3],
            [2, 3],
            [1, 4],
            [3, 4],
          ]),
        );
        const product = cosine.mul(b * c).valueOf();
        if (!Number.isInteger(product)) return null;
        const sum = b ** 2 + c ** 2;
        return {
          stem: tex`In triangle ABC, $\mathrm{AB} = ${c}$, $\mathrm{AC} = ${b}$ and $\cos A = ${cosine}$. Find $\mathrm{BC}^2$.`,
          figure: createTriangleDiagram(
            { b, c, A: getArccosine(cosine.valueOf()) },
            { AB: `${c}`, AC: `${b}` },
          ),
          ...createOptions(
            sum - 2 * product,
            {
              signReversed: sum + 2 * product,
              twoOmitted: sum - product,
              pythagorasUsed: sum,
            },
            (value) => math`${value}`,
          ),
          solution: [
            math`a^2 = b^2 + c^2 - 2bc\cos A`,
            math`= ${b}^2 + ${c}^2 - 2 \times ${b} \times ${c} \times ${cosine} = ${sum - 2 * product}`,
          ],
        };
      },
      verify: ({ formulas: [c, b, cosine] }, option) =>
        option.formula.isEqualTo(
          measureThirdSide({ b: b.value, c: c.value, A: getArccosine(cosine.value) }) ** 2,
        ),
    },
    {
      id: 'find-side',
      level: 2,
      allowsCalculator: true,
      generate(random) {
        const [c, b, A] = [
          random.drawInteger(11, 16),
          random.drawInteger(6, 9),
          random.drawInteger(35, 75),
        ];
        const [sum, product] = [b ** 2 + c ** 2, 2 * b * c * getCosine(A)];
        return {
          stem: tex`In triangle ABC, $\mathrm{AB} = ${c}$ cm, $\mathrm{AC} = ${b}$ cm and $\hat{A} = ${A}^\circ$. Find BC.`,
          figure: createTriangleDiagram({ b, c, A }, { AB: `${c} cm`, AC: `${b} cm`, A: `${A}°` }),
          ...createMeasureOptions('cm', {
            answer: Math.sqrt(sum - product),
            rootOmitted: sum - product,
            subtractedBeforeMultiplying: Math.sqrt((sum - 2 * b * c) * getCosine(A)),
            signReversed: Math.sqrt(sum + product),
            pythagorasUsed: Math.sqrt(sum),
          }),
          solution: [
            math`\mathrm{BC}^2 = ${b}^2 + ${c}^2 - 2 \times ${b} \times ${c}\cos ${A}^\circ \approx ${formatUnrounded(sum - product)}`,
            tex`$\mathrm{BC} \approx ${formatSignificant(Math.sqrt(sum - product))}$ cm`,
          ],
        };
      },
      verify: ({ numbers: [c, b, A] }, option) =>
        isRoundedOption(option, measureThirdSide({ b, c, A })),
    },
    {
      id: 'faulty-step-in-side',
      level: 2,
      generate(random) {
        const [b, c] = [random.drawInteger(3, 6), random.drawInteger(7, 12)];
        const cosine = createFraction(1, random.drawInteger(3, 5));
        if ((b * c * cosine) % 1 !== 0) return null;
        return createFaultyStepVariant(random, {
          task: tex`A triangle has $b = ${b}$, $c = ${c}$ and $\cos A = ${cosine}$. A student finds side $a$.`,
          misconceptions: ['twoOmitted', 'subtractedBeforeMultiplying', 'rootOmitted'],
          listLines([isTwoOmitted, isSubtractedFirst, isRootOmitted]) {
            const [sum, product] = [b ** 2 + c ** 2, (isTwoOmitted ? 1 : 2) * b * c];
            const square = isSubtractedFirst
              ? cosine.mul(sum - product)
              : cosine.mul(-product).add(sum);
            return [
              tex`a^2 = ${sum} - ${product} \times ${cosine}`,
              tex`a^2 = ${square}`,
              tex`a = ${isRootOmitted ? square : formatExact(Math.sqrt(square))}`,
            ];
          },
          reasons: [
            tex`Subtract $2bc\cos A$ from $b^2 + c^2$`,
            'Multiply before subtracting',
            'Take the square root',
          ],
        });
      },
      verify(stem, option) {
        const [b, c, cosine] = stem.formulas.slice(0, 3).map(({ value }) => value);
        const a = measureThirdSide({ b, c, A: getArccosine(cosine) });
        return isFirstErrorCorrected(stem, option, (line) => line.isSatisfiedBy({ a }));
      },
    },
    {
      id: 'find-angle',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [a, b, c] = [
          random.drawInteger(9, 18),
          random.drawInteger(5, 9),
          random.drawInteger(7, 13),
        ];
        const cosine = getOppositeCosine(a, b, c);
        if (cosine > -0.1 || cosine < -0.7) return null;
        const A = getArccosine(cosine);
        return {
          stem: tex`${formatSides(a, b, c)} Find $\hat{A}$.`,
          ...createMeasureOptions('°', {
            answer: A,
            signReversed: 180 - A,
            twoOmitted: getArccosine(2 * cosine),
            wrongSideOpposite: getArccosine(getOppositeCosine(c, a, b)),
            'right-triangle-ratios.calculatorInRadians': Math.acos(cosine),
          }),
          solution: [
            tex`BC is opposite $\hat{A}$.`,
            formatCosineStep(a, b, c),
            math`\hat{A} \approx ${formatSignificant(A)}^\circ`,
          ],
        };
      },
      verify({ numbers: [a, b, c] }, option) {
        const [A, B, C] = constructFromSides({ a, b, c });
        return isRoundedOption(option, measureAngle(B, A, C));
      },
    },
    {
      id: 'area-from-sides',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [a, b, c] = [
          random.drawInteger(7, 14),
          random.drawInteger(6, 10),
          random.drawInteger(10, 15),
        ];
        const cosine = getOppositeCosine(a, b, c);
        if (cosine < 0.25 || cosine > 0.85) return null;
        const A = getArccosine(cosine);
        const getArea = (angle) => (b * c * getSine(angle)) / 2;
        return {
          stem: tex`${formatSides(a, b, c)} By first finding $\hat{A}$, find the area.`,
          figure: createSidesDiagram(a, b, c),
          ...createMeasureOptions('cm²', {
            answer: getArea(A),
            twoOmitted: cosine < 0.49 ? getArea(getArccosine(2 * cosine)) : null,
            wrongSideOpposite: getArea(getArccosine(getOppositeCosine(c, a, b))),
            'sine-rule.halfOmitted': 2 * getArea(A),
            'sine-rule.cosineUsed': (b * c * cosine) / 2,
          }),
          solution: [
            formatCosineStep(a, b, c),
            math`\hat{A} \approx ${formatUnrounded(A)}^\circ`,
            tex`$\frac{1}{2} \times ${b} \times ${c} \times \sin A \approx ${formatSignificant(getArea(A))}$ cm²`,
          ],
        };
      },
      verify: ({ numbers: [a, b, c] }, option) =>
        isRoundedOption(option, measureArea(constructFromSides({ a, b, c }))),
    },
    {
      id: 'unknown-sides',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [k, a, A] = [
          random.drawInteger(2, 6),
          random.drawInteger(12, 24),
          random.drawInteger(105, 130),
        ];
        const solveQuadratic = (p, q) =>
          (-q + Math.sqrt(q ** 2 + 4 * p * (a ** 2 - k ** 2))) / (2 * p);
        const solveWithCosine = (cosine) => solveQuadratic(2 - 2 * cosine, k * (2 - 2 * cosine));
        const cosine = getCosine(A);
        const x = solveWithCosine(cosine);
        return {
          stem: tex`Side AB of a triangular field is $${k}$ m longer than side AC. Side BC is $${a}$ m long and $\hat{A} = ${A}^\circ$. Find the perimeter of the field.`,
          ...createMeasureOptions('m', {
            answer: 2 * x + k + a,
            pythagorasUsed: 2 * solveWithCosine(0) + k + a,
            signReversed: 2 * solveWithCosine(-cosine) + k + a,
            twoOmitted: 2 * solveWithCosine(cosine / 2) + k + a,
            bracketSquaredTermwise: 2 * solveQuadratic(2 - 2 * cosine, -2 * k * cosine) + k + a,
          }),
          solution: [
            tex`Let $\mathrm{AC} = x$, so $\mathrm{AB} = x + ${k}$.`,
            math`${a}^2 = x^2 + (x + ${k})^2 - 2x(x + ${k})\cos ${A}^\circ`,
            tex`The positive root is $x \approx ${formatUnrounded(x)}$.`,
            tex`The perimeter is $2x + ${k} + ${a} \approx ${formatSignificant(2 * x + k + a)}$ m.`,
          ],
        };
      },
      verify({ numbers: [k, a, A] }, option) {
        const [b] = findRoots((x) => measureThirdSide({ b: x, c: x + k, A }) - a, 0, a);
        return isRoundedOption(option, a + b + (b + k));
      },
    },
  ],
};
