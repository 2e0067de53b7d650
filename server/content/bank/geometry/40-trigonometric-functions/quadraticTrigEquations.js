import {
  createFraction,
  formatFixed,
  formatRadians,
  formatSignificant,
  formatSum,
  math,
  tex,
} from '#authoring/format.js';
import {
  findRoots,
  isSameSet,
  listIntegers,
  sumValues,
  toDegrees,
  toRadians,
} from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import {
  getArcsine,
  getArctangent,
  getSecondSolution,
  listExactSolutions,
} from '../trigonometry.js';
import {
  createMeasureOptions,
  formatDegreeOption,
  formatExact,
  formatFunction,
  formatRadianOption,
  formatUnrounded,
  isRoundedOption,
  solveInInterval,
} from '../trigonometryAnswers.js';

const SECOND_SOLUTION_OMITTED = 'trig-equations.secondSolutionOmitted';

const isLargestSolution = ({ formulas: [equation, interval] }, option) =>
  isRoundedOption(option, toDegrees(solveInInterval(equation, interval).at(-1)));

/** Draws the factors (ps - q)(s + r), of which only the first has a root between -1 and 1. */
function drawFactors(random) {
  const [p, q] = random.drawItem([
    [3, 1],
    [3, 2],
    [4, 1],
    [4, 3],
    [5, 2],
    [5, 3],
    [5, 4],
  ]);
  return { p, q, r: random.drawInteger(2, 4) };
}

export default {
  id: 'quadratic-trig-equations',
  title: 'Quadratic trigonometric equations',
  syllabusCodes: ['SL 3.8', 'SL 3.6'],
  misconceptions: {
    impossibleRootKept: {
      label: 'Impossible value kept',
      explanation: tex`You kept both roots of the quadratic. Sine and cosine lie between $-1$ and $1$, so a root outside that range gives no angle.`,
    },
    factorSignsKept: {
      label: 'Roots given the signs in the factors',
      explanation: tex`You read each root with the sign that it has in its bracket. Set the bracket equal to zero and solve: $s + 2 = 0$ gives $s = -2$.`,
    },
    coefficientIgnored: {
      label: 'Coefficient in the factor ignored',
      explanation: tex`You read a root straight from the number in its bracket. The ratio has a coefficient there, so $ps - q = 0$ gives $s = \frac{q}{p}$.`,
    },
    negativeRootOmitted: {
      label: 'Negative square root left out',
      explanation: tex`You took only the positive square root. The negative root gives solutions too, in the other two quadrants.`,
    },
    rootOmitted: {
      label: 'Square root not taken',
      explanation: tex`You used the value of the squared ratio as the ratio itself. Take both square roots before you find the angles.`,
    },
    dividedByRatio: {
      label: 'Divided by a ratio that can be zero',
      explanation: tex`You cancelled $\cos x$ from both sides, which loses the solutions where it is zero. Move everything to one side and factorise instead.`,
    },
    bracketNotExpanded: {
      label: 'Only the first term multiplied',
      explanation: tex`You replaced $a\cos^2 x$ by $a - \sin^2 x$. The coefficient multiplies the whole identity: $a(1 - \sin^2 x) = a - a\sin^2 x$.`,
    },
    extremeRootRejected: {
      label: 'A root of 1 or −1 rejected',
      explanation: tex`You rejected the root $1$ or $-1$. Sine and cosine do reach those values, once in each turn, so include those angles.`,
    },
    firstTurnOnly: {
      label: 'Stopped after one turn',
      explanation: tex`You listed the solutions only as far as $2\pi$. The interval is longer, so add $2\pi$ to each solution for as long as it stays inside.`,
    },
  },
  templates: [
    {
      id: 'possible-ratio',
      level: 1,
      generate(random) {
        // With q = 1 the value read from the bracket is itself a possible ratio.
        const [p, q, r] = [random.drawInteger(2, 6), 1, random.drawInteger(2, 5)];
        const ratio = `${formatFunction(random.drawItem(['sin', 'cos']))} x`;
        const root = createFraction(q, p);
        return {
          stem: tex`A real number $x$ satisfies $$(${p}${ratio} - ${q})(${ratio} + ${r}) = 0$$ Find all possible values of $${ratio}$.`,
          ...createOptions(
            [root],
            {
              impossibleRootKept: [root, -r],
              factorSignsKept: [root.neg()],
              coefficientIgnored: [q],
            },
            (values) => values.map((value) => math`${value}`).join(' or '),
          ),
          solution: [
            tex`The factors give $${ratio} = ${root}$ or $${ratio} = ${-r}$.`,
            tex`$${ratio}$ lies between $-1$ and $1$, so only $${root}$ is possible.`,
          ],
        };
      },
      verify({ formulas: [, equation, ratio] }, option) {
        const values = findRoots(equation.toResidual(), 0, 2 * Math.PI, 37).map(ratio.toFunction());
        return isSameSet(
          values,
          option.formulas.map(({ value }) => value),
        );
      },
    },
    {
      id: 'squared-ratio',
      level: 2,
      allowsCalculator: true,
      generate(random) {
        const { p, q } = drawFactors(random);
        const name = random.drawItem(['sin', 'tan']);
        const getAngle = name === 'sin' ? getArcsine : getArctangent;
        const angle = getAngle(Math.sqrt(q / p));
        const getSecond = (first) => getSecondSolution(name, first);
        return {
          stem: tex`Find the largest solution of $$${p}${formatFunction(name)}^2 x = ${q}$$ for $0^\circ \le x \le 360^\circ$.`,
          ...createMeasureOptions('°', {
            answer: 360 - angle,
            negativeRootOmitted: getSecond(angle),
            rootOmitted: getSecond(getAngle(q / p)),
            [SECOND_SOLUTION_OMITTED]: name === 'sin' ? 180 + angle : 180 - angle,
          }),
          solution: [
            tex`$${formatFunction(name)} x = \pm\sqrt{${createFraction(q, p)}}$, so there is a solution in every quadrant.`,
            tex`The reference angle is about $${formatUnrounded(angle)}^\circ$.`,
            tex`The largest solution is $360^\circ$ minus that, ${formatDegreeOption(360 - angle)}.`,
          ],
        };
      },
      verify: isLargestSolution,
    },
    {
      id: 'common-factor',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [a, b] = [random.drawInteger(3, 9), random.drawInteger(2, 7)];
        if (b >= a) return null;
        const [angle, wrongAngle] = [getArcsine(b / (2 * a)), getArcsine(b / a)];
        const formatAngles = (angles) =>
          angles.map((value) => math`${formatFixed(value, 0)}^\circ`).join(', ');
        return {
          stem: tex`Solve $$${a}\sin 2x = ${b}\cos x$$ for $0^\circ \le x \le 180^\circ$, to the nearest degree.`,
          ...createOptions(
            [angle, 90, 180 - angle],
            {
              dividedByRatio: [angle, 180 - angle],
              'trig-identities.twoOmitted': [wrongAngle, 90, 180 - wrongAngle],
              [SECOND_SOLUTION_OMITTED]: [angle, 90],
              'trig-identities.ratioDoubled': [getArctangent(b / (2 * a))],
            },
            formatAngles,
          ),
          solution: [
            tex`$\sin 2x = 2\sin x\cos x$, so $\cos x\,(${2 * a}\sin x - ${b}) = 0$.`,
            tex`$\cos x = 0$ gives $90^\circ$.`,
            tex`$\sin x = ${createFraction(b, 2 * a)}$ gives ${formatAngles([angle, 180 - angle])}.`,
          ],
        };
      },
      verify: ({ formulas: [equation, interval] }, option) =>
        isSameSet(
          option.numbers,
          solveInInterval(equation, interval).map((x) => Math.round(toDegrees(x))),
        ),
    },
    {
      id: 'use-pythagorean-identity',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const { p, q, r } = drawFactors(random);
        const [b, c] = [p * r - q, q * r];
        const angle = getArcsine(q / p);
        return {
          stem: tex`Find the largest solution of $$${p}\cos^2 x = ${formatSum([b, '\\sin x'], p - c)}$$ for $0^\circ \le x \le 360^\circ$.`,
          ...createMeasureOptions('°', {
            answer: 180 - angle,
            factorSignsKept: 360 - angle,
            [SECOND_SOLUTION_OMITTED]: angle,
            'trig-equations.tangentSymmetryUsed': 180 + angle,
            bracketNotExpanded: 180 - getArcsine((-b + Math.sqrt(b ** 2 + 4 * c)) / 2),
          }),
          solution: [
            tex`Replace $\cos^2 x$ by $1 - \sin^2 x$: $${formatSum([p, '\\sin^2 x'], [b, '\\sin x'], -c)} = 0$.`,
            tex`$(${p}\sin x - ${q})(\sin x + ${r}) = 0$, and only $\sin x = ${createFraction(q, p)}$ is possible.`,
            tex`$x \approx ${formatSignificant(angle)}^\circ$ or $${formatSignificant(180 - angle)}^\circ$.`,
          ],
        };
      },
      verify: isLargestSolution,
    },
    {
      id: 'sum-of-solutions',
      level: 5,
      generate(random) {
        const name = random.drawItem(['sin', 'cos']);
        const roots = [random.drawItem([-0.5, 0.5]), random.drawItem([-1, 1])];
        const end = 180 * random.drawInteger(3, 5);
        const ratio = `${formatFunction(name)} x`;
        const [b, c] = [-2 * (roots[0] + roots[1]), 2 * roots[0] * roots[1]];
        const sign = name === 'cos' ? 1 : -1;
        const listAngles = (value, to = end) => listExactSolutions(name, value, 0, to);
        const sumAngles = (values, to) =>
          sumValues(values.flatMap((value) => listAngles(value, to)));
        return {
          stem: tex`Find the sum of all the solutions of $$${formatSum('\\cos 2x', [sign * b, ratio], sign * (c + 1))} = 0$$ for $0 \le x \le ${formatRadians(end)}$.`,
          ...createOptions(
            sumAngles(roots),
            {
              factorSignsKept: sumAngles(roots.map((root) => -root)),
              extremeRootRejected: sumAngles([roots[0]]),
              firstTurnOnly: sumAngles(roots, 360),
            },
            formatRadianOption,
          ),
          solution: [
            tex`Use $\cos 2x = ${name === 'cos' ? '2\\cos^2 x - 1' : '1 - 2\\sin^2 x'}$ to get $${formatSum([2, `${formatFunction(name)}^2 x`], [b, ratio], c)} = 0$.`,
            ...roots.map(
              (root) =>
                tex`$${ratio} = ${formatExact(root)}$ gives ${listAngles(root).map(formatRadianOption).join(', ')}.`,
            ),
            tex`The sum is $${formatRadians(sumAngles(roots))}$.`,
          ],
        };
      },
      // Substitutes every multiple of 30°, because the graph only touches zero at some solutions.
      verify({ formulas: [equation, interval] }, option) {
        const candidates = listIntegers(0, 36).map((index) => toRadians(30 * index));
        const solutions = candidates.filter(
          (x) => interval.isSatisfiedBy({ x }) && equation.isSatisfiedBy({ x }),
        );
        return option.formula.isEqualTo(sumValues(solutions));
      },
    },
  ],
};
