import { DEMO_LOGINS, DEMO_PASSWORD } from '../../server/dev/seed/demoAccounts.js';
import { startOidcProvider } from '../../server/test/support/startOidcProvider.js';
import {
  fillField,
  openTab,
  signIn,
  tapButton,
  tapRole,
  waitForText,
} from '../../test/e2e/support/actions.mjs';

const PROVIDER_BUTTON = 'Continue with Harbour International';

async function playCodes({ server, openPhone, capture }) {
  const { page } = await openPhone();
  await fillField(page, 'E-mail', DEMO_LOGINS.student.email);
  await tapButton(page, 'Forgot your password?');
  await capture(page, 'forgot-password');
  await tapButton(page, 'E-mail me a code');
  await fillField(page, 'Code', 'ABCD-0000');
  await fillField(page, 'New password', DEMO_PASSWORD);
  await tapButton(page, 'Save and sign in');
  await waitForText(page, 'That code is wrong');
  await capture(page, 'wrong-code');

  const { mailer } = server.context;
  server.context.mailer = null;
  await page.reload();
  await tapButton(page, 'Forgot your password?');
  await waitForText(page, 'codes are unavailable');
  await capture(page, 'codes-unavailable');
  server.context.mailer = mailer;
}

async function playProfile({ openPhone, capture }) {
  const { page } = await openPhone();
  await signIn(page, DEMO_LOGINS.student.email, DEMO_PASSWORD);
  await openTab(page, 'Profile');
  await waitForText(page, 'level-ups');
  await capture(page, 'profile');
  await page.getByRole('button', { name: 'Sign out' }).scrollIntoViewIfNeeded();
  await capture(page, 'profile-account');
  await tapButton(page, /^Export my data/);
  await capture(page, 'export');
  await tapButton(page, 'Cancel');

  await tapButton(page, 'Sign out');
  await capture(page, 'sign-out');
  await tapButton(page, 'Cancel');
  await tapButton(page, /^Downloads/);
  await waitForText(page, 'Nothing downloaded yet');
  await capture(page, 'downloads-empty');
  await tapButton(page, 'Back');

  await tapButton(page, 'Edit profile');
  await fillField(page, 'Display name', 'Maya R');
  await capture(page, 'edit-profile');
  await tapButton(page, 'Back');
  await capture(page, 'discard');
  await tapButton(page, 'Discard');

  await tapButton(page, /^Change password/);
  await capture(page, 'change-password');
  await tapButton(page, 'Back');
  await tapButton(page, /^Delete account/);
  await fillField(page, 'Password', DEMO_PASSWORD);
  await capture(page, 'delete');
  await tapButton(page, 'Delete my account');
  await capture(page, 'delete-confirm');
}

async function playProvider({ server, openPhone, capture }) {
  const { page } = await openPhone();
  const provider = await startOidcProvider(server, {
    OIDC_NAME: 'Harbour International',
    OIDC_APP_RETURN_URL: new URL('/provider-sign-in', page.url()).href,
  });
  await page.reload();
  await waitForText(page, PROVIDER_BUTTON);
  await capture(page, 'sign-in-provider');

  provider.claims = { sub: 'existing', email: DEMO_LOGINS.teacher.email };
  await tapButton(page, PROVIDER_BUTTON);
  await waitForText(page, 'Is this your account?');
  await capture(page, 'link-provider');
  await tapButton(page, 'Back');

  const name = 'Alexandria Wolfeschlegelsteinhausen-Bergerdorff the Younger';
  provider.claims = { sub: 'new', email: 'alexandria.wolfeschlegelsteinhausen@example.org', name };
  await tapButton(page, PROVIDER_BUTTON);
  await tapButton(page, 'Next');
  await capture(page, 'provider-sign-up');
  await tapButton(page, 'Next');
  await tapButton(page, 'Next');
  await tapRole(page, 'radio', /Harbour/);
  await tapButton(page, 'Create account');
  await openTab(page, 'Profile');
  await capture(page, 'profile-long-name');
  await tapButton(page, /^Set a password/);
  await capture(page, 'set-password');
  await tapButton(page, /^Confirm with/);
  await waitForText(page, 'Signed in with');
  await capture(page, 'set-password-confirmed');
  provider.stop();
}

export default async function playAccounts(scene) {
  await playCodes(scene);
  await playProfile(scene);
  await playProvider(scene);
}
