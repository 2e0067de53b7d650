import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { signUpUser } from '../../server/test/support/apiClient';
import { launchAppAs, pressButton } from '../support/device';
import {
  answerQuestion,
  answerQuestions,
  continueQuiz,
  findOptions,
  openConcept,
  setEnergy,
} from '../support/quiz';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();
let student;

beforeEach(async () => {
  student = await signUpUser(server);
});

async function openQuiz(adapterOverrides) {
  const device = await launchAppAs(server, student, adapterOverrides);
  await openConcept();
  return device;
}

/** Stops the device's clock, so that taps are simultaneous however slowly the test runs. */
function stopClock({ adapters: { clock } }) {
  let time = clock.getNow().getTime();
  clock.getNow = () => new Date(time);
  clock.advance = (durationMs) => (time += durationMs);
}

describe('Quiz', () => {
  it('plays the success animation and haptic for a correct answer', async () => {
    const device = await openQuiz();
    await answerQuestion(server, device, { isCorrect: true });
    expect(screen.getByTestId('lottie', { includeHiddenElements: true })).toBeTruthy();
    expect(device.adapters.haptics.calls).toContain('success');
  });

  it('announces a correct answer to screen readers', async () => {
    const device = await openQuiz();
    await answerQuestion(server, device, { isCorrect: true });
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Correct. 2 more in a row to move up',
    );
  });

  it('continues when another device changes the course', async () => {
    const device = await openQuiz();
    await screen.findByTestId('stem');
    await student.patch('/me', { curriculum: 'BC' });
    device.goOffline();
    device.goOnline();
    // Practice, below the quiz, no longer finds the concept.
    await screen.findByText('No concept found', { includeHiddenElements: true });
    await answerQuestion(server, device, { isCorrect: true });
    expect(screen.getByLabelText('Streak 1 of 3')).toBeOnTheScreen();
  });

  it('celebrates Mastered with 60 points after the third correct answer at L5', async () => {
    await server.queryRows("INSERT INTO concept_progress VALUES ($1, 'chain-rule', 5, 2, now())", [
      student.user.id,
    ]);
    const device = await openQuiz();
    await answerQuestion(server, device, { isCorrect: true });
    expect(screen.getByText('+60 points')).toBeOnTheScreen();
  });

  it('shows the 0-energy sheet in place of the next question', async () => {
    await setEnergy(server, student, 1);
    const device = await openQuiz();
    await answerQuestions(server, device, { count: 1, isCorrect: true });
    expect(await screen.findByText('You’re out of energy')).toBeOnTheScreen();
    expect(screen.queryByTestId('stem')).toBeNull();
  });

  it("lists the session's misconceptions in its summary", async () => {
    const device = await openQuiz();
    const [{ label }] = await answerQuestions(server, device, { count: 1, isCorrect: false });
    await pressButton('Close');
    await screen.findByText('Watch out for');
    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  it('keeps the explanation open when the second tap on an option lands on Continue', async () => {
    const device = await openQuiz();
    stopClock(device);
    const { explanation } = await answerQuestion(server, device, { isCorrect: false });
    await pressButton('Continue');
    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });

  it('leaves the next question unanswered when the second tap on Continue lands on an option', async () => {
    const device = await openQuiz();
    stopClock(device);
    await answerQuestion(server, device, { isCorrect: false });
    await continueQuiz(device);
    const [{ button }] = await findOptions(server);
    await act(async () => fireEvent.press(button));
    expect(screen.getByLabelText('Energy 39 of 40')).toBeOnTheScreen();
  });

  it("shows the same question again after the WebView's process ends", async () => {
    await openQuiz();
    const listOptionIds = async () => (await findOptions(server)).map(({ id }) => id);
    const optionIds = await listOptionIds();
    fireEvent(screen.getByLabelText('Question'), 'contentProcessDidTerminate');
    expect(await listOptionIds()).toEqual(optionIds);
  });

  it('reports a rendering error and offers to start again', async () => {
    const error = new Error('WebView failed to render');
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    const device = await openQuiz({
      WebView: () => {
        throw error;
      },
    });
    await screen.findByRole('button', { name: 'Start again' });
    consoleError.mockRestore();
    expect(device.adapters.crashReporter.reportError).toHaveBeenCalledWith(error);
  });
});
