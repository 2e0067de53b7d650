import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import {
  answerQuestions,
  createAssignment,
  createClassroom,
} from '../../server/test/support/classes';
import { launchAppAs, pressButton } from '../support/device';
import { setUpTestServer } from '../support/setUpTestServer';
import { getFirstMisconceptionLabel, openInsights } from '../support/teacher';

const server = setUpTestServer();

beforeAll(() => Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } }));

it('opens a cell from the list that replaces the map at 200% text', async () => {
  const classroom = await createClassroom(server);
  const homework = await createAssignment(classroom);
  await answerQuestions(classroom.student, homework, [false]);
  await launchAppAs(server, classroom.teacher);
  await openInsights(homework);
  await pressButton(`${getFirstMisconceptionLabel(homework)}, Chain rule: 1 student`);
  expect(await screen.findByText('Student 1')).toBeOnTheScreen();
});
