import { PALETTES } from '@secantly/domain/design/palettes.js';

import { connectPage } from '../pageBridge';
import { createModel } from './createModel';
import { createSolidRenderer } from './createSolidRenderer';
import { createView, INITIAL_ORIENTATIONS } from './createView';
import { renderOverlay, renderRegion } from './renderOverlay';

const SWEEP_DURATION_MS = 1400;
const RADIANS_PER_PIXEL = 0.012;
const MAX_PITCH = Math.PI / 2;

const main = document.querySelector('main');
main.setAttribute('role', 'img');
main.innerHTML = '<svg></svg><canvas></canvas><svg></svg>';
const [underlay, canvas, overlay] = main.children;
const solidRenderer = createSolidRenderer(canvas);

const state = { content: {}, model: null, frameId: null, pointer: null };

function getSweepRatio(time) {
  if (matchMedia('(prefers-reduced-motion: reduce)').matches) return 1;
  state.sweepStartTime ??= time;
  const progress = Math.min((time - state.sweepStartTime) / SWEEP_DURATION_MS, 1);
  return (1 - Math.cos(Math.PI * progress)) / 2;
}

function drawFrame(time) {
  const { model, size, orientation, palette, content } = state;
  state.frameId = null;
  if (!model || !size?.height) return;
  const view = createView(model, orientation, size);
  const sweepRatio = getSweepRatio(time);
  underlay.innerHTML = renderRegion(model, view, sweepRatio);
  solidRenderer?.draw(view, sweepRatio, palette);
  overlay.innerHTML = renderOverlay(model, view, sweepRatio, content);
  main.setAttribute('aria-busy', sweepRatio < 1);
  if (sweepRatio < 1) requestFrame();
}

/** The page draws only on request, so a solid at rest uses no power. */
function requestFrame() {
  state.frameId ??= requestAnimationFrame(drawFrame);
}

function showSolid(solid) {
  state.model = solid && createModel(solid);
  main.hidden = !solid;
  if (!solid) return;
  state.orientation = INITIAL_ORIENTATIONS[solid.axis];
  state.sweepStartTime = null;
  solidRenderer?.setModel(state.model);
}

main.addEventListener('pointerdown', (event) => {
  main.setPointerCapture(event.pointerId);
  state.pointer = event;
});
main.addEventListener('pointermove', (event) => {
  const { pointer, orientation } = state;
  if (event.pointerId !== pointer?.pointerId) return;
  const pitch = orientation.pitch + (event.clientY - pointer.clientY) * RADIANS_PER_PIXEL;
  state.orientation = {
    pitch: Math.min(Math.max(pitch, -MAX_PITCH), MAX_PITCH),
    yaw: orientation.yaw + (event.clientX - pointer.clientX) * RADIANS_PER_PIXEL,
  };
  state.pointer = event;
  requestFrame();
});
main.addEventListener('lostpointercapture', () => (state.pointer = null));
// Claims the drag, so that the scroll view around the WebView does not take it over on iOS.
main.addEventListener('touchmove', (event) => event.preventDefault(), { passive: false });
canvas.addEventListener('webglcontextrestored', requestFrame);

new ResizeObserver(([{ contentRect }]) => {
  state.size = contentRect;
  solidRenderer?.setSize(contentRect.width, contentRect.height);
  requestFrame();
}).observe(main);

connectPage((content, { schemeName }) => {
  if (content.questionKey !== state.content.questionKey) showSolid(content.solid);
  state.content = content;
  state.palette = PALETTES[schemeName];
  main.setAttribute('aria-label', content.description ?? '');
  requestFrame();
});
