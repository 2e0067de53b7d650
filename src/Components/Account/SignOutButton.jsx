import { useState } from 'react';

import { Button } from '@/Components/Common/Button';
import { ConfirmSheet } from '@/Components/Common/ConfirmSheet';
import { useAccount } from '@/hooks/useAccount';
import { useSignOut } from '@/hooks/useAuth';
import { formatCount } from '@/utils/formatText';

function getWarning(queuedCount) {
  if (queuedCount === 0) return 'Everything is saved to your account.';
  return `You have ${formatCount(queuedCount, 'answer')} waiting to be sent. We’ll keep them on this phone and send them when you next sign in here.`;
}

export function SignOutButton() {
  const { student } = useAccount();
  const signOut = useSignOut();
  const [warning, setWarning] = useState(null);
  const askToSignOut = () =>
    setWarning(getWarning(student?.progressStore.getState().entries.length ?? 0));
  return (
    <>
      <Button label="Sign out" variant="secondary" icon="log-out-outline" onPress={askToSignOut} />
      {warning && (
        <ConfirmSheet
          title="Sign out?"
          message={warning}
          confirmLabel="Yes, sign out"
          onConfirm={signOut}
          onClose={() => setWarning(null)}
        />
      )}
    </>
  );
}
