import { Button } from '@/Components/Common/Button';
import { QueryState } from '@/Components/Common/LoadState';
import { Notice } from '@/Components/Common/Notice';
import { Screen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { PlanPitch } from '@/Components/Plans/PlanPitch';
import { PlanPurchaseForm } from '@/Components/Plans/PlanPurchaseForm';
import { PLAN_TEXTS } from '@/constants/plans';
import { usePlans } from '@/hooks/usePlans';
import { useCurrentUser } from '@/hooks/useSession';

function renderPlans(plans) {
  if (plans.length > 0) return <PlanPurchaseForm plans={plans} />;
  return (
    <Notice tone="info">
      Plans can’t be bought in this version of Secantly. If your school has a licence, ask it to add
      you.
    </Notice>
  );
}

export function PaywallScreen({ navigation }) {
  const { role, tier } = useCurrentUser();
  const plansQuery = usePlans();
  const { name, headline, benefits } = PLAN_TEXTS[role];
  const isPaid = tier !== 'free';
  return (
    <Screen
      header={<ScreenHeader onClose={navigation.goBack} />}
      footer={isPaid && <Button label="Done" onPress={navigation.goBack} />}
    >
      <PlanPitch headline={isPaid ? `You’re on ${name}` : headline} benefits={benefits} />
      {!isPaid && <QueryState query={plansQuery}>{renderPlans}</QueryState>}
    </Screen>
  );
}
