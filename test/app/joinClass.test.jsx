import { act, screen } from '@testing-library/react-native';

import { signUpUser } from '../../server/test/support/apiClient';
import { createAssignment, createClassroom, joinClass } from '../../server/test/support/classes';
import { createFakeLinks } from '../fakes/createFakeLinks';
import { launchApp, launchAppAs, openTab, pressButton, signIn, typeText } from '../support/device';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
let classroom;
let student;
let joinCode;

const fetchClasses = async () => (await student.get('/me/classes')).body.classes;

beforeEach(async () => {
  classroom = await createClassroom(server, { studentNames: [] });
  student = await signUpUser(server);
  ({ joinCode } = classroom.schoolClass);
});

async function submitCode(code) {
  await pressButton('Join a class');
  await typeText('Class code', code);
  await pressButton('Join class');
}

describe('joining with a code', () => {
  it("shows the class's work on Home", async () => {
    const homework = await createAssignment(classroom);
    await launchAppAs(server, student);
    await submitCode(joinCode.toLowerCase());
    expect(await screen.findByText(homework.title)).toBeOnTheScreen();
  });

  it('shows "Code not found" for an unknown code', async () => {
    await launchAppAs(server, student);
    await submitCode('000000');
    expect(await screen.findByText('Code not found')).toBeOnTheScreen();
  });

  it('reports a lost connection, not an unknown code', async () => {
    const device = await launchAppAs(server, student);
    await screen.findByText('Got a class code?');
    device.goOffline();
    await submitCode(joinCode);
    expect(await screen.findByText(/We can’t reach Secantly/)).toBeOnTheScreen();
  });

  it('sends the name for the roster', async () => {
    await launchAppAs(server, student);
    await pressButton('Join a class');
    await typeText('Class code', joinCode);
    await typeText('Your name in class (optional)', 'Full Name');
    await pressButton('Join class');
    await screen.findByText('You’re in Year 12.');
    expect(await fetchClasses()).toMatchObject([{ rosterName: 'Full Name' }]);
  });

  it('keeps one enrolment and its name when joining twice', async () => {
    await joinClass(student, classroom.schoolClass, 'Full Name');
    await launchAppAs(server, student);
    await submitCode(joinCode);
    await screen.findByText('You’re in Year 12.');
    expect(await fetchClasses()).toMatchObject([{ rosterName: 'Full Name' }]);
  });
});

describe('a join link', () => {
  const getJoinUrl = () => `secantly://join/${joinCode}`;

  it('opens Join class while the app runs', async () => {
    const device = await launchAppAs(server, student);
    await screen.findByText('Due soon');
    act(() => device.adapters.links.emitUrl(getJoinUrl()));
    expect(await screen.findByDisplayValue(joinCode)).toBeOnTheScreen();
  });

  it('opens Join class on a cold start', async () => {
    const device = await launchAppAs(server, student);
    await screen.findByText('Due soon');
    device.adapters.links = createFakeLinks(getJoinUrl());
    await device.restart();
    expect(await screen.findByDisplayValue(joinCode)).toBeOnTheScreen();
  });

  it('joins the class after signing in', async () => {
    await launchApp(server, { links: createFakeLinks(getJoinUrl()) });
    await screen.findByText(/Sign in or create an account to join/);
    await signIn(student);
    await pressButton('Join class');
    await screen.findByText('You’re in Year 12.');
    expect(await fetchClasses()).toHaveLength(1);
  });

  it('tells a teacher that it is for students', async () => {
    await launchAppAs(server, classroom.teacher, { links: createFakeLinks(getJoinUrl()) });
    expect(await screen.findByText('Sign in as a student to join a class.')).toBeOnTheScreen();
  });
});

it('removes the work from Home after leaving the class', async () => {
  await joinClass(student, classroom.schoolClass);
  const homework = await createAssignment(classroom);
  await launchAppAs(server, student);
  await screen.findByText(homework.title);
  await openTab('Profile');
  await pressButton(/^My classes/);
  await pressButton('Leave Year 12');
  await pressButton('Leave class');
  await screen.findByText('No classes yet');
  await pressButton('Back');
  await openTab('Home');
  expect(await screen.findByText('Got a class code?')).toBeOnTheScreen();
});
