import { createFraction, formatOperand, formatSum, math, tex } from '../format.js';
import { solveDifferentialEquation } from '../numerics.js';
import { createOptions } from '../options.js';
import { readSlopeFunction } from '../verifiers.js';

export const EULER_MISCONCEPTIONS = {
  stepSizeOmitted: {
    label: 'Step size left out',
    explanation: tex`You added the whole derivative to $y$ at each step. The derivative is the change per unit of $x$, so multiply it by the step size first.`,
  },
  changeGivenAsValue: {
    label: 'Change in y given as the value',
    explanation: tex`You gave only the change in $y$. Add it to the starting value: $y_{n+1} = y_{n} + h\,f(x_{n}, y_{n})$.`,
  },
  derivativeNotUpdated: {
    label: 'Starting derivative used at every step',
    explanation: tex`You kept the derivative from the starting point throughout, which follows a single tangent. Work it out again at each new point.`,
  },
  newXUsed: {
    label: 'Derivative taken at the new x',
    explanation: tex`You moved $x$ on before finding the derivative. Each step uses the point at its start, $(x_{n}, y_{n})$.`,
  },
  oldYReused: {
    label: 'y not updated in the derivative',
    explanation: tex`You updated $x$ but kept putting the starting $y$ into the derivative. Each step uses the latest estimate of $y$.`,
  },
  extraStep: {
    label: 'One step too many',
    explanation: tex`You took a step from the final $x$-value as well, and so went past it. The number of steps is the change in $x$ divided by the step size.`,
  },
};

/** Returns y at the start and after each Euler step. */
export function listEulerValues(getSlope, [x, y], step, stepCount) {
  const values = [y];
  for (let index = 0; index < stepCount; index += 1) {
    values.push(values[index] + step * getSlope(x + index * step, values[index]));
  }
  return values;
}

/** Returns the Euler estimate, and the estimate that each misconception leads to. */
export function computeEulerEstimates(getSlope, start, step, stepCount) {
  const estimate = (slope, count = stepCount) => listEulerValues(slope, start, step, count).at(-1);
  return {
    correct: estimate(getSlope),
    stepSizeOmitted: estimate((x, y) => getSlope(x, y) / step),
    derivativeNotUpdated: estimate(() => getSlope(...start)),
    newXUsed: estimate((x, y) => getSlope(x + step, y)),
    oldYReused: estimate((x) => getSlope(x, start[1])),
    extraStep: estimate(getSlope, stepCount + 1),
  };
}

/** Follows tangents of the displayed equation from the displayed initial value up to `endX`. */
export function followTangents({ equation, initialValue, step, endX, variables }) {
  const getSlope = readSlopeFunction(equation, variables);
  let [x, y] = [initialValue.numbers[0], initialValue.value];
  while (x < endX - step / 2) [x, y] = [x + step, y + step * getSlope(x, y)];
  return y;
}

/** Returns the estimate for a stem that displays: equation, initial value, step, target. */
export function readEulerEstimate({ formulas: [equation, initialValue, step, target] }, variables) {
  const endX = target.numbers[0];
  return followTangents({ equation, initialValue, step: step.value, endX, variables });
}

export function formatEulerProblem({ dyDx }, slope, [x, y], step) {
  return tex`Let $${dyDx} = ${slope}$ with $y(${x}) = ${y}$. Euler's method is used with step size $${step}$.`;
}

export function createKnownSlopeTemplate({ slopeWord }) {
  return {
    id: 'step-from-known-derivative',
    level: 1,
    generate(random) {
      const [x, y] = [random.drawInteger(0, 3), random.drawInteger(2, 9)];
      const [slope, step] = [random.drawSigned(2, 8), random.drawItem([0.1, 0.2, 0.5])];
      return {
        stem: tex`A solution curve has ${slopeWord} $${slope}$ at $(${x}, ${y})$. Use Euler's method with step size $${step}$ to estimate $y(${x + step})$.`,
        ...createOptions(y + step * slope, {
          stepSizeOmitted: y + slope,
          changeGivenAsValue: step * slope,
          extraStep: y + 2 * step * slope,
        }),
        solution: [
          'Follow the tangent for one step.',
          math`${y} + ${step} \times ${formatOperand(slope)} = ${y + step * slope}`,
        ],
      };
    },
    verify({ formulas: [slope, point, , target] }, option) {
      const end = solveDifferentialEquation(() => slope.value, point.values, target.numbers[0]);
      return option.formula.isEqualTo(end);
    },
  };
}

export function createLinearStepsTemplate(notation, { level, stepCount }) {
  return {
    id: 'steps-from-equation',
    level,
    generate(random) {
      const [a, b] = [random.drawSigned(1, 4), random.drawSigned(1, 3)];
      const start = [random.drawInteger(0, 2), random.drawInteger(1, 5)];
      const step = random.drawItem([0.1, 0.2, 0.5]);
      const getSlope = (x, y) => a * x + b * y;
      const { correct, ...distractors } = computeEulerEstimates(getSlope, start, step, stepCount);
      const values = listEulerValues(getSlope, start, step, stepCount);
      if ([correct, ...Object.values(distractors)].some((y) => Math.abs(y) < 1e-9)) return null;
      return {
        stem: tex`${formatEulerProblem(notation, formatSum([a, 'x'], [b, 'y']), start, step)} Estimate $y(${start[0] + stepCount * step})$.`,
        // A single step has nothing to update, so the two update errors do not apply to it.
        ...createOptions(correct, {
          ...distractors,
          ...(stepCount === 1 && { derivativeNotUpdated: null, oldYReused: null }),
        }),
        solution: values.slice(0, -1).map((y, index) => {
          const x = start[0] + index * step;
          const slope = Number(getSlope(x, y).toFixed(6));
          return tex`At $(${x}, ${y})$ the ${notation.slopeWord} is $${slope}$, so the next $y$ is $${y} + ${step} \times ${formatOperand(slope)} = ${values[index + 1]}$.`;
        }),
      };
    },
    verify: (stem, option) => option.formula.isEqualTo(readEulerEstimate(stem)),
  };
}

export function createUnknownConstantTemplate(notation, level) {
  return {
    id: 'constant-from-estimate',
    level,
    generate(random) {
      const [estimate, b] = [random.drawInteger(2, 20), random.drawItem([1, 2, 4])];
      const [start, step] = [[1, random.drawInteger(1, 4)], 0.5];
      const estimateFor = (constant) =>
        computeEulerEstimates((x, y) => constant * x + b * y, start, step, 2);
      const [atZero, atOne] = [estimateFor(0), estimateFor(1)];

      // Every estimate is linear in k, so two values determine the k that reaches `estimate`.
      const solveFor = (name) =>
        createFraction(estimate - atZero[name], atOne[name] - atZero[name]);
      const k = solveFor('correct');
      const names = ['stepSizeOmitted', 'derivativeNotUpdated', 'newXUsed', 'oldYReused'];
      return {
        stem: tex`${formatEulerProblem(notation, formatSum('kx', [b, 'y']), start, step)} It gives $y(2) \approx ${estimate}$. Find $k$.`,
        ...createOptions(k, Object.fromEntries(names.map((name) => [name, solveFor(name)]))),
        solution: [
          tex`The first step gives $y(1.5) \approx 0.5k + ${start[1] * (1 + b * step)}$.`,
          tex`The second uses $x = 1.5$ and this $y$: $y(2) \approx ${atOne.correct - atZero.correct}k + ${atZero.correct}$.`,
          tex`This equals $${estimate}$ when $k = ${k}$.`,
        ],
      };
    },
    verify: (stem, option) =>
      stem.formulas[3].isEqualTo(readEulerEstimate(stem, { k: option.formula.value })),
  };
}
