import { createFraction, formatSignificant, formatSum, math, tex } from '#authoring/format.js';
import { createOptions, formatRoundedOption } from '#authoring/options.js';

import { formatLinear } from '../formatting.js';
import { createFunctionGraph, describePoints } from '../functionGraphs.js';
import { findZeros, invertsStem, isGraphOf, readMarkedPoints } from '../verifiers.js';

const formatRoot = (square) => square.pow(0.5) ?? tex`\sqrt{${square}}`;

export default {
  id: 'exponential-and-logarithmic-graphs',
  title: 'Exponential and logarithmic graphs',
  syllabusCodes: ['SL 2.9'],
  misconceptions: {
    zeroPowerIsZero: {
      label: 'Zero power taken as zero',
      explanation: tex`You took the power to be $0$ when $x = 0$. Any positive base to the power $0$ is $1$, so the exponential term still counts.`,
    },
    zeroPowerIsBase: {
      label: 'Zero power taken as the base',
      explanation: tex`You took $a^0$ to be $a$. That is $a^1$. Any positive base to the power $0$ is $1$.`,
    },
    coefficientMergedWithBase: {
      label: 'Coefficient merged with the base',
      explanation: tex`You treated $k \times a^x$ as $(ka)^x$. The power applies to the base alone, and the coefficient multiplies the result.`,
    },
    logZeroAtZero: {
      label: 'Logarithm taken as zero at zero',
      explanation: tex`You made the inside of the logarithm $0$, which gives the vertical asymptote. A logarithm is zero when its inside is $1$.`,
    },
    logZeroAtBase: {
      label: 'Logarithm taken as zero at its base',
      explanation: tex`You made the inside of the logarithm equal to the base, where the logarithm is $1$. It is zero when its inside is $1$.`,
    },
    shiftIgnored: {
      label: 'Shift of the graph ignored',
      explanation: tex`You used the basic graph and ignored the constant that shifts it. The shift moves the asymptote and every point with it.`,
    },
    baseUsedAsRate: {
      label: 'Base used as the rate',
      explanation: tex`You put the base itself into the exponent of $\mathrm{e}$. Since $a = \mathrm{e}^{\ln a}$, the rule is $a^x = \mathrm{e}^{x\ln a}$.`,
    },
    commonLogUsed: {
      label: 'Base 10 logarithm used',
      explanation: tex`You used the base 10 logarithm. The inverse of $\mathrm{e}^x$ is the natural logarithm, $\ln x$.`,
    },
    exponentFactorDropped: {
      label: 'Factor in the exponent dropped',
      explanation: tex`You converted the base but lost the number already in the exponent. It stays: $a^{ct} = \mathrm{e}^{ct\ln a}$.`,
    },
    ratioNotRooted: {
      label: 'Growth over several steps used as the base',
      explanation: tex`You took the growth factor between the two points as the base. They are more than one step apart, so take the matching root of that factor.`,
    },
    coefficientOmitted: {
      label: 'Coefficient assumed to be 1',
      explanation: tex`You left out the number that multiplies the power. Find it first, from the height of the $y$-intercept above the asymptote.`,
    },
    logSplitOverSum: {
      label: 'Logarithm split over a sum',
      explanation: tex`You took the logarithm of each term separately. There is no such law for a sum, so isolate the exponential first and then take the logarithm of the whole other side.`,
    },
    stepsUndoneInSameOrder: {
      label: 'Steps undone in the wrong order',
      explanation: tex`You undid the steps in the order that the function does them. The last step of the function must be undone first.`,
    },
    reciprocalTaken: {
      label: 'Inverse taken as the reciprocal',
      explanation: tex`You wrote $\frac{1}{f(x)}$. Reflecting in $y = x$ gives the inverse function, and an exponential is undone by a logarithm.`,
    },
    logReadAsDivision: {
      label: 'Logarithm read as a division',
      explanation: tex`You read $\log_a b = 2$ as $b = 2a$. A logarithm is an exponent, so it means $b = a^2$.`,
    },
    argumentTakenAsBase: {
      label: 'Inside of the logarithm given as the base',
      explanation: tex`You gave the inside of the logarithm as the base. They are equal only where the height is $1$, so rewrite the logarithm as a power and solve.`,
    },
  },
  templates: [
    {
      id: 'exponential-intercept',
      level: 1,
      generate(random) {
        const [k, base, c] = [
          random.drawSigned(2, 6),
          random.drawInteger(2, 5),
          random.drawSigned(1, 9),
        ];
        return {
          stem: tex`Find the $y$-intercept of $$y = ${formatSum([k, `${base}^{x}`], c)}$$`,
          ...createOptions(k + c, {
            zeroPowerIsZero: c,
            zeroPowerIsBase: k * base + c,
            coefficientMergedWithBase: 1 + c,
            shiftIgnored: k,
          }),
          solution: [
            tex`Put $x = 0$, and use $${base}^{0} = 1$.`,
            math`y = ${formatSum(k, c)} = ${k + c}`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(stem.formula.evaluate({ x: 0 })),
    },
    {
      id: 'logarithm-intercept',
      level: 2,
      generate(random) {
        const [base, h] = [random.drawInteger(2, 7), random.drawSigned(2, 8)];
        return {
          stem: tex`Find the $x$-intercept of $$y = \log_{${base}}(${formatLinear(1, -h)})$$`,
          ...createOptions(h + 1, { logZeroAtZero: h, logZeroAtBase: h + base, shiftIgnored: 1 }),
          solution: [
            tex`$y = 0$ when $${formatLinear(1, -h)} = ${base}^{0} = 1$.`,
            math`x = ${h + 1}`,
          ],
        };
      },
      verify: (stem, option) => stem.formula.isSatisfiedBy({ x: option.formula.value, y: 0 }),
    },
    {
      id: 'rewrite-with-base-e',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [start, base, factor] = [
          10 * random.drawInteger(2, 9),
          random.drawInteger(2, 7),
          random.drawItem([0.2, 0.3, 0.4, 0.5, 1.5, 2]),
        ];
        const rate = factor * Math.log(base);
        return {
          stem: tex`The model $$N = ${start} \times ${base}^{${factor}t}$$ can be written as $N = ${start}\mathrm{e}^{kt}$. Find $k$.`,
          ...createOptions(
            rate,
            {
              baseUsedAsRate: base * factor,
              commonLogUsed: factor * Math.log10(base),
              exponentFactorDropped: Math.log(base),
            },
            formatRoundedOption,
          ),
          solution: [
            tex`$${base} = \mathrm{e}^{\ln ${base}}$, so $${base}^{${factor}t} = \mathrm{e}^{${factor}t\ln ${base}}$.`,
            math`k = ${factor}\ln ${base} \approx ${formatSignificant(rate)}`,
          ],
        };
      },
      verify: ({ formulas: [model, rewritten] }, option) =>
        option.formula.isRoundedFrom(
          findZeros((k) => rewritten.evaluate({ k, t: 1 }) - model.evaluate({ t: 1 }))[0],
        ),
    },
    {
      id: 'base-from-logarithm-graph',
      level: 3,
      generate(random) {
        const [base, h] = [random.drawInteger(3, 5), random.drawInteger(2, 6)];
        const point = [h + base ** 2, 2];
        return {
          stem: tex`The graph of $y = \log_{a}(x - h)$ is shown, with its asymptote. Find $a$.`,
          figure: createFunctionGraph((x) => Math.log(x - h) / Math.log(base), {
            description: `A rising curve through ${describePoints([point])}, with asymptote x = ${h}.`,
            xRange: [0, point[0] + 3],
            yRange: [-2, 3],
            hasGrid: false,
            poles: [h],
            xAxis: { step: undefined },
            yAxis: { step: undefined },
            elements: [
              { type: 'point', at: point, label: describePoints([point]), position: 'above-left' },
              { type: 'label', at: [h, 2.7], label: `x = ${h}`, position: 'right' },
            ],
          }),
          ...createOptions(base, {
            shiftIgnored: formatRoot(createFraction(point[0])),
            logReadAsDivision: createFraction(base ** 2, 2),
            argumentTakenAsBase: base ** 2,
          }),
          solution: [
            tex`The asymptote gives $h = ${h}$.`,
            tex`$\log_{a}(${base ** 2}) = 2$ means $a^{2} = ${base ** 2}$, so $a = ${base}$.`,
          ],
        };
      },
      verify({ figure }, option) {
        const [h] = figure.elements[0].points[0];
        return isGraphOf(figure, (x) => Math.log(x - h) / Math.log(option.formula.value));
      },
    },
    {
      id: 'base-from-graph',
      level: 4,
      generate(random) {
        const [k, base, c] = [
          random.drawInteger(2, 3),
          random.drawInteger(2, 4),
          random.drawInteger(2, 9),
        ];
        const markedHeight = k * base ** 2 + c;
        const points = [
          [0, k + c],
          [2, markedHeight],
        ];
        if (c < markedHeight / 10) return null;

        return {
          stem: tex`The graph of $y = k \times a^{x} + c$ is shown, with its asymptote. Find $a$.`,
          figure: createFunctionGraph((x) => k * base ** x + c, {
            description: `A rising curve through ${describePoints(points)}, with asymptote y = ${c}.`,
            xRange: [-3, 3],
            yRange: [0, 1.2 * markedHeight],
            hasGrid: false,
            yAxis: { step: undefined },
            asymptote: () => c,
            elements: [
              ...points.map((at) => ({
                type: 'point',
                at,
                label: describePoints([at]),
                position: 'above-left',
              })),
              { type: 'label', at: [2.3, c], label: `y = ${c}`, position: 'above' },
            ],
          }),
          ...createOptions(base, {
            shiftIgnored: formatRoot(createFraction(markedHeight, k + c)),
            ratioNotRooted: base ** 2,
            coefficientOmitted: formatRoot(createFraction(markedHeight - c)),
          }),
          solution: [
            tex`The asymptote gives $c = ${c}$.`,
            tex`At $x = 0$, $k + ${c} = ${k + c}$, so $k = ${k}$.`,
            tex`At $x = 2$, $${k}a^{2} + ${c} = ${markedHeight}$, so $a^{2} = ${base ** 2}$ and $a = ${base}$.`,
          ],
        };
      },
      verify({ figure }, option) {
        const [[, intercept]] = readMarkedPoints(figure);
        const [, c] = figure.elements[0].points[0];
        return isGraphOf(figure, (x) => (intercept - c) * option.formula.value ** x + c);
      },
    },
    {
      id: 'inverse-of-exponential',
      level: 5,
      generate(random) {
        const [a, b, c] = random.drawSample([2, 3, 4, 5, 6, 7], 3);
        const formatLog = (inside) => tex`\ln\left(${inside}\right)`;
        const answer = tex`${formatLog(tex`\dfrac{x + ${c}}{${a}}`)} - ${b}`;
        return {
          stem: tex`The graph of $g$ is the reflection in $y = x$ of the graph of $$f(x) = ${a}\mathrm{e}^{x + ${b}} - ${c}$$ Find $g(x)$.`,
          ...createOptions(answer, {
            logSplitOverSum: tex`${formatLog(tex`\dfrac{x}{${a}}`)} + \ln(${c}) - ${b}`,
            stepsUndoneInSameOrder: tex`\dfrac{\ln(x - ${b})}{${a}} + ${c}`,
            coefficientMergedWithBase: tex`\dfrac{\ln(x + ${c})}{\ln(${a}\mathrm{e})} - ${b}`,
            reciprocalTaken: tex`\dfrac{1}{${a}\mathrm{e}^{x + ${b}} - ${c}}`,
          }),
          solution: [
            tex`$g$ is the inverse of $f$, so solve $x = ${a}\mathrm{e}^{y + ${b}} - ${c}$ for $y$.`,
            math`\mathrm{e}^{y + ${b}} = \dfrac{x + ${c}}{${a}}`,
            math`g(x) = ${answer}`,
          ],
        };
      },
      verify: invertsStem,
    },
  ],
};
