import { useState } from 'react';
import { Linking, StyleSheet } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { ChoiceCard } from '@/Components/Common/ChoiceCard';
import { Notice } from '@/Components/Common/Notice';
import { Column, Row } from '@/Components/Common/Stack';
import { useAdapters } from '@/hooks/useAdapters';
import { usePurchasePlan } from '@/hooks/usePlans';
import { getErrorMessage } from '@/utils/getErrorMessage';

import { RestoreButton } from './RestoreButton';

const PERIOD_NAMES = { month: 'Monthly', year: 'Yearly' };

function describeBilling({ period, trialDays }) {
  const frequency = PERIOD_NAMES[period].toLowerCase();
  return trialDays > 0 ? `${trialDays} days free, then billed ${frequency}` : `Billed ${frequency}`;
}

function describeRenewal({ period, price, trialDays }) {
  const trial = trialDays > 0 ? `${trialDays} days free, then ` : '';
  return `${trial}${price} a ${period}. Renews automatically until you cancel.`;
}

/** After a purchase the money has been taken, so a failed request must not read as a failed payment. */
function describePurchaseError(error) {
  if (error.code !== 'network_error') return getErrorMessage(error);
  return 'Your purchase went through. Your plan starts as soon as you’re back online.';
}

export function PlanPurchaseForm({ plans }) {
  const { apiUrl } = useAdapters();
  const purchase = usePurchasePlan();
  const [selectedPlan, setSelectedPlan] = useState(plans[0]);
  return (
    <>
      <Column gap="md" role="radiogroup" aria-label="Plan">
        {plans.map((plan) => (
          <ChoiceCard
            key={plan.id}
            title={PERIOD_NAMES[plan.period]}
            subtitle={describeBilling(plan)}
            trailing={<AppText variant="heading">{plan.price}</AppText>}
            isSelected={plan.id === selectedPlan.id}
            disabled={purchase.isPending}
            onPress={() => setSelectedPlan(plan)}
          />
        ))}
      </Column>
      <Column gap="sm" style={styles.actions}>
        <Notice tone="danger">{purchase.error && describePurchaseError(purchase.error)}</Notice>
        <Button
          label={selectedPlan.trialDays > 0 ? 'Start free trial' : 'Subscribe'}
          isLoading={purchase.isPending}
          onPress={() => purchase.mutate(selectedPlan.id)}
        />
        <AppText variant="secondary" color="textMuted" isCentered>
          {describeRenewal(selectedPlan)}
        </AppText>
        <Row wraps style={styles.links}>
          <RestoreButton variant="link" />
          <Button label="Terms" variant="link" onPress={() => Linking.openURL(`${apiUrl}/terms`)} />
          <Button
            label="Privacy"
            variant="link"
            onPress={() => Linking.openURL(`${apiUrl}/privacy`)}
          />
        </Row>
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 'auto' },
  links: { justifyContent: 'center' },
});
