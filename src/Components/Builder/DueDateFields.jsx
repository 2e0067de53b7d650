import { MAX_TIME_LIMIT_MIN } from '@secantly/domain/rules/assignmentFields.js';
import { format } from 'date-fns/format';
import { useState } from 'react';

import { ListCard } from '@/Components/Common/ListCard';
import { Notice } from '@/Components/Common/Notice';
import { Stepper } from '@/Components/Common/Stepper';
import { DueDateSheet } from '@/Components/Teacher/DueDateSheet';

const TIME_LIMIT_STEP_MIN = 5;

export function DueDateFields({ builder }) {
  const { fields, changeValues } = builder;
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectDueAt(dueAt) {
    changeValues({ dueAt });
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListCard
        icon="calendar"
        tone="info"
        caption="Due"
        title={format(fields.dueAt, 'EEE d MMMM, HH:mm')}
        onPress={() => setIsSheetOpen(true)}
      />
      <Notice tone="danger">{builder.getFieldError('dueAt')}</Notice>
      {fields.type === 'exam' && (
        <Stepper
          label="Time limit (minutes)"
          value={fields.timeLimitMin}
          min={1}
          max={MAX_TIME_LIMIT_MIN}
          step={TIME_LIMIT_STEP_MIN}
          onChange={(timeLimitMin) => changeValues({ timeLimitMin })}
        />
      )}
      <Notice tone="danger">{builder.getFieldError('timeLimitMin')}</Notice>
      {isSheetOpen && (
        <DueDateSheet
          initialDueAt={fields.dueAt}
          onConfirm={selectDueAt}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
