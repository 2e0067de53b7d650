import { useNavigation } from '@react-navigation/native';

import { RequestErrorNotice } from '@/Components/Common/RequestErrorNotice';
import { Button } from '@/Components/Common/Button';
import { useSignInOptions } from '@/hooks/useAuth';
import { useProviderSignIn } from '@/hooks/useProviderAuth';

const NEXT_SCREENS_BY_STATUS = { sign_up_required: 'SignUp', link_required: 'LinkProvider' };

/** Renders nothing unless the server has a provider. */
export function ProviderSignInButton() {
  const navigation = useNavigation();
  const providerName = useSignInOptions().data?.providerName;
  const signIn = useProviderSignIn();

  function openNextScreen({ status, identity }) {
    const screenName = NEXT_SCREENS_BY_STATUS[status];
    if (screenName) navigation.navigate(screenName, { identity, providerName });
  }

  if (!providerName) return null;
  return (
    <>
      <Button
        label={`Continue with ${providerName}`}
        variant="secondary"
        icon="school-outline"
        isLoading={signIn.isPending}
        onPress={() => signIn.mutate(undefined, { onSuccess: openNextScreen })}
      />
      <RequestErrorNotice error={signIn.error} />
    </>
  );
}
