import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/Components/Common/Button';
import { ConfirmMutationSheet } from '@/Components/Common/ConfirmMutationSheet';
import { MenuItem } from '@/Components/Common/MenuItem';
import { RequestErrorNotice } from '@/Components/Common/RequestErrorNotice';
import { Sheet } from '@/Components/Common/Sheet';
import { useReplaceJoinCode, useUpdateClass } from '@/hooks/useTeacherClasses';

import { ClassNameField } from './ClassNameField';

function RenameClassSheet({ schoolClass, onClose }) {
  const updateClass = useUpdateClass();
  const form = useForm({ defaultValues: { name: schoolClass.name } });
  const submitForm = form.handleSubmit(({ name }) =>
    updateClass.mutate({ classId: schoolClass.id, name }, { onSuccess: onClose }),
  );
  return (
    <Sheet title="Rename class" onClose={onClose}>
      <ClassNameField
        form={form}
        InputComponent={BottomSheetTextInput}
        onSubmitEditing={submitForm}
      />
      <RequestErrorNotice error={updateClass.error} />
      <Button label="Save" isLoading={updateClass.isPending} onPress={submitForm} />
    </Sheet>
  );
}

function ReplaceCodeSheet({ schoolClass, onClose }) {
  return (
    <ConfirmMutationSheet
      title="Replace the join code?"
      message="The old code and link stop working. Students who have joined stay in the class."
      confirmLabel="Yes, replace it"
      mutation={useReplaceJoinCode()}
      variables={schoolClass.id}
      successMessage="The class has a new code."
      onClose={onClose}
    />
  );
}

function ArchiveClassSheet({ schoolClass, onClose }) {
  return (
    <ConfirmMutationSheet
      title={`Archive ${schoolClass.name}?`}
      message="Its open work closes, and students no longer see it. You keep the results, and can restore it later."
      confirmLabel="Yes, archive it"
      mutation={useUpdateClass()}
      variables={{ classId: schoolClass.id, isArchived: true }}
      successMessage="Class archived."
      onClose={onClose}
    />
  );
}

export function ClassMenu({ schoolClass, onClose }) {
  const [{ ActionSheet }, setAction] = useState({});
  if (ActionSheet) return <ActionSheet schoolClass={schoolClass} onClose={onClose} />;
  return (
    <Sheet title={schoolClass.name} onClose={onClose}>
      <MenuItem
        icon="create"
        label="Rename"
        onPress={() => setAction({ ActionSheet: RenameClassSheet })}
      />
      {!schoolClass.isArchived && (
        <>
          <MenuItem
            icon="key"
            label="Replace join code"
            onPress={() => setAction({ ActionSheet: ReplaceCodeSheet })}
          />
          <MenuItem
            icon="archive"
            tone="danger"
            label="Archive class"
            onPress={() => setAction({ ActionSheet: ArchiveClassSheet })}
          />
        </>
      )}
    </Sheet>
  );
}
