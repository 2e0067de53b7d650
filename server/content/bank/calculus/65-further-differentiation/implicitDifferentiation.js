import { DY_DX, formatDerivative } from '#authoring/calculusNotation.js';
import {
  createFraction,
  formatMonomial,
  formatMultiple,
  formatOperand,
  formatSignificant,
  formatSum,
  math,
  tex,
} from '#authoring/format.js';
import { differentiate, findRoots, isClose } from '#authoring/numerics.js';
import { createOptions, createRoundedOptions } from '#authoring/options.js';
import { estimateHigherDerivative } from '#authoring/verifiers.js';

/** Returns y(x) for the branch of the displayed relation that passes close to the height `y`. */
function traceBranch(relation, y) {
  return (x) => findRoots(relation.toResidual('y', { x }), y - 0.3, y + 0.31, 3)[0];
}

function isGradientAtPoint(stem, option) {
  const [x, y] = stem.formulas.at(-1).values;
  return option.formula.isEqualTo(differentiate(traceBranch(stem.formula, y), 1e-4)(x));
}

export default {
  id: 'implicit-differentiation',
  title: 'Implicit differentiation',
  syllabusCodes: ['AHL 5.14'],
  misconceptions: {
    chainFactorOmitted: {
      label: 'dy/dx left off a power of y',
      explanation: tex`You differentiated a power of $y$ as if $y$ were $x$. Since $y$ depends on $x$, the chain rule adds a factor of $${DY_DX}$.`,
    },
    yTreatedAsConstant: {
      label: 'y treated as a constant',
      explanation: tex`You treated a power of $y$ as a constant. On the curve $y$ changes with $x$, so $y^{n}$ has derivative $ny^{n-1}${DY_DX}$.`,
    },
    yReplacedByDerivative: {
      label: 'y replaced by dy/dx',
      explanation: tex`You put $${DY_DX}$ in place of $y$. The $y$ stays inside the power, and $${DY_DX}$ multiplies the result.`,
    },
    constantKept: {
      label: 'Constant side not differentiated',
      explanation: tex`You differentiated the left side and kept the constant on the right. Both sides must be differentiated, and a constant gives $0$.`,
    },
    signLostInRearranging: {
      label: 'Term moved without changing sign',
      explanation: tex`You moved a term across the equals sign and kept its sign. Subtract it from both sides, then divide.`,
    },
    ratioInverted: {
      label: 'Numerator and denominator swapped',
      explanation: tex`You turned the fraction upside down, which gives $${formatDerivative('x', 'y')}$. The coefficient of $${DY_DX}$ belongs in the denominator.`,
    },
    productRuleOmitted: {
      label: 'Product rule left out',
      explanation: tex`You differentiated both factors of a product and multiplied the results. A product needs $u'v + uv'$; for example, $xy$ gives $y + x${DY_DX}$.`,
    },
  },
  templates: [
    {
      id: 'power-of-y',
      level: 1,
      generate(random) {
        const [a, n] = [random.drawInteger(2, 5), random.drawInteger(2, 3)];
        const [y, gradient] = [random.drawInteger(2, 4), random.drawSigned(2, 5)];
        const outerRate = a * n * y ** (n - 1);
        return {
          stem: tex`At a point on a curve, $y = ${y}$ and $${DY_DX} = ${gradient}$. Find the derivative of $${a}y^{${n}}$ with respect to $x$ there.`,
          ...createOptions(outerRate * gradient, {
            chainFactorOmitted: outerRate,
            yTreatedAsConstant: 0,
            yReplacedByDerivative: a * n * gradient ** (n - 1),
          }),
          solution: [
            tex`By the chain rule, the derivative is $${formatMonomial(a * n, n - 1, 'y')}${DY_DX}$.`,
            math`${outerRate} \times ${formatOperand(gradient)} = ${outerRate * gradient}`,
          ],
        };
      },
      // Replaces the curve by its tangent and differentiates the displayed expression along it.
      verify: ({ formulas: [y, gradient, expression] }, option) =>
        option.formula.isEqualTo(
          differentiate((x) => expression.evaluate({ y: y.value + gradient.value * x }))(0),
        ),
    },
    {
      id: 'gradient-on-ellipse',
      level: 2,
      generate(random) {
        const [a, b] = random.drawSample([1, 2, 3, 5], 2);
        const [x, y] = [random.drawSigned(1, 4), random.drawSigned(1, 3)];
        const c = a * x ** 2 + b * y ** 2;
        const gradient = createFraction(-a * x, b * y);
        return {
          stem: tex`Find the gradient of the curve $$${formatSum([a, 'x^{2}'], [b, 'y^{2}'])} = ${c}$$ at the point $(${x}, ${y})$.`,
          ...createOptions(gradient, {
            constantKept: createFraction(c - 2 * a * x, 2 * b * y),
            signLostInRearranging: gradient.neg(),
            ratioInverted: gradient.inverse(),
          }),
          solution: [
            math`${2 * a}x + ${2 * b}y${DY_DX} = 0`,
            tex`At the point, $${formatSum(2 * a * x, [2 * b * y, DY_DX])} = 0$, so $${DY_DX} = ${gradient}$.`,
          ],
        };
      },
      verify: isGradientAtPoint,
    },
    {
      id: 'gradient-with-product',
      level: 3,
      generate(random) {
        const [a, x, y] = [
          random.drawSigned(1, 4),
          random.drawSigned(2, 3),
          random.drawSigned(1, 2),
        ];
        const c = x ** 2 + a * x * y + y ** 3;
        const [xPartial, yPartial] = [2 * x + a * y, a * x + 3 * y ** 2];
        if (Math.abs(yPartial) < 4 || xPartial === 0 || a + 3 * y ** 2 === 0) return null;
        const gradient = createFraction(-xPartial, yPartial);
        return {
          stem: tex`Find the gradient of the curve $$${formatSum('x^{2}', [a, 'xy'], 'y^{3}')} = ${c}$$ at the point $(${x}, ${y})$.`,
          ...createOptions(gradient, {
            productRuleOmitted: createFraction(-2 * x, a + 3 * y ** 2),
            chainFactorOmitted: createFraction(-xPartial - 3 * y ** 2, a * x),
            constantKept: createFraction(c - xPartial, yPartial),
          }),
          solution: [
            math`${formatSum('2x', [a, 'y'], [a, `x${DY_DX}`], `3y^{2}${DY_DX}`)} = 0`,
            tex`At the point, $${formatSum(xPartial, [yPartial, DY_DX])} = 0$, so $${DY_DX} = ${gradient}$.`,
          ],
        };
      },
      verify: isGradientAtPoint,
    },
    {
      id: 'horizontal-tangents',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [a, b] = [random.drawSigned(1, 3), random.drawInteger(3, 6)];
        const c = random.drawInteger(5, 30);
        const getHeightOnLine = (xPerY) => Math.sqrt(c / (xPerY ** 2 + a * xPerY + b));
        const height = getHeightOnLine(-a / 2);
        return {
          stem: tex`Find the positive $y$-coordinate at which this curve has a horizontal tangent. $$${formatSum('x^{2}', [a, 'xy'], [b, 'y^{2}'])} = ${c}$$`,
          ...createRoundedOptions(height, {
            ratioInverted: getHeightOnLine((-2 * b) / a),
            chainFactorOmitted: getHeightOnLine(-(a + 2 * b) / 2),
            productRuleOmitted: getHeightOnLine(0),
          }),
          solution: [
            math`${formatSum('2x', [a, 'y'])} + (${formatSum([a, 'x'], [2 * b, 'y'])})${DY_DX} = 0`,
            tex`A horizontal tangent has $${DY_DX} = 0$, so $x = ${formatMultiple(createFraction(-a, 2), 'y')}$.`,
            tex`Substitute into the curve: $${createFraction(4 * b - a ** 2, 4)}y^{2} = ${c}$, so $y \approx ${formatSignificant(height)}$.`,
          ],
        };
      },
      // The horizontal tangent is at the highest point, found here by sweeping rays from the origin.
      verify({ formula }, option) {
        const [quadraticForm, constant] = formula.sides;
        const getHeight = (angle) => {
          const [x, y] = [Math.cos(angle), Math.sin(angle)];
          return y * Math.sqrt(constant.value / quadraticForm.evaluate({ x, y }));
        };
        const [angle] = findRoots(differentiate(getHeight), 0.1, 3, 1);
        return option.formula.isRoundedFrom(getHeight(angle));
      },
    },
    {
      id: 'second-derivative',
      level: 5,
      generate(random) {
        const [a, x] = [random.drawSigned(1, 3), random.drawInteger(1, 3)];
        const y = random.drawSigned(1, 2);
        const gradient = createFraction(-2 * a * x, 3 * y ** 2);
        const solveWithMiddleTerm = (term) => term.add(2 * a).div(-3 * y ** 2);
        const result = solveWithMiddleTerm(gradient.pow(2).mul(6 * y));
        const secondDerivative = tex`\frac{\mathrm{d}^{2}y}{\mathrm{d}x^{2}}`;
        if (result.equals(0) || gradient.abs().valueOf() > 4) return null;
        return {
          stem: tex`Find $${secondDerivative}$ on the curve $$${formatSum('y^{3}', [a, 'x^{2}'])} = ${y ** 3 + a * x ** 2}$$ at the point $(${x}, ${y})$.`,
          ...createOptions(result, {
            chainFactorOmitted: solveWithMiddleTerm(gradient.mul(6 * y)),
            yTreatedAsConstant: createFraction(-2 * a, 3 * y ** 2),
            productRuleOmitted: createFraction(-2 * a, 6 * y).div(gradient),
          }),
          solution: [
            tex`$${formatSum(`3y^{2}${DY_DX}`, [2 * a, 'x'])} = 0$, so $${DY_DX} = ${gradient}$ at the point.`,
            tex`Differentiate again: $${formatSum(tex`6y\left(${DY_DX}\right)^{2}`, `3y^{2}${secondDerivative}`, 2 * a)} = 0$.`,
            tex`Substitute $y = ${y}$ and $${DY_DX} = ${gradient}$ to get $${secondDerivative} = ${result}$.`,
          ],
        };
      },
      verify(stem, option) {
        const [x, y] = stem.formulas.at(-1).values;
        const expected = estimateHigherDerivative(traceBranch(stem.formula, y), 2, x);
        return isClose(option.formula.value, expected, 1e-3);
      },
    },
  ],
};
