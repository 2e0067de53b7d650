import { createDiagram, plotParametric } from '#authoring/figures.js';
import { formatFixed, formatOperand, formatSignificant, math, tex } from '#authoring/format.js';
import { listIntegers, sumValues } from '#authoring/numerics.js';

import { hasStemValue } from '../stemVerifiers.js';
import { formatSequence, listGeometricTerms } from './sequenceTerms.js';

const computeSum = (a, r, n) => (a * (r ** n - 1)) / (r - 1);

/** Draws the first drop and three rebounds, in units of the drop's height. */
function createBounceFigure(height, ratio) {
  const elements = [
    { type: 'segment', from: [-0.3, 0], to: [3.6, 0], tone: 'muted' },
    {
      type: 'segment',
      from: [0, 0],
      to: [0, 1],
      isDashed: true,
      tone: 'muted',
      label: `${height} m`,
      position: 'left',
    },
    { type: 'point', at: [0, 1] },
    plotParametric((t) => [t / 2, 1 - t * t], [0, 1]),
    ...[1, 2, 3].map((index) =>
      plotParametric((t) => [index + t / 2, ratio ** index * (1 - t * t)], [-1, 1]),
    ),
  ];
  return createDiagram({
    description: `A ball falls ${height} metres and rebounds to a lower height after each bounce. Its vertical path is spread sideways to show the first three rebounds.`,
    points: [
      [-0.3, 0],
      [3.6, 1],
    ],
    elements,
  });
}

export default {
  id: 'geometric-series',
  title: 'Geometric series',
  syllabusCodes: ['SL 1.3'],
  misconceptions: {
    termForSum: {
      label: 'Term used instead of the sum',
      explanation: tex`You used the formula for a single term. A total needs all of the terms: $S_{n} = \frac{u_{1}(r^{n} - 1)}{r - 1}$.`,
    },
    oneTermShort: {
      label: 'Sum one term short',
      explanation: tex`You used an exponent one less than the number of terms, which leaves out the last term. In the sum formula, the exponent is the full number of terms.`,
    },
    arithmeticFormulaUsed: {
      label: 'Arithmetic sum formula used',
      explanation: tex`You multiplied the mean of the first and last terms by the number of terms. That works only for equal differences; a geometric series has its own formula.`,
    },
    coefficientAsFirstTerm: {
      label: 'Coefficient taken as the first term',
      explanation: tex`You used the number in front of the power as the first term. Substitute the lower limit of the $\sum$ to find the first term.`,
    },
    upperLimitAsCount: {
      label: 'Upper limit used as the number of terms',
      explanation: tex`You took the upper limit as the number of terms. From $k = p$ to $k = q$ there are $q - p + 1$ terms.`,
    },
    roundedDown: {
      label: 'Rounded down too soon',
      explanation: tex`You rounded $n$ down. At that point the total is still below the target, so take the next whole number.`,
    },
    reboundsCountedOnce: {
      label: 'Each bounce counted once',
      explanation: tex`You added each height once. After a bounce the ball goes up and comes down again, so each rebound height counts twice.`,
    },
    firstDropDoubled: {
      label: 'First drop counted twice',
      explanation: tex`You doubled every height, including the first. The ball only falls through the first height, so count that one once.`,
    },
    extraReboundCounted: {
      label: 'One rebound too many',
      explanation: tex`You counted a rebound for every impact. The journey ends at the last impact, so there is one rebound fewer.`,
    },
  },
  templates: [
    {
      id: 'choose-formula',
      level: 1,
      generate(random) {
        const [a, r] = [random.drawItem([2, 6, 7, 8]), random.drawInteger(3, 5)];
        const n = random.drawInteger(8, 15);
        return {
          stem: tex`Which expression gives the sum of the first $${n}$ terms of this geometric sequence? $$${formatSequence(listGeometricTerms(a, r, 3))}$$`,
          answer: math`\frac{${a}(${r}^{${n}} - 1)}{${r} - 1}`,
          distractors: {
            termForSum: math`${a} \times ${r}^{${n - 1}}`,
            oneTermShort: math`\frac{${a}(${r}^{${n - 1}} - 1)}{${r} - 1}`,
            arithmeticFormulaUsed: math`\frac{${n}(${a} + ${a} \times ${r}^{${n - 1}})}{2}`,
          },
          solution: [
            math`S_{n} = \frac{u_{1}(r^{n} - 1)}{r - 1}`,
            tex`Here $u_{1} = ${a}$, $r = ${r}$ and $n = ${n}$.`,
          ],
        };
      },
      verify: ({ numbers: [count, first, second] }, option) =>
        option.formula.isEqualTo(sumValues(listGeometricTerms(first, second / first, count))),
    },
    {
      id: 'partial-sum',
      level: 2,
      allowsCalculator: true,
      generate(random) {
        const [a, r] = [random.drawInteger(2, 9), random.drawItem([-3, -2, 3, 4])];
        const n = random.drawInteger(6, 8);
        const sum = computeSum(a, r, n);
        return {
          stem: tex`A geometric sequence has first term $${a}$ and common ratio $${r}$. Find the sum of its first $${n}$ terms.`,
          answer: math`${sum}`,
          distractors: {
            termForSum: math`${a * r ** (n - 1)}`,
            oneTermShort: math`${computeSum(a, r, n - 1)}`,
            arithmeticFormulaUsed: math`${(n * (a + a * r ** (n - 1))) / 2}`,
            'geometric-sequences.ratioSignLost': r < 0 ? math`${computeSum(a, -r, n)}` : null,
          },
          solution: [
            math`S_{${n}} = \frac{${a}(${formatOperand(r)}^{${n}} - 1)}{${r} - 1}`,
            math`= ${sum}`,
          ],
        };
      },
      verify: ({ numbers }, option) =>
        option.formula.isEqualTo(sumValues(listGeometricTerms(...numbers))),
    },
    {
      id: 'sigma-sum',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [a, r] = [random.drawInteger(4, 9), random.drawInteger(2, 3)];
        const [from, n] = [random.drawInteger(2, 4), random.drawInteger(5, 7)];
        const [to, first] = [from + n - 1, a * r ** from];
        return {
          stem: tex`Find the value of $$\sum_{k=${from}}^{${to}} (${a} \times ${r}^{k})$$`,
          answer: math`${computeSum(first, r, n)}`,
          distractors: {
            coefficientAsFirstTerm: math`${computeSum(a, r, n)}`,
            upperLimitAsCount: math`${computeSum(first, r, to)}`,
            oneTermShort: math`${computeSum(first, r, n - 1)}`,
            termForSum: math`${a * r ** to}`,
          },
          solution: [
            tex`The first term is $${a} \times ${r}^{${from}} = ${first}$, and there are $${n}$ terms with $r = ${r}$.`,
            math`\frac{${first}(${r}^{${n}} - 1)}{${r} - 1} = ${computeSum(first, r, n)}`,
          ],
        };
      },
      verify: hasStemValue,
    },
    {
      id: 'weeks-to-total',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [a, rate] = [random.drawInteger(8, 20), random.drawInteger(5, 12)];
        const target = 50 * random.drawInteger(6, 16);
        const ratio = 1 + rate / 100;
        const power = 1 + (target * (ratio - 1)) / a;
        const weeks = Math.log(power) / Math.log(ratio);
        return {
          stem: tex`Ravi runs $${a}$ km in week 1. Each week he runs $${rate}\%$ further than the week before. In which week does his total distance first exceed $${target}$ km?`,
          answer: math`${Math.ceil(weeks)}`,
          distractors: {
            roundedDown: math`${Math.floor(weeks)}`,
            oneTermShort: math`${Math.ceil(weeks) + 1}`,
            termForSum: math`${Math.ceil(Math.log(target / a) / Math.log(ratio)) + 1}`,
          },
          solution: [
            math`\frac{${a}(${ratio}^{n} - 1)}{${rate / 100}} > ${target}`,
            tex`The two sides are equal when $n \approx ${formatFixed(weeks, 3)}$.`,
            tex`The total first exceeds $${target}$ km in week $${Math.ceil(weeks)}$.`,
          ],
        };
      },
      verify: ({ formulas: [first, rate, target] }, option) =>
        option.formula.isEqualTo(
          listIntegers(1, 60).find(
            (n) =>
              sumValues(listGeometricTerms(first.value, 1 + rate.numbers[0] / 100, n)) >
              target.value,
          ),
        ),
    },
    {
      id: 'bouncing-ball',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [height, percentage] = [random.drawInteger(2, 9), 5 * random.drawInteger(14, 18)];
        const [n, r] = [random.drawInteger(5, 9), percentage / 100];
        const getDistance = (reboundCount) => height + 2 * computeSum(height * r, r, reboundCount);
        const formatOption = (distance) => tex`$${formatSignificant(distance)}$ m`;
        return {
          stem: tex`A ball is dropped vertically from $${height}$ m. After each bounce it rises to $${percentage}\%$ of its previous height. Find the total vertical distance it has travelled when it hits the ground for the $${n}$th time.`,
          figure: createBounceFigure(height, r),
          answer: formatOption(getDistance(n - 1)),
          distractors: {
            reboundsCountedOnce: formatOption(computeSum(height, r, n)),
            firstDropDoubled: formatOption(2 * computeSum(height, r, n)),
            extraReboundCounted: formatOption(getDistance(n)),
          },
          solution: [
            tex`The ball falls $${height}$ m, then makes $${n - 1}$ rebounds, each up and down. The first rebound is $${height * r}$ m high.`,
            math`${height} + 2 \times \frac{${height * r}(1 - ${r}^{${n - 1}})}{1 - ${r}} \approx ${formatSignificant(getDistance(n - 1))}`,
          ],
        };
      },
      verify({ numbers: [height, percentage, impactCount] }, option) {
        const falls = listGeometricTerms(height, percentage / 100, impactCount);
        return option.formula.isRoundedFrom(sumValues([...falls, ...falls.slice(1)]));
      },
    },
  ],
};
