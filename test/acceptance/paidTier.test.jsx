import { screen } from '@testing-library/react-native';

import { signUpUser } from '../../server/test/support/apiClient';
import { launchAppAs, openPaywall, pressButton } from '../support/device';
import { answerQuestions, openConcept, waitForAttempts } from '../support/quiz';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

describe('check 8', () => {
  it('keeps energy unlimited through 60 answers after a purchase', async () => {
    const student = await signUpUser(server);
    const device = await launchAppAs(server, student);
    await openPaywall();
    await pressButton('Start free trial');
    await pressButton('Done');
    await pressButton('Back');
    await openConcept();
    await answerQuestions(server, device, { count: 60, isCorrect: false });
    await waitForAttempts(student, 60);
    expect(screen.getByText('∞')).toBeOnTheScreen();
    expect((await student.get('/progress')).body.energy.balance).toBe(40);
  });
});
