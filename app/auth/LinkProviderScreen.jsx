import { useForm } from 'react-hook-form';

import {
  getOwnerProof,
  getOwnerProofDefaults,
  OwnerProofFields,
} from '@/Components/Account/OwnerProofFields';
import { AppText } from '@/Components/Common/AppText';
import { Screen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { SubmitButton } from '@/Components/Common/SubmitButton';
import { useLinkProvider } from '@/hooks/useProviderAuth';
import { setRequestError } from '@/utils/formRules';

/** Follows a first provider sign-in whose address already has an account. */
export function LinkProviderScreen({ navigation, route }) {
  const { identity, providerName } = route.params;
  const linkProvider = useLinkProvider();
  const form = useForm({ defaultValues: getOwnerProofDefaults(true) });
  const submitForm = form.handleSubmit((values) =>
    linkProvider.mutate(
      { ...getOwnerProof(values), providerProof: identity.providerProof },
      { onError: (error) => setRequestError(form, error) },
    ),
  );

  const footer = (
    <SubmitButton
      form={form}
      label="Link and sign in"
      isLoading={linkProvider.isPending}
      onPress={submitForm}
    />
  );

  return (
    <Screen header={<ScreenHeader onBack={navigation.goBack} />} footer={footer}>
      <AppText variant="title" role="heading">
        Is this your account?
      </AppText>
      <AppText color="textMuted">
        {`${identity.email} already has a Secantly account. Show that it’s yours once, and you can sign in with ${providerName} from now on.`}
      </AppText>
      <OwnerProofFields
        form={form}
        email={identity.email}
        passwordLabel="Secantly password"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
