import { screen } from '@testing-library/react-native';

import { signUpUser } from '../../server/test/support/apiClient';
import {
  createCorrectAttempt,
  createWrongAttempt,
  fetchQuestions,
  postAttempts,
} from '../../server/test/support/attempts';
import { launchAppAs, openTab, pressButton } from '../support/device';
import {
  answerQuestion,
  answerQuestions,
  finishQuiz,
  openConcept,
  setEnergy,
  waitForAttempts,
} from '../support/quiz';
import { setUpTestServer } from '../support/setUpTestServer';

const DAY_MS = 86_400_000;
const server = setUpTestServer();
let student;

beforeEach(async () => {
  student = await signUpUser(server);
});

async function openRetryAtTwoOfThree(balance) {
  const [question] = await fetchQuestions(student);
  const createRetry = () => createCorrectAttempt(question, { source: 'mistake' });
  await postAttempts(student, [createWrongAttempt(question), createRetry(), createRetry()]);
  await setEnergy(server, student, balance);
  const device = await launchAppAs(server, student);
  await openTab('Mistakes');
  await pressButton(/2\/3/);
  return device;
}

describe('check 1', () => {
  it('shows 39 energy after one practice answer', async () => {
    const device = await launchAppAs(server, student);
    await openConcept();
    await answerQuestion(server, device, { isCorrect: true });
    await finishQuiz();
    await openTab('Home');
    expect(await screen.findByText('39/40')).toBeOnTheScreen();
  });
});

describe('check 2', () => {
  it('moves from L1 with streak 2 to L2 with streak 0 after a correct answer', async () => {
    const device = await launchAppAs(server, student);
    await openConcept();
    await answerQuestions(server, device, { count: 2, isCorrect: true });
    await answerQuestion(server, device, { isCorrect: true });
    expect(screen.getByText('Level 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Streak 0 of 3')).toBeOnTheScreen();
  });
});

describe('check 3', () => {
  it("shows the distractor's misconception while its question is still on screen", async () => {
    const device = await launchAppAs(server, student);
    await openConcept();
    const option = await answerQuestion(server, device, { isCorrect: false });
    expect(screen.getByRole('heading', { name: option.label })).toBeOnTheScreen();
    expect(screen.getByText(option.explanation)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /Your answer, not correct/ })).toBeOnTheScreen();
  });

  it('adds one open entry to Mistakes', async () => {
    const device = await launchAppAs(server, student);
    await openConcept();
    await answerQuestions(server, device, { count: 1, isCorrect: false });
    await finishQuiz();
    await openTab('Mistakes');
    expect(await screen.findAllByText('0/3')).toHaveLength(1);
  });
});

describe('check 4', () => {
  it.each([
    [30, 35],
    [38, 40],
  ])('raises energy from %i to %i when an entry is cleared', async (before, after) => {
    const device = await openRetryAtTwoOfThree(before);
    await answerQuestion(server, device, { isCorrect: true });
    await waitForAttempts(student, 4);
    expect(screen.getByLabelText(`Energy ${after} of 40`)).toBeOnTheScreen();
    expect((await student.get('/progress')).body.energy.balance).toBe(after);
  });

  it('removes the cleared entry from Mistakes', async () => {
    const device = await openRetryAtTwoOfThree(30);
    await answerQuestions(server, device, { count: 1, isCorrect: true });
    await pressButton('Done');
    expect(await screen.findByText('No mistakes yet')).toBeOnTheScreen();
  });
});

describe('check 5', () => {
  it('resets an entry from 2/3 to 0/3 after a wrong retry', async () => {
    const device = await openRetryAtTwoOfThree(30);
    await answerQuestion(server, device, { isCorrect: false });
    expect(screen.getByText('Retry 0/3')).toBeOnTheScreen();
  });
});

describe('check 6', () => {
  it.each(['online', 'offline'])(
    'shows 40 when reopened %s after local midnight',
    async (connection) => {
      await setEnergy(server, student, 12);
      const device = await launchAppAs(server, student);
      await screen.findByText('12/40');
      const untilMidnightMs = DAY_MS - (Date.now() % DAY_MS);
      device.adapters.clock.advance(untilMidnightMs + 5000);
      await server.setNow(device.adapters.clock.getNow());
      if (connection === 'offline') device.goOffline();
      await device.restart();
      expect(await screen.findByText('40/40')).toBeOnTheScreen();
    },
  );
});

describe('check 7', () => {
  it('shows the 0-energy sheet and loads no question', async () => {
    await setEnergy(server, student, 0);
    const device = await launchAppAs(server, student);
    await openConcept();
    expect(await screen.findByText('You’re out of energy')).toBeOnTheScreen();
    expect(device.proxy.requests.filter((request) => request.includes('/questions'))).toEqual([]);
  });
});

describe('check 11', () => {
  it('sends 5 offline answers in order after reconnecting', async () => {
    const device = await launchAppAs(server, student);
    await openConcept();
    await screen.findByTestId('stem');
    device.goOffline();
    const options = await answerQuestions(server, device, { count: 5, isCorrect: false });
    device.goOnline();
    const attempts = await waitForAttempts(student, 5);
    expect(attempts.map(({ answer }) => answer.optionId)).toEqual(options.map(({ id }) => id));
  });
});
