import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import {
  getOwnerProof,
  getOwnerProofDefaults,
  OwnerProofFields,
} from '@/Components/Account/OwnerProofFields';
import { AppText } from '@/Components/Common/AppText';
import { Card } from '@/Components/Common/Card';
import { ConfirmSheet } from '@/Components/Common/ConfirmSheet';
import { IconList } from '@/Components/Common/IconList';
import { Notice } from '@/Components/Common/Notice';
import { Screen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { SubmitButton } from '@/Components/Common/SubmitButton';
import { useDeleteAccount } from '@/hooks/useProfile';
import { useCurrentUser } from '@/hooks/useSession';
import { setRequestError } from '@/utils/formRules';

const DELETED_DATA_BY_ROLE = {
  student: [
    'Your levels, answers and mistakes',
    'Your classes and handed-in work',
    'Your links to parents',
  ],
  teacher: [
    'Your classes and their rosters',
    'Your assignments and Insights. Students keep their own progress',
  ],
  parent: ['Your links to your children. They keep their own progress'],
};

function DeletedDataCard({ role }) {
  return (
    <Card>
      <AppText variant="subheading">This deletes, for good:</AppText>
      <IconList
        icon="close-circle"
        color="danger"
        items={['Your name and e-mail address', ...DELETED_DATA_BY_ROLE[role]]}
      />
    </Card>
  );
}

export function DeleteAccountScreen({ navigation }) {
  const { role, email, hasPassword } = useCurrentUser();
  const deleteAccount = useDeleteAccount();
  const form = useForm({ defaultValues: getOwnerProofDefaults(hasPassword) });
  const proofName = useWatch({ control: form.control, name: 'proofName' });
  const [isConfirming, setIsConfirming] = useState(false);

  const askToConfirm = form.handleSubmit(() => {
    Keyboard.dismiss();
    setIsConfirming(true);
  });

  function showRequestError(error) {
    setIsConfirming(false);
    setRequestError(form, error);
  }

  const footer = (
    <SubmitButton
      form={form}
      label="Delete my account"
      variant="danger"
      isDisabled={!proofName}
      onPress={askToConfirm}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title="Delete account" onBack={navigation.goBack} />}
      footer={footer}
    >
      <Notice tone="energy" icon="warning">
        Deleting your account doesn’t cancel a subscription. Cancel it separately in the App Store
        or Google Play.
      </Notice>
      <DeletedDataCard role={role} />
      <OwnerProofFields
        form={form}
        email={email}
        returnKeyType="done"
        onSubmitEditing={askToConfirm}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete your account?"
          message="This can’t be undone. Your data goes from Secantly and from this phone."
          confirmLabel="Yes, delete everything"
          isLoading={deleteAccount.isPending}
          onConfirm={() =>
            deleteAccount.mutate(getOwnerProof(form.getValues()), { onError: showRequestError })
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
