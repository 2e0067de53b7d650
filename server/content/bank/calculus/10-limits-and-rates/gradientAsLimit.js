import { evaluateCurve } from '@secantly/domain/questions/curves.js';

import {
  createFraction,
  formatFixed,
  formatPolynomial,
  formatSum,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { differentiate, findRoots, isClose, isSameFunction } from '#authoring/numerics.js';
import { createPolynomialTerms, createTermsFunction, formatTerms } from '#authoring/powerTerms.js';

const MAX_STEP = 2;

const getSecantGradient = (f, x, step) => (f(x + step) - f(x)) / step;

/** Returns a polynomial as LaTeX, as a function and as the data of the secant widget at `x`. */
function createSecantCurve(coefficients, x) {
  const terms = createPolynomialTerms(coefficients);
  const curve = terms.map(([coefficient, exponent]) => ({ type: 'power', coefficient, exponent }));
  return {
    latex: formatTerms(terms),
    f: createTermsFunction(terms),
    secant: { curve, x, maxStep: MAX_STEP },
  };
}

/** Returns the displayed curve. Throws unless the widget draws the same curve. */
function readSecantCurve({ formula, secant }) {
  const f = formula.toFunction();
  if (!isSameFunction(f, (x) => evaluateCurve(secant.curve, x)))
    throw new Error(`secant.curve differs from ${formula.latex}`);
  return f;
}

export default {
  id: 'gradient-as-limit',
  title: 'Gradient as a limit',
  syllabusCodes: ['SL 5.1'],
  misconceptions: {
    heightGiven: {
      label: 'Height given as the gradient',
      explanation: tex`You gave the $y$-coordinate of the point. That says how high the curve is; the gradient says how steep it is, as rise over run.`,
    },
    secantAsTangent: {
      label: 'Secant taken as the tangent',
      explanation: tex`You gave the gradient of a secant through two separate points, which is an average over the gap. The gradient at one point is the value that secants approach as $h \to 0$.`,
    },
    tangentAsSecant: {
      label: 'Tangent taken as the secant',
      explanation: tex`You gave the gradient at the first point, which is the limit as $h \to 0$. A secant uses both points: divide the change in $y$ by the change in $x$.`,
    },
    gradientShrinksToZero: {
      label: 'Gradient thought to shrink to zero',
      explanation: tex`You reasoned that the rise shrinks to $0$, so the gradient does too. The run shrinks with it, and their ratio settles on the gradient of the tangent.`,
    },
    riseOnly: {
      label: 'Rise not divided by run',
      explanation: tex`You treated the change in $y$ as the gradient of the secant. A gradient is the change in $y$ divided by the change in $x$.`,
    },
    runOverRise: {
      label: 'Run divided by rise',
      explanation: tex`You put the change in $x$ on top. A gradient is the change in $y$ divided by the change in $x$.`,
    },
    coordinatesDivided: {
      label: 'Coordinates divided, not changes',
      explanation: tex`You divided $y$ by $x$ at the first point, which is the gradient of a line from the origin. Use the changes in $y$ and $x$ along the curve.`,
    },
    crossTermLost: {
      label: 'Middle term of the square lost',
      explanation: tex`You expanded $(a + h)^{2}$ as $a^{2} + h^{2}$. The missing term $2ah$ is the one that carries the gradient.`,
    },
  },
  templates: [
    {
      id: 'slide-to-tangent',
      level: 1,
      kind: 'secant',
      generate(random) {
        const [a, c, x] = [
          random.drawItem([-1, 1, 2]),
          random.drawSigned(1, 5),
          random.drawItem([-2, 1, 2, 3]),
        ];
        const { latex, f, secant } = createSecantCurve([a, 0, c], x);
        return {
          stem: tex`A secant joins the points of $$y = ${latex}$$ at $x = ${x}$ and $x = ${x} + h$. Slide $h$ towards $0$. What value does the secant's gradient approach?`,
          secant,
          answer: math`${2 * a * x}`,
          distractors: {
            heightGiven: math`${f(x)}`,
            secantAsTangent: math`${getSecantGradient(f, x, MAX_STEP)}`,
            gradientShrinksToZero: '$0$',
          },
          solution: [
            tex`The gradient is $${getSecantGradient(f, x, 1)}$ when $h = 1$, and $${2 * a * x + a / 10}$ when $h = 0.1$.`,
            tex`It approaches $${2 * a * x}$, the gradient of the tangent at $x = ${x}$.`,
          ],
        };
      },
      verify: (stem, option) =>
        option.formula.isEqualTo(differentiate(readSecantCurve(stem))(stem.secant.x)),
    },
    {
      id: 'gradient-of-secant',
      level: 2,
      generate(random) {
        const [a, b, x] = [
          random.drawItem([-1, 1, 2]),
          random.drawSigned(1, 4),
          random.drawInteger(1, 3),
        ];
        const { latex, f } = createSecantCurve([a, b, 0], x);
        const step = random.drawInteger(2, 4);
        const rise = f(x + step) - f(x);
        if (rise === 0) return null;
        return {
          stem: tex`Find the gradient of the secant of $$y = ${latex}$$ from $x = ${x}$ to $x = ${x + step}$.`,
          answer: math`${rise / step}`,
          distractors: {
            tangentAsSecant: math`${2 * a * x + b}`,
            riseOnly: math`${rise}`,
            runOverRise: math`${createFraction(step, rise)}`,
            coordinatesDivided: math`${f(x) / x}`,
          },
          solution: [
            tex`The points are $(${x}, ${f(x)})$ and $(${x + step}, ${f(x + step)})$, so $h = ${step}$.`,
            tex`The rise is $${rise}$, so the gradient is $${rise} \div ${step} = ${rise / step}$.`,
          ],
        };
      },
      verify(stem, option) {
        const [, from, to] = stem.formulas;
        return option.formula.isEqualTo(
          getSecantGradient(stem.formula.toFunction(), from.value, to.value - from.value),
        );
      },
    },
    {
      id: 'estimate-logarithm-gradient',
      level: 3,
      kind: 'secant',
      allowsCalculator: true,
      generate(random) {
        const [a, x] = [random.drawInteger(3, 12), random.drawItem([1.25, 2, 2.5])];
        const f = (input) => a * Math.log(input);
        const formatEstimate = (value) => math`${formatFixed(value, 2)}`;
        return {
          stem: tex`Slide $h$ towards $0$ to estimate the gradient of $$y = ${a}\ln(x)$$ at $x = ${x}$, to 2 decimal places.`,
          secant: { curve: [{ type: 'ln', coefficient: a }], x, maxStep: 1 },
          answer: formatEstimate(a / x),
          distractors: {
            heightGiven: formatEstimate(f(x)),
            secantAsTangent: formatEstimate(getSecantGradient(f, x, 1)),
            coordinatesDivided: formatEstimate(f(x) / x),
            runOverRise: formatEstimate(x / a),
          },
          solution: [
            tex`The secant's gradient is $${formatFixed(getSecantGradient(f, x, 0.01), 3)}$ when $h = 0.01$, and $${formatFixed(getSecantGradient(f, x, -0.01), 3)}$ when $h = -0.01$.`,
            tex`From both sides it approaches $${formatFixed(a / x, 2)}$.`,
          ],
        };
      },
      verify: (stem, option) =>
        option.formula.isEqualTo(differentiate(readSecantCurve(stem))(stem.secant.x)),
    },
    {
      id: 'secant-in-terms-of-step',
      level: 4,
      kind: 'secant',
      generate(random) {
        const [a, b, x] = [
          random.drawInteger(1, 3),
          random.drawSigned(1, 5),
          random.drawInteger(1, 3),
        ];
        const { latex, secant } = createSecantCurve([a, b, 0], x);
        const gradient = 2 * a * x + b;
        if (gradient === 0) return null;
        return {
          stem: tex`Find the gradient of the secant of $$y = ${latex}$$ from $x = ${x}$ to $x = ${x} + h$, for any $h \ne 0$.`,
          secant,
          answer: math`${formatSum(gradient, [a, 'h'])}`,
          distractors: {
            tangentAsSecant: math`${gradient}`,
            riseOnly: math`${formatSum([gradient, 'h'], [a, 'h^{2}'])}`,
            crossTermLost: math`${formatSum(b, [a, 'h'])}`,
            runOverRise: math`\dfrac{1}{${formatSum(gradient, [a, 'h'])}}`,
          },
          solution: [
            tex`At the second point, $y = ${formatSum([a, `(${x} + h)^{2}`], [b, `(${x} + h)`])}$.`,
            tex`Subtract $${a * x ** 2 + b * x}$ to get the rise, $${formatSum([gradient, 'h'], [a, 'h^{2}'])}$.`,
            tex`Divide by the run $h$ to get $${formatSum(gradient, [a, 'h'])}$.`,
          ],
        };
      },
      verify(stem, option) {
        const f = readSecantCurve(stem);
        return isSameFunction(option.formula.toFunction('h'), (step) =>
          getSecantGradient(f, stem.secant.x, step),
        );
      },
    },
    {
      id: 'tangent-from-secant',
      level: 5,
      generate(random) {
        const [k, b, x, step] = [
          random.drawSigned(2, 5),
          random.drawSigned(1, 7),
          random.drawItem([1, 3, 4]),
          random.drawInteger(2, 4),
        ];
        const secantGradient = k * (2 * x + step) + b;
        const constantFromRise = createFraction(secantGradient, step)
          .sub(b)
          .div(2 * x + step);
        return {
          stem: tex`The secant of $$y = ${formatSum('kx^{2}', [b, 'x'])}$$ from $x = ${x}$ to $x = ${x + step}$ has gradient $${secantGradient}$. Find the gradient of the curve at $x = ${x}$.`,
          answer: math`${2 * k * x + b}`,
          distractors: {
            secantAsTangent: math`${secantGradient}`,
            heightGiven: math`${k * x ** 2 + b * x}`,
            riseOnly: math`${constantFromRise.mul(2 * x).add(b)}`,
            coordinatesDivided: math`${k * x + b}`,
          },
          solution: [
            tex`From $x = ${x}$ to $x = ${x} + h$, the secant has gradient $${formatSum(formatTerm(2 * x, 'k'), b, 'kh')}$.`,
            tex`With $h = ${step}$, $${formatPolynomial([2 * x + step, b], 'k')} = ${secantGradient}$, so $k = ${k}$.`,
            tex`As $h \to 0$ the gradient approaches $${formatPolynomial([2 * x, b], 'k')} = ${2 * k * x + b}$.`,
          ],
        };
      },
      verify({ formulas: [curve, from, to, gradient] }, option) {
        const getResidual = (k) =>
          getSecantGradient(curve.toFunction('x', { k }), from.value, to.value - from.value) -
          gradient.value;
        const [k] = findRoots(getResidual, -10, 10, 7);
        return isClose(
          option.formula.value,
          differentiate(curve.toFunction('x', { k }))(from.value),
        );
      },
    },
  ],
};
