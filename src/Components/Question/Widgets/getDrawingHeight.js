const MIN_LEGIBLE_HEIGHT = 100;

/**
 * Sizes a drawing so that the question fits without scrolling, between `minHeight` and `maxHeight`.
 * It goes below `minHeight` only when the viewport could not show it whole.
 * @param {{ freeHeight: number, maxHeight: number }} space from `useQuestionLayout`
 * @param {number} limits.controlsHeight of everything else in the widget
 * @param {number} [limits.legendHeight] of the part of that which must stay in view with the drawing
 */
export function getDrawingHeight(
  space,
  { minHeight, maxHeight, controlsHeight, legendHeight = 0 },
) {
  const fittedHeight = Math.min(Math.max(space.freeHeight - controlsHeight, minHeight), maxHeight);
  const visibleHeight = Math.max(space.maxHeight - legendHeight, MIN_LEGIBLE_HEIGHT);
  return Math.floor(Math.min(fittedHeight, visibleHeight));
}
