import { format } from 'date-fns/format';
import { Linking, Platform } from 'react-native';

import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { Screen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { BenefitsCard } from '@/Components/Plans/BenefitsCard';
import { PlanCard } from '@/Components/Plans/PlanCard';
import { RestoreButton } from '@/Components/Plans/RestoreButton';
import { PLAN_TEXTS } from '@/constants/plans';
import { useAccount } from '@/hooks/useAccount';
import { usePlans } from '@/hooks/usePlans';
import { useCurrentUser } from '@/hooks/useSession';

const STORE_SUBSCRIPTIONS_URL = Platform.select({
  ios: 'https://apps.apple.com/account/subscriptions',
  default: 'https://play.google.com/store/account/subscriptions',
});

function describeExpiry({ tier, tierExpiresAt }) {
  const date = format(tierExpiresAt, 'd MMMM yyyy');
  if (tier === 'free') return `Your paid plan ended on ${date}. Nothing has been deleted.`;
  return `Your plan runs until ${date}. If it ends, you keep everything you’ve done.`;
}

export function ManagePlanScreen({ navigation }) {
  const user = useCurrentUser();
  const { refresh } = useAccount();
  const hasStore = usePlans().data?.length > 0;
  const { name, benefits } = PLAN_TEXTS[user.role];
  const isFree = user.tier === 'free';
  return (
    <Screen
      header={<ScreenHeader title="Manage Plan" onBack={navigation.goBack} />}
      onRefresh={refresh}
    >
      <PlanCard />
      {user.tierExpiresAt && <AppText color="textMuted">{describeExpiry(user)}</AppText>}
      <BenefitsCard title={isFree ? `With ${name}` : 'What you get'} benefits={benefits} />
      {isFree && <Button label="See plans" onPress={() => navigation.navigate('Paywall')} />}
      {hasStore && !isFree && (
        <Button
          label="Change or cancel in the store"
          variant="secondary"
          onPress={() => Linking.openURL(STORE_SUBSCRIPTIONS_URL)}
        />
      )}
      {hasStore && <RestoreButton variant="secondary" />}
    </Screen>
  );
}
