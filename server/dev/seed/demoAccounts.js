import { hashPassword } from '../../src/auth/passwordService.js';
import { createUser } from '../../src/users/userService.js';

export const DEMO_PASSWORD = 'secantly-demo';
export const DEMO_TIME_ZONE = 'Europe/London';

export const DEMO_LOGINS = {
  student: {
    email: 'student@example.org',
    role: 'student',
    displayName: 'Maya',
    curriculum: 'AA_HL',
  },
  teacher: { email: 'teacher@example.org', role: 'teacher', displayName: 'Ms Okafor' },
  parent: { email: 'parent@example.org', role: 'parent', displayName: 'Sam' },
  reviewer: { email: 'reviewer@example.org', role: 'teacher', displayName: 'Demo reviewer' },
  author: { email: 'author@example.org', role: 'teacher', displayName: 'Demo author' },
};

export async function createDemoUser(context, account) {
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  return createUser(context, { timeZone: DEMO_TIME_ZONE, passwordHash, ...account });
}
