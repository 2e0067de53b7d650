import { useForm, useWatch } from 'react-hook-form';

import { PasswordField } from '@/Components/Account/AccountFields';
import {
  getOwnerProof,
  getOwnerProofDefaults,
  OwnerProofFields,
} from '@/Components/Account/OwnerProofFields';
import { Notice } from '@/Components/Common/Notice';
import { Screen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { SubmitButton } from '@/Components/Common/SubmitButton';
import { useChangePassword } from '@/hooks/useProfile';
import { useCurrentUser } from '@/hooks/useSession';
import { setRequestError } from '@/utils/formRules';
import { showSuccessToast } from '@/utils/showToast';

export function ChangePasswordScreen({ navigation }) {
  const { email, hasPassword } = useCurrentUser();
  const changePassword = useChangePassword();
  const form = useForm({
    defaultValues: { ...getOwnerProofDefaults(hasPassword), newPassword: '' },
  });
  const proofName = useWatch({ control: form.control, name: 'proofName' });

  function finishChange() {
    showSuccessToast('Password saved');
    navigation.goBack();
  }

  const submitForm = form.handleSubmit((values) =>
    changePassword.mutate(
      { ...getOwnerProof(values), newPassword: values.newPassword },
      { onSuccess: finishChange, onError: (error) => setRequestError(form, error) },
    ),
  );

  const title = hasPassword ? 'Change password' : 'Set a password';
  const footer = (
    <SubmitButton
      form={form}
      label="Save password"
      isDisabled={!proofName}
      isLoading={changePassword.isPending}
      onPress={submitForm}
    />
  );

  return (
    <Screen header={<ScreenHeader title={title} onBack={navigation.goBack} />} footer={footer}>
      <OwnerProofFields
        form={form}
        email={email}
        passwordLabel="Current password"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      {proofName && (
        <>
          <PasswordField
            form={form}
            name="newPassword"
            label="New password"
            isNew
            returnKeyType="done"
            onSubmitEditing={submitForm}
          />
          <Notice>You’ll stay signed in here, and be signed out everywhere else.</Notice>
        </>
      )}
    </Screen>
  );
}
