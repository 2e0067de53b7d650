import { formatExponential, IB_NOTATION } from '#authoring/calculusNotation.js';
import {
  createFraction,
  formatFixed,
  formatSignificant,
  formatTable,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { solveDifferentialEquation } from '#authoring/numerics.js';
import { createRoundedOptions } from '#authoring/options.js';
import {
  computeEulerEstimates,
  createKnownSlopeTemplate,
  createLinearStepsTemplate,
  createUnknownConstantTemplate,
  EULER_MISCONCEPTIONS,
  formatEulerProblem,
  listEulerValues,
  readEulerEstimate,
} from '#authoring/sharedTemplates/eulerTemplates.js';
import { readSlopeFunction } from '#authoring/verifiers.js';

export default {
  id: 'eulers-method',
  title: 'Euler’s method',
  syllabusCodes: ['AHL 5.18'],
  misconceptions: {
    ...EULER_MISCONCEPTIONS,
    dividedByEstimate: {
      label: 'Error compared with the estimate',
      explanation: tex`You divided the error by the Euler estimate. A percentage error is measured against the exact value.`,
    },
  },
  templates: [
    createKnownSlopeTemplate(IB_NOTATION),
    createLinearStepsTemplate(IB_NOTATION, { level: 2, stepCount: 1 }),
    {
      id: 'four-steps',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [a, step] = [random.drawInteger(1, 4), random.drawItem([0.1, 0.2, 0.25])];
        const start = [random.drawInteger(1, 2), random.drawInteger(1, 5)];
        const getSlope = (x, y) => a * x * Math.sqrt(y);
        const { correct, ...distractors } = computeEulerEstimates(getSlope, start, step, 4);
        const values = listEulerValues(getSlope, start, step, 4);
        return {
          stem: tex`${formatEulerProblem(IB_NOTATION, formatTerm(a, 'x\\sqrt{y}'), start, step)} Estimate $y(${start[0] + 4 * step})$.`,
          ...createRoundedOptions(correct, distractors),
          solution: [
            tex`Use $y_{n+1} = y_{n} + ${formatTerm(step * a, 'x_{n}\\sqrt{y_{n}}')}$ four times.`,
            formatTable([
              ['$x$', '$y$'],
              ...values.map((y, index) => [start[0] + index * step, math`${formatFixed(y, 4)}`]),
            ]),
            tex`The estimate is $${formatSignificant(correct)}$.`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isRoundedFrom(readEulerEstimate(stem)),
    },
    createUnknownConstantTemplate(IB_NOTATION, 4),
    {
      id: 'percentage-error',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [a, step] = [random.drawInteger(1, 3), random.drawItem([0.1, 0.2])];
        const [start, stepCount] = [[1, random.drawInteger(2, 5)], random.drawInteger(3, 4)];
        const endX = 1 + stepCount * step;
        const exact = start[1] * Math.exp((a * (endX ** 2 - 1)) / 2);
        const estimates = computeEulerEstimates((x, y) => a * x * y, start, step, stepCount);
        const getError = (estimate, base = exact) => (100 * Math.abs(estimate - exact)) / base;
        const error = getError(estimates.correct);
        return {
          stem: tex`${formatEulerProblem(IB_NOTATION, formatTerm(a, 'xy'), start, step)} Solve the equation exactly, and find the percentage error in the Euler estimate of $y(${endX})$.`,
          ...createRoundedOptions(error, {
            dividedByEstimate: getError(estimates.correct, estimates.correct),
            derivativeNotUpdated: getError(estimates.derivativeNotUpdated),
            newXUsed: getError(estimates.newXUsed),
            oldYReused: getError(estimates.oldYReused),
          }),
          solution: [
            tex`After $${stepCount}$ steps the estimate is $${formatFixed(estimates.correct, 4)}$.`,
            tex`Separating the variables gives $y = ${start[1]}${formatExponential(createFraction(a, 2), '(x^{2} - 1)')}$, so $y(${endX}) = ${formatFixed(exact, 4)}$.`,
            tex`The difference is $${formatSignificant(error)}\%$ of the exact value.`,
          ],
        };
      },
      verify(stem, option) {
        const [equation, initialValue, , target] = stem.formulas;
        const getSlope = readSlopeFunction(equation);
        const exact = solveDifferentialEquation(getSlope, initialValue.numbers, target.numbers[0]);
        return option.formula.isRoundedFrom(100 * Math.abs(readEulerEstimate(stem) / exact - 1));
      },
    },
  ],
};
