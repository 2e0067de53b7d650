import { createFraction, formatPolynomial, formatSum, math, tex } from '#authoring/format.js';
import { listIntegers } from '#authoring/numerics.js';

import {
  combineRows,
  countSolutions,
  formatEquation,
  formatSystem,
  hasFirstUnknown,
  readRow,
  readSystem,
} from './augmentedMatrices.js';

// A line is written [x0, xRate, y0, yRate]: x = x0 + xRate λ and y = y0 + yRate λ, with z = λ.

const formatLinear = (constant, rate) => formatSum(constant, [rate, '\\lambda']);

const formatLine = ([x0, xRate, y0, yRate]) =>
  tex`$x = ${formatLinear(x0, xRate)}$, $y = ${formatLinear(y0, yRate)}$`;

/** Back-substitutes into x + ay + bz = d and y + cz = e. */
function findLine([, a, b, d], [, , c, e]) {
  return [d - a * e, a * c - b, e, -c];
}

/** Draws two equations in echelon form, and the second before `x` was eliminated from it. */
function drawSystem(random) {
  const first = [1, random.drawSigned(2, 3), random.drawSigned(1, 4), random.drawInteger(1, 7)];
  const reduced = [0, 1, random.drawSigned(1, 3), random.drawSigned(1, 5)];
  const multiplier = random.drawInteger(2, 3);
  const [[, a, b, d], [, , c, e]] = [first, reduced];
  const line = findLine(first, reduced);
  return {
    first,
    reduced,
    multiplier,
    second: combineRows([multiplier, first], [1, reduced]),
    line,
    mistakenLines: {
      signKeptWhenMoved: [d + a * e, a * c + b, e, c],
      bracketPartlyExpanded: [d - a * e, -c - b, e, -c],
      yTermOmitted: [d, -b, e, -c],
      'solving-linear-systems.constantNotScaled': findLine(
        first,
        reduced.with(3, e + (multiplier - 1) * d),
      ),
    },
    steps: [
      tex`Subtract $${multiplier}$ times the first equation from the second: $${formatEquation(reduced)}$.`,
      tex`With $z = \lambda$, back-substitution gives ${formatLine(line)}.`,
    ],
  };
}

const mapLines = (lines, formatOption) =>
  Object.fromEntries(Object.entries(lines).map(([name, line]) => [name, formatOption(line)]));

/** Whether each formula of the option gives its unknown correctly at several values of z = λ. */
const isGeneralSolution = (stem, option) =>
  listIntegers(0, 2).every((lambda) => {
    const optionRows = option.formulas.map((formula) => readRow(formula, { lambda }));
    return countSolutions([...readSystem(stem), [0, 0, 1, lambda], ...optionRows]) > 0;
  });

export default {
  id: 'general-solutions-of-systems',
  title: 'General solution of a system',
  syllabusCodes: ['AHL 1.16'],
  misconceptions: {
    signKeptWhenMoved: {
      label: 'Terms moved without changing sign',
      explanation: tex`You kept the signs when you moved terms across the equals sign. Subtract each term from both sides, so that its sign changes.`,
    },
    parameterSetToZero: {
      label: 'Only one solution found',
      explanation: tex`You dropped the parameter, which gives just the solution with $z = 0$. Keep $\lambda$ in every step, so that all of the solutions are covered.`,
    },
    parameterNotDivided: {
      label: 'Only the constant divided',
      explanation: tex`You divided the constant by the coefficient of $y$ but not the $\lambda$ term. Divide every term.`,
    },
    bracketPartlyExpanded: {
      label: 'Bracket only partly multiplied',
      explanation: tex`When you substituted for $y$, you multiplied only its constant by the number in front of the bracket. That number, with its sign, multiplies the $\lambda$ term too.`,
    },
    yTermOmitted: {
      label: 'y left out when finding x',
      explanation: tex`You found $x$ from the first equation as if $y$ were zero. Substitute the expressions for both $y$ and $z$.`,
    },
    parameterGiven: {
      label: 'Parameter given as the answer',
      explanation: tex`You found $\lambda$ and stopped. Substitute it into the general solution to find what the question asks for.`,
    },
    minimumAtZeroParameter: {
      label: 'Minimum assumed at z = 0',
      explanation: tex`You made one of the three squares zero. The other two change with $\lambda$ as well, so write the whole sum as a quadratic in $\lambda$ and find its vertex.`,
    },
    vertexSignLost: {
      label: 'Sign of the vertex lost',
      explanation: tex`You used $\frac{b}{2a}$ for the vertex of the quadratic. Its minimum is at $\lambda = -\frac{b}{2a}$.`,
    },
    middleTermsNotDoubled: {
      label: 'Middle terms not doubled',
      explanation: tex`You expanded each square with a single middle term. $(p + q\lambda)^{2} = p^{2} + 2pq\lambda + q^{2}\lambda^{2}$.`,
    },
    coefficientIgnored: {
      label: 'Not divided by the coefficient of y',
      explanation: tex`You moved the $\lambda$ term across and stopped. That gives a multiple of $y$, so divide both terms by the coefficient of $y$.`,
    },
  },
  templates: [
    {
      id: 'introduce-parameter',
      level: 1,
      generate(random) {
        const [a, rate, constant] = [
          random.drawInteger(2, 4),
          random.drawSigned(1, 4),
          random.drawSigned(1, 6),
        ];
        const formatOption = (yRate) => math`y = ${formatLinear(constant, yRate)}`;
        return {
          stem: tex`A system with infinitely many solutions reduces to ${formatSystem([[0, a, -a * rate, a * constant]])} Let $z = \lambda$. Find $y$ in terms of $\lambda$.`,
          answer: formatOption(rate),
          distractors: {
            signKeptWhenMoved: formatOption(-rate),
            parameterSetToZero: formatOption(0),
            parameterNotDivided: formatOption(a * rate),
            coefficientIgnored: math`y = ${formatLinear(a * constant, a * rate)}`,
          },
          solution: [math`${a}y = ${formatLinear(a * constant, a * rate)}`, formatOption(rate)],
        };
      },
      verify: isGeneralSolution,
    },
    {
      id: 'back-substitute',
      level: 2,
      generate(random) {
        const { first, reduced, line, mistakenLines } = drawSystem(random);
        const { signKeptWhenMoved, bracketPartlyExpanded, yTermOmitted } = mistakenLines;
        const formatOption = ([x0, xRate]) => math`x = ${formatLinear(x0, xRate)}`;
        const y = formatLinear(line[2], line[3]);
        if (line.includes(0)) return null;
        return {
          stem: tex`Let $z = \lambda$. Find $x$ in terms of $\lambda$. ${formatSystem([first, reduced])}`,
          answer: formatOption(line),
          distractors: mapLines(
            { signKeptWhenMoved, bracketPartlyExpanded, yTermOmitted },
            formatOption,
          ),
          solution: [
            tex`The second equation gives $y = ${y}$.`,
            math`x = ${formatSum(first[3], [-first[1], `(${y})`], [-first[2], '\\lambda'])}`,
            formatOption(line),
          ],
        };
      },
      verify: isGeneralSolution,
    },
    {
      id: 'eliminate-and-parametrise',
      level: 3,
      generate(random) {
        const { first, second, line, mistakenLines, steps } = drawSystem(random);
        if (line.includes(0)) return null;
        const third = combineRows([1, first], [1, second]);
        return {
          stem: tex`This system has infinitely many solutions. Find the general solution with $z = \lambda$. ${formatSystem([first, second, third])}`,
          answer: formatLine(line),
          distractors: mapLines(mistakenLines, formatLine),
          solution: [
            'The third equation is the sum of the first two, so it adds nothing.',
            ...steps,
          ],
        };
      },
      verify: isGeneralSolution,
    },
    {
      id: 'particular-solution',
      level: 4,
      generate(random) {
        const { first, second, line, mistakenLines, steps } = drawSystem(random);
        const lambda = random.drawSigned(2, 5);
        const y = line[2] + line[3] * lambda;
        const formatOption = ([x0, xRate, y0, yRate]) =>
          math`${createFraction(y - y0, yRate)
            .mul(xRate)
            .add(x0)}`;
        if (line.includes(0)) return null;
        return {
          stem: tex`Write the general solution of this system with $z = \lambda$. ${formatSystem([first, second])} Hence find $x$ when $y = ${y}$.`,
          answer: formatOption(line),
          distractors: {
            ...mapLines(mistakenLines, formatOption),
            parameterGiven: math`${lambda}`,
          },
          solution: [
            ...steps,
            tex`$y = ${y}$ when $\lambda = ${lambda}$, and then $x =$ ${formatOption(line)}.`,
          ],
        };
      },
      verify: (stem, option) =>
        hasFirstUnknown([...readSystem(stem), readRow(stem.formulas.at(-1))], option),
    },
    {
      id: 'least-sum-of-squares',
      level: 5,
      generate(random) {
        const { first, second, line, steps } = drawSystem(random);
        const [x0, xRate, y0, yRate] = line;
        const quadratic = [
          xRate ** 2 + yRate ** 2 + 1,
          2 * (x0 * xRate + y0 * yRate),
          x0 ** 2 + y0 ** 2,
        ];
        const lambda = createFraction(-quadratic[1], 2 * quadratic[0]);
        if (line.includes(0) || lambda.d > 3n || quadratic[0] > 30) return null;
        const formatOption = (value) => math`${value.mul(xRate).add(x0)}`;
        return {
          stem: tex`Among all solutions of this system, one makes $x^{2} + y^{2} + z^{2}$ as small as possible. Find its value of $x$. ${formatSystem([first, second])}`,
          answer: formatOption(lambda),
          distractors: {
            minimumAtZeroParameter: math`${x0}`,
            vertexSignLost: formatOption(lambda.neg()),
            middleTermsNotDoubled: formatOption(lambda.div(2)),
            parameterGiven: math`${lambda}`,
          },
          solution: [
            ...steps,
            tex`The sum of squares is $${formatPolynomial(quadratic, '\\lambda')}$, which is least at $\lambda = ${lambda}$.`,
            tex`Then $x =$ ${formatOption(lambda)}.`,
          ],
        };
      },
      // The closest point to the origin is perpendicular to the line's direction, a cross product.
      verify(stem, option) {
        const rows = readSystem(stem);
        const [[a, b, c], [d, e, f]] = rows;
        return hasFirstUnknown([...rows, [b * f - c * e, c * d - a * f, a * e - b * d, 0]], option);
      },
    },
  ],
};
