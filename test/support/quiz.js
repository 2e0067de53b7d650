import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DOUBLE_TAP_WINDOW_MS } from '@/hooks/useDoubleTapGuard';

import { openTab, pressButton, typeText } from './device';

export async function openConcept(title = 'Chain rule') {
  await openTab('Practice');
  await typeText('Search concepts', title);
  await pressButton(new RegExp(`^${title}`));
}

/** Returns the options on screen, each with `isCorrect`, `questionId` and its misconception. */
export async function findOptions(server) {
  const buttons = await screen.findAllByRole('button', { name: /^[A-D]: /, disabled: false });
  const optionIds = buttons.map(({ props }) => props.testID.replace('option-', ''));
  const rows = await server.queryRows(
    `SELECT options.id, question_id, is_correct, misconception_id, label, explanation
     FROM options LEFT JOIN misconceptions ON misconceptions.id = misconception_id
     WHERE options.id = ANY ($1)`,
    [optionIds],
  );
  return optionIds.map((id, index) => ({
    ...rows.find((row) => row.id === id),
    button: buttons[index],
  }));
}

/** Taps the correct option or a distractor, and returns it. */
export async function answerQuestion(server, device, { isCorrect }) {
  const option = (await findOptions(server)).find((candidate) => candidate.isCorrect === isCorrect);
  device.adapters.clock.advance(DOUBLE_TAP_WINDOW_MS);
  await act(async () => fireEvent.press(option.button));
  return option;
}

export async function continueQuiz(device) {
  device.adapters.clock.advance(DOUBLE_TAP_WINDOW_MS);
  await pressButton('Continue');
}

/** Answers `count` questions, continuing after each. Returns the options that were tapped. */
export async function answerQuestions(server, device, { count, isCorrect }) {
  const options = [];
  for (let index = 0; index < count; index += 1) {
    options.push(await answerQuestion(server, device, { isCorrect }));
    await continueQuiz(device);
  }
  return options;
}

/** Leaves a quiz in which at least one question was answered. */
export async function finishQuiz() {
  await pressButton('Close');
  await pressButton('Done');
}

/** Resolves to the student's attempts once the server has `count` of them. */
export function waitForAttempts(student, count) {
  return waitFor(async () => {
    const { attempts } = (await student.get('/attempts')).body;
    expect(attempts).toHaveLength(count);
    return attempts;
  });
}

export function setEnergy(server, student, balance) {
  return server.queryRows('UPDATE energy_ledgers SET balance = $2 WHERE user_id = $1', [
    student.user.id,
    balance,
  ]);
}
