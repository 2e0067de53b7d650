import { getActiveTier, PAID_TIERS } from '@secantly/domain/rules/plans.js';

import { ApiError } from '../ApiError.js';
import { runTransaction } from '../database/query.js';
import { claimSubscription, lockUserPlan, updateUserPlan } from './planQueries.js';

/** Gives the user their role's paid tier until `expiresAt`. It never shortens an active plan. */
export function grantPlan({ pool, clock }, userId, expiresAt) {
  return runTransaction(pool, async (client) => {
    const user = await lockUserPlan(client, userId);
    const now = clock.getNow();
    const isActive = getActiveTier(user, now) !== 'free';
    if (isActive && (!user.tierExpiresAt || new Date(user.tierExpiresAt) >= expiresAt)) return user;
    return updateUserPlan(client, userId, {
      tier: PAID_TIERS[user.role],
      tierStartedAt: isActive ? user.tierStartedAt : now,
      tierExpiresAt: expiresAt,
    });
  });
}

export async function redeemReceipt(context, user, receipt) {
  const purchase = await context.receiptVerifier.verifyReceipt(receipt);
  if (purchase?.tier !== PAID_TIERS[user.role] || purchase.expiresAt <= context.clock.getNow()) {
    const message = `receipt does not prove a current ${PAID_TIERS[user.role]} plan`;
    throw new ApiError(400, 'invalid_receipt', message, { field: 'receipt' });
  }
  if ((await claimSubscription(context.pool, purchase.subscriptionId, user.id)) !== user.id) {
    throw new ApiError(409, 'receipt_in_use', 'receipt belongs to another account');
  }
  return grantPlan(context, user.id, purchase.expiresAt);
}
