import {
  computeBinomial,
  computeFallingProduct,
  formatBinomial,
  listSelections,
} from '#authoring/combinatorics.js';
import { math, tex } from '#authoring/format.js';
import { listIntegers, sumValues } from '#authoring/numerics.js';

const countSelections = (itemCount, size, isAllowed) =>
  listSelections(itemCount, size).filter(isAllowed).length;

/** People are numbered from 1, and the first `groupSize` of them form the first group. */
const countFromFirstGroup = (selection, groupSize) =>
  selection.filter((person) => person <= groupSize).length;

export default {
  id: 'combinations',
  title: 'Counting selections',
  syllabusCodes: ['AHL 1.10'],
  misconceptions: {
    orderCounted: {
      label: 'Order counted in a selection',
      explanation: tex`You counted different orders of the same choice separately. A selection has no order, so divide by the number of ways to arrange it.`,
    },
    factorialOmitted: {
      label: 'Not divided by (n − r)!',
      explanation: tex`You worked out $\frac{n!}{r!}$, which still counts the orders of the items left behind. Divide by $(n - r)!$ as well.`,
    },
    groupsMerged: {
      label: 'Groups merged',
      explanation: tex`You chose from everyone at once. That includes selections with the wrong number from each group, so choose from each group separately and multiply.`,
    },
    placesNotReduced: {
      label: 'Reserved place filled again',
      explanation: tex`You set the named people aside but still chose a whole team from the rest. The person who must be included fills one place, so choose one fewer.`,
    },
    poolNotReduced: {
      label: 'Named people left in the pool',
      explanation: tex`You reserved a place but then chose from the whole group. The named people are already decided, so remove them before you choose.`,
    },
    exactlyForAtLeast: {
      label: '"At least" read as "exactly"',
      explanation: tex`You counted only the smallest allowed number. "At least" includes every larger number too, so add those cases.`,
    },
    boundaryCaseOmitted: {
      label: '"At least" read as "more than"',
      explanation: tex`You left out the case with exactly the stated number. "At least" includes that number.`,
    },
    minimumChosenFirst: {
      label: 'Minimum chosen first, then anyone',
      explanation: tex`You chose the required people and filled the other places freely. That counts the same selection several times, so split into separate cases and add.`,
    },
    overlapRemovedTwice: {
      label: 'Overlap subtracted twice',
      explanation: tex`You subtracted two kinds of forbidden selection that overlap. Those that break both rules were removed twice, so add them back once.`,
    },
    bothExcluded: {
      label: '"Not both" read as "neither"',
      explanation: tex`You left both people out of every selection. Either may be chosen alone; only selections with both are forbidden.`,
    },
    neitherCaseOmitted: {
      label: '"Not both" read as "exactly one"',
      explanation: tex`You always included one of the two people. Selections with neither of them are allowed too.`,
    },
  },
  templates: [
    {
      id: 'simple-selection',
      level: 1,
      generate(random) {
        const [n, r] = [random.drawInteger(6, 11), random.drawInteger(2, 4)];
        return {
          stem: tex`A café offers $${n}$ toppings. In how many ways can you choose $${r}$ different ones?`,
          answer: math`${computeBinomial(n, r)}`,
          distractors: {
            orderCounted: math`${computeFallingProduct(n, r)}`,
            'permutations.repetitionAllowed': math`${n ** r}`,
            factorialOmitted: math`${computeFallingProduct(n, n - r)}`,
          },
          solution: [
            'The order of the toppings does not matter.',
            math`${formatBinomial(n, r)} = \frac{${n}!}{${r}! \times ${n - r}!} = ${computeBinomial(n, r)}`,
          ],
        };
      },
      verify: ({ numbers: [n, r] }, option) =>
        option.formula.isEqualTo(listSelections(n, r).length),
    },
    {
      id: 'included-and-excluded',
      level: 2,
      allowsCalculator: true,
      generate(random) {
        const [n, r] = [random.drawInteger(10, 14), random.drawInteger(3, 5)];
        return {
          stem: tex`From $${n}$ players, a team of $${r}$ is chosen. Ana must be in it, and Ben cannot play. How many teams are possible?`,
          answer: math`${computeBinomial(n - 2, r - 1)}`,
          distractors: {
            placesNotReduced: math`${computeBinomial(n - 2, r)}`,
            poolNotReduced: math`${computeBinomial(n, r - 1)}`,
            orderCounted: math`${computeFallingProduct(n - 2, r - 1)}`,
          },
          solution: [
            tex`With Ana in and Ben out, choose $${r - 1}$ more from $${n - 2}$ players.`,
            math`${formatBinomial(n - 2, r - 1)} = ${computeBinomial(n - 2, r - 1)}`,
          ],
        };
      },
      verify: ({ numbers: [n, r] }, option) =>
        option.formula.isEqualTo(
          countSelections(n, r, (team) => team.includes(1) && !team.includes(2)),
        ),
    },
    {
      id: 'two-groups',
      level: 3,
      allowsCalculator: true,
      generate(random) {
        const [teacherCount, studentCount] = [random.drawInteger(4, 6), random.drawInteger(6, 9)];
        const [p, q] = [random.drawInteger(2, 3), random.drawInteger(2, 4)];
        const [teacherWays, studentWays] = [
          computeBinomial(teacherCount, p),
          computeBinomial(studentCount, q),
        ];
        return {
          stem: tex`There are $${teacherCount}$ teachers and $${studentCount}$ students. How many committees of $${p}$ teachers and $${q}$ students can be formed?`,
          answer: math`${teacherWays * studentWays}`,
          distractors: {
            'permutations.choicesAdded': math`${teacherWays + studentWays}`,
            groupsMerged: math`${computeBinomial(teacherCount + studentCount, p + q)}`,
            orderCounted: math`${computeFallingProduct(teacherCount, p) * computeFallingProduct(studentCount, q)}`,
          },
          solution: [
            'Choose from each group, then multiply.',
            math`${formatBinomial(teacherCount, p)} \times ${formatBinomial(studentCount, q)} = ${teacherWays} \times ${studentWays} = ${teacherWays * studentWays}`,
          ],
        };
      },
      verify: ({ numbers: [teacherCount, studentCount, p, q] }, option) =>
        option.formula.isEqualTo(
          countSelections(
            teacherCount + studentCount,
            p + q,
            (committee) => countFromFirstGroup(committee, teacherCount) === p,
          ),
        ),
    },
    {
      id: 'at-least',
      level: 4,
      allowsCalculator: true,
      generate(random) {
        const [girlCount, boyCount] = [random.drawInteger(5, 7), random.drawInteger(4, 7)];
        const size = random.drawInteger(4, 5);
        const minimum = size - 2;
        const caseCounts = listIntegers(minimum, size).map(
          (count) => computeBinomial(girlCount, count) * computeBinomial(boyCount, size - count),
        );
        return {
          stem: tex`From $${girlCount}$ girls and $${boyCount}$ boys, a team of $${size}$ is chosen. How many teams contain at least $${minimum}$ girls?`,
          answer: math`${sumValues(caseCounts)}`,
          distractors: {
            exactlyForAtLeast: math`${caseCounts[0]}`,
            boundaryCaseOmitted: math`${sumValues(caseCounts.slice(1))}`,
            minimumChosenFirst: math`${computeBinomial(girlCount, minimum) * computeBinomial(girlCount + boyCount - minimum, 2)}`,
          },
          solution: [
            ...caseCounts.map(
              (count, index) =>
                tex`$${minimum + index}$ girls: $${formatBinomial(girlCount, minimum + index)} \times ${formatBinomial(boyCount, 2 - index)} = ${count}$.`,
            ),
            tex`The total is $${sumValues(caseCounts)}$.`,
          ],
        };
      },
      verify: ({ numbers: [girlCount, boyCount, size, minimum] }, option) =>
        option.formula.isEqualTo(
          countSelections(
            girlCount + boyCount,
            size,
            (team) => countFromFirstGroup(team, girlCount) >= minimum,
          ),
        ),
    },
    {
      id: 'two-restrictions',
      level: 5,
      allowsCalculator: true,
      generate(random) {
        const [studentCount, teacherCount] = [random.drawInteger(6, 9), random.drawInteger(3, 5)];
        const [size, n] = [random.drawInteger(4, 5), studentCount + teacherCount];
        const countWithTeacher = (removedCount, placeCount) =>
          computeBinomial(n - removedCount, placeCount) -
          computeBinomial(studentCount - removedCount, placeCount);
        const [unrestrictedCount, bothCount] = [
          countWithTeacher(0, size),
          countWithTeacher(2, size - 2),
        ];
        return {
          stem: tex`From $${studentCount}$ students and $${teacherCount}$ teachers, a panel of $${size}$ is chosen. It needs at least one teacher. Two of the students, Ana and Ben, cannot both be on it. How many panels are possible?`,
          answer: math`${unrestrictedCount - bothCount}`,
          distractors: {
            overlapRemovedTwice: math`${unrestrictedCount - computeBinomial(n - 2, size - 2)}`,
            bothExcluded: math`${countWithTeacher(2, size)}`,
            neitherCaseOmitted: math`${2 * countWithTeacher(2, size - 1)}`,
          },
          solution: [
            tex`Panels with a teacher: $${formatBinomial(n, size)} - ${formatBinomial(studentCount, size)} = ${unrestrictedCount}$.`,
            tex`Of these, with both Ana and Ben: $${formatBinomial(n - 2, size - 2)} - ${formatBinomial(studentCount - 2, size - 2)} = ${bothCount}$.`,
            math`${unrestrictedCount} - ${bothCount} = ${unrestrictedCount - bothCount}`,
          ],
        };
      },
      verify: ({ numbers: [studentCount, teacherCount, size] }, option) =>
        option.formula.isEqualTo(
          countSelections(
            studentCount + teacherCount,
            size,
            (panel) =>
              countFromFirstGroup(panel, studentCount) < size && countFromFirstGroup(panel, 2) < 2,
          ),
        ),
    },
  ],
};
