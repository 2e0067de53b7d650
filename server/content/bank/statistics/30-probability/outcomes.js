import { listIntegers } from '#authoring/numerics.js';

/** Returns every ordered pair of scores on two dice. */
export function listRolls(firstSideCount, secondSideCount) {
  return listIntegers(1, firstSideCount).flatMap((first) =>
    listIntegers(1, secondSideCount).map((second) => [first, second]),
  );
}

/** Returns every ordered sequence of `drawCount` of `items`, drawn without replacement. */
export function listDraws(items, drawCount) {
  if (drawCount === 0) return [[]];
  return items.flatMap((item, index) =>
    listDraws(items.toSpliced(index, 1), drawCount - 1).map((rest) => [item, ...rest]),
  );
}

/** Returns the share of equally likely `outcomes` for which `isFavourable` holds. */
export function getProportion(outcomes, isFavourable) {
  return outcomes.filter(isFavourable).length / outcomes.length;
}
