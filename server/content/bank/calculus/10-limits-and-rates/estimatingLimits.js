import { formatPoints, readCurve } from '#authoring/drawnCurves.js';
import { createGraph } from '#authoring/figures.js';
import {
  createFraction,
  formatPolynomial,
  formatSum,
  formatTable,
  math,
  tex,
} from '#authoring/format.js';
import { isClose } from '#authoring/numerics.js';

const NO_LIMIT = 'There is no limit';

const isLimitValue = (option, expected) =>
  option.formulas.length > 0 && isClose(option.formula.value, expected, 1e-4);

export default {
  id: 'estimating-limits',
  title: 'Estimating limits',
  syllabusCodes: ['SL 5.1'],
  misconceptions: {
    inputGiven: {
      label: 'The x-value taken as the limit',
      explanation: tex`You used the number that $x$ approaches. The limit is the number that the outputs $f(x)$ approach.`,
    },
    gapMeansNoLimit: {
      label: 'A gap taken to mean no limit',
      explanation: tex`You decided that a gap in the function rules out a limit. A limit depends only on values near the point, and here they approach the same number from both sides.`,
    },
    nearestValueGiven: {
      label: 'Nearest table value given',
      explanation: tex`You gave an entry from the table. The limit is the number that the entries are closing in on, and it need not appear among them.`,
    },
    pointValueUsed: {
      label: 'Value at the point taken as the limit',
      explanation: tex`You used the value of the function at the point itself. A limit ignores that value and follows the outputs on either side of it.`,
    },
    zeroOverZeroAsZero: {
      label: 'Zero over zero taken as 0',
      explanation: tex`You substituted, found $0$ on top and took the limit to be $0$. The bottom is $0$ too, so try values close to the point instead.`,
    },
    indeterminateAsOne: {
      label: 'Top and bottom cancelled to 1',
      explanation: tex`You took $\frac{0}{0}$ or $\frac{\infty}{\infty}$ to be $1$. The top and bottom can shrink or grow at different rates, so work out the fraction for values along the way.`,
    },
    constantsCompared: {
      label: 'Constant terms compared',
      explanation: tex`You ignored the terms in $x$ and divided the constants, which gives $f(0)$. For large $x$ it is the constants that stop mattering.`,
    },
    growthMeansNoLimit: {
      label: 'Growing top taken to mean no limit',
      explanation: tex`You saw that the top grows without bound and stopped. The bottom grows too, and their ratio settles down.`,
    },
  },
  templates: [
    {
      id: 'limit-from-table',
      level: 1,
      generate(random) {
        const [a, limit, slope] = [
          random.drawInteger(1, 6),
          random.drawSigned(2, 9),
          random.drawSigned(2, 4),
        ];
        const rows = [-0.1, -0.01, 0.01, 0.1].map((step) => [a + step, limit + slope * step]);
        return {
          stem: tex`$f(${a})$ is not defined. What does the table suggest for $\lim\limits_{x \to ${a}} f(x)$?${formatTable([['$x$', '$f(x)$'], ...rows])}`,
          answer: math`${limit}`,
          distractors: {
            inputGiven: math`${a}`,
            gapMeansNoLimit: NO_LIMIT,
            nearestValueGiven: math`${rows[1][1]}`,
          },
          solution: [
            tex`Just below $x = ${a}$ the output is $${rows[1][1]}$, and just above it is $${rows[2][1]}$.`,
            tex`From both sides the outputs close in on $${limit}$.`,
          ],
        };
      },
      verify: ({ rows }, option) =>
        isLimitValue(option, (rows[2][1].formula.value + rows[3][1].formula.value) / 2),
    },
    {
      id: 'limit-from-graph',
      level: 2,
      generate(random) {
        const [a, limit, value] = random.drawSample([1, 2, 3, 4, 5], 3);
        const points = [
          [0, random.drawInteger(0, 6)],
          [a, limit],
          [6, random.drawInteger(0, 6)],
        ];
        return {
          stem: tex`The graph of $y = f(x)$ is shown. Find $\lim\limits_{x \to ${a}} f(x)$.`,
          figure: createGraph({
            description: `Line segments joining ${formatPoints(points)}, with an open circle at (${a}, ${limit}) and a filled point at (${a}, ${value}).`,
            xRange: [0, 6],
            yRange: [0, 6],
            hasGrid: true,
            elements: [
              { type: 'curve', points },
              { type: 'point', at: [a, limit], isOpen: true },
              { type: 'point', at: [a, value] },
            ],
          }),
          answer: math`${limit}`,
          distractors: {
            inputGiven: math`${a}`,
            gapMeansNoLimit: NO_LIMIT,
            pointValueUsed: math`${value}`,
          },
          solution: [
            tex`From the left and from the right, the graph heads for the open circle at $(${a}, ${limit})$.`,
            tex`The limit is $${limit}$, even though $f(${a}) = ${value}$.`,
          ],
        };
      },
      verify: ({ figure, numbers: [a] }, option) =>
        isLimitValue(option, readCurve(figure)(a + 1e-7)),
    },
    {
      id: 'limit-of-quotient',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [a, b] = [random.drawInteger(2, 6), random.drawSigned(1, 9)];
        const top = formatPolynomial([1, b - a, -a * b]);
        return {
          stem: tex`Use values of $x$ near $${a}$ to find $\lim\limits_{x \to ${a}} f(x)$ for $$f(x) = \frac{${top}}{x - ${a}}$$`,
          answer: math`${a + b}`,
          distractors: {
            zeroOverZeroAsZero: '$0$',
            indeterminateAsOne: '$1$',
            gapMeansNoLimit: NO_LIMIT,
            inputGiven: math`${a}`,
          },
          solution: [
            tex`$f(${a - 0.01}) = ${a + b - 0.01}$ and $f(${a + 0.01}) = ${a + b + 0.01}$.`,
            tex`The outputs close in on $${a + b}$.`,
          ],
        };
      },
      verify: (stem, option) =>
        isLimitValue(option, stem.formula.evaluate({ x: stem.numbers[0] + 1e-6 })),
    },
    {
      id: 'limit-for-large-input',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [a, b, c, d] = [
          random.drawInteger(2, 5),
          random.drawSigned(1, 9),
          random.drawInteger(2, 5),
          random.drawInteger(1, 7),
        ];
        const limit = createFraction(a ** 2, c);
        return {
          stem: tex`What limit does $f(x)$ approach as $x$ becomes very large? $$f(x) = \frac{(${formatPolynomial([a, b])})^{2}}{${formatPolynomial([c, 0, d])}}$$`,
          answer: math`${limit}`,
          distractors: {
            indeterminateAsOne: '$1$',
            constantsCompared: math`${createFraction(b ** 2, d)}`,
            growthMeansNoLimit: NO_LIMIT,
          },
          solution: [
            tex`For large $x$, the top is close to $${a ** 2}x^{2}$ and the bottom is close to $${c}x^{2}$.`,
            tex`The ratio approaches $${limit}$, as $f(1000)$ and $f(10\,000)$ confirm.`,
          ],
        };
      },
      verify: (stem, option) => isLimitValue(option, stem.formula.evaluate({ x: 1e8 })),
    },
    {
      id: 'constant-for-limit',
      level: 5,
      generate(random) {
        const [a, c, b, value] = [
          random.drawInteger(2, 5),
          random.drawInteger(1, 3),
          random.drawSigned(1, 9),
          random.drawSigned(2, 30),
        ];
        const limit = 2 * a * c;
        const solveForConstant = (leftLimit) => math`${createFraction(leftLimit - b, a)}`;
        return {
          stem: tex`For $x < ${a}$, $$f(x) = \frac{${formatPolynomial([c, 0, -c * a ** 2])}}{x - ${a}}$$ For $x > ${a}$, $f(x) = ${formatSum('kx', b)}$. Also, $f(${a}) = ${value}$. Find the value of $k$ for which $\lim\limits_{x \to ${a}} f(x)$ exists.`,
          answer: solveForConstant(limit),
          distractors: {
            zeroOverZeroAsZero: solveForConstant(0),
            indeterminateAsOne: solveForConstant(1),
            pointValueUsed: solveForConstant(value),
          },
          solution: [
            tex`For $x < ${a}$ the fraction simplifies to $${formatPolynomial([c, c * a])}$, which approaches $${limit}$.`,
            tex`The other side must approach the same number: $${formatSum([a, 'k'], b)} = ${limit}$.`,
            tex`So $k = ${createFraction(limit - b, a)}$. The value of $f(${a})$ plays no part.`,
          ],
        };
      },
      verify({ formulas: [a, left, , right] }, option) {
        const rightValue = right.evaluate({ x: a.value + 1e-6, k: option.formula.value });
        return isClose(left.evaluate({ x: a.value - 1e-6 }), rightValue, 1e-4);
      },
    },
  ],
};
