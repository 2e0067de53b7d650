import { PAID_TIERS } from '@secantly/domain/rules/plans.js';
import { useMutation, useQuery } from '@tanstack/react-query';

import { postReceipt } from '@/services/planService';

import { useAccount } from './useAccount';
import { useAdapters } from './useAdapters';
import { useCurrentUser, useSession } from './useSession';

const createBillingError = (code, cause) => Object.assign(new Error(code, { cause }), { code });

/** Lists the store's plans for the user's role. */
export function usePlans() {
  const { billing } = useAdapters();
  const tier = PAID_TIERS[useCurrentUser().role];
  return useQuery({
    queryKey: ['plans', tier],
    queryFn: async () => (await billing.getPlans()).filter((plan) => plan.tier === tier),
  });
}

/** If the server cannot be reached now, the account's next refresh sends the receipt again. */
function useEntitlementMutation(getEntitlement) {
  const { apiClient, refresh } = useAccount();
  const updateUser = useSession((state) => state.updateUser);
  return useMutation({
    async mutationFn(variables) {
      const entitlement = await getEntitlement(variables);
      if (!entitlement) return;
      const user = await postReceipt(apiClient, entitlement.receipt);
      await refresh();
      updateUser(user);
    },
  });
}

export function usePurchasePlan() {
  const { billing } = useAdapters();
  return useEntitlementMutation((planId) =>
    billing.purchase(planId).catch((cause) => {
      throw createBillingError('purchase_failed', cause);
    }),
  );
}

export function useRestorePurchases() {
  const { billing } = useAdapters();
  return useEntitlementMutation(async () => {
    const entitlement = await billing.restore();
    if (!entitlement) throw createBillingError('nothing_to_restore');
    return entitlement;
  });
}
