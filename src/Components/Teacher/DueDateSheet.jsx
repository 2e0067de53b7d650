import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { checkDueAt } from '@secantly/domain/rules/assignmentFields.js';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import { useForm, useWatch } from 'react-hook-form';

import { Button } from '@/Components/Common/Button';
import { DateCalendar } from '@/Components/Common/DateCalendar';
import { FormField } from '@/Components/Common/FormField';
import { Notice } from '@/Components/Common/Notice';
import { Sheet } from '@/Components/Common/Sheet';
import { useAccount } from '@/hooks/useAccount';
import { useAdapters } from '@/hooks/useAdapters';
import { getErrorMessage } from '@/utils/getErrorMessage';
import { parseTimeOfDay } from '@/utils/parseTimeOfDay';

const END_OF_DAY = '23:59';
const TIME_RULES = {
  validate: (text) => Boolean(parseTimeOfDay(text)) || 'Enter a 24-hour time, like 0830 or 16:00.',
};

/** Passes a future instant to `onConfirm`. With `isDateOnly`, it is the end of the chosen day. */
export function DueDateSheet({
  title = 'Due date',
  initialDueAt,
  isDateOnly,
  isLoading,
  error,
  onConfirm,
  onClose,
}) {
  const { getNow } = useAccount();
  const { clock } = useAdapters();
  const form = useForm({
    defaultValues: {
      date: clock.getLocalDate(new Date(initialDueAt)),
      time: isDateOnly ? END_OF_DAY : lightFormat(initialDueAt, 'HH:mm'),
    },
  });
  const date = useWatch({ control: form.control, name: 'date' });

  const submitForm = form.handleSubmit((values) => {
    const dueAt = set(parseISO(values.date), parseTimeOfDay(values.time)).toISOString();
    const code = checkDueAt(dueAt, getNow());
    if (code) form.setError('root', { message: getErrorMessage({ code }) });
    else onConfirm(dueAt);
  });

  return (
    <Sheet title={title} onClose={onClose}>
      <DateCalendar
        value={date}
        minDate={clock.getLocalDate(getNow())}
        onChange={(newDate) => form.setValue('date', newDate)}
      />
      {!isDateOnly && (
        <FormField
          form={form}
          name="time"
          label="Time (24-hour)"
          icon="time-outline"
          rules={TIME_RULES}
          InputComponent={BottomSheetTextInput}
          inputMode="numeric"
          maxLength={5}
          selectTextOnFocus
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      )}
      <Notice tone="danger">
        {form.formState.errors.root?.message ?? (error && getErrorMessage(error))}
      </Notice>
      <Button label="Set due date" isLoading={isLoading} onPress={submitForm} />
    </Sheet>
  );
}
