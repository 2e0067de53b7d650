import { subDays } from 'date-fns/subDays';

import { importBank } from '../../src/content/importBank.js';
import { queryRow } from '../../src/database/query.js';
import { addSchool } from '../../src/schools/schoolService.js';
import { loadCachedBank } from '../loadCachedBank.js';
import { createDemoUser, DEMO_LOGINS } from './demoAccounts.js';
import { seedBackoffice } from './seedBackoffice.js';
import { seedClass } from './seedClass.js';
import { seedLeaderboards } from './seedLeaderboards.js';
import { seedParentLinks } from './seedParentLinks.js';
import { freezeClock, simulatePractice } from './simulatePractice.js';

const DEMO_SCHOOLS = [
  { name: 'Harbour International', country: 'GB' },
  { name: 'Lycée des Trois Rivières', country: 'FR' },
  { name: 'Cedar Ridge High School', country: 'US' },
];
const ACCOUNT_AGE_DAYS = 30;

/** The demo school marks a database as a development database. */
async function hasDemoData(pool) {
  const { isSeeded, hasAccounts } = await queryRow(
    pool,
    `SELECT EXISTS (SELECT FROM schools WHERE name = $1)
         AND EXISTS (SELECT FROM users WHERE email LIKE '%@example.org') AS is_seeded,
       EXISTS (SELECT FROM users) AS has_accounts`,
    [DEMO_SCHOOLS[0].name],
  );
  if (hasAccounts && !isSeeded) {
    throw new Error(
      'The database at DATABASE_URL has accounts but no demo data, so it is not seeded',
    );
  }
  return isSeeded;
}

async function seedStudentHistory(context, student) {
  const getContext = (dayCount) => freezeClock(context, subDays(context.clock.getNow(), dayCount));
  await simulatePractice(getContext(2), student, { conceptId: 'power-rule', level: 6 });
  await simulatePractice(getContext(1), student, {
    conceptId: 'product-rule',
    level: 1,
    mistakeCount: 2,
  });
  await simulatePractice(getContext(0), student, {
    conceptId: 'chain-rule',
    level: 3,
    mistakeCount: 2,
  });
}

/** Publishes the seed questions and, the first time, creates the demo accounts and their history. */
export async function seedDemoData(context) {
  const isSeeded = await hasDemoData(context.pool);
  await importBank(context.pool, await loadCachedBank(), 'published');
  if (isSeeded) return;

  const schools = await Promise.all(DEMO_SCHOOLS.map((school) => addSchool(context, school)));
  const signUpContext = freezeClock(context, subDays(context.clock.getNow(), ACCOUNT_AGE_DAYS));
  const student = await createDemoUser(signUpContext, {
    ...DEMO_LOGINS.student,
    schoolId: schools[0].id,
  });
  const teacher = await createDemoUser(signUpContext, DEMO_LOGINS.teacher);
  const parent = await createDemoUser(signUpContext, DEMO_LOGINS.parent);

  await seedClass(context, { teacher, student });
  await seedStudentHistory(context, student);
  await seedLeaderboards(context, schools);
  await seedParentLinks(context, parent, student);
  await seedBackoffice(context, student);
}
