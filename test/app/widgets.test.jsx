import { act, fireEvent, screen } from '@testing-library/react-native';

import { DOUBLE_TAP_WINDOW_MS } from '@/hooks/useDoubleTapGuard';

import { signUpUser } from '../../server/test/support/apiClient';
import { launchAppAs, openTab, pressButton } from '../support/device';
import { answerQuestion, finishQuiz, openConcept, waitForAttempts } from '../support/quiz';
import { setUpTestServer } from '../support/setUpTestServer';
import { DIAL_LABEL, dragThroughAngles } from '../support/widgets';

const server = setUpTestServer();
let angleQuestion;
let student;

beforeAll(async () => {
  [angleQuestion] = await server.runCommand('publishSampleQuestions', {
    '30-radians': ['unit-circle/locate-from-ratio'],
    '10-limits': ['gradient-as-limit/slide-to-tangent'],
    '70-further-integration': ['volumes-of-revolution/washers'],
  });
});

beforeEach(async () => {
  student = await signUpUser(server);
});

async function openQuiz(conceptTitle) {
  const device = await launchAppAs(server, student);
  await openConcept(conceptTitle);
  await screen.findByTestId('stem');
  return device;
}

async function submitAngle(device, degrees) {
  await screen.findByLabelText(DIAL_LABEL);
  await dragThroughAngles([0, degrees]);
  device.adapters.clock.advance(DOUBLE_TAP_WINDOW_MS);
  await pressButton('Submit');
}

describe('a unit-circle question', () => {
  it('accepts an angle within the tolerance, offline, and sends it on reconnecting', async () => {
    const device = await openQuiz('The unit circle');
    const angleDegrees = angleQuestion.correctAnswer.angleDegrees + angleQuestion.tolerance;
    device.goOffline();
    await submitAngle(device, angleDegrees);
    expect(screen.getByText('2 more in a row to move up')).toBeOnTheScreen();
    device.goOnline();
    expect(await waitForAttempts(student, 1)).toMatchObject([
      { answer: { angleDegrees }, correct: true },
    ]);
  });

  it('explains the misconception of the rule that a miss matches', async () => {
    const device = await openQuiz('The unit circle');
    const [{ angleDegrees, misconceptionId }] = angleQuestion.params.rules;
    const [{ explanation }] = await server.queryRows(
      'SELECT explanation FROM misconceptions WHERE id = $1',
      [misconceptionId],
    );
    await submitAngle(device, angleDegrees);
    expect(screen.getByText(explanation)).toBeOnTheScreen();
  });

  it('says "Not quite" for any other miss', async () => {
    const device = await openQuiz('The unit circle');
    await submitAngle(device, 100);
    expect(screen.getByRole('heading', { name: 'Not quite' })).toBeOnTheScreen();
  });

  it('can be retried from the mistake book', async () => {
    const device = await openQuiz('The unit circle');
    await submitAngle(device, 100);
    await finishQuiz();
    await openTab(/^Mistakes/);
    await pressButton(/Not quite/);
    await submitAngle(device, angleQuestion.correctAnswer.angleDegrees);
    expect(screen.getByText('2 more to clear it')).toBeOnTheScreen();
  });
});

describe.each([true, false])('an option whose isCorrect is %s', (isCorrect) => {
  async function expectOutcome({ id, explanation }) {
    expect(screen.getByText(explanation ?? '2 more in a row to move up')).toBeOnTheScreen();
    expect(await waitForAttempts(student, 1)).toMatchObject([
      { answer: { optionId: id }, correct: isCorrect },
    ]);
  }

  it('is graded for a secant question at Submit', async () => {
    const device = await openQuiz('Gradient as a limit');
    const option = await answerQuestion(server, device, { isCorrect });
    await pressButton('Submit');
    await expectOutcome(option);
  });

  it('is graded for a solid question, after the process of its 3D page has ended', async () => {
    const device = await openQuiz('Volumes of revolution');
    await act(async () =>
      fireEvent(screen.getByLabelText('Solid of revolution'), 'contentProcessDidTerminate'),
    );
    await expectOutcome(await answerQuestion(server, device, { isCorrect }));
  });
});

describe('a question of an unknown kind', () => {
  it('shows an update notice, and skipping it records no attempt', async () => {
    const device = await openQuiz('Gradient as a limit');
    const { storage } = device.adapters;
    // This server cannot send such a kind, so the downloaded chapter is given one of equal length.
    for (const [key, text] of await storage.multiGet(await storage.getAllKeys()))
      await storage.setItem(key, text.replaceAll('"kind":"secant"', '"kind":"matrix"'));
    await device.restart();
    await openConcept('Gradient as a limit');
    await screen.findByText('Update Secantly to see this question');
    await pressButton('Skip');
    expect(screen.getByLabelText('Energy 40 of 40')).toBeOnTheScreen();
    expect((await student.get('/attempts')).body.attempts).toEqual([]);
  });
});
