import { DEMO_LOGINS, DEMO_PASSWORD } from '../../server/dev/seed/demoAccounts.js';
import {
  closeAssignment,
  createAssignment,
  createClassroom,
  getInstantAfter,
} from '../../server/test/support/classes.js';
import {
  answerQuestion,
  continueQuiz,
  fillField,
  openTab,
  signIn,
  tapButton,
  tapRole,
  waitForText,
} from '../../test/e2e/support/actions.mjs';

const EXAM_FIELDS = {
  type: 'exam',
  title: 'Mock paper: chain, product and quotient rules',
  conceptIds: ['chain-rule', 'product-rule'],
  questionCount: 12,
  timeLimitMin: 40,
  dueAt: getInstantAfter(120),
};

async function playJoining({ page, capture }, { joinCode }) {
  await waitForText(page, 'Sign in or create an account');
  await capture(page, 'join-link');
  await signIn(page, DEMO_LOGINS.student.email, DEMO_PASSWORD);
  await waitForText(page, 'Class code');
  await capture(page, 'join');
  await fillField(page, 'Class code', 'ZZZ000');
  await tapButton(page, 'Join class');
  await waitForText(page, 'Code not found');
  await capture(page, 'code-not-found');
  await fillField(page, 'Class code', joinCode);
  await tapButton(page, 'Join class');
  await waitForText(page, 'You’re in');
}

async function playHomework({ server, page, capture }) {
  await page.getByRole('button', { name: /^All assignments/ }).scrollIntoViewIfNeeded();
  await capture(page, 'due-soon');
  await tapButton(page, /^Chain rule practice/);
  await waitForText(page, /3 of \d+$/);
  await capture(page, 'homework');
  await tapButton(page, 'Close');
  await tapButton(page, /^Daily check-in/);
  for (const isCorrect of [true, false, true]) {
    await answerQuestion(server, page, { isCorrect });
    await continueQuiz(page);
  }
  await capture(page, 'reminder-prompt');
  await tapButton(page, 'No thanks');
  await tapButton(page, 'Done');
  await page.getByText(/^Reminder:/).scrollIntoViewIfNeeded();
  await capture(page, 'in-app-reminder');
  await tapButton(page, /^All assignments/);
  await capture(page, 'assignments');
  await tapRole(page, 'tab', 'Done and past');
  await capture(page, 'past-assignments');
  await tapRole(page, 'tab', 'To do');
}

async function playExam({ server, page, capture, goOffline, goOnline }) {
  await tapButton(page, /Mock paper/);
  await waitForText(page, 'Before you start');
  await capture(page, 'exam-instructions');
  await tapButton(page, 'Start exam');
  await answerQuestion(server, page, { isCorrect: false });
  await capture(page, 'exam');
  await tapButton(page, 'Next question');
  await goOffline();
  await answerQuestion(server, page, { isCorrect: true });
  await waitForText(page, 'not sent yet');
  await capture(page, 'exam-offline');
  await goOnline();
  await tapButton(page, 'Close');
  await capture(page, 'exam-leave');
  await tapButton(page, 'Cancel');
  await tapButton(page, /Show all questions/);
  await capture(page, 'exam-navigator');
  await tapButton(page, 'Submit exam');
  await capture(page, 'exam-submit');
  await tapButton(page, 'Yes, submit');
  await waitForText(page, 'Exam submitted');
  await capture(page, 'exam-waiting');
}

async function playReview({ page, capture }) {
  await waitForText(page, 'your score');
  await capture(page, 'exam-results');
  await tapButton(page, /^Question 1 /);
  await capture(page, 'review');
  await tapButton(page, /^Expla/);
  await capture(page, 'review-explanation');
  await tapButton(page, 'Continue');
  await tapButton(page, 'Back');
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');
}

async function playClasses({ page, capture }) {
  await openTab(page, 'Profile');
  await capture(page, 'profile');
  await tapButton(page, /^My classes/);
  await capture(page, 'classes');
  await tapButton(page, 'Leave Year 12');
  await capture(page, 'leave-class');
}

export default async function playStudentWork({ server, openPhone, capture }) {
  const classroom = await createClassroom(server, { studentNames: [] });
  const exam = await createAssignment(classroom, EXAM_FIELDS);
  const phone = await openPhone({ path: `/join/${classroom.schoolClass.joinCode}` });
  const scene = { server, capture, ...phone };

  await playJoining(scene, classroom.schoolClass);
  await playHomework(scene);
  await playExam(scene);
  await closeAssignment(classroom.teacher, exam);
  await playReview(scene);
  await playClasses(scene);
}
