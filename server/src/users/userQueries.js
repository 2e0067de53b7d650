import { queryRow, queryRows } from '../database/query.js';

export const USER_COLUMNS = `users.id, users.role, users.email, users.display_name, users.school_id,
  users.curriculum, users.time_zone, users.tier, users.tier_started_at, users.tier_expires_at,
  users.is_reviewer, users.is_on_leaderboards, users.created_at, users.is_email_verified,
  users.credential_version, users.password_hash IS NOT NULL AS has_password,
  (SELECT name FROM schools WHERE schools.id = users.school_id) AS school_name`;

export function insertUser(database, user) {
  return queryRow(
    database,
    `INSERT INTO users (role, email, password_hash, display_name, school_id, curriculum, time_zone,
       is_on_leaderboards, created_at, is_email_verified)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) RETURNING ${USER_COLUMNS}`,
    [
      user.role,
      user.email,
      user.passwordHash,
      user.displayName,
      user.schoolId,
      user.curriculum,
      user.timeZone,
      user.isOnLeaderboards,
      user.createdAt,
      user.isEmailVerified ?? false,
    ],
  );
}

/** The row includes `passwordHash`. */
export function selectUserByEmail(database, email) {
  return queryRow(database, `SELECT ${USER_COLUMNS}, password_hash FROM users WHERE email = $1`, [
    email,
  ]);
}

/** A field that is undefined keeps its value. */
export function updateUserProfile(database, userId, profile) {
  return queryRow(
    database,
    `UPDATE users SET display_name = coalesce($2, display_name), time_zone = coalesce($3, time_zone),
       school_id = coalesce($4, school_id), curriculum = coalesce($5, curriculum),
       is_on_leaderboards = coalesce($6, is_on_leaderboards)
     WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [
      userId,
      profile.displayName,
      profile.timeZone,
      profile.schoolId,
      profile.curriculum,
      profile.isOnLeaderboards,
    ],
  );
}

/** Returns the students with an exam of this teacher whose results have not been released. */
export function selectUnreleasedStudents(database, teacherId) {
  return queryRows(
    database,
    `SELECT DISTINCT student_id FROM classes
     JOIN assignments ON class_id = classes.id
     JOIN submissions ON assignment_id = assignments.id
     WHERE teacher_id = $1 AND is_release_pending`,
    [teacherId],
  );
}

export function deleteEnergyLedger(database, userId) {
  return queryRows(database, 'DELETE FROM energy_ledgers WHERE user_id = $1', [userId]);
}

export function deleteUser(database, userId) {
  return queryRows(database, 'DELETE FROM users WHERE id = $1', [userId]);
}
