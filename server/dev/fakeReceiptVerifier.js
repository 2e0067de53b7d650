/** Accepts the receipts of the app's fake Billing: "fake <subscriptionId> <tier> <expiresAt>". */
export const fakeReceiptVerifier = {
  async verifyReceipt(receipt) {
    const [prefix, subscriptionId, tier, expiresAt] = receipt.split(' ');
    const isValid = prefix === 'fake' && !Number.isNaN(Date.parse(expiresAt));
    return isValid ? { subscriptionId, tier, expiresAt: new Date(expiresAt) } : null;
  },
};
