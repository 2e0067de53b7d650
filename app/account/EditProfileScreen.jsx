import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { DisplayNameField, NAME_HINTS } from '@/Components/Account/AccountFields';
import { CurriculumPicker } from '@/Components/Account/CurriculumPicker';
import { LeaderboardSwitch } from '@/Components/Account/LeaderboardSwitch';
import { SchoolPicker } from '@/Components/Account/SchoolPicker';
import { AppText } from '@/Components/Common/AppText';
import { DiscardGuard } from '@/Components/Common/DiscardGuard';
import { ListCard } from '@/Components/Common/ListCard';
import { Screen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { SectionHeader } from '@/Components/Common/SectionHeader';
import { SubmitButton } from '@/Components/Common/SubmitButton';
import { useUpdateProfile } from '@/hooks/useProfile';
import { useCurrentUser } from '@/hooks/useSession';
import { setRequestError } from '@/utils/formRules';
import { showSuccessToast } from '@/utils/showToast';

function getDefaultValues({ role, displayName, curriculum, isOnLeaderboards }) {
  if (role !== 'student') return { displayName };
  return { displayName, curriculum, isOnLeaderboards, newSchool: null };
}

function StudentFields({ form, schoolName }) {
  const { curriculum, newSchool, isOnLeaderboards } = useWatch({ control: form.control });
  const [isPickingSchool, setIsPickingSchool] = useState(false);
  const createSetter = (name) => (value) => form.setValue(name, value, { shouldDirty: true });

  function selectSchool(school) {
    form.setValue('newSchool', school, { shouldDirty: true });
    if (school) setIsPickingSchool(false);
  }

  return (
    <>
      <LeaderboardSwitch isOn={isOnLeaderboards} onChange={createSetter('isOnLeaderboards')} />
      <SectionHeader title="School" />
      {isPickingSchool ? (
        <SchoolPicker value={newSchool} onChange={selectSchool} />
      ) : (
        <ListCard
          icon="business"
          tone="info"
          title={newSchool?.name ?? schoolName ?? 'No school yet'}
          subtitle="Change school"
          onPress={() => setIsPickingSchool(true)}
        />
      )}
      <SectionHeader title="Course" />
      <CurriculumPicker value={curriculum} onChange={createSetter('curriculum')} />
      <AppText variant="secondary" color="textMuted">
        Changing course keeps all your progress.
      </AppText>
    </>
  );
}

export function EditProfileScreen({ navigation }) {
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const form = useForm({ defaultValues: getDefaultValues(user) });
  const { isDirty } = form.formState;

  function finishEditing() {
    showSuccessToast('Profile saved');
    navigation.goBack();
  }

  const submitForm = form.handleSubmit(({ newSchool, ...profile }) =>
    updateProfile.mutate(
      { ...profile, schoolId: newSchool?.id },
      { onSuccess: finishEditing, onError: (error) => setRequestError(form, error) },
    ),
  );

  const footer = (
    <SubmitButton
      form={form}
      label="Save"
      isDisabled={!isDirty}
      isLoading={updateProfile.isPending}
      onPress={submitForm}
    />
  );

  return (
    <Screen
      header={<ScreenHeader title="Edit profile" onBack={navigation.goBack} />}
      footer={footer}
    >
      <DisplayNameField form={form} hint={NAME_HINTS[user.role]} returnKeyType="done" />
      {user.role === 'student' && <StudentFields form={form} schoolName={user.schoolName} />}
      <DiscardGuard hasChanges={isDirty && !updateProfile.isPending && !updateProfile.isSuccess} />
    </Screen>
  );
}
