import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import {
  MAX_REPORT_COMMENT_LENGTH,
  REPORT_REASON_LABELS,
} from '@secantly/domain/questions/questionReports.js';
import { useState } from 'react';

import { Button } from '@/Components/Common/Button';
import { ChoiceCard } from '@/Components/Common/ChoiceCard';
import { IconButton } from '@/Components/Common/IconButton';
import { RequestErrorNotice } from '@/Components/Common/RequestErrorNotice';
import { Sheet } from '@/Components/Common/Sheet';
import { Column } from '@/Components/Common/Stack';
import { TextField } from '@/Components/Common/TextField';
import { useReportQuestion } from '@/hooks/useQuestionReports';
import { showSuccessToast } from '@/utils/showToast';

/** A sheet's content renders a frame after its owner, so the input's state has to live in here. */
function ReportForm({ initialReport, onChange, onSent, onCancel }) {
  const [report, setReport] = useState(initialReport);
  const reportQuestion = useReportQuestion();

  function updateReport(changes) {
    setReport({ ...report, ...changes });
    onChange({ ...report, ...changes });
  }

  return (
    <>
      <Column gap="sm" role="radiogroup" aria-label="What is wrong?">
        {Object.entries(REPORT_REASON_LABELS).map(([reason, label]) => (
          <ChoiceCard
            key={reason}
            title={label}
            isSelected={reason === report.reason}
            onPress={() => updateReport({ reason })}
          />
        ))}
      </Column>
      <TextField
        label="Tell us more (optional)"
        hint="Reviewers don’t see your name."
        InputComponent={BottomSheetTextInput}
        multiline
        maxLength={MAX_REPORT_COMMENT_LENGTH}
        value={report.comment}
        onChangeText={(comment) => updateReport({ comment })}
      />
      <RequestErrorNotice error={reportQuestion.error} />
      <Button
        label="Send report"
        isDisabled={!report.reason}
        isLoading={reportQuestion.isPending}
        onPress={() => reportQuestion.mutate(report, { onSuccess: onSent })}
      />
      <Button label="Cancel" variant="link" onPress={onCancel} />
    </>
  );
}

/** Give it the question's id as its `key`. What was typed survives closing the sheet. */
export function ReportButton({ questionId, isIconOnly, isDisabled }) {
  const [isOpen, setIsOpen] = useState(false);
  const [report, setReport] = useState({ questionId, reason: undefined, comment: '' });
  const closeSheet = () => setIsOpen(false);
  const buttonProps = {
    icon: 'flag-outline',
    'aria-label': 'Report this question',
    disabled: isDisabled,
    onPress: () => setIsOpen(true),
  };

  function handleSent() {
    closeSheet();
    showSuccessToast('Thank you. A teacher will check this question.');
  }

  return (
    <>
      {isIconOnly ? (
        <IconButton {...buttonProps} color="primaryText" />
      ) : (
        <Button {...buttonProps} label="Report" variant="link" />
      )}
      {isOpen && (
        <Sheet title="Report a question" onClose={closeSheet}>
          <ReportForm
            initialReport={report}
            onChange={setReport}
            onSent={handleSent}
            onCancel={closeSheet}
          />
        </Sheet>
      )}
    </>
  );
}
