import { signUpUser } from '../../server/test/support/apiClient.js';
import {
  answerQuestions,
  closeAssignment,
  createAssignment,
  createClassroom,
} from '../../server/test/support/classes.js';
import {
  openTab,
  signIn,
  tapButton,
  tapRole,
  waitForText,
} from '../../test/e2e/support/actions.mjs';

const MS_PER_MINUTE = 60_000;

async function playEmptyStates({ server, openPhone, capture }) {
  const { user } = await signUpUser(server);
  const { page } = await openPhone();
  await signIn(page, user.email);
  await openTab(page, 'Mistakes');
  await capture(page, 'no-mistakes');
  await openTab(page, 'Profile');
  await tapButton(page, /^My classes/);
  await waitForText(page, 'No classes yet');
  await capture(page, 'no-classes');
}

async function createAssignments(classroom) {
  const homework = await createAssignment(classroom);
  await answerQuestions(classroom.student, homework, [true, false]);
  await closeAssignment(classroom.teacher, homework);
  const missedExam = await createAssignment(classroom, { type: 'exam', title: 'Mock paper' });
  await closeAssignment(classroom.teacher, missedExam);
  await createAssignment(classroom, { type: 'exam', title: 'Short test', timeLimitMin: 1 });
}

async function playExpiringExam({ page, capture }) {
  await tapButton(page, /^Short test/);
  await tapButton(page, 'Start exam');
  await page.getByRole('timer').waitFor();
  await capture(page, 'exam-last-minute');
  await page.getByText('Time’s up').waitFor({ timeout: 2 * MS_PER_MINUTE });
  await capture(page, 'exam-time-up');
  await tapButton(page, 'Done');
}

async function playClosedAssignments({ page, capture, goOffline }) {
  await tapButton(page, /^All assignments/);
  await capture(page, 'nothing-due');
  await tapRole(page, 'tab', 'Done and past');
  await tapButton(page, /Chain rule practice/);
  await waitForText(page, 'This has closed');
  await capture(page, 'homework-overdue');
  await tapButton(page, 'Close');
  await tapButton(page, /Mock paper/);
  await waitForText(page, 'You didn’t take this exam');
  await capture(page, 'exam-missed');
  await tapButton(page, 'Close');
  await goOffline();
  await capture(page, 'assignments-offline');
}

export default async function playStudentWorkStates({ server, openPhone, capture }) {
  await playEmptyStates({ server, openPhone, capture });

  const classroom = await createClassroom(server);
  await createAssignments(classroom);
  const scene = { capture, ...(await openPhone()) };
  await signIn(scene.page, classroom.student.user.email);
  await playExpiringExam(scene);
  await playClosedAssignments(scene);
}
