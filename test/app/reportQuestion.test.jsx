import { act, fireEvent, screen } from '@testing-library/react-native';

import { signUpUser } from '../../server/test/support/apiClient';
import { launchAppAs, pressButton, typeText } from '../support/device';
import { answerQuestion, openConcept } from '../support/quiz';
import { setUpTestServer } from '../support/setUpTestServer';

const COMMENT_LABEL = 'Tell us more (optional)';
const server = setUpTestServer();
let student, device, distractor;

beforeEach(async () => {
  student = await signUpUser(server);
  device = await launchAppAs(server, student);
  await openConcept();
  distractor = await answerQuestion(server, device, { isCorrect: false });
  await pressButton('Report this question');
  const reason = await screen.findByRole('radio', { name: 'The question is unclear' });
  await act(async () => fireEvent.press(reason));
  await typeText(COMMENT_LABEL, 'Which variable?');
});

describe('Report a question', () => {
  it('sends the reason and comment for the explained question', async () => {
    await pressButton('Send report');
    await screen.findByText(/A teacher will check/);
    expect(
      await server.queryRows(
        'SELECT question_id, reason, comment FROM question_reports WHERE user_id = $1',
        [student.user.id],
      ),
    ).toEqual([
      { questionId: distractor.questionId, reason: 'unclear_question', comment: 'Which variable?' },
    ]);
  });

  it('says so and keeps the comment when the phone is offline', async () => {
    await device.goOffline();
    await pressButton('Send report');
    expect(await screen.findByText(/can’t reach Secantly/)).toBeOnTheScreen();
    expect(screen.getByLabelText(COMMENT_LABEL)).toHaveDisplayValue('Which variable?');
  });

  it('keeps the comment when the sheet is closed and opened again', async () => {
    await pressButton('Cancel');
    await pressButton('Report this question');
    expect(await screen.findByLabelText(COMMENT_LABEL)).toHaveDisplayValue('Which variable?');
  });
});
