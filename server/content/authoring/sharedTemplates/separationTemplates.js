import { formatMonomial, formatPower, math, tex } from '../format.js';
import { differentiate, isClose } from '../numerics.js';
import { createLatexOptions, createOptions } from '../options.js';
import { readIntegrand } from '../verifiers.js';

export const SEPARATION_MISCONCEPTIONS = {
  yFactorNotInverted: {
    label: 'y factor moved without inverting',
    explanation: tex`You moved the $y$ factor to the other side as it stood. To remove a factor you divide by it, and to remove a divisor you multiply by it.`,
  },
  bothFactorsInverted: {
    label: 'x factor inverted too',
    explanation: tex`You turned the $x$ factor upside down as well. It is already on the correct side, so only the $y$ factor moves.`,
  },
  factorSubtracted: {
    label: 'A factor moved by subtracting',
    explanation: tex`You moved the $y$ factor across by changing its sign. That works for a term that is added; a factor or divisor has to be undone by dividing or multiplying.`,
  },
  yTreatedAsConstant: {
    label: 'y treated as a constant',
    explanation: tex`You integrated the right side with respect to $x$ while holding $y$ fixed. Since $y$ depends on $x$, collect it on the left before you integrate.`,
  },
  constantAddedLast: {
    label: 'Constant added after rearranging',
    explanation: tex`You solved for $y$ first and added the constant at the end. The constant appears when you integrate, and it goes through every later step.`,
  },
  constantOmitted: {
    label: 'Constant of integration left out',
    explanation: tex`You integrated without a constant, so the initial condition was never used. Add the constant when you integrate and find it from the given point.`,
  },
  xSideNotIntegrated: {
    label: 'Only the y side integrated',
    explanation: tex`You integrated the $y$ side and left the $x$ side as it was. After separating, integrate both sides.`,
  },
};

export function createSeparationTemplate({ dx, dy, dyDx }) {
  return {
    id: 'separate-variables',
    level: 1,
    generate(random) {
      const xFactor = formatMonomial(random.drawInteger(2, 7), random.drawInteger(1, 3));
      const yFactor = formatPower('y', random.drawInteger(2, 4));
      const formatEquation = ([left, right]) =>
        tex`\displaystyle\int ${left}${dy} = \int ${right}${dx}`;
      const [separated, reciprocal] = [[yFactor, xFactor], tex`\frac{1}{${yFactor}}`];
      return {
        stem: tex`Which results from separating the variables? $$${dyDx} = \frac{${xFactor}}{${yFactor}}$$`,
        ...createLatexOptions(
          separated,
          {
            yFactorNotInverted: [reciprocal, xFactor],
            bothFactorsInverted: [yFactor, tex`\frac{1}{${xFactor}}`],
            factorSubtracted: [`-${reciprocal}`, xFactor],
          },
          formatEquation,
        ),
        solution: [
          tex`Multiply both sides by $${yFactor}$, then integrate with respect to $x$.`,
          math`${formatEquation(separated)}`,
        ],
      };
    },
    verify(stem, option) {
      const point = { x: 1.3, y: 0.7 };
      const [left, right] = option.formula.sides.map((side) => readIntegrand(side).evaluate(point));
      return isClose(right / left, stem.formula.evaluate(point));
    },
  };
}

export function createGeneralSolutionTemplate({ e, dx, dy, dyDx }) {
  return {
    id: 'general-solution',
    level: 2,
    generate(random) {
      const [m, n] = [random.drawSigned(1, 4), random.drawInteger(1, 3)];
      const [xFactor, antiderivative] = [formatMonomial(m * (n + 1), n), formatMonomial(m, n + 1)];
      return {
        stem: tex`Find the general solution of $$${dyDx} = ${xFactor}y$$`,
        ...createOptions(`y = C${e}^{${antiderivative}}`, {
          constantAddedLast: `y = ${e}^{${antiderivative}} + C`,
          yTreatedAsConstant: `y = ${antiderivative}y + C`,
          yFactorNotInverted: `y^{2} = ${formatMonomial(2 * m, n + 1)} + C`,
        }),
        solution: [
          tex`$\int \frac{1}{y}${dy} = \int (${xFactor})${dx}$, so $\ln|y| = ${antiderivative} + c$.`,
          tex`Exponentiating turns the added constant into a factor: $y = C${e}^{${antiderivative}}$.`,
        ],
      };
    },
    // Picks the member of the family through a test point, and differentiates it implicitly.
    verify(stem, option) {
      const [x, y] = [0.6, 1.7];
      const getResidual = (variables) => option.formula.toResidual('x', { y, ...variables });
      const [atZero, atOne] = [0, 1].map((C) => getResidual({ C })(x));
      const C = atZero / (atZero - atOne);
      const yPartial = differentiate(option.formula.toResidual('y', { x, C }))(y);
      const slope = -differentiate(getResidual({ C }))(x) / yPartial;
      return isClose(slope, stem.formula.evaluate({ x, y }));
    },
  };
}
