import { formatSum, math, tex } from '#authoring/format.js';
import { isClose } from '#authoring/numerics.js';

import { hasStemValue } from '../stemVerifiers.js';

function formatStandardForm(value) {
  const [coefficient, exponent] = value.toExponential(8).split('e').map(Number);
  return tex`${coefficient} \times 10^{${exponent}}`;
}

const formatOption = (coefficient, exponent) =>
  math`${formatStandardForm(coefficient * 10 ** exponent)}`;

const drawCoefficient = (random) =>
  (100 * random.drawInteger(1, 9) + 10 * random.drawInteger(0, 9) + random.drawInteger(1, 9)) / 100;

export default {
  id: 'standard-form',
  title: 'Standard form',
  syllabusCodes: ['SL 1.1'],
  misconceptions: {
    exponentSignReversed: {
      label: 'Sign of the exponent reversed',
      explanation: tex`You moved the decimal point in the wrong direction. A positive exponent belongs to a large number, and a negative exponent to a number between $0$ and $1$.`,
    },
    zerosCounted: {
      label: 'Exponent read as a number of zeros',
      explanation: tex`You matched the exponent to the zeros at the end of the number, or just after the decimal point. The exponent counts how many places the decimal point moves.`,
    },
    digitsCounted: {
      label: 'Exponent read as a number of digits',
      explanation: tex`You matched the exponent to the total number of digits, or of decimal places. Count only the places that the point moves to sit just after the first non-zero digit.`,
    },
    exponentNotAdjusted: {
      label: 'Exponent not adjusted',
      explanation: tex`You moved the decimal point in the front number but left the power of $10$ alone. That changes the value: each place that the point moves changes the exponent by $1$.`,
    },
    exponentAdjustedWrongWay: {
      label: 'Adjusted in the wrong direction',
      explanation: tex`You made the front number and the exponent both larger, or both smaller. To keep the value, one goes up as the other goes down: $25 \times 10^{3} = 2.5 \times 10^{4}$.`,
    },
    exponentsMultiplied: {
      label: 'Exponents multiplied',
      explanation: tex`You multiplied the exponents. When powers of $10$ are multiplied, their exponents add: $10^{m} \times 10^{n} = 10^{m+n}$.`,
    },
    powersNotAligned: {
      label: 'Added without matching the powers',
      explanation: tex`You added the front numbers and kept the larger power of $10$. They have different place values, so first write both numbers with the same power.`,
    },
    exponentsAdded: {
      label: 'Exponents added outside a product',
      explanation: tex`You added the exponents, which is the rule for multiplying only. To divide, subtract the exponents; to add, first write both numbers with the same power of $10$.`,
    },
    powerNotSquared: {
      label: 'Power of 10 not squared',
      explanation: tex`You squared the front number only. Both factors are squared: $(a \times 10^{k})^{2} = a^{2} \times 10^{2k}$.`,
    },
  },
  templates: [
    {
      id: 'to-standard-form',
      level: 1,
      generate(random) {
        const [a, k] = [drawCoefficient(random), random.drawSigned(4, 6)];
        return {
          stem: tex`Write $${a * 10 ** k}$ in the form $a \times 10^{k}$, where $1 \le a < 10$ and $k \in \mathbb{Z}$.`,
          answer: formatOption(a, k),
          distractors: {
            exponentSignReversed: formatOption(a, -k),
            zerosCounted: formatOption(a, k > 0 ? k - 2 : k + 1),
            digitsCounted: formatOption(a, k > 0 ? k + 1 : k - 2),
          },
          solution: [
            tex`The decimal point moves $${Math.abs(k)}$ places to give $${a}$.`,
            tex`The number is ${k > 0 ? 'large' : 'less than $1$'}, so it is ${formatOption(a, k)}.`,
          ],
        };
      },
      verify: hasStemValue,
    },
    {
      id: 'from-standard-form',
      level: 1,
      generate(random) {
        const [a, k] = [drawCoefficient(random), random.drawSigned(4, 5)];
        const formatDecimal = (exponent) => math`${a * 10 ** exponent}`;
        return {
          stem: tex`Write ${formatOption(a, k)} as an ordinary number.`,
          answer: formatDecimal(k),
          distractors: {
            exponentSignReversed: formatDecimal(-k),
            zerosCounted: formatDecimal(k > 0 ? k + 2 : k - 1),
            digitsCounted: formatDecimal(k > 0 ? k - 1 : k + 2),
          },
          solution: [
            tex`Move the decimal point in $${a}$ by $${Math.abs(k)}$ places to the ${k > 0 ? 'right' : 'left'}.`,
            tex`This gives ${formatDecimal(k)}.`,
          ],
        };
      },
      verify: hasStemValue,
    },
    {
      id: 'product',
      level: 2,
      generate(random) {
        const [a, b] = random.drawSample([3, 4, 6, 7, 8, 9], 2);
        const [m, n] = [random.drawInteger(5, 9), random.drawSigned(2, 4)];
        return {
          stem: tex`Give this product in standard form. $$(${a} \times 10^{${m}})(${b} \times 10^{${n}})$$`,
          answer: formatOption(a * b, m + n),
          distractors: {
            exponentNotAdjusted: formatOption(a * b, m + n - 1),
            exponentAdjustedWrongWay: formatOption(a * b, m + n - 2),
            exponentsMultiplied: formatOption(a * b, m * n),
          },
          solution: [
            tex`Multiply the front numbers and add the exponents: $${a * b} \times 10^{${m + n}}$.`,
            tex`$${a * b} = ${(a * b) / 10} \times 10$, so the product is ${formatOption(a * b, m + n)}.`,
          ],
        };
      },
      verify: hasStemValue,
    },
    {
      id: 'sum',
      level: 3,
      generate(random) {
        const [a, b] = [random.drawInteger(11, 49) / 10, random.drawInteger(2, 5)];
        const [n, gap] = [random.drawInteger(5, 12), random.drawInteger(1, 2)];
        const alignedCoefficient = b / 10 ** gap;
        return {
          stem: tex`Give this sum in standard form. $$${a} \times 10^{${n}} + ${b} \times 10^{${n - gap}}$$`,
          answer: formatOption(a + alignedCoefficient, n),
          distractors: {
            powersNotAligned: formatOption(a + b, n),
            exponentsAdded: formatOption(a + b, 2 * n - gap),
            exponentAdjustedWrongWay: formatOption(a + b * 10 ** gap, n),
          },
          solution: [
            math`${b} \times 10^{${n - gap}} = ${alignedCoefficient} \times 10^{${n}}`,
            tex`$${a} + ${alignedCoefficient} = ${a + alignedCoefficient}$, so the sum is ${formatOption(a + alignedCoefficient, n)}.`,
          ],
        };
      },
      verify: hasStemValue,
    },
    {
      id: 'count-particles',
      level: 4,
      generate(random) {
        const [b, quotient] = [random.drawInteger(4, 9), random.drawInteger(3, 8) / 10];
        const [m, n] = [-random.drawInteger(2, 4), -random.drawInteger(9, 13)];
        return {
          stem: tex`A sample of dust has mass ${formatOption(b * quotient, m)} grams. Each particle has mass ${formatOption(b, n)} grams. Find the number of particles, in standard form.`,
          answer: formatOption(quotient, m - n),
          distractors: {
            exponentNotAdjusted: formatOption(quotient, m - n + 1),
            exponentAdjustedWrongWay: formatOption(quotient, m - n + 2),
            exponentsAdded: formatOption(quotient, m + n),
          },
          solution: [
            tex`Divide the front numbers: $${b * quotient} \div ${b} = ${quotient}$.`,
            tex`Subtract the exponents: $${m} - (${n}) = ${m - n}$.`,
            tex`$${quotient} \times 10^{${m - n}} =$ ${formatOption(quotient, m - n)}`,
          ],
        };
      },
      verify: ({ formulas: [sample, particle] }, option) =>
        isClose((option.formula.value * particle.value) / sample.value, 1),
    },
    {
      id: 'unknown-exponent',
      level: 5,
      generate(random) {
        const [a, b] = [random.drawInteger(6, 9), random.drawInteger(3, 8)];
        const [k, m] = [random.drawInteger(3, 8), -random.drawInteger(2, 5)];
        const [product, n] = [a * a * b, 2 * k + m + 2];
        return {
          stem: tex`A prism has a square base of side $${a} \times 10^{k}$ m and height ${formatOption(b, m)} m. Its volume is ${formatOption(product, n - 2)} m³. Find $k$.`,
          answer: math`${k}`,
          distractors: {
            exponentNotAdjusted: math`${k + 1}`,
            exponentAdjustedWrongWay: math`${k + 2}`,
            powerNotSquared: math`${2 * k}`,
          },
          solution: [
            math`V = ${a * a} \times 10^{2k} \times ${b} \times 10^{${m}}`,
            math`= ${product} \times 10^{2k - ${-m}} = ${product / 100} \times 10^{${formatSum('2k', m + 2)}}`,
            tex`$${formatSum('2k', m + 2)} = ${n}$, so $k = ${k}$.`,
          ],
        };
      },
      verify: ({ formulas: [side, height, volume] }, option) =>
        volume.isEqualTo(side.evaluate({ k: option.formula.value }) ** 2 * height.value),
    },
  ],
};
