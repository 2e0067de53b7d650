import { screen, waitFor } from '@testing-library/react-native';
import { subWeeks } from 'date-fns/subWeeks';
import { FlatList } from 'react-native';

import { signUpUser } from '../../server/test/support/apiClient';
import {
  createSchool,
  insertRankedStudents,
  postLevelUp,
} from '../../server/test/support/leaderboards';
import { launchAppAs, openTab, pressButton } from '../support/device';
import { answerQuestions, finishQuiz, openConcept } from '../support/quiz';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
let school;
let student;

async function openLeaderboard() {
  const device = await launchAppAs(server, student);
  await openTab('Leaderboard');
  return device;
}

function waitForPinnedRow(name) {
  return waitFor(() => expect(screen.getByTestId('pinned-row')).toHaveAccessibleName(name));
}

beforeEach(async () => {
  school = await createSchool(server);
  student = await signUpUser(server, { schoolId: school.id, displayName: 'Maya' });
});

describe('Leaderboard', () => {
  it('pins the student’s row at rank 5,000', async () => {
    await insertRankedStudents(server.queryRows, school, Array(4999).fill(20));
    await postLevelUp(student);
    await openLeaderboard();
    await waitForPinnedRow(/^5,000th, Maya \(you\)/);
  });

  it('appends the next page at the end of the list', async () => {
    await insertRankedStudents(server.queryRows, school, Array(60).fill(0));
    await openLeaderboard();
    await pressButton('Show more');
    await waitFor(() => expect(screen.UNSAFE_getByType(FlatList).props.data).toHaveLength(60));
    expect(screen.queryByRole('button', { name: 'Show more' })).toBeNull();
  });

  it('lists last week’s top three on the honour board', async () => {
    await insertRankedStudents(server.queryRows, school, [40, 30, 20, 10], subWeeks(new Date(), 1));
    await openLeaderboard();
    await pressButton(/^Honour board/);
    expect(await screen.findByLabelText(/^3rd, Student 3, .*20 points/)).toBeOnTheScreen();
    expect(screen.queryByText('Student 4')).toBeNull();
  });

  it('shows the cached board and its age when offline', async () => {
    await postLevelUp(student);
    const device = await openLeaderboard();
    await waitForPinnedRow(/^1st/);
    device.goOffline();
    expect(await screen.findByText(/^Offline – last updated at \d\d:\d\d/)).toBeOnTheScreen();
    await waitForPinnedRow(/^1st/);
  });

  it('lets a student who left the boards rejoin with their points', async () => {
    await postLevelUp(student);
    await student.patch('/me', { isOnLeaderboards: false });
    await openLeaderboard();
    await pressButton('Rejoin');
    await waitForPinnedRow(/^1st, .*10 points/);
  });

  it('asks a student without a school to add one', async () => {
    student = await signUpUser(server);
    await openLeaderboard();
    expect(await screen.findByText('Add your school')).toBeOnTheScreen();
  });
});

describe('Home’s ranking card', () => {
  it('shows the points of a session that has just ended', async () => {
    await insertRankedStudents(server.queryRows, school, [20]);
    const device = await launchAppAs(server, student);
    await screen.findByText('Not ranked yet');
    await openConcept();
    await answerQuestions(server, device, { count: 3, isCorrect: true });
    await finishQuiz();
    await openTab('Home');
    expect(await screen.findByText('10 points this week')).toBeOnTheScreen();
    expect(screen.getByText('2nd in your school')).toBeOnTheScreen();
  });
});
