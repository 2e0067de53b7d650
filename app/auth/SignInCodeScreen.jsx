import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@secantly/domain/rules/accountLimits.js';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { PasswordField, SignInCodeField } from '@/Components/Account/AccountFields';
import { ResendCodeButton } from '@/Components/Account/ResendCodeButton';
import { AppText } from '@/Components/Common/AppText';
import { Screen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { SubmitButton } from '@/Components/Common/SubmitButton';
import { SwitchCard } from '@/Components/Common/SwitchCard';
import { useRedeemSignInCode } from '@/hooks/useAuth';
import { setRequestError } from '@/utils/formRules';

export function SignInCodeScreen({ navigation, route }) {
  const { email } = route.params;
  const redeemCode = useRedeemSignInCode();
  const form = useForm({ defaultValues: { signInCode: '', newPassword: '' } });
  const [setsPassword, setSetsPassword] = useState(true);
  const submitForm = form.handleSubmit(({ signInCode, newPassword }) =>
    redeemCode.mutate(
      { email, signInCode, newPassword: setsPassword ? newPassword : undefined },
      { onError: (error) => setRequestError(form, error) },
    ),
  );

  const footer = (
    <SubmitButton
      form={form}
      label={setsPassword ? 'Save and sign in' : 'Sign in with code'}
      isLoading={redeemCode.isPending}
      onPress={submitForm}
    />
  );

  return (
    <Screen header={<ScreenHeader onBack={navigation.goBack} />} footer={footer}>
      <AppText variant="title" role="heading">
        Check your e-mail
      </AppText>
      <AppText color="textMuted">
        {`If ${email} has an account, a code is on its way. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`}
      </AppText>
      <SignInCodeField
        form={form}
        returnKeyType={setsPassword ? 'next' : 'go'}
        submitBehavior="submit"
        onSubmitEditing={setsPassword ? () => form.setFocus('newPassword') : submitForm}
      />
      <ResendCodeButton email={email} />
      <SwitchCard
        title="Set a new password"
        subtitle={
          setsPassword
            ? 'This signs out your other devices.'
            : 'If this is your first code, your old password stops working.'
        }
        isOn={setsPassword}
        onChange={setSetsPassword}
      />
      {setsPassword && (
        <PasswordField
          form={form}
          name="newPassword"
          label="New password"
          isNew
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
      )}
    </Screen>
  );
}
