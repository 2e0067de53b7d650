html {
  -webkit-text-size-adjust: 100%;
  overflow: hidden;
  user-select: none;
}
main,
canvas,
svg {
  position: fixed;
  inset: 0;
  width: 100%;
  height: 100%;
  touch-action: none;
  -webkit-tap-highlight-color: transparent;
}
/* The overlay's elements are replaced in each frame, so a touch must not start on one. */
svg {
  pointer-events: none;
}
polyline {
  fill: none;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 1.5;
}
.axis {
  stroke: var(--textMuted);
  stroke-opacity: 0.7;
}
.rotation-axis {
  stroke: var(--primaryText);
  stroke-dasharray: 6 5;
}
.ring {
  stroke: var(--primary);
  stroke-opacity: 0.45;
  stroke-width: 1;
}
.region {
  fill: var(--energy);
  fill-opacity: 0.65;
}
.slice {
  stroke: var(--info);
}
.curve {
  stroke: var(--text);
  stroke-width: 3;
}
text {
  dominant-baseline: central;
  fill: var(--textMuted);
  font:
    700 13px system-ui,
    sans-serif;
  paint-order: stroke;
  stroke: var(--cardBackground);
  stroke-linejoin: round;
  stroke-width: 3;
  text-anchor: middle;
}
.axis-label {
  fill: var(--primaryText);
}
.slice-label {
  fill: var(--info);
}
