/**
 * @typedef {object} Plan
 * @property {string} id
 * @property {'pro' | 'teacher_pro'} tier
 * @property {'month' | 'year'} period
 * @property {string} price what is billed each period, formatted by the store
 * @property {number} trialDays
 *
 * @typedef {object} Entitlement
 * @property {'pro' | 'teacher_pro'} tier
 * @property {string} expiresAt
 * @property {string} receipt opaque to the app; only the server's verifier turns it into a tier
 *
 * @typedef {object} Billing
 * @property {() => Promise<Plan[]>} getPlans
 * @property {(planId: string) => Promise<Entitlement | null>} purchase null when the user cancels
 * @property {() => Promise<Entitlement | null>} restore
 * @property {() => Promise<Entitlement | null>} getEntitlement never prompts the user
 */

/** @type {Billing} For a build without a store. With no plans, the Paywall says so. */
export const unavailableBilling = {
  getPlans: async () => [],
  async purchase(planId) {
    throw new Error(`Plan ${planId} cannot be purchased: this build has no store`);
  },
  restore: async () => null,
  getEntitlement: async () => null,
};
