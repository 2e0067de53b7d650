// Reads and describes drawn curves, so that `verify` uses only what the student sees.

export function formatPoints(points) {
  return points.map((point) => `(${point.join(', ')})`).join(', ');
}

export const listCurves = (figure) =>
  figure.elements.filter(({ type, isDashed }) => type === 'curve' && !isDashed);

/** Interpolates linearly between `points`. The result is NaN outside their x-range. */
function interpolatePoints(points) {
  return (x) => {
    const index = points.findIndex(([end], endIndex) => endIndex > 0 && x <= end);
    if (index < 0 || x < points[0][0]) return NaN;
    const [[x1, y1], [x2, y2]] = [points[index - 1], points[index]];
    return y1 + ((y2 - y1) * (x - x1)) / (x2 - x1);
  };
}

export const readCurve = (figure, index = 0) => interpolatePoints(listCurves(figure)[index].points);
