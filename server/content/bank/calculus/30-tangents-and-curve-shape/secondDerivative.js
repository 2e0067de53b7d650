import { formatPoints, readCurve } from '#authoring/drawnCurves.js';
import { createGraph } from '#authoring/figures.js';
import { createFraction, formatPolynomial, formatSum, math, tex } from '#authoring/format.js';
import { differentiate, isSameFunction, listIntegers } from '#authoring/numerics.js';

import { createCurveGraph, differentiateTwice, drawPlottedCubic } from './curveShapes.js';

const formatRelation = (sign) => (sign > 0 ? '>' : '<');

export default {
  id: 'second-derivative',
  title: 'The second derivative',
  syllabusCodes: ['SL 5.7'],
  misconceptions: {
    differentiatedOnce: {
      label: 'Stopped at the first derivative',
      explanation: tex`You used $f'$ where $f''$ was needed. The second derivative is the gradient of $f'$, so one more step is needed.`,
    },
    firstDerivativeSquared: {
      label: 'First derivative squared',
      explanation: tex`You squared the first derivative. The second derivative means differentiating twice: find $f'$, then differentiate that.`,
    },
    substitutedTooEarly: {
      label: 'Substituted before differentiating again',
      explanation: tex`You put the number into $f'$ and then differentiated the resulting constant. Find $f''(x)$ in full before you substitute.`,
    },
    chainFactorUsedOnce: {
      label: 'Chain rule used only once',
      explanation: tex`You multiplied by the inner derivative the first time but not the second. Each differentiation brings out that factor again.`,
    },
    differentiatedTooOften: {
      label: 'One derivative too many',
      explanation: tex`You differentiated twice, starting from the graph shown. Check which function is drawn: the one asked for is just its gradient.`,
    },
    runOverRise: {
      label: 'Gradient taken as run over rise',
      explanation: tex`You divided the horizontal change by the vertical change. The gradient of a graph is rise over run.`,
    },
    gradientSignReversed: {
      label: 'Rising and falling swapped',
      explanation: tex`You made $f'$ negative where $f$ rises. Read from left to right: $f'$ is above the axis where $f$ rises and below it where $f$ falls.`,
    },
    heightReadAsGradient: {
      label: 'Height of the graph used for its gradient',
      explanation: tex`You took information about $f'$ from the heights on the graph of $f$. The derivative depends only on how steeply the graph rises or falls at each $x$.`,
    },
    bendReversed: {
      label: 'Bend read the wrong way',
      explanation: tex`You gave $f''$ the opposite sign. It is positive where the graph bends upwards like a cup, and negative where it bends like a cap.`,
    },
    graphReadAsDerivative: {
      label: 'Graph of f read as its derivative',
      explanation: tex`You took $f'$ from the graph's height and $f''$ from its slope. This is the graph of $f$, so its slope gives $f'$ and its bend gives $f''$.`,
    },
    crossTermsOmitted: {
      label: 'Product rule not applied again',
      explanation: tex`You used $u''v + uv''$. Both terms of $u'v + uv'$ are products, so differentiating again also gives $2u'v'$.`,
    },
  },
  templates: [
    {
      id: 'value-for-cubic',
      level: 1,
      generate(random) {
        const [a, b, x] = [
          random.drawSigned(1, 2),
          random.drawSigned(1, 6),
          random.drawItem([-2, -1, 1, 2, 3]),
        ];
        const [gradient, value] = [3 * a * x ** 2 + 2 * b * x, 6 * a * x + 2 * b];
        return {
          stem: tex`Find $f''(${x})$ when $$f(x) = ${formatPolynomial([a, b, 0, 0])}$$`,
          answer: math`${value}`,
          distractors: {
            differentiatedOnce: math`${gradient}`,
            firstDerivativeSquared: math`${gradient ** 2}`,
            substitutedTooEarly: '$0$',
          },
          solution: [
            math`f'(x) = ${formatPolynomial([3 * a, 2 * b, 0])}`,
            tex`$f''(x) = ${formatPolynomial([6 * a, 2 * b])}$, so $f''(${x}) = ${value}$.`,
          ],
        };
      },
      verify: (stem, option) =>
        option.formula.isEqualTo(differentiateTwice(stem.formula.toFunction())(stem.numbers[0])),
    },
    {
      id: 'sine-twice',
      level: 2,
      generate(random) {
        const [a, k] = [random.drawInteger(2, 5), random.drawInteger(2, 5)];
        return {
          stem: tex`Find $f''(x)$ when $$f(x) = ${a}\sin(${k}x)$$`,
          answer: math`${-a * k ** 2}\sin(${k}x)`,
          distractors: {
            differentiatedOnce: math`${a * k}\cos(${k}x)`,
            firstDerivativeSquared: math`${(a * k) ** 2}\cos^{2}(${k}x)`,
            chainFactorUsedOnce: math`${-a * k}\sin(${k}x)`,
          },
          solution: [math`f'(x) = ${a * k}\cos(${k}x)`, math`f''(x) = ${-a * k ** 2}\sin(${k}x)`],
        };
      },
      verify: (stem, option) =>
        isSameFunction(option.formula.toFunction(), differentiateTwice(stem.formula.toFunction())),
    },
    {
      id: 'value-from-derivative-graph',
      level: 2,
      generate(random) {
        const [x, height, slope] = [
          random.drawInteger(2, 4),
          random.drawSigned(1, 2),
          random.drawSigned(2, 3),
        ];
        const points = [
          [0, height - slope],
          [x - 1, height - slope],
          [x + 1, height + slope],
          [6, height + slope],
        ];
        return {
          stem: tex`The graph of the derivative $y = f'(x)$ is shown. Find $f''(${x})$.`,
          figure: createGraph({
            description: `Line segments joining ${formatPoints(points)}.`,
            xRange: [0, 6],
            yRange: [-6, 6],
            hasGrid: true,
            elements: [{ type: 'curve', points }],
          }),
          answer: math`${slope}`,
          distractors: {
            differentiatedOnce: math`${height}`,
            differentiatedTooOften: '$0$',
            runOverRise: math`${createFraction(1, slope)}`,
          },
          solution: [
            tex`$f''(${x})$ is the gradient of the graph of $f'$ at $x = ${x}$.`,
            tex`From $x = ${x - 1}$ to $x = ${x + 1}$ the graph changes by $${2 * slope}$, so the gradient is $${slope}$.`,
          ],
        };
      },
      verify: ({ figure, numbers: [x] }, option) =>
        option.formula.isEqualTo(differentiate(readCurve(figure))(x)),
    },
    {
      id: 'match-derivative-graph',
      level: 3,
      generate(random) {
        const { p, q, middle, sign, f } = drawPlottedCubic(random);
        const roots = [f(p), f(q)].toSorted((first, second) => first - second);
        if ([p, q, middle, ...roots].includes(0)) return null;
        const formatParabola = (leadingSign, zeros) =>
          `A parabola opening ${leadingSign > 0 ? 'upwards' : 'downwards'}, with zeros ${zeros.map((zero) => math`${zero}`).join(' and ')}`;
        return {
          stem: tex`The graph of a cubic $y = f(x)$ is shown. Which describes the graph of $y = f'(x)$?`,
          figure: createCurveGraph(
            f,
            `A cubic with turning points at ${formatPoints([
              [p, f(p)],
              [q, f(q)],
            ])}.`,
            [p, q],
          ),
          answer: formatParabola(sign, [p, q]),
          distractors: {
            gradientSignReversed: formatParabola(-sign, [p, q]),
            heightReadAsGradient: formatParabola(sign, roots),
            differentiatedTooOften: tex`A line sloping ${sign > 0 ? 'upwards' : 'downwards'}, with zero $${middle}$`,
          },
          solution: [
            tex`$f'$ is a quadratic that is zero where $f$ turns, at $x = ${p}$ and $x = ${q}$.`,
            tex`Between them $f$ ${sign > 0 ? 'falls' : 'rises'}, so $f'$ is ${sign > 0 ? 'negative' : 'positive'} there and opens ${sign > 0 ? 'upwards' : 'downwards'}.`,
          ],
        };
      },
      verify({ figure }, option) {
        const sign = option.text.includes('upwards') ? 1 : -1;
        const getHeight = (x) =>
          option.numbers.reduce((product, zero) => product * (x - zero), sign);
        const gradient = differentiate(readCurve(figure));
        return listIntegers(-6, 5).every((x) => !(gradient(x + 0.5) * getHeight(x + 0.5) < 0));
      },
    },
    {
      id: 'signs-at-point',
      level: 4,
      generate(random) {
        const { p, q, middle, sign, f } = drawPlottedCubic(random);
        const side = random.drawItem([-1, 1]);
        const x = middle + (side > 0 ? 1 : -3);
        const [slopeSign, bendSign] = [-side * sign, side * sign];
        if (f(x) * slopeSign > -0.5) return null;
        const formatSigns = (first, second) =>
          tex`$f'(${x}) ${formatRelation(first)} 0$ and $f''(${x}) ${formatRelation(second)} 0$`;
        return {
          stem: tex`The graph of $y = f(x)$ is shown, with the point at $x = ${x}$ marked. Which statement is true?`,
          figure: createCurveGraph(
            f,
            `A cubic with turning points at ${formatPoints([
              [p, f(p)],
              [q, f(q)],
            ])}. The point at x = ${x} is ${f(x) > 0 ? 'above' : 'below'} the x-axis.`,
            [x],
          ),
          answer: formatSigns(slopeSign, bendSign),
          distractors: {
            bendReversed: formatSigns(slopeSign, -bendSign),
            heightReadAsGradient: formatSigns(-slopeSign, bendSign),
            graphReadAsDerivative: formatSigns(-slopeSign, slopeSign),
          },
          solution: [
            tex`The graph is ${slopeSign > 0 ? 'rising' : 'falling'} at $x = ${x}$, so $f'(${x}) ${formatRelation(slopeSign)} 0$.`,
            tex`It bends like a ${bendSign > 0 ? 'cup' : 'cap'} there, so $f''(${x}) ${formatRelation(bendSign)} 0$.`,
          ],
        };
      },
      verify({ figure, numbers: [x] }, option) {
        const [before, value, after] = [x - 0.4, x, x + 0.4].map(readCurve(figure));
        const differences = [after - before, after - 2 * value + before];
        return option.formulas.every(
          ({ latex }, index) => latex.includes('>') === differences[index] > 0,
        );
      },
    },
    {
      id: 'constant-from-second-derivative',
      level: 5,
      generate(random) {
        const [a, b, k] = [
          random.drawSigned(2, 4),
          random.drawInteger(2, 5),
          random.drawSigned(1, 6),
        ];
        const value = 2 * a * b + a ** 2 * k;
        const exponential = tex`\mathrm{e}^{${a}x}`;
        return {
          stem: tex`Given $f''(0) = ${value}$, find $k$ when $$f(x) = (${b}x + k)${exponential}$$`,
          answer: math`${k}`,
          distractors: {
            differentiatedOnce: math`${createFraction(value - b, a)}`,
            crossTermsOmitted: math`${createFraction(value, a ** 2)}`,
            chainFactorUsedOnce: math`${createFraction(value - a * b - b, a)}`,
          },
          solution: [
            math`f'(x) = (${formatSum([a * b, 'x'], [a, 'k'], b)})${exponential}`,
            math`f''(x) = (${formatSum([a ** 2 * b, 'x'], [a ** 2, 'k'], 2 * a * b)})${exponential}`,
            tex`$${formatSum([a ** 2, 'k'], 2 * a * b)} = ${value}$, so $k = ${k}$.`,
          ],
        };
      },
      verify({ formula, formulas: [value] }, option) {
        const f = formula.toFunction('x', { k: option.formula.value });
        return Math.abs(differentiateTwice(f)(0) - value.value) < 1e-3;
      },
    },
  ],
};
