import { useForm } from 'react-hook-form';

import { EmailField } from '@/Components/Account/AccountFields';
import { CodesUnavailableNotice } from '@/Components/Account/CodesUnavailableNotice';
import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { Screen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { SubmitButton } from '@/Components/Common/SubmitButton';
import { useRequestSignInCode, useSignInOptions } from '@/hooks/useAuth';
import { setRequestError } from '@/utils/formRules';

export function ForgotPasswordScreen({ navigation, route }) {
  const requestCode = useRequestSignInCode();
  const areCodesUnavailable = useSignInOptions().data?.areCodesAvailable === false;
  const form = useForm({ defaultValues: { email: route.params.email } });
  const submitForm = form.handleSubmit(({ email }) =>
    requestCode.mutate(email, {
      onSuccess: () => navigation.navigate('SignInCode', { email: email.trim() }),
      onError: (error) => setRequestError(form, error),
    }),
  );

  const footer = areCodesUnavailable ? (
    <Button label="Back to sign in" variant="secondary" onPress={navigation.goBack} />
  ) : (
    <SubmitButton
      form={form}
      label="E-mail me a code"
      isLoading={requestCode.isPending}
      onPress={submitForm}
    />
  );

  return (
    <Screen header={<ScreenHeader onBack={navigation.goBack} />} footer={footer}>
      <AppText variant="title" role="heading">
        Forgot your password?
      </AppText>
      {areCodesUnavailable ? (
        <CodesUnavailableNotice />
      ) : (
        <>
          <AppText color="textMuted">
            We’ll e-mail you a code. Use it to set a new password, or just to sign in.
          </AppText>
          <EmailField form={form} returnKeyType="send" onSubmitEditing={submitForm} />
        </>
      )}
    </Screen>
  );
}
