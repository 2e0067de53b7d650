import { Button } from '@/Components/Common/Button';
import { LoadState } from '@/Components/Common/LoadState';
import { Screen } from '@/Components/Common/Screen';
import { useAccount } from '@/hooks/useAccount';
import { useSignOut } from '@/hooks/useAuth';
import { useProgress } from '@/hooks/useProgress';

/** Holds the student's screens back until the first snapshot, which only a first sign-in lacks. */
export function ProgressGate({ children }) {
  const { refresh, student } = useAccount();
  const signOut = useSignOut();
  const hasProgress = useProgress(({ progress }) => progress !== null);
  const syncError = useProgress((state) => (state.progress ? null : state.syncError));
  if (hasProgress) return children;

  function retrySync() {
    student.progressStore.setState({ syncError: null });
    refresh();
  }

  return (
    <Screen footer={syncError && <Button label="Sign out" variant="link" onPress={signOut} />}>
      <LoadState error={syncError} onRetry={retrySync} />
    </Screen>
  );
}
