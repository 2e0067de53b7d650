import {
  DX,
  DY,
  DY_DX,
  formatDerivative,
  formatExponential,
  IB_NOTATION,
} from '#authoring/calculusNotation.js';
import {
  createFraction,
  formatMonomial,
  formatSignificant,
  formatSum,
  formatSurd,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { integrate } from '#authoring/numerics.js';
import { createOptions, createRoundedOptions } from '#authoring/options.js';
import {
  createGeneralSolutionTemplate,
  createSeparationTemplate,
  SEPARATION_MISCONCEPTIONS,
} from '#authoring/sharedTemplates/separationTemplates.js';
import { rewriteFormula, solveInitialValueProblem } from '#authoring/verifiers.js';

export default {
  id: 'separable-equations',
  title: 'Separable and logistic equations',
  syllabusCodes: ['AHL 5.18'],
  misconceptions: {
    ...SEPARATION_MISCONCEPTIONS,
    negativePowerSignLost: {
      label: 'Sign lost integrating a negative power',
      explanation: tex`You integrated $y^{-2}$ as $y^{-1}$. Dividing by the new exponent, $-1$, gives $-y^{-1}$.`,
    },
    logisticTakenAsExponential: {
      label: 'Limiting factor ignored',
      explanation: tex`You dropped the bracket and solved for exponential growth. The bracket slows the growth, so separate the whole expression and use partial fractions.`,
    },
    logarithmSignLost: {
      label: 'Sign lost integrating 1/(L − P)',
      explanation: tex`You integrated $\frac{1}{L - P}$ as $\ln(L - P)$. The inner derivative is $-1$, so the integral is $-\ln(L - P)$.`,
    },
    initialRateKept: {
      label: 'Initial rate assumed to continue',
      explanation: tex`You divided the increase by the starting rate. The rate changes as the population does, so the equation has to be solved.`,
    },
  },
  templates: [
    createSeparationTemplate(IB_NOTATION),
    createGeneralSolutionTemplate(IB_NOTATION),
    {
      id: 'particular-value',
      level: 3,
      generate(random) {
        const [m, start] = [random.drawInteger(1, 5), random.drawInteger(1, 6)];
        const end = random.drawInteger(1, 3);
        const increase = 2 * m * end ** 3;
        return {
          stem: tex`Given that $$${DY_DX} = \frac{${3 * m}x^{2}}{y}$$ and $y(0) = ${start}$, find $y(${end})$.`,
          ...createOptions(formatSurd(increase + start ** 2), {
            constantOmitted: formatSurd(increase),
            constantAddedLast: Number.isInteger(Math.sqrt(increase))
              ? Math.sqrt(increase) + start
              : formatSum(formatSurd(increase), start),
            yFactorNotInverted: formatTerm(start, formatExponential(increase / 2, '')),
          }),
          solution: [
            tex`$\int y${DY} = \int ${3 * m}x^{2}${DX}$, so $y^{2} = ${2 * m}x^{3} + C$.`,
            tex`$y(0) = ${start}$ gives $C = ${start ** 2}$, and $y$ is positive.`,
            math`y(${end}) = ${formatSurd(increase + start ** 2)}`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(solveInitialValueProblem(stem)),
    },
    {
      id: 'reciprocal-solution',
      level: 4,
      generate(random) {
        const [m, start] = [random.drawInteger(1, 4), random.drawInteger(1, 4)];
        const end = random.drawInteger(2, 4);
        const constant = createFraction(1, start).sub(m);
        const result = constant.add(m * end ** 2).inverse();
        return {
          stem: tex`Given that $$${DY_DX} + ${2 * m}xy^{2} = 0$$ and $y(1) = ${start}$, find $y(${end})$.`,
          ...createOptions(result, {
            constantOmitted: createFraction(1, m * end ** 2),
            constantAddedLast: createFraction(1, m * end ** 2)
              .add(start)
              .sub(1, m),
            negativePowerSignLost: createFraction(start, 1 - start * m * (end ** 2 - 1)),
            xSideNotIntegrated: createFraction(start, 1 + 2 * start * m * (end - 1)),
          }),
          solution: [
            tex`$\int y^{-2}${DY} = -\int ${2 * m}x${DX}$, so $\frac{1}{y} = ${formatMonomial(m, 2)} + C$.`,
            tex`$y(1) = ${start}$ gives $C = ${constant}$.`,
            tex`At $x = ${end}$, $\frac{1}{y} = ${result.inverse()}$, so $y = ${result}$.`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(solveInitialValueProblem(stem)),
    },
    {
      id: 'logistic-time',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [k, capacity] = [random.drawInteger(2, 6) / 10, 100 * random.drawInteger(4, 12)];
        const start = (capacity * random.drawItem([5, 10, 15])) / 100;
        const target = (capacity * random.drawItem([60, 70, 75, 80])) / 100;
        const getOdds = (population) => createFraction(population, capacity - population);
        const ratio = getOdds(target).div(getOdds(start));
        const time = Math.log(ratio.valueOf()) / k;
        const productRatio = (target * (capacity - target)) / (start * (capacity - start));
        return {
          stem: tex`The number of fish in a lake after $t$ years satisfies $$${formatDerivative('P', 't')} = ${k}P\left(1 - \frac{P}{${capacity}}\right)$$ There are $${start}$ fish at first. After how many years are there $${target}$?`,
          ...createRoundedOptions(time, {
            logisticTakenAsExponential: Math.log(target / start) / k,
            logarithmSignLost: Math.log(productRatio) / k,
            constantOmitted: Math.log(getOdds(target).valueOf()) / k,
            initialRateKept: (target - start) / (k * start * (1 - start / capacity)),
          }),
          solution: [
            tex`By partial fractions, $\int\left(\frac{1}{P} + \frac{1}{${capacity} - P}\right)\mathrm{d}P = \int ${k}\,\mathrm{d}t$.`,
            tex`So $\ln\frac{P}{${capacity} - P} = ${k}t + C$, with $C = \ln ${getOdds(start)}$.`,
            tex`When $P = ${target}$, $${k}t = \ln ${ratio}$, so $t \approx ${formatSignificant(time)}$.`,
          ],
        };
      },
      verify: ({ formulas: [, equation, start, target] }, option) =>
        option.formula.isRoundedFrom(
          integrate(
            (x) => 1 / rewriteFormula(equation, /P/g, 'x').evaluate({ x }),
            start.value,
            target.value,
          ),
        ),
    },
  ],
};
