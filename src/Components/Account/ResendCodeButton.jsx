import { Button } from '@/Components/Common/Button';
import { useRequestSignInCode } from '@/hooks/useAuth';
import { showErrorToast, showSuccessToast } from '@/utils/showToast';

export function ResendCodeButton({ email }) {
  const requestCode = useRequestSignInCode();
  const resendCode = () =>
    requestCode.mutate(email, {
      onSuccess: () => showSuccessToast('A new code is on its way. Use the latest one.'),
      onError: showErrorToast,
    });
  return (
    <Button
      label="Send a new code"
      variant="link"
      icon="refresh"
      isLoading={requestCode.isPending}
      onPress={resendCode}
    />
  );
}
