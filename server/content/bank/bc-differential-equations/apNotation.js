import { tex } from '#authoring/format.js';

/** Notation for the templates that a BC concept shares with an IB concept. */
export const AP_NOTATION = {
  e: 'e',
  dx: tex`\,dx`,
  dy: tex`\,dy`,
  dyDx: tex`\frac{dy}{dx}`,
  slopeWord: 'slope',
};
