import { DEMO_LOGINS, DEMO_PASSWORD } from '../../server/dev/seed/demoAccounts.js';
import { publishSampleQuestions } from '../../server/test/support/publishSampleQuestions.js';
import { continueQuiz, signIn } from '../../test/e2e/support/actions.mjs';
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
}
