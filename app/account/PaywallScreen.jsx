import { useState } from 'react';

import { LegalLinks } from '@/Components/Account/LegalLinks';
import { RestoreButton } from '@/Components/Plans/RestoreButton';
import { Button } from '@/Components/Common/Button';
import { QueryState } from '@/Components/Common/LoadState';
import { Notice } from '@/Components/Common/Notice';
import { Screen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { PlanChoices } from '@/Components/Plans/PlanChoices';
import { PlanPitch } from '@/Components/Plans/PlanPitch';
import { PurchaseFooter } from '@/Components/Plans/PurchaseFooter';
import { PLAN_TEXTS } from '@/constants/plans';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { usePlans, usePurchasePlan } from '@/hooks/usePlans';
import { useCurrentUser } from '@/hooks/useSession';

export function PaywallScreen({ navigation }) {
  const { role, tier } = useCurrentUser();
  const plansQuery = usePlans();
  const purchase = usePurchasePlan();
  const isLargeText = useIsLargeText();
  const [selectedPlanId, setSelectedPlanId] = useState(null);
  const { name, headline, benefits } = PLAN_TEXTS[role];
  const plans = plansQuery.data ?? [];
  const selectedPlan = plans.find(({ id }) => id === selectedPlanId) ?? plans[0];
  const header = <ScreenHeader onClose={navigation.goBack} />;

  if (tier !== 'free') {
    return (
      <Screen header={header} footer={<Button label="Done" onPress={navigation.goBack} />}>
        <PlanPitch headline={`You’re on ${name}`} benefits={benefits} />
      </Screen>
    );
  }

  // With large text, a fixed footer would leave no room for the plans.
  const purchaseFooter = selectedPlan && <PurchaseFooter plan={selectedPlan} purchase={purchase} />;
  const renderPlans = () =>
    selectedPlan ? (
      <>
        <PlanChoices
          plans={plans}
          value={selectedPlan.id}
          isDisabled={purchase.isPending}
          onChange={setSelectedPlanId}
        />
        {isLargeText && purchaseFooter}
        <LegalLinks>
          <RestoreButton variant="link" />
        </LegalLinks>
      </>
    ) : (
      <Notice tone="info">
        Plans can’t be bought in this version of Secantly. If your school has a licence, ask it to
        add you.
      </Notice>
    );
  return (
    <Screen header={header} footer={!isLargeText && purchaseFooter}>
      <PlanPitch headline={headline} benefits={benefits} />
      <QueryState query={plansQuery}>{renderPlans}</QueryState>
    </Screen>
  );
}
