import { useForm, useWatch } from 'react-hook-form';

import { CurriculumPicker } from '@/Components/Account/CurriculumPicker';
import { ClassNameField } from '@/Components/Classes/ClassNameField';
import { AppText } from '@/Components/Common/AppText';
import { Button } from '@/Components/Common/Button';
import { DiscardGuard } from '@/Components/Common/DiscardGuard';
import { Screen } from '@/Components/Common/Screen';
import { ScreenHeader } from '@/Components/Common/ScreenHeader';
import { LimitOrErrorNotice } from '@/Components/Teacher/LimitOrErrorNotice';
import { useCreateClass } from '@/hooks/useTeacherClasses';

export function NewClassScreen({ navigation }) {
  const { mutate, reset, error, isPending, isSuccess } = useCreateClass();
  const form = useForm({ defaultValues: { name: '', curriculum: 'AA_HL' } });
  const curriculum = useWatch({ control: form.control, name: 'curriculum' });
  const submitForm = form.handleSubmit((values) =>
    mutate(values, { onSuccess: ({ id }) => navigation.replace('Class', { classId: id }) }),
  );

  return (
    <Screen
      header={<ScreenHeader title="New class" onClose={navigation.goBack} />}
      footer={
        <>
          <LimitOrErrorNotice error={error} onClose={reset} />
          <Button label="Create class" isLoading={isPending} onPress={submitForm} />
        </>
      }
    >
      <ClassNameField form={form} hint="Students see this name." autoFocus />
      <AppText variant="label">Course</AppText>
      <CurriculumPicker
        value={curriculum}
        onChange={(value) => form.setValue('curriculum', value)}
      />
      <DiscardGuard hasChanges={form.formState.isDirty && !isPending && !isSuccess} />
    </Screen>
  );
}
