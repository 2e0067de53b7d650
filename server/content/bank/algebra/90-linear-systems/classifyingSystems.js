import { createFraction, formatPolynomial, formatSum, math, tex } from '#authoring/format.js';
import { isSameSet, listIntegers } from '#authoring/numerics.js';

import {
  combineRows,
  countSolutions,
  formatSystem,
  readRow,
  readSystem,
} from './augmentedMatrices.js';

const OUTCOMES = [
  { phrase: 'no solutions', solutionCount: 0 },
  { phrase: 'infinitely many solutions', solutionCount: Infinity },
];

const readSolutionCount = ({ text }) =>
  OUTCOMES.find(({ phrase }) => text.includes(phrase)).solutionCount;

/** Draws a singular system whose third row is a combination of the first two. */
function drawDependentRows(random) {
  const drawRow = (leading) => [
    leading,
    random.drawSigned(1, 3),
    random.drawSigned(1, 3),
    random.drawInteger(1, 6),
  ];
  const [first, second] = [drawRow(1), drawRow(random.drawInteger(1, 2))];
  const [p, q] = [random.drawInteger(2, 3), random.drawItem([-1, 1, 2])];
  const third = combineRows([p, first], [q, second]);
  const isValid = first[0] * second[1] !== first[1] * second[0] && !third.includes(0);
  const explanation = tex`The $x$ and $y$ terms of the third equation match $${formatSum([p, 'E_{1}'], [q, 'E_{2}'])}$, where $E_{1}$ and $E_{2}$ are the first two equations.`;
  return isValid ? { first, second, third, explanation } : null;
}

export default {
  id: 'classifying-linear-systems',
  title: 'One, none or infinitely many solutions',
  syllabusCodes: ['AHL 1.16'],
  misconceptions: {
    outcomesSwapped: {
      label: 'None and infinitely many swapped',
      explanation: tex`You mixed up the two special cases. $0 = 0$ is always true and leaves infinitely many solutions, while $0$ equal to a non-zero number leaves none.`,
    },
    zeroConstantAsSpecial: {
      label: 'Zero on the right taken as special',
      explanation: tex`You took a zero on the right as a sign that there is no unique solution. With a non-zero coefficient it just gives $z = 0$; the coefficient is what must be zero.`,
    },
    fractionAsSpecial: {
      label: 'Fraction taken as a special case',
      explanation: tex`You treated an equation without a whole-number answer as special. Any non-zero coefficient gives exactly one value of $z$, even if it is a fraction.`,
    },
    constantsNotChecked: {
      label: 'Right-hand side not checked',
      explanation: tex`You made the coefficients vanish and stopped. That only rules out a unique solution; the right-hand side decides between none and infinitely many.`,
    },
    coefficientCopied: {
      label: 'Coefficient copied without scaling',
      explanation: tex`You made the coefficient equal to the one in the first equation. It must come from the same multiples of the equations as the other coefficients do.`,
    },
    differencesMatched: {
      label: 'Differences matched instead of ratios',
      explanation: tex`You added the same amount to each coefficient. Parallel lines have proportional coefficients, so multiply each by the same factor.`,
    },
    ratioInverted: {
      label: 'Scale factor upside down',
      explanation: tex`You divided by the scale factor where the other coefficient was multiplied by it. Scale both coefficients in the same direction.`,
    },
    rowsAddedUnscaled: {
      label: 'Equations added without multiples',
      explanation: tex`You assumed that the third equation is the plain sum of the other two. Find the multiples that match its $x$ and $y$ terms, and use them for every term.`,
    },
    secondRowIgnored: {
      label: 'Elimination stopped early',
      explanation: tex`You eliminated $x$ from the third equation and read the conditions from what was left. A $y$ term is still there, so eliminate that too first.`,
    },
  },
  templates: [
    {
      id: 'last-equation',
      level: 1,
      generate(random) {
        const [a, b] = random.drawSample([2, 3, 5, 7], 2);
        const { phrase, solutionCount } = random.drawItem(OUTCOMES);
        const [constant, otherConstant] = solutionCount === 0 ? [b, 0] : [0, b];
        const rows = [
          [1, 0, random.drawSigned(1, 4), a],
          [0, 1, random.drawSigned(1, 4), random.drawInteger(1, 9)],
        ];
        return {
          stem: tex`Elimination reduces a system to ${formatSystem(rows)} and a third equation. Which third equation means that there are ${phrase}?`,
          answer: math`0z = ${constant}`,
          distractors: {
            outcomesSwapped: math`0z = ${otherConstant}`,
            zeroConstantAsSpecial: math`${a}z = 0`,
            fractionAsSpecial: math`${a}z = ${b}`,
          },
          solution: [
            tex`$0z = ${constant}$ holds for ${solutionCount === 0 ? 'no' : 'every'} value of $z$.`,
            `So the system has ${phrase}.`,
          ],
        };
      },
      verify: (stem, option) =>
        countSolutions([...readSystem(stem), readRow(option.formula)]) === readSolutionCount(stem),
    },
    {
      id: 'parallel-lines',
      level: 2,
      generate(random) {
        const [a, b, scale] = [
          random.drawInteger(2, 5),
          random.drawSigned(2, 6),
          random.drawInteger(2, 4),
        ];
        const [c, d] = [random.drawInteger(1, 9), random.drawInteger(1, 9)];
        if (d === scale * c) return null;
        return {
          stem: tex`Find the value of $k$ for which this system has no solutions. ${formatSystem([
            [a, b, 0, c],
            [scale * a, 'k', 0, d],
          ])}`,
          answer: math`${scale * b}`,
          distractors: {
            coefficientCopied: math`${b}`,
            differencesMatched: math`${b + (scale - 1) * a}`,
            ratioInverted: math`${createFraction(b, scale)}`,
          },
          solution: [
            tex`Subtract $${scale}$ times the first equation: $(${formatSum('k', -scale * b)})y = ${d - scale * c}$.`,
            tex`This is impossible when $k = ${scale * b}$.`,
          ],
        };
      },
      verify: (stem, option) =>
        countSolutions(readSystem(stem, { k: option.formula.value }), 2) === 0,
    },
    {
      id: 'parameter-in-last-equation',
      level: 3,
      generate(random) {
        const [p, q, r] = random.drawSample([-5, -4, -3, -2, -1, 1, 2, 3, 4, 5], 3);
        const { phrase, solutionCount } = random.drawItem(OUTCOMES);
        const [value, otherValue] = solutionCount === 0 ? [q, p] : [p, q];
        const formatQuadratic = (root) => formatPolynomial([1, -p - root, p * root], 'k');
        const formatFactor = (root) => `(${formatPolynomial([1, -root], 'k')})`;
        return {
          stem: tex`After elimination, two equations give $x$ and $y$ in terms of $z$. The third is $$(${formatQuadratic(q)})z = ${formatQuadratic(r)}$$ Find all $k$ for which there are ${phrase}.`,
          answer: math`${value}`,
          distractors: {
            outcomesSwapped: math`${otherValue}`,
            constantsNotChecked: math`${Math.min(p, q)},\ ${Math.max(p, q)}`,
            zeroConstantAsSpecial: math`${Math.min(p, r)},\ ${Math.max(p, r)}`,
          },
          solution: [
            math`${formatFactor(p)}${formatFactor(q)}z = ${formatFactor(p)}${formatFactor(r)}`,
            tex`$k = ${p}$ gives $0 = 0$, and $k = ${q}$ gives $0 = ${(q - p) * (q - r)}$.`,
            tex`So there are ${phrase} only when $k = ${value}$.`,
          ],
        };
      },
      verify: (stem, option) =>
        isSameSet(
          option.formula.values,
          listIntegers(-6, 6).filter(
            (k) => countSolutions(readSystem(stem, { k }), 1) === readSolutionCount(stem),
          ),
        ),
    },
    {
      id: 'no-unique-solution',
      level: 4,
      generate(random) {
        const system = drawDependentRows(random);
        if (!system) return null;
        const { first, second, third, explanation } = system;
        return {
          stem: tex`Find the value of $k$ for which this system has no unique solution. ${formatSystem([first, second, [third[0], third[1], 'k', random.drawInteger(1, 9)]])}`,
          answer: math`${third[2]}`,
          distractors: {
            rowsAddedUnscaled: math`${first[2] + second[2]}`,
            secondRowIgnored: math`${third[0] * first[2]}`,
            coefficientCopied: math`${first[2]}`,
          },
          solution: [
            explanation,
            tex`Subtracting leaves $(${formatSum('k', -third[2])})z$ on the left, which vanishes when $k = ${third[2]}$.`,
          ],
        };
      },
      verify: (stem, option) => countSolutions(readSystem(stem, { k: option.formula.value })) !== 1,
    },
    {
      id: 'two-parameters',
      level: 5,
      generate(random) {
        const system = drawDependentRows(random);
        if (!system) return null;
        const { first, second, third, explanation } = system;
        const { phrase, solutionCount } = random.drawItem(OUTCOMES);
        const [relation, otherRelation] = solutionCount === 0 ? ['\\ne', '='] : ['=', '\\ne'];
        const formatOption = ([, , k, m], mRelation) => tex`$k = ${k}$ and $m ${mRelation} ${m}$`;
        return {
          stem: tex`Exactly when does this system have ${phrase}? ${formatSystem([first, second, [third[0], third[1], 'k', 'm']])}`,
          answer: formatOption(third, relation),
          distractors: {
            outcomesSwapped: formatOption(third, otherRelation),
            rowsAddedUnscaled: formatOption(combineRows([1, first], [1, second]), relation),
            secondRowIgnored: formatOption(combineRows([third[0], first]), relation),
          },
          solution: [
            explanation,
            tex`Subtracting leaves $(${formatSum('k', -third[2])})z = ${formatSum('m', -third[3])}$.`,
            tex`There are ${phrase} when ${formatOption(third, relation)}.`,
          ],
        };
      },
      verify: (stem, { formulas: [kCondition, mCondition] }) =>
        [mCondition.value, mCondition.value + 1].every((m) => {
          const solutionCount = countSolutions(readSystem(stem, { k: kCondition.value, m }));
          return mCondition.isSatisfiedBy({ m }) === (solutionCount === readSolutionCount(stem));
        }),
    },
  ],
};
