import { useState } from 'react';

import { Button } from '@/Components/Common/Button';
import { ConfirmMutationSheet } from '@/Components/Common/ConfirmMutationSheet';

/** Asks, then runs the `unlink` mutation for `linkedUser`, a parent or a child. */
export function UnlinkButton({ linkedUser: { id, displayName }, label, message, unlink }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        label={label}
        aria-label={`Unlink ${displayName}`}
        variant="link"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmMutationSheet
          title={`Unlink ${displayName}?`}
          message={message}
          confirmLabel="Yes, unlink"
          mutation={unlink}
          variables={id}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
