import { formatSum } from '#authoring/format.js';

const COPRIME_PAIRS = [
  [2, 3],
  [2, 5],
  [3, 4],
  [3, 5],
  [4, 5],
];

/** Draws coprime integers of magnitude 2 to 5. The first is positive. */
export function drawCoprimePair(random) {
  const [first, second] = random.drawSample(random.drawItem(COPRIME_PAIRS));
  return [first, random.drawSigned(1, 1) * second];
}

export const formatGeneralForm = ([a, b, d]) => `${formatSum([a, 'x'], [b, 'y'], d)} = 0`;
