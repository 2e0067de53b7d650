import { PAID_TIERS } from '@secantly/domain/rules/plans.js';

/** @returns {Promise<import('./apiTypes').components['schemas']['User']>} */
export function postReceipt(apiClient, receipt) {
  return apiClient.post('/receipts', { receipt });
}

/** Whether the store's entitlement runs later than the plan that the server has for `user`. */
export function isRenewal(entitlement, user) {
  if (!entitlement || entitlement.tier !== PAID_TIERS[user.role]) return false;
  return !user.tierExpiresAt || Date.parse(entitlement.expiresAt) > Date.parse(user.tierExpiresAt);
}
