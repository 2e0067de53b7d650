import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { createAssignment, createClassroom } from '../../server/test/support/classes';
import { launchAppAs, pressButton } from '../support/device';
import { answerQuestion, answerQuestions, openConcept } from '../support/quiz';
import { setUpTestServer } from '../support/setUpTestServer';
import { openAssignment } from '../support/studentWork';

const WINDOW = { width: 320, height: 568, scale: 2, fontScale: 2 };

const server = setUpTestServer();
let classroom;

beforeAll(() => Dimensions.set({ window: WINDOW, screen: WINDOW }));
beforeEach(async () => {
  classroom = await createClassroom(server);
});

async function openQuiz() {
  const device = await launchAppAs(server, classroom.student);
  await openConcept();
  return device;
}

async function startExam() {
  const exam = await createAssignment(classroom, { type: 'exam' });
  await launchAppAs(server, classroom.student);
  await openAssignment(exam);
  await pressButton('Start exam');
}

describe('a student with 200% text on a small phone', () => {
  it('can report a question from its explanation', async () => {
    await answerQuestion(server, await openQuiz(), { isCorrect: false });
    await pressButton('Report this question');
    expect(await screen.findByRole('heading', { name: 'Report a question' })).toBeOnTheScreen();
  });

  it('is offered reminders after the first session', async () => {
    await answerQuestions(server, await openQuiz(), { count: 1, isCorrect: true });
    await pressButton('Close');
    expect(await screen.findByRole('button', { name: 'Remind me' })).toBeOnTheScreen();
  });

  it('sees the exam’s question number in its short form', async () => {
    await startExam();
    expect(await screen.findByText('1 of 3')).toBeOnTheScreen();
  });

  it('sees the exam’s timer', async () => {
    await startExam();
    expect(await screen.findByRole('timer')).toBeOnTheScreen();
  });

  it('can open the exam’s navigator', async () => {
    await startExam();
    await pressButton(/Show all questions/);
    expect(await screen.findByRole('heading', { name: 'All questions' })).toBeOnTheScreen();
  });
});
