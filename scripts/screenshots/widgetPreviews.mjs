import { createAssignment, createClassroom } from '../../server/test/support/classes.js';
import { publishSampleQuestions } from '../../server/test/support/publishSampleQuestions.js';
import { openTab, signIn, tapButton, waitForText } from '../../test/e2e/support/actions.mjs';

export default async function playWidgetPreviews({ server, openPhone, capture }) {
  const questions = await publishSampleQuestions(server.context.pool, {
    '30-radians': ['unit-circle/locate-from-ratio'],
    '10-limits': ['gradient-as-limit/slide-to-tangent'],
    '70-further-integration': ['volumes-of-revolution/discs-about-x-axis'],
  });
  const classroom = await createClassroom(server);
  await createAssignment(classroom, {
    title: 'Interactive questions',
    conceptIds: undefined,
    questionIds: questions.map(({ id }) => id),
  });

  const { page } = await openPhone();
  await signIn(page, classroom.teacher.user.email);
  await openTab(page, 'Insights');
  await tapButton(page, /Interactive questions/);
  await openTab(page, 'Questions');
  await capture(page, 'list');
  await tapButton(page, /^1 · /);
  await waitForText(page, 'Question 1 of 3');
  await capture(page, 'circle');
  await tapButton(page, 'Next question');
  await capture(page, 'secant');
  await tapButton(page, 'Next question');
  await capture(page, 'solid');
}
