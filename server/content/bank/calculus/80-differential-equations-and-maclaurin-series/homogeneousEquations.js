import { DX, DY_DX, formatDerivative } from '#authoring/calculusNotation.js';
import {
  formatFixed,
  formatMonomial,
  formatPolynomial,
  formatSignificant,
  formatSum,
  math,
  tex,
} from '#authoring/format.js';
import { differentiate, isClose, isSameFunction } from '#authoring/numerics.js';
import { createLatexOptions, createOptions, createRoundedOptions } from '#authoring/options.js';
import { isParticularSolution, solveInitialValueProblem } from '#authoring/verifiers.js';

const X_DV_DX = `x${formatDerivative('v', 'x')}`;

export default {
  id: 'homogeneous-equations',
  title: 'Homogeneous differential equations',
  syllabusCodes: ['AHL 5.18'],
  misconceptions: {
    yReplacedByV: {
      label: 'y replaced by v alone',
      explanation: tex`You wrote $v$ in place of $y$. The substitution is $y = vx$, and that extra $x$ is what lets every $x$ cancel.`,
    },
    ratioInverted: {
      label: 'v taken as x/y',
      explanation: tex`You treated $v$ as $\frac{x}{y}$. From $y = vx$ it is $\frac{y}{x}$.`,
    },
    vNotSquared: {
      label: 'v not squared',
      explanation: tex`You wrote $y^{2}$ as $vx^{2}$. Both factors are squared: $(vx)^{2} = v^{2}x^{2}$.`,
    },
    vTermLost: {
      label: 'The v term lost from dy/dx',
      explanation: tex`You replaced $${DY_DX}$ by $${X_DV_DX}$ alone. The product rule gives $v + ${X_DV_DX}$, so $v$ has to be subtracted from the right side.`,
    },
    vTermAdded: {
      label: 'v added instead of subtracted',
      explanation: tex`You moved $v$ to the right side without changing its sign. From $v + ${X_DV_DX}$, subtract $v$ from both sides.`,
    },
    xFactorLost: {
      label: 'The factor x lost from dy/dx',
      explanation: tex`You replaced $${DY_DX}$ by $v + ${formatDerivative('v', 'x')}$. The product rule gives $v + ${X_DV_DX}$, and that $x$ leads to $\ln x$ when you integrate.`,
    },
    notSubstitutedBack: {
      label: 'v given instead of y',
      explanation: tex`You solved for $v$ and stopped. The question asks for $y$, so multiply by $x$.`,
    },
    constantNotMultiplied: {
      label: 'Constant not multiplied by x',
      explanation: tex`You added the constant after changing back to $y$. It is part of $v$, so $y = vx$ multiplies it by $x$ too.`,
    },
    constantOmitted: {
      label: 'Constant of integration left out',
      explanation: tex`You integrated without a constant, so the initial condition was never used. Find $v$ at the given point and use it to fix the constant.`,
    },
    arctanFactorOmitted: {
      label: '1/a left off the arctan',
      explanation: tex`You integrated $\frac{1}{v^{2} + a^{2}}$ as $\arctan\frac{v}{a}$. The standard integral is $\frac{1}{a}\arctan\frac{v}{a}$.`,
    },
  },
  templates: [
    {
      id: 'rewrite-in-v',
      level: 1,
      generate(random) {
        const [a, b] = random.drawSample([2, 3, 4, 5, 7], 2);
        const result = tex`\dfrac{${a} + ${b}v^{2}}{v}`;
        return {
          stem: tex`Substitute $y = vx$ and simplify $$\frac{${a}x^{2} + ${b}y^{2}}{xy}$$`,
          ...createOptions(result, {
            yReplacedByV: tex`\dfrac{${a}x^{2} + ${b}v^{2}}{xv}`,
            ratioInverted: tex`\dfrac{${a}v^{2} + ${b}}{v}`,
            vNotSquared: tex`\dfrac{${a} + ${b}v}{v}`,
          }),
          solution: [
            tex`The expression becomes $\dfrac{${a}x^{2} + ${b}v^{2}x^{2}}{vx^{2}}$.`,
            tex`Cancel $x^{2}$ to get $${result}$.`,
          ],
        };
      },
      verify: (stem, option) =>
        isSameFunction(option.formula.toFunction('v', { x: 2 }), (v) =>
          stem.formula.evaluate({ x: 2, y: 2 * v }),
        ),
    },
    {
      id: 'transform-equation',
      level: 2,
      generate(random) {
        const [a, b] = [random.drawSigned(2, 7), random.drawInteger(3, 8)];
        const formatResult = (coefficient) => formatSum(a, [coefficient, 'v']);
        return {
          stem: tex`Use $y = vx$ to find $${X_DV_DX}$ when $$${DY_DX} = \frac{${a}x + ${b}y}{x}$$`,
          ...createOptions(formatResult(b - 1), {
            vTermLost: formatResult(b),
            vTermAdded: formatResult(b + 1),
            ratioInverted: tex`${a} + \frac{${b}}{v} - v`,
          }),
          solution: [
            math`v + ${X_DV_DX} = ${formatResult(b)}`,
            tex`Subtract $v$: $${X_DV_DX} = ${formatResult(b - 1)}$.`,
          ],
        };
      },
      // Differentiates y/x along the tangent of the displayed equation at a test point.
      verify(stem, option) {
        const [x, y] = [2, 1.4];
        const slope = stem.formula.evaluate({ x, y });
        const vSlope = differentiate((h) => (y + slope * h) / (x + h))(0);
        return isClose(option.formula.evaluate({ v: y / x }), x * vSlope);
      },
    },
    {
      id: 'particular-solution',
      level: 3,
      generate(random) {
        const [a, c] = [random.drawSigned(2, 6), random.drawSigned(2, 7)];
        const result = formatSum([a, 'x\\ln(x)'], [c, 'x']);
        return {
          stem: tex`Use $y = vx$ to solve $$${DY_DX} = \frac{${formatSum('y', [a, 'x'])}}{x}$$ for $x > 0$, given that $y(1) = ${c}$.`,
          ...createLatexOptions(
            result,
            {
              notSubstitutedBack: formatSum([a, '\\ln(x)'], c),
              constantNotMultiplied: formatSum([a, 'x\\ln(x)'], c),
              xFactorLost: formatPolynomial([a, c - a, 0]),
            },
            (latex) => `y = ${latex}`,
          ),
          solution: [
            tex`$v + ${X_DV_DX} = ${formatSum('v', a)}$, so $v = ${a}\ln(x) + C$.`,
            tex`At $x = 1$, $v = ${c}$, so $C = ${c}$.`,
            math`y = vx = ${result}`,
          ],
        };
      },
      verify: isParticularSolution,
    },
    {
      id: 'value-of-solution',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [a, c] = [random.drawInteger(1, 5), random.drawInteger(1, 4)];
        const end = random.drawInteger(2, 5);
        const getV = (increase, start = c) => Math.sqrt(2 * a * increase + start ** 2);
        const v = getV(Math.log(end));
        return {
          stem: tex`Given that $$xy${DY_DX} = ${formatMonomial(a, 2)} + y^{2}$$ and $y(1) = ${c}$, solve the equation to find $y(${end})$.`,
          ...createRoundedOptions(end * v, {
            notSubstitutedBack: v,
            constantOmitted: end * getV(Math.log(end), 0),
            xFactorLost: end * getV(end - 1),
          }),
          solution: [
            tex`With $y = vx$, $v + ${X_DV_DX} = \frac{${a}}{v} + v$.`,
            tex`So $\int v\,\mathrm{d}v = \int \frac{${a}}{x}${DX}$, and $y(1) = ${c}$ gives $v^{2} = ${2 * a}\ln(x) + ${c ** 2}$.`,
            tex`At $x = ${end}$, $v = ${formatFixed(v, 4)}$ and $y = vx \approx ${formatSignificant(end * v)}$.`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isRoundedFrom(solveInitialValueProblem(stem)),
    },
    {
      id: 'tangent-solution',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [a, c] = [random.drawInteger(2, 4), random.drawSigned(1, 4)];
        const end = random.drawItem([1.1, 1.2, 1.3, 1.4, 1.5]);
        const startAngle = Math.atan(c / a);
        const getV = (angleChange) => a * Math.tan(startAngle + angleChange);
        const v = getV(a * Math.log(end));
        if (Math.max(startAngle, 0) + a * (end - 1) > 1.45 || Math.abs(v) < 0.2) return null;
        return {
          stem: tex`Given that $$x^{2}${DY_DX} = y^{2} + xy + ${a ** 2}x^{2}$$ and $y(1) = ${c}$, solve the equation to find $y(${end})$.`,
          ...createRoundedOptions(end * v, {
            notSubstitutedBack: v,
            xFactorLost: end * getV(a * (end - 1)),
            arctanFactorOmitted: end * getV(Math.log(end)),
            constantOmitted: end * a * Math.tan(a * Math.log(end)),
          }),
          solution: [
            tex`With $y = vx$, $${X_DV_DX} = v^{2} + ${a ** 2}$.`,
            tex`So $\arctan\frac{v}{${a}} = ${a}\ln(x) + C$, and $y(1) = ${c}$ gives $C = ${formatFixed(startAngle, 4)}$.`,
            tex`At $x = ${end}$, $v = ${formatFixed(v, 4)}$ and $y = vx \approx ${formatSignificant(end * v)}$.`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isRoundedFrom(solveInitialValueProblem(stem)),
    },
  ],
};
