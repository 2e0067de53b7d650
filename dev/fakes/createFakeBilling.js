import { add } from 'date-fns/add';

const PLANS = [
  { id: 'student-yearly', tier: 'pro', period: 'year', price: '$39.99', trialDays: 7 },
  { id: 'student-monthly', tier: 'pro', period: 'month', price: '$5.99', trialDays: 0 },
  { id: 'teacher-yearly', tier: 'teacher_pro', period: 'year', price: '$79.99', trialDays: 0 },
  { id: 'teacher-monthly', tier: 'teacher_pro', period: 'month', price: '$9.99', trialDays: 0 },
];

/**
 * A `Billing` that grants at once and keeps its state in memory. Set `isFailing` or `delayMs` on it
 * to make it fail or be slow. The development server's verifier accepts its receipts.
 */
export function createFakeBilling({ clock, random }) {
  let entitlement = null;

  async function callStore() {
    await new Promise((resolve) => setTimeout(resolve, billing.delayMs));
    if (billing.isFailing) throw new Error('The fake store is set to fail');
  }

  const billing = {
    isFailing: false,
    delayMs: 0,
    getPlans: async () => PLANS,
    getEntitlement: async () => entitlement,

    async purchase(planId) {
      await callStore();
      const { tier, period, trialDays } = PLANS.find(({ id }) => id === planId);
      const duration = trialDays > 0 ? { days: trialDays } : { [`${period}s`]: 1 };
      const expiresAt = add(clock.getNow(), duration).toISOString();
      entitlement = {
        tier,
        expiresAt,
        receipt: ['fake', random.createUuid(), tier, expiresAt].join(' '),
      };
      return entitlement;
    },

    async restore() {
      await callStore();
      return entitlement;
    },
  };
  return billing;
}
