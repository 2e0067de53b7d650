import { DEMO_LOGINS, DEMO_PASSWORD } from '../../server/dev/seed/demoAccounts.js';
import {
  closeAssignment,
  createAssignment,
  createClassroom,
} from '../../server/test/support/classes.js';
import { publishSampleQuestions } from '../../server/test/support/publishSampleQuestions.js';
import { continueQuiz, signIn, tapButton } from '../../test/e2e/support/actions.mjs';
import {
  dragFinger,
  dragThroughAngles,
  getSolid,
  getStepSlider,
  openWidgetQuestion,
  submitAnswer,
  tapOption,
  waitForQuestion,
  waitForSweep,
} from '../../test/e2e/support/widgetActions.mjs';

async function playExam({ server, openPhone, capture }, { angle, secant, solid }) {
  const questionIds = [angle.id, secant.id, solid.id];
  await server.queryRows(`UPDATE questions SET question_pool = 'exam' WHERE id = ANY ($1)`, [
    questionIds,
  ]);
  const classroom = await createClassroom(server);
  const exam = await createAssignment(classroom, {
    type: 'exam',
    title: 'Mock paper',
    conceptIds: undefined,
    questionCount: undefined,
    questionIds,
  });
  const { page } = await openPhone();

  async function openQuestion(buttonName) {
    await tapButton(page, buttonName);
    await waitForQuestion(page);
  }

  await signIn(page, classroom.student.user.email);
  await tapButton(page, /^Mock paper/);
  await openQuestion('Start exam');
  await dragThroughAngles(page, [0, 90, angle.params.rules.at(-1).angleDegrees]);
  await capture(page, 'exam-circle');
  await openQuestion('Next question');
  await tapOption(page, secant, { isCorrect: true });
  await capture(page, 'exam-secant');
  await openQuestion('Next question');
  await waitForSweep(page);
  await tapOption(page, solid, { isCorrect: false });
  await capture(page, 'exam-solid');

  await closeAssignment(classroom.teacher, exam);
  await page.reload();
  await page.getByText('1/3').scrollIntoViewIfNeeded();
  await capture(page, 'exam-just-closed');
  await tapButton(page, /^Mock paper/);
  await openQuestion(/^Question 1 /);
  await capture(page, 'review-circle');
  await openQuestion('Next question');
  await capture(page, 'review-secant');
  await openQuestion('Next question');
  await capture(page, 'review-solid');
}

export default async function playWidgets({ server, openPhone, capture }) {
  const [hiddenAngle, angle, secant, solid] = await publishSampleQuestions(server.context.pool, {
    '30-radians': ['unit-circle/locate-angle', 'unit-circle/locate-from-ratio'],
    '10-limits': ['gradient-as-limit/slide-to-tangent'],
    '70-further-integration': ['volumes-of-revolution/discs-about-x-axis'],
  });
  const { page } = await openPhone();

  async function showNextQuestion() {
    await continueQuiz(page);
    await waitForQuestion(page);
  }

  await signIn(page, DEMO_LOGINS.student.email, DEMO_PASSWORD);
  await openWidgetQuestion(page, 'The unit circle');
  await capture(page, 'circle');
  await dragThroughAngles(page, [0, 90, hiddenAngle.correctAnswer.angleDegrees]);
  await submitAnswer(page);
  await capture(page, 'circle-correct');
  await showNextQuestion();
  await dragThroughAngles(page, [0, 90, angle.params.rules.at(-1).angleDegrees]);
  await capture(page, 'circle-dragged');
  await submitAnswer(page);
  await capture(page, 'circle-wrong');

  await page.reload();
  await openWidgetQuestion(page, 'Gradient as a limit');
  await capture(page, 'secant');
  await dragFinger(getStepSlider(page), [
    [0.95, 0.5],
    [0.2, 0.5],
  ]);
  await tapOption(page, secant, { isCorrect: false });
  await capture(page, 'secant-selected');
  await submitAnswer(page);
  await capture(page, 'secant-wrong');

  await page.reload();
  await openWidgetQuestion(page, 'Volumes of revolution');
  await waitForSweep(page);
  await capture(page, 'solid');
  await dragFinger(getSolid(page), [
    [0.6, 0.4],
    [0.45, 0.5],
  ]);
  await tapOption(page, solid, { isCorrect: true });
  await capture(page, 'solid-correct');
  await showNextQuestion();
  await tapOption(page, solid, { isCorrect: false });
  await capture(page, 'solid-wrong');

  await playExam({ server, openPhone, capture }, { angle, secant, solid });
}
