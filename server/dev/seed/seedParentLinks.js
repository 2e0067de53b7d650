import { subDays } from 'date-fns/subDays';

import { createLinkCode, redeemLinkCode } from '../../src/parents/linkService.js';
import { createDemoUser } from './demoAccounts.js';
import { freezeClock, simulatePractice } from './simulatePractice.js';

const SIBLING = {
  email: 'sibling@example.org',
  role: 'student',
  displayName: 'Leo',
  curriculum: 'AA_SL',
};
const SIBLING_SESSIONS = [
  { daysAgo: 6, conceptId: 'integer-exponents', level: 6 },
  { daysAgo: 5, conceptId: 'standard-form', level: 6 },
  { daysAgo: 3, conceptId: 'introduction-to-logarithms', level: 4, mistakeCount: 1 },
  { daysAgo: 2, conceptId: 'rational-exponents', level: 3 },
  { daysAgo: 0, conceptId: 'laws-of-logarithms', level: 2, mistakeCount: 2 },
];

/** Links `parent` to `student` and to a sibling who has a week of practice. */
export async function seedParentLinks(context, parent, student) {
  const getContext = (dayCount) => freezeClock(context, subDays(context.clock.getNow(), dayCount));
  const sibling = await createDemoUser(getContext(14), { ...SIBLING, schoolId: student.schoolId });
  for (const { daysAgo, ...session } of SIBLING_SESSIONS) {
    await simulatePractice(getContext(daysAgo), sibling, session);
  }
  for (const [child, daysAgo] of [
    [student, 20],
    [sibling, 10],
  ]) {
    const { code } = await createLinkCode(getContext(daysAgo), child);
    await redeemLinkCode(getContext(daysAgo), parent, code);
  }
}
