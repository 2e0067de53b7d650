// Adds to the back office's forms, all of which also work without JavaScript.
import { loadContentOnOpen } from './deferredContent.js';
import { startLivePreview } from './livePreview.js';

/** Hides a list's empty rows after the last filled one, and reveals them one at a time. */
function collapseEmptyRows(list) {
  const rows = [...list.querySelectorAll('[data-row]')];
  const button = list.querySelector('[data-add-row]');
  const isFilled = (row) => [...row.querySelectorAll('[name]')].some(({ value }) => value !== '');
  const visibleCount = Math.max(rows.findLastIndex(isFilled) + 1, 1);
  rows.forEach((row, index) => (row.hidden = index >= visibleCount));
  button.hidden = visibleCount === rows.length;
  button.addEventListener('click', () => {
    const row = rows.find(({ hidden }) => hidden);
    row.hidden = false;
    row.querySelector('[name]').focus();
    button.hidden = row === rows.at(-1);
  });
}

function guardUnsavedChanges(form) {
  let isUnsaved = 'isUnsaved' in form.dataset;
  form.addEventListener('input', () => (isUnsaved = true));
  form.addEventListener('submit', () => (isUnsaved = false));
  window.addEventListener('beforeunload', (event) => {
    if (isUnsaved) event.preventDefault();
  });
}

/** Asks before a destructive form is sent, and disables the buttons so that none is sent twice. */
function guardSubmission(event) {
  const form = event.target;
  const { confirmation } = form.dataset;
  if (confirmation && !window.confirm(confirmation)) return event.preventDefault();
  const setDisabled = (isDisabled) =>
    form.querySelectorAll('.button').forEach((button) => (button.disabled = isDisabled));
  // A button that is disabled during the event would be left out of the request.
  setTimeout(() => setDisabled(true));
  window.addEventListener('pageshow', () => setDisabled(false), { once: true });
}

document.addEventListener('submit', guardSubmission);
document.querySelectorAll('[data-rows]').forEach(collapseEmptyRows);
document.querySelectorAll('[data-deferred-content]').forEach(loadContentOnOpen);
for (const form of document.querySelectorAll('[data-preview-url]')) {
  startLivePreview(form);
  guardUnsavedChanges(form);
}
