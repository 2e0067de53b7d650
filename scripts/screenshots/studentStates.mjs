import { signUpUser } from '../../server/test/support/apiClient.js';
import { createCorrectAttempt, postAttempts } from '../../server/test/support/attempts.js';
import { publishSampleQuestions } from '../../server/test/support/publishSampleQuestions.js';
import {
  answerQuestion,
  openConcept,
  openTab,
  signIn,
  tapButton,
  waitForText,
} from '../../test/e2e/support/actions.mjs';
import { openWidgetQuestion } from '../../test/e2e/support/widgetActions.mjs';

const MISTAKE_COUNT = 200;
const WIDE_FORMULA =
  '$$(r\\cos\\theta + \\mathrm{i}r\\sin\\theta)^{n} = r^{n}\\cos n\\theta + \\mathrm{i}r^{n}\\sin n\\theta = r^{n}\\operatorname{cis} n\\theta$$';

async function createMistakes(server, student) {
  const distractors = await server.queryRows(
    `SELECT DISTINCT ON (question_id) question_id, options.id
     FROM options JOIN questions ON questions.id = question_id
     WHERE NOT is_correct AND question_pool = 'practice' LIMIT $1`,
    [MISTAKE_COUNT],
  );
  const attempts = distractors.map(({ id, questionId }) =>
    createCorrectAttempt({ id: questionId }, { answer: { optionId: id } }),
  );
  await postAttempts(student, attempts);
  await server.queryRows('UPDATE energy_ledgers SET balance = 40');
}

async function publishLongQuestions(server) {
  const [wideQuestion] = await publishSampleQuestions(server.context.pool, {
    '60-complex-numbers': ['de-moivres-theorem/positive-power'],
    '10-straight-lines': ['gradient-and-intercepts/gradient-from-graph'],
    '20-functions-and-graphs': ['composite-functions/value-from-table'],
    '50-further-trigonometry': ['compound-angles/substitute-ratios'],
  });
  await server.queryRows('UPDATE questions SET stem = $2 WHERE id = $1', [
    wideQuestion.id,
    `${wideQuestion.stem}\n\nUse ${WIDE_FORMULA}`,
  ]);
}

async function playLongQuestions({ server, page, capture }) {
  for (const [title, name] of [
    ['Gradient and intercepts', 'figure'],
    ['Composite functions', 'table'],
    ['De Moivre', 'wide-formula'],
  ]) {
    await openWidgetQuestion(page, title);
    await capture(page, name);
    await tapButton(page, 'Close');
  }
  await openWidgetQuestion(page, 'Compound angle');
  await capture(page, 'fractions');
  await answerQuestion(server, page, { isCorrect: false });
  await capture(page, 'fractions-explanation');
  await page.reload();
}

async function playMissingContent({ page, capture }) {
  // Only the first download stalls, so Retry has to send a new request.
  await page.route(/\/questions\?/, () => {}, { times: 1 });
  await openConcept(page, 'Standard form');
  await waitForText(page, 'This is taking longer than usual');
  await capture(page, 'loading');
  await tapButton(page, 'Retry');
  await waitForText(page, 'No questions here yet');
  await capture(page, 'nothing-published');
  await tapButton(page, 'Close');
}

async function playUnknownKind({ server, openPhone, capture }) {
  const { user } = await signUpUser(server);
  const { page } = await openPhone();
  await page.route(/\/questions\?/, async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll('"kind":"mcq"', '"kind":"unknown"');
    await route.fulfill({ response, body });
  });
  await signIn(page, user.email);
  await openConcept(page, 'Composite functions');
  await waitForText(page, 'Update Secantly');
  await capture(page, 'unknown-kind');
}

async function playCrash({ page, capture, consoleProblems }) {
  const problemCount = consoleProblems.length;
  await page.evaluate(() => {
    globalThis.adapters.WebView = () => {
      throw new Error('WebView failed to render');
    };
  });
  await openConcept(page, 'Composite functions');
  await waitForText(page, 'Something went wrong');
  await capture(page, 'crash');
  // React and the crash reporter are expected to log this error.
  consoleProblems.splice(problemCount);
}

export default async function playStudentStates({ server, openPhone, capture }) {
  const student = await signUpUser(server);
  await createMistakes(server, student);
  const { page, consoleProblems } = await openPhone();
  await signIn(page, student.user.email);
  await openTab(page, 'Mistakes');
  await waitForText(page, `Retry all ${MISTAKE_COUNT}`);
  await capture(page, 'many-mistakes');

  await publishLongQuestions(server);
  await Promise.all([page.waitForResponse(/\/concepts/), page.reload()]);
  await playLongQuestions({ server, page, capture });
  await playMissingContent({ page, capture });
  await playCrash({ page, capture, consoleProblems });
  await playUnknownKind({ server, openPhone, capture });
}
