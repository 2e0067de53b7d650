import { listSamples } from '@secantly/domain/questions/curves.js';

import { formatExponential } from '#authoring/calculusNotation.js';
import {
  createFraction,
  formatPolynomial,
  formatSum,
  formatTerm,
  formatValue,
  math,
  tex,
} from '#authoring/format.js';
import { differentiate, isClose } from '#authoring/numerics.js';
import { createLatexOptions, createOptions } from '#authoring/options.js';

import { createSlopeField, describeSlopes } from './slopeFieldFigures.js';

const isEquationOfField = ({ figure }, option) =>
  figure.elements[0].samples.every(([x, y, slope]) =>
    isClose(option.formula.evaluate({ x, y }), slope),
  );

const formatSlopeEquation = (latex) => tex`\dfrac{dy}{dx} = ${latex}`;
const formatFactor = (root) => `(${formatPolynomial([1, -root], 'y')})`;

export default {
  id: 'bc-slope-fields',
  title: 'Slope fields and solution curves',
  syllabusCodes: ['BC 7.3', 'BC 7.4'],
  misconceptions: {
    variablesSwapped: {
      label: 'x and y swapped',
      explanation: tex`You exchanged the roles of $x$ and $y$. The first coordinate is $x$: slopes that change along a row depend on $x$, and slopes that change up a column depend on $y$.`,
    },
    heightTakenAsSlope: {
      label: 'Height taken as the slope',
      explanation: tex`You used the $y$-coordinate as the slope. The slope at a point comes from substituting its coordinates into $\frac{dy}{dx}$.`,
    },
    slopeFromOrigin: {
      label: 'Slope measured from the origin',
      explanation: tex`You divided $y$ by $x$, which is the slope of the line from the origin. The segment's slope is the value of $\frac{dy}{dx}$ at the point.`,
    },
    directionReversed: {
      label: 'Field read from right to left',
      explanation: tex`You read the segments in the wrong direction. As $x$ increases, a solution rises where the slope is positive and falls where it is negative.`,
    },
    zeroSlopeMisplaced: {
      label: 'Sign wrong where the slope is zero',
      explanation: tex`You matched horizontal segments at $y = a$ with the factor $y + a$. That factor is zero at $y = -a$; you need $y - a$.`,
    },
    oneLineChecked: {
      label: 'Only the x-axis checked',
      explanation: tex`You chose an equation that fits the segments along the $x$-axis. Test points off the axis too, since the slopes change with $y$.`,
    },
    slopeFormulaAsCurve: {
      label: 'Slope formula taken as the curve',
      explanation: tex`You used the expression for the slopes as the shape of the solution. The field shows the derivative; a solution is a curve that is tangent to the segments.`,
    },
    firstSegmentExtended: {
      label: 'First segment extended in a line',
      explanation: tex`You continued in the direction of the segment at the starting point. The slope changes as you move, so the curve bends to follow each new segment and cannot cross an equilibrium.`,
    },
    startTakenAsLimit: {
      label: 'Starting value taken as the limit',
      explanation: tex`You assumed that the solution stays at its initial value. That happens only at an equilibrium, where the slope is zero.`,
    },
    nearestEquilibrium: {
      label: 'Nearest equilibrium assumed to attract',
      explanation: tex`You sent each solution to the closest equilibrium. The sign of $\frac{dy}{dx}$ decides which way it moves, however close the other one is.`,
    },
    equilibriumCrossed: {
      label: 'Solution taken across an equilibrium',
      explanation: tex`You let solutions pass through an equilibrium because the slope has the same sign on both sides. They level off as they approach it and never cross.`,
    },
    equilibriumLeft: {
      label: 'Equilibrium solution taken to move',
      explanation: tex`You included the solution that starts on the other equilibrium. Its slope is zero, so it stays there for ever.`,
    },
  },
  templates: [
    {
      id: 'slope-at-point',
      level: 1,
      generate(random) {
        const [a, x, y] = [
          random.drawSigned(1, 3),
          random.drawSigned(1, 3),
          random.drawSigned(1, 3),
        ];
        const slope = a * x + y ** 2;
        return {
          stem: tex`In the slope field for $\frac{dy}{dx} = ${formatSum('y^{2}', [a, 'x'])}$, what is the slope of the segment at $(${x}, ${y})$?`,
          ...createOptions(slope, {
            variablesSwapped: a * y + x ** 2,
            heightTakenAsSlope: y,
            slopeFromOrigin: createFraction(y, x),
          }),
          solution: [
            tex`Substitute $x = ${x}$ and $y = ${y}$.`,
            math`\frac{dy}{dx} = ${formatSum(y ** 2, a * x)} = ${slope}`,
          ],
        };
      },
      verify({ formulas: [equation, point] }, option) {
        const [x, y] = point.values;
        return option.formula.isEqualTo(equation.evaluate({ x, y }));
      },
    },
    {
      id: 'match-autonomous-field',
      level: 2,
      generate(random) {
        const [k, level] = [random.drawItem([-2, -1, -0.5, 0.5, 1, 2]), random.drawSigned(1, 2)];
        const getSlope = (x, y) => k * (y - level);
        const formatSlope = (scale, root, variable = 'y') =>
          formatPolynomial([createFraction(scale), createFraction(-scale * root)], variable);
        return {
          stem: 'Which differential equation has this slope field?',
          figure: createSlopeField(
            getSlope,
            `Segments in a row are parallel. ${describeSlopes(getSlope, [
              [0, level],
              [0, level + 1],
            ])}`,
          ),
          ...createLatexOptions(
            formatSlope(k, level),
            {
              variablesSwapped: formatSlope(k, level, 'x'),
              directionReversed: formatSlope(-k, level),
              zeroSlopeMisplaced: formatSlope(k, -level),
              oneLineChecked: formatValue(createFraction(-k * level)),
            },
            formatSlopeEquation,
          ),
          solution: [
            tex`The segments in each row are parallel, so the slope depends only on $y$.`,
            tex`It is zero at $y = ${level}$ and ${k > 0 ? 'positive' : 'negative'} above, which fits $${formatSlope(k, level)}$.`,
          ],
        };
      },
      verify: isEquationOfField,
    },
    {
      id: 'match-field',
      level: 3,
      generate(random) {
        const [a, b] = random.drawSample([1, 2], 2).map((size) => size * random.drawItem([-1, 1]));
        const getSlope = (x, y) => a * x + b * y;
        const formatSlope = (xScale, yScale) => formatSum([xScale, 'x'], [yScale, 'y']);
        return {
          stem: 'Which differential equation has this slope field?',
          figure: createSlopeField(
            getSlope,
            describeSlopes(getSlope, [
              [1, 0],
              [0, 1],
              [1, 1],
            ]),
          ),
          ...createLatexOptions(
            formatSlope(a, b),
            {
              variablesSwapped: formatSlope(b, a),
              directionReversed: formatSlope(-a, -b),
              oneLineChecked: formatSlope(a, 0),
            },
            formatSlopeEquation,
          ),
          solution: [
            tex`The segments are horizontal along $y = ${formatTerm(createFraction(-a, b), 'x')}$, and the slope at $(1, 0)$ is ${a > 0 ? 'positive' : 'negative'}.`,
            tex`Only $${formatSlope(a, b)}$ fits both facts.`,
          ],
        };
      },
      verify: isEquationOfField,
    },
    {
      id: 'trace-solution',
      level: 3,
      generate(random) {
        const [k, start] = [random.drawSigned(1, 2), random.drawSigned(1, 2)];
        const getSlope = (x) => k * x;
        const parabola = formatPolynomial([createFraction(k, 2), 0, start]);
        return {
          stem: tex`Which could be the solution curve through $(0, ${start})$ in this slope field?`,
          figure: createSlopeField(
            getSlope,
            `Segments in a column are parallel. ${describeSlopes(getSlope, [
              [-1, start],
              [0, start],
              [1, start],
            ])}`,
            [0, start],
          ),
          ...createLatexOptions(
            parabola,
            {
              slopeFormulaAsCurve: formatPolynomial([k, start]),
              firstSegmentExtended: formatValue(start),
              variablesSwapped: formatTerm(start, formatExponential(k, 'x', 'e')),
            },
            (latex) => `y = ${latex}`,
          ),
          solution: [
            tex`From the point, the segments ${k > 0 ? 'fall' : 'rise'} on the left of the $y$-axis and ${k > 0 ? 'rise' : 'fall'} on the right, more steeply further out.`,
            tex`That traces a parabola opening ${k > 0 ? 'upwards' : 'downwards'}: $y = ${parabola}$.`,
          ],
        };
      },
      verify({ formula, figure }, option) {
        const f = option.formula.toFunction();
        const [startX, startY] = formula.values;
        const isTangent = ([x, , slope]) => isClose(differentiate(f)(x), slope);
        return isClose(f(startX), startY) && figure.elements[0].samples.every(isTangent);
      },
    },
    {
      id: 'long-run-from-field',
      level: 4,
      generate(random) {
        const [stable, unstable] = random.drawSample([-2, -1, 0, 1, 2], 2);
        const direction = Math.sign(stable - unstable);
        const start = unstable + direction / 2;
        const getSlope = (x, y) => -direction * (y - stable) * (y - unstable);
        if (Math.abs(stable - unstable) < 2) return null;
        return {
          stem: tex`The solution $y = f(x)$ for this slope field has $f(0) = ${start}$. Find $\displaystyle\lim_{x \to \infty} f(x)$.`,
          figure: createSlopeField(
            getSlope,
            `Segments are horizontal along y = ${Math.min(stable, unstable)} and y = ${Math.max(stable, unstable)}. Slopes are ${direction > 0 ? 'positive between these lines and negative' : 'negative between these lines and positive'} outside them.`,
            [0, start],
          ),
          ...createOptions(stable, {
            nearestEquilibrium: unstable,
            startTakenAsLimit: start,
            firstSegmentExtended: direction > 0 ? '\\infty' : '-\\infty',
          }),
          solution: [
            tex`The horizontal segments show equilibria at $y = ${unstable}$ and $y = ${stable}$.`,
            tex`Between them the slopes are ${direction > 0 ? 'positive' : 'negative'}, so the solution moves towards $y = ${stable}$ and levels off.`,
          ],
        };
      },
      // Walks along one column of the displayed field until it reaches a horizontal segment.
      verify({ formulas: [, initialValue], figure }, option) {
        const readSlope = (height) => figure.elements[0].samples.find(([, y]) => y === height)[2];
        let y = initialValue.value;
        while (readSlope(y) !== 0) y += Math.sign(readSlope(y)) / 2;
        return option.formula.isEqualTo(y);
      },
    },
    {
      id: 'basin-of-equilibrium',
      level: 5,
      generate(random) {
        const [stable, semistable] = random.drawSample([-4, -3, -2, -1, 1, 2, 3, 4, 5], 2);
        const [strict, inclusive] = stable < semistable ? ['<', '\\le'] : ['>', '\\ge'];
        const midpoint = createFraction(stable + semistable, 2);
        return {
          stem: tex`A solution of $$\frac{dy}{dx} = -${formatFactor(stable)}${formatFactor(semistable)}^{2}$$ has $y(0) = c$. For exactly which $c$ is $\displaystyle\lim_{x \to \infty} y = ${stable}$?`,
          answer: math`c ${strict} ${semistable}`,
          distractors: {
            nearestEquilibrium: math`c ${strict} ${midpoint}`,
            startTakenAsLimit: math`c = ${stable}`,
            equilibriumCrossed: math`c \ne ${semistable}`,
            equilibriumLeft: math`c ${inclusive} ${semistable}`,
          },
          solution: [
            tex`The equilibria are $y = ${stable}$ and $y = ${semistable}$. Elsewhere the slope is positive below $${stable}$ and negative above it.`,
            tex`So solutions move towards $${stable}$, but none can cross or leave $y = ${semistable}$.`,
            tex`The limit is $${stable}$ exactly when $c ${strict} ${semistable}$.`,
          ],
        };
      },
      // Steps each start in the direction of the slope until the slope is zero.
      verify({ formula, formulas }, option) {
        const findLimit = (start) => {
          let y = start;
          while (formula.evaluate({ y }) !== 0) y += Math.sign(formula.evaluate({ y })) / 4;
          return y;
        };
        return listSamples(-6, 6, 48).every(
          (c) => option.formula.isSatisfiedBy({ c }) === formulas.at(-1).isEqualTo(findLimit(c)),
        );
      },
    },
  ],
};
