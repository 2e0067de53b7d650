import { formatPolynomial, formatSum, formatTerm, math, tex } from '#authoring/format.js';
import { isClose, listIntegers } from '#authoring/numerics.js';

/** Whether the option, as a function of k, is the stem's sum with k + 1 terms. */
const isSumOfNextCase = ({ formula }, option) =>
  listIntegers(1, 4).every((k) =>
    isClose(option.formula.evaluate({ k }), formula.sides[0].evaluate({ n: k + 1 })),
  );

const formatArithmeticIdentity = (p, q) =>
  tex`\sum_{r=1}^{n} (${formatPolynomial([2 * p, q - p], 'r')}) = n(${formatPolynomial([p, q], 'n')})`;

export default {
  id: 'induction-sums',
  title: 'Induction: sums',
  syllabusCodes: ['AHL 1.15'],
  misconceptions: {
    resultAssumed: {
      label: 'Result assumed instead of deduced',
      explanation: tex`You assumed the formula for a case that you still have to prove. Assume it only for $n = k$, and deduce the case $n = k + 1$ from that.`,
    },
    casesChecked: {
      label: 'More cases checked instead',
      explanation: tex`You relied on checking particular values. No list of cases covers every $n$, so show that each case implies the next.`,
    },
    caseNotLinked: {
      label: 'k + 1 substituted without proof',
      explanation: tex`You only put $k + 1$ into the formula. That states the target but does not prove it; add the next term to the assumed sum.`,
    },
    oneAddedToResult: {
      label: '1 added to the whole formula',
      explanation: tex`You added $1$ to the value of the formula. It is $n$ that goes up by $1$, so replace every $n$ by $(k + 1)$.`,
    },
    partialSubstitution: {
      label: 'k + 1 substituted in one place only',
      explanation: tex`You put $k + 1$ into part of the formula and left $k$ in its bracket. Every $n$ in the target becomes $(k + 1)$.`,
    },
    bracketsOmitted: {
      label: 'k + 1 substituted without brackets',
      explanation: tex`You wrote $pk + 1$ where the formula needs $p(k + 1)$. Put $k + 1$ in brackets, so that its coefficient multiplies both parts.`,
    },
    previousTermAdded: {
      label: 'Term k added again',
      explanation: tex`You added the term with $r = k$, which the assumed sum already contains. The new term has $r = k + 1$.`,
    },
    indexAdded: {
      label: 'k + 1 added instead of the term',
      explanation: tex`You added $k + 1$ itself. Substitute $r = k + 1$ into the general term, and add that.`,
    },
    numeratorsNotScaled: {
      label: 'Numerators not multiplied',
      explanation: tex`You changed to a common denominator and added the numerators as they were. Multiply each numerator by the factor that its denominator gained.`,
    },
    oneNumeratorScaled: {
      label: 'New term not rescaled',
      explanation: tex`You multiplied the numerator of the assumed sum but left the new term's numerator as $1$. Its denominator gained a constant factor, so its numerator must too.`,
    },
    factorsMismatched: {
      label: 'Numerators multiplied by the wrong factors',
      explanation: tex`You multiplied each numerator by the factor already in its own denominator. Each needs the factor that its denominator lacks.`,
    },
    baseCaseSkipped: {
      label: 'Base case skipped',
      explanation: tex`You made the inductive step work and did not test $n = 1$. The step works for any added constant, so only the base case can fix it.`,
    },
  },
  templates: [
    {
      id: 'inductive-step',
      level: 1,
      generate(random) {
        const [p, q] = random.drawSample([1, 2, 3, 4, 5], 2);
        return {
          stem: tex`You are proving this by induction, and have checked $n = 1$. What comes next? $$${formatArithmeticIdentity(p, q)}$$`,
          answer: tex`Assume that it holds for $n = k$, and deduce the next case.`,
          distractors: {
            resultAssumed: tex`Assume that it holds for $n = k + 1$, and simplify both sides.`,
            casesChecked: tex`Substitute $n = 2$ and $n = 3$, and check that both sides agree.`,
            caseNotLinked: tex`Substitute $n = k + 1$ on both sides, and state that it holds.`,
          },
          solution: [
            tex`The base case holds: both sides equal $${p + q}$.`,
            tex`The inductive step shows that if the statement holds for $n = k$, then it holds for $n = k + 1$.`,
          ],
        };
      },
      verification: 'independent-solve',
    },
    {
      id: 'state-target',
      level: 2,
      generate(random) {
        const [p, q] = random.drawSample([2, 3, 4, 5, 6], 2);
        const formatOption = (constant) => math`(k + 1)(${p}k + ${constant})`;
        return {
          stem: tex`In a proof by induction of $$${formatArithmeticIdentity(p, q)}$$ what must the sum be shown to equal when $n = k + 1$?`,
          answer: formatOption(p + q),
          distractors: {
            oneAddedToResult: math`k(${p}k + ${q}) + 1`,
            partialSubstitution: formatOption(q),
            bracketsOmitted: formatOption(q + 1),
          },
          solution: [
            tex`Replace every $n$ on the right by $(k + 1)$.`,
            tex`$(k + 1)(${p}(k + 1) + ${q}) =$ ${formatOption(p + q)}`,
          ],
        };
      },
      verify: isSumOfNextCase,
    },
    {
      id: 'add-next-term',
      level: 3,
      generate(random) {
        const [base, scale] = [random.drawInteger(3, 6), random.drawInteger(1, 4)];
        const formatSummand = (exponent) => formatTerm(scale * (base - 1), `${base}^{${exponent}}`);
        const formatTotal = (exponent) => formatSum([scale, `${base}^{${exponent}}`], -scale);
        return {
          stem: tex`Assume that this holds for $n = k$. $$\sum_{r=1}^{n} (${formatSummand('r - 1')}) = ${formatTotal('n')}$$ Which expression does that give for the sum of $k + 1$ terms?`,
          answer: math`${formatTotal('k')} + ${formatSummand('k')}`,
          distractors: {
            previousTermAdded: math`${formatTotal('k')} + ${formatSummand('k - 1')}`,
            indexAdded: math`${formatTotal('k')} + (k + 1)`,
            oneAddedToResult: math`(${formatTotal('k')}) + 1`,
          },
          solution: [
            tex`The first $k$ terms add up to $${formatTotal('k')}$.`,
            tex`The next term has $r = k + 1$, so add $${formatSummand('k')}$.`,
            tex`The total simplifies to $${formatTotal('k + 1')}$, as required.`,
          ],
        };
      },
      verify: isSumOfNextCase,
    },
    {
      id: 'combine-fractions',
      level: 4,
      generate(random) {
        const [a, c] = random.drawSample([2, 3, 4, 5, 7], 2);
        const formatFactor = (shift, variable) =>
          `(${formatPolynomial([a, c + shift * a], variable)})`;
        const [current, next] = [formatFactor(0, 'k'), formatFactor(1, 'k')];
        const formatOption = (...coefficients) => math`${formatPolynomial(coefficients, 'k')}`;
        return {
          stem: tex`You are proving by induction that $$\sum_{r=1}^{n} \frac{1}{${formatFactor(-1, 'r')}${formatFactor(0, 'r')}}$$ equals $\dfrac{n}{${c}${formatFactor(0, 'n')}}$. You write the sum of $k + 1$ terms as one fraction with denominator $${c}${current}${next}$. What is its numerator?`,
          answer: formatOption(a, a + c, c),
          distractors: {
            numeratorsNotScaled: formatOption(1, 1),
            factorsMismatched: formatOption(a + c, a + c),
            oneNumeratorScaled: formatOption(a, a + c, 1),
          },
          solution: [
            tex`Add the next term: $\frac{k}{${c}${current}} + \frac{1}{${current}${next}}$.`,
            tex`The numerator is $k${next} + ${c} =$ ${formatOption(a, a + c, c)}.`,
            tex`This is $(k + 1)${current}$, so $${current}$ cancels and the target follows.`,
          ],
        };
      },
      verify: ({ formula, formulas }, option) =>
        listIntegers(1, 4).every((k) =>
          isClose(
            option.formula.evaluate({ k }) / formulas.at(-1).evaluate({ k }),
            formula.evaluate({ n: k + 1 }),
          ),
        ),
    },
    {
      id: 'find-constants',
      level: 5,
      generate(random) {
        const [p, q] = [random.drawInteger(2, 5), random.drawSigned(1, 6)];
        const fitBaseCase = (A) => 2 * (p + q) - 4 * (p + A);
        const formatOption = (A, B = fitBaseCase(A)) => tex`$A = ${A}$, $B = ${B}$`;
        return {
          stem: tex`Find the constants for which induction proves that $$\sum_{r=1}^{n} (${formatPolynomial([p, q], 'r')})2^{r}$$ equals $(${p}n + A)2^{n+1} + B$ for all $n \in \mathbb{Z}^{+}$.`,
          answer: formatOption(q - p),
          distractors: {
            baseCaseSkipped: formatOption(q - p, 0),
            partialSubstitution: formatOption(p + q),
            bracketsOmitted: formatOption(p + q - 2),
          },
          solution: [
            tex`Adding the next term to the assumed sum gives $(${formatSum([2 * p, 'k'], p + q, 'A')})2^{k+1} + B$.`,
            tex`The target is $(${2 * p}k + ${2 * p} + 2A)2^{k+1} + B$, so $A = ${q - p}$.`,
            tex`For $n = 1$, $${2 * (p + q)} = ${4 * q} + B$, so $B = ${fitBaseCase(q - p)}$.`,
          ],
        };
      },
      verify: ({ formulas: [sum, closedForm] }, { formulas: [A, B] }) =>
        listIntegers(1, 4).every((n) =>
          isClose(sum.evaluate({ n }), closedForm.evaluate({ n, A: A.value, B: B.value })),
        ),
    },
  ],
};
