/* Buttons and form fields. */
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 6px 20px;
  border: 2px solid var(--border);
  border-bottom-width: 5px;
  border-radius: 16px;
  background: var(--cardBackground);
  color: var(--text);
  font-size: 1rem;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}
.button:hover {
  filter: brightness(0.97);
}
.button:active {
  border-bottom-width: 2px;
  transform: translateY(2px);
}
.button:disabled {
  cursor: progress;
  opacity: 0.6;
}
.button.primary {
  border-color: var(--primaryBorder);
  background: var(--primary);
  color: var(--buttonText);
}
.button.danger {
  border-color: var(--danger);
  color: var(--danger);
}
.link-button,
summary {
  padding: 10px 0;
  color: var(--primaryText);
  font: inherit;
  font-weight: 700;
  cursor: pointer;
}
.link-button {
  justify-self: start;
  border: 0;
  background: none;
}

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}
legend {
  float: left;
  width: 100%;
  padding: 0;
  font-weight: 700;
}
legend + * {
  clear: both;
}
.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 4px;
}
.field label {
  font-size: 0.875rem;
  font-weight: 700;
}
.field :is(input, select, textarea) {
  width: 100%;
  min-height: 46px;
  padding: 9px 12px;
  border: 2px solid var(--border);
  border-radius: 12px;
  background: var(--background);
  color: inherit;
  font: inherit;
  /* The font would draw the x of "3x" as a multiplication sign. */
  font-variant-ligatures: none;
  text-overflow: ellipsis;
}
.field textarea {
  resize: vertical;
}
.field [aria-invalid='true'] {
  border-color: var(--danger);
}
::placeholder {
  color: var(--textMuted);
  font-style: italic;
}
::file-selector-button {
  margin-right: 12px;
  padding: 6px 12px;
  border: 0;
  border-radius: 8px;
  background: var(--primaryTint);
  color: var(--primaryText);
  font: inherit;
  font-weight: 700;
}
.field-error {
  color: var(--danger);
  font-size: 0.875rem;
  font-weight: 700;
}
.field-error:empty {
  display: none;
}
.toggle {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: 46px;
  padding: 4px 0;
  cursor: pointer;
}
.toggle input {
  flex: none;
  width: 22px;
  height: 22px;
  margin: 0;
  accent-color: var(--primary);
}

.field-grid,
.filters,
.term-row,
.option-row {
  display: grid;
  gap: 12px;
}
.field-grid {
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 260px), 1fr));
}
.filters {
  grid-template-columns: repeat(auto-fill, minmax(min(100%, 210px), 1fr));
  align-items: end;
}
.term-row {
  grid-template-columns: repeat(auto-fit, minmax(90px, 1fr));
}
.option-row {
  grid-template-columns: minmax(0, 1fr) minmax(0, 1fr) 126px;
  align-items: start;
}
.option-row .toggle {
  margin-top: 25px;
}
.option-row:has(:checked[type='radio']) .field:has(select) {
  visibility: hidden;
}
.option-row:has(:checked[type='radio']) input[type='text'] {
  border-color: var(--success);
  background: var(--successTint);
}

/* The editor shows only the sections that the chosen kind uses. Hidden fields are still saved. */
.editor:has(#kind [value='mcq']:checked) [data-kinds]:not([data-kinds~='mcq']),
.editor:has(#kind [value='unit_circle']:checked) [data-kinds]:not([data-kinds~='unit_circle']),
.editor:has(#kind [value='secant']:checked) [data-kinds]:not([data-kinds~='secant']),
.editor:has(#kind [value='solid']:checked) [data-kinds]:not([data-kinds~='solid']) {
  display: none;
}

@media (max-width: 640px) {
  .option-row {
    grid-template-columns: minmax(0, 1fr);
  }
  .option-row + .option-row {
    padding-top: 12px;
    border-top: 1px solid var(--border);
  }
  .option-row .toggle {
    margin-top: -8px;
  }
  .option-row:has(:checked[type='radio']) .field:has(select) {
    display: none;
  }
}
@media (max-width: 480px) {
  .filters {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
  .filters > :first-child,
  .filters > :nth-last-child(-n + 2) {
    grid-column: 1 / -1;
  }
}
