import { ListCard } from '@/Components/Common/ListCard';
import { PLAN_TEXTS } from '@/constants/plans';
import { useCurrentUser } from '@/hooks/useSession';

/** The subscription status. With `onPress` it is Profile's way to Manage Plan. */
export function PlanCard({ onPress }) {
  const { role, tier } = useCurrentUser();
  const { name, freeSummary, paidSummary } = PLAN_TEXTS[role];
  const [planName, summary] = tier === 'free' ? ['Free plan', freeSummary] : [name, paidSummary];
  const icon = tier === 'free' ? 'flash' : 'infinite';
  if (onPress)
    return (
      <ListCard
        icon={icon}
        tone="energy"
        title="Manage Plan"
        subtitle={`${planName} · ${summary}`}
        onPress={onPress}
      />
    );
  return (
    <ListCard icon={icon} tone="energy" caption="Your plan" title={planName} subtitle={summary} />
  );
}
