import { Button } from '@/Components/Common/Button';
import { useRestorePurchases } from '@/hooks/usePlans';
import { showErrorToast, showSuccessToast } from '@/utils/showToast';

export function RestoreButton({ variant }) {
  const restore = useRestorePurchases();
  // A restored plan can unmount this button, and `mutate` would then skip its callbacks.
  const restorePurchases = () =>
    restore
      .mutateAsync()
      .then(() => showSuccessToast('Your purchase is restored.'), showErrorToast);
  return (
    <Button
      label="Restore purchases"
      variant={variant}
      isLoading={restore.isPending}
      onPress={restorePurchases}
    />
  );
}
