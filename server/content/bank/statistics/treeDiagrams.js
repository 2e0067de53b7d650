import { formatValue } from '#authoring/format.js';
import { sumValues } from '#authoring/numerics.js';

/** A label beside a steep branch moves left, to clear the line. */
function getLabelPosition(rise) {
  const side = rise >= 0 ? 'above' : 'below';
  return Math.abs(rise) > 2 ? `${side}-left` : side;
}

/**
 * Returns a two-stage tree. Each of `branches` is `[name, probability, outcomeProbabilities]`, with
 * one outcome probability for each of the two `outcomeNames`. A probability may be plain text.
 */
export function createTreeDiagram(branches, outcomeNames = ['B', 'B′']) {
  const rootY = 2 * branches.length;
  const createBranch = (from, to, probability, name) => [
    { type: 'segment', from, to, tone: 'primary' },
    {
      type: 'label',
      at: [(from[0] + to[0]) / 2, (from[1] + to[1]) / 2],
      label: formatValue(probability),
      position: getLabelPosition(to[1] - from[1]),
    },
    { type: 'label', at: [to[0] + 0.55, to[1]], label: name },
  ];
  const describeBranch = ([name, probability, outcomeProbabilities]) => {
    const outcomes = outcomeProbabilities.map(
      (outcomeProbability, index) => `${outcomeNames[index]} ${formatValue(outcomeProbability)}`,
    );
    return `${name} has probability ${formatValue(probability)}, followed by ${outcomes.join(' or ')}.`;
  };
  return {
    description: `A tree diagram. ${branches.map(describeBranch).join(' ')}`,
    xRange: [0, 10],
    yRange: [0.8, 2 * rootY - 0.8],
    height: 20 + 80 * branches.length,
    elements: branches.flatMap(([name, probability, outcomeProbabilities], branchIndex) => {
      const y = 2 * rootY - 2 - 4 * branchIndex;
      return [
        ...createBranch([0, rootY], [4, y], probability, name),
        ...outcomeProbabilities.flatMap((outcomeProbability, index) =>
          createBranch(
            [5.1, y],
            [9, y + 0.9 - 1.8 * index],
            outcomeProbability,
            outcomeNames[index],
          ),
        ),
      ];
    }),
  };
}

/** Returns the tree for events A and B, from P(A), P(B | A) and P(B | not A). */
export function createEventTree(a, bGivenA, bGivenNotA) {
  const [first, second] = typeof a === 'string' ? [a, `1 − ${a}`] : [a, 1 - a];
  return createTreeDiagram([
    ['A', first, [bGivenA, 1 - bGivenA]],
    ['A′', second, [bGivenNotA, 1 - bGivenNotA]],
  ]);
}

/** Returns the probability of each path of the displayed tree, top to bottom, for unknown `p`. */
export function readTreePaths({ elements }, p) {
  const probabilities = elements
    .filter(({ position }) => position)
    .map(({ label }) => ({ p, '1 − p': 1 - p })[label] ?? Number(label));
  return probabilities.flatMap((probability, index) =>
    index % 3 === 0 ? [] : [probabilities[index - (index % 3)] * probability],
  );
}

/** Returns the total probability of the first outcome, from the paths of `readTreePaths`. */
export function sumFirstOutcome(paths) {
  return sumValues(paths.filter((path, index) => index % 2 === 0));
}
