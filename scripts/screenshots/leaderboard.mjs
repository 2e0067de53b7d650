import { DEMO_LOGINS, DEMO_PASSWORD } from '../../server/dev/seed/demoAccounts.js';
import { signUpUser } from '../../server/test/support/apiClient.js';
import {
  createSchool,
  insertRankedStudents,
  postLevelUp,
} from '../../server/test/support/leaderboards.js';
import { openTab, signIn, tapButton, waitForText } from '../../test/e2e/support/actions.mjs';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Oyelaran de la Cruz Montenegro';

const closeSheet = (page) => page.touchscreen.tap(20, 4);

async function playDemoStudent({ openPhone, capture }) {
  const { page, goOffline } = await openPhone();
  await signIn(page, DEMO_LOGINS.student.email, DEMO_PASSWORD);
  await waitForText(page, 'in your school');
  await capture(page, 'home');
  await page.getByRole('button', { name: 'View ranking' }).tap();
  await capture(page, 'school');
  await page.getByRole('button', { name: 'Honour board' }).tap();
  await capture(page, 'honour-board');
  await closeSheet(page);
  await page.getByRole('button', { name: 'How ranking works' }).tap();
  await capture(page, 'rules');
  await closeSheet(page);
  await openTab(page, 'Inter-school');
  await waitForText(page, 'Your school');
  await capture(page, 'inter-school');
  await goOffline();
  await waitForText(page, 'last updated at');
  await capture(page, 'offline');
  await openTab(page, 'Home');
  await capture(page, 'home-offline');
}

async function playFailedRequests({ openPhone, capture }) {
  const { page } = await openPhone();
  await page.route(/\/(concepts|leaderboard)/, (route) =>
    route.fulfill({ status: 500, headers: { 'access-control-allow-origin': '*' } }),
  );
  await signIn(page, DEMO_LOGINS.student.email, DEMO_PASSWORD);
  await waitForText(page, 'This didn’t load');
  await capture(page, 'home-error');
  await openTab(page, 'Leaderboard');
  await capture(page, 'error');
  await page.route(/\/leaderboard/, () => {});
  await tapButton(page, 'Retry');
  await capture(page, 'loading');
}

async function openLeaderboardAs(openPhone, student) {
  const { page } = await openPhone();
  await signIn(page, student.user.email);
  await openTab(page, 'Leaderboard');
  return page;
}

export default async function play({ server, openPhone, capture }) {
  await playDemoStudent({ openPhone, capture });
  await playFailedRequests({ openPhone, capture });

  const school = await createSchool(
    server,
    'United World College of the Adriatic and Northern Isles',
  );
  const student = await signUpUser(server, {
    schoolId: school.id,
    displayName: LONG_NAME,
    isOnLeaderboards: false,
  });
  await postLevelUp(student);
  await insertRankedStudents(server.queryRows, school, [1200, 1200, ...Array(4997).fill(20)]);
  const page = await openLeaderboardAs(openPhone, student);
  await waitForText(page, 'Your points are kept');
  await capture(page, 'off-the-boards');
  await tapButton(page, 'Rejoin');
  await waitForText(page, /^5,000$/);
  await capture(page, 'rank-5000');

  const newSchool = await createSchool(server, 'Northgate School');
  const emptyPage = await openLeaderboardAs(
    openPhone,
    await signUpUser(server, { schoolId: newSchool.id }),
  );
  await waitForText(emptyPage, 'First place is open');
  await capture(emptyPage, 'empty');

  const noSchoolPage = await openLeaderboardAs(openPhone, await signUpUser(server));
  await waitForText(noSchoolPage, 'Add your school');
  await capture(noSchoolPage, 'no-school');
}
