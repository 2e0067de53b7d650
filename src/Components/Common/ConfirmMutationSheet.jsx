import { showSuccessToast } from '@/utils/showToast';

import { ConfirmSheet } from './ConfirmSheet';
import { RequestErrorNotice } from './RequestErrorNotice';

/** Runs `mutation` with `variables` once confirmed. It stays open after a failure, with the error. */
export function ConfirmMutationSheet({ mutation, variables, successMessage, onClose, ...props }) {
  function closeSheet() {
    mutation.reset();
    onClose();
  }

  function handleSuccess() {
    if (successMessage) showSuccessToast(successMessage);
    closeSheet();
  }

  return (
    <ConfirmSheet
      isLoading={mutation.isPending}
      onConfirm={() => mutation.mutate(variables, { onSuccess: handleSuccess })}
      onClose={closeSheet}
      {...props}
    >
      <RequestErrorNotice error={mutation.error} />
    </ConfirmSheet>
  );
}
