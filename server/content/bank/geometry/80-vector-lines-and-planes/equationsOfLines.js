import {
  createFraction,
  formatPolynomial,
  formatSignificant,
  math,
  tex,
} from '#authoring/format.js';
import { differentiate, findRoots, sumValues } from '#authoring/numerics.js';

import {
  addVectors,
  computeCosine,
  computeDot,
  computeMagnitude,
  computeSquare,
  drawVector,
  drawVectors,
  formatColumn,
  formatColumnOption,
  formatCosine,
  formatDegreesOption,
  formatPoint,
  scaleVector,
  subtractVectors,
} from '../vectors.js';
import {
  areParallel,
  isOnLine,
  isRoundedAngle,
  measureAcuteAngle,
  readVectors,
} from '../vectorVerification.js';
import {
  formatCartesianLine,
  formatLine,
  formatLineOption,
  listCoordinates,
  readCartesianLine,
} from './linesAndPlanes.js';
import { measureDistance } from '../coordinates.js';

export default {
  id: 'vector-equations-of-lines',
  title: 'Vector equations of lines',
  syllabusCodes: ['AHL 3.14'],
  misconceptions: {
    pointAndDirectionExchanged: {
      label: 'Point and direction exchanged',
      explanation: tex`You took the fixed point for the direction. In $\boldsymbol{r} = \boldsymbol{a} + \lambda\boldsymbol{b}$, the direction is the part multiplied by the parameter, and the other part is a point on the line.`,
    },
    secondPointAsDirection: {
      label: 'A second point used as the direction',
      explanation: tex`You used the position of another point on the line as its direction. The direction is the difference between two points on the line.`,
    },
    pointSignsWrong: {
      label: 'Signs of the point reversed',
      explanation: tex`You read the point from the Cartesian form with every sign reversed. Each coordinate is the value that makes its numerator zero, so $x - 2$ gives $2$.`,
    },
    reversedNumeratorMissed: {
      label: 'Reversed numerator overlooked',
      explanation: tex`You read the denominators as the direction although one variable is subtracted. Rewrite $\frac{c - y}{m}$ as $\frac{y - c}{-m}$ first.`,
    },
    obtuseAngleGiven: {
      label: 'Obtuse angle given',
      explanation: tex`You gave the obtuse angle, but the acute one was asked for. Use the absolute value of the scalar product, or subtract your angle from $180^{\circ}$.`,
    },
    oneObjectHeldStill: {
      label: 'Second object treated as still',
      explanation: tex`You found how close the first path comes to the second starting point. Both objects move, so subtract their positions at the same time $t$.`,
    },
    startingDistanceGiven: {
      label: 'Starting distance given',
      explanation: tex`You found the distance between the starting points. The distance changes with $t$, so write it as a function of $t$ and find its minimum.`,
    },
    reciprocalsUsed: {
      label: 'Reciprocals of the coefficients used',
      explanation: tex`You inverted the coefficients, as you would when reading denominators in Cartesian form. In parametric form the coefficients of the parameter are already the direction.`,
    },
    positionAsVelocity: {
      label: 'Position used as the velocity',
      explanation: tex`You put $t = 1$ and found the distance from the origin. The motion does not start there. The velocity is only the vector that multiplies $t$, and the speed is its magnitude.`,
    },
  },
  templates: [
    {
      id: 'direction-from-parametric',
      level: 1,
      generate(random) {
        const [point, direction] = drawVectors(random, 2, 6);
        if (areParallel(point, direction) || new Set(direction.map(Math.abs)).size < 3) return null;
        const [x, y, z] = listCoordinates(point, direction, 't');
        return {
          stem: tex`A line has parametric equations $x = ${x}$, $y = ${y}$, $z = ${z}$. Which is a direction vector of the line?`,
          answer: formatColumnOption(direction),
          distractors: {
            pointAndDirectionExchanged: formatColumnOption(point),
            secondPointAsDirection: formatColumnOption(addVectors(point, direction)),
            reciprocalsUsed: formatColumnOption(direction.map((value) => createFraction(1, value))),
          },
          solution: [
            tex`The coefficients of $t$ give the direction.`,
            math`${formatLine(point, direction, 't')}`,
          ],
        };
      },
      verify: ({ formulas }, option) =>
        areParallel(
          readVectors(option)[0],
          formulas.map((formula) => differentiate(formula.toFunction('t'))(0)),
        ),
    },
    {
      id: 'line-through-two-points',
      level: 2,
      generate(random) {
        const [a, b] = drawVectors(random, 2, 7, 2);
        if (areParallel(a, b)) return null;
        const direction = subtractVectors(b, a);
        return {
          stem: tex`Which is an equation of the line through $${formatPoint(a, 'A')}$ and $${formatPoint(b, 'B')}$?`,
          answer: formatLineOption(a, direction),
          distractors: {
            secondPointAsDirection: formatLineOption(a, b),
            pointAndDirectionExchanged: formatLineOption(direction, a),
            'position-vectors.positionsAdded': formatLineOption(a, addVectors(a, b)),
          },
          solution: [
            tex`A direction is $${formatColumn(b)} - ${formatColumn(a)} = ${formatColumn(direction)}$.`,
            tex`Starting from A, ${formatLineOption(a, direction)}.`,
          ],
        };
      },
      verify: (stem, option) =>
        readVectors(stem).every((point) => isOnLine(point, readVectors(option))),
    },
    {
      id: 'speed-from-position',
      level: 2,
      allowsCalculator: true,
      generate(random) {
        const [start, velocity] = drawVectors(random, 2, 9);
        const formatSpeed = (speed) => tex`$${formatSignificant(speed)}$ m/s`;
        const speed = computeMagnitude(velocity);
        return {
          stem: tex`After $t$ seconds, a drone has this position, in metres. $$${formatLine(start, velocity, 't')}$$ Find its speed.`,
          answer: formatSpeed(speed),
          distractors: {
            pointAndDirectionExchanged: formatSpeed(computeMagnitude(start)),
            positionAsVelocity: formatSpeed(computeMagnitude(addVectors(start, velocity))),
            'vector-components.componentsAdded': formatSpeed(sumValues(velocity.map(Math.abs))),
            'vector-components.squareRootOmitted': formatSpeed(computeSquare(velocity)),
          },
          solution: [
            tex`The velocity is the vector that multiplies $t$, $${formatColumn(velocity)}$.`,
            tex`The speed is its magnitude, $\sqrt{${velocity.map((value) => value ** 2).join(' + ')}}$, which is ${formatSpeed(speed)} to 3 significant figures.`,
          ],
        };
      },
      verify(stem, option) {
        const [start, velocity] = readVectors(stem);
        const [earlier, later] = [2, 7].map((time) => addVectors(start, velocity, time));
        return option.formula.isRoundedFrom(measureDistance(earlier, later) / 5);
      },
    },
    {
      id: 'cartesian-to-vector',
      level: 3,
      generate(random) {
        const [point, sizes] = [drawVector(random, 6), random.drawSample([1, 2, 3, 4, 5], 3)];
        const index = random.drawInteger(0, 2);
        const direction = sizes.with(index, -sizes[index]);
        if (areParallel(point, direction)) return null;
        return {
          stem: tex`Write this line in vector form. $$${formatCartesianLine(point, direction)}$$`,
          answer: formatLineOption(point, direction),
          distractors: {
            pointSignsWrong: formatLineOption(scaleVector(point, -1), direction),
            reversedNumeratorMissed: formatLineOption(point, sizes),
            pointAndDirectionExchanged: formatLineOption(direction, point),
          },
          solution: [
            tex`Set each part equal to $\lambda$ and solve for its variable.`,
            listCoordinates(point, direction)
              .map((coordinate, axis) => math`${'xyz'[axis]} = ${coordinate}`)
              .join(', '),
            tex`The constants give the point, and the coefficients of $\lambda$ give the direction.`,
          ],
        };
      },
      verify(stem, option) {
        const [point, direction] = readVectors(option);
        return [point, addVectors(point, direction)].every(([x, y, z]) =>
          stem.formula.isSatisfiedBy({ x, y, z }),
        );
      },
    },
    {
      id: 'angle-between-lines',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [a, b, u] = drawVectors(random, 3, 5);
        const sizes = random.drawSample([1, 2, 3, 4, 5], 3);
        const v = sizes.with(1, -sizes[1]);
        const cosine = computeCosine(u, v);
        if (
          cosine > -0.1 ||
          [
            [u, v],
            [a, b],
            [u, sizes],
          ].some((pair) => areParallel(...pair))
        )
          return null;
        const formatAcute = (first, second) =>
          formatDegreesOption(Math.acos(Math.abs(computeCosine(first, second))));
        return {
          stem: tex`Find the acute angle between the directions of the lines $$${formatLine(a, u)}$$ and $$${formatCartesianLine(b, v)}$$`,
          answer: formatAcute(u, v),
          distractors: {
            obtuseAngleGiven: formatDegreesOption(Math.acos(cosine)),
            reversedNumeratorMissed: formatAcute(u, sizes),
            'scalar-product.positionsUsed': formatAcute(a, b),
            'scalar-product.sineUsed': formatDegreesOption(Math.asin(-cosine)),
          },
          solution: [
            tex`The second line has direction $${formatColumn(v)}$, because $y$ is subtracted.`,
            math`\cos\theta = ${formatCosine(u, v, tex`|${computeDot(u, v)}|`)}`,
            tex`The acute angle is ${formatAcute(u, v)}.`,
          ],
        };
      },
      verify: (stem, option) =>
        isRoundedAngle(
          option,
          measureAcuteAngle(readVectors(stem)[1], readCartesianLine(stem.formulas[1])[1]),
        ),
    },
    {
      id: 'closest-approach',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [[a, b], [u, v]] = [drawVectors(random, 2, 9, 2), drawVectors(random, 2, 5, 2)];
        const [gap, velocity] = [subtractVectors(a, b), subtractVectors(u, v)];
        if ([velocity, u].some((rate) => computeDot(gap, rate) >= 0 || areParallel(gap, rate)))
          return null;
        const getLeastSquare = (rate) =>
          computeSquare(gap) - computeDot(gap, rate) ** 2 / computeSquare(rate);
        const time = -computeDot(gap, velocity) / computeSquare(velocity);
        const distance = formatSignificant(Math.sqrt(getLeastSquare(velocity)));
        return {
          stem: tex`Two boats have these positions, in kilometres, $t$ hours after noon. $$\boldsymbol{r}_1 = ${formatColumn(a)} + t${formatColumn(u)}$$ $$\boldsymbol{r}_2 = ${formatColumn(b)} + t${formatColumn(v)}$$ Find the least distance between the boats.`,
          answer: tex`$${distance}$ km`,
          distractors: {
            oneObjectHeldStill: tex`$${formatSignificant(Math.sqrt(getLeastSquare(u)))}$ km`,
            startingDistanceGiven: tex`$${formatSignificant(computeMagnitude(gap))}$ km`,
            'vector-components.squareRootOmitted': tex`$${formatSignificant(getLeastSquare(velocity))}$ km`,
          },
          solution: [
            math`\boldsymbol{r}_1 - \boldsymbol{r}_2 = ${formatColumn(listCoordinates(gap, velocity, 't'))}`,
            tex`The squared distance is $${formatPolynomial([computeSquare(velocity), 2 * computeDot(gap, velocity), computeSquare(gap)], 't')}$.`,
            tex`It is least at $t \approx ${formatSignificant(time)}$, when the distance is $${distance}$ km.`,
          ],
        };
      },
      verify(stem, option) {
        const [a, u, b, v] = readVectors(stem);
        const getDistance = (t) => measureDistance(addVectors(a, u, t), addVectors(b, v, t));
        return option.formula.isRoundedFrom(
          getDistance(findRoots(differentiate(getDistance), 0, 30)[0]),
        );
      },
    },
  ],
};
