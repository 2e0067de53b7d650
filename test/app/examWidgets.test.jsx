import { screen } from '@testing-library/react-native';

import * as classes from '../../server/test/support/classes';
import { launchAppAs, pressButton } from '../support/device';
import { waitForAttempts } from '../support/quiz';
import { setUpTestServer } from '../support/setUpTestServer';
import { openAssignment, openPastAssignment } from '../support/studentWork';
import { DIAL_LABEL, dragThroughAngles } from '../support/widgets';

const server = setUpTestServer();
let angleQuestion;
let classroom;
let exam;

beforeAll(async () => {
  [angleQuestion] = await server.runCommand('publishSampleQuestions', {
    '30-radians': ['unit-circle/locate-from-ratio'],
  });
  await server.queryRows(`UPDATE questions SET question_pool = 'exam' WHERE kind = 'unit_circle'`);
});

beforeEach(async () => {
  classroom = await classes.createClassroom(server);
  exam = await classes.createAssignment(classroom, {
    type: 'exam',
    title: 'Unit test',
    conceptIds: [angleQuestion.conceptId],
    questionCount: 1,
  });
});

it("scores the last angle dragged on an exam's unit circle", async () => {
  await launchAppAs(server, classroom.student);
  await openAssignment(exam);
  await pressButton('Start exam');
  await screen.findByLabelText(DIAL_LABEL);
  await dragThroughAngles([0, 100]);
  await dragThroughAngles([100, angleQuestion.correctAnswer.angleDegrees]);
  await waitForAttempts(classroom.student, 2);
  await classes.closeAssignment(classroom.teacher, exam);
  const { assignment } = await classes.fetchStudentWork(classroom.student, exam);
  expect(assignment.submission).toMatchObject({ answered: 1, correct: 1 });
});

it('reviews an unanswered unit-circle question with its solution', async () => {
  await classes.closeAssignment(classroom.teacher, exam);
  await launchAppAs(server, classroom.student);
  await openPastAssignment(exam);
  await pressButton(/^Question 1/);
  await pressButton('Solution');
  expect(await screen.findByText(angleQuestion.solution)).toBeOnTheScreen();
});
