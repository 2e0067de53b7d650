import { createRegionGraph } from '#authoring/enclosedRegions.js';
import {
  createFraction,
  formatMonomial,
  formatPolynomial,
  formatPower,
  formatSignificant,
  formatSum,
  math,
  tex,
} from '#authoring/format.js';
import { integrate, isClose, listIntegers } from '#authoring/numerics.js';
import { isAntiderivativeOfStem } from '#authoring/verifiers.js';

import {
  formatAntiderivative,
  formatDefiniteIntegral,
  formatIntegral,
  isValueFromDerivative,
} from './integralText.js';

const formatPowerAntiderivative = (coefficient, exponent) =>
  formatAntiderivative(coefficient, formatPower('x', exponent));

export default {
  id: 'antiderivatives',
  title: 'Antiderivatives',
  syllabusCodes: ['SL 5.5'],
  misconceptions: {
    differentiatedInstead: {
      label: 'Differentiated instead',
      explanation: tex`You found the derivative. Integration goes the other way: look for a function that differentiates to the one given.`,
    },
    divisionOmitted: {
      label: 'Not divided by the new power',
      explanation: tex`You raised the power by one but did not divide by the new power. Differentiating would bring that power down as an extra factor, so use $\frac{x^{n+1}}{n+1}$.`,
    },
    dividedByOldPower: {
      label: 'Divided by the old power',
      explanation: tex`You raised the power but divided by the original one. Divide by the new power: $x^{n}$ becomes $\frac{x^{n+1}}{n+1}$.`,
    },
    negativePowerLowered: {
      label: 'Negative power moved away from zero',
      explanation: tex`You made the negative power more negative and divided by that. Adding one moves it towards zero: $-3$ becomes $-2$.`,
    },
    constantOmitted: {
      label: 'Constant of integration left out',
      explanation: tex`You integrated without the constant $C$. Many curves share one derivative, and a known point is what fixes $C$.`,
    },
    heightAsConstant: {
      label: 'Known value used as the constant',
      explanation: tex`You set $C$ equal to the known value of $f$. That works only if the other terms vanish at that point; substitute the point and solve for $C$.`,
    },
    integrandSubstituted: {
      label: 'Limits put into the integrand',
      explanation: tex`You substituted the limits into the function itself and subtracted. That is a change in height; the function must be integrated first.`,
    },
    curveTreatedAsStraight: {
      label: 'Curve treated as a straight edge',
      explanation: tex`You found the area of a shape with straight sides through points of the curve. That is only an estimate; the exact area is an integral.`,
    },
    lowerLimitAsZero: {
      label: 'Area measured from the y-axis',
      explanation: tex`You integrated from $0$. The limits are the $x$-values of the region's own left and right edges.`,
    },
  },
  templates: [
    {
      id: 'single-power',
      level: 1,
      generate(random) {
        const n = random.drawInteger(2, 6);
        const a = (n + 1) * random.drawInteger(2, 6);
        return {
          stem: tex`Find $$${formatIntegral(formatMonomial(a, n))}$$`,
          answer: formatPowerAntiderivative(a / (n + 1), n + 1),
          distractors: {
            differentiatedInstead: formatPowerAntiderivative(a * n, n - 1),
            divisionOmitted: formatPowerAntiderivative(a, n + 1),
            dividedByOldPower: formatPowerAntiderivative(createFraction(a, n), n + 1),
          },
          solution: [
            tex`Raise the power to $${n + 1}$, then divide by $${n + 1}$.`,
            formatPowerAntiderivative(a / (n + 1), n + 1),
          ],
        };
      },
      verify: isAntiderivativeOfStem,
    },
    {
      id: 'negative-power',
      level: 2,
      generate(random) {
        const n = random.drawInteger(3, 6);
        const a = (n - 1) * random.drawInteger(2, 6);
        return {
          stem: tex`Find $$${formatIntegral(tex`\frac{${a}}{x^{${n}}}`)}$$`,
          answer: formatPowerAntiderivative(a / (1 - n), 1 - n),
          distractors: {
            differentiatedInstead: formatPowerAntiderivative(-a * n, -n - 1),
            negativePowerLowered: formatPowerAntiderivative(createFraction(-a, n + 1), -n - 1),
            dividedByOldPower: formatPowerAntiderivative(createFraction(-a, n), 1 - n),
          },
          solution: [
            tex`The integrand is $${a}x^{${-n}}$. Add one to the power to get $${1 - n}$, and divide by it.`,
            formatPowerAntiderivative(a / (1 - n), 1 - n),
          ],
        };
      },
      verify: isAntiderivativeOfStem,
    },
    {
      id: 'value-from-known-point',
      level: 3,
      generate(random) {
        const [a, b, y, x] = [
          random.drawInteger(1, 3),
          random.drawSigned(1, 7),
          random.drawSigned(2, 9),
          random.drawItem([-2, 2, 3]),
        ];
        const [constant, terms] = [y - a - b, a * x ** 3 + b * x];
        return {
          stem: tex`Given $f(1) = ${y}$, find $f(${x})$ when $$f'(x) = ${formatPolynomial([3 * a, 0, b])}$$`,
          answer: math`${terms + constant}`,
          distractors: {
            constantOmitted: math`${terms}`,
            heightAsConstant: math`${terms + y}`,
            divisionOmitted: math`${3 * a * (x ** 3 - 1) + b * (x - 1) + y}`,
          },
          solution: [
            math`f(x) = ${formatPolynomial([a, 0, b, 0])} + C`,
            tex`$f(1) = ${y}$ gives $C = ${constant}$.`,
            math`f(${x}) = ${formatSum(a * x ** 3, b * x, constant)} = ${terms + constant}`,
          ],
        };
      },
      verify: isValueFromDerivative,
    },
    {
      id: 'area-by-calculator',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [a, from, to] = [
          random.drawInteger(2, 5),
          random.drawInteger(1, 2),
          random.drawInteger(5, 8),
        ];
        const f = (x) => a * x * Math.sqrt(to - x);
        const latex = tex`${a}x\sqrt{${to} - x}`;
        const area = integrate(f, from, to);
        return {
          stem: tex`The shaded region lies under $$y = ${latex}$$ from $x = ${from}$ to where the curve ends on the $x$-axis. Find its area.`,
          figure: createRegionGraph({
            curves: [f],
            range: [from, to],
            domain: [0, to],
            description: `An arch above the x-axis, shaded from x = ${from} to its right-hand end.`,
          }),
          answer: math`${formatSignificant(area)}`,
          distractors: {
            lowerLimitAsZero: math`${formatSignificant(integrate(f, 0, to))}`,
            curveTreatedAsStraight: math`${formatSignificant((f(from) * (to - from)) / 2)}`,
            integrandSubstituted: math`${formatSignificant(-f(from))}`,
          },
          solution: [
            tex`The curve ends where $${to} - x = 0$, at $x = ${to}$.`,
            math`${formatDefiniteIntegral(latex, from, to)} \approx ${formatSignificant(area)}`,
          ],
        };
      },
      verify({ formulas: [curve, from] }, option) {
        const f = curve.toFunction();
        const end = listIntegers(1, 10).find((x) => f(x) === 0);
        return option.formula.isRoundedFrom(integrate(f, from.value, end));
      },
    },
    {
      id: 'constant-from-two-points',
      level: 5,
      generate(random) {
        const [k, b, firstY] = [
          2 * random.drawSigned(1, 5),
          6 * random.drawInteger(1, 3),
          random.drawSigned(1, 9),
        ];
        const x = random.drawInteger(2, 3);
        const reciprocalChange = b - b / x;
        const secondY = firstY + (k * (x ** 2 - 1)) / 2 + reciprocalChange;
        return {
          stem: tex`A curve passes through $(1, ${firstY})$ and $(${x}, ${secondY})$, and for $x > 0$ $$\frac{\mathrm{d}y}{\mathrm{d}x} = kx + \frac{${b}}{x^{2}}$$ Find $k$.`,
          answer: math`${k}`,
          distractors: {
            constantOmitted: math`${2 * (firstY + b)}`,
            divisionOmitted: math`${createFraction(secondY - firstY + reciprocalChange, x ** 2 - 1)}`,
            negativePowerLowered: math`${createFraction(b, 3 * x ** 3)
              .add(secondY - firstY - b / 3)
              .mul(2)
              .div(x ** 2 - 1)}`,
          },
          solution: [
            math`y = \frac{k}{2}x^{2} - \frac{${b}}{x} + C`,
            tex`The points give $\frac{1}{2}k + C = ${firstY + b}$ and $${createFraction(x ** 2, 2)}k + C = ${secondY + b / x}$.`,
            tex`Subtract: $${createFraction(x ** 2 - 1, 2)}k = ${secondY - firstY - reciprocalChange}$, so $k = ${k}$.`,
          ],
        };
      },
      verify({ formula, formulas: [first, second] }, option) {
        const [[x1, y1], [x2, y2]] = [first.values, second.values];
        return isClose(
          integrate(formula.toFunction('x', { k: option.formula.value }), x1, x2),
          y2 - y1,
        );
      },
    },
  ],
};
