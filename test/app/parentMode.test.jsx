import { screen, waitFor } from '@testing-library/react-native';
import { addHours } from 'date-fns/addHours';
import { addWeeks } from 'date-fns/addWeeks';
import { StyleSheet } from 'react-native';

import { signUpUser } from '../../server/test/support/apiClient';
import {
  createWrongAttempt,
  fetchQuestions,
  postAttempts,
} from '../../server/test/support/attempts';
import {
  answerQuestions,
  createAssignment,
  createClassroom,
  getInstantAfter,
  joinClass,
} from '../../server/test/support/classes';
import { postLevelUp } from '../../server/test/support/leaderboards';
import { createLinkCode, linkParent, signUpParent } from '../../server/test/support/parents';
import {
  launchAppAs,
  openTab,
  pressButton,
  typeText,
  waitUntilTextIsAbsent,
} from '../support/device';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
let student;
let parent;

async function enterCode(code) {
  await typeText('Link code', code);
  await pressButton('Link');
}

beforeEach(async () => {
  student = await signUpUser(server, { displayName: 'Maya' });
  parent = await signUpParent(server, { displayName: 'Sam' });
  await postLevelUp(student);
});

describe('entering a code', () => {
  it('reports a wrong code', async () => {
    await launchAppAs(server, parent);
    await enterCode('ZZZZ-ZZZZ');
    expect(await screen.findByText(/^Code not found/)).toBeOnTheScreen();
  });

  it('reports an expired code', async () => {
    const code = await createLinkCode(student);
    await server.setNow(addHours(new Date(), 25));
    await launchAppAs(server, parent);
    await enterCode(code);
    expect(await screen.findByText(/has expired/)).toBeOnTheScreen();
  });

  it('reports a used code', async () => {
    const code = await createLinkCode(student);
    await (await signUpParent(server)).post('/parent-links/redeem', { code });
    await launchAppAs(server, parent);
    await enterCode(code);
    expect(await screen.findByText(/already been used/)).toBeOnTheScreen();
  });
});

describe('a linked parent', () => {
  beforeEach(() => linkParent(parent, student));

  it('adds a second child and switches back to the first', async () => {
    const sibling = await signUpUser(server, { displayName: 'Leo' });
    await launchAppAs(server, parent);
    await pressButton('Add a child');
    await enterCode(await createLinkCode(sibling));
    await screen.findByText('Leo’s week');
    await openTab('Maya');
    expect(await screen.findByText('Maya’s week')).toBeOnTheScreen();
  });

  it('sees homework that cannot be opened', async () => {
    const classroom = await createClassroom(server);
    await joinClass(student, classroom.schoolClass);
    await answerQuestions(student, await createAssignment(classroom), [true]);
    await launchAppAs(server, parent);
    await pressButton(/^1 to do/);
    expect(await screen.findByText(/1 of 3 done/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Chain rule practice/ })).toBeNull();
  });

  describe('two weeks later', () => {
    const launchLater = async () => {
      await server.setNow(addWeeks(new Date(), 2));
      await launchAppAs(server, parent);
    };

    it('is told why the chart is empty', async () => {
      await launchLater();
      expect(await screen.findByText(/^No minutes yet this week/)).toBeOnTheScreen();
    });

    it('sees no count of earlier weeks’ homework', async () => {
      const classroom = await createClassroom(server);
      await joinClass(student, classroom.schoolClass);
      await createAssignment(classroom, { dueAt: getInstantAfter(1) });
      await launchLater();
      expect(await screen.findByText('Nothing due this week')).toBeOnTheScreen();
    });
  });

  it('sees the cached week and its age when offline', async () => {
    const device = await launchAppAs(server, parent);
    await screen.findByText('Maya’s week');
    device.goOffline();
    expect(await screen.findByText(/^Offline – last updated at/)).toBeOnTheScreen();
    expect(screen.getByText('Chain rule')).toBeOnTheScreen();
  });

  it('returns to code entry after unlinking', async () => {
    await launchAppAs(server, parent);
    await pressButton('Unlink Maya');
    await pressButton('Yes, unlink');
    expect(await screen.findByText('Link your child')).toBeOnTheScreen();
  });

  it('keeps nothing on the phone of a child who unlinked', async () => {
    const device = await launchAppAs(server, parent);
    const readStorage = () => [...device.adapters.storage.values.values()].join();
    await waitFor(() => expect(readStorage()).toContain('Chain rule'));
    await student.delete(`/parents/${parent.user.id}`);
    await device.restart();
    await screen.findByText('Link your child');
    await waitFor(() => expect(readStorage()).not.toContain('Chain rule'));
  });
});

describe('the progress card', () => {
  async function openOverview() {
    return (await launchAppAs(server, await linkParent(parent, student))).adapters;
  }

  it('shows an error when the capture fails, and shares on the second tap', async () => {
    const { viewCapture, sharing } = await openOverview();
    viewCapture.capturePng.mockRejectedValueOnce(new Error('Failed to capture view snapshot'));
    await pressButton('Share progress card');
    await screen.findByText(/couldn’t share the picture/);
    expect(sharing.sharedFiles).toEqual([]);

    await pressButton('Share progress card');
    await waitFor(() => expect(sharing.sharedFiles).toHaveLength(1));
    await waitUntilTextIsAbsent(/couldn’t share the picture/);
  });

  it('captures a view that is opaque and not collapsable', async () => {
    const { viewCapture } = await openOverview();
    await pressButton('Share progress card');
    await waitFor(() => expect(viewCapture.capturePng).toHaveBeenCalled());
    const [[{ current: view }]] = viewCapture.capturePng.mock.calls;
    expect(view.props.collapsable).toBe(false);
    expect(StyleSheet.flatten(view.props.style).backgroundColor).toMatch(/^#[\da-f]{6}$/);
  });

  it('omits the mistakes that the overview shows', async () => {
    await postAttempts(student, [createWrongAttempt((await fetchQuestions(student))[0])]);
    await openOverview();
    const [{ label }] = (await parent.get(`/children/${student.user.id}/progress`)).body.mistakes;
    await screen.findByText(label);
    await pressButton('Share progress card');
    await screen.findByText('climbed 1 level in maths this week');
    expect(screen.queryByText(label)).toBeNull();
  });
});

describe('the student’s Parent link code screen', () => {
  async function openLinkScreen() {
    const device = await launchAppAs(server, student);
    await openTab('Profile');
    await pressButton(/^Parent link code/);
    return device.adapters;
  }

  it('copies a generated code that a parent can redeem', async () => {
    const { sharing } = await openLinkScreen();
    await pressButton('Generate code');
    await pressButton('Copy');
    const { status } = await parent.post('/parent-links/redeem', { code: sharing.copiedTexts[0] });
    expect(status).toBe(200);
  });

  it('unlinks a parent', async () => {
    await linkParent(parent, student);
    await openLinkScreen();
    await pressButton('Unlink Sam');
    await pressButton('Yes, unlink');
    await screen.findByText('No one is linked yet.');
    expect((await parent.get('/children')).body.children).toEqual([]);
  });
});
