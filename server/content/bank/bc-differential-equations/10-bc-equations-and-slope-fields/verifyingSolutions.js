import { formatExponential } from '#authoring/calculusNotation.js';
import { createFraction, formatPolynomial, formatSum, math, tex } from '#authoring/format.js';
import { differentiate, isSameSet, listIntegers } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';
import { rewriteFormula } from '#authoring/verifiers.js';

/** Whether `f` satisfies a displayed equation written with y, y' and y''. */
function isSatisfiedByFunction(equation, f, variables = {}) {
  const rewritten = rewriteFormula(rewriteFormula(equation, /y''/g, 'q'), /y'/g, 'p');
  const derivative = differentiate(f);
  return [0.23, 0.71].every((x) => {
    const values = { ...variables, y: f(x), p: derivative(x), q: differentiate(derivative)(x) };
    return Math.abs(rewritten.toResidual('x', values)(x)) < 1e-5 * (1 + Math.abs(values.q));
  });
}

export default {
  id: 'bc-verifying-solutions',
  title: 'Verifying solutions',
  syllabusCodes: ['BC 7.2'],
  misconceptions: {
    innerDerivativeOmitted: {
      label: 'Inner derivative left out',
      explanation: tex`You differentiated without the chain rule. Each derivative of $e^{kx}$, $\sin(kx)$ or $\cos(kx)$ brings out a factor of $k$.`,
    },
    chainFactorUsedOnce: {
      label: 'Chain rule used only once',
      explanation: tex`You brought out the inner derivative for $y'$ but not again for $y''$. The second derivative carries its square.`,
    },
    coefficientCountedTwice: {
      label: 'Coefficient counted twice',
      explanation: tex`You kept the number in front of the function when writing the derivative in terms of $y$. That number is already part of $y$, so it cancels.`,
    },
    checkedAtOnePoint: {
      label: 'Checked only at x = 0',
      explanation: tex`You accepted an equation that holds at $x = 0$. A solution must make both sides equal for every $x$.`,
    },
    trigonometricSignLost: {
      label: 'Wrong sign when differentiating cosine',
      explanation: tex`You differentiated $\cos$ to $+\sin$. Its derivative is $-\sin$.`,
    },
    constantAddedOn: {
      label: 'Family formed by adding C',
      explanation: tex`You added a constant to one solution, as for an antiderivative. That changes $y$ but not $y'$, so the equation fails; substitute to see where $C$ can go.`,
    },
    yTreatedAsX: {
      label: 'Right side integrated as if y were x',
      explanation: tex`You integrated the right side as a function of $x$. It depends on $y$, so substitute each candidate into both sides and compare.`,
    },
    rootSignsReversed: {
      label: 'Signs of the roots reversed',
      explanation: tex`You read the roots from the factors without changing sign. A factor $(r + a)$ is zero when $r = -a$.`,
    },
    squareTakenAsDouble: {
      label: 'Chain rule factors added',
      explanation: tex`You wrote the second derivative of $e^{rx}$ as $2re^{rx}$. Each derivative multiplies by $r$, which gives $r^{2}e^{rx}$.`,
    },
    oneEquationOnly: {
      label: 'Only the sine terms matched',
      explanation: tex`You took $B = 0$ because the right side has no cosine. The derivative of the sine term is a cosine, so match both kinds of term and solve the two equations.`,
    },
  },
  templates: [
    {
      id: 'equation-for-function',
      level: 1,
      generate(random) {
        const [a, k] = [random.drawInteger(2, 7), random.drawSigned(2, 5)];
        const exponential = formatExponential(k, 'x', 'e');
        return {
          stem: tex`Which differential equation does $y = ${a}${exponential}$ satisfy?`,
          ...createOptions(`y' = ${k}y`, {
            innerDerivativeOmitted: "y' = y",
            coefficientCountedTwice: `y' = ${a * k}y`,
            checkedAtOnePoint: `y' = ${a * k}`,
          }),
          solution: [
            math`y' = ${a * k}${exponential} = ${k}(${a}${exponential})`,
            tex`So $y' = ${k}y$ for every $x$.`,
          ],
        };
      },
      verify: (stem, option) => isSatisfiedByFunction(option.formula, stem.formula.toFunction()),
    },
    {
      id: 'constant-in-equation',
      level: 2,
      generate(random) {
        const [a, k] = [random.drawInteger(2, 5), random.drawInteger(2, 6)];
        const wave = tex`${random.drawItem(['\\sin', '\\cos'])}(${k}x)`;
        return {
          stem: tex`For which constant $c$ is $y = ${a}${wave}$ a solution of $y'' + cy = 0$?`,
          ...createOptions(k ** 2, {
            innerDerivativeOmitted: 1,
            chainFactorUsedOnce: k,
            coefficientCountedTwice: a * k ** 2,
            trigonometricSignLost: -(k ** 2),
          }),
          solution: [
            math`y'' = -${a * k ** 2}${wave} = -${k ** 2}y`,
            tex`So $y'' + ${k ** 2}y = 0$ and $c = ${k ** 2}$.`,
          ],
        };
      },
      verify: ({ formulas: [, solution, equation] }, option) =>
        isSatisfiedByFunction(equation, solution.toFunction(), { c: option.formula.value }),
    },
    {
      id: 'family-of-solutions',
      level: 3,
      generate(random) {
        const [k, b] = [random.drawSigned(2, 4), random.drawSigned(1, 6)];
        const exponential = formatExponential(k, 'x', 'e');
        const [family, slope] = [
          formatSum(`C${exponential}`, b),
          formatPolynomial([k, -k * b], 'y'),
        ];
        return {
          stem: tex`Which is a solution of $y' = ${slope}$ for every constant $C$?`,
          ...createOptions(`y = ${family}`, {
            constantAddedOn: `y = ${formatSum(exponential, b)} + C`,
            yTreatedAsX: `y = ${formatPolynomial([createFraction(k, 2), -k * b, 0])} + C`,
            checkedAtOnePoint: `y = ${formatSum([k, 'Cx'], 'C', b)}`,
          }),
          solution: [
            tex`If $y = ${family}$, then $y' = ${k}C${exponential}$.`,
            tex`Also $${slope} = ${k}C${exponential}$, so the two sides agree for every $x$ and $C$.`,
          ],
        };
      },
      verify: (stem, option) =>
        [2, 5].every((C) =>
          isSatisfiedByFunction(stem.formula, option.formula.toFunction('x', { C })),
        ),
    },
    {
      id: 'exponential-solutions',
      level: 4,
      generate(random) {
        const roots = random.drawSample([-5, -4, -3, -2, -1, 1, 2, 3, 4], 2).sort((a, b) => a - b);
        const [p, q] = [-(roots[0] + roots[1]), roots[0] * roots[1]];
        const formatRoots = ([first, second]) => tex`$${first}$ and $${second}$`;
        if ([0, -1, -2].includes(p)) return null;
        // A distractor that is a true root could also result from discarding the other root.
        if ([p + 1, p + 2].some((divisor) => roots.includes(-q / divisor))) return null;
        return {
          stem: tex`Find every $r$ for which $y = e^{rx}$ is a solution of $$${formatSum("y''", [p, "y'"], [q, 'y'])} = 0$$`,
          answer: formatRoots(roots),
          distractors: {
            rootSignsReversed: formatRoots([-roots[1], -roots[0]]),
            chainFactorUsedOnce: tex`$${createFraction(-q, p + 1)}$ only`,
            squareTakenAsDouble: tex`$${createFraction(-q, p + 2)}$ only`,
          },
          solution: [
            tex`$y' = re^{rx}$ and $y'' = r^{2}e^{rx}$, so $(${formatPolynomial([1, p, q], 'r')})e^{rx} = 0$.`,
            tex`Since $e^{rx}$ is never zero, the values of $r$ are ${formatRoots(roots)}.`,
          ],
        };
      },
      verify(stem, option) {
        const roots = listIntegers(-6, 6).filter((r) =>
          isSatisfiedByFunction(stem.formula, (x) => Math.exp(r * x)),
        );
        return isSameSet(
          option.formulas.map(({ value }) => value),
          roots,
        );
      },
    },
    {
      id: 'undetermined-coefficients',
      level: 5,
      generate(random) {
        const [p, k] = random.drawSample([2, 3, 4, 5], 2);
        const m = random.drawInteger(1, 3);
        const c = m * (p ** 2 + k ** 2);
        const formatPair = (a, b, divisor = 1) =>
          tex`$A = ${createFraction(a, divisor)}$, $B = ${createFraction(b, divisor)}$`;
        return {
          stem: tex`Find $A$ and $B$ so that $y = A\sin(${k}x) + B\cos(${k}x)$ is a solution of $$y' + ${p}y = ${c}\sin(${k}x)$$`,
          answer: formatPair(m * p, -m * k),
          distractors: {
            innerDerivativeOmitted: formatPair(c * p, -c, p ** 2 + 1),
            trigonometricSignLost: formatPair(c * p, -c * k, p ** 2 - k ** 2),
            oneEquationOnly: formatPair(c, 0, p),
          },
          solution: [
            math`y' = ${k}A\cos(${k}x) - ${k}B\sin(${k}x)`,
            tex`Sine terms: $${p}A - ${k}B = ${c}$. Cosine terms: $${k}A + ${p}B = 0$.`,
            tex`Solving gives ${formatPair(m * p, -m * k)}.`,
          ],
        };
      },
      verify: (stem, { formulas: [A, B] }) =>
        isSatisfiedByFunction(
          stem.formula,
          stem.formulas[2].toFunction('x', { A: A.value, B: B.value }),
        ),
    },
  ],
};
