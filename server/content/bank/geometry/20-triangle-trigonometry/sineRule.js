import { formatSignificant, math, tex } from '#authoring/format.js';
import { findRoots, toRadians } from '#authoring/numerics.js';

import {
  getPolarPoint,
  measureAngle,
  measureArea,
  measureDistance,
  ORIGIN,
} from '../coordinates.js';
import { createTriangleDiagram } from '../triangleDiagrams.js';
import { getArccosine, getArcsine, getArctangent, getCosine, getSine } from '../trigonometry.js';
import { createMeasureOptions, formatUnrounded, isRoundedOption } from '../trigonometryAnswers.js';
import { constructFromAngles, constructFromIncludedAngle } from './triangleConstructions.js';

const createDiagramFromAngles = (A, B, labels) =>
  createTriangleDiagram({ b: getSine(B), c: getSine(A + B), A }, labels);

export default {
  id: 'sine-rule',
  title: 'Sine rule and area of a triangle',
  syllabusCodes: ['SL 3.2'],
  misconceptions: {
    sidesMismatched: {
      label: 'Sides paired with the wrong angles',
      explanation: tex`You swapped the two sides in the sine rule. Each side goes with the angle opposite it, so the longer side faces the larger angle.`,
    },
    sinesOmitted: {
      label: 'Sides proportional to the angles',
      explanation: tex`You put the angles themselves into the sine rule. Sides are proportional to the sines of the opposite angles, not to the angles.`,
    },
    cosineUsed: {
      label: 'Cosine used in place of sine',
      explanation: tex`You used cosine where the formula has sine. The area formula and the sine rule both come from the height of the triangle, and that height is a side times a sine.`,
    },
    rightAngleAssumed: {
      label: 'Right angle assumed',
      explanation: tex`You treated two sides as perpendicular. This triangle has no right angle, so use the sine rule for sides and angles, and $\frac{1}{2}ab\sin C$ for area.`,
    },
    halfOmitted: {
      label: 'The half left out of the area',
      explanation: tex`You used $ab\sin C$, which is the area of a parallelogram. A triangle is half of that.`,
    },
    thirdAngleSkipped: {
      label: 'Third angle not found',
      explanation: tex`You paired AB with the angle at A, which is next to it. The angle opposite AB is at C, so find it first from the angle sum of $180^\circ$.`,
    },
  },
  templates: [
    {
      id: 'area',
      level: 1,
      allowsCalculator: true,
      generate(random) {
        const [c, b, A] = [
          random.drawInteger(9, 15),
          random.drawInteger(6, 11),
          random.drawInteger(32, 68),
        ];
        const area = (b * c * getSine(A)) / 2;
        return {
          stem: tex`In triangle ABC, $\mathrm{AB} = ${c}$ cm, $\mathrm{AC} = ${b}$ cm and $\hat{A} = ${A}^\circ$. Find the area.`,
          figure: createTriangleDiagram({ b, c, A }, { AB: `${c} cm`, AC: `${b} cm`, A: `${A}°` }),
          ...createMeasureOptions('cm²', {
            answer: area,
            halfOmitted: 2 * area,
            cosineUsed: (b * c * getCosine(A)) / 2,
            rightAngleAssumed: (b * c) / 2,
          }),
          solution: [
            tex`The angle lies between the two sides, so the area is $\frac{1}{2}bc\sin A$.`,
            tex`$\frac{1}{2} \times ${b} \times ${c} \times \sin ${A}^\circ \approx ${formatSignificant(area)}$ cm²`,
          ],
        };
      },
      verify: ({ numbers: [c, b, A] }, option) =>
        isRoundedOption(option, measureArea(constructFromIncludedAngle({ b, c, A }))),
    },
    {
      id: 'find-side',
      level: 2,
      allowsCalculator: true,
      generate(random) {
        const [A, B, a] = [
          random.drawInteger(35, 48),
          random.drawInteger(60, 78),
          random.drawInteger(5, 16),
        ];
        const b = (a * getSine(B)) / getSine(A);
        return {
          stem: tex`In triangle ABC, $\hat{A} = ${A}^\circ$, $\hat{B} = ${B}^\circ$ and $\mathrm{BC} = ${a}$ cm. Find AC.`,
          figure: createDiagramFromAngles(A, B, { A: `${A}°`, B: `${B}°`, BC: `${a} cm` }),
          ...createMeasureOptions('cm', {
            answer: b,
            sidesMismatched: (a * getSine(A)) / getSine(B),
            sinesOmitted: (a * B) / A,
            cosineUsed: (a * getCosine(B)) / getCosine(A),
            'right-triangle-ratios.calculatorInRadians': (a * Math.sin(B)) / Math.sin(A),
          }),
          solution: [
            math`\frac{\mathrm{AC}}{\sin ${B}^\circ} = \frac{${a}}{\sin ${A}^\circ}`,
            tex`$\mathrm{AC} = \frac{${a}\sin ${B}^\circ}{\sin ${A}^\circ} \approx ${formatSignificant(b)}$ cm`,
          ],
        };
      },
      verify({ numbers: [A, B, a] }, option) {
        const [vertexA, vertexB, vertexC] = constructFromAngles({ c: 1, A, B });
        return isRoundedOption(
          option,
          (a * measureDistance(vertexA, vertexC)) / measureDistance(vertexB, vertexC),
        );
      },
    },
    {
      id: 'find-angle',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [A, b] = [random.drawInteger(48, 70), random.drawInteger(6, 14)];
        const a = b + random.drawInteger(2, 4);
        const B = getArcsine((b * getSine(A)) / a);
        return {
          stem: tex`In triangle ABC, $\hat{A} = ${A}^\circ$, $\mathrm{BC} = ${a}$ cm and $\mathrm{AC} = ${b}$ cm. Find $\hat{B}$.`,
          figure: createDiagramFromAngles(A, B, { A: `${A}°`, BC: `${a} cm`, AC: `${b} cm` }),
          ...createMeasureOptions('°', {
            answer: B,
            sidesMismatched: getArcsine((a * getSine(A)) / b),
            sinesOmitted: (A * b) / a,
            cosineUsed: getArccosine((b * getCosine(A)) / a),
            rightAngleAssumed: getArctangent(b / a),
          }),
          solution: [
            math`\frac{\sin B}{${b}} = \frac{\sin ${A}^\circ}{${a}}`,
            math`\sin B \approx ${formatUnrounded(getSine(B))}`,
            tex`AC is shorter than BC, so $\hat{B}$ is acute: $${formatSignificant(B)}^\circ$.`,
          ],
        };
      },
      verify({ numbers: [A, a, b] }, option) {
        const vertexC = getPolarPoint(b, A);
        const [c] = findRoots((x) => measureDistance([x, 0], vertexC) - a, 0, a + b);
        return isRoundedOption(option, measureAngle(ORIGIN, [c, 0], vertexC));
      },
    },
    {
      id: 'area-from-two-angles',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [c, A, B] = [
          random.drawInteger(8, 20),
          random.drawInteger(36, 60),
          random.drawInteger(40, 68),
        ];
        const C = 180 - A - B;
        if (C === 90) return null;
        const b = (c * getSine(B)) / getSine(C);
        const getArea = (side) => (side * c * getSine(A)) / 2;
        return {
          stem: tex`In triangle ABC, $\mathrm{AB} = ${c}$ cm, $\hat{A} = ${A}^\circ$ and $\hat{B} = ${B}^\circ$. By first finding AC, find the area.`,
          figure: createDiagramFromAngles(A, B, { AB: `${c} cm`, A: `${A}°`, B: `${B}°` }),
          ...createMeasureOptions('cm²', {
            answer: getArea(b),
            halfOmitted: 2 * getArea(b),
            sidesMismatched: getArea((c * getSine(C)) / getSine(B)),
            thirdAngleSkipped: getArea((c * getSine(B)) / getSine(A)),
            rightAngleAssumed: (b * c) / 2,
          }),
          solution: [
            math`\hat{C} = 180^\circ - ${A}^\circ - ${B}^\circ = ${C}^\circ`,
            math`\mathrm{AC} = \frac{${c}\sin ${B}^\circ}{\sin ${C}^\circ} \approx ${formatUnrounded(b)}`,
            tex`$\frac{1}{2} \times ${c} \times ${formatUnrounded(b)} \times \sin ${A}^\circ \approx ${formatSignificant(getArea(b))}$ cm²`,
          ],
        };
      },
      verify: ({ numbers: [c, A, B] }, option) =>
        isRoundedOption(option, measureArea(constructFromAngles({ c, A, B }))),
    },
    {
      id: 'side-from-sine-ratio',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [p, q] = random.drawSample([2, 3, 5, 7], 2);
        const [A, area] = [random.drawInteger(25, 65), 5 * random.drawInteger(4, 24)];
        const c = Math.sqrt((2 * area * p) / (q * getSine(A)));
        return {
          stem: tex`Triangle ABC has area $${area}$ cm² and $\hat{A} = ${A}^\circ$. Its other angles satisfy $$${p}\sin B = ${q}\sin C$$ Find AB.`,
          ...createMeasureOptions('cm', {
            answer: c,
            sidesMismatched: (c * q) / p,
            halfOmitted: c / Math.SQRT2,
            rightAngleAssumed: Math.sqrt((2 * area * p) / q),
            cosineUsed: Math.sqrt((2 * area * p) / (q * getCosine(A))),
          }),
          solution: [
            tex`By the sine rule, $\frac{\mathrm{AC}}{\mathrm{AB}} = \frac{\sin B}{\sin C} = \frac{${q}}{${p}}$.`,
            tex`With $\mathrm{AB} = x$, the area gives $\frac{1}{2} \times x \times \frac{${q}}{${p}}x \times \sin ${A}^\circ = ${area}$.`,
            tex`$x^2 \approx ${formatUnrounded(c ** 2)}$, so $x \approx ${formatSignificant(c)}$ cm.`,
          ],
        };
      },
      // Solves the displayed equation for angle B, then scales that triangle to the given area.
      verify({ numbers: [area, A], formula }, option) {
        const getResidual = (B) =>
          formula.toResidual('B', { C: toRadians(180 - A - B) })(toRadians(B));
        const [B] = findRoots(getResidual, 1, 179 - A, 20);
        return isRoundedOption(
          option,
          Math.sqrt(area / measureArea(constructFromAngles({ c: 1, A, B }))),
        );
      },
    },
  ],
};
