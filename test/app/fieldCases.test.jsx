import { act, fireEvent, screen } from '@testing-library/react-native';
import { ReduceMotion, useReducedMotion } from 'react-native-reanimated';

import { DOUBLE_TAP_WINDOW_MS } from '@/hooks/useDoubleTapGuard';

import { createRandom } from '../../server/content/generation/createRandom';
import { signUpUser } from '../../server/test/support/apiClient';
import {
  createWrongAttempt,
  fetchQuestions,
  findDistractor,
  postAttempts,
} from '../../server/test/support/attempts';
import { launchAppAs, openTab, pressButton } from '../support/device';
import {
  answerQuestion,
  continueQuiz,
  findOptions,
  openConcept,
  setEnergy,
  waitForAttempts,
} from '../support/quiz';
import { setUpTestServer } from '../support/setUpTestServer';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

const SHUFFLE_SEED_COUNT = 20;
const MISTAKE_COUNT = 50;

const server = setUpTestServer();
let student;

beforeEach(async () => {
  useReducedMotion.mockReturnValue(false);
  student = await signUpUser(server);
});

async function openQuiz() {
  const device = await launchAppAs(server, student);
  await openConcept();
  await screen.findByTestId('stem');
  return device;
}

const listWebViews = () => screen.queryAllByTestId('web-view', { includeHiddenElements: true });

function listAncestors(element) {
  return element.parent ? [element.parent, ...listAncestors(element.parent)] : [];
}

describe('a retry', () => {
  it('moves the correct option over 20 seeds, and stores the same distractor for each', async () => {
    const [question] = await fetchQuestions(student);
    const distractor = findDistractor(question);
    await postAttempts(student, [createWrongAttempt(question)]);
    let seed = 0;
    const device = await launchAppAs(server, student);
    const { clock, random } = device.adapters;
    function setNextSeed() {
      seed += 1;
      const { drawInteger } = createRandom(String(seed));
      random.getRandom = () => drawInteger(0, 999) / 1000;
    }
    await openTab('Mistakes');
    setNextSeed();
    await pressButton(/0\/3/);

    const correctIndexes = new Set();
    while (seed <= SHUFFLE_SEED_COUNT) {
      const options = await findOptions(server);
      correctIndexes.add(options.findIndex(({ isCorrect }) => isCorrect));
      clock.advance(DOUBLE_TAP_WINDOW_MS);
      await act(async () => fireEvent.press(options.find(({ id }) => id === distractor.id).button));
      setNextSeed();
      await continueQuiz(device);
    }

    const expected = {
      answer: { optionId: distractor.id },
      misconceptionId: distractor.misconceptionId,
    };
    expect(correctIndexes.size).toBe(question.options.length);
    expect(await waitForAttempts(student, SHUFFLE_SEED_COUNT + 1)).toMatchObject(
      Array(SHUFFLE_SEED_COUNT + 1).fill(expected),
    );
  });
});

describe('a double tap on a distractor', () => {
  it('records one attempt and one mistake entry, for 1 energy', async () => {
    const device = await openQuiz();
    const { button } = (await findOptions(server)).find(({ isCorrect }) => !isCorrect);
    device.adapters.clock.advance(DOUBLE_TAP_WINDOW_MS);
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(screen.getByLabelText('Energy 39 of 40')).toBeOnTheScreen();
    await waitForAttempts(student, 1);
    expect((await student.get('/progress')).body.mistakes).toHaveLength(1);
  });
});

describe('WebViews', () => {
  it('are one for the stem and options, and one for the explanation, in Quiz', async () => {
    await openQuiz();
    expect(listWebViews().map(({ props }) => props.content)).toMatchObject([
      { stem: expect.anything(), options: { items: { length: 4 } } },
      expect.not.objectContaining({ stem: expect.anything() }),
    ]);
  });

  it('are not mounted for a list of 50 mistakes', async () => {
    const { body } = await student.get('/questions?chapterId=differentiation-rules');
    const questions = body.questions.filter(({ kind }) => kind === 'mcq').slice(0, MISTAKE_COUNT);
    await postAttempts(
      student,
      questions.map((question) => createWrongAttempt(question)),
    );
    await launchAppAs(server, student);
    await openTab('Mistakes');
    await screen.findByRole('button', { name: `Retry all ${MISTAKE_COUNT}` });
    expect(listWebViews()).toEqual([]);
  });
});

// Jest lays out and moves no sheet. test/e2e/reducedMotion.test.mjs checks their positions.
describe('with Reduce Motion', () => {
  beforeEach(() => useReducedMotion.mockReturnValue(true));

  it('shows and dismisses two explanations, then shows the 0-energy sheet', async () => {
    await setEnergy(server, student, 2);
    const device = await openQuiz();
    for (let answerCount = 0; answerCount < 2; answerCount += 1) {
      const { label } = await answerQuestion(server, device, { isCorrect: false });
      expect(screen.getByRole('heading', { name: label })).toBeOnTheScreen();
      await continueQuiz(device);
      expect(screen.queryByRole('heading', { name: label })).toBeNull();
    }
    expect(await screen.findByText('You’re out of energy')).toBeOnTheScreen();
  });

  it("shortens the sheet's animation instead of skipping it", async () => {
    const { label } = await answerQuestion(server, await openQuiz(), { isCorrect: false });
    const sheet = listAncestors(screen.getByText(label)).find(
      ({ props }) => props.animationConfigs,
    );
    expect(sheet.props).toMatchObject({
      animationConfigs: { duration: 1 },
      overrideReduceMotion: ReduceMotion.Never,
    });
  });
});

describe('the explanation sheet, with a screen reader', () => {
  it('has no accessible element that groups the label, the explanation or Continue', async () => {
    const { label } = await answerQuestion(server, await openQuiz(), { isCorrect: false });
    const findFocusTarget = (element) =>
      [element, ...listAncestors(element)].findLast(
        ({ type, props }) => typeof type === 'string' && props.accessible,
      ) ?? element;
    const elements = [
      screen.getByRole('heading', { name: label }),
      screen.getByLabelText('Explanation'),
      screen.getByRole('button', { name: 'Continue' }),
    ];
    expect(new Set(elements.map(findFocusTarget)).size).toBe(elements.length);
  });

  it('is dismissed by the escape gesture', async () => {
    const { label } = await answerQuestion(server, await openQuiz(), { isCorrect: false });
    await act(async () => fireEvent(screen.getByText(label), 'accessibilityEscape'));
    expect(screen.queryByRole('heading', { name: label })).toBeNull();
  });
});
