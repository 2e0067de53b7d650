import { listSamples } from '@secantly/domain/questions/curves.js';
import { Euler, Vector3 } from 'three';

import { getModelPoint } from './createModel';

const PADDING_PX = 20;
const OUTLINE_ANGLES = listSamples(0, 2 * Math.PI, 16);

export const INITIAL_ORIENTATIONS = {
  x: { pitch: 0.12, yaw: -0.4 },
  y: { pitch: 0.34, yaw: -0.15 },
};

function listOutlinePoints(model) {
  const { sections, origin, positionRange, distanceRange } = model;
  return [
    ...sections.flatMap(({ position, outer }) =>
      OUTLINE_ANGLES.map((angle) => getModelPoint(model, position, outer, angle)),
    ),
    ...positionRange.map((position) => getModelPoint(model, position, origin.distance)),
    ...distanceRange.map((distance) => getModelPoint(model, origin.position, distance)),
  ];
}

/** Returns the centre and the pixels per model unit at which the model just fits. */
function fitModel(model, rotation, { width, height }) {
  const points = listOutlinePoints(model).map((point) =>
    new Vector3(...point).applyEuler(rotation),
  );
  const min = points.reduce((corner, point) => corner.min(point), points[0].clone());
  const max = points.reduce((corner, point) => corner.max(point), points[0].clone());
  return {
    centerX: (min.x + max.x) / 2,
    centerY: (min.y + max.y) / 2,
    scale: Math.min(
      (width - 2 * PADDING_PX) / (max.x - min.x),
      (height - PADDING_PX) / (max.y - min.y),
    ),
  };
}

/** Returns the orthographic view that the canvas and the overlay share. It never crops the model. */
export function createView(model, orientation, size) {
  const getRotation = ({ pitch, yaw }) => new Euler(pitch, yaw);
  const rotation = getRotation(orientation);
  const { centerX, centerY, scale: fittedScale } = fitModel(model, rotation, size);
  const initialFit = fitModel(model, getRotation(INITIAL_ORIENTATIONS[model.axis]), size);
  const scale = Math.min(fittedScale, initialFit.scale);
  const [halfWidth, halfHeight] = [size.width / 2 / scale, size.height / 2 / scale];
  const bounds = {
    left: centerX - halfWidth,
    right: centerX + halfWidth,
    top: centerY + halfHeight,
    bottom: centerY - halfHeight,
  };
  return {
    rotation,
    bounds,
    size,
    /** Returns [x, y] in pixels for the parameters of `getModelPoint`. */
    projectPoint(...coordinates) {
      const { x, y } = new Vector3(...getModelPoint(model, ...coordinates)).applyEuler(rotation);
      return [(x - bounds.left) * scale, (bounds.top - y) * scale];
    },
  };
}
