import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { Notice } from '@/Components/Common/Notice';
import { getErrorMessage } from '@/utils/getErrorMessage';

function describeRenewal({ period, price, trialDays }) {
  const trial = trialDays > 0 ? `${trialDays} days free, then ` : '';
  return `${trial}${price} a ${period}. Renews automatically until you cancel.`;
}

/** After a purchase the money has been taken, so a failed request must not read as a failed payment. */
function describePurchaseError(error) {
  if (error.code !== 'network_error') return getErrorMessage(error);
  return 'Your purchase went through. Your plan starts as soon as you’re back online.';
}

/** Runs the `purchase` mutation for `plan`, whose price and renewal terms are beside the button. */
export function PurchaseFooter({ plan, purchase }) {
  return (
    <>
      <Notice tone="danger">{purchase.error && describePurchaseError(purchase.error)}</Notice>
      <Button
        label={plan.trialDays > 0 ? 'Start free trial' : 'Subscribe'}
        isLoading={purchase.isPending}
        onPress={() => purchase.mutate(plan.id)}
      />
      <AppText variant="secondary" color="textMuted" isCentered>
        {describeRenewal(plan)}
      </AppText>
    </>
  );
}
