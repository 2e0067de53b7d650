import {
  createFraction,
  formatOperand,
  formatPolynomial,
  formatSum,
  math,
  tex,
} from '#authoring/format.js';
import { isClose, isSameFunction, listIntegers } from '#authoring/numerics.js';
import { createOptions } from '#authoring/options.js';

import { formatLinear, formatPoint, formatPointOption, formatVertexForm } from '../formatting.js';
import { findTurningPoints } from '../verifiers.js';

export default {
  id: 'odd-even-and-self-inverse',
  title: 'Odd, even and self-inverse functions',
  syllabusCodes: ['AHL 2.14'],
  misconceptions: {
    oddAndEvenSwapped: {
      label: 'Odd and even swapped',
      explanation: tex`You used the test for the other kind of symmetry. An even function has $f(-x) = f(x)$, and an odd function has $f(-x) = -f(x)$.`,
    },
    symmetryInXAxis: {
      label: 'Reflected in the x-axis',
      explanation: tex`You changed the sign of the output and kept the input. Odd and even both describe what happens when the input $x$ is replaced by $-x$.`,
    },
    selfInverseConfused: {
      label: 'Confused with self-inverse',
      explanation: tex`You swapped the coordinates, which is the symmetry of a self-inverse function. Odd means half-turn symmetry about the origin, and even means symmetry in the $y$-axis.`,
    },
    constantOverlooked: {
      label: 'Constant term overlooked',
      explanation: tex`You looked only at the odd powers of $x$. A constant does not change sign when $x$ does, so adding one stops a function being odd.`,
    },
    leadingPowerOnly: {
      label: 'Judged by the highest power',
      explanation: tex`You decided from the degree alone. Every term must change sign when $x$ is replaced by $-x$, and an even power does not.`,
    },
    vertexHeightUsed: {
      label: 'Height of the vertex used',
      explanation: tex`You cut the domain at the $y$-coordinate of the vertex. The domain is a set of inputs, so cut it at the $x$-coordinate.`,
    },
    vertexSignCopied: {
      label: 'Sign of the vertex reversed',
      explanation: tex`You placed the vertex on the wrong side of the $y$-axis. The graph of $(x - h)^2 + k$ turns at $x = h$.`,
    },
    domainAssumedPositive: {
      label: 'Domain always cut at zero',
      explanation: tex`You cut the domain at $x = 0$, as for $x^2$. This parabola turns elsewhere, and the cut belongs at its vertex.`,
    },
    wrongBranch: {
      label: 'Wrong square root chosen',
      explanation: tex`You took the positive square root. The outputs of the inverse must lie in the domain of $f$, which is to the left of the vertex, so take the negative root.`,
    },
    rootOmitted: {
      label: 'Square not undone',
      explanation: tex`You undid the shifts but not the squaring. After isolating the squared bracket, take its square root.`,
    },
    asymptoteSignCopied: {
      label: 'Asymptote with the wrong sign',
      explanation: tex`You took the vertical asymptote of $\frac{ax + b}{cx + d}$ as $x = \frac{d}{c}$. It is $x = -\frac{d}{c}$, and for a self-inverse function this equals $\frac{a}{c}$.`,
    },
    denominatorCoefficientIgnored: {
      label: 'Coefficient of x ignored',
      explanation: tex`You took the vertical asymptote of $\frac{ax + b}{cx + d}$ as $x = -d$. Divide by $c$ as well, before matching it to the horizontal asymptote.`,
    },
    takenAsIdentity: {
      label: 'Self-inverse taken as the identity',
      explanation: tex`You assumed that a self-inverse function leaves its input unchanged. It does so only when applied twice: $f(f(x)) = x$.`,
    },
  },
  templates: [
    {
      id: 'point-by-symmetry',
      level: 1,
      generate(random) {
        const [x, y] = random
          .drawSample([1, 2, 3, 4, 5, 6, 7], 2)
          .map((value) => value * random.drawSigned(1, 1));
        const [parity, sign] = random.drawItem([
          ['odd', -1],
          ['even', 1],
        ]);
        return {
          stem: tex`The graph of an ${parity} function passes through $${formatPoint([x, y])}$. Which point must also lie on it?`,
          ...createOptions(
            [-x, sign * y],
            {
              oddAndEvenSwapped: [-x, -sign * y],
              symmetryInXAxis: [x, -y],
              selfInverseConfused: [y, x],
            },
            formatPointOption,
          ),
          solution: [
            tex`For an ${parity} function, $f(-x) = ${sign < 0 ? '-' : ''}f(x)$.`,
            tex`$f(${x}) = ${y}$, so $f(${-x}) = ${sign * y}$.`,
          ],
        };
      },
      // Fits a power function of the stated parity through the given point.
      verify(stem, option) {
        const [[x, y], [otherX, otherY]] = [stem.formula.values, option.formula.values];
        return [2, 4].every((power) =>
          isClose(y * (otherX / x) ** (stem.text.includes('odd') ? power + 1 : power), otherY),
        );
      },
    },
    {
      id: 'identify-odd-function',
      level: 2,
      generate(random) {
        const [a, b, c, d] = [1, 2, 3, 4].map(() => random.drawSigned(2, 7));
        const [oddTerm, oddTermAtNegative] = random.drawItem([
          ['x', '(-x)'],
          ['\\sin(x)', '\\sin(-x)'],
        ]);
        const answer = formatSum('x^{3}', [a, oddTerm]);
        return {
          stem: 'Which function is odd?',
          ...createOptions(
            answer,
            {
              oddAndEvenSwapped: formatSum('x^{2}', [b, '\\cos(x)']),
              constantOverlooked: formatPolynomial([1, 0, c, d]),
              leadingPowerOnly: formatPolynomial([1, d, c, 0]),
            },
            (rule) => math`f(x) = ${rule}`,
          ),
          solution: [
            tex`For $f(x) = ${answer}$, $f(-x) = ${formatSum('(-x)^{3}', [a, oddTermAtNegative])}$.`,
            tex`This is $${formatSum('-x^{3}', [-a, oddTerm])} = -f(x)$, so $f$ is odd.`,
          ],
        };
      },
      verify: (stem, { formula }) =>
        isSameFunction(formula.toFunction(), (x) => -formula.evaluate({ x: -x })),
    },
    {
      id: 'restrict-domain',
      level: 3,
      generate(random) {
        const [h, c] = [random.drawSigned(1, 5), random.drawSigned(1, 9)];
        const k = c - h ** 2;
        return {
          stem: tex`The function $$f(x) = ${formatPolynomial([1, -2 * h, c])}$$ has domain $x \ge a$. Find the least value of $a$ for which $f$ has an inverse.`,
          ...createOptions(h, {
            vertexHeightUsed: k,
            vertexSignCopied: -h,
            domainAssumedPositive: 0,
          }),
          solution: [
            tex`$f(x) = ${formatVertexForm(1, h, k)}$, which turns at $x = ${h}$.`,
            tex`$f$ is one-to-one only when its domain stays on one side of the vertex, so $a = ${h}$.`,
          ],
        };
      },
      verify: (stem, option) =>
        option.formula.isEqualTo(findTurningPoints(stem.formula.toFunction())[0][0]),
    },
    {
      id: 'inverse-on-left-branch',
      level: 4,
      generate(random) {
        const [h, k, gap] = [
          random.drawSigned(1, 4),
          random.drawSigned(1, 7),
          random.drawInteger(2, 5),
        ];
        const target = k + gap ** 2;
        return {
          stem: tex`Let $$f(x) = ${formatPolynomial([1, -2 * h, h ** 2 + k])}$$ for $x \le ${h}$. Find $f^{-1}(${target})$.`,
          ...createOptions(h - gap, {
            wrongBranch: h + gap,
            rootOmitted: h + gap ** 2,
            vertexSignCopied: -h - gap,
          }),
          solution: [
            tex`Solve $${formatVertexForm(1, h, k)} = ${target}$.`,
            tex`$${formatLinear(1, -h)} = \pm ${gap}$, and $x \le ${h}$, so take the negative root.`,
            math`f^{-1}(${target}) = ${h - gap}`,
          ],
        };
      },
      verify({ formulas: [f, domain], numbers }, option) {
        const x = option.formula.value;
        return domain.isSatisfiedBy({ x }) && isClose(f.evaluate({ x }), numbers.at(-1));
      },
    },
    {
      id: 'self-inverse-quotient',
      level: 5,
      generate(random) {
        const [c, center, b, x] = [
          random.drawInteger(2, 3),
          random.drawSigned(1, 3),
          random.drawSigned(1, 9),
          random.drawSigned(1, 4),
        ];
        const a = c * center;
        if ([-a, a, -center].some((d) => c * x + d === 0) || a * center + b === 0) return null;
        const evaluateWithConstant = (d) => createFraction(a * x + b, c * x + d);
        return {
          stem: tex`The function $$f(x) = \frac{${formatLinear(a, b)}}{${c}x + k}$$ is self-inverse. Find $f(${x})$.`,
          ...createOptions(evaluateWithConstant(-a), {
            asymptoteSignCopied: evaluateWithConstant(a),
            denominatorCoefficientIgnored: evaluateWithConstant(-center),
            takenAsIdentity: x,
          }),
          solution: [
            tex`The graph is symmetric in $y = x$, so its asymptotes $x = -\frac{k}{${c}}$ and $y = ${center}$ meet on that line.`,
            tex`$-\frac{k}{${c}} = ${center}$ gives $k = ${-a}$.`,
            math`f(${x}) = ${a * x + b} \div ${formatOperand(c * x - a)} = ${evaluateWithConstant(-a)}`,
          ],
        };
      },
      verify({ formula, numbers }, option) {
        const k = listIntegers(-12, 12).find((value) => {
          const f = formula.toFunction('x', { k: value });
          return isSameFunction(
            (x) => f(f(x)),
            (x) => x,
          );
        });
        return option.formula.isEqualTo(formula.evaluate({ x: numbers.at(-1), k }));
      },
    },
  ],
};
