import { AP_NOTATION } from '#authoring/apNotation.js';
import { formatExponential } from '#authoring/calculusNotation.js';
import { createFaultyStepVariant, isFirstErrorCorrected } from '#authoring/faultySteps.js';
import {
  createFraction,
  formatMonomial,
  formatPolynomial,
  formatSum,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { integrate, isClose } from '#authoring/numerics.js';
import { createLatexOptions, createOptions } from '#authoring/options.js';
import {
  createGeneralSolutionTemplate,
  createSeparationTemplate,
  SEPARATION_MISCONCEPTIONS,
} from '#authoring/sharedTemplates/separationTemplates.js';
import {
  isParticularSolution,
  isSolution,
  solveInitialValueProblem,
} from '#authoring/verifiers.js';

const formatSolution = (latex) => `y = ${latex}`;

export default {
  id: 'bc-separation-of-variables',
  title: 'Separation of variables',
  syllabusCodes: ['BC 7.6', 'BC 7.7'],
  misconceptions: {
    ...SEPARATION_MISCONCEPTIONS,
    wrongBranch: {
      label: 'Wrong square root chosen',
      explanation: tex`You took the positive square root without checking. The solution must pass through the initial point, so choose the sign that gives its $y$-value.`,
    },
    domainDisconnected: {
      label: 'Domain taken across an asymptote',
      explanation: tex`You kept every $x$ at which the formula is defined. A solution cannot jump across a vertical asymptote, so its domain is one interval.`,
    },
    intervalMissesStart: {
      label: 'Interval misses the initial point',
      explanation: tex`You picked an interval on which the formula is defined without checking the initial condition. The domain is the interval that contains the initial $x$-value.`,
    },
    domainFromEquation: {
      label: 'Domain read from the equation',
      explanation: tex`You assumed that the solution exists wherever the differential equation is defined. It can still grow without bound at a finite $x$, so solve first and look for asymptotes.`,
    },
    logarithmSplit: {
      label: 'Logarithm taken term by term',
      explanation: tex`You took the logarithm of each term of a sum separately. Since $\ln(a + b)$ is not $\ln a + \ln b$, add first and then take the logarithm.`,
    },
    xTermIgnoredInConstant: {
      label: 'Constant found from y alone',
      explanation: tex`You substituted only the initial $y$-value to find $C$. The $x$ term is not zero at this point, so substitute both coordinates and solve.`,
    },
  },
  templates: [
    createSeparationTemplate(AP_NOTATION),
    createGeneralSolutionTemplate(AP_NOTATION),
    {
      id: 'choose-branch',
      level: 3,
      generate(random) {
        const [a, start] = [random.drawItem([2, 3, 5, 6, 7]), -random.drawInteger(3, 7)];
        const radicand = formatPolynomial([a, 0, start ** 2]);
        return {
          stem: tex`Find the particular solution of $$\frac{dy}{dx} = \frac{${a}x}{y}$$ with $y(0) = ${start}$.`,
          ...createLatexOptions(
            tex`-\sqrt{${radicand}}`,
            {
              wrongBranch: tex`\sqrt{${radicand}}`,
              constantAddedLast: tex`x\sqrt{${a}} - ${-start}`,
              yFactorNotInverted: `${start}${formatExponential(createFraction(a, 2), 'x^{2}', 'e')}`,
              constantOmitted: tex`x\sqrt{${a}}`,
            },
            formatSolution,
          ),
          solution: [
            tex`$\int y\,dy = \int ${a}x\,dx$, so $y^{2} = ${a}x^{2} + C$.`,
            tex`$y(0) = ${start}$ gives $C = ${start ** 2}$.`,
            tex`$y$ starts negative, so $y = -\sqrt{${radicand}}$.`,
          ],
        };
      },
      verify: isParticularSolution,
    },
    {
      id: 'faulty-step-in-separation',
      level: 3,
      generate(random) {
        const [a, start] = [random.drawInteger(1, 4), -random.drawInteger(5, 9)];
        const listLines = ([isNotIntegrated, isXTermIgnored, isRootPositive]) => {
          const [coefficient, exponent] = isNotIntegrated ? [6 * a, 2] : [2 * a, 3];
          const xTerm = formatMonomial(coefficient, exponent);
          const constant = start ** 2 - (isXTermIgnored ? 0 : coefficient);
          return [
            `y^{2} = ${xTerm} + C`,
            `C = ${constant}`,
            tex`y = ${isRootPositive ? '' : '-'}\sqrt{${formatSum(xTerm, constant)}}`,
          ];
        };
        return createFaultyStepVariant(random, {
          task: tex`A student solves $$\frac{dy}{dx} = \frac{${3 * a}x^{2}}{y}$$ with $y(1) = ${start}$.`,
          misconceptions: ['xSideNotIntegrated', 'xTermIgnoredInConstant', 'wrongBranch'],
          listLines,
          reasons: [
            tex`Integrate $y\,dy = ${3 * a}x^{2}\,dx$ and double both sides`,
            tex`At $x = 1$, $${start ** 2} = ${2 * a} + C$`,
            tex`$y$ starts negative, so take the negative root`,
          ],
        });
      },
      verify(stem, option) {
        const [equation, initialValue, generalLine] = stem.formulas;
        const [x, y] = initialValue.numbers;
        const lineChecks = [
          (line) => isSolution((input) => Math.sqrt(line.evaluate({ x: input, C: 5 })), equation),
          (line) => generalLine.isSatisfiedBy({ x, y, C: line.value }),
          (line) => isClose(line.evaluate({ x }), y) && isSolution(line.toFunction(), equation),
        ];
        return isFirstErrorCorrected(stem, option, (line, index) => lineChecks[index](line));
      },
    },
    {
      id: 'domain-of-solution',
      level: 4,
      generate(random) {
        const [x, gap] = [random.drawSigned(1, 5), random.drawSigned(1, 4)];
        const a = random.drawInteger(1, 3);
        const [asymptote, start] = [x + gap, createFraction(1, a * gap)];
        const [side, otherSide] = gap > 0 ? ['<', '>'] : ['>', '<'];
        if (asymptote === 0) return null;
        return {
          stem: tex`What is the domain of the particular solution of $$\frac{dy}{dx} = ${formatMonomial(a, 2, 'y')}$$ with $y(${x}) = ${start}$?`,
          answer: math`x ${side} ${asymptote}`,
          distractors: {
            domainDisconnected: math`x \ne ${asymptote}`,
            intervalMissesStart: math`x ${otherSide} ${asymptote}`,
            domainFromEquation: math`-\infty < x < \infty`,
          },
          solution: [
            tex`$-\frac{1}{y} = ${formatTerm(a, 'x')} + C$, and the initial condition gives $C = ${-a * asymptote}$.`,
            tex`So $y = \dfrac{1}{${formatSum(a * asymptote, [-a, 'x'])}}$, with an asymptote at $x = ${asymptote}$.`,
            tex`The interval that contains $x = ${x}$ is $x ${side} ${asymptote}$.`,
          ],
        };
      },
      // Integrates dx/dy until y is infinite, which locates the end of the domain.
      verify({ formula, formulas: [, initialValue] }, option) {
        const [[startX], startY] = [initialValue.numbers, initialValue.value];
        const run = integrate((y) => 1 / formula.evaluate({ y }), startY, startY * Infinity);
        return [-20, 0, 0.99, 1.01, 20].every(
          (fraction) =>
            option.formula.isSatisfiedBy({ x: startX + fraction * run }) === fraction < 1,
        );
      },
    },
    {
      id: 'exponential-in-denominator',
      level: 5,
      generate(random) {
        const [m, c] = [random.drawInteger(1, 4), random.drawInteger(2, 9)];
        const end = random.drawInteger(2, 4);
        const formatLogarithm = (value) => tex`\ln(${value})`;
        const total = m * (end ** 3 - 1) + c;
        if (c <= m) return null;
        return {
          stem: tex`Given that $$\frac{dy}{dx} = \frac{${3 * m}x^{2}}{e^{y}}$$ and $y(1) = \ln(${c})$, find $y(${end})$.`,
          ...createOptions(formatLogarithm(total), {
            constantOmitted: formatLogarithm(m * end ** 3),
            constantAddedLast: formatLogarithm(c * end ** 3),
            xSideNotIntegrated: formatLogarithm(3 * m * (end ** 2 - 1) + c),
            logarithmSplit: formatLogarithm(m * end ** 3 * (c - m)),
          }),
          solution: [
            tex`$\int e^{y}\,dy = \int ${3 * m}x^{2}\,dx$, so $e^{y} = ${formatMonomial(m, 3)} + C$.`,
            tex`At $x = 1$, $e^{y} = ${c}$, so $C = ${c - m}$.`,
            tex`At $x = ${end}$, $e^{y} = ${total}$, so $y = \ln(${total})$.`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(solveInitialValueProblem(stem)),
    },
  ],
};
