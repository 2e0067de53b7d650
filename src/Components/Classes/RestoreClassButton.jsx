import { Button } from '@/Components/Common/Button';
import { LimitOrErrorNotice } from '@/Components/Teacher/LimitOrErrorNotice';
import { useUpdateClass } from '@/hooks/useTeacherClasses';

export function RestoreClassButton({ classId }) {
  const { mutate, reset, error, isPending } = useUpdateClass();
  return (
    <>
      <LimitOrErrorNotice error={error} onClose={reset} />
      <Button
        label="Restore class"
        isLoading={isPending}
        onPress={() => mutate({ classId, isArchived: false })}
      />
    </>
  );
}
