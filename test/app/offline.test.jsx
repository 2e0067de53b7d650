import { screen, waitFor } from '@testing-library/react-native';

import { signUpUser } from '../../server/test/support/apiClient';
import {
  launchAppAs,
  openTab,
  pressButton,
  signIn,
  signOut,
  waitUntilTextIsAbsent,
} from '../support/device';
import {
  answerQuestion,
  answerQuestions,
  finishQuiz,
  openConcept,
  waitForAttempts,
} from '../support/quiz';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
let student;
let device;

const hasStoredText = (text) => [...device.adapters.storage.values.values()].join().includes(text);

beforeEach(async () => {
  student = await signUpUser(server);
  device = await launchAppAs(server, student);
  await openConcept();
  await screen.findByTestId('stem');
});

async function answerOffline(count) {
  device.goOffline();
  const options = await answerQuestions(server, device, { count, isCorrect: false });
  await finishQuiz();
  return options;
}

describe('without a connection', () => {
  it('shows how many answers are waiting after a restart', async () => {
    await answerOffline(2);
    await device.restart();
    expect(await screen.findByText('Offline · 2 answers waiting to be sent')).toBeOnTheScreen();
  });

  it('starts and practises a cached chapter', async () => {
    await waitFor(() => expect(hasStoredText('practiceQuestionCount')).toBe(true));
    device.goOffline();
    await device.restart();
    await openConcept('Product rule');
    await answerQuestion(server, device, { isCorrect: true });
    expect(screen.getByLabelText('Streak 1 of 3')).toBeOnTheScreen();
  });

  it('retries a mistake whose chapter has been removed', async () => {
    await answerOffline(1);
    await openTab('Profile');
    await pressButton(/^Downloads/);
    await pressButton(/^Remove the download/);
    await pressButton('Remove');
    await screen.findByText('Nothing downloaded yet');
    await device.restart();
    await openTab('Mistakes');
    await pressButton(/0\/3/);
    await answerQuestion(server, device, { isCorrect: true });
    expect(screen.getByText('Retry 1/3')).toBeOnTheScreen();
  });

  it('warns before signing out with answers waiting', async () => {
    await answerOffline(2);
    await openTab('Profile');
    await pressButton('Sign out');
    expect(await screen.findByText(/You have 2 answers waiting/)).toBeOnTheScreen();
  });
});

describe('the attempt queue', () => {
  it('uploads each attempt once when responses are lost and no network event follows', async () => {
    device.proxy.mode = 'dropResponses';
    await answerQuestions(server, device, { count: 2, isCorrect: true });
    await finishQuiz();
    await screen.findByText(/2 answers waiting/);
    device.proxy.mode = 'forward';
    await waitUntilTextIsAbsent(/answers waiting/);
    expect((await student.get('/progress')).body.energy.balance).toBe(38);
  });

  it("never sends one student's answers as the next student's", async () => {
    const otherStudent = await signUpUser(server);
    await answerOffline(5);
    await signOut();
    device.goOnline();
    await signIn(otherStudent);
    await screen.findByText('40/40');
    expect((await otherStudent.get('/attempts')).body.attempts).toEqual([]);
  });

  it('signs out on a 401 and sends the queue after the next sign-in', async () => {
    const options = await answerOffline(2);
    await server.queryRows(
      'DELETE FROM sessions WHERE user_id = $1 AND token_hash <> sha256($2::text::bytea)',
      [student.user.id, student.token],
    );
    device.goOnline();
    await screen.findByText(/You’ve been signed out/);
    await signIn(student);
    const attempts = await waitForAttempts(student, 2);
    expect(attempts.map(({ answer }) => answer.optionId)).toEqual(options.map(({ id }) => id));
  });
});
