import {
  createFraction,
  formatPolynomial,
  formatSum,
  formatSurd,
  math,
  tex,
} from '#authoring/format.js';
import { isSameSet } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import {
  formatExterior,
  formatFactored,
  formatInterval,
  formatLinear,
  formatSolutions,
  formatVertexForm,
} from '../formatting.js';
import { findZeros, listsStemRoots, readValues, solvesStemInequality } from '../verifiers.js';

export default {
  id: 'modulus-equations-and-inequalities',
  title: 'Modulus equations and inequalities',
  syllabusCodes: ['AHL 2.16'],
  misconceptions: {
    negativeCaseMissed: {
      label: 'Negative case missed',
      explanation: tex`You removed the bars and solved only that case. The expression inside can be negative too, and then its modulus is minus the expression.`,
    },
    answerNegated: {
      label: 'Plus or minus put on the answer',
      explanation: tex`You solved one case and put $\pm$ on the result. The two signs belong to the whole expression inside the bars, so solve each case separately.`,
    },
    insideSignsMadePositive: {
      label: 'Signs inside the bars made positive',
      explanation: tex`You replaced the bars by turning the minus sign inside into a plus. The modulus acts on the value of the whole expression, and not on each term.`,
    },
    wrongRegion: {
      label: 'Inside and outside confused',
      explanation: tex`You found the critical values but chose the wrong region. Test a value between them in the original inequality.`,
    },
    directionNotReversed: {
      label: 'Inequality not reversed in the second case',
      explanation: tex`You kept the same inequality sign for the negative case. $|u| < k$ means $u < k$ and also $u > -k$.`,
    },
    extraneousRootKept: {
      label: 'Solutions not checked',
      explanation: tex`You kept the result of both cases. A modulus cannot be negative, so a value that makes the other side negative is not a solution.`,
    },
    factorNotSquared: {
      label: 'Outside factor not squared',
      explanation: tex`You squared the brackets but not the number in front of the modulus. Squaring both sides squares every factor.`,
    },
    vertexNotReflected: {
      label: 'Vertex not reflected',
      explanation: tex`You used the height of the original vertex. The modulus reflects the part below the axis, so that vertex becomes a peak with positive height.`,
    },
    interceptUsedAsPeak: {
      label: 'y-intercept used as the peak',
      explanation: tex`You used the height at $x = 0$. The number of solutions changes at the reflected vertex, so complete the square to find it.`,
    },
    vertexPositionUsed: {
      label: 'x-coordinate of the vertex used',
      explanation: tex`You gave the position of the vertex. The constant is the height of a horizontal line, so it must match the height of the peak.`,
    },
    cornerTakenAsSolution: {
      label: 'Zero of the inside given',
      explanation: tex`You solved for where the inside is zero. That is the corner of the graph, where the two cases meet. The second solution makes the inside equal to minus the right-hand side.`,
    },
  },
  templates: [
    {
      id: 'basic-equation',
      level: 1,
      generate(random) {
        const [center, radius] = [random.drawInteger(1, 7), random.drawInteger(2, 9)];
        const roots = [center - radius, center + radius];
        return {
          stem: tex`One solution of $$|x - ${center}| = ${radius}$$ is $x = ${roots[1]}$. Find the other solution, if there is one.`,
          answer: math`x = ${roots[0]}`,
          distractors: {
            negativeCaseMissed: 'There is no other solution',
            answerNegated: math`x = ${-roots[1]}`,
            cornerTakenAsSolution: math`x = ${center}`,
          },
          solution: [
            tex`The inside can also be negative: $x - ${center} = ${-radius}$.`,
            math`x = ${roots[0]}`,
          ],
        };
      },
      verify: (stem, option) =>
        isSameSet(
          [stem.formulas[1].value, ...readValues(option)],
          findZeros(stem.formula.toResidual()),
        ),
    },
    {
      id: 'basic-inequality',
      level: 2,
      generate(random) {
        const [a, center, radius] = [
          random.drawInteger(2, 4),
          random.drawSigned(1, 4),
          random.drawInteger(2, 6),
        ];
        const bounds = [center - radius, center + radius];
        const inside = formatLinear(a, -a * center);
        if (bounds[1] <= 0) return null;
        return {
          stem: tex`Solve $$|${inside}| < ${a * radius}$$`,
          answer: formatInterval(bounds),
          distractors: {
            answerNegated: formatInterval([-bounds[1], bounds[1]]),
            wrongRegion: formatExterior(bounds),
            directionNotReversed: tex`$x < ${bounds[0]}$ or $x < ${bounds[1]}$`,
          },
          solution: [
            math`${-a * radius} < ${inside} < ${a * radius}`,
            math`${a * bounds[0]} < ${a}x < ${a * bounds[1]}`,
            formatInterval(bounds),
          ],
        };
      },
      verify: solvesStemInequality,
    },
    {
      id: 'equation-with-extraneous-root',
      level: 3,
      generate(random) {
        const [center, m, c] = [
          random.drawInteger(1, 8),
          random.drawInteger(2, 4),
          random.drawSigned(1, 9),
        ];
        const [root, extraneous] = [
          createFraction(center - c, m + 1),
          createFraction(-center - c, m - 1),
        ];
        if (m * center + c <= 0) return null;
        return {
          stem: tex`Solve $$|x - ${center}| = ${formatLinear(m, c)}$$`,
          ...createOptions(
            [root],
            {
              extraneousRootKept: [root, extraneous],
              negativeCaseMissed: [extraneous],
              insideSignsMadePositive: [createFraction(center - c, m - 1)],
            },
            formatSolutions,
          ),
          solution: [
            tex`$x - ${center} = ${formatLinear(m, c)}$ gives $x = ${extraneous}$. The right-hand side is then $${extraneous.mul(m).add(c)}$, so reject it.`,
            tex`$${center} - x = ${formatLinear(m, c)}$ gives $x = ${root}$, and both sides equal $${root.mul(m).add(c)}$.`,
          ],
        };
      },
      verify: listsStemRoots,
    },
    {
      id: 'modulus-on-both-sides',
      level: 4,
      generate(random) {
        const [p, third] = [random.drawSigned(1, 5), random.drawSigned(1, 2)];
        const q = p + 3 * third;
        const bounds = [p + 2 * third, p + 6 * third];
        const [left, right] = [formatLinear(1, -p), formatLinear(1, -q)];
        if (q === 0) return null;
        return {
          stem: tex`Solve $$|${left}| > 2|${right}|$$`,
          answer: formatInterval(bounds),
          distractors: {
            wrongRegion: formatExterior(bounds),
            negativeCaseMissed: math`x < ${bounds[1]}`,
            factorNotSquared: math`${formatSum(2 * q - p, `-${formatSurd(2, Math.abs(q - p))}`)} < x < ${formatSum(2 * q - p, formatSurd(2, Math.abs(q - p)))}`,
          },
          solution: [
            tex`Neither side is negative, so square: $(${left})^{2} > 4(${right})^{2}$.`,
            tex`This simplifies to $${formatFactored(3, bounds)} < 0$.`,
            formatInterval(bounds),
          ],
        };
      },
      verify: solvesStemInequality,
    },
    {
      id: 'constant-for-three-solutions',
      level: 5,
      generate(random) {
        const [a, h, depth] = [
          random.drawInteger(1, 2),
          random.drawSigned(1, 4),
          random.drawInteger(2, 15),
        ];
        const c = a * h ** 2 - depth;
        return {
          stem: tex`Find the value of $k$ for which this equation has exactly three solutions. $$\left|${formatPolynomial([a, -2 * a * h, c])}\right| = k$$`,
          ...createOptions(depth, {
            vertexNotReflected: -depth,
            interceptUsedAsPeak: Math.abs(c),
            vertexPositionUsed: h,
          }),
          solution: [
            tex`The inside is $${formatVertexForm(a, h, -depth)}$, with least value $${-depth}$.`,
            tex`The modulus reflects this dip into a peak of height $${depth}$.`,
            tex`The line $y = ${depth}$ touches the peak and crosses both outer arms, so $k = ${depth}$.`,
          ],
        };
      },
      // An odd count of solutions needs a tangency: 4 crossings just below k, and 2 just above.
      verify(stem, option) {
        const countCrossings = (offset) =>
          findZeros(stem.formula.toResidual('x', { k: option.formula.value + offset })).length;
        return countCrossings(-0.3) === 4 && countCrossings(0.3) === 2;
      },
    },
  ],
};
