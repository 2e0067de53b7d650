import {
  DX,
  DY_DX,
  E,
  formatDerivative,
  formatExponential,
  formatQuotient,
} from '#authoring/calculusNotation.js';
import {
  createFraction,
  formatMonomial,
  formatPiMultiple,
  formatSum,
  formatSurd,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { differentiate, isSameFunction } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';
import {
  isGeneralSolution,
  readSlopeFunction,
  solveInitialValueProblem,
} from '#authoring/verifiers.js';

/** An integrating factor I satisfies I'/I = P, where P is read off the displayed equation. */
function isIntegratingFactor(stem, option) {
  const getSlope = readSlopeFunction(stem.formula);
  const factor = option.formula.toFunction();
  return isSameFunction(
    (x) => differentiate(factor, 1e-4)(x) / factor(x),
    (x) => getSlope(x, 0) - getSlope(x, 1),
  );
}

export default {
  id: 'integrating-factor',
  title: 'Integrating factors',
  syllabusCodes: ['AHL 5.18'],
  misconceptions: {
    coefficientNotIntegrated: {
      label: 'P(x) not integrated',
      explanation: tex`You used $${E}^{P(x)}$. The exponent must have $P(x)$ as its derivative, so the factor is $${E}^{\int P(x)${DX}}$.`,
    },
    exponentialOmitted: {
      label: 'Exponential left out',
      explanation: tex`You integrated $P(x)$ and stopped. That integral is the exponent: the factor is $${E}^{\int P(x)${DX}}$.`,
    },
    exponentSignWrong: {
      label: 'Wrong sign in the exponent',
      explanation: tex`You took $P(x)$ with the opposite sign. Write the equation as $${DY_DX} + P(x)y = Q(x)$, and read $P(x)$ together with its sign.`,
    },
    rightSideUsed: {
      label: 'Factor built from the right side',
      explanation: tex`You integrated $Q(x)$ in the exponent. The factor comes from $P(x)$, the coefficient of $y$.`,
    },
    notInStandardForm: {
      label: 'Equation not divided through first',
      explanation: tex`You read $P(x)$ while $${DY_DX}$ still had a coefficient. Divide the whole equation by that coefficient first.`,
    },
    logarithmCoefficientKept: {
      label: 'Coefficient of ln x kept as a factor',
      explanation: tex`You simplified $${E}^{a\ln x}$ to $ax$. Since $a\ln x = \ln x^{a}$, it is $x^{a}$.`,
    },
    rightSideNotMultiplied: {
      label: 'Right side not multiplied',
      explanation: tex`You multiplied only the left side of the standard form by the integrating factor. The right side must be multiplied by it too, before you integrate.`,
    },
    constantNotDivided: {
      label: 'Constant not divided by the factor',
      explanation: tex`You divided by the integrating factor and then added the constant. The constant appears when you integrate, so it is divided too.`,
    },
    factorNotDividedOut: {
      label: 'Factor not divided out at the end',
      explanation: tex`You gave the result of integrating as $y$. It equals $y$ times the integrating factor, so divide by the factor to finish.`,
    },
  },
  templates: [
    {
      id: 'factor-from-standard-form',
      level: 1,
      generate(random) {
        const [m, n] = [random.drawSigned(1, 3), random.drawInteger(1, 2)];
        const b = random.drawInteger(2, 9);
        const [coefficient, exponent] = [formatMonomial(m * (n + 1), n), formatMonomial(m, n + 1)];
        return {
          stem: tex`Which is an integrating factor for this equation? $$${formatSum(DY_DX, `${coefficient}y`)} = ${b}$$`,
          ...createOptions(`${E}^{${exponent}}`, {
            coefficientNotIntegrated: `${E}^{${coefficient}}`,
            exponentialOmitted: exponent,
            rightSideUsed: formatExponential(b),
          }),
          solution: [
            tex`The coefficient of $y$ is $P(x) = ${coefficient}$, with integral $${exponent}$.`,
            tex`The integrating factor is $${E}^{${exponent}}$.`,
          ],
        };
      },
      verify: isIntegratingFactor,
    },
    {
      id: 'factor-after-dividing',
      level: 2,
      generate(random) {
        const [a, n] = [random.drawSigned(2, 6), random.drawInteger(2, 5)];
        return {
          stem: tex`Which is an integrating factor for this equation, where $x > 0$? $$${formatSum(`x${DY_DX}`, [a, 'y'])} = x^{${n}}$$`,
          ...createOptions(`x^{${a}}`, {
            notInStandardForm: formatExponential(a),
            logarithmCoefficientKept: `${a}x`,
            coefficientNotIntegrated: `${E}^{${a}/x}`,
            exponentialOmitted: tex`${a}\ln(x)`,
          }),
          solution: [
            tex`Divide by $x$, so that $P(x) = ${formatQuotient(a, '', 'x')}$.`,
            tex`The integrating factor is $${E}^{${a}\ln(x)} = x^{${a}}$.`,
          ],
        };
      },
      verify: isIntegratingFactor,
    },
    {
      id: 'general-solution',
      level: 3,
      generate(random) {
        const [a, k] = random.drawSample([1, 2, 3, 4], 2);
        const m = random.drawInteger(1, 3);
        const b = m * (a + k);
        const formatSolution = (coefficient, rate, constantRate) =>
          `y = ${formatTerm(coefficient, formatExponential(rate))} + C${constantRate === 0 ? '' : formatExponential(constantRate)}`;
        return {
          stem: tex`Find the general solution of $$${formatSum(DY_DX, [a, 'y'])} = ${b}${formatExponential(k)}$$`,
          ...createOptions(formatSolution(m, k, -a), {
            constantNotDivided: formatSolution(m, k, 0),
            factorNotDividedOut: formatSolution(m, a + k, 0),
            rightSideNotMultiplied: formatSolution(createFraction(b, k), k - a, -a),
            exponentSignWrong: formatSolution(createFraction(b, k - a), k, a),
          }),
          solution: [
            tex`Multiply by $${formatExponential(a)}$: $${formatDerivative('', 'x')}(y${formatExponential(a)}) = ${b}${formatExponential(a + k)}$.`,
            math`y${formatExponential(a)} = ${formatTerm(m, formatExponential(a + k))} + C`,
            math`${formatSolution(m, k, -a)}`,
          ],
        };
      },
      verify: isGeneralSolution,
    },
    {
      id: 'value-of-solution',
      level: 4,
      generate(random) {
        const [a, m] = [random.drawInteger(2, 3), random.drawInteger(1, 4)];
        const end = random.drawInteger(2, 3);
        const constant = random.drawSigned(1, 2) * end ** a;
        const [b, start, factor] = [m * (a + 1), m + constant, end ** a];
        const product = m * end * factor + constant;
        return {
          stem: tex`Given that $$x${DY_DX} + ${a}y = ${b}x$$ and $y(1) = ${start}$, find $y(${end})$.`,
          ...createOptions(createFraction(product, factor), {
            constantNotDivided: m * end + constant,
            factorNotDividedOut: product,
            rightSideNotMultiplied: createFraction(b * (end - 1) + start, factor),
          }),
          solution: [
            tex`Divide by $x$. The integrating factor is $x^{${a}}$, so $${formatDerivative('', 'x')}(x^{${a}}y) = ${b}x^{${a}}$.`,
            tex`$x^{${a}}y = ${formatMonomial(m, a + 1)} + C$, and $y(1) = ${start}$ gives $C = ${constant}$.`,
            tex`At $x = ${end}$, $${factor}y = ${product}$, so $y = ${createFraction(product, factor)}$.`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(solveInitialValueProblem(stem)),
    },
    {
      id: 'trigonometric-factor',
      level: 5,
      generate(random) {
        const [m, start] = [random.drawInteger(1, 5), 2 * random.drawSigned(1, 4)];
        const b = 4 * m;
        const formatResult = (surdCoefficient, constant) =>
          formatSum(formatSurd(3, surdCoefficient), constant);
        const unmultipliedTerms = [formatPiMultiple(m, 3), formatSurd(3, createFraction(m, 4))];
        return {
          stem: tex`Given that $$${DY_DX} + y\tan(x) = ${b}\cos^{2}(x)$$ and $y(0) = ${start}$, find $y\left(\frac{\pi}{3}\right)$.`,
          ...createOptions(formatResult(m, start / 2), {
            constantNotDivided: formatResult(m, start),
            factorNotDividedOut: formatResult(2 * m, start),
            rightSideNotMultiplied: formatSum(...unmultipliedTerms, start / 2),
          }),
          solution: [
            tex`$\int\tan(x)${DX} = \ln(\sec(x))$, so the integrating factor is $\sec(x)$.`,
            tex`$${formatDerivative('', 'x')}(y\sec(x)) = ${b}\cos(x)$, so $y\sec(x) = ${formatSum([b, '\\sin(x)'], start)}$.`,
            tex`At $x = \frac{\pi}{3}$, $2y = ${formatResult(2 * m, start)}$, so $y = ${formatResult(m, start / 2)}$.`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(solveInitialValueProblem(stem)),
    },
  ],
};
