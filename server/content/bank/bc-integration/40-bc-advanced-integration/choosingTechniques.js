import {
  formatAntiderivative,
  formatDisplayStyle,
  formatIndefiniteIntegral,
  formatIntegral,
} from '#authoring/apNotation.js';
import {
  createFraction,
  formatInline,
  formatPolynomial,
  formatSum,
  formatTerm,
  tex,
} from '#authoring/format.js';
import { createOptions } from '#authoring/options.js';
import { isAntiderivativeOfStem, isValueOfStem } from '#authoring/verifiers.js';

const TECHNIQUES = {
  substitutionWithoutDerivative: 'Substitute for the denominator',
  partialFractionsMisapplied: 'Partial fractions',
  divisionNotNeeded: 'Long division',
  partsOverused: 'Integration by parts',
};

/** Each form lists the misconceptions whose techniques do not suit it. */
const RATIONAL_FORMS = [
  (h, c) => ({
    integrand: tex`\frac{${h + 1}x}{x^{2} + ${c}}`,
    answer: TECHNIQUES.substitutionWithoutDerivative,
    reason: tex`The numerator is a constant multiple of $2x$, the derivative of the denominator.`,
    misconceptions: ['partialFractionsMisapplied', 'divisionNotNeeded', 'partsOverused'],
  }),
  (h, c) => ({
    integrand: tex`\frac{1}{${formatPolynomial([1, 2 * h, h ** 2 + c])}}`,
    answer: 'Complete the square',
    reason: tex`The denominator has no real roots. It equals $(x + ${h})^{2} + ${c}$, which leads to arctan.`,
    misconceptions: Object.keys(TECHNIQUES),
  }),
  (h, c) => ({
    integrand: tex`\frac{1}{${formatPolynomial([1, h - c, -h * c])}}`,
    answer: TECHNIQUES.partialFractionsMisapplied,
    reason: tex`The denominator is $(x + ${h})(x - ${c})$, and the numerator has a lower degree.`,
    misconceptions: ['substitutionWithoutDerivative', 'divisionNotNeeded', 'partsOverused'],
  }),
  (h, c) => ({
    integrand: tex`\frac{${h + 1}x^{2}}{x^{2} + ${c}}`,
    answer: TECHNIQUES.divisionNotNeeded,
    reason: 'The numerator has the same degree as the denominator.',
    misconceptions: [
      'substitutionWithoutDerivative',
      'partialFractionsMisapplied',
      'partsOverused',
    ],
  }),
];

export default {
  id: 'bc-choosing-techniques',
  title: 'Choosing an integration technique',
  syllabusCodes: ['BC 6.14'],
  misconceptions: {
    substitutionWithoutDerivative: {
      label: 'Substituted without the derivative',
      explanation: tex`You treated an inner expression as $u$ and $dx$ as $du$, though its derivative is not a factor of the integrand. Check for $du$ first. If it is missing, rewrite $dx$ properly or use another method.`,
    },
    partialFractionsMisapplied: {
      label: 'Partial fractions without real factors',
      explanation: tex`You chose partial fractions because there is a quadratic denominator. This one has no real roots, so it has no linear factors to split over.`,
    },
    divisionNotNeeded: {
      label: 'Long division of a proper fraction',
      explanation: tex`You chose division, but the numerator's degree is already lower than the denominator's. The quotient would be $0$ and nothing would change.`,
    },
    partsOverused: {
      label: 'Parts chosen over a direct method',
      explanation: tex`You reached for parts because the integrand can be seen as a product. First check whether a substitution or some algebra gives a basic form, as it does here.`,
    },
    expansionOverlooked: {
      label: 'Simple expansion overlooked',
      explanation: tex`You chose parts for a product of powers of $x$. Multiply out first, and the power rule does the rest.`,
    },
    quotientHidesDerivative: {
      label: 'Derivative in a quotient overlooked',
      explanation: tex`You chose parts because there is a logarithm. Dividing by $x$ supplies the derivative of $\ln(x)$, so the substitution $u = \ln(x)$ is enough.`,
    },
    dividedByVariableDerivative: {
      label: 'Divided by a variable inner derivative',
      explanation: tex`You integrated the outer function and divided by the inner derivative. That works only when the inner derivative is a constant, because a variable cannot move outside an integral.`,
    },
    squaredTermByTerm: {
      label: 'Expanded without the middle term',
      explanation: tex`Expanding is the right method, but you squared each term separately. $(a + b)^{2} = a^{2} + 2ab + b^{2}$.`,
    },
    numeratorHeldConstant: {
      label: 'Numerator treated as a constant',
      explanation: tex`You moved the numerator outside and used the arctan form. Only constants can move outside. Split the numerator: its $x$ term needs a substitution and its constant term gives arctan.`,
    },
    constantTermIgnored: {
      label: 'Substitution used for the whole numerator',
      explanation: tex`You matched the $x$ term to the denominator's derivative and ignored the constant term. Split the fraction in two, because the constant term gives an arctan.`,
    },
  },
  templates: [
    {
      id: 'name-the-technique',
      level: 1,
      generate(random) {
        const form = random.drawItem(RATIONAL_FORMS)(
          random.drawInteger(1, 5),
          random.drawInteger(2, 9),
        );
        return {
          stem: tex`Which is the best first step for this integral? $$${formatIndefiniteIntegral(form.integrand)}$$`,
          answer: form.answer,
          distractors: Object.fromEntries(
            form.misconceptions.map((name) => [name, TECHNIQUES[name]]),
          ),
          solution: [form.reason, `Best first step: ${form.answer.toLowerCase()}.`],
        };
      },
      verification: 'independent-solve',
    },
    {
      id: 'which-needs-parts',
      level: 2,
      generate(random) {
        const [k, c] = [random.drawInteger(2, 7), random.drawInteger(1, 6)];
        const formatOuter = random.drawItem([
          (input) => `e^{${input}}`,
          (input) => tex`\sin(${input})`,
          (input) => tex`\cos(${input})`,
        ]);
        const [product, composite] = [`${k}x`, `${k}x^{2}`].map(
          (input) => `x${formatOuter(input)}`,
        );
        return {
          stem: 'Which of these integrals needs integration by parts?',
          ...createOptions(
            product,
            {
              partsOverused: composite,
              expansionOverlooked: tex`(x + ${c})\sqrt{x}`,
              quotientHidesDerivative: tex`\frac{${formatTerm(c, tex`\ln(x)`)}}{x}`,
            },
            (integrand) => formatDisplayStyle(formatIndefiniteIntegral(integrand)),
          ),
          solution: [
            tex`In $${product}$, the factor $x$ is not a constant multiple of the inner derivative $${k}$, so use parts with $u = x$.`,
            tex`The others need only $u = ${k}x^{2}$, $u = \ln(x)$ or multiplying out.`,
          ],
        };
      },
      verification: 'independent-solve',
    },
    {
      id: 'expand-instead-of-substituting',
      level: 3,
      generate(random) {
        const [a, c, end] = [
          random.drawInteger(1, 2),
          random.drawInteger(1, 6),
          random.drawInteger(2, 3),
        ];
        const [innerAtStart, innerAtEnd] = [a + c, a * end ** 2 + c];
        const outerTerms = createFraction(a ** 2 * (end ** 5 - 1), 5).add(c ** 2 * (end - 1));
        const value = outerTerms.add(createFraction(2 * a * c * (end ** 3 - 1), 3));
        return {
          stem: tex`Evaluate $$${formatIntegral(`(${formatPolynomial([a, 0, c])})^{2}`, [1, end])}$$`,
          ...createOptions(value, {
            substitutionWithoutDerivative: createFraction(innerAtEnd ** 3 - innerAtStart ** 3, 3),
            dividedByVariableDerivative: createFraction(
              innerAtEnd ** 3 - end * innerAtStart ** 3,
              6 * a * end,
            ),
            squaredTermByTerm: outerTerms,
          }),
          solution: [
            tex`There is no factor $x$ for a substitution, so expand: $${formatPolynomial([a ** 2, 0, 2 * a * c, 0, c ** 2])}$.`,
            tex`An antiderivative is $${formatPolynomial([createFraction(a ** 2, 5), 0, createFraction(2 * a * c, 3), 0, c ** 2, 0])}$, which gives $${value}$.`,
          ],
        };
      },
      verify: isValueOfStem,
    },
    {
      id: 'split-the-numerator',
      level: 4,
      generate(random) {
        const [m, b] = [random.drawInteger(1, 4), random.drawSigned(2, 7)];
        const numerator = formatPolynomial([2 * m, b]);
        const [logarithm, arctan] = [tex`\ln(x^{2} + 1)`, tex`\arctan(x)`];
        const antiderivative = formatSum([m, logarithm], [b, arctan]);
        return {
          stem: tex`Find $$${formatIndefiniteIntegral(tex`\frac{${numerator}}{x^{2} + 1}`)}$$`,
          ...createOptions(
            antiderivative,
            {
              numeratorHeldConstant: `(${numerator})${arctan}`,
              constantTermIgnored: formatTerm(m, logarithm),
              'bc-partial-fractions.logOfDenominator': `(${numerator})${logarithm}`,
            },
            formatAntiderivative,
          ),
          solution: [
            tex`Split the fraction. With $u = x^{2} + 1$, the term $\frac{${2 * m}x}{x^{2} + 1}$ gives $${formatTerm(m, logarithm)}$.`,
            tex`The constant term is an arctan form: ${formatAntiderivative(antiderivative)}.`,
          ],
        };
      },
      verify: isAntiderivativeOfStem,
    },
    {
      id: 'substitution-then-parts',
      level: 5,
      generate(random) {
        const [k, root] = [random.drawInteger(1, 5), random.drawInteger(2, 5)];
        const formatResult = ([coefficient, constant]) =>
          formatSum([coefficient, `e^{${root}}`], constant);
        const result = [2 * k * (root - 1), 2 * k];
        return {
          stem: tex`Evaluate $$${formatIntegral(formatTerm(k, tex`e^{\sqrt{x}}`), [0, root ** 2])}$$`,
          ...createOptions(
            result,
            {
              substitutionWithoutDerivative: [k, -k],
              dividedByVariableDerivative: [2 * k * root, 0],
              'bc-integration-by-parts.plusSign': [2 * k * (root + 1), -2 * k],
            },
            (terms) => formatInline(formatResult(terms)),
          ),
          solution: [
            tex`Let $u = \sqrt{x}$, so $dx = 2u\,du$. The integral becomes $$${formatIntegral(`${2 * k}ue^{u}`, [0, root], 'u')}$$`,
            tex`By parts, an antiderivative is $${2 * k}(u - 1)e^{u}$.`,
            tex`Between the bounds this gives $${formatResult(result)}$.`,
          ],
        };
      },
      verify: isValueOfStem,
    },
  ],
};
