const PREVIEW_DELAY_MS = 250;

const formatProblem = ({ label, message }) => `${label} ${message}.`;

function showProblems(form, problems, isShown) {
  for (const element of form.querySelectorAll('[data-error-for]')) {
    const name = element.dataset.errorFor;
    const fieldProblems = problems.filter(({ field }) => field === name && isShown(name));
    element.textContent = fieldProblems.map(formatProblem).join(' ');
    form
      .querySelector(`[aria-describedby="${element.id}"]`)
      ?.setAttribute('aria-invalid', fieldProblems.length > 0);
  }
  if (problems.length === 0) document.querySelector('[data-problem-summary]').hidden = true;
}

function replaceChoices(form, choicesHtml) {
  for (const select of form.querySelectorAll('[data-misconception-choices]')) {
    const { value } = select;
    select.innerHTML = choicesHtml;
    select.value = value;
  }
}

function formatStatus(problems) {
  if (problems.length === 0) return 'Passes every check.';
  return `${problems.length} to fix. ${formatProblem(problems[0])}`;
}

/** Has the server draw and check the form after each change. Its HTML comes from escaping templates. */
export function startLivePreview(form) {
  const status = form.querySelector('[data-check-status]');
  const hasBeenSubmitted = !document.querySelector('[data-problem-summary]').hidden;
  const editedNames = new Set();
  let shownChoicesHtml;
  let controller;
  let timeoutId;

  function showPreview({ previewHtml, choicesHtml, problems }) {
    form.querySelector('[data-preview]').innerHTML = previewHtml;
    if (choicesHtml !== shownChoicesHtml) replaceChoices(form, choicesHtml);
    shownChoicesHtml = choicesHtml;
    showProblems(form, problems, (name) => hasBeenSubmitted || editedNames.has(name));
    status.textContent = formatStatus(problems);
  }

  async function refreshPreview() {
    controller?.abort();
    controller = new AbortController();
    try {
      const body = new URLSearchParams(new FormData(form));
      const options = { method: 'POST', body, signal: controller.signal };
      const response = await fetch(form.dataset.previewUrl, options);
      if (response.status === 401) {
        status.textContent = 'You are signed out. Sign in from another tab before you save.';
      } else {
        showPreview(await response.json());
      }
    } catch (error) {
      if (error.name !== 'AbortError') status.textContent = 'The preview could not be updated.';
    }
  }

  form.addEventListener('input', ({ target }) => {
    editedNames.add(target.name);
    clearTimeout(timeoutId);
    timeoutId = setTimeout(refreshPreview, PREVIEW_DELAY_MS);
  });
  // A misconception may have been written in another tab.
  window.addEventListener('focus', refreshPreview);
  refreshPreview();
}
