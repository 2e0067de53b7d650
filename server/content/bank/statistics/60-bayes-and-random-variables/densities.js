import { createGraph } from '#authoring/figures.js';
import { tex } from '#authoring/format.js';
import { findRoots, integrate, sumValues } from '#authoring/numerics.js';

/** States a density. Each of `pieces` is `[latex, from, to]`. */
export function describeDensity(...pieces) {
  const lines = pieces.map(
    ([latex, from, to], index) =>
      tex`$$f(x) = ${latex},\quad ${from} ${index === 0 ? tex`\le` : '<'} x \le ${to}$$`,
  );
  return tex`$X$ has probability density function ${lines.join(' ')} and $f$ is zero elsewhere.`;
}

/** Returns the pieces of the displayed density, as `{ f, from, to }`, with the constant `k`. */
export function readDensity({ formulas }, k = 1) {
  return formulas
    .filter(({ latex }) => latex.startsWith('f(x)'))
    .map(({ items: [rule, domain] }) => ({
      f: rule.toFunction('x', { k }),
      from: domain.sides[0].value,
      to: domain.value,
    }));
}

/** Returns the pieces of the displayed graph, which is a polyline. */
export function readDensityGraph({ figure }) {
  const [{ points }] = figure.elements;
  return points.slice(1).map(([to, endHeight], index) => {
    const [from, startHeight] = points[index];
    return {
      f: (x) => startHeight + ((endHeight - startHeight) * (x - from)) / (to - from),
      from,
      to,
    };
  });
}

/** Integrates `weight(x) f(x)` over the part of `pieces` up to `limit`. */
function integratePieces(pieces, weight, limit = Infinity) {
  const included = pieces.filter(({ from }) => from < limit);
  return sumValues(
    included.map(({ f, from, to }) =>
      integrate((x) => weight(x) * f(x), from, Math.min(to, limit), 1),
    ),
  );
}

export const getArea = (pieces, limit) => integratePieces(pieces, () => 1, limit);

/** Returns E(weight(X)). The density need not be normalised. */
export const getExpectation = (pieces, weight) => integratePieces(pieces, weight) / getArea(pieces);

/** Returns P(X < limit). The density need not be normalised. */
export const getProbabilityBelow = (pieces, limit) => getArea(pieces, limit) / getArea(pieces);

export function findMedian(pieces) {
  const halfArea = getArea(pieces) / 2;
  return findRoots((x) => getArea(pieces, x) - halfArea, pieces[0].from, pieces.at(-1).to, 3)[0];
}

/** Returns the graph of the density that rises from 0 to `peak` and falls to 0 at `end`. */
export function createTriangularDensity(peak, end) {
  const height = 2 / end;
  return createGraph({
    description: `Straight lines join (0, 0), (${peak}, ${height}) and (${end}, 0).`,
    xRange: [0, end],
    yRange: [0, 1.2 * height],
    xAxis: { step: 1 },
    yAxis: { label: 'f(x)', ticks: [[height, String(height)]] },
    elements: [
      {
        type: 'curve',
        points: [
          [0, 0],
          [peak, height],
          [end, 0],
        ],
      },
      {
        type: 'curve',
        points: [
          [0, height],
          [peak, height],
          [peak, 0],
        ],
        isDashed: true,
        tone: 'muted',
      },
    ],
  });
}
