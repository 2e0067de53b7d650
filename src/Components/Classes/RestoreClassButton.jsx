import { Button } from '@/Components/Common/Button';
import { isLimitError, LimitSheet } from '@/Components/Teacher/LimitSheet';
import { RequestErrorNotice } from '@/Components/Teacher/RequestErrorNotice';
import { useUpdateClass } from '@/hooks/useTeacherClasses';

export function RestoreClassButton({ classId }) {
  const { mutate, reset, error, isPending } = useUpdateClass();
  return (
    <>
      {isLimitError(error) ? (
        <LimitSheet code={error.code} onClose={reset} />
      ) : (
        <RequestErrorNotice error={error} />
      )}
      <Button
        label="Restore class"
        isLoading={isPending}
        onPress={() => mutate({ classId, isArchived: false })}
      />
    </>
  );
}
