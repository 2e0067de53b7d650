/* Colours are the custom properties of design/palettes.js. 1rem is 16px at the default text size. */
.stem,
.options,
.explanation,
.solution {
  box-sizing: border-box;
  color: var(--text);
  font-family: 'Plus Jakarta Sans', system-ui, sans-serif;
  font-weight: 500;
  overflow-wrap: break-word;
}
.katex {
  font-size: 1.14em;
}
.caption {
  margin: 0 0 6px;
  color: var(--textMuted);
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.06em;
  line-height: 1rem;
  text-transform: uppercase;
}

/* Content wider than the screen scrolls. The padding keeps tall formulas inside the scroll area. */
.prose {
  overflow: auto hidden;
  padding: 4px 0;
}
.prose p,
.prose ol,
.prose ul {
  margin: 0;
}
.prose > * + * {
  margin-top: 8px !important;
}
.prose ol,
.prose ul {
  padding-left: 1.5em;
}
.prose table {
  margin: 0 auto;
  border-collapse: collapse;
  font-size: 0.875rem;
  line-height: 1.25rem;
}
.prose th,
.prose td {
  padding: 5px 7px;
  border: 1.5px solid var(--border);
  font-weight: 500;
  text-align: center;
}
/* An inline fraction is taller than its line, and would touch one on the next line. */
:is(.formula, .formula-short) .katex-base:has(.mfrac) {
  margin-block: 3px;
}
.formula-short {
  white-space: nowrap;
}
.formula-display {
  display: block;
  overflow: auto hidden;
  padding: 6px 0;
}
.formula-display .katex-display {
  margin: 0;
}
/* A formula that is cut off can look complete, so it wraps at its operators before it scrolls. */
.formula-display .katex-display > .katex {
  white-space: normal;
}
.formula-display .katex-base {
  margin-block: 2px;
}

.stem {
  --surface: var(--panelBackground);
  padding: 16px 18px 14px;
  border-radius: 20px;
  background: var(--surface);
  font-size: 1.125rem;
  line-height: 1.75rem;
}

.options {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 10px;
}
.option {
  --surface: var(--cardBackground);
  display: flex;
  align-items: center;
  gap: 12px;
  box-sizing: border-box;
  min-height: 60px;
  padding: 2px 14px;
  border: 2px solid var(--border);
  border-bottom-width: 6px;
  border-radius: 16px;
  background: var(--surface);
  color: inherit;
  font: inherit;
  font-size: 1rem;
  line-height: 1.5rem;
  text-align: left;
  touch-action: manipulation;
  transition: transform 80ms ease-out;
  -webkit-tap-highlight-color: transparent;
}
.option:enabled:active {
  padding-bottom: 6px;
  border-bottom-width: 2px;
  transform: translateY(4px);
}
.option.hidden {
  display: none;
}
.option-letter {
  flex: none;
  width: 1.75rem;
  border-radius: 9px;
  background: var(--panelBackground);
  color: var(--textMuted);
  font-size: 0.8125rem;
  font-weight: 700;
  line-height: 1.75rem;
  text-align: center;
}
.option-text {
  flex: 1;
  min-width: 0;
  overflow: auto hidden;
  padding: 10px 0;
}
.option-note {
  display: block;
  margin-top: 4px;
  color: var(--primaryText);
  font-size: 0.8125rem;
  font-weight: 700;
  line-height: 1.125rem;
}
.option-mark {
  display: none;
  flex: none;
  width: 22px;
  height: 22px;
  background: var(--state);
  mask: var(--icon) center / contain no-repeat;
}
.option:is(.selected, .correct, .wrong) {
  border-color: var(--state);
}
.option:is(.selected, .correct, .wrong) .option-mark {
  display: block;
}
.option.selected {
  --state: var(--info);
  --surface: var(--infoTint);
  --icon: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 22 22'%3E%3Ccircle cx='11' cy='11' r='10' fill='none' stroke='black' stroke-width='2'/%3E%3Ccircle cx='11' cy='11' r='6.5'/%3E%3C/svg%3E");
}
.option.correct {
  --state: var(--success);
  --surface: var(--successTint);
  --icon: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 22 22'%3E%3Cpath fill-rule='evenodd' d='M11 0a11 11 0 110 22 11 11 0 010-22zm4.6 6.3l-6 6.6-3-3-1.6 1.6 4.7 4.7 7.6-8.4z'/%3E%3C/svg%3E");
}
.option.wrong {
  --state: var(--danger);
  --surface: var(--dangerTint);
  --icon: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 22 22'%3E%3Cpath fill-rule='evenodd' d='M11 0a11 11 0 110 22 11 11 0 010-22zM7.6 6L6 7.6 9.4 11 6 14.4 7.6 16 11 12.6 14.4 16 16 14.4 12.6 11 16 7.6 14.4 6 11 9.4z'/%3E%3C/svg%3E");
}

.explanation,
.solution {
  font-size: 0.9375rem;
  line-height: 1.5rem;
}
.explanation {
  margin-bottom: 8px;
}
.solution {
  --surface: var(--panelBackground);
  padding: 14px 16px 10px;
  border-radius: 16px;
  background: var(--surface);
}

.figure {
  display: block;
  width: 100%;
  max-width: 380px;
  margin: 8px auto 2px;
  border-radius: 12px;
  background: var(--cardBackground);
  fill: none;
}
.figure .stroke {
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}
.figure .thin {
  stroke-width: 1.2;
}
.figure .dashed {
  stroke-dasharray: 5 5;
  stroke-width: 1.4;
}
.figure .filled {
  fill: currentColor;
  fill-opacity: 0.2;
}
.figure .solid {
  fill: currentColor;
}
.figure .open {
  fill: var(--cardBackground);
}
.figure .grid {
  stroke: var(--border);
  stroke-width: 0.7;
}
.figure text {
  fill: currentColor;
  font-size: 13px;
  paint-order: stroke;
  stroke: var(--cardBackground);
  stroke-linejoin: round;
  stroke-width: 3;
}
.figure .tick {
  font-size: 11px;
}
.tone-text {
  color: var(--text);
}
.tone-muted {
  color: var(--textMuted);
}
.tone-primary {
  color: var(--primary);
}
.tone-info {
  color: var(--info);
}
.tone-success {
  color: var(--success);
}
.tone-danger {
  color: var(--danger);
}

@media (prefers-reduced-motion: reduce) {
  .option {
    transition: none;
  }
}
