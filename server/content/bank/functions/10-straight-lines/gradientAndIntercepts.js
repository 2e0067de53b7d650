import {
  createFraction,
  formatOperand,
  formatSum,
  formatTerm,
  math,
  tex,
} from '#authoring/format.js';
import { isClose } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import { formatLinear, formatPoint } from '../formatting.js';
import { createFunctionGraph, describePoints } from '../functionGraphs.js';
import {
  computeGradient,
  findZeros,
  passesThrough,
  readLineGradient,
  readMarkedPoints,
} from '../verifiers.js';
import { drawCoprimePair, formatGeneralForm } from './lines.js';

export default {
  id: 'gradient-and-intercepts',
  title: 'Gradient and intercepts',
  syllabusCodes: ['SL 2.1'],
  misconceptions: {
    runOverRise: {
      label: 'Run divided by rise',
      explanation: tex`You divided the change in $x$ by the change in $y$. Gradient is how far the line rises for each step to the right, so the change in $y$ goes on top.`,
    },
    subtractionOrderMixed: {
      label: 'Rise and run in opposite directions',
      explanation: tex`You measured the change in $y$ from one point and the change in $x$ from the other, which reverses the sign. Subtract in the same order on the top and the bottom.`,
    },
    runIgnored: {
      label: 'Rise taken as the gradient',
      explanation: tex`You treated the whole change in $y$ as the gradient. Gradient is the change per unit of $x$, so the rise must be divided by the run.`,
    },
    interceptsSwapped: {
      label: 'Wrong intercept found',
      explanation: tex`You put $x = 0$, which gives the $y$-intercept. On the $x$-axis it is $y$ that is zero.`,
    },
    signKept: {
      label: 'Term moved without changing sign',
      explanation: tex`You moved a term across the equals sign and kept its sign. Subtract it from both sides, so that it appears with the opposite sign.`,
    },
    coefficientNotDivided: {
      label: 'Coefficient not divided out',
      explanation: tex`You got one term alone on its side but did not divide by its coefficient. Finish the rearrangement, so that $x$ or $y$ stands alone.`,
    },
    coefficientsReadDirectly: {
      label: 'Read off without rearranging',
      explanation: tex`You read a gradient or intercepts straight from the coefficients of $ax + by + d = 0$. Rearrange to $y = mx + c$ for the gradient, and put $x = 0$ or $y = 0$ for an intercept.`,
    },
    halfOmitted: {
      label: 'Half left out of the area',
      explanation: tex`You multiplied the two intercepts, which gives the area of a rectangle. The triangle is half of it.`,
    },
  },
  templates: [
    {
      id: 'gradient-from-graph',
      level: 1,
      generate(random) {
        const [run, rise] = drawCoprimePair(random);
        const [x, y] = [random.drawInteger(-4, 0), -Math.sign(rise) * random.drawInteger(1, 2)];
        const points = [
          [x, y],
          [x + run, y + rise],
        ];
        const gradient = createFraction(rise, run);
        return {
          stem: 'Find the gradient of the line through the two marked points.',
          figure: createFunctionGraph((input) => y + (rise / run) * (input - x), {
            description: `A straight line through ${describePoints(points)}.`,
            points,
          }),
          ...createOptions(gradient, {
            runOverRise: gradient.inverse(),
            subtractionOrderMixed: gradient.neg(),
            runIgnored: rise,
          }),
          solution: [
            tex`From $${formatPoint(points[0])}$ to $${formatPoint(points[1])}$, $x$ changes by $${run}$ and $y$ changes by $${rise}$.`,
            math`m = \frac{\text{change in } y}{\text{change in } x} = ${gradient}`,
          ],
        };
      },
      verify: ({ figure }, option) =>
        option.formula.isEqualTo(computeGradient(...readMarkedPoints(figure))),
    },
    {
      id: 'x-intercept',
      level: 2,
      generate(random) {
        const [m, root] = [random.drawSigned(2, 5), random.drawSigned(2, 7)];
        const c = -m * root;
        return {
          stem: tex`Find the $x$-intercept of the line $$y = ${formatLinear(m, c)}$$`,
          ...createOptions(root, {
            interceptsSwapped: c,
            signKept: -root,
            coefficientNotDivided: -c,
          }),
          solution: [
            tex`On the $x$-axis $y = 0$, so $${formatLinear(m, c)} = 0$.`,
            tex`$${m}x = ${-c}$, so $x = ${root}$.`,
          ],
        };
      },
      verify: (stem, option) => passesThrough(stem.formula, [option.formula.value, 0]),
    },
    {
      id: 'gradient-from-general-form',
      level: 3,
      generate(random) {
        const [[a, b], d] = [drawCoprimePair(random), random.drawSigned(1, 12)];
        const gradient = createFraction(-a, b);
        return {
          stem: tex`Find the gradient of the line $$${formatGeneralForm([a, b, d])}$$`,
          ...createOptions(gradient, {
            coefficientsReadDirectly: a,
            signKept: gradient.neg(),
            coefficientNotDivided: -a,
          }),
          solution: [
            math`${b}y = ${formatLinear(-a, -d)}`,
            tex`$y = ${formatLinear(gradient, createFraction(-d, b))}$, so the gradient is $${gradient}$.`,
          ],
        };
      },
      verify: (stem, option) => option.formula.isEqualTo(readLineGradient(stem.formula)),
    },
    {
      id: 'missing-coordinate',
      level: 4,
      generate(random) {
        const [m, x, y] = [
          random.drawSigned(2, 4),
          random.drawInteger(-5, 3),
          random.drawSigned(1, 7),
        ];
        const run = Math.abs(m) * random.drawInteger(1, 3);
        return {
          stem: tex`The line through $${formatPoint([x, y])}$ and $${formatPoint([x + run, 'k'])}$ has gradient $${m}$. Find $k$.`,
          ...createOptions(y + m * run, {
            runOverRise: y + run / m,
            subtractionOrderMixed: y - m * run,
            runIgnored: y + m,
          }),
          solution: [
            math`\dfrac{${formatSum('k', -y)}}{${x + run} - ${formatOperand(x)}} = ${m}`,
            tex`$${formatSum('k', -y)} = ${m * run}$, so $k = ${y + m * run}$.`,
          ],
        };
      },
      verify({ formulas: [first, second, gradient] }, option) {
        const point = second.items.map((item) => item.evaluate({ k: option.formula.value }));
        return gradient.isEqualTo(computeGradient(first.values, point));
      },
    },
    {
      id: 'constant-from-area',
      level: 5,
      generate(random) {
        const [k, b] = random.drawSample([2, 3, 4, 5, 6], 2);
        const d = k * b * random.drawInteger(1, 3);
        const [xIntercept, yIntercept] = [d / k, d / b];
        const area = (xIntercept * yIntercept) / 2;
        if (!Number.isInteger(area)) return null;
        return {
          stem: tex`The line $$kx + ${b}y - ${d} = 0$$ and the coordinate axes enclose a triangle of area $${area}$. Given that $k > 0$, find $k$.`,
          ...createOptions(k, {
            halfOmitted: 2 * k,
            coefficientNotDivided: k * b,
            coefficientsReadDirectly: createFraction(2 * area, b),
          }),
          solution: [
            tex`When $x = 0$, $${formatTerm(b, 'y')} = ${d}$, so $y = ${yIntercept}$. When $y = 0$, $x = \frac{${d}}{k}$.`,
            math`\frac{1}{2} \times \frac{${d}}{k} \times ${yIntercept} = ${area}`,
            math`k = ${k}`,
          ],
        };
      },
      verify({ formulas: [line, area] }, option) {
        const k = option.formula.value;
        const [width] = findZeros(line.toResidual('x', { k, y: 0 }), [0, 200]);
        const [height] = findZeros(line.toResidual('y', { k, x: 0 }));
        return isClose((width * height) / 2, area.value);
      },
    },
  ],
};
