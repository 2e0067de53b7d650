import { createGraph } from '#authoring/figures.js';
import {
  createFraction,
  formatPiMultiple,
  formatRadians,
  formatSignificant,
  formatSum,
  math,
  tex,
} from '#authoring/format.js';
import { listIntegers, sumValues } from '#authoring/numerics.js';

import { formatCartesian, formatCis, formatComplex, toPrincipalDegrees } from './complexNumbers.js';

/** Returns every solution of the displayed equation z^n = w, in anticlockwise order. */
function listRoots(equation) {
  const [n] = equation.sides[0].numbers;
  const principalRoot = equation.evaluateComplex().pow(1 / n);
  return listIntegers(0, n - 1).map((k) =>
    principalRoot.mul({ abs: 1, arg: (2 * Math.PI * k) / n }),
  );
}

function createRootPolygon(n, argument) {
  const points = listIntegers(0, n - 1)
    .map((k) => (argument + 2 * Math.PI * k) / n)
    .map((angle) => [Math.cos(angle), Math.sin(angle)]);
  return createGraph({
    description: `An Argand diagram with a shaded regular polygon of ${n} sides, centred at the origin.`,
    xRange: [-1.3, 1.3],
    yRange: [-1.3, 1.3],
    hasEqualScale: true,
    xAxis: { label: 'Re', step: undefined },
    yAxis: { label: 'Im', step: undefined },
    elements: [
      { type: 'polygon', points, isFilled: true, tone: 'info' },
      points.map((at) => ({ type: 'point', at })),
    ],
  });
}

export default {
  id: 'complex-roots',
  title: 'Roots of complex numbers',
  syllabusCodes: ['AHL 1.14'],
  misconceptions: {
    halfTurnShared: {
      label: 'Roots spaced by π/n',
      explanation: tex`You spaced the roots $\frac{\pi}{n}$ apart. Arguments repeat every $2\pi$, so the $n$ roots are $\frac{2\pi}{n}$ apart.`,
    },
    fullTurnNotDivided: {
      label: '2π added after dividing',
      explanation: tex`You divided the argument by $n$ and only then added $2\pi$, which returns to the same root. Add $2k\pi$ first, then divide the whole argument by $n$.`,
    },
    firstArgumentAsSpacing: {
      label: 'First argument used as the spacing',
      explanation: tex`You stepped from root to root by $\frac{\theta}{n}$. That angle only places the first root. The step is always $\frac{2\pi}{n}$.`,
    },
    modulusDivided: {
      label: 'Modulus divided by n',
      explanation: tex`You divided the modulus by $n$, as you do the argument. The modulus of a root is the $n$th root of the original modulus.`,
    },
    modulusNotRooted: {
      label: 'Root of the modulus not taken',
      explanation: tex`You gave the roots the modulus of the original number. Since $|z^{n}| = |z|^{n}$, take the $n$th root of that modulus.`,
    },
    argumentNotDivided: {
      label: 'Argument not divided by n',
      explanation: tex`You gave the first root the argument of the original number. Raising to the power $n$ multiplies the argument by $n$, so a root has argument $\frac{\theta}{n}$.`,
    },
    unityRootTakenAsOne: {
      label: 'Root of unity taken as 1',
      explanation: tex`You went from $\omega^{3} = 1$ to $\omega = 1$. There are also two non-real cube roots of $1$, and they satisfy $1 + \omega + \omega^{2} = 0$.`,
    },
    nonRealRootsCancel: {
      label: 'ω + ω² taken as 0',
      explanation: tex`You let $\omega$ and $\omega^{2}$ cancel. Only their imaginary parts do. All three roots add to $0$, so $\omega + \omega^{2} = -1$.`,
    },
    nonRealRootsSumToOne: {
      label: 'ω + ω² taken as +1',
      explanation: tex`You used $\omega + \omega^{2} = 1$. Both lie to the left of the imaginary axis: $1 + \omega + \omega^{2} = 0$ gives $\omega + \omega^{2} = -1$.`,
    },
    numberDivided: {
      label: 'The number divided by n',
      explanation: tex`You solved the equation as if $z^{n}$ meant $nz$. To undo a power, take the $n$th root of the modulus and divide the argument by $n$.`,
    },
  },
  templates: [
    {
      id: 'angle-between-roots',
      level: 1,
      generate(random) {
        const [n, degrees] = [2 * random.drawInteger(2, 6), random.drawItem([30, 45, 60, 90, 120])];
        return {
          stem: tex`The solutions of $$z^{${n}} = ${formatCis(random.drawInteger(2, 9), formatRadians(degrees))}$$ are plotted on an Argand diagram. What is the angle at the origin between neighbouring solutions?`,
          answer: math`${formatPiMultiple(2, n)}`,
          distractors: {
            halfTurnShared: math`${formatPiMultiple(1, n)}`,
            fullTurnNotDivided: math`2\pi`,
            firstArgumentAsSpacing: math`${formatPiMultiple(degrees, 180 * n)}`,
          },
          solution: [
            tex`There are $${n}$ solutions, equally spaced round a circle.`,
            tex`The angle is $2\pi \div ${n} = ${formatPiMultiple(2, n)}$.`,
          ],
        };
      },
      verify({ formula }, option) {
        const [first, second] = listRoots(formula);
        return (
          formula.isSatisfiedBy({ z: second }) && option.formula.isEqualTo(second.div(first).arg())
        );
      },
    },
    {
      id: 'one-root',
      level: 2,
      generate(random) {
        const [r, n, degrees] = [
          random.drawInteger(2, 4),
          random.drawInteger(3, 4),
          random.drawItem([36, 60, 72, 108, 144]),
        ];
        const [argument, rootArgument] = [formatRadians(degrees), formatRadians(degrees / n)];
        return {
          stem: tex`Which number is a solution of this equation? $$z^{${n}} = ${formatCis(r ** n, argument)}$$`,
          answer: math`${formatCis(r, rootArgument)}`,
          distractors: {
            modulusDivided: math`${formatCis(createFraction(r ** n, n), rootArgument)}`,
            modulusNotRooted: math`${formatCis(r ** n, rootArgument)}`,
            numberDivided: math`${formatCis(createFraction(r ** n, n), argument)}`,
          },
          solution: [
            tex`The modulus is $\sqrt[${n}]{${r ** n}} = ${r}$.`,
            tex`One argument is $${argument} \div ${n} = ${rootArgument}$.`,
          ],
        };
      },
      verify: (stem, option) => stem.formula.isSatisfiedBy({ z: option.formula.evaluateComplex() }),
    },
    {
      id: 'arguments-of-cube-roots',
      level: 3,
      generate(random) {
        const [r, degrees] = [
          random.drawItem([2, 4]),
          random.drawItem([-1, 1]) * random.drawItem([30, 45, 60, 90, 120, 135]),
        ];
        const formatArguments = (first, step) =>
          math`${[0, 1, 2]
            .map((k) => toPrincipalDegrees(first + k * step))
            .sort((a, b) => a - b)
            .map(formatRadians)
            .join(tex`,\; `)}`;
        return {
          stem: tex`Find the arguments of the three solutions of $$z^{3} = ${formatCartesian(r ** 6, degrees)}$$`,
          answer: formatArguments(degrees / 3, 120),
          distractors: {
            halfTurnShared: formatArguments(degrees / 3, 60),
            firstArgumentAsSpacing: formatArguments(degrees / 3, degrees / 3),
            argumentNotDivided: formatArguments(degrees, 120),
          },
          solution: [
            tex`The right-hand side is $${formatCis(r ** 3, tex`${formatRadians(degrees)} + 2k\pi`)}$.`,
            tex`Dividing by $3$, the arguments are $${formatRadians(degrees / 3)} + \frac{2k\pi}{3}$.`,
            tex`Taking $k = -1, 0, 1$ gives ${formatArguments(degrees / 3, 120)}.`,
          ],
        };
      },
      verify({ formula }, option) {
        const abs = Math.cbrt(formula.evaluateComplex().abs());
        return option.formula.values.every((arg) => formula.isSatisfiedBy({ z: { abs, arg } }));
      },
    },
    {
      id: 'area-of-root-polygon',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [n, a, b] = [
          random.drawInteger(4, 6),
          random.drawSigned(4, 12),
          random.drawSigned(4, 12),
        ];
        const modulus = Math.hypot(a, b);
        const radius = modulus ** (1 / n);
        const formatArea = (r, angle = (2 * Math.PI) / n) =>
          formatSignificant((n / 2) * r * r * Math.sin(angle));
        return {
          stem: tex`The solutions of $$z^{${n}} = ${formatComplex(a, b)}$$ are the vertices of the polygon shown. Find its area.`,
          figure: createRootPolygon(n, Math.atan2(b, a)),
          answer: math`${formatArea(radius)}`,
          distractors: {
            halfTurnShared: math`${formatArea(radius, Math.PI / n)}`,
            modulusDivided: math`${formatArea(modulus / n)}`,
            modulusNotRooted: math`${formatArea(modulus)}`,
            'argand-diagram.squareRootOmitted': math`${formatArea(radius ** 2)}`,
          },
          solution: [
            tex`The right-hand side has modulus $\sqrt{${a * a + b * b}}$, so each root has modulus $r = ${a * a + b * b}^{\frac{1}{${2 * n}}} \approx ${formatSignificant(radius, 5)}$.`,
            tex`The polygon is $${n}$ triangles, each with angle $${formatPiMultiple(2, n)}$ at the origin.`,
            math`${n} \times \frac{1}{2}r^{2}\sin ${formatPiMultiple(2, n)} \approx ${formatArea(radius)}`,
          ],
        };
      },
      // Applies the shoelace formula to the roots.
      verify({ formula }, option) {
        const roots = listRoots(formula);
        const terms = roots.map(
          (root, index) =>
            roots
              .at(index - 1)
              .conjugate()
              .mul(root).im,
        );
        return option.formula.isRoundedFrom(sumValues(terms) / 2);
      },
    },
    {
      id: 'cube-roots-of-unity',
      level: 5,
      generate(random) {
        const [a, b, c] = [
          random.drawInteger(1, 5),
          random.drawSigned(1, 5),
          random.drawSigned(2, 4),
        ];
        const [squares, products] = [a * a + b * b + c * c, a * b + b * c + c * a];
        const formatFactor = (p, q) => formatSum(a, [p, tex`\omega`], [q, tex`\omega^{2}`]);
        return {
          stem: tex`Let $\omega$ be a non-real solution of $z^{3} = 1$. Evaluate $$(${formatFactor(b, c)})(${formatFactor(c, b)})$$`,
          answer: math`${squares - products}`,
          distractors: {
            unityRootTakenAsOne: math`${(a + b + c) ** 2}`,
            nonRealRootsCancel: math`${squares}`,
            nonRealRootsSumToOne: math`${squares + products}`,
          },
          solution: [
            tex`Expand, using $\omega^{3} = 1$ and $\omega^{4} = \omega$, to get $${formatSum(squares, [products, tex`(\omega + \omega^{2})`])}$.`,
            tex`The three cube roots of $1$ add to $0$, so $\omega + \omega^{2} = -1$.`,
            math`${formatSum(squares, -products)} = ${squares - products}`,
          ],
        };
      },
      verify: ({ formula, formulas: [, equation] }, option) =>
        option.formula.isEqualTo(formula.evaluate({ omega: listRoots(equation)[1] })),
    },
  ],
};
