import { createFaultyStepVariant, isFirstErrorCorrected } from '#authoring/faultySteps.js';
import { createFraction, formatPolynomial, formatSum, math, tex } from '#authoring/format.js';
import { differentiate, isClose, isSameFunction } from '#authoring/numerics.js';

function formatLine(gradient, x, y) {
  return math`y = ${formatPolynomial([gradient, createFraction(y).sub(createFraction(gradient).mul(x))])}`;
}

const createNormal = (f, x) => (input) => f(x) - (input - x) / differentiate(f)(x);

export default {
  id: 'tangents-and-normals',
  title: 'Tangents and normals',
  syllabusCodes: ['SL 5.4'],
  misconceptions: {
    linesConfused: {
      label: 'Tangent and normal confused',
      explanation: tex`You used the gradient of the other line. The tangent has the curve's gradient $m$; the normal is perpendicular to it, with gradient $-\frac{1}{m}$.`,
    },
    reciprocalOnly: {
      label: 'Reciprocal without the sign change',
      explanation: tex`You gave the normal the gradient $\frac{1}{m}$. Perpendicular gradients multiply to $-1$, so it is $-\frac{1}{m}$.`,
    },
    negationOnly: {
      label: 'Sign change without the reciprocal',
      explanation: tex`You gave the normal the gradient $-m$, which reflects the tangent. Perpendicular gradients multiply to $-1$, so it is $-\frac{1}{m}$.`,
    },
    heightAsIntercept: {
      label: 'Height of the point used as intercept',
      explanation: tex`You used the point's $y$-coordinate as $c$ in $y = mx + c$. That only works on the $y$-axis; use $y - y_1 = m(x - x_1)$.`,
    },
    coordinatesSwapped: {
      label: 'Coordinates swapped',
      explanation: tex`You put the coordinates into the line's equation the wrong way round. In $y - y_1 = m(x - x_1)$, $x_1$ is the input and $y_1$ is the output.`,
    },
    heightAsGradient: {
      label: 'Height used as the gradient',
      explanation: tex`You took the curve's gradient $m$ to be the value of the function. That is the $y$-coordinate; $m$ is the value of the derivative.`,
    },
  },
  templates: [
    {
      id: 'gradient-of-normal',
      level: 1,
      generate(random) {
        const gradient = createFraction(random.drawSigned(2, 7), random.drawInteger(2, 5));
        return {
          stem: tex`The tangent to a curve at P has gradient $${gradient}$. Find the gradient of the normal at P.`,
          answer: math`${gradient.inverse().neg()}`,
          distractors: {
            linesConfused: math`${gradient}`,
            reciprocalOnly: math`${gradient.inverse()}`,
            negationOnly: math`${gradient.neg()}`,
          },
          solution: [
            'The normal is perpendicular to the tangent, so the gradients multiply to $-1$.',
            tex`Invert $${gradient}$ and change its sign to get $${gradient.inverse().neg()}$.`,
          ],
        };
      },
      verify: (stem, option) => isClose(stem.formula.value * option.formula.value, -1),
    },
    {
      id: 'tangent-from-values',
      level: 2,
      generate(random) {
        const [x, y, gradient] = [
          random.drawInteger(2, 5),
          random.drawSigned(2, 8),
          random.drawSigned(2, 5),
        ];
        return {
          stem: tex`Given $f(${x}) = ${y}$ and $f'(${x}) = ${gradient}$, find the tangent to $y = f(x)$ at $x = ${x}$.`,
          answer: formatLine(gradient, x, y),
          distractors: {
            heightAsIntercept: formatLine(gradient, 0, y),
            coordinatesSwapped: formatLine(gradient, y, x),
            heightAsGradient: formatLine(y, x, y),
          },
          solution: [
            tex`The tangent passes through $(${x}, ${y})$ with gradient $${gradient}$.`,
            math`${formatSum('y', -y)} = ${gradient}(x - ${x})`,
            formatLine(gradient, x, y),
          ],
        };
      },
      verify({ formulas: [height, gradient, , x] }, option) {
        const line = option.formula.toFunction();
        return height.isEqualTo(line(x.value)) && gradient.isEqualTo(differentiate(line)(0));
      },
    },
    {
      id: 'normal-to-parabola',
      level: 3,
      generate(random) {
        const [b, c, x] = [
          random.drawSigned(1, 5),
          random.drawSigned(1, 6),
          random.drawSigned(1, 3),
        ];
        const [y, gradient] = [x ** 2 + b * x + c, 2 * x + b];
        if (Math.abs(gradient) < 2) return null;
        const normalGradient = createFraction(-1, gradient);
        return {
          stem: tex`Find the normal to $$y = ${formatPolynomial([1, b, c])}$$ at $x = ${x}$.`,
          answer: formatLine(normalGradient, x, y),
          distractors: {
            linesConfused: formatLine(gradient, x, y),
            reciprocalOnly: formatLine(normalGradient.neg(), x, y),
            negationOnly: formatLine(-gradient, x, y),
          },
          solution: [
            tex`At $x = ${x}$, $y = ${y}$ and the gradient is $${formatPolynomial([2, b])} = ${gradient}$.`,
            tex`The normal has gradient $${normalGradient}$ and passes through $(${x}, ${y})$.`,
            formatLine(normalGradient, x, y),
          ],
        };
      },
      verify: ({ formulas: [curve, x] }, option) =>
        isSameFunction(option.formula.toFunction(), createNormal(curve.toFunction(), x.value)),
    },
    {
      id: 'faulty-step-in-normal',
      level: 3,
      generate(random) {
        const [b, c, x] = [
          random.drawSigned(1, 5),
          random.drawSigned(1, 6),
          random.drawSigned(1, 3),
        ];
        const [y, gradient] = [x ** 2 + b * x + c, 2 * x + b];
        if (Math.abs(y) < 2 || Math.abs(gradient) < 2) return null;
        const listLines = ([isHeightUsed, isSignKept, isSwapped]) => {
          const tangentGradient = isHeightUsed ? y : gradient;
          const normalGradient = createFraction(isSignKept ? 1 : -1, tangentGradient);
          const [x1, y1] = isSwapped ? [y, x] : [x, y];
          return [
            tex`m_{\text{tangent}} = ${tangentGradient}`,
            tex`m_{\text{normal}} = ${normalGradient}`,
            tex`${formatSum('y', -y1)} = ${normalGradient}(${formatSum('x', -x1)})`,
          ];
        };
        return createFaultyStepVariant(random, {
          task: tex`A student finds the normal to $$y = ${formatPolynomial([1, b, c])}$$ at $(${x}, ${y})$.`,
          misconceptions: ['heightAsGradient', 'reciprocalOnly', 'coordinatesSwapped'],
          listLines,
          reasons: [
            tex`Put $x = ${x}$ in the derivative, $${formatPolynomial([2, b])}$`,
            'Take the negative reciprocal',
            tex`Use $y - y_1 = m(x - x_1)$`,
          ],
        });
      },
      verify(stem, option) {
        const [f, [x]] = [stem.formula.toFunction(), stem.formulas[1].values];
        const normal = createNormal(f, x);
        const lineChecks = [
          (line) => line.isEqualTo(differentiate(f)(x)),
          (line) => line.isEqualTo(differentiate(normal)(x)),
          (line) => [7, 9].every((input) => line.isSatisfiedBy({ x: input, y: normal(input) })),
        ];
        return isFirstErrorCorrected(stem, option, (line, index) => lineChecks[index](line));
      },
    },
    {
      id: 'tangent-intercept',
      level: 4,
      generate(random) {
        const [x, steepness, b] = [
          random.drawInteger(1, 3),
          random.drawInteger(2, 4),
          random.drawSigned(1, 6),
        ];
        const [a, y, gradient] = [steepness * x ** 2, steepness * x + b, -steepness];
        if (y === 0) return null;
        const getIntercept = (slope, pointX, pointY) => createFraction(-pointY, slope).add(pointX);
        return {
          stem: tex`The tangent to $$y = ${formatSum(tex`\frac{${a}}{x}`, b)}$$ at $x = ${x}$ meets the $x$-axis at Q. Find the $x$-coordinate of Q.`,
          answer: math`${getIntercept(gradient, x, y)}`,
          distractors: {
            linesConfused: math`${x + y * gradient}`,
            heightAsIntercept: math`${getIntercept(gradient, 0, y)}`,
            coordinatesSwapped: math`${getIntercept(gradient, y, x)}`,
            heightAsGradient: math`${getIntercept(y, x, y)}`,
          },
          solution: [
            tex`At $x = ${x}$, $y = ${y}$ and the gradient is $-\frac{${a}}{x^{2}} = ${gradient}$.`,
            tex`The tangent is ${formatLine(gradient, x, y)}.`,
            tex`Setting $y = 0$ gives $x = ${getIntercept(gradient, x, y)}$.`,
          ],
        };
      },
      verify({ formulas: [curve, point] }, option) {
        const [f, x] = [curve.toFunction(), point.value];
        return isClose(f(x), differentiate(f)(x) * (x - option.formula.value));
      },
    },
    {
      id: 'normal-meets-curve-again',
      level: 5,
      generate(random) {
        const [b, x] = [random.drawSigned(1, 6), random.drawSigned(1, 4)];
        const [y, gradient] = [x ** 2 + b * x, 2 * x + b];
        if (Math.abs(gradient) < 2 || y === 0) return null;
        const normalGradient = createFraction(-1, gradient);
        const getSecondRoot = (slope) => createFraction(slope).sub(b + x);
        return {
          stem: tex`The normal to $$y = ${formatPolynomial([1, b, 0])}$$ at $x = ${x}$ meets the curve again at Q. Find the $x$-coordinate of Q.`,
          answer: math`${getSecondRoot(normalGradient)}`,
          distractors: {
            reciprocalOnly: math`${getSecondRoot(normalGradient.neg())}`,
            negationOnly: math`${getSecondRoot(-gradient)}`,
            heightAsGradient: math`${getSecondRoot(createFraction(-1, y))}`,
          },
          solution: [
            tex`At $(${x}, ${y})$ the curve has gradient $${gradient}$, so the normal is ${formatLine(normalGradient, x, y)}.`,
            tex`It meets the curve where $${formatPolynomial([1, normalGradient.neg().add(b), normalGradient.mul(x).sub(y)])} = 0$.`,
            tex`The roots add to $${normalGradient.sub(b)}$ and one is $${x}$, so the other is $${getSecondRoot(normalGradient)}$.`,
          ],
        };
      },
      verify({ formulas: [curve, point] }, option) {
        const [f, x] = [curve.toFunction(), option.formula.value];
        return !point.isEqualTo(x) && isClose(f(x), createNormal(f, point.value)(x));
      },
    },
  ],
};
