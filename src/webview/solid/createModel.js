import { evaluateCurve, listSamples } from '@secantly/domain/questions/curves.js';

const INTERVAL_COUNT = 48;
const DEFAULT_SLICE_RATIO = 0.6;
const AXIS_OVERHANG = 0.16;
/** Long enough for the label at the end of the axis to clear the rim of the solid. */
const LABELLED_AXIS_OVERHANG = 0.5;

/** The extent of the model along the axis of rotation and across it. It is not to scale. */
const SIZES_BY_AXIS = { x: { along: 2.5, across: 2 }, y: { along: 1.7, across: 2.5 } };

/**
 * Scales a question's `solid` to model units. A section is `{ position, outer, inner }`: a position
 * along the axis of rotation, and the signed distances of the two curves from that axis.
 */
export function createModel({ axis, axisOffset, range, outerCurve, innerCurve, sliceAt }) {
  const [from, to] = range;
  const getDistance = (curve, input) => (curve ? evaluateCurve(curve, input) - axisOffset : 0);
  const inputs = listSamples(from, to, INTERVAL_COUNT);
  const distances = inputs.flatMap((input) =>
    [outerCurve, innerCurve].map((curve) => Math.abs(getDistance(curve, input))),
  );
  const maxDistance = Math.max(...distances.filter(Number.isFinite)) || 1;

  // Both extents include the origin, so that the coordinate axes are in view.
  const [start, end] = [Math.min(from, 0), Math.max(to, 0)];
  const [low, high] = [Math.min(-maxDistance, -axisOffset), Math.max(maxDistance, -axisOffset)];
  const { along, across } = SIZES_BY_AXIS[axis];
  const scalePosition = (input) => ((input - (start + end) / 2) * along) / (end - start);
  const scaleDistance = (distance) => (distance * across) / (high - low);
  const getSection = (input) => ({
    position: scalePosition(input),
    outer: scaleDistance(getDistance(outerCurve, input)),
    inner: scaleDistance(getDistance(innerCurve, input)),
  });

  return {
    axis,
    hasHole: Boolean(innerCurve),
    sections: inputs.map(getSection).filter(({ outer, inner }) => Number.isFinite(outer + inner)),
    slice: getSection(sliceAt ?? from + (to - from) * DEFAULT_SLICE_RATIO),
    origin: { position: scalePosition(0), distance: scaleDistance(-axisOffset) },
    positionRange: [-along / 2 - AXIS_OVERHANG, along / 2 + LABELLED_AXIS_OVERHANG],
    distanceRange: [scaleDistance(low) - AXIS_OVERHANG, scaleDistance(high) + AXIS_OVERHANG],
  };
}

/** Returns [x, y, z] of a point in the plane of the region, turned by `angle` about the axis. */
export function getModelPoint({ axis }, position, distance, angle = 0) {
  const [inPlane, z] = [distance * Math.cos(angle), distance * Math.sin(angle)];
  return axis === 'x' ? [position, inPlane, z] : [inPlane, position, -z];
}
