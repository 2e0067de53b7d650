import { createHash } from 'node:crypto';

import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

/** Returns a deterministic random source. Hashing keeps similar seeds from giving similar draws. */
export function createRandom(seed) {
  const generator = xoroshiro128plus(createHash('sha256').update(seed).digest().readInt32LE());
  const drawInteger = (minimum, maximum) => uniformInt(generator, minimum, maximum);

  function drawSample(values, count = values.length) {
    const remaining = [...values];
    return Array.from(
      { length: count },
      () => remaining.splice(drawInteger(0, remaining.length - 1), 1)[0],
    );
  }

  const drawItem = (values) => values[drawInteger(0, values.length - 1)];

  return {
    drawInteger,
    drawItem,
    drawSample,
    /** Draws a magnitude from `minimum` to `maximum`, with either sign. */
    drawSigned: (minimum, maximum) => drawItem([-1, 1]) * drawInteger(minimum, maximum),
  };
}
