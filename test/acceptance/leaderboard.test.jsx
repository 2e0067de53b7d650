import { screen } from '@testing-library/react-native';

import { signUpUser } from '../../server/test/support/apiClient';
import { createSchool, postLevelUp } from '../../server/test/support/leaderboards';
import { launchAppAs, openTab, pressButton } from '../support/device';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

describe('check 12', () => {
  it('opens the Leaderboard tab on School, even after Inter-school was open', async () => {
    const school = await createSchool(server);
    const student = await signUpUser(server, { schoolId: school.id, displayName: 'Maya' });
    await postLevelUp(student);
    await launchAppAs(server, student);
    await openTab('Leaderboard');
    await openTab('Inter-school');
    await screen.findAllByLabelText(/1 student · Your school/);
    await openTab('Home');

    await pressButton(/View ranking/);

    expect(screen.getByRole('tab', { name: 'Leaderboard' })).toBeSelected();
    expect(screen.getByRole('tab', { name: 'School' })).toBeSelected();
    expect(await screen.findByTestId('pinned-row')).toHaveAccessibleName(
      `1st, Maya (you), ${school.name}, 10 points`,
    );
  });
});
