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
import { integrate, isClose, solveDifferentialEquation } from '#authoring/numerics.js';
import { createLatexOptions } from '#authoring/options.js';
import {
  createGeneralSolutionTemplate,
  createSeparationTemplate,
  SEPARATION_MISCONCEPTIONS,
} from '#authoring/sharedTemplates/separationTemplates.js';
import { isParticularSolution, isSolution, readSlopeFunction } from '#authoring/verifiers.js';

const formatSolution = (latex) => `y = ${latex}`;
const formatNegativeLogarithm = (value) => tex`-\ln\left(${value}\right)`;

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
      id: 'limit-of-solution',
      level: 5,
      generate(random) {
        // `area` is the integral of the x side from 0 to infinity.
        const [k, area] = [random.drawInteger(2, 3), random.drawInteger(2, 4)];
        const m = area * k ** 2;
        const c = m + random.drawInteger(2, 9);
        const decay = formatExponential(-k, 'x', 'e');
        const xTerm = `(${formatPolynomial([area * k, area])})${decay}`;
        return {
          stem: tex`A solution of $$\frac{dy}{dx} = ${m}xe^{y - ${k}x}$$ has $y(0) = -\ln(${c})$. Find $\displaystyle\lim_{x \to \infty} y$.`,
          ...createLatexOptions(
            c - area,
            {
              xTermIgnoredInConstant: c,
              yFactorNotInverted: createFraction(c, area * c + 1),
              logarithmSplit: createFraction(c, area),
              'bc-integration-by-parts.innerConstantIgnored': c - m,
            },
            formatNegativeLogarithm,
          ),
          solution: [
            tex`Split the exponential: $\int e^{-y}\,dy = \int ${m}x${decay}\,dx$.`,
            tex`By parts, $e^{-y} = ${xTerm} + C$.`,
            tex`At $x = 0$, $${c} = ${area} + C$, so $C = ${c - area}$.`,
            tex`As $x \to \infty$, $e^{-y} \to ${c - area}$, so $y \to -\ln(${c - area})$.`,
          ],
        };
      },
      // By x = 12, the solution is within 1e-9 of its limit.
      verify({ formula, formulas: [, initialValue] }, option) {
        const start = [0, initialValue.value];
        return option.formula.isEqualTo(
          solveDifferentialEquation(readSlopeFunction(formula), start, 12, 600),
        );
      },
    },
  ],
};
