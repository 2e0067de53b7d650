import { screen, waitFor } from '@testing-library/react-native';

import { signUpUser } from '../../server/test/support/apiClient';
import {
  answerQuestions,
  createAssignment,
  createClassroom,
} from '../../server/test/support/classes';
import { launchAppAs, openTab, pressButton, typeText } from '../support/device';
import { setUpTestServer } from '../support/setUpTestServer';
import { getFirstMisconceptionLabel } from '../support/teacher';

const server = setUpTestServer();

it('shows the join code of a new class', async () => {
  const teacher = await signUpUser(server, { role: 'teacher' });
  await launchAppAs(server, teacher);
  await pressButton('New class');
  await typeText('Class name', 'Year 13');
  await pressButton('Create class');
  await screen.findByText('No students yet');
  const [{ joinCode }] = (await teacher.get('/classes')).body.classes;
  expect(screen.getByText(joinCode)).toBeOnTheScreen();
});

describe('a class', () => {
  let classroom;
  let device;
  const fetchClass = async () =>
    (await classroom.teacher.get(`/classes/${classroom.schoolClass.id}`)).body;

  beforeEach(async () => {
    classroom = await createClassroom(server, { studentNames: ['Zoë'] });
    device = await launchAppAs(server, classroom.teacher);
    await pressButton(/Year 12/);
  });

  it('copies its join code', async () => {
    await pressButton('Copy code');
    expect(device.adapters.sharing.copiedTexts).toEqual([classroom.schoolClass.joinCode]);
  });

  it('shares its join link', async () => {
    await pressButton('Share join link');
    expect(device.adapters.sharing.sharedTexts[0]).toContain(
      `secantly://join/${classroom.schoolClass.joinCode}`,
    );
  });

  it('shows the new code after a replacement', async () => {
    await pressButton('Class options');
    await pressButton('Replace join code');
    await pressButton('Yes, replace it');
    await screen.findByText('The class has a new code.');
    expect(await screen.findByText((await fetchClass()).joinCode)).toBeOnTheScreen();
  });

  it('can be renamed', async () => {
    await pressButton('Class options');
    await pressButton('Rename');
    await typeText('Class name', 'Year 13');
    await pressButton('Save');
    expect(await screen.findByRole('heading', { name: 'Year 13' })).toBeOnTheScreen();
  });

  it('can be archived and restored', async () => {
    await pressButton('Class options');
    await pressButton('Archive class');
    await pressButton('Yes, archive it');
    await pressButton('Restore class');
    expect(await screen.findByText('Join code')).toBeOnTheScreen();
  });

  it('saves a student’s extra time', async () => {
    await pressButton(/Zoë/);
    await pressButton('Increase: Extra time in exams (%)');
    await pressButton('Save extra time');
    expect(await screen.findByText('+25%')).toBeOnTheScreen();
  });

  it('removes a student', async () => {
    await pressButton(/Zoë/);
    await pressButton('Remove from class');
    await pressButton('Yes, remove them');
    await waitFor(async () => expect((await fetchClass()).students).toEqual([]));
  });

  it('lists the misconceptions made in its work', async () => {
    const homework = await createAssignment(classroom);
    await answerQuestions(classroom.student, homework, [false]);
    await openTab('Misconceptions');
    expect(await screen.findByText(getFirstMisconceptionLabel(homework))).toBeOnTheScreen();
  });

  it('explains the free limit instead of starting a second class', async () => {
    await pressButton('Back');
    await pressButton('New class');
    expect(await screen.findByText(/The free plan holds 1 class/)).toBeOnTheScreen();
  });
});
