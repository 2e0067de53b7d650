// Reads and describes drawn curves, so that `verify` uses only what the student sees.

/** Returns the linear interpolation of the figure's curve number `index`, NaN outside its ends. */
export function readCurve(figure, index = 0) {
  const { points } = figure.elements.filter(({ type }) => type === 'curve')[index];
  return (x) => {
    const endIndex = points.findIndex(([pointX], pointIndex) => pointIndex > 0 && pointX >= x);
    if (endIndex < 0 || x < points[0][0]) return NaN;
    const [[x1, y1], [x2, y2]] = [points[endIndex - 1], points[endIndex]];
    return y1 + ((y2 - y1) * (x - x1)) / (x2 - x1);
  };
}

export function formatPoints(points) {
  return points.map((point) => `(${point.join(', ')})`).join(', ');
}
