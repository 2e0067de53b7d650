import { queryRow } from '../database/query.js';
import { USER_COLUMNS } from '../users/userQueries.js';

/** Returns the id of the user who holds the subscription: `userId`, unless another came first. */
export async function claimSubscription(database, subscriptionId, userId) {
  const row = await queryRow(
    database,
    `INSERT INTO subscriptions (id, user_id) VALUES ($1, $2)
     ON CONFLICT (id) DO UPDATE SET user_id = subscriptions.user_id RETURNING user_id`,
    [subscriptionId, userId],
  );
  return row.userId;
}

export function lockUserPlan(client, userId) {
  return queryRow(client, `SELECT ${USER_COLUMNS} FROM users WHERE id = $1 FOR NO KEY UPDATE`, [
    userId,
  ]);
}

export function updateUserPlan(client, userId, { tier, tierStartedAt, tierExpiresAt }) {
  return queryRow(
    client,
    `UPDATE users SET tier = $2, tier_started_at = $3, tier_expires_at = $4
     WHERE id = $1 RETURNING ${USER_COLUMNS}`,
    [userId, tier, tierStartedAt, tierExpiresAt],
  );
}
