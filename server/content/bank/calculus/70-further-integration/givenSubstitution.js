import { DX, formatDerivative } from '#authoring/calculusNotation.js';
import { createFaultyStepVariant, isFirstErrorCorrected } from '#authoring/faultySteps.js';
import {
  createFraction,
  formatMultiple,
  formatPiMultiple,
  formatPolynomial,
  formatSum,
  formatSurd,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { differentiate, isClose } from '#authoring/numerics.js';
import { createAntiderivativeOptions, createOptions } from '#authoring/options.js';
import { isAntiderivativeOfStem, isValueOfStem, rewriteFormula } from '#authoring/verifiers.js';

const DU = tex`\,\mathrm{d}u`;

/** The sine of each angle is `sqrt(sineRadicand) / 2`, and likewise for the double angle. */
const SPECIAL_ANGLES = [
  { divisor: 6, sineRadicand: 1, doubleSineRadicand: 3 },
  { divisor: 4, sineRadicand: 2, doubleSineRadicand: 4 },
  { divisor: 3, sineRadicand: 3, doubleSineRadicand: 3 },
];

export default {
  id: 'integration-with-given-substitution',
  title: 'Integration with a given substitution',
  syllabusCodes: ['AHL 5.16'],
  misconceptions: {
    limitsUnchanged: {
      label: 'Limits not changed',
      explanation: tex`You kept the $x$-limits after changing the variable. Put each limit through the substitution to find the new ones.`,
    },
    limitsConvertedBackwards: {
      label: 'Limits converted the wrong way',
      explanation: tex`You put the limits in place of $u$ and solved for $x$. They are values of $x$, so put them in place of $x$ and work out $u$.`,
    },
    zeroLimitKept: {
      label: 'A limit of zero left as zero',
      explanation: tex`You converted the upper limit and left the lower one at $0$. When $x = 0$ the new variable need not be $0$, so convert both.`,
    },
    differentialNotConverted: {
      label: 'dx simply renamed',
      explanation: tex`You swapped $\mathrm{d}x$ for the new differential without the factor that links them. Differentiate the substitution to find what $\mathrm{d}x$ becomes.`,
    },
    differentialInverted: {
      label: 'Multiplied by du/dx',
      explanation: tex`You multiplied by $${formatDerivative('u', 'x')}$ when replacing $\mathrm{d}x$. Rearranging gives $\mathrm{d}x = \mathrm{d}u \div ${formatDerivative('u', 'x')}$, so divide.`,
    },
    leftoverTreatedAsConstant: {
      label: 'Leftover x treated as a constant',
      explanation: tex`You left an $x$ in the integral and treated it as a constant. It varies with $u$, so rearrange the substitution and replace it.`,
    },
    factorsIntegratedSeparately: {
      label: 'Factors integrated separately',
      explanation: tex`You integrated each factor and multiplied the results. There is no such product rule, so write everything in the new variable and expand.`,
    },
    rearrangementSignWrong: {
      label: 'Sign wrong when making x the subject',
      explanation: tex`You kept the sign of the constant when making $x$ the subject. Undo an addition by subtracting, and a subtraction by adding.`,
    },
    doubleAngleSignWrong: {
      label: 'Identity for sin² used for cos²',
      explanation: tex`You used $\frac{1}{2}(1 - \cos 2\theta)$, which is $\sin^{2}\theta$. The identity you need is $\cos^{2}\theta = \frac{1}{2}(1 + \cos 2\theta)$.`,
    },
  },
  templates: [
    {
      id: 'convert-limits',
      level: 1,
      generate(random) {
        const [a, b] = [random.drawInteger(2, 5), random.drawInteger(1, 6)];
        const end = random.drawInteger(2, 7);
        const formatLimits = (from, to) => tex`From $${from}$ to $${to}$`;
        return {
          stem: tex`The substitution $u = ${a}x + ${b}$ is used in $$\int_{0}^{${end}} x\sqrt{${a}x + ${b}}${DX}$$ What are the limits for $u$?`,
          answer: formatLimits(b, a * end + b),
          distractors: {
            limitsUnchanged: formatLimits(0, end),
            zeroLimitKept: formatLimits(0, a * end + b),
            limitsConvertedBackwards: formatLimits(
              createFraction(-b, a),
              createFraction(end - b, a),
            ),
          },
          solution: [
            tex`When $x = 0$, $u = ${b}$.`,
            tex`When $x = ${end}$, $u = ${a} \times ${end} + ${b} = ${a * end + b}$.`,
          ],
        };
      },
      verify: ({ formulas: [substitution, integral] }, option) =>
        option.formulas.every((limit, index) =>
          limit.isEqualTo(substitution.evaluate({ x: integral.numbers[index] })),
        ),
    },
    {
      id: 'linear-substitution',
      level: 2,
      generate(random) {
        const [a, b] = [random.drawInteger(2, 4), random.drawInteger(1, 4)];
        const n = random.drawInteger(2, 3);
        const result = (a + b) ** (n + 1) - b ** (n + 1);
        return {
          stem: tex`Use $u = ${a}x + ${b}$ to find $$\int_{0}^{1} ${a * (n + 1)}(${a}x + ${b})^{${n}}${DX}$$`,
          ...createOptions(result, {
            zeroLimitKept: (a + b) ** (n + 1),
            differentialNotConverted: a * result,
            differentialInverted: a ** 2 * result,
          }),
          solution: [
            tex`$\mathrm{d}x = \frac{1}{${a}}${DU}$, and the limits become $${b}$ and $${a + b}$.`,
            math`\displaystyle\int_{${b}}^{${a + b}} ${n + 1}u^{${n}}${DU} = ${a + b}^{${n + 1}} - ${b}^{${n + 1}} = ${result}`,
          ],
        };
      },
      verify: isValueOfStem,
    },
    {
      id: 'leftover-factor',
      level: 3,
      generate(random) {
        const [b, n] = [random.drawSigned(1, 5), random.drawInteger(3, 6)];
        const inner = formatPolynomial([1, b]);
        const formatPart = (coefficient, exponent, factor = '') =>
          formatMultiple(
            createFraction(coefficient, exponent),
            `${factor}(${inner})^{${exponent}}`,
          );
        const formatResult = (shift) => formatSum(formatPart(1, n + 2), formatPart(shift, n + 1));
        return {
          stem: tex`Use $u = ${inner}$ to find $$\int x(${inner})^{${n}}${DX}$$`,
          ...createAntiderivativeOptions(formatResult(-b), {
            rearrangementSignWrong: formatResult(b),
            leftoverTreatedAsConstant: formatPart(1, n + 1, 'x'),
            factorsIntegratedSeparately: formatPart(createFraction(1, 2), n + 1, 'x^{2}'),
          }),
          solution: [
            tex`$x = ${formatPolynomial([1, -b], 'u')}$ and $\mathrm{d}x = \mathrm{d}u$, so the integrand is $${formatSum(`u^{${n + 1}}`, [-b, `u^{${n}}`])}$.`,
            tex`Integrate and substitute back: $${formatResult(-b)} + C$.`,
          ],
        };
      },
      verify: isAntiderivativeOfStem,
    },
    {
      id: 'faulty-step-in-substitution',
      level: 3,
      generate(random) {
        const [a, b, n] = [
          random.drawInteger(2, 4),
          random.drawInteger(2, 5),
          random.drawInteger(3, 5),
        ];
        const listLines = ([isSignKept, isInverted, areLimitsKept]) => {
          const numerator = formatSum('u', isSignKept ? b : -b);
          const factor = isInverted ? createFraction(a) : createFraction(1, a);
          const [from, to] = areLimitsKept ? [0, 1] : [b, a + b];
          return [
            tex`x = \frac{${numerator}}{${a}}`,
            tex`\mathrm{d}x = ${factor}${DU}`,
            `I = ${formatTerm(factor.div(a), tex`\int_{${from}}^{${to}} \left(${numerator}\right)u^{${n}}${DU}`)}`,
          ];
        };
        return createFaultyStepVariant(random, {
          task: tex`A student uses $u = ${a}x + ${b}$ to rewrite $$I = \int_{0}^{1} x(${a}x + ${b})^{${n}}${DX}$$`,
          misconceptions: ['rearrangementSignWrong', 'differentialInverted', 'limitsUnchanged'],
          listLines,
          reasons: [
            tex`Make $x$ the subject`,
            'Differentiate',
            tex`The limits $x = 0$ and $x = 1$ become $u = ${b}$ and $u = ${a + b}$`,
          ],
        });
      },
      verify(stem, option) {
        const getU = stem.formulas[0].toFunction();
        const readFactor = (line) => rewriteFormula(line, DU, '').value;
        const lineChecks = [
          (line) => line.isSatisfiedBy({ x: 0.7, u: getU(0.7) }),
          (line) => isClose(readFactor(line) * differentiate(getU)(0.7), 1),
          (line) => line.isEqualTo(stem.formula.value),
        ];
        return isFirstErrorCorrected(stem, option, (line, index) => lineChecks[index](line));
      },
    },
    {
      id: 'root-substitution',
      level: 4,
      generate(random) {
        const [b, from] = [random.drawSigned(1, 4), random.drawInteger(0, 2)];
        const to = from + random.drawInteger(1, 2);
        const [xFrom, xTo] = [from ** 2 - b, to ** 2 - b];
        const inner = formatPolynomial([1, b]);
        const integratePower = (n, lower, upper) =>
          createFraction(upper ** (n + 1) - lower ** (n + 1), n + 1);
        const integrateInU = (shift, lower, upper) =>
          integratePower(4, lower, upper)
            .add(integratePower(2, lower, upper).mul(shift))
            .mul(2);
        const result = integrateInU(-b, from, to);
        if (xTo > 7) return null;
        return {
          stem: tex`Use $u = \sqrt{${inner}}$ to find $$\int_{${xFrom}}^{${xTo}} x\sqrt{${inner}}${DX}$$`,
          ...createOptions(result, {
            limitsUnchanged: integrateInU(-b, xFrom, xTo),
            rearrangementSignWrong: integrateInU(b, from, to),
            differentialNotConverted: integratePower(3, from, to).sub(
              integratePower(1, from, to).mul(b),
            ),
          }),
          solution: [
            tex`$x = ${formatPolynomial([1, 0, -b], 'u')}$, so $\mathrm{d}x = 2u${DU}$. The limits become $${from}$ and $${to}$.`,
            math`\displaystyle\int_{${from}}^{${to}} (${formatPolynomial([2, 0, -2 * b, 0, 0], 'u')})${DU} = ${result}`,
          ],
        };
      },
      verify: isValueOfStem,
    },
    {
      id: 'sine-substitution',
      level: 5,
      generate(random) {
        const a = 2 * random.drawInteger(1, 6);
        const { divisor, sineRadicand, doubleSineRadicand } = random.drawItem(SPECIAL_ANGLES);
        const end = formatSurd(sineRadicand, a / 2);
        const formatResult = (sign) =>
          formatSum(
            formatPiMultiple(a ** 2, 2 * divisor),
            formatSurd(doubleSineRadicand, createFraction(sign * a ** 2, 8)),
          );
        return {
          stem: tex`Use $x = ${a}\sin\theta$ to find $$\int_{0}^{${end}} \sqrt{${a ** 2} - x^{2}}${DX}$$`,
          ...createOptions(formatResult(1), {
            differentialNotConverted: end,
            doubleAngleSignWrong: formatResult(-1),
            limitsUnchanged: formatSum(formatSurd(sineRadicand, a ** 3 / 4), [
              a ** 2 / 4,
              tex`\sin(${formatSurd(sineRadicand, a)})`,
            ]),
          }),
          solution: [
            tex`The root is $${a}\cos\theta$ and $\mathrm{d}x = ${a}\cos\theta\,\mathrm{d}\theta$, with $\theta$ from $0$ to $${formatPiMultiple(1, divisor)}$.`,
            tex`The integrand is $${a ** 2}\cos^{2}\theta = ${a ** 2 / 2}(1 + \cos 2\theta)$.`,
            math`\left[${formatSum([a ** 2 / 2, '\\theta'], [a ** 2 / 4, '\\sin 2\\theta'])}\right]_{0}^{${formatPiMultiple(1, divisor)}} = ${formatResult(1)}`,
          ],
        };
      },
      verify: isValueOfStem,
    },
  ],
};
