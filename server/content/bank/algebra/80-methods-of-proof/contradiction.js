import { formatMonomial, formatTerm, math, tex } from '#authoring/format.js';
import { findRoots, listIntegers } from '#authoring/numerics.js';

const PRIMES = [3, 5, 7, 11, 13, 17, 19];

/** Evaluates two displayed conditions joined by "and" or "or". */
function isCompoundTrue(text, conditions, variables) {
  const results = conditions.map((condition) => condition.isSatisfiedBy(variables));
  return text.includes('$ or $') ? results.some(Boolean) : results.every(Boolean);
}

export default {
  id: 'proof-by-contradiction',
  title: 'Proof by contradiction',
  syllabusCodes: ['AHL 1.15'],
  misconceptions: {
    conclusionAssumed: {
      label: 'Conclusion assumed',
      explanation: tex`You assumed the result that you want to prove. A proof by contradiction assumes that the conclusion is false, and shows that this is impossible.`,
    },
    hypothesisNegated: {
      label: 'Wrong part negated',
      explanation: tex`You negated the "if" part and kept the conclusion. Keep the "if" part, and assume that the conclusion is false.`,
    },
    bothPartsNegated: {
      label: 'Both parts negated',
      explanation: tex`You negated the "if" part as well as the conclusion. The statement fails only when its "if" part is true and its conclusion is false.`,
    },
    connectiveKept: {
      label: '"Or" kept in the negation',
      explanation: tex`You negated each condition and kept "or". For "P or Q" to be false, both must be false, so the negation uses "and".`,
    },
    equalityMishandled: {
      label: 'Equality left out of the negation',
      explanation: tex`You negated $>$ as $<$, which misses the case of equality. The negation of $x > c$ is $x \le c$.`,
    },
    coefficientNotRaised: {
      label: 'Coefficient not raised to the power',
      explanation: tex`You raised the letter to the power but not its coefficient. The whole product is raised: $(3m)^{2} = 9m^{2}$.`,
    },
    oneSideDivided: {
      label: 'Factor cancelled on one side only',
      explanation: tex`You removed the prime from one side and left the other side unchanged. Divide both sides by it.`,
    },
    multipliedInsteadOfDivided: {
      label: 'Factor moved across by multiplying',
      explanation: tex`You moved the prime to the other side by multiplying. It multiplies the power of $b$, so divide both sides by it.`,
    },
    exponentsSwapped: {
      label: 'Exponents on the wrong bases',
      explanation: tex`You attached each exponent to the wrong number. $\log_{a}(b) = \frac{p}{q}$ means $a^{\frac{p}{q}} = b$, and then both sides are raised to the power $q$.`,
    },
    powerAsProduct: {
      label: 'Logarithm undone by multiplying',
      explanation: tex`You multiplied the base by the fraction. A logarithm is an exponent, so $\log_{a}(b) = c$ means $a^{c} = b$.`,
    },
    exponentClearedByMultiplying: {
      label: 'Denominator of an exponent multiplied out',
      explanation: tex`You cleared $q$ from the exponent by multiplying the other side by $q$. It stands for a root, so raise both sides to the power $q$.`,
    },
    squaredTermwise: {
      label: 'Bracket squared term by term',
      explanation: tex`You squared each term and missed the middle one. $(2k + 1)^{2} = 4k^{2} + 4k + 1$.`,
    },
    wrongParity: {
      label: 'Odd and even confused',
      explanation: tex`You took $a$ to be even. Its square is an even number plus an odd number, so the square is odd and so is $a$.`,
    },
  },
  templates: [
    {
      id: 'opening-assumption',
      level: 1,
      generate(random) {
        const [constant, exponent] = [random.drawInteger(1, 9), random.drawInteger(2, 3)];
        const expression = `n^{${exponent}} + ${constant}`;
        const [parity, otherParity] = constant % 2 === 0 ? ['even', 'odd'] : ['odd', 'even'];
        const formatOption = (first, second) =>
          tex`$${expression}$ is ${first} and $n$ is ${second}.`;
        return {
          stem: tex`For an integer $n$, you want to prove by contradiction: "If $${expression}$ is even, then $n$ is ${parity}." What do you assume?`,
          answer: formatOption('even', otherParity),
          distractors: {
            conclusionAssumed: formatOption('even', parity),
            hypothesisNegated: formatOption('odd', parity),
            bothPartsNegated: formatOption('odd', otherParity),
          },
          solution: [
            tex`Keep the "if" part and negate the conclusion: $${expression}$ is even and $n$ is ${otherParity}.`,
            tex`But an ${otherParity} $n$ makes $${expression}$ odd, which is the contradiction.`,
          ],
        };
      },
      verify({ text }, option) {
        const [[hypothesis, conclusion], [first, second]] = [text, option.text].map((sentence) =>
          sentence.match(/even|odd/g),
        );
        return first === hypothesis && second !== conclusion;
      },
    },
    {
      id: 'negate-conclusion',
      level: 2,
      generate(random) {
        const [p, q] = random.drawSample(listIntegers(2, 12), 2);
        const formatOption = (relation, connective) =>
          tex`$a ${relation} ${p}$ ${connective} $b ${relation} ${q}$`;
        return {
          stem: tex`Given that $a + b > ${p + q}$, you want to prove by contradiction that ${formatOption('>', 'or')}. What do you assume?`,
          answer: formatOption('\\le', 'and'),
          distractors: {
            connectiveKept: formatOption('\\le', 'or'),
            equalityMishandled: formatOption('<', 'and'),
            conclusionAssumed: formatOption('>', 'or'),
          },
          solution: [
            tex`The conclusion is false only when both parts are false: ${formatOption('\\le', 'and')}.`,
            tex`Adding gives $a + b \le ${p + q}$, which is a contradiction.`,
          ],
        };
      },
      verify: ({ text, formulas: [, first, second] }, option) =>
        [-1, 0, 1].every((aOffset) =>
          [-1, 0, 1].every((bOffset) => {
            const variables = { a: first.value + aOffset, b: second.value + bOffset };
            return (
              isCompoundTrue(text, [first, second], variables) !==
              isCompoundTrue(option.text, option.formulas, variables)
            );
          }),
        ),
    },
    {
      id: 'irrational-root',
      level: 3,
      generate(random) {
        const [prime, index] = [random.drawItem([2, ...PRIMES]), random.drawInteger(2, 3)];
        if (prime ** index > 1500) return null;
        const formatOption = (exponent) =>
          math`b^{${index}} = ${formatMonomial(prime ** exponent, index, 'm')}`;
        return {
          stem: tex`Assume that $\sqrt${index === 3 ? '[3]' : ''}{${prime}} = \frac{a}{b}$, in lowest terms. It follows that $a = ${prime}m$ for an integer $m$. Which equation then leads to the contradiction?`,
          answer: formatOption(index - 1),
          distractors: {
            coefficientNotRaised: formatOption(0),
            oneSideDivided: formatOption(index),
            multipliedInsteadOfDivided: formatOption(index + 1),
          },
          solution: [
            tex`$a^{${index}} = ${prime}b^{${index}}$, so $${prime ** index}m^{${index}} = ${prime}b^{${index}}$.`,
            tex`Then ${formatOption(index - 1)}, so $b$ is a multiple of $${prime}$ too.`,
            tex`That contradicts $\frac{a}{b}$ being in lowest terms.`,
          ],
        };
      },
      verify: ({ formulas: [assumption, substitution] }, option) =>
        option.formula.isSatisfiedBy({
          m: 2,
          b: substitution.evaluate({ m: 2 }) / assumption.sides[0].value,
        }),
    },
    {
      id: 'irrational-logarithm',
      level: 4,
      generate(random) {
        const [a, b] = random.drawSample([random.drawItem([2, 6, 10]), random.drawItem(PRIMES)]);
        return {
          stem: tex`Assume that $\log_{${a}}(${b}) = \frac{p}{q}$ for positive integers $p$ and $q$. Which equation follows, and gives a contradiction?`,
          answer: math`${a}^{p} = ${b}^{q}`,
          distractors: {
            exponentsSwapped: math`${a}^{q} = ${b}^{p}`,
            powerAsProduct: math`${a}p = ${b}q`,
            exponentClearedByMultiplying: math`${a}^{p} = ${b}q`,
          },
          solution: [
            tex`In exponential form, $${a}^{\frac{p}{q}} = ${b}$.`,
            tex`Raise both sides to the power $q$: $${a}^{p} = ${b}^{q}$.`,
            'One side is even and the other is odd, so the logarithm is irrational.',
          ],
        };
      },
      verify: ({ formula }, option) =>
        option.formula.isSatisfiedBy({ q: 3, p: 3 * formula.sides[0].value }),
    },
    {
      id: 'no-integer-solutions',
      level: 5,
      generate(random) {
        const [m, oddValue] = [random.drawInteger(1, 5), 2 * random.drawInteger(1, 6) + 1];
        const constant = 2 * oddValue + 1;
        const bTerm = formatTerm(m, 'b');
        return {
          stem: tex`Assume that integers $a$ and $b$ satisfy $$a^{2} - ${4 * m}b = ${constant}$$ This forces one of $a = 2k$ and $a = 2k + 1$. Substituting that one gives which impossible equation?`,
          answer: math`2(k^{2} + k - ${bTerm}) = ${oddValue}`,
          distractors: {
            squaredTermwise: math`2(k^{2} - ${bTerm}) = ${oddValue}`,
            wrongParity: math`4(k^{2} - ${bTerm}) = ${constant}`,
            coefficientNotRaised: math`k^{2} + 2k - ${2 * m}b = ${oddValue}`,
          },
          solution: [
            tex`$a^{2} = ${4 * m}b + ${constant}$ is odd, so $a = 2k + 1$.`,
            math`4k^{2} + 4k - ${4 * m}b = ${constant - 1}`,
            tex`Halving gives $2(k^{2} + k - ${bTerm}) = ${oddValue}$. The left side is even and the right side is odd.`,
          ],
        };
      },
      verify: ({ formula }, option) =>
        listIntegers(1, 3).every((k) => {
          const a = 2 * k + (formula.value % 2);
          const [b] = findRoots(formula.toResidual('b', { a }), -50, 50, 3);
          return option.formula.isSatisfiedBy({ k, b });
        }),
    },
  ],
};
