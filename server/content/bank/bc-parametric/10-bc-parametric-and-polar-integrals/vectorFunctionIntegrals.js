import {
  createFraction,
  formatMonomial,
  formatPolynomial,
  formatSum,
  math,
  tex,
} from '#authoring/format.js';
import { differentiate, integrate, isClose, isSameFunction } from '#authoring/numerics.js';

import {
  formatVector,
  formatVectorOption,
  integrateComponents,
  readComponents,
  readValues,
} from './planeCurves.js';

const hasComponents = (values, expected) =>
  values.length === expected.length &&
  values.every((value, index) => isClose(value, expected[index]));

const isAntiderivative = (candidate, derivative) =>
  readComponents(candidate).length === 2 &&
  readComponents(candidate).every((item, index) =>
    isSameFunction(
      differentiate(item.toFunction('t')),
      readComponents(derivative)[index].toFunction('t'),
    ),
  );

export default {
  id: 'bc-vector-function-integrals',
  title: 'Integrating vector functions',
  syllabusCodes: ['BC 9.5'],
  misconceptions: {
    differentiated: {
      label: 'Differentiated instead of integrated',
      explanation: tex`You differentiated each component. To undo a derivative, find an antiderivative of each component.`,
    },
    componentsAdded: {
      label: 'Components added together',
      explanation: tex`You added the two integrals into a single quantity. The integral of a vector function is a vector, so keep its components apart.`,
    },
    notDivided: {
      label: 'Power raised without dividing',
      explanation: tex`You raised each power by one but did not divide by the new power. An antiderivative of $t^{n}$ is $\frac{t^{n + 1}}{n + 1}$.`,
    },
    lowerLimitIgnored: {
      label: 'Starting value of antiderivative ignored',
      explanation: tex`You took the antiderivative to be zero at the starting time. Evaluate it there too and subtract, because the change is $F(b) - F(a)$.`,
    },
    initialValueOmitted: {
      label: 'Starting position left out',
      explanation: tex`You integrated but never added the starting position. The integral gives only the change, so each component needs its starting value.`,
    },
    innerFactorMultiplied: {
      label: 'Multiplied by the inner derivative',
      explanation: tex`You multiplied by the coefficient of $t$ inside each function, as when differentiating. When integrating, divide by it.`,
    },
    initialVelocityOmitted: {
      label: 'Initial velocity left out',
      explanation: tex`You integrated twice but used only the initial position. Each integration has its own constant vector, and the first comes from the initial velocity.`,
    },
    integratedOnce: {
      label: 'Integrated only once',
      explanation: tex`You stopped at the first derivative, which is the velocity. Integrate again and use the initial position.`,
    },
    rateTreatedAsConstant: {
      label: 'Rate treated as constant',
      explanation: tex`You multiplied the rate at the starting time by the time elapsed. The rate changes, so integrate it over the interval.`,
    },
  },
  templates: [
    {
      id: 'antiderivative',
      level: 1,
      generate(random) {
        const [m, n] = random.drawSample([2, 3, 4, 5], 2);
        const [a, b] = [random.drawInteger(1, 3), random.drawSigned(1, 3)];
        const formatPair = (getTerm) =>
          [getTerm(a * (m + 1), m), getTerm(b * (n + 1), n)].map((term) =>
            formatMonomial(...term, 't'),
          );
        const antiderivative = formatPair((coefficient, power) => [
          coefficient / (power + 1),
          power + 1,
        ]);
        return {
          stem: tex`Which is an antiderivative of this function? $$${formatVector(...formatPair((...term) => term))}$$`,
          answer: formatVectorOption(...antiderivative),
          distractors: {
            differentiated: formatVectorOption(
              ...formatPair((coefficient, power) => [coefficient * power, power - 1]),
            ),
            notDivided: formatVectorOption(
              ...formatPair((coefficient, power) => [coefficient, power + 1]),
            ),
            componentsAdded: math`${formatSum(...antiderivative)}`,
          },
          solution: [
            'In each component, raise the power by one and divide by the new power.',
            formatVectorOption(...antiderivative),
          ],
        };
      },
      verify: (stem, option) => isAntiderivative(option.formula, stem.formula),
    },
    {
      id: 'definite-integral',
      level: 2,
      generate(random) {
        const [a, b, from] = [
          random.drawInteger(1, 4),
          random.drawSigned(1, 3),
          random.drawInteger(1, 2),
        ];
        const to = from + random.drawInteger(1, 2);
        const [x, y] = [a * (to ** 2 - from ** 2), b * (to ** 3 - from ** 3)];
        return {
          stem: tex`Find the integral of $$${formatVector(`${2 * a}t`, `${3 * b}t^{2}`)}$$ from $t = ${from}$ to $t = ${to}$.`,
          answer: formatVectorOption(x, y),
          distractors: {
            lowerLimitIgnored: formatVectorOption(a * to ** 2, b * to ** 3),
            notDivided: formatVectorOption(2 * x, 3 * y),
            componentsAdded: math`${x + y}`,
          },
          solution: [
            tex`An antiderivative is $${formatVector(formatMonomial(a, 2, 't'), formatMonomial(b, 3, 't'))}$.`,
            math`${formatVector(a * to ** 2, b * to ** 3)} - ${formatVector(a * from ** 2, b * from ** 3)} = ${formatVector(x, y)}`,
          ],
        };
      },
      verify: ({ formulas: [rate, from, to] }, option) =>
        hasComponents(readValues(option.formula), integrateComponents(rate, from.value, to.value)),
    },
    {
      id: 'initial-vector',
      level: 3,
      generate(random) {
        const [a, b, k] = [
          random.drawInteger(1, 3),
          random.drawInteger(1, 3),
          random.drawInteger(2, 3),
        ];
        const [p, q] = [random.drawSigned(1, 6), random.drawSigned(1, 6)];
        const formatFunction = (scale, x, y) =>
          formatVectorOption(
            formatSum([a * scale, `e^{${k}t}`], x),
            formatSum([-b * scale, tex`\cos(${k}t)`], y),
          );
        return {
          stem: tex`Find $r(t)$, given that $$r'(t) = ${formatVector(`${a * k}e^{${k}t}`, tex`${b * k}\sin(${k}t)`)}$$ and $r(0) = ${formatVector(p, q)}$.`,
          answer: formatFunction(1, p - a, q + b),
          distractors: {
            lowerLimitIgnored: formatFunction(1, p, q),
            initialValueOmitted: formatFunction(1, 0, 0),
            innerFactorMultiplied: formatFunction(k * k, p - a * k * k, q + b * k * k),
          },
          solution: [
            tex`Integrate each component: ${formatFunction(1, 'C', 'D')}.`,
            tex`At $t = 0$, $${a} + C = ${p}$ and $${-b} + D = ${q}$.`,
            tex`So $C = ${p - a}$ and $D = ${q + b}$.`,
          ],
        };
      },
      verify: ({ formulas: [, rate, start] }, { formula }) =>
        isAntiderivative(formula, rate) &&
        hasComponents(readValues(formula, { t: 0 }), readValues(start)),
    },
    {
      id: 'integrate-twice',
      level: 4,
      generate(random) {
        const [a, b, end] = [
          random.drawSigned(1, 2),
          random.drawSigned(1, 4),
          random.drawInteger(2, 3),
        ];
        const [u, v, p, q] = Array.from({ length: 4 }, () => random.drawSigned(1, 5));
        const [x, y] = [a * end ** 3 + u * end + p, b * end ** 2 + v * end + q];
        return {
          stem: tex`A particle has acceleration $$r''(t) = ${formatVector(`${6 * a}t`, 2 * b)}$$ with $r'(0) = ${formatVector(u, v)}$ and $r(0) = ${formatVector(p, q)}$. Find $r(${end})$.`,
          answer: formatVectorOption(x, y),
          distractors: {
            initialVelocityOmitted: formatVectorOption(x - u * end, y - v * end),
            initialValueOmitted: formatVectorOption(x - p, y - q),
            integratedOnce: formatVectorOption(3 * a * end ** 2 + u, 2 * b * end + v),
          },
          solution: [
            math`r'(t) = ${formatVector(formatPolynomial([3 * a, 0, u], 't'), formatPolynomial([2 * b, v], 't'))}`,
            tex`Integrating again, $x(t) = ${formatPolynomial([a, 0, u, p], 't')}$ and $y(t) = ${formatPolynomial([b, v, q], 't')}$.`,
            math`r(${end}) = ${formatVector(x, y)}`,
          ],
        };
      },
      // Uses Taylor's formula with an integral remainder.
      verify({ formulas: [acceleration, velocity, position, target] }, option) {
        const [end] = target.numbers;
        const expected = readComponents(acceleration).map(
          (item, index) =>
            readValues(position)[index] +
            end * readValues(velocity)[index] +
            integrate((t) => (end - t) * item.evaluate({ t }), 0, end),
        );
        return hasComponents(readValues(option.formula), expected);
      },
    },
    {
      id: 'unknown-constant',
      level: 5,
      generate(random) {
        const [k, b, end] = [
          random.drawSigned(2, 5),
          random.drawInteger(1, 2),
          random.drawInteger(2, 4),
        ];
        const [p, q] = [random.drawSigned(1, 9), random.drawSigned(1, 9)];
        const change = k * (end ** 2 - 1);
        const getHeight = (constant) => constant.mul(end - 1).add(b * (end ** 3 - 1));
        const height = getHeight(createFraction(k)).add(q);
        return {
          stem: tex`For a constant $k$, a particle has velocity $$${formatVector('2kt', `${3 * b}t^{2} + k`)}$$ It is at $(${p}, ${q})$ when $t = 1$, and on the line $x = ${p + change}$ when $t = ${end}$. Find its $y$-coordinate at that later time.`,
          answer: math`${height}`,
          distractors: {
            initialValueOmitted: math`${getHeight(createFraction(p + change, end ** 2 - 1))}`,
            lowerLimitIgnored: math`${createFraction(change, end).add(b * end ** 3 + q)}`,
            rateTreatedAsConstant: math`${createFraction(change, 2).add(3 * b * (end - 1) + q)}`,
          },
          solution: [
            tex`The change in $x$ is $\int_{1}^{${end}}2kt\,dt = ${end ** 2 - 1}k = ${change}$, so $k = ${k}$.`,
            tex`The change in $y$ is $\int_{1}^{${end}}(${formatPolynomial([3 * b, 0, k], 't')})\,dt = ${height.sub(q)}$.`,
            tex`Add the starting value $${q}$ to get $${height}$.`,
          ],
        };
      },
      verify({ formulas: [, velocity, start, from, line, to] }, option) {
        const getPosition = (k) =>
          integrateComponents(velocity, from.value, to.value, { k }).map(
            (change, index) => change + start.values[index],
          );
        const [first, second] = [0, 1].map((k) => getPosition(k)[0]);
        return option.formula.isEqualTo(getPosition((line.value - first) / (second - first))[1]);
      },
    },
  ],
};
