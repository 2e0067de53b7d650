import { setReviewerFlag } from '../../src/backoffice/session/setReviewerFlag.js';
import { signUpUser, TEST_PASSWORD } from './apiClient.js';

export const COMPLETE_FIELDS = {
  conceptId: 'chain-rule',
  level: '1',
  kind: 'mcq',
  questionPool: 'practice',
  stem: 'Differentiate $\\sin(9x)$.',
  solution: 'Multiply $\\cos(9x)$ by $9$.',
  correctIndex: '0',
  'options.0.text': '$9\\cos(9x)$',
  'options.1.text': '$\\cos(9x)$',
  'options.1.misconceptionId': 'chain-rule.innerDerivativeOmitted',
  'options.2.text': '$9\\sin(9x)$',
  'options.2.misconceptionId': 'chain-rule.outerUnchanged',
  'options.3.text': '$9x\\cos(9x)$',
  'options.3.misconceptionId': 'chain-rule.innerFunctionMultiplied',
};

/** Returns the value of the first input with this name. */
export function readInputValue(html, name) {
  return html.match(new RegExp(`name="${name}" value="([^"]*)"`))?.[1];
}

/** A browser without scripts: it keeps cookies and follows redirects. Paths follow `/backoffice`. */
export async function createBackofficeClient(server) {
  const cookies = new Map();

  async function sendRequest(path, options = {}) {
    const cookie = [...cookies].map((entry) => entry.join('=')).join('; ');
    const headers = { cookie, ...options.headers };
    const response = await fetch(server.url + path, { ...options, headers, redirect: 'manual' });
    for (const line of response.headers.getSetCookie()) cookies.set(...line.split(/[=;]/, 2));
    const html = await response.text();
    const location = response.headers.get('location');
    if (location) return sendRequest(location);
    const questionId = path.match(/questions\/([\da-f-]{36})/)?.[1];
    return { status: response.status, headers: response.headers, path, html, questionId };
  }

  const csrfToken = readInputValue((await sendRequest('/backoffice/sign-in')).html, 'csrfToken');
  return {
    cookies,
    get: (path) => sendRequest(`/backoffice${path}`),
    post: (path, fields, headers) =>
      sendRequest(`/backoffice${path}`, {
        method: 'POST',
        headers,
        body: new URLSearchParams({ csrfToken, ...fields }),
      }),
    upload(content) {
      const body = new FormData();
      body.set('csrfToken', csrfToken);
      body.set('file', new Blob([content]), 'questions.csv');
      return sendRequest('/backoffice/import', { method: 'POST', body });
    },
  };
}

export async function signInReviewer(server, overrides) {
  const { user, token } = await signUpUser(server, { role: 'teacher', ...overrides });
  await setReviewerFlag(server.context, user.email, true);
  const client = await createBackofficeClient(server);
  await client.post('/sign-in', { email: user.email, password: TEST_PASSWORD });
  return { ...client, user, apiToken: token };
}

export function saveNewDraft(reviewer, overrides) {
  return reviewer.post('/questions/new', { ...COMPLETE_FIELDS, ...overrides });
}

export function submitNewQuestion(reviewer, overrides) {
  return saveNewDraft(reviewer, { ...overrides, intent: 'submit' });
}

/** Opens the question's page and sends its `approve` or `return` form. */
export async function decideQuestion(reviewer, questionId, decision, fields) {
  const { html } = await reviewer.get(`/questions/${questionId}`);
  return reviewer.post(`/${decision}`, {
    references: readInputValue(html, 'references'),
    ...fields,
  });
}
