import { formatPolynomial, math, tex } from '#authoring/format.js';
import { isClose, listIntegers } from '#authoring/numerics.js';

const isPrime = (value) =>
  value > 1 &&
  listIntegers(2, Math.floor(Math.sqrt(value))).every((factor) => value % factor !== 0);

const isWholeNumber = (value) => isClose(value, Math.round(value));

export default {
  id: 'counterexamples',
  title: 'Disproof by counterexample',
  syllabusCodes: ['AHL 1.15'],
  misconceptions: {
    supportingExample: {
      label: 'Example that agrees with the claim',
      explanation: tex`You chose what meets the claim's conditions and also its conclusion. A counterexample meets the conditions but makes the conclusion false.`,
    },
    converseDisproved: {
      label: 'Converse disproved',
      explanation: tex`You made the conclusion true and the "if" part false. That disproves the converse; you need the "if" part true and the conclusion false.`,
    },
    hypothesisIgnored: {
      label: 'Condition of the claim not met',
      explanation: tex`You made the conclusion false without checking the "if" part. The claim says nothing about cases that fail its condition.`,
    },
    conclusionIgnored: {
      label: 'Conclusion not tested',
      explanation: tex`You counted every case that meets the "if" part. Only those that also make the conclusion false are counterexamples.`,
    },
    strictInequalityMisread: {
      label: 'Equality accepted in a strict inequality',
      explanation: tex`You used a value that makes the two sides of the condition equal. A strict inequality is false there, so the claim does not apply.`,
    },
    outsideDomain: {
      label: 'Value outside the stated set',
      explanation: tex`You used a value that the claim does not cover. A counterexample must belong to the set that the claim is about.`,
    },
    inputTested: {
      label: 'Input tested instead of the result',
      explanation: tex`You chose a value of $n$ that is not prime. The claim is about the value of the expression, so substitute and test that.`,
    },
    everyRootIrrational: {
      label: 'Every square root taken as irrational',
      explanation: tex`You treated the roots of square numbers as irrational. They are integers, so they do not meet the claim's condition.`,
    },
  },
  templates: [
    {
      id: 'multiples',
      level: 1,
      generate(random) {
        const [a, b] = random.drawSample([4, 6, 9, 10, 15], 2);
        const drawNumber = (isMultipleOfA, isMultipleOfB) =>
          random.drawItem(
            listIntegers(10, 99).filter(
              (n) => (n % a === 0) === isMultipleOfA && (n % b === 0) === isMultipleOfB,
            ),
          );
        const counterexample = drawNumber(true, false);
        return {
          stem: tex`"If a number is a multiple of $${a}$, then it is a multiple of $${b}$." Which number is a counterexample?`,
          answer: math`${counterexample}`,
          distractors: {
            supportingExample: math`${drawNumber(true, true)}`,
            converseDisproved: math`${drawNumber(false, true)}`,
            hypothesisIgnored: math`${drawNumber(false, false)}`,
          },
          solution: [
            tex`$${counterexample} = ${a} \times ${counterexample / a}$, so it meets the condition.`,
            tex`It is not a multiple of $${b}$, so the conclusion fails.`,
          ],
        };
      },
      verify: ({ numbers: [a, b] }, { numbers: [n] }) =>
        isWholeNumber(n / a) && !isWholeNumber(n / b),
    },
    {
      id: 'inequality',
      level: 2,
      generate(random) {
        const a = random.drawInteger(3, 9);
        const counterexample = -a - random.drawInteger(1, 4);
        return {
          stem: tex`"If $x^{2} > ${a * a}$, then $x > ${a}$." Which value of $x$ is a counterexample?`,
          answer: math`${counterexample}`,
          distractors: {
            supportingExample: math`${a + random.drawInteger(5, 7)}`,
            hypothesisIgnored: math`${-random.drawInteger(1, a - 1)}`,
            strictInequalityMisread: math`${-a}`,
          },
          solution: [
            tex`$(${counterexample})^{2} = ${counterexample ** 2} > ${a * a}$, so the condition holds.`,
            tex`But $${counterexample} < ${a}$, so the conclusion fails.`,
          ],
        };
      },
      verify: ({ formulas: [hypothesis, conclusion] }, { formula: { value: x } }) =>
        hypothesis.isSatisfiedBy({ x }) && !conclusion.isSatisfiedBy({ x }),
    },
    {
      id: 'prime-formula',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [b, c] = [2 * random.drawInteger(0, 4) + 1, random.drawItem([7, 11, 13, 19, 23, 29])];
        const getValue = (n) => n * n + b * n + c;
        const inputs = listIntegers(2, 12);
        const candidateLists = [
          inputs.filter((n) => !isPrime(getValue(n))),
          inputs.filter((n) => isPrime(n) && isPrime(getValue(n))),
          inputs.filter((n) => !isPrime(n) && isPrime(getValue(n))),
          listIntegers(-12, -1).filter((n) => getValue(n) > 1 && !isPrime(getValue(n))),
        ];
        if (candidateLists.some(({ length }) => length === 0)) return null;
        const [counterexample, prime, composite, negative] = candidateLists.map(random.drawItem);
        const value = getValue(counterexample);
        const factor = listIntegers(2, value).find((divisor) => value % divisor === 0);
        return {
          stem: tex`"$${formatPolynomial([1, b, c], 'n')}$ is prime for every $n \in \mathbb{Z}^{+}$." Which value of $n$ disproves this?`,
          answer: math`${counterexample}`,
          distractors: {
            supportingExample: math`${prime}`,
            inputTested: math`${composite}`,
            outsideDomain: math`${negative}`,
          },
          solution: [
            tex`$n = ${counterexample}$ is a positive integer, and gives $${value}$.`,
            tex`$${value} = ${factor} \times ${value / factor}$, which is not prime.`,
          ],
        };
      },
      verify({ formula }, { formula: { value: n } }) {
        const value = formula.evaluate({ n });
        return n > 0 && listIntegers(2, value - 1).some((factor) => value % factor === 0);
      },
    },
    {
      id: 'irrational-product',
      level: 4,
      generate(random) {
        const [p, q, r] = random.drawSample([2, 3, 5, 7], 3);
        const [m, n] = random.drawSample([2, 3, 4, 5], 2);
        const formatOption = (first, second) => tex`$\sqrt{${first}}$ and $\sqrt{${second}}$`;
        return {
          stem: '"If two numbers are both irrational, then their product is irrational." Which pair is a counterexample?',
          answer: formatOption(p, p * m * m),
          distractors: {
            supportingExample: formatOption(q, r * m * m),
            converseDisproved: formatOption(q, n * n),
            everyRootIrrational: formatOption(m * m, n * n),
          },
          solution: [
            tex`${formatOption(p, p * m * m)} are irrational, because neither $${p}$ nor $${p * m * m}$ is a square number.`,
            tex`Their product is $\sqrt{${(p * m) ** 2}} = ${p * m}$, which is rational.`,
          ],
        };
      },
      // The square root of an integer is rational only when it is an integer.
      verify: (stem, { formulas: [first, second] }) =>
        !isWholeNumber(first.value) &&
        !isWholeNumber(second.value) &&
        isWholeNumber(first.value * second.value),
    },
    {
      id: 'count-counterexamples',
      level: 5,
      generate(random) {
        // `step` is the least n whose square is a multiple of `divisor`.
        const [divisor, step, claimedDivisor, commonMultiple] = random.drawItem([
          [12, 6, 4, 12],
          [18, 6, 9, 18],
          [20, 10, 4, 20],
          [24, 12, 8, 24],
          [45, 15, 9, 45],
          [54, 18, 27, 54],
          [40, 20, 8, 40],
        ]);
        const limit = 50 * random.drawInteger(2, 6);
        const countMultiples = (value) => Math.floor(limit / value);
        const [hypothesisCount, bothCount] = [countMultiples(step), countMultiples(commonMultiple)];
        return {
          stem: tex`"If $n^{2}$ is a multiple of $${divisor}$, then $n$ is a multiple of $${claimedDivisor}$." How many integers with $1 \le n \le ${limit}$ are counterexamples?`,
          answer: math`${hypothesisCount - bothCount}`,
          distractors: {
            supportingExample: math`${bothCount}`,
            converseDisproved: math`${countMultiples(claimedDivisor) - bothCount}`,
            hypothesisIgnored: math`${limit - countMultiples(claimedDivisor)}`,
            conclusionIgnored: math`${hypothesisCount}`,
          },
          solution: [
            tex`By prime factors, $n^{2}$ is a multiple of $${divisor}$ exactly when $n$ is a multiple of $${step}$. There are $${hypothesisCount}$ such $n$.`,
            tex`The conclusion holds for the multiples of $${commonMultiple}$ among them, and there are $${bothCount}$ of those.`,
            math`${hypothesisCount} - ${bothCount} = ${hypothesisCount - bothCount}`,
          ],
        };
      },
      verify: ({ formulas: [, divisor, , claimedDivisor, range] }, option) =>
        option.formula.isEqualTo(
          listIntegers(1, range.value).filter(
            (n) => n ** 2 % divisor.value === 0 && n % claimedDivisor.value !== 0,
          ).length,
        ),
    },
  ],
};
