import { screen } from '@testing-library/react-native';

import { answerQuestions, createClassroom } from '../../server/test/support/classes';
import { launchAppAs, pressButton } from '../support/device';
import { setUpTestServer } from '../support/setUpTestServer';
import {
  chooseConcept,
  fetchAssignments,
  getFirstMisconceptionLabel,
  openNewAssignment,
} from '../support/teacher';

const server = setUpTestServer();

it('check 9: a wrong answer to published homework increments its cell without a refresh', async () => {
  const { teacher, students } = await createClassroom(server, { studentNames: ['Ada', 'Bo'] });
  await launchAppAs(server, teacher);
  await openNewAssignment();
  await chooseConcept('Chain rule');
  await pressButton('Publish');
  await screen.findByText('No misconceptions so far');
  const [{ id }] = await fetchAssignments(teacher);
  const { body: homework } = await teacher.get(`/assignments/${id}`);
  const cellName = `${getFirstMisconceptionLabel(homework)}, Chain rule`;

  await answerQuestions(students[0], homework, [false]);
  expect(await screen.findByLabelText(`${cellName}: 1 student`)).toBeOnTheScreen();

  await answerQuestions(students[1], homework, [false]);
  expect(await screen.findByLabelText(`${cellName}: 2 students`)).toBeOnTheScreen();
});
