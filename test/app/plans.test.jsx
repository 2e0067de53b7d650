import { screen } from '@testing-library/react-native';

import { unavailableBilling } from '@/adapters/unavailableBilling';

import { signUpUser } from '../../server/test/support/apiClient';
import { launchAppAs, openPaywall, openTab, pressButton } from '../support/device';
import { openConcept, setEnergy } from '../support/quiz';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

async function launchOnPaywall(adapterOverrides) {
  const device = await launchAppAs(server, await signUpUser(server), adapterOverrides);
  await openPaywall();
  return device;
}

describe('Paywall', () => {
  it('opens from the 0-energy sheet', async () => {
    const student = await signUpUser(server);
    await setEnergy(server, student, 0);
    await launchAppAs(server, student);
    await openConcept();
    await pressButton(/^Get unlimited energy/);
    expect(await screen.findByText(/7 days free, then \$39.99 a year/)).toBeOnTheScreen();
  });

  it('says that a failed purchase was not charged', async () => {
    const { adapters } = await launchOnPaywall();
    adapters.billing.isFailing = true;
    await pressButton('Start free trial');
    expect(await screen.findByRole('alert', { name: /haven’t been charged/ })).toBeOnTheScreen();
  });

  it('disables the button during a slow purchase', async () => {
    const { adapters } = await launchOnPaywall();
    adapters.billing.delayMs = 3000;
    await pressButton('Start free trial');
    expect(
      await screen.findByRole('button', { name: 'Start free trial', busy: true }),
    ).toBeDisabled();
    await screen.findByText('You’re on Secantly Pro');
  });

  it('restores a purchase that the store holds', async () => {
    const { adapters } = await launchOnPaywall();
    await screen.findByText('Yearly');
    adapters.billing.getEntitlement = async () => null;
    await adapters.billing.purchase('student-monthly');
    await pressButton('Restore purchases');
    expect(await screen.findByText('You’re on Secantly Pro')).toBeOnTheScreen();
  });

  it('grants a purchase made while the server was unreachable after reconnecting', async () => {
    const device = await launchOnPaywall();
    device.goOffline();
    await pressButton('Start free trial');
    await screen.findByText(/Your purchase went through/);
    device.goOnline();
    await pressButton('Done');
    await pressButton('Back');
    await openTab('Home');
    expect(await screen.findByLabelText('Unlimited energy')).toBeOnTheScreen();
  });

  it('says so when the build has no store', async () => {
    await launchOnPaywall({ billing: unavailableBilling });
    expect(await screen.findByText(/can’t be bought in this version/)).toBeOnTheScreen();
  });
});
