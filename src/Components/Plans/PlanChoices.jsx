import { AppText } from '@/Components/Common/AppText';
import { ChoiceCard } from '@/Components/Common/ChoiceCard';
import { Column } from '@/Components/Common/Stack';

const PERIOD_NAMES = { month: 'Monthly', year: 'Yearly' };

function describeBilling({ period, trialDays }) {
  const frequency = PERIOD_NAMES[period].toLowerCase();
  return trialDays > 0 ? `${trialDays} days free, then billed ${frequency}` : `Billed ${frequency}`;
}

export function PlanChoices({ plans, value, isDisabled, onChange }) {
  return (
    <Column gap="md" role="radiogroup" aria-label="Plan">
      {plans.map((plan) => (
        <ChoiceCard
          key={plan.id}
          title={PERIOD_NAMES[plan.period]}
          subtitle={describeBilling(plan)}
          trailing={<AppText variant="heading">{plan.price}</AppText>}
          isSelected={plan.id === value}
          disabled={isDisabled}
          onPress={() => onChange(plan.id)}
        />
      ))}
    </Column>
  );
}
