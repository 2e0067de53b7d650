import { formatSignificant, formatSum, math, tex } from '#authoring/format.js';
import { sumValues } from '#authoring/numerics.js';

export const addVectors = (u, v, factor = 1) => u.map((value, index) => value + factor * v[index]);
export const subtractVectors = (u, v) => addVectors(u, v, -1);
export const scaleVector = (u, factor) => u.map((value) => factor * value);
export const multiplyComponents = (u, v) => u.map((value, index) => value * v[index]);
export const computeDot = (u, v) => sumValues(multiplyComponents(u, v));
export const computeSquare = (u) => computeDot(u, u);
export const computeMagnitude = (u) => Math.hypot(...u);
export const computeCosine = (u, v) =>
  computeDot(u, v) / (computeMagnitude(u) * computeMagnitude(v));

export const computeCross = ([a, b, c], [x, y, z]) => [b * z - c * y, c * x - a * z, a * y - b * x];

/** Returns the cross product with the sign error of a cofactor expansion in its middle component. */
export const computeCrossWithMiddleSignError = (u, v) =>
  multiplyComponents(computeCross(u, v), [1, -1, 1]);

/** Draws a vector whose components are non-zero integers of size at most `maximum`. */
export const drawVector = (random, maximum, dimension = 3) =>
  Array.from({ length: dimension }, () => random.drawSigned(1, maximum));

export const drawVectors = (random, count, maximum, dimension = 3) =>
  Array.from({ length: count }, () => drawVector(random, maximum, dimension));

export const formatName = (letter) => tex`\boldsymbol{${letter}}`;
export const formatSegment = (letters) => tex`\overrightarrow{\mathrm{${letters}}}`;

const formatComponents = (u, separator) => u.map((value) => tex`${value}`).join(separator);

export const formatColumn = (u) => tex`\begin{pmatrix}${formatComponents(u, '\\\\')}\end{pmatrix}`;
export const formatColumnOption = (u) => math`${formatColumn(u)}`;
export const formatPoint = (u, name) =>
  tex`${name ? tex`\mathrm{${name}}` : ''}(${formatComponents(u, ', ')})`;
export const formatPointOption = (u) => math`${formatPoint(u)}`;
export const formatBasisSum = (u) =>
  formatSum(...u.map((value, index) => [value, formatName('ijk'[index])]));

export const formatDegreesOption = (radians) =>
  math`${formatSignificant((radians * 180) / Math.PI)}^{\circ}`;

/** Formats the quotient that gives the cosine of the angle between `u` and `v`. */
export const formatCosine = (u, v, numerator = computeDot(u, v)) =>
  tex`\dfrac{${numerator}}{\sqrt{${computeSquare(u)}}\sqrt{${computeSquare(v)}}}`;
