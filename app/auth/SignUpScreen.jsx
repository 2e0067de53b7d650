import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  DisplayNameField,
  EmailField,
  NAME_HINTS,
  PasswordField,
} from '@/Components/Account/AccountFields';
import { LegalLinks } from '@/Components/Account/LegalLinks';
import { CurriculumPicker } from '@/Components/Account/CurriculumPicker';
import { LeaderboardSwitch } from '@/Components/Account/LeaderboardSwitch';
import { RolePicker } from '@/Components/Account/RolePicker';
import { SchoolPicker } from '@/Components/Account/SchoolPicker';
import { AppText } from '@/Components/Common/AppText';
import { Notice } from '@/Components/Common/Notice';
import { ProgressBar } from '@/Components/Common/ProgressBar';
import { Screen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { SubmitButton } from '@/Components/Common/SubmitButton';
import { useSignUp } from '@/hooks/useAuth';
import { setRequestError } from '@/utils/formRules';

const STEP_TITLES = {
  role: 'Who are you?',
  account: 'Your account',
  curriculum: 'Your course',
  school: 'Your school',
};
const STUDENT_STEPS = ['role', 'account', 'curriculum', 'school'];
const ADULT_STEPS = ['role', 'account'];
const ACCOUNT_FIELDS = ['displayName', 'email', 'password'];

const DEFAULT_VALUES = {
  role: 'student',
  displayName: '',
  curriculum: 'AA_HL',
  school: null,
  isOnLeaderboards: true,
};

/** After a provider sign-in, `identity` replaces the e-mail address and password. */
function getDefaultValues(identity) {
  if (!identity) return { ...DEFAULT_VALUES, email: '', password: '' };
  const { displayName, providerProof } = identity;
  return { ...DEFAULT_VALUES, displayName, providerProof };
}

function AccountStep({ form, role, identity, onSubmit }) {
  if (identity) {
    return (
      <>
        <DisplayNameField
          form={form}
          hint={NAME_HINTS[role]}
          returnKeyType="done"
          onSubmitEditing={onSubmit}
        />
        <Notice
          tone="success"
          icon="checkmark-circle"
        >{`You’re signing up as ${identity.email}. You don’t need a password.`}</Notice>
      </>
    );
  }
  return (
    <>
      <DisplayNameField
        form={form}
        hint={NAME_HINTS[role]}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        form={form}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField form={form} isNew returnKeyType="done" onSubmitEditing={onSubmit} />
    </>
  );
}

function createAccountRequest({ school, curriculum, isOnLeaderboards, ...account }) {
  return account.role === 'student'
    ? { ...account, curriculum, isOnLeaderboards, schoolId: school.id }
    : account;
}

export function SignUpScreen({ navigation, route }) {
  const identity = route.params?.identity;
  const signUp = useSignUp();
  const form = useForm({ defaultValues: getDefaultValues(identity) });
  const { role, curriculum, school, isOnLeaderboards } = useWatch({ control: form.control });
  const [stepIndex, setStepIndex] = useState(0);
  const steps = role === 'student' ? STUDENT_STEPS : ADULT_STEPS;
  const step = steps[stepIndex];
  const isLastStep = stepIndex === steps.length - 1;
  const createSetter = (name) => (value) => form.setValue(name, value);
  usePreventRemove(stepIndex > 0 && !signUp.isSuccess, () => setStepIndex(stepIndex - 1));

  function showRequestError(error) {
    setRequestError(form, error);
    if (ACCOUNT_FIELDS.includes(error.field)) setStepIndex(steps.indexOf('account'));
  }

  async function submitStep() {
    if (signUp.isPending) return;
    form.clearErrors('root');
    if (step === 'account' && !(await form.trigger(ACCOUNT_FIELDS, { shouldFocus: true }))) return;
    if (isLastStep)
      signUp.mutate(createAccountRequest(form.getValues()), { onError: showRequestError });
    else setStepIndex(stepIndex + 1);
  }

  const header = (
    <>
      <ScreenHeader
        title="Create an account"
        caption={`Step ${stepIndex + 1} of ${steps.length}`}
        onBack={navigation.goBack}
      />
      <ProgressBar parts={[{ share: (stepIndex + 1) / steps.length, color: 'primary' }]} />
    </>
  );
  const footer = (
    <SubmitButton
      form={form}
      label={isLastStep ? 'Create account' : 'Next'}
      isDisabled={step === 'school' && !school}
      isLoading={signUp.isPending}
      onPress={submitStep}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <AppText variant="title" role="heading">
        {STEP_TITLES[step]}
      </AppText>
      {step === 'role' && <RolePicker value={role} onChange={createSetter('role')} />}
      {step === 'account' && (
        <>
          <AccountStep form={form} role={role} identity={identity} onSubmit={submitStep} />
          {role === 'student' && (
            <LeaderboardSwitch
              isOn={isOnLeaderboards}
              onChange={createSetter('isOnLeaderboards')}
            />
          )}
          <LegalLinks />
        </>
      )}
      {step === 'curriculum' && (
        <CurriculumPicker value={curriculum} onChange={createSetter('curriculum')} />
      )}
      {step === 'school' && <SchoolPicker value={school} onChange={createSetter('school')} />}
    </Screen>
  );
}
