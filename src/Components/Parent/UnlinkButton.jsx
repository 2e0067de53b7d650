import { useState } from 'react';

import { Button } from '@/Components/Common/Button';
import { ConfirmSheet } from '@/Components/Common/ConfirmSheet';
import { Notice } from '@/Components/Common/Notice';
import { getErrorMessage } from '@/utils/getErrorMessage';

/** Asks, then runs the `unlink` mutation for `linkedUser`, a parent or a child. */
export function UnlinkButton({ linkedUser: { id, displayName }, label, message, unlink }) {
  const [isConfirming, setIsConfirming] = useState(false);

  function closeSheet() {
    setIsConfirming(false);
    unlink.reset();
  }

  return (
    <>
      <Button
        label={label}
        aria-label={`Unlink ${displayName}`}
        variant="link"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={`Unlink ${displayName}?`}
          message={message}
          confirmLabel="Yes, unlink"
          isLoading={unlink.isPending}
          onConfirm={() => unlink.mutate(id, { onSuccess: closeSheet })}
          onClose={closeSheet}
        >
          <Notice tone="danger">{unlink.error && getErrorMessage(unlink.error)}</Notice>
        </ConfirmSheet>
      )}
    </>
  );
}
