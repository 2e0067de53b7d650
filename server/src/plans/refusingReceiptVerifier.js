import { ApiError } from '../ApiError.js';

/**
 * @typedef {object} ReceiptVerifier
 * @property {(receipt: string) => Promise<Purchase | null>} verifyReceipt null for a false receipt
 *
 * @typedef {object} Purchase
 * @property {string} subscriptionId the same for every renewal of one subscription
 * @property {'pro' | 'teacher_pro'} tier
 * @property {Date} expiresAt
 */

/** @type {ReceiptVerifier} For a server without a store. */
export const refusingReceiptVerifier = {
  async verifyReceipt() {
    throw new ApiError(400, 'store_unavailable', 'This server has no store to verify receipt with');
  },
};
