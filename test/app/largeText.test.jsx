import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { signUpUser } from '../../server/test/support/apiClient';
import { createSchool, insertRankedStudents } from '../../server/test/support/leaderboards';
import { launchAppAs, openPaywall, openTab, pressButton } from '../support/device';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

beforeAll(() => Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale: 2 } }));

describe('with 200% text on a small phone', () => {
  it('lists the leader as a row in place of the podium', async () => {
    const school = await createSchool(server, 'Northgate School');
    await insertRankedStudents(server.queryRows, school, [30, 20, 10]);
    await launchAppAs(server, await signUpUser(server, { schoolId: school.id }));
    await openTab('Leaderboard');
    expect(await screen.findByLabelText(/^1st, .*Northgate School, 30 points/)).toBeOnTheScreen();
  });

  it('buys a plan with the button that scrolls', async () => {
    await launchAppAs(server, await signUpUser(server));
    await openPaywall();
    await pressButton('Start free trial');
    expect(await screen.findByText('You’re on Secantly Pro')).toBeOnTheScreen();
  });
});
