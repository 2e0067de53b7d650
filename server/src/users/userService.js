import { MAX_ENERGY } from '@secantly/domain/rules/energy.js';
import { getActiveTier } from '@secantly/domain/rules/plans.js';

import { ApiError, createFieldError } from '../ApiError.js';
import { runTransaction } from '../database/query.js';
import { normalizeEmail, normalizeName } from '../normalizeText.js';
import { insertEnergyLedger, lockStudent } from '../progress/progressQueries.js';
import { getLocalDate } from '../time/localDates.js';
import { insertUser, updateUserProfile } from './userQueries.js';

function rethrowConstraintError(error) {
  switch (error.constraint) {
    case 'users_email_key':
      throw new ApiError(409, 'email_taken', 'email already has an account', { field: 'email' });
    case 'users_school_id_fkey':
      throw createFieldError('schoolId', 'is not the id of a school');
    case 'users_display_name_check':
      throw createFieldError('displayName', 'is too long after Unicode normalisation');
    case 'student_has_course':
      throw createFieldError('curriculum', 'is required for a student');
    default:
      throw error;
  }
}

/** Returns the fields of a user row that its owner may read. */
export function serializeUser({ clock }, user) {
  return {
    id: user.id,
    role: user.role,
    email: user.email,
    hasPassword: user.hasPassword,
    displayName: user.displayName,
    schoolId: user.schoolId,
    schoolName: user.schoolName,
    curriculum: user.curriculum,
    tier: getActiveTier(user, clock.getNow()),
    tierExpiresAt: user.tierExpiresAt,
    timeZone: user.timeZone,
    isOnLeaderboards: user.isOnLeaderboards,
    createdAt: user.createdAt,
  };
}

/** `afterInsert(client, user)` runs in the same transaction. */
export function createUser({ pool, clock }, account, afterInsert) {
  const createdAt = clock.getNow();
  return runTransaction(pool, async (client) => {
    const user = await insertUser(client, {
      isOnLeaderboards: true,
      ...account,
      email: normalizeEmail(account.email),
      displayName: normalizeName(account.displayName),
      createdAt,
    });
    if (user.role === 'student') {
      const lastRefillDate = getLocalDate(createdAt, user.timeZone);
      await insertEnergyLedger(client, user.id, { balance: MAX_ENERGY, lastRefillDate });
    }
    await afterInsert?.(client, user);
    return user;
  }).catch(rethrowConstraintError);
}

export function updateProfile({ pool }, user, profile) {
  const displayName = profile.displayName && normalizeName(profile.displayName);
  return runTransaction(pool, async (client) => {
    // A change of school locks the ledger too. Deletion takes the locks in this order.
    await lockStudent(client, user.id);
    return updateUserProfile(client, user.id, { ...profile, displayName });
  }).catch(rethrowConstraintError);
}
