import { signUpUser } from '../../server/test/support/apiClient.js';
import { postAttempts } from '../../server/test/support/attempts.js';
import {
  createAssignment,
  createAssignmentAttempt,
  joinClass,
} from '../../server/test/support/classes.js';
import {
  fillField,
  openTab,
  signIn,
  tapButton,
  tapRole,
  waitForText,
} from '../../test/e2e/support/actions.mjs';

const LONG_CLASS_NAME = 'Year 13 Analysis and Approaches Higher Level, Tuesday group';

/** Publishes homework on 10 concepts, which 9 students answer with many different distractors. */
async function createLargeMap(server, teacher) {
  const [schoolClass] = (await teacher.get('/classes')).body.classes;
  const { concepts } = (await teacher.get('/concepts?curriculum=AA_HL')).body;
  const homework = await createAssignment(
    { teacher, schoolClass },
    {
      title: 'Calculus revision',
      conceptIds: concepts.slice(-10).map(({ id }) => id),
      questionCount: 30,
    },
  );
  for (let studentIndex = 0; studentIndex < 9; studentIndex += 1) {
    const student = await signUpUser(server, { displayName: `Student ${studentIndex + 1}` });
    await joinClass(student, schoolClass);
    const attempts = homework.questions
      .filter(({ options }, index) => options.length > 0 && index % 9 >= studentIndex)
      .map((question) =>
        createAssignmentAttempt(homework, question, {
          answer: { optionId: question.options[studentIndex % 3].id },
        }),
      );
    await postAttempts(student, attempts);
  }
}

export default async function playBuilder({ server, openPhone, capture }) {
  const { page } = await openPhone();
  const teacher = await signUpUser(server, { role: 'teacher' });

  await signIn(page, teacher.user.email);
  await waitForText(page, 'Start with a class');
  await capture(page, 'no-classes');
  await openTab(page, 'Insights');
  await waitForText(page, 'No results yet');
  await capture(page, 'no-results');
  await openTab(page, 'Assign');
  await waitForText(page, 'Nothing assigned yet');
  await capture(page, 'no-assignments');
  await tapButton(page, 'New assignment');
  await capture(page, 'class-required');
  await tapButton(page, 'New class');
  await fillField(page, 'Class name', LONG_CLASS_NAME);
  await capture(page, 'new-class');
  await tapButton(page, 'Create class');
  await waitForText(page, 'No students yet');
  await capture(page, 'empty-class');

  await tapButton(page, 'Assign work');
  await tapButton(page, 'Publish');
  await capture(page, 'invalid');
  await tapButton(page, /^Choose concepts/);
  await waitForText(page, 'Number and algebra');
  await capture(page, 'topics');
  await fillField(page, 'Search concepts', 'rule');
  await tapRole(page, 'checkbox', 'Chain rule');
  await capture(page, 'concepts');
  await tapButton(page, 'Done (1)');
  await capture(page, 'homework');
  await tapButton(page, /^Due/);
  await capture(page, 'due-date');
  await fillField(page, 'Time (24-hour)', '0830');
  await tapButton(page, 'Set due date');
  await openTab(page, 'Exam');
  await page.getByRole('textbox', { name: 'Title' }).scrollIntoViewIfNeeded();
  await capture(page, 'exam');
  await openTab(page, 'Check-in');
  await tapRole(page, 'switch', 'Repeat');
  await page.getByRole('textbox', { name: 'Title' }).scrollIntoViewIfNeeded();
  await capture(page, 'check-in');
  await openTab(page, 'Homework');
  await tapButton(page, 'See and adjust the questions');
  await tapRole(page, 'checkbox', 'Include question 2');
  await capture(page, 'questions');
  await tapButton(page, /^Level 3/);
  await capture(page, 'preview');
  await openTab(page, 'Solution');
  await capture(page, 'solution');
  await tapButton(page, 'Back');
  await tapButton(page, 'Done (9)');
  await capture(page, 'picked');
  await tapButton(page, /^Add questions/);
  await fillField(page, 'Search concepts', 'unit circle');
  await page
    .getByRole('button', { name: /unit circle/ })
    .first()
    .tap();
  await tapButton(page, /^Level 1/);
  await capture(page, 'widget-preview');
  await tapButton(page, 'Back');
  await tapButton(page, 'Done (9)');
  await tapButton(page, 'Publish');
  await waitForText(page, 'Now invite your students');
  await capture(page, 'published');

  await createLargeMap(server, teacher);
  await page.reload();
  await openTab(page, 'Insights');
  await tapButton(page, /Calculus revision/);
  await waitForText(page, 'Students per cell');
  await capture(page, 'large-map');
  await page
    .getByRole('button', { name: /: \d+ students?$/ })
    .nth(16)
    .scrollIntoViewIfNeeded();
  await capture(page, 'large-map-scrolled');
}
