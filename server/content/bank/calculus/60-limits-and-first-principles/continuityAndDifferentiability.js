import { formatQuotient } from '#authoring/calculusNotation.js';
import { createGraph, plotFunction } from '#authoring/figures.js';
import {
  createFraction,
  formatMonomial,
  formatPolynomial,
  formatSum,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { differentiate, isClose } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

const CLASSIFICATIONS = {
  both: 'Continuous and differentiable',
  continuousOnly: 'Continuous, not differentiable',
  differentiableOnly: 'Differentiable, not continuous',
  neither: 'Neither continuous nor differentiable',
};

const formatPiecewise = (left, right, join) =>
  tex`$$f(x) = \begin{cases} ${left}, & x \le ${join} \\ ${right}, & x > ${join} \end{cases}$$`;

/** Compares the values and the numeric gradients of the two displayed pieces where they join. */
function comparePieces(formula, variables) {
  const [, leftLatex, joinText, rightLatex] = formula.latex.match(
    /cases\}(.*?), & x \\le (\d+)\s*\\+(.*?), &/,
  );
  const [left, right] = [leftLatex, rightLatex].map((latex) =>
    new formula.constructor(latex).toFunction('x', variables),
  );
  const join = Number(joinText);
  const isContinuous = isClose(left(join), right(join));
  const hasEqualGradients = isClose(differentiate(left)(join), differentiate(right)(join));
  return { isContinuous, isDifferentiable: isContinuous && hasEqualGradients };
}

export default {
  id: 'continuity-and-differentiability',
  title: 'Limits, continuity, differentiability',
  syllabusCodes: ['AHL 5.12'],
  misconceptions: {
    valueTakenAsLimit: {
      label: 'Value at the point taken as the limit',
      explanation: tex`You read the value of the function at the point itself. A limit is the height that the graph approaches from both sides, whatever happens at the point.`,
    },
    breakMeansNoLimit: {
      label: 'A hole or corner taken as a jump',
      explanation: tex`You treated a hole or a corner as if the two sides did not meet. Compare the heights approached from the left and the right: if they agree, the limit exists, and the function is continuous if it also takes that value.`,
    },
    inputGiven: {
      label: 'The x-value given as the limit',
      explanation: tex`You gave the number that $x$ approaches. The limit is the number that $f(x)$ approaches, so read the $y$-axis.`,
    },
    constantTermsCompared: {
      label: 'Constant terms compared',
      explanation: tex`You divided the constant terms, which gives the value at $x = 0$. For large $x$ the highest powers dominate, so compare those.`,
    },
    infinitiesCancelled: {
      label: 'Infinity over infinity taken as 1',
      explanation: tex`You cancelled $\infty$ with $\infty$. The top and bottom can grow at different rates, so divide both by the highest power of $x$ in the denominator first.`,
    },
    growthMeansDivergence: {
      label: 'Growing numerator taken to diverge',
      explanation: tex`You saw the numerator grow and concluded that the fraction does. The denominator grows too, so compare the highest powers.`,
    },
    powersIgnored: {
      label: 'Coefficients of unlike powers compared',
      explanation: tex`You compared the leading coefficients, although they belong to different powers of $x$. Work with the whole expressions, powers included.`,
    },
    piecesSetToZero: {
      label: 'A piece set equal to zero',
      explanation: tex`You made one piece equal to zero at the join. Continuity needs the two pieces to equal each other there, at any height.`,
    },
    testsSwapped: {
      label: 'Gradients used to test continuity',
      explanation: tex`You mixed up the two tests. Continuity is about equal values at the join; differentiability needs equal gradients as well.`,
    },
    continuityTakenAsEnough: {
      label: 'Continuous taken to mean differentiable',
      explanation: tex`You checked only that the pieces meet. They can meet at a corner, so the gradients on both sides must agree too.`,
    },
    gradientsTakenAsEnough: {
      label: 'Only the gradients matched',
      explanation: tex`You took equal gradients as enough for differentiability. A graph with a jump has no tangent there, so the values must agree too.`,
    },
    definedMeansContinuous: {
      label: 'Defined taken to mean continuous',
      explanation: tex`You took the function as continuous because it has a value at the join. It can still jump there, so evaluate both pieces and compare.`,
    },
    reciprocalSignLost: {
      label: 'Minus sign lost from a negative power',
      explanation: tex`You differentiated $\frac{1}{x}$ as $\frac{1}{x^{2}}$. It is $x^{-1}$, so its derivative is $-x^{-2}$.`,
    },
  },
  templates: [
    {
      id: 'limit-from-graph',
      level: 1,
      generate(random) {
        const [x, limit, value] = random.drawSample([1, 2, 3, 4, 5], 3);
        const slope = random.drawItem([-0.5, 0.5]);
        return {
          stem: tex`The graph of $y = f(x)$ is shown. Find $\displaystyle\lim_{x \to ${x}} f(x)$, if it exists.`,
          figure: createGraph({
            description: `A straight line with an open circle at (${x}, ${limit}), and a filled point at (${x}, ${value}).`,
            xRange: [0, 6],
            yRange: [0, 6],
            hasGrid: true,
            elements: [
              plotFunction((t) => limit + slope * (t - x), [0, 6], [0, 6]),
              { type: 'point', at: [x, limit], isOpen: true },
              { type: 'point', at: [x, value] },
            ],
          }),
          answer: math`${limit}`,
          distractors: {
            valueTakenAsLimit: math`${value}`,
            inputGiven: math`${x}`,
            breakMeansNoLimit: 'It does not exist',
          },
          solution: [
            tex`From both sides of $x = ${x}$, the graph approaches the height $${limit}$.`,
            tex`So the limit is $${limit}$. As $f(${x}) = ${value}$, $f$ is not continuous there.`,
          ],
        };
      },
      verify({ formulas: [, formula], figure }, option) {
        const [[x1, y1], [x2, y2]] = [0, -1].map((index) => figure.elements[0].points.at(index));
        const limit = y1 + ((y2 - y1) * (formula.numbers[0] - x1)) / (x2 - x1);
        return isClose(option.formula?.value, limit, 1e-3);
      },
    },
    {
      id: 'converge-or-diverge',
      level: 2,
      generate(random) {
        const [a, b, c, d] = random.drawSample([2, 3, 4, 5, 6, 7, 9], 4);
        const [m, n] = [random.drawInteger(1, 3), random.drawInteger(2, 3)];
        const formatConvergence = (limit) => tex`Converges to $${limit}$`;
        const leadingRatio = formatConvergence(createFraction(a, c));
        const unequalDegreeAnswer = m > n ? 'Diverges' : formatConvergence(0);
        const dominantTerm = tex`\frac{${formatMonomial(a, m)}}{${formatMonomial(c, n)}}`;
        const answer = m === n ? leadingRatio : unequalDegreeAnswer;
        return {
          stem: tex`What happens to $f(x)$ as $x \to \infty$? $$f(x) = \frac{${formatMonomial(a, m)} + ${b}}{${formatMonomial(c, n)} + ${d}}$$`,
          answer,
          distractors: {
            constantTermsCompared: formatConvergence(createFraction(b, d)),
            infinitiesCancelled: formatConvergence(1),
            growthMeansDivergence: m > n ? null : 'Diverges',
            powersIgnored: m === n ? null : leadingRatio,
          },
          solution: [
            tex`For large $x$ the constants are negligible, so $f(x)$ behaves like $${dominantTerm}$.`,
            tex`Cancel the common power of $x$ and let $x$ grow: it ${answer.replace(/^\w/, (letter) => letter.toLowerCase())}.`,
          ],
        };
      },
      verify(stem, option) {
        const farValue = stem.formula.evaluate({ x: 1e8 });
        return option.formula ? Math.abs(option.formula.value - farValue) < 1e-5 : farValue > 1e5;
      },
    },
    {
      id: 'constant-for-continuity',
      level: 3,
      generate(random) {
        const [p, k] = [random.drawInteger(2, 3), random.drawSigned(1, 4)];
        const [m, b] = [random.drawSigned(2, 6), random.drawSigned(1, 8)];
        const height = k * p ** 2 + b;
        return {
          stem: tex`Find the value of $k$ that makes $f$ continuous. ${formatPiecewise(formatSum('kx^{2}', b), formatPolynomial([m, height - m * p]), p)}`,
          ...createOptions(k, {
            testsSwapped: createFraction(m, 2 * p),
            piecesSetToZero: createFraction(-b, p ** 2),
            powersIgnored: m,
          }),
          solution: [
            tex`The two pieces must have the same value at $x = ${p}$.`,
            tex`$${formatSum([p ** 2, 'k'], b)} = ${height}$, so $k = ${k}$.`,
          ],
        };
      },
      verify: (stem, option) =>
        comparePieces(stem.formula, { k: option.formula.value }).isContinuous,
    },
    {
      id: 'classify-join',
      level: 4,
      generate(random) {
        const [p, a] = [random.drawInteger(1, 3), random.drawSigned(1, 3)];
        const [b, offset] = [random.drawSigned(1, 6), random.drawSigned(1, 3)];
        const hasJump = random.drawItem([true, false]);
        const [leftValue, leftGradient] = [a * p ** 2 + b, 2 * a * p];
        const rightValue = leftValue + (hasJump ? offset : 0);
        const rightGradient = leftGradient + (hasJump ? 0 : offset);
        const line = formatPolynomial([rightGradient, rightValue - rightGradient * p]);
        const { both, continuousOnly, differentiableOnly, neither } = CLASSIFICATIONS;
        return {
          stem: tex`Which describes $f$ at $x = ${p}$? ${formatPiecewise(formatPolynomial([a, 0, b]), line, p)}`,
          answer: hasJump ? neither : continuousOnly,
          distractors: hasJump
            ? {
                definedMeansContinuous: both,
                testsSwapped: continuousOnly,
                gradientsTakenAsEnough: differentiableOnly,
              }
            : {
                continuityTakenAsEnough: both,
                testsSwapped: differentiableOnly,
                breakMeansNoLimit: neither,
              },
          solution: [
            tex`At $x = ${p}$ the pieces have values $${leftValue}$ and $${rightValue}$, and gradients $${leftGradient}$ and $${rightGradient}$.`,
            hasJump
              ? 'The graph jumps, so it is not continuous and therefore not differentiable.'
              : 'The pieces meet at a corner: continuous, but not differentiable.',
          ],
        };
      },
      verify(stem, option) {
        const { isContinuous, isDifferentiable } = comparePieces(stem.formula);
        if (!isContinuous) return option.text === CLASSIFICATIONS.neither;
        return option.text === CLASSIFICATIONS[isDifferentiable ? 'both' : 'continuousOnly'];
      },
    },
    {
      id: 'constants-for-differentiability',
      level: 5,
      generate(random) {
        const [p, a] = [random.drawInteger(1, 3), random.drawSigned(1, 4)];
        const [c, b] = [-2 * a * p ** 3, -3 * a * p ** 2];
        const continuityEquation = tex`${formatTerm(p ** 2, 'a')} + b = ${c / p}`;
        return {
          stem: tex`For which $a$ and $b$ is $f$ differentiable at $x = ${p}$? ${formatPiecewise('ax^{2} + b', formatQuotient(c, '', 'x'), p)}`,
          answer: tex`$a = ${a}$ and $b = ${b}$`,
          distractors: {
            gradientsTakenAsEnough: tex`$a = ${a}$ and any $b$`,
            continuityTakenAsEnough: tex`Whenever $${continuityEquation}$`,
            reciprocalSignLost: tex`$a = ${-a}$ and $b = ${c / p + a * p ** 2}$`,
          },
          solution: [
            tex`The gradients $2ax$ and $${formatQuotient(-c, '', 'x^{2}')}$ agree at $x = ${p}$: $${2 * p}a = ${2 * a * p}$, so $a = ${a}$.`,
            tex`The values agree too: $${continuityEquation}$, so $b = ${b}$.`,
          ],
        };
      },
      // An option that leaves a constant free is tested with an arbitrary value for that constant.
      verify(stem, { text, formulas: [first, second] }) {
        const a = text.startsWith('Whenever') ? 0.37 : first.value;
        const readB = () => (text.includes('any') ? 0.37 : second.value);
        const b = second ? readB() : -first.toResidual('b', { a })(0);
        return comparePieces(stem.formula, { a, b }).isDifferentiable;
      },
    },
  ],
};
