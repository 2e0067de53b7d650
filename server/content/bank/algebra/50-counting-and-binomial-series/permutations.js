import {
  computeBinomial,
  computeFactorial,
  computeFallingProduct,
  listArrangements,
  listSelections,
} from '#authoring/combinatorics.js';
import { math, tex } from '#authoring/format.js';
import { listIntegers, sumValues } from '#authoring/numerics.js';

const ROW_ITEMS = ['books', 'photographs', 'trophies', 'plants'];

/** Counts rows by enumerating the positions that the `markedCount` particular items may take. */
function countRows(itemCount, markedCount, isAllowed) {
  const positionSets = listSelections(itemCount, markedCount).filter(isAllowed);
  const countOrders = (count) => listArrangements(listIntegers(1, count)).length;
  return positionSets.length * countOrders(markedCount) * countOrders(itemCount - markedCount);
}

export default {
  id: 'permutations',
  title: 'Counting arrangements',
  syllabusCodes: ['AHL 1.10'],
  misconceptions: {
    repetitionAllowed: {
      label: 'Items used more than once',
      explanation: tex`You allowed the same number of choices for every position. An item cannot be used again, so the number of choices falls by one each time.`,
    },
    choicesAdded: {
      label: 'Choices added',
      explanation: tex`You added the numbers of choices. Each choice at one stage goes with every choice at the next, so multiply them.`,
    },
    itemsTimesPositions: {
      label: 'Items multiplied by positions',
      explanation: tex`You multiplied the number of items by the number of positions. Fill the positions one at a time, and multiply the number of choices left for each.`,
    },
    orderIgnored: {
      label: 'Order ignored',
      explanation: tex`You counted the selections and not their orders. Swapping two of the chosen items gives a different result here, so multiply by the number of orders.`,
    },
    blockOrderOmitted: {
      label: 'Order inside the block forgotten',
      explanation: tex`You treated the group as one block but did not arrange its members. Multiply by the number of orders inside the block.`,
    },
    blockNotCounted: {
      label: 'Block not counted as an item',
      explanation: tex`You arranged the block and the other items separately, which fixes the block in one place. The block is one more item to arrange among the others.`,
    },
    leadingZeroAllowed: {
      label: 'Leading zero allowed',
      explanation: tex`You counted strings that start with $0$, which have too few digits. The first digit cannot be $0$, so treat numbers that end in $0$ as a separate case.`,
    },
    zeroNotEven: {
      label: 'Zero not counted as even',
      explanation: tex`You left out the numbers that end in $0$. They are even too, so count them as a separate case and add it.`,
    },
    casesNotSeparated: {
      label: 'Ending in zero not treated separately',
      explanation: tex`You took away two choices for the first digit every time: $0$ and the last digit. When the last digit is $0$ these are the same, so that case has one more choice.`,
    },
    wrongComplement: {
      label: 'Only "all together" removed',
      explanation: tex`You subtracted only the rows with the whole group together. That leaves rows with two of them side by side, so place the group in the gaps between the others.`,
    },
    endGapsOmitted: {
      label: 'Gaps at the ends forgotten',
      explanation: tex`You used only the gaps between the other items. The two ends of the row are available too, so $m$ items make $m + 1$ gaps.`,
    },
  },
  templates: [
    {
      id: 'arrange-all',
      level: 1,
      generate(random) {
        const n = random.drawInteger(4, 7);
        const factors = listIntegers(1, n).toReversed();
        return {
          stem: tex`In how many ways can $${n}$ different ${random.drawItem(ROW_ITEMS)} be arranged in a row?`,
          answer: math`${computeFactorial(n)}`,
          distractors: {
            repetitionAllowed: math`${n ** n}`,
            choicesAdded: math`${sumValues(factors)}`,
            itemsTimesPositions: math`${n * n}`,
          },
          solution: [
            tex`There are $${n}$ choices for the first place, $${n - 1}$ for the second, and so on.`,
            math`${n}! = ${computeFactorial(n)}`,
          ],
        };
      },
      verify: ({ numbers: [n] }, option) =>
        option.formula.isEqualTo(listArrangements(listIntegers(1, n)).length),
    },
    {
      id: 'arrange-some',
      level: 2,
      generate(random) {
        const [n, r] = [random.drawInteger(6, 12), random.drawInteger(3, 4)];
        const factors = listIntegers(n - r + 1, n).toReversed();
        return {
          stem: tex`A club has $${n}$ members. In how many ways can it fill $${r}$ different posts, if nobody holds more than one?`,
          answer: math`${computeFallingProduct(n, r)}`,
          distractors: {
            orderIgnored: math`${computeBinomial(n, r)}`,
            choicesAdded: math`${sumValues(factors)}`,
            itemsTimesPositions: math`${n * r}`,
            repetitionAllowed: math`${n ** r}`,
          },
          solution: [
            'The posts are different, so order matters.',
            math`${factors.join(' \\times ')} = ${computeFallingProduct(n, r)}`,
          ],
        };
      },
      verify: ({ numbers: [n, r] }, option) =>
        option.formula.isEqualTo(listArrangements(listIntegers(1, n), r).length),
    },
    {
      id: 'keep-together',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [n, k] = [random.drawInteger(6, 9), random.drawInteger(2, 4)];
        const [outerCount, innerCount] = [computeFactorial(n - k + 1), computeFactorial(k)];
        return {
          stem: tex`$${n}$ different ${random.drawItem(ROW_ITEMS)} are placed in a row. In how many ways can this be done if $${k}$ particular ones must be together?`,
          answer: math`${outerCount * innerCount}`,
          distractors: {
            blockOrderOmitted: math`${outerCount}`,
            blockNotCounted: math`${computeFactorial(n - k) * innerCount}`,
            choicesAdded: math`${outerCount + innerCount}`,
          },
          solution: [
            tex`Treat the $${k}$ as one block, leaving $${n - k + 1}$ items to arrange. The block has $${k}!$ orders.`,
            math`${n - k + 1}! \times ${k}! = ${outerCount * innerCount}`,
          ],
        };
      },
      verify: ({ numbers: [n, k] }, option) =>
        option.formula.isEqualTo(
          countRows(n, k, (positions) => positions.at(-1) - positions[0] === k - 1),
        ),
    },
    {
      id: 'even-numbers',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [largestDigit, length] = [random.drawInteger(4, 9), random.drawInteger(3, 5)];
        if (largestDigit > 7 && length === 5) return null;
        const nonZeroEvenCount = Math.floor(largestDigit / 2);
        const zeroEndingCount = computeFallingProduct(largestDigit, length - 1);
        const countPerEnding =
          (largestDigit - 1) * computeFallingProduct(largestDigit - 1, length - 2);
        const total = zeroEndingCount + nonZeroEvenCount * countPerEnding;
        return {
          stem: tex`How many even $${length}$-digit numbers can be made from the digits $0$ to $${largestDigit}$, if no digit is repeated?`,
          answer: math`${total}`,
          distractors: {
            leadingZeroAllowed: math`${(nonZeroEvenCount + 1) * zeroEndingCount}`,
            zeroNotEven: math`${nonZeroEvenCount * countPerEnding}`,
            casesNotSeparated: math`${(nonZeroEvenCount + 1) * countPerEnding}`,
          },
          solution: [
            tex`Ending in $0$: fill $${length - 1}$ places from $${largestDigit}$ digits in $${zeroEndingCount}$ ways.`,
            tex`For each of the $${nonZeroEvenCount}$ other even endings, the first digit has $${largestDigit - 1}$ choices and the rest have $${countPerEnding / (largestDigit - 1)}$.`,
            math`${zeroEndingCount} + ${nonZeroEvenCount} \times ${countPerEnding} = ${total}`,
          ],
        };
      },
      verify: ({ numbers: [length, smallestDigit, largestDigit] }, option) =>
        option.formula.isEqualTo(
          listArrangements(listIntegers(smallestDigit, largestDigit), length).filter(
            (digits) => digits[0] !== 0 && digits.at(-1) % 2 === 0,
          ).length,
        ),
    },
    {
      id: 'keep-apart',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const k = random.drawInteger(3, 4);
        const otherCount = random.drawInteger(k + 1, 7);
        const [n, otherOrderCount] = [otherCount + k, computeFactorial(otherCount)];
        const placementCount = computeFallingProduct(otherCount + 1, k);
        return {
          stem: tex`$${n}$ different ${random.drawItem(ROW_ITEMS)} are placed in a row. $${k}$ of them are new. In how many arrangements are no two new ones next to each other?`,
          answer: math`${otherOrderCount * placementCount}`,
          distractors: {
            wrongComplement: math`${computeFactorial(n) - computeFactorial(otherCount + 1) * computeFactorial(k)}`,
            endGapsOmitted: math`${otherOrderCount * computeFallingProduct(otherCount - 1, k)}`,
            orderIgnored: math`${otherOrderCount * computeBinomial(otherCount + 1, k)}`,
            choicesAdded: math`${otherOrderCount + placementCount}`,
          },
          solution: [
            tex`Arrange the other $${otherCount}$ in $${otherCount}! = ${otherOrderCount}$ ways. They make $${otherCount + 1}$ gaps, with the ends.`,
            tex`Put the $${k}$ new ones in different gaps, in $${placementCount}$ ways.`,
            math`${otherOrderCount} \times ${placementCount} = ${otherOrderCount * placementCount}`,
          ],
        };
      },
      verify: ({ numbers: [n, k] }, option) =>
        option.formula.isEqualTo(
          countRows(n, k, (positions) =>
            positions.every((index) => !positions.includes(index + 1)),
          ),
        ),
    },
  ],
};
