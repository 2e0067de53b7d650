import { readCurve } from '#authoring/drawnCurves.js';
import { plotFunction } from '#authoring/figures.js';
import { formatPolynomial, formatSignificant, formatSum, math, tex } from '#authoring/format.js';
import { findRoots, isSameSet } from '#authoring/numerics.js';
import { createOptions, formatRoundedOption } from '#authoring/options.js';

import { formatFactor, formatLinear, formatPointOption, formatSolutions } from '../formatting.js';
import { createFunctionGraph, describePoints, markPoints } from '../functionGraphs.js';
import { findZeros, listsStemRoots, readValues } from '../verifiers.js';

export default {
  id: 'solving-equations-with-graphs',
  title: 'Solving equations by algebra or graph',
  syllabusCodes: ['SL 2.10'],
  misconceptions: {
    heightsGiven: {
      label: 'y-coordinates given as solutions',
      explanation: tex`You gave the height at which the graphs meet. A solution is an input that makes the two sides equal, so read the horizontal coordinate.`,
    },
    zerosGiven: {
      label: 'Zeros of one side given',
      explanation: tex`You found where one side is zero. The equation holds where the two sides are equal, which is where their graphs cross each other.`,
    },
    solutionMissed: {
      label: 'A solution missed',
      explanation: tex`You stopped at the positive solution. The two sides are equal at a negative value of $x$ too, so look along the whole of both graphs.`,
    },
    dividedByVariable: {
      label: 'Solution lost by dividing by x',
      explanation: tex`You divided both sides by $x$, which loses the solution $x = 0$. Collect the terms on one side and factorise instead.`,
    },
    negativeRootLost: {
      label: 'Negative square root lost',
      explanation: tex`You took only the positive square root. If $x^2 = k$ with $k > 0$, then $x = \sqrt{k}$ or $x = -\sqrt{k}$.`,
    },
    squareRootOmitted: {
      label: 'Square root not taken',
      explanation: tex`You gave the value of $x^2$ as a value of $x$. Take its square roots to finish.`,
    },
    substitutionNotReversed: {
      label: 'Stopped at the substituted variable',
      explanation: tex`You solved the quadratic and gave its roots as $x$. They are values of the exponential, so take logarithms to get back to $x$.`,
    },
    negativePowerAccepted: {
      label: 'Negative value of a power accepted',
      explanation: tex`You turned the negative root of the quadratic into a negative value of $x$. An exponential is always positive, so that root gives no solution.`,
    },
    factorSignsCopied: {
      label: 'Signs copied from the factors',
      explanation: tex`You read the roots of the quadratic with the signs that they have in the brackets, and so kept the wrong one. The factor $(u + 3)$ gives $u = -3$.`,
    },
    commonLogKeyUsed: {
      label: 'log typed instead of ln',
      explanation: tex`You graphed the base 10 logarithm. The equation has the natural logarithm, which is the ln key on the calculator.`,
    },
    constantIgnored: {
      label: 'Constant term ignored',
      explanation: tex`You solved the equation without the constant that is added in the model. Keep every term when you set the two sides equal.`,
    },
    initialValueUsed: {
      label: 'Compared with a starting value',
      explanation: tex`You compared one model with the starting value of the other. Both are changing, so find where the two graphs cross.`,
    },
    yInterceptsGiven: {
      label: 'y-intercepts given as solutions',
      explanation: tex`You read where each graph crosses the $y$-axis. That only gives the values at $x = 0$. Look for where the graphs cross each other.`,
    },
  },
  templates: [
    {
      id: 'solutions-from-graph',
      level: 1,
      generate(random) {
        const [p, q, m] = [
          -random.drawInteger(1, 3),
          random.drawInteger(1, 3),
          random.drawSigned(1, 1),
        ];
        const zeros = [random.drawInteger(-3, 0), random.drawInteger(0, 3)];
        const f = (x) => (x - zeros[0]) * (x - zeros[1]);
        if (f(q) - f(p) !== m * (q - p) || zeros[0] === zeros[1] || f(p) === f(q)) return null;
        const sign = random.drawSigned(1, 1);
        const points = [p, q].map((x) => [x, sign * f(x)]);
        if (zeros[1] - zeros[0] > 5 || points.some(([, y]) => Math.abs(y) > 6)) return null;
        const g = (x) => sign * (f(p) + m * (x - p));
        return {
          stem: tex`The parabola $y = f(x)$ and the line $y = g(x)$ are shown. Solve $f(x) = g(x)$.`,
          figure: createFunctionGraph((x) => sign * f(x), {
            description: `A parabola with zeros ${zeros.join(' and ')} meets a line at ${describePoints(points)}.`,
            xRange: [-4, 4],
            yRange: [-7, 7],
            elements: [plotFunction(g, [-4, 4], [-7, 7], { tone: 'info' }), markPoints(points)],
          }),
          ...createOptions(
            [p, q],
            {
              heightsGiven: points.map(([, y]) => y),
              zerosGiven: zeros,
              solutionMissed: [q],
              yInterceptsGiven: [f(0) * sign, g(0)],
            },
            formatSolutions,
          ),
          solution: [
            tex`The graphs cross at ${points.map(formatPointOption).join(' and ')}.`,
            tex`The solutions are the $x$-coordinates: ${formatSolutions([p, q])}.`,
          ],
        };
      },
      verify({ figure }, option) {
        const [f, g] = [readCurve(figure, 0), readCurve(figure, 1)];
        return isSameSet(
          readValues(option),
          findZeros((x) => f(x) - g(x), [-4, 4]),
          0.02,
        );
      },
    },
    {
      id: 'common-factor',
      level: 2,
      generate(random) {
        const [a, root] = [random.drawInteger(2, 5), random.drawInteger(2, 5)];
        const formatList = (values) => math`x = ${values.join(', ')}`;
        return {
          stem: tex`Find all solutions of $$${a}x^{3} = ${a * root ** 2}x$$`,
          ...createOptions(
            [-root, 0, root],
            {
              dividedByVariable: [-root, root],
              negativeRootLost: [0, root],
              squareRootOmitted: [0, root ** 2],
            },
            formatList,
          ),
          solution: [
            math`${a}x(x^{2} - ${root ** 2}) = 0`,
            tex`$x = 0$ or $x^{2} = ${root ** 2}$, so ${formatList([-root, 0, root])}.`,
          ],
        };
      },
      verify: (stem, option) =>
        isSameSet(option.formula.values, findZeros(stem.formula.toResidual())),
    },
    {
      id: 'equation-by-calculator',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [a, c] = [random.drawInteger(2, 6), random.drawInteger(5, 20)];
        const [x] = findRoots((input) => a * Math.log(input) + input ** 2 - c, 0.5, 6);
        return {
          stem: tex`Solve $$${a}\ln(x) = ${c} - x^{2}$$`,
          ...createOptions(
            x,
            {
              heightsGiven: c - x ** 2,
              zerosGiven: Math.sqrt(c),
              commonLogKeyUsed: findRoots(
                (input) => a * Math.log10(input) + input ** 2 - c,
                0.5,
                6,
              )[0],
            },
            formatRoundedOption,
          ),
          solution: [
            tex`No algebraic method works, so graph $y = ${a}\ln(x)$ and $y = ${c} - x^{2}$.`,
            tex`They cross once, at $x = ${formatSignificant(x)}$.`,
          ],
        };
      },
      verify: (stem, option) =>
        option.formula.isRoundedFrom(findZeros(stem.formula.toResidual())[0]),
    },
    {
      id: 'hidden-quadratic',
      level: 4,
      generate(random) {
        const [p, q] = random.drawSample([2, 3, 4, 5, 6, 7], 2);
        return {
          stem: tex`Solve $$${formatSum(tex`\mathrm{e}^{2x}`, [q - p, tex`\mathrm{e}^{x}`], -p * q)} = 0$$`,
          answer: math`x = \ln ${p}`,
          distractors: {
            substitutionNotReversed: formatSolutions([p, -q]),
            negativePowerAccepted: tex`$x = -\ln ${q}$ or $x = \ln ${p}$`,
            factorSignsCopied: math`x = \ln ${q}`,
          },
          solution: [
            tex`Put $u = \mathrm{e}^{x}$: $${formatPolynomial([1, q - p, -p * q], 'u')} = 0$.`,
            tex`$${formatFactor(p, 'u')}${formatFactor(-q, 'u')} = 0$, so $u = ${p}$ or $u = ${-q}$.`,
            tex`$\mathrm{e}^{x}$ is positive, so $\mathrm{e}^{x} = ${p}$ and $x = \ln ${p}$.`,
          ],
        };
      },
      verify: listsStemRoots,
    },
    {
      id: 'models-cross',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [excess, room, rate] = [
          5 * random.drawInteger(12, 15),
          random.drawInteger(16, 22),
          random.drawInteger(4, 9) / 100,
        ];
        const [start, gain] = [room + random.drawInteger(4, 12), random.drawInteger(2, 4)];
        const findCrossing = (level, slope) =>
          findRoots((t) => level + excess * Math.exp(-rate * t) - start - slope * t, 0, 200)[0];
        const time = findCrossing(room, gain);
        return {
          stem: tex`After $t$ minutes, the temperature of a cooling drink is $$T = ${room} + ${excess}\mathrm{e}^{-${rate}t}$$ degrees Celsius. At $t = 0$ a pan of water is at $${start}$ °C, and it warms by $${gain}$ °C each minute. After how many minutes are the two temperatures equal?`,
          ...createOptions(
            time,
            {
              heightsGiven: start + gain * time,
              constantIgnored: findCrossing(0, gain),
              initialValueUsed: findCrossing(room, 0),
            },
            formatRoundedOption,
          ),
          solution: [
            tex`The water's temperature is $${formatLinear(gain, start, 't')}$.`,
            tex`Graph it together with $T$. The graphs cross at $t = ${formatSignificant(time)}$.`,
          ],
        };
      },
      verify({ formula, formulas: [, , , start, gain] }, option) {
        const [time] = findZeros(
          (t) => formula.evaluate({ t }) - start.value - gain.value * t,
          [0, 60],
        );
        return option.formula.isRoundedFrom(time);
      },
    },
  ],
};
