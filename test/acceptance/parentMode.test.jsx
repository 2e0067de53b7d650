import { screen, waitFor } from '@testing-library/react-native';

import { signUpUser } from '../../server/test/support/apiClient';
import { postLevelUp } from '../../server/test/support/leaderboards';
import { createLinkCode, signUpParent } from '../../server/test/support/parents';
import { CAPTURED_IMAGE_URI } from '../fakes/createFakeViewCapture';
import { launchAppAs, pressButton, typeText } from '../support/device';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

describe('check 10', () => {
  it('links with a code, shows the child’s concepts and shares an image', async () => {
    const student = await signUpUser(server, { displayName: 'Maya' });
    await postLevelUp(student);
    const { adapters } = await launchAppAs(server, await signUpParent(server));

    await typeText('Link code', await createLinkCode(student));
    await pressButton('Link');
    expect(await screen.findByText('Chain rule')).toBeOnTheScreen();
    expect(screen.getByText('L2')).toBeOnTheScreen();
    await pressButton('Share progress card');

    const expectedFile = { uri: CAPTURED_IMAGE_URI, mimeType: 'image/png' };
    await waitFor(() => expect(adapters.sharing.sharedFiles).toEqual([expectedFile]));
  });
});
