import { AP_NOTATION } from '#authoring/apNotation.js';
import { createFaultyStepVariant, isFirstErrorCorrected } from '#authoring/faultySteps.js';
import { formatOperand, formatSum, formatTable, math, tex } from '#authoring/format.js';
import { isClose, solveDifferentialEquation, sumValues } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';
import {
  computeEulerEstimates,
  createKnownSlopeTemplate,
  createLinearStepsTemplate,
  createUnknownConstantTemplate,
  EULER_MISCONCEPTIONS,
  followTangents,
  formatEulerProblem,
  readEulerEstimate,
} from '#authoring/sharedTemplates/eulerTemplates.js';
import { estimateHigherDerivative, readSlopeFunction } from '#authoring/verifiers.js';

export default {
  id: 'bc-eulers-method',
  title: 'Euler’s method and its error',
  syllabusCodes: ['BC 7.5'],
  misconceptions: {
    ...EULER_MISCONCEPTIONS,
    concavityReversed: {
      label: 'Concavity read the wrong way',
      explanation: tex`You put the tangent on the wrong side of the curve. Tangents lie below a curve that is concave up, which gives an underestimate, and above one that is concave down.`,
    },
    slopeSignUsed: {
      label: 'Error judged from the first derivative',
      explanation: tex`You judged the error by whether the solution rises or falls. What matters is how it bends away from its tangent, which is the sign of $y''$.`,
    },
    chainFactorOmitted: {
      label: 'y treated as a constant in y″',
      explanation: tex`You differentiated only the $x$ term to find $y''$. The $y$ term changes too, and contributes a multiple of $\frac{dy}{dx}$.`,
    },
  },
  templates: [
    createKnownSlopeTemplate(AP_NOTATION),
    {
      id: 'steps-from-table',
      level: 2,
      generate(random) {
        const [x, y] = [random.drawInteger(0, 3), random.drawInteger(2, 9)];
        const step = random.drawItem([0.2, 0.5, 2]);
        const slopes = random.drawSample([-4, -3, -2, 1, 2, 3, 4, 6], 3);
        const getSlope = (input) => slopes[Math.round((input - x) / step)];
        const { correct, ...estimates } = computeEulerEstimates(getSlope, [x, y], step, 2);
        const table = formatTable([
          ['$x$', x, x + step, x + 2 * step],
          ["$f'(x)$", ...slopes],
        ]);
        return {
          stem: tex`Given $f(${x}) = ${y}$, use Euler's method with two equal steps to estimate $f(${x + 2 * step})$.${table}`,
          ...createOptions(correct, { ...estimates, oldYReused: null }),
          solution: [
            math`f(${x + step}) \approx ${y} + ${step} \times ${formatOperand(slopes[0])} = ${y + step * slopes[0]}`,
            math`f(${x + 2 * step}) \approx ${y + step * slopes[0]} + ${step} \times ${formatOperand(slopes[1])} = ${correct}`,
          ],
        };
      },
      // When the slope depends only on x, Euler's method is a left Riemann sum.
      verify({ formulas: [initialValue], rows }, option) {
        const [inputs, slopes] = rows.map((row) => row.slice(1).map((cell) => cell.formula.value));
        const areas = inputs.slice(1).map((x, index) => (x - inputs[index]) * slopes[index]);
        return option.formula.isEqualTo(initialValue.value + sumValues(areas));
      },
    },
    createLinearStepsTemplate(AP_NOTATION, { level: 3, stepCount: 2 }),
    {
      id: 'faulty-step-in-estimate',
      level: 3,
      generate(random) {
        const [a, b] = [2 * random.drawSigned(1, 2), random.drawItem([1, 2, 3])];
        const [startY, step] = [2 * random.drawInteger(1, 4), 0.5];
        const getSlope = (x, y) => a * x + b * y;
        const listValues = ([isStepOmitted, isOldYReused, isChangeGiven]) => {
          const middleY = startY + (isStepOmitted ? 1 : step) * getSlope(1, startY);
          const slope = getSlope(1 + step, isOldYReused ? startY : middleY);
          return [middleY, slope, (isChangeGiven ? 0 : middleY) + step * slope];
        };
        const [middleY, slope] = listValues([]);
        return createFaultyStepVariant(random, {
          task: `${formatEulerProblem(AP_NOTATION, formatSum([a, 'x'], [b, 'y']), [1, startY], step)} A student writes:`,
          misconceptions: ['stepSizeOmitted', 'oldYReused', 'changeGivenAsValue'],
          listLines: (errorFlags) =>
            listValues(errorFlags).map(
              (value, index) => tex`${['y(1.5)', "y'(1.5)", 'y(2)'][index]} \approx ${value}`,
            ),
          reasons: [
            tex`Add $${step} \times ${formatOperand(getSlope(1, startY))}$ to $${startY}$`,
            tex`Find the slope at $(1.5, ${middleY})$`,
            tex`Add $${step} \times ${formatOperand(slope)}$ to $${middleY}$`,
          ],
        });
      },
      verify(stem, option) {
        const [equation, initialValue, { value: step }] = stem.formulas;
        const estimateY = (endX) => followTangents({ equation, initialValue, step, endX });
        const isEstimate = (line) => line.isEqualTo(estimateY(line.numbers[0]));
        const isSlope = ({ numbers: [x], value }) =>
          isClose(value, readSlopeFunction(equation)(x, estimateY(x)));
        const lineChecks = [isEstimate, isSlope, isEstimate];
        return isFirstErrorCorrected(stem, option, (line, index) => lineChecks[index](line));
      },
    },
    {
      id: 'direction-of-error',
      level: 4,
      generate(random) {
        const [a, b] = [random.drawSigned(1, 5), random.drawSigned(1, 3)];
        const start = [random.drawInteger(0, 2), random.drawSigned(1, 4)];
        const slope = a * start[0] + b * start[1];
        const concavity = a + b * slope;
        const formatVerdict = (sign, derivative, value) =>
          tex`${sign > 0 ? 'Under' : 'Over'}estimate, because $${derivative} = ${value}$`;
        // These signs make reasoning from the slope fail, and give two options for each verdict.
        if (slope * concavity >= 0 || a * concavity < 0) return null;
        return {
          stem: tex`${formatEulerProblem(AP_NOTATION, formatSum([a, 'x'], [b, 'y']), start, 0.1)} Which describes the estimate of $y(${start[0] + 0.1})$? Derivatives are taken at the starting point.`,
          answer: formatVerdict(concavity, "y''", concavity),
          distractors: {
            concavityReversed: formatVerdict(-concavity, "y''", concavity),
            slopeSignUsed: formatVerdict(slope, "y'", slope),
            chainFactorOmitted: formatVerdict(a, "y''", a),
          },
          solution: [
            tex`At the start $y' = ${slope}$, and $y'' = ${formatSum(a, [b, "y'"])} = ${concavity}$.`,
            tex`The solution is concave ${concavity > 0 ? 'up' : 'down'} over the step, so the tangent lies ${concavity > 0 ? 'below' : 'above'} it.`,
          ],
        };
      },
      verify(stem, option) {
        const [equation, { numbers: start }, , target] = stem.formulas;
        const f = (x) => solveDifferentialEquation(readSlopeFunction(equation), start, x, 10);
        const isUnderestimate = readEulerEstimate(stem) < f(target.numbers[0]);
        return (
          option.text.startsWith('Under') === isUnderestimate &&
          isClose(option.formula.value, estimateHigherDerivative(f, 2, start[0]), 1e-3)
        );
      },
    },
    createUnknownConstantTemplate(AP_NOTATION, 5),
  ],
};
