import { MASTERED_LEVEL } from '@secantly/domain/rules/levels.js';
import { subWeeks } from 'date-fns/subWeeks';

import { addSchool } from '../../src/schools/schoolService.js';
import { createUser } from '../../src/users/userService.js';
import { DEMO_TIME_ZONE } from './demoAccounts.js';
import { freezeClock, simulatePractice } from './simulatePractice.js';

const EXTRA_SCHOOLS = [
  { name: 'Colegio Monte Alto', country: 'ES' },
  { name: 'Straits View Academy', country: 'SG' },
  { name: 'Rift Valley College', country: 'KE' },
];
const NAMES_BY_SCHOOL_INDEX = [
  ['Imani', 'Haruto', 'Beatriz', 'Yusuf', 'Sigrid', 'Dev', 'Marek', 'Thandi'],
  ['Élodie', 'Bastien', 'Inès', 'Malik'],
  ['Harper', 'Diego', 'Naomi', 'Eli', 'June'],
  ['Paloma', 'Iker', 'Nuria'],
  ['Mei Lin', 'Arjun', 'Siti', 'Jun Hao'],
  ['Wanjiru', 'Otieno', 'Zawadi'],
];
const THIS_WEEK_CONCEPT_IDS = ['power-rule', 'chain-rule', 'product-rule'];
const LAST_WEEK_CONCEPT_IDS = ['quotient-rule', 'standard-derivatives'];

/** `offset` varies the level that each concept reaches, the same way on every run. */
async function simulateWeek(context, student, conceptIds, offset) {
  for (const [index, conceptId] of conceptIds.entries()) {
    const level = MASTERED_LEVEL - (Math.floor((offset * (index + 2)) / 3) % (MASTERED_LEVEL - 1));
    await simulatePractice(context, student, { conceptId, level });
  }
}

/** Gives `demoSchools` and a few more schools students with points this week and last. */
export async function seedLeaderboards(context, demoSchools) {
  const lastWeekContext = freezeClock(context, subWeeks(context.clock.getNow(), 1));
  const extraSchools = await Promise.all(EXTRA_SCHOOLS.map((school) => addSchool(context, school)));

  for (const [schoolIndex, school] of [...demoSchools, ...extraSchools].entries()) {
    for (const [index, displayName] of NAMES_BY_SCHOOL_INDEX[schoolIndex].entries()) {
      const student = await createUser(lastWeekContext, {
        role: 'student',
        email: `ranked-${schoolIndex}-${index}@example.org`,
        displayName,
        schoolId: school.id,
        curriculum: 'AA_HL',
        timeZone: DEMO_TIME_ZONE,
      });
      await simulateWeek(
        lastWeekContext,
        student,
        LAST_WEEK_CONCEPT_IDS,
        index * 2 + schoolIndex + 3,
      );
      await simulateWeek(context, student, THIS_WEEK_CONCEPT_IDS, index + schoolIndex * 2);
    }
  }
}
