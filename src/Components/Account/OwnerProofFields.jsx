import { useWatch } from 'react-hook-form';

import { RequestErrorNotice } from '@/Components/Common/RequestErrorNotice';
import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { QueryState } from '@/Components/Common/LoadState';
import { Notice } from '@/Components/Common/Notice';
import { useRequestSignInCode, useSignInOptions } from '@/hooks/useAuth';
import { useProviderProof } from '@/hooks/useProviderAuth';

import { PasswordField, SignInCodeField } from './AccountFields';
import { CodesUnavailableNotice } from './CodesUnavailableNotice';
import { ResendCodeButton } from './ResendCodeButton';

/** The form values that `OwnerProofFields` needs. `proofName` is the one in use, or null. */
export function getOwnerProofDefaults(hasPassword) {
  return { proofName: hasPassword ? 'password' : null, password: '', signInCode: '' };
}

/** Returns `{ password }`, `{ signInCode }` or `{ providerProof }` from the form's values. */
export function getOwnerProof(values) {
  return { [values.proofName]: values[values.proofName] };
}

function RequestCodeButton({ form, email, ...props }) {
  const requestCode = useRequestSignInCode();
  const showCodeField = () => form.setValue('proofName', 'signInCode');
  return (
    <>
      <Button
        icon="mail-outline"
        isLoading={requestCode.isPending}
        onPress={() => requestCode.mutate(email, { onSuccess: showCodeField })}
        {...props}
      />
      <RequestErrorNotice error={requestCode.error} />
    </>
  );
}

function ProviderProofButton({ form, providerName, isConfirmed }) {
  const requestProof = useProviderProof();

  function saveProof(providerProof) {
    if (!providerProof) return;
    form.setValue('providerProof', providerProof);
    form.setValue('proofName', 'providerProof');
    form.clearErrors('root');
  }

  if (isConfirmed) {
    return (
      <Notice tone="success" icon="checkmark-circle">{`Signed in with ${providerName}.`}</Notice>
    );
  }
  return (
    <>
      <Button
        label={`Confirm with ${providerName}`}
        variant="secondary"
        icon="school-outline"
        isLoading={requestProof.isPending}
        onPress={() => requestProof.mutate(undefined, { onSuccess: saveProof })}
      />
      <RequestErrorNotice error={requestProof.error} />
    </>
  );
}

function PasswordlessOptions({ form, email, hasProviderProof }) {
  const optionsQuery = useSignInOptions();
  const isConfirmed = hasProviderProof && !form.formState.errors.root;

  const renderOptions = ({ areCodesAvailable, providerName }) => (
    <>
      {!isConfirmed && (
        <AppText color="textMuted">
          Your account has no password, so first show that it’s you.
        </AppText>
      )}
      {providerName && (
        <ProviderProofButton form={form} providerName={providerName} isConfirmed={isConfirmed} />
      )}
      {areCodesAvailable && !isConfirmed && (
        <RequestCodeButton form={form} email={email} label="E-mail me a code" variant="secondary" />
      )}
      {!areCodesAvailable && !providerName && <CodesUnavailableNotice />}
    </>
  );
  return <QueryState query={optionsQuery}>{renderOptions}</QueryState>;
}

/** Asks for proof of owning the account at `email`: its password, a code, or a provider sign-in. */
export function OwnerProofFields({ form, email, passwordLabel = 'Password', ...inputProps }) {
  const proofName = useWatch({ control: form.control, name: 'proofName' });
  if (proofName === 'password') {
    return (
      <>
        <PasswordField form={form} label={passwordLabel} {...inputProps} />
        <RequestCodeButton
          form={form}
          email={email}
          label="Use an e-mailed code instead"
          variant="link"
        />
      </>
    );
  }
  if (proofName === 'signInCode') {
    return (
      <>
        <SignInCodeField form={form} hint={`We’ve sent it to ${email}.`} {...inputProps} />
        <ResendCodeButton email={email} />
      </>
    );
  }
  return <PasswordlessOptions form={form} email={email} hasProviderProof={Boolean(proofName)} />;
}
